import { formatStamp, type Evidence } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '@/component/common/Txt';

interface Props {
  photo: Evidence;
  missing: boolean;
}

export function PhotoCaption({ photo, missing }: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { label, capturedAt, officer, latitude, longitude, accuracyMetres } = photo;
  const place = latitude !== null && `${latitude.toFixed(5)}, ${longitude?.toFixed(5)}`;
  const lines = [
    missing && t('evidence.open.missing'),
    t('evidence.viewer.taken', { time: formatStamp(capturedAt), officer: officer.officerNumber }),
    place && accuracyMetres !== null
      ? t('evidence.viewer.accuracy', { place, metres: Math.ceil(accuracyMetres) })
      : place,
    photo.addedAfterIssue && t('evidence.addedAfterIssue'),
  ];

  return (
    <View className="items-center bg-ink/70 px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
      {label && (
        <Txt variant="strong" tone="highlight">
          {t(`evidence.shots.${label}`)}
        </Txt>
      )}
      <Txt variant="small" tone="page" className="text-center">
        {lines.filter(Boolean).join('\n')}
      </Txt>
    </View>
  );
}
