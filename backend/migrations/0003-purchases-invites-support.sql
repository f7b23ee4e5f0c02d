-- One row a subscription, however often it renews.
create table purchases (
  id text primary key,
  user_id uuid not null references users (id) on delete cascade,
  source text not null,
  plan_id text not null,
  receipt text not null,
  ends_at timestamptz not null
);
create index on purchases (user_id);

create table invites (
  id uuid primary key,
  trip_id uuid not null references trips (id) on delete cascade,
  email text not null,
  status text not null,
  created_at timestamptz not null
);
create index on invites (trip_id);
create index on invites (email);
create unique index on invites (trip_id, email) where status = 'pending';

-- A request is kept only until it has been mailed.
create table support_requests (
  id uuid primary key,
  user_id uuid not null references users (id) on delete cascade,
  subject text not null,
  message text not null,
  is_priority boolean not null
);
create index on support_requests (user_id);

-- Finds the trips that still name an account that is being deleted.
create index on travellers (id);
