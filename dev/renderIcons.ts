import path from 'node:path';
import { chromium } from '@playwright/test';
import { runMain } from '../backend/src/utils/runMain';
import { createLogoSvg, type LogoOptions } from '../mobile/src/components/brand/logoSvg';
import { findChromium } from './findChromium';
import { PROJECT_DIRECTORY } from './toolEnvironment';

const IMAGES: (LogoOptions & { outputPath: string; size: number })[] = [
  // iOS applies its own mask and rejects transparency.
  { outputPath: 'mobile/assets/images/icon.png', size: 1024, background: 'square' },
  // Android's safe zone is a circle of 66/108 of the width.
  {
    outputPath: 'mobile/assets/images/adaptiveIcon.png',
    size: 1024,
    background: 'none',
    scale: 0.6,
  },
  {
    outputPath: 'mobile/assets/images/monochromeIcon.png',
    size: 1024,
    background: 'none',
    scale: 0.6,
    monochrome: true,
  },
  { outputPath: 'mobile/assets/images/splash.png', size: 512 },
  { outputPath: 'dev/preview/favicon.png', size: 48, scale: 1.05 },
];

runMain(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { outputPath, size, ...options } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(createLogoSvg(options))}`);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, outputPath),
      omitBackground: options.background !== 'square',
    });
  }
  await browser.close();
});
