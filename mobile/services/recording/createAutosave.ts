import { Mutex } from 'async-mutex';

export interface Autosave<Value> {
  /** Returns at once. Changes made during a save are written together in the next. */
  change(value: Value): void;
  /** Resolves to whether the latest change is on disk. It tries again after a failure. */
  flush(): Promise<boolean>;
}

export function createAutosave<Value>(
  save: (value: Value) => Promise<void>,
  onOutcome: (saved: boolean) => void,
): Autosave<Value> {
  const turn = new Mutex();
  let unsaved: { value: Value } | null = null;

  const flush = (): Promise<boolean> =>
    turn.runExclusive(async () => {
      const saving = unsaved;
      if (!saving) return true;
      const saved = await save(saving.value).then(
        () => true,
        () => false,
      );
      if (saved && unsaved === saving) unsaved = null;
      onOutcome(saved);
      return saved;
    });

  return {
    flush,
    change(value) {
      unsaved = { value };
      // One edit can set several fields, and a kill must not fall between them.
      queueMicrotask(() => void flush());
    },
  };
}
