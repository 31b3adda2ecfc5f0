import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Prose } from '../../components/Prose';
import { Heading, Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { readTafsirSpan } from '../../utils/data/library';
import { paragraphsOf, SECTIONS } from '../../utils/domain/library';
import { useContent } from '../../utils/hooks/queries';
import { useOpenReader } from '../../utils/hooks/routes';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { libraryStrings } from '../../utils/i18n/library';
import { openLink } from '../../utils/platform/system';
import { Blocks } from './Blocks';
import { Counter, useTodaysCounts } from './Counter';
import { useOpenText } from './useOpenText';
import { useSavePlace } from './useSavePlace';

/** @typedef {import('../../utils/data/library').Item} Item */
/** @typedef {import('../../utils/data/library').Page} Page */

/** @param {{ page: Page, openAt: number, isReading: boolean }} props */
export function ItemText({ page, openAt, isReading }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const { item } = page;
  const onScrollTo = useSavePlace(isReading ? item : null, openAt);
  const blocks = [
    <View key="head">
      <Title page={page} />
      {item.lead ? (
        <>
          <View style={styles.question}>
            <Label>{t.question}</Label>
            <Prose selectable>{item.lead}</Prose>
          </View>
          <Label>{t.answer}</Label>
        </>
      ) : null}
    </View>,
    ...paragraphsOf(item.body).map((paragraph, index) => (
      <Prose key={index} selectable style={styles.paragraph}>
        {paragraph}
      </Prose>
    )),
    <Ending key="end" item={item} />,
  ];
  return <Blocks blocks={blocks} openAt={openAt} onScrollTo={onScrollTo} />;
}

/** @param {{ children: string }} props */
const Label = (props) => <Text role="heading" variant="label" color="gold" {...props} />;

/** @param {{ page: Page }} props */
function Title({ page: { item, rank, chapterSize } }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  // The title bar names the work.
  const above = item.trail.slice(SECTIONS[item.section].hasWorks ? 1 : 0).filter(({ name }) => name !== item.title);
  return (
    <View testID={item.id} style={styles.title}>
      {above.map(({ id, name }) => (
        <Text key={id} variant="caption" color="gold" center>
          {name}
        </Text>
      ))}
      <Heading center>{item.title}</Heading>
      <View style={styles.ornament}>
        <View style={styles.rule} />
        <View style={styles.diamond} />
        {item.section === 'bukhari' && chapterSize > 1 && (
          <>
            <Text variant="caption" color="gold">
              {t.hadith.inChapter(rank, chapterSize)}
            </Text>
            <View style={styles.diamond} />
          </>
        )}
        <View style={styles.rule} />
      </View>
    </View>
  );
}

/** @param {{ item: Item }} props */
function Ending({ item: { id, section, trail, repeat, remark, source, link } }) {
  const styles = useStyles();
  const { notice } = useServices();
  const t = useStringsOf(libraryStrings);
  const { openCategory } = useOpenText(section);
  const notes = trail.map(({ note }) => note).filter((note) => note && !source?.includes(note));
  return (
    <View style={styles.ending}>
      {repeat ? <OwnCounter id={id} target={repeat} /> : null}
      {remark ? (
        <Prose small color="gold">
          {remark}
        </Prose>
      ) : null}
      <View style={styles.source}>
        <Label>{t.source}</Label>
        <Prose small selectable color="muted">
          {[source ?? t.sections[section], ...notes].join('\n')}
        </Prose>
      </View>
      {link ? (
        <Button
          kind="outlined"
          icon="open-in-new"
          label={t.original}
          onPress={() => openLink(link).catch(() => notice.set({ message: t.linkFailed }))}
        />
      ) : null}
      {SECTIONS[section].isRecited && (
        <Button kind="outlined" label={t.wholeChapter} onPress={() => openCategory(trail[trail.length - 1].id)} />
      )}
      {section === 'tafsir' && <AyahLink id={id} />}
    </View>
  );
}

/** @param {{ id: string, target: number }} props */
function OwnCounter(props) {
  return <Counter {...props} count={useTodaysCounts().value?.[props.id] ?? 0} />;
}

/** @param {{ id: string }} props */
function AyahLink({ id }) {
  const t = useStringsOf(libraryStrings).tafsir;
  const openReader = useOpenReader();
  const span = useContent('library', readTafsirSpan, id).value;
  if (!span) return null;
  const open = () => openReader({ surah: span.surah, ayah: span.first }, { visit: true });
  return <Button kind="outlined" icon="book-open-page-variant-outline" label={t.openAyah} onPress={open} />;
}

const useStyles = themedStyles((colors) => ({
  title: { gap: space.xs, paddingTop: space.xl, paddingBottom: space.md },
  ornament: { ...row, justifyContent: 'center', gap: space.sm, minHeight: space.xl },
  rule: { flex: 1, maxWidth: 64, height: 1, backgroundColor: colors.ornament },
  diamond: { width: 6, height: 6, backgroundColor: colors.ornament, transform: [{ rotate: '45deg' }] },
  question: {
    marginBottom: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderStartWidth: 2,
    borderColor: colors.ornament,
  },
  paragraph: { marginBottom: space.md },
  ending: { gap: space.md },
  source: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
