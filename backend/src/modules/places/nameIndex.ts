import { lazy } from '../../common/lazy';
import { NAME_COLUMNS, NAME_ROLES, NAMES_FILE, type NameRole } from './format';
import { Table } from './table';

const AFTER_EVERY_LETTER = '\uffff';
const BEFORE_EVERY_LETTER = '\0';
const SPARSE_INDEX_INTERVAL = 16;
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling of every place, sorted so that those with one prefix lie together. */
class NameIndex {
  private readonly table = new Table(NAMES_FILE, NAME_COLUMNS);
  private readonly placeRow = this.table.integers('placeRow');
  private readonly role = this.table.integers('role');
  /** Some keys as ready strings, since decoding one costs far more than comparing it. */
  private readonly sparseIndex = Array.from(
    { length: Math.ceil(this.table.size / SPARSE_INDEX_INTERVAL) },
    (_, index) => this.keyAt(index * SPARSE_INDEX_INTERVAL)
  );

  forEachStartingWith(
    prefix: string,
    visit: (placeRow: number, role: NameRole, isWhole: boolean) => void
  ): void {
    const first = this.findLowerBound(prefix);
    if (!this.keyAt(first).startsWith(prefix)) return;
    const wholeEnd = this.findLowerBound(prefix + BEFORE_EVERY_LETTER);
    const end = this.findLowerBound(prefix + AFTER_EVERY_LETTER);
    for (let row = first; row < end; row++) {
      visit(this.placeRow(row), NAME_ROLES[this.role(row)] ?? 'other', row < wholeEnd);
    }
  }

  /** What `key` may have been before one letter was added, dropped, changed or swapped. */
  correctionsOf(key: string): Set<string> {
    const corrections = new Set(withDoublingMoved(key));
    for (let at = 0; at < key.length; at++) {
      const before = key.slice(0, at);
      const after = key.slice(at + 1);
      const letters = at === 0 ? LATIN_LETTERS : this.lettersAfter(before);
      corrections.add(before + after);
      if (letters.length === 0) break;
      corrections.add(before + after.charAt(0) + key.charAt(at) + after.slice(1));
      for (const letter of letters) {
        corrections.add(before + letter + after).add(before + letter + key.slice(at));
      }
    }
    corrections.delete(key);
    return corrections;
  }

  private lettersAfter(prefix: string): string[] {
    const letters: string[] = [];
    let key = this.keyAt(this.findLowerBound(prefix + BEFORE_EVERY_LETTER));
    while (key.startsWith(prefix)) {
      const letter = key.charAt(prefix.length);
      letters.push(letter);
      key = this.keyAt(this.findLowerBound(prefix + letter + AFTER_EVERY_LETTER));
    }
    return letters;
  }

  private findLowerBound(key: string): number {
    const { sparseIndex, table } = this;
    const next = binarySearch(0, sparseIndex.length, (index) => (sparseIndex[index] ?? '') >= key);
    const from = Math.max(0, (next - 1) * SPARSE_INDEX_INTERVAL + 1);
    const to = Math.min(table.size, next * SPARSE_INDEX_INTERVAL);
    return binarySearch(from, to, (row) => this.keyAt(row) >= key);
  }

  private keyAt(row: number): string {
    return this.table.text(row, 'key');
  }
}

/** The first index from which `holds` is true, or `to` if there is none. */
function binarySearch(from: number, to: number, holds: (index: number) => boolean): number {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** "Phillipines" and "Morroco" double the wrong letter, which is one slip but two edits. */
function withDoublingMoved(key: string): string[] {
  const single = key.replace(/(.)\1/, '$1');
  if (single === key) return [];
  return [...single].map((_, at) => single.slice(0, at + 1) + single.slice(at));
}

export const nameIndex = lazy(() => new NameIndex());
