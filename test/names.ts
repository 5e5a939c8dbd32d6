/** Matches an accessible name by its first words, which are taken literally. */
export const startingWith = (text) => new RegExp(`^${text.replace(/[^\w\s]/g, '\\$&')}`);
