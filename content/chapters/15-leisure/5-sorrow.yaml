id: sorrow
subtitles:
  en: Fear and sorrow
  de: Angst und Kummer
  it: Paura e tristezza
  fr: La peur et le chagrin
words:
  - id: temer
    headword: temer
    pos: verb
    pronunciation: təˈmer
    auxiliary: haver
    forms:
      present: [temel, temas, tema, temin, temis, teman]
      imperfect: [temevel, temevas, temeva, temevan, temevas, temevan]
      conditional: [temess, temesses, temess, temessen, temesses, temessen]
      subjunctive: [temi, temies, temi, temîen, temîes, temien]
      participle: [temiu, temius, temida, temi, temidas]
      imperative: [tema, temi]
      gerund: temend
    meanings: { en: [to fear, to be afraid], de: [fürchten, Angst haben], it: [temere, avere paura], fr: [craindre, avoir peur] }
    sentence: Las nuorsas teman il luf.
    sentenceForm: teman
    sentenceMeanings:
      en: The sheep fear the wolf.
      de: Die Schafe fürchten den Wolf.
      it: Le pecore temono il lupo.
      fr: Les moutons craignent le loup.
  - id: trest
    headword: trest
    pos: adjective
    pronunciation: treʃt
    forms:
      feminine: tresta
      masculinePlural: trests
      femininePlural: trestas
      predicative: trests
    meanings: { en: [sad], de: [traurig], it: [triste], fr: [triste] }
    sentence: Paul ei trests perquei che siu tgaun ei morts.
    sentenceForm: trests
    sentenceMeanings:
      en: Paul is sad because his dog has died.
      de: Paul ist traurig, weil sein Hund gestorben ist.
      it: Paul è triste perché il suo cane è morto.
      fr: Paul est triste parce que son chien est mort.
  - id: bargir
    headword: bargir
    pos: verb
    pronunciation: bərˈdʑir
    auxiliary: haver
    forms:
      present: [bragel, bragias, bragia, bargin, bargis, bragian]
      imperfect: [bargevel, bargevas, bargeva, bargevan, bargevas, bargevan]
      conditional: [bargess, bargesses, bargess, bargessen, bargesses, bargessen]
      subjunctive: [bragi, bragies, bragi, bargîen, bargîes, bragien]
      participle: [bargiu, null, null, null, null]
      imperative: [bragia, bargi]
      gerund: bargend
    meanings: { en: [to cry, to weep], de: [weinen], it: [piangere], fr: [pleurer] }
    sentence: Il pop bragia, el ha segir fom.
    sentenceForm: bragia
    sentenceMeanings:
      en: The baby is crying, he must be hungry.
      de: Das Baby weint, es hat sicher Hunger.
      it: Il bebè piange, ha sicuramente fame.
      fr: Le bébé pleure, il a sûrement faim.
    irregularNote:
      en: "The stem changes when stressed: *jeu bragel*, *el bragia*, but *nus bargin*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu bragel*, *el bragia*, aber *nus bargin*."
      it: "La radice cambia quando è accentata: *jeu bragel*, *el bragia*, ma *nus bargin*."
      fr: "Le radical change sous l'accent : *jeu bragel*, *el bragia*, mais *nus bargin*."
  - id: larma
    headword: larma
    pos: noun
    gender: f
    plural: larmas
    pronunciation: ˈlarmə
    meanings: { en: [tear], de: [Träne], it: [lacrima], fr: [larme] }
    sentence: Cu jeu tagliel tschaguolas, hai jeu larmas els egls.
    sentenceForm: larmas
    sentenceMeanings:
      en: When I cut onions, I have tears in my eyes.
      de: Wenn ich Zwiebeln schneide, habe ich Tränen in den Augen.
      it: Quando taglio le cipolle ho le lacrime agli occhi.
      fr: Quand je coupe des oignons, j'ai les larmes aux yeux.
  - id: gretta
    headword: gretta
    pos: noun
    gender: f
    pronunciation: ˈɡrɛtə
    meanings: { en: [anger, rage], de: [Zorn, Wut], it: [rabbia, ira], fr: [colère, rage] }
    sentence: Il schef ei vegnius tut cotschens dalla gretta.
    sentenceMeanings:
      en: The boss went quite red with anger.
      de: Der Chef ist vor Zorn ganz rot geworden.
      it: Il capo è diventato tutto rosso dalla rabbia.
      fr: Le chef est devenu tout rouge de colère.
    evidence:
      meaning: "The dictionary glosses \"dalla gretta\" as \"vor Zorn\" and \"plein gretta\" as \"voller Zorn\"."
  - id: vilau
    headword: vilau
    pos: adjective
    pronunciation: viˈlaw
    forms:
      feminine: vilada
      masculinePlural: vilai
      femininePlural: viladas
      predicative: vilaus
    meanings: { en: [angry], de: [wütend, zornig], it: [arrabbiato], fr: [fâché, en colère] }
    sentence: Eis ti aunc vilaus sin mei pervia dalla dispeta?
    sentenceForm: vilaus
    sentenceMeanings:
      en: Are you still angry with me about the quarrel?
      de: Bist du wegen des Streits noch wütend auf mich?
      it: Sei ancora arrabbiato con me per il litigio?
      fr: Es-tu encore fâché contre moi à cause de la dispute ?
    phrases:
      - rm: vegnir vilaus
        meanings:
          en: to get angry
          de: wütend werden
          it: arrabbiarsi
          fr: se fâcher
    evidence:
      meaning: "The dictionary glosses \"esser vilaus sin\" as \"auf jem. zornig sein\" and \"vegnir vilaus\" as \"sich ärgern\"."
  - id: schalus
    headword: schalus
    pos: adjective
    pronunciation: ʒəˈlus
    forms:
      feminine: schalusa
      masculinePlural: schalus
      femininePlural: schalusas
      predicative: schalus
    meanings: { en: [jealous], de: [eifersüchtig], it: [geloso], fr: [jaloux] }
    sentence: Sch'jeu saltass cun Reto, fuss miu um schalus.
    sentenceMeanings:
      en: If I danced with Reto, my husband would be jealous.
      de: Wenn ich mit Reto tanzen würde, wäre mein Mann eifersüchtig.
      it: Se ballassi con Reto, mio marito sarebbe geloso.
      fr: Si je dansais avec Reto, mon mari serait jaloux.
  - id: nervus
    headword: nervus
    pos: adjective
    pronunciation: nərˈvus
    forms:
      feminine: nervusa
      masculinePlural: nervus
      femininePlural: nervusas
      predicative: nervus
    meanings: { en: [nervous], de: [nervös], it: [nervoso], fr: [nerveux] }
    sentence: Avon mintga examen ei Laura nervusa e dorma mal.
    sentenceForm: nervusa
    sentenceMeanings:
      en: Before every exam Laura is nervous and sleeps badly.
      de: Vor jeder Prüfung ist Laura nervös und schläft schlecht.
      it: Prima di ogni esame Laura è nervosa e dorme male.
      fr: Avant chaque examen, Laura est nerveuse et dort mal.
  - id: trumpar
    headword: trumpar
    pos: verb
    pronunciation: trumˈpar
    auxiliary: haver
    forms:
      present: [trumpel, trumpas, trumpa, trumpein, trumpeis, trumpan]
      imperfect: [trumpavel, trumpavas, trumpava, trumpavan, trumpavas, trumpavan]
      conditional: [trumpass, trumpasses, trumpass, trumpassen, trumpasses, trumpassen]
      subjunctive: [trumpi, trumpies, trumpi, trumpeien, trumpeies, trumpien]
      participle: [trumpau, trumpaus, trumpada, trumpai, trumpadas]
      imperative: [trumpa, trumpei]
      gerund: trumpond
      variant: [trumpescha]
    meanings: { en: [to disappoint, to deceive], de: [enttäuschen, täuschen], it: [deludere, ingannare], fr: [décevoir, tromper] }
    sentence: Il film ha trumpau mei, il cudisch ei megliers.
    sentenceForm: trumpau
    sentenceMeanings:
      en: The film disappointed me; the book is better.
      de: Der Film hat mich enttäuscht, das Buch ist besser.
      it: Il film mi ha deluso, il libro è migliore.
      fr: Le film m'a déçu, le livre est meilleur.
    evidence:
      forms: Hunspell has both trumpa and trumpescha as present forms; the frequency list has neither, and has setrumpa and setrumpescha 3 times each.
  - id: seturpegiar
    headword: seturpegiar
    pos: verb
    pronunciation: səturpəˈdʑar
    auxiliary: esser
    forms:
      present: [seturpegel, seturpegias, seturpegia, seturpegein, seturpegeis, seturpegian]
      imperfect: [seturpegiavel, seturpegiavas, seturpegiava, seturpegiavan, seturpegiavas, seturpegiavan]
      conditional: [seturpegiass, seturpegiasses, seturpegiass, seturpegiassen, seturpegiasses, seturpegiassen]
      subjunctive: [seturpegi, seturpegies, seturpegi, seturpegeien, seturpegeies, seturpegien]
      participle: [seturpegiau, seturpegiaus, seturpegiada, seturpegiai, seturpegiadas]
      imperative: [seturpegia, seturpegei]
      gerund: seturpegiond
    meanings: { en: [to be ashamed], de: [sich schämen], it: [vergognarsi], fr: [avoir honte] }
    sentence: "Ti duesses seturpegiar: ti has magliau l'entira tuorta!"
    sentenceMeanings:
      en: "You should be ashamed: you've eaten the whole cake!"
      de: "Du solltest dich schämen: Du hast die ganze Torte gegessen!"
      it: "Dovresti vergognarti: hai mangiato tutta la torta!"
      fr: "Tu devrais avoir honte : tu as mangé tout le gâteau !"
  - id: cuolpa
    headword: cuolpa
    pos: noun
    gender: f
    plural: cuolpas
    pronunciation: ˈkuəlpə
    meanings: { en: [fault, guilt], de: [Schuld], it: [colpa], fr: [faute, culpabilité] }
    hint:
      en: being to blame
      de: die Verantwortung für etwas Schlechtes
      it: la responsabilità di un male
      fr: la responsabilité d'un tort
    sentence: Il retard dil tren ei buca mia cuolpa.
    sentenceMeanings:
      en: The train's delay is not my fault.
      de: Die Verspätung des Zuges ist nicht meine Schuld.
      it: Il ritardo del treno non è colpa mia.
      fr: Le retard du train n'est pas ma faute.
    phrases:
      - rm: esser la cuolpa
        meanings:
          en: to be to blame
          de: schuld sein
          it: avere la colpa
          fr: être fautif
      - rm: dar la cuolpa
        meanings:
          en: to blame
          de: die Schuld geben
          it: dare la colpa
          fr: rejeter la faute
  - id: donn
    headword: donn
    pos: noun
    gender: m
    plural: donns
    pronunciation: dɔn
    meanings: { en: [damage, too bad], de: [Schaden, schade], it: [danno, peccato], fr: [dégât, dommage] }
    sentence: Igl urezi ha fatg in grond donn en nies iert.
    sentenceMeanings:
      en: The thunderstorm did a lot of damage in our garden.
      de: Das Gewitter hat in unserem Garten grossen Schaden angerichtet.
      it: Il temporale ha fatto un grosso danno nel nostro giardino.
      fr: L'orage a fait de gros dégâts dans notre jardin.
    phrases:
      - rm: tgei donn
        meanings:
          en: what a pity
          de: wie schade
          it: che peccato
          fr: quel dommage
  - id: luna
    headword: luna
    pos: noun
    gender: f
    plural: lunas
    pronunciation: ˈlunə
    meanings: { en: [mood], de: [Laune], it: [umore], fr: [humeur] }
    sentence: Senza caffè ha il bab schliata luna.
    sentenceMeanings:
      en: Without coffee, Dad is in a bad mood.
      de: Ohne Kaffee hat der Vater schlechte Laune.
      it: Senza caffè papà è di cattivo umore.
      fr: Sans café, papa est de mauvaise humeur.
    phrases:
      - rm: da buna luna
        meanings:
          en: in a good mood
          de: gut gelaunt
          it: di buon umore
          fr: de bonne humeur
  - id: sgarscheivel
    headword: sgarscheivel
    pos: adjective
    pronunciation: ʒɡərˈʒɛjvəl
    forms:
      feminine: sgarscheivla
      masculinePlural: sgarscheivels
      femininePlural: sgarscheivlas
      predicative: sgarscheivels
    meanings: { en: [terrible, horrible], de: [fürchterlich, grauenhaft], it: [terribile, orribile], fr: [terrible, affreux] }
    sentence: Quella maschina veglia fa ina canera sgarscheivla.
    sentenceForm: sgarscheivla
    sentenceMeanings:
      en: That old machine makes a terrible noise.
      de: Diese alte Maschine macht einen fürchterlichen Lärm.
      it: Quella vecchia macchina fa un rumore terribile.
      fr: Cette vieille machine fait un bruit terrible.
  - id: curios
    headword: curios
    pos: adjective
    pronunciation: kuˈrjɔs
    forms:
      feminine: curiosa
      masculinePlural: curios
      femininePlural: curiosas
      predicative: curios
    meanings: { en: [strange, odd], de: [seltsam, eigenartig], it: [strano, bizzarro], fr: [étrange, bizarre] }
    sentence: Quei latg ha in gust curios, eis el aunc frestgs?
    sentenceMeanings:
      en: This milk has a strange taste; is it still fresh?
      de: Diese Milch hat einen seltsamen Geschmack, ist sie noch frisch?
      it: Questo latte ha un gusto strano, è ancora fresco?
      fr: Ce lait a un goût étrange, est-il encore frais ?
  - id: perdunar
    headword: perdunar
    pos: verb
    pronunciation: pərduˈnar
    auxiliary: haver
    forms:
      present: [perdunel, perdunas, perduna, perdunein, perduneis, perdunan]
      imperfect: [perdunavel, perdunavas, perdunava, perdunavan, perdunavas, perdunavan]
      conditional: [perdunass, perdunasses, perdunass, perdunassen, perdunasses, perdunassen]
      subjunctive: [perduni, perdunies, perduni, perduneien, perduneies, perdunien]
      participle: [perdunau, perdunaus, perdunada, perdunai, perdunadas]
      imperative: [perduna, perdunei]
      gerund: perdunond
    meanings: { en: [to forgive], de: [verzeihen, vergeben], it: [perdonare], fr: [pardonner] }
    sentence: Savesses ti perdunar a mi, sch'jeu emblidass tiu natalezi?
    sentenceMeanings:
      en: Could you forgive me if I forgot your birthday?
      de: Könntest du mir verzeihen, wenn ich deinen Geburtstag vergessen würde?
      it: Potresti perdonarmi se dimenticassi il tuo compleanno?
      fr: Pourrais-tu me pardonner si j'oubliais ton anniversaire ?
  - id: pazienzia
    headword: pazienzia
    pos: noun
    gender: f
    pronunciation: pəˈtsjɛntsjə
    meanings: { en: [patience], de: [Geduld], it: [pazienza], fr: [patience] }
    sentence: Cun dapli pazienzia havesses ti pigliau in pèsch.
    sentenceMeanings:
      en: With more patience you would have caught a fish.
      de: Mit mehr Geduld hättest du einen Fisch gefangen.
      it: Con più pazienza avresti preso un pesce.
      fr: Avec plus de patience, tu aurais attrapé un poisson.
    phrases:
      - rm: haver pazienzia
        meanings:
          en: to be patient
          de: Geduld haben
          it: avere pazienza
          fr: avoir de la patience
  - id: relaziun
    headword: relaziun
    pos: noun
    gender: f
    plural: relaziuns
    pronunciation: rələˈtsjun
    meanings: { en: [relationship], de: [Beziehung, Verhältnis], it: [relazione, rapporto], fr: [relation] }
    hint:
      en: between people
      de: zwischen Menschen
      it: tra persone
      fr: entre des personnes
    sentence: Jeu hai ina buna relaziun cun mes fargliuns.
    sentenceMeanings:
      en: I have a good relationship with my brothers and sisters.
      de: Ich habe eine gute Beziehung zu meinen Geschwistern.
      it: Ho un buon rapporto con i miei fratelli.
      fr: J'ai une bonne relation avec mes frères et sœurs.
