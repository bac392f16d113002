id: teamwork
subtitles:
  en: Getting things done
words:
  - id: realisar
    headword: realisar
    pos: verb
    pronunciation: rəəliˈzar
    auxiliary: haver
    forms:
      present: [realiseschel, realiseschas, realisescha, realisein, realiseis, realiseschan]
      imperfect: [realisavel, realisavas, realisava, realisavan, realisavas, realisavan]
      conditional: [realisass, realisasses, realisass, realisassen, realisasses, realisassen]
      subjunctive: [realiseschi, realiseschies, realiseschi, realiseien, realiseies, realiseschien]
      participle: [realisau, realisaus, realisada, realisai, realisadas]
      imperative: [realisescha, realisei]
      gerund: realisond
    meanings:
      en: [to carry out, to realise]
  - id: pretender
    headword: pretender
    pos: verb
    pronunciation: prəˈtɛndər
    auxiliary: haver
    forms:
      present: [pretendel, pretendas, pretenda, pretendin, pretendis, pretendan]
      imperfect: [pretendevel, pretendevas, pretendeva, pretendevan, pretendevas, pretendevan]
      conditional: [pretendess, pretendesses, pretendess, pretendessen, pretendesses, pretendessen]
      subjunctive: [pretendi, pretendies, pretendi, pretendîen, pretendîes, pretendien]
      participle: [pretendiu, pretendius, pretendida, pretendi, pretendidas]
      imperative: [pretenda, pretendi]
      gerund: pretendend
    meanings:
      en: [to demand, to claim]
  - id: surprender
    headword: surprender
    pos: verb
    pronunciation: zurˈprɛndər
    auxiliary: haver
    forms:
      present: [surprendel, surprendas, surpren, surprendein, surprendeis, surprendan]
      imperfect: [surprendevel, surprendevas, surprendeva, surprendevan, surprendevas, surprendevan]
      conditional: [surprendess, surprendesses, surprendess, surprendessen, surprendesses, surprendessen]
      subjunctive: [surprendi, surprendies, surprendi, surprendeien, surprendeies, surprendien]
      participle: [surpriu, surprius, surprida, surpri, surpridas]
      imperative: [surpren, surprendei]
      gerund: surprendend
    meanings:
      en: [to take over]
  - id: surdar
    headword: surdar
    pos: verb
    pronunciation: zurˈdar
    auxiliary: haver
    forms:
      present: [surdun, surdas, surdat, surdein, surdeis, surdattan]
      imperfect: [surdevel, surdevas, surdeva, surdevan, surdevas, surdevan]
      conditional: [surdess, surdesses, surdess, surdessen, surdesses, surdessen]
      subjunctive: [surdetti, surdetties, surdetti, surdeien, surdeies, surdettien]
      participle: [surdau, surdaus, surdada, surdai, surdadas]
      imperative: [surdai, surdei]
      gerund: surdend
    meanings:
      en: [to hand over]
  - id: remplazzar
    headword: remplazzar
    pos: verb
    pronunciation: rəmpləˈtsar
    auxiliary: haver
    forms:
      present: [remplazzel, remplazzas, remplazza, remplazzein, remplazzeis, remplazzan]
      imperfect: [remplazzavel, remplazzavas, remplazzava, remplazzavan, remplazzavas, remplazzavan]
      conditional: [remplazzass, remplazzasses, remplazzass, remplazzassen, remplazzasses, remplazzassen]
      subjunctive: [remplazzi, remplazzies, remplazzi, remplazzeien, remplazzeies, remplazzien]
      participle: [remplazzau, remplazzaus, remplazzada, remplazzai, remplazzadas]
      imperative: [remplazza, remplazzei]
      gerund: remplazzond
    meanings:
      en: [to replace]
  - id: sustener
    headword: sustener
    pos: verb
    pronunciation: suʃtəˈner
    auxiliary: haver
    forms:
      present: [sustegnel, sustegns, sustegn, sustenin, sustenis, sustegnan]
      imperfect: [sustenevel, sustenevas, susteneva, sustenevan, sustenevas, sustenevan]
      conditional: [susteness, sustenesses, susteness, sustenessen, sustenesses, sustenessen]
      subjunctive: [sustegni, sustegnies, sustegni, sustenîen, sustenîes, sustegnien]
      participle: [susteniu, sustenius, sustenida, susteni, sustenidas]
      imperative: [sustegn, susteni]
      gerund: sustenend
    meanings:
      en: [to support]
  - id: promover
    headword: promover
    pos: verb
    pronunciation: prɔˈmɔvər
    auxiliary: haver
    forms:
      present: [promovel, promovas, promova, promovin, promovis, promovan]
      imperfect: [promovevel, promovevas, promoveva, promovevan, promovevas, promovevan]
      conditional: [promovess, promovesses, promovess, promovessen, promovesses, promovessen]
      subjunctive: [promovi, promovies, promovi, promovîen, promovîes, promovien]
      participle: [promoviu, promovius, promovida, promovi, promovidas]
      imperative: [promova, promovi]
      gerund: promovend
    meanings:
      en: [to promote]
  - id: mantener
    headword: mantener
    pos: verb
    pronunciation: məntəˈner
    auxiliary: haver
    forms:
      present: [mantegnel, mantegns, mantegn, mantenin, mantenis, mantegnan]
      imperfect: [mantenevel, mantenevas, manteneva, mantenevan, mantenevas, mantenevan]
      conditional: [manteness, mantenesses, manteness, mantenessen, mantenesses, mantenessen]
      subjunctive: [mantegni, mantegnies, mantegni, mantenîen, mantenîes, mantegnien]
      participle: [manteniu, mantenius, mantenida, manteni, mantenidas]
      imperative: [mantegn, manteni]
      gerund: mantenend
    meanings:
      en: [to maintain]
  - id: occupar
    headword: occupar
    pos: verb
    pronunciation: ɔkuˈpar
    auxiliary: haver
    forms:
      present: [occupeschel, occupeschas, occupescha, occupein, occupeis, occupeschan]
      imperfect: [occupavel, occupavas, occupava, occupavan, occupavas, occupavan]
      conditional: [occupass, occupasses, occupass, occupassen, occupasses, occupassen]
      subjunctive: [occupeschi, occupeschies, occupeschi, occupeien, occupeies, occupeschien]
      participle: [occupau, occupaus, occupada, occupai, occupadas]
      imperative: [occupescha, occupei]
      gerund: occupond
    meanings:
      en: [to occupy, to keep busy]
  - id: scaffir
    headword: scaffir
    pos: verb
    pronunciation: ʃkəˈfir
    auxiliary: haver
    forms:
      present: [scaffeschel, scaffeschas, scaffescha, scaffin, scaffis, scaffeschan]
      imperfect: [scaffevel, scaffevas, scaffeva, scaffevan, scaffevas, scaffevan]
      conditional: [scaffess, scaffesses, scaffess, scaffessen, scaffesses, scaffessen]
      subjunctive: [scaffeschi, scaffeschies, scaffeschi, scaffîen, scaffîes, scaffeschien]
      participle: [scaffiu, scaffius, scaffida, scaffi, scaffidas]
      imperative: [scaffescha, scaffi]
      gerund: scaffend
    meanings:
      en: [to create]
  - id: adattar
    headword: adattar
    pos: verb
    pronunciation: ədəˈtar
    auxiliary: haver
    forms:
      present: [adatteschel, adatteschas, adattescha, adattein, adatteis, adatteschan]
      imperfect: [adattavel, adattavas, adattava, adattavan, adattavas, adattavan]
      conditional: [adattass, adattasses, adattass, adattassen, adattasses, adattassen]
      subjunctive: [adatteschi, adatteschies, adatteschi, adatteien, adatteies, adatteschien]
      participle: [adattau, adattaus, adattada, adattai, adattadas]
      imperative: [adattescha, adattei]
      gerund: adattond
    meanings:
      en: [to adapt]
  - id: avantatg
    headword: avantatg
    pos: noun
    gender: m
    plural: avantatgs
    pronunciation: əvənˈtatɕ
    meanings:
      en: [advantage]
  - id: basegns
    headword: basegns
    pos: noun
    gender: m
    plural: basegns
    pronunciation: bəˈzeɲs
    meanings:
      en: [need]
  - id: cundiziun
    headword: cundiziun
    pos: noun
    gender: f
    plural: cundiziuns
    pronunciation: kundiˈtsjun
    meanings:
      en: [condition]
  - id: collaboraziun
    headword: collaboraziun
    pos: noun
    gender: f
    plural: collaboraziuns
    pronunciation: kɔləbɔrəˈtsjun
    meanings:
      en: [cooperation]
  - id: mied
    headword: mied
    pos: noun
    gender: m
    plural: mieds
    pronunciation: miət
    meanings:
      en: [means]
  - id: positiv
    headword: positiv
    pos: adjective
    pronunciation: pɔziˈtif
    forms:
      feminine: positiva
      masculinePlural: positivs
      femininePlural: positivas
      predicative: positivs
      adverb: positivamein
    meanings:
      en: [positive]
  - id: persunal
    headword: persunal
    pos: adjective
    pronunciation: pərsuˈnal
    forms:
      feminine: persunala
      masculinePlural: persunals
      femininePlural: persunalas
      predicative: persunals
      adverb: persunalmein
    meanings:
      en: [personal]
  - id: mesirar
    headword: mesirar
    pos: verb
    pronunciation: məziˈrar
    auxiliary: haver
    forms:
      present: [mesirel, mesiras, mesira, mesirein, mesireis, mesiran]
      imperfect: [mesiravel, mesiravas, mesirava, mesiravan, mesiravas, mesiravan]
      conditional: [mesirass, mesirasses, mesirass, mesirassen, mesirasses, mesirassen]
      subjunctive: [mesiri, mesiries, mesiri, mesireien, mesireies, mesirien]
      participle: [mesirau, mesiraus, mesirada, mesirai, mesiradas]
      imperative: [mesira, mesirei]
      gerund: mesirond
    meanings:
      en: [to measure]
