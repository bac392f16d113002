id: seasons
subtitles:
  en: The seasons
words:
  - id: primavera
    headword: primavera
    pos: noun
    gender: f
    plural: primaveras
    pronunciation: priməˈverə
    meanings:
      en: [spring]
  - id: stad
    headword: stad
    pos: noun
    gender: f
    plural: stads
    pronunciation: ʃtat
    meanings:
      en: [summer]
  - id: atun
    headword: atun
    pos: noun
    gender: m
    pronunciation: əˈtun
    meanings:
      en: [autumn]
  - id: unviern
    headword: unviern
    pos: noun
    gender: m
    plural: unviarns
    pronunciation: unˈviərn
    meanings:
      en: [winter]
  - id: stagiun
    headword: stagiun
    pos: noun
    gender: f
    plural: stagiuns
    pronunciation: ʃtəˈdʑun
    meanings:
      en: [season]
  - id: neiv
    headword: neiv
    pos: noun
    gender: f
    pronunciation: nɛjf
    meanings:
      en: [snow]
  - id: neiver
    headword: neiver
    pos: verb
    pronunciation: ˈnɛjvər
    auxiliary: haver
    forms:
      present: [null, null, neiva, null, null, null]
      imperfect: [null, null, neveva, null, null, null]
      conditional: [null, null, nevess, null, null, null]
      subjunctive: [null, null, neivi, null, null, null]
      participle: [neviu, null, null, null, null]
      imperative: [null, null]
      gerund: nevend
    meanings:
      en: [to snow]
  - id: glatsch
    headword: glatsch
    pos: noun
    gender: m
    plural: glatschs
    pronunciation: ɡlatʃ
    meanings:
      en: [ice, ice cream]
  - id: schelar
    headword: schelar
    pos: verb
    pronunciation: ʒəˈlar
    auxiliary: haver
    forms:
      present: [schelel, schelas, schela, schelein, scheleis, schelan]
      imperfect: [schelavel, schelavas, schelava, schelavan, schelavas, schelavan]
      conditional: [schelass, schelasses, schelass, schelassen, schelasses, schelassen]
      subjunctive: [scheli, schelies, scheli, scheleien, scheleies, schelien]
      participle: [schelau, schelaus, schelada, schelai, scheladas]
      imperative: [schela, schelei]
      gerund: schelond
    meanings:
      en: [to freeze]
  - id: luar
    headword: luar
    pos: verb
    pronunciation: lwar
    auxiliary: haver
    forms:
      present: [liuel, liuas, liua, luein, lueis, liuan]
      imperfect: [luavel, luavas, luava, luavan, luavas, luavan]
      conditional: [luass, luasses, luass, luassen, luasses, luassen]
      subjunctive: [liui, liuies, liui, lueien, lueies, liuien]
      participle: [luau, luaus, luada, luai, luadas]
      imperative: [liua, luei]
      gerund: luond
    meanings:
      en: [to melt]
  - id: calira
    headword: calira
    pos: noun
    gender: f
    plural: caliras
    pronunciation: kəˈlirə
    meanings:
      en: [heat]
  - id: ferdaglia
    headword: ferdaglia
    pos: noun
    gender: f
    plural: ferdaglias
    pronunciation: fərˈdaʎə
    meanings:
      en: [freezing cold]
  - id: aria
    headword: aria
    pos: noun
    gender: f
    plural: arias
    pronunciation: ˈarjə
    meanings:
      en: [air]
  - id: umbriva
    headword: umbriva
    pos: noun
    gender: f
    plural: umbrivas
    pronunciation: umˈbrivə
    meanings:
      en: [shade, shadow]
  - id: glina
    headword: glina
    pos: noun
    gender: f
    plural: glinas
    pronunciation: ˈʎinə
    meanings:
      en: [moon]
  - id: steila
    headword: steila
    pos: noun
    gender: f
    plural: steilas
    pronunciation: ˈʃtɛjlə
    meanings:
      en: [star]
  - id: bialaura
    headword: bialaura
    pos: noun
    gender: f
    pronunciation: bjəˈlawrə
    meanings:
      en: [fine weather]
  - id: duront
    headword: duront
    pos: preposition
    pronunciation: duˈrɔnt
    meanings:
      en: [during]
