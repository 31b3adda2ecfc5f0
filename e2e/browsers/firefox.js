import { PHONE_VIEWPORT } from '../../scripts/lib/chromium.js';
import { findProgram, needing, startBrowser } from './driver.js';

export const needsFirefox = needing('firefox-esr', 'geckodriver');

/** geckodriver turns off updates and telemetry. Whatever else Firefox asks for goes to the proxy, or nowhere. */
const NO_OUTSIDE_HOSTS = {
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
  'network.dns.disablePrefetch': true,
  'network.dns.native_https_query': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'dom.security.https_first': false,
};

export function startFirefox(t, site, prefs) {
  const { host } = new URL(site);
  return startBrowser(t, {
    program: [findProgram('geckodriver'), '--websocket-port=0'],
    capabilities: (home) => ({
      webSocketUrl: true,
      proxy: { proxyType: 'manual', httpProxy: host, sslProxy: host },
      'moz:firefoxOptions': {
        binary: findProgram('firefox-esr'),
        args: ['--headless', '--profile', home],
        prefs: { ...NO_OUTSIDE_HOSTS, ...prefs },
      },
    }),
    // Firefox's window cannot be as narrow as a phone, but its page can.
    async prepare(driver) {
      const params = { context: await driver.getWindowHandle(), viewport: PHONE_VIEWPORT };
      await (await driver.getBidi()).send({ method: 'browsingContext.setViewport', params });
    },
  });
}
