import { QURAN_LINE_HEIGHT, QuranText } from '../../components/quran/QuranText';
import { Text } from '../../components/ui/Text';
import { CUT, isCut, withoutCut } from '../../utils/quiz/rules/questions';

/**
 * Words of an ayah inside a Text. They end with its `number`, unless they were cut.
 * @param {{ text: string, size: number, number?: number }} props
 */
export function Excerpt({ text, size, number }) {
  if (!isCut(text)) return <QuranText text={text} size={size} number={number} />;
  return (
    <>
      <QuranText text={withoutCut(text)} size={size} />
      {/* The Qur'an's font has no ellipsis, and the sign is no part of the ayah. */}
      <Text variant="strong" color="gold" style={{ fontSize: size, lineHeight: size * QURAN_LINE_HEIGHT }}>
        {CUT}
      </Text>
    </>
  );
}
