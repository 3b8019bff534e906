import { CAPTURE_SCHEMA } from '../evidence/captureSchema';
import { REFERENCE_SCHEMA } from '../reference/referenceSchema';
import { DELIVERY_SCHEMA } from './schema/delivery';
import { RECORDS_SCHEMA } from './schema/records';

/** The database's version is the number of these that it has run. Never change a released one. */
export const MIGRATIONS: string[] = [
  [RECORDS_SCHEMA, DELIVERY_SCHEMA, REFERENCE_SCHEMA, CAPTURE_SCHEMA].join('\n'),
];
