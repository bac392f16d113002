id: landscape
subtitles:
  en: The mountain landscape
  de: Die Berglandschaft
  it: Il paesaggio di montagna
  fr: Le paysage de montagne
words:
  - id: cuolm
    headword: cuolm
    pos: noun
    gender: m
    plural: cuolms
    pronunciation: kuəlm
    meanings: { en: [mountain], de: [Berg], it: [monte, montagna], fr: [montagne, mont] }
    synonyms: [muntogna]
    sentence: Il Mundaun ei il cuolm sur Glion.
    sentenceMeanings:
      en: The Mundaun is the mountain above Ilanz.
      de: Der Mundaun ist der Berg oberhalb von Ilanz.
      it: Il Mundaun è il monte sopra Ilanz.
      fr: Le Mundaun est la montagne au-dessus d'Ilanz.
  - id: muntogna
    headword: muntogna
    pos: noun
    gender: f
    plural: muntognas
    pronunciation: munˈtɔɲə
    meanings: { en: [mountain, mountain range], de: [Berg, Gebirge], it: [montagna, catena montuosa], fr: [montagne, massif] }
    sentence: Vas ti pli bugen alla mar ni ellas muntognas?
    sentenceForm: muntognas
    sentenceMeanings:
      en: Do you prefer going to the sea or to the mountains?
      de: Gehst du lieber ans Meer oder in die Berge?
      it: Preferisci andare al mare o in montagna?
      fr: Tu préfères aller à la mer ou à la montagne ?
    phrases:
      - rm: ellas muntognas
        meanings:
          en: in the mountains
          de: in den Bergen
          it: in montagna
          fr: à la montagne
  - id: pez-peak
    headword: péz
    pos: noun
    gender: m
    plural: pézs
    pronunciation: pets
    meanings: { en: [peak, tip], de: [Gipfel, Spitze], it: [cima, punta], fr: [sommet, pointe] }
    sentence: Aunc diesch minutas, lu essan nus sil péz!
    sentenceMeanings:
      en: Ten more minutes and we'll be on the peak!
      de: Noch zehn Minuten, dann sind wir auf dem Gipfel!
      it: Ancora dieci minuti e siamo in cima!
      fr: Encore dix minutes et nous sommes au sommet !
  - id: val
    headword: val
    pos: noun
    gender: f
    plural: vals
    pronunciation: val
    meanings: { en: [valley], de: [Tal], it: [valle], fr: [vallée] }
    sentence: Vrin ei il davos vitg dalla val.
    sentenceMeanings:
      en: Vrin is the last village in the valley.
      de: Vrin ist das letzte Dorf des Tals.
      it: Vrin è l'ultimo villaggio della valle.
      fr: Vrin est le dernier village de la vallée.
  - id: pass
    headword: pass
    pos: noun
    gender: m
    plural: pass
    pronunciation: pas
    meanings: { en: [mountain pass, step], de: [Pass, Schritt], it: [passo, valico], fr: [col, pas] }
    sentence: Suenter Sedrun va il tren sur in ault pass.
    sentenceMeanings:
      en: After Sedrun the train goes over a high mountain pass.
      de: Nach Sedrun fährt der Zug über einen hohen Pass.
      it: Dopo Sedrun il treno supera un alto passo.
      fr: Après Sedrun, le train franchit un col élevé.
  - id: crap
    headword: crap
    pos: noun
    gender: m
    plural: craps
    pronunciation: krap
    forms:
      collective: crappa
    meanings: { en: [stone], de: [Stein], it: [sasso, pietra], fr: [pierre, caillou] }
    sentence: Spetga, jeu hai in crap el calzer!
    sentenceMeanings:
      en: Wait, I've got a stone in my shoe!
      de: Warte, ich habe einen Stein im Schuh!
      it: Aspetta, ho un sasso nella scarpa!
      fr: Attends, j'ai un caillou dans ma chaussure !
    phrases:
      - rm: da crap
        meanings:
          en: made of stone
          de: aus Stein
          it: di pietra
          fr: en pierre
  - id: grep
    headword: grep
    pos: noun
    gender: m
    plural: greps
    pronunciation: ɡrep
    forms:
      collective: greppa
    meanings: { en: [rock, cliff], de: [Fels], it: [roccia, rupe], fr: [rocher, falaise] }
    sentence: La veglia tuor stat sin in grep sur il Rein.
    sentenceMeanings:
      en: The old tower stands on a rock above the Rhine.
      de: Der alte Turm steht auf einem Felsen über dem Rhein.
      it: La vecchia torre sorge su una roccia sopra il Reno.
      fr: La vieille tour se dresse sur un rocher au-dessus du Rhin.
    evidence:
      forms: The collective greppa is in Hunspell and the corpus (dalla greppa, ella greppa), with a news count of 196.
  - id: glatscher
    headword: glatscher
    pos: noun
    gender: m
    plural: glatschers
    pronunciation: ɡləˈtʃer
    meanings: { en: [glacier], de: [Gletscher], it: [ghiacciaio], fr: [glacier] }
    sentence: Il glatscher da Medel vegn mintga onn pli pigns.
    sentenceMeanings:
      en: The Medel glacier gets smaller every year.
      de: Der Medelser Gletscher wird jedes Jahr kleiner.
      it: Il ghiacciaio di Medel diventa ogni anno più piccolo.
      fr: Le glacier de Medel devient plus petit chaque année.
  - id: lag
    headword: lag
    pos: noun
    gender: m
    plural: lags
    pronunciation: lak
    meanings: { en: [lake], de: [See], it: [lago], fr: [lac] }
    sentence: L'aua dil lag ei memia freida per far bogn.
    sentenceMeanings:
      en: The water in the lake is too cold for a swim.
      de: Das Wasser des Sees ist zu kalt zum Baden.
      it: L'acqua del lago è troppo fredda per fare il bagno.
      fr: L'eau du lac est trop froide pour se baigner.
  - id: ual
    headword: ual
    pos: noun
    gender: m
    plural: uals
    pronunciation: wal
    meanings: { en: [stream, brook], de: [Bach], it: [ruscello], fr: [ruisseau] }
    sentence: Ils affons seglian sur igl ual, els drovan negina punt.
    sentenceMeanings:
      en: The children jump over the stream; they don't need a bridge.
      de: Die Kinder springen über den Bach, sie brauchen keine Brücke.
      it: I bambini saltano il ruscello, non hanno bisogno di un ponte.
      fr: Les enfants sautent par-dessus le ruisseau, ils n'ont pas besoin de pont.
  - id: flum
    headword: flum
    pos: noun
    gender: m
    plural: flums
    pronunciation: flum
    meanings: { en: [river], de: [Fluss], it: [fiume], fr: [fleuve, rivière] }
    sentence: Il Rein ei il pli grond flum dalla Surselva.
    sentenceMeanings:
      en: The Rhine is the biggest river in the Surselva.
      de: Der Rhein ist der grösste Fluss der Surselva.
      it: Il Reno è il fiume più grande della Surselva.
      fr: Le Rhin est le plus grand fleuve de la Surselva.
  - id: spunda
    headword: spunda
    pos: noun
    gender: f
    plural: spundas
    pronunciation: ˈʃpundə
    meanings: { en: [slope, hillside], de: [Hang, Abhang], it: [pendio, versante], fr: [pente, versant] }
    sentence: Ils buobs cuoran dalla spunda giu tochen tiel lag.
    sentenceMeanings:
      en: The boys run down the slope to the lake.
      de: Die Buben rennen den Hang hinunter bis zum See.
      it: I ragazzi corrono giù per il pendio fino al lago.
      fr: Les garçons dévalent la pente jusqu'au lac.
    evidence:
      meaning: The dictionary glosses the phrases dalla spunda giu as den Abhang hinunter and dalla spunda enasi as den Hang hinauf.
  - id: cuntrada
    headword: cuntrada
    pos: noun
    gender: f
    plural: cuntradas
    pronunciation: kunˈtradə
    meanings: { en: [landscape, area], de: [Landschaft, Gegend], it: [paesaggio, zona], fr: [paysage, contrée] }
    sentence: Ils turists fan fotos dalla biala cuntrada.
    sentenceMeanings:
      en: The tourists take photos of the beautiful landscape.
      de: Die Touristen machen Fotos von der schönen Landschaft.
      it: I turisti fanno foto del bel paesaggio.
      fr: Les touristes prennent des photos du beau paysage.
  - id: vesta
    headword: vesta
    pos: noun
    gender: f
    plural: vestas
    pronunciation: ˈveʃtə
    meanings: { en: [view, cheek], de: [Aussicht, Wange], it: [vista, guancia], fr: [vue, joue] }
    sentence: Haveis Vus ina combra cun vesta sil lag?
    sentenceMeanings:
      en: Do you have a room with a view of the lake?
      de: Haben Sie ein Zimmer mit Aussicht auf den See?
      it: Ha una camera con vista sul lago?
      fr: Avez-vous une chambre avec vue sur le lac ?
    phrases:
      - rm: a liunga vesta
        meanings:
          en: in the long run
          de: auf lange Sicht
          it: a lungo termine
          fr: à long terme
  - id: teis
    headword: teis
    pos: adjective
    pronunciation: tɛjs
    forms:
      feminine: teissa
      masculinePlural: teis
      femininePlural: teissas
      predicative: teis
    meanings: { en: [steep], de: [steil], it: [ripido], fr: [raide, escarpé] }
    sentence: Quella via ei memia teissa per miu velo.
    sentenceForm: teissa
    sentenceMeanings:
      en: This road is too steep for my bike.
      de: Diese Strasse ist zu steil für mein Velo.
      it: Questa strada è troppo ripida per la mia bici.
      fr: Cette route est trop raide pour mon vélo.
  - id: bass
    headword: bass
    pos: adjective
    pronunciation: bas
    forms:
      feminine: bassa
      masculinePlural: bass
      femininePlural: bassas
      predicative: bass
    meanings: { en: [low], de: [niedrig], it: [basso], fr: [bas] }
    sentence: Quella meisa ei memia bassa per in um aschi grond.
    sentenceForm: bassa
    sentenceMeanings:
      en: This table is too low for such a tall man.
      de: Dieser Tisch ist zu niedrig für einen so grossen Mann.
      it: Questo tavolo è troppo basso per un uomo così alto.
      fr: Cette table est trop basse pour un homme aussi grand.
  - id: profund
    headword: profund
    pos: adjective
    pronunciation: prɔˈfunt
    forms:
      feminine: profunda
      masculinePlural: profunds
      femininePlural: profundas
      predicative: profunds
      adverb: profundamein
    meanings: { en: [deep], de: [tief], it: [profondo], fr: [profond] }
    sentence: Resta sper la riva, cheu ei l'aua profunda!
    sentenceForm: profunda
    sentenceMeanings:
      en: Stay near the shore, the water is deep here!
      de: Bleib beim Ufer, hier ist das Wasser tief!
      it: Resta vicino alla riva, qui l'acqua è profonda!
      fr: Reste près du bord, ici l'eau est profonde !
  - id: sisum
    headword: sisum
    pos: adverb
    pronunciation: siˈsum
    meanings: { en: [at the top], de: [zuoberst], it: [in cima], fr: [tout en haut] }
    sentence: L'ustria ei sisum il cuolm, buca giu ella val.
    sentenceMeanings:
      en: The inn is at the top of the mountain, not down in the valley.
      de: Das Gasthaus ist zuoberst auf dem Berg, nicht unten im Tal.
      it: L'osteria è in cima al monte, non giù nella valle.
      fr: L'auberge est tout en haut de la montagne, pas en bas dans la vallée.
