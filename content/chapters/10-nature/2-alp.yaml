id: alp
subtitles:
  en: Summer on the alp
words:
  - id: alp
    headword: alp
    pos: noun
    gender: f
    plural: alps
    pronunciation: alp
    meanings:
      en: [alp, mountain pasture]
  - id: tegia
    headword: tegia
    pos: noun
    gender: f
    plural: tegias
    pronunciation: ˈtedʑə
    meanings:
      en: [alpine dairy hut, hut]
  - id: acla
    headword: acla
    pos: noun
    gender: f
    plural: aclas
    pronunciation: ˈaklə
    meanings:
      en: [spring pasture]
  - id: pastur
    headword: pastur
    pos: noun
    gender: m
    plural: pasturs
    pronunciation: pəʃˈtur
    forms:
      feminine: pastura
      femininePlural: pasturas
    meanings:
      en: [herdsman, shepherd]
  - id: signun
    headword: signun
    pos: noun
    gender: m
    plural: signuns
    pronunciation: siˈɲun
    forms:
      feminine: signuna
      femininePlural: signunas
    meanings:
      en: [alpine cheesemaker]
  - id: pastira
    headword: pastira
    pos: noun
    gender: f
    plural: pastiras
    pronunciation: pəʃˈtirə
    meanings:
      en: [pasture]
  - id: prau
    headword: prau
    pos: noun
    gender: m
    plural: praus
    pronunciation: praw
    meanings:
      en: [meadow]
  - id: fein
    headword: fein
    pos: noun
    gender: m
    plural: feins
    pronunciation: fɛjn
    meanings:
      en: [hay]
  - id: jarva
    headword: jarva
    pos: noun
    gender: f
    plural: jarvas
    pronunciation: ˈjarvə
    meanings:
      en: [grass, herb]
  - id: clavau
    headword: clavau
    pos: noun
    gender: m
    plural: clavaus
    pronunciation: kləˈvaw
    meanings:
      en: [barn]
  - id: seiv
    headword: seiv
    pos: noun
    gender: f
    plural: seivs
    pronunciation: sɛjf
    meanings:
      en: [fence]
  - id: segar
    headword: segar
    pos: verb
    pronunciation: səˈɡar
    auxiliary: haver
    forms:
      present: [seghel, segas, sega, seghein, segheis, segan]
      imperfect: [segavel, segavas, segava, segavan, segavas, segavan]
      conditional: [segass, segasses, segass, segassen, segasses, segassen]
      subjunctive: [seghi, seghies, seghi, segheien, segheies, seghien]
      participle: [segau, segaus, segada, segai, segadas]
      imperative: [sega, seghei]
      gerund: segond
    meanings:
      en: [to mow]
  - id: pertgirar
    headword: pertgirar
    pos: verb
    pronunciation: pərtɕiˈrar
    auxiliary: haver
    forms:
      present: [pertgirel, pertgiras, pertgira, pertgirein, pertgireis, pertgiran]
      imperfect: [pertgiravel, pertgiravas, pertgirava, pertgiravan, pertgiravas, pertgiravan]
      conditional: [pertgirass, pertgirasses, pertgirass, pertgirassen, pertgirasses, pertgirassen]
      subjunctive: [pertgiri, pertgiries, pertgiri, pertgireien, pertgireies, pertgirien]
      participle: [pertgirau, pertgiraus, pertgirada, pertgirai, pertgiradas]
      imperative: [pertgira, pertgirei]
      gerund: pertgirond
    meanings:
      en: [to look after, to herd]
  - id: cargar
    headword: cargar
    pos: verb
    pronunciation: kərˈɡar
    auxiliary: haver
    forms:
      present: [carghel, cargas, carga, carghein, cargheis, cargan]
      imperfect: [cargavel, cargavas, cargava, cargavan, cargavas, cargavan]
      conditional: [cargass, cargasses, cargass, cargassen, cargasses, cargassen]
      subjunctive: [carghi, carghies, carghi, cargheien, cargheies, carghien]
      participle: [cargau, cargaus, cargada, cargai, cargadas]
      imperative: [carga, carghei]
      gerund: cargond
    meanings:
      en: [to load]
  - id: agricultura
    headword: agricultura
    pos: noun
    gender: f
    pronunciation: əɡrikulˈturə
    meanings:
      en: [farming]
  - id: funs
    headword: funs
    pos: noun
    gender: m
    plural: funs
    pronunciation: funs
    meanings:
      en: [field, land]
  - id: bransina
    headword: bransina
    pos: noun
    gender: f
    plural: bransinas
    pronunciation: brənˈsinə
    meanings:
      en: [cowbell, bell]
  - id: marvegl
    headword: marvegl
    pos: adverb
    pronunciation: mərˈveʎ
    meanings:
      en: [early in the morning]
