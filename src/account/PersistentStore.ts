import AsyncStorage from '@react-native-async-storage/async-storage';
import {Observable} from '../utils/Observable';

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
      AsyncStorage.setItem(this.keyPrefix + name, JSON.stringify(value)).catch(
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
