id: mountains
titles:
  en: Mountains and weather
  de: Berge und Wetter
  it: Montagne e meteo
  fr: La montagne et la météo
