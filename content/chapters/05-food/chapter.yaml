id: food
titles:
  en: Food and drink
  de: Essen und Trinken
  it: Mangiare e bere
  fr: Manger et boire
