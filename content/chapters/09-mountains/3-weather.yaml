id: weather
subtitles:
  en: The weather
  de: Das Wetter
  it: Che tempo fa
  fr: Le temps qu'il fait
words:
  - id: aura
    headword: aura
    pos: noun
    gender: f
    plural: auras
    pronunciation: ˈawrə
    meanings: { en: [weather], de: [Wetter], it: [tempo, meteo], fr: [temps, météo] }
    hint:
      en: rain or shine
      de: ob Regen oder Sonnenschein
      it: quello atmosferico
      fr: celui qu'il fait
    sentence: Co ei l'aura oz a Mustér? Plova ei?
    sentenceMeanings:
      en: What's the weather like in Disentis today? Is it raining?
      de: Wie ist das Wetter heute in Disentis? Regnet es?
      it: Com'è il tempo oggi a Disentis? Piove?
      fr: Quel temps fait-il aujourd'hui à Disentis ? Il pleut ?
    phrases:
      - rm: da tutt'aura
        meanings:
          en: in all weathers
          de: bei Wind und Wetter
          it: con qualsiasi tempo
          fr: par tous les temps
  - id: sulegl
    headword: sulegl
    pos: noun
    gender: m
    plural: sulegls
    pronunciation: suˈleʎ
    meanings: { en: [sun], de: [Sonne], it: [sole], fr: [soleil] }
    sentence: La damaun leva il sulegl davos ils cuolms.
    sentenceMeanings:
      en: In the morning the sun rises behind the mountains.
      de: Am Morgen geht die Sonne hinter den Bergen auf.
      it: La mattina il sole sorge dietro i monti.
      fr: Le matin, le soleil se lève derrière les montagnes.
    phrases:
      - rm: ei dat sulegl
        meanings:
          en: the sun is shining
          de: die Sonne scheint
          it: c'è il sole
          fr: il y a du soleil
  - id: plievgia
    headword: plievgia
    pos: noun
    gender: f
    plural: plievgias
    pronunciation: ˈpliəvdʑə
    meanings: { en: [rain], de: [Regen], it: [pioggia], fr: [pluie] }
    sentence: Da quella plievgia stun jeu pli bugen a casa.
    sentenceMeanings:
      en: In this rain I'd rather stay at home.
      de: Bei diesem Regen bleibe ich lieber zu Hause.
      it: Con questa pioggia preferisco stare a casa.
      fr: Avec cette pluie, je préfère rester à la maison.
    phrases:
      - rm: manti da plievgia
        meanings:
          en: raincoat
          de: Regenmantel
          it: impermeabile
          fr: imperméable
  - id: plover
    headword: plover
    pos: verb
    pronunciation: ˈplɔvər
    auxiliary: haver
    forms:
      present: [null, null, plova, null, null, null]
      imperfect: [null, null, plueva, null, null, null]
      conditional: [null, null, pluess, null, null, null]
      subjunctive: [null, null, plovi, null, null, null]
      participle: [pluiu, null, null, null, null]
      imperative: [null, null]
      gerund: pluend
    meanings: { en: [to rain], de: [regnen], it: [piovere], fr: [pleuvoir] }
    sentence: Siara la finiastra, ei plova puspei!
    sentenceForm: plova
    sentenceMeanings:
      en: Shut the window, it's raining again!
      de: Schliess das Fenster, es regnet wieder!
      it: Chiudi la finestra, piove di nuovo!
      fr: Ferme la fenêtre, il pleut de nouveau !
    irregularNote:
      en: "The stem shortens to *plu-* when the ending is stressed: *ei plova*, but *ei ha pluiu*."
      de: "Ist die Endung betont, verkürzt sich der Stamm zu *plu-*: *ei plova*, aber *ei ha pluiu*."
      it: "Se l'accento cade sulla desinenza, la radice si riduce a *plu-*: *ei plova*, ma *ei ha pluiu*."
      fr: "Si la terminaison est accentuée, le radical se réduit à *plu-* : *ei plova*, mais *ei ha pluiu*."
  - id: nebla
    headword: nebla
    pos: noun
    gender: f
    plural: neblas
    pronunciation: ˈneblə
    meanings: { en: [cloud], de: [Wolke], it: [nuvola], fr: [nuage] }
    sentence: Quella nebla nera sur il pass porta plievgia.
    sentenceMeanings:
      en: That black cloud over the pass is bringing rain.
      de: Die schwarze Wolke dort über dem Pass bringt Regen.
      it: Quella nuvola nera sopra il passo porta pioggia.
      fr: Ce nuage noir au-dessus du col apporte la pluie.
  - id: tschiel
    headword: tschiel
    pos: noun
    gender: m
    pronunciation: tʃiəl
    meanings: { en: [sky, heaven], de: [Himmel], it: [cielo], fr: [ciel] }
    sentence: Oz ei il tschiel blaus e senza neblas.
    sentenceMeanings:
      en: Today the sky is blue and cloudless.
      de: Heute ist der Himmel blau und wolkenlos.
      it: Oggi il cielo è azzurro e senza nuvole.
      fr: Aujourd'hui, le ciel est bleu et sans nuages.
  - id: vent
    headword: vent
    pos: noun
    gender: m
    plural: vents
    pronunciation: vɛnt
    meanings: { en: [wind], de: [Wind], it: [vento], fr: [vent] }
    sentence: Il vent ha purtau naven mia capiala.
    sentenceMeanings:
      en: The wind has carried off my hat.
      de: Der Wind hat meinen Hut davongetragen.
      it: Il vento ha portato via il mio cappello.
      fr: Le vent a emporté mon chapeau.
  - id: brentina
    headword: brentina
    pos: noun
    gender: f
    plural: brentinas
    pronunciation: brənˈtinə
    meanings: { en: [fog, mist], de: [Nebel], it: [nebbia], fr: [brouillard, brume] }
    sentence: En quella brentina vesel jeu buca la senda.
    sentenceMeanings:
      en: I can't see the path in this fog.
      de: In diesem Nebel sehe ich den Pfad nicht.
      it: Con questa nebbia non vedo il sentiero.
      fr: Dans ce brouillard, je ne vois pas le sentier.
  - id: urezi
    headword: urezi
    pos: noun
    gender: m
    plural: urezis
    pronunciation: uˈretsi
    meanings: { en: [thunderstorm, storm], de: [Gewitter, Sturm], it: [temporale, tempesta], fr: [orage, tempête] }
    sentence: Igl ei fetg cauld, questa sera dat ei in urezi.
    sentenceMeanings:
      en: It's very hot; there will be a thunderstorm this evening.
      de: Es ist sehr heiss, heute Abend gibt es ein Gewitter.
      it: Fa molto caldo, stasera ci sarà un temporale.
      fr: Il fait très chaud, ce soir il y aura un orage.
  - id: cametg
    headword: cametg
    pos: noun
    gender: m
    plural: cametgs
    pronunciation: kəˈmetɕ
    meanings: { en: [lightning], de: [Blitz], it: [fulmine, lampo], fr: [éclair, foudre] }
    sentence: In cametg ha tuccau la tuor dalla baselgia.
    sentenceMeanings:
      en: Lightning has struck the church tower.
      de: Ein Blitz hat den Kirchturm getroffen.
      it: Un fulmine ha colpito il campanile della chiesa.
      fr: La foudre a frappé le clocher de l'église.
  - id: tun
    headword: tun
    pos: noun
    gender: m
    plural: tuns
    pronunciation: tun
    meanings: { en: [thunder, sound, tone], de: [Donner, Klang, Ton], it: [tuono, suono, tono], fr: [tonnerre, son, ton] }
    sentence: Suenter il cametg havein nus udiu il tun.
    sentenceMeanings:
      en: After the lightning we heard the thunder.
      de: Nach dem Blitz haben wir den Donner gehört.
      it: Dopo il lampo abbiamo sentito il tuono.
      fr: Après l'éclair, nous avons entendu le tonnerre.
  - id: prognosa
    headword: prognosa
    pos: noun
    gender: f
    plural: prognosas
    pronunciation: prɔˈɲɔzə
    meanings: { en: [forecast], de: [Prognose, Vorhersage], it: [previsione], fr: [prévision] }
    sentence: "La prognosa per damaun ei buna: sulegl e pauc vent."
    sentenceMeanings:
      en: "The forecast for tomorrow is good: sun and little wind."
      de: "Die Prognose für morgen ist gut: Sonne und wenig Wind."
      it: "Le previsioni per domani sono buone: sole e poco vento."
      fr: "Les prévisions pour demain sont bonnes : du soleil et peu de vent."
  - id: temperatura
    headword: temperatura
    pos: noun
    gender: f
    plural: temperaturas
    pronunciation: təmpərəˈturə
    meanings: { en: [temperature], de: [Temperatur], it: [temperatura], fr: [température] }
    sentence: La notg croda la temperatura sin dus grads.
    sentenceMeanings:
      en: At night the temperature drops to two degrees.
      de: In der Nacht fällt die Temperatur auf zwei Grad.
      it: Di notte la temperatura scende a due gradi.
      fr: La nuit, la température tombe à deux degrés.
  - id: grad
    headword: grad
    pos: noun
    gender: m
    plural: grads
    pronunciation: ɡrat
    meanings: { en: [degree], de: [Grad], it: [grado], fr: [degré] }
    sentence: L'aua dil Rein ha mo diesch grads.
    sentenceForm: grads
    sentenceMeanings:
      en: The water of the Rhine is only ten degrees.
      de: Das Wasser des Rheins hat nur zehn Grad.
      it: L'acqua del Reno è a soli dieci gradi.
      fr: L'eau du Rhin n'est qu'à dix degrés.
  - id: bletsch
    headword: bletsch
    pos: adjective
    pronunciation: bletʃ
    forms:
      feminine: bletscha
      masculinePlural: bletschs
      femininePlural: bletschas
      predicative: bletschs
    meanings: { en: [wet], de: [nass], it: [bagnato], fr: [mouillé] }
    sentence: Ei ha pluiu e mes calzers ein bletschs.
    sentenceForm: bletschs
    sentenceMeanings:
      en: It has been raining and my shoes are wet.
      de: Es hat geregnet, und meine Schuhe sind nass.
      it: Ha piovuto e le mie scarpe sono bagnate.
      fr: Il a plu et mes chaussures sont mouillées.
  - id: schetg
    headword: schetg
    pos: adjective
    pronunciation: ʃetɕ
    forms:
      feminine: schetga
      masculinePlural: schetgs
      femininePlural: schetgas
      predicative: schetgs
    meanings: { en: [dry], de: [trocken], it: [asciutto, secco], fr: [sec] }
    sentence: Sper la pegna vegn tia giacca spert schetga.
    sentenceForm: schetga
    sentenceMeanings:
      en: Your jacket will soon get dry by the stove.
      de: Beim Ofen wird deine Jacke schnell trocken.
      it: Vicino alla stufa la tua giacca sarà presto asciutta.
      fr: Près du poêle, ta veste sera vite sèche.
  - id: parisol
    headword: parisol
    pos: noun
    gender: m
    plural: parisols
    pronunciation: pəriˈsɔl
    meanings: { en: [umbrella, parasol], de: [Regenschirm, Sonnenschirm], it: [ombrello, ombrellone], fr: [parapluie, parasol] }
    sentence: Ei plova, mo sut miu parisol restas ti schetgs.
    sentenceMeanings:
      en: It's raining, but you'll stay dry under my umbrella.
      de: Es regnet, aber unter meinem Regenschirm bleibst du trocken.
      it: Piove, ma sotto il mio ombrello resti asciutto.
      fr: Il pleut, mais sous mon parapluie tu restes au sec.
  - id: tarlischar
    headword: tarlischar
    pos: verb
    pronunciation: tərliˈʒar
    auxiliary: haver
    forms:
      present: [tarlischel, tarlischas, tarlischa, tarlischein, tarlischeis, tarlischan]
      imperfect: [tarlischavel, tarlischavas, tarlischava, tarlischavan, tarlischavas, tarlischavan]
      conditional: [tarlischass, tarlischasses, tarlischass, tarlischassen, tarlischasses, tarlischassen]
      subjunctive: [tarlischi, tarlischies, tarlischi, tarlischeien, tarlischeies, tarlischien]
      participle: [tarlischau, null, null, null, null]
      imperative: [tarlischa, tarlischei]
      gerund: tarlischond
    meanings: { en: [to shine, to glisten], de: [glänzen, leuchten], it: [brillare, luccicare], fr: [briller, scintiller] }
    sentence: Il lag tarlischa el sulegl sco in spieghel.
    sentenceForm: tarlischa
    sentenceMeanings:
      en: The lake shines in the sun like a mirror.
      de: Der See glänzt in der Sonne wie ein Spiegel.
      it: Il lago brilla al sole come uno specchio.
      fr: Le lac brille au soleil comme un miroir.
