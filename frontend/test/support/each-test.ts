import { AccessibilityInfo } from 'react-native';
import { resetApi } from './api';
import { resetPlayers } from './audio-players';
import { expectNoErrors, watchConsole } from './console';

watchConsole();
beforeEach(resetApi);
beforeEach(resetPlayers);
afterEach(() => jest.clearAllMocks().restoreAllMocks());
afterEach(expectNoErrors);
afterAll(expectNoErrors);

// With less motion, sheets and toasts are in place at once and leave no animation running.
AccessibilityInfo.isReduceMotionEnabled = async () => true;
