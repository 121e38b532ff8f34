import type { Services } from '@/services/context';
import { deviceServices } from '@/services/device-services';
import { billing } from './billing';
import { localPush } from './push/local-push';

/** What the app runs on in development and in the browser tests. Stand-ins replace the real services here. */
export const services: Services = { ...deviceServices, push: localPush, billing };
