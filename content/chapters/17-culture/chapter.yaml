id: culture
titles:
  en: Swiss and Sursilvan culture
  de: Schweizer und surselvische Kultur
  it: Cultura svizzera e sursilvana
  fr: La culture suisse et sursilvane
