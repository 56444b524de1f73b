import { launchImageLibrary } from 'react-native-image-picker';
import { Refused } from '../../../domain/refusals';
import type { PickedPhoto } from '../Device';

/** Larger than any picture that the server keeps, and a fraction of a camera's upload. */
const LONGEST_SIDE = 2048;

export async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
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
