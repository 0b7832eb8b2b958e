import * as Location from 'expo-location';

const FIX_INTERVAL_MS = 1000;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationFix extends Coordinates {
  accuracyMeters: number | null;
  timestampMs: number;
}

/** "disabled" means that location is switched off for the whole device. */
export type LocationAccess = 'undetermined' | 'granted' | 'denied' | 'disabled';

type Unsubscribe = () => void;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt if it still allows one. */
  requestPermission(): Promise<unknown>;
  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe;
  /** Reports degrees clockwise from north, and nothing on a device without a compass. */
  watchHeading(onHeading: (degrees: number) => void): Unsubscribe;
}

function createUnsubscribe(request: Promise<Location.LocationSubscription>): Unsubscribe {
  // A sensor that fails to start reports nothing, which the screen shows as a missing signal.
  const settledRequest = request.catch(() => null);
  return () => void settledRequest.then((subscription) => subscription?.remove());
}

export const deviceLocation: LocationService = {
  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
    return (await Location.getForegroundPermissionsAsync()).status;
  },
  requestPermission: Location.requestForegroundPermissionsAsync,
  watchPosition(onFix) {
    const options = {
      accuracy: Location.Accuracy.Highest,
      timeInterval: FIX_INTERVAL_MS,
      // Otherwise the fix of a user who stands still would become stale.
      distanceInterval: 0,
      // Android's dialog sends the app to the background, which would restart this watch.
      mayShowUserSettingsDialog: false,
    };
    return createUnsubscribe(
      Location.watchPositionAsync(options, ({ coords, timestamp }) => {
        const { latitude, longitude, accuracy } = coords;
        onFix({ latitude, longitude, accuracyMeters: accuracy, timestampMs: timestamp });
      }),
    );
  },
  watchHeading: (onHeading) =>
    createUnsubscribe(
      // trueHeading is -1 until the device knows its position.
      Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
        onHeading(trueHeading < 0 ? magHeading : trueHeading),
      ),
    ),
};
