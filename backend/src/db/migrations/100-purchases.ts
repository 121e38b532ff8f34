export const purchases = `
  create table pro_grants (
    user_id uuid primary key references users on delete cascade,
    expires_at timestamptz
  );

  create table purchases (
    store text not null check (store in ('apple', 'google')),
    id text not null,
    user_id uuid not null references users on delete cascade,
    state text not null check (state in ('renewing', 'ending', 'grace', 'on_hold', 'paused', 'pending', 'ended')),
    active_until timestamptz,
    checked_at timestamptz not null,
    primary key (store, id)
  );
  create index on purchases (user_id);
`;
