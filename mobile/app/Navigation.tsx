import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '@/component/common/FailureScreens';
import { evidenceScreens } from '@/component/evidence/screens';
import { printingScreens } from '@/component/printing/screens';
import { recordingScreens } from '@/component/recording/screens';
import { StackFrame } from './StackFrame';

export function Navigation(): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <StackFrame screens={{ ...recordingScreens, ...evidenceScreens, ...printingScreens }} />
    </ErrorBoundary>
  );
}
