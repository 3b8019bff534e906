import type { ReactElement } from 'react';
import { RowsSkeleton } from './RowsSkeleton';

/** Stands inside a `Screen` for a page of cards. */
export function PageSkeleton(): ReactElement {
  return <RowsSkeleton rows={3} rowHeight={140} />;
}
