id: arts
subtitles:
  en: A living culture
words:
  - id: cultura
    headword: cultura
    pos: noun
    gender: f
    plural: culturas
    pronunciation: kulˈturə
    meanings:
      en: [culture]
  - id: art
    headword: art
    pos: noun
    gender: m
    plural: arts
    pronunciation: art
    meanings:
      en: [art]
  - id: artist
    headword: artist
    pos: noun
    gender: m
    plural: artists
    pronunciation: ərˈtiʃt
    forms:
      feminine: artista
      femininePlural: artistas
    meanings:
      en: [artist]
  - id: ovra
    headword: ovra
    pos: noun
    gender: f
    plural: ovras
    pronunciation: ˈɔvrə
    meanings:
      en: [work]
  - id: exposiziun
    headword: exposiziun
    pos: noun
    gender: f
    plural: exposiziuns
    pronunciation: əkspɔziˈtsjun
    meanings:
      en: [exhibition]
  - id: litteratura
    headword: litteratura
    pos: noun
    gender: f
    plural: litteraturas
    pronunciation: litərəˈturə
    meanings:
      en: [literature]
  - id: poesia
    headword: poesia
    pos: noun
    gender: f
    plural: poesias
    pronunciation: pɔəˈziə
    meanings:
      en: [poem, poetry]
  - id: poet
    headword: poet
    pos: noun
    gender: m
    plural: poets
    pronunciation: pɔˈɛt
    forms:
      feminine: poeta
      femininePlural: poetas
    meanings:
      en: [poet]
  - id: scribent
    headword: scribent
    pos: noun
    gender: m
    plural: scribents
    pronunciation: ʃkriˈbɛnt
    forms:
      feminine: scribenta
      femininePlural: scribentas
    meanings:
      en: [writer]
  - id: cumponist
    headword: cumponist
    pos: noun
    gender: m
    plural: cumponists
    pronunciation: kumpɔˈniʃt
    forms:
      feminine: cumponista
      femininePlural: cumponistas
    meanings:
      en: [composer]
  - id: enconuschent
    headword: enconuschent
    pos: adjective
    pronunciation: əŋkɔnuˈʃɛnt
    forms:
      feminine: enconuschenta
      masculinePlural: enconuschents
      femininePlural: enconuschentas
      predicative: enconuschents
      adverb: enconuschentamein
    meanings:
      en: [well-known]
  - id: renomau
    headword: renomau
    pos: adjective
    pronunciation: rənɔˈmaw
    forms:
      feminine: renomada
      masculinePlural: renomai
      femininePlural: renomadas
      predicative: renomaus
    meanings:
      en: [famous]
  - id: generaziun
    headword: generaziun
    pos: noun
    gender: f
    plural: generaziuns
    pronunciation: dʑənərəˈtsjun
    meanings:
      en: [generation]
  - id: identitad
    headword: identitad
    pos: noun
    gender: f
    plural: identitads
    pronunciation: idəntiˈtat
    meanings:
      en: [identity]
  - id: viv
    headword: viv
    pos: adjective
    pronunciation: vif
    forms:
      feminine: viva
      masculinePlural: vivs
      femininePlural: vivas
      predicative: vivs
    meanings:
      en: [alive, living]
  - id: cultivar
    headword: cultivar
    pos: verb
    pronunciation: kultiˈvar
    auxiliary: haver
    forms:
      present: [cultiveschel, cultiveschas, cultivescha, cultivein, cultiveis, cultiveschan]
      imperfect: [cultivavel, cultivavas, cultivava, cultivavan, cultivavas, cultivavan]
      conditional: [cultivass, cultivasses, cultivass, cultivassen, cultivasses, cultivassen]
      subjunctive: [cultiveschi, cultiveschies, cultiveschi, cultiveien, cultiveies, cultiveschien]
      participle: [cultivau, cultivaus, cultivada, cultivai, cultivadas]
      imperative: [cultivescha, cultivei]
      gerund: cultivond
    meanings:
      en: [to cultivate]
  - id: formar
    headword: formar
    pos: verb
    pronunciation: fɔrˈmar
    auxiliary: haver
    forms:
      present: [fuormel, fuormas, fuorma, formein, formeis, fuorman]
      imperfect: [formavel, formavas, formava, formavan, formavas, formavan]
      conditional: [formass, formasses, formass, formassen, formasses, formassen]
      subjunctive: [fuormi, fuormies, fuormi, formeien, formeies, fuormien]
      participle: [formau, formaus, formada, formai, formadas]
      imperative: [fuorma, formei]
      gerund: formond
    meanings:
      en: [to form, to shape]
  - id: numnar
    headword: numnar
    pos: verb
    pronunciation: numˈnar
    auxiliary: haver
    forms:
      present: [numnel, numnas, numna, numnein, numneis, numnan]
      imperfect: [numnavel, numnavas, numnava, numnavan, numnavas, numnavan]
      conditional: [numnass, numnasses, numnass, numnassen, numnasses, numnassen]
      subjunctive: [numni, numnies, numni, numneien, numneies, numnien]
      participle: [numnau, numnaus, numnada, numnai, numnadas]
      imperative: [numna, numnei]
      gerund: numnond
    meanings:
      en: [to name, to call]
