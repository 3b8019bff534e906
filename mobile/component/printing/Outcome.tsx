import { formatClockTime, formatDayFirst, joinPresent } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PrintView } from '@/services/printing/createPrinting';
import { Banner } from '../common/Banner';

/** What has become of the notice so far. */
export function Outcome({ view }: { view: PrintView }): ReactElement | null {
  const { t } = useTranslation();
  const { withdrawal, withdrawalUnconfirmed, printedAt, service } = view;
  if (withdrawal) {
    const state = withdrawalUnconfirmed ? 'unconfirmed' : 'accepted';
    return (
      <Banner
        tone={withdrawalUnconfirmed ? 'wait' : 'bad'}
        title={t(`printing.withdrawn.${state}.title`)}
        message={t(`printing.withdrawn.${state}.message`)}
      />
    );
  }
  if (!printedAt && !service) return null;

  const reason = service?.method === 'post' && t(`printing.reason.${service.reason}`);
  const printed = printedAt
    ? t('printing.printedAt', { date: formatDayFirst(printedAt), time: formatClockTime(printedAt) })
    : t('printing.notPrinted');
  return (
    <Banner
      tone={printedAt ? 'good' : 'info'}
      title={service ? t(`printing.service.${service.method}`) : undefined}
      message={joinPresent([reason || null, printed], ' · ')}
    />
  );
}
