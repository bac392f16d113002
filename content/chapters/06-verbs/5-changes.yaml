id: changes
subtitles:
  en: Starting and stopping
words:
  - id: midar
    headword: midar
    pos: verb
    pronunciation: miˈdar
    auxiliary: haver
    forms:
      present: [midel, midas, mida, midein, mideis, midan]
      imperfect: [midavel, midavas, midava, midavan, midavas, midavan]
      conditional: [midass, midasses, midass, midassen, midasses, midassen]
      subjunctive: [midi, midies, midi, mideien, mideies, midien]
      participle: [midau, midaus, midada, midai, midadas]
      imperative: [mida, midei]
      gerund: midond
    meanings:
      en: [to change]
  - id: finir
    headword: finir
    pos: verb
    pronunciation: fiˈnir
    auxiliary: haver
    forms:
      present: [fineschel, fineschas, finescha, finin, finis, fineschan]
      imperfect: [finevel, finevas, fineva, finevan, finevas, finevan]
      conditional: [finess, finesses, finess, finessen, finesses, finessen]
      subjunctive: [fineschi, fineschies, fineschi, finîen, finîes, fineschien]
      participle: [finiu, finius, finida, fini, finidas]
      imperative: [finescha, fini]
      gerund: finend
    meanings:
      en: [to finish]
  - id: calar
    headword: calar
    pos: verb
    pronunciation: kəˈlar
    auxiliary: haver
    forms:
      present: [calel, calas, cala, calein, caleis, calan]
      imperfect: [calavel, calavas, calava, calavan, calavas, calavan]
      conditional: [calass, calasses, calass, calassen, calasses, calassen]
      subjunctive: [cali, calies, cali, caleien, caleies, calien]
      participle: [calau, calaus, calada, calai, caladas]
      imperative: [cala, calei]
      gerund: calond
    meanings:
      en: [to stop]
  - id: cuntinuar
    headword: cuntinuar
    pos: verb
    pronunciation: kuntiˈnwar
    auxiliary: haver
    forms:
      present: [cuntinueschel, cuntinueschas, cuntinuescha, cuntinuein, cuntinueis, cuntinueschan]
      imperfect: [cuntinuavel, cuntinuavas, cuntinuava, cuntinuavan, cuntinuavas, cuntinuavan]
      conditional: [cuntinuass, cuntinuasses, cuntinuass, cuntinuassen, cuntinuasses, cuntinuassen]
      subjunctive: [cuntinueschi, cuntinueschies, cuntinueschi, cuntinueien, cuntinueies, cuntinueschien]
      participle: [cuntinuau, cuntinuaus, cuntinuada, cuntinuai, cuntinuadas]
      imperative: [cuntinuescha, cuntinuei]
      gerund: cuntinuond
    meanings:
      en: [to continue]
  - id: survegnir
    headword: survegnir
    pos: verb
    pronunciation: survəˈɲir
    auxiliary: haver
    forms:
      present: [survegnel, survegns, survegn, survegnin, survegnis, survegnan]
      imperfect: [survegnevel, survegnevas, survegneva, survegnevan, survegnevas, survegnevan]
      conditional: [survegness, survegnesses, survegness, survegnessen, survegnesses, survegnessen]
      subjunctive: [survegni, survegnies, survegni, survegnîen, survegnîes, survegnien]
      participle: [survegniu, survegnius, survegnida, survegni, survegnidas]
      imperative: [survegn, survegni]
      gerund: survegnend
    meanings:
      en: [to get, to receive]
  - id: piarder
    headword: piarder
    pos: verb
    pronunciation: ˈpjardər
    auxiliary: haver
    forms:
      present: [piardel, piardas, piarda, perdin, perdis, piardan]
      imperfect: [perdevel, perdevas, perdeva, perdevan, perdevas, perdevan]
      conditional: [perdess, perdesses, perdess, perdessen, perdesses, perdessen]
      subjunctive: [piardi, piardies, piardi, perdîen, perdîes, piardien]
      participle: [piars, piars, piarsa, piars, piarsas]
      imperative: [piarda, perdi]
      gerund: perdend
    meanings:
      en: [to lose]
  - id: muncar
    headword: muncar
    pos: verb
    pronunciation: muŋˈkar
    auxiliary: haver
    forms:
      present: [maunchel, mauncas, maunca, munchein, muncheis, mauncan]
      imperfect: [muncavel, muncavas, muncava, muncavan, muncavas, muncavan]
      conditional: [muncass, muncasses, muncass, muncassen, muncasses, muncassen]
      subjunctive: [maunchi, maunchies, maunchi, muncheien, muncheies, maunchien]
      participle: [muncau, muncaus, muncada, muncai, muncadas]
      imperative: [maunca, munchei]
      gerund: muncond
    meanings:
      en: [to be missing, to lack]
  - id: succeder
    headword: succeder
    pos: verb
    pronunciation: suˈktsedər
    auxiliary: esser
    forms:
      present: [succedel, succedas, succeda, succedin, succedis, succedan]
      imperfect: [succedevel, succedevas, succedeva, succedevan, succedevas, succedevan]
      conditional: [succedess, succedesses, succedess, succedessen, succedesses, succedessen]
      subjunctive: [succedi, succedies, succedi, succedîen, succedîes, succedien]
      participle: [succediu, succedius, succedida, succedi, succedidas]
      imperative: [succeda, succedi]
      gerund: succedend
    meanings:
      en: [to happen]
  - id: cuzzar
    headword: cuzzar
    pos: verb
    pronunciation: kuˈtsar
    auxiliary: haver
    forms:
      present: [cuozel, cuozas, cuoza, cuzzein, cuzzeis, cuozan]
      imperfect: [cuzzavel, cuzzavas, cuzzava, cuzzavan, cuzzavas, cuzzavan]
      conditional: [cuzzass, cuzzasses, cuzzass, cuzzassen, cuzzasses, cuzzassen]
      subjunctive: [cuozi, cuozies, cuozi, cuzzeien, cuzzeies, cuozien]
      participle: [cuzzau, cuzzaus, cuzzada, cuzzai, cuzzadas]
      imperative: [cuoza, cuzzei]
      gerund: cuzzond
    meanings:
      en: [to last]
  - id: rumper
    headword: rumper
    pos: verb
    pronunciation: ˈrumpər
    auxiliary: haver
    forms:
      present: [rumpel, rumpas, rumpa, rumpein, rumpeis, rumpan]
      imperfect: [rumpevel, rumpevas, rumpeva, rumpevan, rumpevas, rumpevan]
      conditional: [rumpess, rumpesses, rumpess, rumpessen, rumpesses, rumpessen]
      subjunctive: [rumpi, rumpies, rumpi, rumpeien, rumpeies, rumpien]
      participle: [rut, ruts, rutta, ruts, ruttas]
      imperative: [rumpa, rumpei]
      gerund: rumpend
    meanings:
      en: [to break]
  - id: entupar
    headword: entupar
    pos: verb
    pronunciation: əntuˈpar
    auxiliary: haver
    forms:
      present: [entaupel, entaupas, entaupa, entupein, entupeis, entaupan]
      imperfect: [entupavel, entupavas, entupava, entupavan, entupavas, entupavan]
      conditional: [entupass, entupasses, entupass, entupassen, entupasses, entupassen]
      subjunctive: [entaupi, entaupies, entaupi, entupeien, entupeies, entaupien]
      participle: [entupau, entupaus, entupada, entupai, entupadas]
      imperative: [entaupa, entupei]
      gerund: entupond
    meanings:
      en: [to meet]
  - id: visitar
    headword: visitar
    pos: verb
    pronunciation: viziˈtar
    auxiliary: haver
    forms:
      present: [visetel, visetas, viseta, visitein, visiteis, visetan]
      imperfect: [visitavel, visitavas, visitava, visitavan, visitavas, visitavan]
      conditional: [visitass, visitasses, visitass, visitassen, visitasses, visitassen]
      subjunctive: [viseti, viseties, viseti, visiteien, visiteies, visetien]
      participle: [visitau, visitaus, visitada, visitai, visitadas]
      imperative: [viseta, visitei]
      gerund: visitond
    meanings:
      en: [to visit]
  - id: preparar
    headword: preparar
    pos: verb
    pronunciation: prəpəˈrar
    auxiliary: haver
    forms:
      present: [preparel, preparas, prepara, preparein, prepareis, preparan]
      imperfect: [preparavel, preparavas, preparava, preparavan, preparavas, preparavan]
      conditional: [preparass, preparasses, preparass, preparassen, preparasses, preparassen]
      subjunctive: [prepari, preparies, prepari, prepareien, prepareies, preparien]
      participle: [preparau, preparaus, preparada, preparai, preparadas]
      imperative: [prepara, preparei]
      gerund: preparond
    meanings:
      en: [to prepare]
  - id: entschatta
    headword: entschatta
    pos: noun
    gender: f
    plural: entschattas
    pronunciation: ənˈtʃatə
    meanings:
      en: [beginning]
  - id: fin
    headword: fin
    pos: noun
    gender: f
    plural: fins
    pronunciation: fin
    meanings:
      en: [end, fine]
  - id: gleiti
    headword: gleiti
    pos: adverb
    pronunciation: ˈɡlɛjti
    meanings:
      en: [soon]
  - id: inaga
    headword: inaga
    pos: adverb
    pronunciation: inəˈɡa
    forms:
      variant: [inagada]
    meanings:
      en: [once]
  - id: gada
    headword: gada
    pos: noun
    gender: f
    plural: gadas
    pronunciation: ˈɡadə
    forms:
      variant: [ga]
    meanings:
      en: [time, occasion]
