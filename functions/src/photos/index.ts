import type { Area } from '../core/handlers';
import { createAlbum, deleteAlbum, renameAlbum } from './albums';
import { removeAvatar, setAvatar } from './avatar';
import { deletePhoto, movePhoto } from './filing';
import { erasePictures } from './pictures';
import { uploadPhoto } from './uploadPhoto';

export const photos = {
  actions: {
    createAlbum,
    deleteAlbum,
    deletePhoto,
    movePhoto,
    removeAvatar,
    renameAlbum,
    setAvatar,
    uploadPhoto,
  },
  jobs: { erasePictures },
} satisfies Area;
