import { ageOn, dateOf, parseDayFirst, type DraftFields } from '@field-notices/domain';
import { lightFormat, parseISO, subYears } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/component/common/IconButton';
import { DraftField } from '../form/DraftField';
import { useSubject } from '../form/useSubject';
import { DateTimeDialog } from '../parts/DateTimeDialog';

const PICKER_STARTS_AT_AGE = 30;

/** A number pad has no slash. A date pasted in any other spelling is left as it is. */
const withSlashes = (text: string): string =>
  text.replace(/^(\d\d)(\d{1,6})$/, '$1/$2').replace(/^(\d\d?\/\d\d)(\d{1,4})$/, '$1/$2');

export function BirthDateField(): ReactElement {
  const { t } = useTranslation();
  const { subject, type } = useSubject<'person'>();
  const day = dateOf(useWatch<DraftFields, 'occurredAt'>({ name: 'occurredAt' }));
  const [picking, setPicking] = useState(false);
  const dob = parseDayFirst(subject.dob);
  return (
    <>
      <DraftField
        name="subject.dob"
        label={t('recording.fields.dob')}
        placeholder={t('recording.person.dobFormat')}
        keyboardType="number-pad"
        tidy={withSlashes}
        hint={dob && dob <= day ? t('recording.person.age', { age: ageOn(dob, day) }) : undefined}
        trailing={
          <IconButton
            icon="calendar"
            label={t('recording.person.pickDob')}
            onPress={() => {
              Keyboard.dismiss();
              setPicking(true);
            }}
          />
        }
      />
      {picking && (
        <DateTimeDialog
          distant
          mode="date"
          title={t('recording.fields.dob')}
          value={subYears(parseISO(`${dob ?? day}T12:00`), dob ? 0 : PICKER_STARTS_AT_AGE)}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            type('dob', lightFormat(picked, 'dd/MM/yyyy'));
          }}
        />
      )}
    </>
  );
}
