id: grammar
titles:
  en: "Grammar: the small words"
  de: "Grammatik: die kleinen Wörter"
  it: "Grammatica: le piccole parole"
  fr: "Grammaire : les petits mots"
