import axios from 'axios';
import { apiUrl } from './device/config';
import { checkConnection, markOffline } from './network';
import { localError, RequestError } from './RequestError';

const TIMEOUT_MS = 15_000;

const client = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS, validateStatus: null });

export const withoutBlanks = (params) => Object.fromEntries(Object.entries(params ?? {}).filter(([, value]) => value != null && value !== ''));
export const addressOf = (path, params) => client.getUri({ url: path, params: withoutBlanks(params) });
export const bearer = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

function unreachable() {
  markOffline();
  return localError('offline');
}

/** The error for an answer that is not a success. One that is not in our shape came from a proxy or a Wi-Fi sign-in page. */
export function errorFromAnswer(status, answer) {
  if (answer?.ok === false && answer.code !== 'unavailable') return new RequestError({ ...answer, status, message: answer.error });
  if (status === 401) return localError('signed_out', status);
  if (status === 413) return localError('too_large', status);
  return unreachable();
}

/**
 * Resolves with the whole answer, `{ ok, data, … }`, or throws a RequestError.
 * `mustBeNew` refuses the answer to a repeated create. Further options go to axios.
 */
export async function request({ method = 'GET', path, params, body, token, mustBeNew, ...options }) {
  let response;
  try {
    response = await client.request({ method, url: path, params: withoutBlanks(params), data: body, headers: bearer(token), ...options });
  } catch (error) {
    throw axios.isCancel(error) ? localError('cancelled') : unreachable();
  }
  if (response.data?.ok !== true) throw errorFromAnswer(response.status, response.data);
  checkConnection();
  if (mustBeNew && response.status !== 201) throw localError('already_created', 409);
  return response.data;
}
