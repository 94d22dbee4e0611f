/** `counted(1, 'guest')` is "1 guest", and `counted(3, 'child', 'children')` is "3 children". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "Ava", "Ava and Leo", "Ava, Leo and Mia". */
export function listed(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

/** Joins short facts with a middle dot, leaving out the empty ones. */
export function dotted(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const NUMBER_WORDS =
  'no one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen'.split(
    ' ',
  );

export function spelled(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}
