id: age
subtitles:
  en: How old are you?
words:
  - id: onn
    headword: onn
    pos: noun
    gender: m
    plural: onns
    pronunciation: ɔn
    meanings:
      en: [year]
  - id: tredisch
    headword: tredisch
    pos: numeral
    pronunciation: ˈtrediʃ
    meanings:
      en: [thirteen]
  - id: quitordisch
    headword: quitordisch
    pos: numeral
    pronunciation: kwiˈtɔrdiʃ
    meanings:
      en: [fourteen]
  - id: quendisch
    headword: quendisch
    pos: numeral
    pronunciation: ˈkwɛndiʃ
    meanings:
      en: [fifteen]
  - id: sedisch
    headword: sedisch
    pos: numeral
    pronunciation: ˈsediʃ
    meanings:
      en: [sixteen]
  - id: gissiat
    headword: gissiat
    pos: numeral
    pronunciation: dʑiˈsjat
    meanings:
      en: [seventeen]
  - id: schotg
    headword: schotg
    pos: numeral
    pronunciation: ʒɔtɕ
    meanings:
      en: [eighteen]
  - id: scheniv
    headword: scheniv
    pos: numeral
    pronunciation: ˈʒenif
    meanings:
      en: [nineteen]
  - id: vegn
    headword: vegn
    pos: numeral
    pronunciation: veɲ
    meanings:
      en: [twenty]
  - id: trenta
    headword: trenta
    pos: numeral
    pronunciation: ˈtrɛntə
    meanings:
      en: [thirty]
  - id: curonta
    headword: curonta
    pos: numeral
    pronunciation: kuˈrɔntə
    meanings:
      en: [forty]
  - id: tschunconta
    headword: tschunconta
    pos: numeral
    pronunciation: tʃuŋˈkɔntə
    meanings:
      en: [fifty]
  - id: sissonta
    headword: sissonta
    pos: numeral
    pronunciation: siˈsɔntə
    meanings:
      en: [sixty]
  - id: siatonta
    headword: siatonta
    pos: numeral
    pronunciation: sjəˈtɔntə
    meanings:
      en: [seventy]
  - id: otgonta
    headword: otgonta
    pos: numeral
    pronunciation: ɔˈtɕɔntə
    meanings:
      en: [eighty]
  - id: navonta
    headword: navonta
    pos: numeral
    pronunciation: nəˈvɔntə
    meanings:
      en: [ninety]
  - id: tschien
    headword: tschien
    pos: numeral
    pronunciation: tʃiən
    meanings:
      en: [hundred]
  - id: melli
    headword: melli
    pos: numeral
    pronunciation: ˈmeli
    meanings:
      en: [thousand]
