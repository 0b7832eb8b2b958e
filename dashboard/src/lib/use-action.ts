import { useMutation, useQueryClient } from '@tanstack/react-query';

/** A write that reloads all visible data, also after a failure that left part of it applied. */
export function useAction<Values = void>(write: (values: Values) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
