import { localStamp } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWhen } from '@/utils/formatWhen';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Section } from '../common/Section';
import { showToast } from '../common/showToast';
import { useSyncStatus } from '../home/useSyncStatus';
import { DownloadBars } from '../sign-in/DownloadBars';
import { useReferenceDownload } from '../sign-in/useReferenceDownload';
import { useCouncilName } from './useSettings';

export function CouncilDataSettings(): ReactElement {
  const { t } = useTranslation();
  const { phase, message, lists, refreshedAt, refresh } = useReferenceDownload();
  const councilName = useCouncilName();
  const { status } = useSyncStatus();

  async function refreshAndTell(): Promise<void> {
    if ((await refresh()).phase === 'idle') showToast(t('settings.data.upToDate'));
  }

  return (
    <Section title={t('settings.data.title')}>
      <Card>
        <Fact label={t('settings.data.council')} value={councilName} />
        <Fact
          label={t('settings.data.refreshed')}
          value={refreshedAt && formatWhen(localStamp(new Date(refreshedAt)))}
        />
        <Fact label={t('settings.data.numbers')} value={status?.numbersLeft.toString()} />
        {phase === 'running' && lists && <DownloadBars lists={lists} />}
        {phase === 'offline' && <Banner tone="wait" message={t('settings.data.offline')} />}
        {phase === 'failed' && (
          <Banner tone="bad" title={t('signIn.download.failed')} message={message ?? undefined} />
        )}
        <Button
          variant="secondary"
          icon="refresh"
          label={t('settings.data.refresh')}
          busy={phase === 'running'}
          onPress={() => void refreshAndTell()}
        />
      </Card>
    </Section>
  );
}
