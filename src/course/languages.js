/** The meaning languages, each with its name in that language. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', it: 'Italiano', fr: 'Français' };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
