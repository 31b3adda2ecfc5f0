import { View } from 'react-native';
import { readTafsir } from '../utils/data/library';
import { useContent } from '../utils/hooks/queries';
import { useStringsOf } from '../utils/hooks/services';
import { libraryStrings } from '../utils/i18n/library';
import { Loaded } from './Loaded';
import { Prose } from './Prose';
import { Text } from './Text';
import { space, themedStyles } from './theme';

/**
 * An ayah's commentary, for a parent that scrolls.
 * @param {{ at: import('../utils/domain/quran').AyahRef }} props
 */
export function Tafsir({ at: { surah, ayah } }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings).tafsir;
  const query = useContent('library', readTafsir, { surah, ayah });
  return (
    <View testID="tafsir" style={styles.tafsir}>
      <Loaded inline query={query}>
        {(passage) =>
          passage ? (
            <>
              <Text role="heading" variant="label" color="gold">
                {t.span(passage.span)}
              </Text>
              <Prose selectable>{passage.body}</Prose>
              <Text variant="caption">{passage.source}</Text>
            </>
          ) : (
            <Text color="muted">{t.notInstalled}</Text>
          )
        }
      </Loaded>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tafsir: { gap: space.xs, minHeight: 120, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
