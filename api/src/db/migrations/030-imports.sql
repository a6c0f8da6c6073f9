create table imports (
  id uuid primary key,
  created_by uuid not null references users,
  name text not null,
  status text not null default 'preview',
  choices jsonb not null default '{}',
  -- What the commit and the undo came to.
  counts jsonb,
  -- Both hold student data, and are dropped within a day.
  file bytea,
  problems text,
  created_at timestamptz(3) not null
);
create index on imports (created_by, created_at, id);

alter table leads add column import_id uuid references imports;
create index on leads (import_id) where import_id is not null;

-- A note that keeps a row's unmatched columns is not activity.
alter table notes add column imported boolean not null default false;
