id: flat
subtitles:
  en: Finding a flat
words:
  - id: tschercar
    headword: tschercar
    pos: verb
    pronunciation: tʃərˈkar
    auxiliary: haver
    forms:
      present: [tscherchel, tschercas, tscherca, tscherchein, tschercheis, tschercan]
      imperfect: [tschercavel, tschercavas, tschercava, tschercavan, tschercavas, tschercavan]
      conditional: [tschercass, tschercasses, tschercass, tschercassen, tschercasses, tschercassen]
      subjunctive: [tscherchi, tscherchies, tscherchi, tschercheien, tschercheies, tscherchien]
      participle: [tschercau, tschercaus, tschercada, tschercai, tschercadas]
      imperative: [tscherca, tscherchei]
      gerund: tschercond
    meanings:
      en: [to look for]
  - id: anflar
    headword: anflar
    pos: verb
    pronunciation: ənˈflar
    auxiliary: haver
    forms:
      present: [anflel, anflas, anfla, anflein, anfleis, anflan]
      imperfect: [anflavel, anflavas, anflava, anflavan, anflavas, anflavan]
      conditional: [anflass, anflasses, anflass, anflassen, anflasses, anflassen]
      subjunctive: [anfli, anflies, anfli, anfleien, anfleies, anflien]
      participle: [anflau, anflaus, anflada, anflai, anfladas]
      imperative: [anfla, anflei]
      gerund: anflond
    meanings:
      en: [to find]
  - id: affittar
    headword: affittar
    pos: verb
    pronunciation: əfiˈtar
    auxiliary: haver
    forms:
      present: [affitteschel, affitteschas, affittescha, affittein, affitteis, affitteschan]
      imperfect: [affittavel, affittavas, affittava, affittavan, affittavas, affittavan]
      conditional: [affittass, affittasses, affittass, affittassen, affittasses, affittassen]
      subjunctive: [affitteschi, affitteschies, affitteschi, affitteien, affitteies, affitteschien]
      participle: [affittau, affittaus, affittada, affittai, affittadas]
      imperative: [affittescha, affittei]
      gerund: affittond
    meanings:
      en: [to rent, to rent out]
  - id: tscheins
    headword: tscheins
    pos: noun
    gender: m
    plural: tscheins
    pronunciation: tʃɛjns
    meanings:
      en: [rent, interest]
  - id: clav
    headword: clav
    pos: noun
    gender: f
    plural: clavs
    pronunciation: klaf
    meanings:
      en: [key]
  - id: arver
    headword: arver
    pos: verb
    pronunciation: ˈarvər
    auxiliary: haver
    forms:
      present: [arvel, arvas, arva, arvin, arvis, arvan]
      imperfect: [arvevel, arvevas, arveva, arvevan, arvevas, arvevan]
      conditional: [arvess, arvesses, arvess, arvessen, arvesses, arvessen]
      subjunctive: [arvi, arvies, arvi, arvîen, arvîes, arvien]
      participle: [aviert, aviarts, aviarta, aviarts, aviartas]
      imperative: [arva, arvi]
      gerund: arvend
    meanings:
      en: [to open]
  - id: serrar
    headword: serrar
    pos: verb
    pronunciation: səˈrar
    auxiliary: haver
    forms:
      present: [siarel, siaras, siara, serrein, serreis, siaran]
      imperfect: [serravel, serravas, serrava, serravan, serravas, serravan]
      conditional: [serrass, serrasses, serrass, serrassen, serrasses, serrassen]
      subjunctive: [siari, siaries, siari, serreien, serreies, siarien]
      participle: [serrau, serraus, serrada, serrai, serradas]
      imperative: [siara, serrei]
      gerund: serrond
    meanings:
      en: [to close, to shut]
  - id: entrar
    headword: entrar
    pos: verb
    pronunciation: ənˈtrar
    auxiliary: esser
    forms:
      present: [entrel, entras, entra, entrein, entreis, entran]
      imperfect: [entravel, entravas, entrava, entravan, entravas, entravan]
      conditional: [entrass, entrasses, entrass, entrassen, entrasses, entrassen]
      subjunctive: [entri, entries, entri, entreien, entreies, entrien]
      participle: [entrau, entraus, entrada, entrai, entradas]
      imperative: [entra, entrei]
      gerund: entrond
    meanings:
      en: [to enter, to go in]
  - id: plaz
    headword: plaz
    pos: noun
    gender: m
    plural: plazs
    pronunciation: plats
    meanings:
      en: [place, space, square]
  - id: lautga
    headword: lautga
    pos: noun
    gender: f
    plural: lautgas
    pronunciation: ˈlawtɕə
    meanings:
      en: [balcony]
  - id: glisch
    headword: glisch
    pos: noun
    gender: f
    plural: glischs
    pronunciation: ʎiʃ
    meanings:
      en: [light]
  - id: clar
    headword: clar
    pos: adjective
    pronunciation: klar
    forms:
      feminine: clara
      masculinePlural: clars
      femininePlural: claras
      predicative: clars
      adverb: claramein
    meanings:
      en: [light, clear]
  - id: stgir
    headword: stgir
    pos: adjective
    pronunciation: ʃtɕir
    forms:
      feminine: stgira
      masculinePlural: stgirs
      femininePlural: stgiras
      predicative: stgirs
    meanings:
      en: [dark]
  - id: cauld
    headword: cauld
    pos: adjective
    pronunciation: kawlt
    forms:
      feminine: caulda
      masculinePlural: caulds
      femininePlural: cauldas
      predicative: caulds
    meanings:
      en: [warm, hot]
  - id: freid
    headword: freid
    pos: adjective
    pronunciation: frɛjt
    forms:
      feminine: freida
      masculinePlural: freids
      femininePlural: freidas
      predicative: freids
    meanings:
      en: [cold]
  - id: scaldar
    headword: scaldar
    pos: verb
    pronunciation: ʃkəlˈdar
    auxiliary: haver
    forms:
      present: [scauldel, scauldas, scaulda, scaldein, scaldeis, scauldan]
      imperfect: [scaldavel, scaldavas, scaldava, scaldavan, scaldavas, scaldavan]
      conditional: [scaldass, scaldasses, scaldass, scaldassen, scaldasses, scaldassen]
      subjunctive: [scauldi, scauldies, scauldi, scaldeien, scaldeies, scauldien]
      participle: [scaldau, scaldaus, scaldada, scaldai, scaldadas]
      imperative: [scaulda, scaldei]
      gerund: scaldond
    meanings:
      en: [to heat, to warm]
  - id: ins
    headword: ins
    pos: pronoun
    pronunciation: ins
    meanings:
      en: [one, people]
  - id: perquei
    headword: perquei
    pos: adverb
    pronunciation: pərˈkwɛj
    meanings:
      en: [therefore]
