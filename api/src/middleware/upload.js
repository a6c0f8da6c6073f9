import multer from 'multer';
import { logFailure } from '../log.js';
import { invalid, Refusal } from '../refusal.js';

const FIELD_LIMITS = { files: 1, fields: 16, parts: 17, fieldSize: 4096, fieldNestingDepth: 0 };
const ROOM_FOR_FIELDS = 128 * 1024;
const DISK_FULL = ['ENOSPC', 'EDQUOT', 'EFBIG'];

/**
 * Reads a multipart request whose part `file` goes to `take(stream, { fields, name, signal })`, and resolves with what that gives.
 * `fields` are those sent before the file; afterwards `request.body` has them all. `signal` aborts once the file passes `maxBytes`.
 * A refusal comes at once, where multer by itself would first read the request to its end.
 */
export function receiveUpload(request, { maxBytes, tooLarge, take }) {
  const refuseSize = () => new Refusal('too_large', tooLarge, { fields: { file: tooLarge } });
  if (Number(request.headers['content-length']) > maxBytes + ROOM_FOR_FIELDS) return Promise.reject(refuseSize());

  async function takeWithinLimit({ stream, originalname }) {
    const oversize = new AbortController();
    stream.once('limit', () => oversize.abort());
    try {
      const taken = await take(stream, { fields: { ...request.body }, name: originalname, signal: oversize.signal });
      oversize.signal.throwIfAborted();
      return taken;
    } catch (error) {
      if (oversize.signal.aborted) throw refuseSize();
      if (!DISK_FULL.includes(error.code)) throw stream.errored === error && !error.syscall ? brokenForm() : error;
      logFailure('Storing an upload', error);
      throw new Refusal('storage_full', 'The server has no room left for files. Nothing was saved. Tell your administrator.');
    }
  }

  return new Promise((resolve, reject) => {
    let taking;
    const storage = {
      _handleFile(_request, file, done) {
        taking = takeWithinLimit(file);
        taking.then(() => done(null, {}), done);
        taking.catch(reject);
      },
      _removeFile: (_request, _file, done) => done(),
    };
    const readForm = multer({ storage, defParamCharset: 'utf8', limits: { ...FIELD_LIMITS, fileSize: maxBytes } }).single('file');
    readForm(request, request.res, (error) => {
      if (taking) taking.then((taken) => (error ? reject(brokenForm()) : resolve(taken)), reject);
      else reject(error ? brokenForm() : invalid({ file: 'Choose a file.' }));
    });
  });
}

const brokenForm = () => invalid({ file: 'The upload did not arrive whole. Send a multipart form with its fields first, then one part named file.' });
