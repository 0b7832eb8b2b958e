import { renderHook, waitFor } from '@testing-library/react-native';

import { QueryProvider } from '@/components/query-provider';

import { useGuardedMutation } from './use-guarded-mutation';

function renderMutation(mutationFn: (text: string) => Promise<string>) {
  return renderHook(() => useGuardedMutation({ mutationFn }), { wrapper: QueryProvider }).result;
}

it('ignores a second call before the next render', async () => {
  const mutation = renderMutation((text) => Promise.resolve(text));

  mutation.current.mutate('first');
  mutation.current.mutate('second');

  await waitFor(() => expect(mutation.current.data).toBe('first'));
});

it('accepts a call after a failure has rendered', async () => {
  const mutation = renderMutation(
    jest.fn().mockRejectedValueOnce(new Error('The disk is full')).mockResolvedValue('saved'),
  );
  mutation.current.mutate('entry');
  await waitFor(() => expect(mutation.current.isError).toBe(true));

  mutation.current.mutate('entry');

  await waitFor(() => expect(mutation.current.data).toBe('saved'));
});
