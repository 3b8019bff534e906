import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { followSession } from '@/store/useSessionStore';
import type { Services } from './createServices';

/** Null until the services are open. A failure goes to the error screen. */
export function useOpenedServices(open: () => Promise<Services>): Services | null {
  const { showBoundary } = useErrorBoundary();
  const [services, setServices] = useState<Services | null>(null);
  const [followed, setFollowed] = useState<Services | null>(null);

  useEffect(() => void open().then(setServices, showBoundary), [open, showBoundary]);

  useEffect(() => {
    if (!services) return;
    const stopFollowing = followSession(services);
    const stopSyncing = services.sync.start();
    setFollowed(services);
    return () => {
      stopSyncing();
      stopFollowing();
    };
  }, [services]);

  return followed;
}
