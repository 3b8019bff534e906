import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/component/common/Icon';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';

interface Props {
  title: string;
  /** Blank lines are left out. */
  lines?: string[];
  note?: ReactNode;
  right?: ReactNode;
  onPress: () => void;
}

/** One search result. Nothing is filled in until it is tapped. */
export function OptionRow({ title, lines = [], note, right, onPress }: Props): ReactElement {
  return (
    <Tappable
      onPress={onPress}
      className="-mt-px flex-row items-center gap-3 border-t border-line px-4 py-2"
    >
      <View className="flex-1">
        <Txt variant="strong" numberOfLines={3}>
          {title}
        </Txt>
        {lines.filter(Boolean).map((line, at) => (
          <Txt key={at} variant="small" tone="label">
            {line}
          </Txt>
        ))}
        {note}
      </View>
      {right ?? <Icon name="chevron-right" tone="plum" />}
    </Tappable>
  );
}
