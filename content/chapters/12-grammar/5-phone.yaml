id: phone
subtitles:
  en: On the phone
  de: Am Telefon
  it: Al telefono
  fr: Au téléphone
words:
  - id: telefon
    headword: telefon
    pos: noun
    gender: m
    plural: telefons
    pronunciation: tələˈfɔn
    meanings: { en: [telephone, phone call], de: [Telefon, Anruf], it: [telefono, telefonata], fr: [téléphone, appel] }
    sentence: Mumma, neu spert, la tatta ei al telefon!
    sentenceMeanings:
      en: Mum, come quickly, Grandma is on the telephone!
      de: Mama, komm schnell, die Grossmutter ist am Telefon!
      it: Mamma, vieni subito, c'è la nonna al telefono!
      fr: Maman, viens vite, grand-mère est au téléphone !
    phrases:
      - rm: dar in telefon
        meanings:
          en: to give someone a ring
          de: anrufen
          it: fare una telefonata
          fr: passer un coup de fil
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
      participle: [telefonau, null, null, null, null]
      imperative: [telefonescha, telefonei]
      gerund: telefonond
    meanings: { en: [to phone], de: [telefonieren, anrufen], it: [telefonare], fr: [téléphoner] }
    sentence: Jeu telefoneschel mintga dumengia a mia mumma.
    sentenceForm: telefoneschel
    sentenceMeanings:
      en: I phone my mother every Sunday.
      de: Ich rufe jeden Sonntag meine Mutter an.
      it: Telefono a mia madre ogni domenica.
      fr: Je téléphone à ma mère tous les dimanches.
  - id: telefonin
    headword: telefonin
    pos: noun
    gender: m
    plural: telefonins
    pronunciation: tələfɔˈnin
    meanings: { en: [mobile phone], de: [Handy, Mobiltelefon], it: [cellulare, telefonino], fr: [portable, téléphone mobile] }
    sentence: Quella foto hai jeu fatg cul telefonin.
    sentenceMeanings:
      en: I took this photo with my mobile phone.
      de: Dieses Foto habe ich mit dem Handy gemacht.
      it: Questa foto l'ho fatta con il cellulare.
      fr: J'ai pris cette photo avec mon portable.
  - id: brev
    headword: brev
    pos: noun
    gender: f
    plural: brevs
    pronunciation: bref
    meanings: { en: [letter], de: [Brief], it: [lettera], fr: [lettre] }
    hint:
      en: sent by post
      de: kommt mit der Post
      it: si spedisce per posta
      fr: s'envoie par la poste
    sentence: Sas ti purtar quella brev alla posta?
    sentenceMeanings:
      en: Can you take this letter to the post office?
      de: Kannst du diesen Brief zur Post bringen?
      it: Puoi portare questa lettera alla posta?
      fr: Peux-tu porter cette lettre à la poste ?
  - id: messadi
    headword: messadi
    pos: noun
    gender: m
    plural: messadis
    pronunciation: məˈsadi
    meanings: { en: [message], de: [Nachricht, Botschaft], it: [messaggio], fr: [message] }
    sentence: Mira sin tiu telefonin, ti has survegniu in messadi.
    sentenceMeanings:
      en: Look at your mobile, you've got a message.
      de: Schau auf dein Handy, du hast eine Nachricht bekommen.
      it: Guarda il cellulare, hai ricevuto un messaggio.
      fr: Regarde ton portable, tu as reçu un message.
    evidence:
      meaning: No gloss. The corpus has it 12 times, including thanks for a message and the message of a story.
  - id: adressa
    headword: adressa
    pos: noun
    gender: f
    plural: adressas
    pronunciation: əˈdrɛsə
    meanings: { en: [address], de: [Adresse], it: [indirizzo], fr: [adresse] }
    sentence: Silla brev maunca aunc l'adressa.
    sentenceMeanings:
      en: The address is still missing from the letter.
      de: Auf dem Brief fehlt noch die Adresse.
      it: Sulla lettera manca ancora l'indirizzo.
      fr: Il manque encore l'adresse sur la lettre.
  - id: tarmetter
    headword: tarmetter
    pos: verb
    pronunciation: tərˈmɛtər
    auxiliary: haver
    forms:
      present: [tarmettel, tarmettas, tarmetta, tarmettein, tarmetteis, tarmettan]
      imperfect: [tarmettevel, tarmettevas, tarmetteva, tarmettevan, tarmettevas, tarmettevan]
      conditional: [tarmettess, tarmettesses, tarmettess, tarmettessen, tarmettesses, tarmettessen]
      subjunctive: [tarmetti, tarmetties, tarmetti, tarmetteien, tarmetteies, tarmettien]
      participle: [tarmess, tarmess, tarmessa, tarmess, tarmessas]
      imperative: [tarmetta, tarmettei]
      gerund: tarmettend
    meanings: { en: [to send], de: [schicken, senden], it: [mandare, spedire], fr: [envoyer] }
    sentence: La madretscha ha tarmess a mi in pac.
    sentenceForm: tarmess
    sentenceMeanings:
      en: My godmother has sent me a parcel.
      de: Die Patin hat mir ein Paket geschickt.
      it: La madrina mi ha mandato un pacco.
      fr: Ma marraine m'a envoyé un paquet.
    irregularNote:
      en: The participle is *tarmess*, like *mess* from *metter*.
      de: Das Partizip lautet *tarmess*, wie *mess* von *metter*.
      it: Il participio è *tarmess*, come *mess* da *metter*.
      fr: Le participe est *tarmess*, comme *mess* pour *metter*.
  - id: contact
    headword: contact
    pos: noun
    gender: m
    plural: contacts
    pronunciation: kɔnˈtakt
    meanings: { en: [contact], de: [Kontakt], it: [contatto], fr: [contact] }
    sentence: Has ti aunc contact cun tia cusrina a Berna?
    sentenceMeanings:
      en: Are you still in contact with your cousin in Bern?
      de: Hast du noch Kontakt mit deiner Cousine in Bern?
      it: Sei ancora in contatto con tua cugina a Berna?
      fr: Es-tu encore en contact avec ta cousine à Berne ?
  - id: discuors
    headword: discuors
    pos: noun
    gender: m
    plural: discuors
    pronunciation: diʃˈkuərs
    meanings: { en: [conversation, speech], de: [Gespräch, Rede], it: [conversazione, discorso], fr: [conversation, discours] }
    sentence: Ier hai jeu giu in liung discuors culla vischina.
    sentenceMeanings:
      en: Yesterday I had a long conversation with the neighbour.
      de: Gestern hatte ich ein langes Gespräch mit der Nachbarin.
      it: Ieri ho avuto una lunga conversazione con la vicina.
      fr: Hier, j'ai eu une longue conversation avec la voisine.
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
    meanings: { en: [to disturb], de: [stören], it: [disturbare], fr: [déranger] }
    sentence: Il bab dorma, ti astgas buca disturbar el.
    sentenceMeanings:
      en: Dad is asleep, you mustn't disturb him.
      de: Papa schläft, du darfst ihn nicht stören.
      it: Il papà dorme, non devi disturbarlo.
      fr: Papa dort, tu ne dois pas le déranger.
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
    meanings: { en: [to announce, to register], de: [ankündigen, anmelden], it: [annunciare, iscrivere], fr: [annoncer, inscrire] }
    sentence: L'onda ha annunziau sia viseta per dumengia.
    sentenceForm: annunziau
    sentenceMeanings:
      en: Our aunt has announced her visit for Sunday.
      de: Die Tante hat ihren Besuch für Sonntag angekündigt.
      it: La zia ha annunciato la sua visita per domenica.
      fr: Notre tante a annoncé sa visite pour dimanche.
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
    meanings: { en: [to inform], de: [informieren], it: [informare], fr: [informer] }
    sentence: Nus stuein informar ils hosps davart il retard.
    sentenceMeanings:
      en: We have to inform the guests about the delay.
      de: Wir müssen die Gäste über die Verspätung informieren.
      it: Dobbiamo informare gli ospiti del ritardo.
      fr: Nous devons informer les invités du retard.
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
      variant: [confirma]
    meanings: { en: [to confirm], de: [bestätigen], it: [confermare], fr: [confirmer] }
    sentence: Jeu telefoneschel per confirmar il termin da gievgia.
    sentenceMeanings:
      en: I'm phoning to confirm Thursday's appointment.
      de: Ich rufe an, um den Termin vom Donnerstag zu bestätigen.
      it: Telefono per confermare l'appuntamento di giovedì.
      fr: Je téléphone pour confirmer le rendez-vous de jeudi.
    irregularNote:
      en: The dictionary has *el confirmescha*, but you will mostly read the shorter *el confirma*.
      de: Im Wörterbuch steht *el confirmescha*, meist liest du aber das kürzere *el confirma*.
      it: Il dizionario dà *el confirmescha*, ma leggerai soprattutto la forma più breve *el confirma*.
      fr: Le dictionnaire donne *el confirmescha*, mais vous lirez surtout la forme plus courte *el confirma*.
    evidence:
      forms: Hunspell has only the paradigm in -esch-. News counts are 582 for confirma (also a noun) against 19 for confirmescha, and 103 for confirman against 3 for confirmeschan.
  - id: davart
    headword: davart
    pos: preposition
    pronunciation: dəˈvart
    meanings: { en: [about, concerning], de: [über, betreffend], it: [riguardo a, su], fr: [au sujet de, sur] }
    hint:
      en: introduces a topic
      de: nennt ein Thema
      it: introduce un argomento
      fr: introduit un thème
    sentence: Haveis Vus informaziuns davart la tura?
    sentenceMeanings:
      en: Do you have any information about the hike?
      de: Haben Sie Informationen über die Tour?
      it: Ha informazioni riguardo all'escursione?
      fr: Avez-vous des informations au sujet de la randonnée ?
  - id: tenor
    headword: tenor
    pos: preposition
    pronunciation: təˈnɔr
    meanings: { en: [according to], de: [gemäss, laut], it: [secondo], fr: [selon, d'après] }
    hint:
      en: names a source or an opinion
      de: nennt eine Quelle oder Meinung
      it: indica una fonte o un'opinione
      fr: indique une source ou un avis
    sentence: Tenor igl urari parta il tren dallas otg.
    sentenceMeanings:
      en: According to the timetable the train leaves at eight.
      de: Gemäss Fahrplan fährt der Zug um acht ab.
      it: Secondo l'orario il treno parte alle otto.
      fr: Selon l'horaire, le train part à huit heures.
    phrases:
      - rm: tenor mei
        meanings:
          en: in my opinion
          de: meiner Meinung nach
          it: secondo me
          fr: selon moi
  - id: entras
    headword: entras
    pos: preposition
    pronunciation: ənˈtras
    meanings: { en: [through, by means of], de: [durch, mittels], it: [tramite, per mezzo di], fr: [par, par l'intermédiaire de] }
    hint:
      en: often names the means or the go-between
      de: nennt oft das Mittel oder den Vermittler
      it: indica spesso il mezzo o l'intermediario
      fr: indique souvent le moyen ou la personne qui aide
    synonyms: [tras]
    sentence: Jeu hai anflau la habitaziun entras in amitg.
    sentenceMeanings:
      en: I found the flat through a friend.
      de: Ich habe die Wohnung durch einen Freund gefunden.
      it: Ho trovato l'appartamento tramite un amico.
      fr: J'ai trouvé l'appartement par l'intermédiaire d'un ami.
  - id: situaziun
    headword: situaziun
    pos: noun
    gender: f
    plural: situaziuns
    pronunciation: sitwəˈtsjun
    meanings: { en: [situation], de: [Lage, Situation], it: [situazione], fr: [situation] }
    sentence: Suenter la lavina ei la situaziun aunc prigulusa.
    sentenceMeanings:
      en: After the avalanche the situation is still dangerous.
      de: Nach der Lawine ist die Lage noch gefährlich.
      it: Dopo la valanga la situazione è ancora pericolosa.
      fr: Après l'avalanche, la situation est encore dangereuse.
  - id: proposta
    headword: proposta
    pos: noun
    gender: f
    plural: propostas
    pronunciation: prɔˈpɔʃtə
    meanings: { en: [suggestion, proposal], de: [Vorschlag], it: [proposta], fr: [proposition] }
    sentence: "Jeu hai ina proposta: nus mein cul tren."
    sentenceMeanings:
      en: "I have a suggestion: we go by train."
      de: "Ich habe einen Vorschlag: Wir fahren mit dem Zug."
      it: "Ho una proposta: andiamo in treno."
      fr: "J'ai une proposition : nous y allons en train."
note:
  kind: culture
  titles:
    en: Answering the phone
    de: Sich am Telefon melden
    it: Rispondere al telefono
    fr: Répondre au téléphone
  body:
    en: |-
      In the Surselva, as in German-speaking Switzerland, people usually answer the phone with their name. The caller greets them, gives their own name and only then comes to the point. Stay with *Vus* for strangers and offices.

      Landline numbers begin with 081, which you dial even within the village. Many families share a surname such as *Caduff* or *Derungs*, so it helps to add your first name and village.
    de: |-
      In der Surselva meldet man sich am Telefon wie in der Deutschschweiz meist mit dem Namen. Wer anruft, grüsst, nennt den eigenen Namen und kommt erst dann zur Sache. Bei Fremden und Ämtern bleibst du bei *Vus*.

      Festnetznummern beginnen mit 081; die Vorwahl wählst du auch im Dorf. Viele Familien heissen *Caduff* oder *Derungs*, darum nennst du am besten auch Vornamen und Wohnort.
    it: |-
      In Surselva, come nella Svizzera tedesca, di solito si risponde al telefono con il proprio nome. Chi chiama saluta, si presenta e solo allora viene al punto. Con sconosciuti e uffici usa *Vus*.

      I numeri fissi cominciano con 081, da comporre anche all'interno del paese. Molte famiglie condividono cognomi come *Caduff* o *Derungs*, perciò conviene aggiungere il nome e il luogo in cui abiti.
    fr: |-
      En Surselva, comme en Suisse alémanique, on répond en général au téléphone en disant son nom. La personne qui appelle salue, se présente et en vient ensuite au fait. Avec les inconnus et les administrations, employez *Vus*.

      Les numéros fixes commencent par 081, à composer même dans le village. Beaucoup de familles s'appellent *Caduff* ou *Derungs* : mieux vaut donc préciser son prénom et son village.
  examples:
    - rm: Bien di, cheu ei Anna Caduff da Vella.
      meanings:
        en: Hello, this is Anna Caduff from Vella.
        de: Guten Tag, hier ist Anna Caduff aus Vella.
        it: Buongiorno, sono Anna Caduff di Vella.
        fr: Bonjour, ici Anna Caduff, de Vella.
    - rm: Sai jeu discuorer cun signur Derungs?
      meanings:
        en: Can I speak to Mr Derungs?
        de: Kann ich mit Herrn Derungs sprechen?
        it: Posso parlare con il signor Derungs?
        fr: Puis-je parler à monsieur Derungs ?
