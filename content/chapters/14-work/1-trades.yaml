id: trades
subtitles:
  en: Jobs and trades
  de: Berufe und Handwerk
  it: Professioni e mestieri
  fr: Professions et métiers
words:
  - id: professiun
    headword: professiun
    pos: noun
    gender: f
    plural: professiuns
    pronunciation: prɔfəˈsjun
    meanings: { en: [profession, occupation], de: [Beruf], it: [professione], fr: [profession] }
    sentence: Tgei professiun vul ti emprender suenter la scola?
    sentenceMeanings:
      en: What profession do you want to train for after school?
      de: Welchen Beruf willst du nach der Schule lernen?
      it: Che professione vuoi imparare dopo la scuola?
      fr: Quelle profession veux-tu apprendre après l'école ?
    phrases:
      - rm: da professiun
        meanings:
          en: by profession
          de: von Beruf
          it: di professione
          fr: de profession
  - id: mistregn
    headword: mistregn
    pos: noun
    gender: m
    plural: mistregns
    pronunciation: miʃˈtreɲ
    meanings: { en: [trade, profession], de: [Handwerk, Beruf], it: [mestiere], fr: [métier] }
    synonyms: [professiun]
    sentence: Gieri ha empriu il mistregn da pasterner.
    sentenceMeanings:
      en: Gieri learnt the baker's trade.
      de: Gieri hat das Handwerk des Bäckers gelernt.
      it: Gieri ha imparato il mestiere di panettiere.
      fr: Gieri a appris le métier de boulanger.
  - id: mistergner
    headword: mistergner
    pos: noun
    gender: m
    plural: mistergners
    pronunciation: miʃtərˈɲer
    forms:
      feminine: mistergnera
      femininePlural: mistergneras
    meanings: { en: [craftsman, tradesman], de: [Handwerker], it: [artigiano], fr: [artisan] }
    sentence: Per pinar il tetg duvrein nus in bien mistergner.
    sentenceMeanings:
      en: We need a good craftsman to repair the roof.
      de: Um das Dach zu flicken, brauchen wir einen guten Handwerker.
      it: Per riparare il tetto ci serve un bravo artigiano.
      fr: Pour réparer le toit, il nous faut un bon artisan.
  - id: luvrer
    headword: luvrer
    pos: noun
    gender: m
    plural: luvrers
    pronunciation: luˈvrer
    forms:
      feminine: luvrera
      femininePlural: luvreras
    meanings: { en: [worker], de: [Arbeiter], it: [operaio, lavoratore], fr: [ouvrier, travailleur] }
    sentence: Ils luvrers el tunnel fan ina pausa.
    sentenceForm: luvrers
    sentenceMeanings:
      en: The workers in the tunnel are taking a break.
      de: Die Arbeiter im Tunnel machen eine Pause.
      it: Gli operai nella galleria fanno una pausa.
      fr: Les ouvriers du tunnel font une pause.
  - id: scrinari
    headword: scrinari
    pos: noun
    gender: m
    plural: scrinaris
    pronunciation: ʃkriˈnari
    forms:
      feminine: scrinaria
      femininePlural: scrinarias
    meanings: { en: [joiner, carpenter], de: [Schreiner], it: [falegname], fr: [menuisier] }
    sentence: Il scrinari fa ina meisa da larisch per nus.
    sentenceMeanings:
      en: The joiner is making a larch table for us.
      de: Der Schreiner macht für uns einen Tisch aus Lärchenholz.
      it: Il falegname fa per noi un tavolo di larice.
      fr: Le menuisier nous fait une table en mélèze.
    irregularNote:
      en: The feminine, *scrinaria*, also means “joiner's workshop”.
      de: Die weibliche Form *scrinaria* bedeutet auch «Schreinerei».
      it: Il femminile, *scrinaria*, significa anche «falegnameria».
      fr: Le féminin, *scrinaria*, signifie aussi « menuiserie ».
  - id: pictur
    headword: pictur
    pos: noun
    gender: m
    plural: picturs
    pronunciation: pikˈtur
    forms:
      feminine: pictura
      femininePlural: picturas
    meanings: { en: [painter], de: [Maler], it: [pittore], fr: [peintre] }
    sentence: Il pictur ha colur verda sil nas.
    sentenceMeanings:
      en: The painter has green paint on his nose.
      de: Der Maler hat grüne Farbe auf der Nase.
      it: Il pittore ha del colore verde sul naso.
      fr: Le peintre a de la peinture verte sur le nez.
    irregularNote:
      en: The feminine, *pictura*, also means “painting”.
      de: Die weibliche Form *pictura* bedeutet auch «Gemälde».
      it: Il femminile, *pictura*, significa anche «dipinto».
      fr: Le féminin, *pictura*, signifie aussi « tableau ».
  - id: mecanist
    headword: mecanist
    pos: noun
    gender: m
    plural: mecanists
    pronunciation: məkəˈniʃt
    forms:
      feminine: mecanista
      femininePlural: mecanistas
    meanings: { en: [mechanic], de: [Mechaniker], it: [meccanico], fr: [mécanicien] }
    sentence: Il mecanist mida las rodas da miu auto.
    sentenceMeanings:
      en: The mechanic is changing the wheels on my car.
      de: Der Mechaniker wechselt die Räder meines Autos.
      it: Il meccanico cambia le ruote della mia auto.
      fr: Le mécanicien change les roues de ma voiture.
  - id: electricist
    headword: electricist
    pos: noun
    gender: m
    plural: electricists
    pronunciation: ələktriˈtsiʃt
    forms:
      feminine: electricista
      femininePlural: electricistas
    meanings: { en: [electrician], de: [Elektriker], it: [elettricista], fr: [électricien] }
    sentence: Nus havein negina glisch, cloma igl electricist!
    sentenceMeanings:
      en: We have no light, call the electrician!
      de: Wir haben kein Licht, ruf den Elektriker!
      it: Siamo senza luce, chiama l'elettricista!
      fr: Nous n'avons pas de lumière, appelle l'électricien !
  - id: cuschinier
    headword: cuschinier
    pos: noun
    gender: m
    plural: cuschiniers
    pronunciation: kuʒiˈniər
    forms:
      feminine: cuschiniera
      femininePlural: cuschinieras
    meanings: { en: [cook, chef], de: [Koch], it: [cuoco], fr: [cuisinier] }
    sentence: Il cuschinier ha mess memia bia sal ella suppa.
    sentenceMeanings:
      en: The cook has put too much salt in the soup.
      de: Der Koch hat zu viel Salz in die Suppe getan.
      it: Il cuoco ha messo troppo sale nella minestra.
      fr: Le cuisinier a mis trop de sel dans la soupe.
  - id: coiffeur
    headword: coiffeur
    pos: noun
    gender: m
    plural: coiffeurs
    pronunciation: kwaˈfer
    forms:
      feminine: coiffeusa
      femininePlural: coiffeusas
    meanings: { en: [hairdresser, barber], de: [Coiffeur, Friseur], it: [parrucchiere, barbiere], fr: [coiffeur] }
    sentence: Tes cavels ein memia liungs, va tiel coiffeur!
    sentenceMeanings:
      en: Your hair is too long, go to the hairdresser!
      de: Deine Haare sind zu lang, geh zum Coiffeur!
      it: Hai i capelli troppo lunghi, vai dal parrucchiere!
      fr: Tes cheveux sont trop longs, va chez le coiffeur !
    irregularNote:
      en: A French loanword, said much as in French. The feminine is *coiffeusa*.
      de: Ein französisches Lehnwort, etwa wie im Französischen gesprochen. Die weibliche Form lautet *coiffeusa*.
      it: È un prestito dal francese e si pronuncia quasi come in francese. Il femminile è *coiffeusa*.
      fr: Emprunté au français, le mot se prononce presque de même. Le féminin est *coiffeusa*.
  - id: architect
    headword: architect
    pos: noun
    gender: m
    plural: architects
    pronunciation: ərkiˈtekt
    forms:
      feminine: architecta
      femininePlural: architectas
    meanings: { en: [architect], de: [Architekt], it: [architetto], fr: [architecte] }
    sentence: Igl architect dessegna ils plans da nossa casa.
    sentenceMeanings:
      en: The architect is drawing the plans for our house.
      de: Der Architekt zeichnet die Pläne unseres Hauses.
      it: L'architetto disegna le piante della nostra casa.
      fr: L'architecte dessine les plans de notre maison.
  - id: secretari
    headword: secretari
    pos: noun
    gender: m
    plural: secretaris
    pronunciation: səkrəˈtari
    forms:
      feminine: secretaria
      femininePlural: secretarias
    meanings: { en: [secretary], de: [Sekretär], it: [segretario], fr: [secrétaire] }
    sentence: Il secretari scriva brevs e telefonescha als clients.
    sentenceMeanings:
      en: The secretary writes letters and phones the customers.
      de: Der Sekretär schreibt Briefe und ruft die Kunden an.
      it: Il segretario scrive lettere e telefona ai clienti.
      fr: Le secrétaire écrit des lettres et téléphone aux clients.
  - id: selvicultur
    headword: selvicultur
    pos: noun
    gender: m
    plural: selviculturs
    pronunciation: səlvikulˈtur
    forms:
      feminine: selvicultura
      femininePlural: selviculturas
    meanings: { en: [forester], de: [Förster], it: [forestale, guardia forestale], fr: [garde forestier] }
    sentence: Il selvicultur enconuscha mintga plonta da siu uaul.
    sentenceMeanings:
      en: The forester knows every tree in his forest.
      de: Der Förster kennt jeden Baum in seinem Wald.
      it: Il forestale conosce ogni albero del suo bosco.
      fr: Le garde forestier connaît chaque arbre de sa forêt.
    irregularNote:
      en: The feminine, *selvicultura*, also means “forestry”.
      de: Die weibliche Form *selvicultura* bedeutet auch «Forstwirtschaft».
      it: Il femminile, *selvicultura*, significa anche «selvicoltura».
      fr: Le féminin, *selvicultura*, signifie aussi « sylviculture ».
  - id: uaffen
    headword: uaffen
    pos: noun
    gender: m
    plural: uaffens
    pronunciation: ˈwafən
    meanings: { en: [tool], de: [Werkzeug], it: [attrezzo, utensile], fr: [outil] }
    sentence: Senza uaffens sai jeu buca pinar tiu velo.
    sentenceForm: uaffens
    sentenceMeanings:
      en: I can't repair your bicycle without tools.
      de: Ohne Werkzeug kann ich dein Velo nicht flicken.
      it: Senza attrezzi non posso riparare la tua bicicletta.
      fr: Sans outils, je ne peux pas réparer ton vélo.
  - id: marti
    headword: marti
    pos: noun
    gender: m
    plural: martials
    pronunciation: mərˈti
    meanings: { en: [hammer], de: [Hammer], it: [martello], fr: [marteau] }
    sentence: Dai a mi il marti e duas guotas!
    sentenceMeanings:
      en: Give me the hammer and two nails!
      de: Gib mir den Hammer und zwei Nägel!
      it: Dammi il martello e due chiodi!
      fr: Donne-moi le marteau et deux clous !
    irregularNote:
      en: "In the plural, *-i* becomes *-ials*: *martials*."
      de: "Im Plural wird *-i* zu *-ials*: *martials*."
      it: "Al plurale *-i* diventa *-ials*: *martials*."
      fr: "Au pluriel, *-i* devient *-ials* : *martials*."
  - id: guota
    headword: guota
    pos: noun
    gender: f
    plural: guotas
    pronunciation: ˈɡuətə
    meanings: { en: [nail], de: [Nagel], it: [chiodo], fr: [clou] }
    sentence: La clav penda vid ina guota sper igl esch.
    sentenceMeanings:
      en: The key hangs on a nail by the door.
      de: Der Schlüssel hängt an einem Nagel neben der Tür.
      it: La chiave è appesa a un chiodo accanto alla porta.
      fr: La clé est pendue à un clou près de la porte.
  - id: baghegiar
    headword: baghegiar
    pos: verb
    pronunciation: bəɡəˈdʑar
    auxiliary: haver
    forms:
      present: [baghegel, baghegias, baghegia, baghegein, baghegeis, baghegian]
      imperfect: [baghegiavel, baghegiavas, baghegiava, baghegiavan, baghegiavas, baghegiavan]
      conditional: [baghegiass, baghegiasses, baghegiass, baghegiassen, baghegiasses, baghegiassen]
      subjunctive: [baghegi, baghegies, baghegi, baghegeien, baghegeies, baghegien]
      participle: [baghegiau, baghegiaus, baghegiada, baghegiai, null]
      imperative: [baghegia, baghegei]
      gerund: baghegiond
    meanings: { en: [to build], de: [bauen], it: [costruire], fr: [construire, bâtir] }
    sentence: Nos vischins baghegian in nuegl per trenta vaccas.
    sentenceForm: baghegian
    sentenceMeanings:
      en: Our neighbours are building a shed for thirty cows.
      de: Unsere Nachbarn bauen einen Stall für dreissig Kühe.
      it: I nostri vicini costruiscono una stalla per trenta mucche.
      fr: Nos voisins construisent une étable pour trente vaches.
  - id: pinar
    headword: pinar
    pos: verb
    pronunciation: piˈnar
    auxiliary: haver
    forms:
      present: [peinel, peinas, peina, pinein, pineis, peinan]
      imperfect: [pinavel, pinavas, pinava, pinavan, pinavas, pinavan]
      conditional: [pinass, pinasses, pinass, pinassen, pinasses, pinassen]
      subjunctive: [peini, peinies, peini, pineien, pineies, peinien]
      participle: [pinau, pinaus, pinada, pinai, pinadas]
      imperative: [peina, pinei]
      gerund: pinond
    meanings: { en: [to repair, to prepare], de: [flicken, reparieren, vorbereiten], it: [riparare, preparare], fr: [réparer, préparer] }
    sentence: La sutga ei rutta, sas ti pinar ella?
    sentenceMeanings:
      en: The chair is broken, can you repair it?
      de: Der Stuhl ist kaputt, kannst du ihn reparieren?
      it: La sedia è rotta, puoi ripararla?
      fr: La chaise est cassée, peux-tu la réparer ?
    irregularNote:
      en: "The stressed stem is *pein-*: *el peina*, but *nus pinein*."
      de: "Der betonte Stamm lautet *pein-*: *el peina*, aber *nus pinein*."
      it: "La radice accentata è *pein-*: *el peina*, ma *nus pinein*."
      fr: "Le radical accentué est *pein-* : *el peina*, mais *nus pinein*."
