id: village-inn
chapterId: food
titles:
  en: At the inn
  de: Im Gasthaus
  it: All'osteria
  fr: À l'auberge
setting:
  en: Martin reaches the inn in Vella late in the evening. Mengia, the landlady, comes to his table.
  de: Martin kommt spät am Abend ins Gasthaus in Vella. Die Wirtin Mengia tritt an seinen Tisch.
  it: Martin arriva all'osteria di Vella a tarda sera. Mengia, l'ostessa, viene al suo tavolo.
  fr: Martin arrive tard le soir à l'auberge de Vella. Mengia, l'aubergiste, vient à sa table.
lines:
  - speaker: Mengia
    rm: Buna sera! Leis Vus gia empustar?
    meanings:
      en: Good evening! Would you like to order now?
      de: Guten Abend! Möchten Sie schon bestellen?
      it: Buonasera! Vuole già ordinare?
      fr: Bonsoir ! Voulez-vous déjà commander ?
  - speaker: Martin
    rm: Gie, jeu hai propi fom. Tgei recumandeis Vus?
    meanings:
      en: Yes, I'm really hungry. What do you recommend?
      de: Ja, ich habe wirklich Hunger. Was empfehlen Sie?
      it: Sì, ho proprio fame. Che cosa consiglia?
      fr: Oui, j'ai vraiment faim. Que recommandez-vous ?
  - speaker: Mengia
    rm: La ligiongia cun truffels ei fetg buna.
    meanings:
      en: The sausage with potatoes is very good.
      de: Die Wurst mit Kartoffeln ist sehr gut.
      it: La salsiccia con patate è molto buona.
      fr: La saucisse aux pommes de terre est très bonne.
  - speaker: Martin
    rm: Jeu less pli bugen il pèsch cun ris.
    meanings:
      en: I would rather have the fish with rice.
      de: Ich möchte lieber den Fisch mit Reis.
      it: Preferirei il pesce con il riso.
      fr: Je préférerais le poisson avec du riz.
  - speaker: Mengia
    rm: Perstgisei, pèsch dat ei mo il venderdis.
    meanings:
      en: Sorry, there is fish only on Fridays.
      de: Entschuldigen Sie, Fisch gibt es nur freitags.
      it: Mi scusi, il pesce c'è solo il venerdì.
      fr: Excusez-moi, il n'y a du poisson que le vendredi.
  - speaker: Martin
    rm: Lu prendel jeu in taglier suppa.
    meanings:
      en: Then I'll have a bowl of soup.
      de: Dann nehme ich einen Teller Suppe.
      it: Allora prendo un piatto di minestra.
      fr: Alors je prends une assiette de soupe.
  - speaker: Mengia
    rm: La cazzetta ei gia vita.
    meanings:
      en: The pan is already empty.
      de: Der Topf ist schon leer.
      it: La pentola è già vuota.
      fr: La casserole est déjà vide.
  - speaker: Martin
    rm: Ed ina salata cun schambun?
    meanings:
      en: What about a salad with ham?
      de: Und ein Salat mit Schinken?
      it: E un'insalata con prosciutto?
      fr: Et une salade au jambon ?
  - speaker: Mengia
    rm: Salata havein nus pér damaun puspei.
    meanings:
      en: We won't have salad again until tomorrow.
      de: Salat haben wir erst morgen wieder.
      it: L'insalata l'avremo di nuovo solo domani.
      fr: Nous n'aurons pas de salade avant demain.
  - speaker: Martin
    rm: Tgei haveis Vus lu aunc?
    meanings:
      en: So what do you have left?
      de: Was haben Sie denn noch?
      it: Allora che cosa Le resta?
      fr: Alors, que vous reste-t-il ?
  - speaker: Mengia
    rm: Ligiongia cun truffels.
    meanings:
      en: Sausage with potatoes.
      de: Wurst mit Kartoffeln.
      it: Salsiccia con patate.
      fr: De la saucisse aux pommes de terre.
  - speaker: Martin
    rm: Ussa capeschel jeu! Ina ligiongia ed ina gervosa, per plascher.
    meanings:
      en: Now I understand! A sausage and a beer, please.
      de: Jetzt verstehe ich! Eine Wurst und ein Bier, bitte.
      it: Adesso capisco! Una salsiccia e una birra, per favore.
      fr: Maintenant, je comprends ! Une saucisse et une bière, s'il vous plaît.
