import type { ShotLabel } from '@field-notices/domain';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';

/** The photos' labels, in the order taken. A shot that could not be saved is still wanted. */
export const labelsTaken = ({ photos, unsaved }: EvidenceOverview): (ShotLabel | null)[] =>
  [...photos, ...unsaved.filter(({ kind, failure }) => kind === 'photo' && !failure)].map(
    ({ label }) => label,
  );
