id: introductions
subtitles:
  en: Introducing yourself
words:
  - id: haver
    headword: haver
    pos: verb
    pronunciation: həˈver
    auxiliary: haver
    forms:
      present: [hai, has, ha, havein, haveis, han]
      imperfect: [havevel, havevas, haveva, havevan, havevas, havevan]
      conditional: [havess, havesses, havess, havessen, havesses, havessen]
      subjunctive: [hagi, hagies, hagi, haveien, haveies, hagien]
      participle: [giu, null, null, null, null]
      imperative: [hagies, haveies]
      gerund: havend
      variant: [haiel, vein, veis, vevel, veva, vevan, vess, vesses, vessen, vai, vevas]
    meanings:
      en: [to have]
  - id: num
    headword: num
    pos: noun
    gender: m
    plural: nums
    pronunciation: num
    meanings:
      en: [name]
  - id: il
    headword: il
    pos: article
    pronunciation: il
    forms:
      beforeVowel: [igl, gl']
      masculinePlural: ils
    meanings:
      en: [the]
  - id: la
    headword: la
    pos: article
    pronunciation: la
    forms:
      beforeVowel: [l']
      femininePlural: las
    meanings:
      en: [the]
  - id: in
    headword: in
    pos: article
    pronunciation: in
    meanings:
      en: [a, one]
  - id: ina
    headword: ina
    pos: article
    pronunciation: ˈinə
    forms:
      beforeVowel: [in']
    meanings:
      en: [a, one]
  - id: miu
    headword: miu
    pos: determiner
    pronunciation: miw
    forms:
      feminine: mia
      masculinePlural: mes
      femininePlural: mias
      predicative: mes
    meanings:
      en: [my]
  - id: quei
    headword: quei
    pos: pronoun
    pronunciation: kwɛj
    forms:
      feminine: quella
      masculinePlural: quels
      femininePlural: quellas
      beforeVowel: [quell']
    meanings:
      en: [that, this]
  - id: star
    headword: star
    pos: verb
    pronunciation: ʃtar
    auxiliary: esser
    forms:
      present: [stun, stas, stat, stein, steis, stattan]
      imperfect: [stevel, stevas, steva, stevan, stevas, stevan]
      conditional: [stess, stesses, stess, stessen, stesses, stessen]
      subjunctive: [stetti, stetties, stetti, steien, steies, stettien]
      participle: [stau, staus, stada, stai, stadas]
      imperative: [stai, stei]
      gerund: stond
      variant: [stundel]
    meanings:
      en: [to live, to stay, to stand]
  - id: a
    headword: a
    pos: preposition
    pronunciation: a
    forms:
      beforeVowel: [ad]
      fused:
        al: [a, il]
        agl: [a, igl]
        alla: [a, la]
        all': [a, l']
        als: [a, ils]
        allas: [a, las]
    meanings:
      en: [to, at]
  - id: en
    headword: en
    pos: preposition
    pronunciation: en
    forms:
      fused:
        el: [en, il]
        egl: [en, igl]
        ella: [en, la]
        ell': [en, l']
        els: [en, ils]
        ellas: [en, las]
    meanings:
      en: [in]
  - id: casa
    headword: casa
    pos: noun
    gender: f
    plural: casas
    pronunciation: ˈkazə
    meanings:
      en: [house, home]
  - id: vitg
    headword: vitg
    pos: noun
    gender: m
    plural: vitgs
    pronunciation: vitɕ
    meanings:
      en: [village]
  - id: um
    headword: um
    pos: noun
    gender: m
    plural: umens
    pronunciation: um
    meanings:
      en: [man, husband]
  - id: affon
    headword: affon
    pos: noun
    gender: m
    plural: affons
    pronunciation: əˈfɔn
    meanings:
      en: [child]
  - id: bi
    headword: bi
    pos: adjective
    pronunciation: bi
    forms:
      feminine: biala
      masculinePlural: bials
      femininePlural: bialas
      predicative: bials
      beforeVowel: [bial']
    meanings:
      en: [beautiful, nice]
  - id: grond
    headword: grond
    pos: adjective
    pronunciation: ɡrɔnt
    forms:
      feminine: gronda
      masculinePlural: gronds
      femininePlural: grondas
      predicative: gronds
      adverb: grondamein
    meanings:
      en: [big, tall]
  - id: pign
    headword: pign
    pos: adjective
    pronunciation: piɲ
    forms:
      feminine: pintga
      masculinePlural: pigns
      femininePlural: pintgas
      predicative: pigns
    meanings:
      en: [small, little]
