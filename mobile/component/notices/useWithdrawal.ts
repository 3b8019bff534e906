import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/context/useServices';

export function useWithdrawal(
  noticeId: string,
  onSuccess: () => void,
): UseMutationResult<void, Error, string> {
  const { notices } = useServices();
  return useMutation({ mutationFn: (reason) => notices.withdraw(noticeId, reason), onSuccess });
}
