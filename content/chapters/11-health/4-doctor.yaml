id: doctor
subtitles:
  en: Doctor and pharmacy
words:
  - id: miedi
    headword: miedi
    pos: noun
    gender: m
    plural: miedis
    pronunciation: ˈmiədi
    forms:
      feminine: miedia
      femininePlural: miedias
    meanings:
      en: [doctor]
  - id: dentist
    headword: dentist
    pos: noun
    gender: m
    plural: dentists
    pronunciation: dənˈtiʃt
    forms:
      feminine: dentista
      femininePlural: dentistas
    meanings:
      en: [dentist]
  - id: pazient
    headword: pazient
    pos: noun
    gender: m
    plural: pazients
    pronunciation: pəˈtsiənt
    forms:
      feminine: pazienta
      femininePlural: pazientas
    meanings:
      en: [patient]
  - id: tgirunz
    headword: tgirunz
    pos: noun
    gender: m
    plural: tgirunzs
    pronunciation: tɕiˈrunts
    forms:
      feminine: tgirunza
      femininePlural: tgirunzas
    meanings:
      en: [nurse]
  - id: spital
    headword: spital
    pos: noun
    gender: m
    plural: spitals
    pronunciation: ʃpiˈtal
    meanings:
      en: [hospital]
  - id: apoteca
    headword: apoteca
    pos: noun
    gender: f
    plural: apotecas
    pronunciation: əpɔˈtekə
    meanings:
      en: [pharmacy]
  - id: medischina
    headword: medischina
    pos: noun
    gender: f
    plural: medischinas
    pronunciation: mədiˈʒinə
    meanings:
      en: [medicine]
  - id: medicament
    headword: medicament
    pos: noun
    gender: m
    plural: medicaments
    pronunciation: mədikəˈmɛnt
    meanings:
      en: [medication]
  - id: pratica
    headword: pratica
    pos: noun
    gender: f
    plural: praticas
    pronunciation: ˈpratikə
    meanings:
      en: [surgery, practice]
  - id: termin
    headword: termin
    pos: noun
    gender: m
    plural: termins
    pronunciation: tərˈmin
    meanings:
      en: [appointment]
  - id: tgirar
    headword: tgirar
    pos: verb
    pronunciation: tɕiˈrar
    auxiliary: haver
    forms:
      present: [tgirel, tgiras, tgira, tgirein, tgireis, tgiran]
      imperfect: [tgiravel, tgiravas, tgirava, tgiravan, tgiravas, tgiravan]
      conditional: [tgirass, tgirasses, tgirass, tgirassen, tgirasses, tgirassen]
      subjunctive: [tgiri, tgiries, tgiri, tgireien, tgireies, tgirien]
      participle: [tgirau, tgiraus, tgirada, tgirai, tgiradas]
      imperative: [tgira, tgirei]
      gerund: tgirond
    meanings:
      en: [to care for]
  - id: tgira
    headword: tgira
    pos: noun
    gender: f
    pronunciation: ˈtɕirə
    meanings:
      en: [care]
  - id: medegar
    headword: medegar
    pos: verb
    pronunciation: mədəˈɡar
    auxiliary: haver
    forms:
      present: [medegheschel, medegheschas, medeghescha, medeghein, medegheis, medegheschan]
      imperfect: [medegavel, medegavas, medegava, medegavan, medegavas, medegavan]
      conditional: [medegass, medegasses, medegass, medegassen, medegasses, medegassen]
      subjunctive: [medegheschi, medegheschies, medegheschi, medegheien, medegheies, medegheschien]
      participle: [medegau, medegaus, medegada, medegai, medegadas]
      imperative: [medeghescha, medeghei]
      gerund: medegond
    meanings:
      en: [to heal]
  - id: examinar
    headword: examinar
    pos: verb
    pronunciation: əksəmiˈnar
    auxiliary: haver
    forms:
      present: [examineschel, examineschas, examinescha, examinein, examineis, examineschan]
      imperfect: [examinavel, examinavas, examinava, examinavan, examinavas, examinavan]
      conditional: [examinass, examinasses, examinass, examinassen, examinasses, examinassen]
      subjunctive: [examineschi, examineschies, examineschi, examineien, examineies, examineschien]
      participle: [examinau, examinaus, examinada, examinai, examinadas]
      imperative: [examinescha, examinei]
      gerund: examinond
    meanings:
      en: [to examine]
  - id: cussegliar
    headword: cussegliar
    pos: verb
    pronunciation: kusəˈʎar
    auxiliary: haver
    forms:
      present: [cussegliel, cusseglias, cusseglia, cussegliein, cusseglieis, cusseglian]
      imperfect: [cussegliavel, cussegliavas, cussegliava, cussegliavan, cussegliavas, cussegliavan]
      conditional: [cussegliass, cussegliasses, cussegliass, cussegliassen, cussegliasses, cussegliassen]
      subjunctive: [cussegli, cusseglies, cussegli, cusseglieien, cusseglieies, cusseglien]
      participle: [cussegliau, cussegliaus, cussegliada, cussegliai, cussegliadas]
      imperative: [cusseglia, cussegliei]
      gerund: cussegliond
    meanings:
      en: [to advise]
  - id: controlla
    headword: controlla
    pos: noun
    gender: f
    plural: controllas
    pronunciation: kɔnˈtrɔlə
    meanings:
      en: [check]
  - id: terapia
    headword: terapia
    pos: noun
    gender: f
    plural: terapias
    pronunciation: tərəˈpiə
    meanings:
      en: [therapy]
  - id: daguot
    headword: daguot
    pos: noun
    gender: m
    plural: daguots
    pronunciation: dəˈɡuət
    meanings:
      en: [drop]
