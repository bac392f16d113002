id: furniture
subtitles:
  en: Furniture
words:
  - id: meisa
    headword: meisa
    pos: noun
    gender: f
    plural: meisas
    pronunciation: ˈmɛjzə
    meanings:
      en: [table]
  - id: sutga
    headword: sutga
    pos: noun
    gender: f
    plural: sutgas
    pronunciation: ˈsutɕə
    meanings:
      en: [chair]
  - id: letg
    headword: letg
    pos: noun
    gender: m
    plural: letgs
    pronunciation: letɕ
    meanings:
      en: [bed]
  - id: scaffa
    headword: scaffa
    pos: noun
    gender: f
    plural: scaffas
    pronunciation: ˈʃkafə
    meanings:
      en: [cupboard]
  - id: baun
    headword: baun
    pos: noun
    gender: m
    plural: bauns
    pronunciation: bawn
    meanings:
      en: [bench]
  - id: pegna
    headword: pegna
    pos: noun
    gender: f
    plural: pegnas
    pronunciation: ˈpeɲə
    meanings:
      en: [stove]
  - id: cazzola
    headword: cazzola
    pos: noun
    gender: f
    plural: cazzolas
    pronunciation: kəˈtsɔlə
    meanings:
      en: [lamp]
  - id: spieghel
    headword: spieghel
    pos: noun
    gender: m
    plural: spiaghels
    pronunciation: ˈʃpiəɡəl
    meanings:
      en: [mirror]
  - id: maletg
    headword: maletg
    pos: noun
    gender: m
    plural: maletgs
    pronunciation: məˈletɕ
    meanings:
      en: [picture]
  - id: preit
    headword: preit
    pos: noun
    gender: f
    plural: preits
    pronunciation: prɛjt
    meanings:
      en: [wall]
  - id: plantschiu
    headword: plantschiu
    pos: noun
    gender: m
    plural: plantschius
    pronunciation: plənˈtʃiw
    meanings:
      en: [floor]
  - id: canape
    headword: canapé
    pos: noun
    gender: m
    plural: canapés
    pronunciation: kənəˈpe
    meanings:
      en: [sofa]
  - id: metter
    headword: metter
    pos: verb
    pronunciation: ˈmetər
    auxiliary: haver
    forms:
      present: [mettel, mettas, metta, mettein, metteis, mettan]
      imperfect: [mettevel, mettevas, metteva, mettevan, mettevas, mettevan]
      conditional: [mettess, mettesses, mettess, mettessen, mettesses, mettessen]
      subjunctive: [metti, metties, metti, metteien, metteies, mettien]
      participle: [mess, mess, messa, mess, messas]
      imperative: [metta, mettei]
      gerund: mettend
    meanings:
      en: [to put]
  - id: seser
    headword: seser
    pos: verb
    pronunciation: ˈsezər
    auxiliary: esser
    forms:
      present: [sesel, sesas, sesa, sesin, sesis, sesan]
      imperfect: [sesevel, sesevas, seseva, sesevan, sesevas, sesevan]
      conditional: [sesess, sesesses, sesess, sesessen, sesesses, sesessen]
      subjunctive: [sesi, sesies, sesi, sesîen, sesîes, sesien]
      participle: [sesiu, sesius, sesida, sesi, sesidas]
      imperative: [sesa, sesi]
      gerund: sesend
    meanings:
      en: [to sit]
  - id: sut
    headword: sut
    pos: preposition
    pronunciation: zut
    meanings:
      en: [under, below]
  - id: sur
    headword: sur
    pos: preposition
    pronunciation: zur
    forms:
      fused:
        sul: [sur, il]
        suls: [sur, ils]
    meanings:
      en: [over, above]
  - id: vid
    headword: vid
    pos: preposition
    pronunciation: vit
    meanings:
      en: [on, at]
  - id: denter
    headword: denter
    pos: preposition
    pronunciation: ˈdɛntər
    meanings:
      en: [between, among]
