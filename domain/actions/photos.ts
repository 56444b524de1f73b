import * as v from 'valibot';
import { id, oneOf, text } from '../fields';
import { rule } from '../refusals';
import { BIDDERS, ROLES } from '../roles';
import { action } from './define';

export type PhotoRefusal =
  | 'not_a_picture'
  | 'picture_too_large'
  | 'too_many_pixels'
  | 'too_many_photos'
  | 'too_many_at_once'
  | 'too_many_albums'
  | 'album_gone';

export const PHOTO_LIMITS = {
  megabytes: 10,
  megapixels: 64,
  /** The longest side of a stored picture, in pixels. */
  storedSide: 1600,
  atOnce: 20,
  photos: 300,
  albums: 12,
  albumTitle: 40,
};

const BASE64_MAX = 4 * Math.ceil((PHOTO_LIMITS.megabytes * 2 ** 20) / 3);
/** How JPEG, PNG, WebP and GIF files begin, in base64. */
const SIGNATURES = /^(\/9j\/|iVBORw0KGg|UklGR|R0lGOD)/;

/** A picture file as base64. The device tests this much before it sends one. */
export const pictureFile = v.pipe(
  v.string(),
  v.maxLength(BASE64_MAX, rule('picture_too_large', PHOTO_LIMITS.megabytes)),
  v.regex(SIGNATURES, rule('not_a_picture')),
);

export const albumTitle = text(1, PHOTO_LIMITS.albumTitle);

/** What becomes of an album's photos when it is deleted. */
export const PHOTO_FATES = ['keep', 'delete'] as const;

const roles = BIDDERS;
/** The handlers consume the `upload` rate, so that a repeated upload does not count. */
const upload = { endpoint: 'photos' } as const;
/** A null album is the gallery. */
const filing = { photoId: id, albumId: v.nullable(id) };
const titledAlbum = v.strictObject({ albumId: id, title: albumTitle });

export const photoActions = {
  setAvatar: action({
    ...upload,
    roles: ROLES,
    beforeSetup: true,
    input: v.strictObject({ base64: pictureFile }),
  }),
  removeAvatar: action({ roles: ROLES, beforeSetup: true, input: v.strictObject({}) }),
  uploadPhoto: action({
    ...upload,
    roles,
    input: v.strictObject({ ...filing, base64: pictureFile }),
  }),
  movePhoto: action({ roles, input: v.strictObject(filing) }),
  deletePhoto: action({ roles, input: v.strictObject({ photoId: id }) }),
  createAlbum: action({ roles, input: titledAlbum }),
  renameAlbum: action({ roles, input: titledAlbum }),
  deleteAlbum: action({
    roles,
    input: v.strictObject({ albumId: id, photos: oneOf(PHOTO_FATES) }),
  }),
};
