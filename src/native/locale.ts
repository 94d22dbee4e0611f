export type Whereabouts = {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
};

// Chromium on Linux can say "en-US@posix", which Intl refuses.
const languageTag = navigator.language.replace(/@.*/, '');

// A browser gives only its locale. Asking expo-localization would load number formats at launch.
export function whereabouts(): Whereabouts {
  return {
    languageTag,
    regionCode: new Intl.Locale(languageTag).region ?? null,
    currencyCode: null,
  };
}

export function uses24HourClock(): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}
