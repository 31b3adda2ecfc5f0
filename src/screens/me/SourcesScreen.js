import { useState } from 'react';
import { View } from 'react-native';
import licences from '../../../content/licences';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { space, themedStyles } from '../../components/theme';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useStrings } from '../../utils/hooks/services';
import { CREDITS } from '../../utils/i18n/credits';
import { openLink } from '../../utils/platform/system';

export function SourcesScreen() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const t = useStrings();
  const [isOpen, setOpen] = useState(false);
  const chevron = <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />;
  return (
    <Screen title={t.me.sources} onBack={navigation.goBack} scrolls>
      {CREDITS.map(({ title, source, terms, site }) => (
        <View key={title} style={styles.credit}>
          <Heading>{title}</Heading>
          <Text>{source}</Text>
          <Text variant="caption">{terms}</Text>
          {site && (
            <Button kind="outlined" icon="open-in-new" label={site} onPress={() => openLink(`https://${site}`)} />
          )}
        </View>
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

const useStyles = themedStyles((colors) => ({
  credit: { gap: space.sm, paddingVertical: space.lg, borderBottomWidth: 1, borderColor: colors.line },
  english: { writingDirection: 'ltr' },
}));
