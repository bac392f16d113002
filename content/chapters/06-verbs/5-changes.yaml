id: changes
subtitles:
  en: Starting and stopping
  de: Anfangen und aufhören
  it: Cominciare e smettere
  fr: Commencer et arrêter
words:
  - id: midar
    headword: midar
    pos: verb
    pronunciation: miˈdar
    auxiliary: haver
    forms:
      present: [midel, midas, mida, midein, mideis, midan]
      imperfect: [midavel, midavas, midava, midavan, midavas, midavan]
      conditional: [midass, midasses, midass, midassen, midasses, midassen]
      subjunctive: [midi, midies, midi, mideien, mideies, midien]
      participle: [midau, midaus, midada, midai, midadas]
      imperative: [mida, midei]
      gerund: midond
    meanings: { en: [to change], de: [ändern, wechseln], it: [cambiare], fr: [changer] }
    hint:
      en: to make something different, or to swap it
      de: etwas anders machen oder austauschen
      it: modificare o sostituire qualcosa
      fr: modifier ou remplacer quelque chose
    sentence: Ti midas mintga di tes plans!
    sentenceForm: midas
    sentenceMeanings:
      en: You change your plans every day!
      de: Du änderst jeden Tag deine Pläne!
      it: Cambi i tuoi piani ogni giorno!
      fr: Tu changes tes plans tous les jours !
    phrases:
      - rm: midar casa
        meanings: { en: to move house, de: umziehen, it: traslocare, fr: déménager }
  - id: finir
    headword: finir
    pos: verb
    pronunciation: fiˈnir
    auxiliary: haver
    forms:
      present: [fineschel, fineschas, finescha, finin, finis, fineschan]
      imperfect: [finevel, finevas, fineva, finevan, finevas, finevan]
      conditional: [finess, finesses, finess, finessen, finesses, finessen]
      subjunctive: [fineschi, fineschies, fineschi, finîen, finîes, fineschien]
      participle: [finiu, finius, finida, fini, finidas]
      imperative: [finescha, fini]
      gerund: finend
    meanings: { en: [to finish, to end], de: [beenden, enden], it: [finire, terminare], fr: [finir, terminer] }
    sentence: Jeu vi finir quella lavur avon tscheina.
    sentenceMeanings:
      en: I want to finish this job before dinner.
      de: Ich will diese Arbeit vor dem Abendessen beenden.
      it: Voglio finire questo lavoro prima di cena.
      fr: Je veux finir ce travail avant le repas du soir.
  - id: calar
    headword: calar
    pos: verb
    pronunciation: kəˈlar
    auxiliary: haver
    forms:
      present: [calel, calas, cala, calein, caleis, calan]
      imperfect: [calavel, calavas, calava, calavan, calavas, calavan]
      conditional: [calass, calasses, calass, calassen, calasses, calassen]
      subjunctive: [cali, calies, cali, caleien, caleies, calien]
      participle: [calau, calaus, calada, calai, caladas]
      imperative: [cala, calei]
      gerund: calond
    meanings: { en: [to stop, to cease], de: [aufhören], it: [smettere], fr: [arrêter, cesser] }
    hint:
      en: doing something
      de: mit einer Tätigkeit
      it: di fare qualcosa
      fr: de faire quelque chose
    sentence: Cala da grir, il pop dorma!
    sentenceForm: cala
    sentenceMeanings:
      en: Stop shouting, the baby is asleep!
      de: Hör auf zu schreien, das Baby schläft!
      it: Smetti di gridare, il bebè dorme!
      fr: Arrête de crier, le bébé dort !
    phrases:
      - rm: senza calar
        meanings: { en: non-stop, de: ununterbrochen, it: senza sosta, fr: sans cesse }
  - id: cuntinuar
    headword: cuntinuar
    pos: verb
    pronunciation: kuntiˈnwar
    auxiliary: haver
    forms:
      present: [cuntinueschel, cuntinueschas, cuntinuescha, cuntinuein, cuntinueis, cuntinueschan]
      imperfect: [cuntinuavel, cuntinuavas, cuntinuava, cuntinuavan, cuntinuavas, cuntinuavan]
      conditional: [cuntinuass, cuntinuasses, cuntinuass, cuntinuassen, cuntinuasses, cuntinuassen]
      subjunctive: [cuntinueschi, cuntinueschies, cuntinueschi, cuntinueien, cuntinueies, cuntinueschien]
      participle: [cuntinuau, cuntinuaus, cuntinuada, cuntinuai, cuntinuadas]
      imperative: [cuntinuescha, cuntinuei]
      gerund: cuntinuond
    meanings: { en: [to continue, to go on], de: [weitermachen, fortsetzen], it: [continuare], fr: [continuer] }
    sentence: Suenter gentar cuntinuein nus culla lavur.
    sentenceForm: cuntinuein
    sentenceMeanings:
      en: After lunch we'll continue with the work.
      de: Nach dem Mittagessen machen wir mit der Arbeit weiter.
      it: Dopo pranzo continuiamo il lavoro.
      fr: Après le repas de midi, nous continuons le travail.
  - id: survegnir
    headword: survegnir
    pos: verb
    pronunciation: survəˈɲir
    auxiliary: haver
    forms:
      present: [survegnel, survegns, survegn, survegnin, survegnis, survegnan]
      imperfect: [survegnevel, survegnevas, survegneva, survegnevan, survegnevas, survegnevan]
      conditional: [survegness, survegnesses, survegness, survegnessen, survegnesses, survegnessen]
      subjunctive: [survegni, survegnies, survegni, survegnîen, survegnîes, survegnien]
      participle: [survegniu, survegnius, survegnida, survegni, survegnidas]
      imperative: [null, null]
      gerund: survegnend
    meanings: { en: [to get, to receive], de: [bekommen, erhalten], it: [ricevere, ottenere], fr: [recevoir, obtenir] }
    sentence: Mintga affon che gida survegn in toc tschugalata.
    sentenceForm: survegn
    sentenceMeanings:
      en: Every child who helps gets a piece of chocolate.
      de: Jedes Kind, das hilft, bekommt ein Stück Schokolade.
      it: Ogni bambino che aiuta riceve un pezzo di cioccolato.
      fr: Chaque enfant qui aide reçoit un morceau de chocolat.
    irregularNote:
      en: 'It follows *vegnir*: *jeu survegnel*, *ti survegns*, *el survegn*.'
      de: 'Es geht wie *vegnir*: *jeu survegnel*, *ti survegns*, *el survegn*.'
      it: 'Si coniuga come *vegnir*: *jeu survegnel*, *ti survegns*, *el survegn*.'
      fr: 'Il se conjugue comme *vegnir* : *jeu survegnel*, *ti survegns*, *el survegn*.'
  - id: piarder
    headword: piarder
    pos: verb
    pronunciation: ˈpjardər
    auxiliary: haver
    forms:
      present: [piardel, piardas, piarda, perdin, perdis, piardan]
      imperfect: [perdevel, perdevas, perdeva, perdevan, perdevas, perdevan]
      conditional: [perdess, perdesses, perdess, perdessen, perdesses, perdessen]
      subjunctive: [piardi, piardies, piardi, perdîen, perdîes, piardien]
      participle: [piars, piars, piarsa, piars, piarsas]
      imperative: [piarda, perdi]
      gerund: perdend
      variant: [perder, perdein]
    meanings: { en: [to lose], de: [verlieren], it: [perdere], fr: [perdre] }
    hint:
      en: your keys or a game
      de: die Schlüssel oder ein Spiel
      it: "le chiavi o una partita, non il treno"
      fr: ses clés ou un match
    sentence: Miu um piarda mintga jamna sias clavs.
    sentenceForm: piarda
    sentenceMeanings:
      en: My husband loses his keys every week.
      de: Mein Mann verliert jede Woche seine Schlüssel.
      it: Mio marito perde le chiavi ogni settimana.
      fr: Mon mari perd ses clés chaque semaine.
    irregularNote:
      en: 'The stem changes: *jeu piardel*, but *nus perdin*. The participle is *piars*.'
      de: 'Der Stamm ändert sich: *jeu piardel*, aber *nus perdin*. Das Partizip lautet *piars*.'
      it: 'La radice cambia: *jeu piardel*, ma *nus perdin*. Il participio è *piars*.'
      fr: 'Le radical change : *jeu piardel*, mais *nus perdin*. Le participe est *piars*.'
    phrases:
      - rm: ir a piarder
        meanings: { en: to go missing, de: verloren gehen, it: andare perso, fr: se perdre }
  - id: muncar
    headword: muncar
    pos: verb
    pronunciation: muŋˈkar
    auxiliary: haver
    forms:
      present: [maunchel, mauncas, maunca, munchein, muncheis, mauncan]
      imperfect: [muncavel, muncavas, muncava, muncavan, muncavas, muncavan]
      conditional: [muncass, muncasses, muncass, muncassen, muncasses, muncassen]
      subjunctive: [maunchi, maunchies, maunchi, muncheien, muncheies, maunchien]
      participle: [muncau, null, null, null, null]
      imperative: [null, null]
      gerund: muncond
    meanings: { en: [to be missing, to lack], de: [fehlen], it: [mancare], fr: [manquer] }
    sentence: Sin meisa maunca aunc in tschadun.
    sentenceForm: maunca
    sentenceMeanings:
      en: A spoon is still missing from the table.
      de: Auf dem Tisch fehlt noch ein Löffel.
      it: In tavola manca ancora un cucchiaio.
      fr: Il manque encore une cuillère sur la table.
    irregularNote:
      en: 'The stem changes when it is stressed: *el maunca*, but *nus munchein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *el maunca*, aber *nus munchein*.'
      it: 'La radice cambia quando è accentata: *el maunca*, ma *nus munchein*.'
      fr: 'Le radical change quand il est accentué : *el maunca*, mais *nus munchein*.'
  - id: succeder
    headword: succeder
    pos: verb
    pronunciation: sukˈtsedər
    auxiliary: esser
    forms:
      present: [null, null, succeda, null, null, succedan]
      imperfect: [null, null, succedeva, null, null, succedevan]
      conditional: [null, null, succedess, null, null, succedessen]
      subjunctive: [null, null, succedi, null, null, succedien]
      participle: [succediu, succedius, succedida, succedi, succedidas]
      imperative: [null, null]
      gerund: succedend
    meanings: { en: [to happen], de: [geschehen, passieren], it: [succedere, accadere], fr: [se passer, arriver] }
    synonyms: [schabegiar]
    sentence: La vischina sa adina tgei che succeda el vitg.
    sentenceForm: succeda
    sentenceMeanings:
      en: The neighbour always knows what is happening in the village.
      de: Die Nachbarin weiss immer, was im Dorf geschieht.
      it: La vicina sa sempre che cosa succede in paese.
      fr: La voisine sait toujours ce qui se passe au village.
  - id: cuzzar
    headword: cuzzar
    pos: verb
    pronunciation: kuˈtsar
    auxiliary: haver
    forms:
      present: [cuozel, cuozas, cuoza, cuzzein, cuzzeis, cuozan]
      imperfect: [cuzzavel, cuzzavas, cuzzava, cuzzavan, cuzzavas, cuzzavan]
      conditional: [cuzzass, cuzzasses, cuzzass, cuzzassen, cuzzasses, cuzzassen]
      subjunctive: [cuozi, cuozies, cuozi, cuzzeien, cuzzeies, cuozien]
      participle: [cuzzau, null, null, null, null]
      imperative: [null, null]
      gerund: cuzzond
    meanings: { en: [to last], de: [dauern], it: [durare], fr: [durer] }
    sentence: Tier l'onda cuoza il gentar treis uras.
    sentenceForm: cuoza
    sentenceMeanings:
      en: At our aunt's, lunch lasts three hours.
      de: Bei der Tante dauert das Mittagessen drei Stunden.
      it: Dalla zia il pranzo dura tre ore.
      fr: Chez notre tante, le repas de midi dure trois heures.
    irregularNote:
      en: 'The stem changes when it is stressed: *cuzzar*, but *ei cuoza*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *cuzzar*, aber *ei cuoza*.'
      it: 'La radice cambia quando è accentata: *cuzzar*, ma *ei cuoza*.'
      fr: 'Le radical change quand il est accentué : *cuzzar*, mais *ei cuoza*.'
  - id: rumper
    headword: rumper
    pos: verb
    pronunciation: ˈrumpər
    auxiliary: haver
    forms:
      present: [rumpel, rumpas, rumpa, rumpein, rumpeis, rumpan]
      imperfect: [rumpevel, rumpevas, rumpeva, rumpevan, rumpevas, rumpevan]
      conditional: [rumpess, rumpesses, rumpess, rumpessen, rumpesses, rumpessen]
      subjunctive: [rumpi, rumpies, rumpi, rumpeien, rumpeies, rumpien]
      participle: [rut, ruts, rutta, ruts, ruttas]
      imperative: [rumpa, rumpei]
      gerund: rumpend
    meanings: { en: [to break], de: [brechen, zerbrechen], it: [rompere], fr: [casser, rompre] }
    sentence: Rumpa buca la biala scadiola dalla tatta!
    sentenceForm: rumpa
    sentenceMeanings:
      en: Don't break Grandmother's beautiful cup!
      de: Zerbrich nicht die schöne Tasse der Grossmutter!
      it: Non rompere la bella tazza della nonna!
      fr: Ne casse pas la belle tasse de grand-mère !
    irregularNote:
      en: The participle is *rut*, feminine *rutta*.
      de: Das Partizip lautet *rut*, weiblich *rutta*.
      it: Il participio è *rut*, al femminile *rutta*.
      fr: Le participe est *rut*, au féminin *rutta*.
  - id: entupar
    headword: entupar
    pos: verb
    pronunciation: əntuˈpar
    auxiliary: haver
    forms:
      present: [entaupel, entaupas, entaupa, entupein, entupeis, entaupan]
      imperfect: [entupavel, entupavas, entupava, entupavan, entupavas, entupavan]
      conditional: [entupass, entupasses, entupass, entupassen, entupasses, entupassen]
      subjunctive: [entaupi, entaupies, entaupi, entupeien, entupeies, entaupien]
      participle: [entupau, entupaus, entupada, entupai, entupadas]
      imperative: [entaupa, entupei]
      gerund: entupond
    meanings: { en: [to meet], de: [treffen, begegnen], it: [incontrare], fr: [rencontrer] }
    sentence: Jeu entaupel savens mia vischina avon la pasternaria.
    sentenceForm: entaupel
    sentenceMeanings:
      en: I often meet my neighbour outside the bakery.
      de: Ich treffe meine Nachbarin oft vor der Bäckerei.
      it: Incontro spesso la mia vicina davanti alla panetteria.
      fr: Je rencontre souvent ma voisine devant la boulangerie.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu entaupel*, but *nus entupein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu entaupel*, aber *nus entupein*.'
      it: 'La radice cambia quando è accentata: *jeu entaupel*, ma *nus entupein*.'
      fr: 'Le radical change quand il est accentué : *jeu entaupel*, mais *nus entupein*.'
  - id: visitar
    headword: visitar
    pos: verb
    pronunciation: viziˈtar
    auxiliary: haver
    forms:
      present: [visetel, visetas, viseta, visitein, visiteis, visetan]
      imperfect: [visitavel, visitavas, visitava, visitavan, visitavas, visitavan]
      conditional: [visitass, visitasses, visitass, visitassen, visitasses, visitassen]
      subjunctive: [viseti, viseties, viseti, visiteien, visiteies, visetien]
      participle: [visitau, visitaus, visitada, visitai, visitadas]
      imperative: [viseta, visitei]
      gerund: visitond
    meanings: { en: [to visit], de: [besuchen], it: [visitare, andare a trovare], fr: [rendre visite à, visiter] }
    sentence: Mintga dumengia visitein nus la tatta a Vrin.
    sentenceForm: visitein
    sentenceMeanings:
      en: Every Sunday we visit Grandmother in Vrin.
      de: Jeden Sonntag besuchen wir die Grossmutter in Vrin.
      it: Ogni domenica andiamo a trovare la nonna a Vrin.
      fr: Chaque dimanche, nous rendons visite à grand-mère à Vrin.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu visetel*, but *nus visitein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu visetel*, aber *nus visitein*.'
      it: 'La radice cambia quando è accentata: *jeu visetel*, ma *nus visitein*.'
      fr: 'Le radical change quand il est accentué : *jeu visetel*, mais *nus visitein*.'
  - id: preparar
    headword: preparar
    pos: verb
    pronunciation: prəpəˈrar
    auxiliary: haver
    forms:
      present: [preparel, preparas, prepara, preparein, prepareis, preparan]
      imperfect: [preparavel, preparavas, preparava, preparavan, preparavas, preparavan]
      conditional: [preparass, preparasses, preparass, preparassen, preparasses, preparassen]
      subjunctive: [prepari, preparies, prepari, prepareien, prepareies, preparien]
      participle: [preparau, preparaus, preparada, preparai, preparadas]
      imperative: [prepara, preparei]
      gerund: preparond
    meanings: { en: [to prepare], de: [vorbereiten, zubereiten], it: [preparare], fr: [préparer] }
    sentence: Il bab prepara gia la marenda per damaun.
    sentenceForm: prepara
    sentenceMeanings:
      en: Dad is already preparing tomorrow's snack.
      de: Der Vater bereitet schon den Imbiss für morgen vor.
      it: Il papà prepara già la merenda per domani.
      fr: Papa prépare déjà le goûter de demain.
  - id: entschatta
    headword: entschatta
    pos: noun
    gender: f
    plural: entschattas
    pronunciation: ənˈtʃatə
    meanings: { en: [beginning, start], de: [Anfang, Beginn], it: [inizio], fr: [début, commencement] }
    sentence: All'entschatta capeschan ins mo paucs plaids.
    sentenceMeanings:
      en: At the beginning you understand only a few words.
      de: Am Anfang versteht man nur wenige Wörter.
      it: All'inizio si capiscono solo poche parole.
      fr: Au début, on ne comprend que peu de mots.
  - id: fin
    headword: fin
    pos: noun
    gender: f
    plural: fins
    pronunciation: fin
    meanings: { en: [end], de: [Ende], it: [fine], fr: [fin] }
    sentence: Alla fin dil meins paghein nus il tscheins.
    sentenceMeanings:
      en: At the end of the month we pay the rent.
      de: Am Ende des Monats bezahlen wir die Miete.
      it: Alla fine del mese paghiamo l'affitto.
      fr: À la fin du mois, nous payons le loyer.
    phrases:
      - rm: fin d'jamna
        meanings: { en: weekend, de: Wochenende, it: fine settimana, fr: week-end }
  - id: gleiti
    headword: gleiti
    pos: adverb
    pronunciation: ˈɡlɛjti
    meanings: { en: [soon], de: [bald], it: [tra poco, presto], fr: [bientôt] }
    sentence: Igl ei gleiti mesanotg, nus stuein ir.
    sentenceMeanings:
      en: It will soon be midnight, we have to go.
      de: Es ist bald Mitternacht, wir müssen gehen.
      it: Tra poco è mezzanotte, dobbiamo andare.
      fr: Il est bientôt minuit, nous devons partir.
  - id: inaga
    headword: inaga
    pos: adverb
    pronunciation: inəˈɡa
    forms:
      variant: [inagada]
    meanings: { en: [once], de: [einmal], it: [una volta], fr: [une fois] }
    sentence: Saveis Vus dir quei aunc inaga, pli plaunsiu?
    sentenceMeanings:
      en: Can you say that once more, more slowly?
      de: Können Sie das noch einmal sagen, langsamer?
      it: Può dirlo ancora una volta, più lentamente?
      fr: Pouvez-vous le dire encore une fois, plus lentement ?
    phrases:
      - rm: aunc inaga
        meanings: { en: once more, de: noch einmal, it: ancora una volta, fr: encore une fois }
  - id: gada
    headword: gada
    pos: noun
    gender: f
    plural: gadas
    pronunciation: ˈɡadə
    forms:
      variant: [ga]
    meanings: { en: [time, occasion], de: [Mal], it: [volta], fr: [fois] }
    hint:
      en: when counting how often
      de: beim Zählen, wie oft
      it: per contare quanto spesso
      fr: pour compter les répétitions
    sentence: Jeu sun oz per l'emprema gada a Mustér.
    sentenceMeanings:
      en: I'm in Disentis for the first time today.
      de: Ich bin heute zum ersten Mal in Disentis.
      it: Oggi sono a Disentis per la prima volta.
      fr: Je suis à Disentis pour la première fois aujourd'hui.
    phrases:
      - rm: mintga gada
        meanings: { en: every time, de: jedes Mal, it: ogni volta, fr: chaque fois }
      - rm: duas gadas per di
        meanings:
          en: twice a day
          de: zweimal am Tag
          it: due volte al giorno
          fr: deux fois par jour
