id: body
subtitles:
  en: The body
  de: Der Körper
  it: Il corpo
  fr: Le corps
words:
  - id: tgierp
    headword: tgierp
    pos: noun
    gender: m
    plural: corps
    pronunciation: tɕiərp
    meanings: { en: [body], de: [Körper], it: [corpo], fr: [corps] }
    sentence: Suenter la liunga tura fa tut il tgierp mal.
    sentenceMeanings:
      en: After the long hike my whole body hurts.
      de: Nach der langen Tour tut der ganze Körper weh.
      it: Dopo la lunga escursione fa male tutto il corpo.
      fr: Après la longue randonnée, tout le corps fait mal.
    irregularNote:
      en: "The plural has a different stem: *il tgierp*, *ils corps*."
      de: "Der Plural hat einen anderen Stamm: *il tgierp*, *ils corps*."
      it: "Il plurale ha un'altra radice: *il tgierp*, *ils corps*."
      fr: "Le pluriel a un autre radical : *il tgierp*, *ils corps*."
  - id: maun
    headword: maun
    pos: noun
    gender: m
    plural: mauns
    pronunciation: mawn
    meanings: { en: [hand], de: [Hand], it: [mano], fr: [main] }
    sentence: Dai a mi il maun, nus traversein la via.
    sentenceMeanings:
      en: Give me your hand, we're crossing the road.
      de: Gib mir die Hand, wir überqueren die Strasse.
      it: Dammi la mano, attraversiamo la strada.
      fr: Donne-moi la main, nous traversons la route.
    phrases:
      - rm: da secund maun
        meanings:
          en: second-hand
          de: aus zweiter Hand
          it: di seconda mano
          fr: d'occasion
  - id: bratsch
    headword: bratsch
    pos: noun
    gender: m
    plural: bratschs
    pronunciation: bratʃ
    forms:
      collective: bratscha
    meanings: { en: [arm], de: [Arm], it: [braccio], fr: [bras] }
    sentence: Curdin ha rut il bratsch e sa buca mulscher.
    sentenceMeanings:
      en: Curdin has broken his arm and can't do the milking.
      de: Curdin hat sich den Arm gebrochen und kann nicht melken.
      it: Curdin si è rotto il braccio e non può mungere.
      fr: Curdin s'est cassé le bras et ne peut pas traire.
    irregularNote:
      en: Both arms together are *la bratscha*, a feminine singular.
      de: Beide Arme zusammen heissen *la bratscha*, eine weibliche Einzahl.
      it: Le due braccia insieme sono *la bratscha*, un femminile singolare.
      fr: Les deux bras ensemble se disent *la bratscha*, un féminin singulier.
  - id: det
    headword: det
    pos: noun
    gender: m
    plural: dets
    pronunciation: dɛt
    forms:
      collective: detta
    meanings: { en: [finger], de: [Finger], it: [dito], fr: [doigt] }
    sentence: Igl ani ei memia pigns per miu det.
    sentenceMeanings:
      en: The ring is too small for my finger.
      de: Der Ring ist zu klein für meinen Finger.
      it: L'anello è troppo piccolo per il mio dito.
      fr: La bague est trop petite pour mon doigt.
    irregularNote:
      en: The fingers together are *la detta*, a feminine singular.
      de: Die Finger zusammen heissen *la detta*, eine weibliche Einzahl.
      it: Le dita nel loro insieme sono *la detta*, un femminile singolare.
      fr: L'ensemble des doigts se dit *la detta*, un féminin singulier.
  - id: comba
    headword: comba
    pos: noun
    gender: f
    plural: combas
    pronunciation: ˈkɔmbə
    meanings: { en: [leg], de: [Bein], it: [gamba, zampa], fr: [jambe, patte] }
    sentence: In falien ha otg combas, ina furmicla mo sis.
    sentenceForm: combas
    sentenceMeanings:
      en: A spider has eight legs, an ant only six.
      de: Eine Spinne hat acht Beine, eine Ameise nur sechs.
      it: Un ragno ha otto zampe, una formica solo sei.
      fr: Une araignée a huit pattes, une fourmi seulement six.
  - id: schanugl
    headword: schanugl
    pos: noun
    gender: m
    plural: schanugls
    pronunciation: ʒəˈnuʎ
    forms:
      collective: schanuglia
      variant: [schanuglias]
    meanings: { en: [knee], de: [Knie], it: [ginocchio], fr: [genou] }
    sentence: Avon casa tonscha la neiv tochen schanugl.
    sentenceMeanings:
      en: In front of the house the snow comes up to the knee.
      de: Vor dem Haus reicht der Schnee bis zum Knie.
      it: Davanti a casa la neve arriva al ginocchio.
      fr: Devant la maison, la neige arrive au genou.
    irregularNote:
      en: Both knees together are *la schanuglia*, a feminine singular. The plural *schanugls* is rare.
      de: Beide Knie zusammen heissen *la schanuglia*, eine weibliche Einzahl. Der Plural *schanugls* ist selten.
      it: Le due ginocchia insieme sono *la schanuglia*, un femminile singolare. Il plurale *schanugls* è raro.
      fr: Les deux genoux ensemble se disent *la schanuglia*, un féminin singulier. Le pluriel *schanugls* est rare.
    phrases:
      - rm: en schanuglias
        meanings:
          en: on one's knees
          de: auf den Knien
          it: in ginocchio
          fr: à genoux
    evidence:
      plural: The dictionary gives schanugls (news count 3) and schanuglias (139), but every corpus line with schanuglias refers to kneeling. For the two knees the corpus has la schanuglia (108).
  - id: pei
    headword: pei
    pos: noun
    gender: m
    plural: peis
    pronunciation: pɛj
    meanings: { en: [foot], de: [Fuss], it: [piede], fr: [pied] }
    sentence: Senza caltscheuls hai jeu adina peis freids.
    sentenceForm: peis
    sentenceMeanings:
      en: Without socks I always have cold feet.
      de: Ohne Socken habe ich immer kalte Füsse.
      it: Senza calze ho sempre i piedi freddi.
      fr: Sans chaussettes, j'ai toujours les pieds froids.
    phrases:
      - rm: a pei
        meanings:
          en: on foot
          de: zu Fuss
          it: a piedi
          fr: à pied
  - id: dies
    headword: dies
    pos: noun
    gender: m
    plural: dies
    pronunciation: diəs
    meanings: { en: [back], de: [Rücken], it: [schiena], fr: [dos] }
    hint:
      en: part of the body
      de: Körperteil
      it: parte del corpo
      fr: partie du corps
    sentence: Bab, jeu sun staunchels, portas ti mei si dies?
    sentenceMeanings:
      en: Dad, I'm tired, will you carry me on your back?
      de: Papa, ich bin müde, trägst du mich auf dem Rücken?
      it: Papà, sono stanco, mi porti sulla schiena?
      fr: Papa, je suis fatigué, tu me portes sur ton dos ?
    phrases:
      - rm: si dies
        meanings:
          en: on one's back
          de: auf dem Rücken
          it: sulla schiena
          fr: sur le dos
  - id: venter
    headword: venter
    pos: noun
    gender: m
    plural: venters
    pronunciation: ˈvɛntər
    meanings: { en: [belly, tummy], de: [Bauch], it: [pancia, ventre], fr: [ventre] }
    sentence: Dormas ti en dies ni en venter?
    sentenceMeanings:
      en: Do you sleep on your back or on your tummy?
      de: Schläfst du auf dem Rücken oder auf dem Bauch?
      it: Dormi sulla schiena o sulla pancia?
      fr: Tu dors sur le dos ou sur le ventre ?
  - id: schuiala
    headword: schuiala
    pos: noun
    gender: f
    plural: schuialas
    pronunciation: ʒuˈjalə
    meanings: { en: [shoulder, shoulders], de: [Schulter, Schultern], it: [spalla, spalle], fr: [épaule, épaules] }
    sentence: Il pur porta in sac truffels silla schuiala.
    sentenceMeanings:
      en: The farmer is carrying a sack of potatoes on his shoulder.
      de: Der Bauer trägt einen Sack Kartoffeln auf der Schulter.
      it: Il contadino porta un sacco di patate in spalla.
      fr: Le paysan porte un sac de pommes de terre sur l'épaule.
    phrases:
      - rm: trer la schuiala
        meanings:
          en: to shrug
          de: mit den Schultern zucken
          it: alzare le spalle
          fr: hausser les épaules
  - id: pez-chest
    headword: pèz
    pos: noun
    gender: m
    pronunciation: pɛts
    meanings: { en: [chest, breast], de: [Brust], it: [petto], fr: [poitrine] }
    sentence: Il pop dorma sil pèz da siu bab.
    sentenceMeanings:
      en: The baby is sleeping on his father's chest.
      de: Das Baby schläft auf der Brust seines Vaters.
      it: Il bebè dorme sul petto di suo padre.
      fr: Le bébé dort sur la poitrine de son père.
  - id: cor
    headword: cor
    pos: noun
    gender: m
    plural: cors
    pronunciation: kor
    meanings: { en: [heart], de: [Herz], it: [cuore], fr: [cœur] }
    sentence: Il cor lavura di e notg senza pausa.
    sentenceMeanings:
      en: The heart works day and night without a break.
      de: Das Herz arbeitet Tag und Nacht ohne Pause.
      it: Il cuore lavora giorno e notte senza pausa.
      fr: Le cœur travaille jour et nuit sans pause.
    phrases:
      - rm: da cor
        meanings:
          en: from the heart
          de: von Herzen
          it: di cuore
          fr: de tout cœur
  - id: saung
    headword: saung
    pos: noun
    gender: m
    pronunciation: sawŋk
    meanings: { en: [blood], de: [Blut], it: [sangue], fr: [sang] }
    sentence: Ti has saung vid il det, fa ei mal?
    sentenceMeanings:
      en: You've got blood on your finger, does it hurt?
      de: Du hast Blut am Finger, tut es weh?
      it: Hai del sangue sul dito, fa male?
      fr: Tu as du sang sur le doigt, ça fait mal ?
  - id: pial
    headword: pial
    pos: noun
    gender: f
    plural: pials
    pronunciation: pjal
    meanings: { en: [skin], de: [Haut], it: [pelle], fr: [peau] }
    sentence: Memia bia sulegl fa buca bein alla pial.
    sentenceMeanings:
      en: Too much sun isn't good for the skin.
      de: Zu viel Sonne tut der Haut nicht gut.
      it: Troppo sole non fa bene alla pelle.
      fr: Trop de soleil n'est pas bon pour la peau.
  - id: ies
    headword: ies
    pos: noun
    gender: m
    plural: oss
    pronunciation: iəs
    forms:
      collective: ossa
    meanings: { en: [bone], de: [Knochen], it: [osso], fr: [os] }
    sentence: Il mazler dat in ies a nies tgaun.
    sentenceMeanings:
      en: The butcher gives our dog a bone.
      de: Der Metzger gibt unserem Hund einen Knochen.
      it: Il macellaio dà un osso al nostro cane.
      fr: Le boucher donne un os à notre chien.
    irregularNote:
      en: The plural is *oss*, but the bones of a body are usually *l'ossa*, a feminine singular.
      de: Der Plural lautet *oss*; die Knochen eines Körpers heissen aber meist *l'ossa*, eine weibliche Einzahl.
      it: Il plurale è *oss*, ma le ossa di un corpo sono di solito *l'ossa*, un femminile singolare.
      fr: Le pluriel est *oss*, mais les os d'un corps se disent en général *l'ossa*, un féminin singulier.
    evidence:
      gender: One masculine article in the data, and a masculine adjective in the glossed phrase ies rodund.
  - id: magun
    headword: magun
    pos: noun
    gender: m
    plural: maguns
    pronunciation: məˈɡun
    meanings: { en: [stomach], de: [Magen], it: [stomaco], fr: [estomac] }
    sentence: Jeu beibel mai caffè cul magun vit.
    sentenceMeanings:
      en: I never drink coffee on an empty stomach.
      de: Ich trinke nie Kaffee auf leeren Magen.
      it: Non bevo mai caffè a stomaco vuoto.
      fr: Je ne bois jamais de café l'estomac vide.
  - id: tuccar
    headword: tuccar
    pos: verb
    pronunciation: tuˈkar
    auxiliary: haver
    forms:
      present: [tuchel, tuccas, tucca, tuchein, tucheis, tuccan]
      imperfect: [tuccavel, tuccavas, tuccava, tuccavan, tuccavas, tuccavan]
      conditional: [tuccass, tuccasses, tuccass, tuccassen, tuccasses, tuccassen]
      subjunctive: [tuchi, tuchies, tuchi, tucheien, tucheies, tuchien]
      participle: [tuccau, tuccaus, tuccada, tuccai, tuccadas]
      imperative: [tucca, tuchei]
      gerund: tuccond
    meanings: { en: [to touch, to hit, to ring], de: [berühren, treffen, läuten], it: [toccare, colpire, suonare], fr: [toucher, frapper, sonner] }
    sentence: Tucca buca la pegna, ella ei fetg caulda!
    sentenceForm: tucca
    sentenceMeanings:
      en: Don't touch the stove, it's very hot!
      de: Berühr den Ofen nicht, er ist sehr heiss!
      it: Non toccare la stufa, è molto calda!
      fr: Ne touche pas le poêle, il est très chaud !
  - id: muentar
    headword: muentar
    pos: verb
    pronunciation: mwənˈtar
    auxiliary: haver
    forms:
      present: [muentel, muentas, muenta, muentein, muenteis, muentan]
      imperfect: [muentavel, muentavas, muentava, muentavan, muentavas, muentavan]
      conditional: [muentass, muentasses, muentass, muentassen, muentasses, muentassen]
      subjunctive: [muenti, muenties, muenti, muenteien, muenteies, muentien]
      participle: [muentau, muentaus, muentada, muentai, muentadas]
      imperative: [muenta, muentei]
      gerund: muentond
    meanings: { en: [to move], de: [bewegen], it: [muovere], fr: [bouger, remuer] }
    sentence: Sas ti aunc muentar il pei?
    sentenceMeanings:
      en: Can you still move your foot?
      de: Kannst du den Fuss noch bewegen?
      it: Riesci ancora a muovere il piede?
      fr: Tu peux encore bouger le pied ?
