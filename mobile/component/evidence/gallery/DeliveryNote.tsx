import type { UploadState } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Colour } from '@/component/common/colours';
import { Txt } from '@/component/common/Txt';
import type { HeldEvidence } from '@/services/evidence/evidenceOverview';

const INKS: Record<UploadState, Colour> = {
  local: 'wait-ink',
  uploading: 'wait-ink',
  uploaded: 'good-ink',
  failed: 'bad-ink',
};

/** How far an issued notice's photo or clip has got. */
export function DeliveryNote({ item }: { item: HeldEvidence }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Txt variant="small" tone={INKS[item.uploadState]}>
        {t(`evidence.upload.${item.uploadState}`)}
      </Txt>
      {item.addedAfterIssue && <Txt variant="small">{t('evidence.addedAfterIssue')}</Txt>}
    </View>
  );
}
