SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;
SELECT pg_catalog.set_config('search_path', '', false);
SET check_function_bodies = false;
SET xmloption = content;
SET client_min_messages = warning;
SET row_security = off;

CREATE SCHEMA graphile_worker;


CREATE TYPE graphile_worker.job_spec AS (
	identifier text,
	payload json,
	queue_name text,
	run_at timestamp with time zone,
	max_attempts smallint,
	job_key text,
	priority smallint,
	flags text[]
);


SET default_tablespace = '';

SET default_table_access_method = heap;

CREATE TABLE graphile_worker._private_jobs (
    id bigint NOT NULL,
    job_queue_id integer,
    task_id integer NOT NULL,
    payload json DEFAULT '{}'::json NOT NULL,
    priority smallint DEFAULT 0 NOT NULL,
    run_at timestamp with time zone DEFAULT now() NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    max_attempts smallint DEFAULT 25 NOT NULL,
    last_error text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    key text,
    locked_at timestamp with time zone,
    locked_by text,
    revision integer DEFAULT 0 NOT NULL,
    flags jsonb,
    is_available boolean GENERATED ALWAYS AS (((locked_at IS NULL) AND (attempts < max_attempts))) STORED NOT NULL,
    CONSTRAINT jobs_key_check CHECK (((length(key) > 0) AND (length(key) <= 512))),
    CONSTRAINT jobs_max_attempts_check CHECK ((max_attempts >= 1))
);


CREATE FUNCTION graphile_worker.add_job(identifier text, payload json DEFAULT NULL::json, queue_name text DEFAULT NULL::text, run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, max_attempts integer DEFAULT NULL::integer, job_key text DEFAULT NULL::text, priority integer DEFAULT NULL::integer, flags text[] DEFAULT NULL::text[], job_key_mode text DEFAULT 'replace'::text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  if (job_key is null or job_key_mode is null or job_key_mode in ('replace', 'preserve_run_at')) then
    select * into v_job
    from "graphile_worker".add_jobs(
      ARRAY[(
        identifier,
        payload,
        queue_name,
        run_at,
        max_attempts::smallint,
        job_key,
        priority::smallint,
        flags
      )::"graphile_worker".job_spec],
      (job_key_mode = 'preserve_run_at')
    )
    limit 1;
    return v_job;
  elsif job_key_mode = 'unsafe_dedupe' then
    -- Ensure all the tasks exist
    insert into "graphile_worker"._private_tasks as tasks (identifier)
    values (add_job.identifier)
    on conflict do nothing;
    -- Ensure all the queues exist
    if add_job.queue_name is not null then
      insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
      values (add_job.queue_name)
      on conflict do nothing;
    end if;
    -- Insert job, but if one already exists then do nothing, even if the
    -- existing job has already started (and thus represents an out-of-date
    -- world state). This is dangerous because it means that whatever state
    -- change triggered this add_job may not be acted upon (since it happened
    -- after the existing job started executing, but no further job is being
    -- scheduled), but it is useful in very rare circumstances for
    -- de-duplication. If in doubt, DO NOT USE THIS.
    insert into "graphile_worker"._private_jobs as jobs (
      job_queue_id,
      task_id,
      payload,
      run_at,
      max_attempts,
      key,
      priority,
      flags
    )
      select
        job_queues.id,
        tasks.id,
        coalesce(add_job.payload, '{}'::json),
        coalesce(add_job.run_at, now()),
        coalesce(add_job.max_attempts::smallint, 25::smallint),
        add_job.job_key,
        coalesce(add_job.priority::smallint, 0::smallint),
        (
          select jsonb_object_agg(flag, true)
          from unnest(add_job.flags) as item(flag)
        )
      from "graphile_worker"._private_tasks as tasks
      left join "graphile_worker"._private_job_queues as job_queues
      on job_queues.queue_name = add_job.queue_name
      where tasks.identifier = add_job.identifier
    on conflict (key)
      -- Bump the updated_at so that there's something to return
      do update set
        revision = jobs.revision + 1,
        updated_at = now()
      returning *
      into v_job;
    if v_job.revision = 0 then
      perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":1}');
    end if;
    return v_job;
  else
    raise exception 'Invalid job_key_mode value, expected ''replace'', ''preserve_run_at'' or ''unsafe_dedupe''.' using errcode = 'GWBKM';
  end if;
end;
$$;


CREATE FUNCTION graphile_worker.add_jobs(specs graphile_worker.job_spec[], job_key_preserve_run_at boolean DEFAULT false) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
begin
  -- Ensure all the tasks exist
  insert into "graphile_worker"._private_tasks as tasks (identifier)
  select distinct spec.identifier
  from unnest(specs) spec
  on conflict do nothing;
  -- Ensure all the queues exist
  insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
  select distinct spec.queue_name
  from unnest(specs) spec
  where spec.queue_name is not null
  on conflict do nothing;
  -- Ensure any locked jobs have their key cleared - in the case of locked
  -- existing job create a new job instead as it must have already started
  -- executing (i.e. it's world state is out of date, and the fact add_job
  -- has been called again implies there's new information that needs to be
  -- acted upon).
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  from unnest(specs) spec
  where spec.job_key is not null
  and jobs.key = spec.job_key
  and is_available is not true;

  -- WARNING: this count is not 100% accurate; 'on conflict' clause will cause it to be an overestimate
  perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":' || array_length(specs, 1)::text || '}');

  -- TODO: is there a risk that a conflict could occur depending on the
  -- isolation level?
  return query insert into "graphile_worker"._private_jobs as jobs (
    job_queue_id,
    task_id,
    payload,
    run_at,
    max_attempts,
    key,
    priority,
    flags
  )
    select
      job_queues.id,
      tasks.id,
      coalesce(spec.payload, '{}'::json),
      coalesce(spec.run_at, now()),
      coalesce(spec.max_attempts, 25),
      spec.job_key,
      coalesce(spec.priority, 0),
      (
        select jsonb_object_agg(flag, true)
        from unnest(spec.flags) as item(flag)
      )
    from unnest(specs) spec
    inner join "graphile_worker"._private_tasks as tasks
    on tasks.identifier = spec.identifier
    left join "graphile_worker"._private_job_queues as job_queues
    on job_queues.queue_name = spec.queue_name
  on conflict (key) do update set
    job_queue_id = excluded.job_queue_id,
    task_id = excluded.task_id,
    payload =
      case
      when json_typeof(jobs.payload) = 'array' and json_typeof(excluded.payload) = 'array' then
        (jobs.payload::jsonb || excluded.payload::jsonb)::json
      else
        excluded.payload
      end,
    max_attempts = excluded.max_attempts,
    run_at = (case
      when job_key_preserve_run_at is true and jobs.attempts = 0 then jobs.run_at
      else excluded.run_at
    end),
    priority = excluded.priority,
    revision = jobs.revision + 1,
    flags = excluded.flags,
    -- always reset error/retry state
    attempts = 0,
    last_error = null,
    updated_at = now()
  where jobs.locked_at is null
  returning *;
end;
$$;


CREATE FUNCTION graphile_worker.complete_jobs(job_ids bigint[]) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  delete from "graphile_worker"._private_jobs as jobs
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < now() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION graphile_worker.force_unlock_workers(worker_ids text[]) RETURNS void
    LANGUAGE sql
    AS $$
update "graphile_worker"._private_jobs as jobs
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
update "graphile_worker"._private_job_queues as job_queues
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
$$;


CREATE FUNCTION graphile_worker.permanently_fail_jobs(job_ids bigint[], error_message text DEFAULT NULL::text) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      last_error = coalesce(error_message, 'Manually marked as failed'),
      attempts = max_attempts,
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION graphile_worker.remove_job(job_key text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql STRICT
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  -- Delete job if not locked
  delete from "graphile_worker"._private_jobs as jobs
    where key = job_key
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
  returning * into v_job;
  if not (v_job is null) then
    perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":-1}');
    return v_job;
  end if;
  -- Otherwise prevent job from retrying, and clear the key
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  where key = job_key
  returning * into v_job;
  return v_job;
end;
$$;


CREATE FUNCTION graphile_worker.reschedule_jobs(job_ids bigint[], run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, priority integer DEFAULT NULL::integer, attempts integer DEFAULT NULL::integer, max_attempts integer DEFAULT NULL::integer) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      run_at = coalesce(reschedule_jobs.run_at, jobs.run_at),
      priority = coalesce(reschedule_jobs.priority::smallint, jobs.priority),
      attempts = coalesce(reschedule_jobs.attempts::smallint, jobs.attempts),
      max_attempts = coalesce(reschedule_jobs.max_attempts::smallint, jobs.max_attempts),
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION public.drop_episode_entry() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    perform from podcasts where id = new.podcast_id for no key update;
    delete from episode_entries where id = new.id;
    return null;
  end $$;


CREATE FUNCTION public.follow_show() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  declare
    is_listed boolean := new.visibility = 'public' and new.deleted_at is null;
  begin
    update show_entries set listed = is_listed, prominence = new.weekly_listens where id = new.id;
    if (old.visibility, old.deleted_at) is distinct from (new.visibility, new.deleted_at) then
      update episode_entries set listed = is_listed where id in (select id from episodes where podcast_id = new.id);
    end if;
    return null;
  end $$;


CREATE FUNCTION public.match_transcript() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    new.transcript_id := (
      select id from transcripts where episode_id = new.id and saved
        and audio_id = coalesce(new.audio_id, (select media_id from merges where episode_id = new.id))
    );
    return new;
  end $$;


CREATE FUNCTION public.outdate_catalogs() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    update catalog_version set changed_by = pg_current_xact_id() where changed_by <> pg_current_xact_id();
    return null;
  end $$;


CREATE FUNCTION public.outdate_feed() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    update podcasts set feed_version = feed_version + 1 where id = new.podcast_id;
    return null;
  end $$;


CREATE FUNCTION public.tally_comments() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    update episodes set comment_count = comment_count + (new.deleted is false)::int - (old.deleted is false)::int
    where id = coalesce(new.episode_id, old.episode_id);
    return null;
  end $$;


CREATE FUNCTION public.tally_episodes() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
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


CREATE FUNCTION public.tally_loves() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
  begin
    update episodes set love_count = love_count + case tg_op when 'INSERT' then 1 else -1 end
    where id = coalesce(new.episode_id, old.episode_id);
    return null;
  end $$;


CREATE TABLE graphile_worker._private_job_queues (
    id integer NOT NULL,
    queue_name text NOT NULL,
    locked_at timestamp with time zone,
    locked_by text,
    is_available boolean GENERATED ALWAYS AS ((locked_at IS NULL)) STORED NOT NULL,
    CONSTRAINT job_queues_queue_name_check CHECK ((length(queue_name) <= 128))
);


CREATE TABLE graphile_worker._private_known_crontabs (
    identifier text NOT NULL,
    known_since timestamp with time zone NOT NULL,
    last_execution timestamp with time zone
);


CREATE TABLE graphile_worker._private_tasks (
    id integer NOT NULL,
    identifier text NOT NULL,
    CONSTRAINT tasks_identifier_check CHECK ((length(identifier) <= 128))
);


ALTER TABLE graphile_worker._private_job_queues ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.job_queues_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE VIEW graphile_worker.jobs AS
 SELECT jobs.id,
    job_queues.queue_name,
    tasks.identifier AS task_identifier,
    jobs.priority,
    jobs.run_at,
    jobs.attempts,
    jobs.max_attempts,
    jobs.last_error,
    jobs.created_at,
    jobs.updated_at,
    jobs.key,
    jobs.locked_at,
    jobs.locked_by,
    jobs.revision,
    jobs.flags
   FROM ((graphile_worker._private_jobs jobs
     JOIN graphile_worker._private_tasks tasks ON ((tasks.id = jobs.task_id)))
     LEFT JOIN graphile_worker._private_job_queues job_queues ON ((job_queues.id = jobs.job_queue_id)));


ALTER TABLE graphile_worker._private_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.jobs_id_seq1
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE graphile_worker.migrations (
    id integer NOT NULL,
    ts timestamp with time zone DEFAULT now() NOT NULL,
    breaking boolean DEFAULT false NOT NULL
);


ALTER TABLE graphile_worker._private_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.ai_runs (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    episode_id uuid NOT NULL,
    task text NOT NULL,
    stage text NOT NULL,
    language text NOT NULL,
    progress double precision DEFAULT 0 NOT NULL,
    starts integer DEFAULT 0 NOT NULL,
    reason_code text,
    digest jsonb,
    notes text
);


CREATE TABLE public.announcements (
    episode_id uuid NOT NULL,
    last_subscriber uuid DEFAULT '00000000-0000-0000-0000-000000000000'::uuid NOT NULL
);


CREATE TABLE public.arrangements (
    episode_id uuid NOT NULL,
    revision integer NOT NULL,
    segments jsonb NOT NULL
);


CREATE TABLE public.blocks (
    user_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL
);


CREATE TABLE public.catalog_version (
    changed_by xid8 NOT NULL
);


CREATE TABLE public.clips (
    pack text NOT NULL,
    id text NOT NULL,
    "position" integer NOT NULL,
    media_id uuid NOT NULL,
    details jsonb NOT NULL
);


CREATE TABLE public.comments (
    id uuid NOT NULL,
    "position" bigint NOT NULL,
    user_id uuid NOT NULL,
    episode_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted boolean DEFAULT false NOT NULL
);


ALTER TABLE public.comments ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.comments_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.devices (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    token text NOT NULL,
    platform text NOT NULL,
    session_hash text NOT NULL,
    CONSTRAINT devices_platform_check CHECK ((platform = ANY (ARRAY['ios'::text, 'android'::text])))
);


CREATE TABLE public.distributions (
    id uuid NOT NULL,
    podcast_id uuid NOT NULL,
    platform text NOT NULL,
    status text DEFAULT 'not_submitted'::text NOT NULL,
    submitted_by text,
    delivery text,
    listing_url text,
    reason text,
    checked_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT distributions_check CHECK (((listing_url IS NULL) OR (status = 'live'::text))),
    CONSTRAINT distributions_check1 CHECK (((status <> 'submitted'::text) OR (submitted_by IS NOT NULL))),
    CONSTRAINT distributions_delivery_check CHECK ((delivery = ANY (ARRAY['sending'::text, 'failed'::text]))),
    CONSTRAINT distributions_status_check CHECK ((status = ANY (ARRAY['not_submitted'::text, 'submitted'::text, 'live'::text, 'rejected'::text]))),
    CONSTRAINT distributions_submitted_by_check CHECK ((submitted_by = ANY (ARRAY['api'::text, 'catalog'::text, 'form'::text])))
);


CREATE TABLE public.episode_entries (
    id uuid NOT NULL,
    prominence bigint NOT NULL,
    listed boolean NOT NULL,
    title_key text NOT NULL COLLATE pg_catalog."C",
    title tsvector NOT NULL,
    words tsvector NOT NULL
)
WITH (toast_tuple_target='8160');


CREATE TABLE public.episode_media (
    episode_id uuid NOT NULL,
    media_id uuid NOT NULL,
    removed_at timestamp with time zone
);


CREATE TABLE public.episode_takedowns (
    episode_id uuid NOT NULL
);


CREATE TABLE public.episodes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    podcast_id uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    show_notes text DEFAULT ''::text NOT NULL,
    duration_sec integer DEFAULT 0 NOT NULL,
    status text DEFAULT 'draft'::text NOT NULL,
    scheduled_at timestamp with time zone,
    published_at timestamp with time zone,
    transcript_id uuid,
    love_count integer DEFAULT 0 NOT NULL,
    comment_count integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    deleted_at timestamp with time zone,
    audio_id uuid,
    audio_bytes bigint DEFAULT 0 NOT NULL,
    chapters jsonb DEFAULT '[]'::jsonb NOT NULL,
    CONSTRAINT episodes_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'scheduled'::text, 'published'::text, 'failed'::text])))
);


