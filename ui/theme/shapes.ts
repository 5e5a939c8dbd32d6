export const RADIUS = { chip: 12, field: 15, card: 20, sheet: 25, pill: 999 } as const;

/** The least that anything tappable measures. */
export const TARGET = 44;

/** A column of content that stays easy to read. */
export const COLUMN = { width: '100%', maxWidth: 700, alignSelf: 'center' } as const;

export const ROW = { flexDirection: 'row', alignItems: 'center' } as const;

export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

/** As wide as its content, in a column that would stretch it. */
export const FIT = { alignSelf: 'flex-start' } as const;

export const MAX_TEXT_SCALE = 2;

export const SHEET_WIDTH = 500;

export const FILL = { flex: 1 } as const;

export const HIDDEN = { display: 'none' } as const;
