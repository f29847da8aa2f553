import { Injectable } from '@nestjs/common';
import { Config } from '../../common/config.js';
import { createTrackingUrl } from '../../common/tracking-url.js';

@Injectable()
export class BookingLinksService {
  constructor(private readonly config: Config) {}

  /** The location's public booking page. */
  createBookingUrl(locationId: string): string {
    return new URL(`/book/${locationId}`, this.config.webAppUrl).href;
  }

  /** The page that shows and cancels a guest's booking. */
  createGuestBookingUrl(token: string): string {
    return new URL(`/b/${token}`, this.config.webAppUrl).href;
  }

  /** The page that shows a quote and cancels its booking. */
  createQuoteUrl(trackingToken: string): string {
    return createTrackingUrl(this.config, trackingToken);
  }
}
