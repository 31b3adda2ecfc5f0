import { Screen } from '../../components/Screen';
import { ContinueReading } from './ContinueReading';
import { DatePanel } from './DatePanel';
import { LatestBookmarks } from './LatestBookmarks';

export function HomeScreen() {
  return (
    <Screen scrolls>
      <DatePanel />
      <ContinueReading />
      <LatestBookmarks />
    </Screen>
  );
}
