import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getToken } from '@/lib/auth/session-store';
import { getToday } from '@/lib/dates/calendar-date';

import { API_URL } from '../support/addresses';
import { buildDiaryEntry } from '../support/diary-records';
import { createFleetOwner, seedFleet } from '../support/fleet';
import { renderApp } from '../support/render-app';
import { seedRecords } from '../support/seed-records';
import { createTestServices } from '../support/test-services';

it('limits the costs by vehicle to the selected category', async () => {
  const { admin, vehicleId } = await seedFleet();
  await seedRecords(admin, 'diaryEntry', [
    buildDiaryEntry(vehicleId, { date: getToday(), category: 'tyres', amountCents: 48000 }),
    buildDiaryEntry(vehicleId, { date: getToday(), category: 'tax', amountCents: 12000 }),
  ]);
  await renderApp('/fleet/costs', admin);

  await userEvent.press(await screen.findByText('Tyres'));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Service 1/ })).toHaveTextContent(/€480\.00/),
  );
});

it('shares the trip CSV', async () => {
  const admin = await createFleetOwner();
  const shareDownload = jest.fn();
  await renderApp('/fleet/export', admin, {
    sharing: { ...createTestServices().sharing, shareDownload },
  });

  await userEvent.press(await screen.findByText('Trips'));

  expect(shareDownload).toHaveBeenCalledWith(
    'Radstand-Trips.csv',
    `${API_URL}/fleet/exports/trips`,
    {
      Authorization: `Bearer ${getToken()}`,
      'Accept-Language': 'en',
    },
  );
});
