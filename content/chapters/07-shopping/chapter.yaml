id: shopping
titles:
  en: Shopping and clothes
  de: Einkaufen und Kleider
  it: Acquisti e vestiti
  fr: Les achats et les vêtements
