import type { LocationService } from '@/services/location';

const FIX_INTERVAL_MS = 1000;

export const browserLocation: LocationService = {
  async getAccess() {
    // A page without HTTPS has no access to the Geolocation API.
    if (!isSecureContext) return 'disabled';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  requestPermission: () =>
    new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve)),
  watchPosition(onFix) {
    let coordinates: GeolocationCoordinates | null = null;
    function reportFix() {
      if (!coordinates) return;
      const { latitude, longitude, accuracy } = coordinates;
      onFix({ latitude, longitude, accuracyMeters: accuracy, timestampMs: Date.now() });
    }
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        coordinates = position.coords;
        reportFix();
      },
      () => (coordinates = null),
      { enableHighAccuracy: true },
    );
    // A browser reports only changes, whereas a phone repeats its fix.
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  },
  watchHeading(onHeading) {
    function reportHeading({ alpha }: DeviceOrientationEvent) {
      if (alpha !== null) onHeading(360 - alpha);
    }
    window.addEventListener('deviceorientationabsolute', reportHeading);
    return () => window.removeEventListener('deviceorientationabsolute', reportHeading);
  },
};
