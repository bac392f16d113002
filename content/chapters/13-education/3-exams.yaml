id: exams
subtitles:
  en: Tests and marks
  de: Prüfungen und Noten
  it: Esami e voti
  fr: Examens et notes
words:
  - id: examen
    headword: examen
    pos: noun
    gender: m
    plural: examens
    pronunciation: əˈksamən
    meanings: { en: [exam], de: [Prüfung], it: [esame], fr: [examen] }
    sentence: La notg avon igl examen savevel jeu buca durmir.
    sentenceMeanings:
      en: The night before the exam I couldn't sleep.
      de: In der Nacht vor der Prüfung konnte ich nicht schlafen.
      it: La notte prima dell'esame non riuscivo a dormire.
      fr: La nuit avant l'examen, je n'arrivais pas à dormir.
    phrases:
      - rm: far in examen
        meanings:
          en: to sit an exam
          de: eine Prüfung ablegen
          it: sostenere un esame
          fr: passer un examen
  - id: nota
    headword: nota
    pos: noun
    gender: f
    plural: notas
    pronunciation: ˈnɔtə
    meanings: { en: [mark, note], de: [Note], it: [voto, nota], fr: [note] }
    hint:
      en: at school or in music
      de: in der Schule oder in der Musik
      it: a scuola o in musica
      fr: à l'école ou en musique
    sentence: Ursina haveva adina bunas notas en franzos.
    sentenceForm: notas
    sentenceMeanings:
      en: Ursina always had good marks in French.
      de: Ursina hatte in Französisch immer gute Noten.
      it: Ursina aveva sempre bei voti in francese.
      fr: Ursina avait toujours de bonnes notes en français.
  - id: sbagl
    headword: sbagl
    pos: noun
    gender: m
    plural: sbagls
    pronunciation: ʒbaʎ
    meanings: { en: [mistake, error], de: [Fehler], it: [errore, sbaglio], fr: [faute, erreur] }
    sentence: Ti has fatg mo dus sbagls egl entir text.
    sentenceForm: sbagls
    sentenceMeanings:
      en: You made only two mistakes in the whole text.
      de: Du hast im ganzen Text nur zwei Fehler gemacht.
      it: Hai fatto solo due errori in tutto il testo.
      fr: Tu n'as fait que deux fautes dans tout le texte.
    phrases:
      - rm: per sbagl
        meanings:
          en: by mistake
          de: aus Versehen
          it: per sbaglio
          fr: par erreur
  - id: exercezi
    headword: exercezi
    pos: noun
    gender: m
    plural: exercezis
    pronunciation: əksərˈtsetsi
    meanings: { en: [exercise], de: [Übung], it: [esercizio], fr: [exercice] }
    sentence: Fagei per damaun igl exercezi sin pagina diesch!
    sentenceMeanings:
      en: Do the exercise on page ten for tomorrow!
      de: Macht bis morgen die Übung auf Seite zehn!
      it: Per domani fate l'esercizio a pagina dieci!
      fr: Pour demain, faites l'exercice de la page dix !
  - id: resultat
    headword: resultat
    pos: noun
    gender: m
    plural: resultats
    pronunciation: rəsulˈtat
    meanings: { en: [result], de: [Ergebnis, Resultat], it: [risultato], fr: [résultat] }
    sentence: Cura survegnin nus ils resultats digl examen?
    sentenceForm: resultats
    sentenceMeanings:
      en: When do we get the exam results?
      de: Wann bekommen wir die Ergebnisse der Prüfung?
      it: Quando riceviamo i risultati dell'esame?
      fr: Quand recevons-nous les résultats de l'examen ?
  - id: sligiaziun
    headword: sligiaziun
    pos: noun
    gender: f
    plural: sligiaziuns
    pronunciation: ʃlidʑəˈtsjun
    meanings: { en: [solution], de: [Lösung], it: [soluzione], fr: [solution] }
    sentence: Las sligiaziuns ein alla fin dil cudisch.
    sentenceForm: sligiaziuns
    sentenceMeanings:
      en: The solutions are at the end of the book.
      de: Die Lösungen stehen am Ende des Buches.
      it: Le soluzioni sono alla fine del libro.
      fr: Les solutions sont à la fin du livre.
  - id: sligiar
    headword: sligiar
    pos: verb
    pronunciation: ʃliˈdʑar
    auxiliary: haver
    forms:
      present: [sligel, sligias, sligia, sligein, sligeis, sligian]
      imperfect: [sligiavel, sligiavas, sligiava, sligiavan, sligiavas, sligiavan]
      conditional: [sligiass, sligiasses, sligiass, sligiassen, sligiasses, sligiassen]
      subjunctive: [sligi, sligies, sligi, sligeien, sligeies, sligien]
      participle: [sligiau, sligiaus, sligiada, sligiai, sligiadas]
      imperative: [sligia, sligei]
      gerund: sligiond
    meanings: { en: [to solve, to dissolve], de: [lösen, auflösen], it: [risolvere, sciogliere], fr: [résoudre, dissoudre] }
    sentence: Negin saveva sligiar quei problem, gnanc il scolast.
    sentenceMeanings:
      en: Nobody could solve that problem, not even the teacher.
      de: Niemand konnte dieses Problem lösen, nicht einmal der Lehrer.
      it: Nessuno sapeva risolvere quel problema, nemmeno il maestro.
      fr: Personne ne savait résoudre ce problème, pas même le maître.
  - id: curreger
    headword: curreger
    pos: verb
    pronunciation: kuˈredʑər
    auxiliary: haver
    forms:
      present: [curregel, curregias, curregia, currigin, currigis, curregian]
      imperfect: [currigevel, currigevas, currigeva, currigevan, currigevas, currigevan]
      conditional: [currigess, currigesses, currigess, currigessen, currigesses, currigessen]
      subjunctive: [curregi, curregies, curregi, currigîen, currigîes, curregien]
      participle: [currigiu, currigius, currigida, currigi, currigidas]
      imperative: [curregia, currigi]
      gerund: currigend
    meanings: { en: [to correct], de: [korrigieren, berichtigen], it: [correggere], fr: [corriger] }
    sentence: La scolasta curregia ils sbagls cun in rispli tgietschen.
    sentenceForm: curregia
    sentenceMeanings:
      en: The teacher corrects the mistakes with a red pencil.
      de: Die Lehrerin korrigiert die Fehler mit einem roten Stift.
      it: La maestra corregge gli errori con una matita rossa.
      fr: La maîtresse corrige les fautes au crayon rouge.
    irregularNote:
      en: "Before a stressed ending the stem is *currig-*: *el curregia*, but *nus currigin* and *currigiu*."
      de: "Vor betonter Endung lautet der Stamm *currig-*: *el curregia*, aber *nus currigin* und *currigiu*."
      it: "Davanti a desinenza accentata la radice è *currig-*: *el curregia*, ma *nus currigin* e *currigiu*."
      fr: "Devant une terminaison accentuée, le radical est *currig-* : *el curregia*, mais *nus currigin* et *currigiu*."
  - id: regla
    headword: regla
    pos: noun
    gender: f
    plural: reglas
    pronunciation: ˈreɡlə
    meanings: { en: [rule], de: [Regel], it: [regola], fr: [règle] }
    sentence: "Tier nus vala ina regla: negins telefonins en scola!"
    sentenceMeanings:
      en: "We have one rule here: no mobile phones at school!"
      de: "Bei uns gilt eine Regel: keine Handys in der Schule!"
      it: "Da noi vale una regola: niente cellulari a scuola!"
      fr: "Chez nous, il y a une règle : pas de portables à l'école !"
    phrases:
      - rm: per regla
        meanings:
          en: as a rule
          de: in der Regel
          it: di regola
          fr: en règle générale
  - id: emprova
    headword: emprova
    pos: noun
    gender: f
    plural: emprovas
    pronunciation: əmˈprɔvə
    meanings: { en: [attempt, test, rehearsal], de: [Versuch, Test, Probe], it: [tentativo, prova], fr: [essai, test, répétition] }
    sentence: Suenter treis emprovas ha Toni anflau la sligiaziun.
    sentenceForm: emprovas
    sentenceMeanings:
      en: After three attempts Toni found the solution.
      de: Nach drei Versuchen hat Toni die Lösung gefunden.
      it: Dopo tre tentativi Toni ha trovato la soluzione.
      fr: Après trois essais, Toni a trouvé la solution.
  - id: difficultad
    headword: difficultad
    pos: noun
    gender: f
    plural: difficultads
    pronunciation: difikulˈtat
    meanings: { en: [difficulty], de: [Schwierigkeit], it: [difficoltà], fr: [difficulté] }
    sentence: Igl emprem onn havevel jeu difficultads culla grammatica.
    sentenceForm: difficultads
    sentenceMeanings:
      en: In the first year I had difficulties with the grammar.
      de: Im ersten Jahr hatte ich Schwierigkeiten mit der Grammatik.
      it: Il primo anno avevo difficoltà con la grammatica.
      fr: La première année, j'avais des difficultés avec la grammaire.
  - id: cumplicau
    headword: cumplicau
    pos: adjective
    pronunciation: kumpliˈkaw
    forms:
      feminine: cumplicada
      masculinePlural: cumplicai
      femininePlural: cumplicadas
      predicative: cumplicaus
    meanings: { en: [complicated], de: [kompliziert], it: [complicato], fr: [compliqué] }
    sentence: Negin capescha quella regla, ella ei memia cumplicada.
    sentenceForm: cumplicada
    sentenceMeanings:
      en: Nobody understands this rule, it is too complicated.
      de: Niemand versteht diese Regel, sie ist zu kompliziert.
      it: Nessuno capisce questa regola, è troppo complicata.
      fr: Personne ne comprend cette règle, elle est trop compliquée.
  - id: attent
    headword: attent
    pos: adjective
    pronunciation: əˈtɛnt
    forms:
      feminine: attenta
      masculinePlural: attents
      femininePlural: attentas
      predicative: attents
      adverb: attentamein
    meanings: { en: [attentive], de: [aufmerksam], it: [attento], fr: [attentif] }
    sentence: Ils scolars eran attents e tedlavan bein.
    sentenceForm: attents
    sentenceMeanings:
      en: The pupils were attentive and listened carefully.
      de: Die Schüler waren aufmerksam und hörten gut zu.
      it: Gli alunni erano attenti e ascoltavano bene.
      fr: Les élèves étaient attentifs et écoutaient bien.
  - id: reussir
    headword: reussir
    pos: verb
    pronunciation: reuˈsir
    auxiliary: esser
    forms:
      present: [reusseschel, reusseschas, reussescha, reussin, reussis, reusseschan]
      imperfect: [reussevel, reussevas, reusseva, reussevan, reussevas, reussevan]
      conditional: [reussess, reussesses, reussess, reussessen, reussesses, reussessen]
      subjunctive: [reusseschi, reusseschies, reusseschi, reussîen, reussîes, reusseschien]
      participle: [reussiu, reussius, reussida, reussi, reussidas]
      imperative: [null, null]
      gerund: reussend
    meanings: { en: [to succeed, to turn out well], de: [gelingen, geraten], it: [riuscire], fr: [réussir] }
    sentence: Finalmein eis ei reussiu a mi da sligiar il problem.
    sentenceForm: reussiu
    sentenceMeanings:
      en: I have finally succeeded in solving the problem.
      de: Endlich ist es mir gelungen, das Problem zu lösen.
      it: Finalmente sono riuscito a risolvere il problema.
      fr: J'ai enfin réussi à résoudre le problème.
    irregularNote:
      en: "The subject is usually the thing achieved, and the person follows *a*: *quei reussescha a mi*, “I succeed in that”."
      de: "Wie bei «gelingen» ist meist die Sache das Subjekt: *quei reussescha a mi*, «das gelingt mir»."
      it: "Di solito il soggetto è la cosa che riesce: *quei reussescha a mi*, «questo mi riesce»."
      fr: "Le sujet est d'ordinaire la chose réussie, et la personne suit *a* : *quei reussescha a mi*, « j'y parviens »."
  - id: dumignar
    headword: dumignar
    pos: verb
    pronunciation: dumiˈɲar
    auxiliary: haver
    forms:
      present: [damognel, damognas, damogna, dumignein, dumigneis, damognan]
      imperfect: [dumignavel, dumignavas, dumignava, dumignavan, dumignavas, dumignavan]
      conditional: [dumignass, dumignasses, dumignass, dumignassen, dumignasses, dumignassen]
      subjunctive: [damogni, damognies, damogni, dumigneien, dumigneies, damognien]
      participle: [dumignau, dumignaus, dumignada, dumignai, dumignadas]
      imperative: [damogna, dumignei]
      gerund: dumignond
    meanings: { en: [to cope with, to master, to overcome], de: [bewältigen, meistern, überwinden], it: [far fronte a, padroneggiare, superare], fr: [venir à bout de, maîtriser, surmonter] }
    sentence: Senza agid sai jeu buca dumignar tons pensums.
    sentenceMeanings:
      en: I can't cope with so much homework without help.
      de: Ohne Hilfe kann ich so viele Hausaufgaben nicht bewältigen.
      it: Senza aiuto non posso far fronte a tanti compiti.
      fr: Sans aide, je ne peux pas venir à bout de tant de devoirs.
    irregularNote:
      en: "Both stem vowels change when the stem is stressed: *jeu damognel*, but *nus dumignein*."
      de: "Bei betontem Stamm ändern sich beide Stammvokale: *jeu damognel*, aber *nus dumignein*."
      it: "Se la radice è accentata, cambiano entrambe le sue vocali: *jeu damognel*, ma *nus dumignein*."
      fr: "Quand le radical est accentué, ses deux voyelles changent : *jeu damognel*, mais *nus dumignein*."
  - id: breigia
    headword: breigia
    pos: noun
    gender: f
    plural: breigias
    pronunciation: ˈbrɛjdʑə
    meanings: { en: [effort, trouble], de: [Mühe, Anstrengung], it: [fatica, sforzo], fr: [peine, effort] }
    sentence: Jeu hai breigia da leger quels bustabs pigns.
    sentenceMeanings:
      en: I have trouble reading these small letters.
      de: Ich habe Mühe, diese kleinen Buchstaben zu lesen.
      it: Faccio fatica a leggere queste lettere piccole.
      fr: J'ai de la peine à lire ces petites lettres.
    phrases:
      - rm: cun breigia
        meanings:
          en: with difficulty
          de: mit Mühe
          it: a fatica
          fr: avec peine
  - id: punct
    headword: punct
    pos: noun
    gender: m
    plural: puncts
    pronunciation: puŋkt
    meanings: { en: [point, full stop], de: [Punkt], it: [punto], fr: [point] }
    sentence: Per mintga buna risposta dat ei dus puncts.
    sentenceForm: puncts
    sentenceMeanings:
      en: There are two points for every good answer.
      de: Für jede gute Antwort gibt es zwei Punkte.
      it: Ogni buona risposta vale due punti.
      fr: Chaque bonne réponse rapporte deux points.
  - id: tema
    headword: tema
    pos: noun
    gender: m
    plural: temas
    pronunciation: ˈtemə
    meanings: { en: [topic, fear], de: [Thema, Angst], it: [tema, paura], fr: [thème, peur] }
    sentence: Il tema dalla lecziun era igl uaul.
    sentenceMeanings:
      en: The topic of the lesson was the forest.
      de: Das Thema der Lektion war der Wald.
      it: Il tema della lezione era il bosco.
      fr: Le thème de la leçon était la forêt.
    irregularNote:
      en: "The gender decides the meaning: *il tema* is the topic, *la tema* is fear."
      de: "Das Geschlecht entscheidet: *il tema* ist das Thema, *la tema* die Angst."
      it: "Il genere decide il significato: *il tema* è l'argomento, *la tema* è la paura."
      fr: "Le genre décide du sens : *il tema* est le thème, *la tema* la peur."
    phrases:
      - rm: haver tema
        meanings:
          en: to be afraid
          de: Angst haben
          it: avere paura
          fr: avoir peur
    evidence:
      gender: The learner's dictionary has a masculine entry (topic) and a feminine one (fear). The corpus agrees, with "nies tema" and "la pli gronda tema".
