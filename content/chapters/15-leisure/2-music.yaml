id: music
subtitles:
  en: Music and singing
words:
  - id: musica
    headword: musica
    pos: noun
    gender: f
    plural: musicas
    pronunciation: ˈmuzikə
    meanings:
      en: [music]
  - id: chor
    headword: chor
    pos: noun
    gender: m
    plural: chors
    pronunciation: kɔr
    meanings:
      en: [choir]
  - id: cantar
    headword: cantar
    pos: verb
    pronunciation: kənˈtar
    auxiliary: haver
    forms:
      present: [contel, contas, conta, cantein, canteis, contan]
      imperfect: [cantavel, cantavas, cantava, cantavan, cantavas, cantavan]
      conditional: [cantass, cantasses, cantass, cantassen, cantasses, cantassen]
      subjunctive: [conti, conties, conti, canteien, canteies, contien]
      participle: [cantau, cantaus, cantada, cantai, cantadas]
      imperative: [conta, cantei]
      gerund: cantond
    meanings:
      en: [to sing]
  - id: canzun
    headword: canzun
    pos: noun
    gender: f
    plural: canzuns
    pronunciation: kənˈtsun
    meanings:
      en: [song]
  - id: cant
    headword: cant
    pos: noun
    gender: m
    plural: cants
    pronunciation: kant
    meanings:
      en: [singing]
  - id: cantadur
    headword: cantadur
    pos: noun
    gender: m
    plural: cantadurs
    pronunciation: kəntəˈdur
    forms:
      feminine: cantadura
      femininePlural: cantaduras
    meanings:
      en: [singer]
  - id: dirigent
    headword: dirigent
    pos: noun
    gender: m
    plural: dirigents
    pronunciation: diriˈdʑɛnt
    forms:
      feminine: dirigenta
      femininePlural: dirigentas
    meanings:
      en: [conductor]
  - id: concert
    headword: concert
    pos: noun
    gender: m
    plural: concerts
    pronunciation: kɔnˈtsɛrt
    meanings:
      en: [concert]
  - id: sunar
    headword: sunar
    pos: verb
    pronunciation: suˈnar
    auxiliary: haver
    forms:
      present: [sunel, sunas, suna, sunein, suneis, sunan]
      imperfect: [sunavel, sunavas, sunava, sunavan, sunavas, sunavan]
      conditional: [sunass, sunasses, sunass, sunassen, sunasses, sunassen]
      subjunctive: [suni, sunies, suni, suneien, suneies, sunien]
      participle: [sunau, sunaus, sunada, sunai, sunadas]
      imperative: [suna, sunei]
      gerund: sunond
    meanings:
      en: [to play]
  - id: instrument
    headword: instrument
    pos: noun
    gender: m
    plural: instruments
    pronunciation: inʃtruˈmɛnt
    meanings:
      en: [instrument]
  - id: clavazin
    headword: clavazin
    pos: noun
    gender: m
    plural: clavazins
    pronunciation: kləvəˈtsin
    meanings:
      en: [piano]
  - id: ghitara
    headword: ghitara
    pos: noun
    gender: f
    plural: ghitaras
    pronunciation: ɡiˈtarə
    meanings:
      en: [guitar]
  - id: gegia
    headword: gegia
    pos: noun
    gender: f
    plural: gegias
    pronunciation: ˈdʑedʑə
    meanings:
      en: [violin]
  - id: melodia
    headword: melodia
    pos: noun
    gender: f
    plural: melodias
    pronunciation: məlɔˈdiə
    meanings:
      en: [tune, melody]
  - id: saltar
    headword: saltar
    pos: verb
    pronunciation: səlˈtar
    auxiliary: haver
    forms:
      present: [saultel, saultas, saulta, saltein, salteis, saultan]
      imperfect: [saltavel, saltavas, saltava, saltavan, saltavas, saltavan]
      conditional: [saltass, saltasses, saltass, saltassen, saltasses, saltassen]
      subjunctive: [saulti, saulties, saulti, salteien, salteies, saultien]
      participle: [saltau, saltaus, saltada, saltai, saltadas]
      imperative: [saulta, saltei]
      gerund: saltond
    meanings:
      en: [to dance]
  - id: uniun
    headword: uniun
    pos: noun
    gender: f
    plural: uniuns
    pronunciation: uˈnjun
    meanings:
      en: [club, association]
  - id: commember
    headword: commember
    pos: noun
    gender: m
    plural: commembers
    pronunciation: kɔˈmembər
    forms:
      feminine: commembra
      femininePlural: commembras
    meanings:
      en: [member]
  - id: sala
    headword: sala
    pos: noun
    gender: f
    plural: salas
    pronunciation: ˈsalə
    meanings:
      en: [hall]
