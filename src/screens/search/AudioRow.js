import { SpeakerRow } from '../../components/SpeakerRow';
import { TrackRow } from '../../components/TrackRow';

/** @param {{ result: import('../../utils/data/searchAudio').AudioResult }} props */
export const AudioRow = ({ result }) =>
  'track' in result ? <TrackRow track={result.track} showsSpeaker /> : <SpeakerRow item={result.reciter} />;
