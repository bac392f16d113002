id: cooking
subtitles:
  en: Cooking
words:
  - id: cuschinar
    headword: cuschinar
    pos: verb
    pronunciation: kuʒiˈnar
    auxiliary: haver
    forms:
      present: [cuschinel, cuschinas, cuschina, cuschinein, cuschineis, cuschinan]
      imperfect: [cuschinavel, cuschinavas, cuschinava, cuschinavan, cuschinavas, cuschinavan]
      conditional: [cuschinass, cuschinasses, cuschinass, cuschinassen, cuschinasses, cuschinassen]
      subjunctive: [cuschini, cuschinies, cuschini, cuschineien, cuschineies, cuschinien]
      participle: [cuschinau, cuschinaus, cuschinada, cuschinai, cuschinadas]
      imperative: [cuschina, cuschinei]
      gerund: cuschinond
    meanings:
      en: [to cook]
  - id: cuer
    headword: cuer
    pos: verb
    pronunciation: kuˈer
    auxiliary: haver
    forms:
      present: [cuel, cuas, cua, cuin, cuis, cuan]
      imperfect: [cuevel, cuevas, cueva, cuevan, cuevas, cuevan]
      conditional: [cuess, cuesses, cuess, cuessen, cuesses, cuessen]
      subjunctive: [cui, cuies, cui, cuîen, cuîes, cuien]
      participle: [cuiu, cuius, cuida, cui, cuidas]
      imperative: [cua, cui]
      gerund: cuend
    meanings:
      en: [to boil, to cook]
  - id: barsar
    headword: barsar
    pos: verb
    pronunciation: bərˈsar
    auxiliary: haver
    forms:
      present: [brassel, brassas, brassa, barsein, barseis, brassan]
      imperfect: [barsavel, barsavas, barsava, barsavan, barsavas, barsavan]
      conditional: [barsass, barsasses, barsass, barsassen, barsasses, barsassen]
      subjunctive: [brassi, brassies, brassi, barseien, barseies, brassien]
      participle: [barsau, barsaus, barsada, barsai, barsadas]
      imperative: [brassa, barsei]
      gerund: barsond
    meanings:
      en: [to roast, to fry]
  - id: tagliar
    headword: tagliar
    pos: verb
    pronunciation: təˈʎar
    auxiliary: haver
    forms:
      present: [tagliel, taglias, taglia, tagliein, taglieis, taglian]
      imperfect: [tagliavel, tagliavas, tagliava, tagliavan, tagliavas, tagliavan]
      conditional: [tagliass, tagliasses, tagliass, tagliassen, tagliasses, tagliassen]
      subjunctive: [tagli, taglies, tagli, taglieien, taglieies, taglien]
      participle: [tagliau, tagliaus, tagliada, tagliai, tagliadas]
      imperative: [taglia, tagliei]
      gerund: tagliond
    meanings:
      en: [to cut]
  - id: mischedar
    headword: mischedar
    pos: verb
    pronunciation: miʃəˈdar
    auxiliary: haver
    forms:
      present: [mischeidel, mischeidas, mischeida, mischedein, mischedeis, mischeidan]
      imperfect: [mischedavel, mischedavas, mischedava, mischedavan, mischedavas, mischedavan]
      conditional: [mischedass, mischedasses, mischedass, mischedassen, mischedasses, mischedassen]
      subjunctive: [mischeidi, mischeidies, mischeidi, mischedeien, mischedeies, mischeidien]
      participle: [mischedau, mischedaus, mischedada, mischedai, mischedadas]
      imperative: [mischeida, mischedei]
      gerund: mischedond
    meanings:
      en: [to mix]
  - id: recept
    headword: recept
    pos: noun
    gender: m
    plural: recepts
    pronunciation: rəˈtsept
    meanings:
      en: [recipe, prescription]
  - id: cazzetta
    headword: cazzetta
    pos: noun
    gender: f
    plural: cazzettas
    pronunciation: kəˈtsɛtə
    meanings:
      en: [pan]
  - id: frestgera
    headword: frestgera
    pos: noun
    gender: f
    plural: frestgeras
    pronunciation: frəʃˈtɕerə
    meanings:
      en: [fridge]
  - id: sal
    headword: sal
    pos: noun
    gender: m
    plural: sals
    pronunciation: sal
    meanings:
      en: [salt]
  - id: peiver
    headword: peiver
    pos: noun
    gender: m
    plural: peivers
    pronunciation: ˈpɛjvər
    meanings:
      en: [pepper]
  - id: ieli
    headword: ieli
    pos: noun
    gender: m
    plural: ielis
    pronunciation: ˈiəli
    meanings:
      en: [oil]
  - id: ischiu
    headword: ischiu
    pos: noun
    gender: m
    plural: ischius
    pronunciation: iˈʒiw
    meanings:
      en: [vinegar]
  - id: ris
    headword: ris
    pos: noun
    gender: m
    plural: ris
    pronunciation: ris
    meanings:
      en: [rice]
  - id: pasta
    headword: pasta
    pos: noun
    gender: f
    plural: pastas
    pronunciation: ˈpaʃtə
    meanings:
      en: [dough, pasta]
  - id: gram
    headword: gram
    pos: noun
    gender: m
    plural: grams
    pronunciation: ɡram
    meanings:
      en: [gram]
  - id: liter
    headword: liter
    pos: noun
    gender: m
    plural: liters
    pronunciation: ˈlitər
    meanings:
      en: [litre]
  - id: avunda
    headword: avunda
    pos: adverb
    pronunciation: əˈvundə
    meanings:
      en: [enough]
  - id: tec
    headword: tec
    pos: noun
    gender: m
    pronunciation: tek
    meanings:
      en: [bit]
