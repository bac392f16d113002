id: body
subtitles:
  en: The body
words:
  - id: tgierp
    headword: tgierp
    pos: noun
    gender: m
    plural: corps
    pronunciation: tɕiərp
    meanings:
      en: [body]
  - id: maun
    headword: maun
    pos: noun
    gender: m
    plural: mauns
    pronunciation: mawn
    meanings:
      en: [hand]
  - id: bratsch
    headword: bratsch
    pos: noun
    gender: m
    plural: bratschs
    pronunciation: bratʃ
    forms:
      collective: bratscha
    meanings:
      en: [arm]
  - id: det
    headword: det
    pos: noun
    gender: m
    plural: dets
    pronunciation: dɛt
    forms:
      collective: detta
    meanings:
      en: [finger]
  - id: comba
    headword: comba
    pos: noun
    gender: f
    plural: combas
    pronunciation: ˈkɔmbə
    meanings:
      en: [leg]
  - id: schanugl
    headword: schanugl
    pos: noun
    gender: m
    plural: schanugls
    pronunciation: ʒəˈnuʎ
    forms:
      collective: schanuglia
    meanings:
      en: [knee]
  - id: pei
    headword: pei
    pos: noun
    gender: m
    plural: peis
    pronunciation: pɛj
    meanings:
      en: [foot]
  - id: dies
    headword: dies
    pos: noun
    gender: m
    plural: dies
    pronunciation: diəs
    meanings:
      en: [back]
  - id: venter
    headword: venter
    pos: noun
    gender: m
    plural: venters
    pronunciation: ˈvɛntər
    meanings:
      en: [belly]
  - id: schuiala
    headword: schuiala
    pos: noun
    gender: f
    plural: schuialas
    pronunciation: ʒuˈjalə
    meanings:
      en: [shoulders]
  - id: pez-chest
    headword: pèz
    pos: noun
    gender: m
    pronunciation: pɛts
    meanings:
      en: [chest]
  - id: cor
    headword: cor
    pos: noun
    gender: m
    plural: cors
    pronunciation: kor
    meanings:
      en: [heart]
  - id: saung
    headword: saung
    pos: noun
    gender: m
    pronunciation: sawŋk
    meanings:
      en: [blood]
  - id: pial
    headword: pial
    pos: noun
    gender: f
    plural: pials
    pronunciation: pjal
    meanings:
      en: [skin]
  - id: ies
    headword: ies
    pos: noun
    gender: m
    plural: oss
    pronunciation: iəs
    forms:
      collective: ossa
    meanings:
      en: [bone]
  - id: magun
    headword: magun
    pos: noun
    gender: m
    plural: maguns
    pronunciation: məˈɡun
    meanings:
      en: [stomach]
  - id: tuccar
    headword: tuccar
    pos: verb
    pronunciation: tuˈkar
    auxiliary: haver
    forms:
      present: [tuchel, tuccas, tucca, tuchein, tucheis, tuccan]
      imperfect: [tuccavel, tuccavas, tuccava, tuccavan, tuccavas, tuccavan]
      conditional: [tuccass, tuccasses, tuccass, tuccassen, tuccasses, tuccassen]
      subjunctive: [tuchi, tuchies, tuchi, tucheien, tucheies, tuchien]
      participle: [tuccau, tuccaus, tuccada, tuccai, tuccadas]
      imperative: [tucca, tuchei]
      gerund: tuccond
    meanings:
      en: [to touch]
  - id: muentar
    headword: muentar
    pos: verb
    pronunciation: mwɛnˈtar
    auxiliary: haver
    forms:
      present: [muentel, muentas, muenta, muentein, muenteis, muentan]
      imperfect: [muentavel, muentavas, muentava, muentavan, muentavas, muentavan]
      conditional: [muentass, muentasses, muentass, muentassen, muentasses, muentassen]
      subjunctive: [muenti, muenties, muenti, muenteien, muenteies, muentien]
      participle: [muentau, muentaus, muentada, muentai, muentadas]
      imperative: [muenta, muentei]
      gerund: muentond
    meanings:
      en: [to move]
