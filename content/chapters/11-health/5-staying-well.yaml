id: staying-well
subtitles:
  en: Staying well
  de: Gesund bleiben
  it: Restare in salute
  fr: Rester en bonne santé
words:
  - id: saun
    headword: saun
    pos: adjective
    pronunciation: sawn
    forms:
      feminine: sauna
      masculinePlural: sauns
      femininePlural: saunas
      predicative: sauns
    meanings: { en: [healthy], de: [gesund], it: [sano], fr: [en bonne santé, sain] }
    sentence: Il tat ha navonta onns ed ei aunc sauns.
    sentenceForm: sauns
    sentenceMeanings:
      en: Grandfather is ninety and still healthy.
      de: Der Grossvater ist neunzig und noch gesund.
      it: Il nonno ha novant'anni ed è ancora sano.
      fr: Grand-père a quatre-vingt-dix ans et il est encore en bonne santé.
  - id: sanadad
    headword: sanadad
    pos: noun
    gender: f
    pronunciation: sənəˈdat
    meanings: { en: [health], de: [Gesundheit], it: [salute], fr: [santé] }
    sentence: Fretgs e legums ein buns per la sanadad.
    sentenceMeanings:
      en: Fruit and vegetables are good for your health.
      de: Früchte und Gemüse sind gut für die Gesundheit.
      it: Frutta e verdura fanno bene alla salute.
      fr: Les fruits et les légumes sont bons pour la santé.
  - id: accident
    headword: accident
    pos: noun
    gender: m
    plural: accidents
    pronunciation: əktsiˈdɛnt
    meanings: { en: [accident], de: [Unfall], it: [incidente], fr: [accident] }
    sentence: La via ei serrada, ei ha dau in accident.
    sentenceMeanings:
      en: The road is closed, there has been an accident.
      de: Die Strasse ist gesperrt, es hat einen Unfall gegeben.
      it: La strada è chiusa, c'è stato un incidente.
      fr: La route est fermée, il y a eu un accident.
  - id: plaga
    headword: plaga
    pos: noun
    gender: f
    plural: plagas
    pronunciation: ˈplaɡə
    meanings: { en: [wound], de: [Wunde], it: [ferita], fr: [plaie, blessure] }
    sentence: La plaga ei buca profunda, mo ti stos lavar ella.
    sentenceMeanings:
      en: The wound isn't deep, but you have to wash it.
      de: Die Wunde ist nicht tief, aber du musst sie waschen.
      it: La ferita non è profonda, ma devi lavarla.
      fr: La plaie n'est pas profonde, mais tu dois la laver.
  - id: blessar
    headword: blessar
    pos: verb
    pronunciation: bləˈsar
    auxiliary: haver
    forms:
      present: [blesseschel, blesseschas, blessescha, blessein, blesseis, blesseschan]
      imperfect: [blessavel, blessavas, blessava, blessavan, blessavas, blessavan]
      conditional: [blessass, blessasses, blessass, blessassen, blessasses, blessassen]
      subjunctive: [blesseschi, blesseschies, blesseschi, blesseien, blesseies, blesseschien]
      participle: [blessau, blessaus, blessada, blessai, blessadas]
      imperative: [blessescha, blessei]
      gerund: blessond
    meanings: { en: [to injure], de: [verletzen], it: [ferire], fr: [blesser] }
    sentence: Il taur ha blessau il pur vid la comba.
    sentenceForm: blessau
    sentenceMeanings:
      en: The bull injured the farmer in the leg.
      de: Der Stier hat den Bauern am Bein verletzt.
      it: Il toro ha ferito il contadino alla gamba.
      fr: Le taureau a blessé le paysan à la jambe.
  - id: operaziun
    headword: operaziun
    pos: noun
    gender: f
    plural: operaziuns
    pronunciation: ɔpərəˈtsjun
    meanings: { en: [operation], de: [Operation], it: [operazione], fr: [opération] }
    sentence: Suenter l'operaziun resta Maria tschun dis el spital.
    sentenceMeanings:
      en: After the operation Maria is staying in hospital for five days.
      de: Nach der Operation bleibt Maria fünf Tage im Spital.
      it: Dopo l'operazione Maria resta cinque giorni in ospedale.
      fr: Après l'opération, Maria reste cinq jours à l'hôpital.
    evidence:
      meaning: No gloss. The corpus has it 11 times, including an ear operation and an operating theatre.
  - id: urgent
    headword: urgent
    pos: adjective
    pronunciation: urˈdʑɛnt
    forms:
      feminine: urgenta
      masculinePlural: urgents
      femininePlural: urgentas
      predicative: urgents
      adverb: urgentamein
    meanings: { en: [urgent], de: [dringend], it: [urgente], fr: [urgent] }
    sentence: Clamei spert in miedi, igl ei urgent!
    sentenceMeanings:
      en: Call a doctor quickly, it's urgent!
      de: Rufen Sie schnell einen Arzt, es ist dringend!
      it: Chiami subito un medico, è urgente!
      fr: Appelez vite un médecin, c'est urgent !
  - id: immediat
    headword: immediat
    pos: adverb
    pronunciation: iməˈdjat
    meanings: { en: [immediately, at once], de: [sofort], it: [subito, immediatamente], fr: [immédiatement, tout de suite] }
    sentence: Quei sa buca spitgar, ti stos vegnir immediat!
    sentenceMeanings:
      en: This can't wait, you have to come immediately!
      de: Das kann nicht warten, du musst sofort kommen!
      it: La cosa non può aspettare, devi venire subito!
      fr: Ça ne peut pas attendre, tu dois venir immédiatement !
  - id: forza
    headword: forza
    pos: noun
    gender: f
    plural: forzas
    pronunciation: ˈfɔrtsə
    meanings: { en: [strength, force], de: [Kraft], it: [forza], fr: [force] }
    sentence: Jeu hai buca la forza d'alzar quella valischa.
    sentenceMeanings:
      en: I haven't got the strength to lift this suitcase.
      de: Ich habe nicht die Kraft, diesen Koffer zu heben.
      it: Non ho la forza di sollevare questa valigia.
      fr: Je n'ai pas la force de soulever cette valise.
    phrases:
      - rm: cun tutta forza
        meanings:
          en: with all one's strength
          de: mit aller Kraft
          it: con tutte le forze
          fr: de toutes ses forces
  - id: peisa
    headword: peisa
    pos: noun
    gender: f
    plural: peisas
    pronunciation: ˈpɛjzə
    meanings: { en: [weight], de: [Gewicht], it: [peso], fr: [poids] }
    sentence: Il pop ha ina peisa da quater kilos.
    sentenceMeanings:
      en: The baby's weight is four kilos.
      de: Das Baby hat ein Gewicht von vier Kilo.
      it: Il bebè ha un peso di quattro chili.
      fr: Le bébé a un poids de quatre kilos.
  - id: fimar
    headword: fimar
    pos: verb
    pronunciation: fiˈmar
    auxiliary: haver
    forms:
      present: [femel, femas, fema, fimein, fimeis, feman]
      imperfect: [fimavel, fimavas, fimava, fimavan, fimavas, fimavan]
      conditional: [fimass, fimasses, fimass, fimassen, fimasses, fimassen]
      subjunctive: [femi, femies, femi, fimeien, fimeies, femien]
      participle: [fimau, fimaus, fimada, fimai, fimadas]
      imperative: [fema, fimei]
      gerund: fimond
    meanings: { en: [to smoke], de: [rauchen], it: [fumare], fr: [fumer] }
    sentence: Toni fema memia bia, perquei tuoscha el.
    sentenceForm: fema
    sentenceMeanings:
      en: Toni smokes too much, that's why he coughs.
      de: Toni raucht zu viel, deshalb hustet er.
      it: Toni fuma troppo, per questo tossisce.
      fr: Toni fume trop, c'est pourquoi il tousse.
    irregularNote:
      en: "The stem changes when stressed: *jeu femel*, *el fema*, but *nus fimein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu femel*, *el fema*, aber *nus fimein*."
      it: "La radice cambia quando è accentata: *jeu femel*, *el fema*, ma *nus fimein*."
      fr: "Le radical change sous l'accent : *jeu femel*, *el fema*, mais *nus fimein*."
  - id: moviment
    headword: moviment
    pos: noun
    gender: m
    plural: moviments
    pronunciation: mɔviˈmɛnt
    meanings: { en: [movement], de: [Bewegung], it: [movimento], fr: [mouvement] }
    sentence: Fagei quei moviment plaunsiu cul bratsch seniester.
    sentenceMeanings:
      en: Make this movement slowly with your left arm.
      de: Machen Sie diese Bewegung langsam mit dem linken Arm.
      it: Faccia questo movimento lentamente con il braccio sinistro.
      fr: Faites ce mouvement lentement avec le bras gauche.
  - id: ruaus
    headword: ruaus
    pos: noun
    gender: m
    pronunciation: rwaws
    meanings: { en: [rest, peace and quiet], de: [Ruhe], it: [riposo, quiete], fr: [repos, tranquillité] }
    hint:
      en: what you need when tired
      de: was man braucht, wenn man müde ist
      it: ciò che serve quando si è stanchi
      fr: ce qu'il faut quand on est fatigué
    sentence: Oz negina viseta, il pazient drova ruaus.
    sentenceMeanings:
      en: No visitors today, the patient needs rest.
      de: Heute kein Besuch, der Patient braucht Ruhe.
      it: Oggi niente visite, il paziente ha bisogno di riposo.
      fr: Pas de visite aujourd'hui, le patient a besoin de repos.
    phrases:
      - rm: schar en ruaus
        meanings:
          en: to leave in peace
          de: in Ruhe lassen
          it: lasciare in pace
          fr: laisser tranquille
    evidence:
      meaning: No gloss of its own. Glossed phrases render it as Ruhe and rest, and the corpus has it 18 times.
  - id: sien
    headword: sien
    pos: noun
    gender: f
    pronunciation: siən
    meanings: { en: [sleep, sleepiness], de: [Schlaf, Schläfrigkeit], it: [sonno], fr: [sommeil] }
    sentence: Ils affons han sien e van a letg.
    sentenceMeanings:
      en: The children are sleepy and are going to bed.
      de: Die Kinder sind schläfrig und gehen ins Bett.
      it: I bambini hanno sonno e vanno a letto.
      fr: Les enfants ont sommeil et vont au lit.
    phrases:
      - rm: haver sien
        meanings:
          en: to be sleepy
          de: schläfrig sein
          it: avere sonno
          fr: avoir sommeil
  - id: evitar
    headword: evitar
    pos: verb
    pronunciation: əviˈtar
    auxiliary: haver
    forms:
      present: [eviteschel, eviteschas, evitescha, evitein, eviteis, eviteschan]
      imperfect: [evitavel, evitavas, evitava, evitavan, evitavas, evitavan]
      conditional: [evitass, evitasses, evitass, evitassen, evitasses, evitassen]
      subjunctive: [eviteschi, eviteschies, eviteschi, eviteien, eviteies, eviteschien]
      participle: [evitau, evitaus, evitada, evitai, evitadas]
      imperative: [evitescha, evitei]
      gerund: evitond
    meanings: { en: [to avoid], de: [vermeiden, meiden], it: [evitare], fr: [éviter] }
    sentence: Cun mal il magun stueis Vus evitar il caffè.
    sentenceMeanings:
      en: With a stomach ache you have to avoid coffee.
      de: Bei Magenschmerzen müssen Sie Kaffee meiden.
      it: Con il mal di stomaco deve evitare il caffè.
      fr: Avec des maux d'estomac, vous devez éviter le café.
  - id: barschar
    headword: barschar
    pos: verb
    pronunciation: bərˈʒar
    auxiliary: haver
    forms:
      present: [brischel, brischas, brischa, barschein, barscheis, brischan]
      imperfect: [barschavel, barschavas, barschava, barschavan, barschavas, barschavan]
      conditional: [barschass, barschasses, barschass, barschassen, barschasses, barschassen]
      subjunctive: [brischi, brischies, brischi, barscheien, barscheies, brischien]
      participle: [barschau, barschaus, barschada, barschai, barschadas]
      imperative: [brischa, barschei]
      gerund: barschond
    meanings: { en: [to burn], de: [brennen, verbrennen], it: [bruciare], fr: [brûler] }
    sentence: Jeu hai barschau la lieunga culla suppa.
    sentenceForm: barschau
    sentenceMeanings:
      en: I've burnt my tongue on the soup.
      de: Ich habe mir an der Suppe die Zunge verbrannt.
      it: Mi sono bruciato la lingua con la minestra.
      fr: Je me suis brûlé la langue avec la soupe.
    irregularNote:
      en: "The stem changes when stressed: *jeu brischel*, *ei brischa*, but *nus barschein*."
      de: "Der Stamm ändert sich, wenn er betont ist: *jeu brischel*, *ei brischa*, aber *nus barschein*."
      it: "La radice cambia quando è accentata: *jeu brischel*, *ei brischa*, ma *nus barschein*."
      fr: "Le radical change sous l'accent : *jeu brischel*, *ei brischa*, mais *nus barschein*."
  - id: quitau
    headword: quitau
    pos: noun
    gender: m
    plural: quitaus
    pronunciation: kwiˈtaw
    meanings: { en: [worry, concern], de: [Sorge], it: [preoccupazione], fr: [souci] }
    sentence: La febra dil pop fa quitaus a nus.
    sentenceForm: quitaus
    sentenceMeanings:
      en: The baby's fever is a worry to us.
      de: Das Fieber des Babys macht uns Sorgen.
      it: La febbre del bebè ci dà preoccupazione.
      fr: La fièvre du bébé nous donne du souci.
    phrases:
      - rm: far quitaus
        meanings:
          en: to worry
          de: sich Sorgen machen
          it: preoccuparsi
          fr: se faire du souci
      - rm: haver quitau da
        meanings:
          en: to take care of
          de: Sorge tragen zu
          it: avere cura di
          fr: prendre soin de
  - id: schabegiar
    headword: schabegiar
    pos: verb
    pronunciation: ʃəbəˈdʑar
    auxiliary: esser
    forms:
      present: [null, null, schabegia, null, null, schabegian]
      imperfect: [null, null, schabegiava, null, null, schabegiavan]
      conditional: [null, null, schabegiass, null, null, schabegiassen]
      subjunctive: [null, null, schabegi, null, null, schabegien]
      participle: [schabegiau, schabegiaus, schabegiada, schabegiai, schabegiadas]
      imperative: [null, null]
      gerund: schabegiond
    meanings: { en: [to happen], de: [geschehen, passieren], it: [accadere, succedere], fr: [se passer, se produire] }
    synonyms: [succeder]
    sentence: Nua e cura ei igl accident schabegiaus?
    sentenceForm: schabegiaus
    sentenceMeanings:
      en: Where and when did the accident happen?
      de: Wo und wann ist der Unfall geschehen?
      it: Dove e quando è accaduto l'incidente?
      fr: Où et quand l'accident s'est-il produit ?
