id: morning-at-home
chapterId: home
titles:
  en: A morning at home
  de: Ein Morgen zu Hause
  it: Una mattina a casa
  fr: Un matin à la maison
setting:
  en: Claudia, already dressed, opens the door of her son's bedroom.
  de: Claudia ist schon angezogen und öffnet die Tür zum Zimmer ihres Sohnes.
  it: Claudia, già vestita, apre la porta della camera di suo figlio.
  fr: Claudia, déjà habillée, ouvre la porte de la chambre de son fils.
lines:
  - speaker: Claudia
    rm: Linus, ti stos levar! Igl ei gia las siat.
    meanings:
      en: Linus, you have to get up! It's already seven.
      de: Linus, du musst aufstehen! Es ist schon sieben.
      it: Linus, devi alzarti! Sono già le sette.
      fr: Linus, tu dois te lever ! Il est déjà sept heures.
  - speaker: Linus
    rm: Aunc tschun minutas, mumma. Jeu sun aschi staunchels.
    meanings:
      en: Five more minutes, Mum. I'm so tired.
      de: Noch fünf Minuten, Mama. Ich bin so müde.
      it: Ancora cinque minuti, mamma. Sono così stanco.
      fr: Encore cinq minutes, maman. Je suis si fatigué.
  - speaker: Claudia
    rm: Na, spert ord letg! Nus havein prescha.
    meanings:
      en: No, out of bed, quick! We're in a hurry.
      de: Nein, schnell aus dem Bett! Wir haben es eilig.
      it: No, fuori dal letto, svelto! Abbiamo fretta.
      fr: Non, sors vite du lit ! Nous sommes pressés.
  - speaker: Linus
    rm: Mo sut la cozza eis ei aschi cauld.
    meanings:
      en: But it's so warm under the blanket.
      de: Aber unter der Decke ist es so warm.
      it: Ma sotto la coperta c'è un bel caldo.
      fr: Mais il fait si bon sous la couverture.
  - speaker: Claudia
    rm: Ti stos aunc selavar, ed oz cun savun!
    meanings:
      en: You still have to wash, and with soap today!
      de: Du musst dich noch waschen, und heute mit Seife!
      it: Devi ancora lavarti, e oggi con il sapone!
      fr: Tu dois encore te laver, et avec du savon aujourd'hui !
  - speaker: Linus
    rm: Ei il bab buc el bogn?
    meanings:
      en: Isn't Dad in the bathroom?
      de: Ist Papa nicht im Bad?
      it: Il papà non è in bagno?
      fr: Papa n'est pas dans la salle de bains ?
  - speaker: Claudia
    rm: Na, el dorma era aunc. Oz leva negin!
    meanings:
      en: No, he's still asleep too. Nobody is getting up today!
      de: Nein, er schläft auch noch. Heute steht niemand auf!
      it: No, dorme ancora anche lui. Oggi non si alza nessuno!
      fr: Non, il dort encore, lui aussi. Personne ne se lève aujourd'hui !
  - speaker: Linus
    rm: E ti, tgei fas ti aschi baul?
    meanings:
      en: And you, what are you doing so early?
      de: Und du, was machst du so früh?
      it: E tu, che cosa fai così presto?
      fr: Et toi, que fais-tu si tôt ?
  - speaker: Claudia
    rm: Jeu sepreparel per la lavur, sco mintga venderdis.
    meanings:
      en: I'm getting ready for work, like every Friday.
      de: Ich mache mich für die Arbeit bereit, wie jeden Freitag.
      it: Mi preparo per il lavoro, come ogni venerdì.
      fr: Je me prépare pour le travail, comme chaque vendredi.
  - speaker: Linus
    rm: Venderdis? Mumma, oz ei sonda!
    meanings:
      en: Friday? Mum, today is Saturday!
      de: Freitag? Mama, heute ist Samstag!
      it: Venerdì? Mamma, oggi è sabato!
      fr: Vendredi ? Maman, aujourd'hui c'est samedi !
  - speaker: Claudia
    rm: Propi? Lu mon jeu puspei a letg. Dorma bein!
    meanings:
      en: Really? Then I'm going back to bed. Sleep well!
      de: Wirklich? Dann gehe ich wieder ins Bett. Schlaf gut!
      it: Davvero? Allora torno a letto. Dormi bene!
      fr: Vraiment ? Alors je retourne au lit. Dors bien !
  - speaker: Linus
    rm: Memia tard. Ussa sai jeu buca pli durmir!
    meanings:
      en: Too late. Now I can't sleep any more!
      de: Zu spät. Jetzt kann ich nicht mehr schlafen!
      it: Troppo tardi. Adesso non riesco più a dormire!
      fr: Trop tard. Maintenant, je ne peux plus dormir !
