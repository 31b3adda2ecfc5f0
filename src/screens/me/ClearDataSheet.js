import { useState } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices, useStrings } from '../../utils/hooks/services';

/** @param {{ onClose: () => void }} props */
export function ClearDataSheet({ onClose }) {
  const { clearAllData, notice } = useServices();
  const t = useStrings();
  const [failed, setFailed] = useState(false);

  async function clear() {
    try {
      await clearAllData();
      notice.set({ message: t.me.cleared });
      onClose();
    } catch {
      setFailed(true);
    }
  }

  return (
    <Sheet title={t.me.clearQuestion} onClose={onClose}>
      <Text>{t.me.clearWarning}</Text>
      {failed && <ErrorText>{t.me.clearFailed}</ErrorText>}
      <Button kind="danger" label={t.me.clearConfirm} onPress={clear} />
      <Button label={t.cancel} onPress={onClose} />
    </Sheet>
  );
}
