import sharp from 'sharp';
import { ApiError } from '../errors/api-error.js';
import type { MediaVariant } from './media.schemas.js';

const MAX_PIXEL_COUNT = 50_000_000;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_EDGE_PIXELS_BY_VARIANT: Record<MediaVariant, number> = { full: 2048, thumbnail: 512 };

// No image is processed twice, and a cached operation retains the memory of its decoder.
sharp.cache(false);

function rejectInvalidImage(content: Buffer): never {
  throw new ApiError(
    'INVALID_IMAGE',
    `file of ${content.length} bytes is not a complete JPEG, PNG or WebP image`,
  );
}

/** sharp omits all metadata, EXIF included. Optimised Huffman tables would double the duration. */
function encodeVariant(content: Buffer, variant: MediaVariant): Promise<Buffer> {
  const edgePixels = MAX_EDGE_PIXELS_BY_VARIANT[variant];
  return sharp(content, { autoOrient: true })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ optimiseCoding: false })
    .toBuffer()
    .catch(() => rejectInvalidImage(content));
}

/** Validates `content` by its bytes, and returns an upright JPEG per variant. */
export async function createImageVariants(content: Buffer): Promise<Record<MediaVariant, Buffer>> {
  if (content.length === 0) {
    rejectInvalidImage(content);
  }
  // Reads only the header, so the pixel limit applies before any pixel is decoded.
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(() => rejectInvalidImage(content));
  if (!SUPPORTED_FORMATS.includes(format)) {
    rejectInvalidImage(content);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `file has ${width} x ${height} pixels; the limit is 50 megapixels`,
    );
  }
  if (Math.max(width, height) <= MAX_EDGE_PIXELS_BY_VARIANT.full) {
    const [full, thumbnail] = await Promise.all([
      encodeVariant(content, 'full'),
      encodeVariant(content, 'thumbnail'),
    ]);
    return { full, thumbnail };
  }
  // The thumbnail derives from the full variant, so a large image is decoded only once.
  const full = await encodeVariant(content, 'full');
  return { full, thumbnail: await encodeVariant(full, 'thumbnail') };
}
