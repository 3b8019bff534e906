import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { colours, type Colour } from './colours';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Colour;
}

/** Always decoration: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, tone = 'ink' }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={colours[tone]} aria-hidden />;
}
