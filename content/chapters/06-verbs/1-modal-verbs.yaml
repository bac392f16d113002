id: modal-verbs
subtitles:
  en: Can, may and should
  de: Können, dürfen, sollen
  it: Potere e dovere
  fr: Pouvoir et devoir
words:
  - id: puder
    headword: puder
    pos: verb
    pronunciation: puˈder
    auxiliary: haver
    forms:
      present: [pos, pos, po, pudein, pudeis, pon]
      imperfect: [pudevel, pudevas, pudeva, pudevan, pudevas, pudevan]
      conditional: [pudess, pudesses, pudess, pudessen, pudesses, pudessen]
      subjunctive: [possi, possies, possi, pudeien, pudeies, possien]
      participle: [pudiu, null, null, null, null]
      imperative: [null, null]
      gerund: pudend
    meanings: { en: [to be able to, to manage], de: [können, vermögen], it: [potere, farcela], fr: [pouvoir, être capable de] }
    hint:
      en: to have the strength
      de: die Kraft dazu haben
      it: averne la forza
      fr: en avoir la force
    sentence: Jeu pos buca purtar tut quellas butteglias.
    sentenceForm: pos
    sentenceMeanings:
      en: I can't manage to carry all these bottles.
      de: Ich kann nicht alle diese Flaschen tragen.
      it: Non ce la faccio a portare tutte queste bottiglie.
      fr: Je ne peux pas porter toutes ces bouteilles.
    irregularNote:
      en: 'Irregular: *jeu pos*, *ti pos*, *el po*, *els pon*.'
      de: 'Unregelmässig: *jeu pos*, *ti pos*, *el po*, *els pon*.'
      it: 'Irregolare: *jeu pos*, *ti pos*, *el po*, *els pon*.'
      fr: 'Irrégulier : *jeu pos*, *ti pos*, *el po*, *els pon*.'
    phrases:
      - rm: jeu pos buca pli
        meanings: { en: I can't go on, de: ich kann nicht mehr, it: non ne posso più, fr: je n'en peux plus }
  - id: astgar
    headword: astgar
    pos: verb
    pronunciation: əʃˈtɕar
    auxiliary: haver
    forms:
      present: [astgel, astgas, astga, astgein, astgeis, astgan]
      imperfect: [astgavel, astgavas, astgava, astgavan, astgavas, astgavan]
      conditional: [astgass, astgasses, astgass, astgassen, astgasses, astgassen]
      subjunctive: [astgi, astgies, astgi, astgeien, astgeies, astgien]
      participle: [astgau, null, null, null, null]
      imperative: [null, null]
      gerund: astgond
    meanings: { en: [to be allowed to, may], de: [dürfen], it: [avere il permesso di, potere], fr: [avoir le droit de, pouvoir] }
    sentence: Mumma, astgel jeu durmir tier la tatta?
    sentenceForm: astgel
    sentenceMeanings:
      en: Mum, may I sleep at Grandma's?
      de: Mama, darf ich bei der Grossmutter schlafen?
      it: Mamma, posso dormire dalla nonna?
      fr: Maman, est-ce que je peux dormir chez grand-mère ?
  - id: duer
    headword: duer
    pos: verb
    pronunciation: duˈer
    auxiliary: haver
    forms:
      present: [duei, dueis, duei, duein, dueis, duein]
      imperfect: [duevel, duevas, dueva, duevan, duevas, duevan]
      conditional: [duess, duesses, duess, duessen, duesses, duessen]
      subjunctive: [dueigi, dueigies, dueigi, dueigien, dueigies, dueigien]
      participle: [duiu, null, null, null, null]
      imperative: [null, null]
      gerund: duend
    meanings: { en: [to be supposed to, should, duty], de: [sollen, Pflicht], it: [dovere], fr: [devoir, être censé] }
    hint:
      en: advice or someone else's wish
      de: ein Rat oder der Wunsch anderer
      it: un consiglio o il desiderio di altri
      fr: un conseil ou le souhait d'autrui
    sentence: Tgei duei jeu cuschinar per ils hosps?
    sentenceForm: duei
    sentenceMeanings:
      en: What should I cook for the guests?
      de: Was soll ich für die Gäste kochen?
      it: Che cosa devo cucinare per gli ospiti?
      fr: Que dois-je cuisiner pour les invités ?
    irregularNote:
      en: 'Irregular: *jeu duei*, *ti dueis*, *el duei*, *els duein*.'
      de: 'Unregelmässig: *jeu duei*, *ti dueis*, *el duei*, *els duein*.'
      it: 'Irregolare: *jeu duei*, *ti dueis*, *el duei*, *els duein*.'
      fr: 'Irrégulier : *jeu duei*, *ti dueis*, *el duei*, *els duein*.'
  - id: schar
    headword: schar
    pos: verb
    pronunciation: ʃar
    auxiliary: haver
    forms:
      present: [laschel, lais, lai, schein, scheis, lain]
      imperfect: [schavel, schavas, schava, schavan, schavas, schavan]
      conditional: [schass, schasses, schass, schassen, schasses, schassen]
      subjunctive: [laschi, laschies, laschi, scheien, scheies, laschien]
      participle: [schau, schaus, schada, schai, schadas]
      imperative: [lai, schei]
      gerund: schond
      variant: [laias, laian]
    meanings: { en: [to let, to leave], de: [lassen], it: [lasciare], fr: [laisser] }
    hint:
      en: "to allow something, or to let it be"
      de: etwas zulassen oder nicht verändern
      it: "permettere, o non toccare"
      fr: "permettre, ou ne pas toucher"
    sentence: La dumengia lai la mumma durmir ils affons.
    sentenceForm: lai
    sentenceMeanings:
      en: On Sundays Mum lets the children sleep.
      de: Sonntags lässt die Mutter die Kinder schlafen.
      it: La domenica la mamma lascia dormire i bambini.
      fr: Le dimanche, maman laisse dormir les enfants.
    irregularNote:
      en: 'Irregular: *jeu laschel*, *ti lais*, *el lai*, *nus schein*.'
      de: 'Unregelmässig: *jeu laschel*, *ti lais*, *el lai*, *nus schein*.'
      it: 'Irregolare: *jeu laschel*, *ti lais*, *el lai*, *nus schein*.'
      fr: 'Irrégulier : *jeu laschel*, *ti lais*, *el lai*, *nus schein*.'
  - id: empruar
    headword: empruar
    pos: verb
    pronunciation: əmpruˈar
    auxiliary: haver
    forms:
      present: [emprovel, emprovas, emprova, empruein, emprueis, emprovan]
      imperfect: [empruavel, empruavas, empruava, empruavan, empruavas, empruavan]
      conditional: [empruass, empruasses, empruass, empruassen, empruasses, empruassen]
      subjunctive: [emprovi, emprovies, emprovi, emprueien, emprueies, emprovien]
      participle: [empruau, empruaus, empruada, empruai, empruadas]
      imperative: [emprova, empruei]
      gerund: empruond
    meanings: { en: [to try, to try on], de: [versuchen, probieren, anprobieren], it: [provare, tentare], fr: [essayer] }
    sentence: Oz emprovel jeu da discuorer mo romontsch.
    sentenceForm: emprovel
    sentenceMeanings:
      en: Today I'm trying to speak only Romansh.
      de: Heute versuche ich, nur Romanisch zu sprechen.
      it: Oggi provo a parlare solo romancio.
      fr: Aujourd'hui, j'essaie de ne parler que romanche.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu emprovel*, but *nus empruein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu emprovel*, aber *nus empruein*.'
      it: 'La radice cambia quando è accentata: *jeu emprovel*, ma *nus empruein*.'
      fr: 'Le radical change quand il est accentué : *jeu emprovel*, mais *nus empruein*.'
  - id: decider
    headword: decider
    pos: verb
    pronunciation: dəˈtsidər
    auxiliary: haver
    forms:
      present: [decidel, decidas, decida, decidin, decidis, decidan]
      imperfect: [decidevel, decidevas, decideva, decidevan, decidevas, decidevan]
      conditional: [decidess, decidesses, decidess, decidessen, decidesses, decidessen]
      subjunctive: [decidi, decidies, decidi, decidîen, decidîes, decidien]
      participle: [decidiu, decidius, decidida, decidi, decididas]
      imperative: [decida, decidi]
      gerund: decidend
    meanings: { en: [to decide], de: [entscheiden, beschliessen], it: [decidere], fr: [décider] }
    sentence: Carn ni pèsch? Oz astgas ti decider.
    sentenceMeanings:
      en: Meat or fish? Today you get to decide.
      de: Fleisch oder Fisch? Heute darfst du entscheiden.
      it: Carne o pesce? Oggi puoi decidere tu.
      fr: Viande ou poisson ? Aujourd'hui, tu as le droit de décider.
  - id: spitgar
    headword: spitgar
    pos: verb
    pronunciation: ʃpiˈtɕar
    auxiliary: haver
    forms:
      present: [spetgel, spetgas, spetga, spitgein, spitgeis, spetgan]
      imperfect: [spitgavel, spitgavas, spitgava, spitgavan, spitgavas, spitgavan]
      conditional: [spitgass, spitgasses, spitgass, spitgassen, spitgasses, spitgassen]
      subjunctive: [spetgi, spetgies, spetgi, spitgeien, spitgeies, spetgien]
      participle: [spitgau, spitgaus, spitgada, spitgai, spitgadas]
      imperative: [spetga, spitgei]
      gerund: spitgond
    meanings: { en: [to wait, to expect], de: [warten, erwarten], it: [aspettare], fr: [attendre] }
    sentence: Jeu spetgel gia vegn minutas sin miu caffè.
    sentenceForm: spetgel
    sentenceMeanings:
      en: I've been waiting twenty minutes for my coffee.
      de: Ich warte schon zwanzig Minuten auf meinen Kaffee.
      it: Aspetto il mio caffè già da venti minuti.
      fr: J'attends mon café depuis vingt minutes déjà.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu spetgel*, but *nus spitgein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu spetgel*, aber *nus spitgein*.'
      it: 'La radice cambia quando è accentata: *jeu spetgel*, ma *nus spitgein*.'
      fr: 'Le radical change quand il est accentué : *jeu spetgel*, mais *nus spitgein*.'
    phrases:
      - rm: spitgar sin enzatgi
        meanings:
          en: to wait for someone
          de: auf jemanden warten
          it: aspettare qualcuno
          fr: attendre quelqu'un
  - id: restar
    headword: restar
    pos: verb
    pronunciation: rəʃˈtar
    auxiliary: esser
    forms:
      present: [restel, restas, resta, restein, resteis, restan]
      imperfect: [restavel, restavas, restava, restavan, restavas, restavan]
      conditional: [restass, restasses, restass, restassen, restasses, restassen]
      subjunctive: [resti, resties, resti, resteien, resteies, restien]
      participle: [restau, restaus, restada, restai, restadas]
      imperative: [resta, restei]
      gerund: restond
    meanings: { en: [to stay, to remain], de: [bleiben, übrig bleiben], it: [restare, rimanere], fr: [rester] }
    hint:
      en: also said of what is left over
      de: auch von dem, was noch da ist
      it: si dice anche di ciò che avanza
      fr: se dit aussi de ce qui est en surplus
    sentence: Meis vus gia ni resteis vus tochen dumengia?
    sentenceForm: resteis
    sentenceMeanings:
      en: Are you leaving already or staying until Sunday?
      de: Geht ihr schon oder bleibt ihr bis Sonntag?
      it: Andate già via o restate fino a domenica?
      fr: Vous partez déjà ou vous restez jusqu'à dimanche ?
  - id: daventar
    headword: daventar
    pos: verb
    pronunciation: dəvənˈtar
    auxiliary: esser
    forms:
      present: [daventel, daventas, daventa, daventein, daventeis, daventan]
      imperfect: [daventavel, daventavas, daventava, daventavan, daventavas, daventavan]
      conditional: [daventass, daventasses, daventass, daventassen, daventasses, daventassen]
      subjunctive: [daventi, daventies, daventi, daventeien, daventeies, daventien]
      participle: [daventau, daventaus, daventada, daventai, daventadas]
      imperative: [daventa, daventei]
      gerund: daventond
    meanings: { en: [to become], de: [werden], it: [diventare], fr: [devenir] }
    sentence: Mia feglia fa bugen paun e vul daventar pasternera.
    sentenceMeanings:
      en: My daughter likes baking bread and wants to become a baker.
      de: Meine Tochter backt gern Brot und will Bäckerin werden.
      it: A mia figlia piace fare il pane e vuole diventare panettiera.
      fr: Ma fille aime faire du pain et veut devenir boulangère.
  - id: lubir
    headword: lubir
    pos: verb
    pronunciation: luˈbir
    auxiliary: haver
    forms:
      present: [lubeschel, lubeschas, lubescha, lubin, lubis, lubeschan]
      imperfect: [lubevel, lubevas, lubeva, lubevan, lubevas, lubevan]
      conditional: [lubess, lubesses, lubess, lubessen, lubesses, lubessen]
      subjunctive: [lubeschi, lubeschies, lubeschi, lubîen, lubîes, lubeschien]
      participle: [lubiu, lubius, lubida, lubi, lubidas]
      imperative: [lubescha, lubi]
      gerund: lubend
    meanings: { en: [to allow, to permit], de: [erlauben], it: [permettere], fr: [permettre, autoriser] }
    sentence: Il bab lubescha buca da magliar en letg.
    sentenceForm: lubescha
    sentenceMeanings:
      en: Dad doesn't allow eating in bed.
      de: Der Vater erlaubt nicht, im Bett zu essen.
      it: Il papà non permette di mangiare a letto.
      fr: Papa ne permet pas de manger au lit.
  - id: scumandar
    headword: scumandar
    pos: verb
    pronunciation: ʃkumənˈdar
    auxiliary: haver
    forms:
      present: [scamondel, scamondas, scamonda, scumandein, scumandeis, scamondan]
      imperfect: [scumandavel, scumandavas, scumandava, scumandavan, scumandavas, scumandavan]
      conditional: [scumandass, scumandasses, scumandass, scumandassen, scumandasses, scumandassen]
      subjunctive: [scamondi, scamondies, scamondi, scumandeien, scumandeies, scamondien]
      participle: [scumandau, scumandaus, scumandada, scumandai, scumandadas]
      imperative: [scamonda, scumandei]
      gerund: scumandond
    meanings: { en: [to forbid, to ban], de: [verbieten], it: [vietare, proibire], fr: [interdire] }
    sentence: La tatta scamonda als affons dad ir en tschaler.
    sentenceForm: scamonda
    sentenceMeanings:
      en: Grandmother forbids the children to go into the cellar.
      de: Die Grossmutter verbietet den Kindern, in den Keller zu gehen.
      it: La nonna vieta ai bambini di andare in cantina.
      fr: Grand-mère interdit aux enfants d'aller à la cave.
    irregularNote:
      en: 'The stem changes when it is stressed: *el scamonda*, but *nus scumandein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *el scamonda*, aber *nus scumandein*.'
      it: 'La radice cambia quando è accentata: *el scamonda*, ma *nus scumandein*.'
      fr: 'Le radical change quand il est accentué : *el scamonda*, mais *nus scumandein*.'
  - id: forsa
    headword: forsa
    pos: adverb
    pronunciation: ˈfɔrsə
    meanings: { en: [perhaps, maybe], de: [vielleicht], it: [forse], fr: [peut-être] }
    sentence: Anna ei buca cheu, forsa vegn ella pli tard.
    sentenceMeanings:
      en: Anna isn't here, perhaps she's coming later.
      de: Anna ist nicht hier, vielleicht kommt sie später.
      it: Anna non è qui, forse viene più tardi.
      fr: Anna n'est pas là, elle viendra peut-être plus tard.
  - id: segir
    headword: segir
    pos: adjective
    pronunciation: səˈdʑir
    forms:
      feminine: segira
      masculinePlural: segirs
      femininePlural: segiras
      predicative: segirs
      adverb: segiramein
    meanings: { en: [sure, certain, safe], de: [sicher, gewiss], it: [sicuro, certo], fr: [sûr, certain] }
    sentence: Maria, eis ti segira che ti has la clav?
    sentenceForm: segira
    sentenceMeanings:
      en: Maria, are you sure you have the key?
      de: Maria, bist du sicher, dass du den Schlüssel hast?
      it: Maria, sei sicura di avere la chiave?
      fr: Maria, tu es sûre que tu as la clé ?
    phrases:
      - rm: segir buc
        meanings: { en: certainly not, de: sicher nicht, it: no di certo, fr: sûrement pas }
  - id: pusseivel
    headword: pusseivel
    pos: adjective
    pronunciation: puˈsɛjvəl
    forms:
      feminine: pusseivla
      masculinePlural: pusseivels
      femininePlural: pusseivlas
      predicative: pusseivels
    meanings: { en: [possible], de: [möglich], it: [possibile], fr: [possible] }
    sentence: Eis ei pusseivel da pagar pér damaun?
    sentenceMeanings:
      en: Is it possible to put off paying until tomorrow?
      de: Ist es möglich, erst morgen zu bezahlen?
      it: È possibile pagare solo domani?
      fr: Est-il possible de ne payer que demain ?
    phrases:
      - rm: sche pusseivel
        meanings: { en: if possible, de: wenn möglich, it: se possibile, fr: si possible }
  - id: necessari
    headword: necessari
    pos: adjective
    pronunciation: nətsəˈsari
    forms:
      feminine: necessaria
      masculinePlural: necessaris
      femininePlural: necessarias
      predicative: necessaris
    meanings: { en: [necessary], de: [nötig, notwendig], it: [necessario], fr: [nécessaire] }
    sentence: Engraziel, mo in regal ei propi buca necessaris.
    sentenceForm: necessaris
    sentenceMeanings:
      en: Thank you, but a present really isn't necessary.
      de: Danke, aber ein Geschenk ist wirklich nicht nötig.
      it: Grazie, ma un regalo non è affatto necessario.
      fr: Merci, mais un cadeau n'est vraiment pas nécessaire.
  - id: plan
    headword: plan
    pos: noun
    gender: m
    plural: plans
    pronunciation: plan
    meanings: { en: [plan], de: [Plan], it: [piano], fr: [plan] }
    hint:
      en: what you intend to do
      de: was man vorhat
      it: ciò che si intende fare
      fr: ce que l'on compte faire
    sentence: 'Miu plan per sonda: durmir, magliar e far nuot.'
    sentenceMeanings:
      en: 'My plan for Saturday: sleep, eat and do nothing.'
      de: 'Mein Plan für Samstag: schlafen, essen und nichts tun.'
      it: 'Il mio piano per sabato: dormire, mangiare e non fare niente.'
      fr: 'Mon plan pour samedi : dormir, manger et ne rien faire.'
  - id: idea
    headword: idea
    pos: noun
    gender: f
    plural: ideas
    pronunciation: iˈdeə
    meanings: { en: [idea], de: [Idee], it: [idea], fr: [idée] }
    sentence: Ina tuorta per la tatta? Quei ei ina buna idea!
    sentenceMeanings:
      en: A tart for Grandmother? That's a good idea!
      de: Eine Torte für die Grossmutter? Das ist eine gute Idee!
      it: Una crostata per la nonna? È una buona idea!
      fr: Une tarte pour grand-mère ? C'est une bonne idée !
  - id: secapescha
    headword: secapescha
    pos: adverb
    pronunciation: səkəˈpeʃə
    meanings: { en: [of course, naturally], de: [selbstverständlich, natürlich], it: [naturalmente, certo], fr: [bien sûr, naturellement] }
    sentence: Secapescha astgas ti duvrar nossa cuschina!
    sentenceMeanings:
      en: Of course you may use our kitchen!
      de: Selbstverständlich darfst du unsere Küche benutzen!
      it: Naturalmente puoi usare la nostra cucina!
      fr: Bien sûr que tu peux utiliser notre cuisine !
