id: how-often
subtitles:
  en: When and how often
words:
  - id: ditg
    headword: ditg
    pos: adverb
    pronunciation: ditɕ
    meanings:
      en: [for a long time]
  - id: daditg
    headword: daditg
    pos: adverb
    pronunciation: dəˈditɕ
    meanings:
      en: [long since]
  - id: dacuort
    headword: dacuort
    pos: adverb
    pronunciation: dəˈkuərt
    meanings:
      en: [recently]
  - id: mintgaton
    headword: mintgaton
    pos: adverb
    pronunciation: mintɕəˈtɔn
    meanings:
      en: [sometimes]
  - id: magari
    headword: magari
    pos: adverb
    pronunciation: məˈɡari
    meanings:
      en: [quite, sometimes]
  - id: silsuenter
    headword: silsuenter
    pos: adverb
    pronunciation: silˈswɛntər
    meanings:
      en: [afterwards]
  - id: schon
    headword: schon
    pos: adverb
    pronunciation: ʃɔn
    meanings:
      en: [already, indeed]
  - id: uriala
    headword: uriala
    pos: noun
    gender: f
    plural: urialas
    pronunciation: uˈrjalə
    meanings:
      en: [while]
  - id: stiarsas
    headword: stiarsas
    pos: adverb
    pronunciation: ˈʃtjarsəs
    meanings:
      en: [the day before yesterday]
  - id: pusmaun
    headword: pusmaun
    pos: adverb
    pronunciation: puʒˈmawn
    meanings:
      en: [the day after tomorrow]
  - id: enteifer
    headword: enteifer
    pos: preposition
    pronunciation: ənˈtɛjfər
    meanings:
      en: [within]
  - id: actual
    headword: actual
    pos: adjective
    pronunciation: əkˈtwal
    forms:
      feminine: actuala
      masculinePlural: actuals
      femininePlural: actualas
      predicative: actuals
      adverb: actualmein
    meanings:
      en: [current]
  - id: finalmein
    headword: finalmein
    pos: adverb
    pronunciation: fiˈnalmɛjn
    meanings:
      en: [finally]
  - id: darar
    headword: darar
    pos: adverb
    pronunciation: dəˈrar
    meanings:
      en: [rarely]
  - id: zacu
    headword: zacu
    pos: adverb
    pronunciation: tsəˈku
    forms:
      variant: [enzacu]
    meanings:
      en: [sometime]
  - id: avegnir
    headword: avegnir
    pos: noun
    gender: m
    pronunciation: əvəˈɲir
    meanings:
      en: [future]
  - id: secunda
    headword: secunda
    pos: noun
    gender: f
    plural: secundas
    pronunciation: səˈkundə
    meanings:
      en: [second]
  - id: antruras
    headword: antruras
    pos: adverb
    pronunciation: ənˈtrurəs
    meanings:
      en: [formerly]
