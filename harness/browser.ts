import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import which from 'which';
import { DATABASE_FILE } from '@/lib/db/sqliteDriver';

/** Chromium at phone size, on a profile folder that outlives it. An empty name is a throwaway. */
export function launchPhone(profile: string, options: BrowserContextOptions = {}) {
  return chromium.launchPersistentContext(profile, {
    executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
    args: ['--disable-gpu', '--disable-quic'],
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    locale: 'en-US',
    ...options,
  });
}

/** Ends every process of the browser at once, with no chance to save anything. */
export async function kill(context: BrowserContext) {
  const session = await context.browser()?.newBrowserCDPSession();
  if (!session) throw new Error('The browser is not running.');
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // Playwright makes the browser the leader of a process group.
  for (const { id, type } of processInfo) if (type === 'browser') process.kill(-id, 'SIGKILL');
  await closed;
}

export async function enterApp(page: Page, origin: string) {
  await page.goto(origin);
  await page.getByTestId('accept-notice').click();
  await page.getByTestId('progress').waitFor();
}

/**
 * Leaves the app, replaces its database if `bytes` are given, and returns every stored file.
 * expo-sqlite keeps each in the browser's private file system, behind a header with its name.
 */
export async function storedFiles(page: Page, origin: string, bytes?: Uint8Array) {
  await page.goto(`${origin}/metadata.json`);
  const files = await page.evaluate(
    async ([name, replacement]) => {
      const HEADER = 4096;
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      const found = [];
      for (const handle of await Array.fromAsync(folder.values())) {
        if (handle.kind !== 'file') continue;
        // The app's worker lets go of its files a moment after the page has gone.
        let out;
        for (let tries = 0; !out; tries += 1) {
          out = await handle.createWritable({ keepExistingData: true }).catch((error) => {
            if (tries > 300) throw error;
            return new Promise<undefined>((resolve) => setTimeout(resolve, 50));
          });
        }
        const isDatabase = (await (await handle.getFile()).slice(0, 512).text()).includes(
          `${name}\0`,
        );
        if (replacement) {
          // Every file is emptied: a leftover journal would be rolled back into the new database.
          await out.truncate(HEADER);
          await out.seek(HEADER);
          if (isDatabase) await out.write(Uint8Array.fromBase64(replacement));
        }
        await (replacement ? out.close() : out.abort());
        const content = new Uint8Array(await (await handle.getFile()).slice(HEADER).arrayBuffer());
        found.push({ isDatabase, base64: content.toBase64() });
      }
      return found;
    },
    [DATABASE_FILE, bytes && Buffer.from(bytes).toString('base64')],
  );
  return files.map(({ isDatabase, base64 }) => ({
    isDatabase,
    bytes: Buffer.from(base64, 'base64'),
  }));
}
