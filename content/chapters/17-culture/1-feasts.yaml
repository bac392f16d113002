id: feasts
subtitles:
  en: Feasts and customs
  de: Feste und Bräuche
  it: Feste e usanze
  fr: Fêtes et coutumes
words:
  - id: fiasta
    headword: fiasta
    pos: noun
    gender: f
    plural: fiastas
    pronunciation: ˈfjaʃtə
    meanings: { en: [celebration, party, feast], de: [Fest, Feier], it: [festa], fr: [fête] }
    sentence: Sonda fagein nus ina fiasta cun musica e tuorta.
    sentenceMeanings:
      en: On Saturday we are having a party with music and cake.
      de: Am Samstag machen wir ein Fest mit Musik und Torte.
      it: Sabato facciamo una festa con musica e torta.
      fr: Samedi, nous faisons une fête avec de la musique et du gâteau.
    phrases:
      - rm: far fiasta
        meanings:
          en: to celebrate
          de: feiern
          it: fare festa
          fr: faire la fête
      - rm: fiasta da cant
        meanings:
          en: choir festival
          de: Gesangsfest
          it: festa di canto
          fr: fête de chant
  - id: perdanonza
    headword: perdanonza
    pos: noun
    gender: f
    plural: perdanonzas
    pronunciation: pərdəˈnɔntsə
    meanings: { en: [patron saint's feast], de: [Kirchweihfest], it: [festa patronale], fr: [fête patronale] }
    sentence: Da perdanonza vegnan tut ils parents a gentar.
    sentenceMeanings:
      en: On the patron saint's feast all the relatives come to lunch.
      de: Am Kirchweihfest kommen alle Verwandten zum Mittagessen.
      it: Per la festa patronale tutti i parenti vengono a pranzo.
      fr: À la fête patronale, toute la parenté vient manger à midi.
  - id: processiun
    headword: processiun
    pos: noun
    gender: f
    plural: processiuns
    pronunciation: prɔtsəˈsjun
    meanings: { en: [procession], de: [Prozession], it: [processione], fr: [procession] }
    sentence: La processiun va dalla baselgia tochen tier la caplutta.
    sentenceMeanings:
      en: The procession goes from the church to the chapel.
      de: Die Prozession führt von der Kirche bis zur Kapelle.
      it: La processione va dalla chiesa fino alla cappella.
      fr: La procession va de l'église jusqu'à la chapelle.
  - id: messa
    headword: messa
    pos: noun
    gender: f
    plural: messas
    pronunciation: ˈmɛsə
    meanings: { en: [Mass], de: [Messe], it: [messa], fr: [messe] }
    sentence: Ils zenns tuccan, la messa entscheiva gleiti.
    sentenceMeanings:
      en: The bells are ringing; Mass begins soon.
      de: Die Glocken läuten, die Messe beginnt bald.
      it: Suonano le campane, la messa comincia tra poco.
      fr: Les cloches sonnent, la messe commence bientôt.
    phrases:
      - rm: ir a messa
        meanings:
          en: to go to Mass
          de: zur Messe gehen
          it: andare a messa
          fr: aller à la messe
    evidence:
      meaning: The phrase "suenter messa" is glossed "nach der Messe"; the corpus has "ir a messa" and "ina sontga messa".
  - id: nadal
    headword: Nadal
    pos: noun
    gender: m
    pronunciation: nəˈdal
    meanings: { en: [Christmas], de: [Weihnachten], it: [Natale], fr: [Noël] }
    sentence: Da Nadal cantein nus ed arvin lu ils regals.
    sentenceMeanings:
      en: At Christmas we sing and then open the presents.
      de: An Weihnachten singen wir und öffnen dann die Geschenke.
      it: A Natale cantiamo e poi apriamo i regali.
      fr: À Noël, nous chantons, puis nous ouvrons les cadeaux.
    phrases:
      - rm: da Nadal
        meanings:
          en: at Christmas
          de: an Weihnachten
          it: a Natale
          fr: à Noël
  - id: pastgas
    headword: Pastgas
    pos: noun
    gender: f
    pronunciation: ˈpaʃtɕəs
    meanings: { en: [Easter], de: [Ostern], it: [Pasqua], fr: [Pâques] }
    sentence: Tgi ha zuppau in iev da Pastgas en miu calzer?
    sentenceMeanings:
      en: Who hid an Easter egg in my shoe?
      de: Wer hat ein Osterei in meinem Schuh versteckt?
      it: Chi ha nascosto un uovo di Pasqua nella mia scarpa?
      fr: Qui a caché un œuf de Pâques dans ma chaussure ?
    phrases:
      - rm: da Pastgas
        meanings:
          en: at Easter
          de: an Ostern
          it: a Pasqua
          fr: à Pâques
    evidence:
      gender: No article in the corpus. The learner's dictionary classes its five-idiom entry for Easter as feminine; the class describes the Rumantsch Grischun word.
  - id: tscheiver
    headword: tscheiver
    pos: noun
    gender: m
    pronunciation: ˈtʃɛjvər
    meanings: { en: [carnival], de: [Fasnacht], it: [carnevale], fr: [carnaval] }
    sentence: Duront il tscheiver porta schizun il scolast in nas tgietschen.
    sentenceMeanings:
      en: During carnival even the teacher wears a red nose.
      de: Während der Fasnacht trägt sogar der Lehrer eine rote Nase.
      it: Durante il carnevale perfino il maestro porta un naso rosso.
      fr: Pendant le carnaval, même l'instituteur porte un nez rouge.
  - id: tradiziun
    headword: tradiziun
    pos: noun
    gender: f
    plural: tradiziuns
    pronunciation: trədiˈtsjun
    meanings: { en: [tradition], de: [Tradition], it: [tradizione], fr: [tradition] }
    sentence: Il cant ha ina liunga tradiziun en nossa famiglia.
    sentenceMeanings:
      en: Singing has a long tradition in our family.
      de: Der Gesang hat in unserer Familie eine lange Tradition.
      it: Il canto ha una lunga tradizione nella nostra famiglia.
      fr: Le chant est une longue tradition dans notre famille.
  - id: usit
    headword: usit
    pos: noun
    gender: m
    plural: usits
    pronunciation: uˈzit
    meanings: { en: [custom], de: [Brauch], it: [usanza], fr: [coutume] }
    sentence: Mintga vitg ha sias fiastas e ses usits.
    sentenceForm: usits
    sentenceMeanings:
      en: Every village has its feasts and its customs.
      de: Jedes Dorf hat seine Feste und seine Bräuche.
      it: Ogni paese ha le sue feste e le sue usanze.
      fr: Chaque village a ses fêtes et ses coutumes.
    evidence:
      meaning: 11 corpus uses, among them a custom that lives on in Graubünden and one that was lost ("quei usit").
  - id: costum
    headword: costum
    pos: noun
    gender: m
    plural: costums
    pronunciation: kɔʃˈtum
    meanings: { en: [costume, traditional dress], de: [Kostüm, Tracht], it: [costume], fr: [costume] }
    sentence: Per la fiasta porta Ursina il costum da sia tatta.
    sentenceMeanings:
      en: For the feast Ursina wears her grandmother's traditional dress.
      de: Zum Fest trägt Ursina die Tracht ihrer Grossmutter.
      it: Per la festa Ursina indossa il costume di sua nonna.
      fr: Pour la fête, Ursina porte le costume de sa grand-mère.
    evidence:
      meaning: Glossed "costume"; the corpus has "costums tradiziunals" and embroidered kerchiefs "per costums".
  - id: bandiera
    headword: bandiera
    pos: noun
    gender: f
    plural: bandieras
    pronunciation: bənˈdiərə
    meanings: { en: [flag], de: [Fahne], it: [bandiera], fr: [drapeau] }
    sentence: La bandiera svizra ei cotschna ed alva.
    sentenceMeanings:
      en: The Swiss flag is red and white.
      de: Die Schweizer Fahne ist rot und weiss.
      it: La bandiera svizzera è rossa e bianca.
      fr: Le drapeau suisse est rouge et blanc.
  - id: parada
    headword: parada
    pos: noun
    gender: f
    plural: paradas
    pronunciation: pəˈradə
    meanings: { en: [parade], de: [Parade], it: [parata], fr: [parade] }
    sentence: Ils giuvens fan parada sco schuldaus avon la baselgia.
    sentenceMeanings:
      en: The young men parade like soldiers in front of the church.
      de: Die jungen Männer halten vor der Kirche Parade wie Soldaten.
      it: I giovani sfilano in parata come soldati davanti alla chiesa.
      fr: Les jeunes gens paradent comme des soldats devant l'église.
  - id: serender
    headword: serender
    pos: verb
    pronunciation: səˈrɛndər
    auxiliary: esser
    forms:
      present: [serendel, serendas, serenda, serendin, serendis, serendan]
      imperfect: [serendevel, serendevas, serendeva, serendevan, serendevas, serendevan]
      conditional: [serendess, serendesses, serendess, serendessen, serendesses, serendessen]
      subjunctive: [serendi, serendies, serendi, serendîen, serendîes, serendien]
      participle: [serendiu, serendius, serendida, serendi, serendidas]
      imperative: [serenda, serendi]
      gerund: serendend
    meanings: { en: [to make one's way, to proceed], de: [sich begeben], it: [recarsi], fr: [se rendre] }
    sentence: Suenter la parada serendan ils hosps ella sala.
    sentenceForm: serendan
    sentenceMeanings:
      en: After the parade the guests make their way to the hall.
      de: Nach der Parade begeben sich die Gäste in den Saal.
      it: Dopo la parata gli ospiti si recano nella sala.
      fr: Après la parade, les invités se rendent dans la salle.
  - id: festivar
    headword: festivar
    pos: verb
    pronunciation: fəʃtiˈvar
    auxiliary: haver
    forms:
      present: [festiveschel, festiveschas, festivescha, festivein, festiveis, festiveschan]
      imperfect: [festivavel, festivavas, festivava, festivavan, festivavas, festivavan]
      conditional: [festivass, festivasses, festivass, festivassen, festivasses, festivassen]
      subjunctive: [festiveschi, festiveschies, festiveschi, festiveien, festiveies, festiveschien]
      participle: [festivau, festivaus, festivada, festivai, festivadas]
      imperative: [festivescha, festivei]
      gerund: festivond
    meanings: { en: [to celebrate], de: [feiern], it: [festeggiare], fr: [fêter, célébrer] }
    sentence: Igl emprem d'uost festivein nus cun in grond fiug.
    sentenceForm: festivein
    sentenceMeanings:
      en: We celebrate the first of August with a big bonfire.
      de: Den ersten August feiern wir mit einem grossen Feuer.
      it: Festeggiamo il primo agosto con un grande falò.
      fr: Nous fêtons le premier août avec un grand feu.
  - id: gratular
    headword: gratular
    pos: verb
    pronunciation: ɡrətuˈlar
    auxiliary: haver
    forms:
      present: [gratuleschel, gratuleschas, gratulescha, gratulein, gratuleis, gratuleschan]
      imperfect: [gratulavel, gratulavas, gratulava, gratulavan, gratulavas, gratulavan]
      conditional: [gratulass, gratulasses, gratulass, gratulassen, gratulasses, gratulassen]
      subjunctive: [gratuleschi, gratuleschies, gratuleschi, gratuleien, gratuleies, gratuleschien]
      participle: [gratulau, null, null, null, null]
      imperative: [gratulescha, gratulei]
      gerund: gratulond
    meanings: { en: [to congratulate], de: [gratulieren], it: [fare gli auguri, congratularsi], fr: [féliciter] }
    sentence: Flurina ha gudignau! Has gia gratulau ad ella?
    sentenceForm: gratulau
    sentenceMeanings:
      en: Flurina has won! Have you congratulated her yet?
      de: Flurina hat gewonnen! Hast du ihr schon gratuliert?
      it: Flurina ha vinto! Ti sei già congratulato con lei?
      fr: Flurina a gagné ! Tu l'as déjà félicitée ?
  - id: candeila
    headword: candeila
    pos: noun
    gender: f
    plural: candeilas
    pronunciation: kənˈdɛjlə
    meanings: { en: [candle], de: [Kerze], it: [candela], fr: [bougie] }
    sentence: Emblida buca da stizzar las candeilas!
    sentenceForm: candeilas
    sentenceMeanings:
      en: Don't forget to put out the candles!
      de: Vergiss nicht, die Kerzen zu löschen!
      it: Non dimenticare di spegnere le candele!
      fr: N'oublie pas d'éteindre les bougies !
    phrases:
      - rm: candeila da glatsch
        meanings:
          en: icicle
          de: Eiszapfen
          it: ghiacciolo
          fr: stalactite de glace
  - id: sogn
    headword: sogn
    pos: adjective
    pronunciation: sɔɲ
    forms:
      feminine: sontga
      masculinePlural: sogns
      femininePlural: sontgas
      predicative: sogns
    meanings: { en: [holy, saint], de: [heilig, Sankt], it: [santo], fr: [saint] }
    sentence: Quella caplutta porta il num da sogn Gieri.
    sentenceMeanings:
      en: This chapel bears the name of Saint George.
      de: Diese Kapelle trägt den Namen des heiligen Georg.
      it: Questa cappella porta il nome di san Giorgio.
      fr: Cette chapelle porte le nom de saint Georges.
    irregularNote:
      en: 'The feminine is *sontga*: *sogn Placi*, but *sontga Maria*.'
      de: 'Die weibliche Form ist *sontga*: *sogn Placi*, aber *sontga Maria*.'
      it: 'Il femminile è *sontga*: *sogn Placi*, ma *sontga Maria*.'
      fr: 'Le féminin est *sontga* : *sogn Placi*, mais *sontga Maria*.'
  - id: benedir
    headword: benedir
    pos: verb
    pronunciation: bənəˈdir
    auxiliary: haver
    forms:
      present: [benedeschel, benedeschas, benedescha, benedin, benedis, benedeschan]
      imperfect: [benedevel, benedevas, benedeva, benedevan, benedevas, benedevan]
      conditional: [benedess, benedesses, benedess, benedessen, benedesses, benedessen]
      subjunctive: [benedeschi, benedeschies, benedeschi, benedîen, benedîes, benedeschien]
      participle: [benediu, benedius, benedida, benedi, benedidas]
      imperative: [benedescha, benedi]
      gerund: benedend
    meanings: { en: [to bless], de: [segnen], it: [benedire], fr: [bénir] }
    sentence: Mintga stad benedescha il plevon l'alp e la biestga.
    sentenceForm: benedescha
    sentenceMeanings:
      en: Every summer the priest blesses the alp and the cattle.
      de: Jeden Sommer segnet der Pfarrer die Alp und das Vieh.
      it: Ogni estate il parroco benedice l'alpe e il bestiame.
      fr: Chaque été, le curé bénit l'alpage et le bétail.
note:
  kind: culture
  titles:
    en: The village's own feast
    de: Das Fest des Dorfes
    it: La festa del paese
    fr: La fête du village
  body:
    en: |-
      Catholic villages in the Surselva honour the patron saint of their church once a year, at the *perdanonza*. Mass is followed by a procession with banners, the band and traditional dress. In some villages the young men parade in old military uniforms, and relatives come home for a long lunch. Disentis celebrates *sogn Placi* in July.

      To say “at” a feast, use *da*: *da perdanonza*, *da Nadal*, *da Pastgas*.
    de: |-
      Einmal im Jahr, an der *perdanonza*, ehren die katholischen Dörfer der Surselva den Patron ihrer Kirche. Auf die Messe folgt eine Prozession mit Fahnen, Musikgesellschaft und Trachten. Mancherorts paradieren die jungen Männer in alten Uniformen, und die Verwandten kommen zu einem langen Mittagessen heim. Disentis feiert im Juli *sogn Placi*.

      Für «an» einem Fest sagst du *da*: *da perdanonza*, *da Nadal*, *da Pastgas*.
    it: |-
      Una volta all'anno, per la *perdanonza*, i paesi cattolici della Surselva onorano il patrono della loro chiesa. Alla messa segue una processione con stendardi, banda e costumi. In alcuni paesi i giovani sfilano in antiche uniformi militari, e i parenti tornano a casa per un lungo pranzo. Disentis festeggia *sogn Placi* in luglio.

      Per dire «a» con una festa usa *da*: *da perdanonza*, *da Nadal*, *da Pastgas*.
    fr: |-
      Une fois l'an, à la *perdanonza*, les villages catholiques de la Surselva honorent le patron de leur église. La messe est suivie d'une procession avec bannières, fanfare et costumes. Par endroits, les jeunes gens paradent en uniformes anciens, et la parenté revient pour un long repas. Disentis fête *sogn Placi* en juillet.

      Pour dire « à » devant une fête, employez *da* : *da perdanonza*, *da Nadal*, *da Pastgas*.
  examples:
    - rm: Ils giuvens fan parada da perdanonza.
      meanings:
        en: The young men parade at the patron saint's feast.
        de: Die jungen Männer halten am Kirchweihfest Parade.
        it: I giovani sfilano in parata per la festa patronale.
        fr: Les jeunes gens paradent à la fête patronale.
    - rm: Vegns ti a casa da Pastgas?
      meanings:
        en: Are you coming home at Easter?
        de: Kommst du an Ostern nach Hause?
        it: Vieni a casa a Pasqua?
        fr: Tu rentres à la maison à Pâques ?
