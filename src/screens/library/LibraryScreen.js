import { NotFound } from '../../components/ui/NotFound';
import { isSession, parseSection } from '../../utils/library/rules/library';
import { Contents } from './Contents';
import { Session } from './Session';

/** @param {{ route: { params: import('../../navigation/routes').Routes['Library'] } }} props */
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
