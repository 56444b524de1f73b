import type { ResizeOptions, Sharp } from 'sharp';
import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import { Refused } from '../../../domain/refusals';

const SIZES = {
  full: { width: PHOTO_LIMITS.storedSide, height: PHOTO_LIMITS.storedSide, fit: 'inside' },
  thumbnail: { width: 400, height: 400, fit: 'cover' },
} satisfies Record<string, ResizeOptions>;

/** Leaves room for the rest of a document under Firestore's 1 MiB. */
const BYTES_MAX = 1_000_000;
/** Tried in turn. A photograph fits at the first, and pure noise by the last. */
const QUALITIES = [80, 55, 30, 10];

function refuseAsUnreadable(): never {
  throw new Refused('not_a_picture');
}

/** Reads only the file's header, so a picture that is too large costs no decoding. */
export async function openPicture(base64: string): Promise<Sharp> {
  // Loaded here, so that only the function that takes uploads pays for it.
  const { default: sharp } = await import('sharp');
  const original = sharp(Buffer.from(base64, 'base64'), {
    autoOrient: true,
    limitInputPixels: false,
    // Some phones write JPEGs that decode with a harmless warning.
    failOn: 'error',
  });
  const { width, height } = await original.metadata().catch(refuseAsUnreadable);
  const limit = PHOTO_LIMITS.megapixels;
  if (width * height > limit * 1e6) throw new Refused('too_many_pixels', { values: { limit } });
  return original;
}

/** An upright JPEG that fits in a document. sharp copies no metadata unless it is asked to. */
export async function develop(original: Sharp, size: keyof typeof SIZES): Promise<Buffer> {
  const resized = original
    .clone()
    .resize({ ...SIZES[size], withoutEnlargement: true })
    .flatten({ background: 'white' });
  for (const quality of QUALITIES) {
    const jpeg = await resized.jpeg({ quality }).toBuffer().catch(refuseAsUnreadable);
    if (jpeg.length <= BYTES_MAX) return jpeg;
  }
  return refuseAsUnreadable();
}
