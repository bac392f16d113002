id: greetings
subtitles:
  en: Greetings and courtesy
  de: Grüssen und danken
  it: Saluti e cortesia
  fr: Salutations et politesse
words:
  - id: bien
    headword: bien
    pos: adjective
    pronunciation: biən
    forms:
      feminine: buna
      masculinePlural: buns
      femininePlural: bunas
      predicative: buns
      beforeVowel: [bun']
    meanings: { en: [good], de: [gut], it: [buono], fr: [bon] }
    sentence: Bien di, signur Caduff!
    sentenceMeanings:
      en: Good morning, Mr Caduff!
      de: Guten Tag, Herr Caduff!
      it: Buongiorno, signor Caduff!
      fr: Bonjour, monsieur Caduff !
    irregularNote:
      en: '*Bien* goes with a masculine noun, *buna* with a feminine one: *bien di*, *buna sera*. The plurals are *buns* and *bunas*.'
      de: '*Bien* steht bei männlichen Nomen, *buna* bei weiblichen: *bien di*, *buna sera*. Der Plural lautet *buns* und *bunas*.'
      it: '*Bien* va con un nome maschile, *buna* con uno femminile: *bien di*, *buna sera*. I plurali sono *buns* e *bunas*.'
      fr: '*Bien* accompagne un nom masculin, *buna* un nom féminin : *bien di*, *buna sera*. Au pluriel : *buns* et *bunas*.'
    phrases:
      - rm: tut bien
        meanings:
          en: all the best
          de: alles Gute
          it: tanti auguri
          fr: meilleurs vœux
  - id: di
    headword: di
    pos: noun
    gender: m
    plural: dis
    pronunciation: di
    meanings: { en: [day], de: [Tag], it: [giorno, giornata], fr: [jour, journée] }
    sentence: Tgei bi di, dunna Maissen!
    sentenceMeanings:
      en: What a lovely day, Mrs Maissen!
      de: Was für ein schöner Tag, Frau Maissen!
      it: Che bella giornata, signora Maissen!
      fr: Quelle belle journée, madame Maissen !
    phrases:
      - rm: bien di
        meanings:
          en: hello, good morning
          de: guten Tag, guten Morgen
          it: buongiorno
          fr: bonjour
  - id: sera
    headword: sera
    pos: noun
    gender: f
    plural: seras
    pronunciation: ˈserə
    meanings: { en: [evening], de: [Abend], it: [sera, serata], fr: [soir, soirée] }
    sentence: Buna sera, Anna e Gion!
    sentenceMeanings:
      en: Good evening, Anna and Gion!
      de: Guten Abend, Anna und Gion!
      it: Buonasera, Anna e Gion!
      fr: Bonsoir, Anna et Gion !
    phrases:
      - rm: buna sera
        meanings:
          en: good evening, good afternoon
          de: guten Abend
          it: buonasera
          fr: bonsoir
  - id: notg
    headword: notg
    pos: noun
    gender: f
    plural: notgs
    pronunciation: notɕ
    meanings: { en: [night], de: [Nacht], it: [notte], fr: [nuit] }
    sentence: Jeu sun stauncla. Buna notg!
    sentenceMeanings:
      en: I'm tired. Good night!
      de: Ich bin müde. Gute Nacht!
      it: Sono stanca. Buona notte!
      fr: Je suis fatiguée. Bonne nuit !
    phrases:
      - rm: buna notg
        meanings:
          en: good night
          de: gute Nacht
          it: buonanotte
          fr: bonne nuit
  - id: tgau
    headword: tgau
    pos: interjection
    pronunciation: tɕaw
    meanings: { en: [hi, bye, head], de: [hallo, tschüss, Kopf], it: [ciao, testa], fr: [salut, tête] }
    sentence: Tgau, Reto! Co vai?
    sentenceMeanings:
      en: Hi, Reto! How's it going?
      de: Hallo, Reto! Wie geht's?
      it: Ciao, Reto! Come va?
      fr: Salut, Reto ! Ça va ?
    irregularNote:
      en: 'On its own, *tgau* is a greeting. With an article it is a masculine noun: *il tgau*, “the head”.'
      de: 'Allein ist *tgau* ein Gruss. Mit Artikel ist es ein männliches Nomen: *il tgau*, «der Kopf».'
      it: "Da solo, *tgau* è un saluto. Con l'articolo è un nome maschile: *il tgau*, «la testa»."
      fr: "Seul, *tgau* est une salutation. Avec un article, c'est un nom masculin : *il tgau*, « la tête »."
  - id: adia
    headword: adia
    pos: interjection
    pronunciation: əˈdiə
    meanings: { en: [goodbye, farewell], de: [adieu, leb wohl], it: [arrivederci, addio], fr: [au revoir, adieu] }
    sentence: Adia, Maria, e buna notg!
    sentenceMeanings:
      en: Goodbye, Maria, and good night!
      de: Adieu, Maria, und gute Nacht!
      it: Arrivederci, Maria, e buonanotte!
      fr: Au revoir, Maria, et bonne nuit !
  - id: sin
    headword: sin
    pos: preposition
    pronunciation: sin
    forms:
      fused:
        sil: [sin, il]
        sigl: [sin, igl]
        silla: [sin, la]
        sill': [sin, l']
        sils: [sin, ils]
        sillas: [sin, las]
    meanings: { en: [on, onto], de: [auf], it: [su], fr: [sur] }
    hint:
      en: touching the top of something
      de: in Kontakt mit der Oberseite
      it: a contatto con una superficie
      fr: au contact d'une surface
    sentence: Il caffè ei sin meisa.
    sentenceMeanings:
      en: The coffee is on the table.
      de: Der Kaffee steht auf dem Tisch.
      it: Il caffè è sul tavolo.
      fr: Le café est sur la table.
  - id: seveser
    headword: seveser
    pos: verb
    pronunciation: səvəˈzer
    auxiliary: esser
    forms:
      present: [sevesel, sevesas, sevesa, sevesein, seveseis, sevesan]
      imperfect: [sevesevel, sevesevas, seveseva, sevesevan, sevesevas, sevesevan]
      conditional: [sevesess, sevesesses, sevesess, sevesessen, sevesesses, sevesessen]
      subjunctive: [sevesi, sevesies, sevesi, seveseien, seveseies, sevesien]
      participle: [sevesiu, sevesius, sevesida, sevesi, sevesidas]
      imperative: [null, null]
      gerund: sevesend
    meanings: { en: [to see each other, to meet again], de: [sich sehen, sich wiedersehen], it: [vedersi, rivedersi], fr: [se voir, se revoir] }
    sentence: Engraziel e sin seveser, signur Derungs!
    sentenceMeanings:
      en: Thank you and goodbye, Mr Derungs!
      de: Danke und auf Wiedersehen, Herr Derungs!
      it: Grazie e arrivederci, signor Derungs!
      fr: Merci et au revoir, monsieur Derungs !
    irregularNote:
      en: For now you only need the farewell *sin seveser*, literally “until we see each other”.
      de: Vorerst brauchst du nur den Gruss *sin seveser*. Er ist gebaut wie «auf Wiedersehen».
      it: Per ora ti basta il saluto *sin seveser*, costruito come «arrivederci».
      fr: Pour l'instant, retenez la formule *sin seveser*, construite comme « au revoir ».
    phrases:
      - rm: sin seveser
        meanings:
          en: goodbye, see you again
          de: auf Wiedersehen
          it: arrivederci
          fr: au revoir
  - id: engraziel
    headword: engraziel
    pos: interjection
    pronunciation: əŋˈɡratsjəl
    meanings: { en: [thank you], de: [danke], it: [grazie], fr: [merci] }
    synonyms: [grazia]
    sentence: Engraziel per la biala sera!
    sentenceMeanings:
      en: Thank you for the lovely evening!
      de: Danke für den schönen Abend!
      it: Grazie per la bella serata!
      fr: Merci pour cette belle soirée !
    phrases:
      - rm: engraziel fetg
        meanings:
          en: thank you very much
          de: vielen Dank
          it: grazie mille
          fr: merci beaucoup
  - id: fetg
    headword: fetg
    pos: adverb
    pronunciation: fɛtɕ
    meanings: { en: [very, very much], de: [sehr], it: [molto], fr: [très, beaucoup] }
    hint:
      en: to a high degree
      de: in hohem Grad
      it: indica l'intensità
      fr: marque l'intensité
    sentence: La Surselva ei fetg biala.
    sentenceMeanings:
      en: The Surselva is very beautiful.
      de: Die Surselva ist sehr schön.
      it: La Surselva è molto bella.
      fr: La Surselva est très belle.
  - id: per
    headword: per
    pos: preposition
    pronunciation: per
    forms:
      fused:
        pil: [per, il]
        pigl: [per, igl]
        pella: [per, la]
        pils: [per, ils]
        pellas: [per, las]
    meanings: { en: [for, in order to], de: [für, um zu], it: [per], fr: [pour] }
    sentence: In caffè per signur Cavegn!
    sentenceMeanings:
      en: A coffee for Mr Cavegn!
      de: Ein Kaffee für Herrn Cavegn!
      it: Un caffè per il signor Cavegn!
      fr: Un café pour monsieur Cavegn !
  - id: plascher
    headword: plascher
    pos: verb
    pronunciation: pləˈʒer
    auxiliary: haver
    forms:
      present: [plaiel, plais, plai, plaschein, plascheis, plaian]
      imperfect: [plaschevel, plaschevas, plascheva, plaschevan, plaschevas, plaschevan]
      conditional: [plaschess, plaschesses, plaschess, plaschessen, plaschesses, plaschessen]
      subjunctive: [plaigi, plaigies, plaigi, plascheien, plascheies, plaigien]
      participle: [plaschiu, null, null, null, null]
      imperative: [null, null]
      gerund: plaschend
    meanings: { en: [to please, pleasure], de: [gefallen, Freude], it: [piacere], fr: [plaire, plaisir] }
    sentence: Mustér plai a mi.
    sentenceForm: plai
    sentenceMeanings:
      en: I like Disentis.
      de: Disentis gefällt mir.
      it: Disentis mi piace.
      fr: Disentis me plaît.
    irregularNote:
      en: 'The stem shortens when it is stressed: *quei plai a mi* means “I like that”. As a noun, *il plascher* is “pleasure”.'
      de: 'Betont wird der Stamm kürzer: *quei plai a mi* heisst «das gefällt mir». Das Nomen *il plascher* heisst «die Freude».'
      it: 'Quando è accentata, la radice si accorcia: *quei plai a mi* significa «questo mi piace». Come nome, *il plascher* è «il piacere».'
      fr: "Le radical raccourcit sous l'accent : *quei plai a mi* signifie « cela me plaît ». Le nom *il plascher* veut dire « le plaisir »."
    phrases:
      - rm: per plascher
        meanings:
          en: please
          de: bitte
          it: per favore
          fr: s'il vous plaît, s'il te plaît
      - rm: fa plascher
        meanings:
          en: pleased to meet you
          de: freut mich
          it: molto piacere
          fr: enchanté
      - rm: cun plascher
        meanings:
          en: with pleasure
          de: mit Vergnügen
          it: con piacere
          fr: avec plaisir
  - id: gie
    headword: gie
    pos: interjection
    pronunciation: dʑe
    meanings: { en: [yes], de: [ja], it: [sì], fr: [oui] }
    sentence: In caffè? Gie, per plascher!
    sentenceMeanings:
      en: A coffee? Yes, please!
      de: Einen Kaffee? Ja, bitte!
      it: Un caffè? Sì, per favore!
      fr: Un café ? Oui, s'il vous plaît !
  - id: na
    headword: na
    pos: interjection
    pronunciation: na
    meanings: { en: [no], de: [nein], it: [no], fr: [non] }
    sentence: Zucher? Na, engraziel.
    sentenceMeanings:
      en: Sugar? No, thank you.
      de: Zucker? Nein, danke.
      it: Zucchero? No, grazie.
      fr: Du sucre ? Non, merci.
  - id: perstgisar
    headword: perstgisar
    pos: verb
    pronunciation: pərʃtɕiˈzar
    auxiliary: haver
    forms:
      present: [perstgisel, perstgisas, perstgisa, perstgisein, perstgiseis, perstgisan]
      imperfect: [perstgisavel, perstgisavas, perstgisava, perstgisavan, perstgisavas, perstgisavan]
      conditional: [perstgisass, perstgisasses, perstgisass, perstgisassen, perstgisasses, perstgisassen]
      subjunctive: [perstgisi, perstgisies, perstgisi, perstgiseien, perstgiseies, perstgisien]
      participle: [perstgisau, perstgisaus, perstgisada, perstgisai, perstgisadas]
      imperative: [perstgisa, perstgisei]
      gerund: perstgisond
    meanings: { en: [to excuse], de: [entschuldigen], it: [scusare], fr: [excuser] }
    sentence: Perstgisei, essas Vus dunna Casanova?
    sentenceForm: perstgisei
    sentenceMeanings:
      en: Excuse me, are you Mrs Casanova?
      de: Entschuldigen Sie, sind Sie Frau Casanova?
      it: Scusi, Lei è la signora Casanova?
      fr: Excusez-moi, êtes-vous madame Casanova ?
    phrases:
      - rm: Perstgisei!
        meanings:
          en: Excuse me! (polite)
          de: Entschuldigen Sie!
          it: Scusi!
          fr: Excusez-moi !
      - rm: Perstgisa!
        meanings:
          en: Sorry! (to a friend)
          de: Entschuldige!
          it: Scusa!
          fr: Excuse-moi !
    evidence:
      forms: 'The corpus has no compound tense of this verb. Model judgement: it is transitive, so the auxiliary is haver. Both imperatives have their own gloss.'
  - id: beinvegni
    headword: beinvegni
    pos: interjection
    pronunciation: bɛjnˈveɲi
    meanings: { en: [welcome], de: [willkommen], it: [benvenuto], fr: [bienvenue] }
    sentence: Beinvegni en Surselva, Laura!
    sentenceMeanings:
      en: Welcome to the Surselva, Laura!
      de: Willkommen in der Surselva, Laura!
      it: Benvenuta in Surselva, Laura!
      fr: Bienvenue en Surselva, Laura !
  - id: signur
    headword: signur
    pos: noun
    gender: m
    plural: signurs
    pronunciation: siˈɲur
    forms:
      feminine: signura
      femininePlural: signuras
    meanings: { en: [Mr, gentleman], de: [Herr], it: [signore], fr: [monsieur] }
    sentence: Buna sera e beinvegni, signur Deplazes!
    sentenceMeanings:
      en: Good evening and welcome, Mr Deplazes!
      de: Guten Abend und willkommen, Herr Deplazes!
      it: Buonasera e benvenuto, signor Deplazes!
      fr: Bonsoir et bienvenue, monsieur Deplazes !
  - id: dunna
    headword: dunna
    pos: noun
    gender: f
    plural: dunnas
    pronunciation: ˈdunə
    meanings: { en: [woman, wife, Mrs], de: [Frau, Ehefrau], it: [donna, moglie, signora], fr: [femme, épouse, madame] }
    sentence: Engraziel fetg, signur e dunna Candinas!
    sentenceMeanings:
      en: Thank you very much, Mr and Mrs Candinas!
      de: Vielen Dank, Herr und Frau Candinas!
      it: Grazie mille, signor e signora Candinas!
      fr: Merci beaucoup, monsieur et madame Candinas !
