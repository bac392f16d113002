id: weather
subtitles:
  en: The weather
words:
  - id: aura
    headword: aura
    pos: noun
    gender: f
    plural: auras
    pronunciation: ˈawrə
    meanings:
      en: [weather]
  - id: sulegl
    headword: sulegl
    pos: noun
    gender: m
    plural: sulegls
    pronunciation: suˈleʎ
    meanings:
      en: [sun]
  - id: plievgia
    headword: plievgia
    pos: noun
    gender: f
    plural: plievgias
    pronunciation: ˈpliəvdʑə
    meanings:
      en: [rain]
  - id: plover
    headword: plover
    pos: verb
    pronunciation: ˈplɔvər
    auxiliary: haver
    forms:
      present: [null, null, plova, null, null, null]
      imperfect: [null, null, plueva, null, null, null]
      conditional: [null, null, pluess, null, null, null]
      subjunctive: [null, null, plovi, null, null, null]
      participle: [pluiu, null, null, null, null]
      imperative: [null, null]
      gerund: pluend
    meanings:
      en: [to rain]
  - id: nebla
    headword: nebla
    pos: noun
    gender: f
    plural: neblas
    pronunciation: ˈneblə
    meanings:
      en: [cloud]
  - id: tschiel
    headword: tschiel
    pos: noun
    gender: m
    pronunciation: tʃiəl
    meanings:
      en: [sky, heaven]
  - id: vent
    headword: vent
    pos: noun
    gender: m
    plural: vents
    pronunciation: vɛnt
    meanings:
      en: [wind]
  - id: brentina
    headword: brentina
    pos: noun
    gender: f
    plural: brentinas
    pronunciation: brənˈtinə
    meanings:
      en: [fog]
  - id: urezi
    headword: urezi
    pos: noun
    gender: m
    plural: urezis
    pronunciation: uˈretsi
    meanings:
      en: [thunderstorm, storm]
  - id: cametg
    headword: cametg
    pos: noun
    gender: m
    plural: cametgs
    pronunciation: kəˈmetɕ
    meanings:
      en: [lightning]
  - id: tun
    headword: tun
    pos: noun
    gender: m
    plural: tuns
    pronunciation: tun
    meanings:
      en: [thunder, sound]
  - id: prognosa
    headword: prognosa
    pos: noun
    gender: f
    plural: prognosas
    pronunciation: prɔˈɲɔzə
    meanings:
      en: [forecast]
  - id: temperatura
    headword: temperatura
    pos: noun
    gender: f
    plural: temperaturas
    pronunciation: təmpərəˈturə
    meanings:
      en: [temperature]
  - id: grad
    headword: grad
    pos: noun
    gender: m
    plural: grads
    pronunciation: ɡrat
    meanings:
      en: [degree]
  - id: bletsch
    headword: bletsch
    pos: adjective
    pronunciation: bletʃ
    forms:
      feminine: bletscha
      masculinePlural: bletschs
      femininePlural: bletschas
      predicative: bletschs
    meanings:
      en: [wet]
  - id: schetg
    headword: schetg
    pos: adjective
    pronunciation: ʃetɕ
    forms:
      feminine: schetga
      masculinePlural: schetgs
      femininePlural: schetgas
      predicative: schetgs
    meanings:
      en: [dry]
  - id: parisol
    headword: parisol
    pos: noun
    gender: m
    plural: parisols
    pronunciation: pəriˈsɔl
    meanings:
      en: [umbrella]
  - id: tarlischar
    headword: tarlischar
    pos: verb
    pronunciation: tərliˈʒar
    auxiliary: haver
    forms:
      present: [tarlischel, tarlischas, tarlischa, tarlischein, tarlischeis, tarlischan]
      imperfect: [tarlischavel, tarlischavas, tarlischava, tarlischavan, tarlischavas, tarlischavan]
      conditional: [tarlischass, tarlischasses, tarlischass, tarlischassen, tarlischasses, tarlischassen]
      subjunctive: [tarlischi, tarlischies, tarlischi, tarlischeien, tarlischeies, tarlischien]
      participle: [tarlischau, tarlischaus, tarlischada, tarlischai, tarlischadas]
      imperative: [tarlischa, tarlischei]
      gerund: tarlischond
    meanings:
      en: [to shine]
