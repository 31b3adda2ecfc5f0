import { NotFound } from '../../components/ui/NotFound';
import { createAnswers } from '../../utils/core/answers';
import { isSession, parseSection, SECTIONS } from '../../utils/library/rules/library';
import { readContents } from '../../utils/library/sql/texts';
import { Contents } from './Contents';
import { Session } from './Session';

/** @param {{ route: { params: import('../../utils/core/hooks/routes').Routes['Library'] } }} props */
export function LibraryScreen({ route: { params } }) {
  const section = parseSection(params.section);
  const category = params.category ? String(params.category) : null;
  // The tafsir's contents are the Qur'an's.
  if (!section || section === 'tafsir') return <NotFound />;
  const key = `${section} ${category}`;
  return category && isSession(section, category) ? (
    <Session key={key} section={section} category={category} />
  ) : (
    <Contents key={key} section={section} category={category} />
  );
}

/** @param {import('../../utils/services').Services} services */
LibraryScreen.readAhead = ({ get }) => {
  for (const section of /** @type {(keyof typeof SECTIONS)[]} */ (Object.keys(SECTIONS))) {
    if (section !== 'tafsir') get(createAnswers).readAhead(SECTIONS[section].database, readContents, section, null);
  }
};
