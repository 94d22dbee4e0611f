import { run } from './lib/run';

const DEMO = '--demo';
const options = process.argv.slice(2);

// Headless keeps Expo from fetching a desktop debugger, which needs a network and a display.
void run(['expo start', ...options.filter((option) => option !== DEMO)].join(' '), {
  EXPO_UNSTABLE_HEADLESS: '1',
  BUNTING_DEMO: options.includes(DEMO) ? '1' : '0',
});
