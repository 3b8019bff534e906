import type { DraftFields } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { ChoiceChip } from '@/component/common/ChoiceChip';
import { Icon } from '@/component/common/Icon';
import { IconButton } from '@/component/common/IconButton';
import { Txt } from '@/component/common/Txt';
import { DraftField } from '../form/DraftField';
import { gpsText } from '../gpsText';
import { useHabits } from './useHabits';
import type { Place } from './usePlace';

export function PlaceField({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<DraftFields>();
  const [address, latitude, accuracyMetres] = useWatch<
    DraftFields,
    ['address', 'latitude', 'accuracyMetres']
  >({ name: ['address', 'latitude', 'accuracyMetres'] });
  const { streets } = useHabits();
  const fix = gpsText({ latitude, accuracyMetres });
  const searching = place.state === 'searching';
  const offered = [...new Set([place.suggestion, ...(address ? [] : streets)])].filter(
    (each) => each && !address.includes(each),
  );

  return (
    <View className="gap-1.5">
      <DraftField
        name="address"
        label={t('recording.fields.address')}
        placeholder={t('recording.place.placeholder')}
        limit="address"
        onFocus={place.keepAddress}
        onChangeText={place.keepAddress}
        trailing={
          <IconButton
            icon="crosshairs-gps"
            tone="plum"
            label={t('recording.place.locate')}
            onPress={place.locate}
          />
        }
      />
      <View className="flex-row items-center gap-1.5 px-1">
        <Icon
          name={fix ? 'map-marker-check' : searching ? 'map-marker-radius' : 'map-marker-off'}
          size={18}
          tone={fix ? 'good-ink' : 'muted'}
        />
        <Txt variant="small" tone={fix ? 'good-ink' : 'muted'} className="flex-1">
          {fix ? fix + (searching ? '…' : '') : t(`recording.place.${place.state}`)}
        </Txt>
      </View>
      {offered.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <View
            role="group"
            aria-label={t('recording.place.suggestions')}
            className="flex-row gap-2"
          >
            {offered.map((each) => (
              <ChoiceChip
                key={each}
                icon="map-marker"
                label={each}
                onPress={() => {
                  place.keepAddress();
                  setValue('address', each);
                  Keyboard.dismiss();
                }}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
