import { View } from 'react-native';
import { QuranText } from '../../components/quran/QuranText';
import { centered, filled, row, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { studyStrings } from '../../utils/study/strings';

/**
 * A root's forms at a glance. Choosing one hides the places of the others, which may run to a thousand.
 * @param {{ root: import('../../utils/study/sql').Root, chosen: number | null, onChoose: (form: number | null) => void }} props
 */
export function FormFilter({ root: { forms, wordCount }, chosen, onChoose }) {
  const styles = useStyles();
  const t = useStringsOf(studyStrings);
  const options = [
    { form: null, name: '', count: wordCount },
    ...forms.map(({ name, wordCount: count }, form) => ({ form, name, count })),
  ];
  return (
    <View role="radiogroup" aria-label={t.forms} style={styles.options}>
      {options.map(({ form, name, count }) => {
        const color = form === chosen ? 'onAccent' : 'ink';
        return (
          <Touchable
            key={String(form)}
            role="radio"
            aria-checked={form === chosen}
            aria-label={`${name ? spokenQuran(name) : t.allForms}، ${t.placeCount(count)}`}
            onPress={() => onChoose(form)}
            style={[styles.option, form === chosen && styles.chosen]}
          >
            {name ? <QuranText text={name} size={19} color={color} /> : <Text color={color}>{t.allForms}</Text>}
            <Text variant="caption" color={color}>
              {t.number(count)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { ...row, flexWrap: 'wrap', gap: space.xs, paddingTop: space.md },
  option: {
    ...row,
    ...centered,
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.sm,
    ...filled(colors.tint),
  },
  chosen: { backgroundColor: colors.accent },
}));
