id: politics
subtitles:
  en: Voting and politics
  de: Abstimmen und Politik
  it: Voto e politica
  fr: Votations et politique
words:
  - id: politica
    headword: politica
    pos: noun
    gender: f
    pronunciation: pɔˈlitikə
    meanings: { en: [politics, policy], de: [Politik], it: [politica], fr: [politique] }
    hint:
      en: what governments and parties do
      de: was Regierungen und Parteien betreiben
      it: l'attività di governi e partiti
      fr: l'activité des gouvernements et des partis
    sentence: Duront la tscheina discurrin nus mai da politica.
    sentenceMeanings:
      en: We never talk about politics during dinner.
      de: Beim Abendessen reden wir nie über Politik.
      it: Durante la cena non parliamo mai di politica.
      fr: Pendant le repas du soir, nous ne parlons jamais de politique.
  - id: radunonza
    headword: radunonza
    pos: noun
    gender: f
    plural: radunonzas
    pronunciation: rəduˈnɔntsə
    meanings: { en: [assembly, meeting], de: [Versammlung], it: [assemblea, riunione], fr: [assemblée, réunion] }
    sentence: La radunonza communala ha cuzzau tochen mesanotg.
    sentenceMeanings:
      en: The municipal assembly lasted until midnight.
      de: Die Gemeindeversammlung hat bis Mitternacht gedauert.
      it: L'assemblea comunale è durata fino a mezzanotte.
      fr: L'assemblée communale a duré jusqu'à minuit.
    phrases:
      - rm: radunonza generala
        meanings:
          en: general meeting
          de: Generalversammlung
          it: assemblea generale
          fr: assemblée générale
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
    meanings: { en: [to vote], de: [abstimmen], it: [votare], fr: [voter] }
    sentence: Dumengia votein nus davart la nova punt.
    sentenceForm: votein
    sentenceMeanings:
      en: On Sunday we vote on the new bridge.
      de: Am Sonntag stimmen wir über die neue Brücke ab.
      it: Domenica votiamo sul nuovo ponte.
      fr: Dimanche, nous votons sur le nouveau pont.
    phrases:
      - rm: ir a votar
        meanings:
          en: to go and vote
          de: abstimmen gehen
          it: andare a votare
          fr: aller voter
  - id: votaziun
    headword: votaziun
    pos: noun
    gender: f
    plural: votaziuns
    pronunciation: vɔtəˈtsjun
    meanings: { en: [vote, ballot], de: [Abstimmung], it: [votazione], fr: [votation, vote] }
    sentence: Il resultat dalla votaziun ei in clar gie.
    sentenceMeanings:
      en: The result of the vote is a clear yes.
      de: Das Ergebnis der Abstimmung ist ein klares Ja.
      it: Il risultato della votazione è un chiaro sì.
      fr: Le résultat de la votation est un oui net.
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
    meanings: { en: [to elect, to choose], de: [wählen], it: [eleggere, scegliere], fr: [élire, choisir] }
    sentence: La suprastonza vegn eligida per quater onns.
    sentenceForm: eligida
    sentenceMeanings:
      en: The executive board is elected for four years.
      de: Der Vorstand wird für vier Jahre gewählt.
      it: Il comitato direttivo viene eletto per quattro anni.
      fr: Le comité directeur est élu pour quatre ans.
    irregularNote:
      en: 'The stem has e when stressed and usually i when not: *el elegia*, but *nus eligin*, *eligiu*.'
      de: 'Der Stamm hat betont e, unbetont meist i: *el elegia*, aber *nus eligin*, *eligiu*.'
      it: 'La radice ha e se accentata, altrimenti di solito i: *el elegia*, ma *nus eligin*, *eligiu*.'
      fr: "Le radical a e sous l'accent, sinon le plus souvent i : *el elegia*, mais *nus eligin*, *eligiu*."
  - id: elecziun
    headword: elecziun
    pos: noun
    gender: f
    plural: elecziuns
    pronunciation: ələkˈtsjun
    meanings: { en: [election], de: [Wahl], it: [elezione], fr: [élection] }
    sentence: Avon las elecziuns empermettan ils candidats bia.
    sentenceForm: elecziuns
    sentenceMeanings:
      en: Before the elections the candidates promise a lot.
      de: Vor den Wahlen versprechen die Kandidaten viel.
      it: Prima delle elezioni i candidati promettono molto.
      fr: Avant les élections, les candidats promettent beaucoup.
  - id: cussegl
    headword: cussegl
    pos: noun
    gender: m
    plural: cussegls
    pronunciation: kuˈseʎ
    meanings: { en: [council, advice], de: [Rat, Ratschlag], it: [consiglio], fr: [conseil] }
    sentence: Il cussegl da scola tscherca ina nova scolasta.
    sentenceMeanings:
      en: The school council is looking for a new teacher.
      de: Der Schulrat sucht eine neue Lehrerin.
      it: Il consiglio scolastico cerca una nuova maestra.
      fr: Le conseil scolaire cherche une nouvelle enseignante.
    phrases:
      - rm: Cussegl federal
        meanings:
          en: Federal Council
          de: Bundesrat
          it: Consiglio federale
          fr: Conseil fédéral
      - rm: Cussegl grond
        meanings:
          en: cantonal parliament
          de: Grosser Rat
          it: Gran Consiglio
          fr: Grand Conseil
  - id: regenza
    headword: regenza
    pos: noun
    gender: f
    plural: regenzas
    pronunciation: rəˈdʑɛntsə
    meanings: { en: [government], de: [Regierung], it: [governo], fr: [gouvernement] }
    sentence: Il cantun vegn menaus d'ina regenza da tschun persunas.
    sentenceMeanings:
      en: The canton is led by a government of five people.
      de: Der Kanton wird von einer fünfköpfigen Regierung geführt.
      it: Il cantone è guidato da un governo di cinque persone.
      fr: Le canton est dirigé par un gouvernement de cinq personnes.
    evidence:
      meaning: The phrase "ina regenza" is glossed "eine Regierung"; 46 corpus uses, such as "la regenza grischuna".
  - id: parlament
    headword: parlament
    pos: noun
    gender: m
    plural: parlaments
    pronunciation: pərləˈmɛnt
    meanings: { en: [parliament], de: [Parlament], it: [parlamento], fr: [parlement] }
    sentence: El parlament a Berna audan ins darar romontsch.
    sentenceMeanings:
      en: You rarely hear Romansh in parliament in Bern.
      de: Im Parlament in Bern hört man selten Romanisch.
      it: In parlamento a Berna si sente di rado il romancio.
      fr: Au parlement à Berne, on entend rarement le romanche.
  - id: lescha
    headword: lescha
    pos: noun
    gender: f
    plural: leschas
    pronunciation: ˈleʒə
    meanings: { en: [law], de: [Gesetz], it: [legge], fr: [loi] }
    sentence: La lescha vala per tuts, era pil president.
    sentenceMeanings:
      en: The law applies to everyone, including the president.
      de: Das Gesetz gilt für alle, auch für den Präsidenten.
      it: La legge vale per tutti, anche per il presidente.
      fr: La loi vaut pour tous, même pour le président.
    phrases:
      - rm: tenor lescha
        meanings:
          en: by law
          de: laut Gesetz
          it: secondo la legge
          fr: selon la loi
  - id: decisiun
    headword: decisiun
    pos: noun
    gender: f
    plural: decisiuns
    pronunciation: dətsiˈzjun
    meanings: { en: [decision], de: [Entscheidung, Beschluss], it: [decisione], fr: [décision] }
    sentence: Gie ni na? La decisiun vegn prida damaun.
    sentenceMeanings:
      en: Yes or no? The decision will be taken tomorrow.
      de: Ja oder nein? Die Entscheidung wird morgen getroffen.
      it: Sì o no? La decisione viene presa domani.
      fr: Oui ou non ? La décision sera prise demain.
    phrases:
      - rm: prender ina decisiun
        meanings:
          en: to take a decision
          de: eine Entscheidung treffen
          it: prendere una decisione
          fr: prendre une décision
  - id: discussiun
    headword: discussiun
    pos: noun
    gender: f
    plural: discussiuns
    pronunciation: diʃkuˈsjun
    meanings: { en: [discussion], de: [Diskussion], it: [discussione], fr: [discussion] }
    sentence: Suenter ina liunga discussiun eran tuts dil medem meini.
    sentenceMeanings:
      en: After a long discussion everyone was of the same opinion.
      de: Nach einer langen Diskussion waren alle derselben Meinung.
      it: Dopo una lunga discussione erano tutti dello stesso parere.
      fr: Après une longue discussion, tous étaient du même avis.
  - id: candidat
    headword: candidat
    pos: noun
    gender: m
    plural: candidats
    pronunciation: kəndiˈdat
    forms:
      feminine: candidata
      femininePlural: candidatas
    meanings: { en: [candidate, applicant], de: [Kandidat, Bewerber], it: [candidato], fr: [candidat] }
    sentence: Per quei uffeci dat ei mo in candidat.
    sentenceMeanings:
      en: There is only one candidate for this office.
      de: Für dieses Amt gibt es nur einen Kandidaten.
      it: Per questa carica c'è un solo candidato.
      fr: Il n'y a qu'un candidat pour cette fonction.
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
    meanings: { en: [political], de: [politisch], it: [politico], fr: [politique] }
    sentence: Il luf ei daventaus in problem politic.
    sentenceMeanings:
      en: The wolf has become a political problem.
      de: Der Wolf ist zu einem politischen Problem geworden.
      it: Il lupo è diventato un problema politico.
      fr: Le loup est devenu un problème politique.
  - id: cantunal
    headword: cantunal
    pos: adjective
    pronunciation: kəntuˈnal
    forms:
      feminine: cantunala
      masculinePlural: cantunals
      femininePlural: cantunalas
      predicative: cantunals
    meanings: { en: [cantonal], de: [kantonal], it: [cantonale], fr: [cantonal] }
    sentence: La via cantunala vegn serrada pervia dalla neiv.
    sentenceForm: cantunala
    sentenceMeanings:
      en: The cantonal road is being closed because of the snow.
      de: Die Kantonsstrasse wird wegen des Schnees gesperrt.
      it: La strada cantonale viene chiusa a causa della neve.
      fr: On ferme la route cantonale à cause de la neige.
  - id: federal
    headword: federal
    pos: adjective
    pronunciation: fədəˈral
    forms:
      feminine: federala
      masculinePlural: federals
      femininePlural: federalas
      predicative: federals
    meanings: { en: [federal], de: [eidgenössisch, Bundes-], it: [federale], fr: [fédéral] }
    sentence: Ina lescha federala vala en tut ils cantuns.
    sentenceForm: federala
    sentenceMeanings:
      en: A federal law applies in all the cantons.
      de: Ein Bundesgesetz gilt in allen Kantonen.
      it: Una legge federale vale in tutti i cantoni.
      fr: Une loi fédérale s'applique dans tous les cantons.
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
    meanings: { en: [to approve], de: [genehmigen, gutheissen], it: [approvare], fr: [approuver] }
    sentence: Il project vegn approbaus cun trenta encunter duas vuschs.
    sentenceForm: approbaus
    sentenceMeanings:
      en: The project is approved by thirty votes to two.
      de: Das Projekt wird mit dreissig zu zwei Stimmen genehmigt.
      it: Il progetto viene approvato con trenta voti contro due.
      fr: Le projet est approuvé par trente voix contre deux.
  - id: cumissiun
    headword: cumissiun
    pos: noun
    gender: f
    plural: cumissiuns
    pronunciation: kumiˈsjun
    meanings: { en: [committee, errand], de: [Kommission, Besorgung], it: [commissione], fr: [commission] }
    sentence: Ils plans vegnan examinai d'ina cumissiun.
    sentenceMeanings:
      en: The plans are being examined by a committee.
      de: Die Pläne werden von einer Kommission geprüft.
      it: I piani vengono esaminati da una commissione.
      fr: Les plans sont examinés par une commission.
