id: village
titles:
  en: Village and public life
  de: Dorf und öffentliches Leben
  it: Paese e vita pubblica
  fr: Le village et la vie publique
