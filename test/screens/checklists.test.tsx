import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/dev-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { pullRecords, seedRecords } from '../support/seed-records';

it('saves a note whose editor is closed without a blur event', async () => {
  const credentials = await createAccount();
  await renderApp('/tools/test-drive', credentials);
  await pressButton('Note on: All keys');

  fireEvent.changeText(screen.getByLabelText('Note'), 'Only one');
  fireEvent.press(screen.getByLabelText('Close the note on: All keys'));

  await waitFor(async () =>
    expect(await pullRecords(credentials, 'checklistEntry')).toMatchObject([{ note: 'Only one' }]),
  );
});

it('resets a checklist after confirmation', async () => {
  const credentials = await createAccount();
  await seedRecords(credentials, 'checklistEntry', [
    { kind: 'inspection', itemId: 'horn', isChecked: true, note: '' },
  ]);
  await renderApp('/tools/inspection-preparation', credentials);
  await screen.findByText('1 of 20 checked');

  await pressButton('Start over');
  await pressButton('Remove ticks and notes');

  expect(await screen.findByText('0 of 20 checked')).toBeOnTheScreen();
});
