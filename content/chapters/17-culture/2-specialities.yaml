id: specialities
subtitles:
  en: Dishes and crafts
  de: Gerichte und Handwerk
  it: Piatti e artigianato
  fr: Plats et artisanat
words:
  - id: capuns
    headword: capuns
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: kəˈpuns
    meanings: { en: [chard rolls, capuns], de: [Mangoldwickel, Capuns], it: [involtini di bietola, capuns], fr: [rouleaux de blettes, capuns] }
    sentence: Negin fa aschi buns capuns sco mia mumma.
    sentenceMeanings:
      en: Nobody makes capuns as good as my mother's.
      de: Niemand macht so gute Capuns wie meine Mutter.
      it: Nessuno fa capuns buoni come quelli di mia madre.
      fr: Personne ne fait d'aussi bons capuns que ma mère.
  - id: maluns
    headword: maluns
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: məˈluns
    meanings: { en: [fried potato crumbs, maluns], de: [Kartoffelribel, Maluns], it: [briciole di patate rosolate, maluns], fr: [miettes de pommes de terre rôties, maluns] }
    sentence: Per far maluns drovan ins truffels, frina, pischada e pazienzia.
    sentenceMeanings:
      en: To make maluns you need potatoes, flour, butter and patience.
      de: Für Maluns braucht man Kartoffeln, Mehl, Butter und Geduld.
      it: Per fare i maluns servono patate, farina, burro e pazienza.
      fr: Pour faire des maluns, il faut des pommes de terre, de la farine, du beurre et de la patience.
    evidence:
      meaning: The dish has the same name in German. One corpus use, as something people like to eat, and 54 in the news counts.
      gender: No article in the corpus. Masculine like capuns, whose singular capun has a masculine article.
  - id: bizochels
    headword: bizochels
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: biˈtsɔkəls
    meanings: { en: [small dumplings, pizokel], de: [Pizokel, Spätzli], it: [gnocchetti, pizokel], fr: [petites quenelles, pizokel] }
    sentence: Oz dat ei bizochels cun caschiel e tschaguolas.
    sentenceMeanings:
      en: Today there are small dumplings with cheese and onions.
      de: Heute gibt es Pizokel mit Käse und Zwiebeln.
      it: Oggi ci sono gnocchetti con formaggio e cipolle.
      fr: Aujourd'hui, il y a des pizokel au fromage et aux oignons.
  - id: andutgel
    headword: andutgel
    pos: noun
    gender: m
    plural: andutgels
    pronunciation: ənˈdutɕəl
    meanings: { en: [dried sausage], de: [Salsiz], it: [salametto], fr: [saucisson sec] }
    sentence: Da marenda taglia il catschadur in toc andutgel.
    sentenceMeanings:
      en: At snack time the hunter cuts a piece of dried sausage.
      de: Beim Zvieri schneidet der Jäger ein Stück Salsiz ab.
      it: A merenda il cacciatore taglia un pezzo di salametto.
      fr: Au goûter, le chasseur coupe un morceau de saucisson sec.
  - id: pulenta
    headword: pulenta
    pos: noun
    gender: f
    pronunciation: puˈlɛntə
    meanings: { en: [polenta], de: [Polenta], it: [polenta], fr: [polenta] }
    sentence: Il signun mischeida la pulenta sur il fiug.
    sentenceMeanings:
      en: The cheesemaker stirs the polenta over the fire.
      de: Der Senn rührt die Polenta über dem Feuer.
      it: Il casaro mescola la polenta sul fuoco.
      fr: Le fromager remue la polenta sur le feu.
    phrases:
      - rm: Tgei pulenta!
        meanings:
          en: What rubbish!
          de: So ein Blödsinn!
          it: Che sciocchezze!
          fr: Quelles bêtises !
  - id: vinars
    headword: vinars
    pos: noun
    gender: m
    pronunciation: viˈnars
    meanings: { en: [schnapps, spirits], de: [Schnaps, Branntwein], it: [acquavite], fr: [eau-de-vie] }
    sentence: Vul ti in daguot vinars el caffè?
    sentenceMeanings:
      en: Do you want a drop of schnapps in your coffee?
      de: Willst du einen Tropfen Schnaps in den Kaffee?
      it: Vuoi un goccio di acquavite nel caffè?
      fr: Tu veux une goutte d'eau-de-vie dans ton café ?
  - id: izun
    headword: izun
    pos: noun
    gender: m
    plural: izuns
    pronunciation: iˈtsun
    meanings: { en: [bilberry, blueberry], de: [Heidelbeere], it: [mirtillo], fr: [myrtille] }
    sentence: Tia lieunga ei blaua! Has ti magliau izuns?
    sentenceForm: izuns
    sentenceMeanings:
      en: Your tongue is blue! Have you been eating bilberries?
      de: Deine Zunge ist blau! Hast du Heidelbeeren gegessen?
      it: Hai la lingua blu! Hai mangiato mirtilli?
      fr: Ta langue est bleue ! Tu as mangé des myrtilles ?
  - id: spisa
    headword: spisa
    pos: noun
    gender: f
    plural: spisas
    pronunciation: ˈʃpizə
    meanings: { en: [food, fare], de: [Speise, Kost], it: [cibo, vitto], fr: [nourriture, mets] }
    sentence: Paun e caschiel eran la spisa dils purs.
    sentenceMeanings:
      en: Bread and cheese were the farmers' food.
      de: Brot und Käse waren die Speise der Bauern.
      it: Pane e formaggio erano il cibo dei contadini.
      fr: Le pain et le fromage étaient la nourriture des paysans.
  - id: specialitad
    headword: specialitad
    pos: noun
    gender: f
    plural: specialitads
    pronunciation: ʃpətsjəliˈtat
    meanings: { en: [speciality], de: [Spezialität], it: [specialità], fr: [spécialité] }
    sentence: La tuorta da nuschs ei la specialitad da nossa pasternaria.
    sentenceMeanings:
      en: Nut tart is our bakery's speciality.
      de: Die Nusstorte ist die Spezialität unserer Bäckerei.
      it: La torta di noci è la specialità della nostra panetteria.
      fr: La tourte aux noix est la spécialité de notre boulangerie.
  - id: tradiziunal
    headword: tradiziunal
    pos: adjective
    pronunciation: trəditsjuˈnal
    forms:
      feminine: tradiziunala
      masculinePlural: tradiziunals
      femininePlural: tradiziunalas
      predicative: tradiziunals
      adverb: tradiziunalmein
    meanings: { en: [traditional], de: [traditionell], it: [tradizionale], fr: [traditionnel] }
    sentence: Las casas tradiziunalas a Vrin ein da lenn.
    sentenceForm: tradiziunalas
    sentenceMeanings:
      en: The traditional houses in Vrin are made of wood.
      de: Die traditionellen Häuser in Vrin sind aus Holz.
      it: Le case tradizionali di Vrin sono di legno.
      fr: Les maisons traditionnelles de Vrin sont en bois.
  - id: tipic
    headword: tipic
    pos: adjective
    pronunciation: ˈtipik
    forms:
      feminine: tipica
      masculinePlural: tipics
      femininePlural: tipicas
      predicative: tipics
    meanings: { en: [typical], de: [typisch], it: [tipico], fr: [typique] }
    sentence: Puspei memia tard, quei ei tipic per Placi!
    sentenceMeanings:
      en: Late again, that is typical of Placi!
      de: Wieder zu spät, das ist typisch für Placi!
      it: Di nuovo in ritardo, è tipico di Placi!
      fr: Encore en retard, c'est typique de Placi !
  - id: teisser
    headword: teisser
    pos: verb
    pronunciation: ˈtɛjsər
    auxiliary: haver
    forms:
      present: [teissel, teissas, teissa, tessin, tessis, teissan]
      imperfect: [tessevel, tessevas, tesseva, tessevan, tessevas, tessevan]
      conditional: [tessess, tessesses, tessess, tessessen, tessesses, tessessen]
      subjunctive: [teissi, teissies, teissi, tessîen, tessîes, teissien]
      participle: [tessiu, tessius, tessida, tessi, tessidas]
      imperative: [teissa, tessi]
      gerund: tessend
    meanings: { en: [to weave], de: [weben], it: [tessere], fr: [tisser] }
    sentence: Mia onda ha tessiu sezza la teila per siu costum.
    sentenceForm: tessiu
    sentenceMeanings:
      en: My aunt wove the cloth for her traditional dress herself.
      de: Meine Tante hat den Stoff für ihre Tracht selbst gewoben.
      it: Mia zia ha tessuto da sé la stoffa per il suo costume.
      fr: Ma tante a tissé elle-même l'étoffe de son costume.
    irregularNote:
      en: 'The stem has ei when stressed and e when not: *ella teissa*, but *nus tessin*, *tessiu*.'
      de: 'Der Stamm hat betont ei, unbetont e: *ella teissa*, aber *nus tessin*, *tessiu*.'
      it: 'La radice ha ei se accentata, altrimenti e: *ella teissa*, ma *nus tessin*, *tessiu*.'
      fr: "Le radical a ei sous l'accent, sinon e : *ella teissa*, mais *nus tessin*, *tessiu*."
  - id: filar
    headword: filar
    pos: verb
    pronunciation: fiˈlar
    auxiliary: haver
    forms:
      present: [filel, filas, fila, filein, fileis, filan]
      imperfect: [filavel, filavas, filava, filavan, filavas, filavan]
      conditional: [filass, filasses, filass, filassen, filasses, filassen]
      subjunctive: [fili, filies, fili, fileien, fileies, filien]
      participle: [filau, filaus, filada, filai, filadas]
      imperative: [fila, filei]
      gerund: filond
    meanings: { en: [to spin], de: [spinnen], it: [filare], fr: [filer] }
    sentence: Igl unviern filavan las dunnas launa en stiva.
    sentenceForm: filavan
    sentenceMeanings:
      en: In winter the women used to spin wool in the living room.
      de: Im Winter spannen die Frauen in der Stube Wolle.
      it: D'inverno le donne filavano la lana in soggiorno.
      fr: En hiver, les femmes filaient la laine dans la salle de séjour.
  - id: scargada
    headword: scargada
    pos: noun
    gender: f
    plural: scargadas
    pronunciation: ʃkərˈɡadə
    meanings: { en: [descent from the alp], de: [Alpabzug, Alpentladung], it: [discesa dall'alpe], fr: [désalpe] }
    sentence: Dalla scargada tuornan las vaccas cun flurs sil tgau.
    sentenceMeanings:
      en: At the descent from the alp the cows return with flowers on their heads.
      de: Beim Alpabzug kehren die Kühe mit Blumen auf dem Kopf zurück.
      it: Alla discesa dall'alpe le mucche tornano con i fiori in testa.
      fr: À la désalpe, les vaches reviennent avec des fleurs sur la tête.
    evidence:
      meaning: Glossed "Alpentladung"; 5 corpus uses, all of the end of the alp summer.
  - id: cristalla
    headword: cristalla
    pos: noun
    gender: f
    plural: cristallas
    pronunciation: kriʃˈtalə
    meanings: { en: [crystal, rock crystal], de: [Kristall, Bergkristall], it: [cristallo, cristallo di rocca], fr: [cristal, cristal de roche] }
    sentence: Miu aug ha anflau ina cristalla clara sco aua.
    sentenceMeanings:
      en: My uncle found a crystal as clear as water.
      de: Mein Onkel hat einen Kristall gefunden, klar wie Wasser.
      it: Mio zio ha trovato un cristallo limpido come l'acqua.
      fr: Mon oncle a trouvé un cristal clair comme de l'eau.
    evidence:
      headword: News counts of 60 and 299 for cristalla and cristallas, against 34 and 25 for cristal and cristals.
      gender: The corpus has "bialas cristallas" and "cristallas tarlischontas".
      meaning: The learner's dictionary lists cristalla under cristal, "crystal; Kristall, Bergkristall". The corpus has cristallas for minerals and cristals only for snow.
  - id: tiba
    headword: tiba
    pos: noun
    gender: f
    plural: tibas
    pronunciation: ˈtibə
    meanings: { en: [alphorn, herdsman's horn], de: [Alphorn, Hirtenhorn], it: [corno delle Alpi, corno pastorale], fr: [cor des Alpes, trompe de berger] }
    sentence: La sera suna il pastur la tiba avon la tegia.
    sentenceMeanings:
      en: In the evening the herdsman plays the alphorn in front of the hut.
      de: Am Abend bläst der Hirt vor der Alphütte das Alphorn.
      it: La sera il pastore suona il corno delle Alpi davanti alla baita.
      fr: Le soir, le berger joue du cor des Alpes devant le chalet.
  - id: derivar
    headword: derivar
    pos: verb
    pronunciation: dəriˈvar
    auxiliary: esser
    forms:
      present: [derivel, derivas, deriva, derivein, deriveis, derivan]
      imperfect: [derivavel, derivavas, derivava, derivavan, derivavas, derivavan]
      conditional: [derivass, derivasses, derivass, derivassen, derivasses, derivassen]
      subjunctive: [derivi, derivies, derivi, deriveien, deriveies, derivien]
      participle: [derivau, derivaus, derivada, derivai, derivadas]
      imperative: [null, null]
      gerund: derivond
    meanings: { en: [to come from, to derive], de: [stammen, herkommen], it: [provenire, derivare], fr: [provenir, dériver] }
    sentence: Quei caschiel deriva d'ina alp en Lumnezia.
    sentenceForm: deriva
    sentenceMeanings:
      en: This cheese comes from an alp in the Lumnezia.
      de: Dieser Käse stammt von einer Alp im Lugnez.
      it: Questo formaggio proviene da un alpeggio della Lumnezia.
      fr: Ce fromage provient d'un alpage de la Lumnezia.
    evidence:
      forms: The one perfect in the corpus has esser ("ein ... derivai"). The news counts have only agreeing participles (derivaus 4, derivai 11, derivadas 3) and no derivau.
  - id: survir
    headword: survir
    pos: verb
    pronunciation: surˈvir
    auxiliary: haver
    forms:
      present: [surveschel, surveschas, survescha, survin, survis, surveschan]
      imperfect: [survevel, survevas, surveva, survevan, survevas, survevan]
      conditional: [survess, survesses, survess, survessen, survesses, survessen]
      subjunctive: [surveschi, surveschies, surveschi, survîen, survîes, surveschien]
      participle: [surviu, survius, survida, survi, survidas]
      imperative: [survescha, survi]
      gerund: survend
    meanings: { en: [to serve], de: [servieren, bedienen, dienen], it: [servire], fr: [servir] }
    sentence: Igl ustier survescha ils maluns cun caschiel d'alp.
    sentenceForm: survescha
    sentenceMeanings:
      en: The innkeeper serves the maluns with alp cheese.
      de: Der Wirt serviert die Maluns mit Alpkäse.
      it: L'oste serve i maluns con formaggio d'alpe.
      fr: L'aubergiste sert les maluns avec du fromage d'alpage.
note:
  kind: culture
  titles:
    en: From the farmhouse kitchen
    de: Aus der Bauernküche
    it: Dalla cucina contadina
    fr: La cuisine paysanne
  body:
    en: The Surselva's best-known dishes began as farmers' food. *Capuns* are parcels of dough and diced dried meat, wrapped in chard leaves and simmered in milk and stock; every family swears by its own recipe. For *maluns*, grated boiled potatoes and flour are stirred slowly in butter until they form golden crumbs, then eaten with apple purée and cheese. *Bizochels* are small dumplings. All three names are masculine plurals.
    de: Die bekanntesten Gerichte der Surselva waren einst Bauernkost. *Capuns* sind Päckchen aus Teig und gewürfeltem Trockenfleisch, in Mangoldblätter gewickelt und in Milch und Bouillon gegart; jede Familie schwört auf ihr Rezept. Für *maluns* röstet man geriebene gekochte Kartoffeln mit Mehl langsam in Butter, bis goldene Krümel entstehen, und isst sie mit Apfelmus und Käse. *Bizochels* ähneln Spätzli. Alle drei Namen stehen im männlichen Plural.
    it: I piatti più noti della Surselva nascono come cibo contadino. I *capuns* sono fagottini di impasto e carne secca a dadini, avvolti in foglie di bietola e cotti in latte e brodo; ogni famiglia ha la sua ricetta. Per i *maluns* si rosolano lentamente nel burro patate lesse grattugiate e farina, fino a ottenere briciole dorate, servite con purea di mele e formaggio. I *bizochels* sono gnocchetti. I tre nomi sono maschili plurali.
    fr: Les plats les plus connus de la Surselva sont d'origine paysanne. Les *capuns*, faits de pâte et de viande séchée, sont roulés dans des feuilles de blette et pochés dans du lait et du bouillon ; chaque famille a sa recette. Pour les *maluns*, on dore lentement au beurre des pommes de terre cuites, râpées et farinées, servies avec compote de pommes et fromage. Les *bizochels* sont de petites quenelles. Ces trois noms sont masculins pluriels.
  examples:
    - rm: Ils capuns ein fetg buns.
      meanings:
        en: The capuns are very good.
        de: Die Capuns sind sehr gut.
        it: I capuns sono molto buoni.
        fr: Les capuns sont très bons.
    - rm: Dat ei oz maluns?
      meanings:
        en: Are there maluns today?
        de: Gibt es heute Maluns?
        it: Oggi ci sono i maluns?
        fr: Y a-t-il des maluns aujourd'hui ?
