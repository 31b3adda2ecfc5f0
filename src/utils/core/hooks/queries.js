import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from './services';

/** @typedef {import('../../storage/sql/database').Database} Database */
/** @typedef {import('../../services').Services} Services */
/**
 * With neither data nor an error, it is still loading. One that is read in pages has `loadMore` while there may be more.
 * @template T
 * @typedef {{ data: T | undefined, error: unknown, refetch: () => unknown, loadMore?: () => void }} Query
 */

const FIRST_PAGE = 30;

/**
 * @template T
 * @param {unknown[]} queryKey A name that no other query has, then whatever the result depends on.
 * @param {string[]} sources The content databases and the topics of the user's that it reads. A change loads it again.
 * @param {(services: Services) => Promise<T>} load Gives null, never undefined, for "nothing".
 * @param {Omit<import('@tanstack/react-query').UseQueryOptions<T>, 'queryKey'>} [options]
 * @returns {Query<T>}
 */
export function useData(queryKey, sources, load, options) {
  const services = useServices();
  const queryFn = () => load(services);
  const { data, error, refetch } = useQuery({ queryKey, queryFn, meta: { sources }, ...options }, services.queries);
  return { data, error, refetch };
}

/**
 * @type {<T, Args extends unknown[]>(name: string, database: import('../../storage/content').ContentName,
 *   read: (db: Database, ...args: Args) => Promise<T>, ...args: Args) => Query<T>}
 */
export const useContent = (name, database, read, ...args) =>
  useData([name, ...args], [database], ({ content }) => content.read(database, (db) => read(db, ...args)));

/**
 * @type {<T, Args extends unknown[]>(name: string, topic: string,
 *   read: (db: Database, ...args: Args) => Promise<T>, ...args: Args) => Query<T>}
 */
export const useUserData = (name, topic, read, ...args) =>
  useData([name, ...args], [topic], ({ user }) => user.read((db) => read(db, ...args)));

/**
 * Reads twice as many rows at each `loadMore`, so a list opens as fast with ten thousand as with ten.
 * @type {<T>(key: unknown[], sources: string[], load: (services: Services, limit: number) => Promise<T[]>) => Query<T[]>}
 */
export function usePaged(key, sources, load) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useData([...key, limit], sources, (services) => load(services, limit), {
    placeholderData: keepPreviousData,
  });
  return { ...query, loadMore: query.data?.length === limit ? () => setLimit(2 * limit) : undefined };
}

/** @type {<T>(name: string, topic: string, read: (db: Database, limit: number) => Promise<T[]>) => Query<T[]>} */
export const useHistory = (name, topic, read) =>
  usePaged([name], [topic], ({ user }, limit) => user.read((db) => read(db, limit)));
