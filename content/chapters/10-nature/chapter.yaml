id: nature
titles:
  en: Nature and the farm
  de: Natur und Bauernhof
  it: Natura e fattoria
  fr: La nature et la ferme
