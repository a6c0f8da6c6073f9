import { can } from '#rules';
import { forbidden } from '../refusal.js';

/** `access` is a permission or an ability, or a list of which one will do. */
export const requirePermission = (access) => (request, _response, next) => {
  next([access].flat().some((action) => can(request.user, action)) ? undefined : forbidden());
};
