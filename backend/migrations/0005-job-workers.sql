-- One row for each running worker pool, with the backend pid of its LISTEN connection.
create table job_workers (
  id text primary key,
  pid integer not null
);
