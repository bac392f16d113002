id: community
subtitles:
  en: Village life
  de: Dorfleben
  it: Vita di paese
  fr: La vie du village
words:
  - id: fontauna
    headword: fontauna
    pos: noun
    gender: f
    plural: fontaunas
    pronunciation: fɔnˈtawnə
    meanings: { en: [spring, fountain, source], de: [Quelle, Brunnen], it: [sorgente, fontana, fonte], fr: [source, fontaine] }
    sentence: L'aua da quella fontauna ei freida sco glatsch.
    sentenceMeanings:
      en: The water from this spring is as cold as ice.
      de: Das Wasser dieser Quelle ist kalt wie Eis.
      it: L'acqua di questa sorgente è fredda come il ghiaccio.
      fr: L'eau de cette source est froide comme de la glace.
    hint:
      en: where water comes out
      de: wo Wasser hervorkommt
      it: dove sgorga l'acqua
      fr: là où l'eau jaillit
    phrases:
      - rm: da buna fontauna
        meanings:
          en: from a reliable source
          de: aus guter Quelle
          it: da fonte sicura
          fr: de source sûre
    evidence:
      gender: Feminine by 14 of 14 corpus articles; the learner's dictionary has masculine.
  - id: santeri
    headword: santeri
    pos: noun
    gender: m
    plural: santeris
    pronunciation: sənˈteri
    meanings: { en: [cemetery], de: [Friedhof], it: [cimitero], fr: [cimetière] }
    sentence: Mintga sonda porta la tatta flurs sin santeri.
    sentenceMeanings:
      en: Every Saturday Grandmother takes flowers to the cemetery.
      de: Jeden Samstag bringt die Grossmutter Blumen auf den Friedhof.
      it: Ogni sabato la nonna porta fiori al cimitero.
      fr: Chaque samedi, grand-mère porte des fleurs au cimetière.
  - id: caplutta
    headword: caplutta
    pos: noun
    gender: f
    plural: capluttas
    pronunciation: kəˈplutə
    meanings: { en: [chapel], de: [Kapelle], it: [cappella], fr: [chapelle] }
    sentence: Nus lein maridar ella pintga caplutta sur il vitg.
    sentenceMeanings:
      en: We want to get married in the little chapel above the village.
      de: Wir wollen in der kleinen Kapelle über dem Dorf heiraten.
      it: Vogliamo sposarci nella piccola cappella sopra il paese.
      fr: Nous voulons nous marier dans la petite chapelle au-dessus du village.
  - id: zenn
    headword: zenn
    pos: noun
    gender: m
    plural: zenns
    pronunciation: tsɛn
    meanings: { en: [bell, church bell], de: [Glocke, Kirchenglocke], it: [campana], fr: [cloche] }
    sentence: Ils zenns dalla baselgia tuccan gia allas sis.
    sentenceForm: zenns
    sentenceMeanings:
      en: The church bells ring as early as six.
      de: Die Glocken der Kirche läuten schon um sechs.
      it: Le campane della chiesa suonano già alle sei.
      fr: Les cloches de l'église sonnent dès six heures.
    hint:
      en: in a tower, not on a cow
      de: im Turm, nicht an der Kuh
      it: nel campanile, non al collo della mucca
      fr: dans le clocher, pas au cou d'une vache
    phrases:
      - rm: tuccar ils zenns
        meanings:
          en: to ring the bells
          de: die Glocken läuten
          it: suonare le campane
          fr: sonner les cloches
    evidence:
      meaning: The plural "zenns" is glossed "bell; Glocke, Kirchglocke"; the corpus has "il zenn dalla baselgia".
  - id: plevon
    headword: plevon
    pos: noun
    gender: m
    plural: plevons
    pronunciation: pləˈvɔn
    forms:
      feminine: plevonessa
      femininePlural: plevonessas
    meanings: { en: [parish priest, pastor], de: [Pfarrer], it: [parroco, pastore], fr: [curé, pasteur] }
    sentence: Il plevon salida la glieud avon la baselgia.
    sentenceMeanings:
      en: The parish priest greets people in front of the church.
      de: Der Pfarrer grüsst die Leute vor der Kirche.
      it: Il parroco saluta la gente davanti alla chiesa.
      fr: Le curé salue les gens devant l'église.
    irregularNote:
      en: A woman pastor is a *plevonessa*.
      de: Die Pfarrerin heisst *plevonessa*.
      it: Una pastora si chiama *plevonessa*.
      fr: Une femme pasteur se dit *plevonessa*.
  - id: pleiv
    headword: pleiv
    pos: noun
    gender: f
    plural: pleivs
    pronunciation: plɛjf
    meanings: { en: [parish], de: [Pfarrei, Kirchgemeinde], it: [parrocchia], fr: [paroisse] }
    sentence: Nossa pleiv ha duas baselgias, mo negin plevon.
    sentenceMeanings:
      en: Our parish has two churches but no priest.
      de: Unsere Pfarrei hat zwei Kirchen, aber keinen Pfarrer.
      it: La nostra parrocchia ha due chiese, ma nessun parroco.
      fr: Notre paroisse a deux églises, mais pas de curé.
  - id: mulin
    headword: mulin
    pos: noun
    gender: m
    plural: mulins
    pronunciation: muˈlin
    meanings: { en: [mill], de: [Mühle], it: [mulino], fr: [moulin] }
    sentence: El vegl mulin fan ins aunc oz frina.
    sentenceMeanings:
      en: Flour is still made in the old mill today.
      de: In der alten Mühle macht man noch heute Mehl.
      it: Nel vecchio mulino si fa ancora oggi la farina.
      fr: Au vieux moulin, on fait encore de la farine aujourd'hui.
  - id: mir
    headword: mir
    pos: noun
    gender: m
    plural: mirs
    pronunciation: mir
    meanings: { en: [wall], de: [Mauer], it: [muro], fr: [mur] }
    sentence: Entuorn nies iert va in mir da crap.
    sentenceMeanings:
      en: A stone wall runs round our garden.
      de: Um unseren Garten führt eine Mauer aus Stein.
      it: Intorno al nostro giardino corre un muro di pietra.
      fr: Un mur de pierre fait le tour de notre jardin.
    hint:
      en: of stone or concrete, often outdoors
      de: aus Stein oder Beton, oft im Freien
      it: di pietra o cemento, spesso all'aperto
      fr: en pierre ou en béton, souvent dehors
  - id: contuorn
    headword: contuorn
    pos: noun
    gender: m
    plural: contuorns
    pronunciation: kɔnˈtuərn
    meanings: { en: [surroundings], de: [Umgebung], it: [dintorni], fr: [environs] }
    sentence: El contuorn da Breil dat ei bialas sendas.
    sentenceMeanings:
      en: There are lovely paths in the surroundings of Breil.
      de: In der Umgebung von Brigels gibt es schöne Wanderwege.
      it: Nei dintorni di Breil ci sono bei sentieri.
      fr: Il y a de beaux sentiers dans les environs de Breil.
  - id: cuminonza
    headword: cuminonza
    pos: noun
    gender: f
    plural: cuminonzas
    pronunciation: kumiˈnɔntsə
    meanings: { en: [community], de: [Gemeinschaft], it: [comunità], fr: [communauté] }
    sentence: Nies vitg ei ina cuminonza nua che mintgin gida.
    sentenceMeanings:
      en: Our village is a community where everyone helps.
      de: Unser Dorf ist eine Gemeinschaft, in der alle helfen.
      it: Il nostro paese è una comunità in cui ognuno aiuta.
      fr: Notre village est une communauté où chacun aide.
    phrases:
      - rm: da cuminonza
        meanings:
          en: jointly
          de: gemeinschaftlich
          it: in comune
          fr: en commun
  - id: societad
    headword: societad
    pos: noun
    gender: f
    plural: societads
    pronunciation: sɔtsjəˈtat
    meanings: { en: [society], de: [Gesellschaft], it: [società], fr: [société] }
    hint:
      en: everyone who lives together in a country
      de: "alle, die in einem Land zusammenleben"
      it: tutti coloro che convivono in un paese
      fr: tous ceux qui vivent ensemble dans un pays
    sentence: Nossa societad drova ils giuvens ed ils vegls.
    sentenceMeanings:
      en: Our society needs the young and the old.
      de: Unsere Gesellschaft braucht die Jungen und die Alten.
      it: La nostra società ha bisogno dei giovani e degli anziani.
      fr: Notre société a besoin des jeunes et des aînés.
    phrases:
      - rm: societad da musica
        meanings:
          en: village band
          de: Musikgesellschaft
          it: banda musicale
          fr: fanfare
  - id: carstgaun
    headword: carstgaun
    pos: noun
    gender: m
    plural: carstgauns
    pronunciation: kərʃˈtɕawn
    meanings: { en: [human being, man], de: [Mensch], it: [essere umano, uomo], fr: [être humain, homme] }
    sentence: Il tgaun ei il meglier amitg dil carstgaun.
    sentenceMeanings:
      en: The dog is man's best friend.
      de: Der Hund ist der beste Freund des Menschen.
      it: Il cane è il migliore amico dell'uomo.
      fr: Le chien est le meilleur ami de l'homme.
    phrases:
      - rm: negin carstgaun
        meanings:
          en: nobody at all
          de: kein Mensch
          it: proprio nessuno
          fr: absolument personne
  - id: organisaziun
    headword: organisaziun
    pos: noun
    gender: f
    plural: organisaziuns
    pronunciation: ɔrɡənizəˈtsjun
    meanings: { en: [organisation], de: [Organisation], it: [organizzazione], fr: [organisation] }
    sentence: Tgi ei responsabels per l'organisaziun dalla fiera?
    sentenceMeanings:
      en: Who is responsible for the organisation of the market?
      de: Wer ist für die Organisation des Marktes verantwortlich?
      it: Chi è responsabile dell'organizzazione della fiera?
      fr: Qui est responsable de l'organisation de la foire ?
  - id: occurrenza
    headword: occurrenza
    pos: noun
    gender: f
    plural: occurrenzas
    pronunciation: ɔkuˈrɛntsə
    meanings: { en: [organised event, occasion], de: [Anlass, Veranstaltung], it: [manifestazione, evento], fr: [manifestation] }
    sentence: Sch'ei plova, ha l'occurrenza liug ella sala.
    sentenceMeanings:
      en: If it rains, the event takes place in the hall.
      de: Wenn es regnet, findet der Anlass im Saal statt.
      it: Se piove, la manifestazione ha luogo nella sala.
      fr: S'il pleut, la manifestation a lieu dans la salle.
    hint:
      en: planned, with an audience
      de: geplant, mit Publikum
      it: in programma, con un pubblico
      fr: au programme, avec un public
  - id: communabel
    headword: communabel
    pos: adjective
    pronunciation: kɔmuˈnabəl
    forms:
      feminine: communabla
      masculinePlural: communabels
      femininePlural: communablas
      predicative: communabels
      adverb: communablamein
    meanings: { en: [shared, common], de: [gemeinsam], it: [comune, condiviso], fr: [commun, partagé] }
    sentence: Ils dus vitgs han ina scola communabla.
    sentenceForm: communabla
    sentenceMeanings:
      en: The two villages have a shared school.
      de: Die beiden Dörfer haben eine gemeinsame Schule.
      it: I due paesi hanno una scuola in comune.
      fr: Les deux villages ont une école commune.
  - id: plaun
    headword: plaun
    pos: noun
    gender: m
    plural: plauns
    pronunciation: plawn
    meanings: { en: [floor, ground, slowly], de: [Stockwerk, Boden, langsam], it: [piano, suolo, lentamente], fr: [étage, sol, lentement] }
    sentence: La biblioteca ei el secund plaun dalla casa communala.
    sentenceMeanings:
      en: The library is on the second floor of the town hall.
      de: Die Bibliothek ist im zweiten Stockwerk des Gemeindehauses.
      it: La biblioteca è al secondo piano della casa comunale.
      fr: La bibliothèque est au deuxième étage de la maison communale.
    hint:
      en: one word for a level and for a gentle pace
      de: ein Wort für eine Ebene und für gemächliches Tempo
      it: una sola parola per un livello e per un ritmo calmo
      fr: un seul mot pour un niveau et pour une allure tranquille
    phrases:
      - rm: plaun a plaun
        meanings:
          en: little by little
          de: allmählich
          it: piano piano
          fr: petit à petit
  - id: voluntari
    headword: voluntari
    pos: noun
    gender: m
    plural: voluntaris
    pronunciation: vɔlunˈtari
    forms:
      feminine: voluntaria
      femininePlural: voluntarias
    meanings: { en: [volunteer], de: [Freiwilliger], it: [volontario], fr: [bénévole] }
    sentence: Trenta voluntaris han luvrau igl entir di senza paga.
    sentenceForm: voluntaris
    sentenceMeanings:
      en: Thirty volunteers worked all day without pay.
      de: Dreissig Freiwillige haben den ganzen Tag ohne Lohn gearbeitet.
      it: Trenta volontari hanno lavorato tutto il giorno senza paga.
      fr: Trente bénévoles ont travaillé toute la journée sans salaire.
  - id: beneventar
    headword: beneventar
    pos: verb
    pronunciation: bənəvənˈtar
    auxiliary: haver
    forms:
      present: [beneventel, beneventas, beneventa, beneventein, beneventeis, beneventan]
      imperfect: [beneventavel, beneventavas, beneventava, beneventavan, beneventavas, beneventavan]
      conditional: [beneventass, beneventasses, beneventass, beneventassen, beneventasses, beneventassen]
      subjunctive: [beneventi, beneventies, beneventi, beneventeien, beneventeies, beneventien]
      participle: [beneventau, beneventaus, beneventada, beneventai, beneventadas]
      imperative: [beneventa, beneventei]
      gerund: beneventond
    meanings: { en: [to welcome], de: [willkommen heissen, begrüssen], it: [accogliere, dare il benvenuto], fr: [accueillir, souhaiter la bienvenue] }
    sentence: La vischnaunca beneventa ils novs habitonts cun in regal.
    sentenceForm: beneventa
    sentenceMeanings:
      en: The municipality welcomes new residents with a gift.
      de: Die Gemeinde begrüsst die neuen Einwohner mit einem Geschenk.
      it: Il comune accoglie i nuovi abitanti con un regalo.
      fr: La commune accueille les nouveaux habitants avec un cadeau.
