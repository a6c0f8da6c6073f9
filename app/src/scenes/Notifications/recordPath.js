const COLLECTIONS = { lead: 'leads', application: 'applications', task: 'tasks', support_request: 'support-requests' };

/** The link behind a notification or an alert, if it has one. Several leads assigned at once lead to the list. */
export function recordPath({ record_type, record_id }) {
  if (record_type === 'leads') return '/leads';
  return COLLECTIONS[record_type] && record_id ? `/${COLLECTIONS[record_type]}/${record_id}` : null;
}
