id: heritage
subtitles:
  en: The monastery and the League
  de: Das Kloster und der Bund
  it: Il monastero e la Lega
  fr: Le monastère et la Ligue
words:
  - id: claustra
    headword: claustra
    pos: noun
    gender: f
    plural: claustras
    pronunciation: ˈklawʃtrə
    meanings: { en: [monastery, convent], de: [Kloster], it: [monastero, convento], fr: [monastère, couvent] }
    sentence: Ils paders dalla claustra da Mustér meinan in gimnasi.
    sentenceMeanings:
      en: The monks of Disentis monastery run a grammar school.
      de: Die Patres des Klosters Disentis führen ein Gymnasium.
      it: I padri del monastero di Disentis gestiscono un liceo.
      fr: Les pères du monastère de Disentis dirigent un lycée.
    phrases:
      - rm: ir en claustra
        meanings:
          en: to enter a monastery
          de: ins Kloster gehen
          it: entrare in convento
          fr: entrer au couvent
  - id: pader
    headword: pader
    pos: noun
    gender: m
    plural: paders
    pronunciation: ˈpadər
    meanings: { en: [monk, Father], de: [Pater, Mönch], it: [monaco, padre], fr: [moine, père] }
    sentence: In vegl pader ha mussau a nus la claustra.
    sentenceMeanings:
      en: An old monk showed us the monastery.
      de: Ein alter Pater hat uns das Kloster gezeigt.
      it: Un vecchio monaco ci ha mostrato il monastero.
      fr: Un vieux moine nous a montré le monastère.
  - id: avat
    headword: avat
    pos: noun
    gender: m
    plural: avats
    pronunciation: əˈvat
    meanings: { en: [abbot], de: [Abt], it: [abate], fr: [abbé] }
    sentence: Ils paders han eligiu in niev avat.
    sentenceMeanings:
      en: The monks have elected a new abbot.
      de: Die Mönche haben einen neuen Abt gewählt.
      it: I monaci hanno eletto un nuovo abate.
      fr: Les moines ont élu un nouvel abbé.
  - id: uestg
    headword: uestg
    pos: noun
    gender: m
    plural: uestgs
    pronunciation: wɛʃtɕ
    meanings: { en: [bishop], de: [Bischof], it: [vescovo], fr: [évêque] }
    sentence: Igl uestg da Cuera ha benediu ils novs zenns.
    sentenceMeanings:
      en: The Bishop of Chur blessed the new bells.
      de: Der Bischof von Chur hat die neuen Glocken gesegnet.
      it: Il vescovo di Coira ha benedetto le nuove campane.
      fr: L'évêque de Coire a béni les nouvelles cloches.
  - id: cardientscha
    headword: cardientscha
    pos: noun
    gender: f
    plural: cardientschas
    pronunciation: kərˈdiəntʃə
    meanings: { en: [faith, belief], de: [Glaube], it: [fede, credenza], fr: [foi, croyance] }
    sentence: Las numerusas capluttas dattan perdetga d'ina ferma cardientscha.
    sentenceMeanings:
      en: The numerous chapels bear witness to a strong faith.
      de: Die zahlreichen Kapellen zeugen von einem starken Glauben.
      it: Le numerose cappelle testimoniano una fede salda.
      fr: Les nombreuses chapelles témoignent d'une foi solide.
    phrases:
      - rm: cardientscha blaua
        meanings:
          en: superstition
          de: Aberglaube
          it: superstizione
          fr: superstition
  - id: ligia
    headword: ligia
    pos: noun
    gender: f
    plural: ligias
    pronunciation: ˈlidʑə
    meanings: { en: [league], de: [Bund, Liga], it: [lega], fr: [ligue] }
    sentence: La Ligia Grischa ei vegnida fundada a Trun.
    sentenceMeanings:
      en: The Grey League was founded in Trun.
      de: Der Graue Bund wurde in Trun gegründet.
      it: La Lega Grigia è stata fondata a Trun.
      fr: La Ligue grise a été fondée à Trun.
    phrases:
      - rm: Ligia Grischa
        meanings:
          en: Grey League
          de: Grauer Bund
          it: Lega Grigia
          fr: Ligue grise
  - id: cumin
    headword: cumin
    pos: noun
    gender: m
    plural: cumins
    pronunciation: kuˈmin
    meanings: { en: [popular assembly, district], de: [Landsgemeinde, Kreis], it: [assemblea popolare, circolo], fr: [assemblée populaire, cercle] }
    sentence: Il di da cumin votavan ins cun alzar il maun.
    sentenceMeanings:
      en: On the day of the popular assembly people voted by raising their hand.
      de: Am Tag der Landsgemeinde stimmte man mit erhobener Hand ab.
      it: Il giorno dell'assemblea popolare si votava per alzata di mano.
      fr: Le jour de l'assemblée populaire, on votait à main levée.
  - id: mistral
    headword: mistral
    pos: noun
    gender: m
    plural: mistrals
    pronunciation: miʃˈtral
    forms:
      feminine: mistrala
      femininePlural: mistralas
    meanings: { en: [district president], de: [Landammann], it: [landamano, presidente di circolo], fr: [landamman, président de cercle] }
    sentence: Antruras menava il mistral il cumin e la dertgira.
    sentenceMeanings:
      en: In the past the district president headed the district and the court.
      de: Früher leitete der Landammann den Kreis und das Gericht.
      it: Un tempo il landamano dirigeva il circolo e il tribunale.
      fr: Autrefois, le landamman dirigeait le cercle et le tribunal.
    evidence:
      meaning: Glossed "president of a district administration and district court"; "il mistral regent" is glossed "der regierende, amtierende Landammann".
  - id: ischi
    headword: ischi
    pos: noun
    gender: m
    plural: ischals
    pronunciation: iˈʒi
    meanings: { en: [maple], de: [Ahorn], it: [acero], fr: [érable] }
    sentence: Nus fagein ina pausa ell'umbriva d'in vegl ischi.
    sentenceMeanings:
      en: We take a break in the shade of an old maple.
      de: Wir machen im Schatten eines alten Ahorns Pause.
      it: Facciamo una pausa all'ombra di un vecchio acero.
      fr: Nous faisons une pause à l'ombre d'un vieil érable.
    irregularNote:
      en: 'The plural ends in *-als*: *in ischi*, *dus ischals*.'
      de: 'Der Plural endet auf *-als*: *in ischi*, *dus ischals*.'
      it: 'Il plurale finisce in *-als*: *in ischi*, *dus ischals*.'
      fr: 'Le pluriel se termine par *-als* : *in ischi*, *dus ischals*.'
    evidence:
      plural: Both dictionaries give ischals. The commoner ischels is the plural of ischel, "axle".
  - id: pievel
    headword: pievel
    pos: noun
    gender: m
    plural: pievels
    pronunciation: ˈpiəvəl
    meanings: { en: [people, nation], de: [Volk], it: [popolo], fr: [peuple] }
    sentence: En Svizra ha il pievel il davos plaid.
    sentenceMeanings:
      en: In Switzerland the people have the last word.
      de: In der Schweiz hat das Volk das letzte Wort.
      it: In Svizzera il popolo ha l'ultima parola.
      fr: En Suisse, le peuple a le dernier mot.
    hint:
      en: all the citizens of a country
      de: alle Bürger eines Landes
      it: tutti i cittadini di un paese
      fr: tous les citoyens d'un pays
  - id: libertad
    headword: libertad
    pos: noun
    gender: f
    plural: libertads
    pronunciation: libərˈtat
    meanings: { en: [freedom, liberty], de: [Freiheit], it: [libertà], fr: [liberté] }
    sentence: Senza seiv gaudan las cauras lur libertad.
    sentenceMeanings:
      en: With no fence, the goats enjoy their freedom.
      de: Ohne Zaun geniessen die Ziegen ihre Freiheit.
      it: Senza recinto le capre si godono la loro libertà.
      fr: Sans clôture, les chèvres profitent de leur liberté.
  - id: patria
    headword: patria
    pos: noun
    gender: f
    pronunciation: ˈpatrjə
    meanings: { en: [homeland], de: [Heimat], it: [patria], fr: [patrie] }
    sentence: Jeu vivel a Basilea, mo mia patria ei la Surselva.
    sentenceMeanings:
      en: I live in Basel, but my homeland is the Surselva.
      de: Ich lebe in Basel, aber meine Heimat ist die Surselva.
      it: Vivo a Basilea, ma la mia patria è la Surselva.
      fr: Je vis à Bâle, mais ma patrie, c'est la Surselva.
  - id: tschentaner
    headword: tschentaner
    pos: noun
    gender: m
    plural: tschentaners
    pronunciation: tʃəntəˈner
    meanings: { en: [century], de: [Jahrhundert], it: [secolo], fr: [siècle] }
    sentence: Nossa famiglia viva dapi treis tschentaners en quella casa.
    sentenceForm: tschentaners
    sentenceMeanings:
      en: Our family has lived in this house for three centuries.
      de: Unsere Familie lebt seit drei Jahrhunderten in diesem Haus.
      it: La nostra famiglia vive in questa casa da tre secoli.
      fr: Notre famille vit dans cette maison depuis trois siècles.
  - id: svizzer
    headword: svizzer
    pos: adjective
    pronunciation: ˈʒvitsər
    forms:
      feminine: svizra
      masculinePlural: svizzers
      femininePlural: svizras
      predicative: svizzers
    meanings: { en: [Swiss], de: [schweizerisch, Schweizer], it: [svizzero], fr: [suisse] }
    sentence: Senza tschugalata svizra mon jeu buc en vacanzas.
    sentenceForm: svizra
    sentenceMeanings:
      en: I don't go on holiday without Swiss chocolate.
      de: Ohne Schweizer Schokolade fahre ich nicht in die Ferien.
      it: Senza cioccolato svizzero non vado in vacanza.
      fr: Je ne pars pas en vacances sans chocolat suisse.
    irregularNote:
      en: The feminine is shortened to *svizra*, like the name of the country.
      de: Die weibliche Form ist zu *svizra* verkürzt, wie der Name des Landes.
      it: Il femminile si accorcia in *svizra*, come il nome del paese.
      fr: Le féminin se réduit à *svizra*, comme le nom du pays.
    phrases:
      - rm: tudestg svizzer
        meanings:
          en: Swiss German
          de: Schweizerdeutsch
          it: svizzero tedesco
          fr: suisse allemand
  - id: grischun
    headword: grischun
    pos: adjective
    pronunciation: ɡriˈʒun
    forms:
      feminine: grischuna
      masculinePlural: grischuns
      femininePlural: grischunas
      predicative: grischuns
    meanings: { en: [of Graubünden, Graubünden], de: [bündnerisch, Graubünden], it: [grigionese, Grigioni], fr: [grison, Grisons] }
    sentence: Silla bandiera grischuna vesan ins in capricorn.
    sentenceForm: grischuna
    sentenceMeanings:
      en: On the flag of Graubünden you can see an ibex.
      de: Auf der Bündner Fahne sieht man einen Steinbock.
      it: Sulla bandiera grigionese si vede uno stambecco.
      fr: Sur le drapeau grison, on voit un bouquetin.
    phrases:
      - rm: el Grischun
        meanings:
          en: in Graubünden
          de: in Graubünden
          it: nei Grigioni
          fr: aux Grisons
  - id: confederaziun
    headword: confederaziun
    pos: noun
    gender: f
    pronunciation: kɔnfədərəˈtsjun
    meanings: { en: [confederation], de: [Eidgenossenschaft, Bund], it: [confederazione], fr: [confédération] }
    sentence: La Confederaziun ed il cantun sustegnan il romontsch.
    sentenceMeanings:
      en: The Confederation and the canton support Romansh.
      de: Der Bund und der Kanton unterstützen das Romanische.
      it: La Confederazione e il cantone sostengono il romancio.
      fr: La Confédération et le canton soutiennent le romanche.
  - id: catolic
    headword: catolic
    pos: adjective
    pronunciation: kəˈtɔlik
    forms:
      feminine: catolica
      masculinePlural: catolics
      femininePlural: catolicas
      predicative: catolics
    meanings: { en: [Catholic], de: [katholisch], it: [cattolico], fr: [catholique] }
    sentence: Mia vischina ei catolica e va mintga dumengia a messa.
    sentenceForm: catolica
    sentenceMeanings:
      en: My neighbour is Catholic and goes to Mass every Sunday.
      de: Meine Nachbarin ist katholisch und geht jeden Sonntag zur Messe.
      it: La mia vicina è cattolica e va a messa ogni domenica.
      fr: Ma voisine est catholique et va à la messe chaque dimanche.
  - id: reformau
    headword: reformau
    pos: adjective
    pronunciation: rəfɔrˈmaw
    forms:
      feminine: reformada
      masculinePlural: reformai
      femininePlural: reformadas
      predicative: reformaus
    meanings: { en: [Protestant, Reformed], de: [reformiert], it: [riformato, protestante], fr: [réformé, protestant] }
    sentence: Glion ha ina baselgia catolica ed ina baselgia reformada.
    sentenceForm: reformada
    sentenceMeanings:
      en: Ilanz has a Catholic church and a Protestant church.
      de: Ilanz hat eine katholische und eine reformierte Kirche.
      it: Ilanz ha una chiesa cattolica e una chiesa riformata.
      fr: Ilanz a une église catholique et une église réformée.
    evidence:
      meaning: The corpus has "la baselgia reformada" of Pitasch, Luven and Graubünden, and villages that had become "reformai".
  - id: engirar
    headword: engirar
    pos: verb
    pronunciation: əndʑiˈrar
    auxiliary: haver
    forms:
      present: [engirel, engiras, engira, engirein, engireis, engiran]
      imperfect: [engiravel, engiravas, engirava, engiravan, engiravas, engiravan]
      conditional: [engirass, engirasses, engirass, engirassen, engirasses, engirassen]
      subjunctive: [engiri, engiries, engiri, engireien, engireies, engirien]
      participle: [engirau, engiraus, engirada, engirai, engiradas]
      imperative: [engira, engirei]
      gerund: engirond
    meanings: { en: [to swear, to take an oath], de: [schwören], it: [giurare], fr: [jurer, prêter serment] }
    sentence: Avon dertgira engira la perdetga da dir la verdad.
    sentenceForm: engira
    sentenceMeanings:
      en: In court the witness swears to tell the truth.
      de: Vor Gericht schwört der Zeuge, die Wahrheit zu sagen.
      it: In tribunale il testimone giura di dire la verità.
      fr: Au tribunal, le témoin jure de dire la vérité.
    evidence:
      meaning: The corpus has "jeu engirel" and "engira vendetga"; the noun engirament is glossed "oath; Eid, Schwur".
