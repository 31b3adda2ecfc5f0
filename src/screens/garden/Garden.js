import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { SchemeContext } from '../../components/theme';
import { PIGMENTS } from '../../components/theme/pigments';
import { useStringsOf } from '../../utils/core/hooks/services';
import { paradiseStrings } from '../../utils/garden/strings';
import { Path } from '../../utils/platform/shapes';
import { drawGarden } from './drawing/scene';
import { HEIGHT, WIDTH } from './drawing/setting';

/** @param {import('../../utils/garden/rules').Totals} totals */
export function Garden(totals) {
  const t = useStringsOf(paradiseStrings);
  const hour = use(SchemeContext) === 'dark' ? 1 : 0;
  /** @param {import('../../components/theme/pigments').Pigment} [pigment] */
  const color = (pigment) => (pigment ? PIGMENTS[pigment][hour] : 'none');
  return (
    <View accessible role="img" aria-label={t.garden(totals)} testID="garden" style={styles.picture}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <G strokeLinecap="round" strokeLinejoin="round">
          {drawGarden(totals).map(({ d, fill, stroke, width = 0.6 }, index) => (
            <Path key={index} d={d} fill={color(fill)} stroke={color(stroke)} strokeWidth={width} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 480, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
