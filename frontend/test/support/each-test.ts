import { AccessibilityInfo } from 'react-native';
import { resetApi } from './api';
import { resetPlayers } from './audio-players';

beforeEach(resetApi);
beforeEach(resetPlayers);

// A FlatList draws its next rows on a timer of its own, which no test can wrap in act().
const report = console.error;
console.error = (message, ...details) => {
  if (!(/not wrapped in act/.test(message) && details[0] === 'VirtualizedList')) report(message, ...details);
};

// With less motion, sheets and toasts are in place at once and leave no animation running.
AccessibilityInfo.isReduceMotionEnabled = async () => true;
