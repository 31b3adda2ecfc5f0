/**
 * Edits a generated file, and fails if a new template no longer has the text.
 * @param {string} text
 * @param {RegExp} pattern
 * @param {string} replacement
 */
exports.replaceOnce = (text, pattern, replacement) => {
  if (!pattern.test(text)) {
    throw new Error(`The native template has no ${pattern}. Generate it with: npm run generate:native`);
  }
  return text.replace(pattern, replacement);
};
