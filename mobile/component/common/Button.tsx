import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { colours } from './colours';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const VARIANTS = {
  primary: { ground: 'border-ink bg-ink', ink: 'page' },
  secondary: { ground: 'border-ink bg-page', ink: 'ink' },
  danger: { ground: 'border-bad-ink bg-page', ink: 'bad-ink' },
  link: { ground: 'border-transparent', ink: 'plum' },
} as const;
const DISABLED = { ground: 'border-field bg-field', ink: 'muted' } as const;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  className = '',
  ...pressable
}: Props): ReactElement {
  const { ground, ink } = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Tappable
      {...pressable}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`min-h-13 flex-row items-center justify-center gap-2 rounded-[26px] border px-4 py-2 ${ground} ${className}`}
    >
      {busy && <ActivityIndicator color={colours[ink]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={22} tone={ink} />}
      <Txt variant="strong" tone={ink} className="shrink text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
