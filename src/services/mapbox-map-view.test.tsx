import Mapbox from '@rnmapbox/maps';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MapboxMapView } from './mapbox-map-view';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
}));

async function renderMap() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={queryClient}>
      <MapboxMapView
        fix={null}
        spot={{ latitude: 48, longitude: 11 }}
        userMarker={<Text>User</Text>}
        spotPin={<Text>Pin</Text>}
        language="en"
        isFollowing
        onGesture={jest.fn()}
      />
    </QueryClientProvider>,
  );
  await screen.findByText('Pin', {}, { timeout: 10_000 });
}

it('disables telemetry', async () => {
  await renderMap();

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('passes the pin as [longitude, latitude]', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(Mapbox.MarkerView).props.coordinate).toEqual([11, 48]);
});
