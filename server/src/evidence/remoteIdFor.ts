import type { Evidence } from '@field-notices/domain';
import { v5 as derivedUuid } from 'uuid';

/** Derived, so that it is the same on every retry and after a restore. */
export const remoteIdFor = ({ id, infringementId }: Evidence): string =>
  derivedUuid(id, infringementId);
