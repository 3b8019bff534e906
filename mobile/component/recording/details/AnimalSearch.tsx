import { TEXT_LIMITS, animalMatch } from '@field-notices/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ChoiceChip } from '@/component/common/ChoiceChip';
import { PillField } from '@/component/common/PillField';
import { Txt } from '@/component/common/Txt';
import { useFieldAnchor } from '../form/fieldAnchors';
import { useSubject } from '../form/useSubject';
import { AnimalMatches } from './AnimalMatches';

export const ANIMAL_SEARCH = 'animalSearch';

export function AnimalSearch(): ReactElement {
  const { t } = useTranslation();
  const { type, apply } = useSubject<'animal'>();
  const { frame, input, raise } = useFieldAnchor(ANIMAL_SEARCH);
  const [search, setSearch] = useState('');
  const text = search.trim();

  // What found nothing need not be typed a second time.
  const keepAs = (['tag', 'microchip', 'ownerName'] as const).map((field) => (
    <ChoiceChip
      key={field}
      label={t(`recording.animal.useAs.${field}`)}
      onPress={() => {
        type(field, text);
        setSearch('');
        Keyboard.dismiss();
      }}
    />
  ));

  return (
    <View ref={frame} collapsable={false} className="gap-2">
      <PillField
        ref={input}
        label={t('recording.animal.find')}
        placeholder={t('recording.animal.findHelp')}
        icon="magnify"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={TEXT_LIMITS.short}
        value={search}
        onChangeText={(typed) => {
          setSearch(typed);
          raise();
        }}
      />
      <AnimalMatches
        search={text}
        onChoose={(animal) => {
          apply(animalMatch(animal));
          setSearch('');
        }}
        none={
          <>
            <Txt variant="small" className="px-1">
              {t('recording.animal.unknown')}
            </Txt>
            <View className="flex-row flex-wrap gap-2">{keepAs}</View>
          </>
        }
      />
    </View>
  );
}
