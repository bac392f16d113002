id: coffee
subtitles:
  en: Ordering a coffee
words:
  - id: caffe
    headword: caffè
    pos: noun
    gender: m
    plural: caffès
    pronunciation: kəˈfɛ
    meanings:
      en: [coffee]
  - id: te
    headword: te
    pos: noun
    gender: m
    plural: tes
    pronunciation: te
    meanings:
      en: [tea]
  - id: aua
    headword: aua
    pos: noun
    gender: f
    plural: auas
    pronunciation: ˈawə
    meanings:
      en: [water]
  - id: latg
    headword: latg
    pos: noun
    gender: m
    pronunciation: latɕ
    meanings:
      en: [milk]
  - id: zucher
    headword: zucher
    pos: noun
    gender: m
    plural: zuchers
    pronunciation: ˈtsukər
    meanings:
      en: [sugar]
  - id: cun
    headword: cun
    pos: preposition
    pronunciation: kun
    forms:
      fused:
        cul: [cun, il]
        cugl: [cun, igl]
        culla: [cun, la]
        cull': [cun, l']
        culs: [cun, ils]
        cullas: [cun, las]
    meanings:
      en: [with]
  - id: senza
    headword: senza
    pos: preposition
    pronunciation: ˈsɛntsə
    forms:
      beforeVowel: [senz']
    meanings:
      en: [without]
  - id: ni
    headword: ni
    pos: conjunction
    pronunciation: ni
    meanings:
      en: [or]
  - id: vuler
    headword: vuler
    pos: verb
    pronunciation: vuˈler
    auxiliary: haver
    forms:
      present: [vi, vul, vul, lein, leis, vulan]
      imperfect: [level, levas, leva, levan, levas, levan]
      conditional: [less, lesses, less, lessen, lesses, lessen]
      subjunctive: [vegli, veglies, vegli, leien, leies, veglien]
      participle: [vuliu, null, null, null, null]
      imperative: [null, null]
      gerund: vulend
      variant: [vulein, vuleis, vuleva, vulevan, vuless, vulessen]
    meanings:
      en: [to want]
  - id: bugen
    headword: bugen
    pos: adverb
    pronunciation: buˈdʑen
    meanings:
      en: [gladly, willingly]
  - id: beiber
    headword: beiber
    pos: verb
    pronunciation: ˈbɛjbər
    auxiliary: haver
    forms:
      present: [beibel, beibas, beiba, buin, buis, beiban]
      imperfect: [buevel, buevas, bueva, buevan, buevas, buevan]
      conditional: [buess, buesses, buess, buessen, buesses, buessen]
      subjunctive: [beibi, beibies, beibi, buîen, buîes, beibien]
      participle: [buiu, buius, buida, bui, buidas]
      imperative: [beiba, bui]
      gerund: buend
    meanings:
      en: [to drink]
  - id: prender
    headword: prender
    pos: verb
    pronunciation: ˈprɛndər
    auxiliary: haver
    forms:
      present: [prendel, prendas, pren, prendein, prendeis, prendan]
      imperfect: [prendevel, prendevas, prendeva, prendevan, prendevas, prendevan]
      conditional: [prendess, prendesses, prendess, prendessen, prendesses, prendessen]
      subjunctive: [prendi, prendies, prendi, prendeien, prendeies, prendien]
      participle: [priu, prius, prida, pri, pridas]
      imperative: [pren, prendei]
      gerund: prendend
    meanings:
      en: [to take]
  - id: far
    headword: far
    pos: verb
    pronunciation: far
    auxiliary: haver
    forms:
      present: [fetsch, fas, fa, fagein, fageis, fan]
      imperfect: [fagevel, fagevas, fageva, fagevan, fagevas, fagevan]
      conditional: [fagess, fagesses, fagess, fagessen, fagesses, fagessen]
      subjunctive: [fetschi, fetschies, fetschi, fageien, fageies, fetschien]
      participle: [fatg, fatgs, fatga, fatgs, fatgas]
      imperative: [fai, fagei]
      gerund: fagend
      variant: [fetschel]
    meanings:
      en: [to do, to make]
  - id: aunc
    headword: aunc
    pos: adverb
    pronunciation: awŋk
    meanings:
      en: [still, yet]
  - id: con
    headword: con
    pos: determiner
    pronunciation: kɔn
    forms:
      feminine: conta
      masculinePlural: cons
      femininePlural: contas
    meanings:
      en: [how much, how many]
  - id: custar
    headword: custar
    pos: verb
    pronunciation: kuʃˈtar
    auxiliary: haver
    forms:
      present: [cuostel, cuostas, cuosta, custein, custeis, cuostan]
      imperfect: [custavel, custavas, custava, custavan, custavas, custavan]
      conditional: [custass, custasses, custass, custassen, custasses, custassen]
      subjunctive: [cuosti, cuosties, cuosti, custeien, custeies, cuostien]
      participle: [custau, custaus, custada, custai, custadas]
      imperative: [cuosta, custei]
      gerund: custond
    meanings:
      en: [to cost]
  - id: franc
    headword: franc
    pos: noun
    gender: m
    plural: francs
    pronunciation: fraŋk
    meanings:
      en: [franc]
  - id: pagar
    headword: pagar
    pos: verb
    pronunciation: pəˈɡar
    auxiliary: haver
    forms:
      present: [paghel, pagas, paga, paghein, pagheis, pagan]
      imperfect: [pagavel, pagavas, pagava, pagavan, pagavas, pagavan]
      conditional: [pagass, pagasses, pagass, pagassen, pagasses, pagassen]
      subjunctive: [paghi, paghies, paghi, pagheien, pagheies, paghien]
      participle: [pagau, pagaus, pagada, pagai, pagadas]
      imperative: [paga, paghei]
      gerund: pagond
    meanings:
      en: [to pay]
  - id: grazia
    headword: grazia
    pos: interjection
    pronunciation: ˈɡratsjə
    meanings:
      en: [thanks]
