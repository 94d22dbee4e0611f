export type Feel = 'tap' | 'thump' | 'success';

/** Browsers have no haptics, only a buzz that is too strong for a tap. */
export function feel(_kind: Feel): void {}
