id: town
subtitles:
  en: In town
words:
  - id: marcau
    headword: marcau
    pos: noun
    gender: m
    plural: marcaus
    pronunciation: mərˈkaw
    meanings:
      en: [town, city]
  - id: liug
    headword: liug
    pos: noun
    gender: m
    plural: loghens
    pronunciation: ljuk
    meanings:
      en: [place]
  - id: center
    headword: center
    pos: noun
    gender: m
    plural: centers
    pronunciation: ˈtsɛntər
    meanings:
      en: [centre]
  - id: baselgia
    headword: baselgia
    pos: noun
    gender: f
    plural: baselgias
    pronunciation: bəˈzeldʑə
    meanings:
      en: [church]
  - id: posta
    headword: posta
    pos: noun
    gender: f
    plural: postas
    pronunciation: ˈpɔʃtə
    meanings:
      en: [post office, post]
  - id: museum
    headword: museum
    pos: noun
    gender: m
    plural: museums
    pronunciation: muˈzɛwm
    meanings:
      en: [museum]
  - id: parc
    headword: parc
    pos: noun
    gender: m
    plural: parcs
    pronunciation: park
    meanings:
      en: [park]
  - id: tuor
    headword: tuor
    pos: noun
    gender: f
    plural: tuors
    pronunciation: tuər
    meanings:
      en: [tower]
  - id: baghetg
    headword: baghetg
    pos: noun
    gender: m
    plural: baghetgs
    pronunciation: bəˈɡetɕ
    meanings:
      en: [building]
  - id: entrada
    headword: entrada
    pos: noun
    gender: f
    plural: entradas
    pronunciation: ənˈtradə
    meanings:
      en: [entrance]
  - id: sortida
    headword: sortida
    pos: noun
    gender: f
    plural: sortidas
    pronunciation: sɔrˈtidə
    meanings:
      en: [exit]
  - id: porta
    headword: porta
    pos: noun
    gender: f
    plural: portas
    pronunciation: ˈpɔrtə
    meanings:
      en: [gate, front door]
  - id: cantun
    headword: cantun
    pos: noun
    gender: m
    plural: cantuns
    pronunciation: kənˈtun
    meanings:
      en: [canton, corner]
  - id: amiez
    headword: amiez
    pos: preposition
    pronunciation: əˈmiəts
    meanings:
      en: [in the middle of]
  - id: dapertut
    headword: dapertut
    pos: adverb
    pronunciation: dəpərˈtut
    meanings:
      en: [everywhere]
  - id: negliu
    headword: negliu
    pos: adverb
    pronunciation: nəˈʎu
    meanings:
      en: [nowhere]
  - id: enzanua
    headword: enzanua
    pos: adverb
    pronunciation: əntsəˈnuə
    forms:
      variant: [zanua]
    meanings:
      en: [somewhere]
  - id: ordeifer
    headword: ordeifer
    pos: preposition
    pronunciation: ɔrˈdɛjfər
    meanings:
      en: [outside]
