id: staying-well
subtitles:
  en: Staying well
words:
  - id: saun
    headword: saun
    pos: adjective
    pronunciation: sawn
    forms:
      feminine: sauna
      masculinePlural: sauns
      femininePlural: saunas
      predicative: sauns
    meanings:
      en: [healthy]
  - id: sanadad
    headword: sanadad
    pos: noun
    gender: f
    pronunciation: sənəˈdat
    meanings:
      en: [health]
  - id: accident
    headword: accident
    pos: noun
    gender: m
    plural: accidents
    pronunciation: əktsiˈdɛnt
    meanings:
      en: [accident]
  - id: plaga
    headword: plaga
    pos: noun
    gender: f
    plural: plagas
    pronunciation: ˈplaɡə
    meanings:
      en: [wound]
  - id: blessar
    headword: blessar
    pos: verb
    pronunciation: bləˈsar
    auxiliary: haver
    forms:
      present: [blesseschel, blesseschas, blessescha, blessein, blesseis, blesseschan]
      imperfect: [blessavel, blessavas, blessava, blessavan, blessavas, blessavan]
      conditional: [blessass, blessasses, blessass, blessassen, blessasses, blessassen]
      subjunctive: [blesseschi, blesseschies, blesseschi, blesseien, blesseies, blesseschien]
      participle: [blessau, blessaus, blessada, blessai, blessadas]
      imperative: [blessescha, blessei]
      gerund: blessond
    meanings:
      en: [to injure]
  - id: operaziun
    headword: operaziun
    pos: noun
    gender: f
    plural: operaziuns
    pronunciation: ɔpərəˈtsjun
    meanings:
      en: [operation]
  - id: urgent
    headword: urgent
    pos: adjective
    pronunciation: urˈdʑɛnt
    forms:
      feminine: urgenta
      masculinePlural: urgents
      femininePlural: urgentas
      predicative: urgents
      adverb: urgentamein
    meanings:
      en: [urgent]
  - id: immediat
    headword: immediat
    pos: adverb
    pronunciation: iməˈdjat
    meanings:
      en: [immediately]
  - id: forza
    headword: forza
    pos: noun
    gender: f
    plural: forzas
    pronunciation: ˈfɔrtsə
    meanings:
      en: [strength, force]
  - id: peisa
    headword: peisa
    pos: noun
    gender: f
    plural: peisas
    pronunciation: ˈpɛjzə
    meanings:
      en: [weight]
  - id: fimar
    headword: fimar
    pos: verb
    pronunciation: fiˈmar
    auxiliary: haver
    forms:
      present: [femel, femas, fema, fimein, fimeis, feman]
      imperfect: [fimavel, fimavas, fimava, fimavan, fimavas, fimavan]
      conditional: [fimass, fimasses, fimass, fimassen, fimasses, fimassen]
      subjunctive: [femi, femies, femi, fimeien, fimeies, femien]
      participle: [fimau, fimaus, fimada, fimai, fimadas]
      imperative: [fema, fimei]
      gerund: fimond
    meanings:
      en: [to smoke]
  - id: moviment
    headword: moviment
    pos: noun
    gender: m
    plural: moviments
    pronunciation: mɔviˈmɛnt
    meanings:
      en: [movement]
  - id: ruaus
    headword: ruaus
    pos: noun
    gender: m
    plural: ruaus
    pronunciation: rwaws
    meanings:
      en: [rest, quiet]
  - id: sien
    headword: sien
    pos: noun
    gender: f
    pronunciation: siən
    meanings:
      en: [sleep]
  - id: evitar
    headword: evitar
    pos: verb
    pronunciation: əviˈtar
    auxiliary: haver
    forms:
      present: [eviteschel, eviteschas, evitescha, evitein, eviteis, eviteschan]
      imperfect: [evitavel, evitavas, evitava, evitavan, evitavas, evitavan]
      conditional: [evitass, evitasses, evitass, evitassen, evitasses, evitassen]
      subjunctive: [eviteschi, eviteschies, eviteschi, eviteien, eviteies, eviteschien]
      participle: [evitau, evitaus, evitada, evitai, evitadas]
      imperative: [evitescha, evitei]
      gerund: evitond
    meanings:
      en: [to avoid]
  - id: barschar
    headword: barschar
    pos: verb
    pronunciation: bərˈʒar
    auxiliary: haver
    forms:
      present: [brischel, brischas, brischa, barschein, barscheis, brischan]
      imperfect: [barschavel, barschavas, barschava, barschavan, barschavas, barschavan]
      conditional: [barschass, barschasses, barschass, barschassen, barschasses, barschassen]
      subjunctive: [brischi, brischies, brischi, barscheien, barscheies, brischien]
      participle: [barschau, barschaus, barschada, barschai, barschadas]
      imperative: [brischa, barschei]
      gerund: barschond
    meanings:
      en: [to burn]
  - id: quitau
    headword: quitau
    pos: noun
    gender: m
    plural: quitaus
    pronunciation: kwiˈtaw
    meanings:
      en: [worry]
  - id: schabegiar
    headword: schabegiar
    pos: verb
    pronunciation: ʃəbəˈdʑar
    auxiliary: esser
    forms:
      present: [schabegel, schabegias, schabegia, schabegein, schabegeis, schabegian]
      imperfect: [schabegiavel, schabegiavas, schabegiava, schabegiavan, schabegiavas, schabegiavan]
      conditional: [schabegiass, schabegiasses, schabegiass, schabegiassen, schabegiasses, schabegiassen]
      subjunctive: [schabegi, schabegies, schabegi, schabegeien, schabegeies, schabegien]
      participle: [schabegiau, schabegiaus, schabegiada, schabegiai, schabegiadas]
      imperative: [schabegia, schabegei]
      gerund: schabegiond
    meanings:
      en: [to happen]
