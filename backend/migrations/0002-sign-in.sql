create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  wrong_tries smallint not null,
  expires_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users (id) on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table quotas (
  key text primary key,
  used integer not null,
  expires_at timestamptz not null
);
