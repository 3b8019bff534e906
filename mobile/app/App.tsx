import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/component/common/ToastHost';
import '@/i18n';

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <ToastHost />
    </SafeAreaProvider>
  );
}
