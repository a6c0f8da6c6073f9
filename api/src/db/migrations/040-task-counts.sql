-- With the lead in them, a counsellor's tasks are counted without reading the table.
drop index tasks_assignee_id_due_at_id_idx, tasks_assignee_id_done_at_id_idx;
create index on tasks (assignee_id, due_at, id) include (lead_id) where not done;
create index on tasks (assignee_id, done_at, id) include (lead_id) where done;
