import { z } from 'zod';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The Android channel that the app makes and the server sends to. */
export const NEW_EPISODES_CHANNEL = 'new-episodes';

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .trim()
    .max(1024)
    .regex(/^[!-~]+$/, 'A push token is ASCII with no spaces.'),
});

export const deviceSchema = deviceTokenSchema.extend({ platform: z.enum(PUSH_PLATFORMS) });
export type Device = z.infer<typeof deviceSchema>;
