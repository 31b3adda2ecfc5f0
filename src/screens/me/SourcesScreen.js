import { useState } from 'react';
import { View } from 'react-native';
import credits from '../../../content/credits';
import licences from '../../../content/licences';
import { ruled, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { openLink } from '../../utils/platform/system';
import { creditStrings } from '../../utils/settings/strings/credits';
import { meStrings } from '../../utils/settings/strings/me';

export function SourcesScreen() {
  const styles = useStyles();
  const t = useStringsOf(meStrings);
  const [isOpen, setOpen] = useState(false);
  const chevron = <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />;
  return (
    <Screen title={t.me.sources} scrolls>
      {credits.map((source) => (
        <Credit key={source.id} source={source} />
      ))}
      <ListRow title={t.me.libraries} aria-expanded={isOpen} trailing={chevron} onPress={() => setOpen(!isOpen)} />
      {(isOpen ? licences : []).map(({ name, notice }) => (
        <Text key={name} variant="caption" center style={[styles.credit, styles.english]}>
          {`${name}\n\n${notice}`}
        </Text>
      ))}
    </Screen>
  );
}

/** @param {{ source: (typeof credits)[number] }} props */
function Credit({ source: { title, credit, terms, commercial, site, installed } }) {
  const styles = useStyles();
  const { reportAs } = useServices();
  const t = useStringsOf(creditStrings);
  const openSite = () => openLink(`https://${site}`).catch(reportAs('open a link', t.linkFailed));
  return (
    <View style={styles.credit}>
      <Heading>{title}</Heading>
      {!installed && <Text color="danger">{t.notInstalled}</Text>}
      <Text>{credit}</Text>
      <Text variant="caption">{`${terms} ${commercial ? t.commercial : t.notCommercial}`}</Text>
      {site && <Button kind="outlined" icon="open-in-new" label={t.open(site)} onPress={openSite} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  credit: { gap: space.sm, paddingVertical: space.lg, ...ruled(colors) },
  english: { writingDirection: 'ltr' },
}));
