import quiz from './quiz.js';
import revision from './revision.js';

export default [quiz, revision].join(';');
