import pLimit from 'p-limit';
import { dependsOn, type Operation, type OperationState, type SyncRequest } from './operations';
import type { OperationStore } from './OperationStore';

/** The ordered, persistent list of changes that the server has not confirmed. */
export class OperationQueue {
  private operations: readonly Operation[] = [];
  private nextSequence = 0;
  private isLoaded = false;
  private readonly listeners = new Set<() => void>();
  private readonly limitWrites = pLimit(1);

  constructor(private readonly store: OperationStore) {}

  readonly getOperations = (): readonly Operation[] => this.operations;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  loadOperations(): Promise<void> {
    return this.runExclusively(async () => undefined);
  }

  /** The first pending operation that does not wait for a failed one. */
  findNextOperation(): Operation | undefined {
    const failedOperations = this.operations.filter(({ state }) => state === 'failed');
    return this.operations.find(
      ({ state, request }) =>
        state === 'pending' &&
        !failedOperations.some((failed) => dependsOn(request, failed.request)),
    );
  }

  /** Resolves once the request is stored. With an `errorCode`, it waits for the user. */
  enqueueRequest(request: SyncRequest, errorCode: string | null = null): Promise<void> {
    return this.runExclusively(async () => {
      const operation = { sequence: this.nextSequence++, request, wasAttempted: false, errorCode };
      await this.store.saveOperation(operation);
      this.setOperations([
        ...this.operations,
        { ...operation, state: errorCode ? 'failed' : 'pending' },
      ]);
    });
  }

  /** Resolves with false when the operation was removed in the meantime. */
  updateOperation(sequence: number, changes: Partial<Operation>): Promise<boolean> {
    return this.runExclusively(async () => {
      const operation = this.operations.find((candidate) => candidate.sequence === sequence);
      if (!operation) return false;
      this.applyChanges(sequence, changes);
      await this.store.saveOperation({ ...operation, ...changes });
      return true;
    });
  }

  /** `sending` and `done` are not stored, so a restart makes a `sending` operation pending again. */
  setState(sequence: number, state: OperationState): void {
    this.applyChanges(sequence, { state });
  }

  /** The operation stays in memory until `forgetOperations`. */
  deleteStoredOperation(sequence: number): Promise<void> {
    return this.runExclusively(() => this.store.deleteOperation(sequence));
  }

  /** Removes and returns the matching operations, and those that depend on them. */
  removeOperations(isMatch: (operation: Operation) => boolean): Promise<Operation[]> {
    return this.runExclusively(async () => {
      const matches = this.operations.filter(isMatch);
      const removed = this.operations.filter(
        (operation) =>
          isMatch(operation) ||
          matches.some((match) => dependsOn(operation.request, match.request)),
      );
      for (const { sequence } of removed) await this.store.deleteOperation(sequence);
      this.forgetOperations(removed);
      return removed;
    });
  }

  forgetOperations(operations: readonly Operation[]): void {
    const sequences = new Set(operations.map(({ sequence }) => sequence));
    this.setOperations(this.operations.filter(({ sequence }) => !sequences.has(sequence)));
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.limitWrites(async () => {
      if (!this.isLoaded) await this.readStore();
      return task();
    });
  }

  private async readStore(): Promise<void> {
    const stored = await this.store.loadOperations();
    this.nextSequence = (stored.at(-1)?.sequence ?? -1) + 1;
    this.isLoaded = true;
    this.setOperations(
      stored.map((operation) => ({
        ...operation,
        state: operation.errorCode ? 'failed' : 'pending',
      })),
    );
  }

  private applyChanges(sequence: number, changes: Partial<Operation>): void {
    this.setOperations(
      this.operations.map((operation) =>
        operation.sequence === sequence ? { ...operation, ...changes } : operation,
      ),
    );
  }

  private setOperations(operations: readonly Operation[]): void {
    this.operations = operations;
    for (const listener of this.listeners) listener();
  }
}
