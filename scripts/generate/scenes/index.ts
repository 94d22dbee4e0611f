// Draws the placemats' colouring scenes. They are asset files, so that they add nothing to the bundle.
import { mkdirSync, writeFileSync } from 'node:fs';

import { BACKDROPS } from './backdrops';
import { CHARACTERS } from './characters';
import { FREE_LAYOUTS, type Layout } from './layouts';
import { openMoji } from './openMoji';
import { placed, SCENE } from './pen';
import { PROPS } from './props';
import { STYLE_LAYOUTS } from './styleLayouts';

const FOLDER = 'assets/scenes';
const OWN_FIGURES: Record<string, string> = { ...PROPS, ...CHARACTERS };

function drawn([backdrop, ...figures]: Layout): string {
  const { width, height, stroke } = SCENE;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
<g stroke="#000" stroke-width="${stroke}" stroke-linecap="round" stroke-linejoin="round">
${BACKDROPS[backdrop]}
${figures.map(([name, ...spot]) => placed(OWN_FIGURES[name] ?? openMoji(name), ...spot)).join('\n')}
</g></svg>`;
}

const layouts = Object.entries({ ...FREE_LAYOUTS, ...STYLE_LAYOUTS });

mkdirSync(FOLDER, { recursive: true });
for (const [id, layout] of layouts) writeFileSync(`${FOLDER}/${id}.svg`, drawn(layout));

writeFileSync(
  'src/components/scenes.generated.ts',
  `// Written by scripts/generate/scenes.
export function sceneFile(id: string): number {
  switch (id) {
${layouts.map(([id]) => `    case '${id}': return require('@/${FOLDER}/${id}.svg');`).join('\n')}
    default: throw new Error(\`No colouring scene for \${id}\`);
  }
}
`,
);
