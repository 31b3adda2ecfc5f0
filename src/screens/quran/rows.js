import { View } from 'react-native';
import { AyahExcerpt } from '../../components/quran/AyahExcerpt';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useOpenReader } from '../../utils/quran/hooks';
import { pageOf } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';

/**
 * @typedef {{
 *   at: import('../../utils/quran/rules/quran').AyahRef, title: string, detail: string,
 *   leading: import('react').ReactNode, isMinor?: boolean,
 * }} Heading
 */

/** A name, with its page beside it and a line of detail under both. @param {Heading} props */
export function RowHeading({ at, title, detail, leading, isMinor }) {
  const styles = useStyles();
  const t = useStringsOf(quranStrings);
  return (
    <View style={styles.heading}>
      {leading}
      <View style={layout.fill}>
        <View style={styles.titles}>
          <Text variant={isMinor ? 'label' : 'title'} color={isMinor ? 'gold' : 'ink'}>
            {title}
          </Text>
          <Text variant="caption">{t.page(pageOf(at))}</Text>
        </View>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

/**
 * Opens an ayah that people know by its first words. They take the row's whole width, so as to fit one line.
 * @param {Heading & { testID: string, text?: string }} props
 */
export function ExcerptRow({ testID, text, ...heading }) {
  const openReader = useOpenReader();
  return (
    <Touchable testID={testID} onPress={() => openReader(heading.at)} style={useStyles().row}>
      <RowHeading {...heading} />
      <AyahExcerpt at={heading.at} text={text} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.sm, ...ruled(colors) },
  heading: { ...row, gap: space.lg },
  titles: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
}));
