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


INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (1, NULL, 1, '{"id":"024c814d-4404-4ebf-8678-86cae3a61484"}', 0, '2027-01-08 15:39:01.651+00', 0, 25, NULL, '2027-01-08 15:38:01.600773+00', '2027-01-08 15:38:01.652191+00', 'recoverUpload:024c814d-4404-4ebf-8678-86cae3a61484', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (5, NULL, 1, '{"id":"fb48becf-ec9f-4bb5-b86f-3162d0a699bb"}', 0, '2027-01-08 15:39:01.801+00', 0, 25, NULL, '2027-01-08 15:38:01.786477+00', '2027-01-08 15:38:01.80174+00', 'recoverUpload:fb48becf-ec9f-4bb5-b86f-3162d0a699bb', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (8, NULL, 21, '{}', -2, '2027-01-09 15:38:02.469+00', 0, 10, NULL, '2027-01-08 15:38:02.476092+00', '2027-01-08 15:38:02.476092+00', 'publishDueEpisodes:afe8a1a0-391e-4c1e-8b45-7681434acb8c', NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (11, NULL, 1, '{"id":"e45754dd-8be8-46e2-a0f7-6e382b144964"}', 0, '2027-01-08 15:39:02.713+00', 0, 25, NULL, '2027-01-08 15:38:02.696114+00', '2027-01-08 15:38:02.713956+00', 'recoverUpload:e45754dd-8be8-46e2-a0f7-6e382b144964', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (14, NULL, 17, '{"id":"f530187e-d1e1-4bce-87ab-faacff008e58"}', 0, '2027-01-08 15:38:05.22191+00', 0, 10, NULL, '2027-01-08 15:38:05.22191+00', '2027-01-08 15:38:05.22191+00', NULL, NULL, NULL, 0, NULL, DEFAULT);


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
INSERT INTO graphile_worker._private_tasks OVERRIDING SYSTEM VALUE VALUES (34, 'revokeSignIn');


INSERT INTO graphile_worker.migrations VALUES (1, '2027-01-08 15:37:55.05161+00', true);
INSERT INTO graphile_worker.migrations VALUES (2, '2027-01-08 15:37:55.072414+00', false);
INSERT INTO graphile_worker.migrations VALUES (3, '2027-01-08 15:37:55.121874+00', true);
INSERT INTO graphile_worker.migrations VALUES (4, '2027-01-08 15:37:55.128707+00', false);
INSERT INTO graphile_worker.migrations VALUES (5, '2027-01-08 15:37:55.131633+00', false);
INSERT INTO graphile_worker.migrations VALUES (6, '2027-01-08 15:37:55.140671+00', false);
INSERT INTO graphile_worker.migrations VALUES (7, '2027-01-08 15:37:55.148975+00', false);
INSERT INTO graphile_worker.migrations VALUES (8, '2027-01-08 15:37:55.155427+00', false);
INSERT INTO graphile_worker.migrations VALUES (9, '2027-01-08 15:37:55.165554+00', false);
INSERT INTO graphile_worker.migrations VALUES (10, '2027-01-08 15:37:55.167748+00', false);
INSERT INTO graphile_worker.migrations VALUES (11, '2027-01-08 15:37:55.171411+00', true);
INSERT INTO graphile_worker.migrations VALUES (12, '2027-01-08 15:37:55.237367+00', false);
INSERT INTO graphile_worker.migrations VALUES (13, '2027-01-08 15:37:55.240739+00', true);
INSERT INTO graphile_worker.migrations VALUES (14, '2027-01-08 15:37:55.24357+00', true);
INSERT INTO graphile_worker.migrations VALUES (15, '2027-01-08 15:37:55.245623+00', false);
INSERT INTO graphile_worker.migrations VALUES (16, '2027-01-08 15:37:55.247327+00', true);
INSERT INTO graphile_worker.migrations VALUES (17, '2027-01-08 15:37:55.250922+00', false);
INSERT INTO graphile_worker.migrations VALUES (18, '2027-01-08 15:37:55.25888+00', false);
INSERT INTO graphile_worker.migrations VALUES (19, '2027-01-08 15:37:55.261612+00', true);


INSERT INTO public.ai_runs VALUES ('6e4e465d-79dc-4e6a-8634-589865df44af', '2531442c-d923-4584-994b-83987d5d315f', 'shownotes', 'done', 'en', 0, 0, NULL, NULL, 'A lamp goes out.');


INSERT INTO public.arrangements VALUES ('2531442c-d923-4584-994b-83987d5d315f', 1, '[{"id": "4dbe6db1-2c31-475d-a887-162449ff86d1", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:4dbe6db1-2c31-475d-a887-162449ff86d1", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('afe8a1a0-391e-4c1e-8b45-7681434acb8c', 1, '[{"id": "fc8d318a-d1e4-4fe8-9fa9-50450749d86d", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fc8d318a-d1e4-4fe8-9fa9-50450749d86d", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('5ecde0a6-b321-42e5-9dec-6409a58048d9', 1, '[{"id": "323b931d-992b-4996-86d6-1979052aeabc", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:323b931d-992b-4996-86d6-1979052aeabc", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('58703402-84c6-47c7-8b6c-438336e39a61', 2, '[]');
INSERT INTO public.arrangements VALUES ('99b40ca7-0740-46de-9c29-bd8e6dbf1848', 1, '[{"id": "cfb05682-0a4d-4984-9f8b-0bcf439964d3", "cuts": [{"endMs": 1000, "startMs": 500}], "kind": "recording", "name": "Opening", "marks": [40], "order": 0, "volume": 1, "fadeInMs": 100, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 3000, "trimStartMs": 0}, {"id": "929037ea-1301-4af4-a1ca-30abc1f71290", "kind": "sfx", "order": 0, "under": {"atMs": 1200, "segmentId": "cfb05682-0a4d-4984-9f8b-0bcf439964d3"}, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 1000, "trimStartMs": 0}, {"id": "d4c40976-1b2e-4dbe-8e14-d9bbf880e878", "bed": {"segmentIds": "all"}, "kind": "music", "order": 0, "volume": 0.5, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 3000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('f2da45e8-411f-4af4-9cea-01034c5cc3fa', 1, '[{"id": "19a452fa-fe68-420b-89ca-8bbf777d4a75", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:19a452fa-fe68-420b-89ca-8bbf777d4a75", "trimEndMs": 2000, "trimStartMs": 0}]');


INSERT INTO public.blocks VALUES ('4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', '40cc9798-afe0-458c-9ebb-0d1ab1ebc191', '2027-01-08 15:38:04.297+00');


INSERT INTO public.clips VALUES ('house', 'bell', 0, '85acf431-8967-5903-ac76-803478ada824', '{"id": "bell", "kind": "sfx", "loop": false, "name": "bell", "tags": [], "licence": "CC0", "category": "everyday"}');


INSERT INTO public.comments OVERRIDING SYSTEM VALUE VALUES ('8bd5bef0-a4a3-48cb-a0f1-db21353f7cd1', 1, 'c14c4a2a-4da7-4fb2-814c-9c107c74a085', '2531442c-d923-4584-994b-83987d5d315f', 'Lovely 🌊', '2027-01-08 15:38:04.189+00', false);


INSERT INTO public.devices VALUES ('8e9372a3-80d4-4f06-9a19-9024f3fbcd58', 'b8b97958-e9fd-4bcc-9db4-9667ed81bd94', 'android', 'OGeTzWTnmz_75Qo8kagdayoUg37fRBi_KmI6r7euWds');


INSERT INTO public.distributions VALUES ('d574574f-3c3b-5eb6-b531-e0765f3d3470', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'spotify', 'submitted', 'form', NULL, NULL, NULL, NULL, '2027-01-08 15:38:04.344+00');


INSERT INTO public.episode_entries VALUES ('2531442c-d923-4584-994b-83987d5d315f', 1799422682418, true, 'the lighthouse', '''lighthouse'':2A ''the'':1A', '''chips'':6 ''fish'':5 ''lighthouse'':4A ''night'':1C ''tales'':2C ''the'':3A');
INSERT INTO public.episode_entries VALUES ('5ecde0a6-b321-42e5-9dec-6409a58048d9', 1799422682538, false, 'the lighthouse', '''lighthouse'':2A ''the'':1A', '''lighthouse'':4A ''night'':1C ''tales'':2C ''the'':3A');


INSERT INTO public.episode_media VALUES ('58703402-84c6-47c7-8b6c-438336e39a61', 'fb48becf-ec9f-4bb5-b86f-3162d0a699bb', '2027-01-08 15:38:02.657+00');
INSERT INTO public.episode_media VALUES ('99b40ca7-0740-46de-9c29-bd8e6dbf1848', 'fb48becf-ec9f-4bb5-b86f-3162d0a699bb', NULL);


INSERT INTO public.episode_takedowns VALUES ('f2da45e8-411f-4af4-9cea-01034c5cc3fa');


INSERT INTO public.episodes VALUES ('afe8a1a0-391e-4c1e-8b45-7681434acb8c', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'The Lighthouse', '', '', 2, 'scheduled', '2027-01-09 15:38:02.469+00', NULL, NULL, 0, 0, '2027-01-08 15:38:02.435+00', '2027-01-08 15:38:02.479+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('5ecde0a6-b321-42e5-9dec-6409a58048d9', 'dfcc1518-2baa-4b2f-99bf-cf91cd7bc943', 'The Lighthouse', '', '', 2, 'published', NULL, '2027-01-08 15:38:02.538+00', NULL, 0, 0, '2027-01-08 15:38:02.518+00', '2027-01-08 15:38:02.541+00', NULL, '323b931d-992b-4996-86d6-1979052aeabc', 34271, '[]');
INSERT INTO public.episodes VALUES ('58703402-84c6-47c7-8b6c-438336e39a61', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'The Lighthouse', '', '', 0, 'draft', NULL, NULL, NULL, 0, 0, '2027-01-08 15:38:02.609+00', '2027-01-08 15:38:02.652+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('99b40ca7-0740-46de-9c29-bd8e6dbf1848', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'अगली कड़ी', '', '', 0, 'draft', NULL, NULL, NULL, 0, 0, '2027-01-08 15:38:02.595+00', '2027-01-08 15:38:02.677+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('2531442c-d923-4584-994b-83987d5d315f', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'The Lighthouse', 'Fish & <chips>', '', 2, 'published', NULL, '2027-01-08 15:38:02.418+00', 'a4e774f0-aecf-415c-9fdb-cb1906455979', 1, 1, '2027-01-08 15:38:02.371+00', '2027-01-08 15:38:02.497+00', NULL, '4dbe6db1-2c31-475d-a887-162449ff86d1', 34271, '[{"endMs": 2000, "title": "Opening", "startMs": 0}]');
INSERT INTO public.episodes VALUES ('f2da45e8-411f-4af4-9cea-01034c5cc3fa', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'The Lighthouse', '', '', 2, 'draft', NULL, '2027-01-08 15:38:04.427+00', NULL, 0, 0, '2027-01-08 15:38:04.396+00', '2027-01-08 15:38:04.445+00', '2027-01-08 15:38:04.445+00', NULL, 34271, '[]');


INSERT INTO public.identities VALUES ('https://example.org', '1', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', NULL);


INSERT INTO public.invited_listeners VALUES ('3ca846f4-9892-4a90-9e6f-1d213f053864', 'dfcc1518-2baa-4b2f-99bf-cf91cd7bc943', 'member@example.com', '_Uk2jO9GimwuGG2PAUd_Sj3tMEypJk2YeYFAyJq8h7s', '2027-01-08 15:38:02.558+00');


INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-08T15:37:55.403Z');
INSERT INTO public.kysely_migration VALUES ('002-podcasts', '2027-01-08T15:37:55.425Z');
INSERT INTO public.kysely_migration VALUES ('003-operations', '2027-01-08T15:37:55.445Z');
INSERT INTO public.kysely_migration VALUES ('010-media', '2027-01-08T15:37:55.461Z');
INSERT INTO public.kysely_migration VALUES ('011-arrangements', '2027-01-08T15:37:55.486Z');
INSERT INTO public.kysely_migration VALUES ('012-library', '2027-01-08T15:37:55.509Z');
INSERT INTO public.kysely_migration VALUES ('020-merges', '2027-01-08T15:37:55.533Z');
INSERT INTO public.kysely_migration VALUES ('030-hosting', '2027-01-08T15:37:55.549Z');
INSERT INTO public.kysely_migration VALUES ('040-catalog', '2027-01-08T15:37:55.565Z');
INSERT INTO public.kysely_migration VALUES ('041-search', '2027-01-08T15:37:55.588Z');
INSERT INTO public.kysely_migration VALUES ('050-playlists', '2027-01-08T15:37:55.604Z');
INSERT INTO public.kysely_migration VALUES ('060-distribution', '2027-01-08T15:37:55.626Z');
INSERT INTO public.kysely_migration VALUES ('070-social', '2027-01-08T15:37:55.703Z');
INSERT INTO public.kysely_migration VALUES ('080-plays', '2027-01-08T15:37:55.725Z');
INSERT INTO public.kysely_migration VALUES ('081-teams', '2027-01-08T15:37:55.737Z');
INSERT INTO public.kysely_migration VALUES ('090-push', '2027-01-08T15:37:55.761Z');
INSERT INTO public.kysely_migration VALUES ('091-social-sign-in', '2027-01-08T15:37:55.791Z');
INSERT INTO public.kysely_migration VALUES ('100-purchases', '2027-01-08T15:37:55.808Z');
INSERT INTO public.kysely_migration VALUES ('110-transcripts', '2027-01-08T15:37:55.834Z');


INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);


INSERT INTO public.loves VALUES ('c14c4a2a-4da7-4fb2-814c-9c107c74a085', '2531442c-d923-4584-994b-83987d5d315f');


INSERT INTO public.media VALUES ('024c814d-4404-4ebf-8678-86cae3a61484', 'cover', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'ready', NULL, NULL, 1981, 'image/jpeg', 'jpg', 0, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:01.649+00', NULL);
INSERT INTO public.media VALUES ('fb48becf-ec9f-4bb5-b86f-3162d0a699bb', 'audio', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'ready', NULL, NULL, 48044, 'audio/wav', 'wav', 3000, -12.92705820898902, -11.207618082845126, 'wsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLC', '/+Li4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi', '/+Li4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:01.797+00', NULL);
INSERT INTO public.media VALUES ('4dbe6db1-2c31-475d-a887-162449ff86d1', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:02.396731+00', '[{"endMs": 2000, "title": "Opening", "startMs": 0}]');
INSERT INTO public.media VALUES ('fc8d318a-d1e4-4fe8-9fa9-50450749d86d', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:02.453326+00', '[]');
INSERT INTO public.media VALUES ('323b931d-992b-4996-86d6-1979052aeabc', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:02.527426+00', '[]');
INSERT INTO public.media VALUES ('e45754dd-8be8-46e2-a0f7-6e382b144964', 'audio', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'uploading', NULL, NULL, 48044, 'application/octet-stream', 'bin', 0, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:02.708+00', NULL);
INSERT INTO public.media VALUES ('19a452fa-fe68-420b-89ca-8bbf777d4a75', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:04.408573+00', '[]');
INSERT INTO public.media VALUES ('85acf431-8967-5903-ac76-803478ada824', 'clip', NULL, 'ready', NULL, NULL, 48044, 'audio/wav', 'wav', 3000, -12.926993614688856, -12.231128716492623, 'wsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLC', '////////////////////////////////////////////////////////////////////////////////', '////////////////////////////////////////////////////////////////', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:38:04.767+00', NULL);


INSERT INTO public.merge_runs VALUES ('99b40ca7-0740-46de-9c29-bd8e6dbf1848', 'f530187e-d1e1-4bce-87ab-faacff008e58', 1, '426f3721ad8bf38288753d6689909a353d9bec694b9758b8e4cf16a37e0f0f80', '[{"id": "cfb05682-0a4d-4984-9f8b-0bcf439964d3", "cuts": [{"endMs": 1000, "startMs": 500}], "kind": "recording", "name": "Opening", "marks": [40], "order": 0, "volume": 1, "fadeInMs": 100, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 3000, "trimStartMs": 0}, {"id": "929037ea-1301-4af4-a1ca-30abc1f71290", "kind": "sfx", "order": 0, "under": {"atMs": 1200, "segmentId": "cfb05682-0a4d-4984-9f8b-0bcf439964d3"}, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 1000, "trimStartMs": 0}, {"id": "d4c40976-1b2e-4dbe-8e14-d9bbf880e878", "bed": {"segmentIds": "all"}, "kind": "music", "order": 0, "volume": 0.5, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 3000, "trimStartMs": 0}]', 0, 0, false);


INSERT INTO public.merges VALUES ('2531442c-d923-4584-994b-83987d5d315f', '4dbe6db1-2c31-475d-a887-162449ff86d1', 1, '4dbe6db1-2c31-475d-a887-162449ff86d1');
INSERT INTO public.merges VALUES ('afe8a1a0-391e-4c1e-8b45-7681434acb8c', 'fc8d318a-d1e4-4fe8-9fa9-50450749d86d', 1, 'fc8d318a-d1e4-4fe8-9fa9-50450749d86d');
INSERT INTO public.merges VALUES ('5ecde0a6-b321-42e5-9dec-6409a58048d9', '323b931d-992b-4996-86d6-1979052aeabc', 1, '323b931d-992b-4996-86d6-1979052aeabc');
INSERT INTO public.merges VALUES ('f2da45e8-411f-4af4-9cea-01034c5cc3fa', '19a452fa-fe68-420b-89ca-8bbf777d4a75', 1, '19a452fa-fe68-420b-89ca-8bbf777d4a75');


INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('82cd5cb0-6a62-4805-80fc-cbaae91491bb', 1, '4edfc23f-5342-430c-b7fb-f2ea0891de7e', 'c14c4a2a-4da7-4fb2-814c-9c107c74a085', 'When''s the next one?', '2027-01-08 15:38:04.266+00', false);


INSERT INTO public.packs VALUES ('house', 2, 'cf0d68c6729b0957026484909c35f55acd83dcc0efc08c6d0cbe91698e35aac0');


INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 00:00:00+00', 1, 0, 'country', 'unknown');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 00:00:00+00', 1, 0, 'device', 'unknown');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 00:00:00+00', 1, 0, 'episode', '2531442c-d923-4584-994b-83987d5d315f');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 00:00:00+00', 1, 0, 'os', 'unknown');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 00:00:00+00', 1, 0, 'platform', 'Mynah');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 00:00:00+00', 1, 0, 'country', 'unknown');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 00:00:00+00', 1, 0, 'device', 'unknown');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 00:00:00+00', 1, 0, 'episode', '2531442c-d923-4584-994b-83987d5d315f');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 00:00:00+00', 1, 0, 'os', 'unknown');
INSERT INTO public.play_days VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 00:00:00+00', 1, 0, 'platform', 'Mynah');


INSERT INTO public.play_quarters VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 15:30:00+00', 1, 0);
INSERT INTO public.play_quarters VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 15:30:00+00', 1, 0);


INSERT INTO public.play_tally VALUES ('2027-01-08 15:38:04.772+00');


INSERT INTO public.player_colors VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '#000000', '#ffffff');


INSERT INTO public.playlist_items VALUES ('39b85e8b-7b2b-49c0-b853-14ccf4194f19', '2531442c-d923-4584-994b-83987d5d315f', 0);


INSERT INTO public.playlists VALUES ('39b85e8b-7b2b-49c0-b853-14ccf4194f19', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'For the train', '2027-01-08 15:38:04.306+00');


INSERT INTO public.plays VALUES ('e78af0fe-00d9-4c30-b5d8-eef7da8a0fca', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 15:38:02.803+00', 2, 1, 0, 'unknown', 'unknown', 'unknown', 'Mynah');


INSERT INTO public.podcasts VALUES ('f18693bb-e87e-40b2-a6b1-beb929628dde', '0ef15b8d-8598-4bcd-9a8f-786b5bc2ac17', 'Night Tales', '', 'Fiction', 'en', false, 'public', NULL, NULL, true, NULL, '3d53d3ad-d2db-544e-ae10-39ccb7c6ca28', 'c6655bb2082a49ef839bf755b796d3a5', '2027-01-08 15:38:01.724+00', '2027-01-08 15:38:01.724+00', NULL, NULL, 0, NULL, 0, 0, NULL, NULL);
INSERT INTO public.podcasts VALUES ('dfcc1518-2baa-4b2f-99bf-cf91cd7bc943', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'Night Tales', '', 'Fiction', 'en', false, 'private', NULL, NULL, true, NULL, 'd3fa3c09-2f05-5e41-9895-85b89fff58f7', 'e0f0f631b31249c6ac83da83fce6f275', '2027-01-08 15:38:02.507+00', '2027-01-08 15:38:02.507+00', NULL, NULL, 1, NULL, 0, 1, '5ecde0a6-b321-42e5-9dec-6409a58048d9', '2027-01-08 15:38:02.538+00');
INSERT INTO public.podcasts VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'Night Tales', '', 'Fiction', 'en', false, 'public', NULL, NULL, true, NULL, '5c1af5c7-6f7f-5098-a21f-393c0251caae', '4670fa4858174e17aa2ce42b01fb9b2f', '2027-01-08 15:38:02.341+00', '2027-01-08 15:38:02.36+00', NULL, '024c814d-4404-4ebf-8678-86cae3a61484', 4, NULL, 0, 1, '2531442c-d923-4584-994b-83987d5d315f', '2027-01-08 15:38:02.418+00');


INSERT INTO public.pro_grants VALUES ('4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', NULL);
INSERT INTO public.pro_grants VALUES ('0ef15b8d-8598-4bcd-9a8f-786b5bc2ac17', NULL);


INSERT INTO public.purchases VALUES ('apple', '1', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'renewing', '2027-02-07 15:38:04.386+00', '2027-01-08 15:38:04.386+00');


INSERT INTO public.rate_limits VALUES ('46QJ3LWEbPo9-zP4H-ZOHDm4wzvUA3KJcq2bR3o71Bw', 1, '2027-01-08 15:39:01.717+00');
INSERT INTO public.rate_limits VALUES ('Ac_shT2JakJR2jzL8f-FwZbJJ43qgPkQUMrqJZ6TcvY', 1, '2027-01-09 15:38:01.747+00');
INSERT INTO public.rate_limits VALUES ('dFiaeOCDXdx8lUWvDelxTFy8qOSM---keTwO_QqUe0s', 1, '2027-01-09 15:38:01.75+00');
INSERT INTO public.rate_limits VALUES ('Q2Z4sEgf4IYJm0CwFAekDAs-uqoso2-OXlzL1j0X7rE', 1, '2027-01-09 15:38:02.555+00');
INSERT INTO public.rate_limits VALUES ('nI2l8ov-eL6BhRJqx74gBaNCQM4dmwNcKBRnkbiT7l8', 2, '2027-01-09 15:38:02.553+00');
INSERT INTO public.rate_limits VALUES ('7Uszpbt4jzQ1ArJJ1vIMNZ0DQseaOmw45ZXjuAOgofc', 1, '2027-01-09 15:38:02.569+00');
INSERT INTO public.rate_limits VALUES ('BUyv_c1-RAN7zZT_bZJZ3bLJGShCYakDmHkPJqo9y3Y', 1, '2027-01-08 15:39:02.577+00');
INSERT INTO public.rate_limits VALUES ('1E9upj-1-DPHyct8WOOwO6_vVGHRuE4fOGlzgOL7COc', 3, '2027-01-08 16:38:01.567+00');
INSERT INTO public.rate_limits VALUES ('od97pkq6h9ueTMvAOXjAPkDu9lDkpuAgyRhfR1-hP_k', 3, '2027-01-08 15:39:01.64+00');
INSERT INTO public.rate_limits VALUES ('0p6UxmJU_54Vc-Bic1JTZOadCc9E0BA9cuSrhKQh8Gw', 1, '2027-01-08 15:39:02.76+00');
INSERT INTO public.rate_limits VALUES ('-ldpBMPj0dp8gY-MEVP3TPrc7TZIzku-sFuZ2gUisXI', 1, '2027-01-08 16:38:02.791+00');
INSERT INTO public.rate_limits VALUES ('yQ8IYJSTbJ9dGpaaZm-pSjCkxgRyt_rAHe13T0WC0-8', 4, '2027-01-08 15:39:02.751+00');
INSERT INTO public.rate_limits VALUES ('qoDRVpRC2GcxmHILv6daJkBZpX7unh1MH3m6o7h6vck', 1, '2027-01-08 16:38:04.177+00');
INSERT INTO public.rate_limits VALUES ('SURggER2OpnqyeoyCbKyahdZnGjhpKvjJmc_xpyuzY0', 1, '2027-01-08 16:38:04.201+00');
INSERT INTO public.rate_limits VALUES ('lwpNQ0UgkjtRiErS3_C3b3KybXLhSPpFcIvfIxaP5B4', 1, '2027-01-08 16:38:04.252+00');
INSERT INTO public.rate_limits VALUES ('nVk8D5L07fK6Ixoj7TDOuLeWW_iPKFbDwokEIM1uW7U', 1, '2027-01-08 16:38:04.28+00');
INSERT INTO public.rate_limits VALUES ('5ULWlyjCZakhD-amf_FsbcOS1APY4f0XectMFvmj4UA', 1, '2027-01-08 16:38:04.295+00');
INSERT INTO public.rate_limits VALUES ('_w6hmIz5FqCVHMJ1a_zGZXS7146erjdlA0DIsCvZmRo', 25, '2027-01-08 15:39:01.501+00');
INSERT INTO public.rate_limits VALUES ('WJaGPk33dn5vfTXcGetenu_6S1yAOCFe3yiVUUbNsGQ', 1, '2027-01-08 16:38:05.213+00');
INSERT INTO public.rate_limits VALUES ('y278aed8idPK-hz8Gn7K0zMo1z1taAo1QtpknZBypS4', 2, '2027-01-08 16:38:05.357+00');
INSERT INTO public.rate_limits VALUES ('xMlfBJa-XBEu3yy8x2anu99hoQa4uFw142ffdSkrjyo', 1, '2027-01-08 15:48:06.058+00');
INSERT INTO public.rate_limits VALUES ('HPWgHPT1ASKemgSbIUl1ojELiMlBIfryxL7B9ZEgbFg', 1, '2027-01-08 15:39:06.567+00');


INSERT INTO public.removed_takes VALUES ('58703402-84c6-47c7-8b6c-438336e39a61', 'e3481b2c-f6c5-4f9e-93e2-d9437272c3b2', '{"id": "e3481b2c-f6c5-4f9e-93e2-d9437272c3b2", "kind": "recording", "label": "Removed", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fb48becf-ec9f-4bb5-b86f-3162d0a699bb", "trimEndMs": 3000, "trimStartMs": 0}', '[]', '2027-01-08 15:38:02.659+00');


INSERT INTO public.reports VALUES ('44067d8d-5d59-4c8d-b337-d23c5a52e51c', 'comment', '8bd5bef0-a4a3-48cb-a0f1-db21353f7cd1', '40cc9798-afe0-458c-9ebb-0d1ab1ebc191', 'c14c4a2a-4da7-4fb2-814c-9c107c74a085', 'spam', 'Lovely 🌊', '2027-01-08 15:38:04.284+00');


INSERT INTO public.saved_sounds VALUES ('cbe8055a-9497-4737-9316-fa3f530f9114', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', 'fb48becf-ec9f-4bb5-b86f-3162d0a699bb', 'My bell', 'sfx', 0, 3000, '[]', '2027-01-08 15:38:02.729+00');


INSERT INTO public.sessions VALUES ('wvYgrFwsPGJBBgOgFNxJ5j943ozbYGaXMNcQp5o-Yhg', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', '2027-04-08 15:38:01.463+00');
INSERT INTO public.sessions VALUES ('vAMLRGlypoH32Ca_S8POrDA6VgXQ1hlNp3xHTUUMhJY', '0ef15b8d-8598-4bcd-9a8f-786b5bc2ac17', '2027-04-08 15:38:01.702+00');
INSERT INTO public.sessions VALUES ('n5_6dQ0wy7-2fEmu5clLZ0DYj7IX4jzES-M754TO_-Q', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', '2027-04-08 15:38:01.741+00');
INSERT INTO public.sessions VALUES ('Ek5tYBZoHnBFEAw3mD1pejgw-C_mv4Aa_dSmeO--e6k', 'ad2b3881-3ffb-4b41-a93c-1764866e59ea', '2027-04-08 15:38:02.563+00');
INSERT INTO public.sessions VALUES ('OGeTzWTnmz_75Qo8kagdayoUg37fRBi_KmI6r7euWds', 'c14c4a2a-4da7-4fb2-814c-9c107c74a085', '2027-04-08 15:38:02.747+00');
INSERT INTO public.sessions VALUES ('qOJ3aTul0fyCKTtsEOe6RP28CWv41dMQCBLy2PucxXY', '40cc9798-afe0-458c-9ebb-0d1ab1ebc191', '2027-04-08 15:38:02.757+00');


INSERT INTO public.show_entries VALUES ('f18693bb-e87e-40b2-a6b1-beb929628dde', 0, true, 'night tales', '''night'':1A ''tales'':2A', '''fiction'':3B ''night'':1A ''tales'':2A');
INSERT INTO public.show_entries VALUES ('9eaeaccd-4d29-45b9-ae60-165318d0ee29', 0, true, 'night tales', '''night'':1A ''tales'':2A', '''fiction'':4B ''night'':1A ''tales'':2A ''கயல்விழி'':3B');
INSERT INTO public.show_entries VALUES ('dfcc1518-2baa-4b2f-99bf-cf91cd7bc943', 0, false, 'night tales', '''night'':1A ''tales'':2A', '''fiction'':4B ''night'':1A ''tales'':2A ''கயல்விழி'':3B');


INSERT INTO public.show_links VALUES ('2b839ab8-41ca-40ba-9a81-bfa432f99faf', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'https://example.org/night-tales', '2027-01-08 15:38:04.379+00');


INSERT INTO public.subscriptions VALUES ('c14c4a2a-4da7-4fb2-814c-9c107c74a085', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', true, '2027-01-08 15:38:02.77+00');


INSERT INTO public.team_members VALUES ('003d8f9e-5415-4926-adeb-e2e3515de5c9', 'f18693bb-e87e-40b2-a6b1-beb929628dde', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', '47901ea7@example.com', 'viewer', '2027-01-08 15:38:01.753+00');
INSERT INTO public.team_members VALUES ('55140091-6472-4a4e-abfd-dc37b14ba400', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', 'ad2b3881-3ffb-4b41-a93c-1764866e59ea', '4c8cfc3a@example.com', 'editor', '2027-01-08 15:38:02.571+00');


INSERT INTO public.threads VALUES ('4edfc23f-5342-430c-b7fb-f2ea0891de7e', 'c14c4a2a-4da7-4fb2-814c-9c107c74a085', '4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', '9eaeaccd-4d29-45b9-ae60-165318d0ee29', '2027-01-08 15:38:04.266+00');


INSERT INTO public.transcripts VALUES ('a4e774f0-aecf-415c-9fdb-cb1906455979', '2531442c-d923-4584-994b-83987d5d315f', '4dbe6db1-2c31-475d-a887-162449ff86d1', 'en', '[{"text": "The lamp went out.", "endMs": 5000, "startMs": 0}]', true, '2027-01-08 15:38:02.483+00');


INSERT INTO public.users VALUES ('0ef15b8d-8598-4bcd-9a8f-786b5bc2ac17', '16a6784e@example.com', '', 'pro', NULL, 'system', 'en', '2027-01-08 15:38:01.696+00');
INSERT INTO public.users VALUES ('4f98a71a-e3c0-4bfa-97de-41d78a3d7bde', '47901ea7@example.com', 'கயல்விழி', 'pro', NULL, 'system', 'ta', '2027-01-08 15:38:01.429+00');
INSERT INTO public.users VALUES ('ad2b3881-3ffb-4b41-a93c-1764866e59ea', '4c8cfc3a@example.com', '', 'free', NULL, 'system', 'en', '2027-01-08 15:38:02.562+00');
INSERT INTO public.users VALUES ('c14c4a2a-4da7-4fb2-814c-9c107c74a085', '6e639683@example.com', 'मीरा', 'free', NULL, 'system', 'en', '2027-01-08 15:38:02.744+00');
INSERT INTO public.users VALUES ('40cc9798-afe0-458c-9ebb-0d1ab1ebc191', '49c138d6@example.com', 'Heckler', 'free', NULL, 'system', 'en', '2027-01-08 15:38:02.754+00');


SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);


SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 14, true);


SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 68, true);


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


CREATE TRIGGER drop_episode_entry AFTER UPDATE OF status ON public.episodes FOR EACH ROW WHEN (((old.status = 'published'::text) AND (new.status <> 'published'::text))) EXECUTE FUNCTION public.drop_episode_entry();


CREATE TRIGGER follow_show AFTER UPDATE OF visibility, deleted_at, weekly_listens ON public.podcasts FOR EACH ROW EXECUTE FUNCTION public.follow_show();


CREATE TRIGGER match_transcript BEFORE UPDATE OF audio_id, duration_sec, transcript_id ON public.episodes FOR EACH ROW EXECUTE FUNCTION public.match_transcript();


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

