import { run } from './lib/run';

const DEMO = '--demo';
const options = process.argv.slice(2);

// Headless, Expo prints the address but no QR code, and leaves out its desktop debugger.
const hasDisplay =
  process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
const headless = !(hasDisplay && process.stdout.isTTY);

void run(['expo start', ...options.filter((option) => option !== DEMO)].join(' '), {
  EXPO_UNSTABLE_HEADLESS: headless ? '1' : '0',
  BUNTING_DEMO: options.includes(DEMO) ? '1' : '0',
});
