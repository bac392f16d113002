id: verbs
titles:
  en: Verbs
  de: Verben
  it: Verbi
  fr: Les verbes
