import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '@/app/useAppNavigation';
import { useSessionStore } from '@/store/useSessionStore';
import { useSyncStatus } from '../home/useSyncStatus';

/** Opens sign-in once for each expiry, when it could work and the calling screen is in front. */
export function useSignInPrompt(): void {
  const navigation = useAppNavigation();
  const inFront = useIsFocused();
  const expired = useSessionStore(({ standing }) => standing === 'expired');
  const online = useSyncStatus().status?.online;
  const asked = useRef(false);

  useEffect(() => {
    if (!expired) asked.current = false;
    if (!expired || !online || !inFront || asked.current) return;
    asked.current = true;
    navigation.navigate('SignIn');
  }, [expired, online, inFront, navigation]);
}
