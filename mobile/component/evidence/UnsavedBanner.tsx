import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { ConfirmDialog } from '@/component/common/ConfirmDialog';
import type { UnsavedCapture } from '@/services/evidence/evidenceOverview';
import { useEvidenceActions } from './useEvidenceActions';

interface Props {
  noticeId: string;
  unsaved: UnsavedCapture[];
}

/** Reports captures that could not be saved, one kind at a time. */
export function UnsavedBanner({ noticeId, unsaved }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { retry, remove } = useEvidenceActions(noticeId);
  const [confirming, setConfirming] = useState(false);
  const first = unsaved.find(({ failure }) => failure);
  if (!first) return null;
  const failed = unsaved.filter(({ failure, kind }) => failure && kind === first.kind);

  return (
    <Banner
      tone="bad"
      title={t(`evidence.unsaved.${first.kind}`, { count: failed.length })}
      message={t(`evidence.problems.${first.failure}`, t('evidence.unsaved.advice'))}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" variant="secondary" label={t('common.retry')} onPress={retry} />
        <Button
          className="grow"
          variant="danger"
          label={t('evidence.unsaved.discard')}
          onPress={() => setConfirming(true)}
        />
      </View>
      <ConfirmDialog
        danger
        visible={confirming}
        title={t('evidence.unsaved.discardTitle')}
        message={t('evidence.remove.message')}
        confirmLabel={t('evidence.unsaved.discard')}
        onClose={() => setConfirming(false)}
        onConfirm={() => {
          setConfirming(false);
          for (const { id } of failed) void remove(id);
        }}
      />
    </Banner>
  );
}
