import { issuesByField } from '#rules';

export const STATUS_BY_CODE = {
  invalid: 400,
  bad_credentials: 401,
  signed_out: 401,
  portal_mismatch: 403,
  inactive: 403,
  deactivated: 403,
  forbidden: 403,
  not_available: 404,
  conflict: 409,
  not_allowed: 409,
  removed: 410,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  assistant_unavailable: 503,
  unavailable: 503,
  storage_full: 507,
};

/** An answer of no, with a sentence for the person. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  constructor(code, message, extra = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.extra = extra;
  }
}

export const invalid = (fields) => new Refusal('invalid', Object.values(fields)[0], { fields });
export const forbidden = (message = 'Your account does not have permission to do this.') => new Refusal('forbidden', message);
export const notActive = (code) => new Refusal(code, 'Your account is not active. Contact your administrator.');
export const notAvailable = () => new Refusal('not_available', 'Not available');
export const removed = () => new Refusal('removed', 'This record was removed');
export const notAllowed = (message) => new Refusal('not_allowed', message);
export const idTaken = () => new Refusal('conflict', 'This id is already in use.');

export function parseOrRefuse(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw invalid(issuesByField(error.issues));
  return data;
}
