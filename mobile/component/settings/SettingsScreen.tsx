import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';
import { PrinterSettings } from '../printing/PrinterSettings';
import { SessionBanner } from '../sign-in/SessionBanner';
import { AccountSettings } from './AccountSettings';
import { CouncilDataSettings } from './CouncilDataSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} onBack={null} />}>
      <SessionBanner />
      <PrinterSettings />
      <CouncilDataSettings />
      <AccountSettings />
      <Txt variant="small" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Txt>
    </Screen>
  );
}
