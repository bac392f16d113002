id: degree
subtitles:
  en: More or less
words:
  - id: bunamein
    headword: bunamein
    pos: adverb
    pronunciation: ˈbunəmɛjn
    meanings:
      en: [almost]
  - id: cunzun
    headword: cunzun
    pos: adverb
    pronunciation: kunˈtsun
    meanings:
      en: [especially]
  - id: schizun
    headword: schizun
    pos: adverb
    pronunciation: ʃiˈtsun
    meanings:
      en: [even]
  - id: silmeins
    headword: silmeins
    pos: adverb
    pronunciation: silˈmɛjns
    meanings:
      en: [at least]
  - id: gnanc
    headword: gnanc
    pos: adverb
    pronunciation: ɲaŋk
    meanings:
      en: [not even]
  - id: insumma
    headword: insumma
    pos: adverb
    pronunciation: inˈsumə
    meanings:
      en: [at all, in short]
  - id: atgnamein
    headword: atgnamein
    pos: adverb
    pronunciation: ˈatɕnəmɛjn
    meanings:
      en: [actually]
  - id: ualti
    headword: ualti
    pos: adverb
    pronunciation: ˈwalti
    meanings:
      en: [rather, fairly]
  - id: diltut
    headword: diltut
    pos: adverb
    pronunciation: dilˈtut
    meanings:
      en: [completely]
  - id: circa
    headword: circa
    pos: adverb
    pronunciation: ˈtsirkə
    meanings:
      en: [approximately]
  - id: oravontut
    headword: oravontut
    pos: adverb
    pronunciation: ɔrəvɔnˈtut
    meanings:
      en: [above all]
  - id: plinavon
    headword: plinavon
    pos: adverb
    pronunciation: plinəˈvɔn
    meanings:
      en: [furthermore]
  - id: probabel
    headword: probabel
    pos: adjective
    pronunciation: prɔˈbabəl
    forms:
      feminine: probabla
      masculinePlural: probabels
      femininePlural: probablas
      predicative: probabels
      adverb: probablamein
    meanings:
      en: [probable]
  - id: exact
    headword: exact
    pos: adjective
    pronunciation: əˈksakt
    forms:
      feminine: exacta
      masculinePlural: exacts
      femininePlural: exactas
      predicative: exacts
      adverb: exactamein
    meanings:
      en: [exact]
  - id: deplorablamein
    headword: deplorablamein
    pos: adverb
    pronunciation: dəplɔˈrabləmɛjn
    meanings:
      en: [unfortunately]
  - id: nuidis
    headword: nuidis
    pos: adverb
    pronunciation: nuˈidis
    meanings:
      en: [reluctantly]
  - id: zun
    headword: zun
    pos: adverb
    pronunciation: tsun
    meanings:
      en: [very]
  - id: persuenter
    headword: persuenter
    pos: adverb
    pronunciation: pərˈswɛntər
    meanings:
      en: [in return, in favour]