note:
  kind: grammar
  titles:
    en: "To me, to you: *a mi*, *a ti*"
    de: "Mir und dir: *a mi*, *a ti*"
    it: "A me, a te: *a mi*, *a ti*"
    fr: "À moi, à toi : *a mi*, *a ti*"
  body:
    en: |-
      The person you give, show or say something to is introduced by *a*. English can drop “to”, as in “give me your hand”; Sursilvan keeps it.

      After *a*, use *mi* and *ti*, not *mei* and *tei*. The other pronouns stay as they are, and *a* becomes *ad* before a vowel.
    de: |-
      Wem du etwas gibst, zeigst oder sagst, drückst du mit *a* aus. Wo im Deutschen der Dativ steht, braucht das Sursilvan also zwei Wörter: «mir» heisst *a mi*.

      Nach *a* stehen *mi* und *ti*, nicht *mei* und *tei*. Die anderen Pronomen bleiben gleich, und vor einem Vokal wird *a* zu *ad*.
    it: |-
      La persona a cui dai, mostri o dici qualcosa è introdotta da *a*. Dove l'italiano usa «mi» o «gli», il sursilvano dice per esteso «a me», «a lui».

      Dopo *a* si usano *mi* e *ti*, non *mei* e *tei*. Gli altri pronomi non cambiano, e davanti a vocale *a* diventa *ad*.
    fr: |-
      La personne à qui vous donnez, montrez ou dites quelque chose est introduite par *a*. Là où le français emploie « me » ou « lui », le sursilvan dit « à moi », « à lui ».

      Après *a*, on emploie *mi* et *ti*, et non *mei* et *tei*. Les autres pronoms ne changent pas, et *a* devient *ad* devant une voyelle.
  table:
    header: [{ en: "Who?", de: "Wer?", it: "Chi?", fr: "Qui ?" }, { en: "To whom?", de: "Wem?", it: "A chi?", fr: "À qui ?" }]
    rows:
      - [jeu, a mi]
      - [ti, a ti]
      - ["el, ella", "ad el, ad ella"]
      - [nus, a nus]
      - [vus, a vus]
      - ["els, ellas", "ad els, ad ellas"]
  examples:
    - rm: Muossa a mi tes mauns!
      meanings:
        en: Show me your hands!
        de: Zeig mir deine Hände!
        it: Mostrami le mani!
        fr: Montre-moi tes mains !
    - rm: Jeu dun ad ella mes vons.
      meanings:
        en: I'm giving her my gloves.
        de: Ich gebe ihr meine Handschuhe.
        it: Le do i miei guanti.
        fr: Je lui donne mes gants.
