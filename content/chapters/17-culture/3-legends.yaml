id: legends
subtitles:
  en: Tales and legends
  de: Märchen und Sagen
  it: Fiabe e leggende
  fr: Contes et légendes
words:
  - id: praula
    headword: praula
    pos: noun
    gender: f
    plural: praulas
    pronunciation: ˈprawlə
    meanings: { en: [fairy tale], de: [Märchen], it: [fiaba], fr: [conte] }
    sentence: Tatta, raquenta aunc ina praula, lu dormel jeu!
    sentenceMeanings:
      en: Grandma, tell one more fairy tale, then I'll sleep!
      de: Grossmutter, erzähl noch ein Märchen, dann schlafe ich!
      it: Nonna, racconta ancora una fiaba, poi dormo!
      fr: Grand-mère, raconte encore un conte, et après je dors !
  - id: detga
    headword: detga
    pos: noun
    gender: f
    plural: detgas
    pronunciation: ˈdetɕə
    meanings: { en: [legend], de: [Sage], it: [leggenda], fr: [légende] }
    sentence: Tenor ina veglia detga viva in drag en quei lag.
    sentenceMeanings:
      en: According to an old legend, a dragon lives in this lake.
      de: Nach einer alten Sage lebt in diesem See ein Drache.
      it: Secondo un'antica leggenda, in questo lago vive un drago.
      fr: Selon une vieille légende, un dragon vit dans ce lac.
  - id: stria
    headword: stria
    pos: noun
    gender: f
    plural: strias
    pronunciation: ˈʃtriə
    meanings: { en: [witch], de: [Hexe], it: [strega], fr: [sorcière] }
    sentence: Mintga notg sgulava la stria sin sia scua.
    sentenceMeanings:
      en: Every night the witch flew on her broom.
      de: Jede Nacht flog die Hexe auf ihrem Besen.
      it: Ogni notte la strega volava sulla sua scopa.
      fr: Chaque nuit, la sorcière volait sur son balai.
  - id: nanin
    headword: nanin
    pos: noun
    gender: m
    plural: nanins
    pronunciation: nəˈnin
    meanings: { en: [dwarf, gnome], de: [Zwerg], it: [nano, gnomo], fr: [nain, lutin] }
    sentence: Sut in buliu durmeva in nanin cun barba alva.
    sentenceMeanings:
      en: Under a mushroom slept a dwarf with a white beard.
      de: Unter einem Pilz schlief ein Zwerg mit weissem Bart.
      it: Sotto un fungo dormiva un nano dalla barba bianca.
      fr: Sous un champignon dormait un nain à la barbe blanche.
  - id: gigant
    headword: gigant
    pos: noun
    gender: m
    plural: gigants
    pronunciation: dʑiˈɡant
    meanings: { en: [giant], de: [Riese], it: [gigante], fr: [géant] }
    sentence: Il gigant duvrava in entir pégn sco fest.
    sentenceMeanings:
      en: The giant used a whole spruce as a walking stick.
      de: Der Riese benutzte eine ganze Tanne als Stock.
      it: Il gigante usava un abete intero come bastone.
      fr: Le géant se servait d'un sapin entier comme bâton.
  - id: giavel
    headword: giavel
    pos: noun
    gender: m
    plural: giavels
    pronunciation: ˈdʑavəl
    meanings: { en: [devil], de: [Teufel], it: [diavolo], fr: [diable] }
    sentence: Cu il zenn ha tuccau, ei il giavel fugius.
    sentenceMeanings:
      en: When the bell rang, the devil fled.
      de: Als die Glocke läutete, floh der Teufel.
      it: Quando la campana ha suonato, il diavolo è fuggito.
      fr: Quand la cloche a sonné, le diable s'est enfui.
    phrases:
      - rm: in pauper giavel
        meanings:
          en: a poor devil
          de: ein armer Teufel
          it: un povero diavolo
          fr: un pauvre diable
  - id: aunghel
    headword: aunghel
    pos: noun
    gender: m
    plural: aunghels
    pronunciation: ˈawŋɡəl
    meanings: { en: [angel], de: [Engel], it: [angelo], fr: [ange] }
    sentence: Nies pop ei in aunghel, silmeins cu el dorma.
    sentenceMeanings:
      en: Our baby is an angel, at least when he is asleep.
      de: Unser Baby ist ein Engel, wenigstens wenn es schläft.
      it: Il nostro bebè è un angelo, almeno quando dorme.
      fr: Notre bébé est un ange, du moins quand il dort.
  - id: retg
    headword: retg
    pos: noun
    gender: m
    plural: retgs
    pronunciation: retɕ
    meanings: { en: [king], de: [König], it: [re], fr: [roi] }
    sentence: Ei era ina gada in retg che haveva treis feglias.
    sentenceMeanings:
      en: Once upon a time there was a king who had three daughters.
      de: Es war einmal ein König, der hatte drei Töchter.
      it: C'era una volta un re che aveva tre figlie.
      fr: Il était une fois un roi qui avait trois filles.
  - id: regina
    headword: regina
    pos: noun
    gender: f
    plural: reginas
    pronunciation: rəˈdʑinə
    meanings: { en: [queen], de: [Königin], it: [regina], fr: [reine] }
    sentence: La matta ha maridau il retg ed ei daventada regina.
    sentenceMeanings:
      en: The girl married the king and became queen.
      de: Das Mädchen heiratete den König und wurde Königin.
      it: La ragazza ha sposato il re ed è diventata regina.
      fr: La jeune fille a épousé le roi et est devenue reine.
  - id: casti
    headword: casti
    pos: noun
    gender: m
    plural: castials
    pronunciation: kəʃˈti
    meanings: { en: [castle], de: [Schloss, Burg], it: [castello], fr: [château] }
    sentence: Dil vegl casti resta oz mo ina tuor.
    sentenceMeanings:
      en: Today only a tower remains of the old castle.
      de: Von der alten Burg ist heute nur noch ein Turm übrig.
      it: Del vecchio castello oggi resta solo una torre.
      fr: Du vieux château, il ne reste aujourd'hui qu'une tour.
    irregularNote:
      en: 'The plural ends in *-ials*: *in casti*, *dus castials*.'
      de: 'Der Plural endet auf *-ials*: *in casti*, *dus castials*.'
      it: 'Il plurale finisce in *-ials*: *in casti*, *dus castials*.'
      fr: 'Le pluriel se termine par *-ials* : *in casti*, *dus castials*.'
  - id: scazi
    headword: scazi
    pos: noun
    gender: m
    plural: scazis
    pronunciation: ˈʃkatsi
    meanings: { en: [treasure], de: [Schatz], it: [tesoro], fr: [trésor] }
    sentence: Els han cavau l'entira notg senza anflar il scazi.
    sentenceMeanings:
      en: They dug all night without finding the treasure.
      de: Sie gruben die ganze Nacht, ohne den Schatz zu finden.
      it: Hanno scavato tutta la notte senza trovare il tesoro.
      fr: Ils ont creusé toute la nuit sans trouver le trésor.
    phrases:
      - rm: scazi da plaids
        meanings:
          en: vocabulary
          de: Wortschatz
          it: lessico
          fr: vocabulaire
    evidence:
      meaning: 7 corpus uses, among them a hidden treasure to be dug up ("in grond scazi zuppau") and "scazi da plaids".
  - id: drag
    headword: drag
    pos: noun
    gender: m
    plural: drags
    pronunciation: drak
    meanings: { en: [dragon], de: [Drache], it: [drago], fr: [dragon] }
    sentence: Il drag haveva alas verdas e fiug ella bucca.
    sentenceMeanings:
      en: The dragon had green wings and fire in its mouth.
      de: Der Drache hatte grüne Flügel und Feuer im Maul.
      it: Il drago aveva ali verdi e fuoco in bocca.
      fr: Le dragon avait des ailes vertes et du feu dans la gueule.
    evidence:
      meaning: 4 corpus uses in tales, such as "in drag alv" and being pulled into the air by "in drag rosa".
  - id: diala
    headword: diala
    pos: noun
    gender: f
    plural: dialas
    pronunciation: ˈdjalə
    meanings: { en: [fairy], de: [Fee], it: [fata], fr: [fée] }
    sentence: 'La buna diala ha detg: «Ti has treis giavischs.»'
    sentenceMeanings:
      en: The good fairy said, “You have three wishes.”
      de: 'Die gute Fee sagte: «Du hast drei Wünsche.»'
      it: 'La buona fata ha detto: «Hai tre desideri.»'
      fr: 'La bonne fée a dit : « Tu as trois vœux. »'
  - id: spert-spirit
    headword: spért
    pos: noun
    gender: m
    plural: spérts
    pronunciation: ʃpert
    meanings: { en: [spirit, ghost], de: [Geist], it: [spirito, fantasma], fr: [esprit, fantôme] }
    sentence: Da mesanotg mava in spért tras ils mirs dil casti.
    sentenceMeanings:
      en: At midnight a ghost used to walk through the castle walls.
      de: Um Mitternacht ging ein Geist durch die Mauern des Schlosses.
      it: A mezzanotte un fantasma attraversava i muri del castello.
      fr: À minuit, un fantôme traversait les murs du château.
  - id: olma
    headword: olma
    pos: noun
    gender: f
    plural: olmas
    pronunciation: ˈɔlmə
    meanings: { en: [soul], de: [Seele], it: [anima], fr: [âme] }
    sentence: Il pur ha vendiu sia olma al giavel.
    sentenceMeanings:
      en: The farmer sold his soul to the devil.
      de: Der Bauer verkaufte dem Teufel seine Seele.
      it: Il contadino ha venduto l'anima al diavolo.
      fr: Le paysan a vendu son âme au diable.
    phrases:
      - rm: cun tgierp ed olma
        meanings:
          en: with heart and soul
          de: mit Leib und Seele
          it: anima e corpo
          fr: corps et âme
  - id: cumparer
    headword: cumparer
    pos: verb
    pronunciation: kumpəˈrer
    auxiliary: esser
    forms:
      present: [cumparel, cumparas, cumpara, cumparein, cumpareis, cumparan]
      imperfect: [cumparevel, cumparevas, cumpareva, cumparevan, cumparevas, cumparevan]
      conditional: [cumparess, cumparesses, cumparess, cumparessen, cumparesses, cumparessen]
      subjunctive: [cumpari, cumparies, cumpari, cumpareien, cumpareies, cumparien]
      participle: [cumpariu, cumparius, cumparida, cumpari, cumparidas]
      imperative: [cumpara, cumparei]
      gerund: cumparend
    meanings: { en: [to appear], de: [erscheinen], it: [apparire, comparire], fr: [apparaître] }
    sentence: Tuttenina ei ina dunna cumparida ord la brentina.
    sentenceForm: cumparida
    sentenceMeanings:
      en: Suddenly a woman appeared out of the fog.
      de: Plötzlich erschien eine Frau aus dem Nebel.
      it: All'improvviso una donna è apparsa dalla nebbia.
      fr: Soudain, une femme est apparue, sortant du brouillard.
  - id: semidar
    headword: semidar
    pos: verb
    pronunciation: səmiˈdar
    auxiliary: esser
    forms:
      present: [semidel, semidas, semida, semidein, semideis, semidan]
      imperfect: [semidavel, semidavas, semidava, semidavan, semidavas, semidavan]
      conditional: [semidass, semidasses, semidass, semidassen, semidasses, semidassen]
      subjunctive: [semidi, semidies, semidi, semideien, semideies, semidien]
      participle: [semidau, semidaus, semidada, semidai, semidadas]
      imperative: [semida, semidei]
      gerund: semidond
    meanings: { en: [to turn into, to change], de: [sich verwandeln, sich ändern], it: [trasformarsi, cambiare], fr: [se transformer, changer] }
    sentence: Suenter il betsch ei la rauna semidada en in retg.
    sentenceForm: semidada
    sentenceMeanings:
      en: After the kiss the frog turned into a king.
      de: Nach dem Kuss verwandelte sich der Frosch in einen König.
      it: Dopo il bacio la rana si è trasformata in un re.
      fr: Après le baiser, la grenouille s'est transformée en roi.
    hint:
      en: to become different oneself
      de: selbst anders werden
      it: diventare diverso
      fr: devenir autre soi-même
  - id: misteri
    headword: misteri
    pos: noun
    gender: m
    plural: misteris
    pronunciation: miʃˈteri
    meanings: { en: [mystery, secret], de: [Geheimnis], it: [mistero, segreto], fr: [mystère, secret] }
    sentence: "Negin sa nua ch'igl aur ei: in ver misteri!"
    sentenceMeanings:
      en: 'Nobody knows where the gold is: a real mystery!'
      de: 'Niemand weiss, wo das Gold ist: ein echtes Geheimnis!'
      it: "Nessuno sa dove sia l'oro: un vero mistero!"
      fr: "Personne ne sait où est l'or : un vrai mystère !"
    evidence:
      meaning: The phrase "ils misteris" is glossed "die Geheimnisse"; the 4 corpus uses of the singular are all a secret kept or revealed.
