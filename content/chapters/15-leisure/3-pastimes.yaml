id: pastimes
subtitles:
  en: A free evening
  de: Ein freier Abend
  it: Una serata libera
  fr: Une soirée libre
words:
  - id: liber
    headword: liber
    pos: adjective
    pronunciation: ˈlibər
    forms:
      feminine: libra
      masculinePlural: libers
      femininePlural: libras
      predicative: libers
      adverb: libramein
    meanings: { en: [free], de: [frei], it: [libero], fr: [libre] }
    hint:
      en: not busy, taken or captive
      de: nicht besetzt oder gefangen
      it: non occupato né prigioniero
      fr: ni occupé ni captif
    sentence: Perstgisei, ei quella sutga aunc libra?
    sentenceForm: libra
    sentenceMeanings:
      en: Excuse me, is that chair still free?
      de: Entschuldigen Sie, ist dieser Stuhl noch frei?
      it: Mi scusi, quella sedia è ancora libera?
      fr: Excusez-moi, cette chaise est-elle encore libre ?
    phrases:
      - rm: temps liber
        meanings:
          en: free time
          de: Freizeit
          it: tempo libero
          fr: temps libre
      - rm: haver liber
        meanings:
          en: to have time off
          de: freihaben
          it: avere il giorno libero
          fr: avoir congé
  - id: peda
    headword: peda
    pos: noun
    gender: f
    pronunciation: ˈpedə
    meanings: { en: [time, time to spare], de: [Zeit, Musse], it: [tempo, tempo a disposizione], fr: [temps, temps disponible] }
    hint:
      en: only the time you have for something
      de: nur die Zeit, die man für etwas hat
      it: solo il tempo che si ha per qualcosa
      fr: seulement le temps qu'on a pour quelque chose
    sentence: Havesses ti peda per in caffè?
    sentenceMeanings:
      en: Would you have time for a coffee?
      de: Hättest du Zeit für einen Kaffee?
      it: Avresti tempo per un caffè?
      fr: Aurais-tu le temps de prendre un café ?
    phrases:
      - rm: haver peda
        meanings:
          en: to have time
          de: Zeit haben
          it: avere tempo
          fr: avoir le temps
  - id: hobi
    headword: hobi
    pos: noun
    gender: m
    plural: hobis
    pronunciation: ˈhɔbi
    meanings: { en: [hobby], de: [Hobby], it: [hobby, passatempo], fr: [passe-temps, hobby] }
    sentence: Pescar ei il sulet hobi da miu um.
    sentenceMeanings:
      en: Fishing is my husband's only hobby.
      de: Fischen ist das einzige Hobby meines Mannes.
      it: Pescare è l'unico hobby di mio marito.
      fr: La pêche est le seul passe-temps de mon mari.
  - id: film
    headword: film
    pos: noun
    gender: m
    plural: films
    pronunciation: film
    meanings: { en: [film], de: [Film], it: [film], fr: [film] }
    sentence: Lein nus mirar in film questa sera?
    sentenceMeanings:
      en: Shall we watch a film this evening?
      de: Wollen wir heute Abend einen Film schauen?
      it: Guardiamo un film stasera?
      fr: Et si nous regardions un film ce soir ?
  - id: kino
    headword: kino
    pos: noun
    gender: m
    plural: kinos
    pronunciation: ˈkinɔ
    meanings: { en: [cinema], de: [Kino], it: [cinema], fr: [cinéma] }
    sentence: Nus mein a kino a mirar in film talian.
    sentenceMeanings:
      en: We're going to the cinema to see an Italian film.
      de: Wir gehen ins Kino, um einen italienischen Film zu sehen.
      it: Andiamo al cinema a vedere un film italiano.
      fr: Nous allons au cinéma voir un film italien.
  - id: teater
    headword: teater
    pos: noun
    gender: m
    plural: teaters
    pronunciation: təˈatər
    meanings: { en: [theatre], de: [Theater], it: [teatro], fr: [théâtre] }
    sentence: Mintga unviern presenta la giuventetgna in toc teater.
    sentenceMeanings:
      en: Every winter the young people put on a play.
      de: Jeden Winter führt die Jugend ein Theaterstück auf.
      it: Ogni inverno i giovani presentano uno spettacolo di teatro.
      fr: Chaque hiver, les jeunes présentent une pièce de théâtre.
    phrases:
      - rm: toc teater
        meanings:
          en: play
          de: Theaterstück
          it: opera teatrale
          fr: pièce de théâtre
  - id: televisiun
    headword: televisiun
    pos: noun
    gender: f
    plural: televisiuns
    pronunciation: tələviˈzjun
    meanings: { en: [television], de: [Fernsehen, Fernseher], it: [televisione, televisore], fr: [télévision, téléviseur] }
    sentence: Il tat dorma puspei avon la televisiun.
    sentenceMeanings:
      en: Grandfather is asleep in front of the television again.
      de: Der Grossvater schläft wieder vor dem Fernseher.
      it: Il nonno dorme di nuovo davanti alla televisione.
      fr: Grand-père dort de nouveau devant la télévision.
    phrases:
      - rm: mirar televisiun
        meanings:
          en: to watch television
          de: fernsehen
          it: guardare la televisione
          fr: regarder la télévision
  - id: radio
    headword: radio
    pos: noun
    gender: m
    plural: radios
    pronunciation: ˈradjɔ
    meanings: { en: [radio], de: [Radio], it: [radio], fr: [radio] }
    sentence: Quella canzun hai jeu udiu ier al radio.
    sentenceMeanings:
      en: I heard that song on the radio yesterday.
      de: Dieses Lied habe ich gestern im Radio gehört.
      it: Quella canzone l'ho sentita ieri alla radio.
      fr: J'ai entendu cette chanson hier à la radio.
  - id: roman
    headword: roman
    pos: noun
    gender: m
    plural: romans
    pronunciation: rɔˈman
    meanings: { en: [novel], de: [Roman], it: [romanzo], fr: [roman] }
    sentence: Jeu legess mai in roman da melli paginas.
    sentenceMeanings:
      en: I would never read a novel of a thousand pages.
      de: Ich würde nie einen Roman von tausend Seiten lesen.
      it: Non leggerei mai un romanzo di mille pagine.
      fr: Je ne lirais jamais un roman de mille pages.
  - id: jass
    headword: jass
    pos: noun
    gender: m
    plural: jass
    pronunciation: jas
    meanings: { en: [Jass], de: [Jass], it: [jass], fr: [jass] }
    hint:
      en: the Swiss national card game
      de: das Schweizer Kartenspiel
      it: il gioco di carte nazionale svizzero
      fr: le jeu de cartes national suisse
    sentence: Per dar jass duvrassen nus aunc in giugadur.
    sentenceMeanings:
      en: To play Jass we would need one more player.
      de: Für einen Jass bräuchten wir noch einen Spieler.
      it: Per giocare a jass ci servirebbe ancora un giocatore.
      fr: Pour jouer au jass, il nous faudrait encore un joueur.
    phrases:
      - rm: dar jass
        meanings:
          en: to play Jass
          de: jassen
          it: giocare a jass
          fr: jouer au jass
  - id: spassegiar
    headword: spassegiar
    pos: verb
    pronunciation: ʃpəsəˈdʑar
    auxiliary: esser
    forms:
      present: [spassegel, spassegias, spassegia, spassegein, spassegeis, spassegian]
      imperfect: [spassegiavel, spassegiavas, spassegiava, spassegiavan, spassegiavas, spassegiavan]
      conditional: [spassegiass, spassegiasses, spassegiass, spassegiassen, spassegiasses, spassegiassen]
      subjunctive: [spassegi, spassegies, spassegi, spassegeien, spassegeies, spassegien]
      participle: [spassegiau, spassegiaus, spassegiada, spassegiai, spassegiadas]
      imperative: [spassegia, spassegei]
      gerund: spassegiond
    meanings: { en: [to go for a walk, to stroll], de: [spazieren], it: [passeggiare], fr: [se promener] }
    sentence: La dumengia mein nus a spassegiar sper il Rein.
    sentenceMeanings:
      en: On Sundays we go for a walk by the Rhine.
      de: Sonntags gehen wir am Rhein spazieren.
      it: La domenica andiamo a passeggiare lungo il Reno.
      fr: Le dimanche, nous allons nous promener au bord du Rhin.
    evidence:
      meaning: "The corpus has \"va a spassegiar\" of a person out with a dog; the learner's dictionary glosses \"ir a spassegiond\" as go for a walk and \"spassegiada\" as walk."
  - id: fotografar
    headword: fotografar
    pos: verb
    pronunciation: fɔtɔɡrəˈfar
    auxiliary: haver
    forms:
      present: [fotografeschel, fotografeschas, fotografescha, fotografein, fotografeis, fotografeschan]
      imperfect: [fotografavel, fotografavas, fotografava, fotografavan, fotografavas, fotografavan]
      conditional: [fotografass, fotografasses, fotografass, fotografassen, fotografasses, fotografassen]
      subjunctive: [fotografeschi, fotografeschies, fotografeschi, fotografeien, fotografeies, fotografeschien]
      participle: [fotografau, fotografaus, fotografada, fotografai, fotografadas]
      imperative: [fotografescha, fotografei]
      gerund: fotografond
    meanings: { en: [to photograph], de: [fotografieren], it: [fotografare], fr: [photographier] }
    sentence: Astgel jeu fotografar Vossas cauras cul telefonin?
    sentenceMeanings:
      en: May I photograph your goats with my phone?
      de: Darf ich Ihre Ziegen mit dem Handy fotografieren?
      it: Posso fotografare le Sue capre con il telefonino?
      fr: Puis-je photographier vos chèvres avec mon portable ?
  - id: rimnar
    headword: rimnar
    pos: verb
    pronunciation: rimˈnar
    auxiliary: haver
    forms:
      present: [rimnel, rimnas, rimna, rimnein, rimneis, rimnan]
      imperfect: [rimnavel, rimnavas, rimnava, rimnavan, rimnavas, rimnavan]
      conditional: [rimnass, rimnasses, rimnass, rimnassen, rimnasses, rimnassen]
      subjunctive: [rimni, rimnies, rimni, rimneien, rimneies, rimnien]
      participle: [rimnau, rimnaus, rimnada, rimnai, rimnadas]
      imperative: [rimna, rimnei]
      gerund: rimnond
    meanings: { en: [to collect, to gather], de: [sammeln, einsammeln], it: [raccogliere, collezionare], fr: [ramasser, collectionner] }
    sentence: Igl atun rimnan ils affons nuschs en in canaster.
    sentenceForm: rimnan
    sentenceMeanings:
      en: In autumn the children collect nuts in a basket.
      de: Im Herbst sammeln die Kinder Nüsse in einem Korb.
      it: In autunno i bambini raccolgono noci in un cesto.
      fr: En automne, les enfants ramassent des noix dans un panier.
  - id: guder
    headword: guder
    pos: verb
    pronunciation: ɡuˈder
    auxiliary: haver
    forms:
      present: [gaudel, gaudas, gauda, gudin, gudis, gaudan]
      imperfect: [gudevel, gudevas, gudeva, gudevan, gudevas, gudevan]
      conditional: [gudess, gudesses, gudess, gudessen, gudesses, gudessen]
      subjunctive: [gaudi, gaudies, gaudi, gudîen, gudîes, gaudien]
      participle: [gudiu, gudius, gudida, gudi, gudidas]
      imperative: [gauda, gudi]
      gerund: gudend
    meanings: { en: [to enjoy], de: [geniessen], it: [godersi, godere], fr: [profiter de, savourer] }
    sentence: Nus sesin silla lautga e gudin il sulegl.
    sentenceForm: gudin
    sentenceMeanings:
      en: We are sitting on the balcony enjoying the sun.
      de: Wir sitzen auf dem Balkon und geniessen die Sonne.
      it: Siamo seduti sul balcone e ci godiamo il sole.
      fr: Nous sommes assis sur le balcon et profitons du soleil.
    irregularNote:
      en: "The stem changes when stressed: *jeu gaudel*, *el gauda*, but *nus gudin*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu gaudel*, *el gauda*, aber *nus gudin*."
      it: "La radice cambia quando è accentata: *jeu gaudel*, *el gauda*, ma *nus gudin*."
      fr: "Le radical change sous l'accent : *jeu gaudel*, *el gauda*, mais *nus gudin*."
  - id: divertiment
    headword: divertiment
    pos: noun
    gender: m
    plural: divertiments
    pronunciation: divərtiˈmɛnt
    meanings: { en: [entertainment, fun], de: [Unterhaltung, Vergnügen], it: [divertimento], fr: [divertissement, amusement] }
    sentence: Per mei ei cuschinar in divertiment, buc ina lavur.
    sentenceMeanings:
      en: For me, cooking is fun, not work.
      de: Für mich ist Kochen ein Vergnügen, keine Arbeit.
      it: Per me cucinare è un divertimento, non un lavoro.
      fr: Pour moi, cuisiner est un divertissement, pas un travail.
    phrases:
      - rm: bien divertiment
        meanings:
          en: have fun
          de: viel Vergnügen
          it: buon divertimento
          fr: amusez-vous bien
  - id: lungurus
    headword: lungurus
    pos: adjective
    pronunciation: luŋɡuˈrus
    forms:
      feminine: lungurusa
      masculinePlural: lungurus
      femininePlural: lungurusas
      predicative: lungurus
    meanings: { en: [boring], de: [langweilig], it: [noioso], fr: [ennuyeux] }
    sentence: Ina partida senza gols ei lungurusa.
    sentenceForm: lungurusa
    sentenceMeanings:
      en: A match without goals is boring.
      de: Eine Partie ohne Tore ist langweilig.
      it: Una partita senza gol è noiosa.
      fr: Un match sans buts est ennuyeux.
  - id: emperneivel
    headword: emperneivel
    pos: adjective
    pronunciation: əmpərˈnɛjvəl
    forms:
      feminine: emperneivla
      masculinePlural: emperneivels
      femininePlural: emperneivlas
      predicative: emperneivels
    meanings: { en: [pleasant, cosy], de: [angenehm, gemütlich], it: [piacevole, accogliente], fr: [agréable, douillet] }
    sentence: Igl unviern eis ei emperneivel sper la pegna.
    sentenceMeanings:
      en: In winter it is pleasant by the stove.
      de: Im Winter ist es angenehm neben dem Ofen.
      it: D'inverno è piacevole stare accanto alla stufa.
      fr: En hiver, c'est agréable près du poêle.
  - id: cumpignia
    headword: cumpignia
    pos: noun
    gender: f
    plural: cumpignias
    pronunciation: kumpiˈɲiə
    meanings: { en: [company], de: [Gesellschaft, Beisammensein], it: [compagnia], fr: [compagnie] }
    hint:
      en: being with other people
      de: das Zusammensein mit anderen
      it: lo stare con altre persone
      fr: le fait d'être avec d'autres
    sentence: Maglias ti pli bugen persuls ni en cumpignia?
    sentenceMeanings:
      en: Do you prefer to eat alone or in company?
      de: Isst du lieber allein oder in Gesellschaft?
      it: Preferisci mangiare da solo o in compagnia?
      fr: Préfères-tu manger seul ou en compagnie ?
    phrases:
      - rm: star en cumpignia
        meanings:
          en: to spend time together
          de: beisammen sein
          it: stare in compagnia
          fr: passer un moment ensemble
