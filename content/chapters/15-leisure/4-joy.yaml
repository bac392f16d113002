id: joy
subtitles:
  en: Joy and love
words:
  - id: sentiment
    headword: sentiment
    pos: noun
    gender: m
    plural: sentiments
    pronunciation: səntiˈmɛnt
    meanings:
      en: [feeling]
  - id: legria
    headword: legria
    pos: noun
    gender: f
    plural: legrias
    pronunciation: ləˈɡriə
    meanings:
      en: [joy, fun]
  - id: cletg
    headword: cletg
    pos: noun
    gender: m
    plural: cletgs
    pronunciation: kletɕ
    meanings:
      en: [luck]
  - id: ventireivel
    headword: ventireivel
    pos: adjective
    pronunciation: vəntiˈrɛjvəl
    forms:
      feminine: ventireivla
      masculinePlural: ventireivels
      femininePlural: ventireivlas
      predicative: ventireivels
    meanings:
      en: [happy]
  - id: carezia
    headword: carezia
    pos: noun
    gender: f
    plural: carezias
    pronunciation: kəˈretsjə
    meanings:
      en: [love]
  - id: amicezia
    headword: amicezia
    pos: noun
    gender: f
    plural: amicezias
    pronunciation: əmiˈtsetsjə
    meanings:
      en: [friendship]
  - id: betsch
    headword: betsch
    pos: noun
    gender: m
    plural: betschs
    pronunciation: betʃ
    meanings:
      en: [kiss]
  - id: rir
    headword: rir
    pos: verb
    pronunciation: rir
    auxiliary: haver
    forms:
      present: [riel, ris, ri, riein, rieis, rian]
      imperfect: [rievel, rievas, rieva, rievan, rievas, rievan]
      conditional: [riess, riesses, riess, riessen, riesses, riessen]
      subjunctive: [rigi, rigies, rigi, rieien, rieies, rigien]
      participle: [ris, null, null, null, null]
      imperative: [ri, riei]
      gerund: riend
    meanings:
      en: [to laugh]
  - id: selegrar
    headword: selegrar
    pos: verb
    pronunciation: sələˈɡrar
    auxiliary: esser
    forms:
      present: [selegrel, selegras, selegra, selegrein, selegreis, selegran]
      imperfect: [selegravel, selegravas, selegrava, selegravan, selegravas, selegravan]
      conditional: [selegrass, selegrasses, selegrass, selegrassen, selegrasses, selegrassen]
      subjunctive: [selegri, selegries, selegri, selegreien, selegreies, selegrien]
      participle: [selegrau, selegraus, selegrada, selegrai, selegradas]
      imperative: [selegra, selegrei]
      gerund: selegrond
    meanings:
      en: [to look forward, to be glad]
  - id: speronza
    headword: speronza
    pos: noun
    gender: f
    plural: speronzas
    pronunciation: ʃpəˈrɔntsə
    meanings:
      en: [hope]
  - id: siemi
    headword: siemi
    pos: noun
    gender: m
    plural: siemis
    pronunciation: ˈsiəmi
    meanings:
      en: [dream]
  - id: semiar
    headword: semiar
    pos: verb
    pronunciation: səˈmjar
    auxiliary: haver
    forms:
      present: [siemiel, siemias, siemia, semiein, semieis, siemian]
      imperfect: [semiavel, semiavas, semiava, semiavan, semiavas, semiavan]
      conditional: [semiass, semiasses, semiass, semiassen, semiasses, semiassen]
      subjunctive: [siemi, siemies, siemi, semieien, semieies, siemien]
      participle: [semiau, semiaus, semiada, semiai, semiadas]
      imperative: [siemia, semiei]
      gerund: semiond
    meanings:
      en: [to dream]
  - id: giavisch
    headword: giavisch
    pos: noun
    gender: m
    plural: giavischs
    pronunciation: dʑəˈviʃ
    meanings:
      en: [wish]
  - id: surpresa
    headword: surpresa
    pos: noun
    gender: f
    plural: surpresas
    pronunciation: zurˈprezə
    meanings:
      en: [surprise]
  - id: stupent
    headword: stupent
    pos: adjective
    pronunciation: ʃtuˈpɛnt
    forms:
      feminine: stupenta
      masculinePlural: stupents
      femininePlural: stupentas
      predicative: stupents
    meanings:
      en: [wonderful]
  - id: spass
    headword: spass
    pos: noun
    gender: m
    plural: spass
    pronunciation: ʃpas
    meanings:
      en: [joke]
  - id: embratschar
    headword: embratschar
    pos: verb
    pronunciation: əmbrəˈtʃar
    auxiliary: haver
    forms:
      present: [embratschel, embratschas, embratscha, embratschein, embratscheis, embratschan]
      imperfect: [embratschavel, embratschavas, embratschava, embratschavan, embratschavas, embratschavan]
      conditional: [embratschass, embratschasses, embratschass, embratschassen, embratschasses, embratschassen]
      subjunctive: [embratschi, embratschies, embratschi, embratscheien, embratscheies, embratschien]
      participle: [embratschau, embratschaus, embratschada, embratschai, embratschadas]
      imperative: [embratscha, embratschei]
      gerund: embratschond
    meanings:
      en: [to hug]
  - id: sefidar
    headword: sefidar
    pos: verb
    pronunciation: səfiˈdar
    auxiliary: esser
    forms:
      present: [sefidel, sefidas, sefida, sefidein, sefideis, sefidan]
      imperfect: [sefidavel, sefidavas, sefidava, sefidavan, sefidavas, sefidavan]
      conditional: [sefidass, sefidasses, sefidass, sefidassen, sefidasses, sefidassen]
      subjunctive: [sefidi, sefidies, sefidi, sefideien, sefideies, sefidien]
      participle: [sefidau, sefidaus, sefidada, sefidai, sefidadas]
      imperative: [sefida, sefidei]
      gerund: sefidond
    meanings:
      en: [to trust]
  - id: cordial
    headword: cordial
    pos: adjective
    pronunciation: kɔrˈdjal
    forms:
      feminine: cordiala
      masculinePlural: cordials
      femininePlural: cordialas
      predicative: cordials
      adverb: cordialmein
    meanings:
      en: [warm, cordial]
