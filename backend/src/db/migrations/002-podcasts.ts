export const podcasts = `
  create table podcasts (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users,
    title text not null,
    description text not null default '',
    category text not null,
    language text not null,
    explicit boolean not null default false,
    visibility text not null default 'public' check (visibility in ('public', 'private')),
    website_url text,
    tracking_prefix text,
    microsite_enabled boolean not null default true,
    theme_piece text,
    feed_guid uuid not null default gen_random_uuid(),
    feed_token text not null default replace(gen_random_uuid()::text, '-', ''),
    created_at timestamptz not null default now(),
    updated_at timestamptz not null default now(),
    deleted_at timestamptz
  );
  create index on podcasts (owner_id, created_at);

  create table episodes (
    id uuid primary key default gen_random_uuid(),
    podcast_id uuid not null references podcasts on delete cascade,
    title text not null,
    description text not null default '',
    show_notes text not null default '',
    duration_sec integer not null default 0,
    status text not null default 'draft' check (status in ('draft', 'scheduled', 'published', 'failed')),
    scheduled_at timestamptz,
    published_at timestamptz,
    transcript_id uuid,
    love_count integer not null default 0,
    comment_count integer not null default 0,
    created_at timestamptz not null default now(),
    updated_at timestamptz not null default now(),
    deleted_at timestamptz
  );
  create index on episodes (podcast_id, created_at desc, id);
  create index on episodes (deleted_at) where deleted_at is not null;
`;
