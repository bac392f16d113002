id: illness
subtitles:
  en: Feeling ill
words:
  - id: mal
    headword: mal
    pos: noun
    gender: m
    plural: mals
    pronunciation: mal
    meanings:
      en: [ache, pain, badly]
  - id: dolur
    headword: dolur
    pos: noun
    gender: f
    plural: dolurs
    pronunciation: dɔˈlur
    meanings:
      en: [pain]
  - id: malsaun
    headword: malsaun
    pos: adjective
    pronunciation: məlˈsawn
    forms:
      feminine: malsauna
      masculinePlural: malsauns
      femininePlural: malsaunas
      predicative: malsauns
    meanings:
      en: [ill]
  - id: malsogna
    headword: malsogna
    pos: noun
    gender: f
    plural: malsognas
    pronunciation: məlˈsɔɲə
    meanings:
      en: [illness]
  - id: febra
    headword: febra
    pos: noun
    gender: f
    plural: febras
    pronunciation: ˈfebrə
    meanings:
      en: [fever]
  - id: tuoscher
    headword: tuoscher
    pos: verb
    pronunciation: ˈtuəʃər
    auxiliary: haver
    forms:
      present: [tuoschel, tuoschas, tuoscha, tuschin, tuschis, tuoschan]
      imperfect: [tuschevel, tuschevas, tuscheva, tuschevan, tuschevas, tuschevan]
      conditional: [tuschess, tuschesses, tuschess, tuschessen, tuschesses, tuschessen]
      subjunctive: [tuoschi, tuoschies, tuoschi, tuschîen, tuschîes, tuoschien]
      participle: [tuschiu, tuschius, tuschida, tuschi, tuschidas]
      imperative: [tuoscha, tuschi]
      gerund: tuschend
    meanings:
      en: [to cough]
  - id: tuos
    headword: tuos
    pos: noun
    gender: f
    plural: tuos
    pronunciation: tuəs
    meanings:
      en: [cough]
  - id: grippa
    headword: grippa
    pos: noun
    gender: f
    plural: grippas
    pronunciation: ˈɡripə
    meanings:
      en: [flu]
  - id: sesentir
    headword: sesentir
    pos: verb
    pronunciation: səsənˈtir
    auxiliary: esser
    forms:
      present: [sesentel, sesentas, sesenta, sesentin, sesentis, sesentan]
      imperfect: [sesentevel, sesentevas, sesenteva, sesentevan, sesentevas, sesentevan]
      conditional: [sesentess, sesentesses, sesentess, sesentessen, sesentesses, sesentessen]
      subjunctive: [sesenti, sesenties, sesenti, sesentîen, sesentîes, sesentien]
      participle: [sesentiu, sesentius, sesentida, sesenti, sesentidas]
      imperative: [sesenta, sesenti]
      gerund: sesentend
    meanings:
      en: [to feel]
  - id: sentir
    headword: sentir
    pos: verb
    pronunciation: sənˈtir
    auxiliary: haver
    forms:
      present: [sentel, sentas, senta, sentin, sentis, sentan]
      imperfect: [sentevel, sentevas, senteva, sentevan, sentevas, sentevan]
      conditional: [sentess, sentesses, sentess, sentessen, sentesses, sentessen]
      subjunctive: [senti, senties, senti, sentîen, sentîes, sentien]
      participle: [sentiu, sentius, sentida, senti, sentidas]
      imperative: [senta, senti]
      gerund: sentend
    meanings:
      en: [to feel, to sense]
  - id: pitir
    headword: pitir
    pos: verb
    pronunciation: piˈtir
    auxiliary: haver
    forms:
      present: [piteschel, piteschas, pitescha, pitin, pitis, piteschan]
      imperfect: [pitevel, pitevas, piteva, pitevan, pitevas, pitevan]
      conditional: [pitess, pitesses, pitess, pitessen, pitesses, pitessen]
      subjunctive: [piteschi, piteschies, piteschi, pitîen, pitîes, piteschien]
      participle: [pitiu, pitius, pitida, piti, pitidas]
      imperative: [pitescha, piti]
      gerund: pitend
    meanings:
      en: [to suffer]
  - id: fleivel
    headword: fleivel
    pos: adjective
    pronunciation: ˈflɛjvəl
    forms:
      feminine: fleivla
      masculinePlural: fleivels
      femininePlural: fleivlas
      predicative: fleivels
    meanings:
      en: [weak]
  - id: fazalet
    headword: fazalet
    pos: noun
    gender: m
    plural: fazalets
    pronunciation: fətsəˈlɛt
    meanings:
      en: [handkerchief]
  - id: scher
    headword: scher
    pos: verb
    pronunciation: ʒer
    auxiliary: haver
    forms:
      present: [schaiel, schais, schai, schischin, schischis, schain]
      imperfect: [schischevel, schischevas, schischeva, schischevan, schischevas, schischevan]
      conditional: [schischess, schischesses, schischess, schischessen, schischesses, schischessen]
      subjunctive: [schaigi, schaigies, schaigi, schischîen, schischîes, schaigien]
      participle: [schischiu, schischius, schischida, schischi, schischidas]
      imperative: [schai, schischi]
      gerund: schischend
      variant: [schaian]
    meanings:
      en: [to lie]
  - id: tremblar
    headword: tremblar
    pos: verb
    pronunciation: trəmˈblar
    auxiliary: haver
    forms:
      present: [tremblel, tremblas, trembla, tremblein, trembleis, tremblan]
      imperfect: [tremblavel, tremblavas, tremblava, tremblavan, tremblavas, tremblavan]
      conditional: [tremblass, tremblasses, tremblass, tremblassen, tremblasses, tremblassen]
      subjunctive: [trembli, tremblies, trembli, trembleien, trembleies, tremblien]
      participle: [tremblau, tremblaus, tremblada, tremblai, trembladas]
      imperative: [trembla, tremblei]
      gerund: tremblond
    meanings:
      en: [to tremble]
  - id: suar
    headword: suar
    pos: verb
    pronunciation: suˈar
    auxiliary: haver
    forms:
      present: [siuel, siuas, siua, suein, sueis, siuan]
      imperfect: [suavel, suavas, suava, suavan, suavas, suavan]
      conditional: [suass, suasses, suass, suassen, suasses, suassen]
      subjunctive: [siui, siuies, siui, sueien, sueies, siuien]
      participle: [suau, suaus, suada, suai, suadas]
      imperative: [siua, suei]
      gerund: suond
    meanings:
      en: [to sweat]
  - id: dapi
    headword: dapi
    pos: preposition
    pronunciation: dəˈpi
    meanings:
      en: [since]
  - id: strusch
    headword: strusch
    pos: adverb
    pronunciation: ʃtruʃ
    meanings:
      en: [hardly]
