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
    user_id uuid NOT NULL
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


INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (1, NULL, 1, '{"id":"eba4dfc0-01ca-4bac-88c8-46e4e0463285"}', 0, '2027-01-08 15:20:45.521+00', 0, 25, NULL, '2027-01-08 15:19:45.134261+00', '2027-01-08 15:19:45.529477+00', 'recoverUpload:eba4dfc0-01ca-4bac-88c8-46e4e0463285', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (5, NULL, 1, '{"id":"15aa6b89-9786-4913-af10-b1d8cfd9a243"}', 0, '2027-01-08 15:20:48.066+00', 0, 25, NULL, '2027-01-08 15:19:47.848946+00', '2027-01-08 15:19:48.075877+00', 'recoverUpload:15aa6b89-9786-4913-af10-b1d8cfd9a243', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (8, NULL, 21, '{}', -2, '2027-01-09 15:19:54.346+00', 0, 10, NULL, '2027-01-08 15:19:54.364067+00', '2027-01-08 15:19:54.364067+00', 'publishDueEpisodes:a90b950e-1415-4197-b599-67d03b3d6873', NULL, NULL, 0, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (11, NULL, 1, '{"id":"cdb8f5cd-a44c-45a2-9439-a64edd3a5176"}', 0, '2027-01-08 15:20:57.622+00', 0, 25, NULL, '2027-01-08 15:19:57.406053+00', '2027-01-08 15:19:57.623308+00', 'recoverUpload:cdb8f5cd-a44c-45a2-9439-a64edd3a5176', NULL, NULL, 1, NULL, DEFAULT);
INSERT INTO graphile_worker._private_jobs OVERRIDING SYSTEM VALUE VALUES (14, NULL, 17, '{"id":"1f706a79-52d6-4e50-9b26-6a2ab8718008"}', 0, '2027-01-08 15:20:06.775366+00', 0, 10, NULL, '2027-01-08 15:20:06.775366+00', '2027-01-08 15:20:06.775366+00', NULL, NULL, NULL, 0, NULL, DEFAULT);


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


INSERT INTO graphile_worker.migrations VALUES (1, '2027-01-08 15:19:18.20428+00', true);
INSERT INTO graphile_worker.migrations VALUES (2, '2027-01-08 15:19:18.235424+00', false);
INSERT INTO graphile_worker.migrations VALUES (3, '2027-01-08 15:19:18.249585+00', true);
INSERT INTO graphile_worker.migrations VALUES (4, '2027-01-08 15:19:18.253531+00', false);
INSERT INTO graphile_worker.migrations VALUES (5, '2027-01-08 15:19:18.261324+00', false);
INSERT INTO graphile_worker.migrations VALUES (6, '2027-01-08 15:19:18.265255+00', false);
INSERT INTO graphile_worker.migrations VALUES (7, '2027-01-08 15:19:18.281706+00', false);
INSERT INTO graphile_worker.migrations VALUES (8, '2027-01-08 15:19:18.284568+00', false);
INSERT INTO graphile_worker.migrations VALUES (9, '2027-01-08 15:19:18.309605+00', false);
INSERT INTO graphile_worker.migrations VALUES (10, '2027-01-08 15:19:18.322161+00', false);
INSERT INTO graphile_worker.migrations VALUES (11, '2027-01-08 15:19:18.326811+00', true);
INSERT INTO graphile_worker.migrations VALUES (12, '2027-01-08 15:19:18.428867+00', false);
INSERT INTO graphile_worker.migrations VALUES (13, '2027-01-08 15:19:18.432213+00', true);
INSERT INTO graphile_worker.migrations VALUES (14, '2027-01-08 15:19:18.437532+00', true);
INSERT INTO graphile_worker.migrations VALUES (15, '2027-01-08 15:19:18.44152+00', false);
INSERT INTO graphile_worker.migrations VALUES (16, '2027-01-08 15:19:18.443734+00', true);
INSERT INTO graphile_worker.migrations VALUES (17, '2027-01-08 15:19:18.452705+00', false);
INSERT INTO graphile_worker.migrations VALUES (18, '2027-01-08 15:19:18.459088+00', false);
INSERT INTO graphile_worker.migrations VALUES (19, '2027-01-08 15:19:18.462978+00', true);


INSERT INTO public.ai_runs VALUES ('054c8821-8b76-4f1d-9a38-e143777ec0aa', '4c82190b-ebec-45be-bf33-f91669b21c17', 'shownotes', 'done', 'en', 0, 0, NULL, NULL, 'A lamp goes out.');


INSERT INTO public.arrangements VALUES ('4c82190b-ebec-45be-bf33-f91669b21c17', 1, '[{"id": "15bc5f2f-5600-4a67-a057-1ae836e97dd6", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:15bc5f2f-5600-4a67-a057-1ae836e97dd6", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('a90b950e-1415-4197-b599-67d03b3d6873', 1, '[{"id": "850ae1f8-cb37-48d1-8d02-413ee9c5523f", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:850ae1f8-cb37-48d1-8d02-413ee9c5523f", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('a73d8e03-6e59-4229-8ab6-b925659e8643', 1, '[{"id": "fc617a84-cc23-446e-a516-6a315bfe259d", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:fc617a84-cc23-446e-a516-6a315bfe259d", "trimEndMs": 2000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('b127798b-67a1-4db7-9c5c-1289739a6149', 2, '[]');
INSERT INTO public.arrangements VALUES ('9688a8a3-69c1-425e-ba1d-ff2d8f95032c', 1, '[{"id": "26834c85-d76b-457b-8941-c027846f6f92", "cuts": [{"endMs": 1000, "startMs": 500}], "kind": "recording", "name": "Opening", "marks": [40], "order": 0, "volume": 1, "fadeInMs": 100, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 3000, "trimStartMs": 0}, {"id": "aee7b35e-4ef3-4ce5-93b3-1e4a3671b2af", "kind": "sfx", "order": 0, "under": {"atMs": 1200, "segmentId": "26834c85-d76b-457b-8941-c027846f6f92"}, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 1000, "trimStartMs": 0}, {"id": "f541e1ce-c57b-4692-b4a5-459ebeeac4cd", "bed": {"segmentIds": "all"}, "kind": "music", "order": 0, "volume": 0.5, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 3000, "trimStartMs": 0}]');
INSERT INTO public.arrangements VALUES ('fd9d5b9e-b453-415d-ac8e-40d1333f2813', 1, '[{"id": "9b413f13-441c-4ba7-9986-5e7e78a9dafa", "kind": "recording", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:9b413f13-441c-4ba7-9986-5e7e78a9dafa", "trimEndMs": 2000, "trimStartMs": 0}]');


INSERT INTO public.blocks VALUES ('91ba5f54-966f-428a-8192-f71713536997', 'ef8e9519-dc65-404c-831f-2cf8eb309988', '2027-01-08 15:20:02.245+00');


INSERT INTO public.clips VALUES ('house', 'bell', 0, '85acf431-8967-5903-ac76-803478ada824', '{"id": "bell", "kind": "sfx", "loop": false, "name": "bell", "tags": [], "licence": "CC0", "category": "everyday"}');


INSERT INTO public.comments OVERRIDING SYSTEM VALUE VALUES ('787756b0-17a1-454d-b457-a9557ff7de58', 1, 'a55044c9-0c9c-42e7-b33a-456f7633c771', '4c82190b-ebec-45be-bf33-f91669b21c17', 'Lovely 🌊', '2027-01-08 15:20:01.849+00', false);


INSERT INTO public.devices VALUES ('9e763828-be3f-4518-abf6-889f4308690c', 'ed3c972f-653f-4f52-a034-33af74eebad6', 'android', '6kPhXTEyryyKWI3XCL_nNLEb9_w0zydXOCEMOScXxbc');


INSERT INTO public.distributions VALUES ('0e459d53-9f20-5119-8d9b-eb073283b89a', '4342ef39-a11e-45ee-8282-4580af68c067', 'spotify', 'submitted', 'form', NULL, NULL, NULL, NULL, '2027-01-08 15:20:02.778+00');


INSERT INTO public.episode_entries VALUES ('4c82190b-ebec-45be-bf33-f91669b21c17', 1799421594039, true, 'the lighthouse', '''lighthouse'':2A ''the'':1A', '''chips'':6 ''fish'':5 ''lighthouse'':4A ''night'':1C ''tales'':2C ''the'':3A');
INSERT INTO public.episode_entries VALUES ('a73d8e03-6e59-4229-8ab6-b925659e8643', 1799421595125, false, 'the lighthouse', '''lighthouse'':2A ''the'':1A', '''lighthouse'':4A ''night'':1C ''tales'':2C ''the'':3A');


INSERT INTO public.episode_media VALUES ('b127798b-67a1-4db7-9c5c-1289739a6149', '15aa6b89-9786-4913-af10-b1d8cfd9a243', '2027-01-08 15:19:57.076+00');
INSERT INTO public.episode_media VALUES ('9688a8a3-69c1-425e-ba1d-ff2d8f95032c', '15aa6b89-9786-4913-af10-b1d8cfd9a243', NULL);


INSERT INTO public.episode_takedowns VALUES ('fd9d5b9e-b453-415d-ac8e-40d1333f2813');


INSERT INTO public.episodes VALUES ('a90b950e-1415-4197-b599-67d03b3d6873', '4342ef39-a11e-45ee-8282-4580af68c067', 'The Lighthouse', '', '', 2, 'scheduled', '2027-01-09 15:19:54.346+00', NULL, NULL, 0, 0, '2027-01-08 15:19:54.217+00', '2027-01-08 15:19:54.408+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('a73d8e03-6e59-4229-8ab6-b925659e8643', '4b9736ad-4c9a-47b7-b99b-790fb1d1de6e', 'The Lighthouse', '', '', 2, 'published', NULL, '2027-01-08 15:19:55.125+00', NULL, 0, 0, '2027-01-08 15:19:54.871+00', '2027-01-08 15:19:55.185+00', NULL, 'fc617a84-cc23-446e-a516-6a315bfe259d', 34271, '[]');
INSERT INTO public.episodes VALUES ('b127798b-67a1-4db7-9c5c-1289739a6149', '4342ef39-a11e-45ee-8282-4580af68c067', 'The Lighthouse', '', '', 0, 'draft', NULL, NULL, NULL, 0, 0, '2027-01-08 15:19:56.389+00', '2027-01-08 15:19:57.065+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('9688a8a3-69c1-425e-ba1d-ff2d8f95032c', '4342ef39-a11e-45ee-8282-4580af68c067', 'अगली कड़ी', '', '', 0, 'draft', NULL, NULL, NULL, 0, 0, '2027-01-08 15:19:56.169+00', '2027-01-08 15:19:57.23+00', NULL, NULL, 0, '[]');
INSERT INTO public.episodes VALUES ('4c82190b-ebec-45be-bf33-f91669b21c17', '4342ef39-a11e-45ee-8282-4580af68c067', 'The Lighthouse', 'Fish & <chips>', '', 2, 'published', NULL, '2027-01-08 15:19:54.039+00', '88c07a65-8bca-4313-b53e-0dd4cf7034ad', 1, 1, '2027-01-08 15:19:53.784+00', '2027-01-08 15:19:54.589+00', NULL, '15bc5f2f-5600-4a67-a057-1ae836e97dd6', 34271, '[{"endMs": 2000, "title": "Opening", "startMs": 0}]');
INSERT INTO public.episodes VALUES ('fd9d5b9e-b453-415d-ac8e-40d1333f2813', '4342ef39-a11e-45ee-8282-4580af68c067', 'The Lighthouse', '', '', 2, 'draft', NULL, '2027-01-08 15:20:03.262+00', NULL, 0, 0, '2027-01-08 15:20:03.094+00', '2027-01-08 15:20:03.317+00', '2027-01-08 15:20:03.317+00', NULL, 34271, '[]');


INSERT INTO public.identities VALUES ('https://example.org', '1', '91ba5f54-966f-428a-8192-f71713536997');


INSERT INTO public.invited_listeners VALUES ('beb88de6-f11f-48ce-a8b2-f976cf74d70d', '4b9736ad-4c9a-47b7-b99b-790fb1d1de6e', 'member@example.com', '42wiz953y1j3XkXs7JRWbRr_MVq33WHCOgZaHbWrY78', '2027-01-08 15:19:55.521+00');


INSERT INTO public.kysely_migration VALUES ('001-accounts', '2027-01-08T15:19:18.557Z');
INSERT INTO public.kysely_migration VALUES ('002-podcasts', '2027-01-08T15:19:18.600Z');
INSERT INTO public.kysely_migration VALUES ('003-operations', '2027-01-08T15:19:18.624Z');
INSERT INTO public.kysely_migration VALUES ('010-media', '2027-01-08T15:19:18.657Z');
INSERT INTO public.kysely_migration VALUES ('011-arrangements', '2027-01-08T15:19:18.685Z');
INSERT INTO public.kysely_migration VALUES ('012-library', '2027-01-08T15:19:18.737Z');
INSERT INTO public.kysely_migration VALUES ('020-merges', '2027-01-08T15:19:18.771Z');
INSERT INTO public.kysely_migration VALUES ('030-hosting', '2027-01-08T15:19:18.821Z');
INSERT INTO public.kysely_migration VALUES ('040-catalog', '2027-01-08T15:19:18.854Z');
INSERT INTO public.kysely_migration VALUES ('041-search', '2027-01-08T15:19:18.899Z');
INSERT INTO public.kysely_migration VALUES ('050-playlists', '2027-01-08T15:19:18.933Z');
INSERT INTO public.kysely_migration VALUES ('060-distribution', '2027-01-08T15:19:18.976Z');
INSERT INTO public.kysely_migration VALUES ('070-social', '2027-01-08T15:19:19.113Z');
INSERT INTO public.kysely_migration VALUES ('080-plays', '2027-01-08T15:19:19.165Z');
INSERT INTO public.kysely_migration VALUES ('081-teams', '2027-01-08T15:19:19.184Z');
INSERT INTO public.kysely_migration VALUES ('090-push', '2027-01-08T15:19:19.254Z');
INSERT INTO public.kysely_migration VALUES ('091-social-sign-in', '2027-01-08T15:19:19.289Z');
INSERT INTO public.kysely_migration VALUES ('100-purchases', '2027-01-08T15:19:19.311Z');
INSERT INTO public.kysely_migration VALUES ('110-transcripts', '2027-01-08T15:19:19.345Z');


INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);


INSERT INTO public.loves VALUES ('a55044c9-0c9c-42e7-b33a-456f7633c771', '4c82190b-ebec-45be-bf33-f91669b21c17');


INSERT INTO public.media VALUES ('eba4dfc0-01ca-4bac-88c8-46e4e0463285', 'cover', '91ba5f54-966f-428a-8192-f71713536997', 'ready', NULL, NULL, 1981, 'image/jpeg', 'jpg', 0, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:19:45.442+00', NULL);
INSERT INTO public.media VALUES ('15aa6b89-9786-4913-af10-b1d8cfd9a243', 'audio', '91ba5f54-966f-428a-8192-f71713536997', 'ready', NULL, NULL, 48044, 'audio/wav', 'wav', 3000, -12.92705820898902, -11.207618082845126, 'wsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLC', '/+Li4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi', '/+Li4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi4uLi', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:19:48.047+00', NULL);
INSERT INTO public.media VALUES ('15bc5f2f-5600-4a67-a057-1ae836e97dd6', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:19:53.914571+00', '[{"endMs": 2000, "title": "Opening", "startMs": 0}]');
INSERT INTO public.media VALUES ('850ae1f8-cb37-48d1-8d02-413ee9c5523f', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:19:54.322044+00', '[]');
INSERT INTO public.media VALUES ('fc617a84-cc23-446e-a516-6a315bfe259d', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:19:54.941215+00', '[]');
INSERT INTO public.media VALUES ('cdb8f5cd-a44c-45a2-9439-a64edd3a5176', 'audio', '91ba5f54-966f-428a-8192-f71713536997', 'uploading', NULL, NULL, 48044, 'application/octet-stream', 'bin', 0, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:19:57.602+00', NULL);
INSERT INTO public.media VALUES ('9b413f13-441c-4ba7-9986-5e7e78a9dafa', 'merge', NULL, 'ready', NULL, NULL, 34271, 'audio/mpeg', 'mp3', 2000, NULL, 0, '', '', '', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:20:03.181896+00', '[]');
INSERT INTO public.media VALUES ('85acf431-8967-5903-ac76-803478ada824', 'clip', NULL, 'ready', NULL, NULL, 48044, 'audio/wav', 'wav', 3000, -12.926993614688856, -12.231128716492623, 'wsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLCwsLC', '////////////////////////////////////////////////////////////////////////////////', '////////////////////////////////////////////////////////////////', NULL, NULL, false, NULL, NULL, NULL, NULL, false, '2027-01-08 15:20:05.5+00', NULL);


INSERT INTO public.merge_runs VALUES ('9688a8a3-69c1-425e-ba1d-ff2d8f95032c', '1f706a79-52d6-4e50-9b26-6a2ab8718008', 1, '1ac0e984fea4ceb56c4070a3bf463b7149fb6de62b563195c70955ccd00ae393', '[{"id": "26834c85-d76b-457b-8941-c027846f6f92", "cuts": [{"endMs": 1000, "startMs": 500}], "kind": "recording", "name": "Opening", "marks": [40], "order": 0, "volume": 1, "fadeInMs": 100, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 3000, "trimStartMs": 0}, {"id": "aee7b35e-4ef3-4ce5-93b3-1e4a3671b2af", "kind": "sfx", "order": 0, "under": {"atMs": 1200, "segmentId": "26834c85-d76b-457b-8941-c027846f6f92"}, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 1000, "trimStartMs": 0}, {"id": "f541e1ce-c57b-4692-b4a5-459ebeeac4cd", "bed": {"segmentIds": "all"}, "kind": "music", "order": 0, "volume": 0.5, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 3000, "trimStartMs": 0}]', 0, 0, false);


INSERT INTO public.merges VALUES ('4c82190b-ebec-45be-bf33-f91669b21c17', '15bc5f2f-5600-4a67-a057-1ae836e97dd6', 1, '15bc5f2f-5600-4a67-a057-1ae836e97dd6');
INSERT INTO public.merges VALUES ('a90b950e-1415-4197-b599-67d03b3d6873', '850ae1f8-cb37-48d1-8d02-413ee9c5523f', 1, '850ae1f8-cb37-48d1-8d02-413ee9c5523f');
INSERT INTO public.merges VALUES ('a73d8e03-6e59-4229-8ab6-b925659e8643', 'fc617a84-cc23-446e-a516-6a315bfe259d', 1, 'fc617a84-cc23-446e-a516-6a315bfe259d');
INSERT INTO public.merges VALUES ('fd9d5b9e-b453-415d-ac8e-40d1333f2813', '9b413f13-441c-4ba7-9986-5e7e78a9dafa', 1, '9b413f13-441c-4ba7-9986-5e7e78a9dafa');


INSERT INTO public.messages OVERRIDING SYSTEM VALUE VALUES ('df68c12c-c7b9-4a13-b262-4574025e1f5a', 1, 'c8660d41-9663-48bf-9686-05b9bc53478d', 'a55044c9-0c9c-42e7-b33a-456f7633c771', 'When''s the next one?', '2027-01-08 15:20:02.069+00', false);


INSERT INTO public.packs VALUES ('house', 2, 'cf0d68c6729b0957026484909c35f55acd83dcc0efc08c6d0cbe91698e35aac0');


INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 00:00:00+00', 1, 0, 'country', 'unknown');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 00:00:00+00', 1, 0, 'device', 'unknown');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 00:00:00+00', 1, 0, 'episode', '4c82190b-ebec-45be-bf33-f91669b21c17');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 00:00:00+00', 1, 0, 'os', 'unknown');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 00:00:00+00', 1, 0, 'platform', 'Mynah');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 00:00:00+00', 1, 0, 'country', 'unknown');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 00:00:00+00', 1, 0, 'device', 'unknown');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 00:00:00+00', 1, 0, 'episode', '4c82190b-ebec-45be-bf33-f91669b21c17');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 00:00:00+00', 1, 0, 'os', 'unknown');
INSERT INTO public.play_days VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 00:00:00+00', 1, 0, 'platform', 'Mynah');


INSERT INTO public.play_quarters VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 15:15:00+00', 1, 0);
INSERT INTO public.play_quarters VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 15:15:00+00', 1, 0);


INSERT INTO public.play_tally VALUES ('2027-01-08 15:20:05.53+00');


INSERT INTO public.player_colors VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '#000000', '#ffffff');


INSERT INTO public.playlist_items VALUES ('36c2a8bd-c421-4059-99c2-15dda616ec39', '4c82190b-ebec-45be-bf33-f91669b21c17', 0);


INSERT INTO public.playlists VALUES ('36c2a8bd-c421-4059-99c2-15dda616ec39', '91ba5f54-966f-428a-8192-f71713536997', 'For the train', '2027-01-08 15:20:02.383+00');


INSERT INTO public.plays VALUES ('2c8dd61a-89bf-461d-8e52-e26bb25d126a', '4342ef39-a11e-45ee-8282-4580af68c067', '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 15:19:58.392+00', 2, 1, 0, 'unknown', 'unknown', 'unknown', 'Mynah');


INSERT INTO public.podcasts VALUES ('a2d4999c-6e94-400e-8e42-d6aa46e725aa', '7cb1a6b0-77b6-4946-b4d0-a02e7a2078dc', 'Night Tales', '', 'Fiction', 'en', false, 'public', NULL, NULL, true, NULL, 'dd9b873e-7bc1-595b-8d3e-dd2ff7dc7683', '46f09fb86349491695d921d1be022e2e', '2027-01-08 15:19:46.59+00', '2027-01-08 15:19:46.59+00', NULL, NULL, 0, NULL, 0, 0, NULL, NULL);
INSERT INTO public.podcasts VALUES ('4b9736ad-4c9a-47b7-b99b-790fb1d1de6e', '91ba5f54-966f-428a-8192-f71713536997', 'Night Tales', '', 'Fiction', 'en', false, 'private', NULL, NULL, true, NULL, '65b2c8be-e63d-540d-ae42-a3e28f01d6fe', '679fcd9102224247a01428ff9c6d2fee', '2027-01-08 15:19:54.685+00', '2027-01-08 15:19:54.685+00', NULL, NULL, 1, NULL, 0, 1, 'a73d8e03-6e59-4229-8ab6-b925659e8643', '2027-01-08 15:19:55.125+00');
INSERT INTO public.podcasts VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', '91ba5f54-966f-428a-8192-f71713536997', 'Night Tales', '', 'Fiction', 'en', false, 'public', NULL, NULL, true, NULL, 'a3bfc956-d5be-5656-8166-1628e267669b', 'e6e779d5973f4cc6b22b1e8a5458ce13', '2027-01-08 15:19:53.266+00', '2027-01-08 15:19:53.298+00', NULL, 'eba4dfc0-01ca-4bac-88c8-46e4e0463285', 4, NULL, 0, 1, '4c82190b-ebec-45be-bf33-f91669b21c17', '2027-01-08 15:19:54.039+00');


INSERT INTO public.pro_grants VALUES ('91ba5f54-966f-428a-8192-f71713536997', NULL);
INSERT INTO public.pro_grants VALUES ('7cb1a6b0-77b6-4946-b4d0-a02e7a2078dc', NULL);


INSERT INTO public.purchases VALUES ('apple', '1', '91ba5f54-966f-428a-8192-f71713536997', 'renewing', '2027-02-07 15:20:03.012+00', '2027-01-08 15:20:03.012+00');


INSERT INTO public.rate_limits VALUES ('H7Ij9kr7rpeALDCJy0fhiHugmjS0TARK4-Ykd26YIyQ', 1, '2027-01-08 15:20:46.433+00');
INSERT INTO public.rate_limits VALUES ('NFMomzss5BTf171KMNw6jDwbtlSIj7kASOEz7j0t8ow', 1, '2027-01-09 15:19:47.153+00');
INSERT INTO public.rate_limits VALUES ('A98jiH_tPUlZ8l6x-iXNyiGZDY7leRZCAYoZzQ1HFBM', 1, '2027-01-09 15:19:47.206+00');
INSERT INTO public.rate_limits VALUES ('3pBEL5F3KS-N14YG9Cei2-HtTzHlmSTGFjfpc9_WQ9A', 1, '2027-01-09 15:19:55.417+00');
INSERT INTO public.rate_limits VALUES ('RuxcaIwqD8Cr5AQza9hIDUuJsC5mi90CoKv2Q7ME4Tw', 2, '2027-01-09 15:19:55.335+00');
INSERT INTO public.rate_limits VALUES ('qLk-Xzh1V4kJIYR8Nd9dS9jRZ99riZ2MalLL_7R9l0w', 1, '2027-01-09 15:19:55.722+00');
INSERT INTO public.rate_limits VALUES ('JZJ9jklp9Imon8Wxf6C88vlJfzRKCJ2VWv9S8XfaQd8', 1, '2027-01-08 15:20:55.949+00');
INSERT INTO public.rate_limits VALUES ('e5BuvS8OgcHNGLm2BExMzY3dkpuyBKB1M9PUOoX-iWI', 3, '2027-01-08 16:19:44.831+00');
INSERT INTO public.rate_limits VALUES ('9BoBGu_cFXPF2uZTB69Mnu7-Dcl5JYSU1URKtTn3asI', 3, '2027-01-08 15:20:45.357+00');
INSERT INTO public.rate_limits VALUES ('iNmIxJVn8RbfIm-M-FsS7UAOz5jytcge13vt9ZTot14', 1, '2027-01-08 15:20:58.073+00');
INSERT INTO public.rate_limits VALUES ('U-modGwGfEmzV5rz2WhVZWzvr4m__sefQVUR_DbnqZg', 1, '2027-01-08 16:19:58.325+00');
INSERT INTO public.rate_limits VALUES ('RCK4240cd4hk0YdE0gwFZUQVv21HOe3UjwaW2USgcIs', 4, '2027-01-08 15:20:57.945+00');
INSERT INTO public.rate_limits VALUES ('iNa6AQF_w_iZoAK-ea9sFKghoEz9xWahNrzoQzw9Fig', 1, '2027-01-08 16:20:01.829+00');
INSERT INTO public.rate_limits VALUES ('vgnZNs32Qn0qA-w1IS07CvB5HK61wGxu-iNkQgv8mIM', 1, '2027-01-08 16:20:01.881+00');
INSERT INTO public.rate_limits VALUES ('sxLSNZsoeDcv1QTKuTqn5MYLAl_O892J1JdttcKVNz4', 1, '2027-01-08 16:20:02.012+00');
INSERT INTO public.rate_limits VALUES ('FqNeiXQLaWQ-q0YkdK8qEh7I7fwMXvHXVmNw9hI1c40', 1, '2027-01-08 16:20:02.132+00');
INSERT INTO public.rate_limits VALUES ('W1-ogcrfmldqqZVBeJ2Aish6bB3S7KXIFO3yxpyk5zM', 1, '2027-01-08 16:20:02.238+00');
INSERT INTO public.rate_limits VALUES ('IInnbdGaR3toP_MPV9-qjJGBqJDc4dg6jh4eDJIx6cE', 25, '2027-01-08 15:20:44.386+00');
INSERT INTO public.rate_limits VALUES ('gYKz9bCKIBvl7GDGK-YSp5-ehXc9mJG2f6GXOor4EQw', 1, '2027-01-08 16:20:06.772+00');
INSERT INTO public.rate_limits VALUES ('y278aed8idPK-hz8Gn7K0zMo1z1taAo1QtpknZBypS4', 2, '2027-01-08 16:20:07.548+00');
INSERT INTO public.rate_limits VALUES ('0HFcz30M24TYOEp9spK5dDPBinCL91frcVqYDeq0s7k', 1, '2027-01-08 15:30:19.061+00');
INSERT INTO public.rate_limits VALUES ('q9qIIajuH4V0Ef3laDJCqjECDKbcmm98vqFL5T1qVwQ', 1, '2027-01-08 15:21:26.173+00');


INSERT INTO public.removed_takes VALUES ('b127798b-67a1-4db7-9c5c-1289739a6149', 'aae1868b-89a5-4a2b-b0c6-26858bc014d9', '{"id": "aae1868b-89a5-4a2b-b0c6-26858bc014d9", "kind": "recording", "label": "Removed", "order": 0, "volume": 1, "fadeInMs": 0, "fadeOutMs": 0, "sourceUrl": "media:15aa6b89-9786-4913-af10-b1d8cfd9a243", "trimEndMs": 3000, "trimStartMs": 0}', '[]', '2027-01-08 15:19:57.106+00');


INSERT INTO public.reports VALUES ('c1b746a9-57a9-4e80-a77a-83da4a03975a', 'comment', '787756b0-17a1-454d-b457-a9557ff7de58', 'ef8e9519-dc65-404c-831f-2cf8eb309988', 'a55044c9-0c9c-42e7-b33a-456f7633c771', 'spam', 'Lovely 🌊', '2027-01-08 15:20:02.187+00');


INSERT INTO public.saved_sounds VALUES ('99cfa8d5-b190-43a6-9a8e-34c942489b59', '91ba5f54-966f-428a-8192-f71713536997', '15aa6b89-9786-4913-af10-b1d8cfd9a243', 'My bell', 'sfx', 0, 3000, '[]', '2027-01-08 15:19:57.813+00');


INSERT INTO public.sessions VALUES ('X3IkUIkGJs5Q2xnufk5rfYX7nK22pe9n7c_aSG0_qUc', '91ba5f54-966f-428a-8192-f71713536997', '2027-04-08 15:19:44.219+00');
INSERT INTO public.sessions VALUES ('OOUsbO_91WT3soaoQK6DSsqry-ZDwZwLYuuio8KUn1c', '7cb1a6b0-77b6-4946-b4d0-a02e7a2078dc', '2027-04-08 15:19:46.161+00');
INSERT INTO public.sessions VALUES ('V4HCO3ZGxfWMcaX7Qf27fFGc_9bPnIu8KteYGPvaRBI', '91ba5f54-966f-428a-8192-f71713536997', '2027-04-08 15:19:46.982+00');
INSERT INTO public.sessions VALUES ('3eA6AoJN7k8NAidLwTdOIyJDlat7vCCSdBl79kmpZWg', '7a2f49df-62c5-4851-8a12-85f1d40740e7', '2027-04-08 15:19:55.589+00');
INSERT INTO public.sessions VALUES ('6kPhXTEyryyKWI3XCL_nNLEb9_w0zydXOCEMOScXxbc', 'a55044c9-0c9c-42e7-b33a-456f7633c771', '2027-04-08 15:19:57.922+00');
INSERT INTO public.sessions VALUES ('LvEcgvnvl8vlXzXSV9b0mZmL1Zlv1yzy9vR9_xVY0Qg', 'ef8e9519-dc65-404c-831f-2cf8eb309988', '2027-04-08 15:19:58.046+00');


INSERT INTO public.show_entries VALUES ('a2d4999c-6e94-400e-8e42-d6aa46e725aa', 0, true, 'night tales', '''night'':1A ''tales'':2A', '''fiction'':3B ''night'':1A ''tales'':2A');
INSERT INTO public.show_entries VALUES ('4342ef39-a11e-45ee-8282-4580af68c067', 0, true, 'night tales', '''night'':1A ''tales'':2A', '''fiction'':4B ''night'':1A ''tales'':2A ''கயல்விழி'':3B');
INSERT INTO public.show_entries VALUES ('4b9736ad-4c9a-47b7-b99b-790fb1d1de6e', 0, false, 'night tales', '''night'':1A ''tales'':2A', '''fiction'':4B ''night'':1A ''tales'':2A ''கயல்விழி'':3B');


INSERT INTO public.show_links VALUES ('067ffb60-1617-417c-9c77-36229af34a52', '4342ef39-a11e-45ee-8282-4580af68c067', 'https://example.org/night-tales', '2027-01-08 15:20:02.972+00');


INSERT INTO public.subscriptions VALUES ('a55044c9-0c9c-42e7-b33a-456f7633c771', '4342ef39-a11e-45ee-8282-4580af68c067', true, '2027-01-08 15:19:58.215+00');


INSERT INTO public.team_members VALUES ('0b2d86fe-a087-42c4-81d1-a1771cfd9b5e', 'a2d4999c-6e94-400e-8e42-d6aa46e725aa', '91ba5f54-966f-428a-8192-f71713536997', 'ebe396b1@example.com', 'viewer', '2027-01-08 15:19:47.341+00');
INSERT INTO public.team_members VALUES ('3411a54a-0d32-4697-b6df-484ad5395aed', '4342ef39-a11e-45ee-8282-4580af68c067', '7a2f49df-62c5-4851-8a12-85f1d40740e7', '6322f76c@example.com', 'editor', '2027-01-08 15:19:55.805+00');


INSERT INTO public.threads VALUES ('c8660d41-9663-48bf-9686-05b9bc53478d', 'a55044c9-0c9c-42e7-b33a-456f7633c771', '91ba5f54-966f-428a-8192-f71713536997', '4342ef39-a11e-45ee-8282-4580af68c067', '2027-01-08 15:20:02.069+00');


INSERT INTO public.transcripts VALUES ('88c07a65-8bca-4313-b53e-0dd4cf7034ad', '4c82190b-ebec-45be-bf33-f91669b21c17', '15bc5f2f-5600-4a67-a057-1ae836e97dd6', 'en', '[{"text": "The lamp went out.", "endMs": 5000, "startMs": 0}]', true, '2027-01-08 15:19:54.43+00');


INSERT INTO public.users VALUES ('7cb1a6b0-77b6-4946-b4d0-a02e7a2078dc', '86a7cbe0@example.com', '', 'pro', NULL, 'system', 'en', '2027-01-08 15:19:46.058+00');
INSERT INTO public.users VALUES ('91ba5f54-966f-428a-8192-f71713536997', 'ebe396b1@example.com', 'கயல்விழி', 'pro', NULL, 'system', 'ta', '2027-01-08 15:19:44.113+00');
INSERT INTO public.users VALUES ('7a2f49df-62c5-4851-8a12-85f1d40740e7', '6322f76c@example.com', '', 'free', NULL, 'system', 'en', '2027-01-08 15:19:55.539+00');
INSERT INTO public.users VALUES ('a55044c9-0c9c-42e7-b33a-456f7633c771', '0f93b4fa@example.com', 'मीरा', 'free', NULL, 'system', 'en', '2027-01-08 15:19:57.891+00');
INSERT INTO public.users VALUES ('ef8e9519-dc65-404c-831f-2cf8eb309988', '59733589@example.com', 'Heckler', 'free', NULL, 'system', 'en', '2027-01-08 15:19:58.02+00');


SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);


SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 14, true);


SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 66, true);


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

