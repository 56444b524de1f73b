import { Refused } from '../../domain/refusals';
import type { Device, PickedPhoto } from '../../src/services/Device';
import { showToast } from '../../src/store/toast';
import { BrowserClockPicker } from './BrowserClockPicker';
import { BrowserMap } from './BrowserMap';
import { isDenied } from './permissions';

function readPhoto(file: File): Promise<PickedPhoto> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () =>
      resolve({
        uri: URL.createObjectURL(file),
        bytes: file.size,
        base64: String(reader.result).split(',')[1] ?? '',
      });
    reader.readAsDataURL(file);
  });
}

export const browserDevice: Device = {
  hasAddressBar: true,
  PinMap: BrowserMap,
  ClockPicker: BrowserClockPicker,

  async pickPhotos(limit) {
    if (isDenied('photos')) throw new Refused('photos_denied');
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: limit > 1,
    });
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    return Promise.all([...(input.files ?? [])].map(readPhoto));
  },

  currentPosition: () =>
    new Promise((resolve, reject) => {
      if (isDenied('location')) throw new Refused('location_denied');
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        error =>
          reject(
            new Refused(
              error.code === error.PERMISSION_DENIED ? 'location_denied' : 'location_unknown',
            ),
          ),
        { timeout: 10_000 },
      );
    }),

  /** Downloads what a phone would hand to its share sheet. */
  async share(item) {
    const file =
      'message' in item
        ? {
            download: `${item.title}.txt`,
            href: `data:text/plain;charset=utf-8,${encodeURIComponent(item.message)}`,
          }
        : { download: item.fileName, href: `data:${item.mimeType};base64,${item.base64}` };
    Object.assign(document.createElement('a'), file).click();
  },

  async openSystemSettings() {
    showToast('In the browser, permissions are in the dev panel.', { kind: 'news' });
  },

  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