note:
  kind: culture
  titles:
    en: A village runs itself
    de: Ein Dorf verwaltet sich selbst
    it: Un paese che si governa da sé
    fr: Un village qui se gouverne lui-même
  body:
    en: 'In much of the Surselva, voters still settle the budget and the tax rate in person, at the *radunonza communala*. Today a *vischnaunca* often includes more than one *vitg*: eight municipalities merged into Lumnezia in 2013, and thirteen into Ilanz/Glion in 2014. Each village keeps its own life through its parish and clubs, from the choir to the band. Join an *uniun* and you will hear Romansh every week.'
    de: 'In weiten Teilen der Surselva beschliessen die Stimmberechtigten Budget und Steuerfuss noch persönlich, an der *radunonza communala*. Eine *vischnaunca* umfasst heute oft mehr als ein *vitg*: 2013 schlossen sich acht Gemeinden zu Lumnezia zusammen, 2014 dreizehn zu Ilanz/Glion. Sein eigenes Leben behält jedes Dorf dank Pfarrei und Vereinen, vom Chor bis zur Musikgesellschaft. Tritt einer *uniun* bei, und du hörst jede Woche Romanisch.'
    it: 'In gran parte della Surselva i cittadini decidono ancora di persona preventivo e imposte, alla *radunonza communala*. Oggi una *vischnaunca* comprende spesso più di un *vitg*: nel 2013 otto comuni si sono uniti in quello di Lumnezia, nel 2014 tredici in quello di Ilanz/Glion. Ogni paese conserva una vita propria grazie alla parrocchia e alle associazioni, dal coro alla banda. Entra in una *uniun* e sentirai il romancio ogni settimana.'
    fr: "Dans une grande partie de la Surselva, les citoyens votent encore en personne le budget et l'impôt, à la *radunonza communala*. Une *vischnaunca* compte souvent plus d'un *vitg* : huit communes ont formé Lumnezia en 2013, et treize Ilanz/Glion en 2014. Chaque village garde sa vie propre grâce à sa paroisse et à ses sociétés, du chœur à la fanfare. Entrez dans une *uniun* : vous entendrez du romanche chaque semaine."
  examples:
    - rm: Vegns ti questa sera alla radunonza?
      meanings:
        en: Are you coming to the assembly this evening?
        de: Kommst du heute Abend an die Versammlung?
        it: Vieni all'assemblea stasera?
        fr: Tu viens à l'assemblée ce soir ?
    - rm: Nossa uniun tscherca novs commembers.
      meanings:
        en: Our club is looking for new members.
        de: Unser Verein sucht neue Mitglieder.
        it: La nostra associazione cerca nuovi soci.
        fr: Notre société cherche de nouveaux membres.
