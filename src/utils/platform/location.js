import Geolocation from '@react-native-community/geolocation';

export { getTimeZone as deviceZone } from 'react-native-localize';

const COARSE = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 3_600_000 };

/**
 * Asks for permission. The coordinates are for finding a country or a city, and are never stored or sent.
 * @returns {Promise<{ latitude: number, longitude: number }>} Rejects if the user refuses or no position is known.
 */
export const locate = () =>
  new Promise((resolve, reject) => Geolocation.getCurrentPosition(({ coords }) => resolve(coords), reject, COARSE));

/** @returns {Promise<string | null>} null at sea. */
export async function locateCountry() {
  const { latitude, longitude } = await locate();
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  return iso1A2Code([longitude, latitude]);
}
