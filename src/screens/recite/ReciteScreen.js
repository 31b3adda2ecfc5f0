import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { NotFound } from '../../components/ui/NotFound';
import { Screen } from '../../components/ui/Screen';
import { useStringsOf } from '../../utils/core/hooks/services';
import { keepScreenAwake } from '../../utils/platform/keepAwake';
import { useMushaf } from '../../utils/quran/hooks';
import { pageOf, parsePage } from '../../utils/quran/rules/quran';
import { useStoredPage } from '../../utils/recite/hooks';
import { reciteStrings } from '../../utils/recite/strings';
import { RecitedPage } from './RecitedPage';

/** @typedef {import('../../navigation/routes').Routes['Recite']} Link */

/** @param {{ route: { params: Link } }} props */
export function ReciteScreen({ route: { params } }) {
  const t = useStringsOf(reciteStrings);
  const first = parsePage(params.page);
  // The choice holds from page to page.
  const firstWords = useState(false);
  useFocusEffect(keepScreenAwake);
  if (!first) return <NotFound title={t.mushaf.noSuchPage} help={t.goTo.noSuchPage} />;
  const { page, from, to, mode } = params;
  return <Opening key={[page, from, to, mode].join()} number={pageOf(first)} link={params} firstWords={firstWords} />;
}

/** @param {Omit<Parameters<typeof RecitedPage>[0], 'mushaf' | 'stored'>} props */
function Opening(props) {
  const { number } = props;
  const t = useStringsOf(reciteStrings);
  const { mushaf, failed, reload } = useMushaf();
  const { data, error, refetch } = useStoredPage(number);
  if (mushaf && data) return <RecitedPage {...props} mushaf={mushaf} stored={data} />;
  const query = { data: undefined, error: error || failed, refetch: failed ? reload : refetch };
  return (
    <Screen title={t.page(number)} query={query}>
      {() => null}
    </Screen>
  );
}
