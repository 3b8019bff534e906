import { useLocalQuery } from '@/context/useLocalQuery';
import type { Draft } from '@/services/recording/createDrafts';
import { useMovedOn } from '../useMovedOn';

/** The draft as it was when Details opened. From then on, the form holds the latest. */
export function useOpenDraft(draftId: string): Draft | null {
  const { data } = useLocalQuery([], ['openDraft', draftId], ({ drafts }) => drafts.get(draftId));
  useMovedOn(draftId, data === null);
  return data ?? null;
}
