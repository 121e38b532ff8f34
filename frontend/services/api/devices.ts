import type { Device, PushPlatform } from '@mynah/core/api/devices';
import { http } from './client';

export const devicesApi = {
  platforms: () => http.get<PushPlatform[]>('/devices/platforms'),
  register: (device: Device) => http.post('/devices', device),
  forget: (token: string) => http.delete('/devices', { token }),
};
