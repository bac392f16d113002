id: questions
subtitles:
  en: First questions
words:
  - id: co
    headword: co
    pos: adverb
    pronunciation: kɔ
    meanings:
      en: [how]
  - id: ir
    headword: ir
    pos: verb
    pronunciation: ir
    auxiliary: esser
    forms:
      present: [mon, vas, va, mein, meis, van]
      imperfect: [mavel, mavas, mava, mavan, mavas, mavan]
      conditional: [mass, masses, mass, massen, masses, massen]
      subjunctive: [mondi, mondies, mondi, meien, meies, mondien]
      participle: [iu, ius, ida, i, idas]
      imperative: [va, mei]
      gerund: mond
      variant: [mondel]
    meanings:
      en: [to go]
  - id: ei
    headword: ei
    pos: pronoun
    pronunciation: ɛj
    forms:
      beforeVowel: [igl, gl']
    meanings:
      en: [it]
  - id: bein
    headword: bein
    pos: adverb
    pronunciation: bɛjn
    meanings:
      en: [well]
  - id: tgi
    headword: tgi
    pos: pronoun
    pronunciation: tɕi
    meanings:
      en: [who]
  - id: tgei
    headword: tgei
    pos: pronoun
    pronunciation: tɕɛj
    meanings:
      en: [what]
  - id: nua
    headword: nua
    pos: adverb
    pronunciation: ˈnuə
    meanings:
      en: [where]
  - id: danunder
    headword: danunder
    pos: adverb
    pronunciation: dəˈnundər
    meanings:
      en: [where from]
  - id: vegnir
    headword: vegnir
    pos: verb
    pronunciation: vəˈɲir
    auxiliary: esser
    forms:
      present: [vegnel, vegns, vegn, vegnin, vegnis, vegnan]
      imperfect: [vegnevel, vegnevas, vegneva, vegnevan, vegnevas, vegnevan]
      conditional: [vegness, vegnesses, vegness, vegnessen, vegnesses, vegnessen]
      subjunctive: [vegni, vegnies, vegni, vegnîen, vegnîes, vegnien]
      participle: [vegniu, vegnius, vegnida, vegni, vegnidas]
      imperative: [neu, vegni]
      gerund: vegnend
    meanings:
      en: [to come, to become]
  - id: buca
    headword: buca
    pos: adverb
    pronunciation: ˈbukə
    forms:
      variant: [buc]
    meanings:
      en: [not]
  - id: emprender
    headword: emprender
    pos: verb
    pronunciation: əmˈprɛndər
    auxiliary: haver
    forms:
      present: [emprendel, emprendas, empren, emprendein, emprendeis, emprendan]
      imperfect: [emprendevel, emprendevas, emprendeva, emprendevan, emprendevas, emprendevan]
      conditional: [emprendess, emprendesses, emprendess, emprendessen, emprendesses, emprendessen]
      subjunctive: [emprendi, emprendies, emprendi, emprendeien, emprendeies, emprendien]
      participle: [empriu, emprius, emprida, empri, empridas]
      imperative: [empren, emprendei]
      gerund: emprendend
    meanings:
      en: [to learn]
  - id: romontsch
    headword: romontsch
    pos: noun
    gender: m
    plural: romontschs
    pronunciation: rɔˈmɔntʃ
    forms:
      feminine: romontscha
      femininePlural: romontschas
    meanings:
      en: [Romansh]
  - id: tudestg
    headword: tudestg
    pos: noun
    gender: m
    plural: tudestgs
    pronunciation: tuˈdeʃtɕ
    forms:
      feminine: tudestga
      femininePlural: tudestgas
    meanings:
      en: [German]
  - id: discuorer
    headword: discuorer
    pos: verb
    pronunciation: diʃˈkuərər
    auxiliary: haver
    forms:
      present: [discuorel, discuoras, discuora, discurrin, discurris, discuoran]
      imperfect: [discurrevel, discurrevas, discurreva, discurrevan, discurrevas, discurrevan]
      conditional: [discurress, discurresses, discurress, discurressen, discurresses, discurressen]
      subjunctive: [discuori, discuories, discuori, discurrîen, null, discuorien]
      participle: [discurriu, discurrius, discurrida, discurri, discurridas]
      imperative: [discuora, discurri]
      gerund: discurrend
    meanings:
      en: [to speak]
  - id: capir
    headword: capir
    pos: verb
    pronunciation: kəˈpir
    auxiliary: haver
    forms:
      present: [capeschel, capeschas, capescha, capin, capis, capeschan]
      imperfect: [capevel, capevas, capeva, capevan, capevas, capevan]
      conditional: [capess, capesses, capess, capessen, capesses, capessen]
      subjunctive: [capeschi, capeschies, capeschi, capîen, capîes, capeschien]
      participle: [capiu, capius, capida, capi, capidas]
      imperative: [capescha, capi]
      gerund: capend
    meanings:
      en: [to understand]
  - id: empau
    headword: empau
    pos: adverb
    pronunciation: əmˈpaw
    meanings:
      en: [a little]
  - id: mo
    headword: mo
    pos: conjunction
    pronunciation: mɔ
    meanings:
      en: [but, only]
  - id: plaunsiu
    headword: plaunsiu
    pos: adverb
    pronunciation: plawnˈsiw
    meanings:
      en: [slowly]