note:
  kind: grammar
  titles:
    en: "Regrets: would have, should have"
    de: "Bedauern: hätte und wäre"
    it: "Rimpianti: avrei dovuto"
    fr: "Les regrets : j'aurais dû"
  body:
    en: "For what might have happened but did not, take the perfect and put its auxiliary in the conditional: *jeu havess fatg* (I would have done), *ella fuss vegnida* (she would have come). After *fuss* the participle agrees as usual. “Should have” is *havess duiu* and “could have” is *havess saviu*, each followed by an infinitive. You will often meet *havess* shortened to *vess*."
    de: "Für das, was hätte geschehen können, nimmst du das Perfekt und setzt das Hilfsverb in den Konditional: *jeu havess fatg* (ich hätte gemacht), *ella fuss vegnida* (sie wäre gekommen). Nach *fuss* wird das Partizip wie gewohnt angeglichen. «Hätte sollen» heisst *havess duiu*, «hätte können» *havess saviu*; danach folgt der Infinitiv. Oft wird *havess* zu *vess* verkürzt."
    it: "Per ciò che sarebbe potuto accadere, prendi il passato prossimo e metti l'ausiliare al condizionale: *jeu havess fatg* (avrei fatto), *ella fuss vegnida* (sarebbe venuta). Dopo *fuss* il participio si accorda come al solito. «Avrei dovuto» si dice *havess duiu* e «avrei potuto» *havess saviu*, seguiti dall'infinito. Spesso troverai *havess* abbreviato in *vess*."
    fr: "Pour ce qui aurait pu arriver, prenez le passé composé et mettez l'auxiliaire au conditionnel : *jeu havess fatg* (j'aurais fait), *ella fuss vegnida* (elle serait venue). Après *fuss*, le participe s'accorde comme d'habitude. « Aurais dû » se dit *havess duiu* et « aurais pu » *havess saviu*, suivis de l'infinitif. Vous verrez souvent *havess* abrégé en *vess*."
  examples:
    - rm: Sch'el havess giu peda, fuss el vegnius.
      meanings:
        en: If he had had time, he would have come.
        de: Wenn er Zeit gehabt hätte, wäre er gekommen.
        it: Se avesse avuto tempo, sarebbe venuto.
        fr: S'il avait eu le temps, il serait venu.
    - rm: Jeu stun mal, jeu havess duiu quescher.
      meanings:
        en: I'm sorry, I should have kept quiet.
        de: Es tut mir leid, ich hätte schweigen sollen.
        it: Mi dispiace, avrei dovuto tacere.
        fr: Je suis désolé, j'aurais dû me taire.
    - rm: Ti vesses silmeins saviu telefonar!
      meanings:
        en: You could at least have phoned!
        de: Du hättest wenigstens anrufen können!
        it: Avresti almeno potuto telefonare!
        fr: Tu aurais au moins pu téléphoner !
