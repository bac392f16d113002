id: classroom
subtitles:
  en: In the classroom
words:
  - id: scola
    headword: scola
    pos: noun
    gender: f
    plural: scolas
    pronunciation: ˈʃkɔlə
    meanings:
      en: [school]
  - id: scolast
    headword: scolast
    pos: noun
    gender: m
    plural: scolasts
    pronunciation: ʃkɔˈlaʃt
    forms:
      feminine: scolasta
      femininePlural: scolastas
    meanings:
      en: [teacher]
  - id: scolar
    headword: scolar
    pos: noun
    gender: m
    plural: scolars
    pronunciation: ʃkɔˈlar
    forms:
      feminine: scolara
      femininePlural: scolaras
    meanings:
      en: [pupil]
  - id: scoletta
    headword: scoletta
    pos: noun
    gender: f
    plural: scolettas
    pronunciation: ʃkɔˈlɛtə
    meanings:
      en: [kindergarten]
  - id: stanza
    headword: stanza
    pos: noun
    gender: f
    plural: stanzas
    pronunciation: ˈʃtantsə
    meanings:
      en: [room]
  - id: lecziun
    headword: lecziun
    pos: noun
    gender: f
    plural: lecziuns
    pronunciation: ləkˈtsjun
    meanings:
      en: [lesson]
  - id: rom
    headword: rom
    pos: noun
    gender: m
    plural: roms
    pronunciation: rɔm
    meanings:
      en: [subject, branch]
  - id: pensum
    headword: pensum
    pos: noun
    gender: m
    plural: pensums
    pronunciation: ˈpɛnzum
    meanings:
      en: [homework, task]
  - id: tabla
    headword: tabla
    pos: noun
    gender: f
    plural: tablas
    pronunciation: ˈtablə
    meanings:
      en: [blackboard]
  - id: cudisch
    headword: cudisch
    pos: noun
    gender: m
    plural: cudischs
    pronunciation: ˈkudiʃ
    meanings:
      en: [book]
  - id: carnet
    headword: carnet
    pos: noun
    gender: m
    plural: carnets
    pronunciation: kərˈnɛt
    meanings:
      en: [exercise book]
  - id: rispli
    headword: rispli
    pos: noun
    gender: m
    plural: rispials
    pronunciation: riʃˈpli
    meanings:
      en: [pencil]
  - id: pupi
    headword: pupi
    pos: noun
    gender: m
    plural: pupials
    pronunciation: puˈpi
    meanings:
      en: [paper]
  - id: forsch
    headword: forsch
    pos: noun
    gender: f
    plural: forschs
    pronunciation: fɔrʃ
    meanings:
      en: [scissors]
  - id: leger
    headword: leger
    pos: verb
    pronunciation: ˈledʑər
    auxiliary: haver
    forms:
      present: [legel, legias, legia, legin, legis, legian]
      imperfect: [legevel, legevas, legeva, legevan, legevas, legevan]
      conditional: [legess, legesses, legess, legessen, legesses, legessen]
      subjunctive: [legi, legies, legi, legîen, legîes, legien]
      participle: [legiu, legius, legida, legi, legidas]
      imperative: [legia, legi]
      gerund: legend
    meanings:
      en: [to read]
  - id: scriver
    headword: scriver
    pos: verb
    pronunciation: ˈʃkrivər
    auxiliary: haver
    forms:
      present: [scrivel, scrivas, scriva, scrivin, scrivis, scrivan]
      imperfect: [scrivevel, scrivevas, scriveva, scrivevan, scrivevas, scrivevan]
      conditional: [scrivess, scrivesses, scrivess, scrivessen, scrivesses, scrivessen]
      subjunctive: [scrivi, scrivies, scrivi, scrivîen, scrivîes, scrivien]
      participle: [scret, screts, scretta, screts, screttas]
      imperative: [scriva, scrivi]
      gerund: scrivend
    meanings:
      en: [to write]
  - id: quintar
    headword: quintar
    pos: verb
    pronunciation: kwinˈtar
    auxiliary: haver
    forms:
      present: [quentel, quentas, quenta, quintein, quinteis, quentan]
      imperfect: [quintavel, quintavas, quintava, quintavan, quintavas, quintavan]
      conditional: [quintass, quintasses, quintass, quintassen, quintasses, quintassen]
      subjunctive: [quenti, quenties, quenti, quinteien, quinteies, quentien]
      participle: [quintau, quintaus, quintada, quintai, quintadas]
      imperative: [quenta, quintei]
      gerund: quintond
    meanings:
      en: [to calculate, to reckon]
  - id: instruir
    headword: instruir
    pos: verb
    pronunciation: inʃtruˈir
    auxiliary: haver
    forms:
      present: [instrueschel, instrueschas, instruescha, instruin, instruis, instrueschan]
      imperfect: [instruevel, instruevas, instrueva, instruevan, instruevas, instruevan]
      conditional: [instruess, instruesses, instruess, instruessen, instruesses, instruessen]
      subjunctive: [instrueschi, instrueschies, instrueschi, instruîen, instruîes, instrueschien]
      participle: [instruiu, instruius, instruida, instrui, instruidas]
      imperative: [instruescha, instrui]
      gerund: instruend
    meanings:
      en: [to teach]
