import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasm from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';
import { Root } from './Root';

// The sign-in window only hands its result back. The database is open in the window behind it.
if (maybeCompleteAuthSession().type !== 'success') {
  // Lottie would otherwise fetch its player from a CDN.
  setWasmUrl(Asset.fromModule(lottieWasm).uri);
  // Hides the tabs behind the open one from the keyboard and from screen readers.
  enableScreens();
  registerRootComponent(Root);
  if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js');
}