CREATE TABLE public.identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL,
    refresh_token text
);


CREATE TABLE public.invited_listeners (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    podcast_id uuid NOT NULL,
    email text NOT NULL,
    token text NOT NULL,
    invited_at timestamp with time zone NOT NULL
);


CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);


CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);


CREATE TABLE public.loves (
    user_id uuid NOT NULL,
    episode_id uuid NOT NULL
);


CREATE TABLE public.media (
    id uuid NOT NULL,
    kind text NOT NULL,
    owner_id uuid,
    status text NOT NULL,
    reason text,
    reason_code text,
    bytes bigint NOT NULL,
    content_type text DEFAULT 'application/octet-stream'::text NOT NULL,
    extension text DEFAULT 'bin'::text NOT NULL,
    duration_ms integer DEFAULT 0 NOT NULL,
    lufs double precision,
    peak_db double precision DEFAULT 0 NOT NULL,
    levels text DEFAULT ''::text NOT NULL,
    peaks text DEFAULT ''::text NOT NULL,
    waveform text DEFAULT ''::text NOT NULL,
    loop_points jsonb,
    bar_ms double precision,
    needs_preview boolean DEFAULT false NOT NULL,
    preview_bytes bigint,
    cleaned_id uuid,
    whole_id uuid,
    part_number integer,
    permanent boolean DEFAULT false NOT NULL,
    unused_since timestamp with time zone DEFAULT now(),
    chapters jsonb,
    CONSTRAINT media_status_check CHECK ((status = ANY (ARRAY['uploading'::text, 'processing'::text, 'ready'::text, 'rejected'::text])))
);


CREATE TABLE public.merge_runs (
    episode_id uuid NOT NULL,
    id uuid NOT NULL,
    revision integer NOT NULL,
    fingerprint text NOT NULL,
    segments jsonb NOT NULL,
    starts integer DEFAULT 0 NOT NULL,
    progress double precision DEFAULT 0 NOT NULL,
    failed boolean DEFAULT false NOT NULL
);


CREATE TABLE public.merges (
    episode_id uuid NOT NULL,
    media_id uuid NOT NULL,
    revision integer NOT NULL,
    fingerprint text NOT NULL
);


CREATE TABLE public.messages (
    id uuid NOT NULL,
    "position" bigint NOT NULL,
    thread_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    text text NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    read boolean DEFAULT false NOT NULL
);


ALTER TABLE public.messages ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.messages_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.open_plays (
    listener text NOT NULL,
    play_id uuid DEFAULT gen_random_uuid() NOT NULL,
    started_at timestamp with time zone NOT NULL,
    sent int8multirange NOT NULL
);


CREATE TABLE public.packs (
    name text NOT NULL,
    rank integer NOT NULL,
    digest text NOT NULL
);


CREATE TABLE public.play_days (
    podcast_id uuid NOT NULL,
    subject_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    streams integer NOT NULL,
    listens integer NOT NULL,
    facet text NOT NULL,
    name text NOT NULL
);


CREATE TABLE public.play_quarters (
    podcast_id uuid NOT NULL,
    subject_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    streams integer NOT NULL,
    listens integer NOT NULL
);


CREATE TABLE public.play_tally (
    refreshed_at timestamp with time zone
);


CREATE TABLE public.player_colors (
    podcast_id uuid NOT NULL,
    background text NOT NULL,
    accent text NOT NULL
);


CREATE TABLE public.playlist_items (
    playlist_id uuid NOT NULL,
    episode_id uuid NOT NULL,
    "position" integer NOT NULL
);


CREATE TABLE public.playlists (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL
);


CREATE TABLE public.plays (
    id uuid NOT NULL,
    podcast_id uuid NOT NULL,
    episode_id uuid NOT NULL,
    listened_at timestamp with time zone NOT NULL,
    seconds_played integer NOT NULL,
    streams smallint DEFAULT 0 NOT NULL,
    listens smallint DEFAULT 0 NOT NULL,
    country text NOT NULL,
    device text NOT NULL,
    os text NOT NULL,
    platform text NOT NULL
);


