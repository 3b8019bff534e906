import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ className = '', ...pressable }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      className={`min-h-12 min-w-12 active:opacity-60 ${className}`}
    />
  );
}
