id: politics
subtitles:
  en: Voting and politics
words:
  - id: politica
    headword: politica
    pos: noun
    gender: f
    plural: politicas
    pronunciation: pɔˈlitikə
    meanings:
      en: [politics]
  - id: radunonza
    headword: radunonza
    pos: noun
    gender: f
    plural: radunonzas
    pronunciation: rəduˈnɔntsə
    meanings:
      en: [assembly, meeting]
  - id: votar
    headword: votar
    pos: verb
    pronunciation: vɔˈtar
    auxiliary: haver
    forms:
      present: [voteschel, voteschas, votescha, votein, voteis, voteschan]
      imperfect: [votavel, votavas, votava, votavan, votavas, votavan]
      conditional: [votass, votasses, votass, votassen, votasses, votassen]
      subjunctive: [voteschi, voteschies, voteschi, voteien, voteies, voteschien]
      participle: [votau, votaus, votada, votai, votadas]
      imperative: [votescha, votei]
      gerund: votond
    meanings:
      en: [to vote]
  - id: votaziun
    headword: votaziun
    pos: noun
    gender: f
    plural: votaziuns
    pronunciation: vɔtəˈtsjun
    meanings:
      en: [vote]
  - id: eleger
    headword: eleger
    pos: verb
    pronunciation: əˈledʑər
    auxiliary: haver
    forms:
      present: [elegel, elegias, elegia, eligin, eligis, elegian]
      imperfect: [eligevel, eligevas, eligeva, eligevan, eligevas, eligevan]
      conditional: [eligess, eligesses, eligess, eligessen, eligesses, eligessen]
      subjunctive: [elegi, elegies, elegi, eligîen, eligîes, elegien]
      participle: [eligiu, eligius, eligida, eligi, eligidas]
      imperative: [elegia, eligi]
      gerund: eligend
    meanings:
      en: [to elect, to choose]
  - id: elecziun
    headword: elecziun
    pos: noun
    gender: f
    plural: elecziuns
    pronunciation: ələkˈtsjun
    meanings:
      en: [election]
  - id: cussegl
    headword: cussegl
    pos: noun
    gender: m
    plural: cussegls
    pronunciation: kuˈseʎ
    meanings:
      en: [council, advice]
  - id: regenza
    headword: regenza
    pos: noun
    gender: f
    plural: regenzas
    pronunciation: rəˈdʑɛntsə
    meanings:
      en: [government]
  - id: parlament
    headword: parlament
    pos: noun
    gender: m
    plural: parlaments
    pronunciation: pərləˈmɛnt
    meanings:
      en: [parliament]
  - id: lescha
    headword: lescha
    pos: noun
    gender: f
    plural: leschas
    pronunciation: ˈleʒə
    meanings:
      en: [law]
  - id: decisiun
    headword: decisiun
    pos: noun
    gender: f
    plural: decisiuns
    pronunciation: dətsiˈzjun
    meanings:
      en: [decision]
  - id: discussiun
    headword: discussiun
    pos: noun
    gender: f
    plural: discussiuns
    pronunciation: diʃkuˈsjun
    meanings:
      en: [discussion]
  - id: candidat
    headword: candidat
    pos: noun
    gender: m
    plural: candidats
    pronunciation: kəndiˈdat
    forms:
      feminine: candidata
      femininePlural: candidatas
    meanings:
      en: [candidate]
  - id: politic
    headword: politic
    pos: adjective
    pronunciation: pɔˈlitik
    forms:
      feminine: politica
      masculinePlural: politics
      femininePlural: politicas
      predicative: politics
      adverb: politicamein
    meanings:
      en: [political]
  - id: cantunal
    headword: cantunal
    pos: adjective
    pronunciation: kəntuˈnal
    forms:
      feminine: cantunala
      masculinePlural: cantunals
      femininePlural: cantunalas
      predicative: cantunals
    meanings:
      en: [cantonal]
  - id: federal
    headword: federal
    pos: adjective
    pronunciation: fədəˈral
    forms:
      feminine: federala
      masculinePlural: federals
      femininePlural: federalas
      predicative: federals
    meanings:
      en: [federal]
  - id: approbar
    headword: approbar
    pos: verb
    pronunciation: əprɔˈbar
    auxiliary: haver
    forms:
      present: [approbeschel, approbeschas, approbescha, approbein, approbeis, approbeschan]
      imperfect: [approbavel, approbavas, approbava, approbavan, approbavas, approbavan]
      conditional: [approbass, approbasses, approbass, approbassen, approbasses, approbassen]
      subjunctive: [approbeschi, approbeschies, approbeschi, approbeien, approbeies, approbeschien]
      participle: [approbau, approbaus, approbada, approbai, approbadas]
      imperative: [approbescha, approbei]
      gerund: approbond
    meanings:
      en: [to approve]
  - id: cumissiun
    headword: cumissiun
    pos: noun
    gender: f
    plural: cumissiuns
    pronunciation: kumiˈsjun
    meanings:
      en: [committee, errand]
