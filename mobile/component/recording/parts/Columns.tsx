import { Children, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

/** Side by side, or stacked when the text is too large for that. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children).map((child, at) => (
        <View key={at} className={`grow ${fontScale > 1.3 ? 'basis-full' : 'basis-[8rem]'} shrink`}>
          {child}
        </View>
      ))}
    </View>
  );
}
