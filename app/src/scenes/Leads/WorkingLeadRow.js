import { memo } from 'react';
import { LeadRow } from './LeadRow';
import { QuickAddButton } from './QuickAddButton';

/** A row that opens its file and, given `contact`, offers quick add. It is drawn again only when its lead changes. */
export const WorkingLeadRow = memo(function WorkingLeadRow({ lead, onOpen, contact }) {
  const quickAdd = contact && <QuickAddButton lead={lead} onCall={() => contact(lead, 'call')} />;
  return <LeadRow lead={lead} onPress={() => onOpen(lead)} trailing={quickAdd} />;
});
