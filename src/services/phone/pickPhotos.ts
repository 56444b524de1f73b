import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_LIMITS } from '../../../domain/actions/photos';
import { Refused } from '../../../domain/refusals';
import type { PickedPhoto } from '../Device';

export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    maxWidth: PHOTO_LIMITS.storedSide,
    maxHeight: PHOTO_LIMITS.storedSide,
    quality: 0.9,
    includeBase64: true,
    // The server cannot decode HEIC, so the phone hands over JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode === 'permission') throw new Refused('photos_denied');
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets.map(({ uri = '', fileSize = 0, base64 = '' }) => ({
    uri,
    bytes: fileSize,
    base64,
  }));
}
