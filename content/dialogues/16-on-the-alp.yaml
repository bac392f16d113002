id: on-the-alp
chapterId: nature
titles:
  en: On the alp
  de: Auf der Alp
  it: Sull'alpe
  fr: À l'alpage
setting:
  en: Laura has put down her rucksack behind a dairy hut. At the door she meets Gieri.
  de: Laura hat ihren Rucksack hinter einer Alphütte abgestellt. An der Tür trifft sie Gieri.
  it: Laura ha posato lo zaino dietro una baita. Sulla porta incontra Gieri.
  fr: Laura a posé son sac à dos derrière un chalet d'alpage. À la porte, elle rencontre Gieri.
lines:
  - speaker: Laura
    rm: Bien di! Eis ti il signun?
    meanings:
      en: Hello! Are you the cheesemaker?
      de: Guten Tag! Bist du der Senn?
      it: Buongiorno! Sei tu il casaro?
      fr: Bonjour ! C'est toi, le fromager ?
  - speaker: Gieri
    rm: Gie, jeu sun Gieri. Danunder eis ti vegnida?
    meanings:
      en: Yes, I'm Gieri. Where have you come from?
      de: Ja, ich bin Gieri. Woher bist du gekommen?
      it: Sì, sono Gieri. Da dove sei venuta?
      fr: Oui, je suis Gieri. D'où es-tu venue ?
  - speaker: Laura
    rm: Da Vrin. Jeu sun partida da marvegl, allas siat.
    meanings:
      en: From Vrin. I left early in the morning, at seven.
      de: Von Vrin. Ich bin frühmorgens aufgebrochen, um sieben.
      it: Da Vrin. Sono partita di buon mattino, alle sette.
      fr: De Vrin. Je suis partie de bon matin, à sept heures.
  - speaker: Gieri
    rm: Allas siat? Nus essan levai allas quater per mulscher!
    meanings:
      en: At seven? We got up at four to do the milking!
      de: Um sieben? Wir sind um vier aufgestanden, um zu melken!
      it: Alle sette? Noi ci siamo alzati alle quattro per mungere!
      fr: À sept heures ? Nous, nous nous sommes levés à quatre heures pour traire !
  - speaker: Laura
    rm: Contas vaccas haveis vus cheu sill'alp?
    meanings:
      en: How many cows do you have here on the alp?
      de: Wie viele Kühe habt ihr hier auf der Alp?
      it: Quante mucche avete qui sull'alpe?
      fr: Combien de vaches avez-vous ici à l'alpage ?
  - speaker: Gieri
    rm: Otgonta. Ed ina caura, mo quella ei svanida ier sera.
    meanings:
      en: Eighty. And one goat, but she disappeared last night.
      de: Achtzig. Und eine Ziege, aber die ist gestern Abend verschwunden.
      it: Ottanta. E una capra, ma quella è sparita ieri sera.
      fr: Quatre-vingts. Et une chèvre, mais elle a disparu hier soir.
  - speaker: Laura
    rm: Ei il luf forsa staus cheu?
    meanings:
      en: Has the wolf been here, perhaps?
      de: Ist vielleicht der Wolf hier gewesen?
      it: È forse stato qui il lupo?
      fr: Le loup est peut-être passé par ici ?
  - speaker: Gieri
    rm: Na, ella ei siglida sur la seiv. Nus havein encuretg dapertut.
    meanings:
      en: No, she jumped over the fence. We've searched everywhere.
      de: Nein, sie ist über den Zaun gesprungen. Wir haben überall gesucht.
      it: No, è saltata oltre il recinto. Abbiamo cercato dappertutto.
      fr: Non, elle a sauté par-dessus la clôture. Nous avons cherché partout.
  - speaker: Laura
    rm: Ina caura alva cun mo in tgiern?
    meanings:
      en: A white goat with only one horn?
      de: Eine weisse Ziege mit nur einem Horn?
      it: Una capra bianca con un solo corno?
      fr: Une chèvre blanche avec une seule corne ?
  - speaker: Gieri
    rm: Gie! Nua has ti viu ella?
    meanings:
      en: Yes! Where did you see her?
      de: Ja! Wo hast du sie gesehen?
      it: Sì! Dove l'hai vista?
      fr: Oui ! Où l'as-tu vue ?
  - speaker: Laura
    rm: Davos la tegia, gest sper miu sacados culla marenda.
    meanings:
      en: Behind the hut, right next to my rucksack with my picnic in it.
      de: Hinter der Hütte, gleich neben meinem Rucksack mit dem Proviant.
      it: Dietro la baita, proprio accanto al mio zaino con la merenda.
      fr: Derrière le chalet, juste à côté de mon sac avec le casse-croûte.
  - speaker: Gieri
    rm: Adia, marenda! Vul ti forsa cumprar in toc caschiel?
    meanings:
      en: Goodbye, picnic! Would you like to buy a piece of cheese, perhaps?
      de: Ade, Proviant! Willst du vielleicht ein Stück Käse kaufen?
      it: Addio, merenda! Vuoi forse comprare un pezzo di formaggio?
      fr: Adieu, le casse-croûte ! Tu veux peut-être acheter un morceau de fromage ?
