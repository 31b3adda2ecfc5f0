import Geolocation from '@react-native-community/geolocation';

const COARSE = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 3_600_000 };

/**
 * Asks for permission. The coordinates go no further than this function.
 * @returns {Promise<string | null>} null at sea. Rejects if the user refuses or no position is known.
 */
export async function locateCountry() {
  /** @type {import('@react-native-community/geolocation').GeolocationResponse} */
  const { coords } = await new Promise((resolve, reject) => Geolocation.getCurrentPosition(resolve, reject, COARSE));
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  return iso1A2Code([coords.longitude, coords.latitude]);
}
