id: office
subtitles:
  en: At the office
words:
  - id: biro
    headword: biro
    pos: noun
    gender: m
    plural: biros
    pronunciation: biˈrɔ
    meanings:
      en: [office]
  - id: computer
    headword: computer
    pos: noun
    gender: m
    plural: computers
    pronunciation: kɔmˈpjutər
    meanings:
      en: [computer]
  - id: schef
    headword: schef
    pos: noun
    gender: m
    plural: schefs
    pronunciation: ʃef
    forms:
      feminine: schefa
      femininePlural: schefas
    meanings:
      en: [boss]
  - id: collega
    headword: collega
    pos: noun
    gender: m
    plural: collegas
    pronunciation: kɔˈleɡə
    meanings:
      en: [colleague]
  - id: directur
    headword: directur
    pos: noun
    gender: m
    plural: directurs
    pronunciation: dirəkˈtur
    forms:
      feminine: directura
      femininePlural: directuras
    meanings:
      en: [director]
  - id: sesida
    headword: sesida
    pos: noun
    gender: f
    plural: sesidas
    pronunciation: səˈzidə
    meanings:
      en: [meeting]
  - id: project
    headword: project
    pos: noun
    gender: m
    plural: projects
    pronunciation: prɔˈjekt
    meanings:
      en: [project]
  - id: program
    headword: program
    pos: noun
    gender: m
    plural: programs
    pronunciation: prɔˈɡram
    meanings:
      en: [programme]
  - id: document
    headword: document
    pos: noun
    gender: m
    plural: documents
    pronunciation: dɔkuˈmɛnt
    meanings:
      en: [document]
  - id: rapport
    headword: rapport
    pos: noun
    gender: m
    plural: rapports
    pronunciation: rəˈpɔrt
    meanings:
      en: [report]
  - id: organisar
    headword: organisar
    pos: verb
    pronunciation: ɔrɡəniˈzar
    auxiliary: haver
    forms:
      present: [organiseschel, organiseschas, organisescha, organisein, organiseis, organiseschan]
      imperfect: [organisavel, organisavas, organisava, organisavan, organisavas, organisavan]
      conditional: [organisass, organisasses, organisass, organisassen, organisasses, organisassen]
      subjunctive: [organiseschi, organiseschies, organiseschi, organiseien, organiseies, organiseschien]
      participle: [organisau, organisaus, organisada, organisai, organisadas]
      imperative: [organisescha, organisei]
      gerund: organisond
    meanings:
      en: [to organise]
  - id: planisar
    headword: planisar
    pos: verb
    pronunciation: pləniˈzar
    auxiliary: haver
    forms:
      present: [planiseschel, planiseschas, planisescha, planisein, planiseis, planiseschan]
      imperfect: [planisavel, planisavas, planisava, planisavan, planisavas, planisavan]
      conditional: [planisass, planisasses, planisass, planisassen, planisasses, planisassen]
      subjunctive: [planiseschi, planiseschies, planiseschi, planiseien, planiseies, planiseschien]
      participle: [planisau, planisaus, planisada, planisai, planisadas]
      imperative: [planisescha, planisei]
      gerund: planisond
    meanings:
      en: [to plan]
  - id: funcziunar
    headword: funcziunar
    pos: verb
    pronunciation: funktsjuˈnar
    auxiliary: haver
    forms:
      present: [funcziuneschel, funcziuneschas, funcziunescha, funcziunein, funcziuneis, funcziuneschan]
      imperfect: [funcziunavel, funcziunavas, funcziunava, funcziunavan, funcziunavas, funcziunavan]
      conditional: [funcziunass, funcziunasses, funcziunass, funcziunassen, funcziunasses, funcziunassen]
      subjunctive: [funcziuneschi, funcziuneschies, funcziuneschi, funcziuneien, funcziuneies, funcziuneschien]
      participle: [funcziunau, funcziunaus, funcziunada, funcziunai, funcziunadas]
      imperative: [funcziunescha, funcziunei]
      gerund: funcziunond
    meanings:
      en: [to function, to work]
  - id: sistem
    headword: sistem
    pos: noun
    gender: m
    plural: sistems
    pronunciation: siʃˈtem
    meanings:
      en: [system]
  - id: tecnic
    headword: tecnic
    pos: adjective
    pronunciation: ˈteknik
    forms:
      feminine: tecnica
      masculinePlural: tecnics
      femininePlural: tecnicas
      predicative: tecnics
      adverb: tecnicamein
    meanings:
      en: [technical]
  - id: responsabel
    headword: responsabel
    pos: adjective
    pronunciation: rəʃpɔnˈzabəl
    forms:
      feminine: responsabla
      masculinePlural: responsabels
      femininePlural: responsablas
      predicative: responsabels
    meanings:
      en: [responsible]
  - id: procurar
    headword: procurar
    pos: verb
    pronunciation: prɔkuˈrar
    auxiliary: haver
    forms:
      present: [procurel, procuras, procura, procurein, procureis, procuran]
      imperfect: [procuravel, procuravas, procurava, procuravan, procuravas, procuravan]
      conditional: [procurass, procurasses, procurass, procurassen, procurasses, procurassen]
      subjunctive: [procuri, procuries, procuri, procureien, procureies, procurien]
      participle: [procurau, procuraus, procurada, procurai, procuradas]
      imperative: [procura, procurei]
      gerund: procurond
    meanings:
      en: [to take charge of, to obtain]
  - id: discutar
    headword: discutar
    pos: verb
    pronunciation: diʃkuˈtar
    auxiliary: haver
    forms:
      present: [discuteschel, discuteschas, discutescha, discutein, discuteis, discuteschan]
      imperfect: [discutavel, discutavas, discutava, discutavan, discutavas, discutavan]
      conditional: [discutass, discutasses, discutass, discutassen, discutasses, discutassen]
      subjunctive: [discuteschi, discuteschies, discuteschi, discuteien, discuteies, discuteschien]
      participle: [discutau, discutaus, discutada, discutai, discutadas]
      imperative: [discutescha, discutei]
      gerund: discutond
    meanings:
      en: [to discuss]
