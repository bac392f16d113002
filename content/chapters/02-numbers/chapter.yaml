id: numbers
titles:
  en: Numbers and time
  de: Zahlen und Zeit
  it: Numeri e tempo
  fr: Les nombres et le temps
