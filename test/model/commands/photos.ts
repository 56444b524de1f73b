import { listMembers, listProviders } from '../selectors';

export const ONE_PIXEL_GIF = 'R0lGODlhAQABAIAAAExpcQCAgCH5BAUAAAAALAAAAAABAAEAAAICTAEAOw==';

/** One of the owner's albums, or null for the gallery. */
const chooseAlbumId = (ownerId, { view, choose }) =>
  choose([null, ...view.list('albums', { ownerId }).map(({ id }) => id)]);

export const PHOTO_COMMANDS = {
  setAvatar: {
    weight: 1,
    listTargets: state => listMembers(state),
    createRequest: ({ id }) => [id, { base64: ONE_PIXEL_GIF }],
  },
  removeAvatar: {
    weight: 1,
    listTargets: state => listMembers(state).filter(({ avatarUrl }) => avatarUrl),
    createRequest: ({ id }) => [id, {}],
  },
  createAlbum: {
    weight: 1,
    listTargets: listProviders,
    createRequest: ({ id }, { createId }) => [
      id,
      { albumId: createId('album'), title: 'Weddings' },
    ],
  },
  renameAlbum: {
    weight: 0.5,
    listTargets: state => state.list('albums'),
    createRequest: ({ id, ownerId }, { createId }) => [
      ownerId,
      { albumId: id, title: createId('Title') },
    ],
  },
  deleteAlbum: {
    weight: 1,
    listTargets: state => state.list('albums'),
    createRequest: ({ id, ownerId }, { choose }) => [
      ownerId,
      { albumId: id, photos: choose(['keep', 'delete']) },
    ],
  },
  uploadPhoto: {
    weight: 3,
    listTargets: state => state.list('albums'),
    createRequest: ({ ownerId }, context) => [
      ownerId,
      {
        photoId: context.createId('photo'),
        albumId: chooseAlbumId(ownerId, context),
        base64: ONE_PIXEL_GIF,
      },
    ],
  },
  movePhoto: {
    weight: 2,
    listTargets: state => state.list('photos'),
    createRequest: ({ id, ownerId }, context) => [
      ownerId,
      { photoId: id, albumId: chooseAlbumId(ownerId, context) },
    ],
  },
  deletePhoto: {
    weight: 1,
    listTargets: state => state.list('photos'),
    createRequest: ({ id, ownerId }) => [ownerId, { photoId: id }],
  },
};
