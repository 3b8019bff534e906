import type { DraftFields } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EarlierNotices } from '../EarlierNotices';

/** Apart from the form, so that a keystroke redraws only this. */
export function DraftHistory(): ReactElement {
  return <EarlierNotices fields={useWatch<DraftFields>() as DraftFields} />;
}
