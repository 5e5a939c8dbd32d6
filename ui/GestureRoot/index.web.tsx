// Gestures need no root in a browser, and importing one would load Reanimated before the gate.
export { View as GestureRoot } from 'react-native';
