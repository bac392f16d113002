id: specialities
subtitles:
  en: Dishes and crafts
words:
  - id: capuns
    headword: capuns
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: kəˈpuns
    meanings:
      en: [capuns, chard rolls]
  - id: maluns
    headword: maluns
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: məˈluns
    meanings:
      en: [maluns, fried potato crumbs]
  - id: bizochels
    headword: bizochels
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: biˈtsɔkəls
    meanings:
      en: [bizochels, small dumplings]
  - id: andutgel
    headword: andutgel
    pos: noun
    gender: m
    plural: andutgels
    pronunciation: ənˈdutɕəl
    meanings:
      en: [dried sausage, sausage]
  - id: pulenta
    headword: pulenta
    pos: noun
    gender: f
    plural: pulentas
    pronunciation: puˈlɛntə
    meanings:
      en: [polenta]
  - id: vinars
    headword: vinars
    pos: noun
    gender: m
    plural: vinars
    pronunciation: viˈnars
    meanings:
      en: [schnapps]
  - id: izun
    headword: izun
    pos: noun
    gender: m
    plural: izuns
    pronunciation: iˈtsun
    meanings:
      en: [bilberry, blueberry]
  - id: spisa
    headword: spisa
    pos: noun
    gender: f
    plural: spisas
    pronunciation: ˈʃpizə
    meanings:
      en: [food]
  - id: specialitad
    headword: specialitad
    pos: noun
    gender: f
    plural: specialitads
    pronunciation: ʃpətsjəliˈtat
    meanings:
      en: [speciality]
  - id: tradiziunal
    headword: tradiziunal
    pos: adjective
    pronunciation: trəditsjuˈnal
    forms:
      feminine: tradiziunala
      masculinePlural: tradiziunals
      femininePlural: tradiziunalas
      predicative: tradiziunals
      adverb: tradiziunalmein
    meanings:
      en: [traditional]
  - id: tipic
    headword: tipic
    pos: adjective
    pronunciation: ˈtipik
    forms:
      feminine: tipica
      masculinePlural: tipics
      femininePlural: tipicas
      predicative: tipics
    meanings:
      en: [typical]
  - id: teisser
    headword: teisser
    pos: verb
    pronunciation: ˈtɛjsər
    auxiliary: haver
    forms:
      present: [teissel, teissas, teissa, tessin, tessis, teissan]
      imperfect: [tessevel, tessevas, tesseva, tessevan, tessevas, tessevan]
      conditional: [tessess, tessesses, tessess, tessessen, tessesses, tessessen]
      subjunctive: [teissi, teissies, teissi, tessîen, tessîes, teissien]
      participle: [tessiu, tessius, tessida, tessi, tessidas]
      imperative: [teissa, tessi]
      gerund: tessend
    meanings:
      en: [to weave]
  - id: filar
    headword: filar
    pos: verb
    pronunciation: fiˈlar
    auxiliary: haver
    forms:
      present: [filel, filas, fila, filein, fileis, filan]
      imperfect: [filavel, filavas, filava, filavan, filavas, filavan]
      conditional: [filass, filasses, filass, filassen, filasses, filassen]
      subjunctive: [fili, filies, fili, fileien, fileies, filien]
      participle: [filau, filaus, filada, filai, filadas]
      imperative: [fila, filei]
      gerund: filond
    meanings:
      en: [to spin]
  - id: scargada
    headword: scargada
    pos: noun
    gender: f
    plural: scargadas
    pronunciation: ʃkərˈɡadə
    meanings:
      en: [cattle descent from the alp]
  - id: cristal
    headword: cristal
    pos: noun
    gender: m
    plural: cristals
    pronunciation: kriʃˈtal
    meanings:
      en: [crystal]
  - id: cascharia
    headword: cascharia
    pos: noun
    gender: f
    plural: cascharias
    pronunciation: kəʒəˈriə
    meanings:
      en: [cheese dairy]
  - id: derivar
    headword: derivar
    pos: verb
    pronunciation: dəriˈvar
    auxiliary: esser
    forms:
      present: [derivel, derivas, deriva, derivein, deriveis, derivan]
      imperfect: [derivavel, derivavas, derivava, derivavan, derivavas, derivavan]
      conditional: [derivass, derivasses, derivass, derivassen, derivasses, derivassen]
      subjunctive: [derivi, derivies, derivi, deriveien, deriveies, derivien]
      participle: [derivau, derivaus, derivada, derivai, derivadas]
      imperative: [deriva, derivei]
      gerund: derivond
    meanings:
      en: [to come from]
  - id: survir
    headword: survir
    pos: verb
    pronunciation: surˈvir
    auxiliary: haver
    forms:
      present: [surveschel, surveschas, survescha, survin, survis, surveschan]
      imperfect: [survevel, survevas, surveva, survevan, survevas, survevan]
      conditional: [survess, survesses, survess, survessen, survesses, survessen]
      subjunctive: [surveschi, surveschies, surveschi, survîen, survîes, surveschien]
      participle: [surviu, survius, survida, survi, survidas]
      imperative: [survescha, survi]
      gerund: survend
    meanings:
      en: [to serve]
