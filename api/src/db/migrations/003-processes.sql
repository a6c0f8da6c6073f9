-- Hints too long for one NOTIFY, in the shape that socket.io's Postgres adapter expects. It removes them within a minute.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
