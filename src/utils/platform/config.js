/**
 * The services that this build may call. Each is optional. A server that hands out the browser app can name its own
 * in `appConfig`.
 * @type {{ backendUrl?: string, searchUrl?: string, searchKey?: string }}
 */
export const config = {
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
  searchUrl: process.env.EXPO_PUBLIC_SEARCH_URL,
  searchKey: process.env.EXPO_PUBLIC_SEARCH_KEY,
  ...Reflect.get(globalThis, 'appConfig'),
};
