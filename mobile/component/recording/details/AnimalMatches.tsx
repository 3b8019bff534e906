import { joinPresent, type ReferenceAnimal } from '@field-notices/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../parts/OptionRow';
import { Matches } from './Matches';
import { useLookup } from './useLookup';

interface Props {
  search: string;
  onChoose: (animal: ReferenceAnimal) => void;
  none?: ReactNode;
}

/** Tags are shared and owners have several animals, so each row says all that tells them apart. */
export function AnimalMatches({ search, onChoose, none }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Matches
      lookup={useLookup('animals', search)}
      none={none}
      row={(animal, key) => {
        const { name, colour, breed, species, sex, tag, microchip, ownerName, ownerAddress } =
          animal;
        const marks = [
          tag && t('recording.animal.tag', { tag }),
          microchip && t('recording.animal.microchip', { microchip }),
        ];
        return (
          <OptionRow
            key={key}
            title={
              joinPresent([name, joinPresent([colour, breed]), species, sex], ' · ') ||
              tag ||
              microchip
            }
            lines={[joinPresent(marks, ' · '), joinPresent([ownerName, ownerAddress], ', ')]}
            onPress={() => onChoose(animal)}
          />
        );
      }}
    />
  );
}
