import { Op } from 'sequelize';
import { DAY_MS } from '#rules';
import { hintAfterCommit } from '../../adapters/live.js';
import { clock } from '../../clock.js';
import { firstRow, PREPARED, raw, rows, sql } from '../../db/query.js';
import { Session } from '../../models/index.js';
import { notActive, Refusal } from '../../refusal.js';
import { hashToken, newToken } from './tokens.js';

const IDLE_MS = 30 * DAY_MS;
// Noting every use would make each read a write.
const NOTE_USE_EVERY_MS = 60 * 60 * 1000;

const USER_COLUMNS =
  raw(`u.id, u.id as auth_uid, u.org_id, o.name as org_name, o.type as org_type, o.default_country, u.role, u.permissions, u.status,
  u.full_name, u.email, u.push_enabled, u.muted_kinds`);
const USERS = raw('users u join organisations o on o.id = u.org_id');

const idleLimit = () => new Date(clock.now() - IDLE_MS);

const liveSessions = (condition) =>
  sql`select s.token_hash, s.last_used_at, ${USER_COLUMNS} from ${USERS} join sessions s on s.user_id = u.id
    where ${condition} and s.last_used_at > ${idleLimit()}`;

/** Accounts as the rules and the app know them. The condition names users as `u`. */
export const readUsers = (condition) => rows(sql`select ${USER_COLUMNS} from ${USERS} where ${condition}`);

export const readUser = async (id) => (await readUsers(sql`u.id = ${id}`))[0];

export async function startSession(userId) {
  const { token, token_hash } = newToken();
  await Session.create({ token_hash, user_id: userId });
  return token;
}

/** Reads the account afresh each time, so that a change of role, permission or status holds from the next request. */
export async function authenticate(token) {
  const session = token && (await firstRow(liveSessions(sql`s.token_hash = ${hashToken(token)}`), PREPARED));
  if (!session) throw new Refusal('signed_out', 'You are signed out. Sign in again.');
  const { token_hash, last_used_at, ...user } = session;
  if (user.status !== 'active') throw notActive('deactivated');
  if (clock.now() - last_used_at > NOTE_USE_EVERY_MS) await Session.update({ last_used_at: clock.now() }, { where: { token_hash } });
  return { user, sessionId: token_hash };
}

/** Of these sessions, the ones that still hold, each with its account as it is now. */
export async function usersBySession(sessionIds) {
  const sessions = await rows(liveSessions(sql`s.token_hash = any(${sessionIds}) and u.status = 'active'`), PREPARED);
  return new Map(sessions.map((session) => [session.token_hash, session]));
}

/** Call it after any change to what an account may see, so that its open sockets follow at once. */
export const announceAccountChange = (userId) => hintAfterCommit({ type: 'account', user_id: userId });

export async function endSession(userId, sessionId) {
  await Session.destroy({ where: { token_hash: sessionId } });
  announceAccountChange(userId);
}

export async function endSessions(userId, { except } = {}) {
  await Session.destroy({ where: { user_id: userId, ...(except && { token_hash: { [Op.ne]: except } }) } });
  announceAccountChange(userId);
}

export const dropIdleSessions = () => Session.destroy({ where: { last_used_at: { [Op.lte]: idleLimit() } } });
