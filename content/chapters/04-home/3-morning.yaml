id: morning
subtitles:
  en: Morning and night
words:
  - id: sedestadar
    headword: sedestadar
    pos: verb
    pronunciation: sədəʃtəˈdar
    auxiliary: esser
    forms:
      present: [sedestadeschel, sedestadeschas, sedestadescha, sedestadein, sedestadeis, sedestadeschan]
      imperfect: [sedestadavel, sedestadavas, sedestadava, sedestadavan, sedestadavas, sedestadavan]
      conditional: [sedestadass, sedestadasses, sedestadass, sedestadassen, sedestadasses, sedestadassen]
      subjunctive: [sedestadeschi, sedestadeschies, sedestadeschi, sedestadeien, sedestadeies, sedestadeschien]
      participle: [sedestadau, sedestadaus, sedestadada, sedestadai, sedestadadas]
      imperative: [sedestadescha, sedestadei]
      gerund: sedestadond
    meanings:
      en: [to wake up]
  - id: levar
    headword: levar
    pos: verb
    pronunciation: ləˈvar
    auxiliary: esser
    forms:
      present: [level, levas, leva, levein, leveis, levan]
      imperfect: [levavel, levavas, levava, levavan, levavas, levavan]
      conditional: [levass, levasses, levass, levassen, levasses, levassen]
      subjunctive: [levi, levies, levi, leveien, leveies, levien]
      participle: [levau, levaus, levada, levai, levadas]
      imperative: [leva, levei]
      gerund: levond
    meanings:
      en: [to get up]
  - id: selavar
    headword: selavar
    pos: verb
    pronunciation: sələˈvar
    auxiliary: esser
    forms:
      present: [selavel, selavas, selava, selavein, selaveis, selavan]
      imperfect: [selavavel, selavavas, selavava, selavavan, selavavas, selavavan]
      conditional: [selavass, selavasses, selavass, selavassen, selavasses, selavassen]
      subjunctive: [selavi, selavies, selavi, selaveien, selaveies, selavien]
      participle: [selavau, selavaus, selavada, selavai, selavadas]
      imperative: [selava, selavei]
      gerund: selavond
    meanings:
      en: [to wash oneself]
  - id: sepreparar
    headword: sepreparar
    pos: verb
    pronunciation: səprəpəˈrar
    auxiliary: esser
    forms:
      present: [sepreparel, sepreparas, seprepara, sepreparein, seprepareis, sepreparan]
      imperfect: [sepreparavel, sepreparavas, sepreparava, sepreparavan, sepreparavas, sepreparavan]
      conditional: [sepreparass, sepreparasses, sepreparass, sepreparassen, sepreparasses, sepreparassen]
      subjunctive: [seprepari, sepreparies, seprepari, seprepareien, seprepareies, sepreparien]
      participle: [sepreparau, sepreparaus, sepreparada, sepreparai, sepreparadas]
      imperative: [seprepara, sepreparei]
      gerund: sepreparond
    meanings:
      en: [to get ready]
  - id: duscha
    headword: duscha
    pos: noun
    gender: f
    plural: duschas
    pronunciation: ˈduʃə
    meanings:
      en: [shower]
  - id: savun
    headword: savun
    pos: noun
    gender: m
    plural: savuns
    pronunciation: səˈvun
    meanings:
      en: [soap]
  - id: petgen
    headword: petgen
    pos: noun
    gender: m
    plural: petgens
    pronunciation: ˈpetɕən
    meanings:
      en: [comb]
  - id: spert
    headword: spert
    pos: adjective
    pronunciation: ʃpɛrt
    forms:
      feminine: sperta
      masculinePlural: sperts
      femininePlural: spertas
      predicative: sperts
    meanings:
      en: [fast, quick]
  - id: prescha
    headword: prescha
    pos: noun
    gender: f
    plural: preschas
    pronunciation: ˈpreʃə
    meanings:
      en: [hurry]
  - id: promt
    headword: promt
    pos: adjective
    pronunciation: prɔmt
    forms:
      feminine: promta
      masculinePlural: promts
      femininePlural: promtas
      predicative: promts
    meanings:
      en: [ready]
  - id: stuer
    headword: stuer
    pos: verb
    pronunciation: ʃtuˈer
    auxiliary: haver
    forms:
      present: [stoi, stos, sto, stuein, stueis, ston]
      imperfect: [stuevel, stuevas, stueva, stuevan, stuevas, stuevan]
      conditional: [stuess, stuesses, stuess, stuessen, stuesses, stuessen]
      subjunctive: [stoppi, stoppies, stoppi, stueien, stueies, stoppien]
      participle: [stuiu, null, null, null, null]
      imperative: [null, null]
      gerund: stuend
    meanings:
      en: [to have to]
  - id: savens
    headword: savens
    pos: adverb
    pronunciation: səˈvɛns
    meanings:
      en: [often]
  - id: gest
    headword: gest
    pos: adverb
    pronunciation: dʑeʃt
    meanings:
      en: [just, just now]
  - id: turnar
    headword: turnar
    pos: verb
    pronunciation: turˈnar
    auxiliary: esser
    forms:
      present: [tuornel, tuornas, tuorna, turnein, turneis, tuornan]
      imperfect: [turnavel, turnavas, turnava, turnavan, turnavas, turnavan]
      conditional: [turnass, turnasses, turnass, turnassen, turnasses, turnassen]
      subjunctive: [tuorni, tuornies, tuorni, turneien, turneies, tuornien]
      participle: [turnau, turnaus, turnada, turnai, turnadas]
      imperative: [tuorna, turnei]
      gerund: turnond
    meanings:
      en: [to return, to come back]
  - id: plumatsch
    headword: plumatsch
    pos: noun
    gender: m
    plural: plumatschs
    pronunciation: pluˈmatʃ
    meanings:
      en: [pillow]
  - id: cozza
    headword: cozza
    pos: noun
    gender: f
    plural: cozzas
    pronunciation: ˈkɔtsə
    meanings:
      en: [blanket, duvet]
  - id: sedurmentar
    headword: sedurmentar
    pos: verb
    pronunciation: sədurmənˈtar
    auxiliary: esser
    forms:
      present: [sedurmentel, sedurmentas, sedurmenta, sedurmentein, sedurmenteis, sedurmentan]
      imperfect: [sedurmentavel, sedurmentavas, sedurmentava, sedurmentavan, sedurmentavas, sedurmentavan]
      conditional: [sedurmentass, sedurmentasses, sedurmentass, sedurmentassen, sedurmentasses, sedurmentassen]
      subjunctive: [sedurmenti, sedurmenties, sedurmenti, sedurmenteien, sedurmenteies, sedurmentien]
      participle: [sedurmentau, sedurmentaus, sedurmentada, sedurmentai, sedurmentadas]
      imperative: [sedurmenta, sedurmentei]
      gerund: sedurmentond
    meanings:
      en: [to fall asleep]
  - id: durmir
    headword: durmir
    pos: verb
    pronunciation: durˈmir
    auxiliary: haver
    forms:
      present: [dormel, dormas, dorma, durmin, durmis, dorman]
      imperfect: [durmevel, durmevas, durmeva, durmevan, durmevas, durmevan]
      conditional: [durmess, durmesses, durmess, durmessen, durmesses, durmessen]
      subjunctive: [dormi, dormies, dormi, durmîen, durmîes, dormien]
      participle: [durmiu, durmius, durmida, durmi, durmidas]
      imperative: [dorma, durmi]
      gerund: durmend
    meanings:
      en: [to sleep]
