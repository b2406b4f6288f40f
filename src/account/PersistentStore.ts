import AsyncStorage from '@react-native-async-storage/async-storage';
import {Observable} from '../utils/Observable';

/** Android fails every read that includes a row above 2 MB, which would block each launch. */
const MAX_ENTRY_BYTE_COUNT = 1_900_000;

/** Returns an upper bound of the UTF-8 size: a non-ASCII UTF-16 unit takes at most 3 bytes. */
function estimateByteCount(text: string): number {
  const nonAsciiCount = text.replace(/[ -~]+/g, '').length;
  return text.length + 2 * nonAsciiCount;
}

/** An oversized value stays in memory only, and its outdated predecessor is removed. */
function writeEntry(key: string, json: string): Promise<void> {
  return estimateByteCount(json) > MAX_ENTRY_BYTE_COUNT
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, json);
}

/** JSON values of one account: read from memory, and written through to AsyncStorage. */
export class PersistentStore extends Observable {
  private values = new Map<string, unknown>();
  private keyPrefix = '';
  private isOpen = false;

  constructor(
    private readonly storeName: string,
    private readonly onWriteError: () => void,
  ) {
    super();
  }

  async openStore(accountId: string): Promise<void> {
    const keyPrefix = `${this.storeName}/${accountId}/`;
    const keys = (await AsyncStorage.getAllKeys()).filter(key =>
      key.startsWith(keyPrefix),
    );
    const entries = Object.entries(await AsyncStorage.getMany(keys));
    this.values = new Map(
      entries.map(([key, json]) => [
        key.slice(keyPrefix.length),
        JSON.parse(json ?? 'null'),
      ]),
    );
    this.keyPrefix = keyPrefix;
    this.isOpen = true;
    this.notifyListeners();
  }

  /** Ignores later writes, such as those of a response that arrives after sign-out. */
  closeStore(): void {
    this.isOpen = false;
  }

  async eraseStore(): Promise<void> {
    const keys = this.listNames().map(name => this.keyPrefix + name);
    this.closeStore();
    await AsyncStorage.removeMany(keys);
  }

  listNames(): string[] {
    return [...this.values.keys()];
  }

  getValue<Value>(name: string): Value | undefined {
    return this.values.get(name) as Value | undefined;
  }

  setValue(name: string, value: unknown): void {
    if (this.isOpen) {
      this.values.set(name, value);
      writeEntry(this.keyPrefix + name, JSON.stringify(value)).catch(
        this.onWriteError,
      );
      this.notifyListeners();
    }
  }

  deleteValue(name: string): void {
    if (this.isOpen && this.values.delete(name)) {
      AsyncStorage.removeItem(this.keyPrefix + name).catch(this.onWriteError);
      this.notifyListeners();
    }
  }
}
