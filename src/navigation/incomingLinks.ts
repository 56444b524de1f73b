import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { useHasFirstFrame } from '../hooks/useFirstFrame';
import { usePathNavigation } from './usePathNavigation';

/** Path segments become document ids, so escapes are rejected. The query is ignored. */
const LINK_PATTERN = /^bunting:\/\/([\w/-]+)(?:[?#]|$)/i;

const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

function queueLink(url: string | null | undefined) {
  const [, path] = LINK_PATTERN.exec(url ?? '') ?? [];
  if (path) usePendingLink.setState({ path });
}

/** Queues the `bunting://` link that launched the app, and any that arrives later. */
export function useLinkListener(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(queueLink);
    const subscription = Linking.addEventListener('url', ({ url }) => queueLink(url));
    return () => subscription.remove();
  }, []);
}

/** Opens the queued link. The tabs call this, so a link waits through sign-in and profile setup. */
export function useLinkNavigation(): void {
  const { openPath } = usePathNavigation();
  const path = usePendingLink(state => state.path);
  // The navigator of the first frame may be remounted, which would close the link's screen.
  const hasFirstFrame = useHasFirstFrame();
  useEffect(() => {
    if (!path || !hasFirstFrame) return;
    usePendingLink.setState({ path: null });
    openPath(path);
  }, [path, hasFirstFrame, openPath]);
}
