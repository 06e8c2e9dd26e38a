import { execFileSync } from 'node:child_process';

/** Uses the installed Chromium: `CHROMIUM_PATH`, else `chromium` on PATH. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
};