note:
  kind: culture
  titles:
    en: Reading the map
    de: Die Karte lesen
    it: Leggere la carta
    fr: Lire la carte
  body:
    en: "Swiss maps name the Surselva's landscape in Romansh, so you can now read them: *Val* is a valley, *Crap* a rocky height, *Glatscher* a glacier. For *péz* they usually print “Piz”. The Anterior Rhine rises in Lake Toma, below the *Badus*, and leaves the region through the *Ruinaulta*, a gorge it has cut into the debris of the Flims rockslide of some 9,500 years ago."
    de: "Die Landeskarte benennt die Landschaft der Surselva romanisch, und du kannst sie jetzt lesen: *Val* ist ein Tal, *Crap* eine felsige Höhe, *Glatscher* ein Gletscher. Für *péz* steht meist «Piz». Der Vorderrhein entspringt im Tomasee unter dem *Badus* und verlässt die Region durch die *Ruinaulta*. Diese Schlucht hat er in den Schutt des Flimser Bergsturzes gegraben, der vor rund 9500 Jahren niederging."
    it: "Le carte svizzere danno al paesaggio della Surselva nomi romanci, e ora sai leggerli: *Val* è una valle, *Crap* un'altura rocciosa, *Glatscher* un ghiacciaio. Per *péz* di solito scrivono «Piz». Il Reno Anteriore nasce dal lago di Toma, sotto il *Badus*, e lascia la regione attraverso la *Ruinaulta*, una gola che ha scavato nei detriti della frana di Flims, caduta circa 9500 anni fa."
    fr: "Les cartes suisses nomment le paysage de la Surselva en romanche, et vous savez désormais les lire : *Val* est une vallée, *Crap* une hauteur rocheuse, *Glatscher* un glacier. Pour *péz*, elles écrivent en général « Piz ». Le Rhin antérieur naît au lac de Toma, sous le *Badus*, et quitte la région par la *Ruinaulta*, une gorge creusée dans l'éboulement de Flims, vieux d'environ 9500 ans."
  examples:
    - rm: Il Rein va tras la Ruinaulta.
      meanings:
        en: The Rhine runs through the Ruinaulta.
        de: Der Rhein fliesst durch die Ruinaulta.
        it: Il Reno attraversa la Ruinaulta.
        fr: Le Rhin traverse la Ruinaulta.
    - rm: Co ha quei péz num?
      meanings:
        en: What is that peak called?
        de: Wie heisst dieser Gipfel?
        it: Come si chiama quella cima?
        fr: Comment s'appelle ce sommet ?
