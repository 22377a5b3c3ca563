import { parseJson } from '@/utils/parseJson';
import type { EnumerableKeyValueStore } from '../device/types';
import { storedOperationSchema, type StoredOperation } from './operations';

/** One key an operation, because Android limits an AsyncStorage entry to 2 MB. */
export class OperationStore {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: EnumerableKeyValueStore,
    userId: string,
  ) {
    this.keyPrefix = `queue/v1/${userId}/`;
  }

  /** In queue order. A corrupt entry is skipped. */
  async loadOperations(): Promise<StoredOperation[]> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = await this.storage.multiGet(keys);
    return entries
      .flatMap(([, text]) => parseJson(text, storedOperationSchema) ?? [])
      .sort((left, right) => left.sequence - right.sequence);
  }

  saveOperation({ sequence, request, wasAttempted, errorCode }: StoredOperation): Promise<void> {
    return this.storage.setItem(
      this.keyPrefix + sequence,
      JSON.stringify({ sequence, request, wasAttempted, errorCode }),
    );
  }

  deleteOperation(sequence: number): Promise<void> {
    return this.storage.removeItem(this.keyPrefix + sequence);
  }
}
