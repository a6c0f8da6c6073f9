-- The admin who was shown an invitation link. Null for one that was mailed only, or printed by the command line.
alter table account_links add column issued_by uuid references users;
create index on account_links (issued_by) where issued_by is not null;

-- Finds the events that name a record in their details, such as each lead of a handover.
create index on audit_events using gin (details jsonb_path_ops);
create index on audit_events (kind, at, seq);

create index on notifications (record_id) where record_id is not null;
