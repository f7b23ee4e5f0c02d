import { LIMITS } from '@dayfarer/core/limits';
import type { JournalEntry } from '@dayfarer/core/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getResolvedTextIds } from '@/shared/journal/resolvedTexts';
import type { RecordEditor } from '@/shared/sync';
import { mergeTexts, type Version } from './versions';

/** An entry, which may not exist yet. */
export type EntryKey = Pick<JournalEntry, 'id' | 'tripId' | 'dayDate'>;
type Seen = Pick<JournalEntry, 'text' | 'textId'>;

/**
 * One person's writing in an entry. It holds on to the text that they have before them, so a save
 * replaces that one, and never a text that a sync has brought in the meantime.
 */
export class EntryDraft {
  readonly seen: StoreApi<Seen>;

  constructor(
    private readonly workspace: RecordEditor,
    private readonly entryKey: EntryKey,
    private readonly newId: () => string,
    shown: Seen | undefined
  ) {
    this.seen = createStore<Seen>(() => ({
      text: shown?.text ?? '',
      textId: shown?.textId ?? null,
    }));
  }

  save(text: string): void {
    if (text !== this.seen.getState().text) this.write(text);
  }

  /** False, and nothing changes, if the two would not fit in one entry. */
  merge(version: Version): boolean {
    const text = mergeTexts(this.seen.getState().text, version.text);
    if (text.length > LIMITS.journalLength) return false;
    this.write(text, version);
    return true;
  }

  dismiss(version: Version): void {
    this.write(this.seen.getState().text, version);
  }

  private write(text: string, resolvedVersion?: Version): void {
    const { write, plans } = this.workspace;
    const entry = plans().findEvenIfDeleted('journalEntry', this.entryKey);
    const replacesTextIds = [this.seen.getState().textId, resolvedVersion?.textId]
      .filter((textId) => typeof textId === 'string')
      .concat(entry ? getResolvedTextIds(entry) : []);
    const written = { text, textId: this.newId() };
    const fields = { ...written, replacesTextIds, deleted: false };
    if (entry) write.update('journalEntry', entry, fields);
    else write.create('journalEntry', { ...this.entryKey, ...fields });
    this.seen.setState(written);
  }
}
