import { StyleSheet } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { space } from '../../components/theme';
import { paragraphsOf } from '../../utils/library/rules/markedText';

/** @type {(item: import('../../utils/library/sql/texts').Item) => import('./Blocks').Block[]} */
export const blocksOfBody = (item) =>
  paragraphsOf(item.body, item.marks?.body).map((prose) => ({
    prose,
    length: prose.text.length,
    extra: 0,
    content: (
      <Prose selectable marks={prose.marks} style={styles.paragraph}>
        {prose.text}
      </Prose>
    ),
  }));

const styles = StyleSheet.create({ paragraph: { marginBottom: space.md } });
