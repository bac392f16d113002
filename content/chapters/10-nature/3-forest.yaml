id: forest
subtitles:
  en: Trees and plants
words:
  - id: uaul
    headword: uaul
    pos: noun
    gender: m
    plural: uauls
    pronunciation: wawl
    meanings:
      en: [forest]
  - id: plonta
    headword: plonta
    pos: noun
    gender: f
    plural: plontas
    pronunciation: ˈplɔntə
    meanings:
      en: [tree, plant]
  - id: pegn
    headword: pégn
    pos: noun
    gender: m
    plural: pégns
    pronunciation: peɲ
    meanings:
      en: [spruce, fir]
  - id: larisch
    headword: larisch
    pos: noun
    gender: m
    plural: larischs
    pronunciation: ˈlariʃ
    meanings:
      en: [larch]
  - id: lenn
    headword: lenn
    pos: noun
    gender: m
    plural: lenns
    pronunciation: lɛn
    forms:
      collective: lenna
    meanings:
      en: [wood]
  - id: ragisch
    headword: ragisch
    pos: noun
    gender: f
    plural: ragischs
    pronunciation: rəˈdʑiʃ
    meanings:
      en: [root]
  - id: flur
    headword: flur
    pos: noun
    gender: f
    plural: flurs
    pronunciation: flur
    meanings:
      en: [flower]
  - id: caglia
    headword: caglia
    pos: noun
    gender: f
    plural: caglias
    pronunciation: ˈkaʎə
    meanings:
      en: [bush]
  - id: sem
    headword: sem
    pos: noun
    gender: m
    plural: sems
    pronunciation: sem
    meanings:
      en: [seed]
  - id: natira
    headword: natira
    pos: noun
    gender: f
    plural: natiras
    pronunciation: nəˈtirə
    meanings:
      en: [nature]
  - id: natural
    headword: natural
    pos: adjective
    pronunciation: nətuˈral
    forms:
      feminine: naturala
      masculinePlural: naturals
      femininePlural: naturalas
      predicative: naturals
      adverb: naturalmein
    meanings:
      en: [natural]
  - id: ambient
    headword: ambient
    pos: noun
    gender: m
    plural: ambients
    pronunciation: əmˈbjɛnt
    meanings:
      en: [environment]
  - id: plantar
    headword: plantar
    pos: verb
    pronunciation: plənˈtar
    auxiliary: haver
    forms:
      present: [plontel, plontas, plonta, plantein, planteis, plontan]
      imperfect: [plantavel, plantavas, plantava, plantavan, plantavas, plantavan]
      conditional: [plantass, plantasses, plantass, plantassen, plantasses, plantassen]
      subjunctive: [plonti, plonties, plonti, planteien, planteies, plontien]
      participle: [plantau, plantaus, plantada, plantai, plantadas]
      imperative: [plonta, plantei]
      gerund: plantond
    meanings:
      en: [to plant]
  - id: semnar
    headword: semnar
    pos: verb
    pronunciation: səmˈnar
    auxiliary: haver
    forms:
      present: [semnel, semnas, semna, semnein, semneis, semnan]
      imperfect: [semnavel, semnavas, semnava, semnavan, semnavas, semnavan]
      conditional: [semnass, semnasses, semnass, semnassen, semnasses, semnassen]
      subjunctive: [semni, semnies, semni, semneien, semneies, semnien]
      participle: [semnau, semnaus, semnada, semnai, semnadas]
      imperative: [semna, semnei]
      gerund: semnond
    meanings:
      en: [to sow]
  - id: flurir
    headword: flurir
    pos: verb
    pronunciation: fluˈrir
    auxiliary: haver
    forms:
      present: [flureschel, flureschas, flurescha, flurin, fluris, flureschan]
      imperfect: [flurevel, flurevas, flureva, flurevan, flurevas, flurevan]
      conditional: [fluress, fluresses, fluress, fluressen, fluresses, fluressen]
      subjunctive: [flureschi, flureschies, flureschi, flurîen, flurîes, flureschien]
      participle: [fluriu, flurius, flurida, fluri, fluridas]
      imperative: [flurescha, fluri]
      gerund: flurend
    meanings:
      en: [to blossom]
  - id: raccoltar
    headword: raccoltar
    pos: verb
    pronunciation: rəkɔlˈtar
    auxiliary: haver
    forms:
      present: [raccoltel, raccoltas, raccolta, raccoltein, raccolteis, raccoltan]
      imperfect: [raccoltavel, raccoltavas, raccoltava, raccoltavan, raccoltavas, raccoltavan]
      conditional: [raccoltass, raccoltasses, raccoltass, raccoltassen, raccoltasses, raccoltassen]
      subjunctive: [raccolti, raccolties, raccolti, raccolteien, raccolteies, raccoltien]
      participle: [raccoltau, raccoltaus, raccoltada, raccoltai, raccoltadas]
      imperative: [raccolta, raccoltei]
      gerund: raccoltond
    meanings:
      en: [to harvest]
  - id: cavar
    headword: cavar
    pos: verb
    pronunciation: kəˈvar
    auxiliary: haver
    forms:
      present: [cavel, cavas, cava, cavein, caveis, cavan]
      imperfect: [cavavel, cavavas, cavava, cavavan, cavavas, cavavan]
      conditional: [cavass, cavasses, cavass, cavassen, cavasses, cavassen]
      subjunctive: [cavi, cavies, cavi, caveien, caveies, cavien]
      participle: [cavau, cavaus, cavada, cavai, cavadas]
      imperative: [cava, cavei]
      gerund: cavond
    meanings:
      en: [to dig]
  - id: encurir
    headword: encurir
    pos: verb
    pronunciation: əŋkuˈrir
    auxiliary: haver
    forms:
      present: [enquerel, enqueras, enquera, encurin, encuris, enqueran]
      imperfect: [encurevel, encurevas, encureva, encurevan, encurevas, encurevan]
      conditional: [encuress, encuresses, encuress, encuressen, encuresses, encuressen]
      subjunctive: [enqueri, enqueries, enqueri, encurîen, encurîes, enquerien]
      participle: [encuretg, encuretgs, encuretga, encuretgs, encuretgas]
      imperative: [enquera, encuri]
      gerund: encurend
    meanings:
      en: [to look for, to search]
