id: road
subtitles:
  en: On the road
  de: Unterwegs
  it: In viaggio
  fr: En route
words:
  - id: auto
    headword: auto
    pos: noun
    gender: m
    plural: autos
    pronunciation: ˈawtɔ
    meanings: { en: [car], de: [Auto], it: [auto, automobile], fr: [voiture] }
    sentence: Nies auto ei memia pigns per sis persunas.
    sentenceMeanings:
      en: Our car is too small for six people.
      de: Unser Auto ist zu klein für sechs Personen.
      it: La nostra auto è troppo piccola per sei persone.
      fr: Notre voiture est trop petite pour six personnes.
    phrases:
      - rm: auto da posta
        meanings:
          en: postbus
          de: Postauto
          it: autopostale
          fr: car postal
  - id: bus
    headword: bus
    pos: noun
    gender: m
    plural: bus
    pronunciation: bus
    meanings: { en: [bus], de: [Bus], it: [autobus], fr: [bus] }
    sentence: Il bus per Laax spetga sper la staziun.
    sentenceMeanings:
      en: The bus to Laax is waiting next to the station.
      de: Der Bus nach Laax wartet neben dem Bahnhof.
      it: L'autobus per Laax aspetta accanto alla stazione.
      fr: Le bus pour Laax attend à côté de la gare.
  - id: velo
    headword: velo
    pos: noun
    gender: m
    plural: velos
    pronunciation: ˈvelɔ
    meanings: { en: [bicycle, bike], de: [Velo, Fahrrad], it: [bicicletta], fr: [vélo] }
    sentence: Flurina ha quater onns ed empren dad ir cun velo.
    sentenceMeanings:
      en: Flurina is four and is learning to ride a bicycle.
      de: Flurina ist vier und lernt Velo fahren.
      it: Flurina ha quattro anni e impara ad andare in bicicletta.
      fr: Flurina a quatre ans et apprend à faire du vélo.
  - id: via
    headword: via
    pos: noun
    gender: f
    plural: vias
    pronunciation: ˈviə
    meanings: { en: [road, street, way], de: [Strasse, Weg], it: [strada, via], fr: [route, rue, chemin] }
    sentence: La via ei memia stretga per dus autos.
    sentenceMeanings:
      en: The road is too narrow for two cars.
      de: Die Strasse ist zu schmal für zwei Autos.
      it: La strada è troppo stretta per due auto.
      fr: La route est trop étroite pour deux voitures.
    phrases:
      - rm: sin via
        meanings:
          en: on the way
          de: unterwegs
          it: per strada
          fr: en route
  - id: traffic
    headword: traffic
    pos: noun
    gender: m
    pronunciation: ˈtrafik
    meanings: { en: [traffic], de: [Verkehr], it: [traffico], fr: [circulation, trafic] }
    sentence: La dumengia sera dat ei bia traffic a Flem.
    sentenceMeanings:
      en: On Sunday evenings there's a lot of traffic in Flims.
      de: Am Sonntagabend gibt es in Flims viel Verkehr.
      it: La domenica sera c'è molto traffico a Flims.
      fr: Le dimanche soir, il y a beaucoup de circulation à Flims.
  - id: tunnel
    headword: tunnel
    pos: noun
    gender: m
    plural: tunnels
    pronunciation: tuˈnel
    meanings: { en: [tunnel], de: [Tunnel], it: [galleria, tunnel], fr: [tunnel] }
    sentence: Il tren entra en in tunnel liung e stgir.
    sentenceMeanings:
      en: The train enters a long, dark tunnel.
      de: Der Zug fährt in einen langen, dunklen Tunnel.
      it: Il treno entra in una galleria lunga e buia.
      fr: Le train entre dans un tunnel long et sombre.
  - id: punt
    headword: punt
    pos: noun
    gender: f
    plural: punts
    pronunciation: punt
    meanings: { en: [bridge], de: [Brücke], it: [ponte], fr: [pont] }
    sentence: Quella punt veglia meina sur il Rein.
    sentenceMeanings:
      en: That old bridge leads over the Rhine.
      de: Diese alte Brücke führt über den Rhein.
      it: Quel vecchio ponte passa sopra il Reno.
      fr: Ce vieux pont franchit le Rhin.
  - id: benzin
    headword: benzin
    pos: noun
    gender: m
    pronunciation: bənˈtsin
    meanings: { en: [petrol], de: [Benzin], it: [benzina], fr: [essence] }
    sentence: Senza benzin va igl auto buca lunsch.
    sentenceMeanings:
      en: Without petrol the car won't go far.
      de: Ohne Benzin fährt das Auto nicht weit.
      it: Senza benzina l'auto non va lontano.
      fr: Sans essence, la voiture ne va pas loin.
    phrases:
      - rm: prender benzin
        meanings:
          en: to fill up
          de: tanken
          it: fare benzina
          fr: prendre de l'essence
    evidence:
      gender: "Model judgement: masculine like other nouns in -in. The learner's dictionary's feminine is taken for a slip."
  - id: carrar
    headword: carrar
    pos: verb
    pronunciation: kəˈrar
    auxiliary: esser
    forms:
      present: [carreschel, carreschas, carrescha, carrein, carreis, carreschan]
      imperfect: [carravel, carravas, carrava, carravan, carravas, carravan]
      conditional: [carrass, carrasses, carrass, carrassen, carrasses, carrassen]
      subjunctive: [carreschi, carreschies, carreschi, carreien, carreies, carreschien]
      participle: [carrau, carraus, carrada, carrai, carradas]
      imperative: [carrescha, carrei]
      gerund: carrond
    meanings: { en: [to drive], de: [fahren], it: [guidare, circolare], fr: [rouler, conduire] }
    hint:
      en: only of a vehicle or its driver
      de: nur vom Fahrzeug oder von der Person am Steuer
      it: solo di un veicolo o di chi è al volante
      fr: seulement pour un véhicule ou la personne au volant
    sentence: Tras il vitg ston ils autos carrar plaunsiu.
    sentenceMeanings:
      en: Cars have to drive slowly through the village.
      de: Durch das Dorf müssen die Autos langsam fahren.
      it: Attraversando il paese, le auto devono circolare lentamente.
      fr: Dans le village, les voitures doivent rouler lentement.
    evidence:
      forms: The corpus has esser with the intransitive verb (ein carrai, ei carraus), 3 times against 1 for haver.
  - id: parcar
    headword: parcar
    pos: verb
    pronunciation: pərˈkar
    auxiliary: haver
    forms:
      present: [parcheschel, parcheschas, parchescha, parchein, parcheis, parcheschan]
      imperfect: [parcavel, parcavas, parcava, parcavan, parcavas, parcavan]
      conditional: [parcass, parcasses, parcass, parcassen, parcasses, parcassen]
      subjunctive: [parcheschi, parcheschies, parcheschi, parcheien, parcheies, parcheschien]
      participle: [parcau, parcaus, parcada, parcai, parcadas]
      imperative: [parchescha, parchei]
      gerund: parcond
      variant: [parca, parcan]
    meanings: { en: [to park], de: [parkieren], it: [parcheggiare], fr: [garer, se garer] }
    sentence: Astgel jeu parcar igl auto avon Vossa casa?
    sentenceMeanings:
      en: May I park the car in front of your house?
      de: Darf ich das Auto vor Ihrem Haus parkieren?
      it: Posso parcheggiare l'auto davanti a casa Sua?
      fr: Puis-je garer la voiture devant votre maison ?
    irregularNote:
      en: "Both a long and a short stem are in use: *el parchescha* or *el parca*."
      de: "Ein langer und ein kurzer Stamm sind gebräuchlich: *el parchescha* oder *el parca*."
      it: "Si usano una radice lunga e una breve: *el parchescha* o *el parca*."
      fr: "On emploie un radical long ou un radical court : *el parchescha* ou *el parca*."
    evidence:
      forms: Hunspell has both stems. News counts are parchescha 5 and parcheschan 3, against parca 3 and parcan 4.
  - id: sefermar
    headword: sefermar
    pos: verb
    pronunciation: səfərˈmar
    auxiliary: esser
    forms:
      present: [sefermel, sefermas, seferma, sefermein, sefermeis, seferman]
      imperfect: [sefermavel, sefermavas, sefermava, sefermavan, sefermavas, sefermavan]
      conditional: [sefermass, sefermasses, sefermass, sefermassen, sefermasses, sefermassen]
      subjunctive: [sefermi, sefermies, sefermi, sefermeien, sefermeies, sefermien]
      participle: [sefermau, sefermaus, sefermada, sefermai, sefermadas]
      imperative: [seferma, sefermei]
      gerund: sefermond
    meanings: { en: [to stop, to halt], de: [anhalten, stehen bleiben], it: [fermarsi], fr: [s'arrêter] }
    hint:
      en: of a vehicle or someone walking
      de: von einem Fahrzeug oder jemandem, der geht
      it: di un veicolo o di chi cammina
      fr: pour un véhicule ou quelqu'un qui marche
    sentence: Il bus seferma gest avon nossa casa.
    sentenceForm: seferma
    sentenceMeanings:
      en: The bus stops right in front of our house.
      de: Der Bus hält genau vor unserem Haus an.
      it: L'autobus si ferma proprio davanti a casa nostra.
      fr: Le bus s'arrête juste devant notre maison.
  - id: aviun
    headword: aviun
    pos: noun
    gender: m
    plural: aviuns
    pronunciation: əˈvjun
    meanings: { en: [plane, aeroplane], de: [Flugzeug], it: [aereo], fr: [avion] }
    sentence: Nies aviun sgola da Turitg a Roma.
    sentenceMeanings:
      en: Our plane flies from Zurich to Rome.
      de: Unser Flugzeug fliegt von Zürich nach Rom.
      it: Il nostro aereo vola da Zurigo a Roma.
      fr: Notre avion vole de Zurich à Rome.
  - id: sgular
    headword: sgular
    pos: verb
    pronunciation: ʒɡuˈlar
    auxiliary: esser
    forms:
      present: [sgolel, sgolas, sgola, sgulein, sguleis, sgolan]
      imperfect: [sgulavel, sgulavas, sgulava, sgulavan, sgulavas, sgulavan]
      conditional: [sgulass, sgulasses, sgulass, sgulassen, sgulasses, sgulassen]
      subjunctive: [sgoli, sgolies, sgoli, sguleien, sguleies, sgolien]
      participle: [sgulau, sgulaus, sgulada, sgulai, sguladas]
      imperative: [sgola, sgulei]
      gerund: sgulond
    meanings: { en: [to fly], de: [fliegen], it: [volare], fr: [voler] }
    hint:
      en: through the air
      de: durch die Luft
      it: nell'aria
      fr: dans les airs
    sentence: Co sa in aviun aschi grev sgular?
    sentenceMeanings:
      en: How can such a heavy plane fly?
      de: Wie kann ein so schweres Flugzeug fliegen?
      it: Come fa a volare un aereo così pesante?
      fr: Comment un avion si lourd peut-il voler ?
    irregularNote:
      en: "The u becomes o when the stem is stressed: *jeu sgolel*, *el sgola*, but *nus sgulein*."
      de: "Das u wird zu o, wenn der Stamm betont ist: *jeu sgolel*, *el sgola*, aber *nus sgulein*."
      it: "La u diventa o quando l'accento cade sulla radice: *jeu sgolel*, *el sgola*, ma *nus sgulein*."
      fr: "Le u devient o quand le radical est accentué : *jeu sgolel*, *el sgola*, mais *nus sgulein*."
  - id: bastiment
    headword: bastiment
    pos: noun
    gender: m
    plural: bastiments
    pronunciation: bəʃtiˈmɛnt
    meanings: { en: [ship], de: [Schiff], it: [nave], fr: [navire, bateau] }
    sentence: Il bastiment drova siat dis per traversar la mar.
    sentenceMeanings:
      en: The ship takes seven days to cross the sea.
      de: Das Schiff braucht sieben Tage, um das Meer zu überqueren.
      it: La nave impiega sette giorni per attraversare il mare.
      fr: Le navire met sept jours à traverser la mer.
  - id: roda
    headword: roda
    pos: noun
    gender: f
    plural: rodas
    pronunciation: ˈrɔdə
    meanings: { en: [wheel], de: [Rad], it: [ruota], fr: [roue] }
    sentence: In velo ha duas rodas, in auto quater.
    sentenceForm: rodas
    sentenceMeanings:
      en: A bicycle has two wheels, a car four.
      de: Ein Velo hat zwei Räder, ein Auto vier.
      it: Una bicicletta ha due ruote, un'auto quattro.
      fr: Un vélo a deux roues, une voiture quatre.
    phrases:
      - rm: en roda
        meanings:
          en: in turn
          de: der Reihe nach
          it: a turno
          fr: à tour de rôle
  - id: kilometer
    headword: kilometer
    pos: noun
    gender: m
    plural: kilometers
    pronunciation: kilɔˈmetər
    meanings: { en: [kilometre], de: [Kilometer], it: [chilometro], fr: [kilomètre] }
    sentence: Andri fa mintga di trenta kilometers cul velo.
    sentenceForm: kilometers
    sentenceMeanings:
      en: Andri does thirty kilometres by bike every day.
      de: Andri fährt jeden Tag dreissig Kilometer mit dem Velo.
      it: Andri fa ogni giorno trenta chilometri in bicicletta.
      fr: Andri fait trente kilomètres à vélo chaque jour.
  - id: tras
    headword: tras
    pos: preposition
    pronunciation: tras
    meanings: { en: [through], de: [durch], it: [attraverso], fr: [à travers] }
    hint:
      en: in at one side and out at the other
      de: auf der einen Seite hinein, auf der anderen hinaus
      it: da una parte all'altra
      fr: d'un côté à l'autre
    sentence: La via nova meina tras in tunnel.
    sentenceMeanings:
      en: The new road leads through a tunnel.
      de: Die neue Strasse führt durch einen Tunnel.
      it: La nuova strada passa attraverso una galleria.
      fr: La nouvelle route passe à travers un tunnel.
  - id: lunsch
    headword: lunsch
    pos: adverb
    pronunciation: lunʃ
    meanings: { en: [far], de: [weit, fern], it: [lontano], fr: [loin] }
    sentence: Bab, eis ei aunc lunsch tochen Sedrun?
    sentenceMeanings:
      en: Dad, is it still far to Sedrun?
      de: Papa, ist es noch weit bis Sedrun?
      it: Papà, Sedrun è ancora lontano?
      fr: Papa, c'est encore loin, Sedrun ?
    phrases:
      - rm: lunsch naven
        meanings:
          en: far away
          de: weit weg
          it: molto lontano
          fr: très loin
note:
  kind: grammar
  titles:
    en: By train, by car, on foot
    de: Mit dem Zug, mit dem Auto, zu Fuss
    it: In treno, in auto, a piedi
    fr: En train, en voiture, à pied
  body:
    en: |-
      However you travel, the usual verb is *ir*. Add the vehicle with *cun*, which often joins the article: *cul*, *cugl*, *culla*. The article can also be left out: *ir cun auto* is to go by car or to drive, *ir cun velo* to cycle. On foot is *a pei*.

      *Carrar* is for a vehicle on the move and the person at its wheel.
    de: |-
      Ob du gehst oder fährst, das übliche Verb ist *ir*. Das Fahrzeug folgt mit *cun*, das oft mit dem Artikel verschmilzt: *cul*, *cugl*, *culla*. Der Artikel kann auch wegfallen: *ir cun auto* heisst Auto fahren, *ir cun velo* Velo fahren. Zu Fuss heisst *a pei*.

      *Carrar* sagt man vom fahrenden Fahrzeug und von der Person am Steuer.
    it: |-
      Comunque tu viaggi, il verbo abituale è *ir*. Il mezzo si aggiunge con *cun*, che spesso si fonde con l'articolo: *cul*, *cugl*, *culla*. L'articolo si può anche omettere: *ir cun auto* è andare in auto o guidare, *ir cun velo* andare in bicicletta. A piedi si dice *a pei*.

      *Carrar* si usa per il veicolo in movimento e per chi è al volante.
    fr: |-
      Quel que soit le moyen de transport, le verbe habituel est *ir*. Ajoutez le véhicule avec *cun*, qui fusionne souvent avec l'article : *cul*, *cugl*, *culla*. L'article peut aussi tomber : *ir cun auto*, c'est aller en voiture ou conduire, *ir cun velo*, faire du vélo. À pied se dit *a pei*.

      *Carrar* s'emploie pour le véhicule qui roule et la personne au volant.
  table:
    header:
      - ir
      - en: to go
        de: gehen, fahren
        it: andare
        fr: aller
    rows:
      - - cul tren
        - en: by train
          de: mit dem Zug
          it: in treno
          fr: en train
      - - cugl auto
        - en: by car
          de: mit dem Auto
          it: in auto
          fr: en voiture
      - - culla viafier
        - en: by rail
          de: mit der Bahn
          it: per ferrovia
          fr: par le rail
      - - a pei
        - en: on foot
          de: zu Fuss
          it: a piedi
          fr: à pied
  examples:
    - rm: Vas ti cul bus ni cugl auto?
      meanings:
        en: Are you going by bus or by car?
        de: Fährst du mit dem Bus oder mit dem Auto?
        it: Vai in autobus o in auto?
        fr: Y vas-tu en bus ou en voiture ?
