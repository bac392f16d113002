id: train
subtitles:
  en: By train
words:
  - id: tren
    headword: tren
    pos: noun
    gender: m
    plural: trens
    pronunciation: tren
    meanings:
      en: [train]
  - id: staziun
    headword: staziun
    pos: noun
    gender: f
    plural: staziuns
    pronunciation: ʃtəˈtsjun
    meanings:
      en: [station]
  - id: viafier
    headword: viafier
    pos: noun
    gender: f
    plural: viasfier
    pronunciation: vjəˈfiər
    meanings:
      en: [railway]
  - id: bigliet
    headword: bigliet
    pos: noun
    gender: m
    plural: bigliets
    pronunciation: biˈʎiət
    meanings:
      en: [ticket]
  - id: urari
    headword: urari
    pos: noun
    gender: m
    plural: uraris
    pronunciation: uˈrari
    meanings:
      en: [timetable]
  - id: retard
    headword: retard
    pos: noun
    gender: m
    plural: retards
    pronunciation: rəˈtart
    meanings:
      en: [delay]
  - id: partenza
    headword: partenza
    pos: noun
    gender: f
    plural: partenzas
    pronunciation: pərˈtɛntsə
    meanings:
      en: [departure]
  - id: binari
    headword: binari
    pos: noun
    gender: m
    plural: binaris
    pronunciation: biˈnari
    meanings:
      en: [track, platform]
  - id: partir
    headword: partir
    pos: verb
    pronunciation: pərˈtir
    auxiliary: esser
    forms:
      present: [partel, partas, parta, partin, partis, partan]
      imperfect: [partevel, partevas, parteva, partevan, partevas, partevan]
      conditional: [partess, partesses, partess, partessen, partesses, partessen]
      subjunctive: [parti, parties, parti, partîen, partîes, partien]
      participle: [partiu, partius, partida, parti, partidas]
      imperative: [parta, parti]
      gerund: partend
    meanings:
      en: [to leave, to depart]
  - id: arrivar
    headword: arrivar
    pos: verb
    pronunciation: əriˈvar
    auxiliary: esser
    forms:
      present: [arrivel, arrivas, arriva, arrivein, arriveis, arrivan]
      imperfect: [arrivavel, arrivavas, arrivava, arrivavan, arrivavas, arrivavan]
      conditional: [arrivass, arrivasses, arrivass, arrivassen, arrivasses, arrivassen]
      subjunctive: [arrivi, arrivies, arrivi, arriveien, arriveies, arrivien]
      participle: [arrivau, arrivaus, arrivada, arrivai, arrivadas]
      imperative: [arriva, arrivei]
      gerund: arrivond
    meanings:
      en: [to arrive]
  - id: viadi
    headword: viadi
    pos: noun
    gender: m
    plural: viadis
    pronunciation: ˈvjadi
    meanings:
      en: [journey, trip]
  - id: viagiar
    headword: viagiar
    pos: verb
    pronunciation: vjəˈdʑar
    auxiliary: esser
    forms:
      present: [viageschel, viageschas, viagescha, viagein, viageis, viageschan]
      imperfect: [viagiavel, viagiavas, viagiava, viagiavan, viagiavas, viagiavan]
      conditional: [viagiass, viagiasses, viagiass, viagiassen, viagiasses, viagiassen]
      subjunctive: [viageschi, viageschies, viageschi, viageien, viageies, viageschien]
      participle: [viagiau, viagiaus, viagiada, viagiai, viagiadas]
      imperative: [viagescha, viagei]
      gerund: viagiond
    meanings:
      en: [to travel]
  - id: classa
    headword: classa
    pos: noun
    gender: f
    plural: classas
    pronunciation: ˈklasə
    meanings:
      en: [class]
  - id: colligiaziun
    headword: colligiaziun
    pos: noun
    gender: f
    plural: colligiaziuns
    pronunciation: kɔlidʑəˈtsjun
    meanings:
      en: [connection]
  - id: direct
    headword: direct
    pos: adjective
    pronunciation: diˈrekt
    forms:
      feminine: directa
      masculinePlural: directs
      femininePlural: directas
      predicative: directs
      adverb: directamein
    meanings:
      en: [direct]
  - id: munchentar
    headword: munchentar
    pos: verb
    pronunciation: muŋkənˈtar
    auxiliary: haver
    forms:
      present: [munchentel, munchentas, munchenta, munchentein, munchenteis, munchentan]
      imperfect: [munchentavel, munchentavas, munchentava, munchentavan, munchentavas, munchentavan]
      conditional: [munchentass, munchentasses, munchentass, munchentassen, munchentasses, munchentassen]
      subjunctive: [munchenti, munchenties, munchenti, munchenteien, munchenteies, munchentien]
      participle: [munchentau, munchentaus, munchentada, munchentai, munchentadas]
      imperative: [munchenta, munchentei]
      gerund: munchentond
    meanings:
      en: [to miss]
  - id: fermada
    headword: fermada
    pos: noun
    gender: f
    plural: fermadas
    pronunciation: fərˈmadə
    meanings:
      en: [stop]
  - id: punctual
    headword: punctual
    pos: adjective
    pronunciation: punkˈtwal
    forms:
      feminine: punctuala
      masculinePlural: punctuals
      femininePlural: punctualas
      predicative: punctuals
    meanings:
      en: [punctual]
