id: comparing
subtitles:
  en: Comparing
words:
  - id: meglier
    headword: meglier
    pos: adjective
    pronunciation: ˈmeʎər
    forms:
      feminine: megliera
      masculinePlural: megliers
      femininePlural: meglieras
      predicative: megliers
    meanings:
      en: [better]
  - id: mender
    headword: mender
    pos: adjective
    pronunciation: ˈmɛndər
    forms:
      feminine: mendra
      masculinePlural: menders
      femininePlural: mendras
      predicative: menders
    meanings:
      en: [worse]
  - id: schliet
    headword: schliet
    pos: adjective
    pronunciation: ʃliət
    forms:
      feminine: schliata
      masculinePlural: schliats
      femininePlural: schliatas
      predicative: schliats
    meanings:
      en: [bad]
  - id: grondezia
    headword: grondezia
    pos: noun
    gender: f
    plural: grondezias
    pronunciation: ɡrɔnˈdetsjə
    meanings:
      en: [size]
  - id: stretg
    headword: stretg
    pos: adjective
    pronunciation: ʃtretɕ
    forms:
      feminine: stretga
      masculinePlural: stretgs
      femininePlural: stretgas
      predicative: stretgs
      adverb: stretgamein
    meanings:
      en: [narrow, tight]
  - id: lartg
    headword: lartg
    pos: adjective
    pronunciation: lartɕ
    forms:
      feminine: largia
      masculinePlural: lartgs
      femininePlural: largias
      predicative: lartgs
    meanings:
      en: [wide]
  - id: lev
    headword: lev
    pos: adjective
    pronunciation: lef
    forms:
      feminine: leva
      masculinePlural: levs
      femininePlural: levas
      predicative: levs
      adverb: levamein
    meanings:
      en: [light, easy]
  - id: grev
    headword: grev
    pos: adjective
    pronunciation: ɡref
    forms:
      feminine: greva
      masculinePlural: grevs
      femininePlural: grevas
      predicative: grevs
      adverb: grevamein
    meanings:
      en: [heavy, difficult]
  - id: lom
    headword: lom
    pos: adjective
    pronunciation: lɔm
    forms:
      feminine: loma
      masculinePlural: loms
      femininePlural: lomas
      predicative: loms
    meanings:
      en: [soft]
  - id: qualitad
    headword: qualitad
    pos: noun
    gender: f
    plural: qualitads
    pronunciation: kwəliˈtat
    meanings:
      en: [quality]
  - id: differenza
    headword: differenza
    pos: noun
    gender: f
    plural: differenzas
    pronunciation: difəˈrɛntsə
    meanings:
      en: [difference]
  - id: different
    headword: different
    pos: adjective
    pronunciation: difəˈrɛnt
    forms:
      feminine: differenta
      masculinePlural: differents
      femininePlural: differentas
      predicative: differents
    meanings:
      en: [different]
  - id: cumparegliar
    headword: cumparegliar
    pos: verb
    pronunciation: kumpərəˈʎar
    auxiliary: haver
    forms:
      present: [cumparegliel, cumpareglias, cumpareglia, cumparegliein, cumpareglieis, cumpareglian]
      imperfect: [cumparegliavel, cumparegliavas, cumparegliava, cumparegliavan, cumparegliavas, cumparegliavan]
      conditional: [cumparegliass, cumparegliasses, cumparegliass, cumparegliassen, cumparegliasses, cumparegliassen]
      subjunctive: [cumparegli, cumpareglies, cumparegli, cumpareglieien, cumpareglieies, cumpareglien]
      participle: [cumparegliau, cumparegliaus, cumparegliada, cumparegliai, cumparegliadas]
      imperative: [cumpareglia, cumparegliei]
      gerund: cumparegliond
    meanings:
      en: [to compare]
  - id: special
    headword: special
    pos: adjective
    pronunciation: ʃpəˈtsjal
    forms:
      feminine: speciala
      masculinePlural: specials
      femininePlural: specialas
      predicative: specials
      adverb: specialmein
    meanings:
      en: [special]
  - id: pratic
    headword: pratic
    pos: adjective
    pronunciation: ˈpratik
    forms:
      feminine: pratica
      masculinePlural: pratics
      femininePlural: praticas
      predicative: pratics
      adverb: praticamein
    meanings:
      en: [practical]
  - id: modern
    headword: modern
    pos: adjective
    pronunciation: mɔˈdɛrn
    forms:
      feminine: moderna
      masculinePlural: moderns
      femininePlural: modernas
      predicative: moderns
    meanings:
      en: [modern]
  - id: plitost
    headword: plitost
    pos: adverb
    pronunciation: pliˈtɔʃt
    meanings:
      en: [rather]
  - id: tal
    headword: tal
    pos: determiner
    pronunciation: tal
    forms:
      feminine: tala
      masculinePlural: tals
      femininePlural: talas
    meanings:
      en: [such]
  - id: omisdus
    headword: omisdus
    pos: pronoun
    pronunciation: ɔmiʒˈdus
    forms:
      feminine: omisduas
    meanings:
      en: [both]
