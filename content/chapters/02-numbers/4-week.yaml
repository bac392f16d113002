id: week
subtitles:
  en: The week
words:
  - id: jamna
    headword: jamna
    pos: noun
    gender: f
    plural: jamnas
    pronunciation: ˈjamnə
    meanings:
      en: [week]
  - id: gliendisdis
    headword: gliendisdis
    pos: noun
    gender: m
    plural: gliendisdis
    pronunciation: ʎiəndiʒˈdis
    meanings:
      en: [Monday]
  - id: mardis
    headword: mardis
    pos: noun
    gender: m
    plural: mardis
    pronunciation: mərˈdis
    meanings:
      en: [Tuesday]
  - id: mesjamna
    headword: mesjamna
    pos: noun
    gender: f
    plural: mesjamnas
    pronunciation: məsˈjamnə
    meanings:
      en: [Wednesday]
  - id: gievgia
    headword: gievgia
    pos: noun
    gender: f
    plural: gievgias
    pronunciation: ˈdʑiəvdʑə
    meanings:
      en: [Thursday]
  - id: venderdis
    headword: venderdis
    pos: noun
    gender: m
    plural: venderdis
    pronunciation: vəndərˈdis
    meanings:
      en: [Friday]
  - id: sonda
    headword: sonda
    pos: noun
    gender: f
    plural: sondas
    pronunciation: ˈsɔndə
    meanings:
      en: [Saturday]
  - id: dumengia
    headword: dumengia
    pos: noun
    gender: f
    plural: dumengias
    pronunciation: duˈmɛndʑə
    meanings:
      en: [Sunday]
  - id: oz
    headword: oz
    pos: adverb
    pronunciation: ɔts
    meanings:
      en: [today]
  - id: damaun
    headword: damaun
    pos: adverb
    pronunciation: dəˈmawn
    meanings:
      en: [tomorrow, morning]
  - id: ier
    headword: ier
    pos: adverb
    pronunciation: iər
    meanings:
      en: [yesterday]
  - id: suentermiezdi
    headword: suentermiezdi
    pos: noun
    gender: m
    plural: suentermiezdis
    pronunciation: swɛntərmiətsˈdi
    meanings:
      en: [afternoon]
  - id: mintga
    headword: mintga
    pos: determiner
    pronunciation: ˈmintɕə
    forms:
      beforeVowel: [mintg']
    meanings:
      en: [every, each]
  - id: proxim
    headword: proxim
    pos: adjective
    pronunciation: ˈprɔksim
    forms:
      feminine: proxima
      masculinePlural: proxims
      femininePlural: proximas
      predicative: proxims
      adverb: proximamein
    meanings:
      en: [next]
  - id: adina
    headword: adina
    pos: adverb
    pronunciation: əˈdinə
    meanings:
      en: [always]
  - id: mai
    headword: mai
    pos: adverb
    pronunciation: maj
    meanings:
      en: [never]
  - id: lu
    headword: lu
    pos: adverb
    pronunciation: lu
    meanings:
      en: [then]
  - id: che
    headword: che
    pos: conjunction
    pronunciation: ke
    forms:
      beforeVowel: [ch']
    meanings:
      en: [that, who, than]
