import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { FirstFrameContext, useFrameDrawn } from './hooks/useFirstFrame';
import { ServicesContext } from './hooks/useServices';
import { RootStack } from './navigation/RootStack';
import type { Services } from './services/Services';
import { OnlineContext, useNetwork } from './store/network';
import { usePreferences } from './store/preferences';
import { followSignIn } from './store/session';
import { startApp } from './store/startApp';
import { Themed } from './theme/Themed';

export function App({ services }: { services: Services }) {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const starting = startApp(services.connection);
    void starting.then(() => setStarted(true));
    return () => void starting.then(stop => stop());
  }, [services]);

  const hasFirstFrame = useFrameDrawn(started);
  useEffect(() => (hasFirstFrame ? followSignIn() : undefined), [hasFirstFrame]);

  const appearance = usePreferences(state => state.appearance);
  useEffect(() => services.device.setAppearance(appearance), [services, appearance]);
  const online = useNetwork(state => state.online);

  if (!started) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <OnlineContext value={online}>
            <FirstFrameContext value={hasFirstFrame}>
              <RootStack />
            </FirstFrameContext>
          </OnlineContext>
          <ToastHost />
        </Themed>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