note:
  kind: grammar
  titles:
    en: "*Mei* or *a mi*?"
    de: "*Mei* oder *a mi*?"
    it: "*Mei* o *a mi*?"
    fr: "*Mei* ou *a mi* ?"
  body:
    en: |-
      The form *mi* belongs with *a*. After other prepositions, such as *cun*, *per*, *senza* and *tier*, use *mei* and *tei*, just as you do straight after a verb.

      Learn each verb with its pattern: you see or visit someone directly, but you say, give or advise something to someone, with *a*.
    de: |-
      Die Form *mi* gehört zu *a*. Nach anderen Präpositionen wie *cun*, *per*, *senza* und *tier* stehen *mei* und *tei*, auch wo das Deutsche den Dativ hat: «mit mir» heisst *cun mei*.

      Lerne jedes Verb mit seinem Muster: Sehen und Besuchen haben ein direktes Objekt, Sagen, Geben und Raten brauchen *a*.
    it: |-
      La forma *mi* va con *a*. Dopo le altre preposizioni, come *cun*, *per*, *senza* e *tier*, si usano *mei* e *tei*, proprio come subito dopo un verbo.

      Impara ogni verbo con la sua costruzione: si vede o si visita qualcuno, ma si dice, si dà o si consiglia qualcosa a qualcuno, con *a*.
    fr: |-
      La forme *mi* va avec *a*. Après les autres prépositions, comme *cun*, *per*, *senza* et *tier*, employez *mei* et *tei*, tout comme juste après un verbe.

      Apprenez chaque verbe avec sa construction : *veser* et *visitar* ont un objet direct, mais on dit, donne ou conseille quelque chose à quelqu'un, avec *a*.
  table:
    header: [jeu, ti]
    rows:
      - [a mi, a ti]
      - [cun mei, cun tei]
      - [per mei, per tei]
      - [senza mei, senza tei]
  examples:
    - rm: Vegns ti cun mei tiel miedi?
      meanings:
        en: Will you come to the doctor's with me?
        de: Kommst du mit mir zum Arzt?
        it: Vieni con me dal medico?
        fr: Tu viens avec moi chez le médecin ?
    - rm: Jeu visetel tei e portel a ti in regal.
      meanings:
        en: I'll visit you and bring you a present.
        de: Ich besuche dich und bringe dir ein Geschenk.
        it: Vengo a trovarti e ti porto un regalo.
        fr: Je viens te voir et je t'apporte un cadeau.
