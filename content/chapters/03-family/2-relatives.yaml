id: relatives
subtitles:
  en: The photo album
  de: Das Fotoalbum
  it: L'album di foto
  fr: L'album photo
words:
  - id: aug
    headword: aug
    pos: noun
    gender: m
    plural: augs
    pronunciation: awk
    meanings: { en: [uncle], de: [Onkel], it: [zio], fr: [oncle] }
    sentence: Igl aug Toni ei il frar da mia mumma.
    sentenceMeanings:
      en: Uncle Toni is my mother's brother.
      de: Onkel Toni ist der Bruder meiner Mutter.
      it: Lo zio Toni è il fratello di mia madre.
      fr: L'oncle Toni est le frère de ma mère.
  - id: onda
    headword: onda
    pos: noun
    gender: f
    plural: ondas
    pronunciation: ˈɔndə
    meanings: { en: [aunt], de: [Tante], it: [zia], fr: [tante] }
    sentence: Oz vegn mia onda, la sora dil bab.
    sentenceMeanings:
      en: My aunt, Dad's sister, is coming today.
      de: Heute kommt meine Tante, Papas Schwester.
      it: Oggi viene mia zia, la sorella del papà.
      fr: Ma tante, la sœur de papa, vient aujourd'hui.
  - id: cusrin
    headword: cusrin
    pos: noun
    gender: m
    plural: cusrins
    pronunciation: kuʒˈrin
    forms:
      feminine: cusrina
      femininePlural: cusrinas
    meanings: { en: [cousin], de: [Cousin], it: [cugino], fr: [cousin] }
    sentence: "Curdin ei miu cusrin: nossas mummas ein soras."
    sentenceMeanings:
      en: "Curdin is my cousin: our mothers are sisters."
      de: "Curdin ist mein Cousin: Unsere Mütter sind Schwestern."
      it: "Curdin è mio cugino: le nostre madri sono sorelle."
      fr: "Curdin est mon cousin : nos mères sont sœurs."
  - id: biadi
    headword: biadi
    pos: noun
    gender: m
    plural: biadis
    pronunciation: ˈbjadi
    forms:
      feminine: biadia
      femininePlural: biadias
    meanings: { en: [grandson, grandchild], de: [Enkel, Enkelkind], it: [nipote, nipotino], fr: [petit-fils, petit-enfant] }
    hint:
      en: the child of a son or daughter
      de: das Kind des Sohnes oder der Tochter
      it: rispetto ai nonni
      fr: l'enfant d'un fils ou d'une fille
    sentence: La tatta ha adina temps per ses biadis.
    sentenceForm: biadis
    sentenceMeanings:
      en: Grandmother always has time for her grandchildren.
      de: Die Grossmutter hat immer Zeit für ihre Enkel.
      it: La nonna ha sempre tempo per i suoi nipoti.
      fr: Grand-mère a toujours du temps pour ses petits-enfants.
  - id: nevs
    headword: nevs
    pos: noun
    gender: m
    plural: nevs
    pronunciation: nefs
    meanings: { en: [nephew], de: [Neffe], it: [nipote], fr: [neveu] }
    hint:
      en: the son of a brother or sister
      de: der Sohn des Bruders oder der Schwester
      it: il figlio di un fratello o di una sorella
      fr: le fils d'un frère ou d'une sœur
    sentence: Miu nevs Linus ei il fegl da mia sora.
    sentenceMeanings:
      en: My nephew Linus is my sister's son.
      de: Mein Neffe Linus ist der Sohn meiner Schwester.
      it: Mio nipote Linus è il figlio di mia sorella.
      fr: Mon neveu Linus est le fils de ma sœur.
  - id: niaza
    headword: niaza
    pos: noun
    gender: f
    plural: niazas
    pronunciation: ˈnjatsə
    meanings: { en: [niece], de: [Nichte], it: [nipote], fr: [nièce] }
    hint:
      en: the daughter of a brother or sister
      de: die Tochter des Bruders oder der Schwester
      it: la figlia di un fratello o di una sorella
      fr: la fille d'un frère ou d'une sœur
    sentence: Mia niaza ha mo in aug, e quei sun jeu!
    sentenceMeanings:
      en: My niece has only one uncle, and that's me!
      de: Meine Nichte hat nur einen Onkel, und das bin ich!
      it: Mia nipote ha un solo zio, e quello sono io!
      fr: Ma nièce n'a qu'un oncle, et c'est moi !
  - id: parent
    headword: parent
    pos: noun
    gender: m
    plural: parents
    pronunciation: pəˈrɛnt
    forms:
      feminine: parenta
      femininePlural: parentas
    meanings: { en: [relative], de: [Verwandter], it: [parente], fr: [parent, membre de la famille] }
    sentence: "Nus havein parents a Cuera: duas ondas ed in aug."
    sentenceForm: parents
    sentenceMeanings:
      en: "We have relatives in Chur: two aunts and an uncle."
      de: "Wir haben Verwandte in Chur: zwei Tanten und einen Onkel."
      it: "Abbiamo dei parenti a Coira: due zie e uno zio."
      fr: "Nous avons des parents à Coire : deux tantes et un oncle."
  - id: padrin
    headword: padrin
    pos: noun
    gender: m
    plural: padrins
    pronunciation: pəˈdrin
    meanings: { en: [godfather], de: [Pate, Götti], it: [padrino], fr: [parrain] }
    sentence: Vul ti esser il padrin da nies fegl?
    sentenceMeanings:
      en: Will you be our son's godfather?
      de: Willst du der Pate unseres Sohnes sein?
      it: Vuoi essere il padrino di nostro figlio?
      fr: Veux-tu être le parrain de notre fils ?
  - id: madretscha
    headword: madretscha
    pos: noun
    gender: f
    plural: madretschas
    pronunciation: məˈdretʃə
    meanings: { en: [godmother], de: [Patin, Gotte], it: [madrina], fr: [marraine] }
    sentence: Reto ei il padrin ed jeu sun la madretscha.
    sentenceMeanings:
      en: Reto is the godfather and I am the godmother.
      de: Reto ist der Pate und ich bin die Patin.
      it: Reto è il padrino e io sono la madrina.
      fr: Reto est le parrain et je suis la marraine.
  - id: quinau
    headword: quinau
    pos: noun
    gender: m
    plural: quinai
    pronunciation: kwiˈnaw
    forms:
      feminine: quinada
      femininePlural: quinadas
    meanings: { en: [brother-in-law], de: [Schwager], it: [cognato], fr: [beau-frère] }
    sentence: Quei ei miu quinau, igl um da mia sora.
    sentenceMeanings:
      en: This is my brother-in-law, my sister's husband.
      de: Das ist mein Schwager, der Mann meiner Schwester.
      it: Questo è mio cognato, il marito di mia sorella.
      fr: C'est mon beau-frère, le mari de ma sœur.
    irregularNote:
      en: The plural is *quinai*. A sister-in-law is a *quinada*.
      de: Die Mehrzahl lautet *quinai*. Die Schwägerin heisst *quinada*.
      it: Il plurale è *quinai*. La cognata è la *quinada*.
      fr: Le pluriel est *quinai*. La belle-sœur se dit *quinada*.
    evidence:
      plural: Hunspell has only quinai; the news list has quinai 3 times and quinaus 5 times.
  - id: foto
    headword: foto
    pos: noun
    gender: f
    plural: fotos
    pronunciation: ˈfɔtɔ
    meanings: { en: [photo], de: [Foto], it: [foto], fr: [photo] }
    sentence: Sas ti far ina foto da nossa famiglia?
    sentenceMeanings:
      en: Can you take a photo of our family?
      de: Kannst du ein Foto von unserer Familie machen?
      it: Puoi fare una foto alla nostra famiglia?
      fr: Peux-tu prendre une photo de notre famille ?
    phrases:
      - rm: far ina foto
        meanings:
          en: to take a photo
          de: ein Foto machen
          it: fare una foto
          fr: prendre une photo
  - id: mirar
    headword: mirar
    pos: verb
    pronunciation: miˈrar
    auxiliary: haver
    forms:
      present: [mirel, miras, mira, mirein, mireis, miran]
      imperfect: [miravel, miravas, mirava, miravan, miravas, miravan]
      conditional: [mirass, mirasses, mirass, mirassen, mirasses, mirassen]
      subjunctive: [miri, miries, miri, mireien, mireies, mirien]
      participle: [mirau, miraus, mirada, mirai, miradas]
      imperative: [mira, mirei]
      gerund: mirond
    meanings: { en: [to look, to watch], de: [schauen, anschauen], it: [guardare], fr: [regarder] }
    sentence: Ils affons miran bugen las fotos dalla tatta.
    sentenceForm: miran
    sentenceMeanings:
      en: The children like looking at Grandmother's photos.
      de: Die Kinder schauen gern die Fotos der Grossmutter an.
      it: I bambini guardano volentieri le foto della nonna.
      fr: Les enfants aiment regarder les photos de grand-mère.
    evidence:
      forms: The news list has mira 1,855 times and no mirescha.
  - id: mussar
    headword: mussar
    pos: verb
    pronunciation: muˈsar
    auxiliary: haver
    forms:
      present: [muossel, muossas, muossa, mussein, musseis, muossan]
      imperfect: [mussavel, mussavas, mussava, mussavan, mussavas, mussavan]
      conditional: [mussass, mussasses, mussass, mussassen, mussasses, mussassen]
      subjunctive: [muossi, muossies, muossi, musseien, musseies, muossien]
      participle: [mussau, mussaus, mussada, mussai, mussadas]
      imperative: [muossa, mussei]
      gerund: mussond
    meanings: { en: [to show], de: [zeigen], it: [mostrare], fr: [montrer] }
    sentence: Damaun muossel jeu nies vitg a mia cusrina.
    sentenceForm: muossel
    sentenceMeanings:
      en: Tomorrow I'm showing my cousin our village.
      de: Morgen zeige ich meiner Cousine unser Dorf.
      it: Domani mostro il nostro paese a mia cugina.
      fr: Demain, je montre notre village à ma cousine.
    irregularNote:
      en: "The stem changes when stressed: *jeu muossel*, *el muossa*, but *nus mussein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu muossel*, *el muossa*, aber *nus mussein*."
      it: "La radice cambia quando è accentata: *jeu muossel*, *el muossa*, ma *nus mussein*."
      fr: "Le radical change sous l'accent : *jeu muossel*, *el muossa*, mais *nus mussein*."
  - id: quel
    headword: quel
    pos: pronoun
    pronunciation: kwel
    forms:
      feminine: quella
      masculinePlural: quels
      femininePlural: quellas
    meanings: { en: [that one, this one], de: [jener, dieser], it: [quello, questo], fr: [celui-là, celui-ci] }
    hint:
      en: stands alone, pointing someone or something out
      de: steht allein und zeigt auf jemanden oder etwas
      it: si usa da solo, per indicare qualcuno o qualcosa
      fr: s'emploie seul, pour montrer quelqu'un ou quelque chose
    sentence: Cheu ei tiu bab, mo tgi ei quel leu?
    sentenceMeanings:
      en: Here is your father, but who is that one there?
      de: Hier ist dein Vater, aber wer ist der dort?
      it: Qui c'è tuo padre, ma chi è quello lì?
      fr: Voici ton père, mais qui est celui-là ?
  - id: leu
    headword: leu
    pos: adverb
    pronunciation: lɛw
    meanings: { en: [there], de: [dort, dorthin], it: [lì, là], fr: [là, là-bas] }
    sentence: Jeu mon a Mustér, mes geniturs stattan leu.
    sentenceMeanings:
      en: I'm going to Disentis; my parents live there.
      de: Ich gehe nach Disentis, meine Eltern wohnen dort.
      it: Vado a Disentis, i miei genitori abitano lì.
      fr: Je vais à Disentis, mes parents habitent là-bas.
    phrases:
      - rm: cheu e leu
        meanings:
          en: here and there
          de: da und dort
          it: qua e là
          fr: çà et là
  - id: sper
    headword: sper
    pos: preposition
    pronunciation: ʃper
    forms:
      fused:
        spel: [sper, il]
        spels: [sper, ils]
    meanings: { en: [next to, near], de: [neben, bei], it: [accanto a, vicino a], fr: [à côté de, près de] }
    sentence: Nossa casa ei sper la casa dil tat.
    sentenceMeanings:
      en: Our house is next to Grandfather's house.
      de: Unser Haus steht neben dem Haus des Grossvaters.
      it: La nostra casa è accanto alla casa del nonno.
      fr: Notre maison est à côté de la maison de grand-père.
  - id: davos
    headword: davos
    pos: preposition
    pronunciation: dəˈvɔs
    forms:
      feminine: davosa
      femininePlural: davosas
    meanings: { en: [behind, last], de: [hinter, letzter], it: [dietro, ultimo], fr: [derrière, dernier] }
    sentence: Tgi stat davos la mumma sin quella foto?
    sentenceMeanings:
      en: Who is standing behind Mum in this photo?
      de: Wer steht auf diesem Foto hinter Mama?
      it: Chi sta dietro la mamma in questa foto?
      fr: Qui se tient derrière maman sur cette photo ?
    phrases:
      - rm: il davos di
        meanings:
          en: the last day
          de: der letzte Tag
          it: l'ultimo giorno
          fr: le dernier jour
  - id: enconuscher
    headword: enconuscher
    pos: verb
    pronunciation: əŋkɔˈnuʃər
    auxiliary: haver
    forms:
      present: [enconuschel, enconuschas, enconuscha, enconuschein, enconuscheis, enconuschan]
      imperfect: [enconuschevel, enconuschevas, enconuscheva, enconuschevan, enconuschevas, enconuschevan]
      conditional: [enconuschess, enconuschesses, enconuschess, enconuschessen, enconuschesses, enconuschessen]
      subjunctive: [enconuschi, enconuschies, enconuschi, enconuscheien, enconuscheies, enconuschien]
      participle: [enconuschiu, enconuschius, enconuschida, enconuschi, enconuschidas]
      imperative: [enconuscha, enconuschei]
      gerund: enconuschend
    meanings: { en: [to know, to recognise], de: [kennen, erkennen], it: [conoscere, riconoscere], fr: [connaître, reconnaître] }
    hint:
      en: a person or a place
      de: eine Person oder einen Ort
      it: una persona o un luogo
      fr: une personne ou un lieu
    sentence: Enconuschas ti gia mia dunna?
    sentenceForm: enconuschas
    sentenceMeanings:
      en: Do you know my wife already?
      de: Kennst du meine Frau schon?
      it: Conosci già mia moglie?
      fr: Connais-tu déjà ma femme ?
    phrases:
      - rm: emprender d'enconuscher
        meanings:
          en: to get to know
          de: kennenlernen
          it: fare la conoscenza di
          fr: faire la connaissance de