note:
  kind: culture
  titles:
    en: Under the maple of Trun
    de: Unter dem Ahorn von Trun
    it: Sotto l'acero di Trun
    fr: Sous l'érable de Trun
  body:
    en: The Benedictine monastery of Disentis, founded around 700, gave *Mustér* its name and long ruled the *Cadi*. In 1424 its abbot, local lords and the communities swore the *Ligia Grischa* at Trun, by tradition under a maple. This Grey League later joined two other leagues and gave Graubünden its name. A storm felled the tree in 1870; its stump is kept in the museum at Trun.
    de: Das um 700 gegründete Benediktinerkloster Disentis gab *Mustér* den Namen und herrschte lange über die *Cadi*. 1424 beschworen sein Abt, Adelige und die Gemeinden in Trun die *Ligia Grischa*, der Überlieferung nach unter einem Ahorn. Dieser Graue Bund verband sich später mit zwei weiteren Bünden und gab Graubünden den Namen. 1870 fällte ein Sturm den Baum; sein Strunk wird im Museum in Trun aufbewahrt.
    it: Il monastero benedettino di Disentis, fondato intorno al 700, diede il nome a *Mustér* e governò a lungo la *Cadi*. Nel 1424 l'abate, i signori locali e i comuni giurarono a Trun la *Ligia Grischa*, secondo la tradizione sotto un acero. Questa Lega Grigia si unì poi ad altre due leghe e diede il nome ai Grigioni. Nel 1870 una tempesta abbatté l'albero; il ceppo è conservato nel museo di Trun.
    fr: Le monastère bénédictin de Disentis, fondé vers 700, a donné son nom à *Mustér* et longtemps gouverné la *Cadi*. En 1424, son abbé, des seigneurs et les communes ont juré à Trun la *Ligia Grischa*, sous un érable selon la tradition. Cette Ligue grise, alliée ensuite à deux autres, a donné son nom aux Grisons. Une tempête a abattu l'arbre en 1870 ; sa souche est conservée au musée de Trun.
  examples:
    - rm: Els han engirau sut igl ischi da Trun.
      meanings:
        en: They took the oath under the maple of Trun.
        de: Sie haben unter dem Ahorn von Trun geschworen.
        it: Hanno giurato sotto l'acero di Trun.
        fr: Ils ont prêté serment sous l'érable de Trun.
    - rm: La claustra exista dapi tredisch tschentaners.
      meanings:
        en: The monastery has existed for thirteen centuries.
        de: Das Kloster besteht seit dreizehn Jahrhunderten.
        it: Il monastero esiste da tredici secoli.
        fr: Le monastère existe depuis treize siècles.
