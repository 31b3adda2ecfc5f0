// One WebKit view for WebDriver, run by gjs. Under WebDriver, WebKit's own MiniBrowser keeps no profile.
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';
import { programArgs } from 'system';

const { width, height, proxy, features } = JSON.parse(programArgs[0]);
Gtk.init(null);

const settings = new WebKit.Settings();
const known = WebKit.Settings.get_all_features();
for (let index = 0; index < known.get_length(); index += 1) {
  const feature = known.get(index);
  if (features.includes(feature.get_identifier())) settings.set_feature_enabled(feature, true);
}

const context = WebKit.WebContext.get_default();
const proxySettings = WebKit.NetworkProxySettings.new(proxy, ['localhost']);
context.get_website_data_manager().set_network_proxy_settings(WebKit.NetworkProxyMode.CUSTOM, proxySettings);

const view = new WebKit.WebView({ settings, is_controlled_by_automation: true });
view.connect('close', () => Gtk.main_quit());
new Gtk.Window({ child: view, default_width: width, default_height: height }).show_all();

context.set_automation_allowed(true);
context.connect('automation-started', (_context, session) => {
  session.set_application_info(new WebKit.ApplicationInfo());
  session.connect('create-web-view', () => view);
});
Gtk.main();
