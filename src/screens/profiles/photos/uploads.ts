import { t } from 'i18next';
import { create } from 'zustand';
import type { Refusal } from '../../../../domain/refusals';
import { newId } from '../../../services/api/call';
import { isPassing, refusalOf } from '../../../services/api/failures';
import { uploadPhoto } from '../../../services/api/photos';
import type { PickedPhoto } from '../../../services/Device';
import { useSession } from '../../../store/session';
import { showToast } from '../../../store/toast';
import { checkPicture } from './checkPicture';

export interface Upload {
  photoId: string;
  albumId: string | null;
  file: PickedPhoto;
}

export type FailedUpload = Upload & { refusal: Refusal };

const IDLE = { waiting: [] as Upload[], failed: [] as FailedUpload[], added: 0 };

/** Photos on their way up. They carry on when the screen is left, but not into another account. */
export const useUploads = create(() => IDLE);
useSession.subscribe(() => useUploads.setState(IDLE));

export function startUploads(files: PickedPhoto[], albumId: string | null): void {
  enqueue(files.map(file => ({ photoId: newId(), albumId, file })));
}

export function discardUploads(uploads: Upload[]): void {
  useUploads.setState(({ failed }) => ({ failed: failed.filter(one => !uploads.includes(one)) }));
}

export function retryUploads(uploads: Upload[]): void {
  discardUploads(uploads);
  enqueue(uploads);
}

function enqueue(uploads: Upload[]) {
  const { waiting } = useUploads.getState();
  useUploads.setState({ waiting: [...waiting, ...uploads] });
  if (waiting.length === 0 && uploads[0]) void sendFrom(uploads[0]);
}

/** Sends the first waiting photo, then the next. */
async function sendFrom(upload: Upload): Promise<void> {
  const refusal = await send(upload).then(() => null, refusalOf);
  const state = useUploads.getState();
  if (state.waiting[0] !== upload) return;

  // When the cause is not the file, the rest would only fail one by one.
  const stopped = refusal && (isPassing(refusal) || refusal.code === 'rate_limited');
  const ended = stopped ? state.waiting : [upload];
  const waiting = state.waiting.slice(ended.length);
  const failed = refusal
    ? [...state.failed, ...ended.map(one => ({ ...one, refusal }))]
    : state.failed;
  const added = state.added + (refusal ? 0 : 1);
  useUploads.setState({ waiting, failed, added: waiting[0] ? added : 0 });

  if (waiting[0]) return sendFrom(waiting[0]);
  if (failed.length > 0)
    showToast(t('profiles.uploads.failed', { count: failed.length }), { kind: 'failed' });
  else showToast(t('profiles.uploads.added', { count: added }));
}

const send = async ({ photoId, albumId, file }: Upload) =>
  uploadPhoto({ photoId, albumId, base64: checkPicture(file.base64) });
