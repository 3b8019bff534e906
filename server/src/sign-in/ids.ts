import { v5 as derivedUuid } from 'uuid';

// Ids derive from the directory's own, so they are the same after a restore.
export const orgIdFor = (tenantId: string): string =>
  derivedUuid(`field-notices:organisation:${tenantId.toLowerCase()}`, derivedUuid.URL);

export const userIdFor = (tenantId: string, directoryId: string): string =>
  derivedUuid(directoryId.toLowerCase(), orgIdFor(tenantId));
