import { bytesOf, listen, tell } from './host.js';
import { showPages } from './pages.js';
import { openPdf } from './pdf.js';
import { enableZoom } from './zoom.js';

const scroller = document.querySelector('main');
const holder = document.getElementById('pages');
const zoomBy = enableZoom(scroller, (limits) => tell({ type: 'zoom', ...limits }));

let pieces = [];
let answerPassword;

function askPassword(wasWrong) {
  tell({ type: 'locked', wasWrong });
  return new Promise((resolve) => (answerPassword = resolve));
}

async function showPdf(file, words) {
  const pdf = await openPdf(await file.arrayBuffer(), askPassword);
  await showPages(pdf, { scroller, holder, words, onPage: (page) => tell({ type: 'page', page }) });
  return pdf.numPages;
}

async function showImage(file, words) {
  const image = Object.assign(new Image(), { className: 'page', alt: words.name, draggable: false });
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: URL.createObjectURL(file) }));
  holder.append(image);
  return 1;
}

async function open({ mime, words }) {
  const file = new Blob(pieces, { type: mime });
  pieces = [];
  try {
    tell({ type: 'shown', pages: await (mime === 'application/pdf' ? showPdf : showImage)(file, words) });
  } catch {
    tell({ type: 'unreadable' });
  }
}

listen({
  piece({ base64 }) {
    pieces.push(bytesOf(base64));
  },
  open,
  password: ({ password }) => answerPassword(password),
  zoom: ({ factor }) => zoomBy(factor),
});
tell({ type: 'ready' });