note:
  kind: culture
  titles:
    en: A greeting for everyone
    de: Im Dorf grüsst man sich
    it: Un saluto per tutti
    fr: Au village, on se salue
  body:
    en: |-
      In the villages of the Surselva, people greet whoever they meet, strangers included. Say *bien di* by day and *buna sera* from the later afternoon on, and leave with *sin seveser* or *adia*.

      Friends, family and children are *ti*, and for them *tgau* is both hello and goodbye. Other adults are *Vus*, with a capital, until one of you offers *ti*. *Signur* or *dunna* goes before the surname.
    de: |-
      In den Dörfern der Surselva grüsst man alle, auch Fremde. Tagsüber sagst du *bien di*, ab dem späteren Nachmittag *buna sera*, zum Abschied *sin seveser* oder *adia*.

      Zu Freunden, Verwandten und Kindern sagst du *ti*; bei ihnen passt *tgau* beim Kommen und beim Gehen. Andere Erwachsene sprichst du mit *Vus* an, grossgeschrieben wie «Sie», bis jemand das Du anbietet. Vor dem Nachnamen steht *signur* oder *dunna*.
    it: |-
      Nei villaggi della Surselva si saluta chiunque, anche gli sconosciuti. Di giorno dici *bien di*, dal tardo pomeriggio *buna sera*, e ti congedi con *sin seveser* o *adia*.

      Con amici, parenti e bambini usi *ti*, e *tgau* vale all'arrivo e alla partenza, come «ciao». Agli altri adulti dai del *Vus*, con la maiuscola, finché uno dei due non propone il *ti*. Davanti al cognome si mette *signur* o *dunna*.
    fr: |-
      Dans les villages de la Surselva, on salue tout le monde, même les inconnus. Dites *bien di* dans la journée, *buna sera* dès la fin de l'après-midi, et prenez congé avec *sin seveser* ou *adia*.

      Aux amis, à la famille et aux enfants, on dit *ti*, et *tgau* sert à l'arrivée comme au départ. Aux autres adultes, on dit *Vus*, avec une majuscule, tant que personne n'a proposé le tutoiement. *Signur* ou *dunna* précède le nom de famille.
  examples:
    - rm: Tgau, Nina! Eis ti era cheu?
      meanings:
        en: Hi, Nina! You're here too?
        de: Hallo, Nina! Bist du auch hier?
        it: Ciao, Nina! Sei qui anche tu?
        fr: Salut, Nina ! Tu es là, toi aussi ?
    - rm: Bien di, dunna Caduff! Essas Vus era cheu?
      meanings:
        en: Hello, Mrs Caduff! You're here too?
        de: Guten Tag, Frau Caduff! Sind Sie auch hier?
        it: Buongiorno, signora Caduff! È qui anche Lei?
        fr: Bonjour, madame Caduff ! Vous êtes là, vous aussi ?
