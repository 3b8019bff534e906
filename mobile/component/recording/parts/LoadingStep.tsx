import type { ReactElement } from 'react';
import { Screen } from '@/component/common/Screen';
import { PageSkeleton } from '@/component/skeleton/PageSkeleton';

export function LoadingStep(): ReactElement {
  return (
    <Screen>
      <PageSkeleton />
    </Screen>
  );
}
