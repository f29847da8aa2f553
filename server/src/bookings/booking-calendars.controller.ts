import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { z } from 'zod';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns, ReturnsFile } from '../common/decorators.js';
import { MediaSigner, type SignedResource } from '../common/media/media-signer.service.js';
import { mediaSchema, type SignedQuery, signedQuerySchema } from '../common/media/media.schemas.js';
import { CALENDAR_MEDIA_TYPE, createCalendarResponse } from './calendar-file.js';
import { OwnBookingsService } from './own-bookings.service.js';

const calendarLinkSchema = z.object({ url: mediaSchema.shape.url });

function getCalendarResource(userId: string, bookingId: string): SignedResource {
  return { path: `/booking-calendars/${userId}/${bookingId}` };
}

/** The file has a signed URL, because iOS imports an event from Safari but not from a share sheet. */
@Controller()
export class BookingCalendarsController {
  constructor(
    private readonly mediaSigner: MediaSigner,
    private readonly ownBookingsService: OwnBookingsService,
  ) {}

  @Get('me/bookings/:id/calendar-link')
  @Audience('user')
  @Returns(calendarLinkSchema)
  async getBookingCalendarLink(
    @CurrentUserId() userId: string,
    @IdParam() bookingId: string,
  ): Promise<z.output<typeof calendarLinkSchema>> {
    const { id } = await this.ownBookingsService.getBooking(userId, bookingId);
    return this.mediaSigner.signMedia(id, getCalendarResource(userId, id));
  }

  @Get('booking-calendars/:userId/:id/full')
  @Audience('public')
  @ReturnsFile(CALENDAR_MEDIA_TYPE)
  async getBookingCalendarFile(
    @IdParam('userId') userId: string,
    @IdParam() bookingId: string,
    @Query({ schema: signedQuerySchema }) query: SignedQuery,
  ): Promise<StreamableFile> {
    const resource = getCalendarResource(userId, bookingId);
    this.mediaSigner.verifySignature(resource, { ...query, variant: 'full' });
    return createCalendarResponse(await this.ownBookingsService.getBooking(userId, bookingId));
  }
}
