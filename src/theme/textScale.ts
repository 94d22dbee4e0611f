/** What the app must multiply its font sizes by: browsers do not apply their text size to pixels. */
export const ownTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  return ownTextScale;
}
