id: directions
subtitles:
  en: Asking the way
words:
  - id: dretg
    headword: dretg
    pos: adjective
    pronunciation: dretɕ
    forms:
      feminine: dretga
      masculinePlural: dretgs
      femininePlural: dretgas
      predicative: dretgs
    meanings:
      en: [right]
  - id: seniester
    headword: seniester
    pos: adjective
    pronunciation: səˈniəʃtər
    forms:
      feminine: seniastra
      masculinePlural: seniasters
      femininePlural: seniastras
      predicative: seniasters
    meanings:
      en: [left]
  - id: agradora
    headword: agradora
    pos: adverb
    pronunciation: əɡrəˈdɔrə
    meanings:
      en: [straight ahead]
  - id: direcziun
    headword: direcziun
    pos: noun
    gender: f
    plural: direcziuns
    pronunciation: dirəkˈtsjun
    meanings:
      en: [direction]
  - id: vart
    headword: vart
    pos: noun
    gender: f
    plural: varts
    pronunciation: vart
    meanings:
      en: [side]
  - id: cruschada
    headword: cruschada
    pos: noun
    gender: f
    plural: cruschadas
    pronunciation: kruˈʒadə
    meanings:
      en: [crossroads]
  - id: datier
    headword: datier
    pos: adverb
    pronunciation: dəˈtiər
    meanings:
      en: [near]
  - id: entuorn
    headword: entuorn
    pos: preposition
    pronunciation: ənˈtuərn
    meanings:
      en: [around]
  - id: encunter
    headword: encunter
    pos: preposition
    pronunciation: əŋˈkuntər
    meanings:
      en: [against, towards]
  - id: viers
    headword: viers
    pos: preposition
    pronunciation: viərs
    meanings:
      en: [towards]
  - id: visavi
    headword: visavi
    pos: preposition
    pronunciation: vizəˈvi
    meanings:
      en: [opposite]
  - id: sesanflar
    headword: sesanflar
    pos: verb
    pronunciation: səsənˈflar
    auxiliary: esser
    forms:
      present: [sesanflel, sesanflas, sesanfla, sesanflein, sesanfleis, sesanflan]
      imperfect: [sesanflavel, sesanflavas, sesanflava, sesanflavan, sesanflavas, sesanflavan]
      conditional: [sesanflass, sesanflasses, sesanflass, sesanflassen, sesanflasses, sesanflassen]
      subjunctive: [sesanfli, sesanflies, sesanfli, sesanfleien, sesanfleies, sesanflien]
      participle: [sesanflau, sesanflaus, sesanflada, sesanflai, sesanfladas]
      imperative: [sesanfla, sesanflei]
      gerund: sesanflond
    meanings:
      en: [to be located]
  - id: traversar
    headword: traversar
    pos: verb
    pronunciation: trəvərˈzar
    auxiliary: haver
    forms:
      present: [traversel, traversas, traversa, traversein, traverseis, traversan]
      imperfect: [traversavel, traversavas, traversava, traversavan, traversavas, traversavan]
      conditional: [traversass, traversasses, traversass, traversassen, traversasses, traversassen]
      subjunctive: [traversi, traversies, traversi, traverseien, traverseies, traversien]
      participle: [traversau, traversaus, traversada, traversai, traversadas]
      imperative: [traversa, traversei]
      gerund: traversond
    meanings:
      en: [to cross]
  - id: nord
    headword: nord
    pos: noun
    gender: m
    pronunciation: nɔrt
    meanings:
      en: [north]
  - id: sid
    headword: sid
    pos: noun
    gender: m
    pronunciation: sit
    meanings:
      en: [south]
  - id: ost
    headword: ost
    pos: noun
    gender: m
    pronunciation: ɔʃt
    meanings:
      en: [east]
  - id: vest
    headword: vest
    pos: noun
    gender: m
    pronunciation: veʃt
    meanings:
      en: [west]
  - id: neu
    headword: neu
    pos: adverb
    pronunciation: nɛw
    meanings:
      en: [over here, hither]
