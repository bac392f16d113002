id: shop
subtitles:
  en: The village shop
words:
  - id: stizun
    headword: stizun
    pos: noun
    gender: f
    plural: stizuns
    pronunciation: ʃtiˈtsun
    meanings:
      en: [shop]
  - id: fiera
    headword: fiera
    pos: noun
    gender: f
    plural: fieras
    pronunciation: ˈfiərə
    meanings:
      en: [market, fair]
  - id: cumprar
    headword: cumprar
    pos: verb
    pronunciation: kumˈprar
    auxiliary: haver
    forms:
      present: [cumprel, cumpras, cumpra, cumprein, cumpreis, cumpran]
      imperfect: [cumpravel, cumpravas, cumprava, cumpravan, cumpravas, cumpravan]
      conditional: [cumprass, cumprasses, cumprass, cumprassen, cumprasses, cumprassen]
      subjunctive: [cumpri, cumpries, cumpri, cumpreien, cumpreies, cumprien]
      participle: [cumprau, cumpraus, cumprada, cumprai, cumpradas]
      imperative: [cumpra, cumprei]
      gerund: cumprond
    meanings:
      en: [to buy]
  - id: vender
    headword: vender
    pos: verb
    pronunciation: ˈvɛndər
    auxiliary: haver
    forms:
      present: [vendel, vendas, venda, vendin, vendis, vendan]
      imperfect: [vendevel, vendevas, vendeva, vendevan, vendevas, vendevan]
      conditional: [vendess, vendesses, vendess, vendessen, vendesses, vendessen]
      subjunctive: [vendi, vendies, vendi, vendîen, vendîes, vendien]
      participle: [vendiu, vendius, vendida, vendi, vendidas]
      imperative: [venda, vendi]
      gerund: vendend
    meanings:
      en: [to sell]
  - id: vendider
    headword: vendider
    pos: noun
    gender: m
    plural: vendiders
    pronunciation: vənˈdidər
    forms:
      feminine: vendidra
      femininePlural: vendidras
    meanings:
      en: [shop assistant, seller]
  - id: client
    headword: client
    pos: noun
    gender: m
    plural: clients
    pronunciation: kliənt
    forms:
      feminine: clienta
      femininePlural: clientas
    meanings:
      en: [customer]
  - id: cassa
    headword: cassa
    pos: noun
    gender: f
    plural: cassas
    pronunciation: ˈkasə
    meanings:
      en: [checkout, cash desk]
  - id: canaster
    headword: canaster
    pos: noun
    gender: m
    plural: canasters
    pronunciation: kəˈnaʃtər
    meanings:
      en: [basket]
  - id: tastga
    headword: tastga
    pos: noun
    gender: f
    plural: tastgas
    pronunciation: ˈtaʃtɕə
    meanings:
      en: [bag]
  - id: sac
    headword: sac
    pos: noun
    gender: m
    plural: sacs
    pronunciation: sak
    meanings:
      en: [sack, pocket]
  - id: gliesta
    headword: gliesta
    pos: noun
    gender: f
    plural: gliestas
    pronunciation: ˈʎiəʃtə
    meanings:
      en: [list]
  - id: sort
    headword: sort
    pos: noun
    gender: f
    plural: sorts
    pronunciation: sɔrt
    meanings:
      en: [sort, kind]
  - id: product
    headword: product
    pos: noun
    gender: m
    plural: products
    pronunciation: prɔˈdukt
    meanings:
      en: [product]
  - id: mazler
    headword: mazler
    pos: noun
    gender: m
    plural: mazlers
    pronunciation: mətsˈler
    meanings:
      en: [butcher]
  - id: scatla
    headword: scatla
    pos: noun
    gender: f
    plural: scatlas
    pronunciation: ˈʃkatlə
    meanings:
      en: [box]
  - id: pac
    headword: pac
    pos: noun
    gender: m
    plural: pacs
    pronunciation: pak
    meanings:
      en: [parcel, packet]
  - id: quest
    headword: quest
    pos: determiner
    pronunciation: kweʃt
    forms:
      feminine: questa
      masculinePlural: quests
      femininePlural: questas
      beforeVowel: [quest']
    meanings:
      en: [this]
  - id: tschel
    headword: tschel
    pos: determiner
    pronunciation: tʃel
    forms:
      feminine: tschella
      masculinePlural: tschels
      femininePlural: tschellas
      beforeVowel: [tschell']
      variant: [tschei]
    meanings:
      en: [the other, that]
