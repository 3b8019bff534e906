import { EVIDENCE_LIMITS, MAX_AUDIO_SECONDS } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Section } from '@/component/common/Section';
import { Txt } from '@/component/common/Txt';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';
import { countHeld } from '../countHeld';
import { LimitCount } from '../LimitCount';
import { ClipList } from './ClipList';
import { formatDuration } from './formatDuration';
import { useRecorder } from './useRecorder';

interface Props {
  noticeId: string;
  overview: EvidenceOverview;
}

export function AudioSection({ noticeId, overview }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { available, recording, seconds, problem, start, stop } = useRecorder(noticeId);
  // Clips made before the microphone was denied are still part of the notice.
  if (!available && overview.clips.length === 0) return null;
  const full = !recording && countHeld(overview, 'audio') >= EVIDENCE_LIMITS.audio;

  return (
    <Section title={t('evidence.audio')} right={<LimitCount overview={overview} kind="audio" />}>
      {problem && <Banner tone="bad" message={problem} />}
      {available && (
        <>
          <Button
            variant={recording ? 'danger' : 'secondary'}
            icon={recording ? 'stop' : 'microphone-outline'}
            label={t(recording ? 'evidence.recorder.stop' : 'evidence.recorder.record')}
            disabled={full}
            onPress={recording ? stop : start}
          />
          {recording && (
            <Txt role="timer" variant="strong" tone="bad-ink" className="text-center">
              {t('evidence.recorder.elapsed', {
                elapsed: formatDuration(seconds),
                limit: formatDuration(MAX_AUDIO_SECONDS),
              })}
            </Txt>
          )}
          <Txt variant="small" className="text-center">
            {t(full ? 'evidence.problems.tooManyClips' : 'evidence.recorder.reminder')}
          </Txt>
        </>
      )}
      <ClipList overview={overview} removable={!overview.issued} muted={recording} />
    </Section>
  );
}
