id: appearance
subtitles:
  en: What people look like
words:
  - id: glieud
    headword: glieud
    pos: noun
    gender: f
    pronunciation: ʎɛwt
    meanings:
      en: [people]
  - id: persuna
    headword: persuna
    pos: noun
    gender: f
    plural: persunas
    pronunciation: pərˈsunə
    meanings:
      en: [person]
  - id: buob
    headword: buob
    pos: noun
    gender: m
    plural: buobs
    pronunciation: buəp
    forms:
      feminine: buoba
      femininePlural: buobas
    meanings:
      en: [boy]
  - id: matta
    headword: matta
    pos: noun
    gender: f
    plural: mattauns
    pronunciation: ˈmatə
    forms:
      variant: [mattas]
    meanings:
      en: [girl]
  - id: giuven
    headword: giuven
    pos: adjective
    pronunciation: ˈdʑuvən
    forms:
      feminine: giuvna
      masculinePlural: giuvens
      femininePlural: giuvnas
      predicative: giuvens
    meanings:
      en: [young]
  - id: vegl
    headword: vegl
    pos: adjective
    pronunciation: veʎ
    forms:
      feminine: veglia
      masculinePlural: vegls
      femininePlural: veglias
      predicative: vegls
    meanings:
      en: [old]
  - id: ault
    headword: ault
    pos: adjective
    pronunciation: awlt
    forms:
      feminine: aulta
      masculinePlural: aults
      femininePlural: aultas
      predicative: aults
    meanings:
      en: [high]
  - id: liung
    headword: liung
    pos: adjective
    pronunciation: ljuŋk
    forms:
      feminine: liunga
      masculinePlural: liungs
      femininePlural: liungas
      predicative: liungs
    meanings:
      en: [long]
  - id: cuort
    headword: cuort
    pos: adjective
    pronunciation: kuərt
    forms:
      feminine: cuorta
      masculinePlural: cuorts
      femininePlural: cuortas
      predicative: cuorts
      adverb: cuortamein
    meanings:
      en: [short]
  - id: ferm
    headword: ferm
    pos: adjective
    pronunciation: fɛrm
    forms:
      feminine: ferma
      masculinePlural: ferms
      femininePlural: fermas
      predicative: ferms
      adverb: fermamein
    meanings:
      en: [strong]
  - id: gries
    headword: gries
    pos: adjective
    pronunciation: ɡriəs
    forms:
      feminine: grossa
      masculinePlural: gross
      femininePlural: grossas
      predicative: gross
    meanings:
      en: [thick, fat]
  - id: magher
    headword: magher
    pos: adjective
    pronunciation: ˈmaɡər
    forms:
      feminine: magra
      masculinePlural: maghers
      femininePlural: magras
      predicative: maghers
    meanings:
      en: [thin, lean]
  - id: auter
    headword: auter
    pos: adjective
    pronunciation: ˈawtər
    forms:
      feminine: autra
      masculinePlural: auters
      femininePlural: autras
      predicative: auters
      adverb: autramein
    meanings:
      en: [other]
  - id: medem
    headword: medem
    pos: adjective
    pronunciation: məˈdem
    forms:
      feminine: medema
      masculinePlural: medems
      femininePlural: medemas
      predicative: medems
      adverb: medemamein
    meanings:
      en: [same]
  - id: sco
    headword: sco
    pos: conjunction
    pronunciation: ʃkɔ
    meanings:
      en: [as, like]
  - id: aschi
    headword: aschi
    pos: adverb
    pronunciation: əˈʃi
    forms:
      variant: [schi]
    meanings:
      en: [so]
  - id: semegliar
    headword: semegliar
    pos: verb
    pronunciation: səməˈʎar
    auxiliary: haver
    forms:
      present: [semegliel, semeglias, semeglia, semegliein, semeglieis, semeglian]
      imperfect: [semegliavel, semegliavas, semegliava, semegliavan, semegliavas, semegliavan]
      conditional: [semegliass, semegliasses, semegliass, semegliassen, semegliasses, semegliassen]
      subjunctive: [semegli, semeglies, semegli, semeglieien, semeglieies, semeglien]
      participle: [semegliau, semegliaus, semegliada, semegliai, semegliadas]
      imperative: [semeglia, semegliei]
      gerund: semegliond
    meanings:
      en: [to resemble, to look like]
  - id: veser
    headword: veser
    pos: verb
    pronunciation: vəˈzer
    auxiliary: haver
    forms:
      present: [vesel, vesas, vesa, vesein, veseis, vesan]
      imperfect: [vesevel, vesevas, veseva, vesevan, vesevas, vesevan]
      conditional: [vesess, vesesses, vesess, vesessen, vesesses, vesessen]
      subjunctive: [vesi, vesies, vesi, veseien, veseies, vesien]
      participle: [viu, vesius, vesida, vesi, vesidas]
      imperative: [null, null]
      gerund: vesend
    meanings:
      en: [to see]
