export const merges = `
  alter table media add column chapters jsonb;

  create table merges (
    episode_id uuid primary key references episodes on delete cascade,
    media_id uuid not null references media,
    revision integer not null,
    fingerprint text not null
  );
  create index on merges (media_id);

  create table merge_runs (
    episode_id uuid primary key references episodes on delete cascade,
    id uuid not null unique,
    revision integer not null,
    fingerprint text not null,
    segments jsonb not null,
    starts integer not null default 0,
    progress double precision not null default 0,
    failed boolean not null default false
  );
`;
