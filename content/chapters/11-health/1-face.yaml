id: face
subtitles:
  en: The face
words:
  - id: fatscha
    headword: fatscha
    pos: noun
    gender: f
    plural: fatschas
    pronunciation: ˈfatʃə
    meanings:
      en: [face]
  - id: egl
    headword: egl
    pos: noun
    gender: m
    plural: egls
    pronunciation: eʎ
    meanings:
      en: [eye]
  - id: ureglia
    headword: ureglia
    pos: noun
    gender: f
    plural: ureglias
    pronunciation: uˈreʎə
    meanings:
      en: [ear]
  - id: nas
    headword: nas
    pos: noun
    gender: m
    plural: nas
    pronunciation: nas
    meanings:
      en: [nose]
  - id: bucca
    headword: bucca
    pos: noun
    gender: f
    plural: buccas
    pronunciation: ˈbukə
    meanings:
      en: [mouth]
  - id: dent
    headword: dent
    pos: noun
    gender: m
    plural: dents
    pronunciation: dɛnt
    meanings:
      en: [tooth]
  - id: lieunga
    headword: lieunga
    pos: noun
    gender: f
    plural: lieungas
    pronunciation: ˈljɛwŋɡə
    meanings:
      en: [tongue]
  - id: cavegl
    headword: cavegl
    pos: noun
    gender: m
    plural: cavels
    pronunciation: kəˈveʎ
    meanings:
      en: [hair]
  - id: frunt
    headword: frunt
    pos: noun
    gender: m
    plural: frunts
    pronunciation: frunt
    meanings:
      en: [forehead]
  - id: culiez
    headword: culiez
    pos: noun
    gender: m
    plural: culiazs
    pronunciation: kuˈliəts
    meanings:
      en: [neck]
  - id: gula
    headword: gula
    pos: noun
    gender: f
    plural: gulas
    pronunciation: ˈɡulə
    meanings:
      en: [throat]
  - id: barba
    headword: barba
    pos: noun
    gender: f
    plural: barbas
    pronunciation: ˈbarbə
    meanings:
      en: [beard]
  - id: egliada
    headword: egliada
    pos: noun
    gender: f
    plural: egliadas
    pronunciation: əˈʎadə
    meanings:
      en: [look, glance]
  - id: surrir
    headword: surrir
    pos: verb
    pronunciation: suˈrir
    auxiliary: haver
    forms:
      present: [surriel, surris, surri, surriein, surrieis, surrian]
      imperfect: [surrievel, surrievas, surrieva, surrievan, surrievas, surrievan]
      conditional: [surriess, surriesses, surriess, surriessen, surriesses, surriessen]
      subjunctive: [null, null, null, surrieien, surrieies, null]
      participle: [surris, null, null, null, null]
      imperative: [surri, surriei]
      gerund: surriend
    meanings:
      en: [to smile]
  - id: flad
    headword: flad
    pos: noun
    gender: m
    plural: flads
    pronunciation: flat
    meanings:
      en: [breath]
  - id: ferdar
    headword: ferdar
    pos: verb
    pronunciation: fərˈdar
    auxiliary: haver
    forms:
      present: [fredel, fredas, freda, ferdein, ferdeis, fredan]
      imperfect: [ferdavel, ferdavas, ferdava, ferdavan, ferdavas, ferdavan]
      conditional: [ferdass, ferdasses, ferdass, ferdassen, ferdasses, ferdassen]
      subjunctive: [fredi, fredies, fredi, ferdeien, ferdeies, fredien]
      participle: [ferdau, ferdaus, ferdada, ferdai, ferdadas]
      imperative: [freda, ferdei]
      gerund: ferdond
    meanings:
      en: [to smell]
  - id: tschiec
    headword: tschiec
    pos: adjective
    pronunciation: tʃiək
    forms:
      feminine: tschocca
      masculinePlural: tschocs
      femininePlural: tschoccas
      predicative: tschocs
    meanings:
      en: [blind]
  - id: baditschun
    headword: baditschun
    pos: noun
    gender: m
    plural: baditschuns
    pronunciation: bədiˈtʃun
    meanings:
      en: [chin]
