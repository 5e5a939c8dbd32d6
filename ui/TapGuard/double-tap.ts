/** A second tap this soon, and this near the first, is the other half of a double tap. */
export const DOUBLE_TAP = { milliseconds: 600, reach: 26 };

export type Spot = { pageX: number; pageY: number };
