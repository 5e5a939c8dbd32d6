import type { TextStyle } from 'react-native';

/** A browser slants the font that it has, which spares the first screen a download. */
export const SLANTED: TextStyle = { fontStyle: 'italic' };

export const SLANTED_FILES: Record<string, number> = {};
