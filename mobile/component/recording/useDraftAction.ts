import { useRef, useState } from 'react';
import type { Services } from '@/app/createServices';
import { showToast } from '@/component/common/showToast';
import { useServices } from '@/context/useServices';
import { failureText } from '@/utils/failureText';

interface DraftAction {
  run: (work: (services: Services) => Promise<void>) => void;
  busy: boolean;
}

/** Starts or discards a draft once, however fast the ranger taps, and says so if that fails. */
export function useDraftAction(): DraftAction {
  const services = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    run(work) {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      work(services)
        .catch((error: unknown) => showToast(failureText(error), 'bad'))
        .finally(() => {
          running.current = false;
          setBusy(false);
        });
    },
  };
}
