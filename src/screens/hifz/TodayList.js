import { StyleSheet, View } from 'react-native';
import { row, space } from '../../components/theme';
import { Binding } from '../../components/ui/Binding';
import { Button } from '../../components/ui/Button';
import { GroupLabel } from '../../components/ui/GroupLabel';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { pageRange } from '../../utils/hifz/rules/known';
import { progressOf, reciteParams } from '../../utils/hifz/rules/plan';
import { hifzStrings } from '../../utils/hifz/strings';
import { getSurah } from '../../utils/quran/rules/quran';
import { Advice } from './Advice';
import { Tile, Tiles, useColumns } from './Tiles';

/** @typedef {import('../../utils/hifz/rules/plan').Task} Task */

/** @param {{ plan: import('../../utils/hifz/rules/plan').Plan }} props */
export function TodayList({ plan }) {
  const t = useStringsOf(hifzStrings);
  const { tasks } = plan;
  const { left, done, next } = progressOf(tasks);
  /** @param {Task['kind']} kind */
  const ofKind = (kind) => tasks.filter((task) => task.kind === kind);
  return (
    <>
      <View testID="hifz-today" style={styles.head}>
        <Binding>
          <Text variant="strong" color="gilt" center>
            {t.today}
          </Text>
          <Heading variant="display" color="onBinding" center>
            {left === 0 ? (done > 0 ? t.done : t.nothingToday) : done > 0 ? t.left(left) : t.pages(left)}
          </Heading>
          <Text color="onBinding" center>
            {left === 0 ? t.comeBack : t.parts(ofKind('new').length, tasks.length - ofKind('new').length)}
          </Text>
        </Binding>
        {done > 0 && <ProgressBar fraction={done / tasks.length} label={t.today} />}
        {next && <Button label={(done > 0 ? t.goOn : t.start)[next.mode]} to={['Recite', next]} />}
      </View>
      <Advice plan={plan} />
      <Lessons tasks={ofKind('new')} />
      <Revisions tasks={ofKind('recent')} />
      <Revisions tasks={ofKind('older')} />
    </>
  );
}

/** @param {{ tasks: Task[] }} props */
function Lessons({ tasks }) {
  const t = useStringsOf(hifzStrings);
  if (tasks.length === 0) return null;
  return (
    <View>
      <GroupLabel>{t.kinds.new}</GroupLabel>
      {tasks.map((task, index) => (
        <ListRow
          key={index}
          testID={`hifz-new-${task.page}`}
          icon={task.isDone ? 'check-circle' : 'circle-outline'}
          title={t.ayahSpan(task.range ?? pageRange(task.page))}
          detail={[t.page(task.page), task.isDone && t.isDone].filter(Boolean).join('، ')}
          to={['Recite', reciteParams(task)]}
        />
      ))}
    </View>
  );
}

/** @param {{ tasks: Task[] }} props Of one kind. */
function Revisions({ tasks }) {
  const t = useStringsOf(hifzStrings);
  const columns = useColumns(68);
  if (tasks.length === 0) return null;
  return (
    <View style={styles.group}>
      <GroupLabel>{t.kinds[tasks[0].kind]}</GroupLabel>
      <Tiles columns={columns}>
        {tasks.map((task) => {
          const { surah } = (task.range ?? pageRange(task.page)).from;
          return (
            <Tile
              key={task.page}
              testID={`hifz-task-${task.page}`}
              aria-label={[t.page(task.page), t.surahTitle(surah), task.isDone && t.isDone].filter(Boolean).join('، ')}
              ground={task.isDone ? 'tint' : undefined}
              to={['Recite', reciteParams(task)]}
            >
              <View style={styles.number}>
                {task.isDone && <Icon name="check-circle" size={16} />}
                <Text variant="emphasis">{t.number(task.page)}</Text>
              </View>
              <Text variant="caption" center>
                {getSurah(surah).name}
              </Text>
            </Tile>
          );
        })}
      </Tiles>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md },
  group: { gap: space.sm },
  number: { ...row, gap: space.xs },
});
