id: clock
subtitles:
  en: Telling the time
words:
  - id: ura
    headword: ura
    pos: noun
    gender: f
    plural: uras
    pronunciation: ˈurə
    meanings:
      en: [hour, clock]
  - id: minuta
    headword: minuta
    pos: noun
    gender: f
    plural: minutas
    pronunciation: miˈnutə
    meanings:
      en: [minute]
  - id: quart
    headword: quart
    pos: noun
    gender: m
    plural: quarts
    pronunciation: kwart
    forms:
      feminine: quarta
    meanings:
      en: [quarter, fourth]
  - id: miez
    headword: miez
    pos: adjective
    pronunciation: miəts
    forms:
      feminine: mesa
      masculinePlural: mezs
      femininePlural: mesas
      beforeVowel: [mes']
    meanings:
      en: [half]
  - id: avon
    headword: avon
    pos: preposition
    pronunciation: əˈvɔn
    meanings:
      en: [before, ago, in front of]
  - id: suenter
    headword: suenter
    pos: preposition
    pronunciation: ˈswɛntər
    meanings:
      en: [after]
  - id: temps
    headword: temps
    pos: noun
    gender: m
    plural: temps
    pronunciation: temps
    meanings:
      en: [time]
  - id: cura
    headword: cura
    pos: adverb
    pronunciation: ˈkurə
    meanings:
      en: [when]
  - id: ussa
    headword: ussa
    pos: adverb
    pronunciation: ˈusə
    forms:
      variant: [uss]
    meanings:
      en: [now]
  - id: baul
    headword: baul
    pos: adverb
    pronunciation: bawl
    meanings:
      en: [early]
  - id: tard
    headword: tard
    pos: adverb
    pronunciation: tart
    meanings:
      en: [late]
  - id: miezdi
    headword: miezdi
    pos: noun
    gender: m
    pronunciation: miətsˈdi
    meanings:
      en: [midday]
  - id: mesanotg
    headword: mesanotg
    pos: noun
    gender: f
    pronunciation: məzəˈnɔtɕ
    meanings:
      en: [midnight]
  - id: mument
    headword: mument
    pos: noun
    gender: m
    plural: muments
    pronunciation: muˈmɛnt
    meanings:
      en: [moment]
  - id: entscheiver
    headword: entscheiver
    pos: verb
    pronunciation: ənˈtʃɛjvər
    auxiliary: haver
    forms:
      present: [entscheivel, entscheivas, entscheiva, entschevin, entschevis, entscheivan]
      imperfect: [entschevevel, entschevevas, entscheveva, entschevevan, entschevevas, entschevevan]
      conditional: [entschevess, entschevesses, entschevess, entschevessen, entschevesses, entschevessen]
      subjunctive: [entscheivi, entscheivies, entscheivi, entschevîen, entschevîes, entscheivien]
      participle: [entschiet, entschats, entschatta, entschats, entschattas]
      imperative: [entscheiva, entschevi]
      gerund: entschevend
    meanings:
      en: [to begin, to start]
  - id: gia
    headword: gia
    pos: adverb
    pronunciation: dʑa
    meanings:
      en: [already]
  - id: tochen
    headword: tochen
    pos: preposition
    pronunciation: ˈtɔkən
    forms:
      variant: [entochen]
    meanings:
      en: [until, as far as]
  - id: saver
    headword: saver
    pos: verb
    pronunciation: səˈver
    auxiliary: haver
    forms:
      present: [sai, sas, sa, savein, saveis, san]
      imperfect: [savevel, savevas, saveva, savevan, savevas, savevan]
      conditional: [savess, savesses, savess, savessen, savesses, savessen]
      subjunctive: [sappi, sappies, sappi, saveien, saveies, sappien]
      participle: [saviu, null, null, null, null]
      imperative: [null, null]
      gerund: savend
      variant: [saiel]
    meanings:
      en: [to know, to be able to]
