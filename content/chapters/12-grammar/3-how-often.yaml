id: how-often
subtitles:
  en: When and how often
  de: Wann und wie oft
  it: Quando e quanto spesso
  fr: Quand et à quelle fréquence
words:
  - id: ditg
    headword: ditg
    pos: adverb
    pronunciation: ditɕ
    meanings: { en: [for a long time], de: [lange], it: [a lungo], fr: [longtemps] }
    sentence: Nus havein stuiu spitgar ditg sil bus.
    sentenceMeanings:
      en: We had to wait a long time for the bus.
      de: Wir mussten lange auf den Bus warten.
      it: Abbiamo dovuto aspettare a lungo il bus.
      fr: Nous avons dû attendre longtemps le bus.
    phrases:
      - rm: con ditg?
        meanings:
          en: how long?
          de: wie lange?
          it: per quanto tempo?
          fr: combien de temps ?
  - id: daditg
    headword: daditg
    pos: adverb
    pronunciation: dəˈditɕ
    meanings: { en: [for ages, long since], de: [seit Langem, längst], it: [da tempo], fr: [depuis longtemps] }
    sentence: Jeu enconuschel la famiglia Caduff gia daditg.
    sentenceMeanings:
      en: I have known the Caduff family for ages.
      de: Ich kenne die Familie Caduff schon seit Langem.
      it: Conosco la famiglia Caduff già da tempo.
      fr: Je connais la famille Caduff depuis longtemps.
  - id: dacuort
    headword: dacuort
    pos: adverb
    pronunciation: dəˈkuərt
    meanings: { en: [recently], de: [kürzlich, neulich], it: [di recente, da poco], fr: [récemment] }
    sentence: Mia sora ha survegniu dacuort in pop.
    sentenceMeanings:
      en: My sister had a baby recently.
      de: Meine Schwester hat kürzlich ein Baby bekommen.
      it: Mia sorella ha avuto da poco un bambino.
      fr: Ma sœur a eu un bébé récemment.
  - id: mintgaton
    headword: mintgaton
    pos: adverb
    pronunciation: mintɕəˈtɔn
    meanings: { en: [sometimes, now and then], de: [manchmal, ab und zu], it: [ogni tanto, a volte], fr: [parfois, de temps en temps] }
    sentence: Mintgaton vesein nus in tschierv davos la casa.
    sentenceMeanings:
      en: Sometimes we see a deer behind the house.
      de: Manchmal sehen wir hinter dem Haus einen Hirsch.
      it: Ogni tanto vediamo un cervo dietro la casa.
      fr: Parfois, nous voyons un cerf derrière la maison.
  - id: magari
    headword: magari
    pos: adverb
    pronunciation: məˈɡari
    meanings: { en: [at times, perhaps, quite], de: [mitunter, vielleicht, ziemlich], it: [talvolta, forse, abbastanza], fr: [quelquefois, peut-être, assez] }
    synonyms: [mintgaton, ualti]
    sentence: A Sedrun neiva ei magari aunc il matg.
    sentenceMeanings:
      en: In Sedrun it still snows in May at times.
      de: In Sedrun schneit es mitunter noch im Mai.
      it: A Sedrun talvolta nevica ancora in maggio.
      fr: À Sedrun, il neige quelquefois encore en mai.
    evidence:
      meaning: The glosses give vielleicht and ziemlich. Most corpus lines mean at times, and the phrase ei capeta magari is glossed with manchmal.
  - id: silsuenter
    headword: silsuenter
    pos: adverb
    pronunciation: silˈswɛntər
    meanings: { en: [afterwards, after that], de: [danach, darauf], it: [in seguito, poi], fr: [ensuite] }
    hint:
      en: never followed by a noun
      de: nie vor einem Nomen
      it: mai davanti a un nome
      fr: jamais devant un nom
    sentence: Ussa magliein nus, e silsuenter mein nus egl uaul.
    sentenceMeanings:
      en: Now we'll eat, and afterwards we'll go to the forest.
      de: Jetzt essen wir, und danach gehen wir in den Wald.
      it: Adesso mangiamo e poi andiamo nel bosco.
      fr: Maintenant nous mangeons, et ensuite nous irons en forêt.
  - id: schon
    headword: schon
    pos: adverb
    pronunciation: ʃɔn
    meanings: { en: [already, indeed], de: [schon, gewiss], it: [già, certo], fr: [déjà, bien sûr] }
    synonyms: [gia]
    sentence: Tgei, igl ei schon mesanotg? Jeu stoi ir!
    sentenceMeanings:
      en: What, it's already midnight? I have to go!
      de: Was, es ist schon Mitternacht? Ich muss gehen!
      it: Come, è già mezzanotte? Devo andare!
      fr: Quoi, il est déjà minuit ? Je dois y aller !
  - id: uriala
    headword: uriala
    pos: noun
    gender: f
    plural: urialas
    pronunciation: uˈrjalə
    meanings: { en: [while], de: [Weile], it: [po' di tempo], fr: [moment, certain temps] }
    hint:
      en: a stretch of time
      de: eine gewisse Zeitspanne
      it: un intervallo non brevissimo
      fr: une durée, pas un instant
    sentence: Stai aunc in'uriala, igl ei buca tard.
    sentenceMeanings:
      en: Stay a while longer, it isn't late.
      de: Bleib noch eine Weile, es ist nicht spät.
      it: Resta ancora un po', non è tardi.
      fr: Reste encore un moment, il n'est pas tard.
    phrases:
      - rm: ina bun'uriala
        meanings:
          en: a good while
          de: eine gute Weile
          it: un bel po'
          fr: un bon moment
    evidence:
      meaning: No gloss of its own. The phrase in'uriala is glossed as eine Weile, and the corpus has the word 10 times.
  - id: stiarsas
    headword: stiarsas
    pos: adverb
    pronunciation: ˈʃtjarsəs
    meanings: { en: [the day before yesterday], de: [vorgestern], it: [l'altro ieri], fr: [avant-hier] }
    sentence: Quei paun ei buca dad ier, mobein da stiarsas.
    sentenceMeanings:
      en: This bread isn't from yesterday, but from the day before yesterday.
      de: Dieses Brot ist nicht von gestern, sondern von vorgestern.
      it: Questo pane non è di ieri, bensì dell'altro ieri.
      fr: Ce pain n'est pas d'hier, mais d'avant-hier.
  - id: pusmaun
    headword: pusmaun
    pos: adverb
    pronunciation: puʃˈmawn
    meanings: { en: [the day after tomorrow], de: [übermorgen], it: [dopodomani], fr: [après-demain] }
    sentence: Damaun stoi jeu luvrar, mo pusmaun hai jeu temps.
    sentenceMeanings:
      en: Tomorrow I have to work, but the day after tomorrow I have time.
      de: Morgen muss ich arbeiten, aber übermorgen habe ich Zeit.
      it: Domani devo lavorare, ma dopodomani ho tempo.
      fr: Demain je dois travailler, mais après-demain j'ai le temps.
  - id: enteifer
    headword: enteifer
    pos: preposition
    pronunciation: ənˈtɛjfər
    meanings: { en: [within], de: [innerhalb, innert], it: [entro, all'interno di], fr: [dans un délai de, à l'intérieur de] }
    sentence: Vus stueis pagar il quen enteifer trenta dis.
    sentenceMeanings:
      en: You have to pay the bill within thirty days.
      de: Sie müssen die Rechnung innert dreissig Tagen bezahlen.
      it: Deve pagare la fattura entro trenta giorni.
      fr: Vous devez payer la facture dans un délai de trente jours.
  - id: actual
    headword: actual
    pos: adjective
    pronunciation: əkˈtwal
    forms:
      feminine: actuala
      masculinePlural: actuals
      femininePlural: actualas
      predicative: actuals
      adverb: actualmein
    meanings: { en: [current, topical], de: [aktuell, gegenwärtig], it: [attuale], fr: [actuel] }
    sentence: Quei urari ei vegls. Has ti igl urari actual?
    sentenceMeanings:
      en: This timetable is old. Have you got the current timetable?
      de: Dieser Fahrplan ist alt. Hast du den aktuellen Fahrplan?
      it: Questo orario è vecchio. Hai l'orario attuale?
      fr: Cet horaire est vieux. As-tu l'horaire actuel ?
  - id: finalmein
    headword: finalmein
    pos: adverb
    pronunciation: fiˈnalmɛjn
    meanings: { en: [finally, at last], de: [endlich, schliesslich], it: [finalmente, infine], fr: [enfin, finalement] }
    sentence: Suenter sis uras essan nus finalmein sil péz!
    sentenceMeanings:
      en: After six hours we are finally on the peak!
      de: Nach sechs Stunden sind wir endlich auf dem Gipfel!
      it: Dopo sei ore siamo finalmente in vetta!
      fr: Au bout de six heures, nous sommes enfin au sommet !
  - id: darar
    headword: darar
    pos: adverb
    pronunciation: dəˈrar
    meanings: { en: [rarely, seldom], de: [selten], it: [raramente, di rado], fr: [rarement] }
    sentence: Nus mein darar a Turitg, igl ei memia lunsch.
    sentenceMeanings:
      en: We rarely go to Zurich, it's too far.
      de: Wir fahren selten nach Zürich, es ist zu weit.
      it: Andiamo raramente a Zurigo, è troppo lontano.
      fr: Nous allons rarement à Zurich, c'est trop loin.
  - id: zacu
    headword: zacu
    pos: adverb
    pronunciation: tsəˈku
    forms:
      variant: [enzacu]
    meanings: { en: [sometime, one day], de: [irgendwann], it: [prima o poi, un giorno], fr: [un jour, tôt ou tard] }
    sentence: Zacu less jeu ir sil Badus, forsa gia uonn.
    sentenceMeanings:
      en: Sometime I'd like to go up the Badus, perhaps even this year.
      de: Irgendwann möchte ich auf den Badus, vielleicht schon dieses Jahr.
      it: Prima o poi vorrei salire sul Badus, forse già quest'anno.
      fr: Un jour, j'aimerais monter au Badus, peut-être dès cette année.
  - id: avegnir
    headword: avegnir
    pos: noun
    gender: m
    pronunciation: əvəˈɲir
    meanings: { en: [future], de: [Zukunft], it: [futuro, avvenire], fr: [avenir] }
    sentence: Ils affons ein igl avegnir da nies vitg.
    sentenceMeanings:
      en: The children are the future of our village.
      de: Die Kinder sind die Zukunft unseres Dorfes.
      it: I bambini sono il futuro del nostro paese.
      fr: Les enfants sont l'avenir de notre village.
    phrases:
      - rm: egl avegnir
        meanings:
          en: in future
          de: in Zukunft
          it: in futuro
          fr: à l'avenir
  - id: secunda
    headword: secunda
    pos: noun
    gender: f
    plural: secundas
    pronunciation: səˈkundə
    meanings: { en: [second], de: [Sekunde], it: [secondo], fr: [seconde] }
    hint:
      en: unit of time
      de: Zeiteinheit
      it: unità di tempo
      fr: unité de temps
    sentence: Denter cametg e tun hai jeu dumbrau tschun secundas.
    sentenceForm: secundas
    sentenceMeanings:
      en: I counted five seconds between the lightning and the thunder.
      de: Zwischen Blitz und Donner habe ich fünf Sekunden gezählt.
      it: Tra il lampo e il tuono ho contato cinque secondi.
      fr: J'ai compté cinq secondes entre l'éclair et le tonnerre.
  - id: antruras
    headword: antruras
    pos: adverb
    pronunciation: ənˈtrurəs
    meanings: { en: [formerly, in the old days], de: [früher, ehemals], it: [un tempo, in passato], fr: [autrefois, jadis] }
    sentence: Il glatscher ei buca pli aschi gronds sco antruras.
    sentenceMeanings:
      en: The glacier is no longer as big as in the old days.
      de: Der Gletscher ist nicht mehr so gross wie früher.
      it: Il ghiacciaio non è più grande come un tempo.
      fr: Le glacier n'est plus aussi grand qu'autrefois.
note:
  kind: culture
  titles:
    en: Small words from German
    de: Kleine Wörter aus dem Deutschen
    it: Paroline dal tedesco
    fr: Petits mots venus de l'allemand
  body:
    en: |-
      Sursilvan and German have been neighbours for centuries, and small words cross over easily. In conversation you will hear *schon* for “already”, where the newspaper prefers *gia*. It also reassures, rather like “don't worry”.

      German “aber” (but) and “halt” (that's just how it is) slip into everyday talk too. They are useful to recognise, but in writing choose *mo* or *denton* for “but”.
    de: |-
      Sursilvan und Deutsch sind seit Jahrhunderten Nachbarn, und kleine Wörter wandern besonders leicht. Im Gespräch hörst du *schon*, wo die Zeitung lieber *gia* schreibt. Es beruhigt auch, ganz wie in «es geht schon».

      Auch «aber» und «halt» rutschen in die Alltagssprache. Du erkennst sie sofort; beim Schreiben nimmst du für «aber» jedoch besser *mo* oder *denton*.
    it: |-
      Il sursilvano e il tedesco sono vicini da secoli, e le paroline passano il confine facilmente. Parlando si dice *schon* per «già», dove il giornale preferisce *gia*. Serve anche a rassicurare, un po' come «tranquillo».

      Nel parlato si infilano anche i tedeschi «aber» (ma) e «halt» (è così e basta). È utile riconoscerli, ma per iscritto rendi «ma» con *mo* o *denton*.
    fr: |-
      Le sursilvan et l'allemand sont voisins depuis des siècles, et les petits mots voyagent facilement. Dans la conversation, vous entendrez *schon* pour « déjà », là où le journal préfère *gia*. Il sert aussi à rassurer.

      Les mots allemands « aber » (mais) et « halt » (c'est comme ça) s'y glissent également. Sachez les reconnaître, mais à l'écrit, rendez « mais » par *mo* ou *denton*.
  examples:
    - rm: Fai buca quitaus, quei va schon!
      meanings:
        en: Don't worry, it'll be fine!
        de: Mach dir keine Sorgen, das geht schon!
        it: Non preoccuparti, andrà bene!
        fr: Ne t'inquiète pas, ça va aller !
    - rm: Eis ti schon cheu?
      meanings:
        en: Are you here already?
        de: Bist du schon da?
        it: Sei già qui?
        fr: Tu es déjà là ?
