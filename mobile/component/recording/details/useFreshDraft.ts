import type { DraftFields } from '@field-notices/domain';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useAppNavigation } from '@/app/useAppNavigation';
import { useServices } from '@/context/useServices';
import type { Draft } from '@/services/recording/createDrafts';

const entriesOf = ({ subject, offenceCode, notes, occurredAt }: DraftFields): string =>
  JSON.stringify([subject, offenceCode, notes, occurredAt]);

interface FreshDraft {
  /** Begun here and now, and not resumed. */
  fresh: boolean;
  /** Call when the ranger adds something that the form's own fields do not show. */
  keep: () => void;
}

/** A draft that is backed out of before anything is put in it does not litter Home. */
export function useFreshDraft(draft: Draft, { getValues }: UseFormReturn<DraftFields>): FreshDraft {
  const { startDraft, drafts } = useServices();
  const navigation = useAppNavigation();
  const [fresh] = useState(() => startDraft.isFresh(draft.id));
  const [opening] = useState(() => entriesOf(draft.fields));
  const kept = useRef(!fresh);

  useEffect(() => startDraft.settle(draft.id), [draft.id, startDraft]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (kept.current || entriesOf(getValues()) !== opening) return;
        // If this fails, the blank draft is listed on Home, where it can be discarded.
        drafts.discard(draft.id).catch(() => undefined);
      }),
    [draft.id, drafts, getValues, navigation, opening],
  );

  return { fresh, keep: () => void (kept.current = true) };
}
