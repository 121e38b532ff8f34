/** Someone as a provider knows them. */
export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider vouches that it is theirs. */
  verifiedEmail: string | null;
  /** Kept only to be revoked with the account, as Apple requires. It is of no use without the client's secret. */
  refreshToken: string | null;
}

export interface SocialSignInTables {
  identities: Omit<Identity, 'verifiedEmail'> & { userId: string };
  /** Someone is away at their provider. */
  signInAttempts: { stateHash: string; challenge: string; returnTo: string; expiresAt: Date };
  /** They are on their way back to the app. */
  signInGrants: Identity & { grantHash: string; expiresAt: Date };
}
