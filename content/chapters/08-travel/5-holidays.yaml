id: holidays
subtitles:
  en: On holiday
words:
  - id: vacanzas
    headword: vacanzas
    pos: noun
    gender: f
    pluralOnly: true
    pronunciation: vəˈkantsəs
    meanings:
      en: [holidays]
  - id: hotel
    headword: hotel
    pos: noun
    gender: m
    plural: hotels
    pronunciation: hɔˈtel
    meanings:
      en: [hotel]
  - id: valischa
    headword: valischa
    pos: noun
    gender: f
    plural: valischas
    pronunciation: vəˈliʒə
    meanings:
      en: [suitcase]
  - id: bagascha
    headword: bagascha
    pos: noun
    gender: f
    plural: bagaschas
    pronunciation: bəˈɡaʒə
    meanings:
      en: [luggage]
  - id: passaport
    headword: passaport
    pos: noun
    gender: m
    plural: passaports
    pronunciation: pəsəˈpɔrt
    meanings:
      en: [passport]
  - id: cunfin
    headword: cunfin
    pos: noun
    gender: m
    plural: cunfins
    pronunciation: kunˈfin
    meanings:
      en: [border]
  - id: tiara
    headword: tiara
    pos: noun
    gender: f
    plural: tiaras
    pronunciation: ˈtjarə
    meanings:
      en: [country, land, soil]
  - id: mund
    headword: mund
    pos: noun
    gender: m
    plural: munds
    pronunciation: munt
    meanings:
      en: [world]
  - id: mar
    headword: mar
    pos: noun
    gender: f
    plural: mars
    pronunciation: mar
    meanings:
      en: [sea]
  - id: riva
    headword: riva
    pos: noun
    gender: f
    plural: rivas
    pronunciation: ˈrivə
    meanings:
      en: [shore, beach]
  - id: turist
    headword: turist
    pos: noun
    gender: m
    plural: turists
    pronunciation: tuˈriʃt
    forms:
      feminine: turista
      femininePlural: turistas
    meanings:
      en: [tourist]
  - id: turissem
    headword: turissem
    pos: noun
    gender: m
    pronunciation: tuˈrisəm
    meanings:
      en: [tourism]
  - id: jester
    headword: jester
    pos: adjective
    pronunciation: ˈjeʃtər
    forms:
      feminine: jastra
      masculinePlural: jasters
      femininePlural: jastras
      predicative: jasters
    meanings:
      en: [foreign]
  - id: reservar
    headword: reservar
    pos: verb
    pronunciation: rəsərˈvar
    auxiliary: haver
    forms:
      present: [reserveschel, reserveschas, reservescha, reservein, reserveis, reserveschan]
      imperfect: [reservavel, reservavas, reservava, reservavan, reservavas, reservavan]
      conditional: [reservass, reservasses, reservass, reservassen, reservasses, reservassen]
      subjunctive: [reserveschi, reserveschies, reserveschi, reserveien, reserveies, reserveschien]
      participle: [reservau, reservaus, reservada, reservai, reservadas]
      imperative: [reservescha, reservei]
      gerund: reservond
    meanings:
      en: [to reserve, to book]
  - id: passentar
    headword: passentar
    pos: verb
    pronunciation: pəsənˈtar
    auxiliary: haver
    forms:
      present: [passentel, passentas, passenta, passentein, passenteis, passentan]
      imperfect: [passentavel, passentavas, passentava, passentavan, passentavas, passentavan]
      conditional: [passentass, passentasses, passentass, passentassen, passentasses, passentassen]
      subjunctive: [passenti, passenties, passenti, passenteien, passenteies, passentien]
      participle: [passentau, passentaus, passentada, passentai, passentadas]
      imperative: [passenta, passentei]
      gerund: passentond
    meanings:
      en: [to spend]
  - id: informaziun
    headword: informaziun
    pos: noun
    gender: f
    plural: informaziuns
    pronunciation: infɔrməˈtsjun
    meanings:
      en: [information]
  - id: regiun
    headword: regiun
    pos: noun
    gender: f
    plural: regiuns
    pronunciation: rəˈdʑun
    meanings:
      en: [region]
  - id: accumpignar
    headword: accumpignar
    pos: verb
    pronunciation: əkumpiˈɲar
    auxiliary: haver
    forms:
      present: [accumpognel, accumpognas, accumpogna, accumpignein, accumpigneis, accumpognan]
      imperfect: [accumpignavel, accumpignavas, accumpignava, accumpignavan, accumpignavas, accumpignavan]
      conditional: [accumpignass, accumpignasses, accumpignass, accumpignassen, accumpignasses, accumpignassen]
      subjunctive: [accumpogni, accumpognies, accumpogni, accumpigneien, accumpigneies, accumpognien]
      participle: [accumpignau, accumpignaus, accumpignada, accumpignai, accumpignadas]
      imperative: [accumpogna, accumpignei]
      gerund: accumpignond
    meanings:
      en: [to accompany]
