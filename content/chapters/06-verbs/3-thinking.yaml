id: thinking
subtitles:
  en: Thinking and believing
words:
  - id: crer
    headword: crer
    pos: verb
    pronunciation: krer
    auxiliary: haver
    forms:
      present: [creiel, creis, crei, cartein, carteis, crein]
      imperfect: [cartevel, cartevas, carteva, cartevan, cartevas, cartevan]
      conditional: [cartess, cartesses, cartess, cartessen, cartesses, cartessen]
      subjunctive: [creigi, creigies, creigi, carteien, carteies, creigien]
      participle: [cartiu, cartius, cartida, carti, cartidas]
      imperative: [crei, cartei]
      gerund: cartend
      variant: [creian]
    meanings:
      en: [to believe]
  - id: patertgar
    headword: patertgar
    pos: verb
    pronunciation: pətərˈtɕar
    auxiliary: haver
    forms:
      present: [patratgel, patratgas, patratga, patertgein, patertgeis, patratgan]
      imperfect: [patertgavel, patertgavas, patertgava, patertgavan, patertgavas, patertgavan]
      conditional: [patertgass, patertgasses, patertgass, patertgassen, patertgasses, patertgassen]
      subjunctive: [patratgi, patratgies, patratgi, patertgeien, patertgeies, patratgien]
      participle: [patertgau, patertgaus, patertgada, patertgai, patertgadas]
      imperative: [patratga, patertgei]
      gerund: patertgond
    meanings:
      en: [to think, to reflect]
  - id: tertgar
    headword: tertgar
    pos: verb
    pronunciation: tərˈtɕar
    auxiliary: haver
    forms:
      present: [tratgel, tratgas, tratga, tertgein, tertgeis, tratgan]
      imperfect: [tertgavel, tertgavas, tertgava, tertgavan, tertgavas, tertgavan]
      conditional: [tertgass, tertgasses, tertgass, tertgassen, tertgasses, tertgassen]
      subjunctive: [tratgi, tratgies, tratgi, tertgeien, tertgeies, tratgien]
      participle: [tertgau, tertgaus, tertgada, tertgai, tertgadas]
      imperative: [tratga, tertgei]
      gerund: tertgond
    meanings:
      en: [to think, to suppose]
  - id: manegiar
    headword: manegiar
    pos: verb
    pronunciation: mənəˈdʑar
    auxiliary: haver
    forms:
      present: [manegel, manegias, manegia, manegein, manegeis, manegian]
      imperfect: [manegiavel, manegiavas, manegiava, manegiavan, manegiavas, manegiavan]
      conditional: [manegiass, manegiasses, manegiass, manegiassen, manegiasses, manegiassen]
      subjunctive: [manegi, manegies, manegi, manegeien, manegeies, manegien]
      participle: [manegiau, manegiaus, manegiada, manegiai, manegiadas]
      imperative: [manegia, manegei]
      gerund: manegiond
    meanings:
      en: [to mean, to think]
  - id: parer
    headword: parer
    pos: verb
    pronunciation: pəˈrer
    auxiliary: haver
    forms:
      present: [parel, paras, para, parin, paris, paran]
      imperfect: [parevel, parevas, pareva, parevan, parevas, parevan]
      conditional: [paress, paresses, paress, paressen, paresses, paressen]
      subjunctive: [pari, paries, pari, parîen, parîes, parien]
      participle: [pariu, parius, parida, pari, paridas]
      imperative: [para, pari]
      gerund: parend
    meanings:
      en: [to seem]
  - id: emblidar
    headword: emblidar
    pos: verb
    pronunciation: əmbliˈdar
    auxiliary: haver
    forms:
      present: [emblidel, emblidas, emblida, emblidein, emblideis, emblidan]
      imperfect: [emblidavel, emblidavas, emblidava, emblidavan, emblidavas, emblidavan]
      conditional: [emblidass, emblidasses, emblidass, emblidassen, emblidasses, emblidassen]
      subjunctive: [emblidi, emblidies, emblidi, emblideien, emblideies, emblidien]
      participle: [emblidau, emblidaus, emblidada, emblidai, emblidadas]
      imperative: [emblida, emblidei]
      gerund: emblidond
    meanings:
      en: [to forget]
  - id: seregurdar
    headword: seregurdar
    pos: verb
    pronunciation: sərəɡurˈdar
    auxiliary: esser
    forms:
      present: [seregordel, seregordas, seregorda, seregurdein, seregurdeis, seregordan]
      imperfect: [seregurdavel, seregurdavas, seregurdava, seregurdavan, seregurdavas, seregurdavan]
      conditional: [seregurdass, seregurdasses, seregurdass, seregurdassen, seregurdasses, seregurdassen]
      subjunctive: [seregordi, seregordies, seregordi, seregurdeien, seregurdeies, seregordien]
      participle: [seregurdau, seregurdaus, seregurdada, seregurdai, seregurdadas]
      imperative: [seregorda, seregurdei]
      gerund: seregurdond
    meanings:
      en: [to remember]
  - id: sperar
    headword: sperar
    pos: verb
    pronunciation: ʃpəˈrar
    auxiliary: haver
    forms:
      present: [sperel, speras, spera, sperein, spereis, speran]
      imperfect: [speravel, speravas, sperava, speravan, speravas, speravan]
      conditional: [sperass, sperasses, sperass, sperassen, sperasses, sperassen]
      subjunctive: [speri, speries, speri, spereien, spereies, sperien]
      participle: [sperau, speraus, sperada, sperai, speradas]
      imperative: [spera, sperei]
      gerund: sperond
    meanings:
      en: [to hope]
  - id: fallir
    headword: fallir
    pos: verb
    pronunciation: fəˈlir
    auxiliary: haver
    forms:
      present: [falleschel, falleschas, fallescha, fallin, fallis, falleschan]
      imperfect: [fallevel, fallevas, falleva, fallevan, fallevas, fallevan]
      conditional: [falless, fallesses, falless, fallessen, fallesses, fallessen]
      subjunctive: [falleschi, falleschies, falleschi, fallîen, fallîes, falleschien]
      participle: [falliu, fallius, fallida, falli, fallidas]
      imperative: [fallescha, falli]
      gerund: fallend
    meanings:
      en: [to make a mistake]
  - id: patratg
    headword: patratg
    pos: noun
    gender: m
    plural: patratgs
    pronunciation: pəˈtratɕ
    meanings:
      en: [thought]
  - id: meini
    headword: meini
    pos: noun
    gender: m
    plural: meinis
    pronunciation: ˈmɛjni
    meanings:
      en: [opinion]
  - id: raschun
    headword: raschun
    pos: noun
    gender: f
    plural: raschuns
    pronunciation: rəˈʒun
    meanings:
      en: [reason]
  - id: dubi
    headword: dubi
    pos: noun
    gender: m
    plural: dubis
    pronunciation: ˈdubi
    meanings:
      en: [doubt]
  - id: verdad
    headword: verdad
    pos: noun
    gender: f
    plural: verdads
    pronunciation: vərˈdat
    meanings:
      en: [truth]
  - id: problem
    headword: problem
    pos: noun
    gender: m
    plural: problems
    pronunciation: prɔˈblem
    meanings:
      en: [problem]
  - id: sempel
    headword: sempel
    pos: adjective
    pronunciation: ˈsempəl
    forms:
      feminine: sempla
      masculinePlural: sempels
      femininePlural: semplas
      predicative: sempels
      adverb: semplamein
    meanings:
      en: [simple, easy]
  - id: impurtont
    headword: impurtont
    pos: adjective
    pronunciation: impurˈtɔnt
    forms:
      feminine: impurtonta
      masculinePlural: impurtonts
      femininePlural: impurtontas
      predicative: impurtonts
    meanings:
      en: [important]
  - id: endretg
    headword: endretg
    pos: adverb
    pronunciation: ənˈdretɕ
    meanings:
      en: [right, correctly]
