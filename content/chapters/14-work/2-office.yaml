id: office
subtitles:
  en: At the office
  de: Im Büro
  it: In ufficio
  fr: Au bureau
words:
  - id: biro
    headword: biro
    pos: noun
    gender: m
    plural: biros
    pronunciation: biˈrɔ
    meanings: { en: [office], de: [Büro], it: [ufficio], fr: [bureau] }
    hint:
      en: the room you work in, not an authority
      de: der Arbeitsraum, keine Behörde
      it: la stanza in cui si lavora, non un ente
      fr: la pièce où l'on travaille, pas une administration
    sentence: La secretaria ei en biro tochen allas tschun.
    sentenceMeanings:
      en: The secretary is in the office until five.
      de: Die Sekretärin ist bis fünf Uhr im Büro.
      it: La segretaria è in ufficio fino alle cinque.
      fr: La secrétaire est au bureau jusqu'à cinq heures.
    phrases:
      - rm: biro da viadi
        meanings:
          en: travel agency
          de: Reisebüro
          it: agenzia di viaggi
          fr: agence de voyages
  - id: computer
    headword: computer
    pos: noun
    gender: m
    plural: computers
    pronunciation: kɔmˈpjutər
    meanings: { en: [computer], de: [Computer], it: [computer], fr: [ordinateur] }
    sentence: Schizun la tatta scriva sias brevs cul computer.
    sentenceMeanings:
      en: Even Grandmother writes her letters on the computer.
      de: Sogar die Grossmutter schreibt ihre Briefe am Computer.
      it: Perfino la nonna scrive le sue lettere al computer.
      fr: Même grand-mère écrit ses lettres à l'ordinateur.
  - id: schef
    headword: schef
    pos: noun
    gender: m
    plural: schefs
    pronunciation: ʃef
    forms:
      feminine: schefa
      femininePlural: schefas
    meanings: { en: [boss], de: [Chef], it: [capo], fr: [chef] }
    sentence: Il schef decida tgi che sto luvrar la sonda.
    sentenceMeanings:
      en: The boss decides who has to work on Saturdays.
      de: Der Chef entscheidet, wer am Samstag arbeiten muss.
      it: Il capo decide chi deve lavorare il sabato.
      fr: Le chef décide qui doit travailler le samedi.
  - id: collega
    headword: collega
    pos: noun
    gender: m
    plural: collegas
    pronunciation: kɔˈleɡə
    meanings: { en: [colleague], de: [Kollege], it: [collega], fr: [collègue] }
    sentence: Miu collega ed jeu luvrein el medem biro.
    sentenceMeanings:
      en: My colleague and I work in the same office.
      de: Mein Kollege und ich arbeiten im selben Büro.
      it: Io e il mio collega lavoriamo nello stesso ufficio.
      fr: Mon collègue et moi travaillons dans le même bureau.
    irregularNote:
      en: "One form serves for a man and a woman: *il collega*, *la collega*."
      de: "Dieselbe Form gilt für Mann und Frau: *il collega*, *la collega*."
      it: "La stessa forma vale per l'uomo e per la donna: *il collega*, *la collega*."
      fr: "La même forme sert pour un homme et pour une femme : *il collega*, *la collega*."
    evidence:
      gender: The learner's dictionary lists both genders, and the corpus has "siu meglier collega" and "ina buna collega". The entry is the masculine.
  - id: directur
    headword: directur
    pos: noun
    gender: m
    plural: directurs
    pronunciation: dirəkˈtur
    forms:
      feminine: directura
      femininePlural: directuras
    meanings: { en: [director], de: [Direktor], it: [direttore], fr: [directeur] }
    sentence: In niev directur vegn a menar nies hotel.
    sentenceMeanings:
      en: A new director will run our hotel.
      de: Ein neuer Direktor wird unser Hotel führen.
      it: Un nuovo direttore gestirà il nostro albergo.
      fr: Un nouveau directeur gérera notre hôtel.
  - id: sesida
    headword: sesida
    pos: noun
    gender: f
    plural: sesidas
    pronunciation: səˈzidə
    meanings: { en: [meeting, session], de: [Sitzung], it: [riunione, seduta], fr: [réunion, séance] }
    hint:
      en: of a small group round a table
      de: im kleinen Kreis am Tisch
      it: di un piccolo gruppo attorno a un tavolo
      fr: d'un petit groupe autour d'une table
    sentence: La sesida cul schef vegn a cuzzar duas uras.
    sentenceMeanings:
      en: The meeting with the boss will last two hours.
      de: Die Sitzung mit dem Chef wird zwei Stunden dauern.
      it: La riunione con il capo durerà due ore.
      fr: La réunion avec le chef durera deux heures.
  - id: project
    headword: project
    pos: noun
    gender: m
    plural: projects
    pronunciation: prɔˈjekt
    meanings: { en: [project], de: [Projekt], it: [progetto], fr: [projet] }
    sentence: Il project dalla nova punt vegn a custar bia.
    sentenceMeanings:
      en: The project for the new bridge will cost a lot.
      de: Das Projekt der neuen Brücke wird viel kosten.
      it: Il progetto del nuovo ponte costerà molto.
      fr: Le projet du nouveau pont coûtera cher.
  - id: program
    headword: program
    pos: noun
    gender: m
    plural: programs
    pronunciation: prɔˈɡram
    meanings: { en: [programme], de: [Programm], it: [programma], fr: [programme] }
    sentence: Oz stattan treis sesidas sil program.
    sentenceMeanings:
      en: There are three meetings on the programme today.
      de: Heute stehen drei Sitzungen auf dem Programm.
      it: Oggi sono in programma tre riunioni.
      fr: Aujourd'hui, trois réunions sont au programme.
    phrases:
      - rm: tenor program
        meanings:
          en: as scheduled
          de: programmgemäss
          it: come da programma
          fr: comme prévu
  - id: document
    headword: document
    pos: noun
    gender: m
    plural: documents
    pronunciation: dɔkuˈmɛnt
    meanings: { en: [document], de: [Dokument], it: [documento], fr: [document] }
    sentence: Jeu vegnel a tarmetter ils documents per posta.
    sentenceForm: documents
    sentenceMeanings:
      en: I will send the documents by post.
      de: Ich werde die Dokumente per Post schicken.
      it: Manderò i documenti per posta.
      fr: J'enverrai les documents par la poste.
  - id: rapport
    headword: rapport
    pos: noun
    gender: m
    plural: rapports
    pronunciation: rəˈpɔrt
    meanings: { en: [report, relationship], de: [Bericht, Verhältnis], it: [rapporto, resoconto], fr: [rapport, compte rendu] }
    sentence: Tgi scriva il rapport davart nies project?
    sentenceMeanings:
      en: Who is writing the report on our project?
      de: Wer schreibt den Bericht über unser Projekt?
      it: Chi scrive il rapporto sul nostro progetto?
      fr: Qui écrit le rapport sur notre projet ?
    phrases:
      - rm: dar rapport
        meanings:
          en: to give a report
          de: Bericht erstatten
          it: fare rapporto
          fr: rendre compte
  - id: organisar
    headword: organisar
    pos: verb
    pronunciation: ɔrɡəniˈzar
    auxiliary: haver
    forms:
      present: [organiseschel, organiseschas, organisescha, organisein, organiseis, organiseschan]
      imperfect: [organisavel, organisavas, organisava, organisavan, organisavas, organisavan]
      conditional: [organisass, organisasses, organisass, organisassen, organisasses, organisassen]
      subjunctive: [organiseschi, organiseschies, organiseschi, organiseien, organiseies, organiseschien]
      participle: [organisau, organisaus, organisada, organisai, organisadas]
      imperative: [organisescha, organisei]
      gerund: organisond
    meanings: { en: [to organise], de: [organisieren], it: [organizzare], fr: [organiser] }
    sentence: Claudia organisescha ina tura per tut ils collegas.
    sentenceForm: organisescha
    sentenceMeanings:
      en: Claudia is organising an excursion for all her colleagues.
      de: Claudia organisiert einen Ausflug für alle Kollegen.
      it: Claudia organizza una gita per tutti i colleghi.
      fr: Claudia organise une excursion pour tous ses collègues.
  - id: planisar
    headword: planisar
    pos: verb
    pronunciation: pləniˈzar
    auxiliary: haver
    forms:
      present: [planiseschel, planiseschas, planisescha, planisein, planiseis, planiseschan]
      imperfect: [planisavel, planisavas, planisava, planisavan, planisavas, planisavan]
      conditional: [planisass, planisasses, planisass, planisassen, planisasses, planisassen]
      subjunctive: [planiseschi, planiseschies, planiseschi, planiseien, planiseies, planiseschien]
      participle: [planisau, planisaus, planisada, planisai, planisadas]
      imperative: [planisescha, planisei]
      gerund: planisond
    meanings: { en: [to plan], de: [planen], it: [pianificare, progettare], fr: [planifier] }
    sentence: Nus planisein gia la lavur pil proxim onn.
    sentenceForm: planisein
    sentenceMeanings:
      en: We are already planning the work for next year.
      de: Wir planen schon die Arbeit für das nächste Jahr.
      it: Stiamo già pianificando il lavoro per l'anno prossimo.
      fr: Nous planifions déjà le travail de l'année prochaine.
  - id: funcziunar
    headword: funcziunar
    pos: verb
    pronunciation: fuŋktsjuˈnar
    auxiliary: haver
    forms:
      present: [funcziuneschel, funcziuneschas, funcziunescha, funcziunein, funcziuneis, funcziuneschan]
      imperfect: [funcziunavel, funcziunavas, funcziunava, funcziunavan, funcziunavas, funcziunavan]
      conditional: [funcziunass, funcziunasses, funcziunass, funcziunassen, funcziunasses, funcziunassen]
      subjunctive: [funcziuneschi, funcziuneschies, funcziuneschi, funcziuneien, funcziuneies, funcziuneschien]
      participle: [funcziunau, null, null, null, null]
      imperative: [null, null]
      gerund: funcziunond
      variant: [funcziuna, funcziunan]
    meanings: { en: [to function, to work], de: [funktionieren], it: [funzionare], fr: [fonctionner] }
    sentence: La maschina da caffè funcziunescha puspei buc!
    sentenceForm: funcziunescha
    sentenceMeanings:
      en: The coffee machine isn't working again!
      de: Die Kaffeemaschine funktioniert wieder nicht!
      it: La macchina del caffè di nuovo non funziona!
      fr: Une fois de plus, la machine à café ne fonctionne pas !
  - id: sistem
    headword: sistem
    pos: noun
    gender: m
    plural: sistems
    pronunciation: siʃˈtem
    meanings: { en: [system], de: [System], it: [sistema], fr: [système] }
    sentence: Il niev sistem da computer vegn ad esser pli sempels.
    sentenceMeanings:
      en: The new computer system will be simpler.
      de: Das neue Computersystem wird einfacher sein.
      it: Il nuovo sistema informatico sarà più semplice.
      fr: Le nouveau système informatique sera plus simple.
  - id: tecnic
    headword: tecnic
    pos: adjective
    pronunciation: ˈteknik
    forms:
      feminine: tecnica
      masculinePlural: tecnics
      femininePlural: tecnicas
      predicative: tecnics
      adverb: tecnicamein
    meanings: { en: [technical], de: [technisch], it: [tecnico], fr: [technique] }
    sentence: Il tren ha retard pervia d'in problem tecnic.
    sentenceMeanings:
      en: The train is late because of a technical problem.
      de: Der Zug hat wegen eines technischen Problems Verspätung.
      it: Il treno è in ritardo per un problema tecnico.
      fr: Le train a du retard à cause d'un problème technique.
  - id: responsabel
    headword: responsabel
    pos: adjective
    pronunciation: rəʃpɔnˈzabəl
    forms:
      feminine: responsabla
      masculinePlural: responsabels
      femininePlural: responsablas
      predicative: responsabels
    meanings: { en: [responsible], de: [verantwortlich], it: [responsabile], fr: [responsable] }
    sentence: Martin ei responsabels per las clavs dil biro.
    sentenceForm: responsabels
    sentenceMeanings:
      en: Martin is responsible for the office keys.
      de: Martin ist für die Büroschlüssel verantwortlich.
      it: Martin è responsabile delle chiavi dell'ufficio.
      fr: Martin est responsable des clés du bureau.
  - id: procurar
    headword: procurar
    pos: verb
    pronunciation: prɔkuˈrar
    auxiliary: haver
    forms:
      present: [procurel, procuras, procura, procurein, procureis, procuran]
      imperfect: [procuravel, procuravas, procurava, procuravan, procuravas, procuravan]
      conditional: [procurass, procurasses, procurass, procurassen, procurasses, procurassen]
      subjunctive: [procuri, procuries, procuri, procureien, procureies, procurien]
      participle: [procurau, procuraus, procurada, procurai, procuradas]
      imperative: [procura, procurei]
      gerund: procurond
    meanings: { en: [to see to, to obtain], de: [sorgen für, besorgen], it: [provvedere, procurare], fr: [se charger de, procurer] }
    sentence: Ti portas la petta ed jeu procurel pil caffè.
    sentenceForm: procurel
    sentenceMeanings:
      en: You bring the cake and I'll see to the coffee.
      de: Du bringst den Kuchen, und ich sorge für den Kaffee.
      it: Tu porti la torta e io provvedo al caffè.
      fr: Tu apportes le gâteau et je me charge du café.
  - id: discutar
    headword: discutar
    pos: verb
    pronunciation: diʃkuˈtar
    auxiliary: haver
    forms:
      present: [discuteschel, discuteschas, discutescha, discutein, discuteis, discuteschan]
      imperfect: [discutavel, discutavas, discutava, discutavan, discutavas, discutavan]
      conditional: [discutass, discutasses, discutass, discutassen, discutasses, discutassen]
      subjunctive: [discuteschi, discuteschies, discuteschi, discuteien, discuteies, discuteschien]
      participle: [discutau, discutaus, discutada, discutai, discutadas]
      imperative: [discutescha, discutei]
      gerund: discutond
    meanings: { en: [to discuss], de: [besprechen, diskutieren], it: [discutere], fr: [discuter] }
    sentence: Nus vegnin a discutar tia proposta alla proxima sesida.
    sentenceMeanings:
      en: We will discuss your proposal at the next meeting.
      de: Wir werden deinen Vorschlag an der nächsten Sitzung besprechen.
      it: Discuteremo la tua proposta alla prossima riunione.
      fr: Nous discuterons de ta proposition à la prochaine réunion.
