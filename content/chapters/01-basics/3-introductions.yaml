id: introductions
subtitles:
  en: Introducing yourself
  de: Sich vorstellen
  it: Presentarsi
  fr: Se présenter
words:
  - id: haver
    headword: haver
    pos: verb
    pronunciation: əˈver
    auxiliary: haver
    forms:
      present: [hai, has, ha, havein, haveis, han]
      imperfect: [havevel, havevas, haveva, havevan, havevas, havevan]
      conditional: [havess, havesses, havess, havessen, havesses, havessen]
      subjunctive: [hagi, hagies, hagi, haveien, haveies, hagien]
      participle: [giu, null, null, null, null]
      imperative: [hagies, haveies]
      gerund: havend
      variant: [haiel, vai, vaiel, vein, veis, vevel, vevas, veva, vevan, vess, vesses, vessen]
    meanings: { en: [to have], de: [haben], it: [avere], fr: [avoir] }
    sentence: Nus havein amitgs a Cuera.
    sentenceForm: havein
    sentenceMeanings:
      en: We have friends in Chur.
      de: Wir haben Freunde in Chur.
      it: Abbiamo amici a Coira.
      fr: Nous avons des amis à Coire.
    irregularNote:
      en: 'Irregular: *jeu hai*, *ti has*, *el ha*, *els han*; participle *giu*. *Havein* and *haveis* are often shortened to *vein* and *veis*.'
      de: 'Unregelmässig: *jeu hai*, *ti has*, *el ha*, *els han*; Partizip *giu*. *Havein* und *haveis* werden oft zu *vein* und *veis* gekürzt.'
      it: 'Irregolare: *jeu hai*, *ti has*, *el ha*, *els han*; participio *giu*. *Havein* e *haveis* si accorciano spesso in *vein* e *veis*.'
      fr: "Irrégulier : *jeu hai*, *ti has*, *el ha*, *els han* ; participe *giu*. *Havein* et *haveis* s'abrègent souvent en *vein* et *veis*."
  - id: num
    headword: num
    pos: noun
    gender: m
    plural: nums
    pronunciation: num
    meanings: { en: [name], de: [Name], it: [nome], fr: [nom] }
    sentence: Ursina? Quei ei in bi num!
    sentenceMeanings:
      en: Ursina? That's a nice name!
      de: Ursina? Das ist ein schöner Name!
      it: Ursina? È un bel nome!
      fr: Ursina ? C'est un joli nom !
    phrases:
      - rm: jeu hai num
        meanings:
          en: I'm called, my name is
          de: ich heisse
          it: mi chiamo
          fr: je m'appelle
      - rm: miu num ei
        meanings:
          en: my name is
          de: mein Name ist
          it: il mio nome è
          fr: mon nom est
      - rm: Co has ti num?
        meanings:
          en: What's your name?
          de: Wie heisst du?
          it: Come ti chiami?
          fr: Comment t'appelles-tu ?
      - rm: Co haveis Vus num?
        meanings:
          en: What is your name? (polite)
          de: Wie heissen Sie?
          it: Come si chiama?
          fr: Comment vous appelez-vous ?
    evidence:
      meaning: The learner's dictionary glosses "haver num" as "be called", and the corpus has it with names in the third person only. "Miu num ei" is in the corpus.
  - id: il
    headword: il
    pos: article
    pronunciation: il
    forms:
      beforeVowel: [igl, gl']
      masculinePlural: ils
    meanings: { en: [the], de: [der], it: [il, lo], fr: [le] }
    hint:
      en: with masculine nouns
      de: bei männlichen Nomen
      it: con i nomi maschili
      fr: avec les noms masculins
    sentence: Il vischin ha num Giusep.
    sentenceMeanings:
      en: The neighbour is called Giusep.
      de: Der Nachbar heisst Giusep.
      it: Il vicino si chiama Giusep.
      fr: Le voisin s'appelle Giusep.
  - id: la
    headword: la
    pos: article
    pronunciation: la
    forms:
      beforeVowel: [l']
      femininePlural: las
    meanings: { en: [the], de: [die], it: [la], fr: [la] }
    hint:
      en: with feminine nouns
      de: bei weiblichen Nomen
      it: con i nomi femminili
      fr: avec les noms féminins
    sentence: Catrina ei la dunna da Pieder.
    sentenceMeanings:
      en: Catrina is Pieder's wife.
      de: Catrina ist die Frau von Pieder.
      it: Catrina è la moglie di Pieder.
      fr: Catrina est la femme de Pieder.
  - id: in
    headword: in
    pos: article
    pronunciation: in
    meanings: { en: [a, one], de: [ein, eins], it: [un, uno], fr: [un] }
    hint:
      en: with masculine nouns, and in counting
      de: bei männlichen Nomen und beim Zählen
      it: con i nomi maschili e per contare
      fr: avec les noms masculins et pour compter
    sentence: Jeu hai in amitg a Breil.
    sentenceMeanings:
      en: I have a friend in Brigels.
      de: Ich habe einen Freund in Brigels.
      it: Ho un amico a Brigels.
      fr: J'ai un ami à Brigels.
  - id: ina
    headword: ina
    pos: article
    pronunciation: ˈinə
    forms:
      beforeVowel: [in']
    meanings: { en: [a, one], de: [eine], it: [una], fr: [une] }
    hint:
      en: with feminine nouns
      de: bei weiblichen Nomen
      it: con i nomi femminili
      fr: avec les noms féminins
    sentence: Els han ina casa a Falera.
    sentenceMeanings:
      en: They have a house in Falera.
      de: Sie haben ein Haus in Falera.
      it: Hanno una casa a Falera.
      fr: Ils ont une maison à Falera.
  - id: miu
    headword: miu
    pos: determiner
    pronunciation: miw
    forms:
      feminine: mia
      masculinePlural: mes
      femininePlural: mias
      predicative: mes
    meanings: { en: [my], de: [mein], it: [mio], fr: [mon] }
    sentence: Jeu sun Carmen, e quei ei miu um.
    sentenceMeanings:
      en: I'm Carmen, and this is my husband.
      de: Ich bin Carmen, und das ist mein Mann.
      it: Io sono Carmen e questo è mio marito.
      fr: Je suis Carmen, et voici mon mari.
    phrases:
      - rm: mia dunna
        meanings:
          en: my wife
          de: meine Frau
          it: mia moglie
          fr: ma femme
  - id: quei
    headword: quei
    pos: pronoun
    pronunciation: kwɛj
    forms:
      feminine: quella
      masculinePlural: quels
      femininePlural: quellas
      beforeVowel: [quell']
    meanings: { en: [that, this], de: [das, dieser], it: [questo, quello, ciò], fr: [cela, ce] }
    hint:
      en: the everyday word for pointing something out
      de: das Alltagswort, um auf etwas zu zeigen
      it: la parola più comune per indicare qualcosa
      fr: le mot courant pour montrer quelque chose
    sentence: Ei quei per mei? Engraziel fetg!
    sentenceMeanings:
      en: Is that for me? Thank you very much!
      de: Ist das für mich? Vielen Dank!
      it: Questo è per me? Grazie mille!
      fr: C'est pour moi ? Merci beaucoup !
    phrases:
      - rm: quei ei
        meanings:
          en: this is, that is
          de: das ist
          it: questo è
          fr: c'est, voici
  - id: star
    headword: star
    pos: verb
    pronunciation: ʃtar
    auxiliary: esser
    forms:
      present: [stun, stas, stat, stein, steis, stattan]
      imperfect: [stevel, stevas, steva, stevan, stevas, stevan]
      conditional: [stess, stesses, stess, stessen, stesses, stessen]
      subjunctive: [stetti, stetties, stetti, steien, steies, stettien]
      participle: [stau, staus, stada, stai, stadas]
      imperative: [stai, stei]
      gerund: stond
      variant: [stundel]
    meanings: { en: [to live, to stay, to stand], de: [wohnen, bleiben, stehen], it: [abitare, stare, stare in piedi], fr: [habiter, rester, être debout] }
    sentence: Jeu sun da Berna, mo jeu stun a Glion.
    sentenceForm: stun
    sentenceMeanings:
      en: I'm from Bern, but I live in Ilanz.
      de: Ich bin aus Bern, aber ich wohne in Ilanz.
      it: Sono di Berna, ma abito a Ilanz.
      fr: Je suis de Berne, mais j'habite à Ilanz.
    irregularNote:
      en: 'Irregular: *jeu stun*, *ti stas*, *el stat*, *els stattan*.'
      de: 'Unregelmässig: *jeu stun*, *ti stas*, *el stat*, *els stattan*.'
      it: 'Irregolare: *jeu stun*, *ti stas*, *el stat*, *els stattan*.'
      fr: 'Irrégulier : *jeu stun*, *ti stas*, *el stat*, *els stattan*.'
    phrases:
      - rm: Stai bein!
        meanings:
          en: Take care!
          de: Mach's gut!
          it: Stammi bene!
          fr: Porte-toi bien !
      - rm: jeu stun mal
        meanings:
          en: I'm sorry
          de: es tut mir leid
          it: mi dispiace
          fr: je suis désolé
  - id: a
    headword: a
    pos: preposition
    pronunciation: a
    forms:
      beforeVowel: [ad]
      fused:
        al: [a, il]
        agl: [a, igl]
        alla: [a, la]
        all': [a, l']
        als: [a, ils]
        allas: [a, las]
    meanings: { en: [to, at, in], de: [nach, zu, in], it: [a], fr: [à] }
    hint:
      en: also before the name of a town or village
      de: auch vor Namen von Städten und Dörfern
      it: anche davanti ai nomi di città e paesi
      fr: aussi devant un nom de ville ou de village
    sentence: Mia amitga stat a Sumvitg.
    sentenceMeanings:
      en: My friend lives in Sumvitg.
      de: Meine Freundin wohnt in Sumvitg.
      it: La mia amica abita a Sumvitg.
      fr: Mon amie habite à Sumvitg.
  - id: en
    headword: en
    pos: preposition
    pronunciation: ɛn
    forms:
      fused:
        el: [en, il]
        egl: [en, igl]
        ella: [en, la]
        ell': [en, l']
        els: [en, ils]
        ellas: [en, las]
    meanings: { en: [in, into], de: [in, hinein], it: [in, dentro], fr: [dans, en] }
    sentence: Nus stein en ina casa nova.
    sentenceMeanings:
      en: We live in a new house.
      de: Wir wohnen in einem neuen Haus.
      it: Abitiamo in una casa nuova.
      fr: Nous habitons dans une maison neuve.
    irregularNote:
      en: '*En* often merges with the article: *el vitg*, *ella casa*. These forms only look like the pronouns “he” and “she”.'
      de: '*En* verschmilzt oft mit dem Artikel: *el vitg*, *ella casa*. Diese Formen sehen nur so aus wie die Pronomen «er» und «sie».'
      it: "*En* si fonde spesso con l'articolo, come in «nel» e «nella»: *el vitg*, *ella casa*. Non confondere queste forme con i pronomi."
      fr: "*En* se contracte souvent avec l'article : *el vitg*, *ella casa*. Ne confondez pas ces formes avec les pronoms « il » et « elle »."
    phrases:
      - rm: el vitg
        meanings:
          en: in the village
          de: im Dorf
          it: in paese
          fr: au village
  - id: casa
    headword: casa
    pos: noun
    gender: f
    plural: casas
    pronunciation: ˈkazə
    meanings: { en: [house, home], de: [Haus, Zuhause], it: [casa], fr: [maison] }
    sentence: Jeu stun cheu, quei ei mia casa.
    sentenceMeanings:
      en: I live here, this is my house.
      de: Ich wohne hier, das ist mein Haus.
      it: Abito qui, questa è la mia casa.
      fr: J'habite ici, c'est ma maison.
    phrases:
      - rm: a casa
        meanings:
          en: at home, home
          de: zu Hause, nach Hause
          it: a casa
          fr: à la maison
  - id: vitg
    headword: vitg
    pos: noun
    gender: m
    plural: vitgs
    pronunciation: vitɕ
    meanings: { en: [village], de: [Dorf], it: [villaggio, paese], fr: [village] }
    sentence: Vrin ei in vitg en Lumnezia.
    sentenceMeanings:
      en: Vrin is a village in the Lumnezia valley.
      de: Vrin ist ein Dorf im Lugnez.
      it: Vrin è un villaggio della Lumnezia.
      fr: Vrin est un village du val Lumnezia.
  - id: um
    headword: um
    pos: noun
    gender: m
    plural: umens
    pronunciation: um
    meanings: { en: [man, husband], de: [Mann, Ehemann], it: [uomo, marito], fr: [homme, mari] }
    sentence: Igl um da Barla ha num Luregn.
    sentenceMeanings:
      en: Barla's husband is called Luregn.
      de: Barlas Mann heisst Luregn.
      it: Il marito di Barla si chiama Luregn.
      fr: Le mari de Barla s'appelle Luregn.
    irregularNote:
      en: 'The plural gains a syllable: *igl um*, *ils umens*.'
      de: 'Der Plural erhält eine Silbe mehr: *igl um*, *ils umens*.'
      it: 'Il plurale ha una sillaba in più: *igl um*, *ils umens*.'
      fr: 'Le pluriel gagne une syllabe : *igl um*, *ils umens*.'
  - id: affon
    headword: affon
    pos: noun
    gender: m
    plural: affons
    pronunciation: əˈfɔn
    meanings: { en: [child], de: [Kind], it: [bambino, figlio], fr: [enfant] }
    sentence: Claudia e Reto han in affon.
    sentenceMeanings:
      en: Claudia and Reto have a child.
      de: Claudia und Reto haben ein Kind.
      it: Claudia e Reto hanno un bambino.
      fr: Claudia et Reto ont un enfant.
  - id: bi
    headword: bi
    pos: adjective
    pronunciation: bi
    forms:
      feminine: biala
      masculinePlural: bials
      femininePlural: bialas
      predicative: bials
      beforeVowel: [bial']
    meanings: { en: [beautiful, nice], de: [schön, hübsch], it: [bello, carino], fr: [beau, joli] }
    sentence: Tgei bi vitg! Cheu stun jeu bugen.
    sentenceMeanings:
      en: What a beautiful village! I like living here.
      de: Was für ein schönes Dorf! Hier wohne ich gern.
      it: Che bel villaggio! Qui abito volentieri.
      fr: Quel beau village ! J'aime habiter ici.
    irregularNote:
      en: 'The other forms have a longer stem: *in bi vitg*, but *ina biala casa* and *il vitg ei bials*.'
      de: 'Die übrigen Formen haben einen längeren Stamm: *in bi vitg*, aber *ina biala casa* und *il vitg ei bials*.'
      it: 'Le altre forme hanno una radice più lunga: *in bi vitg*, ma *ina biala casa* e *il vitg ei bials*.'
      fr: 'Les autres formes ont un radical plus long : *in bi vitg*, mais *ina biala casa* et *il vitg ei bials*.'
    phrases:
      - rm: In bi di!
        meanings:
          en: Have a nice day!
          de: Einen schönen Tag!
          it: Buona giornata!
          fr: Bonne journée !
      - rm: Ina biala sera!
        meanings:
          en: Have a nice evening!
          de: Einen schönen Abend!
          it: Buona serata!
          fr: Bonne soirée !
  - id: grond
    headword: grond
    pos: adjective
    pronunciation: ɡrɔnt
    forms:
      feminine: gronda
      masculinePlural: gronds
      femininePlural: grondas
      predicative: gronds
      adverb: grondamein
    meanings: { en: [big, tall], de: [gross], it: [grande, alto], fr: [grand] }
    sentence: Jeu sun staunchels. In grond caffè, per plascher!
    sentenceMeanings:
      en: I'm tired. A big coffee, please!
      de: Ich bin müde. Einen grossen Kaffee, bitte!
      it: Sono stanco. Un caffè grande, per favore!
      fr: Je suis fatigué. Un grand café, s'il vous plaît !
  - id: pign
    headword: pign
    pos: adjective
    pronunciation: piɲ
    forms:
      feminine: pintga
      masculinePlural: pigns
      femininePlural: pintgas
      predicative: pigns
    meanings: { en: [small, little], de: [klein], it: [piccolo], fr: [petit] }
    sentence: Pigniu ei in fetg pign vitg.
    sentenceMeanings:
      en: Pigniu is a very small village.
      de: Pigniu ist ein sehr kleines Dorf.
      it: Pigniu è un villaggio molto piccolo.
      fr: Pigniu est un très petit village.
    irregularNote:
      en: 'The feminine is *pintga*: *ina pintga casa*.'
      de: 'Die weibliche Form lautet *pintga*: *ina pintga casa*.'
      it: 'Il femminile è *pintga*: *ina pintga casa*.'
      fr: 'Le féminin est *pintga* : *ina pintga casa*.'
note:
  kind: grammar
  titles:
    en: The articles and *haver*
    de: Die Artikel und *haver*
    it: Gli articoli e *haver*
    fr: Les articles et *haver*
  body:
    en: |-
      Every noun is masculine or feminine, so learn it with its article. “A” is *in* or *ina*. “The” is *il* or *la*, in the plural *ils* or *las*. Before a vowel, *il* becomes *igl* and *la* is shortened: *igl amitg*, *l'amitga*.

      The table shows *haver*, “to have”. You need it to introduce yourself: *jeu hai num* is literally “I have name”.
    de: |-
      Jedes Nomen ist männlich oder weiblich; ein Neutrum gibt es nicht. Der unbestimmte Artikel lautet *in* oder *ina*, der bestimmte *il* oder *la*, im Plural *ils* oder *las*. Vor einem Vokal wird *il* zu *igl*, und *la* wird gekürzt: *igl amitg*, *l'amitga*.

      Die Tabelle zeigt *haver*, «haben». Damit stellst du dich vor: *jeu hai num* heisst wörtlich «ich habe Name».
    it: |-
      Ogni nome è maschile o femminile. L'articolo indeterminativo è *in* o *ina*, quello determinativo *il* o *la*, al plurale *ils* o *las*. Davanti a vocale *il* diventa *igl*; l'apostrofo si usa al femminile: *igl amitg*, *l'amitga*.

      La tabella mostra *haver*, «avere». Ti serve per presentarti: *jeu hai num* significa alla lettera «io ho nome».
    fr: |-
      Chaque nom est masculin ou féminin. L'article indéfini est *in* ou *ina*, l'article défini *il* ou *la*, au pluriel *ils* ou *las*. Devant une voyelle, *il* devient *igl* et *la* s'élide : *igl amitg*, *l'amitga*.

      Le tableau présente *haver*, « avoir ». Il vous sert à vous présenter : *jeu hai num* signifie mot à mot « j'ai nom ».
  table:
    header:
      - en: Who
        de: Wer
        it: Chi
        fr: Qui
      - haver
    rows:
      - [jeu, hai]
      - [ti, has]
      - ['el, ella', ha]
      - [nus, havein]
      - ['vus, Vus', haveis]
      - ['els, ellas', han]
  examples:
    - rm: Igl affon ha num Andri.
      meanings:
        en: The child is called Andri.
        de: Das Kind heisst Andri.
        it: Il bambino si chiama Andri.
        fr: L'enfant s'appelle Andri.
    - rm: Ils vischins han ina gronda casa.
      meanings:
        en: The neighbours have a big house.
        de: Die Nachbarn haben ein grosses Haus.
        it: I vicini hanno una grande casa.
        fr: Les voisins ont une grande maison.
