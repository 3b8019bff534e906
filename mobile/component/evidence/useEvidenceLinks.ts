import { useEffect, useReducer, useState } from 'react';
import { useServices } from '@/context/useServices';
import type { FileLink } from '@/services/device/ports';
import { DamagedDownload, type EvidenceKey } from '@/services/evidence/createEvidenceViewer';

export type OpenProblem = 'unavailable' | 'damaged';

export const openProblemOf = (error: unknown): OpenProblem =>
  error instanceof DamagedDownload ? 'damaged' : 'unavailable';

interface EvidenceLinks {
  /** By evidence id. One that is in neither is still loading. */
  uris: Record<string, string>;
  problems: Record<string, OpenProblem>;
  retry(): void;
}

/** Addresses for showing photos, each opened once and released when the component goes. */
export function useEvidenceLinks(items: EvidenceKey[], size: 'full' | 'thumbnail'): EvidenceLinks {
  const { open } = useServices().evidence;
  const [opened] = useState(() => new Map<string, Promise<FileLink>>());
  const [uris, setUris] = useState<EvidenceLinks['uris']>({});
  const [problems, setProblems] = useState<EvidenceLinks['problems']>({});
  const [attempt, tryAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    for (const { id, infringementId } of items) {
      if (opened.has(id)) continue;
      const link = open({ id, infringementId }, size);
      opened.set(id, link);
      link.then(
        ({ uri }) => setUris((before) => ({ ...before, [id]: uri })),
        (error) => setProblems((before) => ({ ...before, [id]: openProblemOf(error) })),
      );
    }
  }, [items, size, open, opened, attempt]);

  useEffect(
    () => () => {
      for (const link of opened.values())
        link.then(({ release }) => release()).catch(() => undefined);
      opened.clear();
    },
    [opened],
  );

  return {
    uris,
    problems,
    retry() {
      for (const id of Object.keys(problems)) opened.delete(id);
      setProblems({});
      tryAgain();
    },
  };
}
