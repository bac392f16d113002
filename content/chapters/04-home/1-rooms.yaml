id: rooms
subtitles:
  en: Around the house
words:
  - id: habitaziun
    headword: habitaziun
    pos: noun
    gender: f
    plural: habitaziuns
    pronunciation: həbitəˈtsjun
    meanings:
      en: [flat, apartment]
  - id: habitar
    headword: habitar
    pos: verb
    pronunciation: həbiˈtar
    auxiliary: haver
    forms:
      present: [habiteschel, habiteschas, habitescha, habitein, habiteis, habiteschan]
      imperfect: [habitavel, habitavas, habitava, habitavan, habitavas, habitavan]
      conditional: [habitass, habitasses, habitass, habitassen, habitasses, habitassen]
      subjunctive: [habiteschi, habiteschies, habiteschi, habiteien, habiteies, habiteschien]
      participle: [habitau, habitaus, habitada, habitai, habitadas]
      imperative: [habitescha, habitei]
      gerund: habitond
    meanings:
      en: [to live, to inhabit]
  - id: stiva
    headword: stiva
    pos: noun
    gender: f
    plural: stivas
    pronunciation: ˈʃtivə
    meanings:
      en: [living room]
  - id: cuschina
    headword: cuschina
    pos: noun
    gender: f
    plural: cuschinas
    pronunciation: kuˈʒinə
    meanings:
      en: [kitchen]
  - id: combra
    headword: combra
    pos: noun
    gender: f
    plural: combras
    pronunciation: ˈkɔmbrə
    meanings:
      en: [bedroom, room]
  - id: bogn
    headword: bogn
    pos: noun
    gender: m
    plural: bogns
    pronunciation: bɔɲ
    meanings:
      en: [bathroom, bath]
  - id: tualetta
    headword: tualetta
    pos: noun
    gender: f
    plural: tualettas
    pronunciation: twaˈlɛtə
    meanings:
      en: [toilet]
  - id: tschaler
    headword: tschaler
    pos: noun
    gender: m
    plural: tschalers
    pronunciation: tʃəˈler
    meanings:
      en: [cellar]
  - id: zuler
    headword: zuler
    pos: noun
    gender: m
    plural: zulers
    pronunciation: tsuˈler
    meanings:
      en: [corridor, hall]
  - id: scala
    headword: scala
    pos: noun
    gender: f
    plural: scalas
    pronunciation: ˈʃkalə
    meanings:
      en: [stairs, ladder]
  - id: tetg
    headword: tetg
    pos: noun
    gender: m
    plural: tetgs
    pronunciation: tetɕ
    meanings:
      en: [roof]
  - id: esch
    headword: esch
    pos: noun
    gender: m
    plural: eschs
    pronunciation: eʃ
    meanings:
      en: [door]
  - id: finiastra
    headword: finiastra
    pos: noun
    gender: f
    plural: finiastras
    pronunciation: fiˈnjaʃtrə
    meanings:
      en: [window]
  - id: iert
    headword: iert
    pos: noun
    gender: m
    plural: orts
    pronunciation: iərt
    meanings:
      en: [garden]
  - id: alzada
    headword: alzada
    pos: noun
    gender: f
    plural: alzadas
    pronunciation: əlˈtsadə
    meanings:
      en: [storey, floor]
  - id: si
    headword: si
    pos: adverb
    pronunciation: si
    meanings:
      en: [up]
  - id: giu
    headword: giu
    pos: adverb
    pronunciation: dʑu
    meanings:
      en: [down]
  - id: ora
    headword: ora
    pos: adverb
    pronunciation: ˈɔrə
    meanings:
      en: [out]
