// The web's gestures are the browser's own pointer events, which need no root.
export { View as GestureRoot } from 'react-native';
