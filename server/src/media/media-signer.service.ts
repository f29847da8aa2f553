import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { getUnixTime } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import { Clock } from '../common/clock.js';
import { Config } from '../common/config.js';
import { ApiError } from '../common/errors/api-error.js';
import { hashCode } from '../common/tokens.js';
import type { Media, MediaVariant, SignedQuery } from './media.schemas.js';

@Injectable()
export class MediaSigner {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  /** The caller has established access to `id`. */
  signMedia(id: string): Media {
    return { id, url: this.createUrl(id, 'full'), thumbnailUrl: this.createUrl(id, 'thumbnail') };
  }

  verifySignature(id: string, variant: MediaVariant, { expires, signature }: SignedQuery): void {
    const expected = Buffer.from(this.createSignature(id, variant, expires));
    const actual = Buffer.from(signature);
    const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
    if (!isAuthentic || expires <= getUnixTime(this.clock.getCurrentTime())) {
      throw new ApiError('NOT_FOUND', 'signature is invalid or has expired');
    }
  }

  /** Expires at the end of the next UTC day, so the URL is constant and cacheable within a day. */
  private createUrl(id: string, variant: MediaVariant): string {
    const dayIndex = Math.floor(getUnixTime(this.clock.getCurrentTime()) / secondsInDay);
    const expires = (dayIndex + 2) * secondsInDay;
    const signature = this.createSignature(id, variant, expires);
    return `/media/${id}/${variant}?expires=${expires}&signature=${signature}`;
  }

  private createSignature(id: string, variant: MediaVariant, expires: number): string {
    return hashCode(`media:${id}:${variant}:${expires}`, this.config.signingSecret);
  }
}
