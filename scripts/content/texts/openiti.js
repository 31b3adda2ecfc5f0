import { tidy } from './text.js';

/** @typedef {{ heading: string, paragraphs: string[] }} Section */

const HEADER_END = '#META#Header#End#';

/** A page turn inside a sentence: no full stop before it, and no heading or entry marker after. */
const PAGE_IN_SENTENCE = /(?<![.:؟]\s*)(?:\n# | )PageV\d+P\d+ *\n# (?![-("]|PageV)/g;

/** @param {string} line */
const clean = (line) => tidy(line.replaceAll(',', '،'));

/**
 * Reads OpenITI's mARkdown. Text before the first heading opens the first section.
 * @param {string} file
 * @returns {Section[]}
 */
export function readSections(file) {
  const [opening, ...sections] = file
    .slice(file.indexOf(HEADER_END) + HEADER_END.length)
    .replaceAll('\n~~', ' ')
    .replace(/ms\d+/g, '')
    .replace(PAGE_IN_SENTENCE, ' ')
    .replace(/PageV\d+P\d+/g, '')
    .split('\n### |')
    .map((section) => section.split(/\n#?/).map(clean));
  return sections.map(([heading, ...paragraphs], index) => ({
    heading: heading.replace(/ ?[.*]$/, ''),
    paragraphs: [...(index === 0 ? opening : []), ...paragraphs].filter(Boolean),
  }));
}
