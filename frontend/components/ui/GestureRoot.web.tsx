// Gestures need no root in a browser, and leaving it out keeps their library off the screens that have none.
export { View as GestureRoot } from 'react-native';
