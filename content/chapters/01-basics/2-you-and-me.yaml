id: you-and-me
subtitles:
  en: You and me
words:
  - id: jeu
    headword: jeu
    pos: pronoun
    pronunciation: jɛw
    forms:
      object: mei
      dative: mi
    meanings:
      en: [I]
  - id: ti
    headword: ti
    pos: pronoun
    pronunciation: ti
    forms:
      object: tei
    meanings:
      en: [you]
  - id: el
    headword: el
    pos: pronoun
    pronunciation: el
    meanings:
      en: [he]
  - id: ella
    headword: ella
    pos: pronoun
    pronunciation: ˈelə
    meanings:
      en: [she]
  - id: nus
    headword: nus
    pos: pronoun
    pronunciation: nus
    meanings:
      en: [we]
  - id: vus
    headword: vus
    pos: pronoun
    pronunciation: vus
    meanings:
      en: [you]
  - id: els
    headword: els
    pos: pronoun
    pronunciation: els
    meanings:
      en: [they]
  - id: ellas
    headword: ellas
    pos: pronoun
    pronunciation: ˈeləs
    meanings:
      en: [they]
  - id: esser
    headword: esser
    pos: verb
    pronunciation: ˈɛsər
    auxiliary: esser
    forms:
      present: [sun, eis, ei, essan, essas, ein]
      imperfect: [erel, eras, era, eran, eras, eran]
      conditional: [fuss, fusses, fuss, fussen, fusses, fussen]
      subjunctive: [seigi, seigies, seigi, seigien, seigies, seigien]
      participle: [stau, staus, stada, stai, stadas]
      imperative: [seigies, seigies]
      gerund: essend
      inverted: [eis, eisi]
      variant: [sundel, fuvel, fuvas, fuva, fuvan]
    meanings:
      en: [to be]
  - id: e
    headword: e
    pos: conjunction
    pronunciation: e
    forms:
      beforeVowel: [ed]
    meanings:
      en: [and]
  - id: era
    headword: era
    pos: adverb
    pronunciation: ˈerə
    meanings:
      en: [also, too]
  - id: cheu
    headword: cheu
    pos: adverb
    pronunciation: kɛw
    meanings:
      en: [here]
  - id: da
    headword: da
    pos: preposition
    pronunciation: da
    forms:
      beforeVowel: [dad, d']
      fused:
        dil: [da, il]
        digl: [da, igl]
        dalla: [da, la]
        dall': [da, l']
        dils: [da, ils]
        dallas: [da, las]
    meanings:
      en: [of, from]
  - id: vischin
    headword: vischin
    pos: noun
    gender: m
    plural: vischins
    pronunciation: viˈʒin
    forms:
      feminine: vischina
      femininePlural: vischinas
    meanings:
      en: [neighbour]
  - id: amitg
    headword: amitg
    pos: noun
    gender: m
    plural: amitgs
    pronunciation: əˈmitɕ
    forms:
      feminine: amitga
      femininePlural: amitgas
    meanings:
      en: [friend]
  - id: niev
    headword: niev
    pos: adjective
    pronunciation: niəf
    forms:
      feminine: nova
      masculinePlural: novs
      femininePlural: novas
      predicative: novs
    meanings:
      en: [new]
  - id: cuntent
    headword: cuntent
    pos: adjective
    pronunciation: kunˈtɛnt
    forms:
      feminine: cuntenta
      masculinePlural: cuntents
      femininePlural: cuntentas
      predicative: cuntents
    meanings:
      en: [happy, satisfied]
  - id: staunchel
    headword: staunchel
    pos: adjective
    pronunciation: ˈʃtawŋkəl
    forms:
      feminine: stauncla
      masculinePlural: staunchels
      femininePlural: staunclas
      predicative: staunchels
    meanings:
      en: [tired]
