id: phone
subtitles:
  en: On the phone
words:
  - id: telefon
    headword: telefon
    pos: noun
    gender: m
    plural: telefons
    pronunciation: tələˈfɔn
    meanings:
      en: [telephone]
  - id: telefonar
    headword: telefonar
    pos: verb
    pronunciation: tələfɔˈnar
    auxiliary: haver
    forms:
      present: [telefoneschel, telefoneschas, telefonescha, telefonein, telefoneis, telefoneschan]
      imperfect: [telefonavel, telefonavas, telefonava, telefonavan, telefonavas, telefonavan]
      conditional: [telefonass, telefonasses, telefonass, telefonassen, telefonasses, telefonassen]
      subjunctive: [telefoneschi, telefoneschies, telefoneschi, telefoneien, telefoneies, telefoneschien]
      participle: [telefonau, telefonaus, telefonada, telefonai, telefonadas]
      imperative: [telefonescha, telefonei]
      gerund: telefonond
    meanings:
      en: [to phone]
  - id: telefonin
    headword: telefonin
    pos: noun
    gender: m
    plural: telefonins
    pronunciation: tələfɔˈnin
    meanings:
      en: [mobile phone]
  - id: brev
    headword: brev
    pos: noun
    gender: f
    plural: brevs
    pronunciation: bref
    meanings:
      en: [letter]
  - id: messadi
    headword: messadi
    pos: noun
    gender: m
    plural: messadis
    pronunciation: məˈsadi
    meanings:
      en: [message]
  - id: adressa
    headword: adressa
    pos: noun
    gender: f
    plural: adressas
    pronunciation: əˈdrɛsə
    meanings:
      en: [address]
  - id: tarmetter
    headword: tarmetter
    pos: verb
    pronunciation: tərˈmetər
    auxiliary: haver
    forms:
      present: [tarmettel, tarmettas, tarmetta, tarmettein, tarmetteis, tarmettan]
      imperfect: [tarmettevel, tarmettevas, tarmetteva, tarmettevan, tarmettevas, tarmettevan]
      conditional: [tarmettess, tarmettesses, tarmettess, tarmettessen, tarmettesses, tarmettessen]
      subjunctive: [tarmetti, tarmetties, tarmetti, tarmetteien, tarmetteies, tarmettien]
      participle: [tarmess, tarmess, tarmessa, tarmess, tarmessas]
      imperative: [tarmetta, tarmettei]
      gerund: tarmettend
    meanings:
      en: [to send]
  - id: contact
    headword: contact
    pos: noun
    gender: m
    plural: contacts
    pronunciation: kɔnˈtakt
    meanings:
      en: [contact]
  - id: discuors
    headword: discuors
    pos: noun
    gender: m
    plural: discuors
    pronunciation: diʃˈkuərs
    meanings:
      en: [conversation]
  - id: disturbar
    headword: disturbar
    pos: verb
    pronunciation: diʃturˈbar
    auxiliary: haver
    forms:
      present: [disturbel, disturbas, disturba, disturbein, disturbeis, disturban]
      imperfect: [disturbavel, disturbavas, disturbava, disturbavan, disturbavas, disturbavan]
      conditional: [disturbass, disturbasses, disturbass, disturbassen, disturbasses, disturbassen]
      subjunctive: [disturbi, disturbies, disturbi, disturbeien, disturbeies, disturbien]
      participle: [disturbau, disturbaus, disturbada, disturbai, disturbadas]
      imperative: [disturba, disturbei]
      gerund: disturbond
    meanings:
      en: [to disturb]
  - id: annunziar
    headword: annunziar
    pos: verb
    pronunciation: ənunˈtsjar
    auxiliary: haver
    forms:
      present: [annunziel, annunzias, annunzia, annunziein, annunzieis, annunzian]
      imperfect: [annunziavel, annunziavas, annunziava, annunziavan, annunziavas, annunziavan]
      conditional: [annunziass, annunziasses, annunziass, annunziassen, annunziasses, annunziassen]
      subjunctive: [annunzi, annunzies, annunzi, annunzieien, annunzieies, annunzien]
      participle: [annunziau, annunziaus, annunziada, annunziai, annunziadas]
      imperative: [annunzia, annunziei]
      gerund: annunziond
    meanings:
      en: [to announce, to register]
  - id: informar
    headword: informar
    pos: verb
    pronunciation: infɔrˈmar
    auxiliary: haver
    forms:
      present: [informeschel, informeschas, informescha, informein, informeis, informeschan]
      imperfect: [informavel, informavas, informava, informavan, informavas, informavan]
      conditional: [informass, informasses, informass, informassen, informasses, informassen]
      subjunctive: [informeschi, informeschies, informeschi, informeien, informeies, informeschien]
      participle: [informau, informaus, informada, informai, informadas]
      imperative: [informescha, informei]
      gerund: informond
    meanings:
      en: [to inform]
  - id: confirmar
    headword: confirmar
    pos: verb
    pronunciation: kɔnfirˈmar
    auxiliary: haver
    forms:
      present: [confirmeschel, confirmeschas, confirmescha, confirmein, confirmeis, confirmeschan]
      imperfect: [confirmavel, confirmavas, confirmava, confirmavan, confirmavas, confirmavan]
      conditional: [confirmass, confirmasses, confirmass, confirmassen, confirmasses, confirmassen]
      subjunctive: [confirmeschi, confirmeschies, confirmeschi, confirmeien, confirmeies, confirmeschien]
      participle: [confirmau, confirmaus, confirmada, confirmai, confirmadas]
      imperative: [confirmescha, confirmei]
      gerund: confirmond
    meanings:
      en: [to confirm]
  - id: davart
    headword: davart
    pos: preposition
    pronunciation: dəˈvart
    meanings:
      en: [about]
  - id: tenor
    headword: tenor
    pos: preposition
    pronunciation: təˈnɔr
    meanings:
      en: [according to]
  - id: entras
    headword: entras
    pos: preposition
    pronunciation: ˈɛntrəs
    meanings:
      en: [through, by means of]
  - id: situaziun
    headword: situaziun
    pos: noun
    gender: f
    plural: situaziuns
    pronunciation: sitwaˈtsjun
    meanings:
      en: [situation]
  - id: proposta
    headword: proposta
    pos: noun
    gender: f
    plural: propostas
    pronunciation: prɔˈpɔʃtə
    meanings:
      en: [suggestion, proposal]
