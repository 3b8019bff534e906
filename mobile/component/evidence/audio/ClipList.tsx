import { formatClockTime } from '@field-notices/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/component/common/Banner';
import { Icon } from '@/component/common/Icon';
import { IconButton } from '@/component/common/IconButton';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import type { EvidenceOverview, HeldEvidence } from '@/services/evidence/evidenceOverview';
import { DeliveryNote } from '../gallery/DeliveryNote';
import { RemoveDialog } from '../RemoveDialog';
import { formatDuration } from './formatDuration';
import { usePlayback } from './usePlayback';

interface Props {
  overview: EvidenceOverview;
  removable?: boolean;
  /** While recording, a clip would be heard in the new one. */
  muted?: boolean;
}

export function ClipList({
  overview,
  removable = false,
  muted = false,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { playingId, problem, toggle } = usePlayback(muted);
  const [removing, setRemoving] = useState<HeldEvidence | null>(null);
  if (overview.clips.length === 0) return null;

  return (
    <View className="gap-2">
      {problem && <Banner tone="wait" message={t(`evidence.open.${problem}`)} />}
      {overview.clips.map((clip, index) => {
        const number = index + 1;
        const playing = clip.id === playingId;
        return (
          <View key={clip.id} className="flex-row items-center rounded-2xl bg-field pr-2">
            <Tappable
              aria-label={t(`evidence.recorder.${playing ? 'stopPlaying' : 'play'}`, { number })}
              disabled={muted}
              onPress={() => toggle(clip)}
              onLongPress={removable ? () => setRemoving(clip) : undefined}
              className="flex-1 flex-row items-center gap-3 p-3"
            >
              <Icon
                name={playing ? 'stop-circle' : 'play-circle'}
                size={40}
                tone={muted ? 'muted' : 'plum'}
              />
              <View className="flex-1">
                <Txt variant="strong">
                  {t('evidence.clipNumber', { number })} · {formatDuration(clip.durationSec ?? 0)}
                </Txt>
                <Txt variant="small">
                  {t('evidence.viewer.taken', {
                    time: formatClockTime(clip.capturedAt),
                    officer: clip.officer.officerNumber,
                  })}
                </Txt>
                {overview.issued && <DeliveryNote item={clip} />}
              </View>
            </Tappable>
            {removable && (
              <IconButton
                icon="trash-can-outline"
                label={t('evidence.remove.clipNumber', { number })}
                onPress={() => setRemoving(clip)}
              />
            )}
          </View>
        );
      })}
      {removing && <RemoveDialog item={removing} onClose={() => setRemoving(null)} />}
    </View>
  );
}
