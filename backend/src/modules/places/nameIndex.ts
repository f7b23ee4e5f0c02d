import { lazy } from '../../common/lazy';
import { NAME_COLUMNS, NAME_ROLES, NAMES_FILE, type NameRole } from './format';
import { Table } from './table';

const AFTER_EVERY_LETTER = '\uffff';
const BEFORE_EVERY_LETTER = '\0';
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling of every place, sorted so that those with one prefix lie together. */
class NameIndex {
  private readonly table = new Table(NAMES_FILE, NAME_COLUMNS);
  private readonly placeRow = this.table.integers('placeRow');
  private readonly role = this.table.integers('role');

  forEachStartingWith(
    prefix: string,
    visit: (placeRow: number, role: NameRole, isWhole: boolean) => void
  ): void {
    const first = this.firstFrom(prefix);
    if (!this.keyAt(first).startsWith(prefix)) return;
    const wholeEnd = this.firstFrom(prefix + BEFORE_EVERY_LETTER);
    const end = this.firstFrom(prefix + AFTER_EVERY_LETTER);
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
    let key = this.keyAt(this.firstFrom(prefix + BEFORE_EVERY_LETTER));
    while (key.startsWith(prefix)) {
      const letter = key.charAt(prefix.length);
      letters.push(letter);
      key = this.keyAt(this.firstFrom(prefix + letter + AFTER_EVERY_LETTER));
    }
    return letters;
  }

  private firstFrom(key: string): number {
    let low = 0;
    let high = this.table.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.keyAt(middle) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private keyAt(row: number): string {
    return this.table.text(row, 'key');
  }
}

/** "Phillipines" and "Morroco" double the wrong letter, which is one slip but two edits. */
function withDoublingMoved(key: string): string[] {
  const single = key.replace(/(.)\1/, '$1');
  if (single === key) return [];
  return [...single].map((_, at) => single.slice(0, at + 1) + single.slice(at));
}

export const nameIndex = lazy(() => new NameIndex());
