import { derivedId, type Fields } from '@dayfarer/core/records';
import { sha256 } from '../../common/hash';
import { altersValues, restamp, stampOf, type MergeableRecord } from '../records';
import type { Edit } from './edits';
import { mergeFields } from './merge';

type Entry = Fields<'journalEntry'>;
type Text = Entry['otherTexts'][number];

// Far more saves than one day's entry ever gets, and a bound on what one record can weigh.
const REMEMBERED_REPLACEMENTS = 10_000;

/** A text that comes without an id gets one, the same each time that it is sent. */
export function withTextId(edit: Edit): Edit {
  const { text, textId } = edit.fields as Partial<Entry>;
  if (text === undefined || textId) return edit;
  const derived = derivedId('text', edit.id, edit.stamp, sha256(text));
  return { ...edit, fields: { ...edit.fields, textId: derived } };
}

/**
 * An entry holds every text that no other has replaced: the latest as `text`, the rest in
 * `otherTexts`. Replaced ids are remembered, so such a text stays away whenever it arrives.
 */
export function mergeJournalEntry(stored: MergeableRecord, edit: Edit): MergeableRecord {
  const { text, textId, replacesTextIds = [], ...plainFields } = edit.fields as Partial<Entry>;
  const merged = mergeFields(stored, { ...edit, fields: plainFields });
  const entry = merged.fields as Entry;
  const { stamps } = merged.history;
  // Until the first merge, only the creating change has replaced anything.
  const replacedTextIds =
    merged.history.replacedTextIds ?? entry.replacesTextIds.filter((id) => id !== entry.textId);

  const replaced = new Set([...replacedTextIds, ...replacesTextIds.filter((id) => id !== textId)]);
  const incoming = text !== undefined && textId && !replaced.has(textId) ? { textId, text } : null;
  const isLatest = incoming !== null && edit.at > stampOf(stamps, 'text');
  const candidates = incoming ? ranked(textsOf(entry), incoming, isLatest) : textsOf(entry);
  const [shown, ...losing] = candidates.filter((each) => !replaced.has(each.textId));
  if (!shown) return merged;

  // A losing text that is blank, or the same as the one shown, has nothing to add.
  for (const each of losing) {
    if (each.text.trim() === '' || each.text === shown.text) replaced.add(each.textId);
  }
  const fields: Entry = {
    ...entry,
    ...shown,
    replacesTextIds: shown.textId === textId ? replacesTextIds : entry.replacesTextIds,
    otherTexts: losing.filter((each) => !replaced.has(each.textId)),
    updatedAt: edit.stamp > entry.updatedAt ? edit.stamp : entry.updatedAt,
  };
  if (!isLatest && replaced.size === replacedTextIds.length && !altersValues(entry, fields)) {
    return merged;
  }
  const history = {
    stamps: isLatest ? restamp(stamps, ['text'], edit.at) : stamps,
    replacedTextIds: [...replaced].slice(-REMEMBERED_REPLACEMENTS),
  };
  return { ...merged, fields, history };
}

function textsOf({ text, textId, otherTexts }: Entry): Text[] {
  return textId ? [{ textId, text }, ...otherTexts] : otherTexts;
}

/** Puts the latest text first, and any other new one next, to take over if it replaces the first. */
function ranked(known: Text[], incoming: Text, isLatest: boolean): Text[] {
  const others = known.filter((each) => each.textId !== incoming.textId);
  if (isLatest) return [incoming, ...others];
  return others.length < known.length ? known : known.toSpliced(1, 0, incoming);
}
