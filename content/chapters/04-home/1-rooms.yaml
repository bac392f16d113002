id: rooms
subtitles:
  en: Around the house
  de: Rund ums Haus
  it: In giro per casa
  fr: Le tour de la maison
words:
  - id: habitaziun
    headword: habitaziun
    pos: noun
    gender: f
    plural: habitaziuns
    pronunciation: əbitəˈtsjun
    meanings: { en: [flat, apartment], de: [Wohnung], it: [appartamento], fr: [appartement] }
    sentence: Nossa habitaziun ha treis combras ed ina gronda cuschina.
    sentenceMeanings:
      en: Our flat has three bedrooms and a big kitchen.
      de: Unsere Wohnung hat drei Schlafzimmer und eine grosse Küche.
      it: Il nostro appartamento ha tre camere e una grande cucina.
      fr: Notre appartement a trois chambres et une grande cuisine.
    irregularNote:
      en: "The h is silent, yet the article is usually written in full: *la habitaziun*."
      de: "Das h ist stumm, doch der Artikel wird meist ausgeschrieben: *la habitaziun*."
      it: "La h è muta, ma di solito l'articolo si scrive per intero: *la habitaziun*."
      fr: "Le h est muet, mais l'article s'écrit d'ordinaire en entier : *la habitaziun*."
  - id: habitar
    headword: habitar
    pos: verb
    pronunciation: əbiˈtar
    auxiliary: haver
    forms:
      present: [habiteschel, habiteschas, habitescha, habitein, habiteis, habiteschan]
      imperfect: [habitavel, habitavas, habitava, habitavan, habitavas, habitavan]
      conditional: [habitass, habitasses, habitass, habitassen, habitasses, habitassen]
      subjunctive: [habiteschi, habiteschies, habiteschi, habiteien, habiteies, habiteschien]
      participle: [habitau, habitaus, habitada, habitai, habitadas]
      imperative: [habitescha, habitei]
      gerund: habitond
    meanings: { en: [to live, to reside], de: [wohnen], it: [abitare], fr: [habiter] }
    synonyms: [star]
    sentence: Nus habitein en ina casa veglia a Sumvitg.
    sentenceForm: habitein
    sentenceMeanings:
      en: We live in an old house in Sumvitg.
      de: Wir wohnen in einem alten Haus in Sumvitg.
      it: Abitiamo in una vecchia casa a Sumvitg.
      fr: Nous habitons dans une vieille maison à Sumvitg.
    irregularNote:
      en: "The present adds *-esch-* except with *nus* and *vus*: *jeu habiteschel*, but *nus habitein*."
      de: "Das Präsens schiebt *-esch-* ein, ausser bei *nus* und *vus*: *jeu habiteschel*, aber *nus habitein*."
      it: "Il presente inserisce *-esch-* tranne che con *nus* e *vus*: *jeu habiteschel*, ma *nus habitein*."
      fr: "Le présent insère *-esch-* sauf avec *nus* et *vus* : *jeu habiteschel*, mais *nus habitein*."
  - id: stiva
    headword: stiva
    pos: noun
    gender: f
    plural: stivas
    pronunciation: ˈʃtivə
    meanings: { en: [living room], de: [Stube, Wohnzimmer], it: [soggiorno, salotto], fr: [salon, séjour] }
    sentence: La sera ei tut la famiglia en stiva.
    sentenceMeanings:
      en: In the evening the whole family is in the living room.
      de: Am Abend ist die ganze Familie in der Stube.
      it: La sera tutta la famiglia è in soggiorno.
      fr: Le soir, toute la famille est au salon.
  - id: cuschina
    headword: cuschina
    pos: noun
    gender: f
    plural: cuschinas
    pronunciation: kuˈʒinə
    meanings: { en: [kitchen], de: [Küche], it: [cucina], fr: [cuisine] }
    sentence: Il bab ei en cuschina e fa caffè.
    sentenceMeanings:
      en: Dad is in the kitchen making coffee.
      de: Papa ist in der Küche und macht Kaffee.
      it: Il papà è in cucina e fa il caffè.
      fr: Papa est à la cuisine et fait du café.
  - id: combra
    headword: combra
    pos: noun
    gender: f
    plural: combras
    pronunciation: ˈkɔmbrə
    meanings: { en: [bedroom, room], de: [Schlafzimmer, Zimmer], it: [camera], fr: [chambre] }
    sentence: Mias duas feglias dorman ella medema combra.
    sentenceMeanings:
      en: My two daughters sleep in the same room.
      de: Meine beiden Töchter schlafen im gleichen Zimmer.
      it: Le mie due figlie dormono nella stessa camera.
      fr: Mes deux filles dorment dans la même chambre.
  - id: bogn
    headword: bogn
    pos: noun
    gender: m
    plural: bogns
    pronunciation: bɔɲ
    meanings: { en: [bathroom, bath], de: [Badezimmer, Bad], it: [bagno], fr: [salle de bains, bain] }
    sentence: Nies bogn ei pigns, mo el ha ina duscha.
    sentenceMeanings:
      en: Our bathroom is small, but it has a shower.
      de: Unser Badezimmer ist klein, aber es hat eine Dusche.
      it: Il nostro bagno è piccolo, ma ha una doccia.
      fr: Notre salle de bains est petite, mais elle a une douche.
    phrases:
      - rm: far bogn
        meanings:
          en: to bathe, to go swimming
          de: baden
          it: fare il bagno
          fr: se baigner
  - id: tualetta
    headword: tualetta
    pos: noun
    gender: f
    plural: tualettas
    pronunciation: twəˈlɛtə
    meanings: { en: [toilet], de: [Toilette, WC], it: [gabinetto, toilette], fr: [toilettes] }
    sentence: Perstgisei, nua ei la tualetta, per plascher?
    sentenceMeanings:
      en: Excuse me, where is the toilet, please?
      de: Entschuldigen Sie, wo ist bitte die Toilette?
      it: Scusi, dov'è la toilette, per favore?
      fr: Excusez-moi, où sont les toilettes, s'il vous plaît ?
    phrases:
      - rm: ir sin tualetta
        meanings:
          en: to go to the toilet
          de: auf die Toilette gehen
          it: andare al gabinetto
          fr: aller aux toilettes
  - id: tschaler
    headword: tschaler
    pos: noun
    gender: m
    plural: tschalers
    pronunciation: tʃəˈler
    meanings: { en: [cellar], de: [Keller], it: [cantina], fr: [cave] }
    sentence: Sut la casa ei in tschaler per il vin.
    sentenceMeanings:
      en: Under the house there is a cellar for the wine.
      de: Unter dem Haus ist ein Keller für den Wein.
      it: Sotto la casa c'è una cantina per il vino.
      fr: Sous la maison, il y a une cave pour le vin.
  - id: zuler
    headword: zuler
    pos: noun
    gender: m
    plural: zulers
    pronunciation: tsuˈler
    meanings: { en: [corridor, hall], de: [Gang, Hausflur], it: [corridoio], fr: [couloir] }
    sentence: Il bogn ei alla fin dil zuler.
    sentenceMeanings:
      en: The bathroom is at the end of the corridor.
      de: Das Badezimmer ist am Ende des Gangs.
      it: Il bagno è in fondo al corridoio.
      fr: La salle de bains est au bout du couloir.
  - id: scala
    headword: scala
    pos: noun
    gender: f
    plural: scalas
    pronunciation: ˈʃkalə
    meanings: { en: [stairs, ladder], de: [Treppe, Leiter], it: [scala], fr: [escalier, échelle] }
    sentence: La tatta va plaunsiu da scala si.
    sentenceMeanings:
      en: Grandmother goes slowly up the stairs.
      de: Die Grossmutter geht langsam die Treppe hinauf.
      it: La nonna sale lentamente la scala.
      fr: Grand-mère monte lentement l'escalier.
    phrases:
      - rm: da scala si
        meanings:
          en: up the stairs
          de: die Treppe hinauf
          it: su per le scale
          fr: en montant l'escalier
      - rm: da scala giu
        meanings:
          en: down the stairs
          de: die Treppe hinunter
          it: giù per le scale
          fr: en descendant l'escalier
  - id: tetg
    headword: tetg
    pos: noun
    gender: m
    plural: tetgs
    pronunciation: tetɕ
    meanings: { en: [roof], de: [Dach], it: [tetto], fr: [toit] }
    sentence: Jeu hai ina pintga combra sut il tetg.
    sentenceMeanings:
      en: I have a little room under the roof.
      de: Ich habe ein kleines Zimmer unter dem Dach.
      it: Ho una piccola camera sotto il tetto.
      fr: J'ai une petite chambre sous le toit.
  - id: esch
    headword: esch
    pos: noun
    gender: m
    plural: eschs
    pronunciation: eʃ
    meanings: { en: [door], de: [Tür], it: [porta], fr: [porte] }
    sentence: Tgi stat aschi tard avon igl esch?
    sentenceMeanings:
      en: Who is at the door so late?
      de: Wer steht so spät vor der Tür?
      it: Chi c'è davanti alla porta così tardi?
      fr: Qui est devant la porte si tard ?
  - id: finiastra
    headword: finiastra
    pos: noun
    gender: f
    plural: finiastras
    pronunciation: fiˈnjaʃtrə
    meanings: { en: [window], de: [Fenster], it: [finestra], fr: [fenêtre] }
    sentence: Da mia finiastra vesel jeu il Rein.
    sentenceMeanings:
      en: From my window I can see the Rhine.
      de: Von meinem Fenster aus sehe ich den Rhein.
      it: Dalla mia finestra vedo il Reno.
      fr: De ma fenêtre, je vois le Rhin.
    phrases:
      - rm: mirar da finiastra ora
        meanings:
          en: to look out of the window
          de: zum Fenster hinausschauen
          it: guardare fuori dalla finestra
          fr: regarder par la fenêtre
  - id: iert
    headword: iert
    pos: noun
    gender: m
    plural: orts
    pronunciation: iərt
    meanings: { en: [garden, vegetable garden], de: [Garten, Gemüsegarten], it: [giardino, orto], fr: [jardin, potager] }
    sentence: En nies iert davos casa crescha tut bein.
    sentenceMeanings:
      en: Everything grows well in our garden behind the house.
      de: In unserem Garten hinter dem Haus wächst alles gut.
      it: Nel nostro orto dietro casa cresce tutto bene.
      fr: Dans notre jardin derrière la maison, tout pousse bien.
    irregularNote:
      en: "The vowel changes in the plural: *igl iert*, *ils orts*."
      de: "In der Mehrzahl wechselt der Vokal: *igl iert*, *ils orts*."
      it: "Al plurale la vocale cambia: *igl iert*, *ils orts*."
      fr: "La voyelle change au pluriel : *igl iert*, *ils orts*."
  - id: alzada
    headword: alzada
    pos: noun
    gender: f
    plural: alzadas
    pronunciation: əlˈtsadə
    meanings: { en: [storey, floor], de: [Stockwerk, Stock], it: [piano], fr: [étage] }
    hint:
      en: a level of a building
      de: eine Ebene eines Gebäudes
      it: un livello di un edificio
      fr: un niveau d'un bâtiment
    synonyms: [plaun]
    sentence: Mes geniturs habiteschan ella tiarza alzada.
    sentenceMeanings:
      en: My parents live on the third floor.
      de: Meine Eltern wohnen im dritten Stock.
      it: I miei genitori abitano al terzo piano.
      fr: Mes parents habitent au troisième étage.
    evidence:
      gender: The corpus has ella davosa alzada, en la tschunavla alzada and ell'alzada.
  - id: si
    headword: si
    pos: adverb
    pronunciation: si
    meanings: { en: [up], de: [hinauf, herauf, oben], it: [su], fr: [en haut, vers le haut] }
    hint:
      en: the short word used with verbs and place names
      de: das kurze Wort bei Verben und Ortsnamen
      it: la parola breve usata con verbi e nomi di luogo
      fr: le mot court, avec un verbe ou un nom de lieu
    sentence: Neu si, nus essan ella secunda alzada!
    sentenceMeanings:
      en: Come up, we're on the second floor!
      de: Komm herauf, wir sind im zweiten Stock!
      it: Vieni su, siamo al secondo piano!
      fr: Monte, nous sommes au deuxième étage !
  - id: giu
    headword: giu
    pos: adverb
    pronunciation: dʑu
    meanings: { en: [down], de: [hinunter, herunter, unten], it: [giù], fr: [en bas, vers le bas] }
    hint:
      en: the short word used with verbs and place names
      de: das kurze Wort bei Verben und Ortsnamen
      it: la parola breve usata con verbi e nomi di luogo
      fr: le mot court, avec un verbe ou un nom de lieu
    sentence: Tgei fas ti sil tetg? Neu giu!
    sentenceMeanings:
      en: What are you doing on the roof? Come down!
      de: Was machst du auf dem Dach? Komm herunter!
      it: Che cosa fai sul tetto? Vieni giù!
      fr: Que fais-tu sur le toit ? Descends !
    phrases:
      - rm: si e giu
        meanings:
          en: up and down
          de: auf und ab
          it: su e giù
          fr: vers le haut et vers le bas
  - id: ora
    headword: ora
    pos: adverb
    pronunciation: ˈɔrə
    meanings: { en: [out, outside], de: [hinaus, heraus, draussen], it: [fuori], fr: [dehors] }
    sentence: Tgei bi di! Lein ir ora culs affons.
    sentenceMeanings:
      en: What a lovely day! Let's go out with the children.
      de: Was für ein schöner Tag! Gehen wir mit den Kindern hinaus.
      it: Che bella giornata! Andiamo fuori con i bambini.
      fr: Quelle belle journée ! Allons dehors avec les enfants.
