id: morning
subtitles:
  en: Morning and night
  de: Morgens und abends
  it: Mattina e sera
  fr: Matin et soir
words:
  - id: sedestadar
    headword: sedestadar
    pos: verb
    pronunciation: sədəʃtəˈdar
    auxiliary: esser
    forms:
      present: [sededestel, sededestas, sededesta, sedestadein, sedestadeis, sededestan]
      imperfect: [sedestadavel, sedestadavas, sedestadava, sedestadavan, sedestadavas, sedestadavan]
      conditional: [sedestadass, sedestadasses, sedestadass, sedestadassen, sedestadasses, sedestadassen]
      subjunctive: [sededesti, sededesties, sededesti, sedestadeien, sedestadeies, sededestien]
      participle: [sedestadau, sedestadaus, sedestadada, sedestadai, sedestadadas]
      imperative: [sededesta, sedestadei]
      gerund: sedestadond
    meanings: { en: [to wake up], de: [aufwachen, erwachen], it: [svegliarsi], fr: [se réveiller] }
    sentence: Nies pop sededesta mintga notg allas treis.
    sentenceForm: sededesta
    sentenceMeanings:
      en: Our baby wakes up at three every night.
      de: Unser Baby wacht jede Nacht um drei auf.
      it: Il nostro bebè si sveglia ogni notte alle tre.
      fr: Notre bébé se réveille chaque nuit à trois heures.
    irregularNote:
      en: "The stem changes when stressed: *jeu sededestel*, *el sededesta*, but *nus sedestadein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu sededestel*, *el sededesta*, aber *nus sedestadein*."
      it: "La radice cambia quando è accentata: *jeu sededestel*, *el sededesta*, ma *nus sedestadein*."
      fr: "Le radical change sous l'accent : *jeu sededestel*, *el sededesta*, mais *nus sedestadein*."
    evidence:
      forms: The learner's dictionary gives sedestadar (jeu sededestel). Hunspell has both sededesta and sedestadescha; the news list has only sededesta (43).
  - id: levar
    headword: levar
    pos: verb
    pronunciation: ləˈvar
    auxiliary: esser
    forms:
      present: [level, levas, leva, levein, leveis, levan]
      imperfect: [levavel, levavas, levava, levavan, levavas, levavan]
      conditional: [levass, levasses, levass, levassen, levasses, levassen]
      subjunctive: [levi, levies, levi, leveien, leveies, levien]
      participle: [levau, levaus, levada, levai, levadas]
      imperative: [leva, levei]
      gerund: levond
    meanings: { en: [to get up, to rise], de: [aufstehen, aufgehen], it: [alzarsi, sorgere], fr: [se lever] }
    sentence: Mintga di level jeu allas sis.
    sentenceForm: level
    sentenceMeanings:
      en: I get up at six every day.
      de: Jeden Tag stehe ich um sechs auf.
      it: Ogni giorno mi alzo alle sei.
      fr: Chaque jour, je me lève à six heures.
  - id: selavar
    headword: selavar
    pos: verb
    pronunciation: sələˈvar
    auxiliary: esser
    forms:
      present: [selavel, selavas, selava, selavein, selaveis, selavan]
      imperfect: [selavavel, selavavas, selavava, selavavan, selavavas, selavavan]
      conditional: [selavass, selavasses, selavass, selavassen, selavasses, selavassen]
      subjunctive: [selavi, selavies, selavi, selaveien, selaveies, selavien]
      participle: [selavau, selavaus, selavada, selavai, selavadas]
      imperative: [selava, selavei]
      gerund: selavond
    meanings: { en: [to wash oneself, to have a wash], de: [sich waschen], it: [lavarsi], fr: [se laver] }
    sentence: Il tat selava mintga damaun cun aua freida.
    sentenceForm: selava
    sentenceMeanings:
      en: Grandfather washes with cold water every morning.
      de: Der Grossvater wäscht sich jeden Morgen mit kaltem Wasser.
      it: Il nonno si lava ogni mattina con l'acqua fredda.
      fr: Grand-père se lave chaque matin à l'eau froide.
  - id: sepreparar
    headword: sepreparar
    pos: verb
    pronunciation: səprəpəˈrar
    auxiliary: esser
    forms:
      present: [sepreparel, sepreparas, seprepara, sepreparein, seprepareis, sepreparan]
      imperfect: [sepreparavel, sepreparavas, sepreparava, sepreparavan, sepreparavas, sepreparavan]
      conditional: [sepreparass, sepreparasses, sepreparass, sepreparassen, sepreparasses, sepreparassen]
      subjunctive: [seprepari, sepreparies, seprepari, seprepareien, seprepareies, sepreparien]
      participle: [sepreparau, sepreparaus, sepreparada, sepreparai, sepreparadas]
      imperative: [seprepara, sepreparei]
      gerund: sepreparond
    meanings: { en: [to get ready], de: [sich vorbereiten, sich bereit machen], it: [prepararsi], fr: [se préparer] }
    sentence: Mia sora ei el bogn e seprepara per las nozzas.
    sentenceForm: seprepara
    sentenceMeanings:
      en: My sister is in the bathroom getting ready for the wedding.
      de: Meine Schwester ist im Bad und macht sich für die Hochzeit bereit.
      it: Mia sorella è in bagno e si prepara per le nozze.
      fr: Ma sœur est dans la salle de bains et se prépare pour le mariage.
  - id: duscha
    headword: duscha
    pos: noun
    gender: f
    plural: duschas
    pronunciation: ˈduʃə
    meanings: { en: [shower], de: [Dusche], it: [doccia], fr: [douche] }
    sentence: L'aua dalla duscha ei puspei freida!
    sentenceMeanings:
      en: The water in the shower is cold again!
      de: Das Wasser der Dusche ist wieder kalt!
      it: L'acqua della doccia è di nuovo fredda!
      fr: L'eau de la douche est de nouveau froide !
    phrases:
      - rm: far la duscha
        meanings:
          en: to have a shower
          de: duschen
          it: fare la doccia
          fr: prendre une douche
  - id: savun
    headword: savun
    pos: noun
    gender: m
    plural: savuns
    pronunciation: səˈvun
    meanings: { en: [soap], de: [Seife], it: [sapone], fr: [savon] }
    sentence: Ti stos selavar cun aua e savun!
    sentenceMeanings:
      en: You have to wash with soap and water!
      de: Du musst dich mit Wasser und Seife waschen!
      it: Devi lavarti con acqua e sapone!
      fr: Tu dois te laver à l'eau et au savon !
  - id: petgen
    headword: petgen
    pos: noun
    gender: m
    plural: petgens
    pronunciation: ˈpetɕən
    meanings: { en: [comb], de: [Kamm], it: [pettine], fr: [peigne] }
    sentence: Mira mes cavels! Has ti in petgen?
    sentenceMeanings:
      en: Look at my hair! Do you have a comb?
      de: Schau dir meine Haare an! Hast du einen Kamm?
      it: Guarda i miei capelli! Hai un pettine?
      fr: Regarde mes cheveux ! As-tu un peigne ?
  - id: spert
    headword: spert
    pos: adjective
    pronunciation: ʃpɛrt
    forms:
      feminine: sperta
      masculinePlural: sperts
      femininePlural: spertas
      predicative: sperts
    meanings: { en: [fast, quick, quickly], de: [schnell, rasch], it: [veloce, velocemente], fr: [rapide, vite] }
    sentence: Jeu fetsch spert la duscha, mo duas minutas!
    sentenceMeanings:
      en: I'll have a quick shower, just two minutes!
      de: Ich dusche schnell, nur zwei Minuten!
      it: Faccio velocemente la doccia, solo due minuti!
      fr: Je prends vite une douche, deux minutes seulement !
  - id: prescha
    headword: prescha
    pos: noun
    gender: f
    pronunciation: ˈpreʃə
    meanings: { en: [hurry], de: [Eile], it: [fretta], fr: [hâte] }
    sentence: Jeu hai prescha, igl ei gia las otg!
    sentenceMeanings:
      en: I'm in a hurry, it's already eight o'clock!
      de: Ich bin in Eile, es ist schon acht Uhr!
      it: Ho fretta, sono già le otto!
      fr: Je suis pressé, il est déjà huit heures !
    phrases:
      - rm: haver prescha
        meanings:
          en: to be in a hurry
          de: es eilig haben
          it: avere fretta
          fr: être pressé
      - rm: far prescha
        meanings:
          en: to hurry up
          de: sich beeilen
          it: sbrigarsi
          fr: se dépêcher
  - id: promt
    headword: promt
    pos: adjective
    pronunciation: prɔmt
    forms:
      feminine: promta
      masculinePlural: promts
      femininePlural: promtas
      predicative: promts
    meanings: { en: [ready], de: [bereit], it: [pronto], fr: [prêt] }
    sentence: Eis ti promta, Laura? Nus stuein ir!
    sentenceForm: promta
    sentenceMeanings:
      en: Are you ready, Laura? We have to go!
      de: Bist du bereit, Laura? Wir müssen gehen!
      it: Sei pronta, Laura? Dobbiamo andare!
      fr: Tu es prête, Laura ? Nous devons partir !
  - id: stuer
    headword: stuer
    pos: verb
    pronunciation: ʃtuˈer
    auxiliary: haver
    forms:
      present: [stoi, stos, sto, stuein, stueis, ston]
      imperfect: [stuevel, stuevas, stueva, stuevan, stuevas, stuevan]
      conditional: [stuess, stuesses, stuess, stuessen, stuesses, stuessen]
      subjunctive: [stoppi, stoppies, stoppi, stueien, stueies, stoppien]
      participle: [stuiu, null, null, null, null]
      imperative: [null, null]
      gerund: stuend
    meanings: { en: [to have to, must], de: [müssen], it: [dovere], fr: [devoir] }
    hint:
      en: a necessity, not advice
      de: eine Notwendigkeit, kein Rat
      it: una necessità, non un consiglio
      fr: une nécessité, pas un conseil
    sentence: Damaun stoi jeu levar fetg baul.
    sentenceForm: stoi
    sentenceMeanings:
      en: Tomorrow I have to get up very early.
      de: Morgen muss ich sehr früh aufstehen.
      it: Domani devo alzarmi molto presto.
      fr: Demain, je dois me lever très tôt.
    irregularNote:
      en: "Irregular: *jeu stoi*, *ti stos*, *el sto*, *nus stuein*, *vus stueis*, *els ston*."
      de: "Unregelmässig: *jeu stoi*, *ti stos*, *el sto*, *nus stuein*, *vus stueis*, *els ston*."
      it: "Irregolare: *jeu stoi*, *ti stos*, *el sto*, *nus stuein*, *vus stueis*, *els ston*."
      fr: "Irrégulier : *jeu stoi*, *ti stos*, *el sto*, *nus stuein*, *vus stueis*, *els ston*."
  - id: savens
    headword: savens
    pos: adverb
    pronunciation: səˈvɛns
    meanings: { en: [often], de: [oft, häufig], it: [spesso], fr: [souvent] }
    sentence: Il gliendisdis leva miu fegl savens memia tard.
    sentenceMeanings:
      en: On Mondays my son often gets up too late.
      de: Am Montag steht mein Sohn oft zu spät auf.
      it: Il lunedì mio figlio si alza spesso troppo tardi.
      fr: Le lundi, mon fils se lève souvent trop tard.
  - id: gest
    headword: gest
    pos: adverb
    pronunciation: dʑeʃt
    meanings: { en: [just, just now, directly], de: [gerade, soeben, direkt], it: [proprio, appena], fr: [à l'instant, juste] }
    sentence: Buc aschi dad ault, il pop ei gest sedurmentaus!
    sentenceMeanings:
      en: Not so loud, the baby has just fallen asleep!
      de: Nicht so laut, das Baby ist gerade eingeschlafen!
      it: Non così forte, il bebè si è appena addormentato!
      fr: Pas si fort, le bébé vient juste de s'endormir !
  - id: turnar
    headword: turnar
    pos: verb
    pronunciation: turˈnar
    auxiliary: esser
    forms:
      present: [tuornel, tuornas, tuorna, turnein, turneis, tuornan]
      imperfect: [turnavel, turnavas, turnava, turnavan, turnavas, turnavan]
      conditional: [turnass, turnasses, turnass, turnassen, turnasses, turnassen]
      subjunctive: [tuorni, tuornies, tuorni, turneien, turneies, tuornien]
      participle: [turnau, turnaus, turnada, turnai, turnadas]
      imperative: [tuorna, turnei]
      gerund: turnond
    meanings: { en: [to return, to come back], de: [zurückkehren, zurückkommen], it: [tornare], fr: [revenir, rentrer] }
    sentence: La mumma va allas otg e tuorna allas tschun.
    sentenceForm: tuorna
    sentenceMeanings:
      en: Mum leaves at eight and comes back at five.
      de: Mama geht um acht und kommt um fünf zurück.
      it: La mamma esce alle otto e torna alle cinque.
      fr: Maman part à huit heures et revient à cinq heures.
    irregularNote:
      en: "The stem changes when stressed: *jeu tuornel*, *el tuorna*, but *nus turnein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu tuornel*, *el tuorna*, aber *nus turnein*."
      it: "La radice cambia quando è accentata: *jeu tuornel*, *el tuorna*, ma *nus turnein*."
      fr: "Le radical change sous l'accent : *jeu tuornel*, *el tuorna*, mais *nus turnein*."
    phrases:
      - rm: turnar a casa
        meanings:
          en: to come home
          de: heimkehren
          it: tornare a casa
          fr: rentrer à la maison
    evidence:
      forms: The corpus has esser 16 times (eis el turnaus a casa) and haver 3 times. The dictionary also lists a transitive sense, to give back.
  - id: plumatsch
    headword: plumatsch
    pos: noun
    gender: m
    plural: plumatschs
    pronunciation: pluˈmatʃ
    meanings: { en: [pillow, cushion], de: [Kopfkissen, Kissen], it: [cuscino], fr: [oreiller, coussin] }
    sentence: Senza miu plumatsch sai jeu buca durmir.
    sentenceMeanings:
      en: I can't sleep without my pillow.
      de: Ohne mein Kopfkissen kann ich nicht schlafen.
      it: Senza il mio cuscino non riesco a dormire.
      fr: Sans mon oreiller, je ne peux pas dormir.
  - id: cozza
    headword: cozza
    pos: noun
    gender: f
    plural: cozzas
    pronunciation: ˈkɔtsə
    meanings: { en: [blanket], de: [Decke, Bettdecke], it: [coperta], fr: [couverture] }
    sentence: Sche ti has freid en letg, pren aunc ina cozza.
    sentenceMeanings:
      en: If you are cold in bed, take another blanket.
      de: Wenn dir im Bett kalt ist, nimm noch eine Decke.
      it: Se hai freddo a letto, prendi un'altra coperta.
      fr: Si tu as froid au lit, prends une couverture de plus.
    evidence:
      meaning: The learner's dictionary glosses cozza da letg as blanket, Bettdecke. In the corpus a sleeper puts his head sut la cozza and someone is wrapped en cozzas.
  - id: sedurmentar
    headword: sedurmentar
    pos: verb
    pronunciation: sədurmənˈtar
    auxiliary: esser
    forms:
      present: [sedurmentel, sedurmentas, sedurmenta, sedurmentein, sedurmenteis, sedurmentan]
      imperfect: [sedurmentavel, sedurmentavas, sedurmentava, sedurmentavan, sedurmentavas, sedurmentavan]
      conditional: [sedurmentass, sedurmentasses, sedurmentass, sedurmentassen, sedurmentasses, sedurmentassen]
      subjunctive: [sedurmenti, sedurmenties, sedurmenti, sedurmenteien, sedurmenteies, sedurmentien]
      participle: [sedurmentau, sedurmentaus, sedurmentada, sedurmentai, sedurmentadas]
      imperative: [sedurmenta, sedurmentei]
      gerund: sedurmentond
    meanings: { en: [to fall asleep], de: [einschlafen], it: [addormentarsi], fr: [s'endormir] }
    sentence: La tatta sedurmenta mintga sera sper la pegna.
    sentenceForm: sedurmenta
    sentenceMeanings:
      en: Grandmother falls asleep by the stove every evening.
      de: Die Grossmutter schläft jeden Abend neben dem Ofen ein.
      it: La nonna si addormenta ogni sera accanto alla stufa.
      fr: Grand-mère s'endort chaque soir près du poêle.
  - id: durmir
    headword: durmir
    pos: verb
    pronunciation: durˈmir
    auxiliary: haver
    forms:
      present: [dormel, dormas, dorma, durmin, durmis, dorman]
      imperfect: [durmevel, durmevas, durmeva, durmevan, durmevas, durmevan]
      conditional: [durmess, durmesses, durmess, durmessen, durmesses, durmessen]
      subjunctive: [dormi, dormies, dormi, durmîen, durmîes, dormien]
      participle: [durmiu, null, null, null, null]
      imperative: [dorma, durmi]
      gerund: durmend
      variant: [diermel, dierma, dierman]
    meanings: { en: [to sleep], de: [schlafen], it: [dormire], fr: [dormir] }
    sentence: Jeu dormel mintga notg otg uras.
    sentenceForm: dormel
    sentenceMeanings:
      en: I sleep eight hours every night.
      de: Ich schlafe jede Nacht acht Stunden.
      it: Dormo otto ore ogni notte.
      fr: Je dors huit heures chaque nuit.
    irregularNote:
      en: "The stem changes when stressed: *jeu dormel*, *el dorma*, but *nus durmin*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu dormel*, *el dorma*, aber *nus durmin*."
      it: "La radice cambia quando è accentata: *jeu dormel*, *el dorma*, ma *nus durmin*."
      fr: "Le radical change sous l'accent : *jeu dormel*, *el dorma*, mais *nus durmin*."
    phrases:
      - rm: Dorma bein!
        meanings:
          en: Sleep well!
          de: Schlaf gut!
          it: Dormi bene!
          fr: Dors bien !
note:
  kind: grammar
  titles:
    en: Verbs with *se-*
    de: Verben mit *se-*
    it: I verbi con *se-*
    fr: Les verbes en *se-*
  body:
    en: |-
      Put *se-* on the front of a verb and the action turns back on the subject: *lavar* is to wash something, *selavar* to wash yourself. The *se-* is written as part of the verb and stays the same in every person, so there is no “myself” or “yourself” to learn. The endings are the usual ones.

      *Levar*, to get up, needs no *se-*.
    de: |-
      Mit *se-* wird ein Verb rückbezüglich: *lavar* heisst «waschen», *selavar* «sich waschen». Das *se-* wird mit dem Verb zusammengeschrieben und bleibt in allen Personen gleich. Du musst also kein «mich», «dich» oder «uns» lernen. Die Endungen sind die gewohnten.

      Nicht jedes dieser Verben ist auch im Deutschen rückbezüglich: *sedurmentar* heisst «einschlafen».
    it: |-
      Con *se-* un verbo diventa riflessivo: *lavar* è «lavare», *selavar* «lavarsi». Il *se-* si scrive attaccato davanti al verbo e resta uguale in tutte le persone: non devi imparare «mi», «ti», «ci» o «vi». Le desinenze sono quelle solite.

      A differenza di «alzarsi», *levar* non ha bisogno di *se-*.
    fr: |-
      Avec *se-*, un verbe devient pronominal : *lavar* signifie « laver », *selavar* « se laver ». Ce *se-* est soudé au verbe et reste le même à toutes les personnes : vous n'avez ni « me », ni « te », ni « nous » à apprendre. Les terminaisons ne changent pas.

      Contrairement à « se lever », *levar* se passe de *se-*.
  table:
    header: ["", selavar]
    rows:
      - [jeu, selavel]
      - [ti, selavas]
      - ["el, ella", selava]
      - [nus, selavein]
      - [vus, selaveis]
      - ["els, ellas", selavan]
  examples:
    - rm: Nus sepreparein per la viseta.
      meanings:
        en: We are getting ready for the visit.
        de: Wir bereiten uns auf den Besuch vor.
        it: Ci prepariamo per la visita.
        fr: Nous nous préparons pour la visite.
    - rm: Il pop sedurmenta spert.
      meanings:
        en: The baby falls asleep quickly.
        de: Das Baby schläft schnell ein.
        it: Il bebè si addormenta in fretta.
        fr: Le bébé s'endort vite.
