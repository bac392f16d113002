id: close-family
subtitles:
  en: My family
words:
  - id: famiglia
    headword: famiglia
    pos: noun
    gender: f
    plural: famiglias
    pronunciation: fəˈmiʎə
    meanings:
      en: [family]
  - id: bab
    headword: bab
    pos: noun
    gender: m
    plural: babs
    pronunciation: bap
    meanings:
      en: [father]
  - id: mumma
    headword: mumma
    pos: noun
    gender: f
    plural: mummas
    pronunciation: ˈmumə
    meanings:
      en: [mother]
  - id: geniturs
    headword: geniturs
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: dʑəniˈturs
    meanings:
      en: [parents]
  - id: fegl
    headword: fegl
    pos: noun
    gender: m
    plural: fegls
    pronunciation: feʎ
    meanings:
      en: [son, leaf]
  - id: feglia
    headword: feglia
    pos: noun
    gender: f
    plural: feglias
    pronunciation: ˈfeʎə
    meanings:
      en: [daughter]
  - id: frar
    headword: frar
    pos: noun
    gender: m
    plural: frars
    pronunciation: frar
    meanings:
      en: [brother]
  - id: sora
    headword: sora
    pos: noun
    gender: f
    plural: soras
    pronunciation: ˈsɔrə
    meanings:
      en: [sister]
  - id: fargliuns
    headword: fargliuns
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: fərˈʎuns
    meanings:
      en: [siblings]
  - id: tat
    headword: tat
    pos: noun
    gender: m
    plural: tats
    pronunciation: tat
    meanings:
      en: [grandfather]
  - id: tatta
    headword: tatta
    pos: noun
    gender: f
    plural: tattas
    pronunciation: ˈtatə
    meanings:
      en: [grandmother]
  - id: tiu
    headword: tiu
    pos: determiner
    pronunciation: tiw
    forms:
      feminine: tia
      masculinePlural: tes
      femininePlural: tias
      predicative: tes
    meanings:
      en: [your]
  - id: siu
    headword: siu
    pos: determiner
    pronunciation: siw
    forms:
      feminine: sia
      masculinePlural: ses
      femininePlural: sias
      predicative: ses
      beforeVowel: [si']
    meanings:
      en: [his, her]
  - id: nies
    headword: nies
    pos: determiner
    pronunciation: niəs
    forms:
      feminine: nossa
      masculinePlural: nos
      femininePlural: nossas
      predicative: nos
      beforeVowel: [noss']
    meanings:
      en: [our]
  - id: vies
    headword: vies
    pos: determiner
    pronunciation: viəs
    forms:
      feminine: vossa
      masculinePlural: vos
      femininePlural: vossas
      predicative: vos
    meanings:
      en: [your]
  - id: lur
    headword: lur
    pos: determiner
    pronunciation: lur
    meanings:
      en: [their]
  - id: ensemen
    headword: ensemen
    pos: adverb
    pronunciation: ənˈsemən
    meanings:
      en: [together]
  - id: viver
    headword: viver
    pos: verb
    pronunciation: ˈvivər
    auxiliary: haver
    forms:
      present: [vivel, vivas, viva, vivin, vivis, vivan]
      imperfect: [vivevel, vivevas, viveva, vivevan, vivevas, vivevan]
      conditional: [vivess, vivesses, vivess, vivessen, vivesses, vivessen]
      subjunctive: [vivi, vivies, vivi, vivîen, vivîes, vivien]
      participle: [viviu, vivius, vivida, vivi, vividas]
      imperative: [viva, vivi]
      gerund: vivend
    meanings:
      en: [to live]
