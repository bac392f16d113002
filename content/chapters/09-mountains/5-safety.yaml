id: safety
subtitles:
  en: Safe in the mountains
words:
  - id: prighel
    headword: prighel
    pos: noun
    gender: m
    plural: prighels
    pronunciation: ˈpriɡəl
    meanings:
      en: [danger]
  - id: prigulus
    headword: prigulus
    pos: adjective
    pronunciation: priɡuˈlus
    forms:
      feminine: prigulusa
      masculinePlural: prigulus
      femininePlural: prigulusas
      predicative: prigulus
    meanings:
      en: [dangerous]
  - id: lavina
    headword: lavina
    pos: noun
    gender: f
    plural: lavinas
    pronunciation: ləˈvinə
    meanings:
      en: [avalanche]
  - id: bova
    headword: bova
    pos: noun
    gender: f
    plural: bovas
    pronunciation: ˈbɔvə
    meanings:
      en: [landslide]
  - id: malaura
    headword: malaura
    pos: noun
    gender: f
    plural: malauras
    pronunciation: məˈlawrə
    meanings:
      en: [bad weather]
  - id: agid
    headword: agid
    pos: noun
    gender: m
    plural: agids
    pronunciation: əˈdʑit
    meanings:
      en: [help]
  - id: salvar
    headword: salvar
    pos: verb
    pronunciation: səlˈvar
    auxiliary: haver
    forms:
      present: [salvel, salvas, salva, salvein, salveis, salvan]
      imperfect: [salvavel, salvavas, salvava, salvavan, salvavas, salvavan]
      conditional: [salvass, salvasses, salvass, salvassen, salvasses, salvassen]
      subjunctive: [salvi, salvies, salvi, salveien, salveies, salvien]
      participle: [salvau, salvaus, salvada, salvai, salvadas]
      imperative: [salva, salvei]
      gerund: salvond
    meanings:
      en: [to rescue, to keep]
  - id: adatg
    headword: adatg
    pos: interjection
    pronunciation: əˈdatɕ
    meanings:
      en: [watch out, attention]
  - id: precaut
    headword: precaut
    pos: adjective
    pronunciation: prəˈkawt
    forms:
      feminine: precauta
      masculinePlural: precauts
      femininePlural: precautas
      predicative: precauts
      adverb: precautamein
    meanings:
      en: [careful]
  - id: segirtad
    headword: segirtad
    pos: noun
    gender: f
    plural: segirtads
    pronunciation: sədʑirˈtat
    meanings:
      en: [safety]
  - id: pendiculara
    headword: pendiculara
    pos: noun
    gender: f
    plural: pendicularas
    pronunciation: pəndikuˈlarə
    meanings:
      en: [cable car]
  - id: sutgera
    headword: sutgera
    pos: noun
    gender: f
    plural: sutgeras
    pronunciation: suˈtɕerə
    meanings:
      en: [chairlift]
  - id: fiug
    headword: fiug
    pos: noun
    gender: m
    plural: fiugs
    pronunciation: fjuk
    meanings:
      en: [fire]
  - id: fastitg
    headword: fastitg
    pos: noun
    gender: m
    plural: fastitgs
    pronunciation: fəʃˈtitɕ
    meanings:
      en: [track, trace]
  - id: segn
    headword: segn
    pos: noun
    gender: m
    plural: segns
    pronunciation: seɲ
    meanings:
      en: [sign]
  - id: svanir
    headword: svanir
    pos: verb
    pronunciation: ʒvəˈnir
    auxiliary: esser
    forms:
      present: [svaneschel, svaneschas, svanescha, svanin, svanis, svaneschan]
      imperfect: [svanevel, svanevas, svaneva, svanevan, svanevas, svanevan]
      conditional: [svaness, svanesses, svaness, svanessen, svanesses, svanessen]
      subjunctive: [svaneschi, svaneschies, svaneschi, svanîen, svanîes, svaneschien]
      participle: [svaniu, svanius, svanida, svani, svanidas]
      imperative: [svanescha, svani]
      gerund: svanend
    meanings:
      en: [to disappear]
  - id: tuttenina
    headword: tuttenina
    pos: adverb
    pronunciation: tutəˈninə
    meanings:
      en: [suddenly]
  - id: curascha
    headword: curascha
    pos: noun
    gender: f
    pronunciation: kuˈraʒə
    meanings:
      en: [courage]
