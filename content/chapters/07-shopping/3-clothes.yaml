id: clothes
subtitles:
  en: Clothes
words:
  - id: vestgiu
    headword: vestgiu
    pos: noun
    gender: m
    plural: vestgius
    pronunciation: vəʃˈtɕiw
    meanings:
      en: [item of clothing, dress]
  - id: caultschas
    headword: caultschas
    pos: noun
    gender: f
    pluralOnly: true
    pronunciation: ˈkawltʃəs
    meanings:
      en: [trousers]
  - id: camischa
    headword: camischa
    pos: noun
    gender: f
    plural: camischas
    pronunciation: kəˈmiʒə
    meanings:
      en: [shirt]
  - id: giacca
    headword: giacca
    pos: noun
    gender: f
    plural: giaccas
    pronunciation: ˈdʑakə
    meanings:
      en: [jacket]
  - id: manti
    headword: manti
    pos: noun
    gender: m
    plural: mantials
    pronunciation: mənˈti
    meanings:
      en: [coat]
  - id: rassa
    headword: rassa
    pos: noun
    gender: f
    plural: rassas
    pronunciation: ˈrasə
    meanings:
      en: [skirt, dress]
  - id: pullover
    headword: pullover
    pos: noun
    gender: m
    plural: pullovers
    pronunciation: puˈlɔvər
    meanings:
      en: [pullover]
  - id: calzer
    headword: calzer
    pos: noun
    gender: m
    plural: calzers
    pronunciation: kəlˈtser
    meanings:
      en: [shoe]
  - id: caltschiel
    headword: caltschiel
    pos: noun
    gender: m
    plural: caltscheuls
    pronunciation: kəlˈtʃiəl
    meanings:
      en: [sock]
  - id: capiala
    headword: capiala
    pos: noun
    gender: f
    plural: capialas
    pronunciation: kəˈpjalə
    meanings:
      en: [hat]
  - id: capetscha
    headword: capetscha
    pos: noun
    gender: f
    plural: capetschas
    pronunciation: kəˈpetʃə
    meanings:
      en: [cap]
  - id: von
    headword: von
    pos: noun
    gender: m
    plural: vons
    pronunciation: vɔn
    meanings:
      en: [glove]
  - id: tschenta
    headword: tschenta
    pos: noun
    gender: f
    plural: tschentas
    pronunciation: ˈtʃɛntə
    meanings:
      en: [belt]
  - id: egliers
    headword: egliers
    pos: noun
    gender: m
    pluralOnly: true
    pronunciation: əˈʎiərs
    meanings:
      en: [glasses]
  - id: ani
    headword: ani
    pos: noun
    gender: m
    plural: anials
    pronunciation: əˈni
    meanings:
      en: [ring]
  - id: nuv
    headword: nuv
    pos: noun
    gender: m
    plural: nuvs
    pronunciation: nuf
    meanings:
      en: [button, knot]
  - id: launa
    headword: launa
    pos: noun
    gender: f
    plural: launas
    pronunciation: ˈlawnə
    meanings:
      en: [wool]
  - id: curom
    headword: curom
    pos: noun
    gender: m
    plural: curoms
    pronunciation: kuˈrɔm
    meanings:
      en: [leather]
