import { Jost_400Regular_Italic } from '@expo-google-fonts/jost/400Regular_Italic';
import type { TextStyle } from 'react-native';

/** iOS slants no font by itself, so a device gets Jost's italic. */
export const SLANTED: TextStyle = { fontFamily: 'JostItalic' };

export const SLANTED_FILES: Record<string, number> = { JostItalic: Jost_400Regular_Italic };
