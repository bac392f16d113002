id: pronouns
subtitles:
  en: Someone and everyone
words:
  - id: enzatgi
    headword: enzatgi
    pos: pronoun
    pronunciation: əntsəˈtɕi
    forms:
      variant: [zatgi]
    meanings:
      en: [someone]
  - id: mintgin
    headword: mintgin
    pos: pronoun
    pronunciation: minˈtɕin
    forms:
      feminine: mintgina
    meanings:
      en: [everyone, each one]
  - id: entgins
    headword: entgins
    pos: determiner
    pronunciation: ənˈtɕins
    forms:
      femininePlural: entginas
    meanings:
      en: [some, a few]
  - id: plirs
    headword: plirs
    pos: determiner
    pronunciation: plirs
    forms:
      femininePlural: pliras
    meanings:
      en: [several]
  - id: sez
    headword: sez
    pos: pronoun
    pronunciation: sets
    forms:
      feminine: sezza
      masculinePlural: sezs
      femininePlural: sezzas
    meanings:
      en: [self]
  - id: sesez
    headword: sesez
    pos: pronoun
    pronunciation: səˈsets
    forms:
      feminine: sesezza
      masculinePlural: sesezs
      femininePlural: sesezzas
    meanings:
      en: [oneself]
  - id: gliez
    headword: gliez
    pos: pronoun
    pronunciation: ʎiəts
    meanings:
      en: [that]
  - id: lez
    headword: lez
    pos: pronoun
    pronunciation: lets
    forms:
      feminine: lezza
      masculinePlural: lezs
      femininePlural: lezzas
    meanings:
      en: [that one]
  - id: qual
    headword: qual
    pos: pronoun
    pronunciation: kwal
    forms:
      feminine: quala
      masculinePlural: quals
      femininePlural: qualas
    meanings:
      en: [which]
  - id: sulet
    headword: sulet
    pos: adjective
    pronunciation: suˈlɛt
    forms:
      feminine: suletta
      masculinePlural: sulets
      femininePlural: sulettas
      predicative: sulets
      adverb: sulettamein
    meanings:
      en: [only, alone]
  - id: entir
    headword: entir
    pos: adjective
    pronunciation: ənˈtir
    forms:
      feminine: entira
      masculinePlural: entirs
      femininePlural: entiras
      predicative: entirs
      adverb: entiramein
    meanings:
      en: [whole]
  - id: agen
    headword: agen
    pos: adjective
    pronunciation: ˈadʑən
    forms:
      feminine: atgna
      masculinePlural: agens
      femininePlural: atgnas
      predicative: agens
      adverb: atgnamein
    meanings:
      en: [own]
  - id: cert
    headword: cert
    pos: adjective
    pronunciation: tsɛrt
    forms:
      feminine: certa
      masculinePlural: certs
      femininePlural: certas
      predicative: certs
    meanings:
      en: [certain]
  - id: singul
    headword: singul
    pos: adjective
    pronunciation: ˈsiŋɡul
    forms:
      feminine: singula
      masculinePlural: singuls
      femininePlural: singulas
      predicative: singuls
    meanings:
      en: [single, individual]
  - id: part
    headword: part
    pos: noun
    gender: f
    plural: parts
    pronunciation: part
    meanings:
      en: [part]
  - id: rest
    headword: rest
    pos: noun
    gender: m
    plural: rests
    pronunciation: reʃt
    meanings:
      en: [rest]
  - id: massa
    headword: massa
    pos: noun
    gender: f
    plural: massas
    pronunciation: ˈmasə
    meanings:
      en: [lot, mass]
  - id: dabia
    headword: dabia
    pos: adverb
    pronunciation: dəˈbja
    meanings:
      en: [plenty, a lot]
