import {expect} from '@playwright/test';
import sharp from 'sharp';

export function control(page, name, role = 'button') {
  return page.getByRole(role, {name, exact: true}).first();
}

export function panel(page, position) {
  return page.getByTestId(`card-${position}`).getByRole('button').first();
}

/** Opens a fresh install at its tutorial, and accepts every dialog. */
export async function install(page, switches = {}) {
  page.on('dialog', dialog => dialog.accept());
  await page.addInitScript(
    state =>
      (localStorage['dev-switches'] ??= JSON.stringify({version: 0, state})),
    {showsControls: false, ...switches},
  );
  await page.goto('/');
}

export async function openBoard(page, switches) {
  await install(page, switches);
  await control(page, /^(Skip|Omitir)$/).click();
}

export function storedValues(page, keyPrefix) {
  return page.evaluate(
    prefix =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .flatMap(([, text]) => JSON.parse(text)),
    keyPrefix,
  );
}

export async function storedPanels(page) {
  const [board] = await storedValues(page, 'board:');
  return board.panels;
}

export async function chooseInSheet(page, position, name) {
  await panel(page, position).click();
  await control(page, name).click();
}

/** A camera-sized picture of a ball in a field. */
async function drawPhoto(color) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="3200" height="2400" viewBox="0 0 40 30">
    <rect width="40" height="30" fill="#BFE3F2"/><circle cx="29" cy="6" r="3" fill="#FFE08A"/>
    <ellipse cx="14" cy="32" rx="36" ry="14" fill="#8CC97F"/><circle cx="19" cy="19" r="6" fill="${color}"/></svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return {name: `${color}.jpg`, mimeType: 'image/jpeg', buffer};
}

export async function addPhotos(page, colors) {
  const chooser = page.waitForEvent('filechooser');
  await chooseInSheet(page, 0, /^(Library|Galería)$/);
  await (await chooser).setFiles(await Promise.all(colors.map(drawPhoto)));
  await expect(panel(page, 0).getByTestId('photo')).toBeVisible();
}
