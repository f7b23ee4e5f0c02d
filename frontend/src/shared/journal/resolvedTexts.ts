import type { JournalEntry } from '@dayfarer/core/records';

/**
 * The ids in `entry.otherTexts` that this device has merged or dismissed. They stay listed until the
 * next sync, so every write to the entry must repeat them in `replacesTextIds`.
 */
export function getResolvedTextIds({ otherTexts, replacesTextIds }: JournalEntry): string[] {
  return otherTexts.map(({ textId }) => textId).filter((id) => replacesTextIds.includes(id));
}
