id: legends
subtitles:
  en: Tales and legends
words:
  - id: praula
    headword: praula
    pos: noun
    gender: f
    plural: praulas
    pronunciation: ˈprawlə
    meanings:
      en: [fairy tale]
  - id: detga
    headword: detga
    pos: noun
    gender: f
    plural: detgas
    pronunciation: ˈdetɕə
    meanings:
      en: [legend]
  - id: stria
    headword: stria
    pos: noun
    gender: f
    plural: strias
    pronunciation: ˈʃtriə
    meanings:
      en: [witch]
  - id: nanin
    headword: nanin
    pos: noun
    gender: m
    plural: nanins
    pronunciation: nəˈnin
    meanings:
      en: [dwarf]
  - id: gigant
    headword: gigant
    pos: noun
    gender: m
    plural: gigants
    pronunciation: dʑiˈɡant
    meanings:
      en: [giant]
  - id: giavel
    headword: giavel
    pos: noun
    gender: m
    plural: giavels
    pronunciation: ˈdʑavəl
    meanings:
      en: [devil]
  - id: aunghel
    headword: aunghel
    pos: noun
    gender: m
    plural: aunghels
    pronunciation: ˈawŋɡəl
    meanings:
      en: [angel]
  - id: retg
    headword: retg
    pos: noun
    gender: m
    plural: retgs
    pronunciation: retɕ
    meanings:
      en: [king]
  - id: regina
    headword: regina
    pos: noun
    gender: f
    plural: reginas
    pronunciation: rəˈdʑinə
    meanings:
      en: [queen]
  - id: casti
    headword: casti
    pos: noun
    gender: m
    plural: castials
    pronunciation: kəʃˈti
    meanings:
      en: [castle]
  - id: scazi
    headword: scazi
    pos: noun
    gender: m
    plural: scazis
    pronunciation: ˈʃkatsi
    meanings:
      en: [treasure]
  - id: drag
    headword: drag
    pos: noun
    gender: m
    plural: drags
    pronunciation: drak
    meanings:
      en: [dragon]
  - id: diala
    headword: diala
    pos: noun
    gender: f
    plural: dialas
    pronunciation: ˈdjalə
    meanings:
      en: [fairy]
  - id: spert-spirit
    headword: spért
    pos: noun
    gender: m
    plural: spérts
    pronunciation: ʃpert
    meanings:
      en: [spirit, ghost]
  - id: olma
    headword: olma
    pos: noun
    gender: f
    plural: olmas
    pronunciation: ˈɔlmə
    meanings:
      en: [soul]
  - id: cumparer
    headword: cumparer
    pos: verb
    pronunciation: kumpəˈrer
    auxiliary: esser
    forms:
      present: [cumparel, cumparas, cumpara, cumparein, cumpareis, cumparan]
      imperfect: [cumparevel, cumparevas, cumpareva, cumparevan, cumparevas, cumparevan]
      conditional: [cumparess, cumparesses, cumparess, cumparessen, cumparesses, cumparessen]
      subjunctive: [cumpari, cumparies, cumpari, cumpareien, cumpareies, cumparien]
      participle: [cumpariu, cumparius, cumparida, cumpari, cumparidas]
      imperative: [cumpara, cumparei]
      gerund: cumparend
    meanings:
      en: [to appear]
  - id: semidar
    headword: semidar
    pos: verb
    pronunciation: səmiˈdar
    auxiliary: esser
    forms:
      present: [semidel, semidas, semida, semidein, semideis, semidan]
      imperfect: [semidavel, semidavas, semidava, semidavan, semidavas, semidavan]
      conditional: [semidass, semidasses, semidass, semidassen, semidasses, semidassen]
      subjunctive: [semidi, semidies, semidi, semideien, semideies, semidien]
      participle: [semidau, semidaus, semidada, semidai, semidadas]
      imperative: [semida, semidei]
      gerund: semidond
    meanings:
      en: [to change, to turn into]
  - id: misteri
    headword: misteri
    pos: noun
    gender: m
    plural: misteris
    pronunciation: miʃˈteri
    meanings:
      en: [mystery, secret]
