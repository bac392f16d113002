id: public-order
subtitles:
  en: Police and fire brigade
words:
  - id: polizia
    headword: polizia
    pos: noun
    gender: f
    plural: polizias
    pronunciation: pɔliˈtsiə
    meanings:
      en: [police]
  - id: pumpier
    headword: pumpier
    pos: noun
    gender: m
    plural: pumpiers
    pronunciation: pumˈpiər
    meanings:
      en: [firefighter]
  - id: dertgira
    headword: dertgira
    pos: noun
    gender: f
    plural: dertgiras
    pronunciation: dərˈtɕirə
    meanings:
      en: [court]
  - id: derschader
    headword: derschader
    pos: noun
    gender: m
    plural: derschaders
    pronunciation: dərˈʒadər
    forms:
      feminine: derschadra
      femininePlural: derschadras
    meanings:
      en: [judge]
  - id: lader
    headword: lader
    pos: noun
    gender: m
    plural: laders
    pronunciation: ˈladər
    forms:
      feminine: ladra
      femininePlural: ladras
    meanings:
      en: [thief]
  - id: engular
    headword: engular
    pos: verb
    pronunciation: əŋɡuˈlar
    auxiliary: haver
    forms:
      present: [engolel, engolas, engola, engulein, enguleis, engolan]
      imperfect: [engulavel, engulavas, engulava, engulavan, engulavas, engulavan]
      conditional: [engulass, engulasses, engulass, engulassen, engulasses, engulassen]
      subjunctive: [engoli, engolies, engoli, enguleien, enguleies, engolien]
      participle: [engulau, engulaus, engulada, engulai, enguladas]
      imperative: [engola, engulei]
      gerund: engulond
    meanings:
      en: [to steal]
  - id: perschun
    headword: perschun
    pos: noun
    gender: f
    plural: perschuns
    pronunciation: pərˈʒun
    meanings:
      en: [prison]
  - id: perdetga
    headword: perdetga
    pos: noun
    gender: f
    plural: perdetgas
    pronunciation: pərˈdetɕə
    meanings:
      en: [witness]
  - id: schuldau
    headword: schuldau
    pos: noun
    gender: m
    plural: schuldaus
    pronunciation: ʒulˈdaw
    meanings:
      en: [soldier]
  - id: uiara
    headword: uiara
    pos: noun
    gender: f
    plural: uiaras
    pronunciation: uˈjarə
    meanings:
      en: [war]
  - id: pasch
    headword: pasch
    pos: noun
    gender: f
    pronunciation: paʃ
    meanings:
      en: [peace]
  - id: stizzar
    headword: stizzar
    pos: verb
    pronunciation: ʃtiˈtsar
    auxiliary: haver
    forms:
      present: [stezzel, stezzas, stezza, stizzein, stizzeis, stezzan]
      imperfect: [stizzavel, stizzavas, stizzava, stizzavan, stizzavas, stizzavan]
      conditional: [stizzass, stizzasses, stizzass, stizzassen, stizzasses, stizzassen]
      subjunctive: [stezzi, stezzies, stezzi, stizzeien, stizzeies, stezzien]
      participle: [stizzau, stizzaus, stizzada, stizzai, stizzadas]
      imperative: [stezza, stizzei]
      gerund: stizzond
    meanings:
      en: [to put out, to turn off]
  - id: impedir
    headword: impedir
    pos: verb
    pronunciation: impəˈdir
    auxiliary: haver
    forms:
      present: [impedeschel, impedeschas, impedescha, impedin, impedis, impedeschan]
      imperfect: [impedevel, impedevas, impedeva, impedevan, impedevas, impedevan]
      conditional: [impedess, impedesses, impedess, impedessen, impedesses, impedessen]
      subjunctive: [impedeschi, impedeschies, impedeschi, impedîen, impedîes, impedeschien]
      participle: [impediu, impedius, impedida, impedi, impedidas]
      imperative: [impedescha, impedi]
      gerund: impedend
    meanings:
      en: [to prevent]
  - id: proteger
    headword: proteger
    pos: verb
    pronunciation: prɔˈtedʑər
    auxiliary: haver
    forms:
      present: [protegel, protegias, protegia, protegin, protegis, protegian]
      imperfect: [protegevel, protegevas, protegeva, protegevan, protegevas, protegevan]
      conditional: [protegess, protegesses, protegess, protegessen, protegesses, protegessen]
      subjunctive: [protegi, protegies, protegi, protegîen, protegîes, protegien]
      participle: [protegiu, protegius, protegida, protegi, protegidas]
      imperative: [protegia, protegi]
      gerund: protegend
    meanings:
      en: [to protect]
  - id: caschunar
    headword: caschunar
    pos: verb
    pronunciation: kəʒuˈnar
    auxiliary: haver
    forms:
      present: [caschunel, caschunas, caschuna, caschunein, caschuneis, caschunan]
      imperfect: [caschunavel, caschunavas, caschunava, caschunavan, caschunavas, caschunavan]
      conditional: [caschunass, caschunasses, caschunass, caschunassen, caschunasses, caschunassen]
      subjunctive: [caschuni, caschunies, caschuni, caschuneien, caschuneies, caschunien]
      participle: [caschunau, caschunaus, caschunada, caschunai, caschunadas]
      imperative: [caschuna, caschunei]
      gerund: caschunond
    meanings:
      en: [to cause]
  - id: controllar
    headword: controllar
    pos: verb
    pronunciation: kɔntrɔˈlar
    auxiliary: haver
    forms:
      present: [controlleschel, controlleschas, controllescha, controllein, controlleis, controlleschan]
      imperfect: [controllavel, controllavas, controllava, controllavan, controllavas, controllavan]
      conditional: [controllass, controllasses, controllass, controllassen, controllasses, controllassen]
      subjunctive: [controlleschi, controlleschies, controlleschi, controlleien, controlleies, controlleschien]
      participle: [controllau, controllaus, controllada, controllai, controlladas]
      imperative: [controllescha, controllei]
      gerund: controllond
    meanings:
      en: [to check]
  - id: mazzar
    headword: mazzar
    pos: verb
    pronunciation: məˈtsar
    auxiliary: haver
    forms:
      present: [mazzel, mazzas, mazza, mazzein, mazzeis, mazzan]
      imperfect: [mazzavel, mazzavas, mazzava, mazzavan, mazzavas, mazzavan]
      conditional: [mazzass, mazzasses, mazzass, mazzassen, mazzasses, mazzassen]
      subjunctive: [mazzi, mazzies, mazzi, mazzeien, mazzeies, mazzien]
      participle: [mazzau, mazzaus, mazzada, mazzai, mazzadas]
      imperative: [mazza, mazzei]
      gerund: mazzond
    meanings:
      en: [to kill]
  - id: castitg
    headword: castitg
    pos: noun
    gender: m
    plural: castitgs
    pronunciation: kəʃˈtitɕ
    meanings:
      en: [punishment]
