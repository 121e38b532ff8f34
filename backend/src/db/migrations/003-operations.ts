export const operations = `
  -- Unlogged, so that counting a request never waits for the disk. A crash only starts the counts again.
  create unlogged table rate_limits (
    key text primary key,
    count integer not null,
    resets_at timestamptz not null
  );

  create table workers (
    id text primary key,
    seen_at timestamptz not null default now()
  );
`;
