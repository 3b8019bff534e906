import type { Notice } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Posting } from '@/services/printing/createServing';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { showToast } from '../common/showToast';
import { PostingForm } from './PostingForm';
import { PrintFailure } from './PrintFailure';
import { usePrint } from './usePrint';

interface Props {
  notice: Notice;
  onClose: () => void;
  onSkipped: () => void;
}

export function SkipDialog({ notice, onClose, onSkipped }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = usePrint(notice.id);
  const post = (posting: Posting): void =>
    actions.markToBePosted(posting, () => {
      showToast(t('printing.posting.marked', { number: notice.noticeNumber }));
      onSkipped();
    });
  return (
    <Dialog
      visible
      title={t('printing.skipping.title')}
      message={t('printing.skipping.message')}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon="clock-outline"
        label={t('printing.skipping.later')}
        onPress={onSkipped}
      />
      <View className="h-px bg-line" />
      <PrintFailure actions={actions} />
      <PostingForm category={notice.category} busy={actions.busy !== null} onSubmit={post} />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
