import { AccessibilityInfo } from 'react-native';
import { resetApi } from './api';
import { resetPlayers } from './audio-players';

beforeEach(resetApi);
beforeEach(resetPlayers);

// Lists, saving and uploads go on by real timers, which no test can wrap in act(). Tests wait for what they expect.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// With less motion, sheets and toasts are in place at once and leave no animation running.
AccessibilityInfo.isReduceMotionEnabled = async () => true;
