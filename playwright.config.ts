import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'harness/tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
});
