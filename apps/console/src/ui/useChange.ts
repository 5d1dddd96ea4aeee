import { useMutation, useQueryClient } from '@tanstack/react-query';

export const CHANGE = { mutationKey: ['change'] };

/** A call that changes a unit. What is on screen is read again before `onDone` hears of it. */
export function useChange<Result, Input = void>(
  call: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const queries = useQueryClient();
  return useMutation({
    ...CHANGE,
    mutationFn: (input: Input) => call(input),
    onSuccess: async (result) => {
      // Another view would otherwise open on the statuses from before the change.
      queries.removeQueries({ queryKey: ['units'], type: 'inactive' });
      await queries.invalidateQueries({ queryKey: ['units'] });
      onDone?.(result);
    },
  });
}
