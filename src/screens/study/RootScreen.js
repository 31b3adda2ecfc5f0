import { useState } from 'react';
import { View } from 'react-native';
import { QuranText } from '../../components/quran/QuranText';
import { row, space, themedStyles } from '../../components/theme';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { ayahId } from '../../utils/quran/rules/quran';
import { wordsOf } from '../../utils/quran/rules/words';
import { excerptAyah } from '../../utils/search/rules/excerpts';
import { useRoot } from '../../utils/study/hooks';
import { studyStrings } from '../../utils/study/strings';
import { ResultRow } from '../search/ResultRow';
import { FormFilter } from './FormFilter';

/** @typedef {import('../../utils/study/sql').Form} Form */

const ROW_HEIGHT = 130;

/** @param {{ route: { params: import('../../navigation/routes').Routes['Root'] } }} props */
export function RootScreen({ route: { params } }) {
  const t = useStringsOf(studyStrings);
  const query = useRoot(params.root);
  const { data } = query;
  return (
    <Screen title={data ? t.root(data.root) : t.roots} subtitle={data ? t.rootSize(data) : ''}>
      <Loaded query={query}>
        {(root) =>
          root ? (
            <Places key={root.root} root={root} />
          ) : (
            <Message icon="link-variant-off" title={t.noSuchRoot} help={t.noSuchRootHelp} />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** @param {{ item: { id: string, content: import('react').ReactNode } }} props */
const Row = ({ item }) => item.content;

/** @param {{ root: NonNullable<ReturnType<typeof useRoot>['data']> }} props */
function Places({ root }) {
  const [chosen, choose] = useState(/** @type {number | null} */ (null));
  const filter = { id: 'forms', content: <FormFilter root={root} chosen={chosen} onChoose={choose} /> };
  const lines = root.forms.flatMap((form, number) =>
    chosen === null || chosen === number
      ? [
          { id: `form ${number}`, content: <FormHeading form={form} /> },
          ...form.ayahs.map((place) => ({
            id: `${number} ${ayahId(place)}`,
            content: <Place place={place} text={root.texts[ayahId(place)]} />,
          })),
        ]
      : [],
  );
  return <List items={root.forms.length > 1 ? [filter, ...lines] : lines} Row={Row} rowHeight={ROW_HEIGHT} />;
}

/** @param {{ form: Form }} props */
function FormHeading({ form: { name, wordCount } }) {
  const styles = useStyles();
  const count = useStringsOf(studyStrings).placeCount(wordCount);
  return (
    <View accessible role="heading" aria-label={`${spokenQuran(name)}، ${count}`} style={styles.heading}>
      <QuranText text={name} size={26} color="accent" />
      <Text variant="caption">{count}</Text>
    </View>
  );
}

/** @param {{ place: Form['ayahs'][number], text: string }} props */
function Place({ place: { surah, ayah, words }, text }) {
  const ref = { surah, ayah };
  // An excerpt counts words by plain spaces, and eight ayahs part two words with a no-break space.
  return <ResultRow result={{ id: ayahId(ref), ref, ...excerptAyah(wordsOf(text).join(' '), words) }} />;
}

const useStyles = themedStyles((colors) => ({
  heading: { ...row, gap: space.md, paddingTop: space.lg, borderBottomWidth: 2, borderColor: colors.ornament },
}));
