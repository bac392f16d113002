id: sorrow
subtitles:
  en: Fear and sorrow
words:
  - id: temer
    headword: temer
    pos: verb
    pronunciation: təˈmer
    auxiliary: haver
    forms:
      present: [temel, temas, tema, temin, temis, teman]
      imperfect: [temevel, temevas, temeva, temevan, temevas, temevan]
      conditional: [temess, temesses, temess, temessen, temesses, temessen]
      subjunctive: [temi, temies, temi, temîen, temîes, temien]
      participle: [temiu, temius, temida, temi, temidas]
      imperative: [tema, temi]
      gerund: temend
    meanings:
      en: [to fear, to be afraid]
  - id: trest
    headword: trest
    pos: adjective
    pronunciation: treʃt
    forms:
      feminine: tresta
      masculinePlural: trests
      femininePlural: trestas
      predicative: trests
    meanings:
      en: [sad]
  - id: bargir
    headword: bargir
    pos: verb
    pronunciation: bərˈdʑir
    auxiliary: haver
    forms:
      present: [bragel, bragias, bragia, bargin, bargis, bragian]
      imperfect: [bargevel, bargevas, bargeva, bargevan, bargevas, bargevan]
      conditional: [bargess, bargesses, bargess, bargessen, bargesses, bargessen]
      subjunctive: [bragi, bragies, bragi, bargîen, bargîes, bragien]
      participle: [bargiu, bargius, bargida, bargi, bargidas]
      imperative: [bragia, bargi]
      gerund: bargend
    meanings:
      en: [to cry]
  - id: larma
    headword: larma
    pos: noun
    gender: f
    plural: larmas
    pronunciation: ˈlarmə
    meanings:
      en: [tear]
  - id: gretta
    headword: gretta
    pos: noun
    gender: f
    plural: grettas
    pronunciation: ˈɡrɛtə
    meanings:
      en: [anger]
  - id: vilau
    headword: vilau
    pos: adjective
    pronunciation: viˈlaw
    forms:
      feminine: vilada
      masculinePlural: vilai
      femininePlural: viladas
      predicative: vilaus
    meanings:
      en: [angry]
  - id: schalus
    headword: schalus
    pos: adjective
    pronunciation: ʒəˈlus
    forms:
      feminine: schalusa
      masculinePlural: schalus
      femininePlural: schalusas
      predicative: schalus
    meanings:
      en: [jealous]
  - id: nervus
    headword: nervus
    pos: adjective
    pronunciation: nərˈvus
    forms:
      feminine: nervusa
      masculinePlural: nervus
      femininePlural: nervusas
      predicative: nervus
    meanings:
      en: [nervous]
  - id: trumpar
    headword: trumpar
    pos: verb
    pronunciation: trumˈpar
    auxiliary: haver
    forms:
      present: [trumpel, trumpas, trumpa, trumpein, trumpeis, trumpan]
      imperfect: [trumpavel, trumpavas, trumpava, trumpavan, trumpavas, trumpavan]
      conditional: [trumpass, trumpasses, trumpass, trumpassen, trumpasses, trumpassen]
      subjunctive: [trumpi, trumpies, trumpi, trumpeien, trumpeies, trumpien]
      participle: [trumpau, trumpaus, trumpada, trumpai, trumpadas]
      imperative: [trumpa, trumpei]
      gerund: trumpond
    meanings:
      en: [to disappoint]
  - id: seturpegiar
    headword: seturpegiar
    pos: verb
    pronunciation: səturpəˈdʑar
    auxiliary: esser
    forms:
      present: [seturpegel, seturpegias, seturpegia, seturpegein, seturpegeis, seturpegian]
      imperfect: [seturpegiavel, seturpegiavas, seturpegiava, seturpegiavan, seturpegiavas, seturpegiavan]
      conditional: [seturpegiass, seturpegiasses, seturpegiass, seturpegiassen, seturpegiasses, seturpegiassen]
      subjunctive: [seturpegi, seturpegies, seturpegi, seturpegeien, seturpegeies, seturpegien]
      participle: [seturpegiau, seturpegiaus, seturpegiada, seturpegiai, seturpegiadas]
      imperative: [seturpegia, seturpegei]
      gerund: seturpegiond
    meanings:
      en: [to be ashamed]
  - id: cuolpa
    headword: cuolpa
    pos: noun
    gender: f
    plural: cuolpas
    pronunciation: ˈkuəlpə
    meanings:
      en: [fault, guilt]
  - id: donn
    headword: donn
    pos: noun
    gender: m
    plural: donns
    pronunciation: dɔn
    meanings:
      en: [damage, pity]
  - id: luna
    headword: luna
    pos: noun
    gender: f
    plural: lunas
    pronunciation: ˈlunə
    meanings:
      en: [mood]
  - id: sgarscheivel
    headword: sgarscheivel
    pos: adjective
    pronunciation: ʒɡərˈʒɛjvəl
    forms:
      feminine: sgarscheivla
      masculinePlural: sgarscheivels
      femininePlural: sgarscheivlas
      predicative: sgarscheivels
    meanings:
      en: [terrible]
  - id: curios
    headword: curios
    pos: adjective
    pronunciation: kuˈrjɔs
    forms:
      feminine: curiosa
      masculinePlural: curios
      femininePlural: curiosas
      predicative: curios
    meanings:
      en: [strange]
  - id: perdunar
    headword: perdunar
    pos: verb
    pronunciation: pərduˈnar
    auxiliary: haver
    forms:
      present: [perdunel, perdunas, perduna, perdunein, perduneis, perdunan]
      imperfect: [perdunavel, perdunavas, perdunava, perdunavan, perdunavas, perdunavan]
      conditional: [perdunass, perdunasses, perdunass, perdunassen, perdunasses, perdunassen]
      subjunctive: [perduni, perdunies, perduni, perduneien, perduneies, perdunien]
      participle: [perdunau, perdunaus, perdunada, perdunai, perdunadas]
      imperative: [perduna, perdunei]
      gerund: perdunond
    meanings:
      en: [to forgive]
  - id: pazienzia
    headword: pazienzia
    pos: noun
    gender: f
    pronunciation: pəˈtsiəntsjə
    meanings:
      en: [patience]
  - id: relaziun
    headword: relaziun
    pos: noun
    gender: f
    plural: relaziuns
    pronunciation: rələˈtsjun
    meanings:
      en: [relationship]
