import type { EvidenceKind } from '@field-notices/domain';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';

/** How much of a limit is used, counting captures that are still being saved. */
export const countHeld = (
  { photos, clips, unsaved }: EvidenceOverview,
  kind: EvidenceKind,
): number => [...photos, ...clips, ...unsaved].filter((item) => item.kind === kind).length;
