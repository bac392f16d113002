id: train
subtitles:
  en: By train
  de: Mit dem Zug
  it: In treno
  fr: En train
words:
  - id: tren
    headword: tren
    pos: noun
    gender: m
    plural: trens
    pronunciation: tren
    meanings: { en: [train], de: [Zug], it: [treno], fr: [train] }
    sentence: Mintga damaun mon jeu cul tren a Cuera.
    sentenceMeanings:
      en: Every morning I go to Chur by train.
      de: Jeden Morgen fahre ich mit dem Zug nach Chur.
      it: Ogni mattina vado a Coira in treno.
      fr: Chaque matin, je vais à Coire en train.
  - id: staziun
    headword: staziun
    pos: noun
    gender: f
    plural: staziuns
    pronunciation: ʃtəˈtsjun
    meanings: { en: [station], de: [Bahnhof, Station], it: [stazione], fr: [gare, station] }
    sentence: Il tren ei gia alla staziun da Trun.
    sentenceMeanings:
      en: The train is already at Trun station.
      de: Der Zug ist schon am Bahnhof von Trun.
      it: Il treno è già alla stazione di Trun.
      fr: Le train est déjà à la gare de Trun.
  - id: viafier
    headword: viafier
    pos: noun
    gender: f
    plural: viasfier
    pronunciation: vjəˈfiər
    meanings: { en: [railway], de: [Eisenbahn, Bahn], it: [ferrovia], fr: [chemin de fer] }
    sentence: La viafier meina tras la Ruinaulta tochen Mustér.
    sentenceMeanings:
      en: The railway runs through the Rhine Gorge as far as Disentis.
      de: Die Eisenbahn führt durch die Rheinschlucht bis Disentis.
      it: La ferrovia attraversa le gole del Reno e arriva a Disentis.
      fr: Le chemin de fer passe par les gorges du Rhin et va jusqu'à Disentis.
    irregularNote:
      en: "The plural *-s* goes on *via*, in the middle of the word: *las viasfier*."
      de: "Das *-s* der Mehrzahl hängt an *via*, mitten im Wort: *las viasfier*."
      it: "La *-s* del plurale si attacca a *via*, in mezzo alla parola: *las viasfier*."
      fr: "Le *-s* du pluriel s'ajoute à *via*, au milieu du mot : *las viasfier*."
  - id: bigliet
    headword: bigliet
    pos: noun
    gender: m
    plural: bigliets
    pronunciation: biˈʎɛt
    meanings: { en: [ticket], de: [Billett, Fahrkarte], it: [biglietto], fr: [billet] }
    sentence: Con cuosta in bigliet da Glion a Cuera?
    sentenceMeanings:
      en: How much is a ticket from Ilanz to Chur?
      de: Wie viel kostet ein Billett von Ilanz nach Chur?
      it: Quanto costa un biglietto da Ilanz a Coira?
      fr: Combien coûte un billet d'Ilanz à Coire ?
    phrases:
      - rm: bigliet sempel
        meanings:
          en: single ticket
          de: einfaches Billett
          it: biglietto di sola andata
          fr: aller simple
  - id: urari
    headword: urari
    pos: noun
    gender: m
    plural: uraris
    pronunciation: uˈrari
    meanings: { en: [timetable], de: [Fahrplan, Stundenplan], it: [orario], fr: [horaire] }
    sentence: Mira egl urari cura ch'il proxim tren va!
    sentenceMeanings:
      en: Look in the timetable to see when the next train goes!
      de: Schau im Fahrplan nach, wann der nächste Zug fährt!
      it: Guarda sull'orario quando parte il prossimo treno!
      fr: Regarde dans l'horaire quand part le prochain train !
  - id: retard
    headword: retard
    pos: noun
    gender: m
    plural: retards
    pronunciation: rəˈtart
    meanings: { en: [delay], de: [Verspätung], it: [ritardo], fr: [retard] }
    sentence: Nies tren ha in retard da diesch minutas.
    sentenceMeanings:
      en: Our train has a delay of ten minutes.
      de: Unser Zug hat zehn Minuten Verspätung.
      it: Il nostro treno ha un ritardo di dieci minuti.
      fr: Notre train a un retard de dix minutes.
    phrases:
      - rm: haver retard
        meanings:
          en: to be running late
          de: Verspätung haben
          it: essere in ritardo
          fr: avoir du retard
  - id: partenza
    headword: partenza
    pos: noun
    gender: f
    plural: partenzas
    pronunciation: pərˈtɛntsə
    meanings: { en: [departure], de: [Abfahrt, Abreise], it: [partenza], fr: [départ] }
    sentence: Nus havein aunc tschun minutas tochen la partenza.
    sentenceMeanings:
      en: We still have five minutes until departure.
      de: Wir haben noch fünf Minuten bis zur Abfahrt.
      it: Abbiamo ancora cinque minuti prima della partenza.
      fr: Nous avons encore cinq minutes avant le départ.
  - id: binari
    headword: binari
    pos: noun
    gender: m
    plural: binaris
    pronunciation: biˈnari
    meanings: { en: [railway track, platform], de: [Gleis], it: [binario], fr: [voie] }
    sentence: Il tren per Mustér spetga sil binari dus.
    sentenceMeanings:
      en: The train to Disentis is waiting at platform two.
      de: Der Zug nach Disentis wartet auf Gleis zwei.
      it: Il treno per Disentis aspetta sul binario due.
      fr: Le train pour Disentis attend sur la voie deux.
  - id: partir
    headword: partir
    pos: verb
    pronunciation: pərˈtir
    auxiliary: esser
    forms:
      present: [partel, partas, parta, partin, partis, partan]
      imperfect: [partevel, partevas, parteva, partevan, partevas, partevan]
      conditional: [partess, partesses, partess, partessen, partesses, partessen]
      subjunctive: [parti, parties, parti, partîen, partîes, partien]
      participle: [partiu, partius, partida, parti, partidas]
      imperative: [parta, parti]
      gerund: partend
    meanings: { en: [to depart, to leave], de: [abfahren, abreisen], it: [partire], fr: [partir] }
    sentence: Damaun stuein nus partir gia allas sis.
    sentenceMeanings:
      en: Tomorrow we have to leave as early as six.
      de: Morgen müssen wir schon um sechs abfahren.
      it: Domani dobbiamo partire già alle sei.
      fr: Demain, nous devons partir dès six heures.
  - id: arrivar
    headword: arrivar
    pos: verb
    pronunciation: əriˈvar
    auxiliary: esser
    forms:
      present: [arrivel, arrivas, arriva, arrivein, arriveis, arrivan]
      imperfect: [arrivavel, arrivavas, arrivava, arrivavan, arrivavas, arrivavan]
      conditional: [arrivass, arrivasses, arrivass, arrivassen, arrivasses, arrivassen]
      subjunctive: [arrivi, arrivies, arrivi, arriveien, arriveies, arrivien]
      participle: [arrivau, arrivaus, arrivada, arrivai, arrivadas]
      imperative: [arriva, arrivei]
      gerund: arrivond
    meanings: { en: [to arrive], de: [ankommen], it: [arrivare], fr: [arriver] }
    sentence: Nus lein arrivar a Turitg avon miezdi.
    sentenceMeanings:
      en: We want to arrive in Zurich before noon.
      de: Wir wollen vor dem Mittag in Zürich ankommen.
      it: Vogliamo arrivare a Zurigo prima di mezzogiorno.
      fr: Nous voulons arriver à Zurich avant midi.
  - id: viadi
    headword: viadi
    pos: noun
    gender: m
    plural: viadis
    pronunciation: ˈvjadi
    meanings: { en: [journey, trip], de: [Reise, Fahrt], it: [viaggio], fr: [voyage, trajet] }
    sentence: Il viadi da Sedrun a Genevra cuoza sis uras.
    sentenceMeanings:
      en: The journey from Sedrun to Geneva takes six hours.
      de: Die Reise von Sedrun nach Genf dauert sechs Stunden.
      it: Il viaggio da Sedrun a Ginevra dura sei ore.
      fr: Le voyage de Sedrun à Genève dure six heures.
    phrases:
      - rm: bien viadi
        meanings:
          en: have a good trip
          de: gute Reise
          it: buon viaggio
          fr: bon voyage
  - id: viagiar
    headword: viagiar
    pos: verb
    pronunciation: vjəˈdʑar
    auxiliary: esser
    forms:
      present: [viageschel, viageschas, viagescha, viagein, viageis, viageschan]
      imperfect: [viagiavel, viagiavas, viagiava, viagiavan, viagiavas, viagiavan]
      conditional: [viagiass, viagiasses, viagiass, viagiassen, viagiasses, viagiassen]
      subjunctive: [viageschi, viageschies, viageschi, viageien, viageies, viageschien]
      participle: [viagiau, viagiaus, viagiada, viagiai, viagiadas]
      imperative: [viagescha, viagei]
      gerund: viagiond
    meanings: { en: [to travel], de: [reisen], it: [viaggiare], fr: [voyager] }
    sentence: Mia onda vul viagiar treis meins tras l'Europa.
    sentenceMeanings:
      en: My aunt wants to travel through Europe for three months.
      de: Meine Tante will drei Monate durch Europa reisen.
      it: Mia zia vuole viaggiare tre mesi per l'Europa.
      fr: Ma tante veut voyager trois mois à travers l'Europe.
  - id: classa
    headword: classa
    pos: noun
    gender: f
    plural: classas
    pronunciation: ˈklasə
    meanings: { en: [class], de: [Klasse], it: [classe], fr: [classe] }
    sentence: Vies bigliet vala mo per la secunda classa.
    sentenceMeanings:
      en: Your ticket is only valid for second class.
      de: Ihr Billett gilt nur für die zweite Klasse.
      it: Il Suo biglietto vale solo per la seconda classe.
      fr: Votre billet n'est valable qu'en deuxième classe.
  - id: colligiaziun
    headword: colligiaziun
    pos: noun
    gender: f
    plural: colligiaziuns
    pronunciation: kɔlidʑəˈtsjun
    meanings: { en: [connection], de: [Verbindung], it: [collegamento], fr: [liaison, connexion] }
    sentence: Dat ei questa sera aunc ina colligiaziun per Vrin?
    sentenceMeanings:
      en: Is there still a connection to Vrin this evening?
      de: Gibt es heute Abend noch eine Verbindung nach Vrin?
      it: C'è ancora un collegamento per Vrin stasera?
      fr: Y a-t-il encore une liaison pour Vrin ce soir ?
  - id: direct
    headword: direct
    pos: adjective
    pronunciation: diˈrekt
    forms:
      feminine: directa
      masculinePlural: directs
      femininePlural: directas
      predicative: directs
      adverb: directamein
    meanings: { en: [direct], de: [direkt], it: [diretto], fr: [direct] }
    sentence: Ei quei in tren direct, ni stoi jeu midar?
    sentenceMeanings:
      en: Is that a direct train, or do I have to change?
      de: Ist das ein direkter Zug, oder muss ich umsteigen?
      it: È un treno diretto o devo cambiare?
      fr: Est-ce un train direct ou dois-je changer ?
  - id: munchentar
    headword: munchentar
    pos: verb
    pronunciation: muŋkənˈtar
    auxiliary: haver
    forms:
      present: [munchentel, munchentas, munchenta, munchentein, munchenteis, munchentan]
      imperfect: [munchentavel, munchentavas, munchentava, munchentavan, munchentavas, munchentavan]
      conditional: [munchentass, munchentasses, munchentass, munchentassen, munchentasses, munchentassen]
      subjunctive: [munchenti, munchenties, munchenti, munchenteien, munchenteies, munchentien]
      participle: [munchentau, munchentaus, munchentada, munchentai, munchentadas]
      imperative: [munchenta, munchentei]
      gerund: munchentond
    meanings: { en: [to miss], de: [verpassen, versäumen], it: [perdere, mancare], fr: [rater, manquer] }
    hint:
      en: a train or an opportunity
      de: einen Zug oder eine Gelegenheit
      it: un treno o un'occasione
      fr: un train ou une occasion
    sentence: Fai prescha, jeu vi buca munchentar il tren!
    sentenceMeanings:
      en: Hurry up, I don't want to miss the train!
      de: Beeil dich, ich will den Zug nicht verpassen!
      it: Sbrigati, non voglio perdere il treno!
      fr: Dépêche-toi, je ne veux pas rater le train !
  - id: fermada
    headword: fermada
    pos: noun
    gender: f
    plural: fermadas
    pronunciation: fərˈmadə
    meanings: { en: [stop], de: [Halt, Aufenthalt], it: [fermata, sosta], fr: [arrêt, halte] }
    sentence: A Rabius fa il tren ina cuorta fermada.
    sentenceMeanings:
      en: The train makes a short stop in Rabius.
      de: In Rabius macht der Zug einen kurzen Halt.
      it: A Rabius il treno fa una breve fermata.
      fr: À Rabius, le train fait un bref arrêt.
  - id: punctual
    headword: punctual
    pos: adjective
    pronunciation: puŋkˈtwal
    forms:
      feminine: punctuala
      masculinePlural: punctuals
      femininePlural: punctualas
      predicative: punctuals
    meanings: { en: [punctual, on time], de: [pünktlich], it: [puntuale], fr: [ponctuel, à l'heure] }
    sentence: Il tren ei adina punctuals, mo jeu buc.
    sentenceForm: punctuals
    sentenceMeanings:
      en: The train is always punctual, but I'm not.
      de: Der Zug ist immer pünktlich, ich aber nicht.
      it: Il treno è sempre puntuale, ma io no.
      fr: Le train est toujours ponctuel, mais pas moi.
note:
  kind: culture
  titles:
    en: The red train
    de: Der rote Zug
    it: Il trenino rosso
    fr: Le train rouge
  body:
    en: The narrow-gauge Rhaetian Railway reached *Glion* (Ilanz) in 1903 and *Mustér* (Disentis) in 1912. Coming from *Cuera* (Chur), its red trains follow the river through the *Ruinaulta*, the Rhine Gorge, beneath white cliffs where no road runs. At *Mustér* the Matterhorn Gotthard Railway takes over and climbs by cogwheel to the Oberalp Pass. At small stations trains stop only on request, so press the button in time.
    de: Die schmalspurige Rhätische Bahn erreichte *Glion* (Ilanz) 1903 und *Mustér* (Disentis) 1912. Von *Cuera* (Chur) her folgen ihre roten Züge dem Fluss durch die *Ruinaulta*, die Rheinschlucht, unter weissen Felswänden, wo keine Strasse verläuft. In *Mustér* übernimmt die Matterhorn Gotthard Bahn und klettert mit dem Zahnrad auf den Oberalppass. An kleinen Stationen hält der Zug nur auf Verlangen, drück also rechtzeitig den Knopf.
    it: "La Ferrovia retica, a scartamento ridotto, raggiunse *Glion* (Ilanz) nel 1903 e *Mustér* (Disentis) nel 1912. Da *Cuera* (Coira) i suoi treni rossi seguono il fiume attraverso la *Ruinaulta*, le gole del Reno, sotto pareti bianche dove non passa nessuna strada. A *Mustér* subentra la Matterhorn Gotthard Bahn, che sale a cremagliera al passo dell'Oberalp. Nelle piccole stazioni la fermata è a richiesta: premi il pulsante in tempo."
    fr: "Les Chemins de fer rhétiques, à voie étroite, ont atteint *Glion* (Ilanz) en 1903 et *Mustér* (Disentis) en 1912. Depuis *Cuera* (Coire), leurs trains rouges longent le fleuve dans la *Ruinaulta*, les gorges du Rhin, sous des falaises blanches où ne passe aucune route. À *Mustér*, le Matterhorn Gotthard Bahn prend le relais et grimpe à crémaillère au col de l'Oberalp. Aux petites gares, l'arrêt est sur demande : appuyez à temps sur le bouton."
  examples:
    - rm: Nus mein culla viafier tochen Mustér.
      meanings:
        en: We're going by rail as far as Disentis.
        de: Wir fahren mit der Bahn bis Disentis.
        it: Andiamo in treno fino a Disentis.
        fr: Nous allons en train jusqu'à Disentis.
    - rm: "Proxima fermada: Glion."
      meanings:
        en: "Next stop: Ilanz."
        de: "Nächster Halt: Ilanz."
        it: "Prossima fermata: Ilanz."
        fr: "Prochain arrêt : Ilanz."
