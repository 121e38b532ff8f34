import { billing } from './billing/device-billing';
import type { Services } from './context';
import { recorder } from './recorder/recorder';
import { sharing } from './sharing';

export const deviceServices: Services = { billing, recorder, sharing };
