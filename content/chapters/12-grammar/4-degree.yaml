id: degree
subtitles:
  en: More or less
  de: Mehr oder weniger
  it: Più o meno
  fr: Plus ou moins
words:
  - id: bunamein
    headword: bunamein
    pos: adverb
    pronunciation: ˈbunəmɛjn
    meanings: { en: [almost, nearly], de: [fast, beinahe], it: [quasi], fr: [presque] }
    sentence: La butteglia ei bunamein vita, nus stuein cumprar ieli.
    sentenceMeanings:
      en: The bottle is almost empty, we have to buy oil.
      de: Die Flasche ist fast leer, wir müssen Öl kaufen.
      it: La bottiglia è quasi vuota, dobbiamo comprare l'olio.
      fr: La bouteille est presque vide, nous devons acheter de l'huile.
  - id: cunzun
    headword: cunzun
    pos: adverb
    pronunciation: kunˈtsun
    meanings: { en: [especially], de: [besonders], it: [specialmente, soprattutto], fr: [particulièrement, surtout] }
    synonyms: [oravontut]
    sentence: Jeu hai bugen fretgs, cunzun tschereschas.
    sentenceMeanings:
      en: I like fruit, especially cherries.
      de: Ich mag Früchte, besonders Kirschen.
      it: Mi piace la frutta, specialmente le ciliegie.
      fr: J'aime les fruits, particulièrement les cerises.
  - id: schizun
    headword: schizun
    pos: adverb
    pronunciation: ʃiˈtsun
    meanings: { en: [even], de: [sogar], it: [perfino, addirittura], fr: [même] }
    hint:
      en: adds something surprising
      de: fügt etwas Überraschendes hinzu
      it: aggiunge qualcosa di sorprendente
      fr: ajoute quelque chose de surprenant
    sentence: Tuts ein vegni, schizun miu aug da Genevra.
    sentenceMeanings:
      en: Everyone came, even my uncle from Geneva.
      de: Alle sind gekommen, sogar mein Onkel aus Genf.
      it: Sono venuti tutti, perfino mio zio di Ginevra.
      fr: Tout le monde est venu, même mon oncle de Genève.
  - id: silmeins
    headword: silmeins
    pos: adverb
    pronunciation: silˈmɛjns
    meanings: { en: [at least], de: [wenigstens, mindestens], it: [almeno], fr: [au moins] }
    sentence: Sche ti maglias nuot, beiba silmeins in te!
    sentenceMeanings:
      en: If you're not eating anything, at least drink some tea!
      de: Wenn du nichts isst, trink wenigstens einen Tee!
      it: Se non mangi niente, bevi almeno un tè!
      fr: Si tu ne manges rien, bois au moins un thé !
  - id: gnanc
    headword: gnanc
    pos: adverb
    pronunciation: ɲaŋk
    meanings: { en: [not even], de: [nicht einmal], it: [nemmeno, neanche], fr: [même pas] }
    sentence: Toni ei ius ed ha gnanc detg adia.
    sentenceMeanings:
      en: Toni left and didn't even say goodbye.
      de: Toni ist gegangen und hat nicht einmal Adieu gesagt.
      it: Toni se n'è andato e non ha nemmeno salutato.
      fr: Toni est parti et n'a même pas dit au revoir.
  - id: insumma
    headword: insumma
    pos: adverb
    pronunciation: inˈsumə
    meanings: { en: [at all, in short], de: [überhaupt, kurzum], it: [affatto, insomma], fr: [du tout, bref] }
    sentence: Gia a letg? Jeu sun insumma buca staunchels!
    sentenceMeanings:
      en: Bed already? I'm not tired at all!
      de: Schon ins Bett? Ich bin überhaupt nicht müde!
      it: Già a letto? Non sono affatto stanco!
      fr: Déjà au lit ? Je ne suis pas du tout fatigué !
    phrases:
      - rm: insumma buc
        meanings:
          en: not at all
          de: überhaupt nicht
          it: per niente
          fr: pas du tout
  - id: atgnamein
    headword: atgnamein
    pos: adverb
    pronunciation: ˈatɕnəmɛjn
    meanings: { en: [actually], de: [eigentlich], it: [in realtà, veramente], fr: [en fait, au fond] }
    sentence: Atgnamein hai jeu buca fom, mo jeu magliel tuttina.
    sentenceMeanings:
      en: I'm not actually hungry, but I'm eating all the same.
      de: Eigentlich habe ich keinen Hunger, aber ich esse trotzdem.
      it: In realtà non ho fame, ma mangio lo stesso.
      fr: En fait, je n'ai pas faim, mais je mange quand même.
  - id: ualti
    headword: ualti
    pos: adverb
    pronunciation: ˈwalti
    meanings: { en: [fairly, rather], de: [ziemlich], it: [piuttosto, abbastanza], fr: [assez, plutôt] }
    hint:
      en: to quite a degree; not a preference
      de: in recht hohem Mass
      it: in buona misura; non una preferenza
      fr: à un degré élevé ; ni suffisance ni préférence
    sentence: Pren ina giacca, oz eis ei ualti freid.
    sentenceMeanings:
      en: Take a jacket, it's fairly cold today.
      de: Nimm eine Jacke, heute ist es ziemlich kalt.
      it: Prendi una giacca, oggi fa piuttosto freddo.
      fr: Prends une veste, il fait assez froid aujourd'hui.
  - id: diltut
    headword: diltut
    pos: adverb
    pronunciation: dilˈtut
    meanings: { en: [completely], de: [ganz, vollständig], it: [del tutto, completamente], fr: [tout à fait, complètement] }
    sentence: Ils calzers ein aunc buca diltut schetgs.
    sentenceMeanings:
      en: The shoes aren't completely dry yet.
      de: Die Schuhe sind noch nicht ganz trocken.
      it: Le scarpe non sono ancora del tutto asciutte.
      fr: Les chaussures ne sont pas encore tout à fait sèches.
  - id: circa
    headword: circa
    pos: adverb
    pronunciation: ˈtsirkə
    meanings: { en: [approximately, about], de: [ungefähr, etwa], it: [circa], fr: [environ] }
    synonyms: [rodund]
    sentence: Il viadi a Cuera cuoza circa in'ura.
    sentenceMeanings:
      en: The journey to Chur takes about an hour.
      de: Die Reise nach Chur dauert ungefähr eine Stunde.
      it: Il viaggio per Coira dura circa un'ora.
      fr: Le voyage jusqu'à Coire dure environ une heure.
  - id: oravontut
    headword: oravontut
    pos: adverb
    pronunciation: ɔrəvɔnˈtut
    meanings: { en: [above all, mainly], de: [vor allem], it: [soprattutto], fr: [surtout, avant tout] }
    sentence: Ils turists vegnan oravontut pervia dalla neiv.
    sentenceMeanings:
      en: The tourists come mainly for the snow.
      de: Die Touristen kommen vor allem wegen des Schnees.
      it: I turisti vengono soprattutto per la neve.
      fr: Les touristes viennent surtout pour la neige.
  - id: plinavon
    headword: plinavon
    pos: adverb
    pronunciation: plinəˈvɔn
    meanings: { en: [furthermore, besides], de: [ausserdem, ferner], it: [inoltre], fr: [en outre, de plus] }
    sentence: La combra ei pintga, plinavon eis ella stgira.
    sentenceMeanings:
      en: The room is small, and it's dark besides.
      de: Das Zimmer ist klein, ausserdem ist es dunkel.
      it: La camera è piccola, inoltre è buia.
      fr: La chambre est petite ; de plus, elle est sombre.
  - id: probabel
    headword: probabel
    pos: adjective
    pronunciation: prɔˈbabəl
    forms:
      feminine: probabla
      masculinePlural: probabels
      femininePlural: probablas
      predicative: probabels
      adverb: probablamein
    meanings: { en: [probably, probable], de: [wahrscheinlich], it: [probabilmente, probabile], fr: [probablement, probable] }
    sentence: Anna rispunda buc, pli probabel dorma ella aunc.
    sentenceMeanings:
      en: Anna isn't answering, she's probably still asleep.
      de: Anna antwortet nicht, wahrscheinlich schläft sie noch.
      it: Anna non risponde, probabilmente dorme ancora.
      fr: Anna ne répond pas, elle dort probablement encore.
    phrases:
      - rm: pli probabel
        meanings:
          en: probably
          de: wahrscheinlich
          it: probabilmente
          fr: probablement
  - id: exact
    headword: exact
    pos: adjective
    pronunciation: əˈksakt
    forms:
      feminine: exacta
      masculinePlural: exacts
      femininePlural: exactas
      predicative: exacts
      adverb: exactamein
    meanings: { en: [exact, exactly], de: [genau, exakt], it: [esatto, esattamente], fr: [exact, exactement] }
    sentence: Sas ti l'ura exacta dalla partenza?
    sentenceForm: exacta
    sentenceMeanings:
      en: Do you know the exact time of departure?
      de: Weisst du die genaue Abfahrtszeit?
      it: Sai l'ora esatta della partenza?
      fr: Connais-tu l'heure exacte du départ ?
  - id: deplorablamein
    headword: deplorablamein
    pos: adverb
    pronunciation: dəplɔˈrabləmɛjn
    meanings: { en: [unfortunately], de: [leider], it: [purtroppo], fr: [malheureusement] }
    sentence: Deplorablamein havein nus negina combra pli per sonda.
    sentenceMeanings:
      en: Unfortunately we have no rooms left for Saturday.
      de: Leider haben wir für Samstag kein Zimmer mehr.
      it: Purtroppo non abbiamo più camere per sabato.
      fr: Malheureusement, nous n'avons plus de chambre pour samedi.
  - id: nuidis
    headword: nuidis
    pos: adverb
    pronunciation: nuˈidis
    meanings: { en: [reluctantly], de: [ungern], it: [malvolentieri], fr: [à contrecœur] }
    sentence: Igl unviern bandunel jeu nuidis miu letg cauld.
    sentenceMeanings:
      en: In winter I leave my warm bed reluctantly.
      de: Im Winter verlasse ich mein warmes Bett ungern.
      it: D'inverno lascio malvolentieri il mio letto caldo.
      fr: En hiver, je quitte mon lit chaud à contrecœur.
    phrases:
      - rm: bugen ni nuidis
        meanings:
          en: like it or not
          de: wohl oder übel
          it: volente o nolente
          fr: bon gré mal gré
  - id: zun
    headword: zun
    pos: adverb
    pronunciation: tsun
    meanings: { en: [very, extremely], de: [sehr, überaus], it: [molto, assai], fr: [très, extrêmement] }
    synonyms: [fetg]
    sentence: Nus essan zun cuntents cun Vossa lavur.
    sentenceMeanings:
      en: We are very pleased with your work.
      de: Wir sind mit Ihrer Arbeit sehr zufrieden.
      it: Siamo molto contenti del Suo lavoro.
      fr: Nous sommes très contents de votre travail.
    phrases:
      - rm: zun bugen
        meanings:
          en: with great pleasure
          de: sehr gern
          it: molto volentieri
          fr: très volontiers
  - id: persuenter
    headword: persuenter
    pos: adverb
    pronunciation: pərˈswɛntər
    meanings: { en: [in return, in favour], de: [dafür], it: [in cambio, a favore], fr: [en échange, pour] }
    sentence: Jeu fetsch la tscheina, persuenter lavas ti ils tagliors.
    sentenceMeanings:
      en: I'll make dinner, and in return you wash the plates.
      de: Ich mache das Abendessen, dafür wäschst du die Teller.
      it: Io preparo la cena, in cambio tu lavi i piatti.
      fr: Je prépare le repas du soir, en échange tu laves les assiettes.
