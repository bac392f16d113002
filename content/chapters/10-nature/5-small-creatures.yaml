id: small-creatures
subtitles:
  en: Birds and small creatures
  de: Vögel und kleine Tiere
  it: Uccelli e piccoli animali
  fr: Oiseaux et petites bêtes
words:
  - id: utschi
    headword: utschi
    pos: noun
    gender: m
    plural: utschals
    pronunciation: uˈtʃi
    meanings: { en: [bird], de: [Vogel], it: [uccello], fr: [oiseau] }
    sentence: In pign utschi ei sgulaus ord siu igniv.
    sentenceMeanings:
      en: A little bird has flown out of its nest.
      de: Ein kleiner Vogel ist aus seinem Nest geflogen.
      it: Un piccolo uccello è volato fuori dal suo nido.
      fr: Un petit oiseau s'est envolé de son nid.
    irregularNote:
      en: "In the plural *-i* becomes *-als*: *igl utschi*, *ils utschals*."
      de: "Im Plural wird *-i* zu *-als*: *igl utschi*, *ils utschals*."
      it: "Al plurale *-i* diventa *-als*: *igl utschi*, *ils utschals*."
      fr: "Au pluriel, *-i* devient *-als* : *igl utschi*, *ils utschals*."
  - id: evla
    headword: evla
    pos: noun
    gender: f
    plural: evlas
    pronunciation: ˈevlə
    meanings: { en: [eagle], de: [Adler], it: [aquila], fr: [aigle] }
    sentence: L'evla sgola sur la val ed enquera muntanialas.
    sentenceMeanings:
      en: The eagle flies over the valley, looking for marmots.
      de: Der Adler fliegt über dem Tal und sucht Murmeltiere.
      it: L'aquila vola sopra la valle e cerca marmotte.
      fr: L'aigle vole au-dessus de la vallée et cherche des marmottes.
  - id: aviul
    headword: aviul
    pos: noun
    gender: m
    plural: aviuls
    pronunciation: əˈviwl
    meanings: { en: [bee], de: [Biene], it: [ape], fr: [abeille] }
    sentence: Uonn han nos aviuls fatg bia mèl.
    sentenceForm: aviuls
    sentenceMeanings:
      en: Our bees have made a lot of honey this year.
      de: Dieses Jahr haben unsere Bienen viel Honig gemacht.
      it: Quest'anno le nostre api hanno fatto molto miele.
      fr: Cette année, nos abeilles ont fait beaucoup de miel.
    phrases:
      - rm: mèl d'aviuls
        meanings:
          en: bees' honey
          de: Bienenhonig
          it: miele d'api
          fr: miel d'abeilles
  - id: mustga
    headword: mustga
    pos: noun
    gender: f
    plural: mustgas
    pronunciation: ˈmuʃtɕə
    meanings: { en: [fly], de: [Fliege], it: [mosca], fr: [mouche] }
    sentence: Camerier, ina mustga ei curdada en mia suppa!
    sentenceMeanings:
      en: Waiter, a fly has fallen into my soup!
      de: Herr Ober, eine Fliege ist in meine Suppe gefallen!
      it: Cameriere, una mosca è caduta nella mia minestra!
      fr: Garçon, une mouche est tombée dans ma soupe !
  - id: tschitta
    headword: tschitta
    pos: noun
    gender: f
    plural: tschittas
    pronunciation: ˈtʃitə
    meanings: { en: [butterfly], de: [Schmetterling, Falter], it: [farfalla], fr: [papillon] }
    sentence: Ina tschitta blaua sgola da flur tier flur.
    sentenceMeanings:
      en: A blue butterfly flies from flower to flower.
      de: Ein blauer Schmetterling fliegt von Blume zu Blume.
      it: Una farfalla azzurra vola di fiore in fiore.
      fr: Un papillon bleu vole de fleur en fleur.
    evidence:
      gender: The corpus has tschittas vivas, with a feminine adjective.
  - id: furmicla
    headword: furmicla
    pos: noun
    gender: f
    plural: furmiclas
    pronunciation: furˈmiklə
    meanings: { en: [ant], de: [Ameise], it: [formica], fr: [fourmi] }
    sentence: Las furmiclas han anflau il zucher en cuschina.
    sentenceForm: furmiclas
    sentenceMeanings:
      en: The ants have found the sugar in the kitchen.
      de: Die Ameisen haben den Zucker in der Küche gefunden.
      it: Le formiche hanno trovato lo zucchero in cucina.
      fr: Les fourmis ont trouvé le sucre dans la cuisine.
  - id: falien
    headword: falien
    pos: noun
    gender: m
    plural: falians
    pronunciation: fəˈliən
    meanings: { en: [spider], de: [Spinne], it: [ragno], fr: [araignée] }
    sentence: In falien ha otg combas, ina mustga mo sis.
    sentenceMeanings:
      en: A spider has eight legs, a fly only six.
      de: Eine Spinne hat acht Beine, eine Fliege nur sechs.
      it: Un ragno ha otto zampe, una mosca solo sei.
      fr: Une araignée a huit pattes, une mouche seulement six.
    irregularNote:
      en: "In the plural *-ien* becomes *-ians*: *il falien*, *ils falians*."
      de: "Im Plural wird *-ien* zu *-ians*: *il falien*, *ils falians*."
      it: "Al plurale *-ien* diventa *-ians*: *il falien*, *ils falians*."
      fr: "Au pluriel, *-ien* devient *-ians* : *il falien*, *ils falians*."
  - id: siarp
    headword: siarp
    pos: noun
    gender: f
    plural: siarps
    pronunciation: sjarp
    meanings: { en: [snake], de: [Schlange], it: [serpente], fr: [serpent] }
    sentence: Ina liunga siarp ei svanida denter la crappa.
    sentenceMeanings:
      en: A long snake disappeared among the stones.
      de: Eine lange Schlange ist zwischen den Steinen verschwunden.
      it: Un lungo serpente è sparito tra i sassi.
      fr: Un long serpent a disparu entre les pierres.
    evidence:
      gender: The learner's dictionary gives feminine, as in Italian serpe. The masculine is a guess from the ending.
  - id: rauna
    headword: rauna
    pos: noun
    gender: f
    plural: raunas
    pronunciation: ˈrawnə
    meanings: { en: [frog], de: [Frosch], it: [rana], fr: [grenouille] }
    sentence: Ina rauna verda ei siglida ell'aua.
    sentenceMeanings:
      en: A green frog jumped into the water.
      de: Ein grüner Frosch ist ins Wasser gesprungen.
      it: Una rana verde è saltata in acqua.
      fr: Une grenouille verte a sauté dans l'eau.
  - id: miur
    headword: miur
    pos: noun
    gender: f
    plural: miurs
    pronunciation: miwr
    meanings: { en: [mouse], de: [Maus], it: [topo], fr: [souris] }
    sentence: Ina miur ha magliau nies caschiel en tschaler.
    sentenceMeanings:
      en: A mouse has eaten our cheese in the cellar.
      de: Eine Maus hat im Keller unseren Käse gefressen.
      it: Un topo ha mangiato il nostro formaggio in cantina.
      fr: Une souris a mangé notre fromage à la cave.
  - id: igniv
    headword: igniv
    pos: noun
    gender: m
    plural: ignivs
    pronunciation: iˈɲif
    meanings: { en: [nest], de: [Nest], it: [nido], fr: [nid] }
    sentence: Ils utschals han fatg in igniv sut nies tetg.
    sentenceMeanings:
      en: The birds have built a nest under our roof.
      de: Die Vögel haben unter unserem Dach ein Nest gebaut.
      it: Gli uccelli hanno fatto un nido sotto il nostro tetto.
      fr: Les oiseaux ont fait un nid sous notre toit.
  - id: ala
    headword: ala
    pos: noun
    gender: f
    plural: alas
    pronunciation: ˈalə
    meanings: { en: [wing], de: [Flügel], it: [ala], fr: [aile] }
    sentence: L'evla arva sias alas e sgola naven.
    sentenceForm: alas
    sentenceMeanings:
      en: The eagle spreads its wings and flies away.
      de: Der Adler öffnet seine Flügel und fliegt davon.
      it: L'aquila apre le ali e vola via.
      fr: L'aigle ouvre ses ailes et s'envole.
  - id: cua
    headword: cua
    pos: noun
    gender: f
    plural: cuas
    pronunciation: ˈkuə
    meanings: { en: [tail], de: [Schwanz], it: [coda], fr: [queue] }
    sentence: Ins vesa mo la cua dil gat sut il letg.
    sentenceMeanings:
      en: You can only see the cat's tail under the bed.
      de: Man sieht nur den Schwanz der Katze unter dem Bett.
      it: Si vede solo la coda del gatto sotto il letto.
      fr: On ne voit que la queue du chat sous le lit.
    phrases:
      - rm: cheu ha il gat la cua
        meanings:
          en: that's the heart of the matter
          de: das ist des Pudels Kern
          it: ecco il nocciolo della questione
          fr: voilà le fond de l'affaire
  - id: plema
    headword: plema
    pos: noun
    gender: f
    plural: plemas
    pronunciation: ˈplemə
    meanings: { en: [feather, pen], de: [Feder], it: [piuma, penna], fr: [plume] }
    sentence: Nies tgiet ha bialas plemas neras e cotschnas.
    sentenceForm: plemas
    sentenceMeanings:
      en: Our cockerel has beautiful black and red feathers.
      de: Unser Hahn hat schöne schwarze und rote Federn.
      it: Il nostro gallo ha belle piume nere e rosse.
      fr: Notre coq a de belles plumes noires et rouges.
    phrases:
      - rm: ni plema ni gaglina
        meanings:
          en: nothing at all
          de: gar nichts
          it: un bel niente
          fr: rien du tout
  - id: ruosna
    headword: ruosna
    pos: noun
    gender: f
    plural: ruosnas
    pronunciation: ˈruəʃnə
    meanings: { en: [hole], de: [Loch], it: [buco], fr: [trou] }
    sentence: La miur ei fugida tras ina ruosna ella preit.
    sentenceMeanings:
      en: The mouse ran away through a hole in the wall.
      de: Die Maus ist durch ein Loch in der Wand geflohen.
      it: Il topo è scappato da un buco nella parete.
      fr: La souris s'est enfuie par un trou dans le mur.
  - id: morder
    headword: morder
    pos: verb
    pronunciation: ˈmɔrdər
    auxiliary: haver
    forms:
      present: [mordel, mordas, morda, murdein, murdeis, mordan]
      imperfect: [murdevel, murdevas, murdeva, murdevan, murdevas, murdevan]
      conditional: [murdess, murdesses, murdess, murdessen, murdesses, murdessen]
      subjunctive: [mordi, mordies, mordi, murdeien, murdeies, mordien]
      participle: [miers, miers, miersa, miers, miersas]
      imperative: [morda, murdei]
      gerund: murdend
      variant: [murdiu]
    meanings: { en: [to bite, to itch], de: [beissen, jucken], it: [mordere, prudere], fr: [mordre, démanger] }
    sentence: Vus saveis entrar, nies tgaun morda buc!
    sentenceForm: morda
    sentenceMeanings:
      en: You can come in, our dog doesn't bite!
      de: Sie können hereinkommen, unser Hund beisst nicht!
      it: Può entrare, il nostro cane non morde!
      fr: Vous pouvez entrer, notre chien ne mord pas !
    irregularNote:
      en: "The unstressed stem is *murd-*: *el morda*, but *nus murdein*. The participle is *miers* or *murdiu*."
      de: "Der unbetonte Stamm ist *murd-*: *el morda*, aber *nus murdein*. Das Partizip lautet *miers* oder *murdiu*."
      it: "La radice non accentata è *murd-*: *el morda*, ma *nus murdein*. Il participio è *miers* o *murdiu*."
      fr: "Le radical non accentué est *murd-* : *el morda*, mais *nus murdein*. Le participe est *miers* ou *murdiu*."
    evidence:
      meaning: The corpus also uses morda for an itching head and a woollen jumper that itches.
  - id: pigliar
    headword: pigliar
    pos: verb
    pronunciation: piˈʎar
    auxiliary: haver
    forms:
      present: [pegliel, peglias, peglia, pigliein, piglieis, peglian]
      imperfect: [pigliavel, pigliavas, pigliava, pigliavan, pigliavas, pigliavan]
      conditional: [pigliass, pigliasses, pigliass, pigliassen, pigliasses, pigliassen]
      subjunctive: [pegli, peglies, pegli, piglieien, piglieies, peglien]
      participle: [pigliau, pigliaus, pigliada, pigliai, pigliadas]
      imperative: [peglia, pigliei]
      gerund: pigliond
    meanings: { en: [to catch], de: [fangen], it: [acchiappare, catturare], fr: [attraper] }
    sentence: Nies gat marsch ha aunc mai pigliau ina miur.
    sentenceForm: pigliau
    sentenceMeanings:
      en: Our lazy cat has never yet caught a mouse.
      de: Unsere faule Katze hat noch nie eine Maus gefangen.
      it: Il nostro gatto pigro non ha mai acchiappato un topo.
      fr: Notre chat paresseux n'a encore jamais attrapé de souris.
    irregularNote:
      en: "The stem becomes *pegl-* when stressed: *el peglia*, but *nus pigliein*."
      de: "Betont lautet der Stamm *pegl-*: *el peglia*, aber *nus pigliein*."
      it: "Quando è accentata, la radice diventa *pegl-*: *el peglia*, ma *nus pigliein*."
      fr: "Accentué, le radical devient *pegl-* : *el peglia*, mais *nus pigliein*."
  - id: pescar
    headword: pescar
    pos: verb
    pronunciation: pəʃˈkar
    auxiliary: haver
    forms:
      present: [null, pescas, pesca, null, null, pescan]
      imperfect: [pescavel, pescavas, pescava, pescavan, pescavas, pescavan]
      conditional: [pescass, pescasses, pescass, pescassen, pescasses, pescassen]
      subjunctive: [null, null, null, null, null, null]
      participle: [pescau, pescaus, pescada, pescai, pescadas]
      imperative: [pesca, null]
      gerund: pescond
    meanings: { en: [to fish], de: [fischen, angeln], it: [pescare], fr: [pêcher] }
    sentence: Sonda essan nus i a pescar sper il Rein.
    sentenceMeanings:
      en: On Saturday we went fishing by the Rhine.
      de: Am Samstag sind wir am Rhein fischen gegangen.
      it: Sabato siamo andati a pescare in riva al Reno.
      fr: Samedi, nous sommes allés pêcher au bord du Rhin.
    evidence:
      forms: Hunspell's peschel and peschi belong to pischar (el pescha), so the cells with an ending in e or i are unconfirmed.
