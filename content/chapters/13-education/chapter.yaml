id: education
titles:
  en: Education
  de: Bildung
  it: Istruzione
  fr: L'éducation
