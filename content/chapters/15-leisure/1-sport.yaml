id: sport
subtitles:
  en: Sport
  de: Sport
  it: Lo sport
  fr: Le sport
words:
  - id: sport
    headword: sport
    pos: noun
    gender: m
    plural: sports
    pronunciation: ʃpɔrt
    meanings: { en: [sport], de: [Sport], it: [sport], fr: [sport] }
    sentence: Tenor il miedi duess jeu far dapli sport.
    sentenceMeanings:
      en: According to the doctor, I should do more sport.
      de: Laut dem Arzt sollte ich mehr Sport treiben.
      it: Secondo il medico dovrei fare più sport.
      fr: Selon le médecin, je devrais faire plus de sport.
    phrases:
      - rm: far sport
        meanings:
          en: to do sport
          de: Sport treiben
          it: fare sport
          fr: faire du sport
  - id: ski
    headword: ski
    pos: noun
    gender: m
    plural: skis
    pronunciation: ʃki
    meanings: { en: [ski], de: [Ski], it: [sci], fr: [ski] }
    sentence: Placi ha piars in ski silla sutgera.
    sentenceMeanings:
      en: Placi lost a ski on the chairlift.
      de: Placi hat auf dem Sessellift einen Ski verloren.
      it: Placi ha perso uno sci sulla seggiovia.
      fr: Placi a perdu un ski sur le télésiège.
    phrases:
      - rm: ir cun skis
        meanings:
          en: to ski
          de: Ski fahren
          it: sciare
          fr: faire du ski
  - id: pista
    headword: pista
    pos: noun
    gender: f
    plural: pistas
    pronunciation: ˈpiʃtə
    meanings: { en: [piste, ski run], de: [Piste], it: [pista], fr: [piste] }
    sentence: La pista nera fuss memia teissa per mei.
    sentenceMeanings:
      en: The black piste would be too steep for me.
      de: Die schwarze Piste wäre zu steil für mich.
      it: La pista nera sarebbe troppo ripida per me.
      fr: La piste noire serait trop raide pour moi.
  - id: sliusa
    headword: sliusa
    pos: noun
    gender: f
    plural: sliusas
    pronunciation: ˈʃliwzə
    meanings: { en: [sledge], de: [Schlitten], it: [slitta], fr: [luge, traîneau] }
    sentence: Il tat tila ils affons silla sliusa tras la neiv.
    sentenceMeanings:
      en: Grandfather pulls the children through the snow on the sledge.
      de: Der Grossvater zieht die Kinder auf dem Schlitten durch den Schnee.
      it: Il nonno tira i bambini sulla slitta nella neve.
      fr: Grand-père tire les enfants sur la luge dans la neige.
  - id: ballapei
    headword: ballapei
    pos: noun
    gender: m
    pronunciation: bələˈpɛj
    meanings: { en: [football], de: [Fussball], it: [calcio], fr: [football] }
    sentence: Suenter scola dattan ils buobs ballapei sil plaz.
    sentenceMeanings:
      en: After school the boys play football in the square.
      de: Nach der Schule spielen die Buben auf dem Platz Fussball.
      it: Dopo la scuola i ragazzi giocano a calcio in piazza.
      fr: Après l'école, les garçons jouent au football sur la place.
    phrases:
      - rm: dar ballapei
        meanings:
          en: to play football
          de: Fussball spielen
          it: giocare a calcio
          fr: jouer au football
  - id: equipa
    headword: equipa
    pos: noun
    gender: f
    plural: equipas
    pronunciation: əˈkipə
    meanings: { en: [team], de: [Mannschaft, Team], it: [squadra], fr: [équipe] }
    sentence: Uonn ha nossa equipa aunc mai piars.
    sentenceMeanings:
      en: Our team hasn't lost once this year.
      de: Dieses Jahr hat unsere Mannschaft noch nie verloren.
      it: Quest'anno la nostra squadra non ha ancora mai perso.
      fr: Cette année, notre équipe n'a encore jamais perdu.
  - id: giugadur
    headword: giugadur
    pos: noun
    gender: m
    plural: giugadurs
    pronunciation: dʑuɡəˈdur
    forms:
      feminine: giugadura
      femininePlural: giugaduras
    meanings: { en: [player], de: [Spieler], it: [giocatore], fr: [joueur] }
    sentence: Cun in giugadur dapli fussen nus endisch.
    sentenceMeanings:
      en: With one more player there would be eleven of us.
      de: Mit einem Spieler mehr wären wir elf.
      it: Con un giocatore in più saremmo in undici.
      fr: Avec un joueur de plus, nous serions onze.
  - id: partida
    headword: partida
    pos: noun
    gender: f
    plural: partidas
    pronunciation: pərˈtidə
    meanings: { en: [match, political party], de: [Partie, Partei], it: [partita, partito], fr: [match, parti] }
    synonyms: [giug]
    sentence: Tgi ha gudignau la partida encunter Trun?
    sentenceMeanings:
      en: Who won the match against Trun?
      de: Wer hat die Partie gegen Trun gewonnen?
      it: Chi ha vinto la partita contro il Trun?
      fr: Qui a gagné le match contre Trun ?
  - id: cuorsa
    headword: cuorsa
    pos: noun
    gender: f
    plural: cuorsas
    pronunciation: ˈkuərsə
    meanings: { en: [race], de: [Rennen, Lauf], it: [corsa, gara], fr: [course] }
    sentence: Ursina ei stada la pli sperta dalla cuorsa.
    sentenceMeanings:
      en: Ursina was the fastest in the race.
      de: Ursina war die Schnellste im Rennen.
      it: Ursina è stata la più veloce della corsa.
      fr: Ursina a été la plus rapide de la course.
    phrases:
      - rm: cuorsa liunga
        meanings:
          en: cross-country skiing
          de: Langlauf
          it: sci di fondo
          fr: ski de fond
  - id: gol
    headword: gol
    pos: noun
    gender: m
    plural: gols
    pronunciation: ɡɔl
    meanings: { en: [goal], de: [Tor], it: [gol, rete], fr: [but] }
    hint:
      en: in football or ice hockey
      de: im Fussball oder Eishockey
      it: nel calcio o nell'hockey
      fr: au football ou au hockey
    sentence: Reto ha sittau in gol ella davosa minuta.
    sentenceMeanings:
      en: Reto scored a goal in the last minute.
      de: Reto hat in der letzten Minute ein Tor geschossen.
      it: Reto ha segnato un gol all'ultimo minuto.
      fr: Reto a marqué un but à la dernière minute.
  - id: trenar
    headword: trenar
    pos: verb
    pronunciation: trəˈnar
    auxiliary: haver
    forms:
      present: [treneschel, treneschas, trenescha, trenein, treneis, treneschan]
      imperfect: [trenavel, trenavas, trenava, trenavan, trenavas, trenavan]
      conditional: [trenass, trenasses, trenass, trenassen, trenasses, trenassen]
      subjunctive: [treneschi, treneschies, treneschi, treneien, treneies, treneschien]
      participle: [trenau, trenaus, trenada, trenai, trenadas]
      imperative: [trenescha, trenei]
      gerund: trenond
    meanings: { en: [to train, to coach], de: [trainieren], it: [allenarsi, allenare], fr: [s'entraîner, entraîner] }
    sentence: Cun dapli temps trenass jeu mintga di per la cuorsa.
    sentenceForm: trenass
    sentenceMeanings:
      en: With more time I would train for the race every day.
      de: Mit mehr Zeit würde ich jeden Tag für das Rennen trainieren.
      it: Con più tempo mi allenerei ogni giorno per la corsa.
      fr: Avec plus de temps, je m'entraînerais chaque jour pour la course.
  - id: trenament
    headword: trenament
    pos: noun
    gender: m
    plural: trenaments
    pronunciation: trənəˈmɛnt
    meanings: { en: [training, training session], de: [Training], it: [allenamento], fr: [entraînement] }
    hint:
      en: in sport
      de: im Sport
      it: nello sport
      fr: en sport
    sentence: Suenter il trenament ein las giugaduras staunclas.
    sentenceMeanings:
      en: The players are tired after training.
      de: Nach dem Training sind die Spielerinnen müde.
      it: Dopo l'allenamento le giocatrici sono stanche.
      fr: Après l'entraînement, les joueuses sont fatiguées.
  - id: senudar
    headword: senudar
    pos: verb
    pronunciation: sənuˈdar
    auxiliary: esser
    forms:
      present: [senodel, senodas, senoda, senudein, senudeis, senodan]
      imperfect: [senudavel, senudavas, senudava, senudavan, senudavas, senudavan]
      conditional: [senudass, senudasses, senudass, senudassen, senudasses, senudassen]
      subjunctive: [senodi, senodies, senodi, senudeien, senudeies, senodien]
      participle: [senudau, senudaus, senudada, senudai, senudadas]
      imperative: [senoda, senudei]
      gerund: senudond
    meanings: { en: [to swim], de: [schwimmen], it: [nuotare], fr: [nager] }
    sentence: Mia feglia senoda sco in pèsch.
    sentenceForm: senoda
    sentenceMeanings:
      en: My daughter swims like a fish.
      de: Meine Tochter schwimmt wie ein Fisch.
      it: Mia figlia nuota come un pesce.
      fr: Ma fille nage comme un poisson.
    irregularNote:
      en: "The stem changes when stressed: *jeu senodel*, *el senoda*, but *nus senudein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu senodel*, *el senoda*, aber *nus senudein*."
      it: "La radice cambia quando è accentata: *jeu senodel*, *el senoda*, ma *nus senudein*."
      fr: "Le radical change sous l'accent : *jeu senodel*, *el senoda*, mais *nus senudein*."
  - id: premi
    headword: premi
    pos: noun
    gender: m
    plural: premis
    pronunciation: ˈpremi
    meanings: { en: [prize, award], de: [Preis, Auszeichnung], it: [premio], fr: [prix, récompense] }
    hint:
      en: what a winner receives
      de: was man gewinnt
      it: ciò che riceve chi vince
      fr: ce que reçoit le gagnant
    sentence: Igl emprem premi ei in caschiel d'alp.
    sentenceMeanings:
      en: The first prize is an alpine cheese.
      de: Der erste Preis ist ein Alpkäse.
      it: Il primo premio è un formaggio d'alpe.
      fr: Le premier prix est un fromage d'alpage.
  - id: victoria
    headword: victoria
    pos: noun
    gender: f
    plural: victorias
    pronunciation: vikˈtɔrjə
    meanings: { en: [victory, win], de: [Sieg], it: [vittoria], fr: [victoire] }
    sentence: Nus havein gudignau! Quei ei nossa emprema victoria.
    sentenceMeanings:
      en: We've won! That's our first victory.
      de: Wir haben gewonnen! Das ist unser erster Sieg.
      it: Abbiamo vinto! È la nostra prima vittoria.
      fr: Nous avons gagné ! C'est notre première victoire.
  - id: separticipar
    headword: separticipar
    pos: verb
    pronunciation: səpərtitsiˈpar
    auxiliary: esser
    forms:
      present: [separticipeschel, separticipeschas, separticipescha, separticipein, separticipeis, separticipeschan]
      imperfect: [separticipavel, separticipavas, separticipava, separticipavan, separticipavas, separticipavan]
      conditional: [separticipass, separticipasses, separticipass, separticipassen, separticipasses, separticipassen]
      subjunctive: [separticipeschi, separticipeschies, separticipeschi, separticipeien, separticipeies, separticipeschien]
      participle: [separticipau, separticipaus, separticipada, separticipai, separticipadas]
      imperative: [separticipescha, separticipei]
      gerund: separticipond
    meanings: { en: [to take part], de: [teilnehmen, sich beteiligen], it: [partecipare], fr: [participer] }
    sentence: Cons affons separticipeschan uonn alla cuorsa da skis?
    sentenceForm: separticipeschan
    sentenceMeanings:
      en: How many children are taking part in the ski race this year?
      de: Wie viele Kinder nehmen dieses Jahr am Skirennen teil?
      it: Quanti bambini partecipano quest'anno alla gara di sci?
      fr: Combien d'enfants participent cette année à la course de ski ?
  - id: final
    headword: final
    pos: noun
    gender: m
    plural: finals
    pronunciation: fiˈnal
    meanings: { en: [final], de: [Final, Endspiel], it: [finale], fr: [finale] }
    sentence: Sche nus gudignein oz, essan nus el final.
    sentenceMeanings:
      en: If we win today, we're in the final.
      de: Wenn wir heute gewinnen, sind wir im Final.
      it: Se vinciamo oggi, siamo in finale.
      fr: Si nous gagnons aujourd'hui, nous sommes en finale.
    evidence:
      meaning: The gloss covers only the adjective; the corpus has the noun in "pil final" and "el final", both of competitions.
  - id: activ
    headword: activ
    pos: adjective
    pronunciation: əkˈtif
    forms:
      feminine: activa
      masculinePlural: activs
      femininePlural: activas
      predicative: activs
      adverb: activamein
    meanings: { en: [active], de: [aktiv], it: [attivo], fr: [actif] }
    sentence: "La tatta ei aunc activa: ella va cun skis."
    sentenceForm: activa
    sentenceMeanings:
      en: "Grandmother is still active: she goes skiing."
      de: "Die Grossmutter ist noch aktiv: Sie fährt Ski."
      it: "La nonna è ancora attiva: va a sciare."
      fr: "Grand-mère est encore active : elle fait du ski."
note:
  kind: grammar
  titles:
    en: "The conditional: what you would do"
    de: "Der Konditional: was du tun würdest"
    it: "Il condizionale: che cosa faresti"
    fr: "Le conditionnel : ce que vous feriez"
  body:
    en: "Sursilvan needs no word for “would”: an ending does the job. Regular verbs in *-ar* take *-ass*, the others *-ess*. That is the whole form for *jeu* and *el*. Add *-es* for *ti* and *vus*, and *-en* for *nus* and *els*. The two you will hear most are *fuss* (would be) and *havess* (would have)."
    de: "Das Sursilvan braucht kein Wort für «würde»: Eine Endung genügt. Regelmässige Verben auf *-ar* erhalten *-ass*, die übrigen *-ess*. Das ist schon die ganze Form für *jeu* und *el*. Für *ti* und *vus* hängst du *-es* an, für *nus* und *els* die Endung *-en*. Am häufigsten hörst du *fuss* (wäre) und *havess* (hätte)."
    it: Il condizionale sursilvano somiglia al congiuntivo imperfetto italiano («allenassi»). I verbi regolari in *-ar* prendono *-ass*, gli altri *-ess*. Questa è già la forma per *jeu* ed *el*. Per *ti* e *vus* aggiungi *-es*, per *nus* ed *els* aggiungi *-en*. Le due forme che sentirai più spesso sono *fuss* (sarei, sarebbe) e *havess* (avrei, avrebbe).
    fr: Le conditionnel se forme sur le radical, et non sur l'infinitif comme en français. Les verbes réguliers en *-ar* prennent *-ass*, les autres *-ess*. C'est déjà la forme de *jeu* et de *el*. Ajoutez *-es* pour *ti* et *vus*, et *-en* pour *nus* et *els*. Vous entendrez surtout *fuss* (serais, serait) et *havess* (aurais, aurait).
  table:
    header: ['', trenar, vegnir]
    rows:
      - [jeu, trenass, vegness]
      - [ti, trenasses, vegnesses]
      - ["el, ella", trenass, vegness]
      - [nus, trenassen, vegnessen]
      - [vus, trenasses, vegnesses]
      - ["els, ellas", trenassen, vegnessen]
  examples:
    - rm: Nus trenassen bugen cun vus.
      meanings:
        en: We would like to train with you.
        de: Wir würden gern mit euch trainieren.
        it: Ci alleneremmo volentieri con voi.
        fr: Nous nous entraînerions volontiers avec vous.
    - rm: Vegnesses ti cun mei a senudar?
      meanings:
        en: Would you come swimming with me?
        de: Würdest du mit mir schwimmen kommen?
        it: Verresti a nuotare con me?
        fr: Viendrais-tu nager avec moi ?
