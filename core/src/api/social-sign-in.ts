import { z } from 'zod';

export const signInProviderSchema = z.object({ id: z.enum(['apple', 'google', 'oidc']), name: z.string() });
export type SignInProvider = z.infer<typeof signInProviderSchema>;

export const signInStartSchema = z.object({
  /** The SHA-256 of a secret, the verifier, which the app keeps until it trades the grant. */
  challenge: z.string().regex(/^[0-9a-f]{64}$/, 'Give the SHA-256 of the verifier, in hexadecimal.'),
  returnTo: z.string().max(2000),
});
export type SignInStart = z.infer<typeof signInStartSchema>;

export const grantProofSchema = z.object({ grant: z.string().max(128), verifier: z.string().min(32).max(128) });
export type GrantProof = z.infer<typeof grantProofSchema>;
