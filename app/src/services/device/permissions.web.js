export { PermissionDeniedError } from './PermissionDeniedError';

/** No page may open the browser's settings, so screens say where they are instead of offering a button. */
export const canOpenSystemSettings = false;

export const openSystemSettings = () => Promise.reject(new Error("A page cannot open the browser's settings."));
