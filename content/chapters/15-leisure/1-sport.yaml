id: sport
subtitles:
  en: Sport
words:
  - id: sport
    headword: sport
    pos: noun
    gender: m
    plural: sports
    pronunciation: ʃpɔrt
    meanings:
      en: [sport]
  - id: ski
    headword: ski
    pos: noun
    gender: m
    plural: skis
    pronunciation: ʃki
    meanings:
      en: [ski]
  - id: pista
    headword: pista
    pos: noun
    gender: f
    plural: pistas
    pronunciation: ˈpiʃtə
    meanings:
      en: [piste]
  - id: sliusa
    headword: sliusa
    pos: noun
    gender: f
    plural: sliusas
    pronunciation: ˈʒliwzə
    meanings:
      en: [sledge]
  - id: ballapei
    headword: ballapei
    pos: noun
    gender: m
    pronunciation: bələˈpɛj
    meanings:
      en: [football]
  - id: equipa
    headword: equipa
    pos: noun
    gender: f
    plural: equipas
    pronunciation: əˈkwipə
    meanings:
      en: [team]
  - id: giugadur
    headword: giugadur
    pos: noun
    gender: m
    plural: giugadurs
    pronunciation: dʑuɡəˈdur
    forms:
      feminine: giugadura
      femininePlural: giugaduras
    meanings:
      en: [player]
  - id: partida
    headword: partida
    pos: noun
    gender: f
    plural: partidas
    pronunciation: pərˈtidə
    meanings:
      en: [match, party]
  - id: cuorsa
    headword: cuorsa
    pos: noun
    gender: f
    plural: cuorsas
    pronunciation: ˈkuərsə
    meanings:
      en: [race]
  - id: gol
    headword: gol
    pos: noun
    gender: m
    plural: gols
    pronunciation: ɡɔl
    meanings:
      en: [goal]
  - id: trenar
    headword: trenar
    pos: verb
    pronunciation: trəˈnar
    auxiliary: haver
    forms:
      present: [treneschel, treneschas, trenescha, trenein, treneis, treneschan]
      imperfect: [trenavel, trenavas, trenava, trenavan, trenavas, trenavan]
      conditional: [trenass, trenasses, trenass, trenassen, trenasses, trenassen]
      subjunctive: [treneschi, treneschies, treneschi, treneien, treneies, treneschien]
      participle: [trenau, trenaus, trenada, trenai, trenadas]
      imperative: [trenescha, trenei]
      gerund: trenond
    meanings:
      en: [to train]
  - id: trenament
    headword: trenament
    pos: noun
    gender: m
    plural: trenaments
    pronunciation: trənəˈmɛnt
    meanings:
      en: [training]
  - id: senudar
    headword: senudar
    pos: verb
    pronunciation: sənuˈdar
    auxiliary: esser
    forms:
      present: [senodel, senodas, senoda, senudein, senudeis, senodan]
      imperfect: [senudavel, senudavas, senudava, senudavan, senudavas, senudavan]
      conditional: [senudass, senudasses, senudass, senudassen, senudasses, senudassen]
      subjunctive: [senodi, senodies, senodi, senudeien, senudeies, senodien]
      participle: [senudau, senudaus, senudada, senudai, senudadas]
      imperative: [senoda, senudei]
      gerund: senudond
    meanings:
      en: [to swim]
  - id: premi
    headword: premi
    pos: noun
    gender: m
    plural: premis
    pronunciation: ˈpremi
    meanings:
      en: [prize]
  - id: victoria
    headword: victoria
    pos: noun
    gender: f
    plural: victorias
    pronunciation: vikˈtɔrjə
    meanings:
      en: [victory]
  - id: separticipar
    headword: separticipar
    pos: verb
    pronunciation: səpərtitsiˈpar
    auxiliary: esser
    forms:
      present: [separticipeschel, separticipeschas, separticipescha, separticipein, separticipeis, separticipeschan]
      imperfect: [separticipavel, separticipavas, separticipava, separticipavan, separticipavas, separticipavan]
      conditional: [separticipass, separticipasses, separticipass, separticipassen, separticipasses, separticipassen]
      subjunctive: [separticipeschi, separticipeschies, separticipeschi, separticipeien, separticipeies, separticipeschien]
      participle: [separticipau, separticipaus, separticipada, separticipai, separticipadas]
      imperative: [separticipescha, separticipei]
      gerund: separticipond
    meanings:
      en: [to take part]
  - id: final
    headword: final
    pos: noun
    gender: m
    plural: finals
    pronunciation: fiˈnal
    meanings:
      en: [final]
  - id: activ
    headword: activ
    pos: adjective
    pronunciation: əkˈtif
    forms:
      feminine: activa
      masculinePlural: activs
      femininePlural: activas
      predicative: activs
      adverb: activamein
    meanings:
      en: [active]
