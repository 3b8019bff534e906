import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftField } from '../form/DraftField';
import { QuickChoices } from '../form/QuickChoices';
import { useSubject } from '../form/useSubject';
import { Columns } from '../parts/Columns';
import { PlateField } from './PlateField';

const QUICK_FIELDS = ['make', 'colour'] as const;

export function VehicleFields(): ReactElement {
  const { t } = useTranslation();
  const { subject, isMatched } = useSubject<'vehicle'>();
  return (
    <>
      <PlateField />
      <View className="gap-2">
        <Columns>
          {QUICK_FIELDS.map((field) => (
            <DraftField
              key={field}
              name={`subject.${field}`}
              label={t(`recording.fields.${field}`)}
            />
          ))}
        </Columns>
        {QUICK_FIELDS.filter((field) => subject.rego && !(isMatched(field) && subject[field])).map(
          (field) => (
            <QuickChoices
              key={field}
              field={field}
              choices={field}
              label={t(`recording.fields.${field}`)}
            />
          ),
        )}
      </View>
    </>
  );
}
