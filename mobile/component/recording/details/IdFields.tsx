import type { DraftFields } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChip } from '@/component/common/ChoiceChip';
import { CODE_INPUT, DraftField } from '../form/DraftField';
import { useFieldAnchor } from '../form/fieldAnchors';
import { QuickChoices } from '../form/QuickChoices';
import { useSubject } from '../form/useSubject';
import { Columns } from '../parts/Columns';

export function IdFields(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<DraftFields>();
  const { idNotSighted } = useSubject<'person'>().subject;
  const { frame } = useFieldAnchor('subject.idNotSighted');
  return (
    <View ref={frame} collapsable={false} className="gap-2">
      <ChoiceChip
        role="checkbox"
        icon="checkbox-blank-outline"
        label={t('recording.fields.idNotSighted')}
        selected={idNotSighted}
        className="self-start"
        onPress={() => setValue('subject.idNotSighted', !idNotSighted)}
      />
      {!idNotSighted && (
        <>
          <Columns>
            <DraftField
              name="subject.idType"
              label={t('recording.fields.idType')}
              autoCapitalize="sentences"
            />
            <DraftField
              name="subject.idNumber"
              label={t('recording.fields.idNumber')}
              {...CODE_INPUT}
            />
          </Columns>
          <QuickChoices field="idType" choices="idType" label={t('recording.fields.idType')} />
        </>
      )}
    </View>
  );
}
