import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PICTURES = '@lobehub/fluent-emoji-3d/assets';
const SERVED = 'public/art';
const QUOTED_CODE = /(?<=["'])[0-9a-f]{4,5}(?:-[0-9a-f]{4,5})*(?=["'])/g;
/** For a stored record whose picture a later version no longer uses. */
const BALLOON = '1f388';

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test|\.generated.*)\.(tsx?|json)$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
}

const available = new Set(readdirSync(join('node_modules', PICTURES)));
const quoted = ['src', 'assets']
  .flatMap(sourcesIn)
  .flatMap((text) => text.match(QUOTED_CODE) ?? []);
const used = [...new Set(quoted)].filter((code) => available.has(`${code}.webp`)).sort();

writeFileSync(
  'src/components/art.generated.native.ts',
  `// Written by scripts/generate/art.ts: only the pictures that the code and the packs name.
export function artFile(code: string): number {
  switch (code) {
${used.map((code) => `    case '${code}': return require('${PICTURES}/${code}.webp');`).join('\n')}
    default: return artFile('${BALLOON}');
  }
}
`,
);

// A browser gets them as plain files: 600 asset modules would slow every launch.
rmSync(SERVED, { recursive: true, force: true });
mkdirSync(SERVED);
for (const code of used)
  copyFileSync(join('node_modules', PICTURES, `${code}.webp`), join(SERVED, `${code}.webp`));

writeFileSync(
  'src/components/art.generated.ts',
  `// Written by scripts/generate/art.ts.
const CODES = new Set(${JSON.stringify(used)});

export function artFile(code: string): string {
  return \`/art/\${CODES.has(code) ? code : '${BALLOON}'}.webp\`;
}
`,
);
