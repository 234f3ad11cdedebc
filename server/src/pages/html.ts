import escapeHtml from 'escape-html';

/** Markup that the `html` tag made. Only its type leaves this file, so no plain string can pass for it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}
export type { Markup };

type Slot = Markup | Markup[] | string | number | false | null;

function fill(slot: Slot | undefined): string {
  if (slot == null || slot === false) return '';
  if (Array.isArray(slot)) return slot.join('');
  return slot instanceof Markup ? slot.toString() : escapeHtml(String(slot));
}

/** A template in which every value is escaped, unless this same tag made it. */
export function html(parts: TemplateStringsArray, ...slots: Slot[]): Markup {
  return new Markup(parts.reduce((source, part, index) => source + fill(slots[index - 1]) + part));
}
