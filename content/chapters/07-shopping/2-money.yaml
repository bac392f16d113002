id: money
subtitles:
  en: Money
  de: Geld
  it: I soldi
  fr: L'argent
words:
  - id: daners
    headword: daners
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: dəˈners
    meanings: { en: [money], de: [Geld], it: [soldi, denaro], fr: [argent] }
    hint:
      en: what you pay with
      de: womit man bezahlt
      it: ciò con cui si paga
      fr: ce avec quoi on paie
    sentence: Ina cuschina nova cuosta bia daners.
    sentenceMeanings:
      en: A new kitchen costs a lot of money.
      de: Eine neue Küche kostet viel Geld.
      it: Una cucina nuova costa molti soldi.
      fr: Une nouvelle cuisine coûte beaucoup d'argent.
    phrases:
      - rm: daners da sac
        meanings:
          en: pocket money
          de: Taschengeld
          it: paghetta
          fr: argent de poche
  - id: rap
    headword: rap
    pos: noun
    gender: m
    plural: raps
    pronunciation: rap
    meanings: { en: [centime], de: [Rappen], it: [centesimo], fr: [centime] }
    sentence: In iev cuosta cheu otgonta raps.
    sentenceForm: raps
    sentenceMeanings:
      en: An egg costs eighty centimes here.
      de: Ein Ei kostet hier achtzig Rappen.
      it: Qui un uovo costa ottanta centesimi.
      fr: Ici, un œuf coûte quatre-vingts centimes.
  - id: prezi
    headword: prezi
    pos: noun
    gender: m
    plural: prezis
    pronunciation: ˈpretsi
    meanings: { en: [price], de: [Preis], it: [prezzo], fr: [prix] }
    hint:
      en: what something costs
      de: was etwas kostet
      it: quanto costa una cosa
      fr: ce que coûte une chose
    sentence: Treis francs il kilo ei in bien prezi.
    sentenceMeanings:
      en: Three francs a kilo is a good price.
      de: Drei Franken das Kilo ist ein guter Preis.
      it: Tre franchi al chilo è un buon prezzo.
      fr: Trois francs le kilo, c'est un bon prix.
    phrases:
      - rm: per negin prezi
        meanings:
          en: not at any price
          de: um keinen Preis
          it: a nessun costo
          fr: à aucun prix
  - id: buorsa
    headword: buorsa
    pos: noun
    gender: f
    plural: buorsas
    pronunciation: ˈbuərsə
    meanings: { en: [purse, wallet], de: [Portemonnaie, Geldbeutel], it: [portamonete, portafoglio], fr: [porte-monnaie, portefeuille] }
    sentence: Jeu vi pagar, mo mia buorsa ei vita.
    sentenceMeanings:
      en: I want to pay, but my purse is empty.
      de: Ich will bezahlen, aber mein Portemonnaie ist leer.
      it: Voglio pagare, ma il mio portamonete è vuoto.
      fr: Je veux payer, mais mon porte-monnaie est vide.
  - id: banca
    headword: banca
    pos: noun
    gender: f
    plural: bancas
    pronunciation: ˈbaŋkə
    meanings: { en: [bank], de: [Bank], it: [banca], fr: [banque] }
    hint:
      en: where you have an account
      de: wo man ein Konto hat
      it: dove si ha un conto
      fr: où l'on a un compte
    sentence: La banca dat a nus ils daners per la casa.
    sentenceMeanings:
      en: The bank is giving us the money for the house.
      de: Die Bank gibt uns das Geld für das Haus.
      it: La banca ci dà i soldi per la casa.
      fr: La banque nous donne l'argent pour la maison.
  - id: muneida
    headword: muneida
    pos: noun
    gender: f
    plural: muneidas
    pronunciation: muˈnɛjdə
    meanings: { en: [small change, coin], de: [Kleingeld, Münze], it: [spiccioli, moneta], fr: [monnaie, pièce] }
    sentence: Jeu hai mo tschien francs, has ti empau muneida?
    sentenceMeanings:
      en: I've only got a hundred francs, do you have some small change?
      de: Ich habe nur hundert Franken, hast du etwas Kleingeld?
      it: Ho solo cento franchi, hai un po' di spiccioli?
      fr: Je n'ai que cent francs, as-tu un peu de monnaie ?
  - id: spargnar
    headword: spargnar
    pos: verb
    pronunciation: ʃpərˈɲar
    auxiliary: haver
    forms:
      present: [spargnel, spargnas, spargna, spargnein, spargneis, spargnan]
      imperfect: [spargnavel, spargnavas, spargnava, spargnavan, spargnavas, spargnavan]
      conditional: [spargnass, spargnasses, spargnass, spargnassen, spargnasses, spargnassen]
      subjunctive: [spargni, spargnies, spargni, spargneien, spargneies, spargnien]
      participle: [spargnau, spargnaus, spargnada, spargnai, spargnadas]
      imperative: [spargna, spargnei]
      gerund: spargnond
    meanings: { en: [to save, to save up], de: [sparen], it: [risparmiare], fr: [économiser, épargner] }
    sentence: Nus lein spargnar tschien francs mintga meins.
    sentenceMeanings:
      en: We want to save a hundred francs every month.
      de: Wir wollen jeden Monat hundert Franken sparen.
      it: Vogliamo risparmiare cento franchi ogni mese.
      fr: Nous voulons économiser cent francs chaque mois.
  - id: bienmarcau
    headword: bienmarcau
    pos: adjective
    pronunciation: biənmərˈkaw
    meanings: { en: [cheap, inexpensive], de: [billig, günstig], it: [a buon mercato, economico], fr: [bon marché] }
    sentence: Mo dus francs? Quei ei propi bienmarcau!
    sentenceMeanings:
      en: Only two francs? That's really cheap!
      de: Nur zwei Franken? Das ist wirklich billig!
      it: Solo due franchi? È davvero a buon mercato!
      fr: Seulement deux francs ? C'est vraiment bon marché !
    irregularNote:
      en: "It takes no endings: *ina tastga bienmarcau*, *il paun ei bienmarcau*."
      de: "Das Wort bekommt keine Endungen: *ina tastga bienmarcau*, *il paun ei bienmarcau*."
      it: "È invariabile: *ina tastga bienmarcau*, *il paun ei bienmarcau*."
      fr: "Il est invariable : *ina tastga bienmarcau*, *il paun ei bienmarcau*."
    evidence:
      forms: Invariable. Hunspell has no inflected form; the bare form follows a feminine noun in the glosses and a masculine subject in the corpus.
  - id: custeivel
    headword: custeivel
    pos: adjective
    pronunciation: kuʃˈtɛjvəl
    forms:
      feminine: custeivla
      masculinePlural: custeivels
      femininePlural: custeivlas
      predicative: custeivels
    meanings: { en: [valuable, precious, costly], de: [kostbar, wertvoll, kostspielig], it: [prezioso, costoso], fr: [précieux, coûteux] }
    sentence: Miu aug ha in maletg fetg custeivel en stiva.
    sentenceMeanings:
      en: My uncle has a very valuable picture in the living room.
      de: Mein Onkel hat ein sehr kostbares Bild in der Stube.
      it: Mio zio ha un quadro molto prezioso in soggiorno.
      fr: Mon oncle a un tableau très précieux au salon.
  - id: gratuit
    headword: gratuit
    pos: adjective
    pronunciation: ɡrətuˈit
    forms:
      feminine: gratuita
      masculinePlural: gratuits
      femininePlural: gratuitas
      predicative: gratuits
      adverb: gratuitamein
    meanings: { en: [free of charge], de: [gratis, kostenlos], it: [gratuito], fr: [gratuit] }
    sentence: Oz survegn mintga client in caffè gratuit.
    sentenceMeanings:
      en: Today every customer gets a coffee free of charge.
      de: Heute bekommt jeder Kunde einen Kaffee gratis.
      it: Oggi ogni cliente riceve un caffè gratuito.
      fr: Aujourd'hui, chaque client reçoit un café gratuit.
  - id: valer
    headword: valer
    pos: verb
    pronunciation: vəˈler
    auxiliary: haver
    forms:
      present: [valel, valas, vala, valein, valeis, valan]
      imperfect: [valevel, valevas, valeva, valevan, valevas, valevan]
      conditional: [valess, valesses, valess, valessen, valesses, valessen]
      subjunctive: [vali, valies, vali, valeien, valeies, valien]
      participle: [valiu, null, null, null, null]
      imperative: [null, null]
      gerund: valend
    meanings: { en: [to be worth, to be valid], de: [wert sein, gelten], it: [valere, essere valido], fr: [valoir, être valable] }
    sentence: Quella scaffa veglia vala segir melli francs.
    sentenceForm: vala
    sentenceMeanings:
      en: That old cupboard is surely worth a thousand francs.
      de: Dieser alte Schrank ist sicher tausend Franken wert.
      it: Quel vecchio armadio vale di sicuro mille franchi.
      fr: Cette vieille armoire vaut sûrement mille francs.
    evidence:
      forms: Both corpus uses of the participle valiu have haver. The plural imperative is in neither Hunspell nor the frequency list.
  - id: reh
    headword: reh
    pos: adjective
    pronunciation: reh
    forms:
      feminine: reha
      masculinePlural: rehs
      femininePlural: rehas
      predicative: rehs
      adverb: rehamein
    meanings: { en: [rich], de: [reich], it: [ricco], fr: [riche] }
    sentence: Mo in um reh sa cumprar treis casas.
    sentenceMeanings:
      en: Only a rich man can buy three houses.
      de: Nur ein reicher Mann kann drei Häuser kaufen.
      it: Solo un uomo ricco può comprare tre case.
      fr: Seul un homme riche peut acheter trois maisons.
  - id: pauper
    headword: pauper
    pos: adjective
    pronunciation: ˈpawpər
    forms:
      feminine: paupra
      masculinePlural: paupers
      femininePlural: paupras
      predicative: paupers
    meanings: { en: [poor], de: [arm], it: [povero], fr: [pauvre] }
    sentence: Il pauper um ha buca daners pil tscheins.
    sentenceMeanings:
      en: The poor man has no money for the rent.
      de: Der arme Mann hat kein Geld für die Miete.
      it: Il pover'uomo non ha soldi per l'affitto.
      fr: Le pauvre homme n'a pas d'argent pour le loyer.
  - id: purschida
    headword: purschida
    pos: noun
    gender: f
    plural: purschidas
    pronunciation: purˈʒidə
    meanings: { en: [offer], de: [Angebot], it: [offerta], fr: [offre] }
    sentence: Treis pil prezi da dus, quei ei ina buna purschida!
    sentenceMeanings:
      en: Three for the price of two, that's a good offer!
      de: Drei zum Preis von zwei, das ist ein gutes Angebot!
      it: Tre al prezzo di due, è una buona offerta!
      fr: Trois pour le prix de deux, c'est une bonne offre !
  - id: pertschien
    headword: pertschien
    pos: noun
    gender: m
    plural: pertschiens
    pronunciation: pərˈtʃiən
    meanings: { en: [per cent], de: [Prozent], it: [per cento], fr: [pour cent] }
    sentence: Uonn creschan ils prezis mo per in pertschien.
    sentenceMeanings:
      en: This year prices are rising by only one per cent.
      de: Dieses Jahr steigen die Preise nur um ein Prozent.
      it: Quest'anno i prezzi crescono solo dell'uno per cento.
      fr: Cette année, les prix n'augmentent que d'un pour cent.
    irregularNote:
      en: After a number it takes no *-s*.
      de: Nach einer Zahl bekommt das Wort kein *-s*.
      it: Dopo un numero non prende la *-s*.
      fr: Après un nombre, il ne prend pas de *-s*.
  - id: mesadad
    headword: mesadad
    pos: noun
    gender: f
    plural: mesadads
    pronunciation: məzəˈdat
    meanings: { en: [half], de: [Hälfte], it: [metà], fr: [moitié] }
    hint:
      en: one of two equal parts
      de: einer von zwei gleichen Teilen
      it: una di due parti uguali
      fr: l'une de deux parts égales
    sentence: Ti pagas ina mesadad ed jeu l'autra.
    sentenceMeanings:
      en: You pay one half and I'll pay the other.
      de: Du zahlst die eine Hälfte und ich die andere.
      it: Tu paghi una metà e io l'altra.
      fr: Tu paies une moitié et moi l'autre.
  - id: ton
    headword: ton
    pos: determiner
    pronunciation: tɔn
    forms:
      feminine: tonta
      masculinePlural: tons
      femininePlural: tontas
    meanings: { en: [so much, so many], de: [so viel], it: [tanto], fr: [tant, autant] }
    sentence: Diesch francs per in te? Ton paghel jeu buc!
    sentenceMeanings:
      en: Ten francs for a tea? I'm not paying that much!
      de: Zehn Franken für einen Tee? So viel zahle ich nicht!
      it: Dieci franchi per un tè? Non pago tanto!
      fr: Dix francs pour un thé ? Je ne paie pas autant !
    phrases:
      - rm: ton sco
        meanings:
          en: as much as
          de: so viel wie
          it: tanto quanto
          fr: autant que
  - id: tonscher
    headword: tonscher
    pos: verb
    pronunciation: ˈtɔnʒər
    auxiliary: haver
    forms:
      present: [tonschel, tonschas, tonscha, tunschein, tunscheis, tonschan]
      imperfect: [tunschevel, tunschevas, tunscheva, tunschevan, tunschevas, tunschevan]
      conditional: [tunschess, tunschesses, tunschess, tunschessen, tunschesses, tunschessen]
      subjunctive: [tonschi, tonschies, tonschi, tunscheien, tunscheies, tonschien]
      participle: [tunschiu, tunschius, tunschida, tunschi, tunschidas]
      imperative: [tonscha, tunschei]
      gerund: tunschend
    meanings: { en: [to be enough, to hand, to reach], de: [reichen, genügen], it: [bastare, porgere, arrivare a], fr: [suffire, tendre, arriver à] }
    sentence: Ils daners ston tonscher tochen la fin dil meins.
    sentenceMeanings:
      en: The money has to be enough until the end of the month.
      de: Das Geld muss bis zum Ende des Monats reichen.
      it: I soldi devono bastare fino alla fine del mese.
      fr: L'argent doit suffire jusqu'à la fin du mois.
    irregularNote:
      en: "The o becomes u when the ending is stressed: *ei tonscha*, but *nus tunschein*, *tunschiu*."
      de: "Das o wird zu u, wenn die Endung betont ist: *ei tonscha*, aber *nus tunschein*, *tunschiu*."
      it: "La o diventa u quando l'accento cade sulla desinenza: *ei tonscha*, ma *nus tunschein*, *tunschiu*."
      fr: "Le o devient u quand la terminaison est accentuée : *ei tonscha*, mais *nus tunschein*, *tunschiu*."
    phrases:
      - rm: ei tonscha
        meanings:
          en: it's enough
          de: es reicht
          it: basta
          fr: ça suffit
