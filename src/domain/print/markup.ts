/** HTML whose text has been escaped. */
export type Markup = { readonly html: string };

type Slot = Markup | string | number | false | undefined | readonly Slot[];

function escaped(slot: Slot): string {
  if (slot === false || slot === undefined) return '';
  if (typeof slot === 'object') return 'html' in slot ? slot.html : slot.map(escaped).join('');
  return String(slot).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The one way to write HTML. A string in a slot stays text, in an element or a quoted attribute. */
export function markup(parts: TemplateStringsArray, ...slots: Slot[]): Markup {
  return { html: parts.map((part, index) => part + escaped(slots[index])).join('') };
}
