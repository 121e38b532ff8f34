const COUNTS = `
  podcast_id uuid not null references podcasts on delete cascade,
  subject_id uuid not null,
  starts_at timestamptz not null,
  streams integer not null,
  listens integer not null`;

export const plays = `
  create table plays (
    id uuid primary key,
    podcast_id uuid not null references podcasts on delete cascade,
    -- No foreign key: a show's history stays whole when an episode is deleted.
    episode_id uuid not null,
    listened_at timestamptz not null,
    seconds_played integer not null,
    streams smallint not null default 0,
    listens smallint not null default 0,
    country text not null,
    device text not null,
    os text not null,
    platform text not null
  );
  create index on plays (podcast_id, listened_at);
  create index on plays (listened_at) where streams = 0 or (listens = 0 and seconds_played >= 60);

  create table open_plays (
    listener text primary key,
    play_id uuid not null default gen_random_uuid(),
    started_at timestamptz not null,
    sent int8multirange not null
  );

  create table play_quarters (${COUNTS}, primary key (podcast_id, subject_id, starts_at));

  create table play_days (
    ${COUNTS},
    facet text not null,
    name text not null,
    primary key (podcast_id, subject_id, starts_at, facet, name)
  );

  create table play_tally (refreshed_at timestamptz);
  insert into play_tally values (null);
`;
