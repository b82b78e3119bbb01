import type * as z from 'zod/mini';

import type { StorageValues } from './keyValueStorage';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Validates stored `values`. Invalid records are skipped and reported to `onDamage`. */
export function createShardDecoder(
  values: StorageValues,
  onDamage: (key: string, rawText: string) => void,
) {
  function decodeRecord<Value>(key: string, schema: z.ZodMiniType<Value>, fallback: Value): Value {
    const text = values.get(key);
    if (text == null) return fallback;
    const result = schema.safeParse(parseJson(text));
    if (!result.success) onDamage(key, text);
    return result.success ? result.data : fallback;
  }

  function decodeList<Item>(key: string, schema: z.ZodMiniType<Item>): Item[] {
    const text = values.get(key);
    if (text == null) return [];
    const json = parseJson(text);
    const records: unknown[] = Array.isArray(json) ? json : [undefined];
    const items: Item[] = [];
    for (const record of records) {
      const result = schema.safeParse(record);
      if (result.success) items.push(result.data);
    }
    if (items.length < records.length) onDamage(key, text);
    return items;
  }

  return { decodeRecord, decodeList };
}

export type ShardDecoder = ReturnType<typeof createShardDecoder>;
