export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { control: 12, tile: 16, card: 20, hero: 28, round: 999 } as const;

export const size = { touch: 44, button: 52, row: 56, dock: 64, column: 640 } as const;

/** From tablet width up, content is a centred column. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

export const lift = '0 8px 24px rgba(18, 22, 28, 0.22)';
