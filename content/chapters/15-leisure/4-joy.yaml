id: joy
subtitles:
  en: Joy and love
  de: Freude und Liebe
  it: Gioia e amore
  fr: La joie et l'amour
words:
  - id: sentiment
    headword: sentiment
    pos: noun
    gender: m
    plural: sentiments
    pronunciation: səntiˈmɛnt
    meanings: { en: [feeling], de: [Gefühl], it: [sentimento, sensazione], fr: [sentiment, sensation] }
    sentence: Gion careza Anna, denton muossa el mai ses sentiments.
    sentenceForm: sentiments
    sentenceMeanings:
      en: Gion loves Anna, but he never shows his feelings.
      de: Gion liebt Anna, aber er zeigt seine Gefühle nie.
      it: Gion ama Anna, ma non mostra mai i suoi sentimenti.
      fr: Gion aime Anna, mais il ne montre jamais ses sentiments.
  - id: legria
    headword: legria
    pos: noun
    gender: f
    plural: legrias
    pronunciation: ləˈɡriə
    meanings: { en: [joy, cheerfulness], de: [Freude, Fröhlichkeit], it: [gioia, allegria], fr: [joie, gaieté] }
    sentence: Ei neiva, ed ils affons seglian dalla legria.
    sentenceMeanings:
      en: It's snowing, and the children are jumping for joy.
      de: Es schneit, und die Kinder hüpfen vor Freude.
      it: Nevica e i bambini saltano dalla gioia.
      fr: Il neige, et les enfants sautent de joie.
  - id: cletg
    headword: cletg
    pos: noun
    gender: m
    pronunciation: kletɕ
    meanings: { en: [luck], de: [Glück], it: [fortuna], fr: [chance] }
    hint:
      en: when things happen to go well
      de: wenn der Zufall es gut meint
      it: quando il caso è favorevole
      fr: quand le hasard fait bien les choses
    sentence: Cun empau cletg savessen nus veser in capricorn.
    sentenceMeanings:
      en: With a bit of luck we could see an ibex.
      de: Mit etwas Glück könnten wir einen Steinbock sehen.
      it: Con un po' di fortuna potremmo vedere uno stambecco.
      fr: Avec un peu de chance, nous pourrions voir un bouquetin.
    phrases:
      - rm: per cletg
        meanings:
          en: luckily
          de: zum Glück
          it: per fortuna
          fr: heureusement
      - rm: haver cletg
        meanings:
          en: to be lucky
          de: Glück haben
          it: avere fortuna
          fr: avoir de la chance
  - id: ventireivel
    headword: ventireivel
    pos: adjective
    pronunciation: vəntiˈrɛjvəl
    forms:
      feminine: ventireivla
      masculinePlural: ventireivels
      femininePlural: ventireivlas
      predicative: ventireivels
    meanings: { en: [happy], de: [glücklich], it: [felice], fr: [heureux] }
    hint:
      en: deeply so, more than just pleased
      de: mehr als nur zufrieden
      it: più che contento
      fr: plus que content
    sentence: Cun tei fuss jeu ventireivla era senza daners.
    sentenceForm: ventireivla
    sentenceMeanings:
      en: With you I would be happy even without money.
      de: Mit dir wäre ich auch ohne Geld glücklich.
      it: Con te sarei felice anche senza soldi.
      fr: Avec toi, je serais heureuse même sans argent.
  - id: carezia
    headword: carezia
    pos: noun
    gender: f
    pronunciation: kəˈretsjə
    meanings: { en: [love], de: [Liebe], it: [amore], fr: [amour] }
    sentence: Barla ha maridau per carezia, buca pils daners.
    sentenceMeanings:
      en: Barla married for love, not for the money.
      de: Barla hat aus Liebe geheiratet, nicht wegen des Geldes.
      it: Barla si è sposata per amore, non per i soldi.
      fr: Barla s'est mariée par amour, pas pour l'argent.
  - id: amicezia
    headword: amicezia
    pos: noun
    gender: f
    plural: amicezias
    pronunciation: əmiˈtsetsjə
    meanings: { en: [friendship], de: [Freundschaft], it: [amicizia], fr: [amitié] }
    sentence: Nossa amicezia ha entschiet gia en scoletta.
    sentenceMeanings:
      en: Our friendship began back in kindergarten.
      de: Unsere Freundschaft hat schon im Kindergarten begonnen.
      it: La nostra amicizia è cominciata già all'asilo.
      fr: Notre amitié a commencé dès l'école enfantine.
    evidence:
      meaning: "Ten corpus occurrences, among them \"l'amicezia denter\" followed by two people's names."
  - id: betsch
    headword: betsch
    pos: noun
    gender: m
    plural: betschs
    pronunciation: betʃ
    meanings: { en: [kiss], de: [Kuss], it: [bacio], fr: [baiser, bisou] }
    sentence: La mumma dat al pop in betsch sil frunt.
    sentenceMeanings:
      en: The mother gives the baby a kiss on the forehead.
      de: Die Mutter gibt dem Baby einen Kuss auf die Stirn.
      it: La mamma dà al bebè un bacio sulla fronte.
      fr: La mère donne au bébé un baiser sur le front.
  - id: rir
    headword: rir
    pos: verb
    pronunciation: rir
    auxiliary: haver
    forms:
      present: [riel, rias, ri, riein, rieis, rian]
      imperfect: [rievel, rievas, rieva, rievan, rievas, rievan]
      conditional: [riess, riesses, riess, riessen, riesses, riessen]
      subjunctive: [rigi, rigies, rigi, rieien, rieies, rigien]
      participle: [ris, null, null, null, null]
      imperative: [ri, riei]
      gerund: riend
    meanings: { en: [to laugh], de: [lachen], it: [ridere], fr: [rire] }
    sentence: Tuts rian cu igl aug raquenta sias historias legras.
    sentenceForm: rian
    sentenceMeanings:
      en: Everyone laughs when our uncle tells his funny stories.
      de: Alle lachen, wenn der Onkel seine lustigen Geschichten erzählt.
      it: Tutti ridono quando lo zio racconta le sue storie divertenti.
      fr: Tout le monde rit quand l'oncle raconte ses histoires drôles.
    irregularNote:
      en: "Irregular: *jeu riel*, *ti rias*, *el ri*, *els rian*. The participle is *ris*."
      de: "Unregelmässig: *jeu riel*, *ti rias*, *el ri*, *els rian*. Das Partizip lautet *ris*."
      it: "Irregolare: *jeu riel*, *ti rias*, *el ri*, *els rian*. Il participio è *ris*."
      fr: "Irrégulier : *jeu riel*, *ti rias*, *el ri*, *els rian*. Le participe est *ris*."
    evidence:
      forms: Hunspell lists rias as a verb form (news count 8), and only the second person singular fits it. No corpus line shows ris in that person.
  - id: selegrar
    headword: selegrar
    pos: verb
    pronunciation: sələˈɡrar
    auxiliary: esser
    forms:
      present: [selegrel, selegras, selegra, selegrein, selegreis, selegran]
      imperfect: [selegravel, selegravas, selegrava, selegravan, selegravas, selegravan]
      conditional: [selegrass, selegrasses, selegrass, selegrassen, selegrasses, selegrassen]
      subjunctive: [selegri, selegries, selegri, selegreien, selegreies, selegrien]
      participle: [selegrau, selegraus, selegrada, selegrai, selegradas]
      imperative: [selegra, selegrei]
      gerund: selegrond
    meanings: { en: [to look forward, to be glad], de: [sich freuen], it: [non vedere l'ora, rallegrarsi], fr: [avoir hâte, se réjouir] }
    sentence: Nus selegrein da veser vus damaun.
    sentenceForm: selegrein
    sentenceMeanings:
      en: We look forward to seeing you tomorrow.
      de: Wir freuen uns, euch morgen zu sehen.
      it: Non vediamo l'ora di vedervi domani.
      fr: Nous avons hâte de vous voir demain.
  - id: speronza
    headword: speronza
    pos: noun
    gender: f
    plural: speronzas
    pronunciation: ʃpəˈrɔntsə
    meanings: { en: [hope, hopefully], de: [Hoffnung, hoffentlich], it: [speranza, speriamo], fr: [espoir, espérons] }
    sentence: Jeu hai pauca speronza d'anflar mia clav.
    sentenceMeanings:
      en: I have little hope of finding my key.
      de: Ich habe wenig Hoffnung, meinen Schlüssel zu finden.
      it: Ho poca speranza di trovare la mia chiave.
      fr: J'ai peu d'espoir de trouver ma clé.
    phrases:
      - rm: esser en speronza
        meanings:
          en: to be expecting a baby
          de: schwanger sein
          it: essere incinta
          fr: être enceinte
  - id: siemi
    headword: siemi
    pos: noun
    gender: m
    plural: siemis
    pronunciation: ˈsiəmi
    meanings: { en: [dream], de: [Traum], it: [sogno], fr: [rêve] }
    sentence: Ina casa sper il lag fuss miu siemi.
    sentenceMeanings:
      en: A house by the lake would be my dream.
      de: Ein Haus am See wäre mein Traum.
      it: Una casa in riva al lago sarebbe il mio sogno.
      fr: Une maison au bord du lac serait mon rêve.
  - id: semiar
    headword: semiar
    pos: verb
    pronunciation: səˈmjar
    auxiliary: haver
    forms:
      present: [siemiel, siemias, siemia, semiein, semieis, siemian]
      imperfect: [semiavel, semiavas, semiava, semiavan, semiavas, semiavan]
      conditional: [semiass, semiasses, semiass, semiassen, semiasses, semiassen]
      subjunctive: [siemi, siemies, siemi, semieien, semieies, siemien]
      participle: [semiau, semiaus, semiada, semiai, semiadas]
      imperative: [siemia, semiei]
      gerund: semiond
    meanings: { en: [to dream], de: [träumen], it: [sognare], fr: [rêver] }
    sentence: Questa notg hai jeu semiau d'in uors.
    sentenceForm: semiau
    sentenceMeanings:
      en: Last night I dreamt of a bear.
      de: Heute Nacht habe ich von einem Bären geträumt.
      it: Stanotte ho sognato un orso.
      fr: Cette nuit, j'ai rêvé d'un ours.
    irregularNote:
      en: "The stem changes when stressed: *jeu siemiel*, *el siemia*, but *nus semiein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu siemiel*, *el siemia*, aber *nus semiein*."
      it: "La radice cambia quando è accentata: *jeu siemiel*, *el siemia*, ma *nus semiein*."
      fr: "Le radical change sous l'accent : *jeu siemiel*, *el siemia*, mais *nus semiein*."
  - id: giavisch
    headword: giavisch
    pos: noun
    gender: m
    plural: giavischs
    pronunciation: dʑəˈviʃ
    meanings: { en: [wish], de: [Wunsch], it: [desiderio], fr: [souhait, vœu] }
    sentence: Has ti in giavisch per tiu natalezi?
    sentenceMeanings:
      en: Do you have a wish for your birthday?
      de: Hast du einen Wunsch zu deinem Geburtstag?
      it: Hai un desiderio per il tuo compleanno?
      fr: As-tu un souhait pour ton anniversaire ?
  - id: surpresa
    headword: surpresa
    pos: noun
    gender: f
    plural: surpresas
    pronunciation: zurˈprezə
    meanings: { en: [surprise], de: [Überraschung], it: [sorpresa], fr: [surprise] }
    sentence: Di nuot alla mumma, igl ei ina surpresa!
    sentenceMeanings:
      en: Don't say anything to Mum, it's a surprise!
      de: Sag Mama nichts, es ist eine Überraschung!
      it: Non dire niente alla mamma, è una sorpresa!
      fr: Ne dis rien à maman, c'est une surprise !
  - id: stupent
    headword: stupent
    pos: adjective
    pronunciation: ʃtuˈpɛnt
    forms:
      feminine: stupenta
      masculinePlural: stupents
      femininePlural: stupentas
      predicative: stupents
    meanings: { en: [wonderful, splendid], de: [grossartig, herrlich], it: [stupendo, magnifico], fr: [magnifique, formidable] }
    sentence: Sch'ei fuss bialaura, havessen nus ina stupenta vesta.
    sentenceForm: stupenta
    sentenceMeanings:
      en: If the weather were fine, we would have a wonderful view.
      de: Wenn schönes Wetter wäre, hätten wir eine herrliche Aussicht.
      it: Se facesse bel tempo, avremmo una vista stupenda.
      fr: S'il faisait beau, nous aurions une vue magnifique.
  - id: spass
    headword: spass
    pos: noun
    gender: m
    plural: spass
    pronunciation: ʃpas
    meanings: { en: [joke], de: [Scherz, Witz], it: [scherzo], fr: [plaisanterie, blague] }
    sentence: Pertgei ri negin? Quei era mo in spass!
    sentenceMeanings:
      en: Why is nobody laughing? It was only a joke!
      de: Warum lacht niemand? Das war nur ein Scherz!
      it: Perché non ride nessuno? Era solo uno scherzo!
      fr: Pourquoi personne ne rit ? Ce n'était qu'une plaisanterie !
    phrases:
      - rm: far spass
        meanings:
          en: to joke
          de: scherzen
          it: scherzare
          fr: plaisanter
      - rm: ir a spass
        meanings:
          en: to go for a walk
          de: spazieren gehen
          it: andare a spasso
          fr: aller se promener
    evidence:
      gender: "No corpus line shows an article. Masculine by its ending, like German \"der Spass\" and Italian \"lo spasso\"."
  - id: embratschar
    headword: embratschar
    pos: verb
    pronunciation: əmbrəˈtʃar
    auxiliary: haver
    forms:
      present: [embratschel, embratschas, embratscha, embratschein, embratscheis, embratschan]
      imperfect: [embratschavel, embratschavas, embratschava, embratschavan, embratschavas, embratschavan]
      conditional: [embratschass, embratschasses, embratschass, embratschassen, embratschasses, embratschassen]
      subjunctive: [embratschi, embratschies, embratschi, embratscheien, embratscheies, embratschien]
      participle: [embratschau, embratschaus, embratschada, embratschai, embratschadas]
      imperative: [embratscha, embratschei]
      gerund: embratschond
    meanings: { en: [to hug, to embrace], de: [umarmen], it: [abbracciare], fr: [serrer dans ses bras, étreindre] }
    sentence: Alla staziun embratscha la tatta ses biadis.
    sentenceForm: embratscha
    sentenceMeanings:
      en: At the station, Grandmother hugs her grandchildren.
      de: Am Bahnhof umarmt die Grossmutter ihre Enkel.
      it: Alla stazione la nonna abbraccia i suoi nipoti.
      fr: À la gare, grand-mère serre ses petits-enfants dans ses bras.
  - id: sefidar
    headword: sefidar
    pos: verb
    pronunciation: səfiˈdar
    auxiliary: esser
    forms:
      present: [sefidel, sefidas, sefida, sefidein, sefideis, sefidan]
      imperfect: [sefidavel, sefidavas, sefidava, sefidavan, sefidavas, sefidavan]
      conditional: [sefidass, sefidasses, sefidass, sefidassen, sefidasses, sefidassen]
      subjunctive: [sefidi, sefidies, sefidi, sefideien, sefideies, sefidien]
      participle: [sefidau, sefidaus, sefidada, sefidai, sefidadas]
      imperative: [sefida, sefidei]
      gerund: sefidond
    meanings: { en: [to trust, to rely on], de: [vertrauen, sich verlassen], it: [fidarsi, fare affidamento], fr: [faire confiance, se fier] }
    sentence: Cheu has ti mia clav, jeu sefidel da tei.
    sentenceForm: sefidel
    sentenceMeanings:
      en: Here is my key, I trust you.
      de: Hier hast du meinen Schlüssel, ich vertraue dir.
      it: Eccoti la mia chiave, mi fido di te.
      fr: Voici ma clé, je te fais confiance.
  - id: cordial
    headword: cordial
    pos: adjective
    pronunciation: kɔrˈdjal
    forms:
      feminine: cordiala
      masculinePlural: cordials
      femininePlural: cordialas
      predicative: cordials
      adverb: cordialmein
    meanings: { en: [warm-hearted, cordial], de: [herzlich], it: [cordiale, caloroso], fr: [chaleureux, cordial] }
    sentence: Nossa vischina ei fetg cordiala ed embratscha mintga hosp.
    sentenceForm: cordiala
    sentenceMeanings:
      en: Our neighbour is very warm-hearted and hugs every guest.
      de: Unsere Nachbarin ist sehr herzlich und umarmt jeden Gast.
      it: La nostra vicina è molto cordiale e abbraccia ogni ospite.
      fr: Notre voisine est très chaleureuse et serre chaque invité dans ses bras.
note:
  kind: grammar
  titles:
    en: If I had, I would
    de: Wenn ich hätte, würde ich
    it: Se avessi, farei
    fr: Si j'avais, je ferais
  body:
    en: To imagine something that is not so, put the conditional in both halves of the sentence, after *sche* too. English uses a past tense there (“if I had”), but Sursilvan says *sch'jeu havess*. When the *sche* clause comes first, the main clause begins with its verb. The table shows forms that you cannot guess from the infinitive.
    de: "Wenn du dir etwas nur vorstellst, steht der Konditional in beiden Satzhälften, auch nach *sche*: *sch'jeu havess* heisst «wenn ich hätte». Kommt der Satz mit *sche* zuerst, beginnt der Hauptsatz mit dem Verb, genau wie im Deutschen. Die Tabelle zeigt Formen, die du nicht aus dem Infinitiv erraten kannst."
    it: Per immaginare qualcosa di irreale, usa il condizionale in entrambe le parti della frase, anche dopo *sche*. Dove l'italiano distingue «avessi» e «avrei», il sursilvano ha solo *havess*. Se la frase con *sche* viene prima, la principale comincia con il verbo. La tabella mostra forme che non puoi indovinare dall'infinito.
    fr: Pour imaginer ce qui n'est pas, mettez le conditionnel dans les deux parties de la phrase, même après *sche*. Là où le français veut l'imparfait (« si j'avais »), le sursilvan dit *sch'jeu havess*. Quand la condition vient en premier, la principale commence par son verbe. Le tableau donne des formes que l'infinitif ne laisse pas deviner.
  table:
    header: [{ en: Infinitive, de: Infinitiv, it: Infinito, fr: Infinitif }, { en: Conditional, de: Konditional, it: Condizionale, fr: Conditionnel }]
    rows:
      - [esser, jeu fuss]
      - [ir, jeu mass]
      - [far, jeu fagess]
      - [vuler, jeu less]
      - [dir, jeu schess]
      - [dar, jeu dess]
      - [star, jeu stess]
  examples:
    - rm: Sch'jeu havess peda, mass jeu a kino.
      meanings:
        en: If I had time, I would go to the cinema.
        de: Wenn ich Zeit hätte, würde ich ins Kino gehen.
        it: Se avessi tempo, andrei al cinema.
        fr: Si j'avais le temps, j'irais au cinéma.
    - rm: Tgei fagesses ti, sche ti fusses rehs?
      meanings:
        en: What would you do if you were rich?
        de: Was würdest du tun, wenn du reich wärst?
        it: Che cosa faresti se fossi ricco?
        fr: Que ferais-tu si tu étais riche ?
