import { ruled, space, themedStyles } from '../../components/theme';
import { NotFound } from '../../components/ui/NotFound';
import { QueryList } from '../../components/ui/QueryList';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { useVisitItem } from '../../utils/library/hooks/useVisitItem';
import { libraryStrings } from '../../utils/library/strings';
import { parseAyahRef } from '../../utils/quran/rules/quran';
import { useQuoting } from '../../utils/study/hooks';
import { studyStrings } from '../../utils/study/strings';

/** @param {{ route: { params: import('../../navigation/routes').Routes['Quoting'] } }} props */
export function QuotingScreen({ route: { params } }) {
  const t = useStringsOf(studyStrings);
  const { ref } = parseAyahRef(params.surah, params.ayah);
  return ref ? <Quoting at={ref} /> : <NotFound title={t.notFound.ayah} />;
}

/** @param {{ at: import('../../utils/quran/rules/quran').AyahRef }} props */
function Quoting({ at }) {
  const { quoting: t, reference } = useStringsOf(studyStrings);
  return (
    <Screen title={t.title} subtitle={reference(at)}>
      <QueryList
        query={useQuoting(at)}
        Row={Item}
        rowHeight={90}
        empty={{ icon: 'book-open-outline', title: t.none, help: t.noneHelp }}
      />
    </Screen>
  );
}

/** @param {{ item: NonNullable<ReturnType<typeof useQuoting>['data']>[number] }} props */
function Item({ item }) {
  const styles = useStyles();
  const visit = useVisitItem();
  const { origin } = useStringsOf(libraryStrings);
  const manner = useStringsOf(studyStrings).quoting.manners[item.manner];
  return (
    <Touchable testID={item.id} onPress={() => visit(item)} style={styles.row}>
      <Text variant="overline">{origin(item)}</Text>
      <Text>{item.section === 'bukhari' ? openingWords(item.title) : item.title}</Text>
      {manner !== '' && <Text variant="caption">{manner}</Text>}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.md, ...ruled(colors) },
}));
