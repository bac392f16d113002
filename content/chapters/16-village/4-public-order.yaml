id: public-order
subtitles:
  en: Police and fire brigade
  de: Polizei und Feuerwehr
  it: Polizia e pompieri
  fr: Police et pompiers
words:
  - id: polizia
    headword: polizia
    pos: noun
    gender: f
    pronunciation: pɔliˈtsiə
    meanings: { en: [police], de: [Polizei], it: [polizia], fr: [police] }
    sentence: Clamei la polizia, miu auto ei naven!
    sentenceMeanings:
      en: Call the police, my car is gone!
      de: Ruft die Polizei, mein Auto ist weg!
      it: Chiamate la polizia, la mia auto è sparita!
      fr: Appelez la police, ma voiture a disparu !
  - id: pumpier
    headword: pumpier
    pos: noun
    gender: m
    plural: pumpiers
    pronunciation: pumˈpiər
    meanings: { en: [firefighter], de: [Feuerwehrmann], it: [pompiere], fr: [pompier] }
    sentence: Ils pumpiers han salvau las vaccas ord il fiug.
    sentenceForm: pumpiers
    sentenceMeanings:
      en: The firefighters rescued the cows from the fire.
      de: Die Feuerwehrleute haben die Kühe aus dem Feuer gerettet.
      it: I pompieri hanno salvato le mucche dal fuoco.
      fr: Les pompiers ont sauvé les vaches du feu.
  - id: dertgira
    headword: dertgira
    pos: noun
    gender: f
    plural: dertgiras
    pronunciation: dərˈtɕirə
    meanings: { en: [court], de: [Gericht], it: [tribunale], fr: [tribunal] }
    sentence: Dus vischins van avon dertgira pervia d'ina seiv.
    sentenceMeanings:
      en: Two neighbours are going to court over a fence.
      de: Zwei Nachbarn gehen wegen eines Zauns vor Gericht.
      it: Due vicini vanno in tribunale per un recinto.
      fr: Deux voisins vont au tribunal à cause d'une clôture.
    hint:
      en: where cases are judged
      de: wo Recht gesprochen wird
      it: dove si giudicano le cause
      fr: là où l'on rend la justice
    evidence:
      gender: Feminine by 12 of 12 corpus articles; the learner's dictionary has masculine.
  - id: derschader
    headword: derschader
    pos: noun
    gender: m
    plural: derschaders
    pronunciation: dərˈʒadər
    forms:
      feminine: derschadra
      femininePlural: derschadras
    meanings: { en: [judge], de: [Richter], it: [giudice], fr: [juge] }
    sentence: Il derschader decida tgi che sto pagar il donn.
    sentenceMeanings:
      en: The judge decides who has to pay for the damage.
      de: Der Richter entscheidet, wer den Schaden bezahlen muss.
      it: Il giudice decide chi deve pagare il danno.
      fr: Le juge décide qui doit payer les dégâts.
  - id: lader
    headword: lader
    pos: noun
    gender: m
    plural: laders
    pronunciation: ˈladər
    forms:
      feminine: ladra
      femininePlural: ladras
    meanings: { en: [thief, robber], de: [Dieb, Räuber], it: [ladro], fr: [voleur] }
    sentence: Il lader ha priu ils daners ed il caschiel.
    sentenceMeanings:
      en: The thief took the money and the cheese.
      de: Der Dieb hat das Geld und den Käse genommen.
      it: Il ladro ha preso i soldi e il formaggio.
      fr: Le voleur a pris l'argent et le fromage.
  - id: engular
    headword: engular
    pos: verb
    pronunciation: əŋɡuˈlar
    auxiliary: haver
    forms:
      present: [engolel, engolas, engola, engulein, enguleis, engolan]
      imperfect: [engulavel, engulavas, engulava, engulavan, engulavas, engulavan]
      conditional: [engulass, engulasses, engulass, engulassen, engulasses, engulassen]
      subjunctive: [engoli, engolies, engoli, enguleien, enguleies, engolien]
      participle: [engulau, engulaus, engulada, engulai, enguladas]
      imperative: [engola, engulei]
      gerund: engulond
    meanings: { en: [to steal], de: [stehlen], it: [rubare], fr: [voler, dérober] }
    hint:
      en: to take what belongs to someone else
      de: "nehmen, was anderen gehört"
      it: prendere ciò che è di altri
      fr: prendre ce qui est à autrui
    sentence: Miu velo ei vegnius engulaus avon la staziun.
    sentenceForm: engulaus
    sentenceMeanings:
      en: My bike was stolen in front of the station.
      de: Mein Velo ist vor dem Bahnhof gestohlen worden.
      it: La mia bici è stata rubata davanti alla stazione.
      fr: Mon vélo a été volé devant la gare.
    irregularNote:
      en: 'The u of the stem becomes o when stressed: *el engola*, but *nus engulein*.'
      de: 'Das u des Stamms wird betont zu o: *el engola*, aber *nus engulein*.'
      it: 'La u della radice diventa o se accentata: *el engola*, ma *nus engulein*.'
      fr: "Le u du radical devient o sous l'accent : *el engola*, mais *nus engulein*."
  - id: perschun
    headword: perschun
    pos: noun
    gender: f
    plural: perschuns
    pronunciation: pərˈʒun
    meanings: { en: [prison], de: [Gefängnis], it: [prigione], fr: [prison] }
    sentence: Il lader sto ir per dus onns en perschun.
    sentenceMeanings:
      en: The thief has to go to prison for two years.
      de: Der Dieb muss für zwei Jahre ins Gefängnis.
      it: Il ladro deve andare in prigione per due anni.
      fr: Le voleur doit aller en prison pour deux ans.
  - id: perdetga
    headword: perdetga
    pos: noun
    gender: f
    plural: perdetgas
    pronunciation: pərˈdetɕə
    meanings: { en: [witness], de: [Zeuge, Zeugin], it: [testimone], fr: [témoin] }
    sentence: La polizia tscherca ina perdetga che ha viu igl accident.
    sentenceMeanings:
      en: The police are looking for a witness who saw the accident.
      de: Die Polizei sucht einen Zeugen, der den Unfall gesehen hat.
      it: La polizia cerca un testimone che ha visto l'incidente.
      fr: La police cherche un témoin qui a vu l'accident.
    phrases:
      - rm: dar perdetga
        meanings:
          en: to bear witness
          de: Zeugnis ablegen
          it: testimoniare
          fr: témoigner
  - id: schuldau
    headword: schuldau
    pos: noun
    gender: m
    plural: schuldaus
    pronunciation: ʒulˈdaw
    meanings: { en: [soldier], de: [Soldat], it: [soldato], fr: [soldat] }
    sentence: Sco schuldau ha miu tat pertgirau il cunfin.
    sentenceMeanings:
      en: As a soldier my grandfather guarded the border.
      de: Als Soldat hat mein Grossvater die Grenze bewacht.
      it: Da soldato mio nonno ha sorvegliato il confine.
      fr: Comme soldat, mon grand-père a gardé la frontière.
  - id: uiara
    headword: uiara
    pos: noun
    gender: f
    plural: uiaras
    pronunciation: uˈjarə
    meanings: { en: [war], de: [Krieg], it: [guerra], fr: [guerre] }
    sentence: Duront l'uiara eran biars umens schuldaus.
    sentenceMeanings:
      en: During the war many men were soldiers.
      de: Während des Krieges waren viele Männer Soldaten.
      it: Durante la guerra molti uomini erano soldati.
      fr: Pendant la guerre, beaucoup d'hommes étaient soldats.
  - id: pasch
    headword: pasch
    pos: noun
    gender: f
    pronunciation: paʃ
    meanings: { en: [peace], de: [Frieden], it: [pace], fr: [paix] }
    sentence: Tier nus vivan tgaun e gat en pasch.
    sentenceMeanings:
      en: At our place, dog and cat live in peace.
      de: Bei uns leben Hund und Katze in Frieden.
      it: Da noi cane e gatto vivono in pace.
      fr: Chez nous, chien et chat vivent en paix.
  - id: stizzar
    headword: stizzar
    pos: verb
    pronunciation: ʃtiˈtsar
    auxiliary: haver
    forms:
      present: [stezzel, stezzas, stezza, stizzein, stizzeis, stezzan]
      imperfect: [stizzavel, stizzavas, stizzava, stizzavan, stizzavas, stizzavan]
      conditional: [stizzass, stizzasses, stizzass, stizzassen, stizzasses, stizzassen]
      subjunctive: [stezzi, stezzies, stezzi, stizzeien, stizzeies, stezzien]
      participle: [stizzau, stizzaus, stizzada, stizzai, stizzadas]
      imperative: [stezza, stizzei]
      gerund: stizzond
    meanings: { en: [to put out, to turn off], de: [löschen], it: [spegnere], fr: [éteindre] }
    sentence: Il fiug ei vegnius stizzaus cun aua dil Rein.
    sentenceForm: stizzaus
    sentenceMeanings:
      en: The fire was put out with water from the Rhine.
      de: Das Feuer ist mit Wasser aus dem Rhein gelöscht worden.
      it: Il fuoco è stato spento con l'acqua del Reno.
      fr: Le feu a été éteint avec l'eau du Rhin.
    irregularNote:
      en: 'The i of the stem becomes e when stressed: *jeu stezzel*, but *nus stizzein*.'
      de: 'Das i des Stamms wird betont zu e: *jeu stezzel*, aber *nus stizzein*.'
      it: 'La i della radice diventa e se accentata: *jeu stezzel*, ma *nus stizzein*.'
      fr: "Le i du radical devient e sous l'accent : *jeu stezzel*, mais *nus stizzein*."
  - id: impedir
    headword: impedir
    pos: verb
    pronunciation: impəˈdir
    auxiliary: haver
    forms:
      present: [impedeschel, impedeschas, impedescha, impedin, impedis, impedeschan]
      imperfect: [impedevel, impedevas, impedeva, impedevan, impedevas, impedevan]
      conditional: [impedess, impedesses, impedess, impedessen, impedesses, impedessen]
      subjunctive: [impedeschi, impedeschies, impedeschi, impedîen, impedîes, impedeschien]
      participle: [impediu, impedius, impedida, impedi, impedidas]
      imperative: [impedescha, impedi]
      gerund: impedend
    meanings: { en: [to prevent, to hinder], de: [verhindern, hindern], it: [impedire, ostacolare], fr: [empêcher, entraver] }
    sentence: Ils pumpiers han saviu impedir in pli grond donn.
    sentenceMeanings:
      en: The firefighters were able to prevent greater damage.
      de: Die Feuerwehr konnte einen grösseren Schaden verhindern.
      it: I pompieri hanno potuto impedire un danno maggiore.
      fr: Les pompiers ont pu empêcher de plus gros dégâts.
  - id: proteger
    headword: proteger
    pos: verb
    pronunciation: prɔˈtedʑər
    auxiliary: haver
    forms:
      present: [protegel, protegias, protegia, protegin, protegis, protegian]
      imperfect: [protegevel, protegevas, protegeva, protegevan, protegevas, protegevan]
      conditional: [protegess, protegesses, protegess, protegessen, protegesses, protegessen]
      subjunctive: [protegi, protegies, protegi, protegîen, protegîes, protegien]
      participle: [protegiu, protegius, protegida, protegi, protegidas]
      imperative: [protegia, protegi]
      gerund: protegend
    meanings: { en: [to protect], de: [schützen], it: [proteggere], fr: [protéger] }
    sentence: Dus gronds tgauns protegian las nuorsas sin l'alp.
    sentenceForm: protegian
    sentenceMeanings:
      en: Two big dogs protect the sheep on the alp.
      de: Zwei grosse Hunde schützen die Schafe auf der Alp.
      it: Due grossi cani proteggono le pecore sull'alpe.
      fr: Deux grands chiens protègent les moutons à l'alpage.
  - id: caschunar
    headword: caschunar
    pos: verb
    pronunciation: kəʒuˈnar
    auxiliary: haver
    forms:
      present: [caschunel, caschunas, caschuna, caschunein, caschuneis, caschunan]
      imperfect: [caschunavel, caschunavas, caschunava, caschunavan, caschunavas, caschunavan]
      conditional: [caschunass, caschunasses, caschunass, caschunassen, caschunasses, caschunassen]
      subjunctive: [caschuni, caschunies, caschuni, caschuneien, caschuneies, caschunien]
      participle: [caschunau, caschunaus, caschunada, caschunai, caschunadas]
      imperative: [caschuna, caschunei]
      gerund: caschunond
    meanings: { en: [to cause], de: [verursachen], it: [causare], fr: [causer] }
    sentence: Igl accident ei vegnius caschunaus d'in tschierv.
    sentenceForm: caschunaus
    sentenceMeanings:
      en: The accident was caused by a stag.
      de: Der Unfall ist von einem Hirsch verursacht worden.
      it: L'incidente è stato causato da un cervo.
      fr: L'accident a été causé par un cerf.
  - id: controllar
    headword: controllar
    pos: verb
    pronunciation: kɔntrɔˈlar
    auxiliary: haver
    forms:
      present: [controlleschel, controlleschas, controllescha, controllein, controlleis, controlleschan]
      imperfect: [controllavel, controllavas, controllava, controllavan, controllavas, controllavan]
      conditional: [controllass, controllasses, controllass, controllassen, controllasses, controllassen]
      subjunctive: [controlleschi, controlleschies, controlleschi, controlleien, controlleies, controlleschien]
      participle: [controllau, controllaus, controllada, controllai, controlladas]
      imperative: [controllescha, controllei]
      gerund: controllond
    meanings: { en: [to check, to monitor], de: [kontrollieren, überprüfen], it: [controllare], fr: [contrôler, vérifier] }
    sentence: Nos bigliets ein vegni controllai duas gadas.
    sentenceForm: controllai
    sentenceMeanings:
      en: Our tickets were checked twice.
      de: Unsere Billette sind zweimal kontrolliert worden.
      it: I nostri biglietti sono stati controllati due volte.
      fr: Nos billets ont été contrôlés deux fois.
  - id: mazzar
    headword: mazzar
    pos: verb
    pronunciation: məˈtsar
    auxiliary: haver
    forms:
      present: [mazzel, mazzas, mazza, mazzein, mazzeis, mazzan]
      imperfect: [mazzavel, mazzavas, mazzava, mazzavan, mazzavas, mazzavan]
      conditional: [mazzass, mazzasses, mazzass, mazzassen, mazzasses, mazzassen]
      subjunctive: [mazzi, mazzies, mazzi, mazzeien, mazzeies, mazzien]
      participle: [mazzau, mazzaus, mazzada, mazzai, mazzadas]
      imperative: [mazza, mazzei]
      gerund: mazzond
    meanings: { en: [to kill, to slaughter], de: [töten, schlachten], it: [uccidere, macellare], fr: [tuer, abattre] }
    sentence: L'uolp ha mazzau treis da nossas gaglinas.
    sentenceForm: mazzau
    sentenceMeanings:
      en: The fox has killed three of our hens.
      de: Der Fuchs hat drei unserer Hühner getötet.
      it: La volpe ha ucciso tre delle nostre galline.
      fr: Le renard a tué trois de nos poules.
  - id: castitg
    headword: castitg
    pos: noun
    gender: m
    plural: castitgs
    pronunciation: kəʃˈtitɕ
    meanings: { en: [punishment, penalty], de: [Strafe], it: [castigo, pena], fr: [punition, peine] }
    sentence: Per castitg sto Gion schubergiar igl entir nuegl.
    sentenceMeanings:
      en: As a punishment Gion has to clean the whole cowshed.
      de: Zur Strafe muss Gion den ganzen Stall putzen.
      it: Per castigo Gion deve pulire tutta la stalla.
      fr: Comme punition, Gion doit nettoyer toute l'étable.
    evidence:
      meaning: The phrase "in sever castitg" is glossed "eine strenge Strafe"; 9 corpus uses, including "per castitg".