note:
  kind: grammar
  titles:
    en: "*Esser* or *haver*?"
    de: "*Esser* oder *haver*?"
    it: "*Esser* o *haver*?"
    fr: "*Esser* ou *haver* ?"
  body:
    en: "A verb with a direct object takes *haver*, and its participle ignores the subject. A verb that moves the subject somewhere, such as *fugir*, *siglir* or *curdar*, takes *esser* and agrees. Verbs in *se-* usually take *esser*, and so does *esser* itself: *el ei staus*, he has been. After *quei* or the impersonal *igl*, leave off the *-s*."
    de: Ein Verb mit direktem Objekt steht mit *haver*, und sein Partizip richtet sich nicht nach dem Subjekt. Ein Verb des Ortswechsels wie *fugir*, *siglir* oder *curdar* steht mit *esser* und wird angeglichen. Anders als im Deutschen haben auch Verben mit *se-* meist *esser*. «Er ist gewesen» heisst *el ei staus*. Nach *quei* oder dem unpersönlichen *igl* lässt du das *-s* weg.
    it: "Un verbo con complemento oggetto vuole *haver*, e il participio non concorda con il soggetto. Un verbo di spostamento, come *fugir*, *siglir* o *curdar*, vuole *esser* e concorda. I verbi in *se-* di solito prendono *esser*, come pure *esser* stesso: *el ei staus*, è stato. Dopo *quei* o l'impersonale *igl* togli la *-s*."
    fr: "Un verbe suivi d'un objet direct prend *haver*, sans accord avec le sujet. Un verbe de déplacement, comme *fugir*, *siglir* ou *curdar*, prend *esser* et s'accorde. Les verbes en *se-* prennent en général *esser*, tout comme *esser* lui-même, à la différence du français : *el ei staus*, il a été. Après *quei* ou l'impersonnel *igl*, ne mettez pas le *-s*."
  examples:
    - rm: L'evla ha pigliau ina lieur.
      meanings:
        en: The eagle has caught a hare.
        de: Der Adler hat einen Hasen gefangen.
        it: L'aquila ha catturato una lepre.
        fr: L'aigle a attrapé un lièvre.
    - rm: Las muntanialas ein fugidas.
      meanings:
        en: The marmots have fled.
        de: Die Murmeltiere sind geflohen.
        it: Le marmotte sono fuggite.
        fr: Les marmottes ont fui.
    - rm: Quei ei stau in bi di.
      meanings:
        en: That was a lovely day.
        de: Das ist ein schöner Tag gewesen.
        it: È stata una bella giornata.
        fr: C'était une belle journée.
