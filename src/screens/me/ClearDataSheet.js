import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useServices, useStrings } from '../../utils/core/hooks/services';

/** @param {{ onClose: () => void }} props */
export function ClearDataSheet({ onClose }) {
  const { clearAllData, notice } = useServices();
  const t = useStrings().me;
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
