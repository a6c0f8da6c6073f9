function parseRefusal(body) {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    // A proxy's error page, not the server's answer.
    return {};
  }
}

/** The server refused a download. Carries its `status`, `code` and sentence. */
export class DownloadError extends Error {
  constructor(status, body) {
    const { code = 'unavailable', error = `The download failed with status ${status}.` } = parseRefusal(body);
    super(error);
    this.name = 'DownloadError';
    this.status = status;
    this.code = code;
  }
}
