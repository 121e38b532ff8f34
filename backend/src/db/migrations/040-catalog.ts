const LISTED = `visibility = 'public' and deleted_at is null`;
const TRENDING = 'weekly_listens desc, last_published_at desc nulls last, id';

export const catalog = `
  alter table podcasts
    add column weekly_listens integer not null default 0,
    add column episode_count integer not null default 0,
    add column last_episode_id uuid,
    add column last_published_at timestamptz;
  create index on podcasts (${TRENDING}) where ${LISTED};
  create index on podcasts (category, ${TRENDING}) where ${LISTED};
  create index on podcasts (language, ${TRENDING}) where ${LISTED};
  create index on podcasts (category, language, ${TRENDING}) where ${LISTED};
  create index on podcasts (last_published_at desc nulls last, id) where ${LISTED};
  create index on podcasts (language, last_published_at desc nulls last, id) where ${LISTED};

  create function tally_episodes() returns trigger language plpgsql as $$
  begin
    -- Locking first lets the count see an episode that is being published at the same moment.
    perform from podcasts where id = new.podcast_id for no key update;
    with published as (select id, published_at from episodes where podcast_id = new.podcast_id and status = 'published')
    update podcasts set
      episode_count = (select count(*) from published),
      (last_episode_id, last_published_at) = (select * from published order by published_at desc, id limit 1)
    where id = new.podcast_id;
    return null;
  end $$;
  create trigger tally_episodes after update of status, published_at on episodes
    for each row when ('published' in (old.status, new.status)) execute function tally_episodes();

  create table subscriptions (
    user_id uuid not null references users on delete cascade,
    podcast_id uuid not null references podcasts on delete cascade,
    notify boolean not null default true,
    created_at timestamptz not null,
    primary key (user_id, podcast_id)
  );
  create index on subscriptions (podcast_id, user_id);
`;
