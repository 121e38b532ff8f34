export const push = `
  create table devices (
    id uuid primary key default gen_random_uuid(),
    token text not null unique,
    platform text not null check (platform in ('ios', 'android')),
    session_hash text not null unique references sessions on delete cascade
  );

  create table announcements (
    episode_id uuid primary key references episodes on delete cascade,
    last_subscriber uuid not null default '00000000-0000-0000-0000-000000000000'
  );

  create table waiting_pushes (
    id uuid primary key default gen_random_uuid(),
    episode_id uuid not null references episodes on delete cascade,
    device_id uuid not null references devices on delete cascade,
    tries integer not null default 0,
    due_at timestamptz not null
  );
  create index on waiting_pushes (due_at);
  create index on waiting_pushes (device_id);
  create index on waiting_pushes (episode_id);
`;
