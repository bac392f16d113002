id: news
subtitles:
  en: In the news
  de: In den Nachrichten
  it: Nelle notizie
  fr: Dans l'actualité
words:
  - id: gasetta
    headword: gasetta
    pos: noun
    gender: f
    plural: gasettas
    pronunciation: ɡəˈzɛtə
    meanings: { en: [newspaper], de: [Zeitung], it: [giornale], fr: [journal] }
    sentence: Suenter gentar legia il tat la gasetta.
    sentenceMeanings:
      en: After lunch Grandfather reads the newspaper.
      de: Nach dem Mittagessen liest der Grossvater die Zeitung.
      it: Dopo pranzo il nonno legge il giornale.
      fr: Après le repas de midi, grand-père lit le journal.
  - id: novitad
    headword: novitad
    pos: noun
    gender: f
    plural: novitads
    pronunciation: nɔviˈtat
    meanings: { en: [news, piece of news], de: [Neuigkeit, Nachricht], it: [novità, notizia], fr: [nouvelle] }
    sentence: Has udiu la novitad? Barla hagi in pop!
    sentenceMeanings:
      en: Have you heard the news? They say Barla has a baby!
      de: Hast du die Neuigkeit gehört? Barla soll ein Baby haben!
      it: Hai sentito la novità? Dicono che Barla abbia un bebè!
      fr: Tu as entendu la nouvelle ? Barla aurait un bébé !
  - id: artechel
    headword: artechel
    pos: noun
    gender: m
    plural: artechels
    pronunciation: ərˈtekəl
    meanings: { en: [article], de: [Artikel], it: [articolo], fr: [article] }
    sentence: Tenor quei artechel seigi igl uors puspei en Surselva.
    sentenceMeanings:
      en: According to this article, the bear is back in the Surselva.
      de: Laut diesem Artikel ist der Bär wieder in der Surselva.
      it: Secondo questo articolo l'orso sarebbe di nuovo in Surselva.
      fr: Selon cet article, l'ours serait de retour en Surselva.
  - id: numerus
    headword: numerus
    pos: adjective
    pronunciation: numəˈrus
    forms:
      feminine: numerusa
      masculinePlural: numerus
      femininePlural: numerusas
      predicative: numerus
    meanings: { en: [numerous], de: [zahlreich], it: [numeroso], fr: [nombreux] }
    sentence: Malgrad la plievgia ein numerusas famiglias vegnidas alla fiera.
    sentenceForm: numerusas
    sentenceMeanings:
      en: Despite the rain, numerous families came to the market.
      de: Trotz des Regens sind zahlreiche Familien an den Markt gekommen.
      it: Nonostante la pioggia, numerose famiglie sono venute alla fiera.
      fr: Malgré la pluie, de nombreuses familles sont venues à la foire.
  - id: schurnalist
    headword: schurnalist
    pos: noun
    gender: m
    plural: schurnalists
    pronunciation: ʒurnəˈliʃt
    forms:
      feminine: schurnalista
      femininePlural: schurnalistas
    meanings: { en: [journalist], de: [Journalist], it: [giornalista], fr: [journaliste] }
    sentence: Il schurnalist scriva che la vischnaunca hagi negins daners.
    sentenceMeanings:
      en: The journalist writes that the municipality has no money.
      de: Der Journalist schreibt, die Gemeinde habe kein Geld.
      it: Il giornalista scrive che il comune non ha soldi.
      fr: Le journaliste écrit que la commune n'a pas d'argent.
  - id: eveniment
    headword: eveniment
    pos: noun
    gender: m
    plural: eveniments
    pronunciation: əvəniˈmɛnt
    meanings: { en: [event], de: [Ereignis], it: [avvenimento], fr: [événement] }
    sentence: Lur nozzas ein stadas igl eveniment digl onn.
    sentenceMeanings:
      en: Their wedding was the event of the year.
      de: Ihre Hochzeit war das Ereignis des Jahres.
      it: Le loro nozze sono state l'avvenimento dell'anno.
      fr: Leur mariage a été l'événement de l'année.
    hint:
      en: something notable that happens
      de: etwas Besonderes, das geschieht
      it: qualcosa di notevole che accade
      fr: un fait marquant
  - id: publicar
    headword: publicar
    pos: verb
    pronunciation: publiˈkar
    auxiliary: haver
    forms:
      present: [publicheschel, publicheschas, publichescha, publichein, publicheis, publicheschan]
      imperfect: [publicavel, publicavas, publicava, publicavan, publicavas, publicavan]
      conditional: [publicass, publicasses, publicass, publicassen, publicasses, publicassen]
      subjunctive: [publicheschi, publicheschies, publicheschi, publicheien, publicheies, publicheschien]
      participle: [publicau, publicaus, publicada, publicai, publicadas]
      imperative: [publichescha, publichei]
      gerund: publicond
    meanings: { en: [to publish], de: [veröffentlichen], it: [pubblicare], fr: [publier] }
    sentence: La gasetta ha publicau mia foto dil capricorn.
    sentenceForm: publicau
    sentenceMeanings:
      en: The newspaper has published my photo of the ibex.
      de: Die Zeitung hat mein Foto vom Steinbock veröffentlicht.
      it: Il giornale ha pubblicato la mia foto dello stambecco.
      fr: Le journal a publié ma photo du bouquetin.
  - id: communicar
    headword: communicar
    pos: verb
    pronunciation: kɔmuniˈkar
    auxiliary: haver
    forms:
      present: [communicheschel, communicheschas, communichescha, communichein, communicheis, communicheschan]
      imperfect: [communicavel, communicavas, communicava, communicavan, communicavas, communicavan]
      conditional: [communicass, communicasses, communicass, communicassen, communicasses, communicassen]
      subjunctive: [communicheschi, communicheschies, communicheschi, communicheien, communicheies, communicheschien]
      participle: [communicau, communicaus, communicada, communicai, communicadas]
      imperative: [communichescha, communichei]
      gerund: communicond
    meanings: { en: [to communicate, to announce], de: [mitteilen, kommunizieren], it: [comunicare], fr: [communiquer, annoncer] }
    sentence: La polizia communichescha ch'il pass seigi serraus.
    sentenceForm: communichescha
    sentenceMeanings:
      en: The police announce that the pass is closed.
      de: Die Polizei teilt mit, der Pass sei gesperrt.
      it: La polizia comunica che il passo è chiuso.
      fr: La police annonce que le col est fermé.
  - id: constatar
    headword: constatar
    pos: verb
    pronunciation: kɔnʃtəˈtar
    auxiliary: haver
    forms:
      present: [constateschel, constateschas, constatescha, constatein, constateis, constateschan]
      imperfect: [constatavel, constatavas, constatava, constatavan, constatavas, constatavan]
      conditional: [constatass, constatasses, constatass, constatassen, constatasses, constatassen]
      subjunctive: [constateschi, constateschies, constateschi, constateien, constateies, constateschien]
      participle: [constatau, constataus, constatada, constatai, constatadas]
      imperative: [constatescha, constatei]
      gerund: constatond
    meanings: { en: [to establish, to note], de: [feststellen], it: [constatare], fr: [constater] }
    sentence: Il mecanist ha constatau ch'ei muncava mo benzin.
    sentenceForm: constatau
    sentenceMeanings:
      en: The mechanic established that all it lacked was petrol.
      de: Der Mechaniker hat festgestellt, dass nur Benzin fehlte.
      it: Il meccanico ha constatato che mancava solo la benzina.
      fr: Le mécanicien a constaté qu'il ne manquait que de l'essence.
  - id: diember
    headword: diember
    pos: noun
    gender: m
    plural: diembers
    pronunciation: ˈdiəmbər
    meanings: { en: [number, quantity], de: [Anzahl, Zahl], it: [numero, quantità], fr: [nombre] }
    sentence: Il diember dils scolars crescha puspei.
    sentenceMeanings:
      en: The number of pupils is growing again.
      de: Die Zahl der Schüler wächst wieder.
      it: Il numero degli alunni cresce di nuovo.
      fr: Le nombre d'élèves augmente de nouveau.
    hint:
      en: how many there are
      de: wie viele es sind
      it: quanti ce ne sono
      fr: combien il y en a
  - id: milliun
    headword: milliun
    pos: noun
    gender: m
    plural: milliuns
    pronunciation: miˈljun
    meanings: { en: [million], de: [Million], it: [milione], fr: [million] }
    sentence: Il tunnel cuosti trenta milliuns, scriva la gasetta.
    sentenceForm: milliuns
    sentenceMeanings:
      en: The tunnel costs thirty million, the newspaper writes.
      de: Der Tunnel koste dreissig Millionen, schreibt die Zeitung.
      it: La galleria costa trenta milioni, scrive il giornale.
      fr: Le tunnel coûterait trente millions, écrit le journal.
  - id: varga
    headword: varga
    pos: adverb
    pronunciation: ˈvarɡə
    meanings: { en: [more than, over], de: [mehr als, über], it: [più di, oltre], fr: [plus de] }
    sentence: Nus havein spitgau varga duas uras sil tren.
    sentenceMeanings:
      en: We waited more than two hours for the train.
      de: Wir haben mehr als zwei Stunden auf den Zug gewartet.
      it: Abbiamo aspettato il treno per più di due ore.
      fr: Nous avons attendu le train plus de deux heures.
  - id: local
    headword: local
    pos: adjective
    pronunciation: lɔˈkal
    forms:
      feminine: locala
      masculinePlural: locals
      femininePlural: localas
      predicative: locals
    meanings: { en: [local], de: [lokal, örtlich], it: [locale], fr: [local] }
    sentence: Mia mumma legia mo las novitads localas.
    sentenceForm: localas
    sentenceMeanings:
      en: My mother reads only the local news.
      de: Meine Mutter liest nur die lokalen Nachrichten.
      it: Mia madre legge solo le notizie locali.
      fr: Ma mère ne lit que les nouvelles locales.
    hint:
      en: "of news or politics, not of where someone was born"
      de: "von Nachrichten oder Politik, nicht von der Herkunft"
      it: "di notizie o di politica, non dell'origine"
      fr: "pour l'actualité ou la politique, pas pour l'origine"
  - id: regiunal
    headword: regiunal
    pos: adjective
    pronunciation: rədʑuˈnal
    forms:
      feminine: regiunala
      masculinePlural: regiunals
      femininePlural: regiunalas
      predicative: regiunals
    meanings: { en: [regional], de: [regional], it: [regionale], fr: [régional] }
    sentence: Nossa feglia ei naschida el spital regiunal a Glion.
    sentenceMeanings:
      en: Our daughter was born at the regional hospital in Ilanz.
      de: Unsere Tochter ist im Regionalspital in Ilanz geboren.
      it: Nostra figlia è nata all'ospedale regionale di Ilanz.
      fr: Notre fille est née à l'hôpital régional d'Ilanz.
  - id: naziunal
    headword: naziunal
    pos: adjective
    pronunciation: nətsjuˈnal
    forms:
      feminine: naziunala
      masculinePlural: naziunals
      femininePlural: naziunalas
      predicative: naziunals
    meanings: { en: [national], de: [national], it: [nazionale], fr: [national] }
    sentence: La Svizra ha quater lungatgs naziunals.
    sentenceForm: naziunals
    sentenceMeanings:
      en: Switzerland has four national languages.
      de: Die Schweiz hat vier Landessprachen.
      it: La Svizzera ha quattro lingue nazionali.
      fr: La Suisse a quatre langues nationales.
    phrases:
      - rm: parc naziunal
        meanings:
          en: national park
          de: Nationalpark
          it: parco nazionale
          fr: parc national
  - id: general
    headword: general
    pos: adjective
    pronunciation: dʑənəˈral
    forms:
      feminine: generala
      masculinePlural: generals
      femininePlural: generalas
      predicative: generals
      adverb: generalmein
    meanings: { en: [general], de: [allgemein], it: [generale], fr: [général] }
    sentence: Quei ei ina regla generala che vala dapertut.
    sentenceForm: generala
    sentenceMeanings:
      en: That is a general rule that applies everywhere.
      de: Das ist eine allgemeine Regel, die überall gilt.
      it: È una regola generale che vale dappertutto.
      fr: C'est une règle générale qui s'applique partout.
    phrases:
      - rm: en general
        meanings:
          en: in general
          de: im Allgemeinen
          it: in generale
          fr: en général
  - id: principal
    headword: principal
    pos: adjective
    pronunciation: printsiˈpal
    forms:
      feminine: principala
      masculinePlural: principals
      femininePlural: principalas
      predicative: principals
      adverb: principalmein
    meanings: { en: [main, principal], de: [Haupt-, hauptsächlich], it: [principale], fr: [principal] }
    sentence: Il problem principal seigi il traffic, di la presidenta.
    sentenceMeanings:
      en: The main problem is the traffic, says the president.
      de: Das Hauptproblem sei der Verkehr, sagt die Präsidentin.
      it: Il problema principale è il traffico, dice la presidente.
      fr: Le problème principal est la circulation, dit la présidente.
    phrases:
      - rm: rom principal
        meanings:
          en: main subject
          de: Hauptfach
          it: materia principale
          fr: matière principale
  - id: perschuader
    headword: perschuader
    pos: verb
    pronunciation: pərˈʃwadər
    auxiliary: haver
    forms:
      present: [perschuadel, perschuadas, perschuada, perschuadein, perschuadeis, perschuadan]
      imperfect: [perschuadevel, perschuadevas, perschuadeva, perschuadevan, perschuadevas, perschuadevan]
      conditional: [perschuadess, perschuadesses, perschuadess, perschuadessen, perschuadesses, perschuadessen]
      subjunctive: [perschuadi, perschuadies, perschuadi, perschuadeien, perschuadeies, perschuadien]
      participle: [perschuadiu, perschuadius, perschuadida, perschuadi, perschuadidas]
      imperative: [perschuada, perschuadei]
      gerund: perschuadend
    meanings: { en: [to convince, to persuade], de: [überzeugen, überreden], it: [convincere, persuadere], fr: [convaincre, persuader] }
    sentence: Bien, jeu vegnel, ti has perschuadiu mei!
    sentenceForm: perschuadiu
    sentenceMeanings:
      en: All right, I'm coming, you have convinced me!
      de: Gut, ich komme, du hast mich überzeugt!
      it: Va bene, vengo, mi hai convinto!
      fr: Bon, je viens, tu m'as convaincu !
  - id: exister
    headword: exister
    pos: verb
    pronunciation: əˈksiʃtər
    auxiliary: haver
    forms:
      present: [existel, existas, exista, existin, existis, existan]
      imperfect: [existevel, existevas, existeva, existevan, existevas, existevan]
      conditional: [existess, existesses, existess, existessen, existesses, existessen]
      subjunctive: [existi, existies, existi, existîen, existîes, existien]
      participle: [existiu, null, null, null, null]
      imperative: [null, null]
      gerund: existend
    meanings: { en: [to exist], de: [existieren, bestehen], it: [esistere], fr: [exister] }
    sentence: Nies chor exista dapi varga tschien onns.
    sentenceForm: exista
    sentenceMeanings:
      en: Our choir has existed for over a hundred years.
      de: Unser Chor besteht seit über hundert Jahren.
      it: Il nostro coro esiste da oltre cent'anni.
      fr: Notre chœur existe depuis plus de cent ans.
