id: coffee
subtitles:
  en: Ordering a coffee
  de: Einen Kaffee bestellen
  it: Ordinare un caffè
  fr: Commander un café
words:
  - id: caffe
    headword: caffè
    pos: noun
    gender: m
    plural: caffès
    pronunciation: kəˈfɛ
    meanings: { en: [coffee], de: [Kaffee], it: [caffè], fr: [café] }
    sentence: In caffè cun latg, per plascher!
    sentenceMeanings:
      en: A coffee with milk, please!
      de: Einen Kaffee mit Milch, bitte!
      it: Un caffè con latte, per favore!
      fr: Un café au lait, s'il vous plaît !
  - id: te
    headword: te
    pos: noun
    gender: m
    plural: tes
    pronunciation: te
    meanings: { en: [tea], de: [Tee], it: [tè], fr: [thé] }
    sentence: La sera beibel jeu te, buca caffè.
    sentenceMeanings:
      en: In the evening I drink tea, not coffee.
      de: Am Abend trinke ich Tee, keinen Kaffee.
      it: La sera bevo tè, non caffè.
      fr: Le soir, je bois du thé, pas de café.
    evidence:
      gender: The corpus has "in te" and "quei te engles"; the glosses have "te ner" and "te freid", all masculine.
  - id: aua
    headword: aua
    pos: noun
    gender: f
    plural: auas
    pronunciation: ˈawə
    meanings: { en: [water], de: [Wasser], it: [acqua], fr: [eau] }
    sentence: Per mei mo empau aua, engraziel.
    sentenceMeanings:
      en: Just a little water for me, thank you.
      de: Für mich nur ein wenig Wasser, danke.
      it: Per me solo un po' d'acqua, grazie.
      fr: Pour moi, juste un peu d'eau, merci.
  - id: latg
    headword: latg
    pos: noun
    gender: m
    pronunciation: latɕ
    meanings: { en: [milk], de: [Milch], it: [latte], fr: [lait] }
    sentence: Ils affons pigns beiban latg.
    sentenceMeanings:
      en: Small children drink milk.
      de: Kleine Kinder trinken Milch.
      it: I bambini piccoli bevono latte.
      fr: Les petits enfants boivent du lait.
  - id: zucher
    headword: zucher
    pos: noun
    gender: m
    plural: zuchers
    pronunciation: ˈtsukər
    meanings: { en: [sugar], de: [Zucker], it: [zucchero], fr: [sucre] }
    sentence: Prendas ti zucher el caffè?
    sentenceMeanings:
      en: Do you take sugar in your coffee?
      de: Nimmst du Zucker in den Kaffee?
      it: Prendi lo zucchero nel caffè?
      fr: Tu prends du sucre dans ton café ?
  - id: cun
    headword: cun
    pos: preposition
    pronunciation: kun
    forms:
      fused:
        cul: [cun, il]
        cugl: [cun, igl]
        culla: [cun, la]
        cull': [cun, l']
        culs: [cun, ils]
        cullas: [cun, las]
    meanings: { en: [with], de: [mit], it: [con], fr: [avec] }
    sentence: Rita beiba in te cun la vischina.
    sentenceMeanings:
      en: Rita is drinking tea with her neighbour.
      de: Rita trinkt einen Tee mit der Nachbarin.
      it: Rita beve un tè con la vicina.
      fr: Rita boit un thé avec la voisine.
  - id: senza
    headword: senza
    pos: preposition
    pronunciation: ˈsɛntsə
    forms:
      beforeVowel: [senz']
    meanings: { en: [without], de: [ohne], it: [senza], fr: [sans] }
    sentence: Senza caffè va ei buc!
    sentenceMeanings:
      en: Nothing works without coffee!
      de: Ohne Kaffee geht es nicht!
      it: Senza caffè non si va avanti!
      fr: Sans café, ça ne va pas !
  - id: ni
    headword: ni
    pos: conjunction
    pronunciation: ni
    meanings: { en: [or], de: [oder], it: [o, oppure], fr: [ou] }
    sentence: Tgei prendeis Vus, te ni caffè?
    sentenceMeanings:
      en: What will you have, tea or coffee?
      de: Was nehmen Sie, Tee oder Kaffee?
      it: Che cosa prende, tè o caffè?
      fr: Que prenez-vous, du thé ou du café ?
  - id: vuler
    headword: vuler
    pos: verb
    pronunciation: vuˈler
    auxiliary: haver
    forms:
      present: [vi, vul, vul, lein, leis, vulan]
      imperfect: [level, levas, leva, levan, levas, levan]
      conditional: [less, lesses, less, lessen, lesses, lessen]
      subjunctive: [vegli, veglies, vegli, leien, leies, veglien]
      participle: [vuliu, null, null, null, null]
      imperative: [null, null]
      gerund: vulend
      variant: [vulein, vuleis, vulevel, vulevas, vuleva, vulevan, vuless, vulesses, vulessen]
    meanings: { en: [to want], de: [wollen], it: [volere], fr: [vouloir] }
    sentence: Vul ti era in te, Mengia?
    sentenceForm: vul
    sentenceMeanings:
      en: Do you want a tea too, Mengia?
      de: Willst du auch einen Tee, Mengia?
      it: Vuoi un tè anche tu, Mengia?
      fr: Tu veux aussi un thé, Mengia ?
    irregularNote:
      en: 'Irregular: *jeu vi*, *ti vul*, *el vul*, *nus lein*, *vus leis*. For a polite wish, say *jeu less*.'
      de: 'Unregelmässig: *jeu vi*, *ti vul*, *el vul*, *nus lein*, *vus leis*. Höflich sagst du *jeu less*.'
      it: 'Irregolare: *jeu vi*, *ti vul*, *el vul*, *nus lein*, *vus leis*. Per una richiesta cortese usa *jeu less*.'
      fr: 'Irrégulier : *jeu vi*, *ti vul*, *el vul*, *nus lein*, *vus leis*. Pour une demande polie, dites *jeu less*.'
    phrases:
      - rm: jeu less
        meanings:
          en: I would like
          de: ich möchte
          it: vorrei
          fr: je voudrais
      - rm: Lein ir!
        meanings:
          en: Let's go!
          de: Gehen wir!
          it: Andiamo!
          fr: Allons-y !
  - id: bugen
    headword: bugen
    pos: adverb
    pronunciation: buˈdʑɛn
    meanings: { en: [gladly, willingly], de: [gern], it: [volentieri], fr: [volontiers] }
    sentence: In caffè cun tei? Gie, bugen!
    sentenceMeanings:
      en: A coffee with you? Yes, gladly!
      de: Einen Kaffee mit dir? Ja, gern!
      it: Un caffè con te? Sì, volentieri!
      fr: Un café avec toi ? Oui, volontiers !
    phrases:
      - rm: jeu hai bugen
        meanings:
          en: I like
          de: ich habe gern, ich mag
          it: mi piace
          fr: j'aime
      - rm: jeu vess bugen
        meanings:
          en: I'd like to have
          de: ich hätte gern
          it: vorrei avere
          fr: j'aimerais avoir
      - rm: pli bugen
        meanings:
          en: "rather, preferably"
          de: lieber
          it: più volentieri
          fr: "plutôt, de préférence"
  - id: beiber
    headword: beiber
    pos: verb
    pronunciation: ˈbɛjbər
    auxiliary: haver
    forms:
      present: [beibel, beibas, beiba, buin, buis, beiban]
      imperfect: [buevel, buevas, bueva, buevan, buevas, buevan]
      conditional: [buess, buesses, buess, buessen, buesses, buessen]
      subjunctive: [beibi, beibies, beibi, buîen, buîes, beibien]
      participle: [buiu, buius, buida, bui, buidas]
      imperative: [beiba, bui]
      gerund: buend
    meanings: { en: [to drink], de: [trinken], it: [bere], fr: [boire] }
    sentence: Tgei vul ti beiber? Aua ni latg?
    sentenceMeanings:
      en: What do you want to drink? Water or milk?
      de: Was willst du trinken? Wasser oder Milch?
      it: Che cosa vuoi bere? Acqua o latte?
      fr: Que veux-tu boire ? De l'eau ou du lait ?
    irregularNote:
      en: 'The stem shrinks when the ending is stressed: *jeu beibel*, but *nus buin*, *vus buis*; participle *buiu*.'
      de: 'Ist die Endung betont, schrumpft der Stamm: *jeu beibel*, aber *nus buin*, *vus buis*; Partizip *buiu*.'
      it: "La radice si riduce quando l'accento cade sulla desinenza: *jeu beibel*, ma *nus buin*, *vus buis*; participio *buiu*."
      fr: 'Le radical se réduit quand la terminaison est accentuée : *jeu beibel*, mais *nus buin*, *vus buis* ; participe *buiu*.'
  - id: prender
    headword: prender
    pos: verb
    pronunciation: ˈprɛndər
    auxiliary: haver
    forms:
      present: [prendel, prendas, pren, prendein, prendeis, prendan]
      imperfect: [prendevel, prendevas, prendeva, prendevan, prendevas, prendevan]
      conditional: [prendess, prendesses, prendess, prendessen, prendesses, prendessen]
      subjunctive: [prendi, prendies, prendi, prendeien, prendeies, prendien]
      participle: [priu, prius, prida, pri, pridas]
      imperative: [pren, prendei]
      gerund: prendend
    meanings: { en: [to take], de: [nehmen], it: [prendere], fr: [prendre] }
    sentence: Jeu prendel in te senza zucher.
    sentenceForm: prendel
    sentenceMeanings:
      en: I'll take a tea without sugar.
      de: Ich nehme einen Tee ohne Zucker.
      it: Prendo un tè senza zucchero.
      fr: Je prends un thé sans sucre.
    irregularNote:
      en: Note the short form *el pren* and the participle *priu*.
      de: Merke dir die Kurzform *el pren* und das Partizip *priu*.
      it: Nota la forma breve *el pren* e il participio *priu*.
      fr: Retenez la forme courte *el pren* et le participe *priu*.
  - id: far
    headword: far
    pos: verb
    pronunciation: far
    auxiliary: haver
    forms:
      present: [fetsch, fas, fa, fagein, fageis, fan]
      imperfect: [fagevel, fagevas, fageva, fagevan, fagevas, fagevan]
      conditional: [fagess, fagesses, fagess, fagessen, fagesses, fagessen]
      subjunctive: [fetschi, fetschies, fetschi, fageien, fageies, fetschien]
      participle: [fatg, fatgs, fatga, fatgs, fatgas]
      imperative: [fai, fagei]
      gerund: fagend
      variant: [fetschel]
    meanings: { en: [to do, to make], de: [machen, tun], it: [fare], fr: [faire] }
    sentence: Mia vischina fa in bien caffè.
    sentenceForm: fa
    sentenceMeanings:
      en: My neighbour makes good coffee.
      de: Meine Nachbarin macht einen guten Kaffee.
      it: La mia vicina fa un buon caffè.
      fr: Ma voisine fait un bon café.
    irregularNote:
      en: 'Irregular: *jeu fetsch*, *ti fas*, *el fa*, *nus fagein*; participle *fatg*.'
      de: 'Unregelmässig: *jeu fetsch*, *ti fas*, *el fa*, *nus fagein*; Partizip *fatg*.'
      it: 'Irregolare: *jeu fetsch*, *ti fas*, *el fa*, *nus fagein*; participio *fatg*.'
      fr: 'Irrégulier : *jeu fetsch*, *ti fas*, *el fa*, *nus fagein* ; participe *fatg*.'
    phrases:
      - rm: quei fa nuot
        meanings:
          en: it doesn't matter
          de: das macht nichts
          it: non fa niente
          fr: ça ne fait rien
  - id: aunc
    headword: aunc
    pos: adverb
    pronunciation: awŋk
    meanings: { en: [still, yet, another], de: [noch], it: [ancora], fr: [encore] }
    sentence: Tgau, Rita! Stas ti aunc a Trun?
    sentenceMeanings:
      en: Hi, Rita! Do you still live in Trun?
      de: Hallo, Rita! Wohnst du noch in Trun?
      it: Ciao, Rita! Abiti ancora a Trun?
      fr: Salut, Rita ! Tu habites encore à Trun ?
    phrases:
      - rm: aunc buc
        meanings:
          en: not yet
          de: noch nicht
          it: non ancora
          fr: pas encore
      - rm: aunc in caffè
        meanings:
          en: another coffee
          de: noch einen Kaffee
          it: un altro caffè
          fr: encore un café
      - rm: aunc inaga
        meanings:
          en: once more
          de: noch einmal
          it: ancora una volta
          fr: encore une fois
  - id: con
    headword: con
    pos: determiner
    pronunciation: kɔn
    forms:
      feminine: conta
      masculinePlural: cons
      femininePlural: contas
    meanings: { en: [how much, how many], de: [wie viel, wie viele], it: [quanto, quanti], fr: [combien] }
    sentence: Con zucher vul ti el te?
    sentenceMeanings:
      en: How much sugar do you want in your tea?
      de: Wie viel Zucker willst du in den Tee?
      it: Quanto zucchero vuoi nel tè?
      fr: Combien de sucre veux-tu dans ton thé ?
    phrases:
      - rm: Con fa quei?
        meanings:
          en: How much does that come to?
          de: Wie viel macht das?
          it: Quanto fa?
          fr: Ça fait combien ?
  - id: custar
    headword: custar
    pos: verb
    pronunciation: kuʃˈtar
    auxiliary: haver
    forms:
      present: [cuostel, cuostas, cuosta, custein, custeis, cuostan]
      imperfect: [custavel, custavas, custava, custavan, custavas, custavan]
      conditional: [custass, custasses, custass, custassen, custasses, custassen]
      subjunctive: [cuosti, cuosties, cuosti, custeien, custeies, cuostien]
      participle: [custau, null, null, null, null]
      imperative: [null, null]
      gerund: custond
    meanings: { en: [to cost], de: [kosten], it: [costare], fr: [coûter] }
    sentence: Perstgisei, con cuosta in caffè?
    sentenceForm: cuosta
    sentenceMeanings:
      en: Excuse me, how much does a coffee cost?
      de: Entschuldigen Sie, wie viel kostet ein Kaffee?
      it: Scusi, quanto costa un caffè?
      fr: Excusez-moi, combien coûte un café ?
    irregularNote:
      en: 'The stressed stem has *-uo-*: *el cuosta*, *els cuostan*.'
      de: 'Der betonte Stamm hat *-uo-*: *el cuosta*, *els cuostan*.'
      it: 'La radice accentata ha *-uo-*: *el cuosta*, *els cuostan*.'
      fr: 'Le radical accentué prend *-uo-* : *el cuosta*, *els cuostan*.'
  - id: franc
    headword: franc
    pos: noun
    gender: m
    plural: francs
    pronunciation: fraŋk
    meanings: { en: [franc], de: [Franken], it: [franco], fr: [franc] }
    sentence: L'aua cuosta mo in franc.
    sentenceMeanings:
      en: The water costs only one franc.
      de: Das Wasser kostet nur einen Franken.
      it: L'acqua costa solo un franco.
      fr: L'eau ne coûte qu'un franc.
  - id: pagar
    headword: pagar
    pos: verb
    pronunciation: pəˈɡar
    auxiliary: haver
    forms:
      present: [paghel, pagas, paga, paghein, pagheis, pagan]
      imperfect: [pagavel, pagavas, pagava, pagavan, pagavas, pagavan]
      conditional: [pagass, pagasses, pagass, pagassen, pagasses, pagassen]
      subjunctive: [paghi, paghies, paghi, pagheien, pagheies, paghien]
      participle: [pagau, pagaus, pagada, pagai, pagadas]
      imperative: [paga, paghei]
      gerund: pagond
    meanings: { en: [to pay], de: [bezahlen, zahlen], it: [pagare], fr: [payer] }
    sentence: Jeu less pagar. Con fa quei?
    sentenceMeanings:
      en: I'd like to pay. How much is it?
      de: Ich möchte bezahlen. Wie viel macht das?
      it: Vorrei pagare. Quanto fa?
      fr: Je voudrais payer. Ça fait combien ?
    irregularNote:
      en: 'The spelling *-gh-* keeps the hard sound: *jeu paghel*, *nus paghein*.'
      de: 'Die Schreibung *-gh-* bewahrt den harten Laut: *jeu paghel*, *nus paghein*.'
      it: 'Come in italiano, *-gh-* conserva il suono duro: *jeu paghel*, *nus paghein*.'
      fr: 'La graphie *-gh-* conserve le son dur : *jeu paghel*, *nus paghein*.'
  - id: grazia
    headword: grazia
    pos: interjection
    pronunciation: ˈɡratsjə
    meanings: { en: [thanks], de: [danke], it: [grazie], fr: [merci] }
    sentence: Ti pagas miu caffè? Grazia, Toni!
    sentenceMeanings:
      en: You're paying for my coffee? Thanks, Toni!
      de: Du zahlst meinen Kaffee? Danke, Toni!
      it: Mi paghi il caffè? Grazie, Toni!
      fr: Tu paies mon café ? Merci, Toni !
    phrases:
      - rm: grazia fetg
        meanings:
          en: thanks a lot
          de: vielen Dank
          it: grazie mille
          fr: merci beaucoup
note:
  kind: culture
  titles:
    en: At the village inn
    de: In der Dorfwirtschaft
    it: All'osteria del paese
    fr: À l'auberge du village
  body:
    en: |-
      In a Surselva village you go to the *ustria* for your coffee: it is café, restaurant and meeting place in one. You order and pay at the table. Service is included, as everywhere in Switzerland, but most people round up.

      Adult Romansh speakers also speak German, and often switch to it for a stranger. That is meant kindly. Say that you are learning, and carry on in Romansh.
    de: |-
      Für einen Kaffee gehst du in der Surselva in die *ustria*: Sie ist Café, Restaurant und Dorftreffpunkt in einem. Bestellt und bezahlt wird am Tisch. Der Service ist wie überall in der Schweiz inbegriffen, doch die meisten runden auf.

      Erwachsene Romanischsprachige können auch Deutsch und wechseln bei Fremden oft die Sprache. Das ist freundlich gemeint. Sag, dass du lernst, und bleib beim Romanischen.
    it: |-
      In Surselva il caffè si prende all'*ustria*, che è insieme bar, ristorante e ritrovo del paese. Si ordina e si paga al tavolo. Il servizio è compreso, come in tutta la Svizzera, ma di solito si arrotonda.

      Gli adulti di lingua romancia parlano anche tedesco e spesso lo usano con i forestieri. È una gentilezza. Di' che stai imparando e continua in romancio.
    fr: |-
      En Surselva, le café se prend dans une *ustria*, à la fois bistrot, restaurant et lieu de rencontre du village. On commande et on paie à table. Le service est compris, comme partout en Suisse, mais on arrondit volontiers.

      Les adultes de langue romanche parlent aussi l'allemand et y passent souvent avec un inconnu. C'est par gentillesse. Dites que vous apprenez, et continuez en romanche.
  examples:
    - rm: Jeu less in caffè, per plascher.
      meanings:
        en: I'd like a coffee, please.
        de: Ich möchte einen Kaffee, bitte.
        it: Vorrei un caffè, per favore.
        fr: Je voudrais un café, s'il vous plaît.
    - rm: Per romontsch, per plascher! Jeu vi emprender.
      meanings:
        en: In Romansh, please! I want to learn.
        de: Auf Romanisch, bitte! Ich will lernen.
        it: In romancio, per favore! Voglio imparare.
        fr: En romanche, s'il vous plaît ! Je veux apprendre.
