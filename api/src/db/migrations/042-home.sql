-- These hold all that Home asks of each lead and case in a caseload, so that only the rows that it shows are read.
drop index leads_owner_id_active_at_id_idx, applications_lead_id_idx;
create index on leads (owner_id, active_at, id) include (status) where deleted_at is null;
create index on leads (owner_id, engagement_score, active_at, id) where deleted_at is null and engagement_score > 0;
create index on applications (lead_id) include (id, stage, stage_changed_at);
create index on requirements (application_id, due_on) where not met;
