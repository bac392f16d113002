id: furniture
subtitles:
  en: Furniture
  de: Die Möbel
  it: I mobili
  fr: Les meubles
words:
  - id: meisa
    headword: meisa
    pos: noun
    gender: f
    plural: meisas
    pronunciation: ˈmɛjzə
    meanings: { en: [table], de: [Tisch], it: [tavolo, tavola], fr: [table] }
    sentence: Vegni, il caffè ei gia sin meisa!
    sentenceMeanings:
      en: Come along, the coffee is already on the table!
      de: Kommt, der Kaffee steht schon auf dem Tisch!
      it: Venite, il caffè è già in tavola!
      fr: Venez, le café est déjà sur la table !
    phrases:
      - rm: a meisa
        meanings:
          en: at the table
          de: bei Tisch
          it: a tavola
          fr: à table
  - id: sutga
    headword: sutga
    pos: noun
    gender: f
    plural: sutgas
    pronunciation: ˈsutɕə
    meanings: { en: [chair], de: [Stuhl], it: [sedia], fr: [chaise] }
    sentence: Cheu ei ina sutga, sche ti vul seser.
    sentenceMeanings:
      en: Here is a chair if you want to sit down.
      de: Hier ist ein Stuhl, wenn du dich setzen willst.
      it: Ecco una sedia, se vuoi sederti.
      fr: Voici une chaise, si tu veux t'asseoir.
  - id: letg
    headword: letg
    pos: noun
    gender: m
    plural: letgs
    pronunciation: letɕ
    meanings: { en: [bed], de: [Bett], it: [letto], fr: [lit] }
    sentence: Jeu sun stauncla e mon a letg.
    sentenceMeanings:
      en: I'm tired and I'm going to bed.
      de: Ich bin müde und gehe ins Bett.
      it: Sono stanca e vado a letto.
      fr: Je suis fatiguée et je vais au lit.
    phrases:
      - rm: ir a letg
        meanings:
          en: to go to bed
          de: ins Bett gehen
          it: andare a letto
          fr: aller au lit
      - rm: far si letg
        meanings:
          en: to make the bed
          de: das Bett machen
          it: rifare il letto
          fr: faire le lit
  - id: scaffa
    headword: scaffa
    pos: noun
    gender: f
    plural: scaffas
    pronunciation: ˈʃkafə
    meanings: { en: [cupboard, wardrobe], de: [Schrank], it: [armadio], fr: [armoire, placard] }
    sentence: Il zucher ei en scaffa, davos il te.
    sentenceMeanings:
      en: The sugar is in the cupboard, behind the tea.
      de: Der Zucker ist im Schrank, hinter dem Tee.
      it: Lo zucchero è nell'armadio, dietro il tè.
      fr: Le sucre est dans le placard, derrière le thé.
  - id: baun
    headword: baun
    pos: noun
    gender: m
    plural: bauns
    pronunciation: bawn
    meanings: { en: [bench], de: [Sitzbank, Bank], it: [panca, panchina], fr: [banc] }
    sentence: Il tat sesa bugen sil baun avon casa.
    sentenceMeanings:
      en: Grandfather likes sitting on the bench in front of the house.
      de: Der Grossvater sitzt gern auf der Bank vor dem Haus.
      it: Il nonno siede volentieri sulla panca davanti a casa.
      fr: Grand-père aime s'asseoir sur le banc devant la maison.
  - id: pegna
    headword: pegna
    pos: noun
    gender: f
    plural: pegnas
    pronunciation: ˈpeɲə
    meanings: { en: [stove], de: [Ofen], it: [stufa], fr: [poêle] }
    hint:
      en: it heats a room
      de: heizt einen Raum
      it: riscalda una stanza
      fr: il chauffe une pièce
    sentence: La pegna veglia scaulda tut la stiva.
    sentenceMeanings:
      en: The old stove heats the whole living room.
      de: Der alte Ofen heizt die ganze Stube.
      it: La vecchia stufa riscalda tutto il soggiorno.
      fr: Le vieux poêle chauffe tout le salon.
  - id: cazzola
    headword: cazzola
    pos: noun
    gender: f
    plural: cazzolas
    pronunciation: kəˈtsɔlə
    meanings: { en: [lamp], de: [Lampe], it: [lampada], fr: [lampe] }
    sentence: Senza cazzola vesas ti nuot en tschaler.
    sentenceMeanings:
      en: Without a lamp you can't see anything in the cellar.
      de: Ohne Lampe siehst du im Keller nichts.
      it: Senza lampada non vedi niente in cantina.
      fr: Sans lampe, tu ne vois rien à la cave.
  - id: spieghel
    headword: spieghel
    pos: noun
    gender: m
    plural: spiaghels
    pronunciation: ˈʃpiəɡəl
    meanings: { en: [mirror], de: [Spiegel], it: [specchio], fr: [miroir] }
    sentence: Miu frar stat gia diesch minutas avon il spieghel.
    sentenceMeanings:
      en: My brother has been standing in front of the mirror for ten minutes.
      de: Mein Bruder steht schon zehn Minuten vor dem Spiegel.
      it: Mio fratello sta davanti allo specchio già da dieci minuti.
      fr: Mon frère est devant le miroir depuis déjà dix minutes.
    irregularNote:
      en: "The vowel changes in the plural: *il spieghel*, *ils spiaghels*."
      de: "In der Mehrzahl wechselt der Vokal: *il spieghel*, *ils spiaghels*."
      it: "Al plurale la vocale cambia: *il spieghel*, *ils spiaghels*."
      fr: "La voyelle change au pluriel : *il spieghel*, *ils spiaghels*."
  - id: maletg
    headword: maletg
    pos: noun
    gender: m
    plural: maletgs
    pronunciation: məˈletɕ
    meanings: { en: [picture, painting], de: [Bild, Gemälde], it: [immagine, quadro], fr: [image, tableau] }
    sentence: Il maletg en stiva muossa Mustér avon tschien onns.
    sentenceMeanings:
      en: The picture in the living room shows Disentis a hundred years ago.
      de: Das Bild in der Stube zeigt Disentis vor hundert Jahren.
      it: Il quadro in soggiorno mostra Disentis cent'anni fa.
      fr: Le tableau du salon montre Disentis il y a cent ans.
  - id: preit
    headword: preit
    pos: noun
    gender: f
    plural: preits
    pronunciation: prɛjt
    meanings: { en: [wall], de: [Wand], it: [parete], fr: [paroi, mur] }
    hint:
      en: of a room
      de: eines Zimmers
      it: di una stanza
      fr: d'une pièce
    sentence: Vid quella preit ein las fotos da nossas nozzas.
    sentenceMeanings:
      en: On this wall are the photos of our wedding.
      de: An dieser Wand sind die Fotos von unserer Hochzeit.
      it: Su questa parete ci sono le foto delle nostre nozze.
      fr: Sur ce mur, il y a les photos de notre mariage.
  - id: plantschiu
    headword: plantschiu
    pos: noun
    gender: m
    plural: plantschius
    pronunciation: plənˈtʃiw
    meanings: { en: [floor], de: [Fussboden], it: [pavimento], fr: [plancher, sol] }
    hint:
      en: what you walk on indoors
      de: worauf man im Haus geht
      it: ciò su cui si cammina in casa
      fr: ce sur quoi l'on marche à l'intérieur
    sentence: Ils affons vulan buca sutgas, els sesan sil plantschiu.
    sentenceMeanings:
      en: The children don't want chairs; they sit on the floor.
      de: Die Kinder wollen keine Stühle, sie sitzen auf dem Fussboden.
      it: I bambini non vogliono sedie, si siedono sul pavimento.
      fr: Les enfants ne veulent pas de chaises, ils s'assoient sur le plancher.
  - id: canape
    headword: canapé
    pos: noun
    gender: m
    plural: canapés
    pronunciation: kənəˈpe
    forms:
      variant: [canapè]
    meanings: { en: [sofa], de: [Sofa], it: [divano], fr: [canapé] }
    sentence: Il bab dorma puspei sil canapé en stiva.
    sentenceMeanings:
      en: Dad is asleep on the sofa in the living room again.
      de: Papa schläft wieder auf dem Sofa in der Stube.
      it: Il papà dorme di nuovo sul divano in soggiorno.
      fr: Papa dort de nouveau sur le canapé du salon.
    evidence:
      headword: Both canapé (news 14) and canapè (news 25) are dictionary headwords. The learner's dictionary has canapé.
  - id: metter
    headword: metter
    pos: verb
    pronunciation: ˈmɛtər
    auxiliary: haver
    forms:
      present: [mettel, mettas, metta, mettein, metteis, mettan]
      imperfect: [mettevel, mettevas, metteva, mettevan, mettevas, mettevan]
      conditional: [mettess, mettesses, mettess, mettessen, mettesses, mettessen]
      subjunctive: [metti, metties, metti, metteien, metteies, mettien]
      participle: [mess, mess, messa, mess, messas]
      imperative: [metta, mettei]
      gerund: mettend
    meanings: { en: [to put], de: [stellen, legen, setzen], it: [mettere], fr: [mettre, poser] }
    sentence: Nua mettein nus la scaffa nova?
    sentenceForm: mettein
    sentenceMeanings:
      en: Where shall we put the new cupboard?
      de: Wohin stellen wir den neuen Schrank?
      it: Dove mettiamo l'armadio nuovo?
      fr: Où mettons-nous la nouvelle armoire ?
    irregularNote:
      en: The present is regular, but the past participle is *mess*, feminine *messa*.
      de: Das Präsens ist regelmässig, aber das Partizip lautet *mess*, weiblich *messa*.
      it: Il presente è regolare, ma il participio passato è *mess*, femminile *messa*.
      fr: Le présent est régulier, mais le participe passé est *mess*, au féminin *messa*.
  - id: seser
    headword: seser
    pos: verb
    pronunciation: ˈsezər
    auxiliary: esser
    forms:
      present: [sesel, sesas, sesa, sesin, sesis, sesan]
      imperfect: [sesevel, sesevas, seseva, sesevan, sesevas, sesevan]
      conditional: [sesess, sesesses, sesess, sesessen, sesesses, sesessen]
      subjunctive: [sesi, sesies, sesi, sesîen, sesîes, sesien]
      participle: [sesiu, sesius, sesida, sesi, sesidas]
      imperative: [sesa, sesi]
      gerund: sesend
    meanings: { en: [to sit, to sit down], de: [sitzen, sich setzen], it: [sedere, sedersi], fr: [être assis, s'asseoir] }
    sentence: Vul ti seser sil baun ni sil canapé?
    sentenceMeanings:
      en: Do you want to sit on the bench or on the sofa?
      de: Willst du auf der Bank oder auf dem Sofa sitzen?
      it: Vuoi sederti sulla panca o sul divano?
      fr: Veux-tu t'asseoir sur le banc ou sur le canapé ?
    phrases:
      - rm: seser giu
        meanings:
          en: to sit down
          de: sich hinsetzen
          it: mettersi a sedere
          fr: s'asseoir
  - id: sut
    headword: sut
    pos: preposition
    pronunciation: zut
    meanings: { en: [under, below], de: [unter, unterhalb], it: [sotto], fr: [sous, au-dessous de] }
    sentence: Il regal per la mumma ei sut il letg.
    sentenceMeanings:
      en: The present for Mum is under the bed.
      de: Das Geschenk für Mama ist unter dem Bett.
      it: Il regalo per la mamma è sotto il letto.
      fr: Le cadeau pour maman est sous le lit.
  - id: sur
    headword: sur
    pos: preposition
    pronunciation: zur
    forms:
      fused:
        sul: [sur, il]
        suls: [sur, ils]
    meanings: { en: [over, above], de: [über, oberhalb], it: [sopra], fr: [au-dessus de] }
    hint:
      en: higher than something
      de: höher als etwas
      it: più in alto di qualcosa
      fr: plus haut que quelque chose
    sentence: Nus mettein il maletg sur il canapé.
    sentenceMeanings:
      en: We are putting the picture above the sofa.
      de: Wir hängen das Bild über das Sofa.
      it: Mettiamo il quadro sopra il divano.
      fr: Nous mettons le tableau au-dessus du canapé.
    phrases:
      - rm: sur notg
        meanings:
          en: overnight
          de: über Nacht
          it: per la notte
          fr: pour la nuit
  - id: vid
    headword: vid
    pos: preposition
    pronunciation: vit
    meanings: { en: [on, at], de: [an], it: [a, su], fr: [à, sur] }
    hint:
      en: attached to or touching the side of something
      de: seitlich befestigt oder in Berührung
      it: attaccato o a contatto di lato
      fr: fixé à quelque chose ou en contact avec son côté
    sentence: Nies num ei gia vid igl esch.
    sentenceMeanings:
      en: Our name is already on the door.
      de: Unser Name steht schon an der Tür.
      it: Il nostro nome è già sulla porta.
      fr: Notre nom est déjà sur la porte.
  - id: denter
    headword: denter
    pos: preposition
    pronunciation: ˈdɛntər
    meanings: { en: [between, among], de: [zwischen, unter], it: [tra, fra], fr: [entre, parmi] }
    sentence: Il letg stat denter la scaffa e la finiastra.
    sentenceMeanings:
      en: The bed is between the wardrobe and the window.
      de: Das Bett steht zwischen dem Schrank und dem Fenster.
      it: Il letto sta tra l'armadio e la finestra.
      fr: Le lit est entre l'armoire et la fenêtre.
    phrases:
      - rm: denter auter
        meanings:
          en: among other things
          de: unter anderem
          it: tra l'altro
          fr: entre autres
note:
  kind: culture
  titles:
    en: The warm heart of the house
    de: Das warme Herz des Hauses
    it: Il cuore caldo della casa
    fr: Le cœur chaud de la maison
  body:
    en: The traditional Surselva house is built of squared logs, browned by the sun, on a stone base. Its heart is the panelled *stiva*, once the only heated room. There stands the *pegna*, a massive stove, often of local soapstone and stoked from the kitchen or corridor. The stone stays warm for hours, so the *baun* beside it is the best seat in the house.
    de: Das traditionelle Haus der Surselva ist ein sonnengebräunter Strickbau auf einem Steinsockel. Sein Herz ist die getäferte *stiva*, früher der einzige geheizte Raum. Dort steht die *pegna*, ein mächtiger Ofen, oft aus einheimischem Speckstein, der von der Küche oder vom Gang aus eingefeuert wird. Der Stein bleibt stundenlang warm, darum ist der *baun* daneben der beste Platz im Haus.
    it: La casa tradizionale della Surselva è fatta di travi squadrate, scurite dal sole, su uno zoccolo di pietra. Il suo cuore è la *stiva* rivestita di legno, un tempo l'unico locale riscaldato. Lì si trova la *pegna*, una stufa massiccia, spesso di pietra ollare locale, alimentata dalla cucina o dal corridoio. La pietra resta calda per ore, e il *baun* lì accanto è il posto migliore della casa.
    fr: "La maison traditionnelle de la Surselva est faite de madriers brunis par le soleil, sur un socle de pierre. Son cœur est la *stiva* lambrissée, autrefois la seule pièce chauffée. On y trouve la *pegna*, un poêle massif, souvent en pierre ollaire locale, alimenté depuis la cuisine ou le couloir. La pierre reste chaude des heures durant : le *baun* voisin est la meilleure place de la maison."
  examples:
    - rm: La tatta sesa en stiva sper la pegna.
      meanings:
        en: Grandmother is sitting by the stove in the living room.
        de: Die Grossmutter sitzt in der Stube neben dem Ofen.
        it: La nonna siede in soggiorno accanto alla stufa.
        fr: Grand-mère est assise au salon, près du poêle.
