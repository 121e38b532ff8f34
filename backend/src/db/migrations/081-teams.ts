export const teams = `
  create table team_members (
    id uuid primary key default gen_random_uuid(),
    podcast_id uuid not null references podcasts on delete cascade,
    user_id uuid references users on delete cascade,
    invited_email text not null,
    role text not null check (role in ('editor', 'viewer')),
    invited_at timestamptz not null,
    unique (podcast_id, invited_email),
    unique (user_id, podcast_id)
  );
  create index on team_members (invited_email);
`;
