import type { FileStore, SqlConnection, SqlValue } from '@/services/device/ports';
import sqlite from 'node-sqlite3-wasm';
import { MemoryFiles } from './MemoryFiles';

export class AppKilled extends Error {
  override readonly name = 'AppKilled';
}

/** A phone's storage: real SQLite and files, which outlive each run of the app. */
export class TestDisk {
  readonly sqlite = new sqlite.Database();
  readonly files = new MemoryFiles();
  /** Runs before each statement and file operation. It may throw, or call `kill`. */
  beforeStep: (step: string) => void = () => undefined;
  private run = 0;

  /** The running app can no longer reach the disk, and its open transaction is lost. */
  kill(): void {
    this.run += 1;
    if (this.sqlite.inTransaction) this.sqlite.exec('ROLLBACK');
  }

  /** Storage for a new run of the app, which kills the last. */
  open(): { sql: SqlConnection; files: FileStore } {
    this.kill();
    const run = this.run;
    const step = (name: string): void => {
      if (run === this.run) this.beforeStep(name);
      if (run !== this.run) throw new AppKilled(name);
    };
    const files = new Proxy(this.files, {
      get:
        (store, method: keyof FileStore) =>
        async (...args: unknown[]): Promise<unknown> => {
          step(`${method} ${String(args[0])}`);
          return Reflect.apply(store[method], store, args);
        },
    });
    const sql: SqlConnection = {
      execAsync: async (script) => {
        step(script);
        this.sqlite.exec(script);
      },
      getAllAsync: async <Row>(statement: string, params: SqlValue[]) => {
        step(statement);
        return this.sqlite.all(statement, params) as Row[];
      },
    };
    return { sql, files };
  }
}
