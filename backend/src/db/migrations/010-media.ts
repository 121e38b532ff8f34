export const media = `
  create table media (
    id uuid primary key,
    kind text not null,
    owner_id uuid references users on delete set null,
    status text not null check (status in ('uploading', 'processing', 'ready', 'rejected')),
    reason text,
    reason_code text,
    bytes bigint not null,
    content_type text not null default 'application/octet-stream',
    extension text not null default 'bin',
    duration_ms integer not null default 0,
    lufs double precision,
    peak_db double precision not null default 0,
    levels text not null default '',
    peaks text not null default '',
    waveform text not null default '',
    loop_points jsonb,
    bar_ms double precision,
    needs_preview boolean not null default false,
    preview_bytes bigint,
    cleaned_id uuid references media,
    whole_id uuid references media,
    part_number integer,
    permanent boolean not null default false,
    unused_since timestamptz default now()
  );
  create index on media (owner_id);
  create index on media (cleaned_id) where cleaned_id is not null;
  create index on media (whole_id) where whole_id is not null;
  create index on media (unused_since) where unused_since is not null;

  create unlogged table upload_locks (
    media_id uuid primary key,
    holder uuid not null,
    wanted boolean not null,
    expires_at timestamptz not null
  );
`;
