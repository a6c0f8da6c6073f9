create table support_requests (
  id uuid primary key,
  user_id uuid not null references users,
  subject text not null,
  message text not null,
  created_at timestamptz(3) not null
);
create index on support_requests (created_at, id);
create index on support_requests (user_id);

-- A digest of the file as the snapshot saw it.
alter table snapshots add column basis text not null;

-- The copilot asks whether a phrase is a place or a source in use.
create index on leads (city_key, org_id) where deleted_at is null;
create index on leads (state_key, org_id) where deleted_at is null;
create index on leads (region_key, org_id) where deleted_at is null;
create index on leads (source_key, org_id) where deleted_at is null;
