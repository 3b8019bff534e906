import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Banner } from './Banner';
import { COLUMN } from './Screen';
import type { Tone } from './tones';

const config: ToastConfig = {
  note: ({ text1, props, isVisible }: ToastConfigParams<{ tone: Tone }>) =>
    isVisible && (
      <View className={`px-4 ${COLUMN}`}>
        <Banner tone={props.tone} title={text1} />
      </View>
    ),
};

/** Draws `showToast`'s notes. Taps pass through, so a note never holds up the next one. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-0" pointerEvents="none">
      <Toast config={config} type="note" topOffset={insets.top + 8} swipeable={false} />
    </View>
  );
}
