id: travel
titles:
  en: Travel
  de: Reisen
  it: Viaggiare
  fr: Les voyages
