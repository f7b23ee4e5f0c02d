import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

const TAB = 0x09;
const NEWLINE = 0x0a;
const MINUS = 0x2d;
const ZERO = 0x30;
// Larger than any table, so that it is unpacked in place instead of being joined from pieces.
const CHUNK_BYTES = 32 * 1024 * 1024;

/**
 * A tab-separated file that stays in memory as bytes: as objects, the places would take ten times
 * the room. Every cell ends with a tab or a line break.
 */
export class Table<Column extends string> {
  readonly size: number;
  private readonly bytes: Buffer;
  private readonly rowStarts: Uint32Array;

  constructor(
    file: string,
    private readonly columns: readonly Column[]
  ) {
    this.bytes = brotliDecompressSync(readFileSync(file), { chunkSize: CHUNK_BYTES });
    this.rowStarts = findRowStarts(this.bytes);
    this.size = this.rowStarts.length;
  }

  text(row: number, column: Column): string {
    const start = this.cellStart(row, this.columns.indexOf(column));
    return this.bytes.toString('utf8', start, this.cellEnd(start));
  }

  integer(row: number, column: Column): number {
    return this.integerAt(this.cellStart(row, this.columns.indexOf(column)));
  }

  /** Reads a whole column once, for code that scans many rows. */
  integers(column: Column): (row: number) => number {
    const position = this.columns.indexOf(column);
    const values = new Int32Array(this.size);
    for (let row = 0; row < this.size; row++) {
      values[row] = this.integerAt(this.cellStart(row, position));
    }
    return (row) => values[row] ?? 0;
  }

  /** The row whose first cell is `value`. */
  find(value: string): number | undefined {
    if (/[\t\n]/.test(value)) return undefined;
    if (this.bytes.toString('utf8', 0, this.cellEnd(0)) === value) return 0;
    const lineBreak = this.bytes.indexOf(`\n${value}\t`);
    return lineBreak < 0 ? undefined : this.rowStarts.indexOf(lineBreak + 1);
  }

  private cellStart(row: number, position: number): number {
    let start = this.rowStarts[row] ?? this.bytes.length;
    for (let skipped = 0; skipped < position; skipped++) start = this.cellEnd(start) + 1;
    return start;
  }

  private cellEnd(start: number): number {
    const { bytes } = this;
    let end = start;
    while (end < bytes.length && bytes[end] !== TAB && bytes[end] !== NEWLINE) end++;
    return end;
  }

  private integerAt(start: number): number {
    if (this.bytes[start] === MINUS) return -this.integerAt(start + 1);
    const end = this.cellEnd(start);
    let value = 0;
    for (let at = start; at < end; at++) value = value * 10 + (this.bytes[at] ?? ZERO) - ZERO;
    return value;
  }
}

function findRowStarts(bytes: Buffer): Uint32Array {
  const nextRow = (start: number): number => bytes.indexOf(NEWLINE, start) + 1 || bytes.length;
  let rows = 0;
  for (let start = 0; start < bytes.length; start = nextRow(start)) rows++;
  const starts = new Uint32Array(rows);
  for (let row = 1; row < rows; row++) starts[row] = nextRow(starts[row - 1] ?? 0);
  return starts;
}
