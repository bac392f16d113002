id: reasons
subtitles:
  en: Giving reasons
words:
  - id: pertgei
    headword: pertgei
    pos: adverb
    pronunciation: pərˈtɕɛj
    meanings:
      en: [why, for]
  - id: daco
    headword: daco
    pos: adverb
    pronunciation: dəˈkɔ
    meanings:
      en: [why, how come]
  - id: cu
    headword: cu
    pos: conjunction
    pronunciation: ku
    meanings:
      en: [when]
  - id: schebein
    headword: schebein
    pos: conjunction
    pronunciation: ʃəˈbɛjn
    meanings:
      en: [whether]
  - id: schegie
    headword: schegie
    pos: conjunction
    pronunciation: ʃəˈdʑe
    meanings:
      en: [although]
  - id: mobein
    headword: mobein
    pos: conjunction
    pronunciation: mɔˈbɛjn
    meanings:
      en: [but rather]
  - id: tuttina
    headword: tuttina
    pos: adverb
    pronunciation: tuˈtinə
    meanings:
      en: [all the same]
  - id: pia
    headword: pia
    pos: adverb
    pronunciation: ˈpiə
    meanings:
      en: [so, therefore]
  - id: damai
    headword: damai
    pos: conjunction
    pronunciation: dəˈmaj
    meanings:
      en: [since, so]
  - id: schiglioc
    headword: schiglioc
    pos: adverb
    pronunciation: ʃiˈʎɔk
    meanings:
      en: [otherwise]
  - id: malgrad
    headword: malgrad
    pos: preposition
    pronunciation: məlˈɡrat
    meanings:
      en: [despite]
  - id: pervia
    headword: pervia
    pos: preposition
    pronunciation: pərˈviə
    meanings:
      en: [because of]
  - id: ferton
    headword: ferton
    pos: conjunction
    pronunciation: fərˈtɔn
    meanings:
      en: [while, whereas]
  - id: enstagl
    headword: enstagl
    pos: preposition
    pronunciation: ənʃˈtaʎ
    meanings:
      en: [instead]
  - id: motiv
    headword: motiv
    pos: noun
    gender: m
    plural: motivs
    pronunciation: mɔˈtif
    meanings:
      en: [reason, motive]
  - id: cass
    headword: cass
    pos: noun
    gender: m
    plural: cass
    pronunciation: kas
    meanings:
      en: [case]
  - id: consequenza
    headword: consequenza
    pos: noun
    gender: f
    plural: consequenzas
    pronunciation: kɔnsəˈkwɛntsə
    meanings:
      en: [consequence]
  - id: numnadamein
    headword: numnadamein
    pos: adverb
    pronunciation: numˈnadəmɛjn
    meanings:
      en: [namely]
