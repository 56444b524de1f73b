import { lazy, Suspense } from 'react';
import type { PinMapProps } from '../../src/services/Device';

const OutlineMap = lazy(() => import('./map/OutlineMap'));

/** The browser's stand-in for Mapbox. It needs no account or network, and loads on first use. */
export function BrowserMap(props: PinMapProps) {
  return (
    <Suspense>
      <OutlineMap {...props} />
    </Suspense>
  );
}