note:
  kind: grammar
  titles:
    en: Was, had, went
    de: War, hatte, ging
    it: Ero, avevo, andavo
    fr: J'étais, j'avais, j'allais
  body:
    en: |-
      *Esser* has two imperfects with the same meaning, *el era* and *el fuva*; both are common. Don't confuse *era*, “was”, with *era*, “also”. *Haver* is regular, but is often shortened: *el veva* for *el haveva*.

      A few other verbs need learning: *ir* gives *mava*, *far* gives *fageva*, *dir* gives *scheva*, *dar* gives *deva*, *star* gives *steva* and *vuler* gives *leva*.
    de: |-
      *Esser* hat zwei gleichbedeutende Imperfekte, *el era* und *el fuva*; beide sind häufig. Verwechsle *era* («war») nicht mit *era* («auch»). *Haver* ist regelmässig, wird aber oft gekürzt: *el veva* statt *el haveva*.

      Einige weitere Verben musst du dir merken: *ir* wird zu *mava*, *far* zu *fageva*, *dir* zu *scheva*, *dar* zu *deva*, *star* zu *steva* und *vuler* zu *leva*.
    it: |-
      *Esser* ha due imperfetti con lo stesso significato, *el era* ed *el fuva*, entrambi frequenti. Non confondere il verbo *era* con *era*, «anche». *Haver* è regolare, ma spesso si accorcia: *el veva* per *el haveva*.

      Alcuni altri verbi vanno imparati: *ir* fa *mava*, *far* fa *fageva*, *dir* fa *scheva*, *dar* fa *deva*, *star* fa *steva* e *vuler* fa *leva*.
    fr: |-
      *Esser* a deux imparfaits de même sens, *el era* et *el fuva*, tous deux courants. Ne confondez pas *era*, « était », et *era*, « aussi ». *Haver* est régulier, mais souvent raccourci : *el veva* pour *el haveva*.

      Quelques autres verbes sont à retenir : *ir* donne *mava*, *far* donne *fageva*, *dir* donne *scheva*, *dar* donne *deva*, *star* donne *steva* et *vuler* donne *leva*.
  table:
    header: ["", esser, haver]
    rows:
      - [jeu, erel, havevel]
      - [ti, eras, havevas]
      - ["el, ella", era, haveva]
      - [nus, eran, havevan]
      - [vus, eras, havevas]
      - ["els, ellas", eran, havevan]
  examples:
    - rm: Jeu erel staunchels e fagevel biars sbagls.
      meanings:
        en: I was tired and kept making lots of mistakes.
        de: Ich war müde und machte viele Fehler.
        it: Ero stanco e facevo molti errori.
        fr: J'étais fatigué et je faisais beaucoup de fautes.
    - rm: Nus havevan tema digl examen.
      meanings:
        en: We were afraid of the exam.
        de: Wir hatten Angst vor der Prüfung.
        it: Avevamo paura dell'esame.
        fr: Nous avions peur de l'examen.
