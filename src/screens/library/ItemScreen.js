import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { FontSizeButton } from '../../components/settings/FontSizeButton';
import { Loaded } from '../../components/ui/Loaded';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useContentQuery } from '../../utils/core/hooks/queries';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { logged } from '../../utils/core/log';
import { openingWords } from '../../utils/core/rules/arabic';
import { ayahOfTafsir, parseSection, SECTIONS } from '../../utils/library/rules/library';
import { listBookPlaces } from '../../utils/library/sql/bookPlaces';
import { readPage } from '../../utils/library/sql/texts';
import { libraryStrings } from '../../utils/library/strings';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { ItemText } from './ItemText';
import { Missing } from './Missing';
import { PageBar } from './PageBar';
import { useShownPage } from './useShownPage';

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
  const { content, user } = useServices();
  const t = useStringsOf(libraryStrings);
  useFocusEffect(keepScreenAwake);

  const query = useContentQuery(id, async () => {
    const [page, places] = await Promise.all([
      content.read(SECTIONS[section].database, (db) => readPage(db, section, id)),
      // A text can be read even if the places cannot.
      isReading ? user.read(listBookPlaces).catch(logged('read the places', [])) : [],
    ]);
    return page && { ...page, openAt: places.find((place) => place.id === id)?.position ?? 0 };
  });
  const page = useShownPage(query);
  /** @param {string} [other] */
  const turnTo = (other) => (other ? () => navigation.setParams({ id: other }) : undefined);

  return (
    <Screen
      title={page ? t.book(page.item) : t.sections[section]}
      subtitle={page ? t.hadith.of(page.item) : undefined}
      onBack={navigation.goBack}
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
      <Loaded query={{ ...query, value: page }}>
        {(shown) =>
          shown ? (
            <ItemText key={shown.item.id} page={shown} openAt={shown.openAt} isReading={isReading} />
          ) : (
            <Missing />
          )
        }
      </Loaded>
    </Screen>
  );
}
