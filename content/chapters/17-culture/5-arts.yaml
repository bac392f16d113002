id: arts
subtitles:
  en: A living culture
  de: Eine lebendige Kultur
  it: Una cultura viva
  fr: Une culture vivante
words:
  - id: cultura
    headword: cultura
    pos: noun
    gender: f
    plural: culturas
    pronunciation: kulˈturə
    meanings: { en: [culture], de: [Kultur], it: [cultura], fr: [culture] }
    sentence: 'Canzuns, praulas e capuns: tut quei ei nossa cultura.'
    sentenceMeanings:
      en: 'Songs, fairy tales and capuns: all that is our culture.'
      de: 'Lieder, Märchen und Capuns: All das ist unsere Kultur.'
      it: 'Canzoni, fiabe e capuns: tutto questo è la nostra cultura.'
      fr: "Chansons, contes et capuns : tout cela, c'est notre culture."
  - id: art
    headword: art
    pos: noun
    gender: m
    plural: arts
    pronunciation: art
    meanings: { en: [art], de: [Kunst], it: [arte], fr: [art] }
    sentence: Ei quei art modern ni mo in crap?
    sentenceMeanings:
      en: Is that modern art or just a stone?
      de: Ist das moderne Kunst oder nur ein Stein?
      it: È arte moderna o solo un sasso?
      fr: C'est de l'art moderne ou juste une pierre ?
  - id: artist
    headword: artist
    pos: noun
    gender: m
    plural: artists
    pronunciation: ərˈtiʃt
    forms:
      feminine: artista
      femininePlural: artistas
    meanings: { en: [artist], de: [Künstler], it: [artista], fr: [artiste] }
    sentence: In artist da Trun ha malegiau quei maletg.
    sentenceMeanings:
      en: An artist from Trun painted this picture.
      de: Ein Künstler aus Trun hat dieses Bild gemalt.
      it: Un artista di Trun ha dipinto questo quadro.
      fr: Un artiste de Trun a peint ce tableau.
  - id: ovra
    headword: ovra
    pos: noun
    gender: f
    plural: ovras
    pronunciation: ˈɔvrə
    meanings: { en: [work], de: [Werk], it: [opera], fr: [œuvre] }
    sentence: Il museum a Trun muossa biaras ovras da Carigiet.
    sentenceForm: ovras
    sentenceMeanings:
      en: The museum in Trun shows many works by Carigiet.
      de: Das Museum in Trun zeigt viele Werke von Carigiet.
      it: Il museo di Trun espone molte opere di Carigiet.
      fr: Le musée de Trun présente de nombreuses œuvres de Carigiet.
    hint:
      en: what an artist or author has created
      de: was jemand geschaffen hat
      it: ciò che un artista o un autore ha creato
      fr: ce qu'un artiste ou un auteur a créé
  - id: exposiziun
    headword: exposiziun
    pos: noun
    gender: f
    plural: exposiziuns
    pronunciation: əkspɔziˈtsjun
    meanings: { en: [exhibition], de: [Ausstellung], it: [mostra, esposizione], fr: [exposition] }
    sentence: Haveis Vus gia viu la nova exposiziun el museum?
    sentenceMeanings:
      en: Have you seen the new exhibition at the museum yet?
      de: Haben Sie die neue Ausstellung im Museum schon gesehen?
      it: Ha già visto la nuova mostra al museo?
      fr: Avez-vous déjà vu la nouvelle exposition au musée ?
  - id: litteratura
    headword: litteratura
    pos: noun
    gender: f
    pronunciation: litərəˈturə
    meanings: { en: [literature], de: [Literatur], it: [letteratura], fr: [littérature] }
    sentence: Selina studegia litteratura e legia di e notg.
    sentenceMeanings:
      en: Selina studies literature and reads day and night.
      de: Selina studiert Literatur und liest Tag und Nacht.
      it: Selina studia letteratura e legge giorno e notte.
      fr: Selina étudie la littérature et lit jour et nuit.
  - id: poesia
    headword: poesia
    pos: noun
    gender: f
    plural: poesias
    pronunciation: pɔəˈziə
    meanings: { en: [poem, poetry], de: [Gedicht, Poesie], it: [poesia], fr: [poème, poésie] }
    sentence: Curdin ha scret per mei ina poesia da quater lingias.
    sentenceMeanings:
      en: Curdin has written me a four-line poem.
      de: Curdin hat für mich ein Gedicht mit vier Zeilen geschrieben.
      it: Curdin ha scritto per me una poesia di quattro versi.
      fr: Curdin a écrit pour moi un poème de quatre vers.
  - id: poet
    headword: poet
    pos: noun
    gender: m
    plural: poets
    pronunciation: pɔˈɛt
    forms:
      feminine: poeta
      femininePlural: poetas
    meanings: { en: [poet], de: [Dichter], it: [poeta], fr: [poète] }
    sentence: Il poet Muoth ha scret poesias davart siu lungatg.
    sentenceMeanings:
      en: The poet Muoth wrote poems about his language.
      de: Der Dichter Muoth hat Gedichte über seine Sprache geschrieben.
      it: Il poeta Muoth ha scritto poesie sulla sua lingua.
      fr: Le poète Muoth a écrit des poèmes sur sa langue.
  - id: scribent
    headword: scribent
    pos: noun
    gender: m
    plural: scribents
    pronunciation: ʃkriˈbɛnt
    forms:
      feminine: scribenta
      femininePlural: scribentas
    meanings: { en: [writer, author], de: [Schriftsteller], it: [scrittore], fr: [écrivain] }
    sentence: La scribenta legia questa sera ord siu niev roman.
    sentenceForm: scribenta
    sentenceMeanings:
      en: This evening the writer is reading from her new novel.
      de: Die Schriftstellerin liest heute Abend aus ihrem neuen Roman.
      it: Stasera la scrittrice legge brani del suo nuovo romanzo.
      fr: Ce soir, l'écrivaine lit des extraits de son nouveau roman.
  - id: cumponist
    headword: cumponist
    pos: noun
    gender: m
    plural: cumponists
    pronunciation: kumpɔˈniʃt
    forms:
      feminine: cumponista
      femininePlural: cumponistas
    meanings: { en: [composer], de: [Komponist], it: [compositore], fr: [compositeur] }
    sentence: In giuven cumponist scriva ina canzun per nies chor.
    sentenceMeanings:
      en: A young composer is writing a song for our choir.
      de: Ein junger Komponist schreibt ein Lied für unseren Chor.
      it: Un giovane compositore scrive una canzone per il nostro coro.
      fr: Un jeune compositeur écrit une chanson pour notre chœur.
  - id: enconuschent
    headword: enconuschent
    pos: adjective
    pronunciation: əŋkɔnuˈʃɛnt
    forms:
      feminine: enconuschenta
      masculinePlural: enconuschents
      femininePlural: enconuschentas
      predicative: enconuschents
      adverb: enconuschentamein
    meanings: { en: [well-known, known], de: [bekannt], it: [noto, conosciuto], fr: [connu] }
    sentence: Quella canzun ei aschi enconuschenta che tuts san cantar ella.
    sentenceForm: enconuschenta
    sentenceMeanings:
      en: This song is so well known that everyone can sing it.
      de: Dieses Lied ist so bekannt, dass alle es singen können.
      it: Questa canzone è così nota che tutti la sanno cantare.
      fr: Cette chanson est si connue que tout le monde sait la chanter.
  - id: renomau
    headword: renomau
    pos: adjective
    pronunciation: rənɔˈmaw
    forms:
      feminine: renomada
      masculinePlural: renomai
      femininePlural: renomadas
      predicative: renomaus
    meanings: { en: [famous, renowned], de: [berühmt, renommiert], it: [famoso, rinomato], fr: [célèbre, renommé] }
    sentence: Tiel renomau cuschinier vegnan hosps digl entir mund.
    sentenceMeanings:
      en: Guests come to the famous chef from all over the world.
      de: Zum berühmten Koch kommen Gäste aus der ganzen Welt.
      it: Dal famoso cuoco arrivano ospiti da tutto il mondo.
      fr: Des clients du monde entier viennent chez le célèbre cuisinier.
  - id: generaziun
    headword: generaziun
    pos: noun
    gender: f
    plural: generaziuns
    pronunciation: dʑənərəˈtsjun
    meanings: { en: [generation], de: [Generation], it: [generazione], fr: [génération] }
    sentence: 'Tatta, mumma e feglia: treis generaziuns contan el medem chor.'
    sentenceForm: generaziuns
    sentenceMeanings:
      en: 'Grandmother, mother and daughter: three generations sing in the same choir.'
      de: 'Grossmutter, Mutter und Tochter: Drei Generationen singen im selben Chor.'
      it: 'Nonna, madre e figlia: tre generazioni cantano nello stesso coro.'
      fr: 'Grand-mère, mère et fille : trois générations chantent dans le même chœur.'
    phrases:
      - rm: da generaziun a generaziun
        meanings:
          en: from generation to generation
          de: von Generation zu Generation
          it: di generazione in generazione
          fr: de génération en génération
  - id: identitad
    headword: identitad
    pos: noun
    gender: f
    plural: identitads
    pronunciation: idəntiˈtat
    meanings: { en: [identity], de: [Identität], it: [identità], fr: [identité] }
    sentence: Il romontsch ei ina part da mia identitad.
    sentenceMeanings:
      en: Romansh is part of my identity.
      de: Das Romanische ist ein Teil meiner Identität.
      it: Il romancio è una parte della mia identità.
      fr: Le romanche fait partie de mon identité.
  - id: viv
    headword: viv
    pos: adjective
    pronunciation: vif
    forms:
      feminine: viva
      masculinePlural: vivs
      femininePlural: vivas
      predicative: vivs
    meanings: { en: [alive, living, lively], de: [lebendig, lebend, lebhaft], it: [vivo, vivente, vivace], fr: [vivant, vif] }
    sentence: In lungatg resta vivs sch'ils affons discuoran el.
    sentenceForm: vivs
    sentenceMeanings:
      en: A language stays alive if children speak it.
      de: Eine Sprache bleibt lebendig, wenn die Kinder sie sprechen.
      it: Una lingua resta viva se i bambini la parlano.
      fr: Une langue reste vivante si les enfants la parlent.
  - id: cultivar
    headword: cultivar
    pos: verb
    pronunciation: kultiˈvar
    auxiliary: haver
    forms:
      present: [cultiveschel, cultiveschas, cultivescha, cultivein, cultiveis, cultiveschan]
      imperfect: [cultivavel, cultivavas, cultivava, cultivavan, cultivavas, cultivavan]
      conditional: [cultivass, cultivasses, cultivass, cultivassen, cultivasses, cultivassen]
      subjunctive: [cultiveschi, cultiveschies, cultiveschi, cultiveien, cultiveies, cultiveschien]
      participle: [cultivau, cultivaus, cultivada, cultivai, cultivadas]
      imperative: [cultivescha, cultivei]
      gerund: cultivond
    meanings: { en: [to cultivate, to foster], de: [pflegen, anbauen], it: [coltivare], fr: [cultiver] }
    sentence: Nossa uniun cultivescha il cant ed ils vegls usits.
    sentenceForm: cultivescha
    sentenceMeanings:
      en: Our club fosters singing and the old customs.
      de: Unser Verein pflegt den Gesang und die alten Bräuche.
      it: La nostra associazione coltiva il canto e le antiche usanze.
      fr: Notre association cultive le chant et les vieilles coutumes.
    hint:
      en: traditions, friendships or fields
      de: Traditionen, Freundschaften oder Felder
      it: tradizioni, amicizie o campi
      fr: des traditions, des amitiés ou des champs
  - id: formar
    headword: formar
    pos: verb
    pronunciation: fɔrˈmar
    auxiliary: haver
    forms:
      present: [fuormel, fuormas, fuorma, formein, formeis, fuorman]
      imperfect: [formavel, formavas, formava, formavan, formavas, formavan]
      conditional: [formass, formasses, formass, formassen, formasses, formassen]
      subjunctive: [fuormi, fuormies, fuormi, formeien, formeies, fuormien]
      participle: [formau, formaus, formada, formai, formadas]
      imperative: [fuorma, formei]
      gerund: formond
    meanings: { en: [to form, to shape], de: [formen, bilden], it: [formare, plasmare], fr: [former, façonner] }
    sentence: L'aua dil Rein ha formau la Ruinaulta.
    sentenceForm: formau
    sentenceMeanings:
      en: The water of the Rhine shaped the Ruinaulta gorge.
      de: Das Wasser des Rheins hat die Ruinaulta geformt.
      it: L'acqua del Reno ha formato la gola della Ruinaulta.
      fr: L'eau du Rhin a façonné les gorges de la Ruinaulta.
    irregularNote:
      en: 'The o of the stem becomes uo when stressed: *el fuorma*, but *nus formein*.'
      de: 'Das o des Stamms wird betont zu uo: *el fuorma*, aber *nus formein*.'
      it: 'La o della radice diventa uo se accentata: *el fuorma*, ma *nus formein*.'
      fr: "Le o du radical devient uo sous l'accent : *el fuorma*, mais *nus formein*."
  - id: numnar
    headword: numnar
    pos: verb
    pronunciation: numˈnar
    auxiliary: haver
    forms:
      present: [numnel, numnas, numna, numnein, numneis, numnan]
      imperfect: [numnavel, numnavas, numnava, numnavan, numnavas, numnavan]
      conditional: [numnass, numnasses, numnass, numnassen, numnasses, numnassen]
      subjunctive: [numni, numnies, numni, numneien, numneies, numnien]
      participle: [numnau, numnaus, numnada, numnai, numnadas]
      imperative: [numna, numnei]
      gerund: numnond
    meanings: { en: [to name, to call], de: [nennen], it: [nominare, chiamare], fr: [nommer, appeler] }
    sentence: Ussa astgas ti numnar la Surselva tia secunda patria.
    sentenceMeanings:
      en: Now you may call the Surselva your second homeland.
      de: Jetzt darfst du die Surselva deine zweite Heimat nennen.
      it: Ora puoi chiamare la Surselva la tua seconda patria.
      fr: Maintenant, tu peux appeler la Surselva ta seconde patrie.
    hint:
      en: to give a name
      de: einen Namen geben
      it: dare un nome
      fr: donner un nom
