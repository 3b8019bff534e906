import {
  TEXT_LIMITS,
  formatMoney,
  joinPresent,
  offenceErrors,
  type DraftFields,
  type Offence,
} from '@field-notices/domain';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FieldError } from '@/component/common/FieldError';
import { IconButton } from '@/component/common/IconButton';
import { PillField } from '@/component/common/PillField';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import { failureText } from '@/utils/failureText';
import { useFieldAnchor } from '../form/fieldAnchors';
import { OptionList } from '../parts/OptionList';
import { OptionRow } from '../parts/OptionRow';
import { problemText } from '../problemText';
import { useOffence, useOffenceSearch } from './useOffences';

const FIRST_OFFERED = 3;
const FIRST_FOUND = 6;

export function OffenceField(): ReactElement {
  const { t } = useTranslation();
  const category = useFormContext<DraftFields>().getValues('category');
  const { field, fieldState } = useController<DraftFields, 'offenceCode'>({ name: 'offenceCode' });
  const { frame, input, raise } = useFieldAnchor('offenceCode');
  const [search, setSearch] = useState('');
  const [changing, setChanging] = useState(false);
  const chosen = useOffence(field.value);
  const found = useOffenceSearch(category, search);

  // A retired offence is pointed out as soon as the draft opens, not only after Next.
  const [problem] =
    field.value && chosen !== undefined
      ? offenceErrors({ category, offenceCode: field.value }, chosen)
      : [];

  function choose(code: string): void {
    field.onChange(code);
    setChanging(false);
    setSearch('');
    Keyboard.dismiss();
  }

  if (field.value && !problem && !changing) {
    return (
      <View ref={frame} collapsable={false} className="gap-1.5">
        <Txt variant="label" className="px-1">
          {t('recording.fields.offenceCode')}
        </Txt>
        <ChosenOffence code={field.value} offence={chosen} onPress={() => setChanging(true)} />
      </View>
    );
  }

  return (
    <View ref={frame} collapsable={false} className="gap-2">
      <PillField
        ref={input}
        label={t('recording.fields.offenceCode')}
        placeholder={t('recording.offence.search')}
        icon="magnify"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={TEXT_LIMITS.short}
        value={search}
        error={problem ? `${field.value}: ${problemText(problem)}` : fieldState.error?.message}
        onChangeText={(typed) => {
          setSearch(typed);
          raise();
        }}
        trailing={
          changing && (
            <IconButton
              icon="close"
              label={t('recording.offence.keep', { code: field.value })}
              onPress={() => choose(field.value)}
            />
          )
        }
      />
      <OptionList
        key={search}
        label={t('recording.offence.list')}
        moreLabel={t('recording.offence.showAll')}
        first={search ? FIRST_FOUND : FIRST_OFFERED}
      >
        {found.rows.map(({ code, description, penaltyCents, recent }) => (
          <OptionRow
            key={code}
            title={description}
            lines={[joinPresent([code, recent ? t('recording.offence.recent') : ''], ' · ')]}
            right={<Txt variant="strong">{formatMoney(penaltyCents)}</Txt>}
            onPress={() => choose(code)}
          />
        ))}
      </OptionList>
      {found.error && <FieldError message={failureText(found.error)} />}
      {found.foundNothing && (
        <Txt variant="small" className="px-1">
          {t('recording.offence.none')}
        </Txt>
      )}
    </View>
  );
}

interface ChosenProps {
  code: string;
  offence: Offence | null | undefined;
  onPress: () => void;
}

function ChosenOffence({ code, offence, onPress }: ChosenProps): ReactElement {
  const { t } = useTranslation();
  const caption = joinPresent([code, offence && formatMoney(offence.penaltyCents)], ' · ');
  return (
    <Tappable
      aria-label={t('recording.offence.changeLabel', {
        offence: joinPresent([offence?.description, caption], ', '),
      })}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-2xl border-2 border-plum bg-plum-soft px-4 py-2"
    >
      <View className="flex-1">
        <Txt variant="strong">{offence?.description}</Txt>
        <Txt variant="label">{caption}</Txt>
      </View>
      <Txt variant="label" tone="plum">
        {t('recording.offence.change')}
      </Txt>
    </Tappable>
  );
}
