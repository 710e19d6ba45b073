import { existsSync } from 'node:fs';
import which from 'which';

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const ON_A_MAC = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

const executablePath =
  process.env.CHROMIUM_PATH ??
  ON_PATH.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
  ON_A_MAC.find(existsSync);
if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');

// Headless Chromium has no GPU, so WebGL is drawn in software.
export const launchOptions = {
  executablePath,
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
};
