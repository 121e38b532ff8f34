import type { Services } from './context';
import { sharing } from './sharing';

export const deviceServices: Services = { sharing };
