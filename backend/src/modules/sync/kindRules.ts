import type { Problem } from '@dayfarer/core/api';
import type { FieldValues, Kind } from '@dayfarer/core/records';
import type { MergeableRecord } from '../records';
import type { Edit } from './edits';
import { mergeJournalEntry, withTextId } from './journalMerge';

/** Where the server treats a kind differently from the rest. */
interface ServerRules {
  /** Rewrites an edit before it is applied. */
  prepare?(edit: Edit, stored: FieldValues | undefined): Edit;
  /** Takes the place of the merge field by field. */
  merge?(stored: MergeableRecord, edit: Edit): MergeableRecord;
  /** Why a device may not leave the record like this. */
  forbid?(merged: FieldValues): Problem | null;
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

/** Once a file has arrived, its bytes alone say what type and size it has. */
function withoutClaimsAboutBytes(edit: Edit, stored: FieldValues | undefined): Edit {
  const { mime, sizeBytes, ...fields } = edit.fields;
  return stored?.remotePath ? { ...edit, fields } : edit;
}

export const SERVER_RULES: Partial<Record<Kind, ServerRules>> = {
  traveller: {
    forbid: ({ role }) => (role === 'companion' ? null : NOT_A_COMPANION),
  },
  attachment: { prepare: withoutClaimsAboutBytes },
  journalEntry: {
    prepare: withTextId,
    merge: mergeJournalEntry,
    forbid: ({ otherTexts }) =>
      Buffer.byteLength(JSON.stringify(otherTexts)) > MAX_OTHER_TEXTS_BYTES
        ? TOO_MANY_VERSIONS
        : null,
  },
};
