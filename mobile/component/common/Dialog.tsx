import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from './Txt';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Android's back button and Escape. A tap outside does nothing, so typed text is not lost. */
  onClose: () => void;
  children?: ReactNode;
  actions?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  onClose,
  children,
  actions,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  // Unmounted at once, because a fading modal would swallow the next tap.
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center bg-ink/70 px-4"
          style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
        >
          <View className="max-h-full w-full max-w-dialog overflow-hidden rounded-3xl bg-page">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
              <Txt role="heading" variant="title" className="text-center">
                {title}
              </Txt>
              {message ? (
                <Txt tone="label" className="text-center">
                  {message}
                </Txt>
              ) : null}
              {children}
              {actions && <View className="gap-2">{actions}</View>}
            </ScrollView>
            <View className="h-1 bg-plum" />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
