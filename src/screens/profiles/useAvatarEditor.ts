import { useRef } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { isPassing } from '../../services/api/failures';
import { removeAvatar, setAvatar } from '../../services/api/photos';
import { checkPicture } from './photos/checkPicture';

type Step = () => Promise<void>;

/** Choosing and removing an avatar. A retry sends the same file, without asking for it again. */
export function useAvatarEditor() {
  const { device } = useServices();
  const lastSent = useRef<Step>(undefined);
  const { run, busy, refusal } = useAction((step: Step) => step());

  function send(step: Step) {
    lastSent.current = step;
    return step();
  }

  async function pickAndSend() {
    const [picked] = await device.pickPhotos(1);
    if (picked) await send(() => setAvatar({ base64: checkPicture(picked.base64) }));
  }

  return {
    busy,
    refusal,
    choose: () => run(pickAndSend),
    remove: () => run(() => send(() => removeAvatar({}))),
    retry: refusal && isPassing(refusal) ? () => run(lastSent.current ?? pickAndSend) : undefined,
  };
}
