id: dates
subtitles:
  en: Months and dates
words:
  - id: meins
    headword: meins
    pos: noun
    gender: m
    plural: meins
    pronunciation: mɛjns
    meanings:
      en: [month, less]
  - id: schaner
    headword: schaner
    pos: noun
    gender: m
    pronunciation: ʒəˈner
    meanings:
      en: [January]
  - id: fevrer
    headword: fevrer
    pos: noun
    gender: m
    pronunciation: fəˈvrer
    meanings:
      en: [February]
  - id: mars
    headword: mars
    pos: noun
    gender: m
    plural: mars
    pronunciation: mars
    meanings:
      en: [March]
  - id: avrel
    headword: avrel
    pos: noun
    gender: m
    pronunciation: əˈvrel
    meanings:
      en: [April]
  - id: matg
    headword: matg
    pos: noun
    gender: m
    plural: matgs
    pronunciation: matɕ
    meanings:
      en: [May]
  - id: zercladur
    headword: zercladur
    pos: noun
    gender: m
    pronunciation: tsərkləˈdur
    meanings:
      en: [June]
  - id: fenadur
    headword: fenadur
    pos: noun
    gender: m
    pronunciation: fənəˈdur
    meanings:
      en: [July]
  - id: uost
    headword: uost
    pos: noun
    gender: m
    pronunciation: uəʃt
    meanings:
      en: [August]
  - id: settember
    headword: settember
    pos: noun
    gender: m
    pronunciation: səˈtembər
    meanings:
      en: [September]
  - id: october
    headword: october
    pos: noun
    gender: m
    pronunciation: ɔkˈtɔbər
    meanings:
      en: [October]
  - id: november
    headword: november
    pos: noun
    gender: m
    pronunciation: nɔˈvembər
    meanings:
      en: [November]
  - id: december
    headword: december
    pos: noun
    gender: m
    pronunciation: dəˈtsembər
    meanings:
      en: [December]
  - id: datum
    headword: datum
    pos: noun
    gender: m
    plural: datums
    pronunciation: ˈdatum
    meanings:
      en: [date]
  - id: emprem
    headword: emprem
    pos: adjective
    pronunciation: əmˈprem
    forms:
      feminine: emprema
      masculinePlural: emprems
      femininePlural: empremas
      predicative: emprems
    meanings:
      en: [first]
  - id: secund
    headword: secund
    pos: adjective
    pronunciation: səˈkunt
    forms:
      feminine: secunda
      masculinePlural: secunds
      femininePlural: secundas
      predicative: secunds
    meanings:
      en: [second]
  - id: tierz
    headword: tierz
    pos: adjective
    pronunciation: tiərts
    forms:
      feminine: tiarza
      masculinePlural: tiarzs
      femininePlural: tiarzas
      predicative: tiarzs
    meanings:
      en: [third]
  - id: uonn
    headword: uonn
    pos: adverb
    pronunciation: wɔn
    meanings:
      en: [this year]
