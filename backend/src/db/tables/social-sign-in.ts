/** Someone as a provider knows them. */
export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider vouches that it is theirs. */
  verifiedEmail: string | null;
}

export interface SocialSignInTables {
  identities: { issuer: string; subject: string; userId: string };
  /** Someone is away at their provider. */
  signInAttempts: { stateHash: string; challenge: string; returnTo: string; expiresAt: Date };
  /** They are on their way back to the app. */
  signInGrants: Identity & { grantHash: string; expiresAt: Date };
}
