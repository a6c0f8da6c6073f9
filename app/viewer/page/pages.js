// Every page has a box, but only those near the screen hold a canvas, so a long PDF costs about as much memory as a short one.

const MOST_PIXELS = 6_000_000;
const SETTLE_MS = 150;

const shapeOf = ({ width, height }) => `${width} / ${height}`;

// Safari keeps a canvas's memory until it has no size.
function release(canvas) {
  Object.assign(canvas, { width: 0, height: 0 }).remove();
}

function createSheet(pdf, number, shape, words) {
  const box = Object.assign(document.createElement('section'), { className: 'page' });
  box.setAttribute('aria-label', words.page.replace('#', number));
  box.style.aspectRatio = shape;
  let page, drawing, drawnWidth;

  async function paint(isWanted) {
    page = await pdf.getPage(number);
    if (!isWanted()) return;
    const natural = page.getViewport({ scale: 1 });
    box.style.aspectRatio = shapeOf(natural);
    const scale = Math.min((box.clientWidth * devicePixelRatio) / natural.width, Math.sqrt(MOST_PIXELS / (natural.width * natural.height)));
    const viewport = page.getViewport({ scale });
    const canvas = Object.assign(document.createElement('canvas'), { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) });
    drawing = page.render({ canvas, viewport });
    try {
      await drawing.promise;
      // A canvas's content is what a screen reader reads.
      canvas.textContent = (await page.getTextContent()).items.map((item) => item.str).join(' ');
      if (!isWanted()) return;
      box.querySelectorAll('canvas').forEach(release);
      box.replaceChildren(canvas);
    } finally {
      if (!canvas.isConnected) release(canvas);
    }
  }

  let turn = 0;
  function stop() {
    drawing?.cancel();
    drawnWidth = undefined;
    return (turn += 1);
  }

  return {
    box,
    /** The old picture stays, stretched, until the sharper one is ready. */
    async draw() {
      if (drawnWidth === box.clientWidth) return;
      const mine = stop();
      drawnWidth = box.clientWidth;
      await paint(() => turn === mine).catch(() => {
        if (turn === mine) box.replaceChildren(Object.assign(document.createElement('p'), { textContent: words.pageFailed }));
      });
    },
    erase() {
      stop();
      box.querySelectorAll('canvas').forEach(release);
      page?.cleanup();
    },
  };
}

/** Lays the pages out in `holder`, and calls `onPage(number)` as the reader moves through them. */
export async function showPages(pdf, { scroller, holder, words, onPage }) {
  const shape = shapeOf((await pdf.getPage(1)).getViewport({ scale: 1 }));
  const sheets = Array.from({ length: pdf.numPages }, (_, index) => createSheet(pdf, index + 1, shape, words));
  const sheetOf = new Map(sheets.map((sheet) => [sheet.box, sheet]));
  const near = new Set();

  const nearness = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries) {
        const sheet = sheetOf.get(target);
        if (isIntersecting) {
          near.add(sheet);
          sheet.draw();
        } else if (near.delete(sheet)) sheet.erase();
      }
      reportPage();
    },
    { root: scroller, rootMargin: '75% 0px' }
  );
  for (const { box } of sheets) {
    holder.append(box);
    nearness.observe(box);
  }

  let settling;
  new ResizeObserver(() => {
    clearTimeout(settling);
    settling = setTimeout(() => near.forEach((sheet) => sheet.draw()), SETTLE_MS);
  }).observe(holder);

  // The reading line moves from the top of the screen to its bottom, so that the first page and the last each get their turn.
  let reported;
  function reportPage() {
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    const line = clientHeight * (scrollTop / Math.max(1, scrollHeight - clientHeight));
    const begun = [...near].filter(({ box }) => box.getBoundingClientRect().top <= line);
    const number = Math.max(0, ...begun.map((sheet) => sheets.indexOf(sheet))) + 1;
    if (number !== reported && (begun.length || !scrollTop)) onPage((reported = number));
  }
  scroller.addEventListener('scroll', reportPage, { passive: true });
}
