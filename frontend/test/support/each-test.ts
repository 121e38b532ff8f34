import { AccessibilityInfo } from 'react-native';
import { resetApi } from './api';
import { resetPlayers } from './audio-players';

beforeEach(resetApi);
beforeEach(resetPlayers);

function ignore(level, pattern) {
  const report = console[level];
  console[level] = (message, ...details) => void (pattern.test(message) || report(message, ...details));
}

// Lists, saving and uploads go on by real timers, which no test can wrap in act().
ignore('error', /not wrapped in act/);
// The draggable list's own code uses it.
ignore('warn', /^InteractionManager has been deprecated/);

// With less motion, sheets and toasts are in place at once and leave no animation running.
AccessibilityInfo.isReduceMotionEnabled = async () => true;
