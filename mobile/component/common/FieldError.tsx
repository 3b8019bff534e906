import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={18} tone="bad-ink" />
      <Txt role="alert" variant="label" tone="bad-ink" className="flex-1">
        {message}
      </Txt>
    </View>
  );
}
