id: business
subtitles:
  en: Running a business
words:
  - id: fatschenta
    headword: fatschenta
    pos: noun
    gender: f
    plural: fatschentas
    pronunciation: fəˈtʃɛntə
    meanings:
      en: [business]
  - id: firma
    headword: firma
    pos: noun
    gender: f
    plural: firmas
    pronunciation: ˈfirmə
    meanings:
      en: [firm, company]
  - id: menaschi
    headword: menaschi
    pos: noun
    gender: m
    plural: menaschis
    pronunciation: məˈnaʒi
    meanings:
      en: [operation, business]
  - id: fabrica
    headword: fabrica
    pos: noun
    gender: f
    plural: fabricas
    pronunciation: ˈfabrikə
    meanings:
      en: [factory]
  - id: economia
    headword: economia
    pos: noun
    gender: f
    pronunciation: əkɔnɔˈmiə
    meanings:
      en: [economy]
  - id: producziun
    headword: producziun
    pos: noun
    gender: f
    plural: producziuns
    pronunciation: prɔdukˈtsjun
    meanings:
      en: [production]
  - id: producir
    headword: producir
    pos: verb
    pronunciation: prɔduˈtsir
    auxiliary: haver
    forms:
      present: [produceschel, produceschas, producescha, producin, producis, produceschan]
      imperfect: [producevel, producevas, produceva, producevan, producevas, producevan]
      conditional: [producess, producesses, producess, producessen, producesses, producessen]
      subjunctive: [produceschi, produceschies, produceschi, producîen, producîes, produceschien]
      participle: [produciu, producius, producida, produci, producidas]
      imperative: [producescha, produci]
      gerund: producend
    meanings:
      en: [to produce]
  - id: finanzial
    headword: finanzial
    pos: adjective
    pronunciation: finənˈtsjal
    forms:
      feminine: finanziala
      masculinePlural: finanzials
      femininePlural: finanzialas
      predicative: finanzials
      adverb: finanzialmein
    meanings:
      en: [financial]
  - id: porscher
    headword: porscher
    pos: verb
    pronunciation: ˈpɔrʒər
    auxiliary: haver
    forms:
      present: [porschel, porschas, porscha, purschin, purschis, porschan]
      imperfect: [purschevel, purschevas, purscheva, purschevan, purschevas, purschevan]
      conditional: [purschess, purschesses, purschess, purschessen, purschesses, purschessen]
      subjunctive: [porschi, porschies, porschi, purschîen, purschîes, porschien]
      participle: [purschiu, purschius, purschida, purschi, purschidas]
      imperative: [porscha, purschi]
      gerund: purschend
    meanings:
      en: [to offer]
  - id: survetsch
    headword: survetsch
    pos: noun
    gender: m
    plural: survetschs
    pronunciation: zurˈvetʃ
    meanings:
      en: [service]
  - id: cuost
    headword: cuost
    pos: noun
    gender: m
    plural: cuosts
    pronunciation: kuəʃt
    meanings:
      en: [cost]
  - id: concurrenza
    headword: concurrenza
    pos: noun
    gender: f
    plural: concurrenzas
    pronunciation: kɔŋkuˈrɛntsə
    meanings:
      en: [competition]
  - id: success
    headword: success
    pos: noun
    gender: m
    plural: success
    pronunciation: suˈktsɛs
    meanings:
      en: [success]
  - id: svilup
    headword: svilup
    pos: noun
    gender: m
    plural: svilups
    pronunciation: ʒviˈlup
    meanings:
      en: [development]
  - id: fundar
    headword: fundar
    pos: verb
    pronunciation: funˈdar
    auxiliary: haver
    forms:
      present: [fundeschel, fundeschas, fundescha, fundein, fundeis, fundeschan]
      imperfect: [fundavel, fundavas, fundava, fundavan, fundavas, fundavan]
      conditional: [fundass, fundasses, fundass, fundassen, fundasses, fundassen]
      subjunctive: [fundeschi, fundeschies, fundeschi, fundeien, fundeies, fundeschien]
      participle: [fundau, fundaus, fundada, fundai, fundadas]
      imperative: [fundescha, fundei]
      gerund: fundond
    meanings:
      en: [to found]
  - id: reclama
    headword: reclama
    pos: noun
    gender: f
    plural: reclamas
    pronunciation: rəˈklamə
    meanings:
      en: [advertising]
  - id: energia
    headword: energia
    pos: noun
    gender: f
    plural: energias
    pronunciation: ənərˈdʑiə
    meanings:
      en: [energy]
  - id: material
    headword: material
    pos: noun
    gender: m
    plural: materials
    pronunciation: mətəˈrjal
    meanings:
      en: [material]