note:
  kind: culture
  titles:
    en: Building in wood
    de: Bauen mit Holz
    it: Costruire in legno
    fr: Bâtir en bois
  body:
    en: The traditional Surselva house is built of squared beams that interlock at the corners and darken in the sun. The craft is still alive. In *Vrin*, the local architect Gion A. Caminada has used it for new houses and cowsheds, and the village won the Wakker Prize for its buildings in 1998. Above *Sumvitg* stands Peter Zumthor's shingled chapel of 1988, which replaced one destroyed by an avalanche.
    de: "Das traditionelle Haus der Surselva ist ein Strickbau: Kantige Balken greifen an den Ecken ineinander und dunkeln in der Sonne nach. Das Handwerk lebt weiter. In *Vrin* hat der einheimische Architekt Gion A. Caminada so neue Häuser und Ställe gebaut; 1998 erhielt das Dorf den Wakkerpreis. Oberhalb von *Sumvitg* steht Peter Zumthors geschindelte Kapelle von 1988. Eine Lawine hatte ihre Vorgängerin zerstört."
    it: "La casa tradizionale della Surselva è fatta di travi squadrate che si incastrano agli angoli e si scuriscono al sole. Il mestiere è ancora vivo. A *Vrin* l'architetto del posto Gion A. Caminada ha costruito così nuove case e stalle, e nel 1998 il villaggio ha ricevuto il Premio Wakker. Sopra *Sumvitg* sorge la cappella rivestita di scandole di Peter Zumthor, del 1988: la precedente fu distrutta da una valanga."
    fr: "La maison traditionnelle de la Surselva est faite de madriers qui s'emboîtent aux angles et brunissent au soleil. Ce savoir-faire reste vivant. À *Vrin*, l'architecte du lieu, Gion A. Caminada, a bâti ainsi des maisons et des étables neuves, et le village a reçu le prix Wakker en 1998. Au-dessus de *Sumvitg* se dresse la chapelle en bardeaux de Peter Zumthor, de 1988 : une avalanche avait détruit la précédente."
  examples:
    - rm: A Vrin baghegian ins cun lenn.
      meanings:
        en: In Vrin they build with wood.
        de: In Vrin baut man mit Holz.
        it: A Vrin si costruisce con il legno.
        fr: À Vrin, on construit en bois.
    - rm: Mistergners dalla val han fatg quella casa.
      meanings:
        en: Craftsmen from the valley made this house.
        de: Handwerker aus dem Tal haben dieses Haus gebaut.
        it: Questa casa l'hanno fatta artigiani della valle.
        fr: Des artisans de la vallée ont fait cette maison.
