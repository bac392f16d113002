id: movement
subtitles:
  en: On the move
words:
  - id: cuorer
    headword: cuorer
    pos: verb
    pronunciation: ˈkuərər
    auxiliary: esser
    forms:
      present: [cuorel, cuoras, cuora, currin, curris, cuoran]
      imperfect: [currevel, currevas, curreva, currevan, currevas, currevan]
      conditional: [curress, curresses, curress, curressen, curresses, curressen]
      subjunctive: [cuori, cuories, cuori, currîen, currîes, cuorien]
      participle: [curriu, currius, currida, curri, curridas]
      imperative: [cuora, curri]
      gerund: currend
    meanings:
      en: [to run]
  - id: curdar
    headword: curdar
    pos: verb
    pronunciation: kurˈdar
    auxiliary: esser
    forms:
      present: [crodel, crodas, croda, curdein, curdeis, crodan]
      imperfect: [curdavel, curdavas, curdava, curdavan, curdavas, curdavan]
      conditional: [curdass, curdasses, curdass, curdassen, curdasses, curdassen]
      subjunctive: [crodi, crodies, crodi, curdeien, curdeies, crodien]
      participle: [curdau, curdaus, curdada, curdai, curdadas]
      imperative: [croda, curdei]
      gerund: curdond
    meanings:
      en: [to fall]
  - id: passar
    headword: passar
    pos: verb
    pronunciation: pəˈsar
    auxiliary: esser
    forms:
      present: [passel, passas, passa, passein, passeis, passan]
      imperfect: [passavel, passavas, passava, passavan, passavas, passavan]
      conditional: [passass, passasses, passass, passassen, passasses, passassen]
      subjunctive: [passi, passies, passi, passeien, passeies, passien]
      participle: [passau, passaus, passada, passai, passadas]
      imperative: [passa, passei]
      gerund: passond
    meanings:
      en: [to pass by]
  - id: vargar
    headword: vargar
    pos: verb
    pronunciation: vərˈɡar
    auxiliary: haver
    forms:
      present: [varghel, vargas, varga, varghein, vargheis, vargan]
      imperfect: [vargavel, vargavas, vargava, vargavan, vargavas, vargavan]
      conditional: [vargass, vargasses, vargass, vargassen, vargasses, vargassen]
      subjunctive: [varghi, varghies, varghi, vargheien, vargheies, varghien]
      participle: [vargau, vargaus, vargada, vargai, vargadas]
      imperative: [varga, varghei]
      gerund: vargond
    meanings:
      en: [to go by, to overtake]
  - id: menar
    headword: menar
    pos: verb
    pronunciation: məˈnar
    auxiliary: haver
    forms:
      present: [meinel, meinas, meina, menein, meneis, meinan]
      imperfect: [menavel, menavas, menava, menavan, menavas, menavan]
      conditional: [menass, menasses, menass, menassen, menasses, menassen]
      subjunctive: [meini, meinies, meini, meneien, meneies, meinien]
      participle: [menau, menaus, menada, menai, menadas]
      imperative: [meina, menei]
      gerund: menond
    meanings:
      en: [to lead, to guide]
  - id: trer
    headword: trer
    pos: verb
    pronunciation: trer
    auxiliary: haver
    forms:
      present: [tilel, tilas, tila, targein, targeis, tilan]
      imperfect: [targevel, targevas, targeva, targevan, targevas, targevan]
      conditional: [targess, targesses, targess, targessen, targesses, targessen]
      subjunctive: [tili, tilies, tili, targeien, targeies, tilien]
      participle: [tratg, tratgs, tratga, tratgs, tratgas]
      imperative: [tila, targei]
      gerund: targend
      variant: [trai, train]
    meanings:
      en: [to pull]
  - id: stuschar
    headword: stuschar
    pos: verb
    pronunciation: ʃtuˈʃar
    auxiliary: haver
    forms:
      present: [stauschel, stauschas, stauscha, stuschein, stuscheis, stauschan]
      imperfect: [stuschavel, stuschavas, stuschava, stuschavan, stuschavas, stuschavan]
      conditional: [stuschass, stuschasses, stuschass, stuschassen, stuschasses, stuschassen]
      subjunctive: [stauschi, stauschies, stauschi, stuscheien, stuscheies, stauschien]
      participle: [stuschau, stuschaus, stuschada, stuschai, stuschadas]
      imperative: [stauscha, stuschei]
      gerund: stuschond
    meanings:
      en: [to push]
  - id: tener
    headword: tener
    pos: verb
    pronunciation: təˈner
    auxiliary: haver
    forms:
      present: [tegnel, tegns, tegn, tenin, tenis, tegnan]
      imperfect: [tenevel, tenevas, teneva, tenevan, tenevas, tenevan]
      conditional: [teness, tenesses, teness, tenessen, tenesses, tenessen]
      subjunctive: [tegni, tegnies, tegni, tenîen, tenîes, tegnien]
      participle: [teniu, tenius, tenida, teni, tenidas]
      imperative: [tegn, teni]
      gerund: tenend
    meanings:
      en: [to hold, to keep]
  - id: suandar
    headword: suandar
    pos: verb
    pronunciation: swanˈdar
    auxiliary: haver
    forms:
      present: [suondel, suondas, suonda, suandein, suandeis, suondan]
      imperfect: [suandavel, suandavas, suandava, suandavan, suandavas, suandavan]
      conditional: [suandass, suandasses, suandass, suandassen, suandasses, suandassen]
      subjunctive: [suondi, suondies, suondi, suandeien, suandeies, suondien]
      participle: [suandau, suandaus, suandada, suandai, suandadas]
      imperative: [suonda, suandei]
      gerund: suandond
    meanings:
      en: [to follow]
  - id: bandunar
    headword: bandunar
    pos: verb
    pronunciation: bənduˈnar
    auxiliary: haver
    forms:
      present: [bandunel, bandunas, banduna, bandunein, banduneis, bandunan]
      imperfect: [bandunavel, bandunavas, bandunava, bandunavan, bandunavas, bandunavan]
      conditional: [bandunass, bandunasses, bandunass, bandunassen, bandunasses, bandunassen]
      subjunctive: [banduni, bandunies, banduni, banduneien, banduneies, bandunien]
      participle: [bandunau, bandunaus, bandunada, bandunai, bandunadas]
      imperative: [banduna, bandunei]
      gerund: bandunond
    meanings:
      en: [to leave, to abandon]
  - id: siglir
    headword: siglir
    pos: verb
    pronunciation: siˈʎir
    auxiliary: esser
    forms:
      present: [segliel, seglias, seglia, siglin, siglis, seglian]
      imperfect: [siglievel, siglievas, siglieva, siglievan, siglievas, siglievan]
      conditional: [sigliess, sigliesses, sigliess, sigliessen, sigliesses, sigliessen]
      subjunctive: [segli, seglies, segli, siglîen, siglîes, seglien]
      participle: [sigliu, siglius, siglida, sigli, siglidas]
      imperative: [seglia, sigli]
      gerund: sigliend
    meanings:
      en: [to jump]
  - id: alzar
    headword: alzar
    pos: verb
    pronunciation: əlˈtsar
    auxiliary: haver
    forms:
      present: [aulzel, aulzas, aulza, alzein, alzeis, aulzan]
      imperfect: [alzavel, alzavas, alzava, alzavan, alzavas, alzavan]
      conditional: [alzass, alzasses, alzass, alzassen, alzasses, alzassen]
      subjunctive: [aulzi, aulzies, aulzi, alzeien, alzeies, aulzien]
      participle: [alzau, alzaus, alzada, alzai, alzadas]
      imperative: [aulza, alzei]
      gerund: alzond
    meanings:
      en: [to lift, to raise]
  - id: fierer
    headword: fierer
    pos: verb
    pronunciation: ˈfiərər
    auxiliary: haver
    forms:
      present: [fierel, fieras, fiera, frin, fris, fieran]
      imperfect: [frevel, frevas, freva, frevan, frevas, frevan]
      conditional: [fress, fresses, fress, fressen, fresses, fressen]
      subjunctive: [fieri, fieries, fieri, frîen, frîes, fierien]
      participle: [fiers, fiers, fiersa, fiers, fiersas]
      imperative: [fiera, fri]
      gerund: frend
    meanings:
      en: [to throw]
  - id: pender
    headword: pender
    pos: verb
    pronunciation: ˈpɛndər
    auxiliary: haver
    forms:
      present: [pendel, pendas, penda, pendein, pendeis, pendan]
      imperfect: [pendevel, pendevas, pendeva, pendevan, pendevas, pendevan]
      conditional: [pendess, pendesses, pendess, pendessen, pendesses, pendessen]
      subjunctive: [pendi, pendies, pendi, pendeien, pendeies, pendien]
      participle: [pendiu, pendius, pendida, pendi, pendidas]
      imperative: [penda, pendei]
      gerund: pendend
    meanings:
      en: [to hang]
  - id: sortir
    headword: sortir
    pos: verb
    pronunciation: sɔrˈtir
    auxiliary: esser
    forms:
      present: [sorteschel, sorteschas, sortescha, sortin, sortis, sorteschan]
      imperfect: [sortevel, sortevas, sorteva, sortevan, sortevas, sortevan]
      conditional: [sortess, sortesses, sortess, sortessen, sortesses, sortessen]
      subjunctive: [sorteschi, sorteschies, sorteschi, sortîen, sortîes, sorteschien]
      participle: [sortiu, sortius, sortida, sorti, sortidas]
      imperative: [sortescha, sorti]
      gerund: sortend
    meanings:
      en: [to go out]
  - id: naven
    headword: naven
    pos: adverb
    pronunciation: nəˈven
    meanings:
      en: [away]
  - id: anavos
    headword: anavos
    pos: adverb
    pronunciation: ənəˈvɔs
    meanings:
      en: [back, backwards]
  - id: vinavon
    headword: vinavon
    pos: adverb
    pronunciation: vinəˈvɔn
    meanings:
      en: [onwards, further]