note:
  kind: grammar
  titles:
    en: The verb comes second
    de: Das Verb an zweiter Stelle
    it: Il verbo al secondo posto
    fr: Le verbe en deuxième position
  body:
    en: 'In a statement, the conjugated verb is the second element. If you begin with anything other than the subject, such as a time, a place or an object, the subject moves behind the verb: *nus mein*, but *ussa mein nus*. The first element can be several words long, or even a whole clause. Before *el* and *ella*, the verb *ei* becomes *eis*.'
    de: 'Im Aussagesatz steht das konjugierte Verb an zweiter Stelle, wie im Deutschen. Beginnst du nicht mit dem Subjekt, sondern etwa mit einer Zeit, einem Ort oder einem Objekt, rückt das Subjekt hinter das Verb: *nus mein*, aber *ussa mein nus*. An erster Stelle kann auch ein ganzer Nebensatz stehen. Vor *el* und *ella* wird das Verb *ei* zu *eis*.'
    it: "In un'affermazione il verbo coniugato è il secondo elemento. Se non cominci con il soggetto ma, per esempio, con un tempo, un luogo o un oggetto, il soggetto passa dopo il verbo: *nus mein*, ma *ussa mein nus*. Il primo elemento può avere più parole o essere un'intera frase. Davanti a *el* ed *ella* il verbo *ei* diventa *eis*."
    fr: 'Dans une affirmation, le verbe conjugué est le deuxième élément. Si vous commencez par autre chose que le sujet, par exemple un moment, un lieu ou un objet, le sujet passe après le verbe : *nus mein*, mais *ussa mein nus*. Le premier élément peut compter plusieurs mots, voire toute une proposition. Devant *el* et *ella*, le verbe *ei* devient *eis*.'
  examples:
    - rm: Nus survegnin damaun viseta.
      meanings:
        en: We're having visitors tomorrow.
        de: Wir bekommen morgen Besuch.
        it: Riceviamo visite domani.
        fr: Nous recevons de la visite demain.
    - rm: Damaun survegnin nus viseta.
      meanings:
        en: Tomorrow we're having visitors.
        de: Morgen bekommen wir Besuch.
        it: Domani riceviamo visite.
        fr: Demain, nous recevons de la visite.
    - rm: Gleiti eis ella puspei cheu.
      meanings:
        en: Soon she'll be here again.
        de: Bald ist sie wieder hier.
        it: Presto sarà di nuovo qui.
        fr: Bientôt, elle sera de nouveau là.
