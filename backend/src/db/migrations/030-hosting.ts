export const hosting = `
  alter table episodes
    add column audio_id uuid references media,
    add column audio_bytes bigint not null default 0,
    add column chapters jsonb not null default '[]';
  create index on episodes (audio_id) where audio_id is not null;
  create index on episodes (podcast_id, published_at desc) where status = 'published';
  create index on episodes (scheduled_at) where status = 'scheduled';

  alter table podcasts
    add column cover_id uuid references media,
    add column feed_version integer not null default 0,
    add column email_in_feed_until timestamptz;
  create index on podcasts (cover_id) where cover_id is not null;
  create index on podcasts (deleted_at) where deleted_at is not null;

  create function outdate_feed() returns trigger language plpgsql as $$
  begin
    update podcasts set feed_version = feed_version + 1 where id = new.podcast_id;
    return null;
  end $$;
  create trigger outdate_feed after update of status, updated_at, transcript_id on episodes
    for each row when ('published' in (old.status, new.status)) execute function outdate_feed();

  create table invited_listeners (
    id uuid primary key default gen_random_uuid(),
    podcast_id uuid not null references podcasts on delete cascade,
    email text not null,
    token text not null unique,
    invited_at timestamptz not null,
    unique (podcast_id, email)
  );
  create index on invited_listeners (email);
`;
