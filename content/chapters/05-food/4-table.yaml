id: table
subtitles:
  en: At the table
words:
  - id: taglier
    headword: taglier
    pos: noun
    gender: m
    plural: tagliors
    pronunciation: təˈʎiər
    meanings:
      en: [plate]
  - id: cunti
    headword: cunti
    pos: noun
    gender: m
    plural: cuntials
    pronunciation: kunˈti
    meanings:
      en: [knife]
  - id: savetscha
    headword: savetscha
    pos: noun
    gender: f
    plural: savetschas
    pronunciation: səˈvetʃə
    meanings:
      en: [fork]
  - id: tschadun
    headword: tschadun
    pos: noun
    gender: m
    plural: tschaduns
    pronunciation: tʃəˈdun
    meanings:
      en: [spoon]
  - id: scadiola
    headword: scadiola
    pos: noun
    gender: f
    plural: scadiolas
    pronunciation: ʃkəˈdjɔlə
    meanings:
      en: [cup]
  - id: migiel
    headword: migiel
    pos: noun
    gender: m
    plural: migeuls
    pronunciation: miˈdʑiəl
    meanings:
      en: [glass]
  - id: butteglia
    headword: butteglia
    pos: noun
    gender: f
    plural: butteglias
    pronunciation: buˈteʎə
    meanings:
      en: [bottle]
  - id: gentar
    headword: gentar
    pos: noun
    gender: m
    plural: gentars
    pronunciation: dʑənˈtar
    meanings:
      en: [lunch, to have lunch]
  - id: tscheina
    headword: tscheina
    pos: noun
    gender: f
    plural: tscheinas
    pronunciation: ˈtʃɛjnə
    meanings:
      en: [dinner]
  - id: marenda
    headword: marenda
    pos: noun
    gender: f
    plural: marendas
    pronunciation: məˈrɛndə
    meanings:
      en: [snack]
  - id: fom
    headword: fom
    pos: noun
    gender: f
    pronunciation: fɔm
    meanings:
      en: [hunger]
  - id: seit
    headword: seit
    pos: noun
    gender: f
    pronunciation: sɛjt
    meanings:
      en: [thirst]
  - id: appetit
    headword: appetit
    pos: noun
    gender: m
    plural: appetits
    pronunciation: əpəˈtit
    meanings:
      en: [appetite]
  - id: plein
    headword: plein
    pos: adjective
    pronunciation: plɛjn
    forms:
      feminine: pleina
      masculinePlural: pleins
      femininePlural: pleinas
      predicative: pleins
    meanings:
      en: [full]
  - id: vit
    headword: vit
    pos: adjective
    pronunciation: vit
    forms:
      feminine: vita
      masculinePlural: vits
      femininePlural: vitas
      predicative: vits
    meanings:
      en: [empty]
  - id: gustar
    headword: gustar
    pos: verb
    pronunciation: ɡuʃˈtar
    auxiliary: haver
    forms:
      present: [gustel, gustas, gusta, gustein, gusteis, gustan]
      imperfect: [gustavel, gustavas, gustava, gustavan, gustavas, gustavan]
      conditional: [gustass, gustasses, gustass, gustassen, gustasses, gustassen]
      subjunctive: [gusti, gusties, gusti, gusteien, gusteies, gustien]
      participle: [gustau, gustaus, gustada, gustai, gustadas]
      imperative: [gusta, gustei]
      gerund: gustond
    meanings:
      en: [to taste]
  - id: gust
    headword: gust
    pos: noun
    gender: m
    plural: gusts
    pronunciation: ɡuʃt
    meanings:
      en: [taste]
  - id: dapli
    headword: dapli
    pos: adverb
    pronunciation: dəˈpli
    meanings:
      en: [more]
