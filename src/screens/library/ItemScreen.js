import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { usePage } from '../../utils/library/hooks/texts';
import { ayahOfTafsir, parseSection } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { ItemText } from './ItemText';
import { Missing } from './Missing';
import { PageBar } from './PageBar';

/** @param {{ route: { params: import('../../navigation/routes').Routes['LibraryItem'] } }} props */
export function ItemScreen({ route: { params } }) {
  const section = parseSection(params.section);
  if (!section) return <NotFound />;
  if (section === 'tafsir') return <ToTafsir id={params.id} />;
  return <Book key={section} section={section} id={params.id} isReading={Boolean(params.reading)} />;
}

/** @param {{ id: string }} props The tafsir has a page of its own. */
function ToTafsir({ id }) {
  const navigation = useAppNavigation();
  useEffect(() => navigation.replace('Tafsir', ayahOfTafsir(id)), [navigation, id]);
  return null;
}

/** @param {{ section: import('../../utils/library/rules/library').Section, id: string, isReading: boolean }} props */
function Book({ section, id, isReading }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings);
  useFocusEffect(keepScreenAwake);

  const query = usePage(section, id, isReading);
  const page = query.data;
  /** @param {string} [other] */
  const turnTo = (other) => (other ? () => navigation.setParams({ id: other }) : undefined);

  return (
    <Screen
      title={page ? t.book(page.item) : t.sections[section]}
      subtitle={page ? t.hadith.of(page.item) : undefined}
      query={query}
      actions={<FontSizeButton />}
      footer={
        page && (
          <PageBar
            item={page.item}
            status={t.named(t.origin(page.item), openingWords(page.item.title))}
            onPrevious={turnTo(page.previous)}
            onNext={turnTo(page.next)}
          />
        )
      }
    >
      {(shown) =>
        shown ? <ItemText key={shown.item.id} page={shown} openAt={shown.openAt} isReading={isReading} /> : <Missing />
      }
    </Screen>
  );
}
