export const arrangements = `
  create table arrangements (
    episode_id uuid primary key references episodes on delete cascade,
    revision integer not null,
    segments jsonb not null
  );

  create table episode_media (
    episode_id uuid references episodes on delete cascade,
    media_id uuid references media,
    removed_at timestamptz,
    primary key (episode_id, media_id)
  );
  create index on episode_media (media_id);
  create index on episode_media (removed_at) where removed_at is not null;

  create table removed_takes (
    episode_id uuid references episodes on delete cascade,
    segment_id uuid,
    segment jsonb not null,
    layers jsonb not null,
    removed_at timestamptz not null,
    primary key (episode_id, segment_id)
  );
  create index on removed_takes (removed_at);
`;