note:
  kind: grammar
  titles:
    en: 'Reported speech: *seigi* and *hagi*'
    de: 'Indirekte Rede: *seigi* und *hagi*'
    it: 'Il discorso indiretto: *seigi* e *hagi*'
    fr: 'Le discours rapporté : *seigi* et *hagi*'
  body:
    en: |-
      When you pass on what someone says, the verb goes into the subjunctive. Its third person ends in *-i*, in the plural *-ien*. It need not express doubt: it simply marks the words as someone else's.

      *Che* is often left out, and a newspaper may carry on like this for a whole paragraph. When you read *seigi* or *hagi* with no introduction, add a silent “they say”.
    de: |-
      Gibst du wieder, was jemand sagt, steht das Verb im Konjunktiv, wie bei «er sei» und «er habe». Die dritte Person endet auf *-i*, im Plural auf *-ien*. Das muss kein Zweifel sein: Es zeigt nur, dass die Worte von jemand anderem stammen.

      *Che* fällt oft weg, und in der Zeitung kann ein ganzer Absatz so weitergehen. Am häufigsten liest du *seigi* und *hagi*.
    it: |-
      Quando riferisci ciò che dice qualcuno, il verbo va al congiuntivo, anche dove l'italiano usa l'indicativo. La terza persona finisce in *-i*, al plurale in *-ien*. Non esprime per forza un dubbio: segnala solo che le parole sono di un altro.

      Spesso *che* si omette, e un giornale può continuare così per un intero paragrafo. Se leggi *seigi* o *hagi* senza introduzione, sottintendi «dicono che».
    fr: |-
      Quand vous rapportez les paroles de quelqu'un, le verbe se met au subjonctif, là où le français emploie l'indicatif ou le conditionnel. La troisième personne se termine par *-i*, au pluriel par *-ien*. Ce n'est pas forcément un doute : les mots sont simplement ceux d'un autre.

      *Che* est souvent omis, et un journal peut continuer ainsi tout un paragraphe. Devant *seigi* ou *hagi* sans introduction, sous-entendez « dit-on ».
  table:
    header:
      - en: Verb
        de: Verb
        it: Verbo
        fr: Verbe
      - el
      - els
    rows:
      - [esser, seigi, seigien]
      - [haver, hagi, hagien]
      - [vegnir, vegni, vegnien]
      - [saver, sappi, sappien]
      - [stuer, stoppi, stoppien]
  examples:
    - rm: Ella di ch'ella hagi buca peda.
      meanings:
        en: She says that she has no time.
        de: Sie sagt, sie habe keine Zeit.
        it: Dice che non ha tempo.
        fr: Elle dit qu'elle n'a pas le temps.
    - rm: La punt seigi memia veglia.
      meanings:
        en: The bridge is said to be too old.
        de: Die Brücke sei zu alt.
        it: Il ponte sarebbe troppo vecchio.
        fr: Le pont serait trop vieux.
