import { splitQuotations } from '../utils/domain/library';
import { useSetting } from '../utils/hooks/services';
import { Text } from './Text';

// Amiri's letters look as large as the King Fahd font's at this share of the size.
const SCALE = 0.82;
const SMALL_SCALE = 0.68;
const SMALLEST = 15;
const LINE_HEIGHT = 1.95;

/** @param {boolean} [small] */
export function useProseType(small) {
  const fontSize = Math.max(Math.round(useSetting('fontSize') * (small ? SMALL_SCALE : SCALE)), SMALLEST);
  return { fontFamily: 'Naskh', fontSize, lineHeight: fontSize * LINE_HEIGHT };
}

/**
 * Long text other than the Qur'an's, in a Naskh face that follows the font size. Quoted ayahs take the accent colour.
 * @param {Parameters<typeof Text>[0] & { small?: boolean }} props `small` is for notes under a text.
 */
export function Prose({ small, style, children, ...props }) {
  const type = useProseType(small);
  /** @type {(part: string, index: number) => import('react').ReactNode} */
  const draw = (part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} color="accent" style={type}>
        {part}
      </Text>
    );
  return (
    <Text {...props} style={[type, style]}>
      {typeof children === 'string' ? splitQuotations(children).map(draw) : children}
    </Text>
  );
}
