import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/utils/failureText';
import { Banner } from '../common/Banner';
import type { PrintActions } from './usePrint';

interface Props {
  actions: PrintActions;
  /** A remembered printer is used with no dialog, so there must be a way past it. */
  offerAnotherPrinter?: boolean;
}

export function PrintFailure({ actions, offerAnotherPrinter = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!actions.failure) return null;
  const { task, error } = actions.failure;
  const anotherPrinter = {
    label: t('printing.failed.anotherPrinter'),
    onPress: () => actions.print({ anyPrinter: true }),
  };
  return (
    <Banner
      tone="bad"
      title={t(`printing.failed.${task}`)}
      message={failureText(error, task === 'print' ? t('printing.failed.printAdvice') : undefined)}
      action={task === 'print' && offerAnotherPrinter ? anotherPrinter : undefined}
    />
  );
}
