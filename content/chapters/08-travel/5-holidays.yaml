id: holidays
subtitles:
  en: On holiday
  de: In den Ferien
  it: In vacanza
  fr: En vacances
words:
  - id: vacanzas
    headword: vacanzas
    pos: noun
    gender: f
    pluralOnly: true
    pronunciation: vəˈkantsəs
    meanings: { en: [holidays], de: [Ferien], it: [vacanze], fr: [vacances] }
    sentence: Uonn fagein nus duas jamnas vacanzas a Breil.
    sentenceMeanings:
      en: This year we're taking two weeks' holiday in Brigels.
      de: Dieses Jahr machen wir zwei Wochen Ferien in Brigels.
      it: Quest'anno facciamo due settimane di vacanze a Brigels.
      fr: Cette année, nous prenons deux semaines de vacances à Brigels.
    phrases:
      - rm: ir en vacanzas
        meanings:
          en: to go on holiday
          de: in die Ferien gehen
          it: andare in vacanza
          fr: partir en vacances
      - rm: habitaziun da vacanzas
        meanings:
          en: holiday flat
          de: Ferienwohnung
          it: appartamento di vacanza
          fr: appartement de vacances
  - id: hotel
    headword: hotel
    pos: noun
    gender: m
    plural: hotels
    pronunciation: hɔˈtel
    meanings: { en: [hotel], de: [Hotel], it: [albergo, hotel], fr: [hôtel] }
    sentence: Quei hotel ha trenta combras cun bogn.
    sentenceMeanings:
      en: This hotel has thirty rooms with a bathroom.
      de: Dieses Hotel hat dreissig Zimmer mit Bad.
      it: Questo albergo ha trenta camere con bagno.
      fr: Cet hôtel a trente chambres avec salle de bains.
  - id: valischa
    headword: valischa
    pos: noun
    gender: f
    plural: valischas
    pronunciation: vəˈliʒə
    meanings: { en: [suitcase], de: [Koffer], it: [valigia], fr: [valise] }
    sentence: Per in cuort viadi tonscha ina valischa pintga.
    sentenceMeanings:
      en: A small suitcase is enough for a short trip.
      de: Für eine kurze Reise reicht ein kleiner Koffer.
      it: Per un viaggio breve basta una valigia piccola.
      fr: Pour un court voyage, une petite valise suffit.
  - id: bagascha
    headword: bagascha
    pos: noun
    gender: f
    pronunciation: bəˈɡaʒə
    meanings: { en: [luggage], de: [Gepäck], it: [bagaglio], fr: [bagages] }
    sentence: Duas valischas e treis tastgas? Quei ei memia bia bagascha!
    sentenceMeanings:
      en: Two suitcases and three bags? That's too much luggage!
      de: Zwei Koffer und drei Taschen? Das ist zu viel Gepäck!
      it: Due valigie e tre borse? Sono troppi bagagli!
      fr: Deux valises et trois sacs ? Ça fait trop de bagages !
  - id: passaport
    headword: passaport
    pos: noun
    gender: m
    plural: passaports
    pronunciation: pəsəˈpɔrt
    meanings: { en: [passport], de: [Reisepass, Pass], it: [passaporto], fr: [passeport] }
    sentence: Per sgular ell'America drovas ti in passaport.
    sentenceMeanings:
      en: To fly to America you need a passport.
      de: Um nach Amerika zu fliegen, brauchst du einen Reisepass.
      it: Per volare in America ti serve un passaporto.
      fr: Pour aller en Amérique en avion, il te faut un passeport.
  - id: cunfin
    headword: cunfin
    pos: noun
    gender: m
    plural: cunfins
    pronunciation: kunˈfin
    meanings: { en: [border, limit], de: [Grenze], it: [confine, limite], fr: [frontière, limite] }
    sentence: Cheu ei il cunfin denter la Svizra e l'Italia.
    sentenceMeanings:
      en: Here is the border between Switzerland and Italy.
      de: Hier ist die Grenze zwischen der Schweiz und Italien.
      it: Qui c'è il confine tra la Svizzera e l'Italia.
      fr: Voici la frontière entre la Suisse et l'Italie.
  - id: tiara
    headword: tiara
    pos: noun
    gender: f
    plural: tiaras
    pronunciation: ˈtjarə
    meanings: { en: [country, earth, soil], de: [Land, Erde, Boden], it: [paese, terra], fr: [pays, terre] }
    sentence: La Svizra ei ina tiara pintga amiez l'Europa.
    sentenceMeanings:
      en: Switzerland is a small country in the middle of Europe.
      de: Die Schweiz ist ein kleines Land mitten in Europa.
      it: La Svizzera è un piccolo paese in mezzo all'Europa.
      fr: La Suisse est un petit pays au milieu de l'Europe.
  - id: mund
    headword: mund
    pos: noun
    gender: m
    plural: munds
    pronunciation: munt
    meanings: { en: [world], de: [Welt], it: [mondo], fr: [monde] }
    sentence: In di vi jeu viagiar entuorn il mund.
    sentenceMeanings:
      en: One day I want to travel around the world.
      de: Eines Tages will ich um die Welt reisen.
      it: Un giorno voglio fare il giro del mondo.
      fr: Un jour, je veux voyager autour du monde.
    phrases:
      - rm: sigl entir mund
        meanings:
          en: all over the world
          de: auf der ganzen Welt
          it: in tutto il mondo
          fr: dans le monde entier
  - id: mar
    headword: mar
    pos: noun
    gender: f
    plural: mars
    pronunciation: mar
    meanings: { en: [sea], de: [Meer], it: [mare], fr: [mer] }
    sentence: Ils affons vulan ir en vacanzas sper la mar.
    sentenceMeanings:
      en: The children want to go on holiday by the sea.
      de: Die Kinder wollen ans Meer in die Ferien.
      it: I bambini vogliono andare in vacanza al mare.
      fr: Les enfants veulent partir en vacances à la mer.
  - id: riva
    headword: riva
    pos: noun
    gender: f
    plural: rivas
    pronunciation: ˈrivə
    meanings: { en: [shore, beach], de: [Ufer, Strand], it: [riva, spiaggia], fr: [rive, plage] }
    sentence: Il bastiment ei gia lunsch naven dalla riva.
    sentenceMeanings:
      en: The ship is already far from the shore.
      de: Das Schiff ist schon weit weg vom Ufer.
      it: La nave è già lontana dalla riva.
      fr: Le navire est déjà loin de la rive.
  - id: turist
    headword: turist
    pos: noun
    gender: m
    plural: turists
    pronunciation: tuˈriʃt
    forms:
      feminine: turista
      femininePlural: turistas
    meanings: { en: [tourist], de: [Tourist], it: [turista], fr: [touriste] }
    sentence: In turist cun ina gronda valischa tscherca siu hotel.
    sentenceMeanings:
      en: A tourist with a big suitcase is looking for his hotel.
      de: Ein Tourist mit einem grossen Koffer sucht sein Hotel.
      it: Un turista con una grande valigia cerca il suo albergo.
      fr: Un touriste avec une grande valise cherche son hôtel.
  - id: turissem
    headword: turissem
    pos: noun
    gender: m
    pronunciation: tuˈrisəm
    meanings: { en: [tourism], de: [Tourismus], it: [turismo], fr: [tourisme] }
    sentence: Il turissem porta hosps e daners a Laax.
    sentenceMeanings:
      en: Tourism brings guests and money to Laax.
      de: Der Tourismus bringt Gäste und Geld nach Laax.
      it: Il turismo porta ospiti e soldi a Laax.
      fr: Le tourisme amène des hôtes et de l'argent à Laax.
  - id: jester
    headword: jester
    pos: adjective
    pronunciation: ˈjeʃtər
    forms:
      feminine: jastra
      masculinePlural: jasters
      femininePlural: jastras
      predicative: jasters
    meanings: { en: [foreign, stranger], de: [fremd, Fremder], it: [straniero, estraneo], fr: [étranger] }
    sentence: En in marcau jester drovel jeu adina ina carta.
    sentenceMeanings:
      en: In a foreign city I always need a map.
      de: In einer fremden Stadt brauche ich immer eine Karte.
      it: In una città straniera mi serve sempre una cartina.
      fr: Dans une ville étrangère, j'ai toujours besoin d'un plan.
    irregularNote:
      en: "The vowel changes in all other forms: *jastra*, *jasters*, *jastras*."
      de: "In allen anderen Formen ändert sich der Vokal: *jastra*, *jasters*, *jastras*."
      it: "In tutte le altre forme cambia la vocale: *jastra*, *jasters*, *jastras*."
      fr: "La voyelle change à toutes les autres formes : *jastra*, *jasters*, *jastras*."
    phrases:
      - rm: egl jester
        meanings:
          en: abroad
          de: im Ausland
          it: all'estero
          fr: à l'étranger
      - rm: lungatg jester
        meanings:
          en: foreign language
          de: Fremdsprache
          it: lingua straniera
          fr: langue étrangère
  - id: reservar
    headword: reservar
    pos: verb
    pronunciation: rəsərˈvar
    auxiliary: haver
    forms:
      present: [reserveschel, reserveschas, reservescha, reservein, reserveis, reserveschan]
      imperfect: [reservavel, reservavas, reservava, reservavan, reservavas, reservavan]
      conditional: [reservass, reservasses, reservass, reservassen, reservasses, reservassen]
      subjunctive: [reserveschi, reserveschies, reserveschi, reserveien, reserveies, reserveschien]
      participle: [reservau, reservaus, reservada, reservai, reservadas]
      imperative: [reservescha, reservei]
      gerund: reservond
    meanings: { en: [to reserve, to book], de: [reservieren, buchen], it: [prenotare, riservare], fr: [réserver] }
    sentence: Jeu less reservar ina combra per duas notgs.
    sentenceMeanings:
      en: I'd like to reserve a room for two nights.
      de: Ich möchte ein Zimmer für zwei Nächte reservieren.
      it: Vorrei prenotare una camera per due notti.
      fr: Je voudrais réserver une chambre pour deux nuits.
  - id: passentar
    headword: passentar
    pos: verb
    pronunciation: pəsənˈtar
    auxiliary: haver
    forms:
      present: [passentel, passentas, passenta, passentein, passenteis, passentan]
      imperfect: [passentavel, passentavas, passentava, passentavan, passentavas, passentavan]
      conditional: [passentass, passentasses, passentass, passentassen, passentasses, passentassen]
      subjunctive: [passenti, passenties, passenti, passenteien, passenteies, passentien]
      participle: [passentau, passentaus, passentada, passentai, passentadas]
      imperative: [passenta, passentei]
      gerund: passentond
    meanings: { en: [to spend], de: [verbringen], it: [trascorrere], fr: [passer] }
    hint:
      en: time, not money
      de: von der Zeit
      it: del tempo
      fr: du temps
    sentence: Nua leis vus passentar las vacanzas uonn?
    sentenceMeanings:
      en: Where do you want to spend the holidays this year?
      de: Wo wollt ihr dieses Jahr die Ferien verbringen?
      it: Dove volete trascorrere le vacanze quest'anno?
      fr: Où voulez-vous passer les vacances cette année ?
  - id: informaziun
    headword: informaziun
    pos: noun
    gender: f
    plural: informaziuns
    pronunciation: infɔrməˈtsjun
    meanings: { en: [information], de: [Information, Auskunft], it: [informazione], fr: [information, renseignement] }
    sentence: Engraziel per l'informaziun, ussa anflel jeu la via.
    sentenceMeanings:
      en: Thank you for the information, now I'll find the way.
      de: Danke für die Auskunft, jetzt finde ich den Weg.
      it: Grazie dell'informazione, adesso trovo la strada.
      fr: Merci pour l'information, maintenant je trouverai le chemin.
  - id: regiun
    headword: regiun
    pos: noun
    gender: f
    plural: regiuns
    pronunciation: rəˈdʑun
    meanings: { en: [region, area], de: [Region, Gegend], it: [regione], fr: [région] }
    sentence: En nossa regiun discuora bia glieud romontsch.
    sentenceMeanings:
      en: In our region many people speak Romansh.
      de: In unserer Region sprechen viele Leute Romanisch.
      it: Nella nostra regione molta gente parla romancio.
      fr: Dans notre région, beaucoup de gens parlent romanche.
  - id: accumpignar
    headword: accumpignar
    pos: verb
    pronunciation: əkumpiˈɲar
    auxiliary: haver
    forms:
      present: [accumpognel, accumpognas, accumpogna, accumpignein, accumpigneis, accumpognan]
      imperfect: [accumpignavel, accumpignavas, accumpignava, accumpignavan, accumpignavas, accumpignavan]
      conditional: [accumpignass, accumpignasses, accumpignass, accumpignassen, accumpignasses, accumpignassen]
      subjunctive: [accumpogni, accumpognies, accumpogni, accumpigneien, accumpigneies, accumpognien]
      participle: [accumpignau, accumpignaus, accumpignada, accumpignai, accumpignadas]
      imperative: [accumpogna, accumpignei]
      gerund: accumpignond
    meanings: { en: [to accompany], de: [begleiten], it: [accompagnare], fr: [accompagner] }
    sentence: Astgel jeu accumpignar tei alla staziun?
    sentenceMeanings:
      en: May I accompany you to the station?
      de: Darf ich dich zum Bahnhof begleiten?
      it: Posso accompagnarti alla stazione?
      fr: Puis-je t'accompagner à la gare ?
    irregularNote:
      en: "The i becomes o when the stem is stressed: *jeu accumpognel*, but *nus accumpignein*."
      de: "Das i wird zu o, wenn der Stamm betont ist: *jeu accumpognel*, aber *nus accumpignein*."
      it: "La i diventa o quando l'accento cade sulla radice: *jeu accumpognel*, ma *nus accumpignein*."
      fr: "Le i devient o quand le radical est accentué : *jeu accumpognel*, mais *nus accumpignein*."
