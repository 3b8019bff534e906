import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/context/useServices';
import type { SignInOutcome } from '@/services/session/createSession';

export function useSignIn(): UseMutationResult<SignInOutcome, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.signIn() });
}
