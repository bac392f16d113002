id: basics
titles:
  en: Basics
  de: Grundlagen
  it: Le basi
  fr: Les bases
