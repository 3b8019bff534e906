import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/component/common/Button';
import { Dialog } from '@/component/common/Dialog';

export interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  /** The date may be decades away, so wheels suit it better than a calendar. */
  distant?: boolean;
  /** Only the part that `mode` names is meaningful. */
  onPick: (picked: Date) => void;
  onClose: () => void;
}

interface Props extends DateTimeDialogProps {
  chosen: Date | null;
  children: ReactNode;
}

/** The frame for a date or time control that has no buttons of its own. */
export function PickDialog({ title, chosen, onPick, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('common.done')}
            disabled={!chosen}
            onPress={() => chosen && onPick(chosen)}
          />
          <Button label={t('common.cancel')} variant="link" onPress={onClose} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
