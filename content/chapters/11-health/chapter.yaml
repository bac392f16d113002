id: health
titles:
  en: Body and health
  de: Körper und Gesundheit
  it: Corpo e salute
  fr: Le corps et la santé
