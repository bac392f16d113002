id: landscape
subtitles:
  en: The mountain landscape
words:
  - id: cuolm
    headword: cuolm
    pos: noun
    gender: m
    plural: cuolms
    pronunciation: kuəlm
    meanings:
      en: [mountain]
  - id: muntogna
    headword: muntogna
    pos: noun
    gender: f
    plural: muntognas
    pronunciation: munˈtɔɲə
    meanings:
      en: [mountain]
  - id: pez-peak
    headword: péz
    pos: noun
    gender: m
    plural: pézs
    pronunciation: pets
    meanings:
      en: [peak]
  - id: val
    headword: val
    pos: noun
    gender: f
    plural: vals
    pronunciation: val
    meanings:
      en: [valley]
  - id: pass
    headword: pass
    pos: noun
    gender: m
    plural: pass
    pronunciation: pas
    meanings:
      en: [pass, step]
  - id: crap
    headword: crap
    pos: noun
    gender: m
    plural: craps
    pronunciation: krap
    forms:
      collective: crappa
    meanings:
      en: [stone, rock]
  - id: grep
    headword: grep
    pos: noun
    gender: m
    plural: greps
    pronunciation: ɡrep
    meanings:
      en: [rock, cliff]
  - id: glatscher
    headword: glatscher
    pos: noun
    gender: m
    plural: glatschers
    pronunciation: ɡləˈtʃer
    meanings:
      en: [glacier]
  - id: lag
    headword: lag
    pos: noun
    gender: m
    plural: lags
    pronunciation: lak
    meanings:
      en: [lake]
  - id: ual
    headword: ual
    pos: noun
    gender: m
    plural: uals
    pronunciation: wal
    meanings:
      en: [stream]
  - id: flum
    headword: flum
    pos: noun
    gender: m
    plural: flums
    pronunciation: flum
    meanings:
      en: [river]
  - id: spunda
    headword: spunda
    pos: noun
    gender: f
    plural: spundas
    pronunciation: ˈʃpundə
    meanings:
      en: [slope]
  - id: cuntrada
    headword: cuntrada
    pos: noun
    gender: f
    plural: cuntradas
    pronunciation: kunˈtradə
    meanings:
      en: [landscape]
  - id: vesta
    headword: vesta
    pos: noun
    gender: f
    plural: vestas
    pronunciation: ˈveʃtə
    meanings:
      en: [view, cheek]
  - id: teis
    headword: teis
    pos: adjective
    pronunciation: tɛjs
    forms:
      feminine: teissa
      masculinePlural: teis
      femininePlural: teissas
      predicative: teis
    meanings:
      en: [steep]
  - id: bass
    headword: bass
    pos: adjective
    pronunciation: bas
    forms:
      feminine: bassa
      masculinePlural: bass
      femininePlural: bassas
      predicative: bass
    meanings:
      en: [low]
  - id: profund
    headword: profund
    pos: adjective
    pronunciation: prɔˈfunt
    forms:
      feminine: profunda
      masculinePlural: profunds
      femininePlural: profundas
      predicative: profunds
      adverb: profundamein
    meanings:
      en: [deep]
  - id: sisum
    headword: sisum
    pos: adverb
    pronunciation: siˈsum
    meanings:
      en: [at the top]
