import type { AppendOnlyFile } from '../../src/services/AppendOnlyFile';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

export class FakeAppendOnlyFile implements AppendOnlyFile {
  text = '';

  async readText() {
    return this.text;
  }

  async appendText(text: string) {
    this.text += text;
  }

  async deleteFile() {
    this.text = '';
  }
}
