import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useFindHadith, useHadith } from '../../utils/library/hooks/texts';
import { useVisitItem } from '../../utils/library/hooks/useVisitItem';
import { libraryStrings } from '../../utils/library/strings';
import { useOpenReader } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { idOfPlace } from '../../utils/search/rules/destinations';
import { destinationStrings } from '../../utils/search/strings/destinations';
import { ListRow } from '../ui/ListRow';

/** @typedef {import('../../utils/quran/rules/quran').AyahRef} AyahRef */
/** @typedef {import('../../utils/search/rules/destinations').Destination} Destination */

/**
 * Returns a function that opens a place. Of several hadiths with one number, it opens the first.
 * @param {{ visit?: boolean, onGo?: (ref: AyahRef) => void }} options A visit leaves the reading place alone. `onGo`
 *   takes a place in the Qur'an, instead of a new Reader.
 */
export function useGoTo({ visit, onGo }) {
  const openReader = useOpenReader();
  const visitItem = useVisitItem();
  const findHadith = useFindHadith();
  const { notice } = useServices();
  const { loadFailed } = useStringsOf(quranStrings);
  const { absent } = useStringsOf(libraryStrings).hadith;
  /** @param {Destination} place */
  return async (place) => {
    if ('start' in place) return onGo ? onGo(place.start) : openReader(place.start, { visit });
    const found = await findHadith(place.number);
    return found?.records[0] ? visitItem(found.records[0]) : notice.set({ message: found ? absent : loadFailed });
  };
}

/**
 * A row for each place that typed text can mean.
 * @param {Parameters<typeof useGoTo>[0] & { places: Destination[], onLeave?: () => void }} props
 */
export function Destinations({ places, onLeave, ...options }) {
  const t = useStringsOf(destinationStrings);
  const goTo = useGoTo(options);
  /** @param {Destination} place */
  function open(place) {
    onLeave?.();
    goTo(place);
  }
  return places.map((place, index) =>
    'start' in place ? (
      <Row
        key={index}
        id={idOfPlace(place)}
        {...t.inQuran(place)}
        icon="book-open-page-variant-outline"
        onPress={() => open(place)}
      />
    ) : (
      <HadithRows key={index} place={place} onLeave={onLeave} onUnread={() => open(place)} />
    ),
  );
}

/**
 * The book may still be installing, so a row with the number alone stands in until it is read.
 * @param {{ place: Destination & { type: 'bukhari' }, onLeave?: () => void, onUnread: () => void }} props
 */
function HadithRows({ place: { number, name }, onLeave, onUnread }) {
  const t = useStringsOf(destinationStrings);
  const visitItem = useVisitItem();
  const records = useHadith(number).data?.records;
  if (!records?.length) {
    return (
      <Row id="hadith" {...t.unreadHadith(number, name, Boolean(records))} icon="book-outline" onPress={onUnread} />
    );
  }
  return records.map((record) => (
    <Row
      key={record.id}
      id={record.id}
      {...t.hadith(record, name)}
      icon="book-outline"
      onPress={() => {
        onLeave?.();
        visitItem(record);
      }}
    />
  ));
}

/** @param {{ id: string, title: string, detail: string, icon: import('../ui/Icon').IconName, onPress: () => void }} props */
const Row = ({ id, icon, ...props }) => (
  <ListRow testID={`go-to-${id}`} variant="title" color="accent" icon={icon} {...props} />
);
