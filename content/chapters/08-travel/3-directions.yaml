id: directions
subtitles:
  en: Asking the way
  de: Nach dem Weg fragen
  it: Chiedere la strada
  fr: Demander son chemin
words:
  - id: dretg
    headword: dretg
    pos: adjective
    pronunciation: dretɕ
    forms:
      feminine: dretga
      masculinePlural: dretgs
      femininePlural: dretgas
      predicative: dretgs
    meanings: { en: [right, correct], de: [rechts, richtig, Recht], it: [destro, giusto, diritto], fr: [droit, juste] }
    hint:
      en: above all the opposite of left
      de: vor allem das Gegenteil von links
      it: soprattutto il contrario di sinistro
      fr: surtout le contraire de gauche
    sentence: Quei ei il calzer dretg, buca il seniester!
    sentenceMeanings:
      en: That's the right shoe, not the left one!
      de: Das ist der rechte Schuh, nicht der linke!
      it: Questa è la scarpa destra, non la sinistra!
      fr: C'est la chaussure droite, pas la gauche !
    phrases:
      - rm: da vart dretga
        meanings:
          en: on the right
          de: auf der rechten Seite
          it: sulla destra
          fr: sur la droite
  - id: seniester
    headword: seniester
    pos: adjective
    pronunciation: səˈniəʃtər
    forms:
      feminine: seniastra
      masculinePlural: seniasters
      femininePlural: seniastras
      predicative: seniasters
    meanings: { en: [left], de: [links], it: [sinistro], fr: [gauche] }
    sentence: Suenter la punt stueis Vus ir a seniester.
    sentenceMeanings:
      en: After the bridge you have to go left.
      de: Nach der Brücke müssen Sie nach links gehen.
      it: Dopo il ponte deve andare a sinistra.
      fr: Après le pont, vous devez aller à gauche.
    irregularNote:
      en: "The vowel changes in all other forms: *seniastra*, *seniasters*, *seniastras*."
      de: "In allen anderen Formen ändert sich der Vokal: *seniastra*, *seniasters*, *seniastras*."
      it: "In tutte le altre forme cambia la vocale: *seniastra*, *seniasters*, *seniastras*."
      fr: "La voyelle change à toutes les autres formes : *seniastra*, *seniasters*, *seniastras*."
    phrases:
      - rm: dretg e seniester
        meanings:
          en: right and left
          de: rechts und links
          it: a destra e a sinistra
          fr: à droite et à gauche
  - id: agradora
    headword: agradora
    pos: adverb
    pronunciation: əɡrəˈdɔrə
    meanings: { en: [straight ahead], de: [geradeaus], it: [dritto], fr: [tout droit] }
    sentence: Mei adina agradora tochen tier la staziun!
    sentenceMeanings:
      en: Keep going straight ahead as far as the station!
      de: Gehen Sie immer geradeaus bis zum Bahnhof!
      it: Vada sempre dritto fino alla stazione!
      fr: Allez toujours tout droit jusqu'à la gare !
  - id: direcziun
    headword: direcziun
    pos: noun
    gender: f
    plural: direcziuns
    pronunciation: dirəkˈtsjun
    meanings: { en: [direction, management], de: [Richtung, Leitung], it: [direzione], fr: [direction] }
    sentence: Va quei bus en direcziun da Flem?
    sentenceMeanings:
      en: Does this bus go in the direction of Flims?
      de: Fährt dieser Bus in Richtung Flims?
      it: Questo autobus va in direzione di Flims?
      fr: Ce bus va-t-il en direction de Flims ?
  - id: vart
    headword: vart
    pos: noun
    gender: f
    plural: varts
    pronunciation: vart
    meanings: { en: [side], de: [Seite], it: [lato, parte], fr: [côté] }
    hint:
      en: of a road or a valley, not in a book
      de: einer Strasse oder eines Tals, nicht im Buch
      it: di una strada o di una valle
      fr: d'une route ou d'une vallée
    sentence: La banca ei da tschella vart dalla via.
    sentenceMeanings:
      en: The bank is on the other side of the street.
      de: Die Bank ist auf der anderen Seite der Strasse.
      it: La banca è dall'altro lato della strada.
      fr: La banque est de l'autre côté de la rue.
    phrases:
      - rm: da mia vart
        meanings:
          en: for my part
          de: meinerseits
          it: da parte mia
          fr: de mon côté
  - id: cruschada
    headword: cruschada
    pos: noun
    gender: f
    plural: cruschadas
    pronunciation: kruˈʒadə
    meanings: { en: [crossroads, junction], de: [Kreuzung], it: [incrocio], fr: [carrefour, croisement] }
    sentence: Tier quella cruschada vegnan quater vias ensemen.
    sentenceMeanings:
      en: Four roads meet at this crossroads.
      de: An dieser Kreuzung kommen vier Strassen zusammen.
      it: A questo incrocio si incontrano quattro strade.
      fr: Quatre routes se rejoignent à ce carrefour.
  - id: datier
    headword: datier
    pos: adverb
    pronunciation: dəˈtiər
    meanings: { en: [near, close], de: [nahe], it: [vicino], fr: [près, proche] }
    sentence: La staziun ei datier, mo duas minutas naven da cheu.
    sentenceMeanings:
      en: The station is close, only two minutes from here.
      de: Der Bahnhof ist nahe, nur zwei Minuten von hier.
      it: La stazione è vicina, a soli due minuti da qui.
      fr: La gare est proche, à seulement deux minutes d'ici.
  - id: entuorn
    headword: entuorn
    pos: preposition
    pronunciation: ənˈtuərn
    meanings: { en: [around], de: [um, herum], it: [intorno a], fr: [autour de] }
    sentence: Ils affons cuoran entuorn la casa.
    sentenceMeanings:
      en: The children are running around the house.
      de: Die Kinder rennen um das Haus.
      it: I bambini corrono intorno alla casa.
      fr: Les enfants courent autour de la maison.
  - id: encunter
    headword: encunter
    pos: preposition
    pronunciation: əŋˈkuntər
    meanings: { en: [against, towards], de: [gegen, entgegen], it: [contro, verso], fr: [contre, vers] }
    sentence: Has ti enzatgei encunter in viadi a Roma?
    sentenceMeanings:
      en: Do you have anything against a trip to Rome?
      de: Hast du etwas gegen eine Reise nach Rom?
      it: Hai qualcosa contro un viaggio a Roma?
      fr: As-tu quelque chose contre un voyage à Rome ?
    phrases:
      - rm: encunter sera
        meanings:
          en: towards evening
          de: gegen Abend
          it: verso sera
          fr: vers le soir
  - id: viers
    headword: viers
    pos: preposition
    pronunciation: viərs
    meanings: { en: [towards], de: [in Richtung, gegen], it: [verso], fr: [vers] }
    sentence: Suandei quella via viers il Rein!
    sentenceMeanings:
      en: Follow this road towards the Rhine!
      de: Folgen Sie dieser Strasse in Richtung Rhein!
      it: Segua questa strada verso il Reno!
      fr: Suivez cette route vers le Rhin !
  - id: visavi
    headword: visavi
    pos: preposition
    pronunciation: vizəˈvi
    meanings: { en: [opposite, facing], de: [gegenüber], it: [di fronte a], fr: [en face de] }
    sentence: La pasternaria ei gest visavi la banca.
    sentenceMeanings:
      en: The bakery is right opposite the bank.
      de: Die Bäckerei ist genau gegenüber der Bank.
      it: La panetteria è proprio di fronte alla banca.
      fr: La boulangerie est juste en face de la banque.
  - id: sesanflar
    headword: sesanflar
    pos: verb
    pronunciation: səsənˈflar
    auxiliary: esser
    forms:
      present: [sesanflel, sesanflas, sesanfla, sesanflein, sesanfleis, sesanflan]
      imperfect: [sesanflavel, sesanflavas, sesanflava, sesanflavan, sesanflavas, sesanflavan]
      conditional: [sesanflass, sesanflasses, sesanflass, sesanflassen, sesanflasses, sesanflassen]
      subjunctive: [sesanfli, sesanflies, sesanfli, sesanfleien, sesanfleies, sesanflien]
      participle: [sesanflau, sesanflaus, sesanflada, sesanflai, sesanfladas]
      imperative: [null, null]
      gerund: sesanflond
    meanings: { en: [to be located], de: [sich befinden], it: [trovarsi], fr: [se trouver] }
    sentence: Perstgisei, nua sesanfla la proxima ustria?
    sentenceForm: sesanfla
    sentenceMeanings:
      en: Excuse me, where is the nearest inn?
      de: Entschuldigen Sie, wo befindet sich die nächste Wirtschaft?
      it: Scusi, dove si trova l'osteria più vicina?
      fr: Excusez-moi, où se trouve l'auberge la plus proche ?
  - id: traversar
    headword: traversar
    pos: verb
    pronunciation: trəvərˈzar
    auxiliary: haver
    forms:
      present: [traversel, traversas, traversa, traversein, traverseis, traversan]
      imperfect: [traversavel, traversavas, traversava, traversavan, traversavas, traversavan]
      conditional: [traversass, traversasses, traversass, traversassen, traversasses, traversassen]
      subjunctive: [traversi, traversies, traversi, traverseien, traverseies, traversien]
      participle: [traversau, traversaus, traversada, traversai, traversadas]
      imperative: [traversa, traversei]
      gerund: traversond
    meanings: { en: [to cross], de: [überqueren, durchqueren], it: [attraversare], fr: [traverser] }
    sentence: Mira bein avon che traversar la via!
    sentenceMeanings:
      en: Look carefully before you cross the road!
      de: Schau gut, bevor du die Strasse überquerst!
      it: Guarda bene prima di attraversare la strada!
      fr: Regarde bien avant de traverser la rue !
  - id: nord
    headword: nord
    pos: noun
    gender: m
    pronunciation: nɔrt
    meanings: { en: [north], de: [Norden], it: [nord], fr: [nord] }
    sentence: Basilea sesanfla el nord dalla Svizra.
    sentenceMeanings:
      en: Basel is in the north of Switzerland.
      de: Basel liegt im Norden der Schweiz.
      it: Basilea si trova nel nord della Svizzera.
      fr: Bâle se trouve dans le nord de la Suisse.
  - id: sid
    headword: sid
    pos: noun
    gender: m
    pronunciation: sit
    meanings: { en: [south], de: [Süden], it: [sud], fr: [sud] }
    sentence: Per ir ell'Italia stos ti carrar viers sid.
    sentenceMeanings:
      en: To get to Italy you have to drive south.
      de: Um nach Italien zu kommen, musst du nach Süden fahren.
      it: Per andare in Italia devi guidare verso sud.
      fr: Pour aller en Italie, tu dois rouler vers le sud.
  - id: ost
    headword: ost
    pos: noun
    gender: m
    pronunciation: ɔʃt
    meanings: { en: [east], de: [Osten], it: [est], fr: [est] }
    sentence: La damaun leva il sulegl egl ost.
    sentenceMeanings:
      en: In the morning the sun rises in the east.
      de: Am Morgen geht die Sonne im Osten auf.
      it: La mattina il sole sorge a est.
      fr: Le matin, le soleil se lève à l'est.
  - id: vest
    headword: vest
    pos: noun
    gender: m
    pronunciation: veʃt
    meanings: { en: [west], de: [Westen], it: [ovest], fr: [ouest] }
    sentence: Genevra ei lunsch naven, el vest da nossa tiara.
    sentenceMeanings:
      en: Geneva is far away, in the west of our country.
      de: Genf ist weit weg, im Westen unseres Landes.
      it: Ginevra è molto lontana, nell'ovest del nostro paese.
      fr: Genève est loin, dans l'ouest de notre pays.
  - id: neu
    headword: neu
    pos: adverb
    pronunciation: nɛw
    meanings: { en: [over here, come here], de: [her, hierher, komm her], it: [qua, vieni qua], fr: [par ici, viens ici] }
    sentence: Neu cheu e mira inaga silla carta!
    sentenceMeanings:
      en: Come over here and have a look at the map!
      de: Komm her und schau einmal auf die Karte!
      it: Vieni qua e dai un'occhiata alla cartina!
      fr: Viens par ici et regarde un peu la carte !
