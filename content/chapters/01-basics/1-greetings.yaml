id: greetings
subtitles:
  en: Greetings and courtesy
words:
  - id: bien
    headword: bien
    pos: adjective
    pronunciation: biən
    forms:
      feminine: buna
      masculinePlural: buns
      femininePlural: bunas
      predicative: buns
      beforeVowel: [bun']
    meanings:
      en: [good]
  - id: di
    headword: di
    pos: noun
    gender: m
    plural: dis
    pronunciation: di
    meanings:
      en: [day]
  - id: sera
    headword: sera
    pos: noun
    gender: f
    plural: seras
    pronunciation: ˈserə
    meanings:
      en: [evening]
  - id: notg
    headword: notg
    pos: noun
    gender: f
    plural: notgs
    pronunciation: notɕ
    meanings:
      en: [night]
  - id: tgau
    headword: tgau
    pos: interjection
    pronunciation: tɕaw
    meanings:
      en: [hi, bye, head]
  - id: adia
    headword: adia
    pos: interjection
    pronunciation: əˈdiə
    meanings:
      en: [goodbye]
  - id: sin
    headword: sin
    pos: preposition
    pronunciation: sin
    forms:
      fused:
        sil: [sin, il]
        sigl: [sin, igl]
        silla: [sin, la]
        sill': [sin, l']
        sils: [sin, ils]
        sillas: [sin, las]
    meanings:
      en: [on]
  - id: seveser
    headword: seveser
    pos: verb
    pronunciation: səvəˈzer
    auxiliary: esser
    forms:
      present: [sevesel, sevesas, sevesa, sevesein, seveseis, sevesan]
      imperfect: [sevesevel, sevesevas, seveseva, sevesevan, sevesevas, sevesevan]
      conditional: [sevesess, sevesesses, sevesess, sevesessen, sevesesses, sevesessen]
      subjunctive: [sevesi, sevesies, sevesi, seveseien, seveseies, sevesien]
      participle: [sevesiu, sevesius, sevesida, sevesi, sevesidas]
      imperative: [null, null]
      gerund: sevesend
    meanings:
      en: [to see each other]
  - id: engraziel
    headword: engraziel
    pos: interjection
    pronunciation: əŋˈɡratsjəl
    meanings:
      en: [thank you]
  - id: fetg
    headword: fetg
    pos: adverb
    pronunciation: fetɕ
    meanings:
      en: [very, very much]
  - id: per
    headword: per
    pos: preposition
    pronunciation: per
    forms:
      fused:
        pil: [per, il]
        pigl: [per, igl]
        pella: [per, la]
        pils: [per, ils]
        pellas: [per, las]
    meanings:
      en: [for, in order to]
  - id: plascher
    headword: plascher
    pos: verb
    pronunciation: pləˈʒer
    auxiliary: haver
    forms:
      present: [plaiel, plais, plai, plaschein, plascheis, plaian]
      imperfect: [plaschevel, plaschevas, plascheva, plaschevan, plaschevas, plaschevan]
      conditional: [plaschess, plaschesses, plaschess, plaschessen, plaschesses, plaschessen]
      subjunctive: [plaigi, plaigies, plaigi, plascheien, plascheies, plaigien]
      participle: [plaschiu, plaschius, plaschida, plaschi, plaschidas]
      imperative: [null, null]
      gerund: plaschend
    meanings:
      en: [to please, pleasure]
  - id: gie
    headword: gie
    pos: interjection
    pronunciation: dʑiə
    meanings:
      en: [yes]
  - id: na
    headword: na
    pos: interjection
    pronunciation: na
    meanings:
      en: [no]
  - id: perstgisar
    headword: perstgisar
    pos: verb
    pronunciation: pərʃtɕiˈzar
    auxiliary: haver
    forms:
      present: [perstgisel, perstgisas, perstgisa, perstgisein, perstgiseis, perstgisan]
      imperfect: [perstgisavel, perstgisavas, perstgisava, perstgisavan, perstgisavas, perstgisavan]
      conditional: [perstgisass, perstgisasses, perstgisass, perstgisassen, perstgisasses, perstgisassen]
      subjunctive: [perstgisi, perstgisies, perstgisi, perstgiseien, perstgiseies, perstgisien]
      participle: [perstgisau, perstgisaus, perstgisada, perstgisai, perstgisadas]
      imperative: [perstgisa, perstgisei]
      gerund: perstgisond
    meanings:
      en: [to excuse]
  - id: beinvegni
    headword: beinvegni
    pos: interjection
    pronunciation: bɛjnˈveɲi
    meanings:
      en: [welcome]
  - id: signur
    headword: signur
    pos: noun
    gender: m
    plural: signurs
    pronunciation: siˈɲur
    forms:
      feminine: signura
      femininePlural: signuras
    meanings:
      en: [Mr, gentleman]
  - id: dunna
    headword: dunna
    pos: noun
    gender: f
    plural: dunnas
    pronunciation: ˈdunə
    meanings:
      en: [woman, wife, Mrs]
