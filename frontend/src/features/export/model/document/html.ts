/** HTML source in which every interpolated string has been escaped. */
class SafeHtml {
  constructor(readonly source: string) {}
}
export type { SafeHtml };

export type HtmlContent =
  SafeHtml | string | number | false | null | undefined | readonly HtmlContent[];

/** Template tag that escapes every value except a nested `SafeHtml`. */
export function safeHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + serializeContent(values[index])).join('')
  );
}

function serializeContent(content: HtmlContent): string {
  if (content instanceof SafeHtml) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
