create table ai_jobs (
  id uuid primary key,
  trip_id uuid not null references trips (id) on delete cascade,
  user_id uuid not null references users (id) on delete cascade,
  kind text not null,
  parameters json not null,
  status text not null,
  progress double precision not null,
  result json,
  error text,
  created_at timestamptz not null
);
create index on ai_jobs (trip_id);
create index on ai_jobs (user_id);
