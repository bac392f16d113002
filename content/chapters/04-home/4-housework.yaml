id: housework
subtitles:
  en: Housework
words:
  - id: lavur
    headword: lavur
    pos: noun
    gender: f
    plural: lavurs
    pronunciation: ləˈvur
    meanings:
      en: [work]
  - id: luvrar
    headword: luvrar
    pos: verb
    pronunciation: luˈvrar
    auxiliary: haver
    forms:
      present: [lavurel, lavuras, lavura, luvrein, luvreis, lavuran]
      imperfect: [luvravel, luvravas, luvrava, luvravan, luvravas, luvravan]
      conditional: [luvrass, luvrasses, luvrass, luvrassen, luvrasses, luvrassen]
      subjunctive: [lavuri, lavuries, lavuri, luvreien, luvreies, lavurien]
      participle: [luvrau, luvraus, luvrada, luvrai, luvradas]
      imperative: [lavura, luvrei]
      gerund: luvrond
    meanings:
      en: [to work]
  - id: lavar
    headword: lavar
    pos: verb
    pronunciation: ləˈvar
    auxiliary: haver
    forms:
      present: [lavel, lavas, lava, lavein, laveis, lavan]
      imperfect: [lavavel, lavavas, lavava, lavavan, lavavas, lavavan]
      conditional: [lavass, lavasses, lavass, lavassen, lavasses, lavassen]
      subjunctive: [lavi, lavies, lavi, laveien, laveies, lavien]
      participle: [lavau, lavaus, lavada, lavai, lavadas]
      imperative: [lava, lavei]
      gerund: lavond
    meanings:
      en: [to wash]
  - id: schubergiar
    headword: schubergiar
    pos: verb
    pronunciation: ʒubərˈdʑar
    auxiliary: haver
    forms:
      present: [schubregel, schubregias, schubregia, schubergein, schubergeis, schubregian]
      imperfect: [schubergiavel, schubergiavas, schubergiava, schubergiavan, schubergiavas, schubergiavan]
      conditional: [schubergiass, schubergiasses, schubergiass, schubergiassen, schubergiasses, schubergiassen]
      subjunctive: [schubregi, schubregies, schubregi, schubergeien, schubergeies, schubregien]
      participle: [schubergiau, schubergiaus, schubergiada, schubergiai, schubergiadas]
      imperative: [schubregia, schubergei]
      gerund: schubergiond
    meanings:
      en: [to clean]
  - id: scua
    headword: scua
    pos: noun
    gender: f
    plural: scuas
    pronunciation: ˈʃkuə
    meanings:
      en: [broom]
  - id: rumien
    headword: rumien
    pos: noun
    gender: m
    plural: rumians
    pronunciation: ruˈmiən
    meanings:
      en: [rubbish]
  - id: schuber
    headword: schuber
    pos: adjective
    pronunciation: ˈʒubər
    forms:
      feminine: schubra
      masculinePlural: schubers
      femininePlural: schubras
      predicative: schubers
    meanings:
      en: [clean]
  - id: tschuf
    headword: tschuf
    pos: adjective
    pronunciation: tʃuf
    forms:
      feminine: tschuffa
      masculinePlural: tschufs
      femininePlural: tschuffas
      predicative: tschufs
    meanings:
      en: [dirty]
  - id: uorden
    headword: uorden
    pos: noun
    gender: m
    plural: uordens
    pronunciation: ˈuərdən
    meanings:
      en: [order]
  - id: gidar
    headword: gidar
    pos: verb
    pronunciation: dʑiˈdar
    auxiliary: haver
    forms:
      present: [gidel, gidas, gida, gidein, gideis, gidan]
      imperfect: [gidavel, gidavas, gidava, gidavan, gidavas, gidavan]
      conditional: [gidass, gidasses, gidass, gidassen, gidasses, gidassen]
      subjunctive: [gidi, gidies, gidi, gideien, gideies, gidien]
      participle: [gidau, gidaus, gidada, gidai, gidadas]
      imperative: [gida, gidei]
      gerund: gidond
    meanings:
      en: [to help]
  - id: purtar
    headword: purtar
    pos: verb
    pronunciation: purˈtar
    auxiliary: haver
    forms:
      present: [portel, portas, porta, purtein, purteis, portan]
      imperfect: [purtavel, purtavas, purtava, purtavan, purtavas, purtavan]
      conditional: [purtass, purtasses, purtass, purtassen, purtasses, purtassen]
      subjunctive: [porti, porties, porti, purteien, purteies, portien]
      participle: [purtau, purtaus, purtada, purtai, purtadas]
      imperative: [porta, purtei]
      gerund: purtond
    meanings:
      en: [to carry, to bring, to wear]
  - id: duvrar
    headword: duvrar
    pos: verb
    pronunciation: duˈvrar
    auxiliary: haver
    forms:
      present: [drovel, drovas, drova, duvrein, duvreis, drovan]
      imperfect: [duvravel, duvravas, duvrava, duvravan, duvravas, duvravan]
      conditional: [duvrass, duvrasses, duvrass, duvrassen, duvrasses, duvrassen]
      subjunctive: [drovi, drovies, drovi, duvreien, duvreies, drovien]
      participle: [duvrau, duvraus, duvrada, duvrai, duvradas]
      imperative: [drova, duvrei]
      gerund: duvrond
    meanings:
      en: [to need, to use]
  - id: maschina
    headword: maschina
    pos: noun
    gender: f
    plural: maschinas
    pronunciation: məˈʃinə
    meanings:
      en: [machine]
  - id: caussa
    headword: caussa
    pos: noun
    gender: f
    plural: caussas
    pronunciation: ˈkawsə
    meanings:
      en: [thing]
  - id: enzatgei
    headword: enzatgei
    pos: pronoun
    pronunciation: əntsəˈtɕɛj
    forms:
      variant: [zatgei]
    meanings:
      en: [something]
  - id: nuot
    headword: nuot
    pos: pronoun
    pronunciation: nuət
    meanings:
      en: [nothing]
  - id: negin
    headword: negin
    pos: pronoun
    pronunciation: nəˈdʑin
    forms:
      feminine: negina
      masculinePlural: negins
      femininePlural: neginas
    meanings:
      en: [nobody, no]
  - id: ord
    headword: ord
    pos: preposition
    pronunciation: ɔrt
    meanings:
      en: [out of]
