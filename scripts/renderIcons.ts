import path from 'node:path';
import { chromium } from '@playwright/test';
import { BRAND_MARK } from '@/theme/brandMark';
import { colors, gradients } from '@/theme/colors';
import { findChromium } from '../dev/findChromium';

const IMAGE_SIZE = 1024;
const ASSETS_DIRECTORY = path.join(__dirname, '../app/assets');

/** `markScale` is the mark's share of the width. Android masks the outer third of an adaptive icon. */
const IMAGES = [
  {
    fileName: 'icon.png',
    markScale: 0.64,
    background: `linear-gradient(160deg, ${gradients.hero.join(',')})`,
  },
  { fileName: 'adaptive-icon.png', markScale: 0.46, background: 'none' },
  { fileName: 'splash-icon.png', markScale: 0.9, background: 'none' },
];

function createMarkSvg(size: number): string {
  const { viewBoxSize, strokeWidth, lines } = BRAND_MARK;
  const paths = lines
    .map(({ path: pathData, opacity }) => `<path d="${pathData}" opacity="${opacity}"/>`)
    .join('');
  return `<svg width="${size}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" fill="none" stroke="${colors.accent}"
    stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markScale, background } of IMAGES) {
    const style = `margin:0;height:100vh;display:grid;place-items:center;background:${background}`;
    await page.setContent(`<body style="${style}">${createMarkSvg(IMAGE_SIZE * markScale)}</body>`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, fileName),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
}

void renderIcons();
