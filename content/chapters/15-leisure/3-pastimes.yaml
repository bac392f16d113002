id: pastimes
subtitles:
  en: A free evening
words:
  - id: liber
    headword: liber
    pos: adjective
    pronunciation: ˈlibər
    forms:
      feminine: libra
      masculinePlural: libers
      femininePlural: libras
      predicative: libers
      adverb: libramein
    meanings:
      en: [free]
  - id: peda
    headword: peda
    pos: noun
    gender: f
    pronunciation: ˈpedə
    meanings:
      en: [spare time, time]
  - id: hobi
    headword: hobi
    pos: noun
    gender: m
    plural: hobis
    pronunciation: ˈhɔbi
    meanings:
      en: [hobby]
  - id: film
    headword: film
    pos: noun
    gender: m
    plural: films
    pronunciation: film
    meanings:
      en: [film]
  - id: kino
    headword: kino
    pos: noun
    gender: m
    plural: kinos
    pronunciation: ˈkinɔ
    meanings:
      en: [cinema]
  - id: teater
    headword: teater
    pos: noun
    gender: m
    plural: teaters
    pronunciation: təˈatər
    meanings:
      en: [theatre]
  - id: televisiun
    headword: televisiun
    pos: noun
    gender: f
    plural: televisiuns
    pronunciation: tələviˈzjun
    meanings:
      en: [television]
  - id: radio
    headword: radio
    pos: noun
    gender: m
    plural: radios
    pronunciation: ˈradjɔ
    meanings:
      en: [radio]
  - id: roman
    headword: roman
    pos: noun
    gender: m
    plural: romans
    pronunciation: rɔˈman
    meanings:
      en: [novel]
  - id: jass
    headword: jass
    pos: noun
    gender: m
    plural: jass
    pronunciation: jas
    meanings:
      en: [Jass]
  - id: spassegiar
    headword: spassegiar
    pos: verb
    pronunciation: ʃpəsəˈdʑar
    auxiliary: esser
    forms:
      present: [spassegel, spassegias, spassegia, spassegein, spassegeis, spassegian]
      imperfect: [spassegiavel, spassegiavas, spassegiava, spassegiavan, spassegiavas, spassegiavan]
      conditional: [spassegiass, spassegiasses, spassegiass, spassegiassen, spassegiasses, spassegiassen]
      subjunctive: [spassegi, spassegies, spassegi, spassegeien, spassegeies, spassegien]
      participle: [spassegiau, spassegiaus, spassegiada, spassegiai, spassegiadas]
      imperative: [spassegia, spassegei]
      gerund: spassegiond
    meanings:
      en: [to go for a walk]
  - id: fotografar
    headword: fotografar
    pos: verb
    pronunciation: fɔtɔɡrəˈfar
    auxiliary: haver
    forms:
      present: [fotografeschel, fotografeschas, fotografescha, fotografein, fotografeis, fotografeschan]
      imperfect: [fotografavel, fotografavas, fotografava, fotografavan, fotografavas, fotografavan]
      conditional: [fotografass, fotografasses, fotografass, fotografassen, fotografasses, fotografassen]
      subjunctive: [fotografeschi, fotografeschies, fotografeschi, fotografeien, fotografeies, fotografeschien]
      participle: [fotografau, fotografaus, fotografada, fotografai, fotografadas]
      imperative: [fotografescha, fotografei]
      gerund: fotografond
    meanings:
      en: [to photograph]
  - id: rimnar
    headword: rimnar
    pos: verb
    pronunciation: rimˈnar
    auxiliary: haver
    forms:
      present: [rimnel, rimnas, rimna, rimnein, rimneis, rimnan]
      imperfect: [rimnavel, rimnavas, rimnava, rimnavan, rimnavas, rimnavan]
      conditional: [rimnass, rimnasses, rimnass, rimnassen, rimnasses, rimnassen]
      subjunctive: [rimni, rimnies, rimni, rimneien, rimneies, rimnien]
      participle: [rimnau, rimnaus, rimnada, rimnai, rimnadas]
      imperative: [rimna, rimnei]
      gerund: rimnond
    meanings:
      en: [to collect]
  - id: guder
    headword: guder
    pos: verb
    pronunciation: ɡuˈder
    auxiliary: haver
    forms:
      present: [gaudel, gaudas, gauda, gudin, gudis, gaudan]
      imperfect: [gudevel, gudevas, gudeva, gudevan, gudevas, gudevan]
      conditional: [gudess, gudesses, gudess, gudessen, gudesses, gudessen]
      subjunctive: [gaudi, gaudies, gaudi, gudîen, gudîes, gaudien]
      participle: [gudiu, gudius, gudida, gudi, gudidas]
      imperative: [gauda, gudi]
      gerund: gudend
    meanings:
      en: [to enjoy]
  - id: divertiment
    headword: divertiment
    pos: noun
    gender: m
    plural: divertiments
    pronunciation: divərtiˈmɛnt
    meanings:
      en: [entertainment, fun]
  - id: lungurus
    headword: lungurus
    pos: adjective
    pronunciation: luŋɡuˈrus
    forms:
      feminine: lungurusa
      masculinePlural: lungurus
      femininePlural: lungurusas
      predicative: lungurus
    meanings:
      en: [boring]
  - id: emperneivel
    headword: emperneivel
    pos: adjective
    pronunciation: əmpərˈnɛjvəl
    forms:
      feminine: emperneivla
      masculinePlural: emperneivels
      femininePlural: emperneivlas
      predicative: emperneivels
    meanings:
      en: [pleasant, cosy]
  - id: cumpignia
    headword: cumpignia
    pos: noun
    gender: f
    plural: cumpignias
    pronunciation: kumpiˈɲiə
    meanings:
      en: [company]
