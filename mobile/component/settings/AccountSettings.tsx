import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '@/store/useSessionStore';
import { failureText } from '@/utils/failureText';
import { formatOfficer } from '@/utils/formatOfficer';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Fact } from '../common/Fact';
import { Section } from '../common/Section';
import { useSyncStatus } from '../home/useSyncStatus';
import { useSignOut } from './useSettings';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const user = useSessionStore((session) => session.user);
  const waiting = useSyncStatus().status?.waiting;
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <Section title={t('settings.account.title')}>
      <Card>
        <Fact label={t('settings.account.officer')} value={user && formatOfficer(user)} />
        {waiting ? (
          <Banner
            tone="wait"
            title={t('settings.account.blocked', { count: waiting })}
            message={t('settings.account.blockedHelp')}
          />
        ) : null}
        {signOut.error && <Banner tone="bad" message={failureText(signOut.error)} />}
        <Button
          variant="danger"
          icon="logout"
          label={t('settings.account.signOut')}
          disabled={waiting !== 0}
          onPress={() => setAsking(true)}
        />
      </Card>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('settings.account.confirm')}
        message={t('settings.account.confirmHelp')}
        confirmLabel={t('settings.account.signOut')}
        onConfirm={() => {
          setAsking(false);
          signOut.mutate();
        }}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}
