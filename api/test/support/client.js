import assert from 'node:assert/strict';

/**
 * Calls the API over HTTP. `get`, `post`, `patch` and `delete` give the answer's body with its `status`.
 * Under `must` they insist on success and give only `data`.
 */
export function apiClient(url, token) {
  async function send(method, path, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}${path}`, {
      method: method.toUpperCase(),
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...(body !== undefined && !isForm && { 'content-type': 'application/json' }) },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const answer = isJson ? await response.json() : { ok: response.ok, headers: response.headers, data: Buffer.from(await response.arrayBuffer()) };
    return { ...answer, status: response.status };
  }

  async function insist(method, path, body) {
    const answer = await send(method, path, body);
    assert.ok(answer.ok, `${method} ${path} was refused: ${JSON.stringify(answer)}`);
    return answer.data;
  }

  /** The rows of every page of a list. */
  async function all(path, cursor) {
    const answer = await send('get', cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
    assert.ok(answer.ok, `${path} was refused: ${JSON.stringify(answer)}`);
    return answer.next_cursor ? [...answer.data, ...(await all(path, answer.next_cursor))] : answer.data;
  }

  const verbs = (call) => Object.fromEntries(['get', 'post', 'patch', 'delete'].map((method) => [method, (path, body) => call(method, path, body)]));
  return { token, ...verbs(send), must: verbs(insist), all };
}
