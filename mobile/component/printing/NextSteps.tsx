import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '@/app/useAppNavigation';
import type { PrintView } from '@/services/printing/createPrinting';
import { Button } from '../common/Button';
import { FollowOnActions } from '../recording/FollowOnActions';

/** What a ranger does next on the street, each one tap away. */
export function NextSteps({ view }: { view: PrintView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const noticeId = view.notice.id;
  return (
    <View className="gap-2">
      {view.service?.method === 'attached' && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('printing.photoInPlace')}
          onPress={() => navigation.navigate('Camera', { noticeId, label: 'service' })}
        />
      )}
      <FollowOnActions noticeId={noticeId} />
    </View>
  );
}
