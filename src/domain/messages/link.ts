const PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Drops any half of an emoji that a cut or a paste left behind, since it cannot be encoded. */
export function wholeCharacters(text: string): string {
  return text.replace(PAIR_OR_HALF, (found) => (found.length === 2 ? found : ''));
}

export function whatsAppLink(text: string): string {
  return `whatsapp://send?text=${encodeURIComponent(wholeCharacters(text))}`;
}
