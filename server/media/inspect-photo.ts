import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE } from '@/domain/media';
import { refuse } from '@/domain/problem';
import type { Inspected } from './inspect-video';

// JPEG, PNG and WebP. Checked first, so that sharp's other parsers, such as SVG's, never see an upload.
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const unreadable = (): never => refuse('notAPhoto', 'file');

export async function startsAsPhoto(path: string): Promise<boolean> {
  return SIGNATURE.test((await buffer(createReadStream(path, { end: 11 }))).toString('latin1'));
}

/** Rewrites the file as an upright JPEG. sharp copies no metadata unless it is asked to. */
export async function inspectPhoto(path: string): Promise<Inspected> {
  if (!(await startsAsPhoto(path))) unreadable();
  const bytes = await readFile(path);
  // Loaded on first use, since it would add to every start.
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(unreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6)
    refuse('photoTooManyPixels', 'file', { max: MAX_PHOTO_MEGAPIXELS });
  const clean = picture
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 });
  await writeFile(path, await clean.toBuffer().catch(unreadable));
  return { contentType: 'image/jpeg', durationSec: null };
}
