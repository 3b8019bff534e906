import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import type { SignOutOutcome } from '@/services/session/createSession';

export const useCouncilName = (): string | undefined =>
  useLocalQuery(['reference'], ['councilName'], ({ reference }) => reference.organisation()).data
    ?.name;

export function useSignOut(): UseMutationResult<SignOutOutcome, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.signOut() });
}
