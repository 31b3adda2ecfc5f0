import { List } from '../../components/ui/List';
import { Message } from '../../components/ui/Message';
import { NumberStar } from '../../components/ui/Star';
import { useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { localDate } from '../../utils/core/rules/dayKeys';
import { useAyahTexts } from '../../utils/quran/hooks';
import { ayahId, getSurah } from '../../utils/quran/rules/quran';
import { recentPlaces } from '../../utils/quran/rules/readingPlace';
import { quranStrings } from '../../utils/quran/strings';
import { ExcerptRow } from './rows';

/** The last places where the user read, the latest first. */
export function PlaceList() {
  const t = useStringsOf(quranStrings);
  const places = recentPlaces(useStore(useServices().place));
  const texts = useAyahTexts(places);
  if (places.length === 0) return <Message icon="history" title={t.places.empty} help={t.places.emptyHelp} />;
  const items = places.map((place) => ({
    id: `recent-${place.surah}-${place.ayah}`,
    place,
    text: texts?.[ayahId(place)],
  }));
  return <List items={items} Row={PlaceRow} rowHeight={117} />;
}

/** @param {{ item: { id: string, place: import('../../utils/quran/rules/readingPlace').Place, text?: string } }} props */
function PlaceRow({ item: { id, place, text } }) {
  const t = useStringsOf(quranStrings);
  const day = place.updatedAt > 0 && t.date.gregorian(localDate(new Date(place.updatedAt)));
  return (
    <ExcerptRow
      testID={id}
      at={place}
      text={text}
      title={getSurah(place.surah).name}
      detail={day ? t.places.readOn(place, day) : t.places.ayah(place)}
      leading={<NumberStar number={place.surah} />}
    />
  );
}
