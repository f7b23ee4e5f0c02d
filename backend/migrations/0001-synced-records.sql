-- Each synced kind has one table, named for the kind, with one column for each of its fields.

create table sync_epoch (epoch uuid primary key default gen_random_uuid());
insert into sync_epoch default values;

-- A user's scope has its owner's id. A closed scope stays, so that its id is never used again.
create table scopes (
  id uuid primary key,
  owner_id uuid not null,
  version bigint not null default 0,
  kind_versions jsonb not null default '{}',
  -- Both include deleted ones. Only a user's scope counts trips.
  record_count integer not null default 0,
  trip_count integer not null default 0,
  closed boolean not null default false
) with (fillfactor = 70);

-- Holds no rows: every kind's table copies these columns and indexes.
create table synced_record (
  scope_id uuid not null,
  id uuid not null,
  version bigint not null,
  updated_at timestamptz not null,
  -- The size of the record's values in a pull's response, by which pages are cut.
  json_bytes integer not null,
  deleted boolean not null,
  history json not null,
  primary key (scope_id, id)
);
-- Every version is above 0. The condition keeps look-ups by id off this index, which the planner
-- would otherwise pick for a table that it has no statistics on yet.
create index on synced_record (scope_id, version) where version > 0;
-- Lets the cleanup job find the deleted records that are not yet erased.
create index on synced_record (updated_at) where deleted and history ->> 'erased' is null;

create table users (
  like synced_record including all,
  display_name text not null,
  tz text not null,
  theme text not null,
  email text not null unique,
  is_premium boolean not null,
  premium_source text,
  premium_plan_id text,
  premium_until timestamptz,
  unique (id),
  check (id = scope_id),
  foreign key (scope_id) references scopes
);

create table routines (
  like synced_record including all,
  title text not null,
  weekdays smallint[] not null,
  time time,
  reminder_offset_min integer,
  paused boolean not null,
  runs text not null,
  last_generated_date date,
  owner_id uuid not null,
  foreign key (scope_id) references users (id) on delete cascade
);

create table tasks (
  like synced_record including all,
  title text not null,
  notes text not null,
  due_date date,
  due_time time,
  reminder_offset_min integer,
  done boolean not null,
  done_at timestamptz,
  done_utc_offset_min smallint,
  xp_granted smallint not null,
  routine_id uuid,
  "order" bigint not null,
  for_trip_id uuid,
  days_before_trip smallint,
  owner_id uuid not null
);

-- These two triggers act as `foreign key (scope_id) references users (id) on delete cascade`, checked
-- once for each statement. A foreign key runs a query for each row, a quarter of a bulk insert's time.
create function check_task_owners() returns trigger
  language plpgsql set search_path from current as $$
declare
  user_id uuid;
begin
  for user_id in select distinct scope_id from inserted_tasks loop
    perform from users where id = user_id for key share;
    if not found then
      raise foreign_key_violation using message = 'tasks.scope_id must be the id of a user';
    end if;
  end loop;
  return null;
end $$;
create trigger check_task_owners after insert on tasks
  referencing new table as inserted_tasks
  for each statement execute function check_task_owners();

create function delete_user_tasks() returns trigger
  language plpgsql set search_path from current as $$
begin
  delete from tasks where scope_id = old.id;
  return null;
end $$;
create trigger delete_user_tasks after delete on users
  for each row execute function delete_user_tasks();

create table subtasks (
  like synced_record including all,
  task_id uuid not null,
  title text not null,
  done boolean not null,
  done_at timestamptz,
  done_utc_offset_min smallint,
  xp_granted smallint not null,
  "order" bigint not null,
  foreign key (scope_id, task_id) references tasks on delete cascade
);
create index on subtasks (task_id);

create table trips (
  like synced_record including all,
  name text not null,
  start_date date not null,
  end_date date not null,
  budget numeric,
  currency text not null,
  budget_rate_to_home numeric,
  home_currency text not null,
  color_index smallint not null,
  owner_id uuid not null references users (id),
  member_ids uuid[] not null,
  created_at timestamptz not null,
  read_only boolean not null,
  owner_is_premium boolean not null,
  unique (id),
  check (id = scope_id),
  foreign key (scope_id) references scopes
);
create index on trips (owner_id);
create index on trips using gin (member_ids) with (fastupdate = off);

create table travellers (
  like synced_record including all,
  name text not null,
  role text not null,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table destinations (
  like synced_record including all,
  name text not null,
  lat double precision,
  lng double precision,
  place_id text,
  place_kind text,
  region text,
  country_code text,
  tz text,
  currency text,
  arrival_date date,
  "order" bigint not null,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table lodgings (
  like synced_record including all,
  name text not null,
  address text not null,
  check_in date not null,
  check_out date not null,
  confirmation_code text not null,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table itinerary_items (
  like synced_record including all,
  day_date date,
  time time,
  title text not null,
  place_name text,
  lat double precision,
  lng double precision,
  note text not null,
  duration_min integer,
  estimated_cost numeric,
  estimated_currency text,
  "order" bigint not null,
  source text not null,
  ride text,
  from_name text,
  to_name text,
  arrival_date date,
  arrival_day_offset integer,
  arrival_time time,
  tz text,
  arrival_tz text,
  confirmation_code text not null,
  import_key text,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table packing_items (
  like synced_record including all,
  name text not null,
  category text not null,
  qty smallint not null,
  packed boolean not null,
  reason text,
  "order" bigint not null,
  source text not null,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table climate_notes (
  like synced_record including all,
  place_name text not null,
  month smallint not null,
  high_c double precision not null,
  low_c double precision not null,
  monthly_rain_mm double precision not null,
  "order" bigint not null,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table expenses (
  like synced_record including all,
  amount numeric not null,
  currency text not null,
  rate_to_home numeric not null,
  rate_home_currency text not null,
  category text not null,
  date date not null,
  note text not null,
  payer_id uuid not null,
  split jsonb,
  foreign key (scope_id, payer_id) references travellers on delete cascade
);

create table settlements (
  like synced_record including all,
  amount numeric not null,
  currency text not null,
  rate_to_home numeric not null,
  rate_home_currency text not null,
  from_id uuid not null,
  to_id uuid not null,
  date date not null,
  foreign key (scope_id, from_id) references travellers on delete cascade,
  foreign key (scope_id, to_id) references travellers on delete cascade
);

create table attachments (
  like synced_record including all,
  day_date date not null,
  kind text not null,
  file_name text not null,
  mime text not null,
  size_bytes integer not null,
  "order" bigint not null,
  remote_path text,
  foreign key (scope_id) references trips (id) on delete cascade
);

create table journal_entries (
  like synced_record including all,
  day_date date,
  text text not null,
  text_id uuid,
  replaces_text_ids uuid[] not null,
  is_ai_summary boolean not null,
  generated_text_id uuid,
  other_texts jsonb not null,
  foreign key (scope_id) references trips (id) on delete cascade
);