note:
  kind: grammar
  titles:
    en: Adverbs in *-mein*
    de: Adverbien auf *-mein*
    it: Gli avverbi in *-mein*
    fr: Les adverbes en *-mein*
  body:
    en: |-
      The ending *-mein* works like English “-ly”. Add it to the feminine form of the adjective. Adjectives in *-al* usually take it directly. The adverb of *bien* is *bein*, and some adjectives, such as *spert*, serve as adverbs just as they are.

      A few have drifted in meaning: *bunamein* is “almost”, not “well”.
    de: |-
      Anders als im Deutschen haben viele Adverbien eine eigene Endung: Du hängst *-mein* an die weibliche Form des Adjektivs. Bei Adjektiven auf *-al* folgt sie meist direkt. Das Adverb zu *bien* ist *bein*, und manche Adjektive wie *spert* dienen unverändert als Adverb.

      Einige haben eine eigene Bedeutung: *bunamein* heisst «fast», nicht «gut».
    it: |-
      La desinenza *-mein* corrisponde a «-mente» e si aggiunge al femminile dell'aggettivo. Gli aggettivi in *-al* di solito la prendono direttamente. L'avverbio di *bien* è *bein*, e alcuni aggettivi, come *spert*, fanno da avverbio così come sono.

      Qualche avverbio ha cambiato significato: *bunamein* vuol dire «quasi», non «bene».
    fr: |-
      La terminaison *-mein* correspond à « -ment » et s'ajoute au féminin de l'adjectif. Les adjectifs en *-al* la prennent en général directement. L'adverbe de *bien* est *bein*, et certains adjectifs, comme *spert*, servent d'adverbes tels quels.

      Quelques-uns ont changé de sens : *bunamein* signifie « presque », et non « bonnement ».
  table:
    header: [{ en: Adjective, de: Adjektiv, it: Aggettivo, fr: Adjectif }, { en: Adverb, de: Adverb, it: Avverbio, fr: Adverbe }]
    rows:
      - ["exact, exacta", exactamein]
      - ["sempel, sempla", semplamein]
      - ["entir, entira", entiramein]
      - [actual, actualmein]
  examples:
    - rm: Jeu hai semplamein emblidau il termin.
      meanings:
        en: I simply forgot the appointment.
        de: Ich habe den Termin einfach vergessen.
        it: Ho semplicemente dimenticato l'appuntamento.
        fr: J'ai simplement oublié le rendez-vous.
