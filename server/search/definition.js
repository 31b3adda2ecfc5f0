import { UNSTEMMED } from '../../src/utils/search/rules/stems.js';
import { MARKS } from '../../src/utils/search/rules/words.js';

const LETTERS = ['ٱ=>ا', 'ؤ=>و', 'ئ=>ي', 'ی=>ي', 'ے=>ي', 'ک=>ك', 'ہ=>ه', 'ھ=>ه', 'ۃ=>ه', 'ە=>ه'];

/** @param {string[]} filters */
const analyzer = (filters) => ({
  char_filter: ['marks', 'letters'],
  tokenizer: 'standard',
  filter: ['arabic_normalization', ...filters],
});

const TEXT = { type: 'text', analyzer: 'words', fields: { stems: { type: 'text', analyzer: 'stems' } } };

/** The stock `arabic` analyzer keeps ٱ and the Qur'anic marks, drops الذين as a stop word and stems الله to له. */
export const DEFINITION = {
  settings: {
    analysis: {
      char_filter: {
        marks: { type: 'pattern_replace', pattern: `[${MARKS}]`, replacement: '' },
        letters: { type: 'mapping', mappings: LETTERS },
      },
      filter: { unstemmed: { type: 'keyword_marker', keywords: UNSTEMMED } },
      analyzer: { words: analyzer([]), stems: analyzer(['unstemmed', 'arabic_stem']) },
    },
  },
  mappings: {
    dynamic: 'strict',
    properties: { type: { type: 'keyword' }, id: { type: 'keyword' }, title: TEXT, body: TEXT },
  },
};
