import { randomHex } from '../vault/box';
import type { Transaction } from './sealed-cache';

export const LIST_PREFIX = 'list.';
const PAGE_SIZE = 96;

/** A page holds the keys from its own `first` up to the next page's. */
type Page = [first: string, pageId: string, count: number];

export interface Range {
  /** The lowest key to include. */
  from?: string;
  /** The lowest key to leave out. */
  before?: string;
  limit?: number;
}

/**
 * A sorted list kept in small sealed pages under one directory. Reading the newest items or changing one
 * opens a page or two, which is what keeps ten years of journal as quick as ten days.
 */
export class PagedList<Item extends { key: string }> {
  private readonly tx: Transaction;
  private readonly name: string;

  constructor(tx: Transaction, name: string) {
    this.tx = tx;
    this.name = LIST_PREFIX + name;
  }

  async count() {
    return (await this.directory()).reduce((total, [, , count]) => total + count, 0);
  }

  /** Highest key first. */
  async read({ from = '', before = '\uffff', limit = Infinity }: Range = {}): Promise<Item[]> {
    const found: Item[] = [];
    for (const page of (await this.directory()).filter(([first]) => first < before).reverse()) {
      const items = await this.itemsOf(page);
      found.push(...items.filter(({ key }) => key >= from && key < before).reverse());
      if (found.length >= limit || page[0] <= from) break;
    }
    return found.slice(0, limit);
  }

  async has(key: string) {
    return (await this.read({ from: key, before: `${key}\0` })).length > 0;
  }

  put(item: Item) {
    return this.replace(item.key, [item]);
  }

  remove(key: string) {
    return this.replace(key, []);
  }

  private async replace(key: string, replacement: Item[]) {
    const directory = await this.directory();
    const following = directory.findIndex(([first]) => first > key);
    const position = Math.max(0, (following < 0 ? directory.length : following) - 1);
    const page = directory[position];
    const old = page ? await this.itemsOf(page) : [];
    const items = [
      ...old.filter((item) => item.key < key),
      ...replacement,
      ...old.filter((item) => item.key > key),
    ];
    if (replacement.length === 0 && items.length === old.length) return;

    if (page) this.tx.set(`${this.name}.${page[1]}`, undefined);
    const parts =
      items.length > PAGE_SIZE ? [items.slice(0, PAGE_SIZE / 2), items.slice(PAGE_SIZE / 2)] : [items];
    const pages = parts.flatMap((part, index): Page[] => {
      if (!part[0]) return [];
      const pageId = page && index === 0 ? page[1] : randomHex(6);
      this.tx.set(`${this.name}.${pageId}`, part);
      return [[part[0].key, pageId, part.length]];
    });
    directory.splice(position, 1, ...pages);
    this.tx.set(this.name, directory.length > 0 ? directory : undefined);
  }

  private async directory() {
    return (await this.tx.get<Page[]>(this.name)) ?? [];
  }

  private async itemsOf([, pageId]: Page) {
    return (await this.tx.get<Item[]>(`${this.name}.${pageId}`)) ?? [];
  }
}
