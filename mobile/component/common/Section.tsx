import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

interface Props {
  title: string;
  right?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, right, children }: Props): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Txt>
        {right}
      </View>
      {children}
    </View>
  );
}