note:
  kind: grammar
  titles:
    en: Telling a story
    de: Eine Geschichte erzählen
    it: Raccontare una storia
    fr: Raconter une histoire
  body:
    en: |-
      A tale opens with *ei era ina gada*, “once upon a time”. The imperfect paints the scene: how things were and what used to happen. The perfect tells each thing that happened next, where English uses the simple past.

      Move the story on with *in di* (one day), *tuttenina* (suddenly), *lu* (then) and *finalmein* (at last). After these openers the verb comes second and the subject follows it.
    de: |-
      Ein Märchen beginnt mit *ei era ina gada*, «es war einmal». Das Imperfekt malt den Hintergrund: wie es war und was immer wieder geschah. Was dann passiert, steht im Perfekt, auch wo das Deutsche im Präteritum erzählt.

      Mit *in di* (eines Tages), *tuttenina* (plötzlich), *lu* (dann) und *finalmein* (endlich) bringst du die Handlung voran. Danach folgt wie im Deutschen zuerst das Verb, dann das Subjekt.
    it: |-
      Una fiaba comincia con *ei era ina gada*, «c'era una volta». L'imperfetto dipinge lo sfondo: com'erano le cose e che cosa accadeva di solito. I fatti si raccontano al passato prossimo, anche dove l'italiano userebbe il passato remoto.

      Fai avanzare la storia con *in di* (un giorno), *tuttenina* (all'improvviso), *lu* (poi) e *finalmein* (finalmente). Dopo queste parole viene prima il verbo, poi il soggetto.
    fr: |-
      Un conte commence par *ei era ina gada*, « il était une fois ». L'imparfait plante le décor et décrit les habitudes. Les événements se racontent au passé composé, même là où le français emploierait le passé simple.

      Faites avancer le récit avec *in di* (un jour), *tuttenina* (soudain), *lu* (puis) et *finalmein* (enfin). Après ces mots vient d'abord le verbe, puis le sujet.
  examples:
    - rm: Ei era ina gada in pastur che haveva mo ina caura.
      meanings:
        en: Once upon a time there was a herdsman who had only one goat.
        de: Es war einmal ein Hirt, der hatte nur eine Ziege.
        it: C'era una volta un pastore che aveva solo una capra.
        fr: Il était une fois un berger qui n'avait qu'une chèvre.
    - rm: In di ei la caura svanida.
      meanings:
        en: One day the goat disappeared.
        de: Eines Tages verschwand die Ziege.
        it: Un giorno la capra sparì.
        fr: Un jour, la chèvre disparut.
    - rm: 'Finalmein ha el anflau ella: ella durmeva sin in scazi.'
      meanings:
        en: 'At last he found her: she was asleep on a treasure.'
        de: 'Endlich fand er sie: Sie schlief auf einem Schatz.'
        it: 'Finalmente la trovò: dormiva su un tesoro.'
        fr: 'Enfin, il la retrouva : elle dormait sur un trésor.'
