import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '@/component/common/FailureScreens';
import { evidenceScreens } from '@/component/evidence/screens';
import { NoticeDetailScreen } from '@/component/notices/NoticeDetailScreen';
import { printingScreens } from '@/component/printing/screens';
import { recordingScreens } from '@/component/recording/screens';
import { ReferenceSyncScreen } from '@/component/sign-in/ReferenceSyncScreen';
import { SignInScreen } from '@/component/sign-in/SignInScreen';
import { useSessionStore } from '@/store/useSessionStore';
import type { FeatureScreens } from './routes';
import { StackFrame } from './StackFrame';
import { Tabs } from './Tabs';
import { useSavedStack } from './useSavedStack';

const WORKING_SCREENS: FeatureScreens = {
  Tabs,
  NoticeDetail: NoticeDetailScreen,
  SignIn: SignInScreen,
  ...recordingScreens,
  ...evidenceScreens,
  ...printingScreens,
};

function WorkingStack(): ReactElement | null {
  const { initialState, save } = useSavedStack();
  const [crashed, setCrashed] = useState(false);
  if (!initialState) return null;
  // After a crash the app starts at Home, or it would reopen the screen that crashed.
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={() => {
        setCrashed(true);
        save(undefined);
      }}
    >
      <StackFrame
        screens={WORKING_SCREENS}
        initialState={crashed ? undefined : initialState}
        onStateChange={save}
      />
    </ErrorBoundary>
  );
}

export function Navigation(): ReactElement {
  const signedIn = useSessionStore(({ user }) => user !== null);
  const hasCouncilData = useSessionStore((session) => session.hasCouncilData);
  if (!signedIn) return <StackFrame screens={{ SignIn: SignInScreen }} />;
  if (hasCouncilData) return <WorkingStack />;
  return <StackFrame screens={{ ReferenceSync: ReferenceSyncScreen, SignIn: SignInScreen }} />;
}
