import { request } from './http';
import { refreshScreens } from './queries';
import { refreshUser, session } from './session';

export async function sendWrite({ refresh = true, ...options }) {
  const { account } = session.get();
  if (!account) return (await request(options)).data;
  const { data } = await account.request(options);
  if (options.path === '/me') await refreshUser();
  if (refresh) refreshScreens();
  return data;
}
