import { View } from 'react-native';
import { Highlighted } from '../../components/quran/Highlighted';
import { Prose } from '../../components/quran/Prose';
import { row, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Heading, Text } from '../../components/ui/Text';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { wordsKey } from '../../utils/core/rules/note';
import { useCounts } from '../../utils/library/hooks/adhkar';
import { useSavePlace } from '../../utils/library/hooks/useSavePlace';
import { stepsOf } from '../../utils/library/rules/dhikrSteps';
import { SECTIONS } from '../../utils/library/rules/library';
import { joinMarked } from '../../utils/library/rules/markedText';
import { libraryStrings } from '../../utils/library/strings';
import { openLink } from '../../utils/platform/system';
import { Blocks } from './Blocks';
import { blocksOfSteps, Grading } from './Dhikr';
import { blocksOfBody } from './paragraphs';
import { PlayButton } from './PlayButton';
import { useOpenText } from './useOpenText';

/** @typedef {import('../../utils/library/sql/texts').Page} Page */

const LONGEST_HEADING = 120;
const TITLE_HEIGHT = 60;

/** @typedef {{ page: Page, openAt: number, isReading: boolean, step?: number }} Props */

/** @param {Props} props */
export const ItemText = (props) =>
  props.page.item.repeat ? <CountedText {...props} steps={stepsOf(props.page.item)} /> : <PlainText {...props} />;

/** @param {Props & { steps: ReturnType<typeof stepsOf> }} props */
function CountedText({ steps, ...props }) {
  const blocks = blocksOfSteps(props.page.item, steps, useCounts() ?? {});
  return <TextPage {...props} body={blocks.map((block, index) => ({ ...block, prose: steps[index] }))} />;
}

/** @param {Props} props */
const PlainText = (props) => <TextPage {...props} body={blocksOfBody(props.page.item)} />;

/** @param {Props & { body: import('./Blocks').Block[] }} props */
function TextPage({ page, openAt, isReading, step, body }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const { item } = page;
  const onScrollTo = useSavePlace(isReading ? item : null, openAt);
  const blocks = [
    {
      length: item.title.length + (item.lead?.length ?? 0),
      extra: TITLE_HEIGHT,
      prose: joinMarked(
        [
          { text: item.title, marks: item.marks?.title ?? [] },
          { text: item.lead ?? '', marks: item.marks?.lead ?? [] },
        ],
        ' ',
      ),
      content: (
        <>
          <Title page={page} />
          {item.track && <PlayButton track={item.track} style={styles.audio} />}
          {item.lead ? (
            <>
              <View style={styles.question}>
                <Label>{t.question}</Label>
                <Prose selectable marks={item.marks?.lead}>
                  {item.lead}
                </Prose>
              </View>
              <Label>{t.answer}</Label>
            </>
          ) : null}
        </>
      ),
    },
    ...body,
    { length: 0, extra: 0, content: <Ending page={page} /> },
  ];
  return <Blocks label={t.book(item)} blocks={blocks} openAt={openAt} step={step} onScrollTo={onScrollTo} />;
}

/** @param {{ children: string }} props */
const Label = (props) => <Text role="heading" variant="overline" {...props} />;

/** @param {{ page: Page }} props */
function Title({ page: { item, rank, chapterSize } }) {
  const styles = useStyles();
  const t = useStringsOf(libraryStrings);
  const marks = item.marks?.title ?? [];
  const hasQuotation = marks.some(({ kind }) => kind !== 'match');
  // The title bar names a work, so its line gives the school or the attribution.
  const above = item.trail
    .map(({ name, note }, depth) => (depth === 0 && SECTIONS[item.section].hasWorks ? note : name))
    // Al-Bukhari titled some chapters with the bare word.
    .filter((line) => line && line !== item.title && wordsKey(line) !== 'باب');
  return (
    <View testID={item.id} style={styles.title}>
      {above.map((line) => (
        <Text key={line} variant="note" center>
          {line}
        </Text>
      ))}
      {item.title.length > LONGEST_HEADING || hasQuotation ? (
        <Prose
          role="heading"
          marks={marks}
          color={hasQuotation ? 'ink' : 'accent'}
          bold={item.title.length <= LONGEST_HEADING}
          center
        >
          {item.title}
        </Prose>
      ) : (
        <Heading center>{marks.length > 0 ? <Highlighted text={item.title} marks={marks} /> : item.title}</Heading>
      )}
      <View style={styles.ornament}>
        <View style={styles.rule} />
        <View style={styles.diamond} />
        {item.section === 'bukhari' && chapterSize > 1 && (
          <>
            <Text variant="note">{t.hadith.inChapter(rank, chapterSize)}</Text>
            <View style={styles.diamond} />
          </>
        )}
        <View style={styles.rule} />
      </View>
    </View>
  );
}

/** @param {{ page: Page }} props */
function Ending({ page: { item } }) {
  const { section, trail, grading, remark, link } = item;
  const styles = useStyles();
  const { reportAs } = useServices();
  const t = useStringsOf(libraryStrings);
  const { openCategory } = useOpenText(section);
  return (
    <View style={styles.ending}>
      {remark ? (
        <Prose small color="gold">
          {remark}
        </Prose>
      ) : null}
      <View style={styles.source}>
        <Label>{t.source}</Label>
        <Prose small selectable color="muted">
          {t.citation(item)}
        </Prose>
        {grading ? <Grading grading={grading} /> : null}
      </View>
      {link ? (
        <Button
          kind="outlined"
          icon="open-in-new"
          label={t.original}
          onPress={() => openLink(link).catch(reportAs('open a link', t.linkFailed))}
        />
      ) : null}
      {SECTIONS[section].isRecited && (
        <Button kind="outlined" label={t.wholeChapter} onPress={() => openCategory(trail[trail.length - 1].id)} />
      )}
    </View>
  );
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
  audio: { marginBottom: space.lg },
  ending: { gap: space.md },
  source: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
