export const library = `
  create table packs (
    name text primary key,
    rank integer not null,
    digest text not null
  );

  create table clips (
    pack text references packs on delete cascade,
    id text,
    position integer not null,
    media_id uuid not null references media,
    details jsonb not null,
    primary key (pack, id)
  );
  create index on clips (media_id);

  create table saved_sounds (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    media_id uuid not null references media,
    name text not null,
    kind text not null check (kind in ('music', 'sfx')),
    trim_start_ms integer not null,
    trim_end_ms integer not null,
    cuts jsonb not null,
    created_at timestamptz not null,
    unique (owner_id, media_id, trim_start_ms, trim_end_ms)
  );
  create index on saved_sounds (media_id);
`;
