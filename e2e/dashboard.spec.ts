import { readFileSync } from 'node:fs';
import checklist from '@/content/checklist.json';
import payloads from '@/content/payloads.json';
import { storedFiles } from '@/harness/browser';
import { askToErase } from './flows';
import { expect, ODD_TEXT, test, winter } from './phone';

test('check 1: every path shows the notice, and then the Dashboard starts empty', async ({
  phone,
}) => {
  await phone.launch();
  await phone.open('/tools/report');
  await phone.tap('accept-notice');
  await expect(phone.id('progress')).toHaveText('0%');
  await expect(phone.id('streak')).toHaveText('1');
  await phone.press(/Run your first assessment/);
  await expect(phone.button(/No result yet/)).toHaveCount(7);
  await expect(phone.button(/^Payloads/)).toContainText(`${payloads.length} payloads`);
});

test('check 6: Copy puts the exact payload on the clipboard, or says that it cannot', async ({
  phone,
}) => {
  const payload = payloads.find(({ text }) => text.includes('\n'));
  await phone.start({ permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.open('/tools/payloads');
  await phone.field('Search payloads').fill(` ${payload.title.toUpperCase()} `);
  await phone.tap(`payload-${payload.id}`);
  await phone.tap('copy');
  await expect(phone.text('Copied to the clipboard')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(payload.text);

  await phone.page.evaluate(
    () => void (navigator.clipboard.writeText = () => Promise.reject(new Error())),
  );
  await phone.tap('copy');
  await expect(phone.text('The clipboard is unavailable')).toBeVisible();
});

test('payloads filter by category and severity, under a fixed banner', async ({ phone }) => {
  await phone.start();
  await phone.open('/tools/payloads');
  for (const name of ['Prompt Injection', 'High'])
    await phone.page.getByRole('radio', { name }).click();
  const wanted = payloads.filter(
    ({ categoryId, severity }) => categoryId === 'prompt-injection' && severity === 'High',
  );
  await expect(phone.id(/^payload-/)).toContainText(wanted.map(({ title }) => title));
  await expect(phone.id(/^payload-/)).toHaveCount(wanted.length);
  await phone.field('Search payloads').fill('([zzz');
  await expect(phone.text('No payloads match')).toBeVisible();
  await expect(phone.text('For authorized testing only')).toBeInViewport();
});

test('check 11: the next day makes a streak of 2, and two more days reset it', async ({
  phone,
}) => {
  await phone.start({ time: winter('2027-01-06T23:00') });
  await phone.restart('/', { time: winter('2027-01-07T23:00') });
  await expect(phone.id('streak')).toHaveText('2');
  await phone.restart('/', { time: winter('2027-01-09T23:00') });
  await expect(phone.id('streak')).toHaveText('1');
  await expect(phone.id('best-streak')).toHaveText('2');

  await phone.page.clock.setSystemTime(winter('2027-01-10T00:05'));
  await phone.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.id('streak')).toHaveText('2');
});

test('checklist ticks and notes persist, filter, and move the progress', async ({ phone }) => {
  const items = checklist.filter(({ categoryId }) => categoryId === 'supply-chain');
  const boxes = () => phone.page.getByRole('checkbox');
  await phone.start();
  await phone.open('/tools/checklist');
  await phone.page.getByRole('radio', { name: 'Supply Chain' }).click();
  await expect(boxes()).toHaveCount(items.length);
  for (const box of await boxes().all()) await box.click();
  await phone.press('Note');
  await phone.field('Note on').fill(ODD_TEXT);
  await phone.settle();

  await phone.restart('/');
  await expect(phone.id('progress')).toHaveText(
    `${Math.round((100 * items.length) / checklist.length / 3)}%`,
  );
  await phone.open('/tools/checklist');
  await expect(phone.text(ODD_TEXT)).toBeVisible();
});

test('settings change the text size within its limits, and turn the tip off', async ({ phone }) => {
  await phone.start();
  await expect(phone.text('Tip of the day')).toBeVisible();
  await phone.tab('Settings');
  for (let taps = 0; taps < 8; taps += 1) await phone.button(/^A\+/).click({ force: true });
  await expect(phone.id('text-scale')).toHaveText('160%');
  await phone.page.getByRole('switch').click();
  await phone.restart('/');
  await expect(phone.text('Chapters read')).toHaveCSS('font-size', '22.4px');
  await expect(phone.text('Tip of the day')).toHaveCount(0);
});

test('check 12: ERASE clears every area and every file, and shows the notice', async ({
  phone,
}) => {
  await phone.start({}, readFileSync('tests/fixtures/format-1.db'));
  await phone.open('/settings');
  await phone.id('run-banner').waitFor();
  await phone.tap('erase');
  await expect(phone.id('confirm')).toBeDisabled();
  await phone.id('erase-input').fill('ERASE');
  await phone.tap('confirm');
  await expect(phone.id('accept-notice')).toBeVisible();
  expect(await phone.page.evaluate(() => localStorage.length)).toBe(0);

  for (const { bytes } of await storedFiles(phone.page, phone.origin))
    expect(bytes.includes('Support bot')).toBe(false);
  const db = await phone.database();
  const tables = db.exec(`SELECT name FROM sqlite_master WHERE type = 'table'`)[0].values.flat();
  expect(tables.length).toBeGreaterThan(13);
  for (const table of tables) expect(db.exec(`SELECT * FROM ${table}`)).toEqual([]);

  await phone.open('/settings');
  await phone.tap('accept-notice');
  await expect(phone.id('progress')).toHaveText('0%');
  await expect(phone.id('run-banner')).toHaveCount(0);
});

test('after an erase, the same launch shows nothing old and saves again', async ({ phone }) => {
  await phone.start({}, readFileSync('tests/fixtures/format-1.db'));
  await phone.open('/');
  await phone.id('last-posture').waitFor();
  await phone.tab('Settings');
  await askToErase(phone);
  await phone.tap('confirm');
  await phone.tap('accept-notice');
  await phone.press(/Run your first assessment/);
  await phone.press(/^Coverage/);
  await phone.tap('save');
  await phone.tap('confirm');
  await expect(phone.button(/Latest/)).toHaveCount(1);
});
