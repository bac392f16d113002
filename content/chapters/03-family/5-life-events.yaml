id: life-events
subtitles:
  en: From birth to old age
words:
  - id: veta
    headword: veta
    pos: noun
    gender: f
    plural: vetas
    pronunciation: ˈvɛtə
    meanings:
      en: [life]
  - id: nescher
    headword: nescher
    pos: verb
    pronunciation: ˈneʃər
    auxiliary: esser
    forms:
      present: [neschel, neschas, nescha, naschin, naschis, neschan]
      imperfect: [naschevel, naschevas, nascheva, naschevan, naschevas, naschevan]
      conditional: [naschess, naschesses, naschess, naschessen, naschesses, naschessen]
      subjunctive: [neschi, neschies, neschi, naschîen, naschîes, neschien]
      participle: [naschiu, naschius, naschida, naschi, naschidas]
      imperative: [nescha, naschi]
      gerund: naschend
    meanings:
      en: [to be born]
  - id: pop
    headword: pop
    pos: noun
    gender: m
    plural: pops
    pronunciation: pɔp
    forms:
      feminine: poppa
      femininePlural: poppas
    meanings:
      en: [baby]
  - id: crescher
    headword: crescher
    pos: verb
    pronunciation: ˈkreʃər
    auxiliary: esser
    forms:
      present: [creschel, creschas, crescha, carschin, carschis, creschan]
      imperfect: [carschevel, carschevas, carscheva, carschevan, carschevas, carschevan]
      conditional: [carschess, carschesses, carschess, carschessen, carschesses, carschessen]
      subjunctive: [creschi, creschies, creschi, carschîen, carschîes, creschien]
      participle: [carschiu, carschius, carschida, carschi, carschidas]
      imperative: [crescha, carschi]
      gerund: carschend
    meanings:
      en: [to grow]
  - id: carezar
    headword: carezar
    pos: verb
    pronunciation: kərəˈtsar
    auxiliary: haver
    forms:
      present: [carezel, carezas, careza, carezein, carezeis, carezan]
      imperfect: [carezavel, carezavas, carezava, carezavan, carezavas, carezavan]
      conditional: [carezass, carezasses, carezass, carezassen, carezasses, carezassen]
      subjunctive: [carezi, carezies, carezi, carezeien, carezeies, carezien]
      participle: [carezau, carezaus, carezada, carezai, carezadas]
      imperative: [careza, carezei]
      gerund: carezond
    meanings:
      en: [to love]
  - id: per-pair
    headword: pèr
    pos: noun
    gender: m
    plural: pèrs
    pronunciation: pɛr
    meanings:
      en: [pair, couple]
  - id: maridar
    headword: maridar
    pos: verb
    pronunciation: məriˈdar
    auxiliary: haver
    forms:
      present: [maridel, maridas, marida, maridein, marideis, maridan]
      imperfect: [maridavel, maridavas, maridava, maridavan, maridavas, maridavan]
      conditional: [maridass, maridasses, maridass, maridassen, maridasses, maridassen]
      subjunctive: [maridi, maridies, maridi, marideien, marideies, maridien]
      participle: [maridau, maridaus, maridada, maridai, maridadas]
      imperative: [marida, maridei]
      gerund: maridond
    meanings:
      en: [to marry]
  - id: nozzas
    headword: nozzas
    pos: noun
    gender: f
    pluralOnly: true
    pronunciation: ˈnɔtsəs
    meanings:
      en: [wedding]
  - id: natalezi
    headword: natalezi
    pos: noun
    gender: m
    plural: natalezis
    pronunciation: nətəˈletsi
    meanings:
      en: [birthday]
  - id: regal
    headword: regal
    pos: noun
    gender: m
    plural: regals
    pronunciation: rəˈɡal
    meanings:
      en: [present, gift]
  - id: dar
    headword: dar
    pos: verb
    pronunciation: dar
    auxiliary: haver
    forms:
      present: [dun, das, dat, dein, deis, dattan]
      imperfect: [devel, devas, deva, devan, devas, devan]
      conditional: [dess, desses, dess, dessen, desses, dessen]
      subjunctive: [detti, detties, detti, deien, deies, dettien]
      participle: [dau, daus, dada, dai, dadas]
      imperative: [dai, dei]
      gerund: dend
      variant: [dundel]
    meanings:
      en: [to give]
  - id: viseta
    headword: viseta
    pos: noun
    gender: f
    plural: visetas
    pronunciation: viˈzɛtə
    meanings:
      en: [visit]
  - id: persul
    headword: persul
    pos: adjective
    pronunciation: pərˈsul
    forms:
      feminine: persula
      masculinePlural: persuls
      femininePlural: persulas
      predicative: persuls
    meanings:
      en: [alone]
  - id: vegliadetgna
    headword: vegliadetgna
    pos: noun
    gender: f
    plural: vegliadetgnas
    pronunciation: vəʎəˈdetɕnə
    meanings:
      en: [age]
  - id: murir
    headword: murir
    pos: verb
    pronunciation: muˈrir
    auxiliary: esser
    forms:
      present: [mierel, mieras, miera, murin, muris, mieran]
      imperfect: [murevel, murevas, mureva, murevan, murevas, murevan]
      conditional: [muress, muresses, muress, muressen, muresses, muressen]
      subjunctive: [mieri, mieries, mieri, murîen, murîes, mierien]
      participle: [miert, morts, morta, morts, mortas]
      imperative: [miera, muri]
      gerund: murend
    meanings:
      en: [to die]
  - id: tier
    headword: tier
    pos: preposition
    pronunciation: tiər
    forms:
      fused:
        tiel: [tier, il]
        tiels: [tier, ils]
    meanings:
      en: [at, to, animal]
  - id: puspei
    headword: puspei
    pos: adverb
    pronunciation: puʃˈpɛj
    meanings:
      en: [again]
  - id: sche
    headword: sche
    pos: conjunction
    pronunciation: ʃe
    forms:
      beforeVowel: [sch']
    meanings:
      en: [if]
