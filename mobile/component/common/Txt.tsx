import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colours, type Colour } from './colours';

const VARIANTS = {
  figure: { type: 'text-2xl font-bold', ink: 'ink' },
  title: { type: 'text-xl font-bold', ink: 'ink' },
  heading: { type: 'text-lg font-bold', ink: 'ink' },
  strong: { type: 'text-base font-bold', ink: 'ink' },
  body: { type: 'text-base', ink: 'ink' },
  label: { type: 'text-sm font-semibold', ink: 'label' },
  small: { type: 'text-sm', ink: 'muted' },
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Colour;
}

export function Txt({ variant = 'body', tone, className = '', ...text }: Props): ReactElement {
  const { type, ink } = VARIANTS[variant];
  return (
    <Text
      {...text}
      className={`${type} ${className}`}
      style={[{ color: colours[tone ?? ink] }, text.style]}
    />
  );
}
