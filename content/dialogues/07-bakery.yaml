id: bakery
chapterId: food
titles:
  en: At the bakery
  de: In der Bäckerei
  it: In panetteria
  fr: À la boulangerie
setting:
  en: Saturday morning in Trun. Reto Cavegn needs more than bread from Barla, the baker.
  de: Samstagmorgen in Trun. Reto Cavegn braucht von der Bäckerin Barla mehr als nur Brot.
  it: Sabato mattina a Trun. Reto Cavegn non va dalla panettiera Barla solo per il pane.
  fr: Samedi matin à Trun. Reto Cavegn ne vient pas chez Barla, la boulangère, seulement pour du pain.
lines:
  - speaker: Barla
    rm: Bien di, signur Cavegn! Tgei giavischeis Vus?
    meanings:
      en: Good morning, Mr Cavegn! What would you like?
      de: Guten Tag, Herr Cavegn! Was wünschen Sie?
      it: Buongiorno, signor Cavegn! Che cosa desidera?
      fr: Bonjour, monsieur Cavegn ! Que désirez-vous ?
  - speaker: Reto
    rm: Bien di! Jeu vess bugen in paun grond.
    meanings:
      en: Good morning! I would like a large loaf.
      de: Guten Tag! Ich hätte gern ein grosses Brot.
      it: Buongiorno! Vorrei una pagnotta grande.
      fr: Bonjour ! Je voudrais un grand pain.
  - speaker: Barla
    rm: Cheu, el ei tut frestgs. Aunc enzatgei?
    meanings:
      en: Here you are, it's really fresh. Anything else?
      de: Hier, es ist ganz frisch. Noch etwas?
      it: Ecco, è freschissima. Altro?
      fr: Voilà, il est tout frais. Autre chose ?
  - speaker: Reto
    rm: Gie, ina tuorta. Mia dunna ha oz natalezi.
    meanings:
      en: Yes, a tart. It's my wife's birthday today.
      de: Ja, eine Torte. Meine Frau hat heute Geburtstag.
      it: Sì, una torta. Oggi è il compleanno di mia moglie.
      fr: Oui, une tourte. C'est l'anniversaire de ma femme aujourd'hui.
  - speaker: Barla
    rm: Cun nuschs ni cun tschugalata?
    meanings:
      en: With walnuts or with chocolate?
      de: Mit Nüssen oder mit Schokolade?
      it: Alle noci o al cioccolato?
      fr: Aux noix ou au chocolat ?
  - speaker: Reto
    rm: Ella ha bugen nuschs, mo jeu prefereschel tschugalata.
    meanings:
      en: She likes walnuts, but I prefer chocolate.
      de: Sie hat Nüsse gern, aber ich ziehe Schokolade vor.
      it: A lei piacciono le noci, ma io preferisco il cioccolato.
      fr: Elle aime les noix, mais moi, je préfère le chocolat.
  - speaker: Barla
    rm: E tgi ha oz natalezi?
    meanings:
      en: And whose birthday is it today?
      de: Und wer hat heute Geburtstag?
      it: E chi compie gli anni oggi?
      fr: Et c'est l'anniversaire de qui, aujourd'hui ?
  - speaker: Reto
    rm: Gie, gie. Lu prendel jeu la tuorta da nuschs.
    meanings:
      en: Yes, yes. I'll take the walnut tart, then.
      de: Ja, ja. Dann nehme ich die Nusstorte.
      it: Sì, sì. Allora prendo la torta di noci.
      fr: Oui, oui. Alors je prends la tourte aux noix.
  - speaker: Barla
    rm: Quei fa trenta francs cul paun.
    meanings:
      en: That makes thirty francs with the bread.
      de: Das macht dreissig Franken mit dem Brot.
      it: Fanno trenta franchi con il pane.
      fr: Cela fait trente francs avec le pain.
  - speaker: Reto
    rm: Ed aunc in toc petta da tschugalata, per plascher.
    meanings:
      en: And a piece of chocolate cake as well, please.
      de: Und noch ein Stück Schokoladenkuchen, bitte.
      it: E anche un pezzo di torta al cioccolato, per favore.
      fr: Et encore un morceau de gâteau au chocolat, s'il vous plaît.
  - speaker: Barla
    rm: Era per Vossa dunna?
    meanings:
      en: For your wife too?
      de: Auch für Ihre Frau?
      it: Anche questo per Sua moglie?
      fr: Pour votre femme aussi ?
  - speaker: Reto
    rm: Na, quel magliel jeu gest cheu!
    meanings:
      en: No, I'm eating that one right here!
      de: Nein, das esse ich gleich hier!
      it: No, quello lo mangio proprio qui!
      fr: Non, celui-là, je le mange ici même !
