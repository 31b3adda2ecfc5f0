import { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Loading, Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { useOwnReciters, useSegment } from '../../utils/audio/hooks/catalog';
import { listenStrings } from '../../utils/audio/strings/listen';
import { hasBackend } from '../../utils/core/backend';
import { useStringsOf } from '../../utils/core/hooks/services';
import { CollectionList, ReciterList, SpeakerList, TrackList } from './lists';

/** @typedef {import('../../utils/audio/rules/track').TrackKind} Segment */
/** @typedef {NonNullable<ReturnType<typeof useSegment>['data']>} Listed */

export function ListenScreen() {
  const t = useStringsOf(listenStrings);
  const [segment, setSegment] = useState(/** @type {Segment} */ ('recitation'));
  return (
    <Screen title={t.title} actions={<Button kind="plain" icon="tray-arrow-down" label={t.downloads} to="Downloads" />}>
      <View style={layout.gutters}>
        <Segments label={t.title} options={t.segments} value={segment} onChange={setSegment} />
      </View>
      <Contents segment={segment} />
    </Screen>
  );
}

/** Apart from the screen, so that its data's arrival does not draw the title bar again. @param {{ segment: Segment }} props */
function Contents({ segment }) {
  const contents = useSegment(segment);
  const own = useOwnReciters();
  return (
    <Loaded query={contents}>
      {(value) => (segment === 'sermon' ? <Sermons {...value} /> : <SegmentList {...value} own={own} />)}
    </Loaded>
  );
}

/**
 * Reciters, collections or tracks: the first level that offers a choice.
 * @param {Listed & { own: ReturnType<typeof useOwnReciters> }} props
 */
function SegmentList({ collections, only, own }) {
  const t = useStringsOf(listenStrings);
  if (only) return <TrackList tracks={only.tracks} title={only.title} />;
  if (collections.length === 0) return <Message icon="headphones" title={t.empty} help={t.emptyHelp} />;
  const [{ kind, speakerId, speaker }] = collections;
  if (kind === 'recitation') return own ? <ReciterList collections={collections} own={own} /> : <Loading />;
  const isByOne = collections.every((one) => one.speakerId === speakerId);
  return <CollectionList key={kind} collections={collections} title={isByOne ? speaker : undefined} />;
}

/** Always by speaker, even if there is one. @param {Listed} props */
function Sermons({ collections }) {
  const t = useStringsOf(listenStrings).sermons;
  if (collections.length > 0) return <SpeakerList collections={collections} />;
  return <Message icon="microphone-outline" title={t.empty} help={hasBackend() ? t.emptyHelp : t.emptyForGoodHelp} />;
}
