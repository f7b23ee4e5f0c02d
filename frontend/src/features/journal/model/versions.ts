import type { JournalEntry } from '@dayfarer/core/records';

export type Version = JournalEntry['otherTexts'][number];

/** The texts of an entry, other than the one with `shownId`, that nobody has merged or dismissed. */
export function otherVersions(entry: JournalEntry | undefined, shownId: string | null): Version[] {
  if (!entry) return [];
  const { text, textId, otherTexts, replacesTextIds } = entry;
  return [...(textId ? [{ textId, text }] : []), ...otherTexts]
    .filter((each) => each.textId !== shownId && !replacesTextIds.includes(each.textId))
    .filter((each) => each.text.trim() !== '');
}

/** Both texts. Versions usually grow from one entry, so the lines that they begin with stand once. */
export function mergeTexts(own: string, other: string): string {
  if (own.includes(other)) return own;
  if (other.includes(own)) return other;
  const [ownLines, otherLines] = [own.split('\n'), other.split('\n')];
  const firstNew = otherLines.findIndex((line, index) => line !== ownLines[index]);
  return `${own.trimEnd()}\n\n${otherLines.slice(firstNew).join('\n').trimStart()}`;
}
