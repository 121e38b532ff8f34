export const transcripts = `
  create table transcripts (
    id uuid primary key,
    episode_id uuid not null references episodes on delete cascade,
    audio_id uuid not null,
    language text not null,
    lines jsonb not null,
    saved boolean not null default false,
    created_at timestamptz not null,
    unique (episode_id, audio_id, saved)
  );

  create table transcriptions (
    episode_id uuid primary key references episodes on delete cascade,
    id uuid not null unique default gen_random_uuid(),
    audio_id uuid not null,
    language text not null,
    lines jsonb not null default '[]',
    heard_ms integer not null default 0,
    starts integer not null default 0
  );

  create table ai_runs (
    id uuid primary key default gen_random_uuid(),
    episode_id uuid not null references episodes on delete cascade,
    task text not null,
    stage text not null,
    language text not null,
    progress double precision not null default 0,
    starts integer not null default 0,
    reason_code text,
    digest jsonb,
    notes text,
    unique (episode_id, task)
  );

  create function match_transcript() returns trigger language plpgsql as $$
  begin
    new.transcript_id := (
      select id from transcripts where episode_id = new.id and saved
        and audio_id = coalesce(new.audio_id, (select media_id from merges where episode_id = new.id))
    );
    return new;
  end $$;
  -- Every merge of an unpublished episode writes its duration.
  create trigger match_transcript before update of audio_id, duration_sec, transcript_id on episodes
    for each row execute function match_transcript();
`;
