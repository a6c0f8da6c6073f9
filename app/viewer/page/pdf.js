import { getDocument, GlobalWorkerOptions, PasswordResponses } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import { bytesOf } from './host.js';

const embedded = (id) => document.getElementById(id).textContent;

/** Hands pdf.js the files that were built into this page, in place of fetching them. */
class EmbeddedFiles {
  #files;

  async fetch({ filename }) {
    this.#files ??= JSON.parse(embedded('data'));
    if (!Object.hasOwn(this.#files, filename)) throw new Error(`${filename} is not built in`);
    return bytesOf(this.#files[filename]);
  }
}

/** `askPassword(wasWrong)` resolves with the password of a locked PDF. */
export function openPdf(data, askPassword) {
  const worker = new Worker(URL.createObjectURL(new Blob([embedded('worker')], { type: 'text/javascript' })));
  GlobalWorkerOptions.workerPort = worker;
  const loading = getDocument({ data, BinaryDataFactory: EmbeddedFiles, useWorkerFetch: false, isEvalSupported: false, verbosity: 0 });
  loading.onPassword = (answer, reason) => askPassword(reason === PasswordResponses.INCORRECT_PASSWORD).then(answer);
  return new Promise((resolve, reject) => {
    worker.addEventListener('error', reject);
    loading.promise.then(resolve, reject);
  });
}
