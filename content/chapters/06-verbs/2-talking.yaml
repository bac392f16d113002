id: talking
subtitles:
  en: Asking and answering
words:
  - id: dumandar
    headword: dumandar
    pos: verb
    pronunciation: dumənˈdar
    auxiliary: haver
    forms:
      present: [damondel, damondas, damonda, dumandein, dumandeis, damondan]
      imperfect: [dumandavel, dumandavas, dumandava, dumandavan, dumandavas, dumandavan]
      conditional: [dumandass, dumandasses, dumandass, dumandassen, dumandasses, dumandassen]
      subjunctive: [damondi, damondies, damondi, dumandeien, dumandeies, damondien]
      participle: [dumandau, dumandaus, dumandada, dumandai, dumandadas]
      imperative: [damonda, dumandei]
      gerund: dumandond
    meanings:
      en: [to ask]
  - id: rispunder
    headword: rispunder
    pos: verb
    pronunciation: riʃˈpundər
    auxiliary: haver
    forms:
      present: [rispundel, rispundas, rispunda, rispundin, rispundis, rispundan]
      imperfect: [rispundevel, rispundevas, rispundeva, rispundevan, rispundevas, rispundevan]
      conditional: [rispundess, rispundesses, rispundess, rispundessen, rispundesses, rispundessen]
      subjunctive: [rispundi, rispundies, rispundi, rispundîen, rispundîes, rispundien]
      participle: [rispundiu, rispundius, rispundida, rispundi, rispundidas]
      imperative: [rispunda, rispundi]
      gerund: rispundend
    meanings:
      en: [to answer]
  - id: damonda
    headword: damonda
    pos: noun
    gender: f
    plural: damondas
    pronunciation: dəˈmɔndə
    meanings:
      en: [question]
  - id: risposta
    headword: risposta
    pos: noun
    gender: f
    plural: rispostas
    pronunciation: riʃˈpɔʃtə
    meanings:
      en: [answer]
  - id: udir
    headword: udir
    pos: verb
    pronunciation: uˈdir
    auxiliary: haver
    forms:
      present: [audel, audas, auda, udin, udis, audan]
      imperfect: [udevel, udevas, udeva, udevan, udevas, udevan]
      conditional: [udess, udesses, udess, udessen, udesses, udessen]
      subjunctive: [audi, audies, audi, udîen, udîes, audien]
      participle: [udiu, udius, udida, udi, udidas]
      imperative: [auda, udi]
      gerund: udend
    meanings:
      en: [to hear]
  - id: tedlar
    headword: tedlar
    pos: verb
    pronunciation: təˈdlar
    auxiliary: haver
    forms:
      present: [teidlel, teidlas, teidla, tedlein, tedleis, teidlan]
      imperfect: [tedlavel, tedlavas, tedlava, tedlavan, tedlavas, tedlavan]
      conditional: [tedlass, tedlasses, tedlass, tedlassen, tedlasses, tedlassen]
      subjunctive: [teidli, teidlies, teidli, tedleien, tedleies, teidlien]
      participle: [tedlau, tedlaus, tedlada, tedlai, tedladas]
      imperative: [teidla, tedlei]
      gerund: tedlond
    meanings:
      en: [to listen]
  - id: clamar
    headword: clamar
    pos: verb
    pronunciation: kləˈmar
    auxiliary: haver
    forms:
      present: [clomel, clomas, cloma, clamein, clameis, cloman]
      imperfect: [clamavel, clamavas, clamava, clamavan, clamavas, clamavan]
      conditional: [clamass, clamasses, clamass, clamassen, clamasses, clamassen]
      subjunctive: [clomi, clomies, clomi, clameien, clameies, clomien]
      participle: [clamau, clamaus, clamada, clamai, clamadas]
      imperative: [cloma, clamei]
      gerund: clamond
    meanings:
      en: [to call]
  - id: raquintar
    headword: raquintar
    pos: verb
    pronunciation: rəkwinˈtar
    auxiliary: haver
    forms:
      present: [raquentel, raquentas, raquenta, raquintein, raquinteis, raquentan]
      imperfect: [raquintavel, raquintavas, raquintava, raquintavan, raquintavas, raquintavan]
      conditional: [raquintass, raquintasses, raquintass, raquintassen, raquintasses, raquintassen]
      subjunctive: [raquenti, raquenties, raquenti, raquinteien, raquinteies, raquentien]
      participle: [raquintau, raquintaus, raquintada, raquintai, raquintadas]
      imperative: [raquenta, raquintei]
      gerund: raquintond
    meanings:
      en: [to tell, to recount]
  - id: tschintschar
    headword: tschintschar
    pos: verb
    pronunciation: tʃinˈtʃar
    auxiliary: haver
    forms:
      present: [tschontschel, tschontschas, tschontscha, tschintschein, tschintscheis, tschontschan]
      imperfect: [tschintschavel, tschintschavas, tschintschava, tschintschavan, tschintschavas, tschintschavan]
      conditional: [tschintschass, tschintschasses, tschintschass, tschintschassen, tschintschasses, tschintschassen]
      subjunctive: [tschontschi, tschontschies, tschontschi, tschintscheien, tschintscheies, tschontschien]
      participle: [tschintschau, tschintschaus, tschintschada, tschintschai, tschintschadas]
      imperative: [tschontscha, tschintschei]
      gerund: tschintschond
    meanings:
      en: [to talk, to speak]
  - id: declarar
    headword: declarar
    pos: verb
    pronunciation: dəkləˈrar
    auxiliary: haver
    forms:
      present: [declarel, declaras, declara, declarein, declareis, declaran]
      imperfect: [declaravel, declaravas, declarava, declaravan, declaravas, declaravan]
      conditional: [declarass, declarasses, declarass, declarassen, declarasses, declarassen]
      subjunctive: [declari, declaries, declari, declareien, declareies, declarien]
      participle: [declarau, declaraus, declarada, declarai, declaradas]
      imperative: [declara, declarei]
      gerund: declarond
    meanings:
      en: [to explain]
  - id: engraziar
    headword: engraziar
    pos: verb
    pronunciation: əŋɡrəˈtsjar
    auxiliary: haver
    forms:
      present: [engraziel, engrazias, engrazia, engraziein, engrazieis, engrazian]
      imperfect: [engraziavel, engraziavas, engraziava, engraziavan, engraziavas, engraziavan]
      conditional: [engraziass, engraziasses, engraziass, engraziassen, engraziasses, engraziassen]
      subjunctive: [engrazi, engrazies, engrazi, engrazieien, engrazieies, engrazien]
      participle: [engraziau, engraziaus, engraziada, engraziai, engraziadas]
      imperative: [engrazia, engraziei]
      gerund: engraziond
    meanings:
      en: [to thank]
  - id: salidar
    headword: salidar
    pos: verb
    pronunciation: səliˈdar
    auxiliary: haver
    forms:
      present: [salidel, salidas, salida, salidein, salideis, salidan]
      imperfect: [salidavel, salidavas, salidava, salidavan, salidavas, salidavan]
      conditional: [salidass, salidasses, salidass, salidassen, salidasses, salidassen]
      subjunctive: [salidi, salidies, salidi, salideien, salideies, salidien]
      participle: [salidau, salidaus, salidada, salidai, salidadas]
      imperative: [salida, salidei]
      gerund: salidond
    meanings:
      en: [to greet]
  - id: empermetter
    headword: empermetter
    pos: verb
    pronunciation: əmpərˈmetər
    auxiliary: haver
    forms:
      present: [empermettel, empermettas, empermetta, empermettein, empermetteis, empermettan]
      imperfect: [empermettevel, empermettevas, empermetteva, empermettevan, empermettevas, empermettevan]
      conditional: [empermettess, empermettesses, empermettess, empermettessen, empermettesses, empermettessen]
      subjunctive: [empermetti, empermetties, empermetti, empermetteien, empermetteies, empermettien]
      participle: [empermess, empermess, empermessa, empermess, empermessas]
      imperative: [empermetta, empermettei]
      gerund: empermettend
    meanings:
      en: [to promise]
  - id: envidar
    headword: envidar
    pos: verb
    pronunciation: ənviˈdar
    auxiliary: haver
    forms:
      present: [envidel, envidas, envida, envidein, envideis, envidan]
      imperfect: [envidavel, envidavas, envidava, envidavan, envidavas, envidavan]
      conditional: [envidass, envidasses, envidass, envidassen, envidasses, envidassen]
      subjunctive: [envidi, envidies, envidi, envideien, envideies, envidien]
      participle: [envidau, envidaus, envidada, envidai, envidadas]
      imperative: [envida, envidei]
      gerund: envidond
    meanings:
      en: [to invite, to turn on]
  - id: grir
    headword: grir
    pos: verb
    pronunciation: ɡrir
    auxiliary: haver
    forms:
      present: [greschel, greschas, grescha, grin, gris, greschan]
      imperfect: [grevel, grevas, greva, grevan, grevas, grevan]
      conditional: [gress, gresses, gress, gressen, gresses, gressen]
      subjunctive: [greschi, greschies, greschi, grîen, grîes, greschien]
      participle: [griu, grius, grida, gri, gridas]
      imperative: [grescha, gri]
      gerund: grend
    meanings:
      en: [to shout]
  - id: quescher
    headword: quescher
    pos: verb
    pronunciation: ˈkweʃər
    auxiliary: haver
    forms:
      present: [queschel, queschas, quescha, cuschein, cuscheis, queschan]
      imperfect: [cuschevel, cuschevas, cuscheva, cuschevan, cuschevas, cuschevan]
      conditional: [cuschess, cuschesses, cuschess, cuschessen, cuschesses, cuschessen]
      subjunctive: [queschi, queschies, queschi, cuscheien, cuscheies, queschien]
      participle: [cuschiu, cuschius, cuschida, cuschi, cuschidas]
      imperative: [quescha, cuschei]
      gerund: cuschend
    meanings:
      en: [to be silent]
  - id: plaid
    headword: plaid
    pos: noun
    gender: m
    plural: plaids
    pronunciation: plajt
    meanings:
      en: [word]
  - id: vusch
    headword: vusch
    pos: noun
    gender: f
    plural: vuschs
    pronunciation: vuʃ
    meanings:
      en: [voice, vote]
