id: breakfast
subtitles:
  en: Breakfast and the bakery
  de: Frühstück und Bäckerei
  it: La colazione e la panetteria
  fr: Le petit-déjeuner et la boulangerie
words:
  - id: paun
    headword: paun
    pos: noun
    gender: m
    plural: pauns
    pronunciation: pawn
    meanings: { en: [bread, loaf], de: [Brot], it: [pane, pagnotta], fr: [pain] }
    sentence: Il paun dalla pasternaria ei aunc caulds.
    sentenceMeanings:
      en: The bread from the bakery is still warm.
      de: Das Brot aus der Bäckerei ist noch warm.
      it: Il pane della panetteria è ancora caldo.
      fr: Le pain de la boulangerie est encore chaud.
    phrases:
      - rm: far paun
        meanings: { en: to bake bread, de: Brot backen, it: fare il pane, fr: faire du pain }
  - id: pischada
    headword: pischada
    pos: noun
    gender: f
    pronunciation: piˈʒadə
    meanings: { en: [butter], de: [Butter], it: [burro], fr: [beurre] }
    sentence: Jeu mettel pischada e mèl sil paun.
    sentenceMeanings:
      en: I put butter and honey on the bread.
      de: Ich streiche Butter und Honig aufs Brot.
      it: Metto burro e miele sul pane.
      fr: Je mets du beurre et du miel sur le pain.
  - id: caschiel
    headword: caschiel
    pos: noun
    gender: m
    plural: caschiels
    pronunciation: kəˈʒiəl
    meanings: { en: [cheese], de: [Käse], it: [formaggio], fr: [fromage] }
    sentence: Miu aug fa caschiel cul latg dil vischin.
    sentenceMeanings:
      en: My uncle makes cheese with the neighbour's milk.
      de: Mein Onkel macht Käse mit der Milch des Nachbarn.
      it: Mio zio fa il formaggio con il latte del vicino.
      fr: Mon oncle fait du fromage avec le lait du voisin.
    phrases:
      - rm: caschiel d'alp
        meanings: { en: alpine cheese, de: Alpkäse, it: formaggio d'alpe, fr: fromage d'alpage }
  - id: iev
    headword: iev
    pos: noun
    gender: m
    plural: ovs
    pronunciation: iəf
    meanings: { en: [egg], de: [Ei], it: [uovo], fr: [œuf] }
    sentence: La dumengia maglia il tat dus ovs cun schambun.
    sentenceForm: ovs
    sentenceMeanings:
      en: On Sundays Grandfather eats two eggs with ham.
      de: Sonntags isst der Grossvater zwei Eier mit Schinken.
      it: La domenica il nonno mangia due uova con il prosciutto.
      fr: Le dimanche, grand-père mange deux œufs au jambon.
    irregularNote:
      en: 'The vowel changes in the plural: *in iev*, *dus ovs*.'
      de: 'Im Plural ändert sich der Vokal: *in iev*, *dus ovs*.'
      it: 'Al plurale cambia la vocale: *in iev*, *dus ovs*.'
      fr: 'La voyelle change au pluriel : *in iev*, *dus ovs*.'
    phrases:
      - rm: iev cotg
        meanings: { en: hard-boiled egg, de: hart gekochtes Ei, it: uovo sodo, fr: œuf dur }
  - id: mel
    headword: mèl
    pos: noun
    gender: m
    pronunciation: mɛl
    meanings: { en: [honey, jam], de: [Honig, Konfitüre], it: [miele, marmellata], fr: [miel, confiture] }
    sentence: Prendas ti zucher ni mèl el te?
    sentenceMeanings:
      en: Do you take sugar or honey in your tea?
      de: Nimmst du Zucker oder Honig in den Tee?
      it: Prendi zucchero o miele nel tè?
      fr: Tu prends du sucre ou du miel dans ton thé ?
    phrases:
      - rm: mèl d'aviuls
        meanings: { en: bees' honey, de: Bienenhonig, it: miele d'api, fr: miel d'abeilles }
    evidence:
      meaning: Wiktionary labels both honey and jam as Sursilvan senses. The corpus confirms only honey, and specifies it as mèl d'aviuls in 3 of 7 lines.
  - id: frina
    headword: frina
    pos: noun
    gender: f
    pronunciation: ˈfrinə
    meanings: { en: [flour], de: [Mehl], it: [farina], fr: [farine] }
    sentence: Per far paun drovan ins frina ed aua.
    sentenceMeanings:
      en: To make bread you need flour and water.
      de: Zum Brotbacken braucht man Mehl und Wasser.
      it: Per fare il pane servono farina e acqua.
      fr: Pour faire du pain, il faut de la farine et de l'eau.
  - id: petta
    headword: petta
    pos: noun
    gender: f
    plural: pettas
    pronunciation: ˈpɛtə
    meanings: { en: [cake], de: [Kuchen], it: [torta], fr: [gâteau] }
    synonyms: [tuorta]
    sentence: La tatta fa ina petta per miu natalezi.
    sentenceMeanings:
      en: Grandmother is making a cake for my birthday.
      de: Die Grossmutter backt einen Kuchen für meinen Geburtstag.
      it: La nonna fa una torta per il mio compleanno.
      fr: Grand-mère fait un gâteau pour mon anniversaire.
  - id: tuorta
    headword: tuorta
    pos: noun
    gender: f
    plural: tuortas
    pronunciation: ˈtuərtə
    meanings: { en: [tart, gateau], de: [Torte], it: [crostata, torta farcita], fr: [tarte, tourte] }
    sentence: Nus purtein ina tuorta da nuschs all'onda.
    sentenceMeanings:
      en: We are taking our aunt a walnut tart.
      de: Wir bringen der Tante eine Nusstorte.
      it: Portiamo alla zia una torta di noci.
      fr: Nous apportons une tourte aux noix à notre tante.
    phrases:
      - rm: tuorta da nuschs
        meanings: { en: walnut tart, de: Nusstorte, it: torta di noci, fr: tourte aux noix }
  - id: groma
    headword: groma
    pos: noun
    gender: f
    pronunciation: ˈɡrɔmə
    meanings: { en: [cream], de: [Rahm, Sahne], it: [panna], fr: [crème] }
    sentence: Vul ti la petta cun ni senza groma?
    sentenceMeanings:
      en: Do you want the cake with or without cream?
      de: Willst du den Kuchen mit oder ohne Rahm?
      it: Vuoi la torta con o senza panna?
      fr: Tu veux le gâteau avec ou sans crème ?
    phrases:
      - rm: groma tratga
        meanings: { en: whipped cream, de: Schlagrahm, it: panna montata, fr: crème fouettée }
  - id: tschugalata
    headword: tschugalata
    pos: noun
    gender: f
    plural: tschugalatas
    pronunciation: tʃuɡəˈlatə
    meanings: { en: [chocolate], de: [Schokolade], it: [cioccolato, cioccolata], fr: [chocolat] }
    sentence: Ils affons vulan adina mo petta da tschugalata.
    sentenceMeanings:
      en: The children only ever want chocolate cake.
      de: Die Kinder wollen immer nur Schokoladenkuchen.
      it: I bambini vogliono sempre e solo la torta al cioccolato.
      fr: Les enfants ne veulent jamais que du gâteau au chocolat.
  - id: pasternaria
    headword: pasternaria
    pos: noun
    gender: f
    plural: pasternarias
    pronunciation: pəʃtərnəˈriə
    meanings: { en: [bakery], de: [Bäckerei], it: [panetteria], fr: [boulangerie] }
    sentence: La pasternaria ha paun frestg gia allas sis.
    sentenceMeanings:
      en: The bakery has fresh bread as early as six.
      de: Die Bäckerei hat schon um sechs frisches Brot.
      it: La panetteria ha pane fresco già alle sei.
      fr: La boulangerie a du pain frais dès six heures.
  - id: pasterner
    headword: pasterner
    pos: noun
    gender: m
    plural: pasterners
    pronunciation: pəʃtərˈner
    forms:
      feminine: pasternera
      femininePlural: pasterneras
    meanings: { en: [baker], de: [Bäcker], it: [panettiere, fornaio], fr: [boulanger] }
    sentence: Il pasterner leva allas treis per far paun.
    sentenceMeanings:
      en: The baker gets up at three to bake bread.
      de: Der Bäcker steht um drei auf, um Brot zu backen.
      it: Il panettiere si alza alle tre per fare il pane.
      fr: Le boulanger se lève à trois heures pour faire du pain.
  - id: solver
    headword: solver
    pos: noun
    gender: m
    plural: solvers
    pronunciation: ˈsɔlvər
    forms:
      variant: [ensolver]
    meanings: { en: [breakfast, to have breakfast], de: [Frühstück, frühstücken], it: [colazione, fare colazione], fr: [petit-déjeuner, prendre le petit-déjeuner] }
    sentence: Leva, Gion, il solver ei sin meisa!
    sentenceMeanings:
      en: Get up, Gion, breakfast is on the table!
      de: Steh auf, Gion, das Frühstück steht auf dem Tisch!
      it: Alzati, Gion, la colazione è in tavola!
      fr: Lève-toi, Gion, le petit-déjeuner est sur la table !
  - id: magliar
    headword: magliar
    pos: verb
    pronunciation: məˈʎar
    auxiliary: haver
    forms:
      present: [magliel, maglias, maglia, magliein, maglieis, maglian]
      imperfect: [magliavel, magliavas, magliava, magliavan, magliavas, magliavan]
      conditional: [magliass, magliasses, magliass, magliassen, magliasses, magliassen]
      subjunctive: [magli, maglies, magli, maglieien, maglieies, maglien]
      participle: [magliau, magliaus, magliada, magliai, magliadas]
      imperative: [maglia, magliei]
      gerund: magliond
    meanings: { en: [to eat], de: [essen, fressen], it: [mangiare], fr: [manger] }
    sentence: Nus magliein adina ensemen en cuschina.
    sentenceForm: magliein
    sentenceMeanings:
      en: We always eat together in the kitchen.
      de: Wir essen immer zusammen in der Küche.
      it: Mangiamo sempre insieme in cucina.
      fr: Nous mangeons toujours ensemble dans la cuisine.
    phrases:
      - rm: il da magliar
        meanings: { en: the food, de: das Essen, it: il cibo, fr: la nourriture }
  - id: frestg
    headword: frestg
    pos: adjective
    pronunciation: freʃtɕ
    forms:
      feminine: frestga
      masculinePlural: frestgs
      femininePlural: frestgas
      predicative: frestgs
    meanings: { en: [fresh, cool], de: [frisch, kühl], it: [fresco], fr: [frais] }
    sentence: Ei quei paun frestgs ni dad ier?
    sentenceForm: frestgs
    sentenceMeanings:
      en: Is this bread fresh or yesterday's?
      de: Ist dieses Brot frisch oder von gestern?
      it: Questo pane è fresco o di ieri?
      fr: Ce pain est-il frais ou d'hier ?
  - id: dultsch
    headword: dultsch
    pos: adjective
    pronunciation: dultʃ
    forms:
      feminine: dultscha
      masculinePlural: dultschs
      femininePlural: dultschas
      predicative: dultschs
    meanings: { en: [sweet], de: [süss], it: [dolce], fr: [sucré, doux] }
    sentence: Cun aschi bia zucher ei il te memia dultschs.
    sentenceForm: dultschs
    sentenceMeanings:
      en: With so much sugar the tea is too sweet.
      de: Mit so viel Zucker ist der Tee zu süss.
      it: Con così tanto zucchero il tè è troppo dolce.
      fr: Avec autant de sucre, le thé est trop sucré.
  - id: toc
    headword: toc
    pos: noun
    gender: m
    plural: tocs
    pronunciation: tɔk
    meanings: { en: [piece], de: [Stück], it: [pezzo], fr: [morceau] }
    sentence: Per tgi ei il davos toc tuorta?
    sentenceMeanings:
      en: Who is the last piece of tart for?
      de: Für wen ist das letzte Stück Torte?
      it: Per chi è l'ultimo pezzo di crostata?
      fr: Pour qui est le dernier morceau de tarte ?
  - id: giavischar
    headword: giavischar
    pos: verb
    pronunciation: dʑəviˈʒar
    auxiliary: haver
    forms:
      present: [giavischel, giavischas, giavischa, giavischein, giavischeis, giavischan]
      imperfect: [giavischavel, giavischavas, giavischava, giavischavan, giavischavas, giavischavan]
      conditional: [giavischass, giavischasses, giavischass, giavischassen, giavischasses, giavischassen]
      subjunctive: [giavischi, giavischies, giavischi, giavischeien, giavischeies, giavischien]
      participle: [giavischau, giavischaus, giavischada, giavischai, giavischadas]
      imperative: [giavischa, giavischei]
      gerund: giavischond
    meanings: { en: [to wish, to wish for], de: [wünschen], it: [desiderare, augurare], fr: [souhaiter, désirer] }
    sentence: Nus giavischein a Vus ina biala dumengia!
    sentenceForm: giavischein
    sentenceMeanings:
      en: We wish you a lovely Sunday!
      de: Wir wünschen Ihnen einen schönen Sonntag!
      it: Le auguriamo una bella domenica!
      fr: Nous vous souhaitons un beau dimanche !
note:
  kind: culture
  titles:
    en: Walnuts and dried pears
    de: Baumnüsse und Dörrbirnen
    it: Noci e pere secche
    fr: Noix et poires séchées
  body:
    en: You will find two specialities of Graubünden in almost every *pasternaria* in the Surselva. The *tuorta da nuschs* is shortcrust pastry filled with walnuts, caramel and cream; confectioners from the Engadine made it famous. Pear bread, *petta cun péra*, is dark and rich with dried pears, nuts and spices. Both keep for weeks. Pear bread is eaten in slices, often with butter.
    de: Zwei Bündner Spezialitäten liegen in fast jeder *pasternaria* der Surselva. Die *tuorta da nuschs* besteht aus Mürbeteig, gefüllt mit Baumnüssen, Caramel und Rahm; Engadiner Zuckerbäcker haben sie berühmt gemacht. Das Birnbrot, *petta cun péra*, ist dunkel und steckt voller Dörrbirnen, Nüsse und Gewürze. Beide halten sich wochenlang. Birnbrot isst man in Scheiben, oft mit Butter.
    it: In quasi ogni *pasternaria* della Surselva trovi due specialità grigionesi. La *tuorta da nuschs* è di pasta frolla ripiena di noci, caramello e panna; l'hanno resa famosa i pasticcieri engadinesi. Il pane alle pere, *petta cun péra*, è scuro e ricco di pere secche, noci e spezie. Entrambi si conservano per settimane. Il pane alle pere si mangia a fette, spesso con il burro.
    fr: Dans presque chaque *pasternaria* de la Surselva, vous trouverez deux spécialités grisonnes. La *tuorta da nuschs* est une pâte sablée fourrée de noix, de caramel et de crème ; les pâtissiers engadinois l'ont rendue célèbre. Le pain aux poires, *petta cun péra*, est sombre et riche en poires séchées, en noix et en épices. Tous deux se gardent des semaines. Le pain aux poires se mange en tranches, souvent beurrées.
  examples:
    - rm: In toc tuorta da nuschs, per plascher.
      meanings:
        en: A piece of walnut tart, please.
        de: Ein Stück Nusstorte, bitte.
        it: Un pezzo di torta di noci, per favore.
        fr: Un morceau de tourte aux noix, s'il vous plaît.
    - rm: Haveis Vus era petta cun péra?
      meanings:
        en: Do you have pear bread too?
        de: Haben Sie auch Birnbrot?
        it: Ha anche il pane alle pere?
        fr: Avez-vous aussi du pain aux poires ?
