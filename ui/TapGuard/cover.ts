export type Spot = { pageX: number; pageY: number };

/** On a device, anything that took the second touch would also keep a list from scrolling. */
export function cover(_spot: Spot, _reach: number, _onScroll: () => void): void {}

export function uncover(): void {}
