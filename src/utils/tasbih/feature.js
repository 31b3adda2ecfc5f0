import { watchForeground } from '../platform/system';
import { keepFile, keepLarger } from '../storage/backup/rules/choices';
import { prepareTasbih } from './rules/merge';
import { createTasbih } from './service';

/** @type {import('../services').Feature} */
export const tasbih = {
  // A user frees disk space outside the app, so failed saves are tried again on return.
  resume: ({ running }) => watchForeground(() => running(createTasbih)?.catchUp()),
  clear: ({ get }) => get(createTasbih).forgetUnsaved(),
  flush: ({ get }) => get(createTasbih).load(),
  addUnsaved({ get }, tables) {
    for (const { startedAt, updatedAt, completedAt, sequence = null, id, phrase, target, count } of get(
      createTasbih,
    ).unsaved()) {
      const times = { started_at: startedAt, updated_at: updatedAt, completed_at: completedAt };
      const others = tables.tasbih_session.filter((stored) => stored.id !== id);
      tables.tasbih_session = [...others, { id, phrase, target, count, ...times, sequence }];
      tables.tasbih_current = [{ slot: 1, session_id: id }];
    }
  },
  backup: {
    prepare: prepareTasbih,
    tables: { tasbih_session: [['id'], keepLarger('count')], tasbih_current: [['slot'], keepFile] },
  },
};
