id: counting
subtitles:
  en: Counting to twelve
words:
  - id: dus
    headword: dus
    pos: numeral
    pronunciation: dus
    forms:
      feminine: duas
    meanings:
      en: [two]
  - id: treis
    headword: treis
    pos: numeral
    pronunciation: trɛjs
    meanings:
      en: [three]
  - id: quater
    headword: quater
    pos: numeral
    pronunciation: ˈkwatər
    meanings:
      en: [four]
  - id: tschun
    headword: tschun
    pos: numeral
    pronunciation: tʃun
    meanings:
      en: [five]
  - id: sis
    headword: sis
    pos: numeral
    pronunciation: sis
    meanings:
      en: [six]
  - id: siat
    headword: siat
    pos: numeral
    pronunciation: sjat
    meanings:
      en: [seven]
  - id: otg
    headword: otg
    pos: numeral
    pronunciation: ɔtɕ
    meanings:
      en: [eight]
  - id: nov
    headword: nov
    pos: numeral
    pronunciation: nɔf
    meanings:
      en: [nine]
  - id: diesch
    headword: diesch
    pos: numeral
    pronunciation: diəʃ
    meanings:
      en: [ten]
  - id: endisch
    headword: endisch
    pos: numeral
    pronunciation: ˈɛndiʃ
    meanings:
      en: [eleven]
  - id: dudisch
    headword: dudisch
    pos: numeral
    pronunciation: ˈdudiʃ
    meanings:
      en: [twelve]
  - id: nul
    headword: nul
    pos: numeral
    pronunciation: nul
    forms:
      variant: [nulla]
    meanings:
      en: [zero]
  - id: numer
    headword: numer
    pos: noun
    gender: m
    plural: numers
    pronunciation: ˈnumər
    meanings:
      en: [number]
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
    meanings:
      en: [to count]
  - id: pli
    headword: pli
    pos: adverb
    pronunciation: pli
    meanings:
      en: [more]
  - id: bia
    headword: bia
    pos: determiner
    pronunciation: bja
    forms:
      feminine: biara
      masculinePlural: biars
      femininePlural: biaras
    meanings:
      en: [much, many]
  - id: pauc
    headword: pauc
    pos: determiner
    pronunciation: pawk
    forms:
      feminine: pauca
      masculinePlural: paucs
      femininePlural: paucas
    meanings:
      en: [little, few]
  - id: tut
    headword: tut
    pos: determiner
    pronunciation: tut
    forms:
      feminine: tutta
      masculinePlural: tuts
      femininePlural: tuttas
    meanings:
      en: [all, everything]
