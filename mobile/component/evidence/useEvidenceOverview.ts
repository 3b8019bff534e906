import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';

export const useEvidenceOverview = (noticeId: string): UseQueryResult<EvidenceOverview | null> =>
  useLocalQuery(['evidence', 'notices', 'outbox'], ['evidence', noticeId], ({ evidence }) =>
    evidence.overview(noticeId),
  );
