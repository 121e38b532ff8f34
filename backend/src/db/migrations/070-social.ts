export const social = `
  create table loves (
    user_id uuid references users on delete cascade,
    episode_id uuid references episodes on delete cascade,
    primary key (user_id, episode_id)
  );
  create index on loves (episode_id);

  create function tally_loves() returns trigger language plpgsql as $$
  begin
    update episodes set love_count = love_count + case tg_op when 'INSERT' then 1 else -1 end
    where id = coalesce(new.episode_id, old.episode_id);
    return null;
  end $$;
  create trigger tally_loves after insert or delete on loves for each row execute function tally_loves();

  create table comments (
    id uuid primary key,
    position bigint generated always as identity,
    user_id uuid not null references users on delete cascade,
    episode_id uuid not null references episodes on delete cascade,
    text text not null,
    created_at timestamptz not null,
    deleted boolean not null default false
  );
  create index on comments (episode_id, position desc);
  create index on comments (user_id);

  create function tally_comments() returns trigger language plpgsql as $$
  begin
    update episodes set comment_count = comment_count + (new.deleted is false)::int - (old.deleted is false)::int
    where id = coalesce(new.episode_id, old.episode_id);
    return null;
  end $$;
  create trigger tally_comments after insert or delete or update of deleted on comments
    for each row execute function tally_comments();

  create table threads (
    id uuid primary key default gen_random_uuid(),
    listener_id uuid not null references users on delete cascade,
    creator_id uuid not null references users on delete cascade,
    podcast_id uuid not null references podcasts on delete cascade,
    last_sent_at timestamptz,
    unique (podcast_id, listener_id)
  );
  create index on threads (listener_id);
  create index on threads (creator_id);

  create table messages (
    id uuid primary key,
    position bigint generated always as identity,
    thread_id uuid not null references threads on delete cascade,
    sender_id uuid not null references users on delete cascade,
    text text not null,
    sent_at timestamptz not null,
    read boolean not null default false
  );
  create index on messages (thread_id, position desc);
  create index on messages (thread_id, sender_id) where not read;
  create index on messages (sender_id);

  create table blocks (
    user_id uuid references users on delete cascade,
    blocked_id uuid references users on delete cascade,
    created_at timestamptz not null,
    primary key (user_id, blocked_id)
  );
  create index on blocks (blocked_id);

  create table reports (
    id uuid primary key default gen_random_uuid(),
    kind text not null,
    subject_id uuid not null,
    reporter_id uuid references users on delete set null,
    author_id uuid not null references users on delete cascade,
    reason text not null,
    excerpt text not null,
    created_at timestamptz not null,
    unique (kind, subject_id, reporter_id)
  );
  create index on reports (reporter_id);
  create index on reports (author_id);

  create table episode_takedowns (
    episode_id uuid primary key references episodes on delete cascade
  );
`;