note:
  kind: grammar
  titles:
    en: Telling someone what to do
    de: Die Befehlsform
    it: L'imperativo
    fr: L'impératif
  body:
    en: |-
      To someone you call *ti*, the command usually ends in *-a*: *spetga!* For several people, or politely to *Vus*, it is the *vus* form without its *-s*: *spitgeis* gives *spitgei!* A few common verbs have short forms of their own.

      To say “don't”, put *buca* after the verb. For “let's”, use *lein* with the infinitive.
    de: |-
      Zu jemandem, den du duzt, endet der Befehl meist auf *-a*: *spetga!* Für mehrere Personen oder höflich zu *Vus* nimmst du die Form von *vus* ohne *-s*: Aus *spitgeis* wird *spitgei!* Einige häufige Verben haben eigene Kurzformen.

      Zum Verneinen stellst du *buca* hinter das Verb. «Lass uns» heisst *lein* mit dem Infinitiv.
    it: |-
      Con una persona a cui dai del tu, l'imperativo finisce di solito in *-a*: *spetga!* Per più persone, o per cortesia con *Vus*, usa la forma di *vus* senza *-s*: *spitgeis* dà *spitgei!* Alcuni verbi frequenti hanno forme brevi proprie.

      Per vietare, metti *buca* dopo il verbo. Per proporre qualcosa, come in «andiamo», usa *lein* con l'infinito.
    fr: |-
      Pour quelqu'un que vous tutoyez, l'impératif se termine d'ordinaire par *-a* : *spetga* ! Pour plusieurs personnes, ou poliment avec *Vus*, prenez la forme de *vus* sans son *-s* : *spitgeis* donne *spitgei* ! Quelques verbes courants ont leurs propres formes courtes.

      Pour interdire, placez *buca* après le verbe. Pour proposer, comme dans « allons », employez *lein* avec l'infinitif.
  table:
    header:
      - en: verb
        de: Verb
        it: verbo
        fr: verbe
      - ti
      - vus
    rows:
      - [mirar, mira, mirei]
      - [prender, pren, prendei]
      - [far, fai, fagei]
      - [ir, va, mei]
      - [vegnir, neu, vegni]
  examples:
    - rm: Emblidei buca il bigliet!
      meanings:
        en: Don't forget the ticket!
        de: Vergessen Sie das Billett nicht!
        it: Non dimentichi il biglietto!
        fr: N'oubliez pas le billet !
    - rm: Lein dumandar quella dunna!
      meanings:
        en: Let's ask that woman!
        de: Lass uns diese Frau fragen!
        it: Chiediamo a quella signora!
        fr: Demandons à cette dame !
