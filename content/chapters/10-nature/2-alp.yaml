id: alp
subtitles:
  en: Summer on the alp
  de: Sommer auf der Alp
  it: L'estate sull'alpe
  fr: L'été à l'alpage
words:
  - id: alp
    headword: alp
    pos: noun
    gender: f
    plural: alps
    pronunciation: alp
    meanings: { en: [alp, mountain pasture], de: [Alp], it: [alpe, alpeggio], fr: [alpage] }
    sentence: Il zercladur ein las vaccas idas ad alp.
    sentenceMeanings:
      en: In June the cows went up to the alp.
      de: Im Juni sind die Kühe auf die Alp gegangen.
      it: In giugno le mucche sono salite all'alpe.
      fr: En juin, les vaches sont montées à l'alpage.
    phrases:
      - rm: ir ad alp
        meanings:
          en: to go up to the alp for the summer
          de: auf die Alp gehen
          it: salire all'alpe
          fr: monter à l'alpage
      - rm: si d'alp
        meanings:
          en: up on the alp
          de: auf der Alp
          it: sull'alpe
          fr: à l'alpage
  - id: tegia
    headword: tegia
    pos: noun
    gender: f
    plural: tegias
    pronunciation: ˈtedʑə
    meanings: { en: [alpine dairy hut], de: [Alphütte, Sennhütte], it: [baita, cascina], fr: [chalet d'alpage] }
    hint:
      en: where herders live and make cheese
      de: wo das Alppersonal wohnt und käst
      it: dove i pastori vivono e fanno il formaggio
      fr: où les bergers vivent et font le fromage
    sentence: La sera ein ils pasturs turnai en tegia.
    sentenceMeanings:
      en: In the evening the herdsmen returned to the dairy hut.
      de: Am Abend sind die Hirten in die Alphütte zurückgekehrt.
      it: La sera i pastori sono tornati nella baita.
      fr: Le soir, les bergers sont rentrés au chalet d'alpage.
  - id: acla
    headword: acla
    pos: noun
    gender: f
    plural: aclas
    pronunciation: ˈaklə
    meanings: { en: [spring pasture], de: [Maiensäss], it: [maggengo], fr: [mayen, pâturage de printemps] }
    sentence: La primavera ei il tat staus ad acla culla biestga.
    sentenceMeanings:
      en: In spring Grandad stayed on the spring pasture with the cattle.
      de: Im Frühling ist der Grossvater mit dem Vieh auf dem Maiensäss gewesen.
      it: In primavera il nonno è stato al maggengo con il bestiame.
      fr: Au printemps, grand-père est resté au mayen avec le bétail.
  - id: pastur
    headword: pastur
    pos: noun
    gender: m
    plural: pasturs
    pronunciation: pəʃˈtur
    forms:
      feminine: pastura
      femininePlural: pasturas
    meanings: { en: [herdsman, shepherd], de: [Hirt], it: [pastore], fr: [berger] }
    sentence: Il pastur e siu tgaun han anflau tut las nuorsas.
    sentenceMeanings:
      en: The shepherd and his dog have found all the sheep.
      de: Der Hirt und sein Hund haben alle Schafe gefunden.
      it: Il pastore e il suo cane hanno trovato tutte le pecore.
      fr: Le berger et son chien ont trouvé tous les moutons.
  - id: signun
    headword: signun
    pos: noun
    gender: m
    plural: signuns
    pronunciation: siˈɲun
    forms:
      feminine: signuna
      femininePlural: signunas
    meanings: { en: [alpine cheesemaker], de: [Senn], it: [casaro], fr: [fromager d'alpage] }
    sentence: Il signun fa mintga di caschiel e pischada.
    sentenceMeanings:
      en: The cheesemaker makes cheese and butter every day.
      de: Der Senn macht jeden Tag Käse und Butter.
      it: Il casaro fa ogni giorno formaggio e burro.
      fr: Le fromager fait chaque jour du fromage et du beurre.
    evidence:
      meaning: In the corpus legends the signun works in the tegia of an alp and has charge of the milk and cream.
  - id: pastira
    headword: pastira
    pos: noun
    gender: f
    plural: pastiras
    pronunciation: pəʃˈtirə
    meanings: { en: [pasture], de: [Weide, Weideland], it: [pascolo], fr: [pâturage] }
    sentence: Las nuorsas ein restadas silla pastira tochen la sera.
    sentenceMeanings:
      en: The sheep stayed in the pasture until the evening.
      de: Die Schafe sind bis zum Abend auf der Weide geblieben.
      it: Le pecore sono rimaste al pascolo fino a sera.
      fr: Les moutons sont restés au pâturage jusqu'au soir.
  - id: prau
    headword: prau
    pos: noun
    gender: m
    plural: praus
    pronunciation: praw
    meanings: { en: [meadow], de: [Wiese], it: [prato], fr: [pré, prairie] }
    sentence: Suenter la plievgia ein ils praus puspei vegni verds.
    sentenceForm: praus
    sentenceMeanings:
      en: After the rain the meadows turned green again.
      de: Nach dem Regen sind die Wiesen wieder grün geworden.
      it: Dopo la pioggia i prati sono tornati verdi.
      fr: Après la pluie, les prés sont redevenus verts.
  - id: fein
    headword: fein
    pos: noun
    gender: m
    pronunciation: fɛjn
    meanings: { en: [hay], de: [Heu], it: [fieno], fr: [foin] }
    sentence: Havein nus avunda fein per las vaccas quest unviern?
    sentenceMeanings:
      en: Do we have enough hay for the cows this winter?
      de: Haben wir diesen Winter genug Heu für die Kühe?
      it: Abbiamo abbastanza fieno per le mucche quest'inverno?
      fr: Avons-nous assez de foin pour les vaches cet hiver ?
    phrases:
      - rm: far fein
        meanings:
          en: to make hay
          de: heuen
          it: fare il fieno
          fr: faire les foins
  - id: jarva
    headword: jarva
    pos: noun
    gender: f
    plural: jarvas
    pronunciation: ˈjarvə
    meanings: { en: [herb, grass], de: [Kraut, Gras], it: [erba], fr: [herbe] }
    sentence: La tatta fa in bien te cun jarvas dall'alp.
    sentenceForm: jarvas
    sentenceMeanings:
      en: Grandma makes a good tea with herbs from the alp.
      de: Die Grossmutter macht einen guten Tee mit Kräutern von der Alp.
      it: La nonna fa una buona tisana con le erbe dell'alpe.
      fr: Grand-mère fait une bonne tisane avec des herbes de l'alpage.
    evidence:
      meaning: The learner's dictionary gives both senses. The corpus sets jarvas, herbs, beside pastg, the usual word for grass.
  - id: clavau
    headword: clavau
    pos: noun
    gender: m
    plural: clavaus
    pronunciation: kləˈvaw
    meanings: { en: [barn, hay barn], de: [Scheune, Heustall], it: [fienile], fr: [grange, fenil] }
    sentence: Nus havein menau il fein en clavau avon igl urezi.
    sentenceMeanings:
      en: We got the hay into the barn before the thunderstorm.
      de: Wir haben das Heu vor dem Gewitter in die Scheune gebracht.
      it: Abbiamo portato il fieno nel fienile prima del temporale.
      fr: Nous avons rentré le foin dans la grange avant l'orage.
  - id: seiv
    headword: seiv
    pos: noun
    gender: f
    plural: seivs
    pronunciation: sɛjf
    meanings: { en: [fence], de: [Zaun], it: [recinto, steccato], fr: [clôture] }
    sentence: Il pur ha fatg ina seiv entuorn la pastira.
    sentenceMeanings:
      en: The farmer has put up a fence around the pasture.
      de: Der Bauer hat einen Zaun um die Weide gemacht.
      it: Il contadino ha fatto un recinto intorno al pascolo.
      fr: Le paysan a posé une clôture autour du pâturage.
  - id: segar
    headword: segar
    pos: verb
    pronunciation: səˈɡar
    auxiliary: haver
    forms:
      present: [seghel, segas, sega, seghein, segheis, segan]
      imperfect: [segavel, segavas, segava, segavan, segavas, segavan]
      conditional: [segass, segasses, segass, segassen, segasses, segassen]
      subjunctive: [seghi, seghies, seghi, segheien, segheies, seghien]
      participle: [segau, segaus, segada, segai, segadas]
      imperative: [sega, seghei]
      gerund: segond
    meanings: { en: [to mow], de: [mähen], it: [falciare], fr: [faucher] }
    sentence: Gieri ha segau il prau davos la baselgia.
    sentenceForm: segau
    sentenceMeanings:
      en: Gieri has mown the meadow behind the church.
      de: Gieri hat die Wiese hinter der Kirche gemäht.
      it: Gieri ha falciato il prato dietro la chiesa.
      fr: Gieri a fauché le pré derrière l'église.
  - id: pertgirar
    headword: pertgirar
    pos: verb
    pronunciation: pərtɕiˈrar
    auxiliary: haver
    forms:
      present: [pertgirel, pertgiras, pertgira, pertgirein, pertgireis, pertgiran]
      imperfect: [pertgiravel, pertgiravas, pertgirava, pertgiravan, pertgiravas, pertgiravan]
      conditional: [pertgirass, pertgirasses, pertgirass, pertgirassen, pertgirasses, pertgirassen]
      subjunctive: [pertgiri, pertgiries, pertgiri, pertgireien, pertgireies, pertgirien]
      participle: [pertgirau, pertgiraus, pertgirada, pertgirai, pertgiradas]
      imperative: [pertgira, pertgirei]
      gerund: pertgirond
    meanings: { en: [to look after, to herd, to guard], de: [hüten, behüten, bewachen], it: [custodire, sorvegliare], fr: [garder, surveiller] }
    sentence: Sco buob ha miu tat pertgirau las cauras dil vitg.
    sentenceForm: pertgirau
    sentenceMeanings:
      en: As a boy my grandfather looked after the village goats.
      de: Als Bub hat mein Grossvater die Ziegen des Dorfes gehütet.
      it: Da ragazzo mio nonno ha custodito le capre del villaggio.
      fr: Enfant, mon grand-père a gardé les chèvres du village.
  - id: cargar
    headword: cargar
    pos: verb
    pronunciation: kərˈɡar
    auxiliary: haver
    forms:
      present: [carghel, cargas, carga, carghein, cargheis, cargan]
      imperfect: [cargavel, cargavas, cargava, cargavan, cargavas, cargavan]
      conditional: [cargass, cargasses, cargass, cargassen, cargasses, cargassen]
      subjunctive: [carghi, carghies, carghi, cargheien, cargheies, carghien]
      participle: [cargau, cargaus, cargada, cargai, cargadas]
      imperative: [carga, carghei]
      gerund: cargond
    meanings: { en: [to load], de: [laden, beladen], it: [caricare], fr: [charger] }
    sentence: Nus havein cargau il caschiel sigl asen.
    sentenceForm: cargau
    sentenceMeanings:
      en: We loaded the cheese onto the donkey.
      de: Wir haben den Käse auf den Esel geladen.
      it: Abbiamo caricato il formaggio sull'asino.
      fr: Nous avons chargé le fromage sur l'âne.
  - id: agricultura
    headword: agricultura
    pos: noun
    gender: f
    pronunciation: əɡrikulˈturə
    meanings: { en: [farming, agriculture], de: [Landwirtschaft], it: [agricoltura], fr: [agriculture] }
    sentence: En nies vitg vivan aunc tschun famiglias dall'agricultura.
    sentenceMeanings:
      en: In our village five families still make a living from farming.
      de: In unserem Dorf leben noch fünf Familien von der Landwirtschaft.
      it: Nel nostro villaggio cinque famiglie vivono ancora di agricoltura.
      fr: Dans notre village, cinq familles vivent encore de l'agriculture.
  - id: funs
    headword: funs
    pos: noun
    gender: m
    plural: funs
    pronunciation: funs
    meanings: { en: [field, farmland, bottom], de: [Feld, Kulturland, Grund], it: [campo, terreno, fondo], fr: [champ, terrain, fond] }
    sentence: Ils purs han luvrau sil funs tochen tard la sera.
    sentenceMeanings:
      en: The farmers worked in the fields until late in the evening.
      de: Die Bauern haben bis spät am Abend auf dem Feld gearbeitet.
      it: I contadini hanno lavorato nei campi fino a tarda sera.
      fr: Les paysans ont travaillé aux champs jusque tard le soir.
  - id: bransina
    headword: bransina
    pos: noun
    gender: f
    plural: bransinas
    pronunciation: brənˈsinə
    meanings: { en: [cowbell], de: [Kuhglocke], it: [campanaccio], fr: [cloche de vache, sonnaille] }
    sentence: Ins auda las bransinas dallas vaccas gia da lunsch.
    sentenceForm: bransinas
    sentenceMeanings:
      en: You can hear the cowbells from a long way off.
      de: Man hört die Kuhglocken schon von Weitem.
      it: I campanacci delle mucche si sentono già da lontano.
      fr: On entend de loin les cloches des vaches.
    evidence:
      gender: The dictionary lists the variant brunsina as feminine and has a separate entry bransin. The masculine in the learner's dictionary is taken as a slip.
  - id: marvegl
    headword: marvegl
    pos: adverb
    pronunciation: mərˈveʎ
    meanings: { en: [early in the morning], de: [frühmorgens], it: [di buon mattino], fr: [de bon matin] }
    sentence: Nus essan parti da marvegl, gia allas quater.
    sentenceMeanings:
      en: We left early in the morning, at four o'clock.
      de: Wir sind frühmorgens aufgebrochen, schon um vier.
      it: Siamo partiti di buon mattino, già alle quattro.
      fr: Nous sommes partis de bon matin, dès quatre heures.
    phrases:
      - rm: damaun marvegl
        meanings:
          en: early tomorrow morning
          de: morgen früh
          it: domattina presto
          fr: demain de bon matin
note:
  kind: culture
  titles:
    en: Farming on three levels
    de: Landwirtschaft auf drei Stufen
    it: Un'agricoltura su tre livelli
    fr: Une agriculture à trois étages
  body:
    en: "Traditionally the cattle follow the grass uphill: from the village to the *acla* in spring, then to the *alp* from June to September. Most alps in the Surselva belong to a commune or a cooperative, and the farmers hire a team for the summer. The *pastur* herds the animals, while the *signun* is in charge and makes the cheese. Down in the valley, the families bring in the hay for winter."
    de: "Traditionell folgt das Vieh dem Gras bergauf: im Frühling vom Dorf auf die *acla*, von Juni bis September dann auf die *alp*. Die meisten Alpen der Surselva gehören einer Gemeinde oder Genossenschaft, und die Bauern stellen für den Sommer ein Team an. Der *pastur* hütet die Tiere, der *signun* hat die Leitung und macht den Käse. Unten im Tal bringen die Familien das Heu für den Winter ein."
    it: "Per tradizione il bestiame segue l'erba verso l'alto: in primavera dal villaggio al maggengo, *acla*, poi da giugno a settembre all'alpe, *alp*. In Surselva gli alpeggi appartengono per lo più a un comune o a una cooperativa, e i contadini assumono una squadra per l'estate. Il *pastur* custodisce gli animali, il *signun* dirige il lavoro e fa il formaggio. A valle, le famiglie raccolgono il fieno per l'inverno."
    fr: "Par tradition, le bétail suit l'herbe vers les hauteurs : au printemps du village au mayen, *acla*, puis de juin à septembre à l'alpage, *alp*. En Surselva, la plupart des alpages appartiennent à une commune ou à une coopérative, et les paysans engagent une équipe pour l'été. Le *pastur* garde les bêtes, le *signun* dirige le travail et fait le fromage. Dans la vallée, les familles rentrent le foin pour l'hiver."
  examples:
    - rm: Mia sora ei stada treis meins si d'alp.
      meanings:
        en: My sister spent three months on the alp.
        de: Meine Schwester ist drei Monate auf der Alp gewesen.
        it: Mia sorella è stata tre mesi sull'alpe.
        fr: Ma sœur a passé trois mois à l'alpage.
