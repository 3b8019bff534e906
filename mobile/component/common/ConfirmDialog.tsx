import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  danger = false,
  busy,
  onConfirm,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={busy}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="link"
            onPress={() => dialog.onClose()}
          />
        </>
      }
    />
  );
}
