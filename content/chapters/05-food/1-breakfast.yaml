id: breakfast
subtitles:
  en: Breakfast and the bakery
words:
  - id: paun
    headword: paun
    pos: noun
    gender: m
    plural: pauns
    pronunciation: pawn
    meanings:
      en: [bread]
  - id: pischada
    headword: pischada
    pos: noun
    gender: f
    pronunciation: piˈʒadə
    meanings:
      en: [butter]
  - id: caschiel
    headword: caschiel
    pos: noun
    gender: m
    plural: caschiels
    pronunciation: kəˈʒiəl
    meanings:
      en: [cheese]
  - id: iev
    headword: iev
    pos: noun
    gender: m
    plural: ovs
    pronunciation: iəf
    meanings:
      en: [egg]
  - id: mel
    headword: mèl
    pos: noun
    gender: m
    plural: mèls
    pronunciation: mɛl
    meanings:
      en: [honey, jam]
  - id: frina
    headword: frina
    pos: noun
    gender: f
    plural: frinas
    pronunciation: ˈfrinə
    meanings:
      en: [flour]
  - id: petta
    headword: petta
    pos: noun
    gender: f
    plural: pettas
    pronunciation: ˈpɛtə
    meanings:
      en: [cake]
  - id: tuorta
    headword: tuorta
    pos: noun
    gender: f
    plural: tuortas
    pronunciation: ˈtuərtə
    meanings:
      en: [tart, cake]
  - id: groma
    headword: groma
    pos: noun
    gender: f
    plural: gromas
    pronunciation: ˈɡrɔmə
    meanings:
      en: [cream]
  - id: tschugalata
    headword: tschugalata
    pos: noun
    gender: f
    plural: tschugalatas
    pronunciation: tʃuɡəˈlatə
    meanings:
      en: [chocolate]
  - id: pasternaria
    headword: pasternaria
    pos: noun
    gender: f
    plural: pasternarias
    pronunciation: pəʃtərnəˈriə
    meanings:
      en: [bakery]
  - id: pasterner
    headword: pasterner
    pos: noun
    gender: m
    plural: pasterners
    pronunciation: pəʃtərˈner
    forms:
      feminine: pasternera
      femininePlural: pasterneras
    meanings:
      en: [baker]
  - id: solver
    headword: solver
    pos: noun
    gender: m
    plural: solvers
    pronunciation: ˈsɔlvər
    forms:
      variant: [ensolver]
    meanings:
      en: [breakfast, to have breakfast]
  - id: magliar
    headword: magliar
    pos: verb
    pronunciation: məˈʎar
    auxiliary: haver
    forms:
      present: [magliel, maglias, maglia, magliein, maglieis, maglian]
      imperfect: [magliavel, magliavas, magliava, magliavan, magliavas, magliavan]
      conditional: [magliass, magliasses, magliass, magliassen, magliasses, magliassen]
      subjunctive: [magli, maglies, magli, maglieien, maglieies, maglien]
      participle: [magliau, magliaus, magliada, magliai, magliadas]
      imperative: [maglia, magliei]
      gerund: magliond
    meanings:
      en: [to eat]
  - id: frestg
    headword: frestg
    pos: adjective
    pronunciation: freʃtɕ
    forms:
      feminine: frestga
      masculinePlural: frestgs
      femininePlural: frestgas
      predicative: frestgs
    meanings:
      en: [fresh, cool]
  - id: dultsch
    headword: dultsch
    pos: adjective
    pronunciation: dultʃ
    forms:
      feminine: dultscha
      masculinePlural: dultschs
      femininePlural: dultschas
      predicative: dultschs
    meanings:
      en: [sweet]
  - id: toc
    headword: toc
    pos: noun
    gender: m
    plural: tocs
    pronunciation: tɔk
    meanings:
      en: [piece]
  - id: giavischar
    headword: giavischar
    pos: verb
    pronunciation: dʑəviˈʒar
    auxiliary: haver
    forms:
      present: [giavischel, giavischas, giavischa, giavischein, giavischeis, giavischan]
      imperfect: [giavischavel, giavischavas, giavischava, giavischavan, giavischavas, giavischavan]
      conditional: [giavischass, giavischasses, giavischass, giavischassen, giavischasses, giavischassen]
      subjunctive: [giavischi, giavischies, giavischi, giavischeien, giavischeies, giavischien]
      participle: [giavischau, giavischaus, giavischada, giavischai, giavischadas]
      imperative: [giavischa, giavischei]
      gerund: giavischond
    meanings:
      en: [to wish]