note:
  kind: grammar
  titles:
    en: "Saying “it”: *ei* and *igl ei*"
    de: "«Es»: *ei* und *igl ei*"
    it: "Il soggetto impersonale: *ei* e *igl ei*"
    fr: "Le « il » impersonnel : *ei* et *igl ei*"
  body:
    en: "The “it” of the weather is *ei*: *ei plova*, it is raining. Because “is” is also *ei*, “it is” becomes *igl ei*. In a question, or after an opening word such as *oz*, the verb comes before the subject, and *igl ei* turns into *eis ei*. “There is” and “there are” are both *ei dat*. For what is in a particular spot, you also hear *ei ha*."
    de: "Das «es» des Wetters heisst *ei*: *ei plova*, es regnet. Weil «ist» ebenfalls *ei* heisst, wird «es ist» zu *igl ei*. In der Frage oder nach einem einleitenden Wort wie *oz* steht das Verb vor dem Subjekt, und aus *igl ei* wird *eis ei*. «Es gibt» heisst Wort für Wort *ei dat*. Bei Ortsangaben hörst du auch *ei ha*, wie das schweizerische «es hat»."
    it: "A differenza dell'italiano, i verbi meteorologici vogliono un soggetto, *ei*: *ei plova*, piove. Poiché anche «è» si dice *ei*, davanti a questo verbo il soggetto cambia: *igl ei*. Nelle domande, o dopo una parola iniziale come *oz*, il verbo precede il soggetto e *igl ei* diventa *eis ei*. «C'è» e «ci sono» si dicono *ei dat*. Per ciò che si trova in un luogo preciso senti anche *ei ha*."
    fr: "Le « il » de la météo se dit *ei* : *ei plova*, il pleut. Comme « est » se dit aussi *ei*, « il est » ou « il fait » devient *igl ei*. Dans une question, ou après un premier mot comme *oz*, le verbe précède le sujet et *igl ei* se change en *eis ei*. « Il y a » se dit *ei dat*, ou aussi *ei ha* pour un lieu précis."
  table:
    header:
      - en: Statement
        de: Aussage
        it: Affermazione
        fr: Affirmation
      - en: Question
        de: Frage
        it: Domanda
        fr: Question
    rows:
      - [Ei plova., Plova ei?]
      - [Igl ei freid., Eis ei freid?]
      - [Ei dat sulegl., Dat ei sulegl?]
  examples:
    - rm: Oz eis ei cauld.
      meanings:
        en: It is warm today.
        de: Heute ist es warm.
        it: Oggi fa caldo.
        fr: Aujourd'hui, il fait chaud.
