import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: string | null | undefined;
  strong?: boolean;
}

/** A labelled, read-only value. A blank one is left out. */
export function Fact({ label, value, strong = false }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Txt variant="small" className="shrink">
        {label}
      </Txt>
      <Txt variant={strong ? 'strong' : 'body'} className="shrink">
        {value}
      </Txt>
    </View>
  );
}
