/** Returns one language's number formatters. Hermes has no Intl.PluralRules. */
export function createNumberFormatters({
  thousandsSeparator,
  isSingular = (count) => count === 1,
}) {
  const formatNumber = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, thousandsSeparator);
  const formatCount = (count, singular, plural) =>
    `${formatNumber(count)} ${isSingular(count) ? singular : plural}`;

  return { formatNumber, formatCount };
}

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;
const MAX_EXACT_DAYS = 99;

/** Returns `dayCount` as `[count, unit]`, in a unit that keeps the count to two digits. */
export function roundInterval(dayCount) {
  if (dayCount <= MAX_EXACT_DAYS) {
    return [dayCount, 'days'];
  }
  return dayCount < 2 * DAYS_PER_YEAR
    ? [Math.round(dayCount / DAYS_PER_MONTH), 'months']
    : [Math.round(dayCount / DAYS_PER_YEAR), 'years'];
}
