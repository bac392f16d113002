id: inn
subtitles:
  en: At the inn
  de: Im Gasthaus
  it: All'osteria
  fr: À l'auberge
words:
  - id: ustria
    headword: ustria
    pos: noun
    gender: f
    plural: ustrias
    pronunciation: uʃˈtriə
    meanings: { en: [restaurant, inn], de: [Restaurant, Wirtshaus], it: [ristorante, osteria], fr: [restaurant, auberge] }
    sentence: Oz cuschinein nus buc, nus magliein ell'ustria.
    sentenceMeanings:
      en: We aren't cooking today, we're eating at the restaurant.
      de: Heute kochen wir nicht, wir essen im Restaurant.
      it: Oggi non cuciniamo, mangiamo al ristorante.
      fr: Aujourd'hui, nous ne cuisinons pas, nous mangeons au restaurant.
  - id: ustier
    headword: ustier
    pos: noun
    gender: m
    plural: ustiers
    pronunciation: uʃˈtiər
    forms:
      feminine: ustiera
      femininePlural: ustieras
    meanings: { en: [innkeeper, landlord], de: [Wirt], it: [oste], fr: [aubergiste] }
    sentence: Igl ustier sa tgei che mintga hosp beiba.
    sentenceMeanings:
      en: The innkeeper knows what every guest drinks.
      de: Der Wirt weiss, was jeder Gast trinkt.
      it: L'oste sa che cosa beve ogni ospite.
      fr: L'aubergiste sait ce que boit chaque client.
  - id: camerier
    headword: camerier
    pos: noun
    gender: m
    plural: cameriers
    pronunciation: kəməˈriər
    forms:
      feminine: cameriera
      femininePlural: camerieras
    meanings: { en: [waiter], de: [Kellner], it: [cameriere], fr: [serveur] }
    sentence: Il camerier vegn cun quater tagliors ord la cuschina.
    sentenceMeanings:
      en: The waiter comes out of the kitchen with four plates.
      de: Der Kellner kommt mit vier Tellern aus der Küche.
      it: Il cameriere esce dalla cucina con quattro piatti.
      fr: Le serveur sort de la cuisine avec quatre assiettes.
  - id: hosp
    headword: hosp
    pos: noun
    gender: m
    plural: hosps
    pronunciation: hɔʃp
    meanings: { en: [guest], de: [Gast], it: [ospite], fr: [invité, hôte] }
    sentence: Ils hosps sesan gia a meisa ed han fom.
    sentenceForm: hosps
    sentenceMeanings:
      en: The guests are already sitting at the table and are hungry.
      de: Die Gäste sitzen schon am Tisch und haben Hunger.
      it: Gli ospiti sono già seduti a tavola e hanno fame.
      fr: Les invités sont déjà à table et ont faim.
  - id: carta
    headword: carta
    pos: noun
    gender: f
    plural: cartas
    pronunciation: ˈkartə
    meanings: { en: [card, map], de: [Karte, Landkarte], it: [carta, cartina], fr: [carte] }
    hint:
      en: "for paying, playing or finding your way"
      de: "zum Bezahlen, Spielen oder Wandern"
      it: "per pagare, giocare o orientarsi"
      fr: "pour payer, jouer ou s'orienter"
    sentence: En nossa ustria saveis Vus era pagar culla carta.
    sentenceMeanings:
      en: In our restaurant you can also pay by card.
      de: In unserem Restaurant können Sie auch mit der Karte bezahlen.
      it: Nel nostro ristorante può pagare anche con la carta.
      fr: Dans notre restaurant, vous pouvez aussi payer par carte.
    phrases:
      - rm: carta da posta
        meanings: { en: postcard, de: Postkarte, it: cartolina, fr: carte postale }
  - id: tratga
    headword: tratga
    pos: noun
    gender: f
    plural: tratgas
    pronunciation: ˈtratɕə
    meanings: { en: [dish, course], de: [Gericht, Gang], it: [pietanza, portata], fr: [plat, mets] }
    hint:
      en: part of a meal
      de: Teil einer Mahlzeit
      it: parte di un pasto
      fr: partie d'un repas
    sentence: La secunda tratga ei pèsch cun ris.
    sentenceMeanings:
      en: The second course is fish with rice.
      de: Der zweite Gang ist Fisch mit Reis.
      it: La seconda portata è pesce con riso.
      fr: Le deuxième plat est du poisson avec du riz.
    phrases:
      - rm: tratga principala
        meanings: { en: main course, de: Hauptgang, it: portata principale, fr: plat principal }
  - id: suppa
    headword: suppa
    pos: noun
    gender: f
    plural: suppas
    pronunciation: ˈzupə
    meanings: { en: [soup], de: [Suppe], it: [minestra, zuppa], fr: [soupe] }
    sentence: Maglia plaunsiu, la suppa ei aunc fetg caulda!
    sentenceMeanings:
      en: Eat slowly, the soup is still very hot!
      de: Iss langsam, die Suppe ist noch sehr heiss!
      it: Mangia piano, la minestra è ancora molto calda!
      fr: Mange lentement, la soupe est encore très chaude !
  - id: carn
    headword: carn
    pos: noun
    gender: f
    pronunciation: karn
    meanings: { en: [meat], de: [Fleisch], it: [carne], fr: [viande] }
    sentence: Haveis Vus era ina tratga senza carn?
    sentenceMeanings:
      en: Do you also have a dish without meat?
      de: Haben Sie auch ein Gericht ohne Fleisch?
      it: Ha anche una pietanza senza carne?
      fr: Avez-vous aussi un plat sans viande ?
    phrases:
      - rm: carn piertg
        meanings: { en: pork, de: Schweinefleisch, it: carne di maiale, fr: viande de porc }
  - id: ligiongia
    headword: ligiongia
    pos: noun
    gender: f
    plural: ligiongias
    pronunciation: liˈdʑɔndʑə
    meanings: { en: [sausage], de: [Wurst], it: [salsiccia], fr: [saucisse] }
    sentence: Gieri brassa duas ligiongias cun tschaguolas.
    sentenceForm: ligiongias
    sentenceMeanings:
      en: Gieri is frying two sausages with onions.
      de: Gieri brät zwei Würste mit Zwiebeln.
      it: Gieri rosola due salsicce con le cipolle.
      fr: Gieri fait revenir deux saucisses avec des oignons.
  - id: schambun
    headword: schambun
    pos: noun
    gender: m
    plural: schambuns
    pronunciation: ʒəmˈbun
    meanings: { en: [ham], de: [Schinken], it: [prosciutto], fr: [jambon] }
    sentence: Jeu less in toc paun cun schambun e caschiel.
    sentenceMeanings:
      en: I would like a piece of bread with ham and cheese.
      de: Ich möchte ein Stück Brot mit Schinken und Käse.
      it: Vorrei un pezzo di pane con prosciutto e formaggio.
      fr: Je voudrais un morceau de pain avec du jambon et du fromage.
  - id: pesch
    headword: pèsch
    pos: noun
    gender: m
    plural: pèschs
    pronunciation: pɛʃ
    meanings: { en: [fish], de: [Fisch], it: [pesce], fr: [poisson] }
    sentence: Il venderdis dat ei pèsch ord il Rein.
    sentenceMeanings:
      en: On Fridays there is fish from the Rhine.
      de: Freitags gibt es Fisch aus dem Rhein.
      it: Il venerdì c'è pesce del Reno.
      fr: Le vendredi, il y a du poisson du Rhin.
  - id: dessert
    headword: dessert
    pos: noun
    gender: m
    plural: desserts
    pronunciation: dəˈsɛrt
    meanings: { en: [dessert], de: [Dessert, Nachtisch], it: [dessert], fr: [dessert] }
    sentence: Per in dessert hai jeu adina plaz!
    sentenceMeanings:
      en: I always have room for a dessert!
      de: Für ein Dessert habe ich immer Platz!
      it: Per un dessert ho sempre posto!
      fr: J'ai toujours de la place pour un dessert !
  - id: vin
    headword: vin
    pos: noun
    gender: m
    plural: vins
    pronunciation: vin
    meanings: { en: [wine], de: [Wein], it: [vino], fr: [vin] }
    sentence: Igl ustier ha tschien butteglias vin en tschaler.
    sentenceMeanings:
      en: The innkeeper has a hundred bottles of wine in the cellar.
      de: Der Wirt hat hundert Flaschen Wein im Keller.
      it: L'oste ha cento bottiglie di vino in cantina.
      fr: L'aubergiste a cent bouteilles de vin à la cave.
    phrases:
      - rm: vin cauld
        meanings: { en: mulled wine, de: Glühwein, it: vin brulé, fr: vin chaud }
  - id: gervosa
    headword: gervosa
    pos: noun
    gender: f
    plural: gervosas
    pronunciation: dʑərˈvɔzə
    meanings: { en: [beer], de: [Bier], it: [birra], fr: [bière] }
    sentence: Suenter la lavur beiba Toni ina gervosa freida.
    sentenceMeanings:
      en: After work Toni drinks a cold beer.
      de: Nach der Arbeit trinkt Toni ein kaltes Bier.
      it: Dopo il lavoro Toni beve una birra fredda.
      fr: Après le travail, Toni boit une bière fraîche.
  - id: suc
    headword: suc
    pos: noun
    gender: m
    plural: sucs
    pronunciation: suk
    meanings: { en: [juice], de: [Saft], it: [succo], fr: [jus] }
    sentence: Ils affons beiban in migiel suc da meila.
    sentenceMeanings:
      en: The children are drinking a glass of apple juice.
      de: Die Kinder trinken ein Glas Apfelsaft.
      it: I bambini bevono un bicchiere di succo di mela.
      fr: Les enfants boivent un verre de jus de pomme.
    phrases:
      - rm: suc d'oranschas
        meanings: { en: orange juice, de: Orangensaft, it: succo d'arancia, fr: jus d'orange }
  - id: quen
    headword: quen
    pos: noun
    gender: m
    plural: quens
    pronunciation: kwen
    meanings: { en: [bill, invoice], de: [Rechnung], it: [conto, fattura], fr: [addition, facture] }
    sentence: Il quen, per plascher! Oz paghel jeu.
    sentenceMeanings:
      en: The bill, please! I'm paying today.
      de: Die Rechnung, bitte! Heute bezahle ich.
      it: Il conto, per favore! Oggi pago io.
      fr: L'addition, s'il vous plaît ! Aujourd'hui, c'est moi qui paie.
    phrases:
      - rm: sin miu quen
        meanings: { en: at my expense, de: auf meine Rechnung, it: a mie spese, fr: à mes frais }
  - id: empustar
    headword: empustar
    pos: verb
    pronunciation: əmpuʃˈtar
    auxiliary: haver
    forms:
      present: [empostel, empostas, emposta, empustein, empusteis, empostan]
      imperfect: [empustavel, empustavas, empustava, empustavan, empustavas, empustavan]
      conditional: [empustass, empustasses, empustass, empustassen, empustasses, empustassen]
      subjunctive: [emposti, emposties, emposti, empusteien, empusteies, empostien]
      participle: [empustau, empustaus, empustada, empustai, empustadas]
      imperative: [emposta, empustei]
      gerund: empustond
    meanings: { en: [to order], de: [bestellen], it: [ordinare], fr: [commander] }
    sentence: Ell'ustria emposta Flurina adina la medema salata.
    sentenceForm: emposta
    sentenceMeanings:
      en: At the restaurant Flurina always orders the same salad.
      de: Im Restaurant bestellt Flurina immer denselben Salat.
      it: Al ristorante Flurina ordina sempre la stessa insalata.
      fr: Au restaurant, Flurina commande toujours la même salade.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu empostel*, but *nus empustein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu empostel*, aber *nus empustein*.'
      it: 'La radice cambia quando è accentata: *jeu empostel*, ma *nus empustein*.'
      fr: 'Le radical change quand il est accentué : *jeu empostel*, mais *nus empustein*.'
    evidence:
      forms: Hunspell lists both stems. News counts are 31 for emposta, 12 for empostan and 4 for empostel, and 0 for empustescha and empusteschan.
  - id: recumandar
    headword: recumandar
    pos: verb
    pronunciation: rəkumənˈdar
    auxiliary: haver
    forms:
      present: [recamondel, recamondas, recamonda, recumandein, recumandeis, recamondan]
      imperfect: [recumandavel, recumandavas, recumandava, recumandavan, recumandavas, recumandavan]
      conditional: [recumandass, recumandasses, recumandass, recumandassen, recumandasses, recumandassen]
      subjunctive: [recamondi, recamondies, recamondi, recumandeien, recumandeies, recamondien]
      participle: [recumandau, recumandaus, recumandada, recumandai, recumandadas]
      imperative: [recamonda, recumandei]
      gerund: recumandond
    meanings: { en: [to recommend], de: [empfehlen], it: [raccomandare, consigliare], fr: [recommander] }
    sentence: Oz recamonda l'ustiera la suppa da bulius.
    sentenceForm: recamonda
    sentenceMeanings:
      en: Today the landlady recommends the mushroom soup.
      de: Heute empfiehlt die Wirtin die Pilzsuppe.
      it: Oggi l'ostessa consiglia la zuppa di funghi.
      fr: Aujourd'hui, l'aubergiste recommande la soupe aux champignons.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu recamondel*, but *nus recumandein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu recamondel*, aber *nus recumandein*.'
      it: 'La radice cambia quando è accentata: *jeu recamondel*, ma *nus recumandein*.'
      fr: 'Le radical change quand il est accentué : *jeu recamondel*, mais *nus recumandein*.'
