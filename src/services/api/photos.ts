import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import { caller } from './call';
import { listIn, type Filter } from './sources';

export const albumsOf = (ownerId: string) =>
  listIn('albums', [['ownerId', '==', ownerId]], ['createdAt', 'desc']).first(PHOTO_LIMITS.albums);

/** Someone's photos, newest first. */
export const photosOf = (ownerId: string, ...filters: Filter[]) =>
  listIn('photos', [['ownerId', '==', ownerId], ...filters], ['createdAt', 'desc']);

/** The photos of one album, or with null those of the gallery. */
export const photosIn = (ownerId: string, albumId: string | null) =>
  photosOf(ownerId, ['albumId', '==', albumId]);

export const setAvatar = caller('setAvatar');
export const removeAvatar = caller('removeAvatar');
export const uploadPhoto = caller('uploadPhoto');
export const movePhoto = caller('movePhoto');
export const deletePhoto = caller('deletePhoto');
export const createAlbum = caller('createAlbum');
export const renameAlbum = caller('renameAlbum');
export const deleteAlbum = caller('deleteAlbum');