note:
  kind: culture
  titles:
    en: Market day in *Glion*
    de: Markttag in *Glion*
    it: Giorno di mercato a *Glion*
    fr: Jour de marché à *Glion*
  body:
    en: "*Glion*, Ilanz in German, calls itself the first town on the Rhine and has been the Surselva's market place since the Middle Ages. Farmers drove their cattle down from the side valleys to the autumn *fiera*, and the sale brought in much of a family's cash for the year. Today prices are in *francs* and *raps*, and in everyday speech *raps* also simply means money."
    de: "*Glion*, auf Deutsch Ilanz, nennt sich die erste Stadt am Rhein und ist seit dem Mittelalter der Marktort der Surselva. Aus den Seitentälern trieben die Bauern im Herbst ihr Vieh zur *fiera*, und der Verkauf brachte einer Familie einen grossen Teil des Bargelds für das Jahr. Heute zahlst du in *francs* und *raps*; im Alltag heisst *raps* auch einfach Geld."
    it: "*Glion*, in tedesco Ilanz, si definisce la prima città sul Reno ed è dal Medioevo il luogo di mercato della Surselva. In autunno i contadini scendevano dalle valli laterali per portare il bestiame alla *fiera*, e la vendita fruttava a una famiglia buona parte del denaro dell'anno. Oggi paghi in *francs* e *raps*; nel parlato *raps* vuol dire anche semplicemente soldi."
    fr: "*Glion*, Ilanz en allemand, se dit la première ville sur le Rhin ; c'est depuis le Moyen Âge le lieu de marché de la Surselva. En automne, les paysans des vallées latérales menaient leur bétail à la *fiera*, et la vente rapportait à une famille une bonne part de l'argent de l'année. Aujourd'hui, vous payez en *francs* et en *raps* ; familièrement, *raps* veut aussi dire « des sous »."
  examples:
    - rm: Damaun mein nus alla fiera a Glion.
      meanings:
        en: Tomorrow we're going to the market in Ilanz.
        de: Morgen gehen wir auf den Markt in Ilanz.
        it: Domani andiamo al mercato a Ilanz.
        fr: Demain, nous allons au marché à Ilanz.
    - rm: Has ti aunc raps?
      meanings:
        en: Have you got any money left?
        de: Hast du noch Geld?
        it: Hai ancora soldi?
        fr: As-tu encore des sous ?
