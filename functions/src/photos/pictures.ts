import path from 'node:path';
import { chunk } from 'es-toolkit';
import type { HttpsFunction } from 'firebase-functions/https';
import * as v from 'valibot';
import { id } from '../../../domain/fields';
import type { Database } from '../core/database';
import type { JobHandler } from '../jobs/kinds';

/** `pictures/{id}`: the bytes behind an address. No client can read or list these. */
interface Picture {
  ownerId: string;
  jpeg: Buffer;
}

const DELETES_AT_ONCE = 20;

export const picturesIn = (db: Database) => db.at<Picture>('pictures');

/** Where the `picture` function serves a picture. Its id is the only key, so it must be unguessable. */
export const pictureUrl = (pictureId: string) => `picture/${pictureId}.jpg`;

const pictureIdOf = (url: string) => path.posix.basename(url, '.jpg');

export const pictureAt = (db: Database, url: string) => picturesIn(db).doc(pictureIdOf(url));

/** One delete each, because a commit may hold only 10 MiB, and what it deletes counts. */
export const erasePictures: JobHandler<'erasePictures'> = async ({ db }, { urls }) => {
  for (const group of chunk(urls, DELETES_AT_ONCE))
    await Promise.all(group.map(url => pictureAt(db, url).delete()));
};

export async function servePicture(
  db: Database,
  ...[request, response]: Parameters<HttpsFunction>
): Promise<void> {
  const pictureId = pictureIdOf(request.path);
  const picture = v.is(id, pictureId) && (await picturesIn(db).doc(pictureId).get()).data();
  if (!picture) return void response.sendStatus(404);
  // An address never changes its picture. Only devices may keep it, so erasing it ends its spread.
  response.set('Cache-Control', 'private, max-age=31536000, immutable');
  response.type('jpeg').send(picture.jpeg);
}
