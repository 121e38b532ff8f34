export const playlists = `
  create table playlists (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    name text not null,
    created_at timestamptz not null
  );
  create index on playlists (user_id);

  create table playlist_items (
    playlist_id uuid not null references playlists on delete cascade,
    episode_id uuid not null references episodes on delete cascade,
    position integer not null,
    primary key (playlist_id, episode_id)
  );
  create index on playlist_items (episode_id);
`;