note:
  kind: culture
  titles:
    en: What a surname tells you
    de: Was Familiennamen verraten
    it: Che cosa dice un cognome
    fr: Ce que dit un nom de famille
  body:
    en: "Read the letterboxes in a Surselva village and you will find name after name beginning with *Ca-*: *Caduff*, *Cavegn*, *Carigiet*. The syllable is short for *casa* and was usually joined to an ancestor's name, giving “of the house of so-and-so”. Names in *De-*, such as *Derungs* and *Deplazes*, often say where a family lived. Because many neighbours share a surname, people like to ask who your parents are."
    de: "Auf den Briefkästen eines Dorfes in der Surselva beginnt Name um Name mit *Ca-*: *Caduff*, *Cavegn*, *Carigiet*. Die Silbe ist die Kurzform von *casa* und verband sich meist mit dem Namen eines Vorfahren: «aus dem Haus des Soundso». Namen mit *De-* wie *Derungs* und *Deplazes* sagen oft, wo eine Familie wohnte. Weil viele Nachbarn gleich heissen, fragt man gern nach den Eltern."
    it: "Sulle cassette delle lettere di un paese della Surselva molti cognomi cominciano con *Ca-*: *Caduff*, *Cavegn*, *Carigiet*. La sillaba è la forma breve di *casa* e di solito si univa al nome di un antenato: «della casa del tale». I cognomi in *De-*, come *Derungs* e *Deplazes*, indicano spesso dove abitava una famiglia. Poiché tanti vicini hanno lo stesso cognome, si chiede volentieri chi sono i genitori."
    fr: "Sur les boîtes aux lettres d'un village de la Surselva, bien des noms commencent par *Ca-* : *Caduff*, *Cavegn*, *Carigiet*. Cette syllabe abrège *casa* et s'ajoutait d'ordinaire au nom d'un ancêtre : « de la maison d'untel ». Les noms en *De-*, comme *Derungs* et *Deplazes*, indiquent souvent où vivait une famille. Comme beaucoup de voisins portent le même nom, on demande volontiers qui sont vos parents."
  examples:
    - rm: Tgi ein tes geniturs?
      meanings:
        en: Who are your parents?
        de: Wer sind deine Eltern?
        it: Chi sono i tuoi genitori?
        fr: Qui sont tes parents ?
    - rm: Jeu sun la feglia da Gion Caduff.
      meanings:
        en: I am Gion Caduff's daughter.
        de: Ich bin die Tochter von Gion Caduff.
        it: Sono la figlia di Gion Caduff.
        fr: Je suis la fille de Gion Caduff.
