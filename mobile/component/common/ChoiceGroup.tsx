import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ChoiceChip } from './ChoiceChip';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { Txt } from './Txt';

interface Props<Value extends string> {
  label: string;
  hideLabel?: boolean;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
  /** One row that scrolls sideways, in place of rows that wrap. */
  scroll?: boolean;
}

export function ChoiceGroup<Value extends string>({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  error,
  scroll = false,
}: Props<Value>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-2 ${scroll ? '' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Txt variant="label" className="px-1">
          {label}
        </Txt>
      )}
      {scroll ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      <FieldError message={error} />
    </View>
  );
}
