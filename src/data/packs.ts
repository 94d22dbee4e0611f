import type { Pack, PackFile, Supply } from '@/domain/packs/schema';

// Each file is evaluated when it is first asked for, so Home pays for no pack.
const FILES: Record<string, () => PackFile> = {
  space: () => require('@/assets/packs/space.json'),
  dinosaurs: () => require('@/assets/packs/dinosaurs.json'),
  unicorns: () => require('@/assets/packs/unicorns.json'),
  football: () => require('@/assets/packs/football.json'),
  animals: () => require('@/assets/packs/animals.json'),
  pirates: () => require('@/assets/packs/pirates.json'),
  princess: () => require('@/assets/packs/princess.json'),
  superheroes: () => require('@/assets/packs/superheroes.json'),
  mermaids: () => require('@/assets/packs/mermaids.json'),
  gaming: () => require('@/assets/packs/gaming.json'),
  sleepover: () => require('@/assets/packs/sleepover.json'),
  farm: () => require('@/assets/packs/farm.json'),
  circus: () => require('@/assets/packs/circus.json'),
  science: () => require('@/assets/packs/science.json'),
  art: () => require('@/assets/packs/art.json'),
  tropical: () => require('@/assets/packs/tropical.json'),
  wizard: () => require('@/assets/packs/wizard.json'),
  jungle: () => require('@/assets/packs/jungle.json'),
  camping: () => require('@/assets/packs/camping.json'),
};

const loaded = new Map<string, Pack>();

function evaluate(themeId: string): Pack {
  const file = FILES[themeId]?.();
  if (!file) throw new Error(`No pack for the theme ${themeId}`);
  const supplies: Supply[] = [...require('@/assets/supplies.json'), ...file.supplies];
  return { ...file, supplies: new Map(supplies.map((supply) => [supply.id, supply])) };
}

export function loadPack(themeId: string): Pack {
  const pack = loaded.get(themeId) ?? evaluate(themeId);
  loaded.set(themeId, pack);
  return pack;
}
