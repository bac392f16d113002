id: character
subtitles:
  en: Character
  de: Der Charakter
  it: Il carattere
  fr: Le caractère
words:
  - id: car
    headword: car
    pos: adjective
    pronunciation: kar
    forms:
      feminine: cara
      masculinePlural: cars
      femininePlural: caras
      predicative: cars
    meanings: { en: [dear, expensive], de: [lieb, teuer], it: [caro], fr: [cher] }
    hint:
      en: of someone you love, and also of prices
      de: von geliebten Menschen und auch von Preisen
      it: di una persona amata e anche dei prezzi
      fr: se dit d'un être aimé et aussi d'un prix
    sentence: Cara onda, engraziel fetg per las fotos!
    sentenceForm: cara
    sentenceMeanings:
      en: Dear Aunt, thank you very much for the photos!
      de: Liebe Tante, vielen Dank für die Fotos!
      it: Cara zia, grazie mille per le foto!
      fr: Chère tante, merci beaucoup pour les photos !
  - id: legher
    headword: legher
    pos: adjective
    pronunciation: ˈleɡər
    forms:
      feminine: legra
      masculinePlural: leghers
      femininePlural: legras
      predicative: leghers
    meanings: { en: [funny, cheerful], de: [lustig, fröhlich], it: [divertente, allegro], fr: [drôle, gai] }
    sentence: Miu frar ei adina leghers, era il gliendisdis.
    sentenceForm: leghers
    sentenceMeanings:
      en: My brother is always cheerful, even on Mondays.
      de: Mein Bruder ist immer fröhlich, auch am Montag.
      it: Mio fratello è sempre allegro, anche il lunedì.
      fr: Mon frère est toujours gai, même le lundi.
    phrases:
      - rm: haver legher
        meanings:
          en: to have fun
          de: es lustig haben
          it: divertirsi
          fr: s'amuser
  - id: simpatic
    headword: simpatic
    pos: adjective
    pronunciation: simˈpatik
    forms:
      feminine: simpatica
      masculinePlural: simpatics
      femininePlural: simpaticas
      predicative: simpatics
    meanings: { en: [likeable, nice], de: [sympathisch, nett], it: [simpatico], fr: [sympathique] }
    sentence: Tuts han bugen Carmen, ella ei aschi simpatica.
    sentenceForm: simpatica
    sentenceMeanings:
      en: Everyone likes Carmen, she is so nice.
      de: Alle haben Carmen gern, sie ist so sympathisch.
      it: Tutti vogliono bene a Carmen, è così simpatica.
      fr: Tout le monde aime bien Carmen, elle est si sympathique.
  - id: amicabel
    headword: amicabel
    pos: adjective
    pronunciation: əmiˈkabəl
    forms:
      feminine: amicabla
      masculinePlural: amicabels
      femininePlural: amicablas
      predicative: amicabels
    meanings: { en: [friendly, polite], de: [freundlich, höflich], it: [amichevole, cortese], fr: [aimable, poli] }
    sentence: Nos vischins ein amicabels e dian adina bien di.
    sentenceForm: amicabels
    sentenceMeanings:
      en: Our neighbours are friendly and always say hello.
      de: Unsere Nachbarn sind freundlich und sagen immer Guten Tag.
      it: I nostri vicini sono cortesi e dicono sempre buongiorno.
      fr: Nos voisins sont aimables et disent toujours bonjour.
  - id: perdert
    headword: perdert
    pos: adjective
    pronunciation: pərˈdɛrt
    forms:
      feminine: perderta
      masculinePlural: perderts
      femininePlural: perdertas
      predicative: perderts
    meanings: { en: [clever, wise], de: [klug, weise], it: [intelligente, saggio], fr: [intelligent, sage] }
    sentence: "Tia feglia ei perderta: ella capescha tut."
    sentenceForm: perderta
    sentenceMeanings:
      en: "Your daughter is clever: she understands everything."
      de: "Deine Tochter ist klug: Sie versteht alles."
      it: "Tua figlia è intelligente: capisce tutto."
      fr: "Ta fille est intelligente : elle comprend tout."
  - id: tup
    headword: tup
    pos: adjective
    pronunciation: tup
    forms:
      feminine: tuppa
      masculinePlural: tups
      femininePlural: tuppas
      predicative: tups
    meanings: { en: [stupid, silly], de: [dumm, albern], it: [stupido, sciocco], fr: [bête, sot] }
    sentence: Gie, gie, jeu capeschel, jeu sun buca tups!
    sentenceForm: tups
    sentenceMeanings:
      en: Yes, yes, I understand, I'm not stupid!
      de: Ja, ja, ich verstehe, ich bin nicht dumm!
      it: Sì, sì, capisco, non sono stupido!
      fr: Oui, oui, je comprends, je ne suis pas bête !
  - id: marsch
    headword: marsch
    pos: adjective
    pronunciation: marʃ
    forms:
      feminine: marscha
      masculinePlural: marschs
      femininePlural: marschas
      predicative: marschs
    meanings: { en: [lazy], de: [faul], it: [pigro], fr: [paresseux] }
    sentence: La dumengia sun jeu marschs e stun a casa.
    sentenceForm: marschs
    sentenceMeanings:
      en: On Sundays I am lazy and stay at home.
      de: Am Sonntag bin ich faul und bleibe zu Hause.
      it: La domenica sono pigro e resto a casa.
      fr: Le dimanche, je suis paresseux et je reste à la maison.
  - id: ruasseivel
    headword: ruasseivel
    pos: adjective
    pronunciation: rwəˈsɛjvəl
    forms:
      feminine: ruasseivla
      masculinePlural: ruasseivels
      femininePlural: ruasseivlas
      predicative: ruasseivels
      adverb: ruasseivlamein
    meanings: { en: [quiet, calm], de: [ruhig], it: [tranquillo, calmo], fr: [tranquille, calme] }
    sentence: Senza ils affons ei la casa aschi ruasseivla.
    sentenceForm: ruasseivla
    sentenceMeanings:
      en: Without the children the house is so quiet.
      de: Ohne die Kinder ist das Haus so ruhig.
      it: Senza i bambini la casa è così tranquilla.
      fr: Sans les enfants, la maison est si calme.
  - id: serius
    headword: serius
    pos: adjective
    pronunciation: səˈrjus
    forms:
      feminine: seriusa
      masculinePlural: serius
      femininePlural: seriusas
      predicative: serius
      adverb: seriusamein
    meanings: { en: [serious], de: [ernst, ernsthaft], it: [serio], fr: [sérieux] }
    sentence: La tatta ei legra, mo il tat ei serius.
    sentenceMeanings:
      en: Grandmother is cheerful, but Grandfather is serious.
      de: Die Grossmutter ist fröhlich, aber der Grossvater ist ernst.
      it: La nonna è allegra, ma il nonno è serio.
      fr: Grand-mère est gaie, mais grand-père est sérieux.
  - id: losch
    headword: losch
    pos: adjective
    pronunciation: lɔʃ
    forms:
      feminine: loscha
      masculinePlural: loschs
      femininePlural: loschas
      predicative: loschs
    meanings: { en: [proud], de: [stolz], it: [orgoglioso, fiero], fr: [fier] }
    sentence: Il tat ei loschs da ses siat biadis.
    sentenceForm: loschs
    sentenceMeanings:
      en: Grandfather is proud of his seven grandchildren.
      de: Der Grossvater ist stolz auf seine sieben Enkel.
      it: Il nonno è orgoglioso dei suoi sette nipoti.
      fr: Grand-père est fier de ses sept petits-enfants.
  - id: sincer
    headword: sincer
    pos: adjective
    pronunciation: sinˈtser
    forms:
      feminine: sincera
      masculinePlural: sincers
      femininePlural: sinceras
      predicative: sincers
    meanings: { en: [honest, sincere], de: [ehrlich, aufrichtig], it: [sincero, onesto], fr: [sincère, honnête] }
    sentence: Ina persuna sincera di quei ch'ei ver.
    sentenceForm: sincera
    sentenceMeanings:
      en: An honest person says what is true.
      de: Ein ehrlicher Mensch sagt, was wahr ist.
      it: Una persona sincera dice ciò che è vero.
      fr: Une personne sincère dit ce qui est vrai.
  - id: nausch
    headword: nausch
    pos: adjective
    pronunciation: nawʃ
    forms:
      feminine: nauscha
      masculinePlural: nauschs
      femininePlural: nauschas
      predicative: nauschs
    meanings: { en: [nasty, bad, evil], de: [böse, schlimm], it: [cattivo, malvagio], fr: [méchant, mauvais] }
    hint:
      en: mostly of character or behaviour
      de: vor allem von Charakter oder Verhalten
      it: soprattutto del carattere o del comportamento
      fr: surtout du caractère ou du comportement
    sentence: Nies vischin ei buca nauschs, el ei mo staunchels.
    sentenceForm: nauschs
    sentenceMeanings:
      en: Our neighbour isn't nasty, he is just tired.
      de: Unser Nachbar ist nicht böse, er ist nur müde.
      it: Il nostro vicino non è cattivo, è solo stanco.
      fr: Notre voisin n'est pas méchant, il est seulement fatigué.
  - id: ver
    headword: ver
    pos: adjective
    pronunciation: ver
    forms:
      feminine: vera
      masculinePlural: vers
      femininePlural: veras
      predicative: vers
      adverb: veramein
    meanings: { en: ["true", real], de: [wahr, echt], it: [vero], fr: [vrai] }
    sentence: Eis ei ver che ti has otg fargliuns?
    sentenceMeanings:
      en: Is it true that you have eight siblings?
      de: Ist es wahr, dass du acht Geschwister hast?
      it: È vero che hai otto tra fratelli e sorelle?
      fr: Est-ce vrai que tu as huit frères et sœurs ?
    phrases:
      - rm: Quei ei ver.
        meanings:
          en: That's true.
          de: Das stimmt.
          it: È vero.
          fr: C'est vrai.
  - id: propi
    headword: propi
    pos: adverb
    pronunciation: ˈprɔpi
    meanings: { en: [really], de: [wirklich], it: [davvero, proprio], fr: [vraiment] }
    sentence: Ha tia tatta propi trenta biadis?
    sentenceMeanings:
      en: Does your grandmother really have thirty grandchildren?
      de: Hat deine Grossmutter wirklich dreissig Enkel?
      it: Tua nonna ha davvero trenta nipoti?
      fr: Ta grand-mère a-t-elle vraiment trente petits-enfants ?
  - id: denton
    headword: denton
    pos: adverb
    pronunciation: dənˈtɔn
    meanings: { en: [however, but, meanwhile], de: [jedoch, aber, inzwischen], it: [però, tuttavia, intanto], fr: [cependant, mais, entre-temps] }
    sentence: Gion discuora bia, siu frar ei denton fetg ruasseivels.
    sentenceMeanings:
      en: Gion talks a lot; his brother, however, is very quiet.
      de: Gion redet viel, sein Bruder ist jedoch sehr ruhig.
      it: Gion parla molto, suo fratello però è molto tranquillo.
      fr: Gion parle beaucoup, mais son frère est très calme.
  - id: memia
    headword: memia
    pos: adverb
    pronunciation: ˈmemjə
    meanings: { en: [too], de: [zu, allzu], it: [troppo], fr: [trop] }
    hint:
      en: more than is good
      de: mehr, als gut ist
      it: più del giusto
      fr: plus qu'il ne faut
    sentence: Ti eis aunc memia giuvens per beiber caffè.
    sentenceMeanings:
      en: You are still too young to drink coffee.
      de: Du bist noch zu jung, um Kaffee zu trinken.
      it: Sei ancora troppo giovane per bere il caffè.
      fr: Tu es encore trop jeune pour boire du café.
    phrases:
      - rm: memia bia
        meanings:
          en: too much
          de: zu viel
          it: troppo, in eccesso
          fr: trop, à l'excès
  - id: dir
    headword: dir
    pos: verb
    pronunciation: dir
    auxiliary: haver
    forms:
      present: [ditgel, dias, di, schein, scheis, dian]
      imperfect: [schevel, schevas, scheva, schevan, schevas, schevan]
      conditional: [schess, schesses, schess, schessen, schesses, schessen]
      subjunctive: [ditgi, ditgies, ditgi, scheien, scheies, ditgien]
      participle: [detg, detgs, detga, detgs, detgas]
      imperative: [di, schei]
      gerund: schend
    meanings: { en: [to say, to tell, hard], de: [sagen, hart], it: [dire, duro], fr: [dire, dur] }
    sentence: Ils affons dian buna notg al tat.
    sentenceForm: dian
    sentenceMeanings:
      en: The children say good night to Grandfather.
      de: Die Kinder sagen dem Grossvater Gute Nacht.
      it: I bambini dicono buonanotte al nonno.
      fr: Les enfants disent bonne nuit à grand-père.
    irregularNote:
      en: "Very irregular: *jeu ditgel*, *ti dias*, *el di*, but *nus schein*, *vus scheis*. The past participle is *detg*."
      de: "Sehr unregelmässig: *jeu ditgel*, *ti dias*, *el di*, aber *nus schein*, *vus scheis*. Das Partizip lautet *detg*."
      it: "Molto irregolare: *jeu ditgel*, *ti dias*, *el di*, ma *nus schein*, *vus scheis*. Il participio passato è *detg*."
      fr: "Très irrégulier : *jeu ditgel*, *ti dias*, *el di*, mais *nus schein*, *vus scheis*. Le participe passé est *detg*."
    phrases:
      - rm: vuler dir
        meanings:
          en: to mean
          de: bedeuten
          it: voler dire
          fr: vouloir dire
  - id: aschia
    headword: aschia
    pos: adverb
    pronunciation: əˈʃiə
    meanings: { en: [like this, thus], de: [so, auf diese Weise], it: [così, in questo modo], fr: [ainsi, comme ça] }
    sentence: Mira, mia mumma fa il caffè aschia.
    sentenceMeanings:
      en: Look, my mother makes coffee like this.
      de: Schau, meine Mutter macht den Kaffee so.
      it: Guarda, mia madre fa il caffè così.
      fr: Regarde, ma mère fait le café comme ça.
