id: relatives
subtitles:
  en: The photo album
words:
  - id: aug
    headword: aug
    pos: noun
    gender: m
    plural: augs
    pronunciation: awk
    meanings:
      en: [uncle]
  - id: onda
    headword: onda
    pos: noun
    gender: f
    plural: ondas
    pronunciation: ˈɔndə
    meanings:
      en: [aunt]
  - id: cusrin
    headword: cusrin
    pos: noun
    gender: m
    plural: cusrins
    pronunciation: kuʒˈrin
    forms:
      feminine: cusrina
      femininePlural: cusrinas
    meanings:
      en: [cousin]
  - id: biadi
    headword: biadi
    pos: noun
    gender: m
    plural: biadis
    pronunciation: ˈbjadi
    forms:
      feminine: biadia
      femininePlural: biadias
    meanings:
      en: [grandson, grandchild]
  - id: nevs
    headword: nevs
    pos: noun
    gender: m
    plural: nevs
    pronunciation: nefs
    meanings:
      en: [nephew]
  - id: niaza
    headword: niaza
    pos: noun
    gender: f
    plural: niazas
    pronunciation: ˈnjatsə
    meanings:
      en: [niece]
  - id: parent
    headword: parent
    pos: noun
    gender: m
    plural: parents
    pronunciation: pəˈrɛnt
    forms:
      feminine: parenta
      femininePlural: parentas
    meanings:
      en: [relative]
  - id: padrin
    headword: padrin
    pos: noun
    gender: m
    plural: padrins
    pronunciation: pəˈdrin
    meanings:
      en: [godfather]
  - id: madretscha
    headword: madretscha
    pos: noun
    gender: f
    plural: madretschas
    pronunciation: məˈdretʃə
    meanings:
      en: [godmother]
  - id: quinau
    headword: quinau
    pos: noun
    gender: m
    plural: quinai
    pronunciation: kwiˈnaw
    forms:
      feminine: quinada
      femininePlural: quinadas
    meanings:
      en: [brother-in-law]
  - id: foto
    headword: foto
    pos: noun
    gender: f
    plural: fotos
    pronunciation: ˈfɔtɔ
    meanings:
      en: [photo]
  - id: mirar
    headword: mirar
    pos: verb
    pronunciation: miˈrar
    auxiliary: haver
    forms:
      present: [mirel, miras, mira, mirein, mireis, miran]
      imperfect: [miravel, miravas, mirava, miravan, miravas, miravan]
      conditional: [mirass, mirasses, mirass, mirassen, mirasses, mirassen]
      subjunctive: [miri, miries, miri, mireien, mireies, mirien]
      participle: [mirau, miraus, mirada, mirai, miradas]
      imperative: [mira, mirei]
      gerund: mirond
    meanings:
      en: [to look, to watch]
  - id: mussar
    headword: mussar
    pos: verb
    pronunciation: muˈsar
    auxiliary: haver
    forms:
      present: [muossel, muossas, muossa, mussein, musseis, muossan]
      imperfect: [mussavel, mussavas, mussava, mussavan, mussavas, mussavan]
      conditional: [mussass, mussasses, mussass, mussassen, mussasses, mussassen]
      subjunctive: [muossi, muossies, muossi, musseien, musseies, muossien]
      participle: [mussau, mussaus, mussada, mussai, mussadas]
      imperative: [muossa, mussei]
      gerund: mussond
    meanings:
      en: [to show]
  - id: quel
    headword: quel
    pos: pronoun
    pronunciation: kwel
    forms:
      feminine: quella
      masculinePlural: quels
      femininePlural: quellas
    meanings:
      en: [that one]
  - id: leu
    headword: leu
    pos: adverb
    pronunciation: lɛw
    meanings:
      en: [there]
  - id: sper
    headword: sper
    pos: preposition
    pronunciation: ʃper
    forms:
      fused:
        spel: [sper, il]
        spels: [sper, ils]
    meanings:
      en: [next to, near]
  - id: davos
    headword: davos
    pos: preposition
    pronunciation: dəˈvɔs
    forms:
      feminine: davosa
      femininePlural: davosas
    meanings:
      en: [behind, last]
  - id: enconuscher
    headword: enconuscher
    pos: verb
    pronunciation: əŋkɔˈnuʃər
    auxiliary: haver
    forms:
      present: [enconuschel, enconuschas, enconuscha, enconuschein, enconuscheis, enconuschan]
      imperfect: [enconuschevel, enconuschevas, enconuscheva, enconuschevan, enconuschevas, enconuschevan]
      conditional: [enconuschess, enconuschesses, enconuschess, enconuschessen, enconuschesses, enconuschessen]
      subjunctive: [enconuschi, enconuschies, enconuschi, enconuscheien, enconuscheies, enconuschien]
      participle: [enconuschiu, enconuschius, enconuschida, enconuschi, enconuschidas]
      imperative: [enconuscha, enconuschei]
      gerund: enconuschend
    meanings:
      en: [to know, to be acquainted with]