note:
  kind: grammar
  titles:
    en: The future
    de: Das Futur
    it: Il futuro
    fr: Le futur
  body:
    en: |-
      The future has no endings of its own. Take the present of *vegnir*, add *a*, then the infinitive: *jeu vegnel a luvrar*, “I will work”. Before a vowel, *a* becomes *ad*: *el vegn ad esser*.

      When a word such as *damaun* already makes the time clear, the present is often enough: *damaun lavurel jeu*.
    de: |-
      Das Futur hat keine eigenen Endungen. Nimm das Präsens von *vegnir*, dann *a* und den Infinitiv: *jeu vegnel a luvrar*, «ich werde arbeiten». Vor einem Vokal wird *a* zu *ad*: *el vegn ad esser*.

      Macht ein Wort wie *damaun* die Zeit schon klar, genügt wie im Deutschen oft das Präsens: *damaun lavurel jeu*.
    it: |-
      A differenza dell'italiano, il futuro non ha desinenze proprie. Prendi il presente di *vegnir*, aggiungi *a* e poi l'infinito: *jeu vegnel a luvrar*, «lavorerò». Davanti a vocale *a* diventa *ad*: *el vegn ad esser*.

      Se una parola come *damaun* indica già il tempo, spesso basta il presente: *damaun lavurel jeu*.
    fr: |-
      Le futur n'a pas de terminaisons propres. Prenez le présent de *vegnir*, ajoutez *a*, puis l'infinitif : *jeu vegnel a luvrar*, « je travaillerai ». Devant une voyelle, *a* devient *ad* : *el vegn ad esser*.

      Quand un mot comme *damaun* indique déjà le moment, le présent suffit souvent : *damaun lavurel jeu*.
  table:
    header: ["", luvrar]
    rows:
      - [jeu, vegnel a luvrar]
      - [ti, vegns a luvrar]
      - ["el, ella", vegn a luvrar]
      - [nus, vegnin a luvrar]
      - [vus, vegnis a luvrar]
      - ["els, ellas", vegnan a luvrar]
  examples:
    - rm: La schefa vegn a telefonar pli tard.
      meanings:
        en: The boss will phone later.
        de: Die Chefin wird später anrufen.
        it: La responsabile telefonerà più tardi.
        fr: La cheffe téléphonera plus tard.
    - rm: Nus vegnin ad organisar tut.
      meanings:
        en: We will organise everything.
        de: Wir werden alles organisieren.
        it: Organizzeremo tutto.
        fr: Nous organiserons tout.
