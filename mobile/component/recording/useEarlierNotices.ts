import { matterOf, subjectIdentities, type DraftFields, type Notice } from '@field-notices/domain';
import { useLocalQuery } from '@/context/useLocalQuery';
import { duplicateAmong, type EarlierNotice } from '@/services/recording/createHistory';

export function useEarlierNotices(fields: DraftFields): {
  earlier: EarlierNotice[];
  duplicate?: Notice;
} {
  const { data: earlier = [] } = useLocalQuery(
    ['notices'],
    ['earlierNotices', subjectIdentities(matterOf(fields))],
    ({ history }) => history.earlier(fields),
  );
  return { earlier, duplicate: duplicateAmong(earlier, fields) };
}