note:
  kind: grammar
  titles:
    en: The passive in the past
    de: Das Passiv in der Vergangenheit
    it: Il passivo al passato
    fr: Le passif au passé
  body:
    en: |-
      Reports are full of things that were done. Put *vegnir* into the perfect with *esser*, then add the participle of the main verb. Both participles agree with the subject, so their endings match in gender and number.

      When nothing in particular is the subject, the sentence has impersonal *igl* and both participles keep their plain form, without *-s*: *igl ei vegniu discutau*, “there was discussion”.
    de: |-
      Meldungen berichten oft, was getan worden ist. Setze dafür *vegnir* mit *esser* ins Perfekt und füge das Partizip des Hauptverbs an. Anders als bei «ist gestohlen worden» richten sich beide Partizipien nach dem Subjekt.

      Gibt es kein bestimmtes Subjekt, steht das unpersönliche *igl*, und beide Partizipien bleiben in der Grundform ohne *-s*: *igl ei vegniu discutau*, «es ist diskutiert worden».
    it: |-
      La cronaca racconta spesso ciò che è stato fatto. A differenza dell'italiano, *vegnir* resta anche al passato prossimo: coniugalo con *esser* e aggiungi il participio del verbo principale. Entrambi i participi concordano con il soggetto.

      Se manca un soggetto preciso si usa l'impersonale *igl*, e i due participi restano nella forma base, senza *-s*: *igl ei vegniu discutau*, «si è discusso».
    fr: |-
      Les faits divers racontent ce qui a été fait. Mettez *vegnir* au passé composé avec *esser*, puis ajoutez le participe du verbe principal. Contrairement à « a été volée », les deux participes s'accordent avec le sujet.

      Sans sujet précis, on emploie l'impersonnel *igl*, et les deux participes gardent leur forme de base, sans *-s* : *igl ei vegniu discutau*, « on a discuté ».
  table:
    header: [esser, vegnir, salvar]
    rows:
      - [el ei, vegnius, salvaus]
      - [ella ei, vegnida, salvada]
      - [els ein, vegni, salvai]
      - [ellas ein, vegnidas, salvadas]
  examples:
    - rm: La buorsa ei vegnida anflada.
      meanings:
        en: The purse has been found.
        de: Das Portemonnaie ist gefunden worden.
        it: Il portamonete è stato trovato.
        fr: Le porte-monnaie a été retrouvé.
    - rm: Ils laders ein vegni pigliai dalla polizia.
      meanings:
        en: The thieves were caught by the police.
        de: Die Diebe sind von der Polizei gefasst worden.
        it: I ladri sono stati presi dalla polizia.
        fr: Les voleurs ont été attrapés par la police.
