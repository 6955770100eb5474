import { JSONParser, type ParsedElementInfo } from '@streamparser/json';

import { MAX_DOCUMENT_BYTES } from '../draftGeneration';
import { BackupError } from './backupError';

/** A top-level field of the file, or with `index` one element of that field's array. */
export interface JsonEntry {
  field: string;
  index?: number;
  value: unknown;
}

/** What the UTF-8 decoder substitutes for the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Splits a JSON object into entries as its bytes arrive, and retains none of them. */
export class JsonStream {
  private readonly parser = new JSONParser();
  private entries: JsonEntry[] = [];
  private bytesSinceEntry = 0;
  private hasRoot = false;

  constructor() {
    this.parser.onValue = (element) => this.handleValue(element);
  }

  /** Returns the entries that `bytes` completes. */
  parseChunk(bytes: Uint8Array): JsonEntry[] {
    this.entries = [];
    try {
      this.parser.write(bytes);
    } catch {
      throw new BackupError({ code: 'notJson' });
    }
    // The parser buffers an unfinished entry, so an unbounded one would exhaust the memory.
    this.bytesSinceEntry = this.entries.length > 0 ? 0 : this.bytesSinceEntry + bytes.length;
    if (this.bytesSinceEntry > MAX_DOCUMENT_BYTES)
      throw new BackupError({ code: 'recordTooLarge' });
    return this.entries;
  }

  /** Throws unless the bytes so far were one complete JSON value. */
  assertComplete(): void {
    try {
      if (!this.parser.isEnded) this.parser.end();
    } catch {
      throw new BackupError({ code: 'truncated' });
    }
    if (!this.hasRoot) throw new BackupError({ code: 'emptyFile' });
  }

  private handleValue({ value, key, parent, stack }: ParsedElementInfo.ParsedElementInfo): void {
    if (typeof value === 'string' && value.includes(REPLACEMENT_CHARACTER)) {
      throw new TypeError(`value of ${key} is not valid UTF-8`);
    }
    if (stack.length > 2) return;
    if (stack.length === 0) {
      this.hasRoot = true;
    } else if (Array.isArray(parent)) {
      this.entries.push({ field: String(stack[1]?.key), index: Number(key), value });
      // `keepStack: false` would leave one hole per record. An empty array would make the parser
      // accept a trailing comma.
      parent.length = 1;
    } else if (stack.length === 1) {
      this.entries.push({ field: String(key), value });
    }
  }
}
