import { View } from 'react-native';
import { ruled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { useAds } from '../../utils/ads/hooks';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { hasAds } from '../../utils/platform/ads';
import { config } from '../../utils/platform/config';
import { hasNotifications } from '../../utils/platform/notifications';
import { meStrings } from '../../utils/settings/strings/me';
import { privacyStrings } from '../../utils/settings/strings/privacy';

/** @param {string} url */
const hostOf = (url) => new URL(url).host;

/** Names only the services that this build calls. */
export function PrivacyScreen() {
  const t = useStringsOf(privacyStrings);
  return (
    <Screen title={useStringsOf(meStrings).me.privacyPage} scrolls>
      <Topic {...t.stays} />
      <Topic {...t.media} />
      {config.backendUrl ? <Topic {...t.backend(hostOf(config.backendUrl))} /> : null}
      {config.searchUrl ? <Topic {...t.search(hostOf(config.searchUrl))} /> : null}
      {hasAds && (
        <Topic {...t.ads}>
          <ConsentButton />
        </Topic>
      )}
      <Topic {...t.prayer} />
      <Topic {...(hasNotifications ? t.reminders : t.calendarFile)} />
      <Topic {...t.location} />
    </Screen>
  );
}

function ConsentButton() {
  const { reportAs } = useServices();
  const t = useStringsOf(privacyStrings);
  const ads = useAds();
  const change = () => ads.changeConsent().catch(reportAs('change the consent', t.consentFailed));
  return useStore(ads.consent).canChange && <Button kind="outlined" label={t.changeConsent} onPress={change} />;
}

/** @param {import('react').PropsWithChildren<{ title: string, text: string }>} props */
function Topic({ title, text, children }) {
  return (
    <View style={useStyles().topic}>
      <Heading>{title}</Heading>
      <Text>{text}</Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  topic: { gap: space.sm, paddingVertical: space.lg, ...ruled(colors) },
}));
