// Loaded ahead of a script under test, so that not even a fault in it can reach another host.
const { fetch } = globalThis;

/** @type {typeof fetch} */
globalThis.fetch = async (url, options) => {
  if (!['localhost', '127.0.0.1'].includes(new URL(String(url)).hostname)) throw new Error(`${url} is not on loopback`);
  return fetch(url, options);
};
