import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/routes';
import { PageSkeleton } from '@/component/skeleton/PageSkeleton';
import { DetailsForm } from './details/DetailsForm';
import { useOpenDraft } from './details/useOpenDraft';

export function DetailsScreen({ route }: ScreenProps<'Details'>): ReactElement {
  const draft = useOpenDraft(route.params.draftId);
  if (!draft) return <PageSkeleton />;
  return <DetailsForm key={draft.id} draft={draft} focus={route.params.focus} />;
}
