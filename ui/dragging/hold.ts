/** A finger rests on a grip this long to lift it. One that moves sooner is scrolling. */
export const HOLD_TO_LIFT = 150;
