import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../errors';
import { appleKeyFile, googleKeyFile } from './key-files';

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `an address such as ${example}` });

const whole = (lowest: number, highest: number) =>
  z.coerce.number(`a number from ${lowest} to ${highest}`).int().min(lowest).max(highest);

const list = z.string().transform((items) => items.split(/[\s,]+/).filter(Boolean));

/** Each key is read from the variable of the same name in capitals, and its error completes "Set NAME to …". */
const settingsSchema = z.object({
  databaseUrl: z
    .string('an address such as postgres://user:password@localhost:5432/mynah')
    .regex(/^postgres(ql)?:\/\//),
  publicUrl: address(/^https?$/, 'https://mynah.example.com')
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'an address with no path, such as https://mynah.example.com')
    .transform((url) => new URL(url).origin),
  host: z.string().default('127.0.0.1'),
  port: whole(0, 65_535).default(3000),
  secretKey: z.string('32 or more random characters, such as the output of `openssl rand -hex 32`').min(32),
  smtpUrl: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  mailFrom: z.string('a sender such as "Mynah <hello@example.com>"').includes('@'),
  dataDir: z.string('the folder in which to keep audio and pictures').transform((folder) => path.resolve(folder)),
  s3Bucket: z.string().optional(),
  s3Endpoint: address(/^https?$/, 'https://s3.example.com').optional(),
  s3Region: z.string().default('us-east-1'),
  s3AccessKeyId: z.string().optional(),
  s3SecretAccessKey: z.string().optional(),
  appId: z
    .string('the phone app’s identifier, such as app.mynah')
    .regex(/^[\w.]+$/)
    .default('app.mynah'),
  appleTeamId: z.string().optional(),
  androidFingerprints: list
    .pipe(
      z
        .string('SHA-256 fingerprints such as 1A:2B:…, with commas')
        .toUpperCase()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/)
        .array(),
    )
    .optional(),
  termsUrl: address(/^https?$/, 'https://example.com/terms').optional(),
  privacyUrl: address(/^https?$/, 'https://example.com/privacy').optional(),
  storeTesters: list.pipe(z.email('email addresses, with commas').toLowerCase().array()).default([]),
  appStoreIssuerId: z.string().optional(),
  appStoreKeyId: z.string().optional(),
  appStoreKeyFile: appleKeyFile.optional(),
  appStoreRootFile: z.string().optional(),
  appStoreUrl: address(/^https?$/, 'https://example.com').default('https://api.storekit.apple.com'),
  appStoreSandboxUrl: address(/^https?$/, 'https://example.com').default('https://api.storekit-sandbox.apple.com'),
  playKeyFile: googleKeyFile.optional(),
  playNotificationToken: z
    .string('32 or more random letters and digits')
    .regex(/^[\w-]{32,}$/)
    .optional(),
  playUrl: address(/^https?$/, 'https://example.com').default('https://androidpublisher.googleapis.com'),
  pcmCacheGb: whole(0, 10_000).default(10),
  trustedProxies: list
    .pipe(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'addresses or ranges such as 127.0.0.1,10.0.0.0/8').array(),
    )
    .optional(),
  countryDatabase: z.string().optional(),
  podcastIndexUrl: address(/^https?$/, 'https://api.podcastindex.org/api/1.0').optional(),
  podcastIndexKey: z.string().optional(),
  podcastIndexSecret: z.string().optional(),
  appleSearchUrl: address(/^https?$/, 'https://itunes.apple.com/search').optional(),
  findListings: z.stringbool('true or false').default(false),
  partners: z
    .string()
    .transform((list) => list.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.string().regex(/[a-z]/i, 'names in Latin letters, with commas, such as Samsung, JioSaavn').array())
    .default([]),
  apnsKeyFile: appleKeyFile.optional(),
  apnsKeyId: z.string().optional(),
  apnsUrl: address(/^https?$/, 'https://api.sandbox.push.apple.com').default('https://api.push.apple.com'),
  fcmKeyFile: googleKeyFile.optional(),
  fcmUrl: address(/^https?$/, 'https://fcm.googleapis.com').default('https://fcm.googleapis.com'),
  appleSignInClientId: z.string().optional(),
  appleSignInKeyFile: appleKeyFile.optional(),
  appleSignInKeyId: z.string().optional(),
  googleSignInClientId: z.string().optional(),
  googleSignInClientSecret: z.string().optional(),
  oidcIssuer: address(/^https?$/, 'https://id.example.com')
    .regex(/^https:|^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/, 'an address that starts with https://')
    .optional(),
  oidcName: z.string().optional(),
  oidcClientId: z.string().optional(),
  oidcClientSecret: z.string().optional(),
  signInReturnUrls: list.pipe(z.url('addresses such as https://app.example.com/sign-in').array()).default([]),
  transcriptionUrl: address(/^https?$/, 'http://127.0.0.1:8090/v1').optional(),
  transcriptionModel: z.string().default('whisper-1'),
  transcriptionKey: z.string().optional(),
  notesUrl: address(/^https?$/, 'http://127.0.0.1:11434/v1').optional(),
  notesModel: z.string().optional(),
  notesKey: z.string().optional(),
  notesContextTokens: whole(2048, 1_000_000).default(4096),
  databaseConnections: whole(2, 500).default(10),
  heavyJobs: whole(1, 64).default(2),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug'], 'silent, error, warn, info or debug').default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

const variableOf = (key: string) => key.replace(/[A-Z]/g, '_$&').toUpperCase();

/** The settings, if a feature is set up. Giving one of its `own` asks for all of them, and for the `shared` ones. */
export function featureSettings<Key extends keyof Settings>(
  settings: Settings,
  own: readonly Key[],
  shared: readonly Key[] = [],
) {
  const given = own.find((key) => settings[key] !== undefined);
  if (!given) return undefined;
  const missing = [...own, ...shared].filter((key) => settings[key] === undefined).map(variableOf);
  if (missing.length > 0) throw new OperatorError(`Set ${missing.join(' and ')} to go with ${variableOf(given)}.`);
  return settings as Settings & { [Each in Key]-?: NonNullable<Settings[Each]> };
}

export function readSettings(environment: Environment): Settings {
  const given = Object.keys(settingsSchema.shape).map((key) => [
    key,
    environment[variableOf(key)]?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  const wanted = Object.entries(z.flattenError(result.error).fieldErrors);
  throw new OperatorError(wanted.map(([key, [what]]) => `Set ${variableOf(key)} to ${what}.`).join('\n'));
}
