id: fruit
subtitles:
  en: Fruit and vegetables
words:
  - id: fretg
    headword: fretg
    pos: noun
    gender: m
    plural: fretgs
    pronunciation: fretɕ
    meanings:
      en: [fruit]
  - id: meil
    headword: meil
    pos: noun
    gender: m
    plural: meils
    pronunciation: mɛjl
    forms:
      collective: meila
    meanings:
      en: [apple]
  - id: per-pear
    headword: pér
    pos: noun
    gender: m
    plural: pérs
    pronunciation: per
    meanings:
      en: [pear, not until]
  - id: tscherescha
    headword: tscherescha
    pos: noun
    gender: f
    plural: tschereschas
    pronunciation: tʃəˈreʒə
    meanings:
      en: [cherry]
  - id: iua
    headword: iua
    pos: noun
    gender: f
    plural: iuas
    pronunciation: ˈiwə
    meanings:
      en: [grape]
  - id: farbun
    headword: farbun
    pos: noun
    gender: m
    plural: farbuns
    pronunciation: fərˈbun
    meanings:
      en: [strawberry]
  - id: oranscha
    headword: oranscha
    pos: noun
    gender: f
    plural: oranschas
    pronunciation: ɔˈranʒə
    meanings:
      en: [orange]
  - id: citrona
    headword: citrona
    pos: noun
    gender: f
    plural: citronas
    pronunciation: tsiˈtrɔnə
    meanings:
      en: [lemon]
  - id: nusch
    headword: nusch
    pos: noun
    gender: f
    plural: nuschs
    pronunciation: nuʃ
    meanings:
      en: [nut]
  - id: legum
    headword: legum
    pos: noun
    gender: m
    plural: legums
    pronunciation: ləˈɡum
    meanings:
      en: [vegetable]
  - id: truffel
    headword: truffel
    pos: noun
    gender: m
    plural: truffels
    pronunciation: ˈtrufəl
    meanings:
      en: [potato]
  - id: tomata
    headword: tomata
    pos: noun
    gender: f
    plural: tomatas
    pronunciation: tɔˈmatə
    meanings:
      en: [tomato]
  - id: tschaguola
    headword: tschaguola
    pos: noun
    gender: f
    plural: tschaguolas
    pronunciation: tʃəˈɡuələ
    meanings:
      en: [onion]
  - id: salata
    headword: salata
    pos: noun
    gender: f
    plural: salatas
    pronunciation: səˈlatə
    meanings:
      en: [salad, lettuce]
  - id: buliu
    headword: buliu
    pos: noun
    gender: m
    plural: bulius
    pronunciation: buˈliw
    meanings:
      en: [mushroom]
  - id: madir
    headword: madir
    pos: adjective
    pronunciation: məˈdir
    forms:
      feminine: madira
      masculinePlural: madirs
      femininePlural: madiras
      predicative: madirs
    meanings:
      en: [ripe]
  - id: kilo
    headword: kilo
    pos: noun
    gender: m
    plural: kilos
    pronunciation: ˈkilɔ
    meanings:
      en: [kilo]
  - id: preferir
    headword: preferir
    pos: verb
    pronunciation: prəfəˈrir
    auxiliary: haver
    forms:
      present: [prefereschel, prefereschas, preferescha, preferin, preferis, prefereschan]
      imperfect: [preferevel, preferevas, prefereva, preferevan, preferevas, preferevan]
      conditional: [preferess, preferesses, preferess, preferessen, preferesses, preferessen]
      subjunctive: [prefereschi, prefereschies, prefereschi, preferîen, preferîes, prefereschien]
      participle: [preferiu, preferius, preferida, preferi, preferidas]
      imperative: [preferescha, preferi]
      gerund: preferend
    meanings:
      en: [to prefer]
