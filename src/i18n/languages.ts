/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGES = [
  { tag: 'en', name: 'English' },
  { tag: 'es', name: 'Español' },
  { tag: 'pt-BR', name: 'Português (Brasil)' },
];

export const DEFAULT_LANGUAGE_TAG = 'en';

export interface ResolvedLanguage {
  /** Selects the translations. */
  languageTag: string;
  /** Formats dates and numbers: the device's regional variant of that language, such as `en-GB`. */
  regionalTag: string;
}

function hasSameLanguage(firstTag: string, secondTag: string): boolean {
  return firstTag.split('-')[0] === secondTag.split('-')[0];
}

/** `preferredTag` is the choice in Settings, or null to follow the device. */
export function resolveLanguage(
  preferredTag: string | null,
  deviceTags: string[],
): ResolvedLanguage {
  const candidateTags = preferredTag
    ? [preferredTag, ...deviceTags]
    : deviceTags;
  const [language] = candidateTags.flatMap(candidateTag =>
    LANGUAGES.filter(({ tag }) => hasSameLanguage(tag, candidateTag)),
  );
  const languageTag = language?.tag ?? DEFAULT_LANGUAGE_TAG;
  const regionalTag = deviceTags.find(tag => hasSameLanguage(tag, languageTag));
  return { languageTag, regionalTag: regionalTag ?? languageTag };
}
