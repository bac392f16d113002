id: counting
subtitles:
  en: Counting to twelve
  de: Bis zwölf zählen
  it: Contare fino a dodici
  fr: Compter jusqu'à douze
words:
  - id: dus
    headword: dus
    pos: numeral
    pronunciation: dus
    forms:
      feminine: duas
    meanings: { en: [two], de: [zwei], it: [due], fr: [deux] }
    sentence: 'Dus caffès: in per tei ed in per mei.'
    sentenceMeanings:
      en: 'Two coffees: one for you and one for me.'
      de: 'Zwei Kaffee: einer für dich und einer für mich.'
      it: 'Due caffè: uno per te e uno per me.'
      fr: 'Deux cafés : un pour toi et un pour moi.'
  - id: treis
    headword: treis
    pos: numeral
    pronunciation: trɛjs
    meanings: { en: [three], de: [drei], it: [tre], fr: [trois] }
    sentence: 'Nus havein treis affons: Nina, Gion e Selina.'
    sentenceMeanings:
      en: 'We have three children: Nina, Gion and Selina.'
      de: 'Wir haben drei Kinder: Nina, Gion und Selina.'
      it: 'Abbiamo tre figli: Nina, Gion e Selina.'
      fr: 'Nous avons trois enfants : Nina, Gion et Selina.'
  - id: quater
    headword: quater
    pos: numeral
    pronunciation: ˈkwatər
    meanings: { en: [four], de: [vier], it: [quattro], fr: [quatre] }
    sentence: Nus essan quater, duas dunnas e dus umens.
    sentenceMeanings:
      en: There are four of us, two women and two men.
      de: Wir sind vier, zwei Frauen und zwei Männer.
      it: Siamo in quattro, due donne e due uomini.
      fr: Nous sommes quatre, deux femmes et deux hommes.
  - id: tschun
    headword: tschun
    pos: numeral
    pronunciation: tʃun
    meanings: { en: [five], de: [fünf], it: [cinque], fr: [cinq] }
    sentence: Has ti tschun francs per in caffè?
    sentenceMeanings:
      en: Have you got five francs for a coffee?
      de: Hast du fünf Franken für einen Kaffee?
      it: Hai cinque franchi per un caffè?
      fr: Tu as cinq francs pour un café ?
  - id: sis
    headword: sis
    pos: numeral
    pronunciation: sis
    meanings: { en: [six], de: [sechs], it: [sei], fr: [six] }
    sentence: In caffè cuosta treis francs, dus cuostan sis.
    sentenceMeanings:
      en: One coffee costs three francs, two cost six.
      de: Ein Kaffee kostet drei Franken, zwei kosten sechs.
      it: Un caffè costa tre franchi, due ne costano sei.
      fr: Un café coûte trois francs, deux en coûtent six.
  - id: siat
    headword: siat
    pos: numeral
    pronunciation: sjat
    meanings: { en: [seven], de: [sieben], it: [sette], fr: [sept] }
    sentence: Nus stein siat dis a Sedrun.
    sentenceMeanings:
      en: We're staying in Sedrun for seven days.
      de: Wir bleiben sieben Tage in Sedrun.
      it: Restiamo sette giorni a Sedrun.
      fr: Nous restons sept jours à Sedrun.
  - id: otg
    headword: otg
    pos: numeral
    pronunciation: ɔtɕ
    meanings: { en: [eight], de: [acht], it: [otto], fr: [huit] }
    sentence: 'Il vitg ei pigns: el ha mo otg casas.'
    sentenceMeanings:
      en: 'The village is small: it has only eight houses.'
      de: 'Das Dorf ist klein: Es hat nur acht Häuser.'
      it: 'Il villaggio è piccolo: ha solo otto case.'
      fr: "Le village est petit : il n'a que huit maisons."
  - id: nov
    headword: nov
    pos: numeral
    pronunciation: nɔf
    meanings: { en: [nine], de: [neun], it: [nove], fr: [neuf] }
    sentence: Tgei? Nov francs per in te?
    sentenceMeanings:
      en: What? Nine francs for a tea?
      de: Was? Neun Franken für einen Tee?
      it: Cosa? Nove franchi per un tè?
      fr: Quoi ? Neuf francs pour un thé ?
  - id: diesch
    headword: diesch
    pos: numeral
    pronunciation: diəʃ
    meanings: { en: [ten], de: [zehn], it: [dieci], fr: [dix] }
    sentence: Cheu has ti diesch francs, tschun per mintga affon.
    sentenceMeanings:
      en: Here are ten francs, five for each child.
      de: Hier hast du zehn Franken, fünf für jedes Kind.
      it: Eccoti dieci franchi, cinque per ogni bambino.
      fr: Voici dix francs, cinq pour chaque enfant.
  - id: endisch
    headword: endisch
    pos: numeral
    pronunciation: ˈɛndiʃ
    meanings: { en: [eleven], de: [elf], it: [undici], fr: [onze] }
    sentence: 'Diesch amitgs ed jeu: nus essan endisch.'
    sentenceMeanings:
      en: 'Ten friends and me: there are eleven of us.'
      de: 'Zehn Freunde und ich: Wir sind elf.'
      it: 'Dieci amici e io: siamo in undici.'
      fr: 'Dix amis et moi : nous sommes onze.'
  - id: dudisch
    headword: dudisch
    pos: numeral
    pronunciation: ˈdudiʃ
    meanings: { en: [twelve], de: [zwölf], it: [dodici], fr: [douze] }
    sentence: In onn ha dudisch meins.
    sentenceMeanings:
      en: A year has twelve months.
      de: Ein Jahr hat zwölf Monate.
      it: Un anno ha dodici mesi.
      fr: Une année compte douze mois.
  - id: nul
    headword: nul
    pos: numeral
    pronunciation: nul
    forms:
      variant: [nulla]
    meanings: { en: [zero, nil], de: ['null'], it: [zero], fr: [zéro] }
    sentence: 'Nul, in, dus, treis: ti dumbras gia per romontsch!'
    sentenceMeanings:
      en: "Zero, one, two, three: you're already counting in Romansh!"
      de: 'Null, eins, zwei, drei: Du zählst schon auf Romanisch!'
      it: 'Zero, uno, due, tre: conti già in romancio!'
      fr: 'Zéro, un, deux, trois : tu comptes déjà en romanche !'
  - id: numer
    headword: numer
    pos: noun
    gender: m
    plural: numers
    pronunciation: ˈnumər
    forms:
      variant: [numera]
    meanings: { en: [number], de: [Nummer], it: [numero], fr: [numéro] }
    hint:
      en: of a house, room or telephone
      de: von Haus, Zimmer oder Telefon
      it: di una casa, di una camera o di telefono
      fr: d'une maison, d'une chambre ou de téléphone
    sentence: Nus stein ella casa numer siat.
    sentenceMeanings:
      en: We live in house number seven.
      de: Wir wohnen im Haus Nummer sieben.
      it: Abitiamo nella casa numero sette.
      fr: Nous habitons la maison numéro sept.
    irregularNote:
      en: 'The feminine *la numera* means the same and is just as common, especially for a phone, house or room: *la numera dalla casa*.'
      de: 'Das weibliche *la numera* bedeutet dasselbe und ist ebenso häufig, besonders bei Telefon, Haus oder Zimmer: *la numera dalla casa*.'
      it: 'Il femminile *la numera* ha lo stesso significato ed è altrettanto comune, specie per telefoni, case e camere: *la numera dalla casa*.'
      fr: 'Le féminin *la numera* a le même sens et est tout aussi courant, surtout pour un téléphone, une maison ou une chambre : *la numera dalla casa*.'
    phrases:
      - rm: numera da telefon
        meanings:
          en: phone number
          de: Telefonnummer
          it: numero di telefono
          fr: numéro de téléphone
    evidence:
      forms: 'The feminine numera has 552 news and 7 corpus occurrences (numer: 680 and 1), and "numera da telefon" has its own gloss.'
  - id: dumbrar
    headword: dumbrar
    pos: verb
    pronunciation: dumˈbrar
    auxiliary: haver
    forms:
      present: [dumbrel, dumbras, dumbra, dumbrein, dumbreis, dumbran]
      imperfect: [dumbravel, dumbravas, dumbrava, dumbravan, dumbravas, dumbravan]
      conditional: [dumbrass, dumbrasses, dumbrass, dumbrassen, dumbrasses, dumbrassen]
      subjunctive: [dumbri, dumbries, dumbri, dumbreien, dumbreies, dumbrien]
      participle: [dumbrau, dumbraus, dumbrada, dumbrai, dumbradas]
      imperative: [dumbra, dumbrei]
      gerund: dumbrond
    meanings: { en: [to count], de: [zählen], it: [contare], fr: [compter] }
    hint:
      en: "one, two, three"
      de: "eins, zwei, drei"
      it: "uno, due, tre"
      fr: "un, deux, trois"
    sentence: 'Igl affon dumbra plaunsiu: in, dus, treis.'
    sentenceForm: dumbra
    sentenceMeanings:
      en: 'The child counts slowly: one, two, three.'
      de: 'Das Kind zählt langsam: eins, zwei, drei.'
      it: 'Il bambino conta lentamente: uno, due, tre.'
      fr: "L'enfant compte lentement : un, deux, trois."
    phrases:
      - rm: dumbrar sin diesch
        meanings:
          en: to count to ten
          de: bis zehn zählen
          it: contare fino a dieci
          fr: compter jusqu'à dix
    evidence:
      forms: All three corpus lines with the participle dumbrau have the auxiliary haver.
  - id: pli
    headword: pli
    pos: adverb
    pronunciation: pli
    meanings: { en: [more, most], de: [mehr], it: [più], fr: [plus] }
    hint:
      en: goes before an adjective to compare
      de: steigert das folgende Adjektiv
      it: davanti a un aggettivo, per fare un confronto
      fr: devant un adjectif, pour comparer
    sentence: Discuora empau pli plaunsiu, per plascher!
    sentenceMeanings:
      en: Speak a little more slowly, please!
      de: Sprich bitte ein wenig langsamer!
      it: Parla un po' più lentamente, per favore!
      fr: Parle un peu plus lentement, s'il te plaît !
    phrases:
      - rm: buca pli
        meanings:
          en: no longer, no more
          de: nicht mehr
          it: non più
          fr: ne plus
  - id: bia
    headword: bia
    pos: determiner
    pronunciation: bja
    forms:
      feminine: biara
      masculinePlural: biars
      femininePlural: biaras
    meanings: { en: [much, many, a lot], de: [viel, viele], it: [molto, molti], fr: [beaucoup] }
    hint:
      en: a large amount
      de: eine grosse Menge
      it: indica la quantità
      fr: marque la quantité
    sentence: Sis caffès? Quei ei bia, Giusep!
    sentenceMeanings:
      en: Six coffees? That's a lot, Giusep!
      de: Sechs Kaffee? Das ist viel, Giusep!
      it: Sei caffè? È molto, Giusep!
      fr: Six cafés ? C'est beaucoup, Giusep !
  - id: pauc
    headword: pauc
    pos: determiner
    pronunciation: pawk
    forms:
      feminine: pauca
      masculinePlural: paucs
      femininePlural: paucas
    meanings: { en: [little, few], de: [wenig, wenige], it: [poco, pochi], fr: [peu] }
    sentence: Jeu prendel bia latg e pauc zucher.
    sentenceMeanings:
      en: I take a lot of milk and little sugar.
      de: Ich nehme viel Milch und wenig Zucker.
      it: Prendo molto latte e poco zucchero.
      fr: Je prends beaucoup de lait et peu de sucre.
  - id: tut
    headword: tut
    pos: determiner
    pronunciation: tut
    forms:
      feminine: tutta
      masculinePlural: tuts
      femininePlural: tuttas
      beforeVowel: [tutt']
    meanings: { en: [all, everything, everyone], de: [alles, alle, ganz], it: [tutto, tutti], fr: [tout, tous] }
    sentence: 'Caffè, te ed aua: jeu paghel tut.'
    sentenceMeanings:
      en: "Coffee, tea and water: I'm paying for everything."
      de: 'Kaffee, Tee und Wasser: Ich bezahle alles.'
      it: 'Caffè, tè e acqua: pago tutto io.'
      fr: "Le café, le thé et l'eau : je paie tout."
    phrases:
      - rm: tut ils affons
        meanings:
          en: all the children
          de: alle Kinder
          it: tutti i bambini
          fr: tous les enfants
note:
  kind: grammar
  titles:
    en: More than one
    de: Der Plural
    it: Il plurale
    fr: Le pluriel
  body:
    en: |-
      To make a noun plural, add *-s*, as in English. The article takes it too: *ils*, *las*. A noun that already ends in *-s* stays as it is, and a few are irregular, such as *um*, *umens*.

      “Two” has two forms: *dus* with masculine nouns and in counting, *duas* with feminine nouns. From *treis* on, one form serves for both.
    de: |-
      Für den Plural hängst du *-s* an das Nomen. Auch der Artikel erhält diese Endung: *ils*, *las*. Endet ein Nomen schon auf *-s*, bleibt es gleich. Einige sind unregelmässig, etwa *um*, *umens*.

      «Zwei» hat zwei Formen: *dus* bei männlichen Nomen und beim Zählen, *duas* bei weiblichen. Ab *treis* gilt eine Form für beide.
    it: |-
      Per formare il plurale non cambi la vocale finale, ma aggiungi *-s*. La prende anche l'articolo: *ils*, *las*. Un nome che finisce già in *-s* resta uguale; alcuni sono irregolari, come *um*, *umens*.

      «Due» ha due forme: *dus* con i nomi maschili e per contare, *duas* con i femminili. Da *treis* in poi la forma è una sola.
    fr: |-
      Le pluriel se forme avec *-s*, comme en français, mais ici la consonne se prononce. L'article la prend aussi : *ils*, *las*. Un nom déjà terminé par *-s* ne change pas, et quelques-uns sont irréguliers, comme *um*, *umens*.

      « Deux » a deux formes : *dus* au masculin et pour compter, *duas* au féminin. À partir de *treis*, une seule forme suffit.
  table:
    header:
      - en: One
        de: Einzahl
        it: Singolare
        fr: Singulier
      - en: Several
        de: Mehrzahl
        it: Plurale
        fr: Pluriel
    rows:
      - [il vitg, ils vitgs]
      - [la casa, las casas]
      - [in di, dus dis]
      - [ina notg, duas notgs]
  examples:
    - rm: Jeu vegnel cun dus amitgs e duas amitgas.
      meanings:
        en: I'm coming with two male and two female friends.
        de: Ich komme mit zwei Freunden und zwei Freundinnen.
        it: Vengo con due amici e due amiche.
        fr: Je viens avec deux amis et deux amies.
