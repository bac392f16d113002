id: road
subtitles:
  en: On the road
words:
  - id: auto
    headword: auto
    pos: noun
    gender: m
    plural: autos
    pronunciation: ˈawtɔ
    meanings:
      en: [car]
  - id: bus
    headword: bus
    pos: noun
    gender: m
    plural: bus
    pronunciation: bus
    meanings:
      en: [bus]
  - id: velo
    headword: velo
    pos: noun
    gender: m
    plural: velos
    pronunciation: ˈvelɔ
    meanings:
      en: [bicycle]
  - id: via
    headword: via
    pos: noun
    gender: f
    plural: vias
    pronunciation: ˈviə
    meanings:
      en: [road, street, way]
  - id: traffic
    headword: traffic
    pos: noun
    gender: m
    pronunciation: ˈtrafik
    meanings:
      en: [traffic]
  - id: tunnel
    headword: tunnel
    pos: noun
    gender: m
    plural: tunnels
    pronunciation: tuˈnel
    meanings:
      en: [tunnel]
  - id: punt
    headword: punt
    pos: noun
    gender: f
    plural: punts
    pronunciation: punt
    meanings:
      en: [bridge]
  - id: benzin
    headword: benzin
    pos: noun
    gender: m
    pronunciation: bənˈtsin
    meanings:
      en: [petrol]
  - id: carrar
    headword: carrar
    pos: verb
    pronunciation: kəˈrar
    auxiliary: haver
    forms:
      present: [carreschel, carreschas, carrescha, carrein, carreis, carreschan]
      imperfect: [carravel, carravas, carrava, carravan, carravas, carravan]
      conditional: [carrass, carrasses, carrass, carrassen, carrasses, carrassen]
      subjunctive: [carreschi, carreschies, carreschi, carreien, carreies, carreschien]
      participle: [carrau, carraus, carrada, carrai, carradas]
      imperative: [carrescha, carrei]
      gerund: carrond
    meanings:
      en: [to drive]
  - id: parcar
    headword: parcar
    pos: verb
    pronunciation: pərˈkar
    auxiliary: haver
    forms:
      present: [parchel, parcas, parca, parchein, parcheis, parcan]
      imperfect: [parcavel, parcavas, parcava, parcavan, parcavas, parcavan]
      conditional: [parcass, parcasses, parcass, parcassen, parcasses, parcassen]
      subjunctive: [parchi, parchies, parchi, parcheien, parcheies, parchien]
      participle: [parcau, parcaus, parcada, parcai, parcadas]
      imperative: [parca, parchei]
      gerund: parcond
    meanings:
      en: [to park]
  - id: sefermar
    headword: sefermar
    pos: verb
    pronunciation: səfərˈmar
    auxiliary: esser
    forms:
      present: [sefermel, sefermas, seferma, sefermein, sefermeis, seferman]
      imperfect: [sefermavel, sefermavas, sefermava, sefermavan, sefermavas, sefermavan]
      conditional: [sefermass, sefermasses, sefermass, sefermassen, sefermasses, sefermassen]
      subjunctive: [sefermi, sefermies, sefermi, sefermeien, sefermeies, sefermien]
      participle: [sefermau, sefermaus, sefermada, sefermai, sefermadas]
      imperative: [seferma, sefermei]
      gerund: sefermond
    meanings:
      en: [to stop, to halt]
  - id: aviun
    headword: aviun
    pos: noun
    gender: m
    plural: aviuns
    pronunciation: əˈvjun
    meanings:
      en: [plane]
  - id: sgular
    headword: sgular
    pos: verb
    pronunciation: ʒɡuˈlar
    auxiliary: esser
    forms:
      present: [sgolel, sgolas, sgola, sgulein, sguleis, sgolan]
      imperfect: [sgulavel, sgulavas, sgulava, sgulavan, sgulavas, sgulavan]
      conditional: [sgulass, sgulasses, sgulass, sgulassen, sgulasses, sgulassen]
      subjunctive: [sgoli, sgolies, sgoli, sguleien, sguleies, sgolien]
      participle: [sgulau, sgulaus, sgulada, sgulai, sguladas]
      imperative: [sgola, sgulei]
      gerund: sgulond
    meanings:
      en: [to fly]
  - id: bastiment
    headword: bastiment
    pos: noun
    gender: m
    plural: bastiments
    pronunciation: bəʃtiˈmɛnt
    meanings:
      en: [ship]
  - id: roda
    headword: roda
    pos: noun
    gender: f
    plural: rodas
    pronunciation: ˈrɔdə
    meanings:
      en: [wheel]
  - id: kilometer
    headword: kilometer
    pos: noun
    gender: m
    plural: kilometers
    pronunciation: kilɔˈmetər
    meanings:
      en: [kilometre]
  - id: tras
    headword: tras
    pos: preposition
    pronunciation: tras
    meanings:
      en: [through]
  - id: lunsch
    headword: lunsch
    pos: adverb
    pronunciation: lunʃ
    meanings:
      en: [far]
