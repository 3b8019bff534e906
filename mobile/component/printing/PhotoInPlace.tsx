import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/useAppNavigation';
import { Button } from '../common/Button';
import { useEvidenceOverview } from '../evidence/useEvidenceOverview';

/** A photo of the notice on the vehicle, which answers "I never got it". */
export function PhotoInPlace({ noticeId }: { noticeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const taken = useEvidenceOverview(noticeId).data?.photos.some(({ label }) => label === 'service');
  return (
    <Button
      variant="secondary"
      icon={taken ? 'check' : 'camera-outline'}
      label={t(taken ? 'printing.photographed' : 'printing.photoInPlace')}
      onPress={() => navigation.navigate('Camera', { noticeId, label: 'service' })}
    />
  );
}