note:
  kind: culture
  titles:
    en: Cards on the table
    de: Karten auf den Tisch
    it: Carte in tavola
    fr: Cartes sur table
  body:
    en: "In the village *ustria*, a free evening often means cards. *Jass*, the Swiss national game, is played with 36 cards, usually by two pairs, and the score is chalked on a slate. The Surselva has also kept Troccas, an old tarot game with 78 cards, in which partners describe their hands in coded Romansh. Note the verb: you “give” a game, *dar jass*, just as in *dar ballapei*."
    de: "In der *ustria* des Dorfes heisst ein freier Abend oft: Karten spielen. Den *jass* spielt man mit 36 Karten, meist zwei gegen zwei, und schreibt die Punkte mit Kreide auf die Schiefertafel. Die Surselva hat zudem das Troccas bewahrt, ein altes Tarockspiel mit 78 Karten, bei dem die Partner einander ihr Blatt mit romanischen Codewörtern verraten. Achte auf das Verb: Ein Spiel «gibt» man, *dar jass*, genau wie in *dar ballapei*."
    it: "Nell'*ustria* del villaggio una serata libera significa spesso giocare a carte. Lo *jass*, il gioco nazionale svizzero, si gioca con 36 carte, di solito in due coppie, segnando i punti col gesso su una lavagnetta. La Surselva ha conservato anche il Troccas, un antico gioco di tarocchi con 78 carte in cui i compagni si intendono con parole romance in codice. Nota il verbo: un gioco si «dà», *dar jass*, proprio come in *dar ballapei*."
    fr: "À l'*ustria* du village, une soirée libre se passe souvent aux cartes. Le *jass*, jeu national suisse, se joue avec 36 cartes, en général à deux contre deux, et les points se notent à la craie sur une ardoise. La Surselva a aussi gardé le Troccas, un ancien tarot à 78 cartes où les partenaires décrivent leur main en romanche codé. Notez le verbe : on « donne » un jeu, *dar jass*, comme dans *dar ballapei*."
  examples:
    - rm: Mintga venderdis dein nus jass ell'ustria.
      meanings:
        en: Every Friday we play Jass at the inn.
        de: Jeden Freitag jassen wir im Gasthaus.
        it: Ogni venerdì giochiamo a jass all'osteria.
        fr: Chaque vendredi, nous jouons au jass à l'auberge.
    - rm: Lesses vus aunc dar in giug?
      meanings:
        en: Would you like to play one more game?
        de: Möchtet ihr noch eine Partie spielen?
        it: Vorreste fare ancora una partita?
        fr: Voudriez-vous faire encore une partie ?
