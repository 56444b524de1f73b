import { useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { FirstFrameContext, useFirstFrameStatus } from './hooks/useFirstFrame';
import { ServicesContext } from './hooks/useServices';
import { useLinkListener } from './navigation/incomingLinks';
import { RootStack } from './navigation/RootStack';
import { connect } from './services/api/connection';
import type { Services } from './services/Services';
import { saveIntlResultsInBackground } from './services/storage/intlResults';
import { followNetwork } from './store/followNetwork';
import { loadStoredState } from './store/loadStoredState';
import { OnlineContext, useNetwork } from './store/network';
import { flushOutboxOnReconnect } from './store/outbox';
import { usePreferences } from './store/preferences';
import { followSignIn } from './store/session';
import { Themed } from './theme/Themed';

/** Returns the root component. Storage is read from this call on, while React itself starts. */
export function createApp(services: Services): ComponentType {
  connect(services.connection);
  let isStateLoaded = false;
  const loading = loadStoredState().then(() => {
    isStateLoaded = true;
  });

  return function Root() {
    const [isReady, setIsReady] = useState(isStateLoaded);
    useEffect(() => void loading.then(() => setIsReady(true)), []);
    return isReady && <App services={services} />;
  };
}

function App({ services }: { services: Services }) {
  useEffect(() => followNetwork(), []);
  useEffect(() => flushOutboxOnReconnect(), []);
  useLinkListener();

  const firstFrameStatus = useFirstFrameStatus();
  const hasFirstFrame = firstFrameStatus !== 'pending';
  useEffect(() => (hasFirstFrame ? followSignIn() : undefined), [hasFirstFrame]);
  useEffect(() => (hasFirstFrame ? saveIntlResultsInBackground() : undefined), [hasFirstFrame]);

  const appearance = usePreferences(state => state.appearance);
  useEffect(() => services.device.setAppearance(appearance), [services, appearance]);
  const online = useNetwork(state => state.online);

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <OnlineContext value={online}>
            <FirstFrameContext value={hasFirstFrame}>
              <RootStack key={firstFrameStatus === 'outdated' ? 'remounted' : 'initial'} />
            </FirstFrameContext>
          </OnlineContext>
          <ToastHost />
        </Themed>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
