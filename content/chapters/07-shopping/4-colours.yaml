id: colours
subtitles:
  en: Colours and shapes
words:
  - id: colur
    headword: colur
    pos: noun
    gender: f
    plural: colurs
    pronunciation: kɔˈlur
    meanings:
      en: [colour]
  - id: alv
    headword: alv
    pos: adjective
    pronunciation: alf
    forms:
      feminine: alva
      masculinePlural: alvs
      femininePlural: alvas
      predicative: alvs
    meanings:
      en: [white]
  - id: ner
    headword: ner
    pos: adjective
    pronunciation: ner
    forms:
      feminine: nera
      masculinePlural: ners
      femininePlural: neras
      predicative: ners
    meanings:
      en: [black]
  - id: tgietschen
    headword: tgietschen
    pos: adjective
    pronunciation: ˈtɕiətʃən
    forms:
      feminine: cotschna
      masculinePlural: cotschens
      femininePlural: cotschnas
      predicative: cotschens
    meanings:
      en: [red]
  - id: blau
    headword: blau
    pos: adjective
    pronunciation: blaw
    forms:
      feminine: blaua
      masculinePlural: blaus
      femininePlural: blauas
      predicative: blaus
    meanings:
      en: [blue]
  - id: verd
    headword: verd
    pos: adjective
    pronunciation: vɛrt
    forms:
      feminine: verda
      masculinePlural: verds
      femininePlural: verdas
      predicative: verds
    meanings:
      en: [green]
  - id: mellen
    headword: mellen
    pos: adjective
    pronunciation: ˈmɛlən
    forms:
      feminine: melna
      masculinePlural: mellens
      femininePlural: melnas
      predicative: mellens
    meanings:
      en: [yellow]
  - id: brin
    headword: brin
    pos: adjective
    pronunciation: brin
    forms:
      feminine: brina
      masculinePlural: brins
      femininePlural: brinas
      predicative: brins
    meanings:
      en: [brown]
  - id: grisch
    headword: grisch
    pos: adjective
    pronunciation: ɡriʃ
    forms:
      feminine: grischa
      masculinePlural: grischs
      femininePlural: grischas
      predicative: grischs
    meanings:
      en: [grey]
  - id: rosa
    headword: rosa
    pos: noun
    gender: f
    plural: rosas
    pronunciation: ˈrɔzə
    meanings:
      en: [rose, pink]
  - id: violet
    headword: violet
    pos: adjective
    pronunciation: vjɔˈlɛt
    forms:
      feminine: violeta
      masculinePlural: violets
      femininePlural: violetas
      predicative: violets
    meanings:
      en: [purple]
  - id: aur
    headword: aur
    pos: noun
    gender: m
    pronunciation: awr
    meanings:
      en: [gold]
  - id: argien
    headword: argien
    pos: noun
    gender: m
    pronunciation: ərˈdʑiən
    meanings:
      en: [silver]
  - id: teila
    headword: teila
    pos: noun
    gender: f
    plural: teilas
    pronunciation: ˈtɛjlə
    meanings:
      en: [cloth, textile]
  - id: moda
    headword: moda
    pos: noun
    gender: f
    plural: modas
    pronunciation: ˈmɔdə
    meanings:
      en: [fashion, manner]
  - id: fuorma
    headword: fuorma
    pos: noun
    gender: f
    plural: fuormas
    pronunciation: ˈfuərmə
    meanings:
      en: [shape, form]
  - id: rodund
    headword: rodund
    pos: adjective
    pronunciation: rɔˈdunt
    forms:
      feminine: rodunda
      masculinePlural: rodunds
      femininePlural: rodundas
      predicative: rodunds
    meanings:
      en: [round, roughly]
  - id: mitgiert
    headword: mitgiert
    pos: adjective
    pronunciation: miˈtɕiərt
    forms:
      feminine: macorta
      masculinePlural: macorts
      femininePlural: macortas
      predicative: macorts
    meanings:
      en: [ugly]
