import type { Colour } from './colours';
import type { IconName } from './Icon';

export type Tone = 'good' | 'wait' | 'bad' | 'info' | 'quiet';

/** Each tone has an icon, so that colour never carries a meaning alone. */
export const TONES: Record<Tone, { ground: string; ink: Colour; icon: IconName }> = {
  good: { ground: 'bg-good', ink: 'good-ink', icon: 'check-circle-outline' },
  wait: { ground: 'bg-wait', ink: 'wait-ink', icon: 'alert-outline' },
  bad: { ground: 'bg-bad', ink: 'bad-ink', icon: 'alert-circle-outline' },
  info: { ground: 'bg-plum-soft', ink: 'plum', icon: 'information-outline' },
  quiet: { ground: 'bg-field', ink: 'label', icon: 'information-outline' },
};
