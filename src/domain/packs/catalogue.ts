import catalogue from '@/assets/themes.json';

type ThemeColours = { accent: string; wash: string };

export type SubStyle = { id: string; name: string; art: string };

export type Theme = {
  id: string;
  name: string;
  tagline: string;
  craftName: string;
  isPro: boolean;
  light: ThemeColours;
  dark: ThemeColours;
  /** The lead picture comes first. */
  art: [string, string, string, string, string];
  subStyles: SubStyle[];
};

export type ThemeChoice = { themeId: string; subStyleId?: string };

export const THEMES = catalogue as Theme[];

export function themeOf({ themeId }: ThemeChoice): Theme {
  const theme = THEMES.find(({ id }) => id === themeId);
  if (!theme) throw new Error(`Unknown theme: ${themeId}`);
  return theme;
}

export function styleOf(choice: ThemeChoice): SubStyle | undefined {
  return themeOf(choice).subStyles.find(({ id }) => id === choice.subStyleId);
}

/** At least five different pictures, the style's first. */
export function artOf(choice: ThemeChoice): Theme['art'] {
  const { art } = themeOf(choice);
  return [...new Set([styleOf(choice)?.art ?? art[0], ...art])] as Theme['art'];
}

/** "Dinosaurs", or "Wizard: Potions Lab". */
export function themeName(choice: ThemeChoice): string {
  const style = styleOf(choice);
  return style ? `${themeOf(choice).name}: ${style.name}` : themeOf(choice).name;
}