note:
  kind: grammar
  titles:
    en: Up to *Mustér*, down to *Cuera*
    de: Hinauf nach *Mustér*, hinunter nach *Cuera*
    it: Su a *Mustér*, giù a *Cuera*
    fr: Monter à *Mustér*, descendre à *Cuera*
  body:
    en: |-
      Towns and villages take *a*, for both “in” and “to”: *a Glion*. Countries take *en*, some with the article: *en Svizra*, *en Frontscha*, but *ell'Italia*.

      In the valley, people often follow the course of the Rhine instead: *si* for a place higher up, *giu* for one lower down. These replace *a*.
    de: |-
      Städte und Dörfer stehen mit *a*, für «in» wie für «nach»: *a Glion*. Länder stehen mit *en*, manche mit Artikel: *en Svizra*, *en Frontscha*, aber *ell'Italia*.

      Im Tal richtet man sich oft nach dem Lauf des Rheins: *si* für einen höher gelegenen Ort, *giu* für einen tiefer gelegenen. Beide ersetzen *a*.
    it: |-
      Città e villaggi vogliono *a*, come in italiano: *a Glion*. Gli Stati vogliono *en*, alcuni con l'articolo: *en Svizra*, *en Frontscha*, ma *ell'Italia*.

      Nella valle ci si orienta spesso sul corso del Reno: *si* per un luogo più in alto, *giu* per uno più in basso. Entrambi sostituiscono *a*.
    fr: |-
      Les villes et les villages prennent *a*, comme en français : *a Glion*. Les pays prennent *en*, certains avec l'article : *en Svizra*, *en Frontscha*, mais *ell'Italia*.

      Dans la vallée, on se repère souvent au cours du Rhin : *si* pour un lieu situé plus haut, *giu* pour un lieu situé plus bas. Tous deux remplacent *a*.
  examples:
    - rm: Oz mein nus si Mustér.
      meanings:
        en: Today we're going up to Disentis.
        de: Heute fahren wir nach Disentis hinauf.
        it: Oggi andiamo su a Disentis.
        fr: Aujourd'hui, nous montons à Disentis.
    - rm: Mia sora lavura giu Cuera.
      meanings:
        en: My sister works down in Chur.
        de: Meine Schwester arbeitet unten in Chur.
        it: Mia sorella lavora giù a Coira.
        fr: Ma sœur travaille en bas, à Coire.
    - rm: Els fan vacanzas en Frontscha.
      meanings:
        en: They're on holiday in France.
        de: Sie machen Ferien in Frankreich.
        it: Fanno le vacanze in Francia.
        fr: Ils passent leurs vacances en France.
