export const accounts = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null default '',
    plan text not null default 'free' check (plan in ('free', 'pro')),
    pro_expires_at timestamptz,
    theme text not null default 'system' check (theme in ('light', 'dark', 'system')),
    locale text not null default 'en',
    created_at timestamptz not null default now()
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    tries integer not null default 0,
    expires_at timestamptz not null
  );
`;
