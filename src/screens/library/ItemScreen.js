import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FontSizeButton } from '../../components/FontSizeButton';
import { Loaded } from '../../components/Loaded';
import { NotFound } from '../../components/NotFound';
import { Screen } from '../../components/Screen';
import { column, row, space, themedStyles } from '../../components/theme';
import { UnseenStatus } from '../../components/UnseenStatus';
import { listBookPlaces } from '../../utils/data/bookPlaces';
import { readPage } from '../../utils/data/library';
import { openingWords } from '../../utils/domain/arabic';
import { parseSection, SECTIONS } from '../../utils/domain/library';
import { useContentQuery } from '../../utils/hooks/queries';
import { useAppNavigation } from '../../utils/hooks/routes';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { useFootInset } from '../../utils/hooks/useFootInset';
import { libraryStrings } from '../../utils/i18n/library';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { logged } from '../../utils/services/log';
import { ItemActions } from './ItemActions';
import { ItemText } from './ItemText';
import { Missing } from './Missing';

/** @param {{ route: { params: import('../../utils/hooks/routes').Routes['LibraryItem'] } }} props */
export function ItemScreen({ route: { params } }) {
  const section = parseSection(params.section);
  if (!section) return <NotFound />;
  return <Book key={section} section={section} id={params.id} isReading={Boolean(params.reading)} />;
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
  // The page that is being left stays until the next has loaded, so nothing blinks and its buttons keep the focus.
  const [page, setPage] = useState(query.value);
  if (query.value !== page && (query.value !== undefined || query.error)) setPage(query.value);

  const number = section === 'bukhari' && page?.item.number;
  return (
    <Screen
      title={page ? t.book(page.item) : t.sections[section]}
      subtitle={number ? t.hadith.numbers(number, number) : undefined}
      onBack={navigation.goBack}
      actions={<FontSizeButton />}
      footer={page && <Toolbar page={page} />}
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

/** @param {{ page: import('../../utils/data/library').Page }} props */
function Toolbar({ page: { item, previous, next } }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const t = useStringsOf(libraryStrings);
  /** @param {string} [id] */
  const turningTo = (id) => ({ repeats: true, disabled: !id, onPress: () => navigation.setParams({ id }) });
  return (
    <View style={[styles.toolbar, { paddingBottom: useFootInset() + space.xs }]}>
      <IconButton icon="chevron-right" label={t.previous} {...turningTo(previous)} />
      <ItemActions item={item} />
      <IconButton icon="chevron-left" label={t.next} {...turningTo(next)} />
      <UnseenStatus>{t.named(t.origin(item), openingWords(item.title))}</UnseenStatus>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toolbar: {
    ...column,
    ...row,
    justifyContent: 'space-between',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
