id: farm
subtitles:
  en: On the farm
words:
  - id: pur
    headword: pur
    pos: noun
    gender: m
    plural: purs
    pronunciation: pur
    forms:
      feminine: pura
      femininePlural: puras
    meanings:
      en: [farmer]
  - id: vacca
    headword: vacca
    pos: noun
    gender: f
    plural: vaccas
    pronunciation: ˈvakə
    meanings:
      en: [cow]
  - id: vadi
    headword: vadi
    pos: noun
    gender: m
    plural: vadials
    pronunciation: vəˈdi
    forms:
      feminine: vadiala
      femininePlural: vadialas
    meanings:
      en: [calf]
  - id: taur
    headword: taur
    pos: noun
    gender: m
    plural: taurs
    pronunciation: tawr
    meanings:
      en: [bull]
  - id: caura
    headword: caura
    pos: noun
    gender: f
    plural: cauras
    pronunciation: ˈkawrə
    meanings:
      en: [goat]
  - id: nuorsa
    headword: nuorsa
    pos: noun
    gender: f
    plural: nuorsas
    pronunciation: ˈnuərsə
    meanings:
      en: [sheep]
  - id: tschut
    headword: tschut
    pos: noun
    gender: m
    plural: tschuts
    pronunciation: tʃut
    forms:
      feminine: tschutta
      femininePlural: tschuttas
    meanings:
      en: [lamb]
  - id: piertg
    headword: piertg
    pos: noun
    gender: m
    plural: pors
    pronunciation: piərtɕ
    meanings:
      en: [pig]
  - id: cavagl
    headword: cavagl
    pos: noun
    gender: m
    plural: cavals
    pronunciation: kəˈvaʎ
    meanings:
      en: [horse]
  - id: asen
    headword: asen
    pos: noun
    gender: m
    plural: asens
    pronunciation: ˈazən
    meanings:
      en: [donkey]
  - id: gaglina
    headword: gaglina
    pos: noun
    gender: f
    plural: gaglinas
    pronunciation: ɡəˈʎinə
    meanings:
      en: [hen]
  - id: tgiet
    headword: tgiet
    pos: noun
    gender: m
    plural: cots
    pronunciation: tɕiət
    meanings:
      en: [cock, rooster]
  - id: tgaun
    headword: tgaun
    pos: noun
    gender: m
    plural: tgauns
    pronunciation: tɕawn
    meanings:
      en: [dog]
  - id: gat
    headword: gat
    pos: noun
    gender: m
    plural: gats
    pronunciation: ɡat
    meanings:
      en: [cat]
  - id: nuegl
    headword: nuegl
    pos: noun
    gender: m
    plural: nuegls
    pronunciation: nwɛʎ
    meanings:
      en: [cowshed, stable]
  - id: biestga
    headword: biestga
    pos: noun
    gender: f
    pronunciation: ˈbiəʃtɕə
    meanings:
      en: [cattle]
  - id: perver
    headword: perver
    pos: verb
    pronunciation: pərˈver
    auxiliary: haver
    forms:
      present: [pervesel, pervesas, pervesa, pervesein, perveseis, pervesan]
      imperfect: [pervesevel, pervesevas, perveseva, pervesevan, pervesevas, pervesevan]
      conditional: [pervesess, pervesesses, pervesess, pervesessen, pervesesses, pervesessen]
      subjunctive: [pervesi, pervesies, pervesi, perveseien, perveseies, pervesien]
      participle: [pervesiu, null, null, null, null]
      imperative: [pervesa, pervesei]
      gerund: pervesend
    meanings:
      en: [to feed]
  - id: mulscher
    headword: mulscher
    pos: verb
    pronunciation: ˈmulʒər
    auxiliary: haver
    forms:
      present: [mulschel, mulschas, mulscha, mulschein, mulscheis, mulschan]
      imperfect: [mulschevel, mulschevas, mulscheva, mulschevan, mulschevas, mulschevan]
      conditional: [mulschess, mulschesses, mulschess, mulschessen, mulschesses, mulschessen]
      subjunctive: [mulschi, mulschies, mulschi, mulscheien, mulscheies, mulschien]
      participle: [mulschiu, mulschius, mulschida, mulschi, mulschidas]
      imperative: [mulscha, mulschei]
      gerund: mulschend
    meanings:
      en: [to milk]
