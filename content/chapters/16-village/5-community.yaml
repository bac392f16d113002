id: community
subtitles:
  en: Village life
words:
  - id: fontauna
    headword: fontauna
    pos: noun
    gender: f
    plural: fontaunas
    pronunciation: fɔnˈtawnə
    meanings:
      en: [spring, fountain]
  - id: santeri
    headword: santeri
    pos: noun
    gender: m
    plural: santeris
    pronunciation: sənˈteri
    meanings:
      en: [cemetery]
  - id: caplutta
    headword: caplutta
    pos: noun
    gender: f
    plural: capluttas
    pronunciation: kəˈplutə
    meanings:
      en: [chapel]
  - id: zenn
    headword: zenn
    pos: noun
    gender: m
    plural: zenns
    pronunciation: tsɛn
    meanings:
      en: [bell]
  - id: plevon
    headword: plevon
    pos: noun
    gender: m
    plural: plevons
    pronunciation: pləˈvɔn
    forms:
      feminine: plevonessa
      femininePlural: plevonessas
    meanings:
      en: [parish priest, pastor]
  - id: pleiv
    headword: pleiv
    pos: noun
    gender: f
    plural: pleivs
    pronunciation: plɛjf
    meanings:
      en: [parish]
  - id: mulin
    headword: mulin
    pos: noun
    gender: m
    plural: mulins
    pronunciation: muˈlin
    meanings:
      en: [mill]
  - id: mir
    headword: mir
    pos: noun
    gender: m
    plural: mirs
    pronunciation: mir
    meanings:
      en: [wall]
  - id: contuorn
    headword: contuorn
    pos: noun
    gender: m
    plural: contuorns
    pronunciation: kɔnˈtuərn
    meanings:
      en: [surroundings]
  - id: cuminonza
    headword: cuminonza
    pos: noun
    gender: f
    plural: cuminonzas
    pronunciation: kumiˈnɔntsə
    meanings:
      en: [community]
  - id: societad
    headword: societad
    pos: noun
    gender: f
    plural: societads
    pronunciation: sɔtsiəˈtat
    meanings:
      en: [society]
  - id: carstgaun
    headword: carstgaun
    pos: noun
    gender: m
    plural: carstgauns
    pronunciation: kərʃˈtɕawn
    meanings:
      en: [human being]
  - id: organisaziun
    headword: organisaziun
    pos: noun
    gender: f
    plural: organisaziuns
    pronunciation: ɔrɡənizəˈtsjun
    meanings:
      en: [organisation]
  - id: occurrenza
    headword: occurrenza
    pos: noun
    gender: f
    plural: occurrenzas
    pronunciation: ɔkuˈrɛntsə
    meanings:
      en: [event]
  - id: communabel
    headword: communabel
    pos: adjective
    pronunciation: kɔmuˈnabəl
    forms:
      feminine: communabla
      masculinePlural: communabels
      femininePlural: communablas
      predicative: communabels
      adverb: communablamein
    meanings:
      en: [shared, common]
  - id: plaun
    headword: plaun
    pos: noun
    gender: m
    plural: plauns
    pronunciation: plawn
    meanings:
      en: [ground, floor, slowly]
  - id: voluntari
    headword: voluntari
    pos: noun
    gender: m
    plural: voluntaris
    pronunciation: vɔlunˈtari
    forms:
      feminine: voluntaria
      femininePlural: voluntarias
    meanings:
      en: [volunteer]
  - id: beneventar
    headword: beneventar
    pos: verb
    pronunciation: bənəvənˈtar
    auxiliary: haver
    forms:
      present: [beneventel, beneventas, beneventa, beneventein, beneventeis, beneventan]
      imperfect: [beneventavel, beneventavas, beneventava, beneventavan, beneventavas, beneventavan]
      conditional: [beneventass, beneventasses, beneventass, beneventassen, beneventasses, beneventassen]
      subjunctive: [beneventi, beneventies, beneventi, beneventeien, beneventeies, beneventien]
      participle: [beneventau, beneventaus, beneventada, beneventai, beneventadas]
      imperative: [beneventa, beneventei]
      gerund: beneventond
    meanings:
      en: [to welcome]
