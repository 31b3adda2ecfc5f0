import { useState } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { MAX_DEEDS } from '../../utils/domain/deeds';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { deedsStrings } from '../../utils/i18n/deeds';
import { DeedSheet } from './DeedSheet';

/**
 * The way to add a deed: a button, or the whole empty state.
 * @param {{ count: number }} props
 */
export function AddDeed({ count }) {
  const { newId, notice } = useServices();
  const t = useStringsOf(deedsStrings);
  const [deed, setDeed] = useState(/** @type {import('../../utils/domain/deeds').Deed | null} */ (null));
  const open = () =>
    count < MAX_DEEDS
      ? setDeed({ id: newId(), title: '', target: null, archived: false })
      : notice.set({ message: t.tooMany });
  return (
    <>
      {count === 0 ? (
        <Message
          inline
          icon="checkbox-marked-circle-outline"
          title={t.empty}
          help={t.emptyHelp}
          action={{ label: t.addFirst, onPress: open }}
        />
      ) : (
        <Button kind="outlined" icon="plus" label={t.add} onPress={open} />
      )}
      {deed && <DeedSheet deed={deed} onClose={() => setDeed(null)} />}
    </>
  );
}
