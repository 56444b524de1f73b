import { Component, lazy, Suspense } from 'react';
import { Notice } from '../../src/components/Notice';
import type { PinMapProps } from '../../src/services/Device';

const OutlineMap = lazy(() => import('./map/OutlineMap'));

/**
 * The browser's stand-in for Mapbox, which needs no account and loads on first use. Where it
 * cannot load or draw, the screen around it carries on.
 */
export class BrowserMap extends Component<PinMapProps> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  render() {
    return this.state.failed ? (
      <Notice text="The map needs WebGL, and a connection the first time it loads." />
    ) : (
      <Suspense>
        <OutlineMap {...this.props} />
      </Suspense>
    );
  }
}
