import { tripScopeOf } from '@dayfarer/core/records';
import { getRecordKey } from '@/shared/sync/localRecord';

const contentOf = (change) => `${getRecordKey(change)} ${JSON.stringify(change.fields)}`;

/** Watches storage and the wire from outside, to say afterwards what must have become of each edit. */
export function createLedger() {
  const stored = new Map();
  const seen = new Set();
  const accepted = [];
  const deletedUsers = new Set();

  return {
    noteStored(device, user, key, value) {
      if (!key.includes('/outbox/') || value === undefined) return;
      for (const { id, change } of JSON.parse(value)) {
        if (seen.has(id)) continue;
        seen.add(id);
        // A device's edit that rewrites the same fields answers for its earlier one.
        const rewritten = [...stored].filter(
          ([, earlier]) =>
            earlier.device === device &&
            earlier.user === user &&
            getRecordKey(earlier) === getRecordKey(change) &&
            Object.keys(earlier.fields).every((name) => name in change.fields)
        );
        for (const [content] of rewritten) stored.delete(content);
        stored.set(contentOf(change), { ...change, device, user });
      }
    },

    notePush(user, changes, { refused }) {
      changes.forEach((change, index) => {
        if (!refused.some((each) => each.index === index)) accepted.push({ ...change, user });
      });
    },

    noteAccountDeletion: (user) => deletedUsers.add(user),

    /**
     * Stored edits that reached neither the server nor "Not synced". A device may drop only those
     * of a deleted account, and those in a trip that their author deleted.
     */
    lostEdits(refusedEntries) {
      const kept = new Set(
        [...accepted, ...refusedEntries.map(({ change }) => change)].map(contentOf)
      );
      const tripDeletions = [...stored.values()].filter(
        ({ kind, fields }) => kind === 'trip' && fields.deleted
      );
      const mayBeDropped = (change) =>
        deletedUsers.has(change.user) ||
        tripDeletions.some(({ id, user }) => id === tripScopeOf(change) && user === change.user);
      return [...stored]
        .filter(([content, change]) => !kept.has(content) && !mayBeDropped(change))
        .map(([content]) => content);
    },

    /** For each record, the value with the latest stamp in each field. */
    expectedFields() {
      const records = new Map();
      // Of two equal stamps the first to arrive stays, so that one is applied last here.
      const inOrder = accepted
        .toReversed()
        .toSorted((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
      for (const change of inOrder.filter(({ kind }) => kind !== 'journalEntry')) {
        const fields = { ...records.get(getRecordKey(change))?.fields, ...change.fields };
        records.set(getRecordKey(change), { ...change, fields });
      }
      return [...records.values()].filter(
        (record) => tripScopeOf(record) || !deletedUsers.has(record.user)
      );
    },

    /** The texts of a journal entry that nobody replaced. */
    expectedTexts(record) {
      const writes = accepted
        .filter((change) => getRecordKey(change) === getRecordKey(record))
        .map(({ fields }) => fields);
      const replaced = writes.flatMap(({ replacesTextIds }) => replacesTextIds);
      return new Set(
        writes.filter(({ textId }) => !replaced.includes(textId)).map(({ text }) => text)
      );
    },
  };
}
