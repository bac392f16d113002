id: wildlife
subtitles:
  en: Wild animals
words:
  - id: animal
    headword: animal
    pos: noun
    gender: m
    plural: animals
    pronunciation: əniˈmal
    meanings:
      en: [animal]
  - id: selvadi
    headword: selvadi
    pos: adjective
    pronunciation: səlˈvadi
    forms:
      feminine: selvadia
      masculinePlural: selvadis
      femininePlural: selvadias
      predicative: selvadis
    meanings:
      en: [wild]
  - id: luf
    headword: luf
    pos: noun
    gender: m
    plural: lufs
    pronunciation: luf
    forms:
      feminine: luffa
      femininePlural: luffas
    meanings:
      en: [wolf]
  - id: uors
    headword: uors
    pos: noun
    gender: m
    plural: uors
    pronunciation: uərs
    meanings:
      en: [bear]
  - id: uolp
    headword: uolp
    pos: noun
    gender: f
    plural: uolps
    pronunciation: uəlp
    meanings:
      en: [fox]
  - id: tschierv
    headword: tschierv
    pos: noun
    gender: m
    plural: tscharvs
    pronunciation: tʃiərf
    meanings:
      en: [red deer, stag]
  - id: cavriel
    headword: cavriel
    pos: noun
    gender: m
    plural: cavreuls
    pronunciation: kəˈvriəl
    meanings:
      en: [roe deer]
  - id: camutsch
    headword: camutsch
    pos: noun
    gender: m
    plural: camutschs
    pronunciation: kəˈmutʃ
    meanings:
      en: [chamois]
  - id: capricorn
    headword: capricorn
    pos: noun
    gender: m
    plural: capricorns
    pronunciation: kəpriˈkɔrn
    meanings:
      en: [ibex]
  - id: muntaniala
    headword: muntaniala
    pos: noun
    gender: f
    plural: muntanialas
    pronunciation: muntəˈnjalə
    meanings:
      en: [marmot]
  - id: lieur
    headword: lieur
    pos: noun
    gender: f
    plural: lieurs
    pronunciation: ljɛwr
    meanings:
      en: [hare]
  - id: tgiern
    headword: tgiern
    pos: noun
    gender: m
    plural: corns
    pronunciation: tɕiərn
    meanings:
      en: [horn]
  - id: catscha
    headword: catscha
    pos: noun
    gender: f
    plural: catschas
    pronunciation: ˈkatʃə
    meanings:
      en: [hunt]
  - id: catschadur
    headword: catschadur
    pos: noun
    gender: m
    plural: catschadurs
    pronunciation: kətʃəˈdur
    forms:
      feminine: catschadura
      femininePlural: catschaduras
    meanings:
      en: [hunter]
  - id: sittar
    headword: sittar
    pos: verb
    pronunciation: siˈtar
    auxiliary: haver
    forms:
      present: [settel, settas, setta, sittein, sitteis, settan]
      imperfect: [sittavel, sittavas, sittava, sittavan, sittavas, sittavan]
      conditional: [sittass, sittasses, sittass, sittassen, sittasses, sittassen]
      subjunctive: [setti, setties, setti, sitteien, sitteies, settien]
      participle: [sittau, sittaus, sittada, sittai, sittadas]
      imperative: [setta, sittei]
      gerund: sittond
    meanings:
      en: [to shoot]
  - id: fugir
    headword: fugir
    pos: verb
    pronunciation: fuˈdʑir
    auxiliary: esser
    forms:
      present: [fuiel, fuis, fui, fugin, fugis, fuin]
      imperfect: [fugevel, fugevas, fugeva, fugevan, fugevas, fugevan]
      conditional: [fugess, fugesses, fugess, fugessen, fugesses, fugessen]
      subjunctive: [null, null, null, fugîen, fugîes, null]
      participle: [fugiu, fugius, fugida, fugi, fugidas]
      imperative: [fui, fugi]
      gerund: fugend
    meanings:
      en: [to flee]
  - id: zuppar
    headword: zuppar
    pos: verb
    pronunciation: tsuˈpar
    auxiliary: haver
    forms:
      present: [zuppel, zuppas, zuppa, zuppein, zuppeis, zuppan]
      imperfect: [zuppavel, zuppavas, zuppava, zuppavan, zuppavas, zuppavan]
      conditional: [zuppass, zuppasses, zuppass, zuppassen, zuppasses, zuppassen]
      subjunctive: [zuppi, zuppies, zuppi, zuppeien, zuppeies, zuppien]
      participle: [zuppau, zuppaus, zuppada, zuppai, zuppadas]
      imperative: [zuppa, zuppei]
      gerund: zuppond
    meanings:
      en: [to hide]
  - id: observar
    headword: observar
    pos: verb
    pronunciation: ɔbsərˈvar
    auxiliary: haver
    forms:
      present: [observel, observas, observa, observein, observeis, observan]
      imperfect: [observavel, observavas, observava, observavan, observavas, observavan]
      conditional: [observass, observasses, observass, observassen, observasses, observassen]
      subjunctive: [observi, observies, observi, observeien, observeies, observien]
      participle: [observau, observaus, observada, observai, observadas]
      imperative: [observa, observei]
      gerund: observond
    meanings:
      en: [to observe]