note:
  kind: culture
  titles:
    en: What to order
    de: Was bestellen?
    it: Che cosa ordinare
    fr: Que commander ?
  body:
    en: The best-known dishes in an *ustria* of the Surselva began as farmers' food. *Capuns* are chard leaves wrapped round a dough with bits of dried meat or sausage, simmered in milk and stock; every family has its own recipe. *Maluns* are grated potatoes and flour, fried slowly in butter until they form golden crumbs. They come with apple purée and mountain cheese.
    de: Die bekanntesten Gerichte in einer *ustria* der Surselva waren einst Bauernkost. *Capuns* sind Mangoldwickel, gefüllt mit Teig und Stückchen von Trockenfleisch oder Wurst und in Milch und Bouillon gegart; jede Familie hat ihr eigenes Rezept. *Maluns* sind geriebene Kartoffeln mit Mehl, langsam in Butter zu goldenen Krümeln geröstet. Dazu gibt es Apfelmus und Bergkäse.
    it: I piatti più noti di un'*ustria* della Surselva nascono come cibo contadino. I *capuns* sono involtini di bietola ripieni di un impasto con pezzetti di carne secca o salsiccia, cotti in latte e brodo; ogni famiglia ha la sua ricetta. I *maluns* sono patate grattugiate e farina, rosolate lentamente nel burro fino a formare briciole dorate. Si servono con purea di mele e formaggio di montagna.
    fr: Les plats les plus connus d'une *ustria* de la Surselva viennent de la cuisine paysanne. Les *capuns* sont des feuilles de bette farcies de pâte et de dés de viande séchée ou de saucisse, mijotées dans du lait et du bouillon ; chaque famille a sa recette. Les *maluns* sont des pommes de terre râpées et farinées, lentement dorées au beurre jusqu'à former des miettes. On les sert avec compote de pommes et fromage de montagne.
  examples:
    - rm: Nus lessen empustar capuns.
      meanings:
        en: We would like to order capuns.
        de: Wir möchten Capuns bestellen.
        it: Vorremmo ordinare i capuns.
        fr: Nous voudrions commander des capuns.
    - rm: Per mei maluns cun caschiel, per plascher.
      meanings:
        en: Maluns with cheese for me, please.
        de: Für mich Maluns mit Käse, bitte.
        it: Per me maluns con formaggio, per favore.
        fr: Pour moi, des maluns avec du fromage, s'il vous plaît.
