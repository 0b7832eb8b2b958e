import { act, render, renderHook } from '@testing-library/react-native';

import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { locales } from '@/lib/i18n/locale';
import { buildVehicleInput, createVehicleSchema } from '@/lib/vehicles/vehicle-schema';

import { TypeCandidates } from './type-candidates';

async function renderGolfCandidate() {
  const schema = createVehicleSchema(locales.en);
  const form = renderHook(() => useSchemaForm(schema, buildVehicleInput({}))).result.current;
  const { unmount } = render(
    <TypeCandidates form={form} candidates={[{ make: 'VW', model: 'Golf' }]} />,
  );
  await act(() => form.trigger());
  return { form, unmount };
}

it('clears the make and model that it has filled in when the codes change', async () => {
  const { form, unmount } = await renderGolfCandidate();

  unmount();

  expect(form.getValues(['make', 'model'])).toEqual(['', '']);
});

it('keeps a model that the user has edited when the codes change', async () => {
  const { form, unmount } = await renderGolfCandidate();
  act(() => form.setValue('model', 'Golf GTI'));

  unmount();

  expect(form.getValues(['make', 'model'])).toEqual(['VW', 'Golf GTI']);
});
