import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on the PATH: install it, or set CHROMIUM_PATH.');
  return path;
}

export function getChromiumLaunchOptions() {
  return { executablePath: chromiumPath(), args: ['--disable-gpu', '--disable-quic'] };
}
