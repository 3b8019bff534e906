import {
  epochOf,
  formatClockTime,
  joinPresent,
  timeParked,
  type DraftFields,
} from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../form/ChoiceField';
import { CODE_INPUT, DraftField } from '../form/DraftField';
import { Fold } from '../form/Fold';
import { MomentField } from '../form/MomentField';
import { useSubject } from '../form/useSubject';
import { useHabits } from './useHabits';

export function VehicleExtras(): ReactElement {
  const { t } = useTranslation();
  const { restriction, bay, firstSeenAt, model, bodyType } = useSubject<'vehicle'>().subject;
  const occurredAt = useWatch<DraftFields, 'occurredAt'>({ name: 'occurredAt' });
  const { signs } = useHabits();
  const parked =
    firstSeenAt && epochOf(firstSeenAt) <= epochOf(occurredAt)
      ? t('recording.vehicle.parked', { time: timeParked(firstSeenAt, occurredAt) })
      : '';
  const overstay = [restriction, bay, parked || (firstSeenAt && formatClockTime(firstSeenAt))];

  return (
    <>
      <Fold
        title={t('recording.vehicle.overstay')}
        icon="timer-outline"
        summary={joinPresent(overstay, ' · ') || t('recording.vehicle.overstayHelp')}
        fields={['subject.restriction', 'subject.bay', 'subject.firstSeenAt']}
      >
        <MomentField
          name="subject.firstSeenAt"
          label={t('recording.fields.firstSeenAt')}
          startAt={occurredAt}
          hint={parked}
        />
        <ChoiceField
          name="subject.restriction"
          label={t('recording.fields.restriction')}
          limit="name"
          autoCapitalize="sentences"
          choices="restriction"
          recent={signs}
        />
        <DraftField name="subject.bay" label={t('recording.fields.bay')} {...CODE_INPUT} />
      </Fold>
      <Fold
        title={t('recording.vehicle.more')}
        icon="car-side"
        summary={joinPresent([model, bodyType], ' · ') || t('recording.details.optional')}
        fields={['subject.model', 'subject.bodyType']}
      >
        <DraftField name="subject.model" label={t('recording.fields.model')} />
        <ChoiceField
          name="subject.bodyType"
          label={t('recording.fields.bodyType')}
          choices="bodyType"
        />
      </Fold>
    </>
  );
}
