id: family-photos
chapterId: family
titles:
  en: Family photos
  de: Familienfotos
  it: Foto di famiglia
  fr: Photos de famille
setting:
  en: Martin is having coffee at Ursina's and spots an old photo.
  de: Martin ist bei Ursina zum Kaffee und entdeckt ein altes Foto.
  it: Martin prende un caffè da Ursina e nota una vecchia foto.
  fr: Martin prend le café chez Ursina et remarque une vieille photo.
lines:
  - speaker: Martin
    rm: Tgei biala foto! Ei quei tia famiglia?
    meanings:
      en: What a lovely photo! Is that your family?
      de: Was für ein schönes Foto! Ist das deine Familie?
      it: Che bella foto! È la tua famiglia?
      fr: Quelle belle photo ! C'est ta famille ?
  - speaker: Ursina
    rm: Gie, allas nozzas da mia onda Rita.
    meanings:
      en: Yes, at my aunt Rita's wedding.
      de: Ja, an der Hochzeit meiner Tante Rita.
      it: Sì, alle nozze di mia zia Rita.
      fr: Oui, au mariage de ma tante Rita.
  - speaker: Martin
    rm: Tgi ei igl um grond davos tia onda?
    meanings:
      en: Who is the tall man behind your aunt?
      de: Wer ist der grosse Mann hinter deiner Tante?
      it: Chi è l'uomo alto dietro tua zia?
      fr: Qui est l'homme de grande taille derrière ta tante ?
  - speaker: Ursina
    rm: Quei ei miu bab. Cheu eis el aunc giuvens.
    meanings:
      en: That's my father. He is still young here.
      de: Das ist mein Vater. Hier ist er noch jung.
      it: È mio padre. Qui è ancora giovane.
      fr: C'est mon père. Ici, il est encore jeune.
  - speaker: Martin
    rm: Eis el adina aschi serius?
    meanings:
      en: Is he always so serious?
      de: Ist er immer so ernst?
      it: È sempre così serio?
      fr: Il est toujours aussi sérieux ?
  - speaker: Ursina
    rm: Na, mo sillas fotos. A casa eis el fetg leghers.
    meanings:
      en: No, only in photos. At home he is very funny.
      de: Nein, nur auf den Fotos. Zu Hause ist er sehr lustig.
      it: No, solo nelle foto. A casa è molto divertente.
      fr: Non, seulement sur les photos. À la maison, il est très drôle.
  - speaker: Martin
    rm: E tgi ei la dunna sper el?
    meanings:
      en: And who is the woman next to him?
      de: Und wer ist die Frau neben ihm?
      it: E chi è la donna accanto a lui?
      fr: Et qui est la femme à côté de lui ?
  - speaker: Ursina
    rm: Mia mumma. E leu vesas ti il tat e la tatta.
    meanings:
      en: My mother. And there you can see Grandfather and Grandmother.
      de: Meine Mutter. Und dort siehst du den Grossvater und die Grossmutter.
      it: Mia madre. E lì vedi il nonno e la nonna.
      fr: Ma mère. Et là, tu vois grand-père et grand-mère.
  - speaker: Martin
    rm: Mira quei pop gries! El semeglia propi tiu tat.
    meanings:
      en: Look at that fat baby! He really looks like your grandfather.
      de: Schau dir das dicke Baby an! Es gleicht wirklich deinem Grossvater.
      it: Guarda quel bebè cicciotto! Assomiglia proprio a tuo nonno.
      fr: Regarde ce gros bébé ! Il ressemble vraiment à ton grand-père.
  - speaker: Ursina
    rm: Quei ei buca ver! Quei ei in fetg bi pop.
    meanings:
      en: That's not true! That's a very beautiful baby.
      de: Das ist nicht wahr! Das ist ein sehr schönes Baby.
      it: Non è vero! È un bellissimo bebè.
      fr: Ce n'est pas vrai ! C'est un très beau bébé.
  - speaker: Martin
    rm: Ei quei tiu frar?
    meanings:
      en: Is that your brother?
      de: Ist das dein Bruder?
      it: È tuo fratello?
      fr: C'est ton frère ?
  - speaker: Ursina
    rm: Na, car Martin. Quei sun jeu!
    meanings:
      en: No, dear Martin. That's me!
      de: Nein, lieber Martin. Das bin ich!
      it: No, caro Martin. Sono io!
      fr: Non, cher Martin. C'est moi !
