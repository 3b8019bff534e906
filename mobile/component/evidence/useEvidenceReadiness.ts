import { useEvidenceOverview } from './useEvidenceOverview';
import { usePermission } from './usePermission';

export interface EvidenceReadiness {
  photos: number;
  clips: number;
  /** Issue waits for these. */
  saving: number;
  /** These must be retried or discarded before Issue. */
  failed: number;
  cameraDenied: boolean;
}

/** Null while it loads. */
export function useEvidenceReadiness(noticeId: string): EvidenceReadiness | null {
  const overview = useEvidenceOverview(noticeId).data;
  const { permission } = usePermission('camera');
  if (!overview || !permission) return null;
  const failed = overview.unsaved.filter(({ failure }) => failure).length;
  return {
    photos: overview.photos.length,
    clips: overview.clips.length,
    saving: overview.unsaved.length - failed,
    failed,
    cameraDenied: permission === 'denied',
  };
}
