import { createContext, useContext, useEffect, useState } from 'react';

export const FirstFrameContext = createContext(true);

/**
 * Whether the app has drawn its first screen. That screen renders from the cache, so anything that
 * uses Firebase waits for this, which keeps the SDK's evaluation out of the launch time.
 */
export const useHasFirstFrame = () => useContext(FirstFrameContext);

/** Becomes true after the frame in which `isRendered` first is. */
export function useFrameDrawn(isRendered: boolean): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    if (isRendered) requestAnimationFrame(() => setIsDrawn(true));
  }, [isRendered]);
  return isDrawn;
}
