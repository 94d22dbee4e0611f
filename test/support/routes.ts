import { readdirSync } from 'node:fs';

/** The path of every route, with `mia` as the party. */
export const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .map((file) => `/${file.replaceAll('\\', '/')}`)
  .filter((file) => /\/[a-z][\w-]*\.tsx$/.test(file))
  .map((file) => file.replace('[id]', 'mia').replace(/(index)?\.tsx$/, ''));
