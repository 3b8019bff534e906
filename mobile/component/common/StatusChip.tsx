import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Txt } from './Txt';

interface Props {
  tone: Tone;
  label: string;
  icon?: IconName;
}

export function StatusChip({ tone, label, icon }: Props): ReactElement {
  const { ground, ink } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1 ${ground}`}
    >
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Txt variant="label" tone={ink} className="shrink">
        {label}
      </Txt>
    </View>
  );
}