note:
  kind: grammar
  titles:
    en: New words from words you know
    de: Neue Wörter aus bekannten
    it: Parole nuove da parole note
    fr: Des mots nouveaux à partir de mots connus
  body:
    en: |-
      A few endings unlock many words beyond this course. *-ziun* makes a noun from a verb and *-tad* from an adjective, like “-tion” and “-ty”; both are feminine. *-ist* and *-dur* name the person who does something. *-al* makes an adjective, and *-mein* an adverb, like “-ly”. In front of a verb, *se-* turns the action back on its subject.

      When you meet a new word, look for the one you already know inside it.
    de: |-
      Wenige Endungen erschliessen dir viele Wörter über diesen Kurs hinaus. *-ziun* macht aus einem Verb ein Substantiv, *-tad* aus einem Adjektiv, wie «-ung» und «-heit»; beide sind weiblich. *-ist* und *-dur* bezeichnen die Person, die etwas tut. *-al* bildet ein Adjektiv, *-mein* ein Adverb. Vor einem Verb entspricht *se-* dem deutschen «sich».

      Triffst du auf ein neues Wort, such darin das Wort, das du schon kennst.
    it: |-
      Poche terminazioni ti aprono molte parole oltre questo corso. *-ziun* forma un nome da un verbo e *-tad* da un aggettivo, come «-zione» e «-tà»; sono entrambi femminili. *-ist* e *-dur* indicano chi fa qualcosa, come «-ista» e «-tore». *-al* forma un aggettivo e *-mein* un avverbio, come «-mente». Davanti a un verbo, *se-* lo rende riflessivo.

      Quando incontri una parola nuova, cerca al suo interno quella che conosci già.
    fr: |-
      Quelques suffixes vous ouvrent bien des mots au-delà de ce cours. *-ziun* tire un nom d'un verbe et *-tad* d'un adjectif, comme « -tion » et « -té » ; tous deux sont féminins. *-ist* et *-dur* désignent la personne qui agit. *-al* forme un adjectif et *-mein* un adverbe, comme « -ment ». Devant un verbe, *se-* le rend pronominal.

      Face à un mot nouveau, cherchez-y celui que vous connaissez déjà.
  table:
    header:
      - en: Base word
        de: Grundwort
        it: Parola base
        fr: Mot de base
      - en: Derived word
        de: Ableitung
        it: Derivato
        fr: Dérivé
    rows:
      - [votar, votaziun]
      - [liber, libertad]
      - [art, artist]
      - [cantar, cantadur]
      - [tradiziun, tradiziunal]
      - [general, generalmein]
      - [midar, semidar]
