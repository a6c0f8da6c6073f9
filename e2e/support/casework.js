/** 00:30 on 12 January in Kolkata, where the browser is, and still 11 January in UTC. */
export const JUST_PAST_MIDNIGHT = '2027-01-11T19:00:00Z';

/** Starts the server's clock and the browser's at one instant. */
export async function startClocksAt(page, workspace, time) {
  workspace.setClock(time);
  await page.clock.install({ time: new Date(time) });
}

export const taskRow = (page, title) => page.getByTestId('task-row').filter({ hasText: title, visible: true });

export const openSegment = (page, name) => page.getByRole('tab', { name, exact: true }).first().click();

/** Drags across a row, to the right for a positive `distance`. */
export async function swipe(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const [startX, middleY] = [x + width / 2 - distance / 2, y + height / 2];
  await page.mouse.move(startX, middleY);
  await page.mouse.down();
  await page.mouse.move(startX + distance, middleY, { steps: 8 });
  await page.mouse.up();
}
