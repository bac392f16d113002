id: trades
subtitles:
  en: Jobs and trades
words:
  - id: professiun
    headword: professiun
    pos: noun
    gender: f
    plural: professiuns
    pronunciation: prɔfəˈsjun
    meanings:
      en: [profession]
  - id: mistregn
    headword: mistregn
    pos: noun
    gender: m
    plural: mistregns
    pronunciation: miʃˈtreɲ
    meanings:
      en: [trade]
  - id: mistergner
    headword: mistergner
    pos: noun
    gender: m
    plural: mistergners
    pronunciation: miʃtərˈɲer
    forms:
      feminine: mistergnera
      femininePlural: mistergneras
    meanings:
      en: [craftsman]
  - id: luvrer
    headword: luvrer
    pos: noun
    gender: m
    plural: luvrers
    pronunciation: luˈvrer
    forms:
      feminine: luvrera
      femininePlural: luvreras
    meanings:
      en: [worker]
  - id: scrinari
    headword: scrinari
    pos: noun
    gender: m
    plural: scrinaris
    pronunciation: ʃkriˈnari
    forms:
      feminine: scrinaria
      femininePlural: scrinarias
    meanings:
      en: [joiner, carpenter]
  - id: miradur
    headword: miradur
    pos: noun
    gender: m
    plural: miradurs
    pronunciation: mirəˈdur
    meanings:
      en: [bricklayer]
  - id: mecanist
    headword: mecanist
    pos: noun
    gender: m
    plural: mecanists
    pronunciation: məkəˈniʃt
    forms:
      feminine: mecanista
      femininePlural: mecanistas
    meanings:
      en: [mechanic]
  - id: electricist
    headword: electricist
    pos: noun
    gender: m
    plural: electricists
    pronunciation: ələktriˈtsiʃt
    meanings:
      en: [electrician]
  - id: cuschinier
    headword: cuschinier
    pos: noun
    gender: m
    plural: cuschiniers
    pronunciation: kuʒiˈniər
    forms:
      feminine: cuschiniera
      femininePlural: cuschinieras
    meanings:
      en: [cook]
  - id: coiffeur
    headword: coiffeur
    pos: noun
    gender: m
    plural: coiffeurs
    pronunciation: kɔiˈfɛwr
    forms:
      feminine: coiffeusa
      femininePlural: coiffeusas
    meanings:
      en: [hairdresser]
  - id: architect
    headword: architect
    pos: noun
    gender: m
    plural: architects
    pronunciation: ərkiˈtekt
    forms:
      feminine: architecta
      femininePlural: architectas
    meanings:
      en: [architect]
  - id: secretari
    headword: secretari
    pos: noun
    gender: m
    plural: secretaris
    pronunciation: səkrəˈtari
    forms:
      feminine: secretaria
      femininePlural: secretarias
    meanings:
      en: [secretary]
  - id: selvicultur
    headword: selvicultur
    pos: noun
    gender: m
    plural: selviculturs
    pronunciation: səlvikulˈtur
    forms:
      feminine: selvicultura
      femininePlural: selviculturas
    meanings:
      en: [forester]
  - id: uaffen
    headword: uaffen
    pos: noun
    gender: m
    plural: uaffens
    pronunciation: ˈwafən
    meanings:
      en: [tool]
  - id: marti
    headword: marti
    pos: noun
    gender: m
    plural: martials
    pronunciation: mərˈti
    meanings:
      en: [hammer]
  - id: guota
    headword: guota
    pos: noun
    gender: f
    plural: guotas
    pronunciation: ˈɡuətə
    meanings:
      en: [nail]
  - id: baghegiar
    headword: baghegiar
    pos: verb
    pronunciation: bəɡəˈdʑar
    auxiliary: haver
    forms:
      present: [baghegel, baghegias, baghegia, baghegein, baghegeis, baghegian]
      imperfect: [baghegiavel, baghegiavas, baghegiava, baghegiavan, baghegiavas, baghegiavan]
      conditional: [baghegiass, baghegiasses, baghegiass, baghegiassen, baghegiasses, baghegiassen]
      subjunctive: [baghegi, baghegies, baghegi, baghegeien, baghegeies, baghegien]
      participle: [baghegiau, baghegiaus, baghegiada, baghegiai, null]
      imperative: [baghegia, baghegei]
      gerund: baghegiond
    meanings:
      en: [to build]
  - id: pinar
    headword: pinar
    pos: verb
    pronunciation: piˈnar
    auxiliary: haver
    forms:
      present: [peinel, peinas, peina, pinein, pineis, peinan]
      imperfect: [pinavel, pinavas, pinava, pinavan, pinavas, pinavan]
      conditional: [pinass, pinasses, pinass, pinassen, pinasses, pinassen]
      subjunctive: [peini, peinies, peini, pineien, pineies, peinien]
      participle: [pinau, pinaus, pinada, pinai, pinadas]
      imperative: [peina, pinei]
      gerund: pinond
    meanings:
      en: [to repair, to prepare]
