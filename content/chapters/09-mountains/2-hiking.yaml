id: hiking
subtitles:
  en: Up to the hut
words:
  - id: camona
    headword: camona
    pos: noun
    gender: f
    plural: camonas
    pronunciation: kəˈmɔnə
    meanings:
      en: [hut, mountain hut]
  - id: senda
    headword: senda
    pos: noun
    gender: f
    plural: sendas
    pronunciation: ˈsɛndə
    meanings:
      en: [path, footpath]
  - id: tura
    headword: tura
    pos: noun
    gender: f
    plural: turas
    pronunciation: ˈturə
    meanings:
      en: [tour, excursion]
  - id: viandar
    headword: viandar
    pos: verb
    pronunciation: vjənˈdar
    auxiliary: haver
    forms:
      present: [viandeschel, viandeschas, viandescha, viandein, viandeis, viandeschan]
      imperfect: [viandavel, viandavas, viandava, viandavan, viandavas, viandavan]
      conditional: [viandass, viandasses, viandass, viandassen, viandasses, viandassen]
      subjunctive: [viandeschi, viandeschies, viandeschi, viandeien, viandeies, viandeschien]
      participle: [viandau, viandaus, viandada, viandai, viandadas]
      imperative: [viandescha, viandei]
      gerund: viandond
    meanings:
      en: [to hike]
  - id: reiver
    headword: reiver
    pos: verb
    pronunciation: ˈrɛjvər
    auxiliary: esser
    forms:
      present: [reivel, reivas, reiva, revein, reveis, reivan]
      imperfect: [revevel, revevas, reveva, revevan, revevas, revevan]
      conditional: [revess, revesses, revess, revessen, revesses, revessen]
      subjunctive: [reivi, reivies, reivi, reveien, reveies, reivien]
      participle: [reviu, revius, revida, revi, revidas]
      imperative: [reiva, revei]
      gerund: revend
    meanings:
      en: [to climb]
  - id: sacados
    headword: sacados
    pos: noun
    gender: m
    plural: sacados
    pronunciation: səkəˈdɔs
    meanings:
      en: [rucksack]
  - id: suga
    headword: suga
    pos: noun
    gender: f
    plural: sugas
    pronunciation: ˈsuɡə
    meanings:
      en: [rope]
  - id: fest
    headword: fest
    pos: noun
    gender: m
    plural: fests
    pronunciation: feʃt
    meanings:
      en: [stick]
  - id: tenda
    headword: tenda
    pos: noun
    gender: f
    plural: tendas
    pronunciation: ˈtɛndə
    meanings:
      en: [tent]
  - id: pausa
    headword: pausa
    pos: noun
    gender: f
    plural: pausas
    pronunciation: ˈpawzə
    meanings:
      en: [break]
  - id: ruassar
    headword: ruassar
    pos: verb
    pronunciation: rwaˈsar
    auxiliary: haver
    forms:
      present: [ruaussel, ruaussas, ruaussa, ruassein, ruasseis, ruaussan]
      imperfect: [ruassavel, ruassavas, ruassava, ruassavan, ruassavas, ruassavan]
      conditional: [ruassass, ruassasses, ruassass, ruassassen, ruassasses, ruassassen]
      subjunctive: [ruaussi, ruaussies, ruaussi, ruasseien, ruasseies, ruaussien]
      participle: [ruassau, ruassaus, ruassada, ruassai, ruassadas]
      imperative: [ruaussa, ruassei]
      gerund: ruassond
    meanings:
      en: [to rest]
  - id: contonscher
    headword: contonscher
    pos: verb
    pronunciation: kɔnˈtɔnʒər
    auxiliary: haver
    forms:
      present: [contonschel, contonschas, contonscha, contonschin, contonschis, contonschan]
      imperfect: [contonschevel, contonschevas, contonscheva, contonschevan, contonschevas, contonschevan]
      conditional: [contonschess, contonschesses, contonschess, contonschessen, contonschesses, contonschessen]
      subjunctive: [contonschi, contonschies, contonschi, contonschîen, contonschîes, contonschien]
      participle: [contonschiu, contonschius, contonschida, contonschi, contonschidas]
      imperative: [contonscha, contonschi]
      gerund: contonschend
    meanings:
      en: [to reach]
  - id: meter
    headword: meter
    pos: noun
    gender: m
    plural: meters
    pronunciation: ˈmetər
    meanings:
      en: [metre]
  - id: altezia
    headword: altezia
    pos: noun
    gender: f
    plural: altezias
    pronunciation: əlˈtetsjə
    meanings:
      en: [height]
  - id: ensi
    headword: ensi
    pos: adverb
    pronunciation: ənˈsi
    meanings:
      en: [upwards]
  - id: engiu
    headword: engiu
    pos: adverb
    pronunciation: ənˈdʑu
    meanings:
      en: [downwards]
  - id: finamira
    headword: finamira
    pos: noun
    gender: f
    plural: finamiras
    pronunciation: finəˈmirə
    meanings:
      en: [goal, objective]
  - id: pernottar
    headword: pernottar
    pos: verb
    pronunciation: pərnɔˈtar
    auxiliary: haver
    forms:
      present: [pernotteschel, pernotteschas, pernottescha, pernottein, pernotteis, pernotteschan]
      imperfect: [pernottavel, pernottavas, pernottava, pernottavan, pernottavas, pernottavan]
      conditional: [pernottass, pernottasses, pernottass, pernottassen, pernottasses, pernottassen]
      subjunctive: [pernotteschi, pernotteschies, pernotteschi, pernotteien, pernotteies, pernotteschien]
      participle: [pernottau, pernottaus, pernottada, pernottai, pernottadas]
      imperative: [pernottescha, pernottei]
      gerund: pernottond
    meanings:
      en: [to stay overnight]
