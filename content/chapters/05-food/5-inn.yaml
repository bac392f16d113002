id: inn
subtitles:
  en: At the inn
words:
  - id: ustria
    headword: ustria
    pos: noun
    gender: f
    plural: ustrias
    pronunciation: uʃˈtriə
    meanings:
      en: [restaurant, inn]
  - id: ustier
    headword: ustier
    pos: noun
    gender: m
    plural: ustiers
    pronunciation: uʃˈtiər
    forms:
      feminine: ustiera
      femininePlural: ustieras
    meanings:
      en: [innkeeper, landlord]
  - id: camerier
    headword: camerier
    pos: noun
    gender: m
    plural: cameriers
    pronunciation: kəməˈriər
    forms:
      feminine: cameriera
      femininePlural: camerieras
    meanings:
      en: [waiter]
  - id: hosp
    headword: hosp
    pos: noun
    gender: m
    plural: hosps
    pronunciation: hɔʃp
    meanings:
      en: [guest]
  - id: carta
    headword: carta
    pos: noun
    gender: f
    plural: cartas
    pronunciation: ˈkartə
    meanings:
      en: [card, menu, map]
  - id: tratga
    headword: tratga
    pos: noun
    gender: f
    plural: tratgas
    pronunciation: ˈtratɕə
    meanings:
      en: [dish, course]
  - id: suppa
    headword: suppa
    pos: noun
    gender: f
    plural: suppas
    pronunciation: ˈzupə
    meanings:
      en: [soup]
  - id: carn
    headword: carn
    pos: noun
    gender: f
    plural: carns
    pronunciation: karn
    meanings:
      en: [meat]
  - id: ligiongia
    headword: ligiongia
    pos: noun
    gender: f
    plural: ligiongias
    pronunciation: liˈdʑɔndʑə
    meanings:
      en: [sausage]
  - id: schambun
    headword: schambun
    pos: noun
    gender: m
    plural: schambuns
    pronunciation: ʒəmˈbun
    meanings:
      en: [ham]
  - id: pesch
    headword: pèsch
    pos: noun
    gender: m
    plural: pèschs
    pronunciation: pɛʃ
    meanings:
      en: [fish]
  - id: dessert
    headword: dessert
    pos: noun
    gender: m
    plural: desserts
    pronunciation: dəˈsɛrt
    meanings:
      en: [dessert]
  - id: vin
    headword: vin
    pos: noun
    gender: m
    plural: vins
    pronunciation: vin
    meanings:
      en: [wine]
  - id: gervosa
    headword: gervosa
    pos: noun
    gender: f
    plural: gervosas
    pronunciation: dʑərˈvɔsə
    meanings:
      en: [beer]
  - id: suc
    headword: suc
    pos: noun
    gender: m
    plural: sucs
    pronunciation: suk
    meanings:
      en: [juice]
  - id: quen
    headword: quen
    pos: noun
    gender: m
    plural: quens
    pronunciation: kwen
    meanings:
      en: [bill]
  - id: empustar
    headword: empustar
    pos: verb
    pronunciation: əmpuʃˈtar
    auxiliary: haver
    forms:
      present: [empusteschel, empusteschas, empustescha, empustein, empusteis, empusteschan]
      imperfect: [empustavel, empustavas, empustava, empustavan, empustavas, empustavan]
      conditional: [empustass, empustasses, empustass, empustassen, empustasses, empustassen]
      subjunctive: [empusteschi, empusteschies, empusteschi, empusteien, empusteies, empusteschien]
      participle: [empustau, empustaus, empustada, empustai, empustadas]
      imperative: [empustescha, empustei]
      gerund: empustond
    meanings:
      en: [to order]
  - id: recumandar
    headword: recumandar
    pos: verb
    pronunciation: rəkumənˈdar
    auxiliary: haver
    forms:
      present: [recamondel, recamondas, recamonda, recumandein, recumandeis, recamondan]
      imperfect: [recumandavel, recumandavas, recumandava, recumandavan, recumandavas, recumandavan]
      conditional: [recumandass, recumandasses, recumandass, recumandassen, recumandasses, recumandassen]
      subjunctive: [recamondi, recamondies, recamondi, recumandeien, recumandeies, recamondien]
      participle: [recumandau, recumandaus, recumandada, recumandai, recumandadas]
      imperative: [recamonda, recumandei]
      gerund: recumandond
    meanings:
      en: [to recommend]
