import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ChoiceGroup } from '@/component/common/ChoiceGroup';
import type strings from '@/i18n/translations/en/recording.json';
import { useSubject } from './useSubject';

interface Props {
  /** A text field of the subject. */
  field: string;
  label: string;
  choices: keyof typeof strings.choices;
  /** Offered ahead of the usual choices. */
  recent?: string[];
}

/** One tap for a common value. A second tap takes it back, and anything else can be typed. */
export function QuickChoices({ field, label, choices, recent = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const { subject, type } = useSubject();
  const current = String(Reflect.get(subject, field));
  const values = new Set([
    ...recent,
    ...t(`recording.choices.${choices}`, { returnObjects: true }),
  ]);
  return (
    <ChoiceGroup
      scroll
      hideLabel
      label={t('recording.details.commonChoices', { label })}
      options={[...values].map((value) => ({ value, label: value }))}
      value={current}
      onChange={(value) => {
        type(field, value === current ? '' : value);
        Keyboard.dismiss();
      }}
    />
  );
}
