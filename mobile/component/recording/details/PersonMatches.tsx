import { formatDayFirst, type ReferencePerson } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../parts/OptionRow';
import { Matches } from './Matches';
import { useLookup } from './useLookup';

interface Props {
  search: string;
  onChoose: (person: ReferencePerson) => void;
}

/** Birth date and address always show, because they tell namesakes apart. */
export function PersonMatches({ search, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Matches
      lookup={useLookup('persons', search)}
      row={(person, key) => (
        <OptionRow
          key={key}
          title={person.fullName}
          lines={[
            person.dob ? t('recording.person.born', { date: formatDayFirst(person.dob) }) : '',
            person.address || t('recording.person.noAddress'),
          ]}
          onPress={() => onChoose(person)}
        />
      )}
    />
  );
}
