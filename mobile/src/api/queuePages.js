import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStored, writeStored } from './storage';

// The queue is stored as a run of numbered pages, so adding an item writes one page. A key for each
// item would not do, because iOS keeps all small values in a single file.
const PAGE_PREFIX = 'queue:page:';
const PAGE_SIZE = 50;

export async function hasItems() {
  return (await pageNumbers()).length > 0;
}

export async function readItems(limit = Infinity) {
  const items = [];
  for (const number of await pageNumbers()) {
    if (items.length >= limit) break;
    items.push(...(await readPage(number)));
  }
  return items.slice(0, limit);
}

export async function appendItem(content) {
  const item = { id: Math.random().toString(36).slice(2), ...content };
  const last = (await pageNumbers()).pop() ?? 0;
  const page = await readPage(last);
  if (page.length < PAGE_SIZE) await writePage(last, [...page, item]);
  else await writePage(last + 1, [item]);
}

/** Stores each of these items in place of the one with its id. */
export async function replaceItems(items) {
  const byId = new Map(items.map((item) => [item.id, item]));
  for (const number of await pageNumbers()) {
    const page = (await readPage(number)).map((item) => byId.get(item.id) ?? item);
    await writePage(number, page);
  }
}

export async function removeItems(items) {
  const ids = new Set(items.map((item) => item.id));
  for (const number of await pageNumbers()) {
    if (ids.size === 0) return;
    const page = await readPage(number);
    const kept = page.filter((item) => !ids.delete(item.id));
    if (kept.length < page.length) await writePage(number, kept);
  }
}

async function pageNumbers() {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PAGE_PREFIX))
    .map((key) => Number(key.slice(PAGE_PREFIX.length)))
    .sort((first, second) => first - second);
}

function readPage(number) {
  return readStored(PAGE_PREFIX + number, []);
}

function writePage(number, items) {
  const key = PAGE_PREFIX + number;
  return items.length > 0 ? writeStored(key, items) : AsyncStorage.removeItem(key);
}
