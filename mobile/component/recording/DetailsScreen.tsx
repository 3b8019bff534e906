import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/routes';
import { DetailsForm } from './details/DetailsForm';
import { useOpenDraft } from './details/useOpenDraft';
import { LoadingStep } from './parts/LoadingStep';

export function DetailsScreen({ route }: ScreenProps<'Details'>): ReactElement {
  const draft = useOpenDraft(route.params.draftId);
  if (!draft) return <LoadingStep />;
  return <DetailsForm key={draft.id} draft={draft} focus={route.params.focus} />;
}
