id: feasts
subtitles:
  en: Feasts and customs
words:
  - id: fiasta
    headword: fiasta
    pos: noun
    gender: f
    plural: fiastas
    pronunciation: ˈfjaʃtə
    meanings:
      en: [celebration, party]
  - id: perdanonza
    headword: perdanonza
    pos: noun
    gender: f
    plural: perdanonzas
    pronunciation: pərdəˈnɔntsə
    meanings:
      en: [patron saint's feast]
  - id: processiun
    headword: processiun
    pos: noun
    gender: f
    plural: processiuns
    pronunciation: prɔtsəˈsjun
    meanings:
      en: [procession]
  - id: messa
    headword: messa
    pos: noun
    gender: f
    plural: messas
    pronunciation: ˈmɛsə
    meanings:
      en: [Mass]
  - id: nadal
    headword: Nadal
    pos: noun
    gender: m
    plural: Nadals
    pronunciation: nəˈdal
    meanings:
      en: [Christmas]
  - id: pastgas
    headword: Pastgas
    pos: noun
    gender: f
    plural: Pastgas
    pronunciation: ˈpaʃtɕəs
    meanings:
      en: [Easter]
  - id: tscheiver
    headword: tscheiver
    pos: noun
    gender: m
    plural: tscheivers
    pronunciation: ˈtʃɛjvər
    meanings:
      en: [carnival]
  - id: tradiziun
    headword: tradiziun
    pos: noun
    gender: f
    plural: tradiziuns
    pronunciation: trədiˈtsjun
    meanings:
      en: [tradition]
  - id: usit
    headword: usit
    pos: noun
    gender: m
    plural: usits
    pronunciation: uˈzit
    meanings:
      en: [custom]
  - id: costum
    headword: costum
    pos: noun
    gender: m
    plural: costums
    pronunciation: kɔʃˈtum
    meanings:
      en: [costume]
  - id: bandiera
    headword: bandiera
    pos: noun
    gender: f
    plural: bandieras
    pronunciation: bənˈdiərə
    meanings:
      en: [flag]
  - id: parada
    headword: parada
    pos: noun
    gender: f
    plural: paradas
    pronunciation: pəˈradə
    meanings:
      en: [parade]
  - id: serender
    headword: serender
    pos: verb
    pronunciation: səˈrɛndər
    auxiliary: esser
    forms:
      present: [serendel, serendas, serenda, serendin, serendis, serendan]
      imperfect: [serendevel, serendevas, serendeva, serendevan, serendevas, serendevan]
      conditional: [serendess, serendesses, serendess, serendessen, serendesses, serendessen]
      subjunctive: [serendi, serendies, serendi, serendîen, serendîes, serendien]
      participle: [serendiu, serendius, serendida, serendi, serendidas]
      imperative: [serenda, serendi]
      gerund: serendend
    meanings:
      en: [to make one's way, to go to]
  - id: festivar
    headword: festivar
    pos: verb
    pronunciation: fəʃtiˈvar
    auxiliary: haver
    forms:
      present: [festiveschel, festiveschas, festivescha, festivein, festiveis, festiveschan]
      imperfect: [festivavel, festivavas, festivava, festivavan, festivavas, festivavan]
      conditional: [festivass, festivasses, festivass, festivassen, festivasses, festivassen]
      subjunctive: [festiveschi, festiveschies, festiveschi, festiveien, festiveies, festiveschien]
      participle: [festivau, festivaus, festivada, festivai, festivadas]
      imperative: [festivescha, festivei]
      gerund: festivond
    meanings:
      en: [to celebrate]
  - id: gratular
    headword: gratular
    pos: verb
    pronunciation: ɡrətuˈlar
    auxiliary: haver
    forms:
      present: [gratuleschel, gratuleschas, gratulescha, gratulein, gratuleis, gratuleschan]
      imperfect: [gratulavel, gratulavas, gratulava, gratulavan, gratulavas, gratulavan]
      conditional: [gratulass, gratulasses, gratulass, gratulassen, gratulasses, gratulassen]
      subjunctive: [gratuleschi, gratuleschies, gratuleschi, gratuleien, gratuleies, gratuleschien]
      participle: [gratulau, gratulaus, gratulada, gratulai, gratuladas]
      imperative: [gratulescha, gratulei]
      gerund: gratulond
    meanings:
      en: [to congratulate]
  - id: candeila
    headword: candeila
    pos: noun
    gender: f
    plural: candeilas
    pronunciation: kənˈdɛjlə
    meanings:
      en: [candle]
  - id: sogn
    headword: sogn
    pos: adjective
    pronunciation: sɔɲ
    forms:
      feminine: sontga
      masculinePlural: sogns
      femininePlural: sontgas
      predicative: sogns
    meanings:
      en: [holy, saint]
  - id: benedir
    headword: benedir
    pos: verb
    pronunciation: bənəˈdir
    auxiliary: haver
    forms:
      present: [benedeschel, benedeschas, benedescha, benedin, benedis, benedeschan]
      imperfect: [benedevel, benedevas, benedeva, benedevan, benedevas, benedevan]
      conditional: [benedess, benedesses, benedess, benedessen, benedesses, benedessen]
      subjunctive: [benedeschi, benedeschies, benedeschi, benedîen, benedîes, benedeschien]
      participle: [benediu, benedius, benedida, benedi, benedidas]
      imperative: [benedescha, benedi]
      gerund: benedend
    meanings:
      en: [to bless]
