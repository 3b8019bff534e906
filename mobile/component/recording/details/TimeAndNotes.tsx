import { joinPresent, type DraftFields } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftField } from '../form/DraftField';
import { Fold } from '../form/Fold';
import { MomentField } from '../form/MomentField';
import { formatWhen } from '@/utils/formatWhen';

export function TimeAndNotes(): ReactElement {
  const { t } = useTranslation();
  const [occurredAt, notes] = useWatch<DraftFields, ['occurredAt', 'notes']>({
    name: ['occurredAt', 'notes'],
  });
  const when = formatWhen(occurredAt);
  return (
    <Fold
      title={t('recording.details.timeAndNotes')}
      icon="note-edit-outline"
      summary={joinPresent([when, notes], ' · ')}
      fields={['occurredAt', 'notes']}
    >
      <MomentField name="occurredAt" label={t('recording.fields.occurredAt')} />
      <DraftField
        multiline
        autoCorrect
        name="notes"
        label={t('recording.fields.notes')}
        hint={t('recording.details.notesHelp')}
        limit="prose"
        autoCapitalize="sentences"
      />
    </Fold>
  );
}
