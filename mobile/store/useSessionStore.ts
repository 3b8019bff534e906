import type { User } from '@field-notices/domain';
import { create } from 'zustand';
import type { Services } from '@/app/createServices';

interface SessionState {
  user: User | null;
}

/** The services' session, where React can watch it. */
export const useSessionStore = create<SessionState>(() => ({ user: null }));

/** Returns the function that stops following. */
export function followSession({ changes, viewer }: Services): () => void {
  const copy = (): void => useSessionStore.setState({ user: viewer.current() });
  copy();
  return changes.subscribe(copy);
}
