/** The person refused 'camera' or 'files'. Screens explain why it is needed and offer the system settings. */
export class PermissionDeniedError extends Error {
  constructor(permission) {
    super(`Permission denied: ${permission}`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}
