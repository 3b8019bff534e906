import type { User } from '@field-notices/domain';
import { useSessionStore } from '@/store/useSessionStore';

/** For screens that only a signed-in user can reach. */
export function useUser(): User {
  const user = useSessionStore((session) => session.user);
  if (!user) throw new Error('Nobody is signed in');
  return user;
}
