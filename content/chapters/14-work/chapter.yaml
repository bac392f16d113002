id: work
titles:
  en: Work
  de: Arbeit
  it: Lavoro
  fr: Le travail
