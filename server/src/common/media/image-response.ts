import { StreamableFile } from '@nestjs/common';
import { secondsInDay } from 'date-fns/constants';
import type { Response } from 'express';

export const IMAGE_MEDIA_TYPE = 'image/jpeg';

export function createImageResponse(response: Response, content: Buffer): StreamableFile {
  response.set({
    'Cache-Control': `private, max-age=${secondsInDay}, immutable`,
    // The web client is on another origin, and loads an image without CORS.
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  return new StreamableFile(content, { type: IMAGE_MEDIA_TYPE });
}
