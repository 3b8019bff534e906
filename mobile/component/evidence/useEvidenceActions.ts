import { useMemo } from 'react';
import { showToast } from '@/component/common/showToast';
import { useServices } from '@/context/useServices';
import { problemText } from './problemText';

interface EvidenceActions {
  remove(id: string): Promise<void>;
  retry(): Promise<void>;
}

const report = (error: unknown): void => showToast(problemText(error), 'bad');

export function useEvidenceActions(noticeId: string): EvidenceActions {
  const { evidence } = useServices();
  return useMemo(
    () => ({
      remove: (id) => evidence.remove(noticeId, id).catch(report),
      retry: () => evidence.retry(noticeId).catch(report),
    }),
    [evidence, noticeId],
  );
}
