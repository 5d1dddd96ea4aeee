import { useMutation, useMutationState } from '@tanstack/react-query';

const mutationKey = ['store'];

/** A call that reaches the store. Its outcome is shown only until another such call starts. */
export function useStoreCall<Result, Input = void>(mutationFn: (input: Input) => Promise<Result>) {
  const { mutate, isPending, submittedAt, data, error } = useMutation({ mutationKey, mutationFn });
  const starts = useMutationState({
    filters: { mutationKey },
    select: ({ state }) => state.submittedAt,
  });
  const isLatest = submittedAt === starts.at(-1);
  return { mutate, isPending, data: isLatest ? data : undefined, error: isLatest ? error : null };
}
