id: cooking
subtitles:
  en: Cooking
  de: Kochen
  it: In cucina
  fr: En cuisine
words:
  - id: cuschinar
    headword: cuschinar
    pos: verb
    pronunciation: kuʒiˈnar
    auxiliary: haver
    forms:
      present: [cuschinel, cuschinas, cuschina, cuschinein, cuschineis, cuschinan]
      imperfect: [cuschinavel, cuschinavas, cuschinava, cuschinavan, cuschinavas, cuschinavan]
      conditional: [cuschinass, cuschinasses, cuschinass, cuschinassen, cuschinasses, cuschinassen]
      subjunctive: [cuschini, cuschinies, cuschini, cuschineien, cuschineies, cuschinien]
      participle: [cuschinau, cuschinaus, cuschinada, cuschinai, cuschinadas]
      imperative: [cuschina, cuschinei]
      gerund: cuschinond
    meanings: { en: [to cook], de: [kochen], it: [cucinare], fr: [cuisiner] }
    hint:
      en: to make a meal
      de: eine Mahlzeit zubereiten
      it: preparare un pasto
      fr: préparer un repas
    sentence: Oz cuschina il bab per diesch persunas.
    sentenceForm: cuschina
    sentenceMeanings:
      en: Today Dad is cooking for ten people.
      de: Heute kocht der Vater für zehn Personen.
      it: Oggi il papà cucina per dieci persone.
      fr: Aujourd'hui, papa cuisine pour dix personnes.
  - id: cuer
    headword: cuer
    pos: verb
    pronunciation: kuˈer
    auxiliary: haver
    forms:
      present: [coiel, cois, coi, null, null, coian]
      imperfect: [cuevel, cuevas, cueva, cuevan, cuevas, cuevan]
      conditional: [cuess, cuesses, cuess, cuessen, cuesses, cuessen]
      subjunctive: [coigi, coigies, coigi, null, null, coigien]
      participle: [cotg, cotgs, cotga, cotgs, cotgas]
      imperative: [coi, null]
      gerund: cuend
    meanings: { en: [to boil, to cook], de: [sieden, kochen], it: [cuocere, bollire], fr: [cuire, bouillir] }
    hint:
      en: in hot water
      de: in heissem Wasser
      it: in acqua calda
      fr: dans l'eau chaude
    sentence: Ils truffels ston cuer aunc diesch minutas.
    sentenceMeanings:
      en: The potatoes have to boil for another ten minutes.
      de: Die Kartoffeln müssen noch zehn Minuten kochen.
      it: Le patate devono cuocere ancora dieci minuti.
      fr: Les pommes de terre doivent cuire encore dix minutes.
    irregularNote:
      en: "Irregular: *l'aua coi*, the water is boiling. The participle is *cotg*."
      de: "Unregelmässig: *l'aua coi*, das Wasser kocht. Das Partizip lautet *cotg*."
      it: "Irregolare: *l'aua coi*, l'acqua bolle. Il participio è *cotg*."
      fr: "Irrégulier : *l'aua coi*, l'eau bout. Le participe est *cotg*."
    evidence:
      forms: Hunspell lists coiel, cois, coi, coian and coigi; coi has a news count of 7. Their slots are model-assigned. The nus and vus cells are unconfirmed, because cuin and cuis also belong to cuir, and cuein and cueis to cuar. The glosses give cotg as boiled (iev cotg, schambun cotg).
  - id: barsar
    headword: barsar
    pos: verb
    pronunciation: bərˈsar
    auxiliary: haver
    forms:
      present: [brassel, brassas, brassa, barsein, barseis, brassan]
      imperfect: [barsavel, barsavas, barsava, barsavan, barsavas, barsavan]
      conditional: [barsass, barsasses, barsass, barsassen, barsasses, barsassen]
      subjunctive: [brassi, brassies, brassi, barseien, barseies, brassien]
      participle: [barsau, barsaus, barsada, barsai, barsadas]
      imperative: [brassa, barsei]
      gerund: barsond
    meanings: { en: [to roast, to fry], de: [braten, rösten], it: [arrostire, rosolare], fr: [rôtir, faire revenir] }
    sentence: La mumma brassa ils truffels cun pischada.
    sentenceForm: brassa
    sentenceMeanings:
      en: Mum fries the potatoes in butter.
      de: Die Mutter brät die Kartoffeln mit Butter.
      it: La mamma rosola le patate nel burro.
      fr: Maman fait revenir les pommes de terre au beurre.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu brassel*, but *nus barsein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu brassel*, aber *nus barsein*.'
      it: 'La radice cambia quando è accentata: *jeu brassel*, ma *nus barsein*.'
      fr: 'Le radical change quand il est accentué : *jeu brassel*, mais *nus barsein*.'
  - id: tagliar
    headword: tagliar
    pos: verb
    pronunciation: təˈʎar
    auxiliary: haver
    forms:
      present: [tagliel, taglias, taglia, tagliein, taglieis, taglian]
      imperfect: [tagliavel, tagliavas, tagliava, tagliavan, tagliavas, tagliavan]
      conditional: [tagliass, tagliasses, tagliass, tagliassen, tagliasses, tagliassen]
      subjunctive: [tagli, taglies, tagli, taglieien, taglieies, taglien]
      participle: [tagliau, tagliaus, tagliada, tagliai, tagliadas]
      imperative: [taglia, tagliei]
      gerund: tagliond
    meanings: { en: [to cut], de: [schneiden], it: [tagliare], fr: [couper] }
    sentence: Sas ti tagliar la petta en otg tocs?
    sentenceMeanings:
      en: Can you cut the cake into eight pieces?
      de: Kannst du den Kuchen in acht Stücke schneiden?
      it: Puoi tagliare la torta in otto pezzi?
      fr: Tu peux couper le gâteau en huit morceaux ?
  - id: mischedar
    headword: mischedar
    pos: verb
    pronunciation: miʃəˈdar
    auxiliary: haver
    forms:
      present: [mischeidel, mischeidas, mischeida, mischedein, mischedeis, mischeidan]
      imperfect: [mischedavel, mischedavas, mischedava, mischedavan, mischedavas, mischedavan]
      conditional: [mischedass, mischedasses, mischedass, mischedassen, mischedasses, mischedassen]
      subjunctive: [mischeidi, mischeidies, mischeidi, mischedeien, mischedeies, mischeidien]
      participle: [mischedau, mischedaus, mischedada, mischedai, mischedadas]
      imperative: [mischeida, mischedei]
      gerund: mischedond
    meanings: { en: [to mix, to stir], de: [mischen, rühren], it: [mescolare], fr: [mélanger, remuer] }
    sentence: Ussa mischeidel jeu la frina culs ovs.
    sentenceForm: mischeidel
    sentenceMeanings:
      en: Now I mix the flour with the eggs.
      de: Jetzt mische ich das Mehl mit den Eiern.
      it: Adesso mescolo la farina con le uova.
      fr: Maintenant, je mélange la farine avec les œufs.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu mischeidel*, but *nus mischedein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu mischeidel*, aber *nus mischedein*.'
      it: 'La radice cambia quando è accentata: *jeu mischeidel*, ma *nus mischedein*.'
      fr: 'Le radical change quand il est accentué : *jeu mischeidel*, mais *nus mischedein*.'
  - id: recept
    headword: recept
    pos: noun
    gender: m
    plural: recepts
    pronunciation: rəˈtsept
    meanings: { en: [recipe, prescription], de: [Rezept], it: [ricetta], fr: [recette, ordonnance] }
    sentence: Mo la tatta enconuscha il recept da quella tuorta.
    sentenceMeanings:
      en: Only Grandmother knows the recipe for this tart.
      de: Nur die Grossmutter kennt das Rezept für diese Torte.
      it: Solo la nonna conosce la ricetta di questa crostata.
      fr: Seule grand-mère connaît la recette de cette tarte.
  - id: cazzetta
    headword: cazzetta
    pos: noun
    gender: f
    plural: cazzettas
    pronunciation: kəˈtsɛtə
    meanings: { en: [pan, saucepan], de: [Pfanne, Kochtopf], it: [pentola, padella], fr: [casserole, poêle] }
    sentence: Quella cazzetta ei memia pintga per cuer ils truffels.
    sentenceMeanings:
      en: This pan is too small for boiling the potatoes.
      de: Diese Pfanne ist zu klein, um die Kartoffeln zu kochen.
      it: Questa pentola è troppo piccola per cuocere le patate.
      fr: Cette casserole est trop petite pour cuire les pommes de terre.
    phrases:
      - rm: cazzetta da barsar
        meanings: { en: frying pan, de: Bratpfanne, it: padella per friggere, fr: poêle à frire }
  - id: frestgera
    headword: frestgera
    pos: noun
    gender: f
    plural: frestgeras
    pronunciation: frəʃˈtɕerə
    meanings: { en: [fridge], de: [Kühlschrank], it: [frigorifero], fr: [réfrigérateur, frigo] }
    sentence: Metta il latg en frestgera, per plascher.
    sentenceMeanings:
      en: Put the milk in the fridge, please.
      de: Stell bitte die Milch in den Kühlschrank.
      it: Metti il latte in frigorifero, per favore.
      fr: Mets le lait au frigo, s'il te plaît.
  - id: sal
    headword: sal
    pos: noun
    gender: m
    pronunciation: sal
    meanings: { en: [salt], de: [Salz], it: [sale], fr: [sel] }
    sentence: Ti mettas adina memia bia sal ella suppa.
    sentenceMeanings:
      en: You always put too much salt in the soup.
      de: Du gibst immer zu viel Salz in die Suppe.
      it: Metti sempre troppo sale nella minestra.
      fr: Tu mets toujours trop de sel dans la soupe.
  - id: peiver
    headword: peiver
    pos: noun
    gender: m
    pronunciation: ˈpɛjvər
    meanings: { en: [pepper], de: [Pfeffer], it: [pepe], fr: [poivre] }
    sentence: Ina buna carn drova mo sal e peiver.
    sentenceMeanings:
      en: Good meat needs only salt and pepper.
      de: Gutes Fleisch braucht nur Salz und Pfeffer.
      it: A una buona carne bastano sale e pepe.
      fr: Une bonne viande n'a besoin que de sel et de poivre.
  - id: ieli
    headword: ieli
    pos: noun
    gender: m
    plural: ielis
    pronunciation: ˈiəli
    meanings: { en: [oil], de: [Öl], it: [olio], fr: [huile] }
    sentence: Jeu brassel il pèsch cun in tec ieli.
    sentenceMeanings:
      en: I fry the fish with a bit of oil.
      de: Ich brate den Fisch mit ein bisschen Öl.
      it: Rosolo il pesce con un po' d'olio.
      fr: Je fais revenir le poisson avec un peu d'huile.
  - id: ischiu
    headword: ischiu
    pos: noun
    gender: m
    pronunciation: iˈʒiw
    meanings: { en: [vinegar], de: [Essig], it: [aceto], fr: [vinaigre] }
    sentence: Nus fagein la salata cun ieli ed ischiu.
    sentenceMeanings:
      en: We make the salad with oil and vinegar.
      de: Wir machen den Salat mit Öl und Essig an.
      it: Condiamo l'insalata con olio e aceto.
      fr: Nous préparons la salade avec de l'huile et du vinaigre.
  - id: ris
    headword: ris
    pos: noun
    gender: m
    pronunciation: ris
    meanings: { en: [rice], de: [Reis], it: [riso], fr: [riz] }
    sentence: Oz dat ei ris cun bulius.
    sentenceMeanings:
      en: Today there is rice with mushrooms.
      de: Heute gibt es Reis mit Pilzen.
      it: Oggi c'è riso con i funghi.
      fr: Aujourd'hui, il y a du riz aux champignons.
  - id: pasta
    headword: pasta
    pos: noun
    gender: f
    plural: pastas
    pronunciation: ˈpaʃtə
    meanings: { en: [dough, paste], de: [Teig, Paste], it: [impasto, pasta], fr: [pâte] }
    sentence: La pasta per il paun drova aunc empau frina.
    sentenceMeanings:
      en: The dough for the bread needs a little more flour.
      de: Der Teig für das Brot braucht noch etwas Mehl.
      it: All'impasto per il pane serve ancora un po' di farina.
      fr: La pâte à pain a encore besoin d'un peu de farine.
    phrases:
      - rm: pastas
        meanings: { en: pasta, de: Teigwaren, it: pasta alimentare, fr: pâtes }
  - id: gram
    headword: gram
    pos: noun
    gender: m
    plural: grams
    pronunciation: ɡram
    meanings: { en: [gram], de: [Gramm], it: [grammo], fr: [gramme] }
    sentence: Per quei recept drovas ti tschien grams zucher.
    sentenceForm: grams
    sentenceMeanings:
      en: For this recipe you need a hundred grams of sugar.
      de: Für dieses Rezept brauchst du hundert Gramm Zucker.
      it: Per questa ricetta ti servono cento grammi di zucchero.
      fr: Pour cette recette, il te faut cent grammes de sucre.
    evidence:
      meaning: The dictionary glosses the phrase duatschien grams as zweihundert Gramm; grams has a news count of 95.
      gender: The learner's dictionary classes the compound kilo(gram) as masculine, and its Sursilvan and Rumantsch Grischun spellings are identical. No source has gram with an article.
  - id: liter
    headword: liter
    pos: noun
    gender: m
    plural: liters
    pronunciation: ˈlitər
    meanings: { en: [litre], de: [Liter], it: [litro], fr: [litre] }
    sentence: Nossa famiglia beiba mintga di dus liters latg.
    sentenceForm: liters
    sentenceMeanings:
      en: Our family drinks two litres of milk every day.
      de: Unsere Familie trinkt jeden Tag zwei Liter Milch.
      it: La nostra famiglia beve due litri di latte ogni giorno.
      fr: Notre famille boit deux litres de lait chaque jour.
    phrases:
      - rm: in miez liter
        meanings: { en: half a litre, de: ein halber Liter, it: mezzo litro, fr: un demi-litre }
  - id: avunda
    headword: avunda
    pos: adverb
    pronunciation: əˈvundə
    meanings: { en: [enough], de: [genug], it: [abbastanza], fr: [assez] }
    hint:
      en: as much as is needed
      de: so viel wie nötig
      it: quanto basta
      fr: autant qu'il en faut
    sentence: Havein nus avunda paun per sis persunas?
    sentenceMeanings:
      en: Do we have enough bread for six people?
      de: Haben wir genug Brot für sechs Personen?
      it: Abbiamo abbastanza pane per sei persone?
      fr: Avons-nous assez de pain pour six personnes ?
  - id: tec
    headword: tec
    pos: noun
    gender: m
    pronunciation: tek
    meanings: { en: [bit, little], de: [bisschen, wenig], it: [pochino], fr: [petit peu] }
    hint:
      en: a noun that follows the indefinite article
      de: ein Nomen nach dem unbestimmten Artikel
      it: un nome che segue l'articolo indeterminativo
      fr: un nom qui suit l'article indéfini
    sentence: Mo in tec latg el caffè, per plascher.
    sentenceMeanings:
      en: Just a bit of milk in the coffee, please.
      de: Nur ein bisschen Milch in den Kaffee, bitte.
      it: Solo un pochino di latte nel caffè, per favore.
      fr: Juste un petit peu de lait dans le café, s'il vous plaît.
    phrases:
      - rm: in tec
        meanings: { en: a bit, de: ein bisschen, it: un po', fr: un peu }
      - rm: tec a tec
        meanings: { en: bit by bit, de: nach und nach, it: a poco a poco, fr: petit à petit }
note:
  kind: grammar
  titles:
    en: Amounts
    de: Mengen
    it: Le quantità
    fr: Les quantités
  body:
    en: 'After a weight, a measure or a container, the food follows directly, with no word for ‘of’: *in kilo truffels* is a kilo of potatoes. The same goes for *in toc* (a piece), *in tec* (a bit), *in pèr* (a few) and *avunda* (enough). With a number above one, the measure takes its plural: *dus kilos*, *treis liters*.'
    de: 'Nach einem Gewicht, einem Mass oder einem Gefäss folgt das Lebensmittel direkt, wie im Deutschen: *in kilo truffels* ist ein Kilo Kartoffeln. Dasselbe gilt für *in toc* (ein Stück), *in tec* (ein bisschen), *in pèr* (ein paar) und *avunda* (genug). Anders als im Deutschen steht das Mass ab zwei im Plural: *dus kilos*, *treis liters*.'
    it: "Dopo un peso, una misura o un recipiente l'alimento segue direttamente, senza «di»: *in kilo truffels* è un chilo di patate. Lo stesso vale per *in toc* (un pezzo), *in tec* (un po'), *in pèr* (un paio) e *avunda* (abbastanza). Da due in su la misura va al plurale, come in italiano: *dus kilos*, *treis liters*."
    fr: "Après un poids, une mesure ou un récipient, l'aliment suit directement, sans « de » : *in kilo truffels*, c'est un kilo de pommes de terre. Il en va de même pour *in toc* (un morceau), *in tec* (un peu), *in pèr* (quelques) et *avunda* (assez). À partir de deux, la mesure se met au pluriel : *dus kilos*, *treis liters*."
  examples:
    - rm: in miez liter groma
      meanings:
        en: half a litre of cream
        de: ein halber Liter Rahm
        it: mezzo litro di panna
        fr: un demi-litre de crème
    - rm: dus kilos frina
      meanings:
        en: two kilos of flour
        de: zwei Kilo Mehl
        it: due chili di farina
        fr: deux kilos de farine
    - rm: in tec sal
      meanings:
        en: a bit of salt
        de: ein bisschen Salz
        it: un po' di sale
        fr: un peu de sel
