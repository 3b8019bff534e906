import type { Paper } from '@field-notices/domain/printing';
import { useMutation } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import type { PrinterChoices } from '@/services/printing/createPrinterSetUp';

interface PrinterSettingsState {
  choices: PrinterChoices | undefined;
  canChoosePrinter: boolean;
  busy: boolean;
  error: unknown;
  choosePaper(paper: Paper): void;
  choosePrinter(): void;
  forgetPrinter(): void;
  printTestPage(): void;
}

export function usePrinterSettings(): PrinterSettingsState {
  const { printerSetUp } = useServices();
  const { data } = useLocalQuery(['preferences'], ['printerChoices'], () => printerSetUp.choices());
  const { mutate, isPending, error } = useMutation({
    mutationFn: (work: () => Promise<void>) => work(),
  });
  return {
    choices: data,
    canChoosePrinter: printerSetUp.canChoosePrinter,
    busy: isPending,
    error,
    choosePaper: (paper) => mutate(() => printerSetUp.choosePaper(paper)),
    choosePrinter: () => mutate(printerSetUp.choosePrinter),
    forgetPrinter: () => mutate(printerSetUp.forgetPrinter),
    printTestPage: () => mutate(printerSetUp.printTestPage),
  };
}
