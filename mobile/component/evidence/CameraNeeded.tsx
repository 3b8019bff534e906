import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '@/component/common/Banner';
import { usePermission } from './usePermission';

export function CameraNeeded(): ReactElement {
  const { t } = useTranslation();
  const { ask } = usePermission('camera');
  const [advice, setAdvice] = useState<'neededWhy' | 'browserSettings'>('neededWhy');

  function openSettings(): void {
    if (Platform.OS !== 'web') return void Linking.openSettings();
    // A page can't open a browser's settings.
    setAdvice('browserSettings');
    void ask();
  }

  return (
    <Banner
      tone="wait"
      icon="camera-off-outline"
      title={t('evidence.camera.needed')}
      message={t(`evidence.camera.${advice}`)}
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
