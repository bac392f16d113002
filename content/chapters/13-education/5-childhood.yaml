id: childhood
subtitles:
  en: When we were children
words:
  - id: affonza
    headword: affonza
    pos: noun
    gender: f
    pronunciation: əˈfɔntsə
    meanings:
      en: [childhood]
  - id: giuventetgna
    headword: giuventetgna
    pos: noun
    gender: f
    pronunciation: dʑuvənˈtetɕnə
    meanings:
      en: [youth]
  - id: giuvenil
    headword: giuvenil
    pos: noun
    gender: m
    plural: giuvenils
    pronunciation: dʑuvəˈnil
    forms:
      feminine: giuvenila
      femininePlural: giuvenilas
    meanings:
      en: [teenager, adolescent]
  - id: camerat
    headword: camerat
    pos: noun
    gender: m
    plural: camerats
    pronunciation: kəməˈrat
    forms:
      feminine: camerata
      femininePlural: cameratas
    meanings:
      en: [companion, mate]
  - id: gruppa
    headword: gruppa
    pos: noun
    gender: f
    plural: gruppas
    pronunciation: ˈɡrupə
    meanings:
      en: [group]
  - id: giug
    headword: giug
    pos: noun
    gender: m
    plural: giugs
    pronunciation: dʑuk
    meanings:
      en: [game]
  - id: giugar
    headword: giugar
    pos: verb
    pronunciation: dʑuˈɡar
    auxiliary: haver
    forms:
      present: [gioghel, giogas, gioga, giughein, giugheis, giogan]
      imperfect: [giugavel, giugavas, giugava, giugavan, giugavas, giugavan]
      conditional: [giugass, giugasses, giugass, giugassen, giugasses, giugassen]
      subjunctive: [gioghi, gioghies, gioghi, giugheien, giugheies, gioghien]
      participle: [giugau, giugaus, giugada, giugai, giugadas]
      imperative: [gioga, giughei]
      gerund: giugond
    meanings:
      en: [to play]
  - id: termagl
    headword: termagl
    pos: noun
    gender: m
    plural: termagls
    pronunciation: tərˈmaʎ
    meanings:
      en: [toy]
  - id: balla
    headword: balla
    pos: noun
    gender: f
    plural: ballas
    pronunciation: ˈbalə
    meanings:
      en: [ball]
  - id: dessignar
    headword: dessignar
    pos: verb
    pronunciation: dəsiˈɲar
    auxiliary: haver
    forms:
      present: [dessegnel, dessegnas, dessegna, dessignein, dessigneis, dessegnan]
      imperfect: [dessignavel, dessignavas, dessignava, dessignavan, dessignavas, dessignavan]
      conditional: [dessignass, dessignasses, dessignass, dessignassen, dessignasses, dessignassen]
      subjunctive: [dessegni, dessegnies, dessegni, dessigneien, dessigneies, dessegnien]
      participle: [dessignau, dessignaus, dessignada, dessignai, dessignadas]
      imperative: [dessegna, dessignei]
      gerund: dessignond
    meanings:
      en: [to draw]
  - id: malegiar
    headword: malegiar
    pos: verb
    pronunciation: mələˈdʑar
    auxiliary: haver
    forms:
      present: [malegel, malegias, malegia, malegein, malegeis, malegian]
      imperfect: [malegiavel, malegiavas, malegiava, malegiavan, malegiavas, malegiavan]
      conditional: [malegiass, malegiasses, malegiass, malegiassen, malegiasses, malegiassen]
      subjunctive: [malegi, malegies, malegi, malegeien, malegeies, malegien]
      participle: [malegiau, malegiaus, malegiada, malegiai, malegiadas]
      imperative: [malegia, malegei]
      gerund: malegiond
    meanings:
      en: [to paint]
  - id: zambergiar
    headword: zambergiar
    pos: verb
    pronunciation: tsəmbərˈdʑar
    auxiliary: haver
    forms:
      present: [zambregel, zambregias, zambregia, zambergein, zambergeis, zambregian]
      imperfect: [zambergiavel, zambergiavas, zambergiava, zambergiavan, zambergiavas, zambergiavan]
      conditional: [zambergiass, zambergiasses, zambergiass, zambergiassen, zambergiasses, zambergiassen]
      subjunctive: [zambregi, zambregies, zambregi, zambergeien, zambergeies, zambregien]
      participle: [zambergiau, zambergiaus, zambergiada, zambergiai, zambergiadas]
      imperative: [zambregia, zambergei]
      gerund: zambergiond
    meanings:
      en: [to do handicrafts]
  - id: memoria
    headword: memoria
    pos: noun
    gender: f
    plural: memorias
    pronunciation: məˈmɔrjə
    meanings:
      en: [memory]
  - id: disa
    headword: disa
    pos: noun
    gender: f
    plural: disas
    pronunciation: ˈdizə
    meanings:
      en: [habit, custom]
  - id: sever
    headword: sever
    pos: adjective
    pronunciation: səˈver
    forms:
      feminine: severa
      masculinePlural: severs
      femininePlural: severas
      predicative: severs
    meanings:
      en: [strict]
  - id: canera
    headword: canera
    pos: noun
    gender: f
    plural: caneras
    pronunciation: kəˈnerə
    meanings:
      en: [noise]
  - id: dispeta
    headword: dispeta
    pos: noun
    gender: f
    plural: dispetas
    pronunciation: diʃˈpɛtə
    meanings:
      en: [quarrel]
  - id: educaziun
    headword: educaziun
    pos: noun
    gender: f
    pronunciation: ədukəˈtsjun
    meanings:
      en: [upbringing, education]
  - id: parter
    headword: parter
    pos: verb
    pronunciation: ˈpartər
    auxiliary: haver
    forms:
      present: [partel, partas, parta, partin, partis, partan]
      imperfect: [partevel, partevas, parteva, partevan, partevas, partevan]
      conditional: [partess, partesses, partess, partessen, partesses, partessen]
      subjunctive: [parti, parties, parti, partîen, partîes, partien]
      participle: [partiu, partius, partida, parti, partidas]
      imperative: [parta, parti]
      gerund: partend
    meanings:
      en: [to share, to divide]
