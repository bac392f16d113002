id: village-shop
chapterId: shopping
titles:
  en: In the village shop
  de: Im Dorfladen
  it: Nel negozio del paese
  fr: Au magasin du village
setting:
  en: Paul has left home in a hurry to get to Rita's shop.
  de: Paul ist in Eile aus dem Haus gegangen, um in Ritas Laden einzukaufen.
  it: Paul è uscito di casa in fretta per andare al negozio di Rita.
  fr: Paul est parti de chez lui en vitesse pour aller au magasin de Rita.
lines:
  - speaker: Rita
    rm: Bien di, Paul! Tgei drovas ti oz?
    meanings:
      en: Hello, Paul! What do you need today?
      de: Guten Tag, Paul! Was brauchst du heute?
      it: Buongiorno, Paul! Che cosa ti serve oggi?
      fr: Bonjour, Paul ! Qu'est-ce qu'il te faut aujourd'hui ?
  - speaker: Paul
    rm: Buna damonda! Mia gliesta ei a casa, sin meisa.
    meanings:
      en: Good question! My list is at home, on the table.
      de: Gute Frage! Meine Liste ist zu Hause, auf dem Tisch.
      it: Bella domanda! La mia lista è a casa, sul tavolo.
      fr: Bonne question ! Ma liste est à la maison, sur la table.
  - speaker: Rita
    rm: Forsa caschiel? Questa jamna havein nus duas sorts novas.
    meanings:
      en: Cheese, perhaps? This week we have two new kinds.
      de: Vielleicht Käse? Diese Woche haben wir zwei neue Sorten.
      it: Forse del formaggio? Questa settimana ne abbiamo due tipi nuovi.
      fr: Du fromage, peut-être ? Cette semaine, nous en avons deux nouvelles sortes.
  - speaker: Paul
    rm: Con cuosta quei toc cheu?
    meanings:
      en: How much is this piece here?
      de: Wie viel kostet dieses Stück hier?
      it: Quanto costa questo pezzo qui?
      fr: Combien coûte ce morceau-ci ?
  - speaker: Rita
    rm: Sis francs. Tschel ei pli cars, mo era megliers.
    meanings:
      en: Six francs. The other one is more expensive, but better too.
      de: Sechs Franken. Das andere ist teurer, aber auch besser.
      it: Sei franchi. L'altro è più caro, ma anche migliore.
      fr: Six francs. L'autre est plus cher, mais aussi meilleur.
  - speaker: Paul
    rm: Lu prendel jeu omisdus. Ed aunc in pac caffè.
    meanings:
      en: Then I'll take both. And a packet of coffee as well.
      de: Dann nehme ich beide. Und noch ein Päckchen Kaffee.
      it: Allora li prendo entrambi. E anche un pacchetto di caffè.
      fr: Alors je prends les deux. Et aussi un paquet de café.
  - speaker: Rita
    rm: Bugen. Vul ti ina tastga?
    meanings:
      en: Certainly. Do you want a bag?
      de: Gern. Willst du eine Tasche?
      it: Volentieri. Vuoi una borsa?
      fr: Volontiers. Veux-tu un sac ?
  - speaker: Paul
    rm: Na, engraziel. Miu canaster emblidel jeu mai!
    meanings:
      en: No, thank you. I never forget my basket!
      de: Nein, danke. Meinen Korb vergesse ich nie!
      it: No, grazie. Il mio cesto non lo dimentico mai!
      fr: Non, merci. Mon panier, je ne l'oublie jamais !
  - speaker: Rita
    rm: Quei fa vegn francs e tschunconta raps.
    meanings:
      en: That comes to twenty francs and fifty centimes.
      de: Das macht zwanzig Franken und fünfzig Rappen.
      it: Sono venti franchi e cinquanta centesimi.
      fr: Ça fait vingt francs et cinquante centimes.
  - speaker: Paul
    rm: In mument... Nua ei mia buorsa?
    meanings:
      en: Just a moment... Where's my wallet?
      de: Einen Moment ... Wo ist mein Portemonnaie?
      it: Un momento... Dov'è il mio portafoglio?
      fr: Un instant... Où est mon porte-monnaie ?
  - speaker: Rita
    rm: Segir sper la gliesta. Ti sas pagar damaun!
    meanings:
      en: Next to the list, no doubt. You can pay tomorrow!
      de: Sicher neben der Liste. Du kannst morgen bezahlen!
      it: Di sicuro accanto alla lista. Puoi pagare domani!
      fr: Sûrement à côté de la liste. Tu peux payer demain !
