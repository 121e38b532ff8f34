const entries = (table: string, subjects: string) => `
  create table ${table} (
    id uuid primary key references ${subjects} on delete cascade,
    prominence bigint not null,
    listed boolean not null,
    title_key text collate "C" not null,
    title tsvector not null,
    words tsvector not null
  ) with (toast_tuple_target = 8160);
  create index on ${table} (prominence desc, id) where listed;
  create index on ${table} (title_key, prominence desc) where listed;
  create index on ${table} using gin (title) with (fastupdate = off) where listed;
  create index on ${table} using gin (words) with (fastupdate = off) where listed;
`;

export const search = `
  ${entries('show_entries', 'podcasts')}
  ${entries('episode_entries', 'episodes')}

  create function follow_show() returns trigger language plpgsql as $$
  declare
    is_listed boolean := new.visibility = 'public' and new.deleted_at is null;
  begin
    update show_entries set listed = is_listed, prominence = new.weekly_listens where id = new.id;
    if (old.visibility, old.deleted_at) is distinct from (new.visibility, new.deleted_at) then
      update episode_entries set listed = is_listed where id in (select id from episodes where podcast_id = new.id);
    end if;
    return null;
  end $$;
  create trigger follow_show after update of visibility, deleted_at, weekly_listens on podcasts
    for each row execute function follow_show();

  create function drop_episode_entry() returns trigger language plpgsql as $$
  begin
    perform from podcasts where id = new.podcast_id for no key update;
    delete from episode_entries where id = new.id;
    return null;
  end $$;
  create trigger drop_episode_entry after update of status on episodes
    for each row when (old.status = 'published' and new.status <> 'published') execute function drop_episode_entry();
`;
