import { AttemptScreen } from '../../screens/quiz/AttemptScreen';
import { HistoryScreen } from '../../screens/quiz/HistoryScreen';
import { QuizScreen } from '../../screens/quiz/QuizScreen';

/**
 * @typedef {object} Params
 * @property {undefined} Quiz
 * @property {undefined} QuizHistory
 * @property {{ id: string }} QuizAttempt
 */

/** @type {import('./index').RouteTable<Params>} */
export const routes = {
  Quiz: { path: 'quiz', screen: () => QuizScreen },
  QuizHistory: { path: 'quiz/history', screen: () => HistoryScreen },
  QuizAttempt: { path: 'quiz/history/:id', screen: () => AttemptScreen },
};
