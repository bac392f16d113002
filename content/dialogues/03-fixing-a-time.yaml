id: fixing-a-time
chapterId: numbers
titles:
  en: When are you free?
  de: Wann hast du Zeit?
  it: Quando hai tempo?
  fr: Quand es-tu libre ?
setting:
  en: Two old friends run into each other in Ilanz and get out their diaries.
  de: Zwei alte Freunde treffen sich zufällig in Ilanz und zücken ihre Agenden.
  it: Due vecchi amici si incontrano per caso a Ilanz e tirano fuori l'agenda.
  fr: Deux vieux amis se croisent à Ilanz et sortent leur agenda.
lines:
  - speaker: Flurina
    rm: Tgau, Curdin! Lein beiber in caffè l'jamna proxima?
    meanings:
      en: Hi, Curdin! Shall we have a coffee next week?
      de: Hallo, Curdin! Wollen wir nächste Woche einen Kaffee trinken?
      it: Ciao, Curdin! Beviamo un caffè la settimana prossima?
      fr: Salut, Curdin ! On boit un café la semaine prochaine ?
  - speaker: Curdin
    rm: Bugen! Va ei gliendisdis dallas nov?
    meanings:
      en: Gladly! Does Monday at nine work?
      de: Gern! Geht es am Montag um neun?
      it: Volentieri! Va bene lunedì alle nove?
      fr: Volontiers ! Lundi à neuf heures, ça va ?
  - speaker: Flurina
    rm: Na, il gliendisdis sun jeu adina a Cuera.
    meanings:
      en: No, on Mondays I'm always in Chur.
      de: Nein, montags bin ich immer in Chur.
      it: No, il lunedì sono sempre a Coira.
      fr: Non, le lundi, je suis toujours à Coire.
  - speaker: Curdin
    rm: E mesjamna suentermiezdi, dallas duas e mesa?
    meanings:
      en: And Wednesday afternoon, at half past two?
      de: Und am Mittwochnachmittag um halb drei?
      it: E mercoledì pomeriggio, alle due e mezza?
      fr: Et mercredi après-midi, à deux heures et demie ?
  - speaker: Flurina
    rm: Lu ein ils affons a casa. Sas ti vegnir venderdis?
    meanings:
      en: The children are at home then. Can you come on Friday?
      de: Dann sind die Kinder zu Hause. Kannst du am Freitag kommen?
      it: A quell'ora i bambini sono a casa. Puoi venire venerdì?
      fr: À cette heure-là, les enfants sont à la maison. Tu peux venir vendredi ?
  - speaker: Curdin
    rm: Venderdis mon jeu per treis jamnas a Roma.
    meanings:
      en: On Friday I'm going to Rome for three weeks.
      de: Am Freitag fahre ich für drei Wochen nach Rom.
      it: Venerdì vado a Roma per tre settimane.
      fr: Vendredi, je pars trois semaines à Rome.
  - speaker: Flurina
    rm: Ti has mai temps! Ed ils vegn da november?
    meanings:
      en: You never have time! What about the twentieth of November?
      de: Du hast nie Zeit! Und am zwanzigsten November?
      it: Non hai mai tempo! E il venti novembre?
      fr: Tu n'as jamais le temps ! Et le vingt novembre ?
  - speaker: Curdin
    rm: Quei ei en dus meins! In mument, tgei fas ti ussa?
    meanings:
      en: That's in two months! Just a moment, what are you doing now?
      de: Das ist in zwei Monaten! Moment, was machst du jetzt?
      it: È tra due mesi! Un momento, che cosa fai adesso?
      fr: C'est dans deux mois ! Un instant, que fais-tu maintenant ?
  - speaker: Flurina
    rm: Ussa? Buca bia. Jeu hai temps tochen miezdi.
    meanings:
      en: Now? Not much. I have time until midday.
      de: Jetzt? Nicht viel. Ich habe bis Mittag Zeit.
      it: Adesso? Non molto. Ho tempo fino a mezzogiorno.
      fr: Maintenant ? Pas grand-chose. J'ai le temps jusqu'à midi.
  - speaker: Curdin
    rm: Jeu era! Ed igl ei las diesch.
    meanings:
      en: Me too! And it's ten o'clock.
      de: Ich auch! Und es ist zehn Uhr.
      it: Anch'io! E sono le dieci.
      fr: Moi aussi ! Et il est dix heures.
  - speaker: Flurina
    rm: Lu havein nus duas uras. Neu, oz pagas ti!
    meanings:
      en: Then we have two hours. Come on, you're paying today!
      de: Dann haben wir zwei Stunden. Komm, heute zahlst du!
      it: Allora abbiamo due ore. Vieni, oggi paghi tu!
      fr: Alors nous avons deux heures. Viens, aujourd'hui c'est toi qui paies !
