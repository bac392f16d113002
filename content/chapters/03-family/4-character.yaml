id: character
subtitles:
  en: Character
words:
  - id: car
    headword: car
    pos: adjective
    pronunciation: kar
    forms:
      feminine: cara
      masculinePlural: cars
      femininePlural: caras
      predicative: cars
    meanings:
      en: [dear, expensive]
  - id: legher
    headword: legher
    pos: adjective
    pronunciation: ˈleɡər
    forms:
      feminine: legra
      masculinePlural: leghers
      femininePlural: legras
      predicative: leghers
    meanings:
      en: [funny, cheerful]
  - id: simpatic
    headword: simpatic
    pos: adjective
    pronunciation: simˈpatik
    forms:
      feminine: simpatica
      masculinePlural: simpatics
      femininePlural: simpaticas
      predicative: simpatics
    meanings:
      en: [likeable, nice]
  - id: amicabel
    headword: amicabel
    pos: adjective
    pronunciation: əmiˈkabəl
    forms:
      feminine: amicabla
      masculinePlural: amicabels
      femininePlural: amicablas
      predicative: amicabels
    meanings:
      en: [friendly, polite]
  - id: perdert
    headword: perdert
    pos: adjective
    pronunciation: pərˈdɛrt
    forms:
      feminine: perderta
      masculinePlural: perderts
      femininePlural: perdertas
      predicative: perderts
    meanings:
      en: [clever]
  - id: tup
    headword: tup
    pos: adjective
    pronunciation: tup
    forms:
      feminine: tuppa
      masculinePlural: tups
      femininePlural: tuppas
      predicative: tups
    meanings:
      en: [silly, stupid]
  - id: marsch
    headword: marsch
    pos: adjective
    pronunciation: marʃ
    forms:
      feminine: marscha
      masculinePlural: marschs
      femininePlural: marschas
      predicative: marschs
    meanings:
      en: [lazy]
  - id: ruasseivel
    headword: ruasseivel
    pos: adjective
    pronunciation: rwaˈsɛjvəl
    forms:
      feminine: ruasseivla
      masculinePlural: ruasseivels
      femininePlural: ruasseivlas
      predicative: ruasseivels
      adverb: ruasseivlamein
    meanings:
      en: [quiet, calm]
  - id: serius
    headword: serius
    pos: adjective
    pronunciation: səˈriws
    forms:
      feminine: seriusa
      masculinePlural: serius
      femininePlural: seriusas
      predicative: serius
      adverb: seriusamein
    meanings:
      en: [serious]
  - id: losch
    headword: losch
    pos: adjective
    pronunciation: lɔʃ
    forms:
      feminine: loscha
      masculinePlural: loschs
      femininePlural: loschas
      predicative: loschs
    meanings:
      en: [proud]
  - id: sincer
    headword: sincer
    pos: adjective
    pronunciation: sinˈtser
    forms:
      feminine: sincera
      masculinePlural: sincers
      femininePlural: sinceras
      predicative: sincers
    meanings:
      en: [honest, sincere]
  - id: nausch
    headword: nausch
    pos: adjective
    pronunciation: nawʃ
    forms:
      feminine: nauscha
      masculinePlural: nauschs
      femininePlural: nauschas
      predicative: nauschs
    meanings:
      en: [bad, evil]
  - id: ver
    headword: ver
    pos: adjective
    pronunciation: ver
    forms:
      feminine: vera
      masculinePlural: vers
      femininePlural: veras
      predicative: vers
      adverb: veramein
    meanings:
      en: ["true"]
  - id: propi
    headword: propi
    pos: adverb
    pronunciation: ˈprɔpi
    meanings:
      en: [really]
  - id: denton
    headword: denton
    pos: adverb
    pronunciation: dənˈtɔn
    meanings:
      en: [however, but]
  - id: memia
    headword: memia
    pos: adverb
    pronunciation: ˈmemjə
    meanings:
      en: [too]
  - id: dir
    headword: dir
    pos: verb
    pronunciation: dir
    auxiliary: haver
    forms:
      present: [ditgel, dias, di, schein, scheis, dian]
      imperfect: [schevel, schevas, scheva, schevan, schevas, schevan]
      conditional: [schess, schesses, schess, schessen, schesses, schessen]
      subjunctive: [ditgi, ditgies, ditgi, scheien, scheies, ditgien]
      participle: [detg, detgs, detga, detgs, detgas]
      imperative: [di, schei]
      gerund: schend
    meanings:
      en: [to say, to tell, hard]
  - id: aschia
    headword: aschia
    pos: adverb
    pronunciation: əˈʃiə
    meanings:
      en: [like this, thus]
