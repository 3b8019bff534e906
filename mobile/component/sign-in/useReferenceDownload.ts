import { useSyncExternalStore } from 'react';
import { useServices } from '@/context/useServices';
import type { DownloadProgress } from '@/services/sync/createReferenceDownload';

export function useReferenceDownload(): DownloadProgress & {
  /** Resolves with how it ended. */
  refresh(): Promise<DownloadProgress>;
} {
  const { changes, referenceDownload: download } = useServices();
  const progress = useSyncExternalStore(changes.subscribe, download.progress);
  return { ...progress, refresh: () => download.refresh().then(download.progress) };
}
