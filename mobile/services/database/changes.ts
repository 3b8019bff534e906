export type Topic =
  | 'drafts'
  | 'notices'
  | 'evidence'
  | 'outbox'
  | 'numbers'
  | 'reference'
  | 'preferences'
  | 'session'
  | 'download'
  | 'sync';

/** Tells screens and the sync what kind of thing was just written. */
export interface Changes {
  announce(topics: Topic[]): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (topics: Topic[]) => void): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<(topics: Topic[]) => void>();
  return {
    announce: (topics) => listeners.forEach((listener) => listener(topics)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
