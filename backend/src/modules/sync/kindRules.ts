import type { Problem } from '@dayfarer/core/api';
import type { FieldErrors, Fields, FieldValues, Kind } from '@dayfarer/core/records';
import type { MergeableRecord } from '../records';
import type { Edit } from './edits';
import { mergeJournalEntry, withTextId } from './journalMerge';
import { addRateHomeCurrency, checkCurrencyChange } from './priceRules';

/** Where the server treats a kind differently from the rest. */
interface ServerRules {
  /** Rewrites an edit before it is applied. */
  prepare?(edit: Edit, stored: MergeableRecord | undefined, trip: Fields<'trip'> | undefined): Edit;
  /** Replaces `mergeFields`. */
  merge?(stored: MergeableRecord, edit: Edit): MergeableRecord;
  /** Why a device may not leave the record like this. */
  forbid?(merged: FieldValues): Problem | null;
  /** Validates an edit of an existing record. */
  checkUpdate?(edit: Edit, stored: MergeableRecord, merged: MergeableRecord): FieldErrors | null;
}

// An entry has to fit in one page of a pull.
const MAX_OTHER_TEXTS_BYTES = 1_000_000;

const NOT_A_COMPANION: Problem = {
  code: 'forbidden',
  message: "A member's name follows their account, and cannot be changed here.",
};
const TOO_MANY_VERSIONS: Problem = {
  code: 'too_large',
  message: 'This entry has too many other versions. Merge or dismiss them first.',
};

/** After the upload, the server derives `mime` and `sizeBytes` from the file. */
function omitFileMetadata(edit: Edit, stored: MergeableRecord | undefined): Edit {
  const { mime, sizeBytes, ...fields } = edit.fields;
  return stored?.fields.remotePath ? { ...edit, fields } : edit;
}

const PRICE_RULES: ServerRules = { prepare: addRateHomeCurrency, checkUpdate: checkCurrencyChange };

export const SERVER_RULES: Partial<Record<Kind, ServerRules>> = {
  traveller: {
    forbid: ({ role }) => (role === 'companion' ? null : NOT_A_COMPANION),
  },
  expense: PRICE_RULES,
  settlement: PRICE_RULES,
  attachment: { prepare: omitFileMetadata },
  journalEntry: {
    prepare: withTextId,
    merge: mergeJournalEntry,
    forbid: ({ otherTexts }) =>
      Buffer.byteLength(JSON.stringify(otherTexts)) > MAX_OTHER_TEXTS_BYTES
        ? TOO_MANY_VERSIONS
        : null,
  },
};
