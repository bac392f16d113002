id: face
subtitles:
  en: The face
  de: Das Gesicht
  it: Il viso
  fr: Le visage
words:
  - id: fatscha
    headword: fatscha
    pos: noun
    gender: f
    plural: fatschas
    pronunciation: ˈfatʃə
    meanings: { en: [face], de: [Gesicht], it: [faccia, viso], fr: [visage] }
    sentence: Lava la fatscha, ti has tschugalata dapertut!
    sentenceMeanings:
      en: Wash your face, you've got chocolate everywhere!
      de: Wasch dir das Gesicht, du hast überall Schokolade!
      it: Lavati la faccia, hai cioccolato dappertutto!
      fr: Lave-toi le visage, tu as du chocolat partout !
  - id: egl
    headword: egl
    pos: noun
    gender: m
    plural: egls
    pronunciation: eʎ
    meanings: { en: [eye], de: [Auge], it: [occhio], fr: [œil] }
    sentence: Il pop ha ils egls blaus da sia mumma.
    sentenceForm: egls
    sentenceMeanings:
      en: The baby has his mother's blue eyes.
      de: Das Baby hat die blauen Augen seiner Mutter.
      it: Il bebè ha gli occhi azzurri di sua madre.
      fr: Le bébé a les yeux bleus de sa mère.
  - id: ureglia
    headword: ureglia
    pos: noun
    gender: f
    plural: ureglias
    pronunciation: uˈreʎə
    meanings: { en: [ear], de: [Ohr], it: [orecchio], fr: [oreille] }
    sentence: La lieur ha ureglias liungas ed auda tut.
    sentenceForm: ureglias
    sentenceMeanings:
      en: The hare has long ears and hears everything.
      de: Der Hase hat lange Ohren und hört alles.
      it: La lepre ha le orecchie lunghe e sente tutto.
      fr: Le lièvre a de longues oreilles et entend tout.
  - id: nas
    headword: nas
    pos: noun
    gender: m
    plural: nas
    pronunciation: nas
    meanings: { en: [nose], de: [Nase], it: [naso], fr: [nez] }
    sentence: Tes egliers? Ti has els sil nas!
    sentenceMeanings:
      en: Your glasses? You've got them on your nose!
      de: Deine Brille? Du hast sie auf der Nase!
      it: I tuoi occhiali? Li hai sul naso!
      fr: Tes lunettes ? Tu les as sur le nez !
  - id: bucca
    headword: bucca
    pos: noun
    gender: f
    plural: buccas
    pronunciation: ˈbukə
    meanings: { en: [mouth], de: [Mund, Maul], it: [bocca], fr: [bouche, gueule] }
    sentence: Ins tschontscha buca culla bucca pleina!
    sentenceMeanings:
      en: You don't talk with your mouth full!
      de: Man spricht nicht mit vollem Mund!
      it: Non si parla con la bocca piena!
      fr: On ne parle pas la bouche pleine !
  - id: dent
    headword: dent
    pos: noun
    gender: m
    plural: dents
    pronunciation: dɛnt
    meanings: { en: [tooth], de: [Zahn], it: [dente], fr: [dent] }
    sentence: Mira, il pop ha survegniu siu emprem dent!
    sentenceMeanings:
      en: Look, the baby has got his first tooth!
      de: Schau, das Baby hat seinen ersten Zahn bekommen!
      it: Guarda, il bebè ha messo il primo dente!
      fr: Regarde, le bébé a eu sa première dent !
  - id: lieunga
    headword: lieunga
    pos: noun
    gender: f
    plural: lieungas
    pronunciation: ˈljɛwŋɡə
    meanings: { en: [tongue], de: [Zunge], it: [lingua], fr: [langue] }
    hint:
      en: in the mouth, not a language
      de: im Mund
      it: in bocca, non un idioma
      fr: dans la bouche, pas un idiome
    sentence: Mumma, Linus tegn puspei ora la lieunga!
    sentenceMeanings:
      en: Mum, Linus is sticking his tongue out again!
      de: Mama, Linus streckt wieder die Zunge heraus!
      it: Mamma, Linus tira di nuovo fuori la lingua!
      fr: Maman, Linus tire encore la langue !
  - id: cavegl
    headword: cavegl
    pos: noun
    gender: m
    plural: cavels
    pronunciation: kəˈveʎ
    meanings: { en: [hair], de: [Haar], it: [capello], fr: [cheveu] }
    sentence: Mia tatta ha cavels liungs ed alvs.
    sentenceForm: cavels
    sentenceMeanings:
      en: My grandmother has long white hair.
      de: Meine Grossmutter hat lange weisse Haare.
      it: Mia nonna ha i capelli lunghi e bianchi.
      fr: Ma grand-mère a de longs cheveux blancs.
    irregularNote:
      en: "*In cavegl* is a single hair. The hair on your head is the plural, *ils cavels*."
      de: "*In cavegl* ist ein einzelnes Haar. Der Plural lautet *ils cavels*."
      it: "*In cavegl* è un singolo capello. Il plurale è *ils cavels*."
      fr: "*In cavegl* est un seul cheveu. Le pluriel est *ils cavels*."
  - id: frunt
    headword: frunt
    pos: noun
    gender: m
    plural: frunts
    pronunciation: frunt
    meanings: { en: [forehead], de: [Stirn], it: [fronte], fr: [front] }
    sentence: La mumma metta il maun sil frunt digl affon.
    sentenceMeanings:
      en: The mother puts her hand on the child's forehead.
      de: Die Mutter legt dem Kind die Hand auf die Stirn.
      it: La madre mette la mano sulla fronte del bambino.
      fr: La mère pose la main sur le front de l'enfant.
  - id: culiez
    headword: culiez
    pos: noun
    gender: m
    plural: culiazs
    pronunciation: kuˈliəts
    meanings: { en: [neck], de: [Hals], it: [collo], fr: [cou] }
    sentence: Mintga vacca porta ina bransina entuorn culiez.
    sentenceMeanings:
      en: Every cow wears a bell round its neck.
      de: Jede Kuh trägt eine Glocke um den Hals.
      it: Ogni mucca porta un campanaccio al collo.
      fr: Chaque vache porte une cloche autour du cou.
    irregularNote:
      en: "The vowel changes in the plural: *il culiez*, *ils culiazs*."
      de: "Im Plural ändert sich der Vokal: *il culiez*, *ils culiazs*."
      it: "Al plurale cambia la vocale: *il culiez*, *ils culiazs*."
      fr: "La voyelle change au pluriel : *il culiez*, *ils culiazs*."
    phrases:
      - rm: entuorn culiez
        meanings:
          en: round the neck
          de: um den Hals
          it: al collo
          fr: autour du cou
  - id: gula
    headword: gula
    pos: noun
    gender: f
    plural: gulas
    pronunciation: ˈɡulə
    meanings: { en: [throat], de: [Kehle], it: [gola], fr: [gorge] }
    sentence: Mia gula ei schetga, jeu drovel in migiel aua.
    sentenceMeanings:
      en: My throat is dry, I need a glass of water.
      de: Meine Kehle ist trocken, ich brauche ein Glas Wasser.
      it: Ho la gola secca, mi serve un bicchiere d'acqua.
      fr: J'ai la gorge sèche, il me faut un verre d'eau.
  - id: barba
    headword: barba
    pos: noun
    gender: f
    plural: barbas
    pronunciation: ˈbarbə
    meanings: { en: [beard], de: [Bart], it: [barba], fr: [barbe] }
    sentence: Senza barba hai jeu buc enconuschiu tei!
    sentenceMeanings:
      en: I didn't recognise you without a beard!
      de: Ohne Bart habe ich dich nicht erkannt!
      it: Senza barba non ti ho riconosciuto!
      fr: Sans barbe, je ne t'ai pas reconnu !
    phrases:
      - rm: far la barba
        meanings:
          en: to shave
          de: sich rasieren
          it: farsi la barba
          fr: se raser
  - id: egliada
    headword: egliada
    pos: noun
    gender: f
    plural: egliadas
    pronunciation: əˈʎadə
    meanings: { en: [look, glance], de: [Blick], it: [occhiata, sguardo], fr: [coup d'œil, regard] }
    sentence: Dai spert in'egliada sin quella foto!
    sentenceMeanings:
      en: Have a quick look at this photo!
      de: Wirf schnell einen Blick auf dieses Foto!
      it: Da' un'occhiata veloce a questa foto!
      fr: Jette vite un coup d'œil à cette photo !
    phrases:
      - rm: dar in'egliada
        meanings:
          en: to have a look
          de: einen Blick werfen
          it: dare un'occhiata
          fr: jeter un coup d'œil
  - id: surrir
    headword: surrir
    pos: verb
    pronunciation: suˈrir
    auxiliary: haver
    forms:
      present: [surriel, surrias, surri, surriein, surrieis, surrian]
      imperfect: [surrievel, surrievas, surrieva, surrievan, surrievas, surrievan]
      conditional: [surriess, surriesses, surriess, surriessen, surriesses, surriessen]
      subjunctive: [surrigi, surrigies, surrigi, surrieien, surrieies, surrigien]
      participle: [surris, null, null, null, null]
      imperative: [surri, surriei]
      gerund: surriend
    meanings: { en: [to smile], de: [lächeln], it: [sorridere], fr: [sourire] }
    sentence: Il pop vesa mei e surri.
    sentenceForm: surri
    sentenceMeanings:
      en: The baby sees me and smiles.
      de: Das Baby sieht mich und lächelt.
      it: Il bebè mi vede e sorride.
      fr: Le bébé me voit et sourit.
    irregularNote:
      en: "Irregular: *jeu surriel*, *ti surrias*, *el surri*. The participle is *surris*."
      de: "Unregelmässig: *jeu surriel*, *ti surrias*, *el surri*. Das Partizip lautet *surris*."
      it: "Irregolare: *jeu surriel*, *ti surrias*, *el surri*. Il participio è *surris*."
      fr: "Irrégulier : *jeu surriel*, *ti surrias*, *el surri*. Le participe est *surris*."
    evidence:
      forms: "Hunspell lists surrias, surrigi, surrigies and surrigien, which match rias, rigi, rigies and rigien of rir."
  - id: flad
    headword: flad
    pos: noun
    gender: m
    pronunciation: flat
    meanings: { en: [breath], de: [Atem], it: [fiato, respiro], fr: [souffle, haleine] }
    sentence: Sisum il péz essan nus tuts senza flad.
    sentenceMeanings:
      en: At the top of the peak we are all out of breath.
      de: Zuoberst auf dem Gipfel sind wir alle ausser Atem.
      it: In cima alla vetta siamo tutti senza fiato.
      fr: Tout en haut du pic, nous sommes tous à bout de souffle.
    phrases:
      - rm: trer flad
        meanings:
          en: to breathe
          de: atmen
          it: respirare
          fr: respirer
  - id: ferdar
    headword: ferdar
    pos: verb
    pronunciation: fərˈdar
    auxiliary: haver
    forms:
      present: [fredel, fredas, freda, ferdein, ferdeis, fredan]
      imperfect: [ferdavel, ferdavas, ferdava, ferdavan, ferdavas, ferdavan]
      conditional: [ferdass, ferdasses, ferdass, ferdassen, ferdasses, ferdassen]
      subjunctive: [fredi, fredies, fredi, ferdeien, ferdeies, fredien]
      participle: [ferdau, ferdaus, ferdada, ferdai, ferdadas]
      imperative: [freda, ferdei]
      gerund: ferdond
    meanings: { en: [to smell], de: [riechen], it: [odorare, profumare], fr: [sentir, avoir une odeur] }
    hint:
      en: to do with the nose
      de: hat mit der Nase zu tun
      it: riguarda il naso
      fr: concerne le nez
    sentence: En cuschina freda ei da paun frestg.
    sentenceForm: freda
    sentenceMeanings:
      en: It smells of fresh bread in the kitchen.
      de: In der Küche riecht es nach frischem Brot.
      it: La cucina profuma di pane fresco.
      fr: Dans la cuisine, ça sent le pain frais.
    irregularNote:
      en: "The stem changes when stressed: *jeu fredel*, *ei freda*, but *nus ferdein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu fredel*, *ei freda*, aber *nus ferdein*."
      it: "La radice cambia quando è accentata: *jeu fredel*, *ei freda*, ma *nus ferdein*."
      fr: "Le radical change sous l'accent : *jeu fredel*, *ei freda*, mais *nus ferdein*."
  - id: tschiec
    headword: tschiec
    pos: adjective
    pronunciation: tʃiək
    forms:
      feminine: tschocca
      masculinePlural: tschocs
      femininePlural: tschoccas
      predicative: tschocs
    meanings: { en: [blind], de: [blind], it: [cieco], fr: [aveugle] }
    sentence: Nies tgaun ei tschocs, el vesa nuot pli.
    sentenceForm: tschocs
    sentenceMeanings:
      en: Our dog is blind, he can't see anything any more.
      de: Unser Hund ist blind, er sieht nichts mehr.
      it: Il nostro cane è cieco, non vede più niente.
      fr: Notre chien est aveugle, il ne voit plus rien.
    irregularNote:
      en: "The vowel changes in all the other forms: *el ei tschocs*, *ella ei tschocca*."
      de: "In allen anderen Formen ändert sich der Vokal: *el ei tschocs*, *ella ei tschocca*."
      it: "In tutte le altre forme cambia la vocale: *el ei tschocs*, *ella ei tschocca*."
      fr: "La voyelle change à toutes les autres formes : *el ei tschocs*, *ella ei tschocca*."
    evidence:
      forms: The dictionary extract gives the predicative tschiecs, which never occurs; tschocs occurs 118 times in the frequency list.
  - id: baditschun
    headword: baditschun
    pos: noun
    gender: m
    plural: baditschuns
    pronunciation: bədiˈtʃun
    meanings: { en: [chin], de: [Kinn], it: [mento], fr: [menton] }
    sentence: Nina tila la cozza tochen sut il baditschun.
    sentenceMeanings:
      en: Nina pulls the blanket up under her chin.
      de: Nina zieht die Decke bis unters Kinn.
      it: Nina si tira la coperta fin sotto il mento.
      fr: Nina remonte la couverture jusque sous le menton.
note:
  kind: grammar
  titles:
    en: "Me and you: *mei* and *tei*"
    de: "Mich und dich: *mei* und *tei*"
    it: "Me e te: *mei* e *tei*"
    fr: "Moi et toi : *mei* et *tei*"
  body:
    en: |-
      Only two pronouns change when they are the object of a verb: *jeu* becomes *mei* and *ti* becomes *tei*. All the others keep the form you already know, so *el* is both “he” and “him”.

      As in English, the object pronoun follows the verb. In the perfect it follows the participle.
    de: |-
      Nur zwei Pronomen ändern sich, wenn sie Objekt eines Verbs sind: Aus *jeu* wird *mei*, aus *ti* wird *tei*. Alle anderen behalten die Form, die du schon kennst: *el* heisst also «er» und «ihn».

      Das Objektpronomen steht nach dem Verb. Anders als im Deutschen folgt es im Perfekt auf das Partizip.
    it: |-
      Solo due pronomi cambiano quando sono complemento oggetto: *jeu* diventa *mei* e *ti* diventa *tei*. Tutti gli altri mantengono la forma che già conosci: *el* vale quindi «lui» e «lo».

      Il pronome non precede il verbo come in «ti vedo», ma lo segue come in «vedo te». Al passato prossimo segue il participio.
    fr: |-
      Seuls deux pronoms changent quand ils sont compléments d'objet : *jeu* devient *mei* et *ti* devient *tei*. Tous les autres gardent la forme que vous connaissez : *el* signifie donc « il » et « le ».

      Contrairement au français, le pronom complément suit le verbe. Au passé composé, il suit le participe.
  table:
    header: [{ en: Subject, de: Subjekt, it: Soggetto, fr: Sujet }, { en: Object, de: Objekt, it: Oggetto, fr: Objet }]
    rows:
      - [jeu, mei]
      - [ti, tei]
      - ["el, ella", "el, ella"]
      - [nus, nus]
      - [vus, vus]
      - ["els, ellas", "els, ellas"]
  examples:
    - rm: Audas ti mei?
      meanings:
        en: Can you hear me?
        de: Hörst du mich?
        it: Mi senti?
        fr: Tu m'entends ?
    - rm: Jeu hai viu tei a Glion.
      meanings:
        en: I saw you in Ilanz.
        de: Ich habe dich in Ilanz gesehen.
        it: Ti ho visto a Ilanz.
        fr: Je t'ai vu à Ilanz.
