import type { z } from 'zod';

import { logDiagnostic } from '@/utils/diagnostic-log';

import { getServices } from '../services';
import { decodeRecord, encodeRecord } from './record-format';

/** Records of one kind, each under a storage key of its own, so that a damaged one costs no other. */
export class RecordTable<Data extends { id: string }> {
  private unreadableTexts = new Map<string, string>();
  private isLoaded = false;

  constructor(
    private readonly name: string,
    private readonly schema: z.ZodType<Data>,
  ) {}

  get unreadableCount(): number {
    return this.unreadableTexts.size;
  }

  async loadRecords(): Promise<Data[]> {
    const { storage } = getServices();
    this.isLoaded = false;
    this.unreadableTexts.clear();
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.getKey('')));
    const records: Data[] = [];
    for (const [key, text] of await storage.multiGet(keys)) {
      try {
        records.push(decodeRecord(text ?? '', this.schema));
      } catch {
        logDiagnostic(`The stored record ${key} is unreadable`);
        this.unreadableTexts.set(key, text ?? '');
      }
    }
    this.isLoaded = true;
    return records;
  }

  async saveRecord(record: Data): Promise<void> {
    if (!this.isLoaded) throw new Error(`Table ${this.name} must be loaded before it is written`);
    const { storage } = getServices();
    const key = this.getKey(record.id);
    const text = encodeRecord(this.schema.parse(record));
    const unreadableText = this.unreadableTexts.get(key);
    if (unreadableText !== undefined) await storage.setItem(`unreadable:${key}`, unreadableText);
    await storage.setItem(key, text);
  }

  deleteRecord(id: string): Promise<void> {
    return getServices().storage.removeItem(this.getKey(id));
  }

  private getKey(id: string): string {
    return `${this.name}:${id}`;
  }
}
