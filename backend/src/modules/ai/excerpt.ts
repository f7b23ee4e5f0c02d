const sentences = new Intl.Segmenter('en', { granularity: 'sentence' });
const words = new Intl.Segmenter('en', { granularity: 'word' });
const letters = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** The start of a text on one line, cut after a sentence where possible and never inside a letter. */
export function excerptOf(text: string, maxLength: number): string {
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= maxLength) return line;
  const cutBy = (segmenter: Intl.Segmenter): string => {
    const crossing = segmenter.segment(line.slice(0, 2 * maxLength)).containing(maxLength);
    return line.slice(0, crossing?.index).trimEnd();
  };
  const wholeSentences = cutBy(sentences);
  if (wholeSentences.length >= maxLength / 4) return wholeSentences;
  return `${cutBy(words) || cutBy(letters)}…`;
}
