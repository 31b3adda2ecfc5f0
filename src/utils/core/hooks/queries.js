import { useEffect, useEffectEvent, useState } from 'react';
import { createAnswers } from '../answers';
import { logError } from '../log';
import { useService, useServices } from './services';

/** @typedef {import('../../storage/sql/database').Database} Database */

/**
 * With neither a value nor an error, it is still loading.
 * @template T
 * @typedef {{ value: T | undefined, error: unknown, reload: () => void }} Query
 */

/**
 * Loads again when the key changes, and keeps the old value on screen during a reload under the same key.
 * @template T
 * @param {string} key
 * @param {() => Promise<T>} load Gives null, never undefined, for "nothing".
 * @param {(reload: () => void) => () => void} [watch]
 * @param {() => T | undefined} [peek] The value, where it is known without loading.
 * @returns {Query<T>}
 */
export function useQuery(key, load, watch, peek) {
  /** @type {() => { key: string, value?: T, error?: unknown }} */
  const known = () => ({ key, value: peek?.() });
  const [outcome, setOutcome] = useState(known);
  const settled = outcome.key === key ? outcome : known();
  if (settled !== outcome) setOutcome(settled);
  const [reloads, setReloads] = useState(0);
  const reload = () => setReloads((count) => count + 1);
  const isKnown = useEffectEvent(() => settled.value !== undefined && settled.value === peek?.());
  const startLoading = useEffectEvent(load);
  const startWatching = useEffectEvent(() => watch?.(reload));

  useEffect(() => {
    if (isKnown()) return undefined;
    let isCurrent = true;
    startLoading().then(
      (value) => isCurrent && setOutcome({ key, value }),
      (error) => {
        logError('load a screen', error);
        if (isCurrent) setOutcome({ key, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [key, reloads]);
  useEffect(() => startWatching(), [key]);

  return { value: settled.value, error: settled.error, reload };
}

/**
 * Content that takes more than one read. It loads again after an update, and after each write to the user's topic.
 * @template T
 * @param {string} key
 * @param {() => Promise<T>} load
 * @param {string} [topic]
 */
export function useContentQuery(key, load, topic) {
  const { content, user } = useServices();
  return useQuery(key, load, (reload) => {
    const stops = [content.watch(reload), ...(topic ? [user.watch(topic, reload)] : [])];
    return () => stops.forEach((stop) => stop());
  });
}

/**
 * Reads from a content database, again after it is updated and whenever the arguments change.
 * @template T
 * @template {unknown[]} Args
 * @param {import('../../storage/content').ContentName} name
 * @param {(db: Database, ...args: Args) => Promise<T>} read
 * @param {Args} args
 */
export function useContent(name, read, ...args) {
  const { content } = useServices();
  return useAnswer(name, read, args, (reload) => content.watch((changed) => changed === name && reload()));
}

/**
 * Reads from the user's database, again after each write to the topic and whenever the arguments change.
 * @template T
 * @template {unknown[]} Args
 * @param {string} topic
 * @param {(db: Database, ...args: Args) => Promise<T>} read
 * @param {Args} args
 */
export function useUserData(topic, read, ...args) {
  const { user } = useServices();
  return useAnswer('user', read, args, (reload) => user.watch(topic, reload));
}

/**
 * @template T
 * @param {import('../answers').Source} source
 * @param {(db: Database, ...args: any) => Promise<T>} read
 * @param {unknown[]} args
 * @param {(reload: () => void) => () => void} watch
 * @returns {Query<T>}
 */
function useAnswer(source, read, args, watch) {
  const { ask, peek } = useService(createAnswers);
  return useQuery(
    JSON.stringify([source, args]),
    () => ask(source, read, args),
    watch,
    () => peek(source, read, args),
  );
}