note:
  kind: grammar
  titles:
    en: Modal verbs
    de: Die Modalverben
    it: I verbi modali
    fr: Les verbes de modalité
  body:
    en: 'A modal verb takes a plain infinitive, and *buca* goes between the two: *jeu sai buca vegnir*. The everyday ‘can’ is *saver*, for both skill and opportunity. *Puder* is mostly about having the strength. *Astgar* is for permission and is regular. *Stuer* says what you must do, *duer* what you are supposed to do.'
    de: 'Auf ein Modalverb folgt der blosse Infinitiv, und *buca* steht dazwischen: *jeu sai buca vegnir*. Das alltägliche «können» ist *saver*, für Fähigkeit wie für Gelegenheit. *Puder* meint meist die Kraft, wie das schweizerische «mögen». *Astgar* heisst «dürfen» und ist regelmässig. *Stuer* entspricht «müssen», *duer* entspricht «sollen».'
    it: "Un verbo modale regge l'infinito senza preposizione, e *buca* sta tra i due: *jeu sai buca vegnir*. Il «potere» di tutti i giorni è *saver*, sia per la capacità sia per la possibilità. *Puder* indica soprattutto l'avere la forza. *Astgar* esprime il permesso ed è regolare. *Stuer* dice ciò che devi fare, *duer* ciò che ci si aspetta da te."
    fr: "Un verbe de modalité est suivi de l'infinitif seul, et *buca* se place entre les deux : *jeu sai buca vegnir*. Le « pouvoir » courant est *saver*, pour la capacité comme pour la possibilité. *Puder* signifie surtout avoir la force. *Astgar*, régulier, exprime la permission. *Stuer* dit ce que vous devez faire, *duer* ce que l'on attend de vous."
  table:
    header: ['', puder, duer]
    rows:
      - [jeu, pos, duei]
      - [ti, pos, dueis]
      - ['el, ella', po, duei]
      - [nus, pudein, duein]
      - [vus, pudeis, dueis]
      - ['els, ellas', pon, duein]
  examples:
    - rm: Nus astgein buca restar, nus stuein luvrar.
      meanings:
        en: We aren't allowed to stay, we have to work.
        de: Wir dürfen nicht bleiben, wir müssen arbeiten.
        it: Non abbiamo il permesso di restare, dobbiamo lavorare.
        fr: Nous n'avons pas le droit de rester, nous devons travailler.
