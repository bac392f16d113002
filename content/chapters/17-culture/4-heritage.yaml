id: heritage
subtitles:
  en: The monastery and the League
words:
  - id: claustra
    headword: claustra
    pos: noun
    gender: f
    plural: claustras
    pronunciation: ˈklawʃtrə
    meanings:
      en: [monastery]
  - id: pader
    headword: pader
    pos: noun
    gender: m
    plural: paders
    pronunciation: ˈpadər
    meanings:
      en: [Father, monk]
  - id: avat
    headword: avat
    pos: noun
    gender: m
    plural: avats
    pronunciation: əˈvat
    meanings:
      en: [abbot]
  - id: uestg
    headword: uestg
    pos: noun
    gender: m
    plural: uestgs
    pronunciation: wɛʃtɕ
    meanings:
      en: [bishop]
  - id: cardientscha
    headword: cardientscha
    pos: noun
    gender: f
    plural: cardientschas
    pronunciation: kərˈdiəntʃə
    meanings:
      en: [belief, faith]
  - id: ligia
    headword: ligia
    pos: noun
    gender: f
    plural: ligias
    pronunciation: ˈlidʑə
    meanings:
      en: [league]
  - id: cumin
    headword: cumin
    pos: noun
    gender: m
    plural: cumins
    pronunciation: kuˈmin
    meanings:
      en: [district assembly, popular assembly]
  - id: mistral
    headword: mistral
    pos: noun
    gender: m
    plural: mistrals
    pronunciation: miʃˈtral
    meanings:
      en: [district president]
  - id: ischi
    headword: ischi
    pos: noun
    gender: m
    plural: ischals
    pronunciation: iˈʒi
    meanings:
      en: [maple]
  - id: pievel
    headword: pievel
    pos: noun
    gender: m
    plural: pievels
    pronunciation: ˈpiəvəl
    meanings:
      en: [people, nation]
  - id: libertad
    headword: libertad
    pos: noun
    gender: f
    plural: libertads
    pronunciation: libərˈtat
    meanings:
      en: [freedom]
  - id: patria
    headword: patria
    pos: noun
    gender: f
    pronunciation: ˈpatrjə
    meanings:
      en: [homeland]
  - id: tschentaner
    headword: tschentaner
    pos: noun
    gender: m
    plural: tschentaners
    pronunciation: tʃəntəˈner
    meanings:
      en: [century]
  - id: svizzer
    headword: svizzer
    pos: adjective
    pronunciation: ˈʒvitsər
    forms:
      feminine: svizra
      masculinePlural: svizzers
      femininePlural: svizras
      predicative: svizzers
    meanings:
      en: [Swiss]
  - id: grischun
    headword: grischun
    pos: adjective
    pronunciation: ˈɡriʒun
    forms:
      feminine: grischuna
      masculinePlural: grischuns
      femininePlural: grischunas
      predicative: grischuns
    meanings:
      en: [of Graubünden]
  - id: confederaziun
    headword: confederaziun
    pos: noun
    gender: f
    pronunciation: kɔnfədərəˈtsjun
    meanings:
      en: [confederation]
  - id: catolic
    headword: catolic
    pos: adjective
    pronunciation: kəˈtɔlik
    forms:
      feminine: catolica
      masculinePlural: catolics
      femininePlural: catolicas
      predicative: catolics
    meanings:
      en: [Catholic]
  - id: reformau
    headword: reformau
    pos: adjective
    pronunciation: rəfɔrˈmaw
    forms:
      feminine: reformada
      masculinePlural: reformai
      femininePlural: reformadas
      predicative: reformaus
    meanings:
      en: [Protestant]
  - id: engirar
    headword: engirar
    pos: verb
    pronunciation: əndʑiˈrar
    auxiliary: haver
    forms:
      present: [engirel, engiras, engira, engirein, engireis, engiran]
      imperfect: [engiravel, engiravas, engirava, engiravan, engiravas, engiravan]
      conditional: [engirass, engirasses, engirass, engirassen, engirasses, engirassen]
      subjunctive: [engiri, engiries, engiri, engireien, engireies, engirien]
      participle: [engirau, engiraus, engirada, engirai, engiradas]
      imperative: [engira, engirei]
      gerund: engirond
    meanings:
      en: [to swear]
