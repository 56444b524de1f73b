import { createContext, useContext, useEffect, useState } from 'react';
import { revalidateIntlResults } from '../../domain/intlCache';

export const FirstFrameContext = createContext(true);

/**
 * Whether the app has drawn its first screen. That screen renders from the cache, so anything that
 * uses Firebase waits for this, which keeps the SDK's evaluation out of the launch time.
 */
export const useHasFirstFrame = () => useContext(FirstFrameContext);

/**
 * Changes after the frame in which the component mounts. That frame is 'outdated' if it used a
 * stored `Intl` result that no longer holds, such as the device's previous time zone.
 */
export function useFirstFrameStatus() {
  const [status, setStatus] = useState<'pending' | 'current' | 'outdated'>('pending');
  useEffect(() => {
    const updateStatus = () => setStatus(revalidateIntlResults() ? 'current' : 'outdated');
    // An animation frame callback runs before its frame is drawn.
    requestAnimationFrame(() => setTimeout(updateStatus));
  }, []);
  return status;
}
