import { POSTING_REASONS, TEXT_LIMITS, cleanText, type Category } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Posting } from '@/services/printing/createServing';
import { Button } from '../common/Button';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { PillField } from '../common/PillField';

interface Props {
  category: Category;
  busy: boolean;
  onSubmit: (posting: Posting) => void;
}

/** Why a notice could not be served on the spot, which the law may require to be recorded. */
export function PostingForm({ category, busy, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, watch } = useForm<Posting>({
    defaultValues: { method: 'post', note: '' },
  });
  const reason = watch('reason');
  const reasons = POSTING_REASONS.filter((each) => each !== 'droveOff' || category !== 'animal');
  return (
    <>
      <Controller
        control={control}
        name="reason"
        rules={{ required: t('printing.posting.reasonRequired') }}
        render={({ field, fieldState }) => (
          <ChoiceGroup
            label={t('printing.posting.reason')}
            options={reasons.map((value) => ({ value, label: t(`printing.reason.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {reason === 'other' && (
        <Controller
          control={control}
          name="note"
          rules={{
            validate: (note) => cleanText(note) !== '' || t('printing.posting.noteRequired'),
          }}
          render={({ field, fieldState }) => (
            <PillField
              label={t('printing.posting.note')}
              autoFocus
              maxLength={TEXT_LIMITS.prose}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Button
        variant={reason ? 'primary' : 'secondary'}
        icon="email-outline"
        label={t('printing.service.post')}
        busy={busy}
        onPress={handleSubmit((posting) =>
          // A note typed for "Other" is not shown under another reason, so it is not recorded.
          onSubmit(posting.reason === 'other' ? posting : { ...posting, note: '' }),
        )}
      />
    </>
  );
}
