import i18next from 'i18next';

/** What every failed read or write throws. `status` is 0 when the server gave no answer. */
export class RequestError extends Error {
  constructor({ status, code, message, fields = {}, conflicts = {} }) {
    super(message);
    Object.assign(this, { name: 'RequestError', status, code, fields, conflicts });
  }

  /** The server understood and said no, so sending the same thing again will not help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![408, 429].includes(this.status) && !this.endsSession;
  }

  get endsSession() {
    return (this.status === 401 && this.code !== 'bad_credentials') || this.code === 'deactivated';
  }

  /** The record is deleted, or out of this account's reach. */
  get isGone() {
    return this.isRefusal && [403, 404, 410].includes(this.status);
  }

  toJSON() {
    const { status, code, message, fields, conflicts } = this;
    return { status, code, message, fields, conflicts };
  }
}

/** An error that the app raises itself, such as `offline`. */
export const localError = (code, status = 0) => new RequestError({ status, code, message: i18next.t(`unsent:errors.${code}`) });

export const asStorageError = (error) => (error instanceof RequestError ? error : localError('not_stored'));
