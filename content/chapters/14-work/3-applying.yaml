id: applying
subtitles:
  en: Applying for a job
words:
  - id: plazza
    headword: plazza
    pos: noun
    gender: f
    plural: plazzas
    pronunciation: ˈplatsə
    meanings:
      en: [job, position, square]
  - id: emprendissadi
    headword: emprendissadi
    pos: noun
    gender: m
    plural: emprendissadis
    pronunciation: əmprəndiˈsadi
    meanings:
      en: [apprenticeship]
  - id: emprendist
    headword: emprendist
    pos: noun
    gender: m
    plural: emprendists
    pronunciation: əmprənˈdiʃt
    forms:
      feminine: emprendista
      femininePlural: emprendistas
    meanings:
      en: [apprentice]
  - id: experientscha
    headword: experientscha
    pos: noun
    gender: f
    plural: experientschas
    pronunciation: əkspəˈriəntʃə
    meanings:
      en: [experience]
  - id: paga
    headword: paga
    pos: noun
    gender: f
    plural: pagas
    pronunciation: ˈpaɡə
    meanings:
      en: [pay, wages]
  - id: contract
    headword: contract
    pos: noun
    gender: m
    plural: contracts
    pronunciation: kɔnˈtrakt
    meanings:
      en: [contract]
  - id: emploiau
    headword: emploiau
    pos: noun
    gender: m
    plural: emploiai
    pronunciation: əmplɔˈjaw
    forms:
      feminine: emploiada
      femininePlural: emploiadas
    meanings:
      en: [employee]
  - id: patrun
    headword: patrun
    pos: noun
    gender: m
    plural: patruns
    pronunciation: pəˈtrun
    forms:
      feminine: patruna
      femininePlural: patrunas
    meanings:
      en: [employer]
  - id: engaschar
    headword: engaschar
    pos: verb
    pronunciation: əŋɡəˈʒar
    auxiliary: haver
    forms:
      present: [engaschel, engaschas, engascha, engaschein, engascheis, engaschan]
      imperfect: [engaschavel, engaschavas, engaschava, engaschavan, engaschavas, engaschavan]
      conditional: [engaschass, engaschasses, engaschass, engaschassen, engaschasses, engaschassen]
      subjunctive: [engaschi, engaschies, engaschi, engascheien, engascheies, engaschien]
      participle: [engaschau, engaschaus, engaschada, engaschai, engaschadas]
      imperative: [engascha, engaschei]
      gerund: engaschond
    meanings:
      en: [to employ, to take on]
  - id: gudignar
    headword: gudignar
    pos: verb
    pronunciation: ɡudiˈɲar
    auxiliary: haver
    forms:
      present: [gudognel, gudognas, gudogna, gudignein, gudigneis, gudognan]
      imperfect: [gudignavel, gudignavas, gudignava, gudignavan, gudignavas, gudignavan]
      conditional: [gudignass, gudignasses, gudignass, gudignassen, gudignasses, gudignassen]
      subjunctive: [gudogni, gudognies, gudogni, gudigneien, gudigneies, gudognien]
      participle: [gudignau, gudignaus, gudignada, gudignai, gudignadas]
      imperative: [gudogna, gudignei]
      gerund: gudignond
    meanings:
      en: [to earn, to win]
  - id: schanza
    headword: schanza
    pos: noun
    gender: f
    plural: schanzas
    pronunciation: ˈʃantsə
    meanings:
      en: [chance]
  - id: pusseivladad
    headword: pusseivladad
    pos: noun
    gender: f
    plural: pusseivladads
    pronunciation: pusɛjvləˈdat
    meanings:
      en: [possibility]
  - id: caschun
    headword: caschun
    pos: noun
    gender: f
    plural: caschuns
    pronunciation: kəˈʒun
    meanings:
      en: [occasion, opportunity]
  - id: acceptar
    headword: acceptar
    pos: verb
    pronunciation: əktsəpˈtar
    auxiliary: haver
    forms:
      present: [acceptel, acceptas, accepta, acceptein, accepteis, acceptan]
      imperfect: [acceptavel, acceptavas, acceptava, acceptavan, acceptavas, acceptavan]
      conditional: [acceptass, acceptasses, acceptass, acceptassen, acceptasses, acceptassen]
      subjunctive: [accepti, accepties, accepti, accepteien, accepteies, acceptien]
      participle: [acceptau, acceptaus, acceptada, acceptai, acceptadas]
      imperative: [accepta, acceptei]
      gerund: acceptond
    meanings:
      en: [to accept]
  - id: supplicar
    headword: supplicar
    pos: verb
    pronunciation: supliˈkar
    auxiliary: haver
    forms:
      present: [supplicheschel, supplicheschas, supplichescha, supplichein, supplicheis, supplicheschan]
      imperfect: [supplicavel, supplicavas, supplicava, supplicavan, supplicavas, supplicavan]
      conditional: [supplicass, supplicasses, supplicass, supplicassen, supplicasses, supplicassen]
      subjunctive: [supplicheschi, supplicheschies, supplicheschi, supplicheien, supplicheies, supplicheschien]
      participle: [supplicau, supplicaus, supplicada, supplicai, supplicadas]
      imperative: [supplichescha, supplichei]
      gerund: supplicond
    meanings:
      en: [to request, to ask]
  - id: sepresentar
    headword: sepresentar
    pos: verb
    pronunciation: səprəzənˈtar
    auxiliary: esser
    forms:
      present: [sepresentel, sepresentas, sepresenta, sepresentein, sepresenteis, sepresentan]
      imperfect: [sepresentavel, sepresentavas, sepresentava, sepresentavan, sepresentavas, sepresentavan]
      conditional: [sepresentass, sepresentasses, sepresentass, sepresentassen, sepresentasses, sepresentassen]
      subjunctive: [sepresenti, sepresenties, sepresenti, sepresenteien, sepresenteies, sepresentien]
      participle: [sepresentau, sepresentaus, sepresentada, sepresentai, sepresentadas]
      imperative: [sepresenta, sepresentei]
      gerund: sepresentond
    meanings:
      en: [to introduce oneself]
  - id: suttascriver
    headword: suttascriver
    pos: verb
    pronunciation: zutəʃˈkrivər
    auxiliary: haver
    forms:
      present: [suttascrivel, suttascrivas, suttascriva, suttascrivin, suttascrivis, suttascrivan]
      imperfect: [suttascrivevel, suttascrivevas, suttascriveva, suttascrivevan, suttascrivevas, suttascrivevan]
      conditional: [suttascrivess, suttascrivesses, suttascrivess, suttascrivessen, suttascrivesses, suttascrivessen]
      subjunctive: [suttascrivi, suttascrivies, suttascrivi, suttascrivîen, suttascrivîes, suttascrivien]
      participle: [suttascret, suttascrets, suttascretta, suttascrets, suttascrettas]
      imperative: [suttascriva, suttascrivi]
      gerund: suttascrivend
    meanings:
      en: [to sign]
  - id: pensiun
    headword: pensiun
    pos: noun
    gender: f
    plural: pensiuns
    pronunciation: pənˈzjun
    meanings:
      en: [pension, retirement]
