id: classroom
subtitles:
  en: In the classroom
  de: Im Schulzimmer
  it: In classe
  fr: En classe
words:
  - id: scola
    headword: scola
    pos: noun
    gender: f
    plural: scolas
    pronunciation: ˈʃkɔlə
    meanings: { en: [school], de: [Schule], it: [scuola], fr: [école] }
    sentence: Pli baul mavan ils affons a pei a scola.
    sentenceMeanings:
      en: Children used to walk to school.
      de: Früher gingen die Kinder zu Fuss zur Schule.
      it: Una volta i bambini andavano a scuola a piedi.
      fr: Autrefois, les enfants allaient à l'école à pied.
    phrases:
      - rm: ir a scola
        meanings:
          en: to go to school
          de: zur Schule gehen
          it: andare a scuola
          fr: aller à l'école
  - id: scolast
    headword: scolast
    pos: noun
    gender: m
    plural: scolasts
    pronunciation: ʃkɔˈlaʃt
    forms:
      feminine: scolasta
      femininePlural: scolastas
    meanings: { en: [teacher], de: [Lehrer], it: [insegnante, maestro], fr: [enseignant, maître] }
    sentence: Nies scolast declarava tut duas gadas.
    sentenceMeanings:
      en: Our teacher used to explain everything twice.
      de: Unser Lehrer erklärte alles zweimal.
      it: Il nostro insegnante spiegava tutto due volte.
      fr: Notre enseignant expliquait tout deux fois.
  - id: scolar
    headword: scolar
    pos: noun
    gender: m
    plural: scolars
    pronunciation: ʃkɔˈlar
    forms:
      feminine: scolara
      femininePlural: scolaras
    meanings: { en: [pupil], de: [Schüler], it: [alunno, scolaro], fr: [élève, écolier] }
    sentence: Nossa classa ha mo dudisch scolars.
    sentenceForm: scolars
    sentenceMeanings:
      en: Our class has only twelve pupils.
      de: Unsere Klasse hat nur zwölf Schüler.
      it: La nostra classe ha solo dodici alunni.
      fr: Notre classe n'a que douze élèves.
  - id: scoletta
    headword: scoletta
    pos: noun
    gender: f
    plural: scolettas
    pronunciation: ʃkɔˈlɛtə
    meanings: { en: [kindergarten, nursery school], de: [Kindergarten], it: [scuola dell'infanzia, asilo], fr: [école enfantine, école maternelle] }
    sentence: Nina ha tschun onns e va a scoletta.
    sentenceMeanings:
      en: Nina is five and goes to kindergarten.
      de: Nina ist fünf und geht in den Kindergarten.
      it: Nina ha cinque anni e va all'asilo.
      fr: Nina a cinq ans et va à l'école enfantine.
  - id: stanza
    headword: stanza
    pos: noun
    gender: f
    plural: stanzas
    pronunciation: ˈʃtantsə
    meanings: { en: [room], de: [Zimmer, Raum], it: [stanza, aula], fr: [pièce, salle] }
    hint:
      en: for teaching, eating or waiting in
      de: zum Unterrichten, Essen oder Warten
      it: per fare lezione, mangiare o aspettare
      fr: pour enseigner, manger ou attendre
    sentence: En tgei stanza havein nus oz tudestg?
    sentenceMeanings:
      en: Which room do we have German in today?
      de: In welchem Zimmer haben wir heute Deutsch?
      it: In che aula abbiamo tedesco oggi?
      fr: Dans quelle salle avons-nous allemand aujourd'hui ?
    phrases:
      - rm: stanza da magliar
        meanings:
          en: dining room
          de: Esszimmer
          it: sala da pranzo
          fr: salle à manger
  - id: lecziun
    headword: lecziun
    pos: noun
    gender: f
    plural: lecziuns
    pronunciation: ləkˈtsjun
    meanings: { en: [lesson], de: [Lektion, Unterrichtsstunde], it: [lezione], fr: [leçon] }
    sentence: L'emprema lecziun entscheiva allas otg.
    sentenceMeanings:
      en: The first lesson starts at eight.
      de: Die erste Lektion beginnt um acht.
      it: La prima lezione comincia alle otto.
      fr: La première leçon commence à huit heures.
  - id: rom
    headword: rom
    pos: noun
    gender: m
    plural: roms
    pronunciation: rɔm
    meanings: { en: [school subject, branch, frame], de: [Schulfach, Ast, Rahmen], it: [materia, ramo, cornice], fr: [matière, branche, cadre] }
    sentence: En scola era romontsch miu rom preferiu.
    sentenceMeanings:
      en: At school, Romansh was my favourite subject.
      de: In der Schule war Romanisch mein Lieblingsfach.
      it: A scuola il romancio era la mia materia preferita.
      fr: À l'école, le romanche était ma matière préférée.
  - id: pensum
    headword: pensum
    pos: noun
    gender: m
    plural: pensums
    pronunciation: ˈpɛnzum
    meanings: { en: [homework, task], de: [Hausaufgabe, Aufgabe], it: [compito], fr: [devoir, tâche] }
    sentence: Has ti gia fatg tes pensums per gliendisdis?
    sentenceForm: pensums
    sentenceMeanings:
      en: Have you done your homework for Monday yet?
      de: Hast du deine Hausaufgaben für Montag schon gemacht?
      it: Hai già fatto i compiti per lunedì?
      fr: As-tu déjà fait tes devoirs pour lundi ?
  - id: tabla
    headword: tabla
    pos: noun
    gender: f
    plural: tablas
    pronunciation: ˈtablə
    meanings: { en: [blackboard, board, sign], de: [Wandtafel, Tafel, Schild], it: [lavagna, tabellone, cartello], fr: [tableau noir, tableau, panneau] }
    sentence: Suenter mintga lecziun stuevan nus schubergiar la tabla.
    sentenceMeanings:
      en: After every lesson we had to clean the blackboard.
      de: Nach jeder Lektion mussten wir die Wandtafel putzen.
      it: Dopo ogni lezione dovevamo pulire la lavagna.
      fr: Après chaque leçon, nous devions nettoyer le tableau.
  - id: cudisch
    headword: cudisch
    pos: noun
    gender: m
    plural: cudischs
    pronunciation: ˈkudiʃ
    meanings: { en: [book], de: [Buch], it: [libro], fr: [livre] }
    sentence: Il tat legeva in gries cudisch sper la pegna.
    sentenceMeanings:
      en: Grandfather was reading a thick book by the stove.
      de: Der Grossvater las neben dem Ofen ein dickes Buch.
      it: Il nonno leggeva un grosso libro accanto alla stufa.
      fr: Grand-père lisait un gros livre près du poêle.
    phrases:
      - rm: cudisch da cuschinar
        meanings:
          en: cookery book
          de: Kochbuch
          it: libro di cucina
          fr: livre de cuisine
  - id: carnet
    headword: carnet
    pos: noun
    gender: m
    plural: carnets
    pronunciation: kərˈnɛt
    meanings: { en: [exercise book, notebook], de: [Heft], it: [quaderno], fr: [cahier] }
    sentence: Scriva la risposta en tiu carnet!
    sentenceMeanings:
      en: Write the answer in your exercise book!
      de: Schreib die Antwort in dein Heft!
      it: Scrivi la risposta sul tuo quaderno!
      fr: Écris la réponse dans ton cahier !
  - id: rispli
    headword: rispli
    pos: noun
    gender: m
    plural: rispials
    pronunciation: riʃˈpli
    meanings: { en: [pencil], de: [Bleistift], it: [matita], fr: [crayon] }
    sentence: Jeu sai buca scriver, miu rispli ei ruts.
    sentenceMeanings:
      en: I can't write, my pencil is broken.
      de: Ich kann nicht schreiben, mein Bleistift ist abgebrochen.
      it: Non posso scrivere, la mia matita è rotta.
      fr: Je ne peux pas écrire, mon crayon est cassé.
    irregularNote:
      en: "In the plural, *-i* becomes *-ials*: *rispials*."
      de: "Im Plural wird *-i* zu *-ials*: *rispials*."
      it: "Al plurale *-i* diventa *-ials*: *rispials*."
      fr: "Au pluriel, *-i* devient *-ials* : *rispials*."
  - id: pupi
    headword: pupi
    pos: noun
    gender: m
    plural: pupials
    pronunciation: puˈpi
    meanings: { en: [paper], de: [Papier], it: [carta], fr: [papier] }
    hint:
      en: the material you write on
      de: das Material, auf das man schreibt
      it: il materiale su cui si scrive
      fr: la matière sur laquelle on écrit
    sentence: Jeu drovel pupi ed in rispli per scriver ina brev.
    sentenceMeanings:
      en: I need paper and a pencil to write a letter.
      de: Ich brauche Papier und einen Bleistift, um einen Brief zu schreiben.
      it: Mi servono carta e matita per scrivere una lettera.
      fr: J'ai besoin de papier et d'un crayon pour écrire une lettre.
    irregularNote:
      en: "In the plural, *-i* becomes *-ials*: *pupials*."
      de: "Im Plural wird *-i* zu *-ials*: *pupials*."
      it: "Al plurale *-i* diventa *-ials*: *pupials*."
      fr: "Au pluriel, *-i* devient *-ials* : *pupials*."
  - id: forsch
    headword: forsch
    pos: noun
    gender: f
    plural: forschs
    pronunciation: fɔrʃ
    meanings: { en: [scissors], de: [Schere], it: [forbici], fr: [ciseaux] }
    sentence: Quella forsch taglia gnanc pupi!
    sentenceMeanings:
      en: These scissors don't even cut paper!
      de: Diese Schere schneidet nicht einmal Papier!
      it: Queste forbici non tagliano nemmeno la carta!
      fr: Ces ciseaux ne coupent même pas le papier !
  - id: leger
    headword: leger
    pos: verb
    pronunciation: ˈledʑər
    auxiliary: haver
    forms:
      present: [legel, legias, legia, legin, legis, legian]
      imperfect: [legevel, legevas, legeva, legevan, legevas, legevan]
      conditional: [legess, legesses, legess, legessen, legesses, legessen]
      subjunctive: [legi, legies, legi, legîen, legîes, legien]
      participle: [legiu, legius, legida, legi, legidas]
      imperative: [legia, legi]
      gerund: legend
    meanings: { en: [to read], de: [lesen], it: [leggere], fr: [lire] }
    sentence: Senza egliers sai jeu buca leger tia brev.
    sentenceMeanings:
      en: I can't read your letter without glasses.
      de: Ohne Brille kann ich deinen Brief nicht lesen.
      it: Senza occhiali non riesco a leggere la tua lettera.
      fr: Sans lunettes, je ne peux pas lire ta lettre.
    phrases:
      - rm: leger dad ault
        meanings:
          en: to read aloud
          de: laut lesen
          it: leggere ad alta voce
          fr: lire à haute voix
  - id: scriver
    headword: scriver
    pos: verb
    pronunciation: ˈʃkrivər
    auxiliary: haver
    forms:
      present: [scrivel, scrivas, scriva, scrivin, scrivis, scrivan]
      imperfect: [scrivevel, scrivevas, scriveva, scrivevan, scrivevas, scrivevan]
      conditional: [scrivess, scrivesses, scrivess, scrivessen, scrivesses, scrivessen]
      subjunctive: [scrivi, scrivies, scrivi, scrivîen, scrivîes, scrivien]
      participle: [scret, screts, scretta, screts, screttas]
      imperative: [scriva, scrivi]
      gerund: scrivend
    meanings: { en: [to write], de: [schreiben], it: [scrivere], fr: [écrire] }
    sentence: Mia onda scriveva mintga jamna ina liunga brev.
    sentenceForm: scriveva
    sentenceMeanings:
      en: My aunt used to write a long letter every week.
      de: Meine Tante schrieb jede Woche einen langen Brief.
      it: Mia zia scriveva una lunga lettera ogni settimana.
      fr: Ma tante écrivait une longue lettre chaque semaine.
    irregularNote:
      en: "The participle is *scret*: *jeu hai scret*."
      de: "Das Partizip lautet *scret*: *jeu hai scret*."
      it: "Il participio è *scret*: *jeu hai scret*."
      fr: "Le participe est *scret* : *jeu hai scret*."
    phrases:
      - rm: scriver si
        meanings:
          en: to write down
          de: aufschreiben
          it: annotare
          fr: noter
      - rm: scriver giu
        meanings:
          en: to copy
          de: abschreiben
          it: copiare
          fr: copier
  - id: quintar
    headword: quintar
    pos: verb
    pronunciation: kwinˈtar
    auxiliary: haver
    forms:
      present: [quentel, quentas, quenta, quintein, quinteis, quentan]
      imperfect: [quintavel, quintavas, quintava, quintavan, quintavas, quintavan]
      conditional: [quintass, quintasses, quintass, quintassen, quintasses, quintassen]
      subjunctive: [quenti, quenties, quenti, quinteien, quinteies, quentien]
      participle: [quintau, quintaus, quintada, quintai, quintadas]
      imperative: [quenta, quintei]
      gerund: quintond
    meanings: { en: [to calculate, to do sums], de: [rechnen], it: [calcolare, fare i conti], fr: [calculer] }
    sentence: Il buob quenta aunc culla detta.
    sentenceForm: quenta
    sentenceMeanings:
      en: The boy still does sums on his fingers.
      de: Der Bub rechnet noch mit den Fingern.
      it: Il bambino fa ancora i conti con le dita.
      fr: Le garçon calcule encore sur ses doigts.
    irregularNote:
      en: "The stressed stem is *quent-*: *jeu quentel*, but *nus quintein*."
      de: "Der betonte Stamm lautet *quent-*: *jeu quentel*, aber *nus quintein*."
      it: "La radice accentata è *quent-*: *jeu quentel*, ma *nus quintein*."
      fr: "Le radical accentué est *quent-* : *jeu quentel*, mais *nus quintein*."
    phrases:
      - rm: quintar cun
        meanings:
          en: to count on, to expect
          de: rechnen mit
          it: contare su, aspettarsi
          fr: compter sur, s'attendre à
  - id: instruir
    headword: instruir
    pos: verb
    pronunciation: inʃtruˈir
    auxiliary: haver
    forms:
      present: [instrueschel, instrueschas, instruescha, instruin, instruis, instrueschan]
      imperfect: [instruevel, instruevas, instrueva, instruevan, instruevas, instruevan]
      conditional: [instruess, instruesses, instruess, instruessen, instruesses, instruessen]
      subjunctive: [instrueschi, instrueschies, instrueschi, instruîen, instruîes, instrueschien]
      participle: [instruiu, instruius, instruida, instrui, instruidas]
      imperative: [instruescha, instrui]
      gerund: instruend
    meanings: { en: [to teach], de: [unterrichten, lehren], it: [insegnare], fr: [enseigner] }
    sentence: Dunna Derungs instrueva romontsch e tudestg a Trun.
    sentenceForm: instrueva
    sentenceMeanings:
      en: Mrs Derungs used to teach Romansh and German in Trun.
      de: Frau Derungs unterrichtete in Trun Romanisch und Deutsch.
      it: La signora Derungs insegnava romancio e tedesco a Trun.
      fr: Madame Derungs enseignait le romanche et l'allemand à Trun.
note:
  kind: grammar
  titles:
    en: The imperfect
    de: Das Imperfekt
    it: L'imperfetto
    fr: L'imparfait
  body:
    en: |-
      The imperfect says what used to happen or what was going on. Verbs in *-ar* take *-ava*; verbs in *-er* and *-ir* take *-eva*. The *jeu* form ends in *-el*, as in the present.

      There are only four forms to learn: *ti* and *vus* share one, and so do *nus* and *els*.
    de: |-
      Das Imperfekt sagt, was früher üblich oder gerade im Gang war. Verben auf *-ar* erhalten *-ava*, Verben auf *-er* und *-ir* erhalten *-eva*. Die Form für *jeu* endet wie im Präsens auf *-el*.

      Du musst nur vier Formen lernen: *ti* und *vus* teilen sich eine, ebenso *nus* und *els*.
    it: |-
      Come in italiano, l'imperfetto dice ciò che accadeva di solito o era in corso. I verbi in *-ar* prendono *-ava*, quelli in *-er* e anche quelli in *-ir* prendono *-eva*. La forma di *jeu* finisce in *-el*, come al presente.

      Le forme da imparare sono solo quattro: *ti* e *vus* ne hanno una in comune, e così *nus* ed *els*.
    fr: |-
      Comme en français, l'imparfait exprime une habitude ou une action en cours dans le passé. Les verbes en *-ar* prennent *-ava*, ceux en *-er* et en *-ir* prennent *-eva*. La forme de *jeu* finit par *-el*, comme au présent.

      Vous n'avez que quatre formes à apprendre : *ti* et *vus* ont la même, tout comme *nus* et *els*.
  table:
    header: ["", quintar, scriver]
    rows:
      - [jeu, quintavel, scrivevel]
      - [ti, quintavas, scrivevas]
      - ["el, ella", quintava, scriveva]
      - [nus, quintavan, scrivevan]
      - [vus, quintavas, scrivevas]
      - ["els, ellas", quintavan, scrivevan]
  examples:
    - rm: En scola quintavan nus mintga di.
      meanings:
        en: At school we did sums every day.
        de: In der Schule rechneten wir jeden Tag.
        it: A scuola facevamo i conti ogni giorno.
        fr: À l'école, nous faisions du calcul tous les jours.
    - rm: Jeu scrivevel cul maun seniester.
      meanings:
        en: I used to write with my left hand.
        de: Ich schrieb mit der linken Hand.
        it: Scrivevo con la mano sinistra.
        fr: J'écrivais de la main gauche.