note:
  kind: grammar
  titles:
    en: The extra *-s*
    de: Das zusätzliche *-s*
    it: La *-s* in più
    fr: Le *-s* en plus
  body:
    en: |-
      This is the hallmark of Sursilvan. After *esser* or *vegnir*, an adjective that describes a masculine singular subject takes *-s*: *in um ferm*, but *el ei ferms*. It applies to things as well as people. A few adjectives also change their stem, as the table shows.

      When the subject is *quei* on its own or impersonal *igl*, there is no *-s*: *quei ei ver*.
    de: |-
      Das ist das Kennzeichen des Sursilvan. Nach *esser* oder *vegnir* erhält das Adjektiv ein *-s*, wenn das Subjekt männlich ist und in der Einzahl steht: *in um ferm*, aber *el ei ferms*. Das gilt für Personen und Dinge. Einige Adjektive ändern dabei auch den Stamm, wie die Tabelle zeigt.

      Ist das Subjekt ein blosses *quei* oder das unpersönliche *igl*, steht kein *-s*: *quei ei ver*.
    it: |-
      È il tratto distintivo del sursilvano. Dopo *esser* o *vegnir*, l'aggettivo riferito a un soggetto maschile singolare prende una *-s*: *in um ferm*, ma *el ei ferms*. Vale per le persone e per le cose. Alcuni aggettivi cambiano anche la radice, come mostra la tabella.

      Se il soggetto è *quei* da solo o l'impersonale *igl*, la *-s* non c'è: *quei ei ver*.
    fr: |-
      C'est la marque du sursilvan. Après *esser* ou *vegnir*, l'adjectif attribut d'un sujet masculin singulier prend un *-s* : *in um ferm*, mais *el ei ferms*. Cela vaut pour les personnes comme pour les choses. Quelques adjectifs changent aussi de radical, comme le montre le tableau.

      Si le sujet est *quei* seul ou l'impersonnel *igl*, pas de *-s* : *quei ei ver*.
  table:
    header:
      - { en: with a noun, de: beim Nomen, it: con il nome, fr: avec le nom }
      - { en: after the verb, de: nach dem Verb, it: dopo il verbo, fr: après le verbe }
    rows:
      - [legher, el ei leghers]
      - [bien, el ei buns]
      - [bi, el ei bials]
      - [niev, el ei novs]
      - [gries, el ei gross]
  examples:
    - rm: Gion ei in um sincer.
      meanings:
        en: Gion is an honest man.
        de: Gion ist ein ehrlicher Mann.
        it: Gion è un uomo sincero.
        fr: Gion est un homme sincère.
    - rm: Gion ei sincers, ed Anna ei sincera.
      meanings:
        en: Gion is honest, and Anna is honest.
        de: Gion ist ehrlich, und Anna ist ehrlich.
        it: Gion è sincero e Anna è sincera.
        fr: Gion est sincère, et Anna est sincère.
