import { readdirSync } from 'node:fs';

import { TOOL_IDS } from '@/domain/tools/tools';

/** The path of every route and tool, with `mia` as the party. */
export const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .map((file) => `/${file.replaceAll('\\', '/')}`)
  .flatMap((file) =>
    file.includes('[tool]') ? TOOL_IDS.map((tool) => file.replace('[tool]', tool)) : file,
  )
  .filter((file) => /\/[a-z][\w-]*\.tsx$/.test(file))
  .map((file) => file.replace('[id]', 'mia').replace(/(index)?\.tsx$/, ''));
