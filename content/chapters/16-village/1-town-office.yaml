id: town-office
subtitles:
  en: At the town office
words:
  - id: vischnaunca
    headword: vischnaunca
    pos: noun
    gender: f
    plural: vischnauncas
    pronunciation: viʃˈnawŋkə
    meanings:
      en: [municipality, commune]
  - id: communal
    headword: communal
    pos: adjective
    pronunciation: kɔmuˈnal
    forms:
      feminine: communala
      masculinePlural: communals
      femininePlural: communalas
      predicative: communals
    meanings:
      en: [municipal, communal]
  - id: canzlia
    headword: canzlia
    pos: noun
    gender: f
    plural: canzlias
    pronunciation: kəntsˈliə
    meanings:
      en: [town office]
  - id: uffeci
    headword: uffeci
    pos: noun
    gender: m
    plural: uffecis
    pronunciation: uˈfetsi
    meanings:
      en: [public office, office]
  - id: president
    headword: president
    pos: noun
    gender: m
    plural: presidents
    pronunciation: prəziˈdɛnt
    forms:
      feminine: presidenta
      femininePlural: presidentas
    meanings:
      en: [president]
  - id: suprastonza
    headword: suprastonza
    pos: noun
    gender: f
    plural: suprastonzas
    pronunciation: suprəʃˈtɔntsə
    meanings:
      en: [executive board]
  - id: habitont
    headword: habitont
    pos: noun
    gender: m
    plural: habitonts
    pronunciation: həbiˈtɔnt
    forms:
      feminine: habitonta
      femininePlural: habitontas
    meanings:
      en: [inhabitant]
  - id: burgheis
    headword: burgheis
    pos: noun
    gender: m
    plural: burgheis
    pronunciation: burˈɡɛjs
    forms:
      feminine: burgheisa
      femininePlural: burgheisas
    meanings:
      en: [citizen]
  - id: indigen
    headword: indigen
    pos: adjective
    pronunciation: indiˈdʑen
    forms:
      feminine: indigena
      masculinePlural: indigens
      femininePlural: indigenas
      predicative: indigens
    meanings:
      en: [local, native]
  - id: populaziun
    headword: populaziun
    pos: noun
    gender: f
    plural: populaziuns
    pronunciation: pɔpuləˈtsjun
    meanings:
      en: [population]
  - id: formular
    headword: formular
    pos: noun
    gender: m
    plural: formulars
    pronunciation: fɔrmuˈlar
    meanings:
      en: [form]
  - id: schlatteina
    headword: schlatteina
    pos: noun
    gender: f
    plural: schlatteinas
    pronunciation: ʃləˈtɛjnə
    meanings:
      en: [surname]
  - id: suttascripziun
    headword: suttascripziun
    pos: noun
    gender: f
    plural: suttascripziuns
    pronunciation: sutəʃkripˈtsjun
    meanings:
      en: [signature]
  - id: taglia
    headword: taglia
    pos: noun
    gender: f
    plural: taglias
    pronunciation: ˈtaʎə
    meanings:
      en: [tax]
  - id: lubientscha
    headword: lubientscha
    pos: noun
    gender: f
    plural: lubientschas
    pronunciation: luˈbiəntʃə
    meanings:
      en: [permission, permit]
  - id: domicil
    headword: domicil
    pos: noun
    gender: m
    plural: domicils
    pronunciation: dɔmiˈtsil
    meanings:
      en: [place of residence]
  - id: public
    headword: public
    pos: adjective
    pronunciation: ˈpublik
    forms:
      feminine: publica
      masculinePlural: publics
      femininePlural: publicas
      predicative: publics
      adverb: publicamein
    meanings:
      en: [public]
  - id: privat
    headword: privat
    pos: adjective
    pronunciation: priˈvat
    forms:
      feminine: privata
      masculinePlural: privats
      femininePlural: privatas
      predicative: privats
    meanings:
      en: [private]
