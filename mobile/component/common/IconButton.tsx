import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import type { Colour } from './colours';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Colour;
  /** A background class. */
  ground?: string;
}

export function IconButton({
  icon,
  label,
  tone,
  ground = 'bg-field',
  className = '',
  ...pressable
}: Props): ReactElement {
  return (
    <Tappable
      {...pressable}
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${ground} ${className}`}
    >
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}
