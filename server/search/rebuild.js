import { setTimeout as sleep } from 'node:timers/promises';
import { InputError } from '../../scripts/lib/inputError.js';
import { TIMEOUT_MS } from '../../src/utils/search/sql/onlineRequest.js';
import { DEFINITION } from './definition.js';
import { Refusal } from './service.js';

/** @typedef {import('./service.js').Service} Service */
/** @typedef {import('./documents.js').Document} Document */

const BATCH_CHARACTERS = 1_000_000;
const BUSY_WAITS_MS = [500, 2000, 8000];

/**
 * `_bulk` answers 200 whatever became of its items. Ids are fixed, so a busy service can be sent a batch again.
 * @type {(service: Service, index: string, lines: string, waits?: number[]) => Promise<void>}
 */
async function writeBatch(service, index, lines, [wait, ...later] = BUSY_WAITS_MS) {
  try {
    /** @type {{ items: { index: { _id: string, status: number, error?: { reason: string } } }[] }} */
    const { items } = await service.call('POST', `${index}/_bulk`, lines);
    const refused = items.map((item) => item.index).filter(({ status }) => status >= 300);
    if (refused.length === 0) return;
    const { _id, status, error } = refused.find((item) => item.status !== 429) ?? refused[0];
    throw new Refusal(status, `${_id} was refused (${refused.length} in its batch): ${error?.reason}`);
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 429 && wait)) throw error;
    await sleep(wait);
    await writeBatch(service, index, lines, later);
  }
}

/** @type {(service: Service, index: string, documents: AsyncIterable<Document> | Document[]) => Promise<number>} */
async function fill(service, index, documents) {
  let lines = '';
  let total = 0;
  for await (const document of documents) {
    if (lines.length > BATCH_CHARACTERS) {
      await writeBatch(service, index, lines);
      lines = '';
    }
    lines += `${JSON.stringify({ index: { _id: `${document.type}/${document.id}` } })}\n${JSON.stringify(document)}\n`;
    total += 1;
  }
  await writeBatch(service, index, lines);
  await service.call('POST', `${index}/_refresh`);
  const { count } = await service.call('GET', `${index}/_count`);
  if (count !== total) throw new InputError(`${total} documents were sent, but the index holds ${count}.`);
  return total;
}

/** @param {Service} service */
async function servingIndices({ alias, call }) {
  const serving = await call('GET', `_alias/${alias}`).catch((error) => {
    if (error.status !== 404) throw error;
    return {};
  });
  return Object.keys(serving);
}

/**
 * Deletes the indices that have lost the alias, except any that this command did not make.
 * @type {(service: Service, indices: string[]) => Promise<void>}
 */
async function retire({ alias, call }, indices) {
  for (const index of indices.filter((name) => name.replace(/-\d{13}$/, '') === alias)) {
    // A search that began before the swap would fail with its index.
    await sleep(TIMEOUT_MS);
    await call('DELETE', index).catch((error) => console.warn(`${error.message}\nDelete the unused ${index}.`));
  }
}

/**
 * Builds a new index beside the one that serves, and moves the alias only once it is whole.
 * @param {Service} service
 * @param {AsyncIterable<Document> | Document[]} documents
 */
export async function rebuild(service, documents) {
  const { alias, call } = service;
  const index = `${alias}-${Date.now()}`;
  let isSwapping = false;
  await call('PUT', index, DEFINITION);
  try {
    const total = await fill(service, index, documents);
    const old = await servingIndices(service);
    const actions = [
      ...old.map((name) => ({ remove: { index: name, alias, must_exist: true } })),
      { add: { index, alias } },
    ];
    isSwapping = true;
    const { acknowledged, errors } = await call('POST', '_aliases', { actions });
    if (!acknowledged || errors) throw new InputError('The service did not confirm the swap.');
    await retire(service, old);
    return { index, total };
  } catch (caught) {
    const error = /** @type {Error} */ (caught);
    // A swap whose reply was lost may have happened, and then the new index is the only one.
    if (isSwapping && !(error instanceof Refusal && error.status >= 400 && error.status < 500)) {
      error.message += `\n${index} is whole and was kept. GET /_alias/${alias} tells which index serves.`;
    } else {
      error.message += `\n${alias} is as it was.`;
      await call('DELETE', index).catch(() => (error.message += ` Delete the unfinished ${index}.`));
    }
    throw error;
  }
}
