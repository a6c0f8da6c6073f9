create table workspace_facts (
  name text primary key,
  value text not null
);

create table organisations (
  id uuid primary key,
  name text not null,
  type text not null,
  default_country text,
  created_at timestamptz(3) not null
);

create table users (
  id uuid primary key,
  org_id uuid not null references organisations,
  role text not null,
  permissions text[] not null default '{}',
  status text not null,
  full_name text not null,
  email text unique,
  password_hash text,
  push_enabled boolean not null default true,
  muted_kinds text[] not null default '{}',
  deletion_requested_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on users (org_id);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  last_used_at timestamptz(3) not null
);
create index on sessions (user_id);

create table account_links (
  token_hash text primary key,
  user_id uuid not null references users,
  purpose text not null,
  expires_at timestamptz(3) not null
);
create index on account_links (user_id);

create table institutions (
  id uuid primary key,
  org_id uuid references organisations,
  name text not null,
  country text,
  city text
);
create index on institutions (org_id);

-- Every id that a create has used. A row outlives its record, so a late repeat cannot bring the record back.
create table claimed_ids (
  id uuid primary key,
  kind text not null,
  created_by uuid not null
);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table job_runs (
  name text primary key,
  next_at timestamptz(3) not null
);