note:
  kind: grammar
  titles:
    en: The passive with *vegnir*
    de: Das Passiv mit *vegnir*
    it: Il passivo con *vegnir*
    fr: Le passif avec *vegnir*
  body:
    en: |-
      To say that something is done, use *vegnir* and the participle. The participle agrees with the subject, so a masculine singular takes *-s*. Whoever does it follows *da*.

      With *esser* you describe the result instead: *la via vegn serrada* is “the road is being closed”, *la via ei serrada* “the road is closed”. Do not confuse the passive with the future, which has *a* and an infinitive.
    de: |-
      Das Passiv bildest du mit *vegnir* und dem Partizip, wie im Deutschen mit «werden». Das Partizip richtet sich aber nach dem Subjekt; männlich Singular endet auf *-s*. Wer handelt, steht nach *da*.

      Mit *esser* beschreibst du den Zustand: *la via vegn serrada* heisst «die Strasse wird gesperrt», *la via ei serrada* «sie ist gesperrt». Das Futur hat dagegen *a* und den Infinitiv.
    it: |-
      Il passivo si forma con *vegnir* e il participio, proprio come «viene eletto». Il participio concorda con il soggetto, quindi al maschile singolare prende *-s*. Chi compie l'azione è introdotto da *da*.

      Con *esser* descrivi invece il risultato: *la via vegn serrada* è «la strada viene chiusa», *la via ei serrada* «la strada è chiusa». Non confondere il passivo con il futuro, che ha *a* e l'infinito.
    fr: |-
      Le passif se forme avec *vegnir*, et non avec « être », suivi du participe. Celui-ci s'accorde avec le sujet : au masculin singulier, il prend *-s*. L'agent est introduit par *da*.

      Avec *esser*, vous décrivez le résultat : *la via vegn serrada* signifie « on ferme la route », *la via ei serrada* « la route est fermée ». Le futur, lui, se construit avec *a* et l'infinitif.
  table:
    header:
      - en: Subject
        de: Subjekt
        it: Soggetto
        fr: Sujet
      - vegnir
      - en: Participle
        de: Partizip
        it: Participio
        fr: Participe
    rows:
      - [el, vegn, eligius]
      - [ella, vegn, eligida]
      - [els, vegnan, eligi]
      - [ellas, vegnan, eligidas]
  examples:
    - rm: La lescha vegn approbada dil parlament.
      meanings:
        en: The law is approved by parliament.
        de: Das Gesetz wird vom Parlament genehmigt.
        it: La legge viene approvata dal parlamento.
        fr: La loi est approuvée par le parlement.
    - rm: Il quen sto vegnir pagaus.
      meanings:
        en: The bill has to be paid.
        de: Die Rechnung muss bezahlt werden.
        it: Il conto deve essere pagato.
        fr: La facture doit être payée.
