import { AlertText } from '../../components/ui/Text';

/** @param {{ outcome: import('./useTask').Outcome | null }} props */
export const TaskOutcome = ({ outcome }) =>
  outcome && <AlertText color={outcome.failed ? 'danger' : 'accent'}>{outcome.message}</AlertText>;
