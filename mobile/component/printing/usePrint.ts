import type { Service } from '@field-notices/domain';
import type { Paper } from '@field-notices/domain/printing';
import { useMutation } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import type { PrintView } from '@/services/printing/createPrinting';
import type { Posting } from '@/services/printing/createServing';

export type PrintTask = 'print' | 'share' | 'save';

export interface PrintActions {
  canShare: boolean;
  busy: PrintTask | null;
  failure: { task: PrintTask; error: unknown } | null;
  print(options?: { anyPrinter: boolean }): void;
  share(): void;
  choosePaper(paper: Paper): void;
  confirmPrinted(service: Service | null): void;
  denyPrinted(): void;
  markToBePosted(posting: Posting, onMarked: () => void): void;
}

interface Job {
  task: PrintTask;
  work: () => Promise<void>;
}

/** Undefined while it is read, and null for a notice that this user cannot open. */
export function usePrintView(noticeId: string): PrintView | null | undefined {
  const { data, error } = useLocalQuery(
    ['notices', 'outbox', 'preferences'],
    ['printing', noticeId],
    ({ printing }) => printing.view(noticeId),
  );
  return error ? null : data;
}

export function usePrint(noticeId: string): PrintActions {
  const { printing, serving, printerSetUp } = useServices();
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: ({ work }: Job) => work(),
  });
  // One at a time, since iOS cannot show a share sheet over a print dialog.
  const run = (task: PrintTask, work: Job['work'], onSuccess?: () => void): void => {
    if (!isPending) mutate({ task, work }, { onSuccess });
  };
  return {
    canShare: printing.canShare,
    busy: isPending ? variables.task : null,
    failure: error && { task: variables.task, error },
    print: (options) => run('print', () => printing.print(noticeId, options)),
    share: () => run('share', () => printing.share(noticeId)),
    choosePaper: (paper) => run('save', () => printerSetUp.choosePaper(paper)),
    confirmPrinted: (service) => run('save', () => serving.confirmPrinted(noticeId, service)),
    denyPrinted: () => run('save', () => serving.denyPrinted(noticeId)),
    markToBePosted: (posting, onMarked) =>
      run('save', () => serving.markToBePosted(noticeId, posting), onMarked),
  };
}
