import { readFile } from 'node:fs/promises';
import { textPdf } from '../api/src/sample/textPdf.js';
import { addDocument, PDF, PNG } from '../api/test/support/documents.js';
import { addLead } from '../api/test/support/records.js';
import { expect, test as base } from './support/fixtures.js';
import { button, field, shown } from './support/screens.js';

const viewerOf = (page) => page.frameLocator('iframe');
const canvasOf = (page, number) =>
  viewerOf(page)
    .getByRole('region', { name: `Page ${number}`, exact: true })
    .locator('canvas');
const scrollTo = (page, number) =>
  viewerOf(page)
    .getByRole('region', { name: `Page ${number}`, exact: true })
    .evaluate((box) => box.scrollIntoView());

/** The share of a page's pixels that are nearly black. */
const inkOn = (canvas) =>
  canvas.evaluate((drawn) => {
    const { data } = drawn.getContext('2d').getImageData(0, 0, drawn.width, drawn.height);
    return data.filter((green, index) => index % 4 === 1 && green < 80 && data[index + 2] > 0).length / (data.length / 4);
  });

const test = base.extend({
  /** Uploads the bytes, and gives the path that opens them. */
  async linkTo({ apiAs }, use) {
    const api = await apiAs('newcomer');
    const lead = await addLead(api);
    await use(async (bytes) => `documents/${(await addDocument(api, lead, { bytes })).id}`);
  },
});

test('both pages of a two-page PDF are drawn inside the app, and sharpen when zoomed', async ({ page, signIn, workspace, linkTo }) => {
  const elsewhere = [];
  page.on('request', (request) => /^(blob|data):/.test(request.url()) || request.url().startsWith(workspace.url) || elsewhere.push(request.url()));
  await signIn('newcomer', await linkTo(PDF));

  for (const [number, words] of [
    [1, 'Page one'],
    [2, 'Page two'],
  ]) {
    await scrollTo(page, number);
    await expect(canvasOf(page, number)).toHaveText(words);
    await expect(canvasOf(page, number)).toBeInViewport();
    expect(await inkOn(canvasOf(page, number))).toBeGreaterThan(0);
    await expect(shown(page, `${number} of 2`)).toBeVisible();
  }

  const pixelsAcross = async () => Number(await canvasOf(page, 2).getAttribute('width'));
  const fitted = await pixelsAcross();
  await button(page, 'Zoom in').click();
  await expect.poll(pixelsAcross).toBeGreaterThan(fitted * 1.4);
  expect(elsewhere).toEqual([]);
});

test('a PDF of 400 pages holds only the few near the screen', async ({ page, signIn, linkTo }) => {
  await signIn('newcomer', await linkTo(textPdf(Array.from({ length: 400 }, (_, index) => [`Sheet ${index + 1}`]))));
  for (const number of [1, 5, 10, 200, 400]) {
    await scrollTo(page, number);
    await expect(canvasOf(page, number)).toHaveText(`Sheet ${number}`);
  }
  await expect(shown(page, '400 of 400')).toBeVisible();
  expect(await viewerOf(page).locator('canvas').count()).toBeLessThanOrEqual(4);
});

// The file's pages are a JPEG 2000 scan, a fax-coded scan, and Chinese text whose font is not embedded.
test('a locked PDF asks for its password, then shows scans and Chinese text', async ({ page, signIn, linkTo }) => {
  await signIn('newcomer', await linkTo(await readFile(new URL('files/locked-scans.pdf', import.meta.url))));
  await field(page, 'PDF password').fill('a guess');
  await button(page, 'Open').click();
  await expect(shown(page, 'That is not this PDF’s password.')).toBeVisible();
  await field(page, 'PDF password').fill('open sesame');
  await button(page, 'Open').click();

  for (const number of [1, 2]) {
    await scrollTo(page, number);
    expect(await inkOn(canvasOf(page, number))).toBeCloseTo(0.21, 1);
  }
  await scrollTo(page, 3);
  await expect(canvasOf(page, 3)).toHaveText('李娜成绩单');
});

test('an image zooms by pinch, and a damaged file says so', async ({ page, signIn, linkTo }) => {
  await signIn('newcomer', await linkTo(PNG));
  const image = viewerOf(page).getByRole('img', { name: 'passport.pdf' });
  const width = () => image.evaluate((picture) => picture.naturalWidth && picture.clientWidth);
  const fitted = await width();
  expect(fitted).toBeGreaterThan(300);

  await image.evaluate((target) => {
    const fingers = (apart) => [0, 1].map((identifier) => new Touch({ identifier, target, clientX: 100 + identifier * apart, clientY: 100 }));
    target.dispatchEvent(new TouchEvent('touchstart', { touches: fingers(50), bubbles: true }));
    target.dispatchEvent(new TouchEvent('touchmove', { touches: fingers(100), bubbles: true }));
  });
  expect((await width()) / fitted).toBeCloseTo(2, 1);
  await expect(button(page, 'Zoom out')).toBeEnabled();

  await page.goto(`/app/${await linkTo(Buffer.from('%PDF-1.4\nand nothing more'))}`);
  await expect(shown(page, 'This file cannot be shown')).toBeVisible();
});
