export const socialSignIn = `
  create table identities (
    issuer text not null,
    subject text not null,
    user_id uuid not null references users on delete cascade,
    refresh_token text,
    primary key (issuer, subject)
  );
  create index on identities (user_id);

  create table sign_in_attempts (
    state_hash text primary key,
    challenge text not null,
    return_to text not null,
    expires_at timestamptz not null
  );

  create table sign_in_grants (
    grant_hash text primary key,
    issuer text not null,
    subject text not null,
    verified_email text,
    refresh_token text,
    expires_at timestamptz not null
  );
`;
