id: leisure
titles:
  en: Free time and feelings
  de: Freizeit und Gefühle
  it: Tempo libero e sentimenti
  fr: Les loisirs et les sentiments
