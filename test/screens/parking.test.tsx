import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { LocationAccess, LocationService } from '@/services/location';

import { SchematicMapView } from '../../dev/stand-ins/map/schematic-map-view';
import { createAccount } from '../support/dev-api';
import { buildSpotValues, USER_POSITION } from '../support/parking';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { seedRecords } from '../support/seed-records';

async function renderParking(access: LocationAccess = 'granted', accuracyMeters = 5) {
  const activeSensors = new Set<string>();
  const location: LocationService = {
    getAccess: async () => access,
    requestPermission: async () => {},
    watchPosition(onFix) {
      activeSensors.add('position');
      onFix({ ...USER_POSITION, accuracyMeters, timestampMs: Date.now() });
      return () => void activeSensors.delete('position');
    },
    watchHeading() {
      activeSensors.add('heading');
      return () => void activeSensors.delete('heading');
    },
  };
  const openSystemSettings = jest.fn();
  const credentials = await createAccount();
  await seedRecords(credentials, 'parkingSpot', [buildSpotValues('Level 2', 72)]);
  await renderApp('/parking', credentials, { location, openSystemSettings });
  await screen.findByText('Level 2');
  return { activeSensors, openSystemSettings };
}

afterEach(() => focusManager.setFocused(undefined));

it('draws the pin on the map', async () => {
  await renderParking();

  fireEvent(screen.UNSAFE_getByType(SchematicMapView).findByType(View), 'layout', {
    nativeEvent: { layout: { width: 358, height: 300 } },
  });

  expect(screen.getByRole('img', { name: 'Parking spot' })).toBeOnTheScreen();
});

it.each([
  ['the tab is left', () => router.navigate('/account')],
  ['the app enters the background', () => focusManager.setFocused(false)],
])('stops both sensors when %s', async (_, leaveScreen) => {
  const { activeSensors } = await renderParking();
  await pressButton('Find');
  expect(activeSensors.size).toBe(2);

  await act(async () => leaveScreen());

  expect(activeSensors.size).toBe(0);
});

it('marks a spot saved with a weak fix as approximate', async () => {
  await renderParking('granted', 85);

  await pressButton('Save new spot');

  expect(await screen.findByText(/approximate position/)).toBeOnTheScreen();
});

it('edits the note of a saved spot', async () => {
  await renderParking();
  await pressButton(/Level 2/);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Level 3');
  await pressButton('Save');

  expect(await screen.findByText('Level 3')).toBeOnTheScreen();
});

it('links to the system settings when location is denied', async () => {
  const { openSystemSettings } = await renderParking('denied');

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('requires a note when location is denied', async () => {
  await renderParking('denied');

  await pressButton('Save new spot');
  await pressButton('Save');

  expect(await screen.findByText(/^Enter a note/)).toBeOnTheScreen();
});
