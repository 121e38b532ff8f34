import { billing } from './billing/device-billing';
import type { Services } from './context';
import { push } from './push/push';
import { recorder } from './recorder/recorder';
import { sharing } from './sharing';

export const deviceServices: Services = { billing, push, recorder, sharing };
