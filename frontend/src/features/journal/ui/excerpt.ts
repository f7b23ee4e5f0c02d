const MOST_CHARACTERS = 420;
const MOST_LINES = 9;

/** A long text's beginning. Laying out all of it, only to clip it, would slow the list down. */
export function excerptOf(text: string): string {
  const start = text.slice(0, MOST_CHARACTERS).split('\n', MOST_LINES).join('\n');
  if (start === text) return text;
  // Ends before a broken word or, in a script without spaces, before a broken character.
  return `${start.replace(/\s+\S{0,30}$|[\ud800-\udbff]$/, '')}…`;
}
