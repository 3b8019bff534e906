import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Columns } from './parts/Columns';
import { useFollowOn } from './useFollowOn';

/** Starts the next notice from this one, for the foot of Print. */
export function FollowOnActions({ noticeId }: { noticeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { category, busy, start } = useFollowOn(noticeId);
  if (!category) return null;
  return (
    <Columns>
      <Button
        variant="secondary"
        className="!px-2"
        disabled={busy}
        label={t('recording.followOn.anotherOffence')}
        onPress={() => start('anotherOffence')}
      />
      {category === 'vehicle' && (
        <Button
          className="!px-2"
          disabled={busy}
          label={t('recording.followOn.nextVehicle')}
          onPress={() => start('nextVehicle')}
        />
      )}
    </Columns>
  );
}
