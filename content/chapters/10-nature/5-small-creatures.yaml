id: small-creatures
subtitles:
  en: Birds and small creatures
words:
  - id: utschi
    headword: utschi
    pos: noun
    gender: m
    plural: utschals
    pronunciation: uˈtʃi
    meanings:
      en: [bird]
  - id: evla
    headword: evla
    pos: noun
    gender: f
    plural: evlas
    pronunciation: ˈevlə
    meanings:
      en: [eagle]
  - id: aviul
    headword: aviul
    pos: noun
    gender: m
    plural: aviuls
    pronunciation: əˈviwl
    meanings:
      en: [bee]
  - id: mustga
    headword: mustga
    pos: noun
    gender: f
    plural: mustgas
    pronunciation: ˈmuʃtɕə
    meanings:
      en: [fly]
  - id: tschitta
    headword: tschitta
    pos: noun
    gender: f
    plural: tschittas
    pronunciation: ˈtʃitə
    meanings:
      en: [butterfly]
  - id: furmicla
    headword: furmicla
    pos: noun
    gender: f
    plural: furmiclas
    pronunciation: furˈmiklə
    meanings:
      en: [ant]
  - id: falien
    headword: falien
    pos: noun
    gender: m
    plural: falians
    pronunciation: fəˈliən
    meanings:
      en: [spider]
  - id: siarp
    headword: siarp
    pos: noun
    gender: f
    plural: siarps
    pronunciation: sjarp
    meanings:
      en: [snake]
  - id: rauna
    headword: rauna
    pos: noun
    gender: f
    plural: raunas
    pronunciation: ˈrawnə
    meanings:
      en: [frog]
  - id: miur
    headword: miur
    pos: noun
    gender: f
    plural: miurs
    pronunciation: miwr
    meanings:
      en: [mouse]
  - id: igniv
    headword: igniv
    pos: noun
    gender: m
    plural: ignivs
    pronunciation: iˈɲif
    meanings:
      en: [nest]
  - id: ala
    headword: ala
    pos: noun
    gender: f
    plural: alas
    pronunciation: ˈalə
    meanings:
      en: [wing]
  - id: cua
    headword: cua
    pos: noun
    gender: f
    plural: cuas
    pronunciation: ˈkuə
    meanings:
      en: [tail]
  - id: plema
    headword: plema
    pos: noun
    gender: f
    plural: plemas
    pronunciation: ˈplemə
    meanings:
      en: [feather, pen]
  - id: ruosna
    headword: ruosna
    pos: noun
    gender: f
    plural: ruosnas
    pronunciation: ˈruəʒnə
    meanings:
      en: [hole]
  - id: morder
    headword: morder
    pos: verb
    pronunciation: ˈmɔrdər
    auxiliary: haver
    forms:
      present: [mordel, mordas, morda, murdein, murdeis, mordan]
      imperfect: [murdevel, murdevas, murdeva, murdevan, murdevas, murdevan]
      conditional: [murdess, murdesses, murdess, murdessen, murdesses, murdessen]
      subjunctive: [mordi, mordies, mordi, murdeien, murdeies, mordien]
      participle: [miers, miers, miersa, miers, miersas]
      imperative: [morda, murdei]
      gerund: murdend
    meanings:
      en: [to bite]
  - id: pigliar
    headword: pigliar
    pos: verb
    pronunciation: piˈʎar
    auxiliary: haver
    forms:
      present: [pegliel, peglias, peglia, pigliein, piglieis, peglian]
      imperfect: [pigliavel, pigliavas, pigliava, pigliavan, pigliavas, pigliavan]
      conditional: [pigliass, pigliasses, pigliass, pigliassen, pigliasses, pigliassen]
      subjunctive: [pegli, peglies, pegli, piglieien, piglieies, peglien]
      participle: [pigliau, pigliaus, pigliada, pigliai, pigliadas]
      imperative: [peglia, pigliei]
      gerund: pigliond
    meanings:
      en: [to catch]
  - id: pescar
    headword: pescar
    pos: verb
    pronunciation: pəʃˈkar
    auxiliary: haver
    forms:
      present: [peschel, pescas, pesca, null, null, pescan]
      imperfect: [pescavel, pescavas, pescava, pescavan, pescavas, pescavan]
      conditional: [pescass, pescasses, pescass, pescassen, pescasses, pescassen]
      subjunctive: [peschi, peschies, peschi, null, null, peschien]
      participle: [pescau, pescaus, pescada, pescai, pescadas]
      imperative: [pesca, null]
      gerund: pescond
    meanings:
      en: [to fish]
