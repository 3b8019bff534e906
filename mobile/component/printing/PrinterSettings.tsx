import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/utils/failureText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { PaperChoice } from './PaperChoice';
import { usePrinterSettings } from './usePrinterSettings';

export function PrinterSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { choices, canChoosePrinter, busy, error, ...actions } = usePrinterSettings();
  if (!choices) return null;
  const { paper, printer } = choices;
  return (
    <Section title={t('printing.settings.title')}>
      <Card>
        <PaperChoice paper={paper} onChange={actions.choosePaper} />
        {canChoosePrinter ? (
          <>
            <Fact
              label={t('printing.settings.printer')}
              value={printer?.name ?? t('printing.settings.askEachTime')}
            />
            <Button
              variant="secondary"
              label={t('printing.settings.choose')}
              onPress={actions.choosePrinter}
            />
            {printer && (
              <Button
                variant="link"
                label={t('printing.settings.forget')}
                onPress={actions.forgetPrinter}
              />
            )}
          </>
        ) : (
          <Txt variant="small">{t('printing.settings.systemChooses')}</Txt>
        )}
        {error ? (
          <Banner tone="bad" message={failureText(error, t('printing.failed.printer'))} />
        ) : null}
        <Button
          variant="secondary"
          icon="printer-outline"
          label={t('printing.settings.test')}
          busy={busy}
          onPress={actions.printTestPage}
        />
      </Card>
    </Section>
  );
}
