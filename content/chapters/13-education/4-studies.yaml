id: studies
subtitles:
  en: Studying
words:
  - id: scolaziun
    headword: scolaziun
    pos: noun
    gender: f
    plural: scolaziuns
    pronunciation: ʃkɔləˈtsjun
    meanings:
      en: [schooling, training]
  - id: gimnasi
    headword: gimnasi
    pos: noun
    gender: m
    plural: gimnasis
    pronunciation: dʑimˈnazi
    meanings:
      en: [grammar school]
  - id: universitad
    headword: universitad
    pos: noun
    gender: f
    plural: universitads
    pronunciation: univərziˈtat
    meanings:
      en: [university]
  - id: student
    headword: student
    pos: noun
    gender: m
    plural: students
    pronunciation: ʃtuˈdɛnt
    forms:
      feminine: studenta
      femininePlural: studentas
    meanings:
      en: [student]
  - id: studi
    headword: studi
    pos: noun
    gender: m
    plural: studis
    pronunciation: ˈʃtudi
    meanings:
      en: [studies]
  - id: studegiar
    headword: studegiar
    pos: verb
    pronunciation: ʃtudəˈdʑar
    auxiliary: haver
    forms:
      present: [studegel, studegias, studegia, studegein, studegeis, studegian]
      imperfect: [studegiavel, studegiavas, studegiava, studegiavan, studegiavas, studegiavan]
      conditional: [studegiass, studegiasses, studegiass, studegiassen, studegiasses, studegiassen]
      subjunctive: [studegi, studegies, studegi, studegeien, studegeies, studegien]
      participle: [studegiau, studegiaus, studegiada, studegiai, studegiadas]
      imperative: [studegia, studegei]
      gerund: studegiond
    meanings:
      en: [to study]
  - id: cuors
    headword: cuors
    pos: noun
    gender: m
    plural: cuors
    pronunciation: kuərs
    meanings:
      en: [course]
  - id: diplom
    headword: diplom
    pos: noun
    gender: m
    plural: diploms
    pronunciation: diˈplɔm
    meanings:
      en: [diploma]
  - id: biblioteca
    headword: biblioteca
    pos: noun
    gender: f
    plural: bibliotecas
    pronunciation: bibljɔˈtekə
    meanings:
      en: [library]
  - id: scienzia
    headword: scienzia
    pos: noun
    gender: f
    plural: scienzias
    pronunciation: ˈstsiəntsjə
    meanings:
      en: [science]
  - id: matematica
    headword: matematica
    pos: noun
    gender: f
    plural: matematicas
    pronunciation: mətəˈmatikə
    meanings:
      en: [mathematics]
  - id: historia
    headword: historia
    pos: noun
    gender: f
    plural: historias
    pronunciation: hiʃˈtɔrjə
    meanings:
      en: [history, story]
  - id: interess
    headword: interess
    pos: noun
    gender: m
    plural: interess
    pronunciation: intəˈrɛs
    meanings:
      en: [interest]
  - id: interessant
    headword: interessant
    pos: adjective
    pronunciation: intərəˈsant
    forms:
      feminine: interessanta
      masculinePlural: interessants
      femininePlural: interessantas
      predicative: interessants
    meanings:
      en: [interesting]
  - id: interessar
    headword: interessar
    pos: verb
    pronunciation: intərəˈsar
    auxiliary: haver
    forms:
      present: [interesseschel, interesseschas, interessescha, interessein, interesseis, interesseschan]
      imperfect: [interessavel, interessavas, interessava, interessavan, interessavas, interessavan]
      conditional: [interessass, interessasses, interessass, interessassen, interessasses, interessassen]
      subjunctive: [interesseschi, interesseschies, interesseschi, interesseien, interesseies, interesseschien]
      participle: [interessau, interessaus, interessada, interessai, interessadas]
      imperative: [interessescha, interessei]
      gerund: interessond
    meanings:
      en: [to interest]
  - id: frequentar
    headword: frequentar
    pos: verb
    pronunciation: frəkwənˈtar
    auxiliary: haver
    forms:
      present: [frequentel, frequentas, frequenta, frequentein, frequenteis, frequentan]
      imperfect: [frequentavel, frequentavas, frequentava, frequentavan, frequentavas, frequentavan]
      conditional: [frequentass, frequentasses, frequentass, frequentassen, frequentasses, frequentassen]
      subjunctive: [frequenti, frequenties, frequenti, frequenteien, frequenteies, frequentien]
      participle: [frequentau, frequentaus, frequentada, frequentai, frequentadas]
      imperative: [frequenta, frequentei]
      gerund: frequentond
    meanings:
      en: [to attend]
  - id: presentar
    headword: presentar
    pos: verb
    pronunciation: prəzənˈtar
    auxiliary: haver
    forms:
      present: [presentel, presentas, presenta, presentein, presenteis, presentan]
      imperfect: [presentavel, presentavas, presentava, presentavan, presentavas, presentavan]
      conditional: [presentass, presentasses, presentass, presentassen, presentasses, presentassen]
      subjunctive: [presenti, presenties, presenti, presenteien, presenteies, presentien]
      participle: [presentau, presentaus, presentada, presentai, presentadas]
      imperative: [presenta, presentei]
      gerund: presentond
    meanings:
      en: [to present]
  - id: formaziun
    headword: formaziun
    pos: noun
    gender: f
    plural: formaziuns
    pronunciation: fɔrməˈtsjun
    meanings:
      en: [education, training]
