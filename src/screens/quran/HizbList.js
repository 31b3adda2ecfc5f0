import { useColors } from '../../components/theme';
import { List } from '../../components/ui/List';
import { NumberStar } from '../../components/ui/Star';
import { useStringsOf } from '../../utils/core/hooks/services';
import { Path, Svg } from '../../utils/platform/shapes';
import { useAyahTexts } from '../../utils/quran/hooks';
import { ayahId, juzOf, QUARTER_STARTS } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { ExcerptRow } from './rows';

const RING = 'M23 12a11 11 0 0 0 0 22a11 11 0 0 0 0-22';
/** A quarter, a half and three quarters of a disc, filled leftwards as the text runs. */
const SHARES = ['0 0 0 15 23', '0 0 0 23 31', '0 1 0 31 23'].map((arc) => `M23 23V15A8 8 ${arc}Z`);

/** The 60 hizbs, each followed by its other three quarters. */
export function HizbList() {
  const texts = useAyahTexts(QUARTER_STARTS);
  const quarters = QUARTER_STARTS.map((start, index) => ({
    id: index % 4 === 0 ? `hizb-${index / 4 + 1}` : `quarter-${index + 1}`,
    index,
    start,
    text: texts?.[ayahId(start)],
  }));
  return <List items={quarters} Row={QuarterRow} rowHeight={105} />;
}

/** @param {{ item: { id: string, index: number, start: (typeof QUARTER_STARTS)[number], text?: string } }} props */
function QuarterRow({ item: { id, index, start, text } }) {
  const t = useStringsOf(quranStrings);
  const { ornament } = useColors();
  const isHizb = index % 4 === 0;
  return (
    <ExcerptRow
      testID={id}
      at={start}
      text={text}
      title={t.quarter(index + 1)}
      detail={isHizb ? `${t.juz(juzOf(start))}، ${t.reference(start)}` : t.reference(start)}
      isMinor={!isHizb}
      leading={
        isHizb ? (
          <NumberStar number={index / 4 + 1} />
        ) : (
          <Svg viewBox="0 0 46 46" width={46} height={46}>
            <Path d={RING} fill="none" stroke={ornament} strokeWidth={1} />
            <Path d={SHARES[(index % 4) - 1]} fill={ornament} />
          </Svg>
        )
      }
    />
  );
}
