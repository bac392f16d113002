events:
  - id: roman-conquest
    date: { en: 15 BC, de: 15 v. Chr., it: 15 a.C., fr: 15 av. J.-C. }
    titles:
      en: "Rome conquers the Alps"
      de: "Rom erobert die Alpen"
      it: "Roma conquista le Alpi"
      fr: "Rome conquiert les Alpes"
    body:
      en: "Drusus and Tiberius, the stepsons of Augustus, conquer the lands that become the province of Raetia. Over the following centuries the local people take up spoken Latin and make it their own: the beginning of Romansh."
      de: "Drusus und Tiberius, die Stiefsöhne des Augustus, unterwerfen das Gebiet der späteren Provinz Rätien. In den folgenden Jahrhunderten übernehmen die Einheimischen das gesprochene Latein und formen es um: der Anfang des Rätoromanischen."
      it: "Druso e Tiberio, figliastri di Augusto, sottomettono la futura provincia della Rezia. Nei secoli seguenti la gente del luogo adotta il latino parlato e lo trasforma: è l'inizio del romancio."
      fr: "Drusus et Tibère, beaux-fils d'Auguste, soumettent la future province de Rhétie. Au fil des siècles, les habitants adoptent le latin parlé et le transforment : c'est le début du romanche."

  - id: disentis-abbey
    date: { en: c. 700, de: um 700, it: 700 circa, fr: vers 700 }
    titles:
      en: "A monastery at Disentis"
      de: "Ein Kloster in Disentis"
      it: "Un monastero a Disentis"
      fr: "Un monastère à Disentis"
    body:
      en: "The Frankish monk Sigisbert settles on the Anterior Rhine, and his hermitage grows into the abbey that will shape the Surselva for centuries. The village's Romansh name, Mustér, simply means “monastery”."
      de: "Der fränkische Mönch Sigisbert lässt sich am Vorderrhein nieder; aus seiner Zelle wird die Abtei, die die Surselva über Jahrhunderte prägt. Der romanische Ortsname Mustér bedeutet schlicht «Kloster»."
      it: "Il monaco franco Sigisberto si stabilisce sul Reno Anteriore; dal suo eremo nasce l'abbazia che segnerà la Surselva per secoli. Il nome romancio del paese, Mustér, significa appunto «monastero»."
      fr: "Le moine franc Sigisbert s'établit sur le Rhin antérieur ; de son ermitage naît l'abbaye qui marquera la Surselva pendant des siècles. Le nom romanche du village, Mustér, signifie simplement « monastère »."

  - id: turn-to-the-north
    date: { en: "843", de: "843", it: "843", fr: "843" }
    titles:
      en: "Turning north"
      de: "Die Wende nach Norden"
      it: "La svolta verso nord"
      fr: "Le tournant vers le nord"
    body:
      en: "When Charlemagne's empire is divided, Raetia falls to the East Frankish kingdom, and the diocese of Chur passes from Milan to Mainz. German becomes the language of power, and Romansh, once spoken almost as far as Lake Constance, slowly retreats."
      de: "Bei der Teilung des Karolingerreichs fällt Rätien an das Ostfrankenreich, und das Bistum Chur wechselt von Mailand zu Mainz. Deutsch wird zur Sprache der Mächtigen, und das Romanische, das einst bis gegen den Bodensee reichte, weicht langsam zurück."
      it: "Con la divisione dell'impero carolingio la Rezia tocca al regno dei Franchi orientali, e la diocesi di Coira passa da Milano a Magonza. Il tedesco diventa la lingua del potere e il romancio, un tempo parlato fin verso il lago di Costanza, arretra lentamente."
      fr: "Au partage de l'Empire carolingien, la Rhétie revient à la Francie orientale, et le diocèse de Coire passe de Milan à Mayence. L'allemand devient la langue du pouvoir et le romanche, jadis parlé jusque vers le lac de Constance, recule peu à peu."

  - id: einsiedeln-sermon
    date: { en: c. 1100, de: um 1100, it: 1100 circa, fr: vers 1100 }
    titles:
      en: "Between the lines"
      de: "Zwischen den Zeilen"
      it: "Tra le righe"
      fr: "Entre les lignes"
    body:
      en: "Someone writes a Romansh translation between the first lines of a Latin sermon. The manuscript, kept at Einsiedeln Abbey, holds the oldest known Romansh text of more than one sentence."
      de: "Jemand schreibt zwischen die ersten Zeilen einer lateinischen Predigt eine romanische Übersetzung. Die Handschrift liegt im Kloster Einsiedeln und enthält den ältesten bekannten romanischen Text, der über einen Satz hinausgeht."
      it: "Qualcuno scrive una traduzione romancia tra le prime righe di una predica latina. Il manoscritto, custodito nell'abbazia di Einsiedeln, contiene il più antico testo romancio noto che vada oltre una frase."
      fr: "Quelqu'un écrit une traduction romanche entre les premières lignes d'un sermon latin. Le manuscrit, conservé à l'abbaye d'Einsiedeln, contient le plus ancien texte romanche connu de plus d'une phrase."

  - id: grey-league
    date: { en: "1424", de: "1424", it: "1424", fr: "1424" }
    titles:
      en: "The Grey League"
      de: "Der Graue Bund"
      it: "La Lega Grigia"
      fr: "La Ligue grise"
    body:
      en: "Lords and communes swear an alliance at Trun, under a maple tree according to tradition. The Ligia Grischa later joins two other leagues in a free state and gives Graubünden its name."
      de: "Herren und Gemeinden beschwören in Trun einen Bund, der Überlieferung nach unter einem Ahorn. Die Ligia Grischa bildet später mit zwei anderen Bünden einen Freistaat und gibt Graubünden den Namen."
      it: "Signori e comuni giurano un'alleanza a Trun, secondo la tradizione sotto un acero. La Ligia Grischa formerà con altre due leghe un libero Stato e darà il nome ai Grigioni."
      fr: "Seigneurs et communes jurent une alliance à Trun, sous un érable selon la tradition. La Ligia Grischa formera un État libre avec deux autres ligues et donnera son nom aux Grisons."

  - id: chur-fire
    date: { en: "1464", de: "1464", it: "1464", fr: "1464" }
    titles:
      en: "Chur burns"
      de: "Chur brennt"
      it: "Coira in fiamme"
      fr: "Coire en flammes"
    body:
      en: "Fire destroys most of Chur, and the German-speaking craftsmen who rebuild it hasten the town's change of language. Romansh loses the one centre where a common standard might have grown."
      de: "Ein Brand zerstört den grössten Teil von Chur, und die deutschsprachigen Handwerker des Wiederaufbaus beschleunigen den Sprachwechsel der Stadt. Das Romanische verliert das einzige Zentrum, in dem eine gemeinsame Schriftsprache hätte wachsen können."
      it: "Un incendio distrugge gran parte di Coira, e gli artigiani di lingua tedesca che la ricostruiscono ne accelerano il cambio di lingua. Il romancio perde l'unico centro in cui sarebbe potuta nascere una norma comune."
      fr: "Un incendie détruit la majeure partie de Coire, et les artisans germanophones qui la rebâtissent hâtent son changement de langue. Le romanche perd le seul centre où une norme commune aurait pu naître."

  - id: bifrun-new-testament
    date: { en: "1560", de: "1560", it: "1560", fr: "1560" }
    titles:
      en: "A written language"
      de: "Eine Schriftsprache entsteht"
      it: "Nasce una lingua scritta"
      fr: "Naissance d'une langue écrite"
    body:
      en: "The Reformation wants scripture in the language of the people. Jachiam Bifrun, a notary from Samedan, publishes the New Testament in the Romansh of the Upper Engadine, in a spelling he has had to devise himself."
      de: "Die Reformation will die Bibel in der Sprache des Volkes. Jachiam Bifrun, Notar in Samedan, veröffentlicht das Neue Testament im Romanisch des Oberengadins; die Rechtschreibung dafür musste er selbst erfinden."
      it: "La Riforma vuole la Bibbia nella lingua del popolo. Jachiam Bifrun, notaio di Samedan, pubblica il Nuovo Testamento nel romancio dell'Alta Engadina, con un'ortografia che ha dovuto creare da sé."
      fr: "La Réforme veut la Bible dans la langue du peuple. Jachiam Bifrun, notaire à Samedan, publie le Nouveau Testament en romanche de Haute-Engadine, dans une orthographe qu'il a dû créer lui-même."

  - id: first-sursilvan-book
    date: { en: "1611", de: "1611", it: "1611", fr: "1611" }
    titles:
      en: "The first Sursilvan book"
      de: "Das erste Buch auf Sursilvan"
      it: "Il primo libro in sursilvano"
      fr: "Le premier livre en sursilvan"
    body:
      en: "Steffan Gabriel, the Protestant pastor of Ilanz, publishes a book of religious instruction and hymns for the young. Catholics soon answer with books of their own, and for three centuries each church keeps its own spelling."
      de: "Steffan Gabriel, der reformierte Pfarrer von Ilanz, gibt ein Lehr- und Gesangbuch für die Jugend heraus. Die Katholiken antworten bald mit eigenen Büchern, und drei Jahrhunderte lang hat jede Konfession ihre Schreibweise."
      it: "Steffan Gabriel, pastore riformato di Ilanz, pubblica un libro di dottrina e di canti per i giovani. I cattolici rispondono presto con libri propri, e per tre secoli ogni confessione avrà la sua ortografia."
      fr: "Steffan Gabriel, pasteur d'Ilanz, publie un livre d'instruction religieuse et de cantiques pour la jeunesse. Les catholiques répondent bientôt par leurs propres ouvrages, et pendant trois siècles chaque confession aura son orthographe."

  - id: swiss-canton
    date: { en: "1803", de: "1803", it: "1803", fr: "1803" }
    titles:
      en: "A Swiss canton"
      de: "Ein Schweizer Kanton"
      it: "Un cantone svizzero"
      fr: "Un canton suisse"
    body:
      en: "Graubünden joins Switzerland, with Romansh as its most widely spoken language. In the course of the century German overtakes it, carried by schools, trade and tourism."
      de: "Graubünden kommt zur Schweiz; Romanisch ist die meistgesprochene Sprache des neuen Kantons. Im Lauf des Jahrhunderts wird es vom Deutschen überholt, das mit Schule, Handel und Tourismus vordringt."
      it: "I Grigioni entrano nella Confederazione, e il romancio è la lingua più parlata del nuovo cantone. Nel corso del secolo lo supera il tedesco, spinto dalla scuola, dal commercio e dal turismo."
      fr: "Les Grisons entrent dans la Confédération ; le romanche est la langue la plus parlée du nouveau canton. Au cours du siècle, l'allemand le dépasse, porté par l'école, le commerce et le tourisme."

  - id: romansh-revival
    date: { en: "1887", de: "1887", it: "1887", fr: "1887" }
    titles:
      en: "The Romansh revival"
      de: "Die romanische Renaissance"
      it: "La rinascita romancia"
      fr: "La renaissance romanche"
    body:
      en: "In a famous poem, Giacun Hasper Muoth of Breil calls on his people to stand up and defend their old language. In the same years Caspar Decurtins of Trun is gathering tales, songs and old texts for an anthology that will fill thirteen volumes."
      de: "Giacun Hasper Muoth aus Breil ruft die Romanen in einem berühmten Gedicht auf, für ihre alte Sprache einzustehen. In denselben Jahren sammelt Caspar Decurtins aus Trun Märchen, Lieder und alte Texte für ein Werk, das dreizehn Bände füllen wird."
      it: "In una celebre poesia Giacun Hasper Muoth, di Breil, esorta i romanci ad alzarsi e a difendere la loro antica lingua. Negli stessi anni Caspar Decurtins, di Trun, raccoglie fiabe, canti e testi antichi per un'antologia che riempirà tredici volumi."
      fr: "Dans un poème célèbre, Giacun Hasper Muoth, de Breil, appelle les Romanches à se lever pour défendre leur vieille langue. À la même époque, Caspar Decurtins, de Trun, recueille contes, chansons et textes anciens pour une anthologie qui remplira treize volumes."

  - id: lia-rumantscha
    date: { en: "1919", de: "1919", it: "1919", fr: "1919" }
    titles:
      en: "The Lia Rumantscha"
      de: "Die Lia Rumantscha"
      it: "La Lia Rumantscha"
      fr: "La Lia Rumantscha"
    body:
      en: "The regional language societies found a joint organisation in Chur. It goes on to publish dictionaries and grammars, run courses and speak for all five idioms."
      de: "Die regionalen Sprachvereine gründen in Chur einen Dachverband. Er gibt seither Wörterbücher und Grammatiken heraus, bietet Kurse an und vertritt alle fünf Idiome."
      it: "Le associazioni linguistiche regionali fondano a Coira un'organizzazione comune. Da allora pubblica dizionari e grammatiche, organizza corsi e rappresenta tutti e cinque gli idiomi."
      fr: "Les sociétés linguistiques régionales fondent à Coire une organisation faîtière. Depuis, elle publie dictionnaires et grammaires, organise des cours et représente les cinq idiomes."

  - id: sursilvan-spelling
    date: { en: 1924–1927, de: 1924–1927, it: 1924–1927, fr: 1924–1927 }
    titles:
      en: "Rules for Sursilvan"
      de: "Regeln für das Sursilvan"
      it: "Regole per il sursilvano"
      fr: "Des règles pour le sursilvan"
    body:
      en: "Gion Cahannes publishes a grammar and then a guide to spelling. With some later changes, they are the basis of the Sursilvan you are learning."
      de: "Gion Cahannes veröffentlicht eine Grammatik und danach eine Anleitung zur Rechtschreibung. Mit einigen späteren Änderungen sind sie die Grundlage des Sursilvan, das du lernst."
      it: "Gion Cahannes pubblica una grammatica e poi una guida all'ortografia. Con qualche ritocco successivo, sono la base del sursilvano che stai imparando."
      fr: "Gion Cahannes publie une grammaire, puis un guide d'orthographe. À quelques retouches près, ils sont la base du sursilvan que vous apprenez."

  - id: national-language
    date: { en: "1938", de: "1938", it: "1938", fr: "1938" }
    titles:
      en: "The fourth national language"
      de: "Die vierte Landessprache"
      it: "La quarta lingua nazionale"
      fr: "La quatrième langue nationale"
    body:
      en: "On 20 February, nearly 92% of Swiss voters say yes to Romansh as a national language. The vote is also an answer to Fascist Italy, where Romansh is claimed as an Italian dialect."
      de: "Am 20. Februar sagen fast 92 Prozent der Stimmenden Ja zum Rätoromanischen als Landessprache. Das ist auch eine Antwort an das faschistische Italien, wo es als italienischer Dialekt beansprucht wird."
      it: "Il 20 febbraio quasi il 92% dei votanti dice sì al romancio come lingua nazionale. È anche una risposta all'Italia fascista, dove lo si rivendica come dialetto italiano."
      fr: "Le 20 février, près de 92 % des votants disent oui au romanche comme langue nationale. C'est aussi une réponse à l'Italie fasciste, où on le revendique comme un dialecte italien."

  - id: rumantsch-grischun
    date: { en: "1982", de: "1982", it: "1982", fr: "1982" }
    titles:
      en: "Rumantsch Grischun"
      de: "Rumantsch Grischun"
      it: "Il rumantsch grischun"
      fr: "Le rumantsch grischun"
    body:
      en: "At the request of the Lia Rumantscha, the Zurich linguist Heinrich Schmid designs one written language for all the regions. The federal and cantonal authorities come to use it, but in schools it meets strong resistance, and most teach in their own idiom today."
      de: "Im Auftrag der Lia Rumantscha entwirft der Zürcher Romanist Heinrich Schmid eine Schriftsprache für alle Regionen. Bund und Kanton übernehmen sie später, doch in der Schule stösst sie auf starken Widerstand; die meisten Gemeinden unterrichten heute im Idiom."
      it: "Su incarico della Lia Rumantscha, il romanista zurighese Heinrich Schmid elabora una lingua scritta per tutte le regioni. Confederazione e Cantone la adotteranno, ma nelle scuole incontra forti resistenze, e oggi la maggior parte insegna nel proprio idioma."
      fr: "À la demande de la Lia Rumantscha, le romaniste zurichois Heinrich Schmid élabore une langue écrite commune à toutes les régions. La Confédération et le canton l'adopteront, mais elle se heurte à une vive résistance dans les écoles, dont la plupart enseignent aujourd'hui dans leur idiome."

  - id: official-language
    date: { en: "1996", de: "1996", it: "1996", fr: "1996" }
    titles:
      en: "An official language"
      de: "Amtssprache des Bundes"
      it: "Lingua ufficiale"
      fr: "Langue officielle"
    body:
      en: "A second national vote makes Romansh an official language of the Confederation in its dealings with Romansh speakers. Anyone may now write to Bern in Romansh and expect an answer in it."
      de: "Eine zweite Volksabstimmung macht das Rätoromanische zur Amtssprache des Bundes im Verkehr mit Romanischsprachigen. Wer nun auf Romanisch nach Bern schreibt, darf eine romanische Antwort erwarten."
      it: "Una seconda votazione popolare rende il romancio lingua ufficiale della Confederazione nei rapporti con chi lo parla. Chi scrive a Berna in romancio può ora aspettarsi una risposta in romancio."
      fr: "Une seconde votation fait du romanche une langue officielle de la Confédération dans ses rapports avec ceux qui le parlent. Qui écrit à Berne en romanche peut désormais attendre une réponse dans cette langue."

  - id: today
    date: { en: Today, de: Heute, it: Oggi, fr: Aujourd'hui }
    titles:
      en: "A living language"
      de: "Eine lebendige Sprache"
      it: "Una lingua viva"
      fr: "Une langue vivante"
    body:
      en: "About 40,000 people call Romansh a main language and some 60,000 speak it, almost all of them alongside German. It has schools, radio and television, new books and songs. Every learner counts, and that now includes you."
      de: "Rund 40 000 Menschen nennen Romanisch als Hauptsprache, etwa 60 000 sprechen es, fast alle neben Deutsch. Es hat Schulen, Radio und Fernsehen, neue Bücher und Lieder. Bei so wenigen zählt jede neue Stimme, auch deine."
      it: "Circa 40 000 persone indicano il romancio come lingua principale e circa 60 000 lo parlano, quasi tutte accanto al tedesco. Ha scuole, radio e televisione, libri e canzoni nuove. In una lingua così piccola ogni nuova voce conta, anche la tua."
      fr: "Environ 40 000 personnes ont le romanche pour langue principale et quelque 60 000 le parlent, presque toutes à côté de l'allemand. Il a ses écoles, sa radio et sa télévision, ses livres et ses chansons. Dans une si petite langue, chaque nouvelle voix compte, la vôtre aussi."
