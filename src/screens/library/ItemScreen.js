import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { usePage } from '../../utils/library/hooks/texts';
import { parseSection, tafsirParams } from '../../utils/library/rules/library';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { useMatches } from '../../utils/search/hooks/useMatches';
import { ItemText } from './ItemText';
import { MatchBar } from './MatchBar';
import { Missing } from './Missing';
import { PageBar } from './PageBar';

/** @param {{ route: { params: import('../../navigation/routes').Routes['LibraryItem'] } }} props */
export function ItemScreen({ route: { params } }) {
  const section = parseSection(params.section);
  if (!section) return <NotFound />;
  if (section === 'tafsir') return <ToTafsir id={params.id} />;
  return (
    <Book key={section} section={section} id={params.id} isReading={Boolean(params.reading)} match={params.match} />
  );
}

/** @param {{ id: string }} props The tafsir has a page of its own. */
function ToTafsir({ id }) {
  const navigation = useAppNavigation();
  const chosen = useSetting('tafsir');
  useEffect(() => navigation.replace('Tafsir', tafsirParams(id, chosen)), [navigation, id, chosen]);
  return null;
}

/** @param {{ section: import('../../utils/library/rules/library').Section, id: string, isReading: boolean, match?: string }} props */
function Book({ section, id, isReading, match }) {
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings);
  useFocusEffect(keepScreenAwake);

  const query = usePage(section, id, isReading);
  const page = query.data;
  const matches = useMatches(page?.item, match);
  /** @param {string} [other] */
  const turnTo = (other) => (other ? () => navigation.setParams({ id: other, match: undefined }) : undefined);

  return (
    <Screen
      title={page ? t.book(page.item) : t.sections[section]}
      subtitle={page ? t.hadith.of(page.item) : undefined}
      query={query}
      actions={<FontSizeButton />}
      footer={
        page && (
          <>
            <MatchBar matches={matches} />
            <PageBar
              item={page.item}
              status={t.named(t.origin(page.item), openingWords(page.item.title))}
              onPrevious={turnTo(page.previous)}
              onNext={turnTo(page.next)}
            />
          </>
        )
      }
    >
      {(shown) =>
        shown ? (
          <ItemText
            key={shown.item.id}
            page={matches ? { ...shown, item: matches.item } : shown}
            step={matches?.step}
            openAt={shown.openAt}
            isReading={isReading}
          />
        ) : (
          <Missing />
        )
      }
    </Screen>
  );
}
