id: farm
subtitles:
  en: On the farm
  de: Auf dem Bauernhof
  it: In fattoria
  fr: À la ferme
words:
  - id: pur
    headword: pur
    pos: noun
    gender: m
    plural: purs
    pronunciation: pur
    forms:
      feminine: pura
      femininePlural: puras
    meanings: { en: [farmer], de: [Bauer, Landwirt], it: [contadino, agricoltore], fr: [paysan, agriculteur] }
    sentence: Il pur ei levaus allas tschun per mulscher.
    sentenceMeanings:
      en: The farmer got up at five to do the milking.
      de: Der Bauer ist um fünf aufgestanden, um zu melken.
      it: Il contadino si è alzato alle cinque per mungere.
      fr: Le paysan s'est levé à cinq heures pour traire.
  - id: vacca
    headword: vacca
    pos: noun
    gender: f
    plural: vaccas
    pronunciation: ˈvakə
    meanings: { en: [cow], de: [Kuh], it: [mucca, vacca], fr: [vache] }
    sentence: Nossa vacca brina ha dau trenta liters latg oz.
    sentenceMeanings:
      en: Our brown cow gave thirty litres of milk today.
      de: Unsere braune Kuh hat heute dreissig Liter Milch gegeben.
      it: Oggi la nostra mucca bruna ha dato trenta litri di latte.
      fr: Notre vache brune a donné trente litres de lait aujourd'hui.
  - id: vadi
    headword: vadi
    pos: noun
    gender: m
    plural: vadials
    pronunciation: vəˈdi
    forms:
      feminine: vadiala
      femininePlural: vadialas
    meanings: { en: [calf], de: [Kalb], it: [vitello], fr: [veau] }
    sentence: Il vadi da quella vacca ei naschius questa notg.
    sentenceMeanings:
      en: That cow's calf was born last night.
      de: Das Kalb dieser Kuh ist heute Nacht zur Welt gekommen.
      it: Il vitello di quella mucca è nato stanotte.
      fr: Le veau de cette vache est né cette nuit.
    irregularNote:
      en: "In the plural *-i* becomes *-ials*: *il vadi*, *ils vadials*."
      de: "Im Plural wird *-i* zu *-ials*: *il vadi*, *ils vadials*."
      it: "Al plurale *-i* diventa *-ials*: *il vadi*, *ils vadials*."
      fr: "Au pluriel, *-i* devient *-ials* : *il vadi*, *ils vadials*."
  - id: taur
    headword: taur
    pos: noun
    gender: m
    plural: taurs
    pronunciation: tawr
    meanings: { en: [bull], de: [Stier], it: [toro], fr: [taureau] }
    sentence: Adatg, quei ei buc ina vacca, quei ei in taur!
    sentenceMeanings:
      en: Watch out, that's not a cow, that's a bull!
      de: Achtung, das ist keine Kuh, das ist ein Stier!
      it: Attenzione, quella non è una mucca, è un toro!
      fr: Attention, ce n'est pas une vache, c'est un taureau !
  - id: caura
    headword: caura
    pos: noun
    gender: f
    plural: cauras
    pronunciation: ˈkawrə
    meanings: { en: [goat], de: [Ziege, Geiss], it: [capra], fr: [chèvre] }
    sentence: Las cauras ein revidas sil tetg dil nuegl.
    sentenceForm: cauras
    sentenceMeanings:
      en: The goats have climbed onto the stable roof.
      de: Die Ziegen sind auf das Stalldach geklettert.
      it: Le capre si sono arrampicate sul tetto della stalla.
      fr: Les chèvres ont grimpé sur le toit de l'étable.
  - id: nuorsa
    headword: nuorsa
    pos: noun
    gender: f
    plural: nuorsas
    pronunciation: ˈnuərsə
    meanings: { en: [sheep, ewe], de: [Schaf], it: [pecora], fr: [mouton, brebis] }
    sentence: Nossas nuorsas dattan avunda launa per diesch pullovers.
    sentenceForm: nuorsas
    sentenceMeanings:
      en: Our sheep give enough wool for ten jumpers.
      de: Unsere Schafe geben genug Wolle für zehn Pullover.
      it: Le nostre pecore danno abbastanza lana per dieci maglioni.
      fr: Nos moutons donnent assez de laine pour dix pulls.
    phrases:
      - rm: la nuorsa nera
        meanings:
          en: the black sheep
          de: das schwarze Schaf
          it: la pecora nera
          fr: le mouton noir
  - id: tschut
    headword: tschut
    pos: noun
    gender: m
    plural: tschuts
    pronunciation: tʃut
    forms:
      feminine: tschutta
      femininePlural: tschuttas
    meanings: { en: [lamb], de: [Lamm], it: [agnello], fr: [agneau] }
    sentence: Quella nuorsa ha dus tschuts, in alv ed in ner.
    sentenceForm: tschuts
    sentenceMeanings:
      en: That ewe has two lambs, a white one and a black one.
      de: Dieses Schaf hat zwei Lämmer, ein weisses und ein schwarzes.
      it: Quella pecora ha due agnelli, uno bianco e uno nero.
      fr: Cette brebis a deux agneaux, un blanc et un noir.
  - id: piertg
    headword: piertg
    pos: noun
    gender: m
    plural: pors
    pronunciation: piərtɕ
    meanings: { en: [pig], de: [Schwein], it: [maiale], fr: [cochon, porc] }
    sentence: Il schambun e las ligiongias ein da nies piertg.
    sentenceMeanings:
      en: The ham and the sausages are from our pig.
      de: Der Schinken und die Würste sind von unserem Schwein.
      it: Il prosciutto e le salsicce sono del nostro maiale.
      fr: Le jambon et les saucisses viennent de notre cochon.
    irregularNote:
      en: "The plural has a different stem: *il piertg*, *ils pors*."
      de: "Der Plural hat einen anderen Stamm: *il piertg*, *ils pors*."
      it: "Il plurale ha un'altra radice: *il piertg*, *ils pors*."
      fr: "Le pluriel a un autre radical : *il piertg*, *ils pors*."
    phrases:
      - rm: carn piertg
        meanings:
          en: pork
          de: Schweinefleisch
          it: carne di maiale
          fr: viande de porc
  - id: cavagl
    headword: cavagl
    pos: noun
    gender: m
    plural: cavals
    pronunciation: kəˈvaʎ
    meanings: { en: [horse], de: [Pferd], it: [cavallo], fr: [cheval] }
    sentence: Selina ei curdada giu da siu cavagl.
    sentenceMeanings:
      en: Selina fell off her horse.
      de: Selina ist von ihrem Pferd gefallen.
      it: Selina è caduta dal suo cavallo.
      fr: Selina est tombée de son cheval.
    irregularNote:
      en: "In the plural *-agl* becomes *-als*: *il cavagl*, *ils cavals*."
      de: "Im Plural wird *-agl* zu *-als*: *il cavagl*, *ils cavals*."
      it: "Al plurale *-agl* diventa *-als*: *il cavagl*, *ils cavals*."
      fr: "Au pluriel, *-agl* devient *-als* : *il cavagl*, *ils cavals*."
  - id: asen
    headword: asen
    pos: noun
    gender: m
    plural: asens
    pronunciation: ˈazən
    meanings: { en: [donkey], de: [Esel], it: [asino], fr: [âne] }
    sentence: Igl asen ei sefermaus e vul buca purtar ils sacs.
    sentenceMeanings:
      en: The donkey has stopped and won't carry the sacks.
      de: Der Esel ist stehen geblieben und will die Säcke nicht tragen.
      it: L'asino si è fermato e non vuole portare i sacchi.
      fr: L'âne s'est arrêté et ne veut pas porter les sacs.
  - id: gaglina
    headword: gaglina
    pos: noun
    gender: f
    plural: gaglinas
    pronunciation: ɡəˈʎinə
    meanings: { en: [hen, chicken], de: [Huhn, Henne], it: [gallina], fr: [poule] }
    sentence: Quels ovs frestgs ein da nossas gaglinas.
    sentenceForm: gaglinas
    sentenceMeanings:
      en: These fresh eggs are from our hens.
      de: Diese frischen Eier sind von unseren Hühnern.
      it: Queste uova fresche sono delle nostre galline.
      fr: Ces œufs frais viennent de nos poules.
    phrases:
      - rm: ir a letg cullas gaglinas
        meanings:
          en: to go to bed very early
          de: mit den Hühnern zu Bett gehen
          it: andare a letto con le galline
          fr: se coucher avec les poules
  - id: tgiet
    headword: tgiet
    pos: noun
    gender: m
    plural: cots
    pronunciation: tɕiət
    meanings: { en: [cockerel, rooster], de: [Hahn], it: [gallo], fr: [coq] }
    sentence: Il tgiet dil vischin conta gia allas quater.
    sentenceMeanings:
      en: The neighbour's cockerel crows as early as four.
      de: Der Hahn des Nachbarn kräht schon um vier.
      it: Il gallo del vicino canta già alle quattro.
      fr: Le coq du voisin chante dès quatre heures.
    irregularNote:
      en: "The plural looks quite different: *il tgiet*, *ils cots*."
      de: "Der Plural sieht ganz anders aus: *il tgiet*, *ils cots*."
      it: "Il plurale è molto diverso: *il tgiet*, *ils cots*."
      fr: "Le pluriel est très différent : *il tgiet*, *ils cots*."
  - id: tgaun
    headword: tgaun
    pos: noun
    gender: m
    plural: tgauns
    pronunciation: tɕawn
    meanings: { en: [dog], de: [Hund], it: [cane], fr: [chien] }
    sentence: Jeu fierel il fest ed il tgaun cuora suenter.
    sentenceMeanings:
      en: I throw the stick and the dog runs after it.
      de: Ich werfe den Stock, und der Hund rennt hinterher.
      it: Lancio il bastone e il cane gli corre dietro.
      fr: Je lance le bâton et le chien court après.
  - id: gat
    headword: gat
    pos: noun
    gender: m
    plural: gats
    pronunciation: ɡat
    meanings: { en: [cat], de: [Katze, Kater], it: [gatto], fr: [chat] }
    sentence: Nies gat dorma bugen silla pegna caulda.
    sentenceMeanings:
      en: Our cat likes sleeping on the warm stove.
      de: Unsere Katze schläft gern auf dem warmen Ofen.
      it: Il nostro gatto dorme volentieri sulla stufa calda.
      fr: Notre chat aime dormir sur le poêle chaud.
  - id: nuegl
    headword: nuegl
    pos: noun
    gender: m
    plural: nuegls
    pronunciation: nweʎ
    meanings: { en: [cowshed, stable], de: [Stall], it: [stalla], fr: [étable] }
    sentence: Igl unviern stattan las vaccas en nuegl.
    sentenceMeanings:
      en: In winter the cows stay in the cowshed.
      de: Im Winter bleiben die Kühe im Stall.
      it: D'inverno le mucche stanno nella stalla.
      fr: En hiver, les vaches restent à l'étable.
  - id: biestga
    headword: biestga
    pos: noun
    gender: f
    pronunciation: ˈbiəʃtɕə
    meanings: { en: [cattle, livestock], de: [Vieh], it: [bestiame], fr: [bétail] }
    sentence: Miu aug ei ius a fiera per vender biestga.
    sentenceMeanings:
      en: My uncle has gone to market to sell cattle.
      de: Mein Onkel ist auf den Markt gegangen, um Vieh zu verkaufen.
      it: Mio zio è andato al mercato a vendere bestiame.
      fr: Mon oncle est allé à la foire pour vendre du bétail.
  - id: perver
    headword: perver
    pos: verb
    pronunciation: pərˈver
    auxiliary: haver
    forms:
      present: [pervesel, pervesas, pervesa, pervesein, perveseis, pervesan]
      imperfect: [pervesevel, pervesevas, perveseva, pervesevan, pervesevas, pervesevan]
      conditional: [pervesess, pervesesses, pervesess, pervesessen, pervesesses, pervesessen]
      subjunctive: [pervesi, pervesies, pervesi, perveseien, perveseies, pervesien]
      participle: [pervesiu, pervesius, pervesida, pervesi, pervesidas]
      imperative: [pervesa, pervesei]
      gerund: pervesend
    meanings: { en: [to feed], de: [füttern], it: [dare da mangiare, foraggiare], fr: [nourrir, affourager] }
    sentence: Has ti gia pervesiu ils vadials? Els han fom.
    sentenceForm: pervesiu
    sentenceMeanings:
      en: Have you fed the calves yet? They're hungry.
      de: Hast du die Kälber schon gefüttert? Sie haben Hunger.
      it: Hai già dato da mangiare ai vitelli? Hanno fame.
      fr: As-tu déjà nourri les veaux ? Ils ont faim.
    irregularNote:
      en: "Its forms are built on *perves-*: *jeu pervesel*, *jeu hai pervesiu*."
      de: "Die Formen gehen vom Stamm *perves-* aus: *jeu pervesel*, *jeu hai pervesiu*."
      it: "Le forme partono dalla radice *perves-*: *jeu pervesel*, *jeu hai pervesiu*."
      fr: "Les formes partent du radical *perves-* : *jeu pervesel*, *jeu hai pervesiu*."
    evidence:
      forms: All five participle forms are in Hunspell, and all but pervesius are in the frequency list.
  - id: mulscher
    headword: mulscher
    pos: verb
    pronunciation: ˈmulʒər
    auxiliary: haver
    forms:
      present: [mulschel, mulschas, mulscha, mulschein, mulscheis, mulschan]
      imperfect: [mulschevel, mulschevas, mulscheva, mulschevan, mulschevas, mulschevan]
      conditional: [mulschess, mulschesses, mulschess, mulschessen, mulschesses, mulschessen]
      subjunctive: [mulschi, mulschies, mulschi, mulscheien, mulscheies, mulschien]
      participle: [mulschiu, mulschius, mulschida, mulschi, mulschidas]
      imperative: [mulscha, mulschei]
      gerund: mulschend
    meanings: { en: [to milk], de: [melken], it: [mungere], fr: [traire] }
    sentence: La pura mulscha las cauras la damaun e la sera.
    sentenceForm: mulscha
    sentenceMeanings:
      en: The farmer milks the goats morning and evening.
      de: Die Bäuerin melkt die Ziegen am Morgen und am Abend.
      it: La contadina munge le capre la mattina e la sera.
      fr: La paysanne trait les chèvres matin et soir.
