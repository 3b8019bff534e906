import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PrintView } from '@/services/printing/createPrinting';
import { Button } from '../common/Button';
import { ChoiceChip } from '../common/ChoiceChip';
import { Screen } from '../common/Screen';
import { FollowOnActions } from '../recording/FollowOnActions';
import { NoticePreview } from './NoticePreview';
import { NoticeSummary } from './NoticeSummary';
import { Outcome } from './Outcome';
import { PaperChoice } from './PaperChoice';
import { PaymentCodeDialog } from './PaymentCodeDialog';
import { PhotoInPlace } from './PhotoInPlace';
import { PrintFailure } from './PrintFailure';
import { SkipDialog } from './SkipDialog';
import { usePrint } from './usePrint';

interface Props {
  header: ReactNode;
  view: PrintView;
  /** Opened from a notice's details, to print it again. */
  reprinting: boolean;
  onLeave: () => void;
}

export function PreviewPage({ header, view, reprinting, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const { notice, printout, printedAt, withdrawal } = view;
  const actions = usePrint(notice.id);
  const [dialog, setDialog] = useState<'skip' | 'code' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const outstanding = !printedAt && !view.service && !withdrawal;
  const finished = printedAt !== null && !reprinting;

  const print = (
    <Button
      variant={finished ? 'secondary' : 'primary'}
      icon={finished ? undefined : 'printer-outline'}
      label={t(printedAt ? 'printing.printCopy' : 'printing.print')}
      disabled={!printout}
      busy={actions.busy === 'print'}
      onPress={() => actions.print()}
      className={finished ? 'grow basis-32 !px-2' : 'grow-[3]'}
    />
  );
  const leave = (
    <Button
      // After a vehicle, the black pill is Next vehicle.
      variant={finished && notice.category !== 'vehicle' ? 'primary' : 'secondary'}
      label={t(outstanding ? 'printing.skip' : 'common.done')}
      onPress={outstanding ? () => setDialog('skip') : onLeave}
      className={finished ? 'grow basis-32 !px-2' : 'grow'}
    />
  );
  const footer = (
    <>
      <PrintFailure actions={actions} offerAnotherPrinter={view.printer !== null} />
      {finished && !withdrawal && <FollowOnActions noticeId={notice.id} />}
      <View className="flex-row flex-wrap gap-2">
        {finished ? print : leave}
        {finished ? leave : print}
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <NoticeSummary notice={notice} payable={!withdrawal} />
      <Outcome view={view} />
      {view.service?.method === 'attached' && !withdrawal && <PhotoInPlace noticeId={notice.id} />}
      {printout && (
        <>
          <View className="flex-row flex-wrap gap-2">
            {!withdrawal && (
              <ChoiceChip
                icon="qrcode"
                label={t('printing.code.show')}
                onPress={() => setDialog('code')}
                className="grow"
              />
            )}
            {actions.canShare && (
              <ChoiceChip
                icon="share-variant-outline"
                label={t('printing.share')}
                onPress={actions.share}
                className="grow"
              />
            )}
          </View>
          <PaperChoice paper={view.paper} onChange={actions.choosePaper} />
          <NoticePreview printout={printout} />
        </>
      )}
      {dialog === 'code' && !withdrawal && (
        <PaymentCodeDialog notice={notice} onClose={closeDialog} />
      )}
      {dialog === 'skip' && (
        <SkipDialog
          notice={notice}
          onClose={closeDialog}
          onSkipped={() => {
            closeDialog();
            onLeave();
          }}
        />
      )}
    </Screen>
  );
}
