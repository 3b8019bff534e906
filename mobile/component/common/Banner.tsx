import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Txt } from './Txt';

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
}

export function Banner({ tone, title, message, icon, action, children }: Props): ReactElement {
  const { ground, ink, icon: toneIcon } = TONES[tone];
  return (
    <View className={`gap-3 rounded-2xl p-4 ${ground}`}>
      <View
        accessible
        role={tone === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row gap-3"
      >
        <Icon name={icon ?? toneIcon} tone={ink} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Txt variant="strong" tone={ink}>
              {title}
            </Txt>
          ) : null}
          {message ? <Txt tone={ink}>{message}</Txt> : null}
        </View>
      </View>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}
