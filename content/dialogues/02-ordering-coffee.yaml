id: ordering-coffee
chapterId: basics
titles:
  en: A coffee, please
  de: Einen Kaffee, bitte
  it: Un caffè, per favore
  fr: Un café, s'il vous plaît
setting:
  en: At Barla's inn, Paul orders in Romansh for the first time.
  de: In Barlas Wirtschaft bestellt Paul zum ersten Mal auf Romanisch.
  it: All'osteria di Barla, Paul ordina per la prima volta in romancio.
  fr: À l'auberge de Barla, Paul commande pour la première fois en romanche.
lines:
  - speaker: Barla
    rm: Bien di! Tgei leis Vus beiber?
    meanings:
      en: Hello! What would you like to drink?
      de: Guten Tag! Was möchten Sie trinken?
      it: Buongiorno! Che cosa vuole bere?
      fr: Bonjour ! Que voulez-vous boire ?
  - speaker: Paul
    rm: Bien di! Jeu vess bugen in grond caffè.
    meanings:
      en: Hello! I'd like a large coffee.
      de: Guten Tag! Ich hätte gern einen grossen Kaffee.
      it: Buongiorno! Vorrei un caffè grande.
      fr: Bonjour ! J'aimerais un grand café.
  - speaker: Barla
    rm: Cun latg e zucher?
    meanings:
      en: With milk and sugar?
      de: Mit Milch und Zucker?
      it: Con latte e zucchero?
      fr: Avec du lait et du sucre ?
  - speaker: Paul
    rm: Cun latg, mo senza zucher, per plascher.
    meanings:
      en: With milk, but without sugar, please.
      de: Mit Milch, aber ohne Zucker, bitte.
      it: Con latte, ma senza zucchero, per favore.
      fr: Avec du lait, mais sans sucre, s'il vous plaît.
  - speaker: Barla
    rm: Cheu ei il caffè. Vus essas buca da cheu, ni?
    meanings:
      en: Here's your coffee. You're not from here, are you?
      de: Hier ist der Kaffee. Sie sind nicht von hier, oder?
      it: Ecco il caffè. Lei non è di qui, vero?
      fr: Voici le café. Vous n'êtes pas d'ici, n'est-ce pas ?
  - speaker: Paul
    rm: Na, jeu sun da Basilea ed emprendel romontsch.
    meanings:
      en: No, I'm from Basel and I'm learning Romansh.
      de: Nein, ich bin aus Basel und lerne Romanisch.
      it: No, sono di Basilea e sto imparando il romancio.
      fr: Non, je suis de Bâle et j'apprends le romanche.
  - speaker: Barla
    rm: Quei fa plascher! Leis Vus aunc empau aua?
    meanings:
      en: That's good to hear! Would you like a little water as well?
      de: Das freut mich! Möchten Sie noch ein wenig Wasser?
      it: Mi fa piacere! Vuole anche un po' d'acqua?
      fr: Ça fait plaisir ! Voulez-vous aussi un peu d'eau ?
  - speaker: Paul
    rm: Na, engraziel. Con cuosta il caffè?
    meanings:
      en: No, thank you. How much is the coffee?
      de: Nein, danke. Wie viel kostet der Kaffee?
      it: No, grazie. Quanto costa il caffè?
      fr: Non, merci. Combien coûte le café ?
  - speaker: Barla
    rm: Buc in franc! Tgi che empren romontsch, paga buc.
    meanings:
      en: Not a single franc! Anyone learning Romansh doesn't pay.
      de: Keinen Franken! Wer Romanisch lernt, zahlt nicht.
      it: Neanche un franco! Chi impara il romancio non paga.
      fr: Pas un franc ! Qui apprend le romanche ne paie pas.
  - speaker: Paul
    rm: Grazia fetg! Jeu prendel aunc in te, in latg e...
    meanings:
      en: Thanks a lot! I'll also have a tea, a milk and...
      de: Vielen Dank! Ich nehme noch einen Tee, eine Milch und ...
      it: Grazie mille! Prendo anche un tè, un latte e...
      fr: Merci beaucoup ! Je prends encore un thé, un lait et...
  - speaker: Barla
    rm: Mo plaunsiu! Quei pagheis Vus!
    meanings:
      en: Not so fast! Those you pay for!
      de: Nur langsam! Das bezahlen Sie!
      it: Piano, piano! Quelli li paga Lei!
      fr: Doucement ! Ça, c'est vous qui le payez !
