import { useState } from 'react';
import app from '../../../app.json';
import { useServices, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { logged } from '../../utils/core/log';
import { logLines } from '../../utils/core/rules/errorLog';
import { faultStrings } from '../../utils/core/strings/fault';
import { copyText } from '../../utils/platform/sharing';
import { systemName } from '../../utils/platform/system';
import { ListRow } from './ListRow';
import { UnseenStatus } from './UnseenStatus';

/** Copies the log of failures, with the app's version. The outcome shows in the row, as notices may have failed too. */
export function CopyDetails() {
  const { log } = useServices();
  const { copyFailed } = useStrings();
  const t = useStringsOf(faultStrings);
  const [outcome, setOutcome] = useState('');
  async function copy() {
    const lines = [`${app.expo.version} ${systemName()}`, ...logLines(await log.read())];
    setOutcome(await copyText(lines.join('\n')).then(() => t.copied, logged('copy the log', copyFailed)));
  }
  return (
    <>
      <ListRow title={t.copyDetails} detail={outcome || t.detailsHelp} icon="content-copy" onPress={copy} />
      <UnseenStatus>{outcome}</UnseenStatus>
    </>
  );
}
