import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/component/common/FieldError';
import { failureText } from '@/utils/failureText';
import { OptionList } from '../parts/OptionList';
import type { Lookup } from './useLookup';

const FIRST_MATCHES = 3;

interface Props<Row> {
  lookup: Lookup<Row>;
  row: (match: Row, key: number) => ReactElement;
  /** Shown when a search has finished and found nothing. */
  none?: ReactNode;
}

export function Matches<Row>({ lookup, row, none }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  if (lookup.error)
    return <FieldError message={failureText(lookup.error, t('recording.details.searchFailed'))} />;
  if (lookup.foundNothing) return none;
  return (
    <OptionList
      label={t('recording.details.matches')}
      moreLabel={t('recording.details.moreMatches')}
      first={FIRST_MATCHES}
    >
      {lookup.rows.map(row)}
    </OptionList>
  );
}
