/** Joins the non-empty `facts` into one line, such as "Fri, Apr 16 · Kyoto". */
export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
