import { create } from 'zustand';
import type { Services } from '@/app/createServices';
import { SIGNED_OUT, type SessionState } from '@/services/session/sessionRows';

interface Session extends SessionState {
  hasCouncilData: boolean;
}

/** The services' session, where React can watch it. */
export const useSessionStore = create<Session>(() => ({ ...SIGNED_OUT, hasCouncilData: false }));

/** Returns the function that stops following. */
export function followSession({ changes, session, referenceDownload }: Services): () => void {
  const copy = (): void =>
    useSessionStore.setState({
      ...session.state(),
      hasCouncilData: referenceDownload.progress().ready,
    });
  copy();
  return changes.subscribe(copy);
}
