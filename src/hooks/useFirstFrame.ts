import { createContext, useContext, useEffect, useState } from 'react';

export const FirstFrameContext = createContext(true);

/**
 * Whether the app has drawn its first screen. That screen renders from the cache, so anything that
 * uses Firebase waits for this, which keeps the SDK's evaluation out of the launch time.
 */
export const useHasFirstFrame = () => useContext(FirstFrameContext);

/** Becomes true after the frame in which the component mounts. */
export function useFrameDrawn(): boolean {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    requestAnimationFrame(() => setIsDrawn(true));
  }, []);
  return isDrawn;
}