CREATE TABLE public.podcasts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    category text NOT NULL,
    language text NOT NULL,
    explicit boolean DEFAULT false NOT NULL,
    visibility text DEFAULT 'public'::text NOT NULL,
    website_url text,
    tracking_prefix text,
    microsite_enabled boolean DEFAULT true NOT NULL,
    theme_piece text,
    feed_guid uuid DEFAULT gen_random_uuid() NOT NULL,
    feed_token text DEFAULT replace((gen_random_uuid())::text, '-'::text, ''::text) NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    deleted_at timestamp with time zone,
    cover_id uuid,
    feed_version integer DEFAULT 0 NOT NULL,
    email_in_feed_until timestamp with time zone,
    weekly_listens integer DEFAULT 0 NOT NULL,
    episode_count integer DEFAULT 0 NOT NULL,
    last_episode_id uuid,
    last_published_at timestamp with time zone,
    CONSTRAINT podcasts_visibility_check CHECK ((visibility = ANY (ARRAY['public'::text, 'private'::text])))
);


CREATE TABLE public.pro_grants (
    user_id uuid NOT NULL,
    expires_at timestamp with time zone
);


CREATE TABLE public.purchases (
    store text NOT NULL,
    id text NOT NULL,
    user_id uuid NOT NULL,
    state text NOT NULL,
    active_until timestamp with time zone,
    checked_at timestamp with time zone NOT NULL,
    CONSTRAINT purchases_state_check CHECK ((state = ANY (ARRAY['renewing'::text, 'ending'::text, 'grace'::text, 'on_hold'::text, 'paused'::text, 'pending'::text, 'ended'::text]))),
    CONSTRAINT purchases_store_check CHECK ((store = ANY (ARRAY['apple'::text, 'google'::text])))
);


CREATE UNLOGGED TABLE public.rate_limits (
    key text NOT NULL,
    count integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);


CREATE TABLE public.removed_takes (
    episode_id uuid NOT NULL,
    segment_id uuid NOT NULL,
    segment jsonb NOT NULL,
    layers jsonb NOT NULL,
    removed_at timestamp with time zone NOT NULL
);


CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    subject_id uuid NOT NULL,
    reporter_id uuid,
    author_id uuid NOT NULL,
    reason text NOT NULL,
    excerpt text NOT NULL,
    created_at timestamp with time zone NOT NULL
);


CREATE TABLE public.saved_sounds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    media_id uuid NOT NULL,
    name text NOT NULL,
    kind text NOT NULL,
    trim_start_ms integer NOT NULL,
    trim_end_ms integer NOT NULL,
    cuts jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT saved_sounds_kind_check CHECK ((kind = ANY (ARRAY['music'::text, 'sfx'::text])))
);


CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);


CREATE TABLE public.show_entries (
    id uuid NOT NULL,
    prominence bigint NOT NULL,
    listed boolean NOT NULL,
    title_key text NOT NULL COLLATE pg_catalog."C",
    title tsvector NOT NULL,
    words tsvector NOT NULL
)
WITH (toast_tuple_target='8160');


CREATE TABLE public.show_links (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    podcast_id uuid NOT NULL,
    url text NOT NULL,
    created_at timestamp with time zone NOT NULL
);


CREATE TABLE public.sign_in_attempts (
    state_hash text NOT NULL,
    challenge text NOT NULL,
    return_to text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);


CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);


CREATE TABLE public.sign_in_grants (
    grant_hash text NOT NULL,
    issuer text NOT NULL,
    subject text NOT NULL,
    verified_email text,
    refresh_token text,
    expires_at timestamp with time zone NOT NULL
);


CREATE TABLE public.subscriptions (
    user_id uuid NOT NULL,
    podcast_id uuid NOT NULL,
    notify boolean DEFAULT true NOT NULL,
    created_at timestamp with time zone NOT NULL
);


CREATE TABLE public.team_members (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    podcast_id uuid NOT NULL,
    user_id uuid,
    invited_email text NOT NULL,
    role text NOT NULL,
    invited_at timestamp with time zone NOT NULL,
    CONSTRAINT team_members_role_check CHECK ((role = ANY (ARRAY['editor'::text, 'viewer'::text])))
);


CREATE TABLE public.threads (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    listener_id uuid NOT NULL,
    creator_id uuid NOT NULL,
    podcast_id uuid NOT NULL,
    last_sent_at timestamp with time zone
);


CREATE TABLE public.transcriptions (
    episode_id uuid NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    audio_id uuid NOT NULL,
    language text NOT NULL,
    lines jsonb DEFAULT '[]'::jsonb NOT NULL,
    heard_ms integer DEFAULT 0 NOT NULL,
    starts integer DEFAULT 0 NOT NULL
);


CREATE TABLE public.transcripts (
    id uuid NOT NULL,
    episode_id uuid NOT NULL,
    audio_id uuid NOT NULL,
    language text NOT NULL,
    lines jsonb NOT NULL,
    saved boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);


CREATE UNLOGGED TABLE public.upload_locks (
    media_id uuid NOT NULL,
    holder uuid NOT NULL,
    wanted boolean NOT NULL,
    expires_at timestamp with time zone NOT NULL
);


CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    display_name text DEFAULT ''::text NOT NULL,
    plan text DEFAULT 'free'::text NOT NULL,
    pro_expires_at timestamp with time zone,
    theme text DEFAULT 'system'::text NOT NULL,
    locale text DEFAULT 'en'::text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    CONSTRAINT users_plan_check CHECK ((plan = ANY (ARRAY['free'::text, 'pro'::text]))),
    CONSTRAINT users_theme_check CHECK ((theme = ANY (ARRAY['light'::text, 'dark'::text, 'system'::text])))
);


CREATE TABLE public.waiting_pushes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    episode_id uuid NOT NULL,
    device_id uuid NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    due_at timestamp with time zone NOT NULL
);


CREATE TABLE public.workers (
    id text NOT NULL,
    seen_at timestamp with time zone DEFAULT now() NOT NULL
);


INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (1, NULL, 1, '{"id":"377b5b7e-2132-4008-af86-e43244397965"}', 0, '2027-01-08 18:20:58.89+00', 0, 25, NULL, '2027-01-08 18:19:58.842347+00', '2027-01-08 18:19:58.891296+00', 'recoverUpload:377b5b7e-2132-4008-af86-e43244397965', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (5, NULL, 1, '{"id":"2c78ae73-753c-4206-b820-76075f1eabb1"}', 0, '2027-01-08 18:20:59.081+00', 0, 25, NULL, '2027-01-08 18:19:59.058924+00', '2027-01-08 18:19:59.08203+00', 'recoverUpload:2c78ae73-753c-4206-b820-76075f1eabb1', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (8, NULL, 21, '{}', -2, '2027-01-09 18:19:59.865+00', 0, 10, NULL, '2027-01-08 18:19:59.875717+00', '2027-01-08 18:19:59.875717+00', 'publishDueEpisodes:e7385cc8-781f-41c2-bcf7-45a351318b96', NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (11, NULL, 1, '{"id":"795d7576-59a0-43dc-bb06-917db0b68028"}', 0, '2027-01-08 18:21:00.152+00', 0, 25, NULL, '2027-01-08 18:20:00.138252+00', '2027-01-08 18:20:00.153019+00', 'recoverUpload:795d7576-59a0-43dc-bb06-917db0b68028', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (14, NULL, 17, '{"id":"f63a72ff-214d-4e7c-9acb-181a8132427c"}', 0, '2027-01-08 18:20:02.600045+00', 0, 10, NULL, '2027-01-08 18:20:02.600045+00', '2027-01-08 18:20:02.600045+00', NULL, NULL, NULL, 0, NULL, DEFAULT);


INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (1, 'recoverUpload');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (3, 'takeInUpload');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (4, 'mailTeamInvitation');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (8, 'forgetExpired');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (9, 'purgeDeletedEpisodes');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (11, 'takeInLargeUpload');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (13, 'makePreview');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (14, 'cleanUpMedia');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (15, 'cleanTake');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (16, 'cleanLongTake');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (17, 'mergeEpisode');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (18, 'mergeLongEpisode');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (19, 'transcribePiece');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (20, 'writeNotesPiece');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (21, 'publishDueEpisodes');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (22, 'continueAnnouncement');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (23, 'sendPushes');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (24, 'purgeDeletedPodcasts');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (25, 'checkPurchase');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (26, 'checkDuePurchases');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (27, 'tallyPlays');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (28, 'mailListenerInvitation');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (30, 'mailPublishingFailure');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (31, 'mailTakedown');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (32, 'submitToPodcastIndex');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (33, 'findListings');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (34, 'reindexSearch');
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (35, 'revokeSignIn');


INSERT INTO graphile_worker.migrations VALUES (1, '2027-01-08 18:19:51.488442+00', true);
INSERT INTO graphile_worker.migrations VALUES (2, '2027-01-08 18:19:51.508351+00', false);
INSERT INTO graphile_worker.migrations VALUES (3, '2027-01-08 18:19:51.517151+00', true);
INSERT INTO graphile_worker.migrations VALUES (4, '2027-01-08 18:19:51.52269+00', false);
INSERT INTO graphile_worker.migrations VALUES (5, '2027-01-08 18:19:51.526519+00', false);
INSERT INTO graphile_worker.migrations VALUES (6, '2027-01-08 18:19:51.53166+00', false);
INSERT INTO graphile_worker.migrations VALUES (7, '2027-01-08 18:19:51.537983+00', false);
INSERT INTO graphile_worker.migrations VALUES (8, '2027-01-08 18:19:51.542765+00', false);
INSERT INTO graphile_worker.migrations VALUES (9, '2027-01-08 18:19:51.548841+00', false);
INSERT INTO graphile_worker.migrations VALUES (10, '2027-01-08 18:19:51.551635+00', false);
INSERT INTO graphile_worker.migrations VALUES (11, '2027-01-08 18:19:51.553581+00', true);
INSERT INTO graphile_worker.migrations VALUES (12, '2027-01-08 18:19:51.601421+00', false);
INSERT INTO graphile_worker.migrations VALUES (13, '2027-01-08 18:19:51.60486+00', true);
INSERT INTO graphile_worker.migrations VALUES (14, '2027-01-08 18:19:51.608944+00', true);
INSERT INTO graphile_worker.migrations VALUES (15, '2027-01-08 18:19:51.61217+00', false);
INSERT INTO graphile_worker.migrations VALUES (16, '2027-01-08 18:19:51.614746+00', true);
INSERT INTO graphile_worker.migrations VALUES (17, '2027-01-08 18:19:51.620585+00', false);
INSERT INTO graphile_worker.migrations VALUES (18, '2027-01-08 18:19:51.624662+00', false);
INSERT INTO graphile_worker.migrations VALUES (19, '2027-01-08 18:19:51.628455+00', true);


INSERT INTO public.ai_runs VALUES ('173d60db-6a2d-46b0-a5e1-4fe727f95059', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', 'shownotes', 'done', 'en', 0, 0, NULL, NULL, 'A lamp goes out.');


INSERT INTO public.arrangements VALUES ('c78d5d6a-2833-47bb-bcd0-34328436c44d', 1, '[{"id": "968ad858-6891-4669-8bd6-c1f83ab83b4e", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:968ad858-6891-4669-8bd6-c1f83ab83b4e", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('e7385cc8-781f-41c2-bcf7-45a351318b96', 1, '[{"id": "918513ba-a497-47d6-a755-70ed4cfdd5f7", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:918513ba-a497-47d6-a755-70ed4cfdd5f7", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('b5696a0c-d644-4fad-a01d-6f297ca1ef47', 1, '[{"id": "635d97dc-9996-4bd7-aad5-28b330af18ef", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:635d97dc-9996-4bd7-aad5-28b330af18ef", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('e3e819c1-bcfd-4fc3-807d-e99ba897f716', 2, '[]');
INSERT INTO public.arrangements VALUES ('c5eabe76-e90f-4786-89f1-d7d28d0175a8', 1, '[{"id": "77f48d20-bd79-436a-b1a2-546aa840b75d", "cuts": [{"endMs": 1000, "startMs": 500}], "kind": "recording", "name": "Opening", "marks": [40], "order": 0, "volume": 1, "fadeInMs": 100, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 3000, "trimStartMs": 0}, {"id": "181dbba2-a342-4614-8b0c-4730b39e3f90", "kind": "sfx", "order": 0, "under": {"atMs": 1200, "segmentId": "77f48d20-bd79-436a-b1a2-546aa840b75d"}, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 1000, "trimStartMs": 0}, {"id": "374b79d0-c7bd-4488-aa32-0fb093c636c1", "bed": {"segmentIds": "all"}, "kind": "music", "order": 0, "volume": 0.5, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 3000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('ba1a3347-5fd5-4f81-82cf-2bf8e9274d15', 1, '[{"id": "af4358e6-4eca-4095-97ab-40aa67b25b13", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:af4358e6-4eca-4095-97ab-40aa67b25b13", "trimEndMs": 2000, "trimStartMs": 0}]');


INSERT INTO public.blocks VALUES ('a79bd30a-20a6-4143-9aa0-5e3783b43d77', '91699df1-6400-4399-b6ba-c38f356e7a28', '2027-01-08 18:20:01.651+00');


INSERT INTO public.catalog_version VALUES ('0');


INSERT INTO public.clips VALUES ('house', 'bell', 0, '85acf431-8967-5903-ac76-803478ada824', '{"id": "bell", "kind": "sfx", "loop": false, "name": "bell", "tags": [], "licence": "CC0", "category": "everyday"}');


INSERT INTO public.comments OVERRIDING SYSTEM VALUE VALUES ('133866a4-ec92-47d5-93fe-ae12b2d42844', 1, '30e99cf6-56b3-4b2c-9b87-a8af510b6526', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', 'Lovely 🌊', '2027-01-08 18:20:01.546+00', false);


INSERT INTO public.devices VALUES ('7bb79a90-fe55-4b95-9c60-e264abc7624e', '4a7ac1eb-a804-4ff0-aca9-20fe74b97e86', 'android', 'VpULeIYdX9N88jvoMPWwsd325CIttZF3yY8iU6Q8L30');


INSERT INTO public.distributions VALUES ('78ceebcf-9547-5a9a-8095-38e1b0f4fc08', '97328662-9450-4f17-93ff-74bbc65b2496', 'spotify', 'submitted', 'form', NULL, NULL, NULL, NULL, '2027-01-08 18:20:01.706+00');


INSERT INTO public.episode_entries VALUES ('c78d5d6a-2833-47bb-bcd0-34328436c44d', 1799432399812, true, 'thelighthouse', '''lighthouse'':2A ''the'':1A', '''chips'':6 ''fish'':5 ''lighthouse'':4A ''night'':1C ''tales'':2C ''the'':3A');
INSERT INTO public.episode_entries VALUES ('b5696a0c-d644-4fad-a01d-6f297ca1ef47', 1799432399958, false, 'thelighthouse', '''lighthouse'':2A ''the'':1A', '''lighthouse'':4A ''night'':1C ''tales'':2C ''the'':3A');


INSERT INTO public.episode_media VALUES ('e3e819c1-bcfd-4fc3-807d-e99ba897f716', '2c78ae73-753c-4206-b820-76075f1eabb1', '2027-01-08 18:20:00.083+00');
INSERT INTO public.episode_media VALUES ('c5eabe76-e90f-4786-89f1-d7d28d0175a8', '2c78ae73-753c-4206-b820-76075f1eabb1', NULL);


INSERT INTO public.episode_takedowns VALUES ('ba1a3347-5fd5-4f81-82cf-2bf8e9274d15');


INSERT INTO public.episodes VALUES ('e7385cc8-781f-41c2-bcf7-45a351318b96', '97328662-9450-4f17-93ff-74bbc65b2496', 'The Lighthouse', '', '', 2, 'scheduled', '2027-01-09 18:19:59.865+00', NULL, NULL, 0, 0, '2027-01-08 18:19:59.843+00', '2027-01-08 18:19:59.883+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('b5696a0c-d644-4fad-a01d-6f297ca1ef47', 'd7ee273c-24ff-462f-96ca-5ed10d55416c', 'The Lighthouse', '', '', 2, 'published', NULL, '2027-01-08 18:19:59.958+00', NULL, 0, 0, '2027-01-08 18:19:59.932+00', '2027-01-08 18:19:59.962+00', NULL, '635d97dc-9996-4bd7-aad5-28b330af18ef', 34271, '[]');
INSERT INTO public.episodes VALUES ('e3e819c1-bcfd-4fc3-807d-e99ba897f716', '97328662-9450-4f17-93ff-74bbc65b2496', 'The Lighthouse', '', '', 0, 'draft', NULL, NULL, NULL, 0, 0, '2027-01-08 18:20:00.036+00', '2027-01-08 18:20:00.08+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('c5eabe76-e90f-4786-89f1-d7d28d0175a8', '97328662-9450-4f17-93ff-74bbc65b2496', 'अगली कड़ी', '', '', 0, 'draft', NULL, NULL, NULL, 0, 0, '2027-01-08 18:20:00.025+00', '2027-01-08 18:20:00.109+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('c78d5d6a-2833-47bb-bcd0-34328436c44d', '97328662-9450-4f17-93ff-74bbc65b2496', 'The Lighthouse', 'Fish & <chips>', '', 2, 'published', NULL, '2027-01-08 18:19:59.812+00', 'fabc620e-0604-488c-8cf1-80759fdbe195', 1, 1, '2027-01-08 18:19:59.754+00', '2027-01-08 18:19:59.904+00', NULL, '968ad858-6891-4669-8bd6-c1f83ab83b4e', 34271, '[{"endMs": 2000, "title": "Opening", "startMs": 0}]');
INSERT INTO public.episodes VALUES ('ba1a3347-5fd5-4f81-82cf-2bf8e9274d15', '97328662-9450-4f17-93ff-74bbc65b2496', 'The Lighthouse', '', '', 2, 'draft', NULL, '2027-01-08 18:20:01.809+00', NULL, 0, 0, '2027-01-08 18:20:01.775+00', '2027-01-08 18:20:01.83+00', '2027-01-08 18:20:01.83+00', NULL, 34271, '[]');


INSERT INTO public.identities VALUES ('https://example.org', '1', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', NULL);


INSERT INTO public.invited_listeners VALUES ('750f29d8-695a-4b27-b07a-53b449e3e409', 'd7ee273c-24ff-462f-96ca-5ed10d55416c', 'member@example.com', 'AiThyWcR15sOx2HA9dtFKWzDUrQHK2ykCab6XQhykik', '2027-01-08 18:19:59.981+00');


INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-08T18:19:51.718Z');
INSERT INTO public.kysely_migration VALUES ('002-podcasts', '2027-01-08T18:19:51.738Z');
INSERT INTO public.kysely_migration VALUES ('003-operations', '2027-01-08T18:19:51.756Z');
INSERT INTO public.kysely_migration VALUES ('010-media', '2027-01-08T18:19:51.776Z');
INSERT INTO public.kysely_migration VALUES ('011-arrangements', '2027-01-08T18:19:51.797Z');
INSERT INTO public.kysely_migration VALUES ('012-library', '2027-01-08T18:19:51.819Z');
INSERT INTO public.kysely_migration VALUES ('020-merges', '2027-01-08T18:19:51.836Z');
INSERT INTO public.kysely_migration VALUES ('030-hosting', '2027-01-08T18:19:51.862Z');
INSERT INTO public.kysely_migration VALUES ('040-catalog', '2027-01-08T18:19:51.884Z');
INSERT INTO public.kysely_migration VALUES ('041-search', '2027-01-08T18:19:51.908Z');
INSERT INTO public.kysely_migration VALUES ('050-playlists', '2027-01-08T18:19:51.921Z');
INSERT INTO public.kysely_migration VALUES ('060-distribution', '2027-01-08T18:19:51.945Z');
INSERT INTO public.kysely_migration VALUES ('070-social', '2027-01-08T18:19:52.002Z');
INSERT INTO public.kysely_migration VALUES ('080-plays', '2027-01-08T18:19:52.026Z');
INSERT INTO public.kysely_migration VALUES ('081-teams', '2027-01-08T18:19:52.038Z');
INSERT INTO public.kysely_migration VALUES ('090-push', '2027-01-08T18:19:52.060Z');
INSERT INTO public.kysely_migration VALUES ('091-social-sign-in', '2027-01-08T18:19:52.077Z');
INSERT INTO public.kysely_migration VALUES ('100-purchases', '2027-01-08T18:19:52.088Z');
INSERT INTO public.kysely_migration VALUES ('110-transcripts', '2027-01-08T18:19:52.112Z');
INSERT INTO public.kysely_migration VALUES ('120-catalog-version', '2027-01-08T18:19:52.118Z');
INSERT INTO public.kysely_migration VALUES ('121-compound-words', '2027-01-08T18:19:52.120Z');


INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);


INSERT INTO public.loves VALUES ('30e99cf6-56b3-4b2c-9b87-a8af510b6526', 'c78d5d6a-2833-47bb-bcd0-34328436c44d');


INSERT INTO public.media VALUES ('377b5b7e-2132-4008-af86-e43244397965', 'cover', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'ready', NULL, NULL, 1981, 'image/jpeg', 'jpg', 0, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:19:58.888+00', NULL);
INSERT INTO public.media VALUES ('2c78ae73-753c-4206-b820-76075f1eabb1', 'audio', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'ready', NULL, NULL, 48044, 'audio/wav', 'wav', 3000, -12.92705820898903, -11.207618082845126, 'wsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLC', '/+Li4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi', '/+Li4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:19:59.079+00', NULL);
INSERT INTO public.media VALUES ('968ad858-6891-4669-8bd6-c1f83ab83b4e', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:19:59.787047+00', '[{"endMs": 2000, "title": "Opening", "startMs": 0}]');
INSERT INTO public.media VALUES ('918513ba-a497-47d6-a755-70ed4cfdd5f7', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:19:59.858629+00', '[]');
INSERT INTO public.media VALUES ('635d97dc-9996-4bd7-aad5-28b330af18ef', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:19:59.942894+00', '[]');
INSERT INTO public.media VALUES ('795d7576-59a0-43dc-bb06-917db0b68028', 'audio', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'uploading', NULL, NULL, 48044, 'application/octet-stream', 'bin', 0, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:20:00.15+00', NULL);
INSERT INTO public.media VALUES ('af4358e6-4eca-4095-97ab-40aa67b25b13', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:20:01.788846+00', '[]');
INSERT INTO public.media VALUES ('85acf431-8967-5903-ac76-803478ada824', 'clip', NULL, 'ready', NULL, NULL, 48044, 'audio/wav', 'wav', 3000, -12.926993614688861, -12.231128716492623, 'wsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLC', '////////////////////////////////////////////////////////////////////////////////', '////////////////////////////////////////////////////////////////', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 18:20:02.187+00', NULL);


INSERT INTO public.merge_runs VALUES ('c5eabe76-e90f-4786-89f1-d7d28d0175a8', 'f63a72ff-214d-4e7c-9acb-181a8132427c', 1, '7e34a57ea5e8fd7dceb3aaada9b3fdd84097dea739bec77d9e8dc55dac98f846', '[{"id": "77f48d20-bd79-436a-b1a2-546aa840b75d", "cuts": [{"endMs": 1000, "startMs": 500}], "kind": "recording", "name": "Opening", "marks": [40], "order": 0, "volume": 1, "fadeInMs": 100, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 3000, "trimStartMs": 0}, {"id": "181dbba2-a342-4614-8b0c-4730b39e3f90", "kind": "sfx", "order": 0, "under": {"atMs": 1200, "segmentId": "77f48d20-bd79-436a-b1a2-546aa840b75d"}, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 1000, "trimStartMs": 0}, {"id": "374b79d0-c7bd-4488-aa32-0fb093c636c1", "bed": {"segmentIds": "all"}, "kind": "music", "order": 0, "volume": 0.5, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 3000, "trimStartMs": 0}]', 0, 0, false);


INSERT INTO public.merges VALUES ('c78d5d6a-2833-47bb-bcd0-34328436c44d', '968ad858-6891-4669-8bd6-c1f83ab83b4e', 1, '968ad858-6891-4669-8bd6-c1f83ab83b4e');
INSERT INTO public.merges VALUES ('e7385cc8-781f-41c2-bcf7-45a351318b96', '918513ba-a497-47d6-a755-70ed4cfdd5f7', 1, '918513ba-a497-47d6-a755-70ed4cfdd5f7');
INSERT INTO public.merges VALUES ('b5696a0c-d644-4fad-a01d-6f297ca1ef47', '635d97dc-9996-4bd7-aad5-28b330af18ef', 1, '635d97dc-9996-4bd7-aad5-28b330af18ef');
INSERT INTO public.merges VALUES ('ba1a3347-5fd5-4f81-82cf-2bf8e9274d15', 'af4358e6-4eca-4095-97ab-40aa67b25b13', 1, 'af4358e6-4eca-4095-97ab-40aa67b25b13');


INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('5e597e15-d14c-4184-8366-90fb9e55c3b0', 1, 'b2b9b3d4-b92f-41e6-8f6e-17fccbb0c30e', '30e99cf6-56b3-4b2c-9b87-a8af510b6526', 'When''s the next one?', '2027-01-08 18:20:01.623+00', false);


INSERT INTO public.packs VALUES ('house', 2, 'cf0d68c6729b0957026484909c35f55acd83dcc0efc08c6d0cbe91698e35aac0');


INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 00:00:00+00', 1, 0, 'country', 'unknown');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 00:00:00+00', 1, 0, 'device', 'unknown');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 00:00:00+00', 1, 0, 'episode', 'c78d5d6a-2833-47bb-bcd0-34328436c44d');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 00:00:00+00', 1, 0, 'os', 'unknown');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 00:00:00+00', 1, 0, 'platform', 'Mynah');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 00:00:00+00', 1, 0, 'country', 'unknown');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 00:00:00+00', 1, 0, 'device', 'unknown');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 00:00:00+00', 1, 0, 'episode', 'c78d5d6a-2833-47bb-bcd0-34328436c44d');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 00:00:00+00', 1, 0, 'os', 'unknown');
INSERT INTO public.play_days VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 00:00:00+00', 1, 0, 'platform', 'Mynah');


INSERT INTO public.play_quarters VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 18:15:00+00', 1, 0);
INSERT INTO public.play_quarters VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 18:15:00+00', 1, 0);


INSERT INTO public.play_tally VALUES ('2027-01-08 18:20:02.195+00');


INSERT INTO public.player_colors VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', '#000000', '#ffffff');


INSERT INTO public.playlist_items VALUES ('5a4106e0-5fbd-434e-9473-af5326d28d64', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', 0);


INSERT INTO public.playlists VALUES ('5a4106e0-5fbd-434e-9473-af5326d28d64', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'For the train', '2027-01-08 18:20:01.664+00');


INSERT INTO public.plays VALUES ('a3509185-e6a6-42d4-bd73-158b920d3775', '97328662-9450-4f17-93ff-74bbc65b2496', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 18:20:00.219+00', 2, 1, 0, 'unknown', 'unknown', 'unknown', 'Mynah');


INSERT INTO public.podcasts VALUES ('de0e2935-0af2-41a1-a23c-c2ca9815039e', 'fec027a0-a497-46eb-8a55-7f4b9ec6dca7', 'Night Tales', '', 'Fiction', 'en', false, 'public', NULL, NULL, true, NULL, 'c0fca406-f3c8-5aeb-bfc7-c3f59199ffb6', '06cf031f89e24b3e99834f5acbd35543', '2027-01-08 18:19:58.95+00', '2027-01-08 18:19:58.95+00', NULL, NULL, 0, NULL, 0, 0, NULL, NULL);
INSERT INTO public.podcasts VALUES ('d7ee273c-24ff-462f-96ca-5ed10d55416c', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'Night Tales', '', 'Fiction', 'en', false, 'private', NULL, NULL, true, NULL, '5a2247c1-418f-5298-9cd5-067f62965b21', 'e25d91821e964052b0e435da5f4a11e1', '2027-01-08 18:19:59.917+00', '2027-01-08 18:19:59.917+00', NULL, NULL, 1, NULL, 0, 1, 'b5696a0c-d644-4fad-a01d-6f297ca1ef47', '2027-01-08 18:19:59.958+00');
INSERT INTO public.podcasts VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'Night Tales', '', 'Fiction', 'en', false, 'public', NULL, NULL, true, NULL, '55543c71-19b8-5d40-bd9e-7122705e4005', '4c607f12943743ea8555f607bfe77ca6', '2027-01-08 18:19:59.698+00', '2027-01-08 18:19:59.731+00', NULL, '377b5b7e-2132-4008-af86-e43244397965', 4, NULL, 0, 1, 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '2027-01-08 18:19:59.812+00');


INSERT INTO public.pro_grants VALUES ('a79bd30a-20a6-4143-9aa0-5e3783b43d77', NULL);
INSERT INTO public.pro_grants VALUES ('fec027a0-a497-46eb-8a55-7f4b9ec6dca7', NULL);


INSERT INTO public.purchases VALUES ('apple', '1', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'renewing', '2027-02-07 18:20:01.762+00', '2027-01-08 18:20:01.762+00');


INSERT INTO public.rate_limits VALUES ('xnzFUVy_WlGR5uJ3sowLzZgQY95MKCR3TtHZmEoLh3g', 1, '2027-01-08 18:20:58.941+00');
INSERT INTO public.rate_limits VALUES ('JK5t8UNwwOj-VFN3XzuE64ZUzlyz-zdongndDzBKgbU', 1, '2027-01-09 18:19:58.994+00');
INSERT INTO public.rate_limits VALUES ('uRnX8RlNxnJok1beWz0V7106K_zBGQpbd-TwzNy-lyA', 1, '2027-01-09 18:19:59+00');
INSERT INTO public.rate_limits VALUES ('txjhihj2UmzTDRs2lynJMgkYVmsv5XA4Aitdt2nJ0VI', 1, '2027-01-09 18:19:59.978+00');
INSERT INTO public.rate_limits VALUES ('qCBPDFUkjwGFrb_afG9_6DDHQfVOcX6AVESXS9BrJZI', 2, '2027-01-09 18:19:59.974+00');
INSERT INTO public.rate_limits VALUES ('4yUinJfV4wRX7gDaXmTrYT6SEF6UeeAiDdE9xt3G0H0', 1, '2027-01-09 18:19:59.998+00');
INSERT INTO public.rate_limits VALUES ('uwTr38sc0S6cdZhbkR6Al_l7s7YKNs8Y23k6YTIF8Fo', 1, '2027-01-08 18:21:00.009+00');
INSERT INTO public.rate_limits VALUES ('qe5gMwuyQ4zXyj5VupucqUALJL6T6ZLlZLdYUqeBXg8', 3, '2027-01-08 19:19:58.804+00');
INSERT INTO public.rate_limits VALUES ('DQIlE8TGPVKa-xvUavLPzpHKJzrAmI5lk34JHOgpOUU', 96, '2027-01-09 18:19:58.835+00');
INSERT INTO public.rate_limits VALUES ('57ll1SUFZUko1Xry0BK__1cw1iy5NB0C8QhrPS9JLlg', 3, '2027-01-08 18:20:58.878+00');
INSERT INTO public.rate_limits VALUES ('NftR6Wp6kTOCH-x9EwnwtZW2KIxmHH3Sh-Q2FN6Vvfw', 1, '2027-01-08 18:21:00.187+00');
INSERT INTO public.rate_limits VALUES ('ZF-5pnd8v-rIDH50LepgHwnOrjXaLmX1VQnDuuKUV8c', 1, '2027-01-08 19:20:00.211+00');
INSERT INTO public.rate_limits VALUES ('nO2xZFtbbvCDcwlXZBEL8Dn7N9kHLq-r6bxZ2u39lLU', 4, '2027-01-08 18:21:00.179+00');
INSERT INTO public.rate_limits VALUES ('ixSJMDu1m4N5slUzP8HYVJMe1e3OGLj9k0fhYh3GITg', 1, '2027-01-08 19:20:01.539+00');
INSERT INTO public.rate_limits VALUES ('SeqULwsk8KR8Y0tX9c79SPpOQCyPjRMRagwDoe0moOY', 1, '2027-01-08 19:20:01.563+00');
INSERT INTO public.rate_limits VALUES ('kSFcBs-2while0_8m4TeDNDYfZXgkA_cLG60Fb6BXYo', 1, '2027-01-08 19:20:01.612+00');
INSERT INTO public.rate_limits VALUES ('glw9Ihg9Jv9h4I50GWLd53eDYYqtSbvb7F-FtF3zvwM', 1, '2027-01-08 19:20:01.634+00');
INSERT INTO public.rate_limits VALUES ('_s2dFOFlI8TXaHrRyHSxIjsaubp_KcxIglSMXYezmK8', 1, '2027-01-08 19:20:01.648+00');
INSERT INTO public.rate_limits VALUES ('i8QzV7TZhQOcbBoZX1MDZv1Oyd79vaVB7DckX1AYK3M', 25, '2027-01-08 18:20:58.749+00');
INSERT INTO public.rate_limits VALUES ('X6eiobN7pRlEbOrJMGs8eX5lzomzF3L_N_Yabn5DCwQ', 1, '2027-01-08 19:20:02.596+00');
INSERT INTO public.rate_limits VALUES ('y278aed8idPK-hz8Gn7K0zMo1z1taAo1QtpknZBypS4', 2, '2027-01-08 19:20:02.642+00');
INSERT INTO public.rate_limits VALUES ('sjejknPqVSD_aNMXwjdEpj8Lw8g7il5SxWuenYfJ2cc', 1, '2027-01-08 18:30:03.703+00');
INSERT INTO public.rate_limits VALUES ('JFOaJMo_tGpaRL-wtIYjwjmJV5JgxEtIo4VCQB_Ry0M', 1, '2027-01-08 18:21:04.383+00');


INSERT INTO public.removed_takes VALUES ('e3e819c1-bcfd-4fc3-807d-e99ba897f716', '5f011ddb-c752-487c-b846-ed9bb5238cd1', '{"id": "5f011ddb-c752-487c-b846-ed9bb5238cd1", "kind": "recording", "label": "Removed", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:2c78ae73-753c-4206-b820-76075f1eabb1", "trimEndMs": 3000, "trimStartMs": 0}', '[]', '2027-01-08 18:20:00.086+00');


INSERT INTO public.reports VALUES ('54dbe04c-4aaf-4d20-884d-9ca1db76f6bd', 'comment', '133866a4-ec92-47d5-93fe-ae12b2d42844', '91699df1-6400-4399-b6ba-c38f356e7a28', '30e99cf6-56b3-4b2c-9b87-a8af510b6526', 'spam', 'Lovely 🌊', '2027-01-08 18:20:01.641+00');


INSERT INTO public.saved_sounds VALUES ('71ce4642-69a8-4849-b3f2-b6d1b55bf457', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', '2c78ae73-753c-4206-b820-76075f1eabb1', 'My bell', 'sfx', 0, 3000, '[]', '2027-01-08 18:20:00.168+00');


INSERT INTO public.sessions VALUES ('AyDrm-n2kddAJkMEvdPcAPuhNjrCzFR9gD6pE5-BFKU', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', '2027-04-08 18:19:58.687+00');
INSERT INTO public.sessions VALUES ('MNqrmZiQv18R2i-EJMStm_WuPZSHFjeZis6qGlkJnk8', 'fec027a0-a497-46eb-8a55-7f4b9ec6dca7', '2027-04-08 18:19:58.927+00');
INSERT INTO public.sessions VALUES ('ldhCLfZNUo_Wpy4TB5np6amL2xS2fsp4RWS44qG7h_c', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', '2027-04-08 18:19:58.987+00');
INSERT INTO public.sessions VALUES ('7NrToghouxENdJyh69LAnUOfF_eKbxS2OKKGLqlgIuI', 'f1430b0d-a3dd-4870-8e77-14a033428591', '2027-04-08 18:19:59.99+00');
INSERT INTO public.sessions VALUES ('VpULeIYdX9N88jvoMPWwsd325CIttZF3yY8iU6Q8L30', '30e99cf6-56b3-4b2c-9b87-a8af510b6526', '2027-04-08 18:20:00.176+00');
INSERT INTO public.sessions VALUES ('sQeYovK9XfZgsXUVEpCGrsrHluJUJgJEwLxrHLLJ3Lc', '91699df1-6400-4399-b6ba-c38f356e7a28', '2027-04-08 18:20:00.184+00');


INSERT INTO public.show_entries VALUES ('de0e2935-0af2-41a1-a23c-c2ca9815039e', 0, true, 'nighttales', '''night'':1A ''tales'':2A', '''fiction'':3B ''night'':1A ''tales'':2A');
INSERT INTO public.show_entries VALUES ('97328662-9450-4f17-93ff-74bbc65b2496', 0, true, 'nighttales', '''night'':1A ''tales'':2A', '''fiction'':4B ''night'':1A ''tales'':2A ''கயல்விழி'':3B');
INSERT INTO public.show_entries VALUES ('d7ee273c-24ff-462f-96ca-5ed10d55416c', 0, false, 'nighttales', '''night'':1A ''tales'':2A', '''fiction'':4B ''night'':1A ''tales'':2A ''கயல்விழி'':3B');


INSERT INTO public.show_links VALUES ('ea3f12ba-683e-4f6b-85a1-a94922f15f40', '97328662-9450-4f17-93ff-74bbc65b2496', 'https://example.org/night-tales', '2027-01-08 18:20:01.751+00');


INSERT INTO public.subscriptions VALUES ('30e99cf6-56b3-4b2c-9b87-a8af510b6526', '97328662-9450-4f17-93ff-74bbc65b2496', true, '2027-01-08 18:20:00.197+00');


INSERT INTO public.team_members VALUES ('c09005a6-e851-42b8-bb87-5a59e1385312', 'de0e2935-0af2-41a1-a23c-c2ca9815039e', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'e15dcbe3@example.com', 'viewer', '2027-01-08 18:19:59.006+00');
INSERT INTO public.team_members VALUES ('28d65878-0d61-4e6f-8aa6-a1f5efe5926f', '97328662-9450-4f17-93ff-74bbc65b2496', 'f1430b0d-a3dd-4870-8e77-14a033428591', '1320d7ba@example.com', 'editor', '2027-01-08 18:20:00.001+00');


INSERT INTO public.threads VALUES ('b2b9b3d4-b92f-41e6-8f6e-17fccbb0c30e', '30e99cf6-56b3-4b2c-9b87-a8af510b6526', 'a79bd30a-20a6-4143-9aa0-5e3783b43d77', '97328662-9450-4f17-93ff-74bbc65b2496', '2027-01-08 18:20:01.623+00');


INSERT INTO public.transcripts VALUES ('fabc620e-0604-488c-8cf1-80759fdbe195', 'c78d5d6a-2833-47bb-bcd0-34328436c44d', '968ad858-6891-4669-8bd6-c1f83ab83b4e', 'en', '[{"text": "The lamp went out.", "endMs": 5000, "startMs": 0}]', true, '2027-01-08 18:19:59.89+00');


INSERT INTO public.users VALUES ('fec027a0-a497-46eb-8a55-7f4b9ec6dca7', 'd98937a6@example.com', '', 'pro', NULL, 'system', 'en', '2027-01-08 18:19:58.923+00');
INSERT INTO public.users VALUES ('a79bd30a-20a6-4143-9aa0-5e3783b43d77', 'e15dcbe3@example.com', 'கயல்விழி', 'pro', NULL, 'system', 'ta', '2027-01-08 18:19:58.645+00');
INSERT INTO public.users VALUES ('f1430b0d-a3dd-4870-8e77-14a033428591', '1320d7ba@example.com', '', 'free', NULL, 'system', 'en', '2027-01-08 18:19:59.988+00');
INSERT INTO public.users VALUES ('30e99cf6-56b3-4b2c-9b87-a8af510b6526', '8c9c32b6@example.com', 'मीरा', 'free', NULL, 'system', 'en', '2027-01-08 18:20:00.174+00');
INSERT INTO public.users VALUES ('91699df1-6400-4399-b6ba-c38f356e7a28', 'ce1e0a18@example.com', 'Heckler', 'free', NULL, 'system', 'en', '2027-01-08 18:20:00.183+00');


SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);


SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 14, true);


SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 70, true);


SELECT pg_catalog.setval('public.comments_position_seq', 1, true);


SELECT pg_catalog.setval('public.messages_position_seq', 1, true);


ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_pkey1 PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_queue_name_key UNIQUE (queue_name);


ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_key_key1 UNIQUE (key);


ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_pkey1 PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_known_crontabs
    ADD CONSTRAINT known_crontabs_pkey PRIMARY KEY (identifier);


ALTER TABLE ONLY graphile_worker.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_identifier_key UNIQUE (identifier);


ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.ai_runs
    ADD CONSTRAINT ai_runs_episode_id_task_key UNIQUE (episode_id, task);


ALTER TABLE ONLY public.ai_runs
    ADD CONSTRAINT ai_runs_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.announcements
    ADD CONSTRAINT announcements_pkey PRIMARY KEY (episode_id);


ALTER TABLE ONLY public.arrangements
    ADD CONSTRAINT arrangements_pkey PRIMARY KEY (episode_id);


ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (user_id, blocked_id);


ALTER TABLE ONLY public.catalog_version
    ADD CONSTRAINT catalog_version_pkey PRIMARY KEY (changed_by);


ALTER TABLE ONLY public.clips
    ADD CONSTRAINT clips_pkey PRIMARY KEY (pack, id);


ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_hash_key UNIQUE (session_hash);


ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_token_key UNIQUE (token);


ALTER TABLE ONLY public.distributions
    ADD CONSTRAINT distributions_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.distributions
    ADD CONSTRAINT distributions_podcast_id_platform_key UNIQUE (podcast_id, platform);


ALTER TABLE ONLY public.episode_entries
    ADD CONSTRAINT episode_entries_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.episode_media
    ADD CONSTRAINT episode_media_pkey PRIMARY KEY (episode_id, media_id);


ALTER TABLE ONLY public.episode_takedowns
    ADD CONSTRAINT episode_takedowns_pkey PRIMARY KEY (episode_id);


ALTER TABLE ONLY public.episodes
    ADD CONSTRAINT episodes_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (issuer, subject);


ALTER TABLE ONLY public.invited_listeners
    ADD CONSTRAINT invited_listeners_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.invited_listeners
    ADD CONSTRAINT invited_listeners_podcast_id_email_key UNIQUE (podcast_id, email);


ALTER TABLE ONLY public.invited_listeners
    ADD CONSTRAINT invited_listeners_token_key UNIQUE (token);


ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);


ALTER TABLE ONLY public.loves
    ADD CONSTRAINT loves_pkey PRIMARY KEY (user_id, episode_id);


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.merge_runs
    ADD CONSTRAINT merge_runs_id_key UNIQUE (id);


ALTER TABLE ONLY public.merge_runs
    ADD CONSTRAINT merge_runs_pkey PRIMARY KEY (episode_id);


ALTER TABLE ONLY public.merges
    ADD CONSTRAINT merges_pkey PRIMARY KEY (episode_id);


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.open_plays
    ADD CONSTRAINT open_plays_pkey PRIMARY KEY (listener);


ALTER TABLE ONLY public.packs
    ADD CONSTRAINT packs_pkey PRIMARY KEY (name);


ALTER TABLE ONLY public.play_days
    ADD CONSTRAINT play_days_pkey PRIMARY KEY (podcast_id, subject_id, starts_at, facet, name);


ALTER TABLE ONLY public.play_quarters
    ADD CONSTRAINT play_quarters_pkey PRIMARY KEY (podcast_id, subject_id, starts_at);


ALTER TABLE ONLY public.player_colors
    ADD CONSTRAINT player_colors_pkey PRIMARY KEY (podcast_id);


ALTER TABLE ONLY public.playlist_items
    ADD CONSTRAINT playlist_items_pkey PRIMARY KEY (playlist_id, episode_id);


ALTER TABLE ONLY public.playlists
    ADD CONSTRAINT playlists_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.plays
    ADD CONSTRAINT plays_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.podcasts
    ADD CONSTRAINT podcasts_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.pro_grants
    ADD CONSTRAINT pro_grants_pkey PRIMARY KEY (user_id);


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (store, id);


ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);


ALTER TABLE ONLY public.removed_takes
    ADD CONSTRAINT removed_takes_pkey PRIMARY KEY (episode_id, segment_id);


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_kind_subject_id_reporter_id_key UNIQUE (kind, subject_id, reporter_id);


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.saved_sounds
    ADD CONSTRAINT saved_sounds_owner_id_media_id_trim_start_ms_trim_end_ms_key UNIQUE (owner_id, media_id, trim_start_ms, trim_end_ms);


ALTER TABLE ONLY public.saved_sounds
    ADD CONSTRAINT saved_sounds_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);


ALTER TABLE ONLY public.show_entries
    ADD CONSTRAINT show_entries_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.show_links
    ADD CONSTRAINT show_links_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (state_hash);


ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);


ALTER TABLE ONLY public.sign_in_grants
    ADD CONSTRAINT sign_in_grants_pkey PRIMARY KEY (grant_hash);


ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (user_id, podcast_id);


ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_podcast_id_invited_email_key UNIQUE (podcast_id, invited_email);


ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_user_id_podcast_id_key UNIQUE (user_id, podcast_id);


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_podcast_id_listener_id_key UNIQUE (podcast_id, listener_id);


ALTER TABLE ONLY public.transcriptions
    ADD CONSTRAINT transcriptions_id_key UNIQUE (id);


ALTER TABLE ONLY public.transcriptions
    ADD CONSTRAINT transcriptions_pkey PRIMARY KEY (episode_id);


ALTER TABLE ONLY public.transcripts
    ADD CONSTRAINT transcripts_episode_id_audio_id_saved_key UNIQUE (episode_id, audio_id, saved);


ALTER TABLE ONLY public.transcripts
    ADD CONSTRAINT transcripts_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.upload_locks
    ADD CONSTRAINT upload_locks_pkey PRIMARY KEY (media_id);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.waiting_pushes
    ADD CONSTRAINT waiting_pushes_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.workers
    ADD CONSTRAINT workers_pkey PRIMARY KEY (id);


CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);


CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));


CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);


CREATE INDEX clips_media_id_idx ON public.clips USING btree (media_id);


CREATE INDEX comments_episode_id_position_idx ON public.comments USING btree (episode_id, "position" DESC);


CREATE INDEX comments_user_id_idx ON public.comments USING btree (user_id);


CREATE INDEX distributions_platform_checked_at_idx ON public.distributions USING btree (platform, checked_at NULLS FIRST) WHERE (listing_url IS NULL);


CREATE INDEX distributions_platform_idx ON public.distributions USING btree (platform) WHERE (submitted_by = 'catalog'::text);


CREATE INDEX episode_entries_prominence_id_idx ON public.episode_entries USING btree (prominence DESC, id) WHERE listed;


CREATE INDEX episode_entries_title_idx ON public.episode_entries USING gin (title) WITH (fastupdate=off) WHERE listed;


CREATE INDEX episode_entries_title_key_prominence_idx ON public.episode_entries USING btree (title_key, prominence DESC) WHERE listed;


CREATE INDEX episode_entries_words_idx ON public.episode_entries USING gin (words) WITH (fastupdate=off) WHERE listed;


CREATE INDEX episode_media_media_id_idx ON public.episode_media USING btree (media_id);


CREATE INDEX episode_media_removed_at_idx ON public.episode_media USING btree (removed_at) WHERE (removed_at IS NOT NULL);


CREATE INDEX episodes_audio_id_idx ON public.episodes USING btree (audio_id) WHERE (audio_id IS NOT NULL);


CREATE INDEX episodes_deleted_at_idx ON public.episodes USING btree (deleted_at) WHERE (deleted_at IS NOT NULL);


CREATE INDEX episodes_podcast_id_created_at_id_idx ON public.episodes USING btree (podcast_id, created_at DESC, id);


CREATE INDEX episodes_podcast_id_published_at_idx ON public.episodes USING btree (podcast_id, published_at DESC) WHERE (status = 'published'::text);


CREATE INDEX episodes_scheduled_at_idx ON public.episodes USING btree (scheduled_at) WHERE (status = 'scheduled'::text);


CREATE INDEX identities_user_id_idx ON public.identities USING btree (user_id);


CREATE INDEX invited_listeners_email_idx ON public.invited_listeners USING btree (email);


CREATE INDEX loves_episode_id_idx ON public.loves USING btree (episode_id);


CREATE INDEX media_cleaned_id_idx ON public.media USING btree (cleaned_id) WHERE (cleaned_id IS NOT NULL);


CREATE INDEX media_owner_id_idx ON public.media USING btree (owner_id);


CREATE INDEX media_unused_since_idx ON public.media USING btree (unused_since) WHERE (unused_since IS NOT NULL);


CREATE INDEX media_whole_id_idx ON public.media USING btree (whole_id) WHERE (whole_id IS NOT NULL);


CREATE INDEX merges_media_id_idx ON public.merges USING btree (media_id);


CREATE INDEX messages_sender_id_idx ON public.messages USING btree (sender_id);


CREATE INDEX messages_thread_id_position_idx ON public.messages USING btree (thread_id, "position" DESC);


CREATE INDEX messages_thread_id_sender_id_idx ON public.messages USING btree (thread_id, sender_id) WHERE (NOT read);


CREATE INDEX playlist_items_episode_id_idx ON public.playlist_items USING btree (episode_id);


CREATE INDEX playlists_user_id_idx ON public.playlists USING btree (user_id);


CREATE INDEX plays_listened_at_idx ON public.plays USING btree (listened_at) WHERE ((streams = 0) OR ((listens = 0) AND (seconds_played >= 60)));


CREATE INDEX plays_podcast_id_listened_at_idx ON public.plays USING btree (podcast_id, listened_at);


CREATE INDEX podcasts_category_language_weekly_listens_last_published_at_idx ON public.podcasts USING btree (category, language, weekly_listens DESC, last_published_at DESC NULLS LAST, id) WHERE ((visibility = 'public'::text) AND (deleted_at IS NULL));


CREATE INDEX podcasts_category_weekly_listens_last_published_at_id_idx ON public.podcasts USING btree (category, weekly_listens DESC, last_published_at DESC NULLS LAST, id) WHERE ((visibility = 'public'::text) AND (deleted_at IS NULL));


CREATE INDEX podcasts_cover_id_idx ON public.podcasts USING btree (cover_id) WHERE (cover_id IS NOT NULL);


CREATE INDEX podcasts_deleted_at_idx ON public.podcasts USING btree (deleted_at) WHERE (deleted_at IS NOT NULL);


CREATE INDEX podcasts_language_last_published_at_id_idx ON public.podcasts USING btree (language, last_published_at DESC NULLS LAST, id) WHERE ((visibility = 'public'::text) AND (deleted_at IS NULL));


CREATE INDEX podcasts_language_weekly_listens_last_published_at_id_idx ON public.podcasts USING btree (language, weekly_listens DESC, last_published_at DESC NULLS LAST, id) WHERE ((visibility = 'public'::text) AND (deleted_at IS NULL));


CREATE INDEX podcasts_last_published_at_id_idx ON public.podcasts USING btree (last_published_at DESC NULLS LAST, id) WHERE ((visibility = 'public'::text) AND (deleted_at IS NULL));


CREATE INDEX podcasts_owner_id_created_at_idx ON public.podcasts USING btree (owner_id, created_at);


CREATE INDEX podcasts_weekly_listens_last_published_at_id_idx ON public.podcasts USING btree (weekly_listens DESC, last_published_at DESC NULLS LAST, id) WHERE ((visibility = 'public'::text) AND (deleted_at IS NULL));


CREATE INDEX purchases_user_id_idx ON public.purchases USING btree (user_id);


CREATE INDEX removed_takes_removed_at_idx ON public.removed_takes USING btree (removed_at);


CREATE INDEX reports_author_id_idx ON public.reports USING btree (author_id);


CREATE INDEX reports_reporter_id_idx ON public.reports USING btree (reporter_id);


CREATE INDEX saved_sounds_media_id_idx ON public.saved_sounds USING btree (media_id);


CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);


CREATE INDEX show_entries_prominence_id_idx ON public.show_entries USING btree (prominence DESC, id) WHERE listed;


CREATE INDEX show_entries_title_idx ON public.show_entries USING gin (title) WITH (fastupdate=off) WHERE listed;


CREATE INDEX show_entries_title_key_prominence_idx ON public.show_entries USING btree (title_key, prominence DESC) WHERE listed;


CREATE INDEX show_entries_words_idx ON public.show_entries USING gin (words) WITH (fastupdate=off) WHERE listed;


CREATE UNIQUE INDEX show_links_podcast_id_md5_idx ON public.show_links USING btree (podcast_id, md5(url));


CREATE INDEX subscriptions_podcast_id_user_id_idx ON public.subscriptions USING btree (podcast_id, user_id);


CREATE INDEX team_members_invited_email_idx ON public.team_members USING btree (invited_email);


CREATE INDEX threads_creator_id_idx ON public.threads USING btree (creator_id);


CREATE INDEX threads_listener_id_idx ON public.threads USING btree (listener_id);


CREATE INDEX waiting_pushes_device_id_idx ON public.waiting_pushes USING btree (device_id);


CREATE INDEX waiting_pushes_due_at_idx ON public.waiting_pushes USING btree (due_at);


CREATE INDEX waiting_pushes_episode_id_idx ON public.waiting_pushes USING btree (episode_id);


CREATE CONSTRAINT TRIGGER change_catalog AFTER UPDATE ON public.distributions DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN ((old.submitted_by IS DISTINCT FROM new.submitted_by)) EXECUTE FUNCTION public.outdate_catalogs();


CREATE TRIGGER drop_episode_entry AFTER UPDATE OF status ON public.episodes FOR EACH ROW WHEN (((old.status = 'published'::text) AND (new.status <> 'published'::text))) EXECUTE FUNCTION public.drop_episode_entry();


CREATE TRIGGER follow_show AFTER UPDATE OF visibility, deleted_at, weekly_listens ON public.podcasts FOR EACH ROW EXECUTE FUNCTION public.follow_show();


CREATE CONSTRAINT TRIGGER join_catalog AFTER INSERT ON public.distributions DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN ((new.submitted_by = 'catalog'::text)) EXECUTE FUNCTION public.outdate_catalogs();


CREATE CONSTRAINT TRIGGER leave_catalog AFTER DELETE ON public.distributions DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN ((old.submitted_by = 'catalog'::text)) EXECUTE FUNCTION public.outdate_catalogs();


CREATE TRIGGER match_transcript BEFORE UPDATE OF audio_id, duration_sec, transcript_id ON public.episodes FOR EACH ROW EXECUTE FUNCTION public.match_transcript();


CREATE CONSTRAINT TRIGGER outdate_catalogs AFTER UPDATE ON public.podcasts DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (((((((old.title IS DISTINCT FROM new.title) OR (old.language IS DISTINCT FROM new.language)) OR (old.category IS DISTINCT FROM new.category)) OR (old.visibility IS DISTINCT FROM new.visibility)) OR (old.microsite_enabled IS DISTINCT FROM new.microsite_enabled)) OR (old.deleted_at IS DISTINCT FROM new.deleted_at))) EXECUTE FUNCTION public.outdate_catalogs();


CREATE TRIGGER outdate_feed AFTER UPDATE OF status, updated_at, transcript_id ON public.episodes FOR EACH ROW WHEN ((('published'::text = old.status) OR ('published'::text = new.status))) EXECUTE FUNCTION public.outdate_feed();


CREATE TRIGGER tally_comments AFTER INSERT OR DELETE OR UPDATE OF deleted ON public.comments FOR EACH ROW EXECUTE FUNCTION public.tally_comments();


CREATE TRIGGER tally_episodes AFTER UPDATE OF status, published_at ON public.episodes FOR EACH ROW WHEN ((('published'::text = old.status) OR ('published'::text = new.status))) EXECUTE FUNCTION public.tally_episodes();


CREATE TRIGGER tally_loves AFTER INSERT OR DELETE ON public.loves FOR EACH ROW EXECUTE FUNCTION public.tally_loves();


ALTER TABLE ONLY public.ai_runs
    ADD CONSTRAINT ai_runs_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.announcements
    ADD CONSTRAINT announcements_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.arrangements
    ADD CONSTRAINT arrangements_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.clips
    ADD CONSTRAINT clips_media_id_fkey FOREIGN KEY (media_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.clips
    ADD CONSTRAINT clips_pack_fkey FOREIGN KEY (pack) REFERENCES public.packs(name) ON DELETE CASCADE;


ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_hash_fkey FOREIGN KEY (session_hash) REFERENCES public.sessions(token_hash) ON DELETE CASCADE;


ALTER TABLE ONLY public.distributions
    ADD CONSTRAINT distributions_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.episode_entries
    ADD CONSTRAINT episode_entries_id_fkey FOREIGN KEY (id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.episode_media
    ADD CONSTRAINT episode_media_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.episode_media
    ADD CONSTRAINT episode_media_media_id_fkey FOREIGN KEY (media_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.episode_takedowns
    ADD CONSTRAINT episode_takedowns_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.episodes
    ADD CONSTRAINT episodes_audio_id_fkey FOREIGN KEY (audio_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.episodes
    ADD CONSTRAINT episodes_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.invited_listeners
    ADD CONSTRAINT invited_listeners_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.loves
    ADD CONSTRAINT loves_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.loves
    ADD CONSTRAINT loves_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_cleaned_id_fkey FOREIGN KEY (cleaned_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_whole_id_fkey FOREIGN KEY (whole_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.merge_runs
    ADD CONSTRAINT merge_runs_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.merges
    ADD CONSTRAINT merges_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.merges
    ADD CONSTRAINT merges_media_id_fkey FOREIGN KEY (media_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.play_days
    ADD CONSTRAINT play_days_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.play_quarters
    ADD CONSTRAINT play_quarters_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.player_colors
    ADD CONSTRAINT player_colors_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.playlist_items
    ADD CONSTRAINT playlist_items_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.playlist_items
    ADD CONSTRAINT playlist_items_playlist_id_fkey FOREIGN KEY (playlist_id) REFERENCES public.playlists(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.playlists
    ADD CONSTRAINT playlists_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.plays
    ADD CONSTRAINT plays_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.podcasts
    ADD CONSTRAINT podcasts_cover_id_fkey FOREIGN KEY (cover_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.podcasts
    ADD CONSTRAINT podcasts_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);


ALTER TABLE ONLY public.pro_grants
    ADD CONSTRAINT pro_grants_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.removed_takes
    ADD CONSTRAINT removed_takes_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.saved_sounds
    ADD CONSTRAINT saved_sounds_media_id_fkey FOREIGN KEY (media_id) REFERENCES public.media(id);


ALTER TABLE ONLY public.saved_sounds
    ADD CONSTRAINT saved_sounds_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.show_entries
    ADD CONSTRAINT show_entries_id_fkey FOREIGN KEY (id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.show_links
    ADD CONSTRAINT show_links_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.team_members
    ADD CONSTRAINT team_members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_creator_id_fkey FOREIGN KEY (creator_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_listener_id_fkey FOREIGN KEY (listener_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_podcast_id_fkey FOREIGN KEY (podcast_id) REFERENCES public.podcasts(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.transcriptions
    ADD CONSTRAINT transcriptions_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.transcripts
    ADD CONSTRAINT transcripts_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.waiting_pushes
    ADD CONSTRAINT waiting_pushes_device_id_fkey FOREIGN KEY (device_id) REFERENCES public.devices(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.waiting_pushes
    ADD CONSTRAINT waiting_pushes_episode_id_fkey FOREIGN KEY (episode_id) REFERENCES public.episodes(id) ON DELETE CASCADE;


ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;

