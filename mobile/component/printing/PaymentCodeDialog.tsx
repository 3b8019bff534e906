import type { Notice } from '@field-notices/domain';
import { paymentOf } from '@field-notices/domain/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Fact } from '../common/Fact';
import { Txt } from '../common/Txt';

/** Fits the dialog on the narrowest phone. */
const CODE_SIDE = 232;

interface Props {
  notice: Notice;
  onClose: () => void;
}

/** For the ranger to hold out to someone who wants to pay on the spot. */
export function PaymentCodeDialog({ notice, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const payment = paymentOf(notice);
  return (
    <Dialog
      visible
      title={t(
        payment.opensPaymentPage ? 'printing.code.scanToPay' : 'printing.code.scanReference',
      )}
      message={notice.council.sample ? t('printing.code.sample') : undefined}
      onClose={onClose}
      actions={<Button label={t('common.close')} onPress={onClose} />}
    >
      <View
        accessible
        role="img"
        aria-label={t('printing.code.label')}
        className="items-center p-1"
      >
        <QRCode value={payment.code} size={CODE_SIDE} />
      </View>
      <Txt variant="figure" className="text-center">
        {payment.amount}
      </Txt>
      <View className="gap-1">
        <Fact label={t('printing.code.payBy')} value={payment.dueDate} strong />
        <Fact label={t('printing.code.reference')} value={payment.reference} strong />
        <Fact label={t('printing.code.biller')} value={payment.bpay?.billerCode} />
        <Fact label={t('printing.code.bpayReference')} value={payment.bpay?.reference} />
      </View>
    </Dialog>
  );
}
