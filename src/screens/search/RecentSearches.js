import { StyleSheet, View } from 'react-native';
import { row } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Message } from '../../components/ui/Message';
import { Text } from '../../components/ui/Text';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useRecentSearches } from '../../utils/search/hooks/useRecentSearches';
import { searchStrings } from '../../utils/search/strings/search';

/**
 * What an empty box offers: the last searches, and how to search.
 * @param {{ onChoose: (text: string) => void }} props
 */
export function RecentSearches({ onChoose }) {
  const t = useStringsOf(searchStrings);
  const { undo, reportFailedSave } = useServices();
  const recent = useRecentSearches();
  const texts = useStore(recent);
  const clear = () =>
    recent
      .clear()
      .then(() => undo.offer({ message: t.recentCleared, restore: () => recent.add(texts) }), reportFailedSave);
  return (
    <>
      {texts.length > 0 && (
        <View style={row}>
          <Text role="heading" variant="overline" style={styles.heading}>
            {t.recent}
          </Text>
          <Button kind="plain" label={t.clearRecent} onPress={clear} />
        </View>
      )}
      {texts.map((text) => (
        <ListRow
          key={text}
          testID="recent-search"
          title={text}
          leading={<Icon name="history" color="muted" />}
          onPress={() => onChoose(text)}
        />
      ))}
      <Message inline icon="magnify" title={t.intro} help={t.introHelp} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
