import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/**
 * Ignores further calls of mutate until the next render. useMutation renders from a timer, so the
 * second tap of a double tap can arrive before its button is disabled.
 */
export function useGuardedMutation<Result, Variables>(
  options: UseMutationOptions<Result, Error, Variables>,
) {
  const mutation = useMutation(options);
  const isRenderPending = useRef(false);
  useEffect(() => {
    isRenderPending.current = false;
  });

  const mutate: typeof mutation.mutate = (...parameters) => {
    if (isRenderPending.current) return;
    isRenderPending.current = true;
    mutation.mutate(...parameters);
  };
  return { ...mutation, mutate };
}
