id: neighbour
chapterId: basics
titles:
  en: The new neighbour
  de: Die neue Nachbarin
  it: La nuova vicina
  fr: La nouvelle voisine
setting:
  en: Laura has just moved to Trun. A man greets her over the garden fence.
  de: Laura ist gerade nach Trun gezogen. Ein Mann grüsst sie über den Gartenzaun.
  it: Laura si è appena trasferita a Trun. Un uomo la saluta da dietro lo steccato.
  fr: Laura vient de s'installer à Trun. Un homme la salue par-dessus la clôture du jardin.
lines:
  - speaker: Martin
    rm: Bien di! Essas Vus la nova vischina?
    meanings:
      en: Hello! Are you the new neighbour?
      de: Guten Tag! Sind Sie die neue Nachbarin?
      it: Buongiorno! È Lei la nuova vicina?
      fr: Bonjour ! Vous êtes la nouvelle voisine ?
  - speaker: Laura
    rm: Gie, bien di! Jeu hai num Laura.
    meanings:
      en: Yes, hello! My name is Laura.
      de: Ja, guten Tag! Ich heisse Laura.
      it: Sì, buongiorno! Mi chiamo Laura.
      fr: Oui, bonjour ! Je m'appelle Laura.
  - speaker: Martin
    rm: Fa plascher, jeu sun Martin. Lein dir ti?
    meanings:
      en: Pleased to meet you, I'm Martin. Shall we use the informal “you”?
      de: Freut mich, ich bin Martin. Wollen wir Du sagen?
      it: Piacere, io sono Martin. Ci diamo del tu?
      fr: Enchanté, je suis Martin. On se dit tu ?
  - speaker: Laura
    rm: Gie, fetg bugen!
    meanings:
      en: Yes, I'd be very glad to!
      de: Ja, sehr gern!
      it: Sì, molto volentieri!
      fr: Oui, très volontiers !
  - speaker: Martin
    rm: Danunder eis ti, Laura? E tgei fas ti cheu?
    meanings:
      en: Where are you from, Laura? And what do you do here?
      de: Woher bist du, Laura? Und was machst du hier?
      it: Di dove sei, Laura? E che cosa fai qui?
      fr: D'où es-tu, Laura ? Et que fais-tu ici ?
  - speaker: Laura
    rm: Plaunsiu, per plascher! Jeu capeschel mo empau romontsch.
    meanings:
      en: Slowly, please! I only understand a little Romansh.
      de: Langsam, bitte! Ich verstehe nur ein wenig Romanisch.
      it: Piano, per favore! Capisco solo un po' di romancio.
      fr: Lentement, s'il te plaît ! Je ne comprends qu'un peu le romanche.
  - speaker: Martin
    rm: Perstgisa! Eis ti da Cuera?
    meanings:
      en: Sorry! Are you from Chur?
      de: Entschuldige! Bist du aus Chur?
      it: Scusa! Sei di Coira?
      fr: Excuse-moi ! Tu es de Coire ?
  - speaker: Laura
    rm: Na, miu um ed jeu essan da Turitg.
    meanings:
      en: No, my husband and I are from Zurich.
      de: Nein, mein Mann und ich sind aus Zürich.
      it: No, io e mio marito siamo di Zurigo.
      fr: Non, mon mari et moi sommes de Zurich.
  - speaker: Martin
    rm: Beinvegni a Trun! Ti discuoras fetg bein.
    meanings:
      en: Welcome to Trun! You speak very well.
      de: Willkommen in Trun! Du sprichst sehr gut.
      it: Benvenuta a Trun! Parli molto bene.
      fr: Bienvenue à Trun ! Tu parles très bien.
  - speaker: Laura
    rm: Engraziel, jeu emprendel aunc. E ti, eis ti da cheu?
    meanings:
      en: Thank you, I'm still learning. And you, are you from here?
      de: Danke, ich lerne noch. Und du, bist du von hier?
      it: Grazie, sto ancora imparando. E tu, sei di qui?
      fr: Merci, j'apprends encore. Et toi, tu es d'ici ?
  - speaker: Martin
    rm: Mia dunna ei da cheu, mo jeu buc.
    meanings:
      en: My wife is from here, but I'm not.
      de: Meine Frau ist von hier, aber ich nicht.
      it: Mia moglie è di qui, ma io no.
      fr: Ma femme est d'ici, mais pas moi.
  - speaker: Laura
    rm: Na? E danunder eis ti?
    meanings:
      en: No? So where are you from?
      de: Nein? Und woher bist du?
      it: No? E di dove sei?
      fr: Non ? Et tu es d'où ?
  - speaker: Martin
    rm: Da Turitg! Jeu emprendel era romontsch.
    meanings:
      en: From Zurich! I'm learning Romansh too.
      de: Aus Zürich! Ich lerne auch Romanisch.
      it: Di Zurigo! Anch'io sto imparando il romancio.
      fr: De Zurich ! Moi aussi, j'apprends le romanche.
