import type { LocationHardware } from '../recording/RecordingHardware';

// expo-location's web watch mixes up its ids with the browser's, and then reports nothing.
export const location: LocationHardware = {
  isPermitted: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',

  async watch({ onFix, onDenied }) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        onFix({ latitude, longitude, accuracyMetres: accuracy }),
      (error) => {
        if (error.code === error.PERMISSION_DENIED) onDenied();
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },

  // Browsers have no geocoder.
  addressAt: async () => '',
};
