// Renders the PNG files in assets/ from assets/logo.svg. Run it after changing the logo.
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium.js';

const VARIANTS = {
  icon: { size: 1024, css: '' },
  logo: { size: 512, css: '#tile { rx: 30px }' },
  'adaptive-icon': { size: 1024, css: '#tile { display: none } #mark { scale: 0.72 }' },
  'adaptive-icon-background': { size: 1024, css: '#mark { display: none }' },
  'notification-icon': { size: 96, css: '#tile { display: none } #mark { scale: 1.5 }' },
};

const svg = await readFile('assets/logo.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, { size, css }] of Object.entries(VARIANTS)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
