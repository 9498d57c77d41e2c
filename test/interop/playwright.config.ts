import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

// The tests of a client share its server and its submission count, so they run in sequence.
export default defineConfig({ ...baseConfig, testDir: '.', outputDir: '../../test-results/interop', workers: 1 });
