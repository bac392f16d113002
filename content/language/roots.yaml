intro:
  en: "Sursilvan is Latin, handed down by word of mouth in the Alps for two thousand years. On the way sounds shifted and meanings wandered, and some words lived on here that Italian and French gave up long ago."
  de: "Sursilvan ist Latein, das in den Alpen zweitausend Jahre lang von Mund zu Mund ging. Unterwegs haben sich Laute und Bedeutungen verschoben, und manches Wort lebt hier weiter, das im Italienischen und Französischen längst verschwunden ist."
  it: "Il sursilvano è latino passato di bocca in bocca, tra le Alpi, per duemila anni. Strada facendo suoni e significati sono cambiati, e qui vivono ancora parole che l'italiano e il francese hanno abbandonato da secoli."
  fr: "Le sursilvan, c'est du latin transmis de bouche à oreille dans les Alpes pendant deux mille ans. En chemin, les sons et les sens ont changé, et certains mots vivent encore ici que l'italien et le français ont abandonnés depuis longtemps."

roots:
  - id: senda
    rm: senda
    latin: semita
    meanings: { en: path, de: Pfad, it: sentiero, fr: sentier }
    note:
      en: "For the Romans this was a narrow footpath, as opposed to the broad “via”. Sursilvan still has the same pair, *senda* and *via*, and this course is named after the smaller one."
      de: "Bei den Römern war das der schmale Fussweg, im Gegensatz zur breiten «via». Das Sursilvan hat noch dasselbe Paar, *senda* und *via*, und dieser Kurs heisst nach dem kleineren Weg."
      it: "Per i Romani era il viottolo, contrapposto all'ampia «via»; dalla stessa radice viene «sentiero». Il sursilvano conserva la coppia, *senda* e *via*, e questo corso prende il nome dalla più stretta."
      fr: "Pour les Romains, c'était le chemin étroit, par opposition à la large « via » ; le français en a tiré « sente » et « sentier ». Le sursilvan garde les deux mots, *senda* et *via*, et le premier donne son nom à ce cours."

  - id: romontsch
    rm: romontsch
    latin: romanice
    meanings: { en: Romansh, de: Romanisch, it: romancio, fr: romanche }
    note:
      en: "To speak “romanice” was to speak in the Roman way: the language of the people, not the Latin of books. The English word “romance” began as a tale told in such a language."
      de: "Wer «romanice» sprach, sprach auf römische Art: die Sprache des Volkes, nicht das Latein der Bücher. Auch der «Roman» war zuerst eine Erzählung in dieser Volkssprache."
      it: "Parlare «romanice» era parlare alla romana: la lingua del popolo, non il latino dei libri. Anche il «romanzo» nasce come racconto in volgare."
      fr: "Parler « romanice », c'était parler à la romaine : la langue du peuple, non le latin des livres. Le « roman » fut lui aussi d'abord un récit en langue populaire."

  - id: baselgia
    rm: baselgia
    latin: basilica
    meanings: { en: church, de: Kirche, it: chiesa, fr: église }
    note:
      en: "Early Christians had two words for their place of worship, “basilica” and “ecclesia”. Most Romance languages chose the second; Romansh and Romanian kept the first."
      de: "Die frühen Christen hatten zwei Wörter für ihr Gotteshaus, «basilica» und «ecclesia». Fast alle romanischen Sprachen wählten das zweite; im Rätoromanischen und im Rumänischen ist jede Dorfkirche eine «Basilika»."
      it: "I primi cristiani avevano due nomi per il luogo di culto, «basilica» ed «ecclesia». L'italiano «chiesa» continua il secondo; in romancio e in romeno anche la chiesetta di paese è una «basilica»."
      fr: "Les premiers chrétiens avaient deux mots pour leur lieu de culte, « basilica » et « ecclesia ». Le français « église » continue le second ; en romanche et en roumain, la moindre église de village est une « basilique »."

  - id: cudisch
    rm: cudisch
    latin: codex
    meanings: { en: book, de: Buch, it: libro, fr: livre }
    note:
      en: "A “codex” was first a block of wood, then a set of writing tablets, then a book with pages instead of a scroll. English has it in “code”."
      de: "Ein «codex» war zuerst ein Holzklotz, dann ein Bündel Schreibtafeln und schliesslich das Buch mit Seiten, das die Schriftrolle ablöste. Auf Deutsch ist ein «Kodex» etwas Ehrwürdiges, in der Surselva auch ein Taschenbuch."
      it: "Il «codex» era un ceppo di legno, poi un insieme di tavolette, infine il volume a pagine che sostituì il rotolo. L'italiano riserva «codice» a manoscritti e leggi; in Surselva lo è anche un tascabile."
      fr: "Le « codex » fut un bloc de bois, puis un assemblage de tablettes, enfin le volume à pages qui remplaça le rouleau. Le français en a tiré « code », mais a pris « livre » à « liber »."

  - id: jamna
    rm: jamna
    latin: hebdomas
    meanings: { en: week, de: Woche, it: settimana, fr: semaine }
    note:
      en: "Latin borrowed this word from Greek, where it meant a group of seven. Centuries of use have worn it down to two syllables; the same Greek seven stands in “heptagon”."
      de: "Das Latein entlehnte das Wort aus dem Griechischen, wo es eine Siebenzahl bezeichnete. Die Jahrhunderte haben es auf zwei Silben abgeschliffen."
      it: "Il latino prese la parola dal greco, dove indicava un gruppo di sette. I secoli l'hanno ridotta a due sillabe; in italiano la riconosci nel dotto «ebdomadario»."
      fr: "Le latin a emprunté ce mot au grec, où il désignait un groupe de sept. Les siècles l'ont réduit à deux syllabes ; vous le reconnaissez mieux dans « hebdomadaire »."

  - id: mesjamna
    rm: mesjamna
    latin: media hebdomas
    meanings: { en: Wednesday, de: Mittwoch, it: mercoledì, fr: mercredi }
    note:
      en: "Literally “mid-week”. Where English honours Woden and French Mercury, Sursilvan uses a name with no pagan god in it."
      de: "Wörtlich «Mitte der Woche», genau wie «Mittwoch». Beide Namen kommen ohne den heidnischen Gott Merkur aus, dem der Tag bei den Römern gehörte."
      it: "Alla lettera «metà settimana»: un nome che fa a meno del dio pagano Mercurio. Anche il toscano antico diceva «mezzedima»."
      fr: "Littéralement « milieu de la semaine », comme l'allemand « Mittwoch ». Ce nom se passe du dieu païen Mercure, que « mercredi » honore toujours."

  - id: alv
    rm: alv
    latin: albus
    meanings: { en: white, de: weiss, it: bianco, fr: blanc }
    note:
      en: "Italian and French replaced the Latin word with a Germanic one, “bianco” and “blanc”, but Romansh kept it. You know it from “albino” and “album”, once a white notice board."
      de: "Italienisch und Französisch haben das lateinische Wort durch das germanische «blank» ersetzt, das Romanische hat es behalten. Du kennst es aus «Albino» und «Album», einst eine weisse Anschlagtafel."
      it: "L'italiano ha sostituito la parola latina con il germanico «bianco»; il romancio l'ha conservata. La ritrovi in «alba» e «albume»."
      fr: "Le français a remplacé le mot latin par le germanique « blanc » ; le romanche l'a conservé. Vous le retrouvez dans « aube » et « aubépine »."

  - id: tgietschen
    rm: tgietschen
    latin: coccinus
    meanings: { en: red, de: rot, it: rosso, fr: rouge }
    note:
      en: "The Latin word meant scarlet, after a costly dye made from insects. In Romansh it became the ordinary word for red, and the feminine *cotschna* still shows its origin."
      de: "Das lateinische Wort bedeutete «scharlachrot», nach einem kostbaren Farbstoff aus Schildläusen. Im Romanischen wurde es zum gewöhnlichen Rot; die weibliche Form *cotschna* verrät die Herkunft noch."
      it: "In latino voleva dire «scarlatto», da una preziosa tintura ricavata da insetti, e ha dato il nome alla «coccinella». In romancio è il rosso di tutti i giorni; il femminile *cotschna* ne mostra ancora l'origine."
      fr: "Le mot latin signifiait « écarlate », d'après une précieuse teinture tirée d'insectes, et il a donné son nom à la « coccinelle ». En romanche, c'est le rouge ordinaire ; le féminin *cotschna* en montre encore l'origine."

  - id: entscheiver
    rm: entscheiver
    latin: incipere
    meanings: { en: to begin, de: anfangen, it: cominciare, fr: commencer }
    note:
      en: "The classical verb for beginning lives on in Romansh and Romanian, while their sister languages turned to the ancestor of “commence”. English has it in “incipient” and “inception”."
      de: "Das klassische Verb lebt im Rätoromanischen und im Rumänischen weiter. Es enthält «capere», fassen, und ist also gebaut wie «an-fangen»."
      it: "Il verbo classico sopravvive in romancio e in romeno, mentre l'italiano gli ha preferito «cominciare». Lo riconosci nell'«incipit» di un libro."
      fr: "Le verbe classique survit en romanche et en roumain, alors que le français lui a préféré « commencer ». Vous le reconnaissez dans l'« incipit » d'un livre."

  - id: casa
    rm: casa
    latin: casa
    meanings: { en: house, de: Haus, it: casa, fr: maison }
    note:
      en: "To a Roman, a “casa” was a hut and a proper house was a “domus”. The humble word moved up in the world, and Sursilvan still spells it as Caesar did."
      de: "Für die Römer war eine «casa» eine Hütte; das richtige Haus hiess «domus». Das bescheidene Wort ist aufgestiegen, und das Sursilvan schreibt es noch wie Cäsar."
      it: "Per i Romani la «casa» era una capanna, e l'abitazione vera la «domus». La parola umile ha fatto carriera, in Surselva come in Italia."
      fr: "Pour les Romains, une « casa » était une cabane, et la vraie maison une « domus ». Le mot modeste a pris du galon ; en français, il est devenu la préposition « chez »."

  - id: esch
    rm: esch
    latin: ostium
    meanings: { en: door, de: Tür, it: porta, fr: porte }
    note:
      en: "Three Latin syllables have shrunk to one. An English “usher”, from the same root, was originally a doorkeeper."
      de: "Von drei lateinischen Silben ist eine geblieben. Das Wort bedeutete auch «Mündung», daher der Name von Roms Hafenstadt Ostia."
      it: "Di tre sillabe latine ne è rimasta una. È la stessa parola dell'italiano «uscio»."
      fr: "De trois syllabes latines, il en reste une. C'est le même mot que le vieux français « huis », conservé dans « à huis clos » et « huissier »."

  - id: meisa
    rm: meisa
    latin: mensa
    meanings: { en: table, de: Tisch, it: tavolo, fr: table }
    note:
      en: "The Romans themselves had stopped pronouncing the n before s, and the long e later became ei. Spanish “mesa”, used in English for a flat-topped hill, is the same word."
      de: "Schon die Römer sprachen das n vor s nicht mehr, und das lange e wurde später zu ei. Die «Mensa» der Hochschulen ist dasselbe Wort."
      it: "Già i Romani non pronunciavano più la n davanti a s, e la e lunga è poi diventata ei. L'italiano ha preferito «tavola» e usa «mensa» soprattutto per il refettorio."
      fr: "Les Romains déjà ne prononçaient plus le n devant s, et le e long est ensuite devenu ei. Le français garde la racine dans « commensal », celui qui partage votre table."

  - id: paun
    rm: paun
    latin: panis
    meanings: { en: bread, de: Brot, it: pane, fr: pain }
    note:
      en: "Before n, a stressed Latin a often became au. The same change turned “manus”, hand, into *maun* and “sanus”, healthy, into *saun*."
      de: "Vor n wurde ein betontes lateinisches a oft zu au. So entstand auch *maun* aus «manus», Hand, und *saun* aus «sanus», gesund."
      it: "Davanti a n la a tonica latina è spesso diventata au. Così a «pane», «mano» e «sano» corrispondono *paun*, *maun* e *saun*."
      fr: "Devant n, le a accentué du latin est souvent devenu au, là où le français a ai. À « pain », « main » et « sain » répondent ainsi *paun*, *maun* et *saun*."

  - id: caschiel
    rm: caschiel
    latin: caseolus
    meanings: { en: cheese, de: Käse, it: formaggio, fr: fromage }
    note:
      en: "Literally a little cheese, from “caseus”. English “cheese” is a very early loan of the same Latin word."
      de: "Wörtlich ein «Käslein», die Verkleinerung von «caseus». Auch «Käse» ist eine sehr frühe Entlehnung dieses lateinischen Wortes."
      it: "Alla lettera un piccolo «cacio», da «caseus». «Formaggio» viene invece dalla forma in cui lo si mette."
      fr: "Littéralement un petit fromage, de « caseus », que l'on retrouve dans « caséine ». Le mot « fromage » vient, lui, de la forme où on le moule."

  - id: iev
    rm: iev
    latin: ovum
    meanings: { en: egg, de: Ei, it: uovo, fr: œuf }
    note:
      en: "The old ending of the singular turned o into ie before it disappeared. The plural had a different ending, so it is still *ovs*, with the o of “oval”."
      de: "Die alte Endung der Einzahl machte aus dem o ein ie, bevor sie verschwand. Die Mehrzahl endete anders und heisst darum bis heute *ovs*, mit dem o von «oval»."
      it: "L'antica desinenza del singolare ha mutato la o in ie prima di cadere. Il plurale finiva diversamente e perciò è rimasto *ovs*, con la o di «ovale»."
      fr: "L'ancienne terminaison du singulier a changé le o en ie avant de disparaître. Le pluriel finissait autrement : il est donc resté *ovs*, avec le o d'« ovale »."

  - id: fiug
    rm: fiug
    latin: focus
    meanings: { en: fire, de: Feuer, it: fuoco, fr: feu }
    note:
      en: "In Latin, “focus” was the hearth; in everyday speech it ousted “ignis” as the word for fire itself. Scientists later borrowed it for the burning point of a lens."
      de: "Im Latein war «focus» der Herd; im Alltag verdrängte das Wort «ignis», das Feuer. Der «Fokus» als Brennpunkt ist dasselbe Wort, «Feuer» dagegen ist nicht verwandt."
      it: "In latino «focus» era il focolare; nella lingua parlata ha scalzato «ignis». Come «fuoco» sta a *fiug*, così «luogo» sta a *liug* e «gioco» a *giug*."
      fr: "En latin, « focus » était le foyer ; dans la langue parlée, il a évincé « ignis ». À « feu », « lieu » et « jeu » répondent *fiug*, *liug* et *giug*."

  - id: carstgaun
    rm: carstgaun
    latin: christianus
    meanings: { en: human being, de: Mensch, it: essere umano, fr: être humain }
    note:
      en: "Where everyone was baptised, “Christian” came to mean simply a person. The word no longer says anything about faith."
      de: "Wo alle getauft waren, wurde der «Christ» zum Menschen schlechthin. Über den Glauben sagt das Wort heute nichts mehr."
      it: "Dove tutti erano battezzati, «cristiano» ha finito per voler dire persona. Succede anche nell'italiano familiare, quando si dice «un povero cristiano»."
      fr: "Là où tout le monde était baptisé, « chrétien » a fini par désigner l'être humain. Le mot ne dit plus rien de la foi de chacun."

  - id: affon
    rm: affon
    latin: infans
    meanings: { en: child, de: Kind, it: bambino, fr: enfant }
    note:
      en: "The Latin word means “not speaking”: a child too young to talk. English “infant” has stayed in the cradle, while an *affon* may well be at school."
      de: "Das lateinische Wort heisst «nicht sprechend» und meinte das Kleinkind; du kennst es aus «infantil». Ein *affon* kann dagegen längst zur Schule gehen."
      it: "La parola latina significa «che non parla» e indicava il bimbo piccolissimo. L'italiano «infante» è rimasto in culla, mentre un *affon* può già andare a scuola."
      fr: "Le mot latin signifie « qui ne parle pas » et désignait le tout-petit. Comme le français « enfant », *affon* a grandi et vaut pour toute l'enfance."

  - id: dunna
    rm: dunna
    latin: domina
    meanings: { en: "woman, wife", de: Frau, it: "donna, moglie", fr: femme }
    note:
      en: "The “domina” was the mistress of a Roman household. Her title became the plain word for a woman; by way of French it also gave English “dame”."
      de: "Die «domina» war die Herrin des römischen Hauses. Ihr Titel wurde zum Alltagswort, genau wie das deutsche «Frau», das einst «Herrin» bedeutete."
      it: "La «domina» era la padrona di casa. Come l'italiano «donna», il titolo è diventato la parola comune; *dunna* però vale anche «moglie» e «signora»."
      fr: "La « domina » était la maîtresse de maison romaine, d'où le français « dame ». En sursilvan, le même mot sert pour « femme », « épouse » et « madame »."

  - id: tgau
    rm: tgau
    latin: caput
    meanings: { en: head, de: Kopf, it: testa, fr: tête }
    note:
      en: "Sursilvan still uses the classical word for the head on your shoulders. English has it only at one remove, in “captain”, “capital” and “chief”."
      de: "Das Sursilvan verwendet noch das klassische Wort für den Kopf. Im Deutschen steckt es in «Kapitän», «Kapitel» und «Chef»."
      it: "È l'italiano «capo», con la c iniziale ammorbidita in tg. Anche in Surselva convive con *testa*, che in latino era un vaso di terracotta."
      fr: "C'est le français « chef », qui désignait la tête, comme encore dans « couvre-chef ». Dans les deux mots, le c latin s'est adouci devant a."

  - id: ureglia
    rm: ureglia
    latin: auricula
    meanings: { en: ear, de: Ohr, it: orecchio, fr: oreille }
    note:
      en: "Spoken Latin was fond of diminutives and said “little ear” instead of “auris”. Heart doctors still speak of an “auricle”."
      de: "Das gesprochene Latein liebte Verkleinerungen fast so sehr wie das Schweizerdeutsche. Statt «auris» sagte man «auricula», also «Öhrli»."
      it: "Il latino parlato amava i diminutivi e al posto di «auris» diceva «orecchietta». Dove l'italiano ha cchi, il sursilvano ha spesso gl: «occhio» è *egl*, «vecchio» è *vegl*."
      fr: "Le latin parlé aimait les diminutifs et disait « petite oreille » au lieu d'« auris ». Là où le français écrit il ou ill, le sursilvan a souvent gl : « œil » se dit *egl*, « vieil » *vegl*."

  - id: plaid
    rm: plaid
    latin: placitum
    meanings: { en: word, de: Wort, it: parola, fr: mot }
    note:
      en: "A “placitum” was a ruling, and in the Middle Ages a court hearing. From the speeches made there came the sense “word”; English “plea” and “plead” have stayed in court."
      de: "Ein «placitum» war ein Beschluss, im Mittelalter eine Gerichtsversammlung. Aus der Rede vor Gericht wurde das Wort überhaupt; das verwandte «Plädoyer» ist im Gerichtssaal geblieben."
      it: "Il «placitum» era una decisione e, nel Medioevo, un'udienza o la sua sentenza, come il Placito di Capua. Dal discorso in tribunale si è passati alla parola in generale."
      fr: "Le « placitum » était une décision, puis au Moyen Âge une assemblée de justice. Du discours au tribunal, on est passé au simple mot ; « plaider » et « plaidoyer » sont restés au prétoire."

  - id: vitg
    rm: vitg
    latin: vicus
    meanings: { en: village, de: Dorf, it: villaggio, fr: village }
    note:
      en: "A “vicus” was a village or a quarter of a town; English has the root in “vicinity”. You can spot it on the map of the Surselva in Sumvitg, the top village."
      de: "Ein «vicus» war ein Dorf oder ein Stadtquartier. Auf der Karte der Surselva findest du das Wort in Sumvitg, dem «obersten Dorf»."
      it: "Il «vicus» era un villaggio o un quartiere; l'italiano ne ha tratto «vicolo» e «vicino». Sulla carta della Surselva lo ritrovi in Sumvitg, il «sommo vico»."
      fr: "Le « vicus » était un village ou un quartier, et votre « voisin » celui qui y habitait aussi. Sur la carte de la Surselva, vous le retrouvez dans Sumvitg, le village d'en haut."

  - id: marcau
    rm: marcau
    latin: mercatus
    meanings: { en: town, de: Stadt, it: città, fr: ville }
    note:
      en: "For mountain farmers, the town was where the market was. English “market” comes from the same Latin word."
      de: "Für die Bergbauern war die Stadt der Ort, wo Markt gehalten wurde. Das deutsche «Markt» geht auf dasselbe lateinische Wort zurück."
      it: "Per i contadini di montagna la città era il luogo del «mercato». Alla terminazione italiana «-ato» corrisponde di regola *-au*."
      fr: "Pour les paysans de montagne, la ville était le lieu du « marché ». À la terminaison française « -é » répond ici *-au*, comme dans *prau*, le pré."

  - id: daners
    rm: daners
    latin: denarius
    meanings: { en: money, de: Geld, it: denaro, fr: argent }
    note:
      en: "The denarius was Rome's everyday silver coin, and the Sursilvan word is a plural, like “coins”. The same coin is behind the d that stood for the old British penny."
      de: "Der Denar war die gängige Silbermünze Roms. Das surselvische Wort ist eine Mehrzahl: Wer in der Surselva Geld hat, hat wörtlich «Denare»."
      it: "Il «denarius» era la comune moneta d'argento di Roma, da cui anche «denaro». La parola sursilvana è un plurale, come «soldi»."
      fr: "Le denier était la monnaie d'argent courante à Rome. Le mot sursilvan est un pluriel, comme dans « les deniers publics »."

  - id: zenn
    rm: zenn
    latin: signum
    meanings: { en: bell, de: Glocke, it: campana, fr: cloche }
    note:
      en: "The bell gave the sign to come to prayer, and so it took the name of the sign. English has the same word in “signal” and at the end of “tocsin”."
      de: "Die Glocke gab das Zeichen zum Gebet und hiess bald selbst «Zeichen». Auf dasselbe Wort gehen «Signal» und «Segen» zurück."
      it: "La campana dava il «segno» della preghiera e ne ha preso il nome. Lo stesso è accaduto in portoghese, dove si chiama «sino»."
      fr: "La cloche donnait le « signe » de la prière et en a pris le nom. Le français garde ce sens dans la dernière syllabe de « tocsin »."

  - id: nuegl
    rm: nuegl
    latin: ovile
    meanings: { en: "cowshed, stable", de: Stall, it: stalla, fr: étable }
    note:
      en: "In Latin this was a shelter for sheep, from “ovis”; now the cows live there too. The n at the front came over from the preposition *en*, much as “an ewt” became “a newt”."
      de: "Im Latein war das der Schafstall, von «ovis», Schaf; heute stehen auch Kühe darin. Das n am Anfang ist von der Präposition *en*, «in», hängen geblieben."
      it: "È l'italiano «ovile», ma oggi ospita anche le mucche. La n iniziale si è staccata dalla preposizione *en*, «in», e si è saldata al nome."
      fr: "En latin, c'était la bergerie, de la même famille qu'« ovin » ; aujourd'hui, les vaches y logent aussi. Le n initial vient de la préposition *en*, un peu comme l'article s'est soudé à « lierre »."

  - id: tgaun
    rm: tgaun
    latin: canis
    meanings: { en: dog, de: Hund, it: cane, fr: chien }
    note:
      en: "Two changes hide this relative of “canine”. The c softened to tg before a, and the a became au before n."
      de: "Zwei Lautwandel haben das Wort verkleidet: Das c wurde vor a zu tg, und das a wurde vor n zu au. Ähnlich weit ist das französische «chien» gewandert."
      it: "Due mutamenti lo separano da «cane»: la c è diventata tg davanti ad a, e la a è diventata au davanti a n."
      fr: "Le c latin s'est adouci devant a, comme dans « chien ». Le sursilvan l'a fait moins souvent que le français : « chèvre » se dit *caura* et « chaud » *cauld*."

  - id: cavagl
    rm: cavagl
    latin: caballus
    meanings: { en: horse, de: Pferd, it: cavallo, fr: cheval }
    note:
      en: "Roman authors wrote “equus”, but people said “caballus”, a workhorse or nag. The nag won, and went on to give English “cavalry” and “chivalry”."
      de: "Die römischen Dichter schrieben «equus», das Volk aber sagte «caballus», Gaul. Der Gaul hat gewonnen und trägt heute auch die «Kavallerie» und den «Kavalier»."
      it: "Gli scrittori romani usavano «equus», ma la gente diceva «caballus», il cavallo da fatica. Ha vinto il ronzino, in Surselva come in Italia."
      fr: "Les auteurs romains écrivaient « equus », mais le peuple disait « caballus », le cheval de trait ou la rosse. C'est la rosse qui l'a emporté, en sursilvan comme en français."

  - id: utschi
    rm: utschi
    latin: aucellus
    meanings: { en: bird, de: Vogel, it: uccello, fr: oiseau }
    note:
      en: "Originally a little bird, from the “avis” of “aviary” and “aviation”. The Latin l is gone from the singular but returns in the plural, *utschals*."
      de: "Ursprünglich ein «Vögelchen», von «avis», das auch in «Aviatik» steckt. Das lateinische l fehlt in der Einzahl und taucht in der Mehrzahl *utschals* wieder auf."
      it: "In origine un diminutivo di «avis», proprio come «uccello». La l è caduta al singolare, ma ricompare nel plurale *utschals*."
      fr: "À l'origine un diminutif d'« avis », tout comme « oiseau ». Le l a disparu au singulier, mais revient au pluriel *utschals*, comme dans « oiseleur »."

  - id: cuolm
    rm: cuolm
    latin: culmen
    meanings: { en: mountain, de: Berg, it: monte, fr: montagne }
    note:
      en: "The Latin word meant the top of anything, from a roof to a career, as in “culminate”. In the Alps it came to stand for the whole mountain."
      de: "Das lateinische Wort bezeichnete den höchsten Punkt; in den Alpen wurde daraus der ganze Berg. Du kennst es von Gipfelnamen wie Rigi Kulm."
      it: "In latino era il punto più alto, come in «colmo» e «culmine». Sulle Alpi è passato a indicare la montagna intera."
      fr: "En latin, c'était le sommet, le point « culminant ». Dans les Alpes, le mot en est venu à désigner la montagne entière."

  - id: aura
    rm: aura
    latin: aura
    meanings: { en: weather, de: Wetter, it: tempo (atmosferico), fr: temps (qu'il fait) }
    note:
      en: "In Latin it was a breeze or a breath of air. English made it the atmosphere around a person; Sursilvan made it the weather, fair or foul."
      de: "Im Latein war das ein Lufthauch. Im Deutschen wurde daraus die Ausstrahlung eines Menschen, im Sursilvan das Wetter, ob schön oder schlecht."
      it: "In latino era la brezza, come ancora «l'aura» del Petrarca. In sursilvano è il tempo che fa, mentre quello che passa è *temps*."
      fr: "En latin, c'était la brise, dont le français a tiré « orage ». Le sursilvan distingue ainsi le temps qu'il fait, *aura*, du temps qui passe, *temps*."

  - id: sulegl
    rm: sulegl
    latin: soliculus
    meanings: { en: sun, de: Sonne, it: sole, fr: soleil }
    note:
      en: "Spoken Latin padded out the short word “sol” to “little sun”. The longer form is reconstructed from its descendants, among them French “soleil”."
      de: "Das gesprochene Latein verlängerte das kurze «sol» zum «Sönnchen». Die Form ist aus ihren Nachkommen erschlossen, zu denen auch das französische «soleil» gehört."
      it: "L'italiano «sole» continua il semplice «sol»; il romancio, come il francese «soleil», un diminutivo del latino parlato. La forma è ricostruita a partire dai suoi discendenti."
      fr: "Le latin parlé a allongé le bref « sol » en « petit soleil ». Cette forme, reconstituée d'après ses descendants, a donné à la fois *sulegl* et « soleil »."

  - id: glina
    rm: glina
    latin: luna
    meanings: { en: moon, de: Mond, it: luna, fr: lune }
    note:
      en: "Long Latin u became i in Sursilvan, and here the i then softened the l to gl. The same vowel change made “murus”, wall, into *mir*."
      de: "Das lange lateinische u wurde im Sursilvan über ü zu i, und das l davor erweichte zu gl. Ebenso wurde «murus», die Mauer, zu *mir*."
      it: "La u lunga latina è diventata i, e qui la l si è ammorbidita in gl. Allo stesso modo «muro» è *mir* e «uno» è *in*."
      fr: "Le u long du latin a d'abord pris le son du u de « lune », puis est devenu i ; le l s'est ici mouillé en gl. De même, « mur » se dit *mir*."

  - id: notg
    rm: notg
    latin: nox, noctem
    meanings: { en: night, de: Nacht, it: notte, fr: nuit }
    note:
      en: "Latin ct, still there in “nocturnal”, regularly became tg. So “lactose” leads you to *latg*, milk, and “octave” to *otg*, eight."
      de: "Lateinisches ct wurde regelmässig zu tg. Im Deutschen steht an dieser Stelle oft cht: «Nacht» ist *notg*, «acht» ist *otg* und «Frucht» ist *fretg*."
      it: "Il nesso latino ct, che in italiano dà tt, in sursilvano dà tg. Così «notte», «latte» e «otto» sono *notg*, *latg* e *otg*."
      fr: "Le groupe latin ct, devenu it en français, a donné tg en sursilvan. À « nuit », « lait » et « huit » répondent *notg*, *latg* et *otg*."
