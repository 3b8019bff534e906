import { personMatch, type DraftFields } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceGroup } from '@/component/common/ChoiceGroup';
import { DraftField } from '../form/DraftField';
import { useSubject } from '../form/useSubject';
import { BirthDateField } from './BirthDateField';
import { IdFields } from './IdFields';
import { PersonMatches } from './PersonMatches';

const KINDS = ['individual', 'company'] as const;

export function PersonFields(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<DraftFields>();
  const { subject, isMatched, apply } = useSubject<'person'>();
  const individual = subject.kind === 'individual';
  return (
    <>
      <View className="gap-2">
        <DraftField
          searches
          name="subject.fullName"
          label={t(individual ? 'recording.fields.fullName' : 'recording.fields.companyName')}
          limit="name"
          icon="magnify"
        />
        <PersonMatches
          search={isMatched('fullName') ? '' : subject.fullName}
          onChoose={(person) => apply(personMatch(person))}
        />
        <ChoiceGroup
          hideLabel
          label={t('recording.fields.kind')}
          options={KINDS.map((value) => ({ value, label: t(`recording.person.${value}`) }))}
          value={subject.kind}
          onChange={(kind) => setValue('subject.kind', kind)}
        />
      </View>
      {individual && <BirthDateField />}
      <DraftField
        name="subject.address"
        label={t('recording.fields.postalAddress')}
        limit="address"
      />
      {individual && <IdFields />}
    </>
  );
}
