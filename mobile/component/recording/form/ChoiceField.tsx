import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { DraftField, type DraftFieldProps } from './DraftField';
import { QuickChoices } from './QuickChoices';

type Props = DraftFieldProps & Pick<ComponentProps<typeof QuickChoices>, 'choices' | 'recent'>;

/** A text field of the subject, with its common values beneath it. */
export function ChoiceField({ choices, recent, ...field }: Props): ReactElement {
  return (
    <View className="gap-2">
      <DraftField {...field} />
      <QuickChoices
        field={field.name.replace('subject.', '')}
        label={field.label}
        choices={choices}
        recent={recent}
      />
    </View>
  );
}
