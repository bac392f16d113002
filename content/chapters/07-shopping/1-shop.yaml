id: shop
subtitles:
  en: The village shop
  de: Der Dorfladen
  it: Il negozio del paese
  fr: Le magasin du village
words:
  - id: stizun
    headword: stizun
    pos: noun
    gender: f
    plural: stizuns
    pronunciation: ʃtiˈtsun
    meanings: { en: [shop], de: [Laden, Geschäft], it: [negozio], fr: [magasin] }
    hint:
      en: the place where you buy things, not the business
      de: der Ort, an dem man einkauft, nicht das Unternehmen
      it: il locale dove si compra, non l'impresa
      fr: le lieu où l'on fait ses achats
    sentence: La stizun dil vitg arva allas otg.
    sentenceMeanings:
      en: The village shop opens at eight.
      de: Der Laden im Dorf öffnet um acht.
      it: Il negozio del paese apre alle otto.
      fr: Le magasin du village ouvre à huit heures.
  - id: fiera
    headword: fiera
    pos: noun
    gender: f
    plural: fieras
    pronunciation: ˈfiərə
    meanings: { en: [market, fair], de: [Markt, Messe], it: [mercato, fiera], fr: [marché, foire] }
    sentence: La sonda cumprel jeu caschiel e mèl alla fiera.
    sentenceMeanings:
      en: On Saturdays I buy cheese and honey at the market.
      de: Am Samstag kaufe ich Käse und Honig auf dem Markt.
      it: Il sabato compro formaggio e miele al mercato.
      fr: Le samedi, j'achète du fromage et du miel au marché.
  - id: cumprar
    headword: cumprar
    pos: verb
    pronunciation: kumˈprar
    auxiliary: haver
    forms:
      present: [cumprel, cumpras, cumpra, cumprein, cumpreis, cumpran]
      imperfect: [cumpravel, cumpravas, cumprava, cumpravan, cumpravas, cumpravan]
      conditional: [cumprass, cumprasses, cumprass, cumprassen, cumprasses, cumprassen]
      subjunctive: [cumpri, cumpries, cumpri, cumpreien, cumpreies, cumprien]
      participle: [cumprau, cumpraus, cumprada, cumprai, cumpradas]
      imperative: [cumpra, cumprei]
      gerund: cumprond
    meanings: { en: [to buy], de: [kaufen], it: [comprare], fr: [acheter] }
    sentence: Sas ti aunc cumprar paun e latg?
    sentenceMeanings:
      en: Can you buy bread and milk as well?
      de: Kannst du noch Brot und Milch kaufen?
      it: Puoi comprare anche pane e latte?
      fr: Peux-tu aussi acheter du pain et du lait ?
    phrases:
      - rm: ir a cumprar en
        meanings:
          en: to go shopping
          de: einkaufen gehen
          it: andare a fare la spesa
          fr: aller faire les courses
  - id: vender
    headword: vender
    pos: verb
    pronunciation: ˈvɛndər
    auxiliary: haver
    forms:
      present: [vendel, vendas, venda, vendin, vendis, vendan]
      imperfect: [vendevel, vendevas, vendeva, vendevan, vendevas, vendevan]
      conditional: [vendess, vendesses, vendess, vendessen, vendesses, vendessen]
      subjunctive: [vendi, vendies, vendi, vendîen, vendîes, vendien]
      participle: [vendiu, vendius, vendida, vendi, vendidas]
      imperative: [venda, vendi]
      gerund: vendend
    meanings: { en: [to sell], de: [verkaufen], it: [vendere], fr: [vendre] }
    sentence: Nies vischin vul vender sia casa ed ir naven.
    sentenceMeanings:
      en: Our neighbour wants to sell his house and move away.
      de: Unser Nachbar will sein Haus verkaufen und wegziehen.
      it: Il nostro vicino vuole vendere la sua casa e andare via.
      fr: Notre voisin veut vendre sa maison et s'en aller.
  - id: vendider
    headword: vendider
    pos: noun
    gender: m
    plural: vendiders
    pronunciation: vənˈdidər
    forms:
      feminine: vendidra
      femininePlural: vendidras
    meanings: { en: [shop assistant, seller], de: [Verkäufer], it: [commesso, venditore], fr: [vendeur] }
    sentence: Il vendider muossa a nus nua ch'il ris ei.
    sentenceMeanings:
      en: The shop assistant shows us where the rice is.
      de: Der Verkäufer zeigt uns, wo der Reis ist.
      it: Il commesso ci mostra dov'è il riso.
      fr: Le vendeur nous montre où est le riz.
  - id: client
    headword: client
    pos: noun
    gender: m
    plural: clients
    pronunciation: kliˈɛnt
    forms:
      feminine: clienta
      femininePlural: clientas
    meanings: { en: [customer, client], de: [Kunde, Klient], it: [cliente], fr: [client] }
    sentence: La vendidra salida mintga client che vegn en stizun.
    sentenceMeanings:
      en: The shop assistant greets every customer who comes into the shop.
      de: Die Verkäuferin grüsst jeden Kunden, der in den Laden kommt.
      it: La commessa saluta ogni cliente che entra in negozio.
      fr: La vendeuse salue chaque client qui entre dans le magasin.
  - id: cassa
    headword: cassa
    pos: noun
    gender: f
    plural: cassas
    pronunciation: ˈkasə
    meanings: { en: [checkout, till], de: [Kasse], it: [cassa], fr: [caisse] }
    sentence: Vus saveis pagar il paun alla cassa.
    sentenceMeanings:
      en: You can pay for the bread at the checkout.
      de: Sie können das Brot an der Kasse bezahlen.
      it: Può pagare il pane alla cassa.
      fr: Vous pouvez payer le pain à la caisse.
    phrases:
      - rm: cassa da malsauns
        meanings:
          en: health insurance
          de: Krankenkasse
          it: cassa malati
          fr: caisse maladie
  - id: canaster
    headword: canaster
    pos: noun
    gender: m
    plural: canasters
    pronunciation: kəˈnaʃtər
    meanings: { en: [basket], de: [Korb], it: [cesto], fr: [panier] }
    sentence: La tatta porta in canaster plein meils ord iert.
    sentenceMeanings:
      en: Grandma brings a basket full of apples from the garden.
      de: Die Grossmutter bringt einen Korb voll Äpfel aus dem Garten.
      it: La nonna porta dall'orto un cesto pieno di mele.
      fr: Grand-mère rapporte du jardin un panier plein de pommes.
  - id: tastga
    headword: tastga
    pos: noun
    gender: f
    plural: tastgas
    pronunciation: ˈtaʃtɕə
    meanings: { en: [bag], de: [Tasche], it: [borsa], fr: [sac] }
    hint:
      en: with handles, for shopping or your things
      de: mit Henkeln, für Einkäufe oder deine Sachen
      it: con i manici, per la spesa o le tue cose
      fr: à anses, pour les courses ou vos affaires
    sentence: Drovas ti ina tastga per purtar tut quei?
    sentenceMeanings:
      en: Do you need a bag to carry all that?
      de: Brauchst du eine Tasche, um das alles zu tragen?
      it: Ti serve una borsa per portare tutto questo?
      fr: As-tu besoin d'un sac pour porter tout ça ?
  - id: sac
    headword: sac
    pos: noun
    gender: m
    plural: sacs
    pronunciation: sak
    meanings: { en: [sack, pocket], de: [Sack, Hosentasche], it: [sacco, tasca], fr: [sac, poche] }
    sentence: Nus havein aunc in sac truffels en tschaler.
    sentenceMeanings:
      en: We still have a sack of potatoes in the cellar.
      de: Wir haben noch einen Sack Kartoffeln im Keller.
      it: Abbiamo ancora un sacco di patate in cantina.
      fr: Nous avons encore un sac de pommes de terre à la cave.
    phrases:
      - rm: cunti da sac
        meanings:
          en: pocket knife
          de: Taschenmesser
          it: coltellino tascabile
          fr: couteau de poche
      - rm: sac da durmir
        meanings:
          en: sleeping bag
          de: Schlafsack
          it: sacco a pelo
          fr: sac de couchage
  - id: gliesta
    headword: gliesta
    pos: noun
    gender: f
    plural: gliestas
    pronunciation: ˈʎeʃtə
    meanings: { en: [list], de: [Liste], it: [lista], fr: [liste] }
    sentence: Na, Gion, tschugalata stat buca silla gliesta!
    sentenceMeanings:
      en: No, Gion, chocolate isn't on the list!
      de: Nein, Gion, Schokolade steht nicht auf der Liste!
      it: No, Gion, il cioccolato non è sulla lista!
      fr: Non, Gion, le chocolat n'est pas sur la liste !
  - id: sort
    headword: sort
    pos: noun
    gender: f
    plural: sorts
    pronunciation: sɔrt
    meanings: { en: [sort, kind], de: [Sorte, Art], it: [tipo, sorta], fr: [sorte, genre] }
    sentence: Tgei sort da caschiel prefereschas ti?
    sentenceMeanings:
      en: What sort of cheese do you prefer?
      de: Welche Sorte Käse magst du lieber?
      it: Che tipo di formaggio preferisci?
      fr: Quelle sorte de fromage préfères-tu ?
    phrases:
      - rm: da tuttas sorts
        meanings:
          en: all sorts of
          de: allerlei
          it: di ogni tipo
          fr: toutes sortes de
  - id: product
    headword: product
    pos: noun
    gender: m
    plural: products
    pronunciation: prɔˈdukt
    meanings: { en: [product], de: [Produkt, Erzeugnis], it: [prodotto], fr: [produit] }
    sentence: Quei mèl ei in product da nies vitg.
    sentenceMeanings:
      en: This honey is a product of our village.
      de: Dieser Honig ist ein Produkt aus unserem Dorf.
      it: Questo miele è un prodotto del nostro paese.
      fr: Ce miel est un produit de notre village.
  - id: mazler
    headword: mazler
    pos: noun
    gender: m
    plural: mazlers
    pronunciation: mətsˈler
    meanings: { en: [butcher], de: [Metzger], it: [macellaio], fr: [boucher] }
    sentence: Nies mazler fa fetg bunas ligiongias.
    sentenceMeanings:
      en: Our butcher makes very good sausages.
      de: Unser Metzger macht sehr gute Würste.
      it: Il nostro macellaio fa delle ottime salsicce.
      fr: Notre boucher fait de très bonnes saucisses.
  - id: scatla
    headword: scatla
    pos: noun
    gender: f
    plural: scatlas
    pronunciation: ˈʃkatlə
    meanings: { en: [box, tin], de: [Schachtel, Büchse], it: [scatola, barattolo], fr: [boîte] }
    sentence: Las fotos veglias ein en ina scatla sut il letg.
    sentenceMeanings:
      en: The old photos are in a box under the bed.
      de: Die alten Fotos sind in einer Schachtel unter dem Bett.
      it: Le vecchie foto sono in una scatola sotto il letto.
      fr: Les vieilles photos sont dans une boîte sous le lit.
  - id: pac
    headword: pac
    pos: noun
    gender: m
    plural: pacs
    pronunciation: pak
    meanings: { en: [parcel, packet], de: [Paket, Päckchen], it: [pacco, pacchetto], fr: [paquet, colis] }
    sentence: Astgel jeu arver il pac da mia madretscha?
    sentenceMeanings:
      en: May I open the parcel from my godmother?
      de: Darf ich das Paket von meiner Patin öffnen?
      it: Posso aprire il pacco della mia madrina?
      fr: Puis-je ouvrir le paquet de ma marraine ?
    phrases:
      - rm: cun sac e pac
        meanings:
          en: with bag and baggage
          de: mit Sack und Pack
          it: con armi e bagagli
          fr: avec armes et bagages
  - id: quest
    headword: quest
    pos: determiner
    pronunciation: kweʃt
    forms:
      feminine: questa
      masculinePlural: quests
      femininePlural: questas
      beforeVowel: [quest']
    meanings: { en: [this], de: [dieser], it: [questo], fr: [ce, cet] }
    hint:
      en: mostly of the current evening, week or year
      de: meist vom laufenden Abend, Monat oder Jahr
      it: per lo più della sera, della settimana o dell'anno in corso
      fr: surtout pour le soir, la semaine ou l'année en cours
    sentence: Quest onn cumprel jeu ils regals gia il november.
    sentenceMeanings:
      en: This year I'm buying the presents as early as November.
      de: Dieses Jahr kaufe ich die Geschenke schon im November.
      it: Quest'anno compro i regali già a novembre.
      fr: Cette année, j'achète les cadeaux dès novembre.
    phrases:
      - rm: questa sera
        meanings:
          en: this evening
          de: heute Abend
          it: stasera
          fr: ce soir
      - rm: questa notg
        meanings:
          en: "tonight, last night"
          de: heute Nacht
          it: stanotte
          fr: cette nuit
  - id: tschel
    headword: tschel
    pos: determiner
    pronunciation: tʃel
    forms:
      feminine: tschella
      masculinePlural: tschels
      femininePlural: tschellas
      beforeVowel: [tschell']
      variant: [tschei]
    meanings: { en: [the other one, that one], de: [der andere, jener], it: [l'altro, quell'altro], fr: [l'autre, celui-là] }
    sentence: Quei paun ei frestgs, tschel ei dad ier.
    sentenceMeanings:
      en: This loaf is fresh, the other one is yesterday's.
      de: Dieses Brot ist frisch, das andere ist von gestern.
      it: Questo pane è fresco, l'altro è di ieri.
      fr: Ce pain est frais, l'autre est d'hier.
    irregularNote:
      en: "Before a masculine singular noun it becomes *tschei*: *tschei paun*."
      de: "Vor einem männlichen Nomen in der Einzahl steht *tschei*: *tschei paun*."
      it: "Davanti a un nome maschile singolare diventa *tschei*: *tschei paun*."
      fr: "Devant un nom masculin singulier, il devient *tschei* : *tschei paun*."
    phrases:
      - rm: quei e tschei
        meanings:
          en: this and that
          de: dies und das
          it: questo e quello
          fr: ceci et cela
      - rm: tschei di
        meanings:
          en: the other day
          de: neulich
          it: l'altro giorno
          fr: l'autre jour
note:
  kind: grammar
  titles:
    en: This one, that one
    de: Dieser und jener
    it: Questo e quello
    fr: Celui-ci, celui-là
  body:
    en: |-
      *Quei* is the everyday word for both “this” and “that”; add *cheu* or *leu* to point more precisely. *Tschei* is the other one of two. Without a noun, the masculine forms are *quel* and *tschel*.

      *Quest* is used above all for the present time: *questa sera*, *quest onn*.
    de: |-
      *Quei* ist das Alltagswort für «dieser» und «der da»; mit *cheu* oder *leu* zeigst du genauer. *Tschei* ist der andere von zweien. Ohne Nomen lauten die männlichen Formen *quel* und *tschel*.

      *Quest* steht vor allem für die laufende Zeit: *questa sera*, *quest onn*.
    it: |-
      *Quei* è la parola comune sia per «questo» sia per «quello»; con *cheu* o *leu* indichi con più precisione. *Tschei* è l'altro dei due. Senza nome, le forme maschili sono *quel* e *tschel*.

      A differenza dell'italiano, *quest* si usa soprattutto per il tempo in corso: *questa sera*, *quest onn*.
    fr: |-
      *Quei* est le mot courant pour « ce » ; ajoutez *cheu* ou *leu* pour préciser, comme « -ci » et « -là ». *Tschei* désigne l'autre des deux. Sans nom, les formes masculines sont *quel* et *tschel*.

      *Quest* s'emploie surtout pour la période en cours : *questa sera*, *quest onn*.
  table:
    header:
      - en: this, that
        de: dieser
        it: questo, quello
        fr: ce
      - en: the other
        de: der andere
        it: l'altro
        fr: l'autre
    rows:
      - [quei pac, tschei pac]
      - [quella scatla, tschella scatla]
      - [quels pacs, tschels pacs]
      - [quellas scatlas, tschellas scatlas]
  examples:
    - rm: Vul ti quel cheu ni tschel?
      meanings:
        en: Do you want this one or the other one?
        de: Willst du diesen hier oder den anderen?
        it: Vuoi questo qui o l'altro?
        fr: Veux-tu celui-ci ou l'autre ?