note:
  kind: grammar
  titles:
    en: The present tense
    de: Das Präsens
    it: Il presente
    fr: Le présent
  body:
    en: |-
      For a regular verb, take *-ar*, *-er* or *-ir* off the infinitive and add the endings in the table. The *jeu* form ends in *-el*. Only with *nus* and *vus* is the ending stressed: *-ein* and *-eis* for most verbs, *-in* and *-is* for verbs in *-ir* and some in *-er*.

      One tense covers both “I look” and “I am looking”.
    de: "Streiche bei regelmässigen Verben *-ar*, *-er* oder *-ir* vom Infinitiv und hänge die Endungen aus der Tabelle an. Die Form für *jeu* endet auf *-el*. Nur bei *nus* und *vus* ist die Endung betont: *-ein* und *-eis* bei den meisten Verben, *-in* und *-is* bei Verben auf *-ir* und einigen auf *-er*."
    it: |-
      Con i verbi regolari, togli *-ar*, *-er* o *-ir* dall'infinito e aggiungi le desinenze della tabella. La forma di *jeu* finisce in *-el*. Solo con *nus* e *vus* l'accento cade sulla desinenza: *-ein* ed *-eis* per la maggior parte dei verbi, *-in* e *-is* per quelli in *-ir* e alcuni in *-er*.

      A differenza dell'italiano, il pronome soggetto di norma si esprime.
    fr: |-
      Pour un verbe régulier, retirez *-ar*, *-er* ou *-ir* de l'infinitif et ajoutez les terminaisons du tableau. La forme de *jeu* finit par *-el*. L'accent ne tombe sur la terminaison qu'avec *nus* et *vus* : *-ein* et *-eis* pour la plupart des verbes, *-in* et *-is* pour ceux en *-ir* et certains en *-er*.

      Contrairement au français, toutes les terminaisons se prononcent.
  table:
    header: ["", mirar, viver]
    rows:
      - [jeu, mirel, vivel]
      - [ti, miras, vivas]
      - ["el, ella", mira, viva]
      - [nus, mirein, vivin]
      - [vus, mireis, vivis]
      - ["els, ellas", miran, vivan]
  examples:
    - rm: Jeu mirel da finiastra ora.
      meanings:
        en: I am looking out of the window.
        de: Ich schaue zum Fenster hinaus.
        it: Guardo fuori dalla finestra.
        fr: Je regarde par la fenêtre.
    - rm: Nus vivin sut il medem tetg.
      meanings:
        en: We live under the same roof.
        de: Wir leben unter demselben Dach.
        it: Viviamo sotto lo stesso tetto.
        fr: Nous vivons sous le même toit.
