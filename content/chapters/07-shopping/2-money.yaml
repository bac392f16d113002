id: money
subtitles:
  en: Money
words:
  - id: daners
    headword: daners
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: dəˈnɛrs
    meanings:
      en: [money]
  - id: rap
    headword: rap
    pos: noun
    gender: m
    plural: raps
    pronunciation: rap
    meanings:
      en: [centime]
  - id: prezi
    headword: prezi
    pos: noun
    gender: m
    plural: prezis
    pronunciation: ˈpretsi
    meanings:
      en: [price]
  - id: buorsa
    headword: buorsa
    pos: noun
    gender: f
    plural: buorsas
    pronunciation: ˈbuərsə
    meanings:
      en: [purse, wallet]
  - id: banca
    headword: banca
    pos: noun
    gender: f
    plural: bancas
    pronunciation: ˈbaŋkə
    meanings:
      en: [bank]
  - id: muneida
    headword: muneida
    pos: noun
    gender: f
    plural: muneidas
    pronunciation: muˈnɛjdə
    meanings:
      en: [coin, change]
  - id: spargnar
    headword: spargnar
    pos: verb
    pronunciation: ʃpərˈɲar
    auxiliary: haver
    forms:
      present: [spargnel, spargnas, spargna, spargnein, spargneis, spargnan]
      imperfect: [spargnavel, spargnavas, spargnava, spargnavan, spargnavas, spargnavan]
      conditional: [spargnass, spargnasses, spargnass, spargnassen, spargnasses, spargnassen]
      subjunctive: [spargni, spargnies, spargni, spargneien, spargneies, spargnien]
      participle: [spargnau, spargnaus, spargnada, spargnai, spargnadas]
      imperative: [spargna, spargnei]
      gerund: spargnond
    meanings:
      en: [to save]
  - id: bienmarcau
    headword: bienmarcau
    pos: adjective
    pronunciation: biənmərˈkaw
    meanings:
      en: [cheap]
  - id: custeivel
    headword: custeivel
    pos: adjective
    pronunciation: kuʃˈtɛjvəl
    forms:
      feminine: custeivla
      masculinePlural: custeivels
      femininePlural: custeivlas
      predicative: custeivels
    meanings:
      en: [expensive]
  - id: gratuit
    headword: gratuit
    pos: adjective
    pronunciation: ɡrətuˈit
    forms:
      feminine: gratuita
      masculinePlural: gratuits
      femininePlural: gratuitas
      predicative: gratuits
      adverb: gratuitamein
    meanings:
      en: [free of charge]
  - id: valer
    headword: valer
    pos: verb
    pronunciation: vəˈler
    auxiliary: haver
    forms:
      present: [valel, valas, vala, valein, valeis, valan]
      imperfect: [valevel, valevas, valeva, valevan, valevas, valevan]
      conditional: [valess, valesses, valess, valessen, valesses, valessen]
      subjunctive: [vali, valies, vali, valeien, valeies, valien]
      participle: [valiu, valius, valida, vali, validas]
      imperative: [vala, null]
      gerund: valend
    meanings:
      en: [to be worth, to be valid]
  - id: reh
    headword: reh
    pos: adjective
    pronunciation: reh
    forms:
      feminine: reha
      masculinePlural: rehs
      femininePlural: rehas
      predicative: rehs
      adverb: rehamein
    meanings:
      en: [rich]
  - id: pauper
    headword: pauper
    pos: adjective
    pronunciation: ˈpawpər
    forms:
      feminine: paupra
      masculinePlural: paupers
      femininePlural: paupras
      predicative: paupers
    meanings:
      en: [poor]
  - id: purschida
    headword: purschida
    pos: noun
    gender: f
    plural: purschidas
    pronunciation: purˈʒidə
    meanings:
      en: [offer]
  - id: pertschien
    headword: pertschien
    pos: noun
    gender: m
    plural: pertschiens
    pronunciation: pərˈtʃiən
    meanings:
      en: [per cent]
  - id: mesadad
    headword: mesadad
    pos: noun
    gender: f
    plural: mesadads
    pronunciation: məzəˈdat
    meanings:
      en: [half]
  - id: ton
    headword: ton
    pos: determiner
    pronunciation: tɔn
    forms:
      feminine: tonta
      masculinePlural: tons
      femininePlural: tontas
    meanings:
      en: [so much, so many]
  - id: tonscher
    headword: tonscher
    pos: verb
    pronunciation: ˈtɔnʒər
    auxiliary: haver
    forms:
      present: [tonschel, tonschas, tonscha, tunschein, tunscheis, tonschan]
      imperfect: [tunschevel, tunschevas, tunscheva, tunschevan, tunschevas, tunschevan]
      conditional: [tunschess, tunschesses, tunschess, tunschessen, tunschesses, tunschessen]
      subjunctive: [tonschi, tonschies, tonschi, tunscheien, tunscheies, tonschien]
      participle: [tunschiu, tunschius, tunschida, tunschi, tunschidas]
      imperative: [tonscha, tunschei]
      gerund: tunschend
    meanings:
      en: [to be enough, to pass]
