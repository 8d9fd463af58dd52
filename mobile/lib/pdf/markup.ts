/** HTML that is safe to put in a page. Only the `markup` tag makes it from values. */
export interface Markup {
  readonly html: string;
}

type Part = string | number | null | Markup | Markup[];

/** A template tag that escapes every value which is not itself markup. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: String.raw({ raw: literals }, ...parts.map(render)) };
}

function render(part: Part): string {
  if (part === null) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'object') return part.html;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
