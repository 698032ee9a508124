import * as v from 'valibot';

import type { KeyValueStorage } from '../services/KeyValueStorage';

export interface StoredValue<Value> {
  /** Null if nothing is stored. Rejects if the stored text does not match the schema. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** JSON under one key. `schema` should include a literal `formatVersion`. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const text = await storage.getItem(key);
      return text === null ? null : v.parse(schema, JSON.parse(text));
    },
    write: (value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}
