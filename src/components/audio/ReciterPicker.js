import { Fragment, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useOwnReciters, useRecordingsOf } from '../../utils/audio/hooks/catalog';
import { useTimings } from '../../utils/audio/hooks/player';
import { filterRecordings, putFirst } from '../../utils/audio/rules/filter';
import { groupReciters, hasCheckedTimings } from '../../utils/audio/rules/reciters';
import { recitationTrackId } from '../../utils/audio/rules/track';
import { listenStrings } from '../../utils/audio/strings/listen';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useIsDownloaded, useOfflineRecordings } from '../../utils/downloads/hooks';
import { row, space } from '../theme';
import { Button } from '../ui/Button';
import { FilterBox } from '../ui/FilterBox';
import { GroupLabel } from '../ui/GroupLabel';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Loading, Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** @typedef {import('../../utils/audio/rules/track').Collection} Collection */
/** @typedef {{ surah: number, chosenId?: string, forDrill?: boolean, onChoose: (recording: Collection) => void }} Choice */
/** @typedef {Collection & { group?: import('../../utils/audio/rules/reciters').ReciterGroup }} Option */

/** A sheet draws every row that it is given, so it opens with a screenful. */
const FIRST_PAGE = 12;
const PAGE = 30;

/**
 * A sheet to choose among the recordings that have a surah. The caller closes it after a choice.
 * For a drill it lists only those with timings, the checked ones first.
 * @param {Choice & { onClose: () => void }} props
 */
export function ReciterPicker({ onClose, ...choice }) {
  const { surah, chosenId, forDrill = false } = choice;
  const t = useStringsOf(listenStrings);
  const recordings = useRecordingsOf(surah, forDrill);
  const own = useOwnReciters();
  const playable = useOfflineRecordings(surah);
  const [filter, setFilter] = useState('');
  const { height } = useWindowDimensions();

  /** @type {(all: Collection[], reciters: NonNullable<typeof own>) => Option[]} The chosen one leads, and offline those that play. */
  function arrange(all, reciters) {
    const found = filterRecordings(
      groupReciters(all, reciters, (recording) => [recording]),
      filter,
    );
    const leads = (/** @type {Option} */ { id }) =>
      id === chosenId || (playable?.includes(id) ?? (forDrill && hasCheckedTimings(id, surah)));
    return putFirst(putFirst(found, leads), ({ id }) => id === chosenId).map((option) =>
      filter === '' && !leads(option) ? option : { ...option, group: undefined },
    );
  }

  return (
    <Sheet title={t.chooseReciter} onClose={onClose}>
      <FilterBox label={t.reciterFilter} value={filter} onChange={setFilter} />
      {forDrill && <Text variant="caption">{t.timedOnly}</Text>}
      {/* Full height, so that the field stays put while the list shrinks. */}
      <View style={{ minHeight: height }}>
        <Loaded inline query={recordings}>
          {(all) =>
            own ? <Choices key={filter} recordings={arrange(all, own)} playable={playable} {...choice} /> : <Loading />
          }
        </Loaded>
      </View>
    </Sheet>
  );
}

/** @param {Choice & { recordings: Option[], playable: string[] | null }} props Null means all. */
function Choices({ recordings, playable, ...choice }) {
  const t = useStringsOf(listenStrings);
  const [count, setCount] = useState(FIRST_PAGE);
  if (recordings.length === 0) return <Message inline icon="magnify" title={t.noMatch} help={t.noMatchHelp} />;
  return (
    <>
      {recordings.slice(0, count).map((recording, at) => (
        <Fragment key={recording.id}>
          {recording.group && recording.group !== recordings[at - 1]?.group && (
            <GroupLabel>{t.reciterGroups[recording.group]}</GroupLabel>
          )}
          <Recording recording={recording} isUnavailable={playable?.includes(recording.id) === false} {...choice} />
        </Fragment>
      ))}
      {count < recordings.length && (
        <Button kind="plain" label={t.moreReciters} onPress={() => setCount(count + PAGE)} />
      )}
    </>
  );
}

/** @param {Choice & { recording: Collection, isUnavailable: boolean }} props */
function Recording({ recording, isUnavailable, surah, chosenId, forDrill, onChoose }) {
  const t = useStringsOf(listenStrings);
  const { offline } = useStringsOf(playerStrings);
  const { id, speaker } = recording;
  const isDownloaded = useIsDownloaded(id, surah);
  const isFollowed = useTimings().verdictOn(recitationTrackId(id, surah)) ?? hasCheckedTimings(id, surah);
  const title = id === chosenId ? t.chosen(recording) : recording.title;
  const marks = (isFollowed || isDownloaded) && (
    <View style={styles.marks}>
      {isFollowed && (
        <Mark
          icon={forDrill ? 'repeat' : 'book-open-page-variant-outline'}
          text={forDrill ? t.repeatable : t.followed}
        />
      )}
      {isDownloaded && <Mark icon="check-circle" text={t.downloaded} />}
    </View>
  );
  return (
    <ListRow
      testID={id}
      title={speaker}
      detail={isUnavailable ? `${title}، ${offline}` : title}
      below={marks}
      trailing={id === chosenId && <Icon name="check" />}
      onPress={() => onChoose(recording)}
    />
  );
}

/** @param {{ icon: import('../ui/Icon').IconName, text: string }} props */
function Mark({ icon, text }) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={16} />
      <Text variant="label" color="accent">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...row, flexWrap: 'wrap', columnGap: space.md },
  mark: { ...row, gap: space.xs },
});