note:
  kind: grammar
  titles:
    en: The perfect with *esser*
    de: Das Perfekt mit *esser*
    it: Il passato prossimo con *esser*
    fr: Le passé composé avec *esser*
  body:
    en: "Verbs of movement and change, such as *ir*, *vegnir*, *turnar* and *nescher*, form the perfect with *esser*. So do *star* and *restar*. The participle then agrees with the subject: a man says *jeu sun ius*, a woman *jeu sun ida*. Watch the masculine: the singular ends in *-s*, while the plural ends in *-ai* or *-i*."
    de: "Verben der Bewegung und Veränderung wie *ir*, *vegnir*, *turnar* und *nescher* bilden das Perfekt mit *esser*, ebenso *star* und *restar*. Anders als im Deutschen richtet sich das Partizip dann nach dem Subjekt: Ein Mann sagt *jeu sun ius*, eine Frau *jeu sun ida*. Achte auf die männliche Form: Der Singular endet auf *-s*, der Plural auf *-ai* oder *-i*."
    it: "I verbi di movimento e di cambiamento, come *ir*, *vegnir*, *turnar* e *nescher*, formano il passato prossimo con *esser*, e così pure *star* e *restar*. Come in italiano, il participio concorda con il soggetto: un uomo dice *jeu sun ius*, una donna *jeu sun ida*. Attenzione al maschile: il singolare finisce in *-s*, il plurale in *-ai* o *-i*."
    fr: "Les verbes de mouvement et de changement, comme *ir*, *vegnir*, *turnar* et *nescher*, forment le passé composé avec *esser*, de même que *star* et *restar*. Comme en français, le participe s'accorde avec le sujet : un homme dit *jeu sun ius*, une femme *jeu sun ida*. Attention au masculin : le singulier finit en *-s*, le pluriel en *-ai* ou en *-i*."
  table:
    header: ["", turnar, vegnir]
    rows:
      - [el ei, turnaus, vegnius]
      - [ella ei, turnada, vegnida]
      - [els ein, turnai, vegni]
      - [ellas ein, turnadas, vegnidas]
  examples:
    - rm: La pura ei ida en nuegl.
      meanings:
        en: The farmer has gone into the cowshed.
        de: Die Bäuerin ist in den Stall gegangen.
        it: La contadina è andata nella stalla.
        fr: La paysanne est allée à l'étable.
