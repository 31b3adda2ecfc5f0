import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { meStrings } from '../../utils/settings/strings/me';

/** @param {{ onClose: () => void }} props */
export function ClearDataSheet({ onClose }) {
  const { clearAllData, notice } = useServices();
  const t = useStringsOf(meStrings).me;
  return (
    <ConfirmSheet
      question={t.clearQuestion}
      warning={t.clearWarning}
      confirm={t.clearConfirm}
      failure={t.clearFailed}
      onConfirm={() => clearAllData().then(() => notice.set({ message: t.cleared }))}
      onClose={onClose}
    />
  );
}
