import { useFocusEffect } from '@react-navigation/native';
import { useEffect } from 'react';
import { FontSizeButton } from '../../components/FontSizeButton';
import { Loaded } from '../../components/Loaded';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { listBookPlaces } from '../../utils/data/bookPlaces';
import { readPage } from '../../utils/data/library';
import { openingWords } from '../../utils/domain/arabic';
import { ayahOfTafsir, parseSection, SECTIONS } from '../../utils/domain/library';
import { useContentQuery } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { logged } from '../../utils/services/log';
import { ItemText } from './ItemText';
import { Missing } from './Missing';
import { PageBar } from './PageBar';
import { useShownPage } from './useShownPage';

/** @param {{ route: { params: import('../../utils/hooks/routes').Routes['LibraryItem'] } }} props */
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

/** @param {{ section: import('../../utils/domain/library').Section, id: string, isReading: boolean }} props */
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
