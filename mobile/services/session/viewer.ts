import type { User } from '@field-notices/domain';
import type { Changes } from '../database/changes';
import { Refusal } from '../Refusal';

/** Whoever is using the phone. Every local query is scoped to them. */
export interface Viewer {
  current(): User | null;
  /** Refuses when nobody is signed in. */
  user(): User;
  /** Also refuses once the directory has said that they lost the role. */
  enabledUser(): User;
  set(user: User | null, enabled?: boolean): void;
}

export function createViewer(changes: Changes): Viewer {
  let state: { user: User | null; enabled: boolean } = { user: null, enabled: false };
  const user = (): User => {
    if (!state.user) throw new Refusal('signedOut');
    return state.user;
  };
  return {
    current: () => state.user,
    user,
    enabledUser: () => {
      if (state.user && !state.enabled) throw new Refusal('notEnabled');
      return user();
    },
    set: (next, enabled = true) => {
      state = { user: next, enabled };
      changes.announce(['session']);
    },
  };
}

/** The condition on `notices` for what a user may see, with its one parameter. */
export const visibleTo = (user: User): [condition: string, param: string] =>
  user.role === 'supervisor'
    ? ['notices.org_id = ?', user.orgId]
    : ['notices.issued_by = ?', user.id];
