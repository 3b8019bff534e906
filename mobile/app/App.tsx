import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StartFailureScreen } from '@/component/common/FailureScreens';
import { ToastHost } from '@/component/common/ToastHost';
import { LocalQueries } from '@/context/LocalQueries';
import { ServicesContext } from '@/context/ServicesContext';
import '@/i18n';
import { useSessionStore } from '@/store/useSessionStore';
import type { Services } from './createServices';
import { Navigation } from './Navigation';
import { useOpenedServices } from './useOpenedServices';

interface Props {
  open: () => Promise<Services>;
}

function WithServices({ open }: Props): ReactElement | null {
  const services = useOpenedServices(open);
  // Keyed by viewer, so that nothing read for one person is ever drawn for the next.
  const viewer = useSessionStore(({ user }) => `${user?.id}/${user?.role}`);
  return (
    services && (
      <ServicesContext value={services}>
        <LocalQueries key={viewer}>
          <Navigation />
        </LocalQueries>
      </ServicesContext>
    )
  );
}

export function App({ open }: Props): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={StartFailureScreen}>
          <WithServices open={open} />
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
