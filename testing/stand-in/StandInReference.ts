import {
  REFERENCE_LISTS,
  type Organisation,
  type ReferenceList,
  type ReferencePage,
  type ReferenceRecord,
  type Reply,
} from '@field-notices/domain';

interface Row {
  list: ReferenceList;
  key: number;
  version: number;
  /** Null once removed. */
  record: object | null;
}

const byList = <T>(value: (list: ReferenceList) => T): Record<ReferenceList, T> =>
  Object.fromEntries(REFERENCE_LISTS.map((list) => [list, value(list)])) as Record<
    ReferenceList,
    T
  >;

/** The council's data, served in the order that it last changed. */
export class StandInReference {
  /** A row is moved to the end when it changes. */
  private readonly rows = new Map<number, Row>();
  private version = 0;
  /** Lowers the size of a page, so that a few rows make many pages. */
  pageSize = Infinity;

  constructor(public organisation: Organisation) {}

  /** Returns the rows' keys. */
  add<List extends ReferenceList>(list: List, records: ReferenceRecord<List>[]): number[] {
    return records.map((record) => this.write(list, this.version + 1, record));
  }

  change<List extends ReferenceList>(list: List, key: number, record: ReferenceRecord<List>): void {
    this.write(list, key, record);
  }

  remove(list: ReferenceList, key: number): void {
    this.write(list, key, null);
  }

  page(query: { since?: string; limit: number; count: boolean }): Omit<ReferencePage, keyof Reply> {
    const since = Number(query.since ?? 0);
    const changed = [...this.rows.values()].filter((row) => row.version > since);
    const page = changed.slice(0, Math.min(query.limit, this.pageSize));
    const inPage = (list: ReferenceList): Row[] => page.filter((row) => row.list === list);
    const lists = byList((list) =>
      inPage(list).flatMap(({ key, record }) => (record ? [{ ...record, key }] : [])),
    );
    return {
      ...(lists as Pick<ReferencePage, ReferenceList>),
      organisation: this.organisation,
      removed: byList((list) => inPage(list).flatMap(({ key, record }) => (record ? [] : [key]))),
      remaining: query.count
        ? byList((list) => changed.filter((row) => row.list === list).length)
        : null,
      cursor: String(page.at(-1)?.version ?? since),
      hasMore: page.length < changed.length,
    };
  }

  private write(list: ReferenceList, key: number, record: object | null): number {
    this.rows.delete(key);
    this.rows.set(key, { list, key, record, version: ++this.version });
    return key;
  }
}
