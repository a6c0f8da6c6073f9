-- Kept by refreshLeads, so that finding the leads that were never contacted reads no conversation.
alter table leads add column has_conversation boolean not null default false;

-- These hold all that the dashboard counts, so that it need not read the tables.
create index on leads (org_id, owner_id, region) include (status, created_at, has_conversation) where deleted_at is null;
create index on tasks (lead_id, due_at) include (assignee_id) where not done;
create index on tasks (lead_id) include (assignee_id) where done;
