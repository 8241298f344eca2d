import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}
