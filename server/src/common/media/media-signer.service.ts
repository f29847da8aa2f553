import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { getUnixTime } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';
import { Clock } from '../clock.js';
import { Config } from '../config.js';
import { ApiError, REDACTED } from '../errors/api-error.js';
import { hashCode } from '../tokens.js';
import type { Media, MediaVariant, SignedRequest } from './media.schemas.js';

/** The inputs of a signature, besides `variant` and `expiresAtSeconds`. */
export interface SignedResource {
  /** The URL path, without the variant. */
  path: string;
  /** Not part of the URL. A change of its value invalidates the signature. */
  revocationKey?: string;
}

export function getMediaResource(mediaId: string): SignedResource {
  return { path: `/media/${mediaId}` };
}

@Injectable()
export class MediaSigner {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  /** Does not check access to `id`. */
  signMedia(id: string, resource = getMediaResource(id)): Media {
    return {
      id,
      url: this.createUrl(resource, 'full'),
      thumbnailUrl: this.createUrl(resource, 'thumbnail'),
    };
  }

  verifySignature(
    resource: SignedResource,
    { variant, expires: expiresAtSeconds, signature }: SignedRequest,
  ): void {
    const expected = Buffer.from(this.createSignature(resource, variant, expiresAtSeconds));
    const actual = Buffer.from(signature);
    const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
    if (!isAuthentic || expiresAtSeconds <= getUnixTime(this.clock.getCurrentTime())) {
      throw new ApiError(
        'NOT_FOUND',
        `signature ${REDACTED} is invalid, or expires ${expiresAtSeconds} is in the past`,
      );
    }
  }

  /** Expires at the end of the next UTC day, so the URL is constant and cacheable within a day. */
  private createUrl(resource: SignedResource, variant: MediaVariant): string {
    const dayIndex = Math.floor(getUnixTime(this.clock.getCurrentTime()) / secondsInDay);
    const expiresAtSeconds = (dayIndex + 2) * secondsInDay;
    const signature = this.createSignature(resource, variant, expiresAtSeconds);
    return `${resource.path}/${variant}?expires=${expiresAtSeconds}&signature=${signature}`;
  }

  private createSignature(
    { path, revocationKey = '' }: SignedResource,
    variant: MediaVariant,
    expiresAtSeconds: number,
  ): string {
    return hashCode(
      `${path}:${variant}:${expiresAtSeconds}:${revocationKey}`,
      this.config.signingSecret,
    );
  }
}
