import { StyleSheet, View } from 'react-native';
import { centered, row, space } from '../../components/theme';
import { Heading, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { PREVIEW_SIZE } from '../../utils/search/service';
import { searchStrings } from '../../utils/search/strings/search';

/** @param {{ group: import('../../utils/search/online').ShownGroup, onShowAll?: () => void }} props */
export function GroupHeading({ group: { type, total, isCorrected, isNear }, onShowAll }) {
  const t = useStringsOf(searchStrings);
  return (
    <View testID={`group-${type}`} style={styles.heading}>
      <Heading style={styles.name}>{t.groups[type]}</Heading>
      <Text variant="caption" style={styles.total}>
        {(isNear ? t.nearest : isCorrected ? t.corrected : t.results)(total)}
      </Text>
      {onShowAll && total > PREVIEW_SIZE && (
        <Touchable aria-label={t.showAllOf(t.groups[type])} onPress={onShowAll} style={centered}>
          <Text variant="emphasis">{t.showAll}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...row,
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: 60,
    paddingTop: space.md,
  },
  name: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 1 },
});
