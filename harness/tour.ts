import type { Page } from '@playwright/test';
import type { sampleDatabase } from './sampleData';

type Ids = Awaited<ReturnType<typeof sampleDatabase>>['ids'];
type Stop = { name: string; path: string; then?: (page: Page) => Promise<unknown> };

const tap = (testId: string | RegExp) => (page: Page) => page.getByTestId(testId).first().click();
const press = (name: string | RegExp) => (page: Page) =>
  page.getByRole('button', { name }).first().click();

/** Every screen, dialog kind and sheet kind of the app, over sample data. */
export function tour({ running, finished, report, result }: Ids): Stop[] {
  const run = `/tools/runs/${running}`;
  return [
    { name: 'dashboard', path: '/' },
    { name: 'tools', path: '/tools' },
    { name: 'scorecard', path: '/tools/scorecard' },
    { name: 'save', path: '/tools/scorecard', then: tap('save') },
    {
      name: 'maturity',
      path: '/tools/maturity',
      then: (page) => page.getByTestId('save').click({ force: true }),
    },
    { name: 'coverage', path: '/tools/coverage' },
    { name: 'history', path: '/tools/scorecard/history' },
    { name: 'result', path: `/tools/results/${result}` },
    { name: 'report', path: '/tools/report' },
    { name: 'export', path: '/tools/report', then: tap('export') },
    { name: 'snapshot', path: `/tools/report/${report}` },
    { name: 'runbooks', path: '/tools/runbooks' },
    { name: 'second-run', path: '/tools/runbooks', then: tap(/^runbook-start/) },
    { name: 'runbook', path: '/tools/runbooks/poisoning' },
    { name: 'run', path: run },
    { name: 'run-step', path: `${run}/detect`, then: tap(/^step-open/) },
    { name: 'run-finished', path: `/tools/runs/${finished}/eradicate` },
    { name: 'timeline', path: `${run}/timeline` },
    { name: 'log-entry', path: `${run}/timeline`, then: press('Add an entry') },
    { name: 'summary', path: `/tools/runs/${finished}/summary` },
    { name: 'severity', path: '/tools/severity' },
    { name: 'factor', path: '/tools/severity', then: tap(/^factor-/) },
    { name: 'incidents', path: '/tools/incidents' },
    { name: 'payloads', path: '/tools/payloads' },
    { name: 'payload', path: '/tools/payloads', then: tap(/^payload-/) },
    { name: 'checklist', path: '/tools/checklist' },
    { name: 'learn', path: '/learn' },
    { name: 'quizzes', path: '/learn/quiz' },
    { name: 'quiz', path: '/learn/quiz/supply-chain', then: tap('option-1') },
    { name: 'exam-start', path: '/learn/exam' },
    { name: 'exam', path: '/learn/exam', then: tap('exam-start') },
    {
      name: 'exam-result',
      path: '/learn/exam',
      then: (page) => press('Submit')(page).then(() => tap('confirm')(page)),
    },
    { name: 'flashcards', path: '/learn/flashcards' },
    { name: 'glossary', path: '/learn/glossary' },
    { name: 'diagrams', path: '/learn/diagrams' },
    { name: 'diagram', path: '/learn/diagrams/exfiltration-paths' },
    { name: 'achievements', path: '/learn/achievements' },
    { name: 'guide', path: '/guide' },
    { name: 'reader', path: '/guide/indirect-injection' },
    { name: 'bookmarks', path: '/guide/bookmarks' },
    { name: 'settings', path: '/settings' },
    { name: 'erase', path: '/settings', then: tap('erase') },
    { name: 'about', path: '/settings/about' },
  ];
}

export async function visit(page: Page, origin: string, { path, then }: Stop) {
  await page.goto(origin + path);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await then?.(page);
  // Sheets slide in, and long lists fill.
  await page.waitForTimeout(then ? 600 : 250);
}

export const setTextScale = (page: Page, textScale: number) =>
  page.evaluate((scale) => {
    const settings = JSON.parse(localStorage.getItem('settings') ?? '{}');
    localStorage.setItem('settings', JSON.stringify({ ...settings, textScale: scale }));
  }, textScale);
