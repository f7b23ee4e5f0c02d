-- Both count deleted ones too. Only a user's scope has a trip_count.
alter table scopes
  add column record_count integer not null default 0,
  add column trip_count integer not null default 0;
