import { AsyncLocalStorage } from 'node:async_hooks';

/** A map whose writes are undone if their transaction fails. Replace a row; never change one. */
export class Table<Row> {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly onRollback: (undo: () => void) => void) {}

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  where(matches: (row: Row) => boolean): Row[] {
    return [...this.rows.values()].filter(matches);
  }

  set(key: string, row: Row): void {
    this.remember(key);
    this.rows.set(key, row);
  }

  /** Does nothing if there is no such row. */
  update(key: string, values: Partial<Row>): void {
    const row = this.rows.get(key);
    if (row) this.set(key, { ...row, ...values });
  }

  delete(key: string): void {
    this.remember(key);
    this.rows.delete(key);
  }

  deleteWhere(matches: (row: Row) => boolean): void {
    for (const [key, row] of this.rows) if (matches(row)) this.delete(key);
  }

  private remember(key: string): void {
    const row = this.rows.get(key);
    this.onRollback(() => (row === undefined ? this.rows.delete(key) : this.rows.set(key, row)));
  }
}

// Tells a transaction begun inside another, which would wait for ever, from one begun beside it.
const callersUndoLog = new AsyncLocalStorage<unknown>();

export class MemoryDatabase {
  private readonly tables = new Map<string, unknown>();
  private readonly cascades: ((scopeId: string) => void)[] = [];
  private undoLog: (() => void)[] = [];
  private lastTransaction: Promise<unknown> = Promise.resolve();

  /**
   * The same table for the same name. `belongsTo` stands for foreign keys that cascade: it lists
   * the users and trips whose deletion takes a row with it.
   */
  table<Row>(name: string, belongsTo?: (row: Row) => string[]): Table<Row> {
    if (!this.tables.has(name)) this.tables.set(name, new Table((undo) => this.undoLog.push(undo)));
    const table = this.tables.get(name) as Table<Row>;
    if (belongsTo) {
      this.cascades.push((scopeId) => table.deleteWhere((row) => belongsTo(row).includes(scopeId)));
    }
    return table;
  }

  deleteAllOf(scopeId: string): void {
    for (const cascade of this.cascades) cascade(scopeId);
  }

  /** Transactions run one at a time. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (callersUndoLog.getStore() === this.undoLog) {
      throw new Error("Inside a transaction, use only that transaction's stores.");
    }
    const result = this.lastTransaction.then(() => this.runOrUndo(work));
    this.lastTransaction = result.catch(() => undefined);
    return result;
  }

  private async runOrUndo<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await callersUndoLog.run(this.undoLog, work);
    } catch (error) {
      for (const undo of this.undoLog.reverse()) undo();
      throw error;
    } finally {
      this.undoLog = [];
    }
  }
}
