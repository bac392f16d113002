const LOCALES = { en: 'en-GB', de: 'de-CH', it: 'it-CH', fr: 'fr-FR' };

const STYLES = {
  day: { day: 'numeric', month: 'long' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
};

// Formatters are cached, so they use UTC: a cached local time zone would go stale on travel.
const formatters = {};

function formatUtcDate(date, style, language) {
  const formatter = (formatters[`${language}-${style}`] ??= new Intl.DateTimeFormat(
    LOCALES[language],
    { ...STYLES[style], timeZone: 'UTC' },
  ));
  return formatter.format(date);
}

/** Formats the 'YYYY-MM-DD' string `localDate`. `style` is a key of STYLES. */
export function formatDate(localDate, style, language) {
  return formatUtcDate(new Date(localDate), style, language);
}

/** Formats the local date on which the ISO 8601 `timestamp` falls. */
export function formatTimestamp(timestamp, language) {
  const date = new Date(timestamp);
  return formatUtcDate(
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
    'full',
    language,
  );
}
