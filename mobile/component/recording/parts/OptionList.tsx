import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/component/common/Button';

interface Props {
  label: string;
  moreLabel: string;
  /** How many show until the ranger asks for the rest. */
  first: number;
  children: ReactElement[];
}

export function OptionList({ label, moreLabel, first, children }: Props): ReactElement | null {
  const [all, setAll] = useState(false);
  if (children.length === 0) return null;
  const cut = !all && children.length > first;
  return (
    <View className="overflow-hidden rounded-2xl border border-line">
      <View role="group" aria-label={label}>
        {cut ? children.slice(0, first) : children}
      </View>
      {cut && (
        <View className="border-t border-line">
          <Button variant="link" label={moreLabel} onPress={() => setAll(true)} />
        </View>
      )}
    </View>
  );
}
