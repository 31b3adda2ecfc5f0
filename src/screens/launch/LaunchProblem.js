import { Failure, Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { useServices, useStrings } from '../../utils/core/hooks/services';

/** @param {{ status: import('../../utils/platform/instance').StorageProblem | 'failed' }} props */
export function LaunchProblem({ status }) {
  const { start } = useServices();
  const t = useStrings().launch;
  return (
    <Screen>
      {status === 'otherTab' && <Message icon="tab" title={t.otherTab} help={t.otherTabHelp} />}
      {status === 'notSecure' && <Message icon="shield-lock-outline" title={t.notSecure} help={t.notSecureHelp} />}
      {status === 'noStorage' && <Failure title={t.noStorage} help={t.noStorageHelp} onRetry={start} />}
      {status === 'failed' && <Failure title={t.failed} help={t.failedHelp} onRetry={start} />}
    </Screen>
  );
}
