import { z } from 'zod';
import { PERMISSIONS } from '../permissions.js';
import { ACCOUNT_STATUSES, ORGANISATION_TYPES, ROLES } from '../vocabulary.js';
import { choice, emailAddress, optional, phoneCountry, recordId, shortText } from './fields.js';

const permissionList = () => z.array(choice(Object.keys(PERMISSIONS)), 'List the permissions.').overwrite((listed) => [...new Set(listed)]);

export const accountSchema = z.object({
  full_name: shortText('Enter their name.'),
  email: emailAddress(),
  role: choice(ROLES, 'Choose a role.'),
  org_id: optional(recordId()),
  permissions: permissionList().optional(),
});

export const accountChangesSchema = accountSchema
  .pick({ full_name: true, role: true, permissions: true })
  .extend({ status: choice(ACCOUNT_STATUSES), successor_id: optional(recordId()) })
  .partial();

export const organisationSchema = z.object({
  name: shortText('Enter a name.'),
  type: choice(ORGANISATION_TYPES, 'Choose a type.'),
  default_country: optional(phoneCountry()),
});

export const institutionSchema = z.object({
  name: shortText('Enter a name.'),
  country: optional(shortText()),
  city: optional(shortText()),
  org_id: optional(recordId()),
});

export const reassignmentSchema = z
  .object({
    owner_id: recordId('Choose the new owner.'),
    lead_ids: z.array(recordId(), 'List the leads.').min(1, 'Choose at least one lead.').optional(),
    from_owner_id: optional(recordId()),
  })
  .refine(({ lead_ids, from_owner_id }) => Boolean(lead_ids) !== Boolean(from_owner_id), {
    path: ['from_owner_id'],
    error: 'Choose either some leads or the counsellor whose caseload moves.',
  });

export const operatorSchema = z.object({ email: emailAddress(), name: optional(shortText()), organisation: optional(shortText()) });
