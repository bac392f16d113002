id: news
subtitles:
  en: In the news
words:
  - id: gasetta
    headword: gasetta
    pos: noun
    gender: f
    plural: gasettas
    pronunciation: ɡəˈzɛtə
    meanings:
      en: [newspaper]
  - id: novitad
    headword: novitad
    pos: noun
    gender: f
    plural: novitads
    pronunciation: nɔviˈtat
    meanings:
      en: [news]
  - id: artechel
    headword: artechel
    pos: noun
    gender: m
    plural: artechels
    pronunciation: ərˈtekəl
    meanings:
      en: [article]
  - id: numerus
    headword: numerus
    pos: adjective
    pronunciation: numəˈrus
    forms:
      feminine: numerusa
      masculinePlural: numerus
      femininePlural: numerusas
      predicative: numerus
    meanings:
      en: [numerous]
  - id: schurnalist
    headword: schurnalist
    pos: noun
    gender: m
    plural: schurnalists
    pronunciation: ʒurnəˈliʃt
    forms:
      feminine: schurnalista
      femininePlural: schurnalistas
    meanings:
      en: [journalist]
  - id: eveniment
    headword: eveniment
    pos: noun
    gender: m
    plural: eveniments
    pronunciation: əvəniˈmɛnt
    meanings:
      en: [event]
  - id: publicar
    headword: publicar
    pos: verb
    pronunciation: publiˈkar
    auxiliary: haver
    forms:
      present: [publicheschel, publicheschas, publichescha, publichein, publicheis, publicheschan]
      imperfect: [publicavel, publicavas, publicava, publicavan, publicavas, publicavan]
      conditional: [publicass, publicasses, publicass, publicassen, publicasses, publicassen]
      subjunctive: [publicheschi, publicheschies, publicheschi, publicheien, publicheies, publicheschien]
      participle: [publicau, publicaus, publicada, publicai, publicadas]
      imperative: [publichescha, publichei]
      gerund: publicond
    meanings:
      en: [to publish]
  - id: communicar
    headword: communicar
    pos: verb
    pronunciation: kɔmuniˈkar
    auxiliary: haver
    forms:
      present: [communicheschel, communicheschas, communichescha, communichein, communicheis, communicheschan]
      imperfect: [communicavel, communicavas, communicava, communicavan, communicavas, communicavan]
      conditional: [communicass, communicasses, communicass, communicassen, communicasses, communicassen]
      subjunctive: [communicheschi, communicheschies, communicheschi, communicheien, communicheies, communicheschien]
      participle: [communicau, communicaus, communicada, communicai, communicadas]
      imperative: [communichescha, communichei]
      gerund: communicond
    meanings:
      en: [to announce, to communicate]
  - id: constatar
    headword: constatar
    pos: verb
    pronunciation: kɔnʃtəˈtar
    auxiliary: haver
    forms:
      present: [constateschel, constateschas, constatescha, constatein, constateis, constateschan]
      imperfect: [constatavel, constatavas, constatava, constatavan, constatavas, constatavan]
      conditional: [constatass, constatasses, constatass, constatassen, constatasses, constatassen]
      subjunctive: [constateschi, constateschies, constateschi, constateien, constateies, constateschien]
      participle: [constatau, constataus, constatada, constatai, constatadas]
      imperative: [constatescha, constatei]
      gerund: constatond
    meanings:
      en: [to note, to establish]
  - id: diember
    headword: diember
    pos: noun
    gender: m
    plural: diembers
    pronunciation: ˈdiəmbər
    meanings:
      en: [number]
  - id: milliun
    headword: milliun
    pos: noun
    gender: m
    plural: milliuns
    pronunciation: miˈljun
    meanings:
      en: [million]
  - id: varga
    headword: varga
    pos: adverb
    pronunciation: ˈvarɡə
    meanings:
      en: [more than]
  - id: local
    headword: local
    pos: adjective
    pronunciation: lɔˈkal
    forms:
      feminine: locala
      masculinePlural: locals
      femininePlural: localas
      predicative: locals
    meanings:
      en: [local]
  - id: regiunal
    headword: regiunal
    pos: adjective
    pronunciation: rədʑuˈnal
    forms:
      feminine: regiunala
      masculinePlural: regiunals
      femininePlural: regiunalas
      predicative: regiunals
    meanings:
      en: [regional]
  - id: naziunal
    headword: naziunal
    pos: adjective
    pronunciation: nətsjuˈnal
    forms:
      feminine: naziunala
      masculinePlural: naziunals
      femininePlural: naziunalas
      predicative: naziunals
    meanings:
      en: [national]
  - id: general
    headword: general
    pos: adjective
    pronunciation: dʑənəˈral
    forms:
      feminine: generala
      masculinePlural: generals
      femininePlural: generalas
      predicative: generals
      adverb: generalmein
    meanings:
      en: [general]
  - id: principal
    headword: principal
    pos: adjective
    pronunciation: printsiˈpal
    forms:
      feminine: principala
      masculinePlural: principals
      femininePlural: principalas
      predicative: principals
      adverb: principalmein
    meanings:
      en: [main]
  - id: perschuader
    headword: perschuader
    pos: verb
    pronunciation: pərˈʃwadər
    auxiliary: haver
    forms:
      present: [perschuadel, perschuadas, perschuada, perschuadein, perschuadeis, perschuadan]
      imperfect: [perschuadevel, perschuadevas, perschuadeva, perschuadevan, perschuadevas, perschuadevan]
      conditional: [perschuadess, perschuadesses, perschuadess, perschuadessen, perschuadesses, perschuadessen]
      subjunctive: [perschuadi, perschuadies, perschuadi, perschuadeien, perschuadeies, perschuadien]
      participle: [perschuadiu, perschuadius, perschuadida, perschuadi, perschuadidas]
      imperative: [perschuada, perschuadei]
      gerund: perschuadend
    meanings:
      en: [to convince]
  - id: exister
    headword: exister
    pos: verb
    pronunciation: əˈksiʃtər
    auxiliary: haver
    forms:
      present: [existel, existas, exista, existin, existis, existan]
      imperfect: [existevel, existevas, existeva, existevan, existevas, existevan]
      conditional: [existess, existesses, existess, existessen, existesses, existessen]
      subjunctive: [existi, existies, existi, existîen, existîes, existien]
      participle: [existiu, existius, existida, existi, existidas]
      imperative: [exista, existi]
      gerund: existend
    meanings:
      en: [to exist]
