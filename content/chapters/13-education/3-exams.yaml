id: exams
subtitles:
  en: Tests and marks
words:
  - id: examen
    headword: examen
    pos: noun
    gender: m
    plural: examens
    pronunciation: əˈksamən
    meanings:
      en: [exam]
  - id: nota
    headword: nota
    pos: noun
    gender: f
    plural: notas
    pronunciation: ˈnɔtə
    meanings:
      en: [mark, note]
  - id: sbagl
    headword: sbagl
    pos: noun
    gender: m
    plural: sbagls
    pronunciation: ʒbaʎ
    meanings:
      en: [mistake]
  - id: exercezi
    headword: exercezi
    pos: noun
    gender: m
    plural: exercezis
    pronunciation: əksərˈtsetsi
    meanings:
      en: [exercise]
  - id: resultat
    headword: resultat
    pos: noun
    gender: m
    plural: resultats
    pronunciation: rəsulˈtat
    meanings:
      en: [result]
  - id: sligiaziun
    headword: sligiaziun
    pos: noun
    gender: f
    plural: sligiaziuns
    pronunciation: ʒlidʑəˈtsjun
    meanings:
      en: [solution]
  - id: sligiar
    headword: sligiar
    pos: verb
    pronunciation: ʒliˈdʑar
    auxiliary: haver
    forms:
      present: [sligel, sligias, sligia, sligein, sligeis, sligian]
      imperfect: [sligiavel, sligiavas, sligiava, sligiavan, sligiavas, sligiavan]
      conditional: [sligiass, sligiasses, sligiass, sligiassen, sligiasses, sligiassen]
      subjunctive: [sligi, sligies, sligi, sligeien, sligeies, sligien]
      participle: [sligiau, sligiaus, sligiada, sligiai, sligiadas]
      imperative: [sligia, sligei]
      gerund: sligiond
    meanings:
      en: [to solve]
  - id: curreger
    headword: curreger
    pos: verb
    pronunciation: kuˈredʑər
    auxiliary: haver
    forms:
      present: [curregel, curregias, curregia, currigin, currigis, curregian]
      imperfect: [currigevel, currigevas, currigeva, currigevan, currigevas, currigevan]
      conditional: [currigess, currigesses, currigess, currigessen, currigesses, currigessen]
      subjunctive: [curregi, curregies, curregi, currigîen, currigîes, curregien]
      participle: [currigiu, currigius, currigida, currigi, currigidas]
      imperative: [curregia, currigi]
      gerund: currigend
    meanings:
      en: [to correct]
  - id: regla
    headword: regla
    pos: noun
    gender: f
    plural: reglas
    pronunciation: ˈreɡlə
    meanings:
      en: [rule]
  - id: emprova
    headword: emprova
    pos: noun
    gender: f
    plural: emprovas
    pronunciation: əmˈprɔvə
    meanings:
      en: [attempt, test, rehearsal]
  - id: difficultad
    headword: difficultad
    pos: noun
    gender: f
    plural: difficultads
    pronunciation: difikulˈtat
    meanings:
      en: [difficulty]
  - id: cumplicau
    headword: cumplicau
    pos: adjective
    pronunciation: kumpliˈkaw
    forms:
      feminine: cumplicada
      masculinePlural: cumplicai
      femininePlural: cumplicadas
      predicative: cumplicaus
    meanings:
      en: [complicated]
  - id: attent
    headword: attent
    pos: adjective
    pronunciation: əˈtɛnt
    forms:
      feminine: attenta
      masculinePlural: attents
      femininePlural: attentas
      predicative: attents
    meanings:
      en: [attentive]
  - id: reussir
    headword: reussir
    pos: verb
    pronunciation: rɛwˈsir
    auxiliary: esser
    forms:
      present: [reusseschel, reusseschas, reussescha, reussin, reussis, reusseschan]
      imperfect: [reussevel, reussevas, reusseva, reussevan, reussevas, reussevan]
      conditional: [reussess, reussesses, reussess, reussessen, reussesses, reussessen]
      subjunctive: [reusseschi, reusseschies, reusseschi, reussîen, reussîes, reusseschien]
      participle: [reussiu, reussius, reussida, reussi, reussidas]
      imperative: [reussescha, reussi]
      gerund: reussend
    meanings:
      en: [to succeed]
  - id: dumignar
    headword: dumignar
    pos: verb
    pronunciation: dumiˈɲar
    auxiliary: haver
    forms:
      present: [damognel, damognas, damogna, dumignein, dumigneis, damognan]
      imperfect: [dumignavel, dumignavas, dumignava, dumignavan, dumignavas, dumignavan]
      conditional: [dumignass, dumignasses, dumignass, dumignassen, dumignasses, dumignassen]
      subjunctive: [damogni, damognies, damogni, dumigneien, dumigneies, damognien]
      participle: [dumignau, dumignaus, dumignada, dumignai, dumignadas]
      imperative: [damogna, dumignei]
      gerund: dumignond
    meanings:
      en: [to manage, to master]
  - id: breigia
    headword: breigia
    pos: noun
    gender: f
    plural: breigias
    pronunciation: ˈbrɛjdʑə
    meanings:
      en: [effort]
  - id: punct
    headword: punct
    pos: noun
    gender: m
    plural: puncts
    pronunciation: punkt
    meanings:
      en: [point, full stop]
  - id: tema
    headword: tema
    pos: noun
    gender: m
    plural: temas
    pronunciation: ˈtemə
    meanings:
      en: [topic, fear]
