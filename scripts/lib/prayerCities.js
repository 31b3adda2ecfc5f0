/** @typedef {import('../../src/utils/prayer/rules/settings.js').City} City */

/** @type {(id: number, name: string, latitude: number, longitude: number, country: string, zone: string) => City} */
const city = (id, name, latitude, longitude, country, zone) => ({ id, name, latitude, longitude, country, zone });

/** For tests and the benchmark, as the city list has them: summer time, high latitudes and the date line. */
export const CITIES = {
  makkah: city(104515, 'مكة المكرمة', 21.43, 39.83, 'SA', 'Asia/Riyadh'),
  cairo: city(360630, 'القاهرة', 30.06, 31.25, 'EG', 'Africa/Cairo'),
  london: city(2643743, 'لندن', 51.51, -0.13, 'GB', 'Europe/London'),
  tromso: city(3133895, 'ترومسو', 69.65, 18.96, 'NO', 'Europe/Oslo'),
  jakarta: city(1642911, 'جاكارتا', -6.21, 106.85, 'ID', 'Asia/Jakarta'),
  apia: city(4035413, 'أبيا', -13.83, -171.77, 'WS', 'Pacific/Apia'),
};
