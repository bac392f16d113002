id: family
titles:
  en: Family and people
  de: Familie und Menschen
  it: Famiglia e persone
  fr: La famille et les gens
