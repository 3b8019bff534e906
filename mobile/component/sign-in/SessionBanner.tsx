import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/useAppNavigation';
import { useSessionStore } from '@/store/useSessionStore';
import { Banner } from '../common/Banner';

/** Says why nothing is syncing, when the session is the reason. */
export function SessionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const standing = useSessionStore((session) => session.standing);
  if (standing !== 'expired' && standing !== 'notEnabled') return null;
  const expired = standing === 'expired';
  return (
    <Banner
      tone={expired ? 'wait' : 'bad'}
      title={t(expired ? 'signIn.expired' : 'signIn.outcome.notEnabled')}
      message={t(expired ? 'signIn.expiredHelp' : 'signIn.notEnabledHelp')}
      action={{ label: t('signIn.open'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
