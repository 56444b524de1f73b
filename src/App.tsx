import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { RootStack } from './navigation/RootStack';
import type { Services } from './services/Services';
import { usePreferences } from './store/preferences';
import { startApp } from './store/startApp';
import { Themed } from './theme/Themed';

export function App({ services }: { services: Services }) {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const starting = startApp(services.connection);
    void starting.then(() => setStarted(true));
    return () => void starting.then(stop => stop());
  }, [services]);

  const appearance = usePreferences(state => state.appearance);
  useEffect(() => services.device.setAppearance(appearance), [services, appearance]);

  if (!started) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <RootStack />
          <ToastHost />
        </Themed>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
