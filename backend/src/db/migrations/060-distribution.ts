export const distribution = `
  create table distributions (
    id uuid primary key,
    podcast_id uuid not null references podcasts on delete cascade,
    platform text not null,
    status text not null default 'not_submitted' check (status in ('not_submitted', 'submitted', 'live', 'rejected')),
    submitted_by text check (submitted_by in ('api', 'catalog', 'form')),
    delivery text check (delivery in ('sending', 'failed')),
    listing_url text check (listing_url is null or status = 'live'),
    reason text,
    checked_at timestamptz,
    updated_at timestamptz not null,
    unique (podcast_id, platform),
    check (status <> 'submitted' or submitted_by is not null)
  );
  create index on distributions (platform) where submitted_by = 'catalog';
  create index on distributions (platform, checked_at nulls first) where listing_url is null;

  create table show_links (
    id uuid primary key default gen_random_uuid(),
    podcast_id uuid not null references podcasts on delete cascade,
    url text not null,
    created_at timestamptz not null
  );
  create unique index on show_links (podcast_id, md5(url));

  create table player_colors (
    podcast_id uuid primary key references podcasts on delete cascade,
    background text not null,
    accent text not null
  );
`;
