import { keepDevice } from '../storage/backup/rules/choices';

/** @type {import('../services').Feature} */
export const quiz = {
  backup: {
    tables: {
      quiz_attempt: [['id'], keepDevice],
      quiz_mistake: [['attempt_id', 'surah', 'ayah'], keepDevice],
    },
  },
};
