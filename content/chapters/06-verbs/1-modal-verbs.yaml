id: modal-verbs
subtitles:
  en: Can, may and should
words:
  - id: puder
    headword: puder
    pos: verb
    pronunciation: puˈder
    auxiliary: haver
    forms:
      present: [pos, pos, po, pudein, pudeis, pon]
      imperfect: [pudevel, pudevas, pudeva, pudevan, pudevas, pudevan]
      conditional: [pudess, pudesses, pudess, pudessen, pudesses, pudessen]
      subjunctive: [possi, possies, possi, pudeien, pudeies, possien]
      participle: [pudiu, null, null, null, null]
      imperative: [null, null]
      gerund: pudend
    meanings:
      en: [to be able to]
  - id: astgar
    headword: astgar
    pos: verb
    pronunciation: əʃˈtɕar
    auxiliary: haver
    forms:
      present: [astgel, astgas, astga, astgein, astgeis, astgan]
      imperfect: [astgavel, astgavas, astgava, astgavan, astgavas, astgavan]
      conditional: [astgass, astgasses, astgass, astgassen, astgasses, astgassen]
      subjunctive: [astgi, astgies, astgi, astgeien, astgeies, astgien]
      participle: [astgau, astgaus, astgada, astgai, astgadas]
      imperative: [astga, null]
      gerund: astgond
    meanings:
      en: [to be allowed to]
  - id: duer
    headword: duer
    pos: verb
    pronunciation: duˈer
    auxiliary: haver
    forms:
      present: [duei, dueis, duei, duein, dueis, duein]
      imperfect: [duevel, duevas, dueva, duevan, duevas, duevan]
      conditional: [duess, duesses, duess, duessen, duesses, duessen]
      subjunctive: [dueigi, dueigies, dueigi, dueigien, dueigies, dueigien]
      participle: [duiu, null, null, null, null]
      imperative: [null, null]
      gerund: duend
    meanings:
      en: [to be supposed to, ought]
  - id: schar
    headword: schar
    pos: verb
    pronunciation: ʃar
    auxiliary: haver
    forms:
      present: [laschel, lais, lai, schein, scheis, lain]
      imperfect: [schavel, schavas, schava, schavan, schavas, schavan]
      conditional: [schass, schasses, schass, schassen, schasses, schassen]
      subjunctive: [laschi, laschies, laschi, scheien, scheies, laschien]
      participle: [schau, schaus, schada, schai, schadas]
      imperative: [lai, schei]
      gerund: schond
      variant: [laian]
    meanings:
      en: [to let, to leave]
  - id: empruar
    headword: empruar
    pos: verb
    pronunciation: əmˈprwar
    auxiliary: haver
    forms:
      present: [emprovel, emprovas, emprova, empruein, emprueis, emprovan]
      imperfect: [empruavel, empruavas, empruava, empruavan, empruavas, empruavan]
      conditional: [empruass, empruasses, empruass, empruassen, empruasses, empruassen]
      subjunctive: [emprovi, emprovies, emprovi, emprueien, emprueies, emprovien]
      participle: [empruau, empruaus, empruada, empruai, empruadas]
      imperative: [emprova, empruei]
      gerund: empruond
    meanings:
      en: [to try, to try on]
  - id: decider
    headword: decider
    pos: verb
    pronunciation: dəˈtsidər
    auxiliary: haver
    forms:
      present: [decidel, decidas, decida, decidin, decidis, decidan]
      imperfect: [decidevel, decidevas, decideva, decidevan, decidevas, decidevan]
      conditional: [decidess, decidesses, decidess, decidessen, decidesses, decidessen]
      subjunctive: [decidi, decidies, decidi, decidîen, decidîes, decidien]
      participle: [decidiu, decidius, decidida, decidi, decididas]
      imperative: [decida, decidi]
      gerund: decidend
    meanings:
      en: [to decide]
  - id: spitgar
    headword: spitgar
    pos: verb
    pronunciation: ʃpiˈtɕar
    auxiliary: haver
    forms:
      present: [spetgel, spetgas, spetga, spitgein, spitgeis, spetgan]
      imperfect: [spitgavel, spitgavas, spitgava, spitgavan, spitgavas, spitgavan]
      conditional: [spitgass, spitgasses, spitgass, spitgassen, spitgasses, spitgassen]
      subjunctive: [spetgi, spetgies, spetgi, spitgeien, spitgeies, spetgien]
      participle: [spitgau, spitgaus, spitgada, spitgai, spitgadas]
      imperative: [spetga, spitgei]
      gerund: spitgond
    meanings:
      en: [to wait, to expect]
  - id: restar
    headword: restar
    pos: verb
    pronunciation: rəʃˈtar
    auxiliary: esser
    forms:
      present: [restel, restas, resta, restein, resteis, restan]
      imperfect: [restavel, restavas, restava, restavan, restavas, restavan]
      conditional: [restass, restasses, restass, restassen, restasses, restassen]
      subjunctive: [resti, resties, resti, resteien, resteies, restien]
      participle: [restau, restaus, restada, restai, restadas]
      imperative: [resta, restei]
      gerund: restond
    meanings:
      en: [to stay, to remain]
  - id: daventar
    headword: daventar
    pos: verb
    pronunciation: dəvənˈtar
    auxiliary: esser
    forms:
      present: [daventel, daventas, daventa, daventein, daventeis, daventan]
      imperfect: [daventavel, daventavas, daventava, daventavan, daventavas, daventavan]
      conditional: [daventass, daventasses, daventass, daventassen, daventasses, daventassen]
      subjunctive: [daventi, daventies, daventi, daventeien, daventeies, daventien]
      participle: [daventau, daventaus, daventada, daventai, daventadas]
      imperative: [daventa, daventei]
      gerund: daventond
    meanings:
      en: [to become]
  - id: lubir
    headword: lubir
    pos: verb
    pronunciation: luˈbir
    auxiliary: haver
    forms:
      present: [lubeschel, lubeschas, lubescha, lubin, lubis, lubeschan]
      imperfect: [lubevel, lubevas, lubeva, lubevan, lubevas, lubevan]
      conditional: [lubess, lubesses, lubess, lubessen, lubesses, lubessen]
      subjunctive: [lubeschi, lubeschies, lubeschi, lubîen, lubîes, lubeschien]
      participle: [lubiu, lubius, lubida, lubi, lubidas]
      imperative: [lubescha, lubi]
      gerund: lubend
    meanings:
      en: [to allow]
  - id: scumandar
    headword: scumandar
    pos: verb
    pronunciation: ʃkumənˈdar
    auxiliary: haver
    forms:
      present: [scamondel, scamondas, scamonda, scumandein, scumandeis, scamondan]
      imperfect: [scumandavel, scumandavas, scumandava, scumandavan, scumandavas, scumandavan]
      conditional: [scumandass, scumandasses, scumandass, scumandassen, scumandasses, scumandassen]
      subjunctive: [scamondi, scamondies, scamondi, scumandeien, scumandeies, scamondien]
      participle: [scumandau, scumandaus, scumandada, scumandai, scumandadas]
      imperative: [scamonda, scumandei]
      gerund: scumandond
    meanings:
      en: [to forbid]
  - id: forsa
    headword: forsa
    pos: adverb
    pronunciation: ˈfɔrsə
    meanings:
      en: [perhaps]
  - id: segir
    headword: segir
    pos: adjective
    pronunciation: səˈdʑir
    forms:
      feminine: segira
      masculinePlural: segirs
      femininePlural: segiras
      predicative: segirs
      adverb: segiramein
    meanings:
      en: [sure, certain, safe]
  - id: pusseivel
    headword: pusseivel
    pos: adjective
    pronunciation: puˈsɛjvəl
    forms:
      feminine: pusseivla
      masculinePlural: pusseivels
      femininePlural: pusseivlas
      predicative: pusseivels
    meanings:
      en: [possible]
  - id: necessari
    headword: necessari
    pos: adjective
    pronunciation: nətsəˈsari
    forms:
      feminine: necessaria
      masculinePlural: necessaris
      femininePlural: necessarias
      predicative: necessaris
    meanings:
      en: [necessary]
  - id: plan
    headword: plan
    pos: noun
    gender: m
    plural: plans
    pronunciation: plan
    meanings:
      en: [plan]
  - id: idea
    headword: idea
    pos: noun
    gender: f
    plural: ideas
    pronunciation: iˈdeə
    meanings:
      en: [idea]
  - id: secapescha
    headword: secapescha
    pos: adverb
    pronunciation: səkəˈpeʃə
    meanings:
      en: [of course]
