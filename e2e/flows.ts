import { execFileSync } from 'node:child_process';
import categories from '@/content/categories.json';
import controls from '@/content/controls.json';
import factors from '@/content/severity-factors.json';
import { expect } from './phone';

export async function rateAll(phone, rating) {
  await phone.open('/tools/scorecard');
  for (const { id } of categories) await phone.tap(`rating-${id}-${rating}`);
}

export async function coverUpTo(phone, percent) {
  await phone.open('/tools/coverage');
  let left = percent;
  for (const { id, weight } of [...controls].sort((a, b) => b.weight - a.weight)) {
    if (weight > left) continue;
    left -= weight;
    await phone.tap(`control-${id}`);
  }
  await expect(phone.id('live-score')).toHaveText(`${percent}%`);
}

export async function saveAs(phone, label) {
  await phone.tap('save');
  await phone.id('label-input').fill(label);
  await phone.tap('confirm');
  await phone.button('Open report').waitFor();
}

export async function pickFactors(phone, values) {
  for (const [index, { id, options }] of factors.entries()) {
    await phone.tap(`factor-${id}`);
    await phone.tap(`option-${options.findIndex(({ value }) => value === values[index])}`);
  }
}

export async function startRun(phone, runbook) {
  await phone.open('/tools/runbooks');
  await phone.tap(`runbook-start-${runbook.id}`);
  await phone.id('run-timer').waitFor();
  await expect.poll(phone.path).toContain('/runs/');
  return phone.path().split('/').slice(0, 4).join('/');
}

export async function tick(phone, { id, phase }) {
  await phone.tap(`phase-tab-${phase}`);
  await phone.tap(`step-check-${id}`);
  await expect(phone.id(`step-check-${id}`)).toBeChecked();
}

export async function askToErase(phone) {
  await phone.tap('erase');
  await phone.id('erase-input').fill('ERASE');
}

export async function seconds(locator) {
  const [h, m, s] = (await locator.textContent()).split(':').map(Number);
  return 3600 * h + 60 * m + s;
}

/** The text of each page, by Poppler's pdftotext. */
export const pdfPages = (pdf) =>
  execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
    .map((page) => page.normalize('NFKC').replace(/\s+/g, ' '));
