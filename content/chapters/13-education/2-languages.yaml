id: languages
subtitles:
  en: Learning languages
words:
  - id: lungatg
    headword: lungatg
    pos: noun
    gender: m
    plural: lungatgs
    pronunciation: luŋˈɡatɕ
    meanings:
      en: [language]
  - id: sursilvan
    headword: sursilvan
    pos: adjective
    pronunciation: sursilˈvan
    forms:
      feminine: sursilvana
      masculinePlural: sursilvans
      femininePlural: sursilvanas
      predicative: sursilvans
    meanings:
      en: [Sursilvan]
  - id: franzos
    headword: franzos
    pos: noun
    gender: m
    plural: franzos
    pronunciation: frənˈtsɔs
    meanings:
      en: [French]
  - id: talian
    headword: talian
    pos: noun
    gender: m
    plural: talians
    pronunciation: təˈljan
    meanings:
      en: [Italian]
  - id: engles
    headword: engles
    pos: noun
    gender: m
    plural: engles
    pronunciation: ənˈʎes
    meanings:
      en: [English]
  - id: idiom
    headword: idiom
    pos: noun
    gender: m
    plural: idioms
    pronunciation: iˈdjɔm
    meanings:
      en: [idiom, regional variety]
  - id: vocabulari
    headword: vocabulari
    pos: noun
    gender: m
    plural: vocabularis
    pronunciation: vɔkəbuˈlari
    meanings:
      en: [dictionary, vocabulary]
  - id: grammatica
    headword: grammatica
    pos: noun
    gender: f
    plural: grammaticas
    pronunciation: ɡrəˈmatikə
    meanings:
      en: [grammar]
  - id: construcziun
    headword: construcziun
    pos: noun
    gender: f
    plural: construcziuns
    pronunciation: kɔnʃtrukˈtsjun
    meanings:
      en: [sentence, construction]
  - id: bustab
    headword: bustab
    pos: noun
    gender: m
    plural: bustabs
    pronunciation: buʃˈtap
    meanings:
      en: [letter]
  - id: text
    headword: text
    pos: noun
    gender: m
    plural: texts
    pronunciation: tekst
    meanings:
      en: [text]
  - id: pagina
    headword: pagina
    pos: noun
    gender: f
    plural: paginas
    pronunciation: ˈpadʑinə
    meanings:
      en: [page]
  - id: lingia
    headword: lingia
    pos: noun
    gender: f
    plural: lingias
    pronunciation: ˈlindʑə
    meanings:
      en: [line]
  - id: translatar
    headword: translatar
    pos: verb
    pronunciation: trənsləˈtar
    auxiliary: haver
    forms:
      present: [translateschel, translateschas, translatescha, translatein, translateis, translateschan]
      imperfect: [translatavel, translatavas, translatava, translatavan, translatavas, translatavan]
      conditional: [translatass, translatasses, translatass, translatassen, translatasses, translatassen]
      subjunctive: [translateschi, translateschies, translateschi, translateien, translateies, translateschien]
      participle: [translatau, translataus, translatada, translatai, translatadas]
      imperative: [translatescha, translatei]
      gerund: translatond
    meanings:
      en: [to translate]
  - id: repeter
    headword: repeter
    pos: verb
    pronunciation: rəˈpetər
    auxiliary: haver
    forms:
      present: [repetel, repetas, repeta, repetin, repetis, repetan]
      imperfect: [repetevel, repetevas, repeteva, repetevan, repetevas, repetevan]
      conditional: [repetess, repetesses, repetess, repetessen, repetesses, repetessen]
      subjunctive: [repeti, repeties, repeti, repetîen, repetîes, repetien]
      participle: [repetiu, repetius, repetida, repeti, repetidas]
      imperative: [repeta, repeti]
      gerund: repetend
    meanings:
      en: [to repeat]
  - id: muntar
    headword: muntar
    pos: verb
    pronunciation: munˈtar
    auxiliary: haver
    forms:
      present: [muntel, muntas, munta, muntein, munteis, muntan]
      imperfect: [muntavel, muntavas, muntava, muntavan, muntavas, muntavan]
      conditional: [muntass, muntasses, muntass, muntassen, muntasses, muntassen]
      subjunctive: [munti, munties, munti, munteien, munteies, muntien]
      participle: [muntau, muntaus, muntada, muntai, muntadas]
      imperative: [munta, muntei]
      gerund: muntond
    meanings:
      en: [to mean, to amount to]
  - id: exempel
    headword: exempel
    pos: noun
    gender: m
    plural: exempels
    pronunciation: əˈksempəl
    meanings:
      en: [example]
  - id: senn
    headword: senn
    pos: noun
    gender: m
    plural: senns
    pronunciation: sɛn
    meanings:
      en: [sense, meaning]
