-- The time between a restored backup and its restore. Sessions begun in it are not in the backup.
create table session_gaps (
  starts_at timestamptz not null,
  ends_at timestamptz not null
);
