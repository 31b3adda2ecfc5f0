import { SPEEDS } from '../../utils/audio/rules/playback';
import { playerStrings } from '../../utils/audio/strings/player';
import { useStringsOf } from '../../utils/core/hooks/services';
import { Segments } from '../ui/Segments';

/** Two decimals, since an object would put the key "1" first. @param {(speed: number) => string} name */
const nameSpeeds = (name) => Object.fromEntries(SPEEDS.map((speed) => [speed.toFixed(2), name(speed)]));

/** @param {{ value: number, onChange: (speed: number) => void }} props */
export function Speeds({ value, onChange }) {
  const t = useStringsOf(playerStrings);
  return (
    <Segments
      label={t.speed}
      options={nameSpeeds(t.speedOf)}
      spoken={nameSpeeds(t.spokenSpeed)}
      value={value.toFixed(2)}
      onChange={(option) => onChange(Number(option))}
    />
  );
}
