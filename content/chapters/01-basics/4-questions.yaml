id: questions
subtitles:
  en: First questions
  de: Erste Fragen
  it: Le prime domande
  fr: Premières questions
words:
  - id: co
    headword: co
    pos: adverb
    pronunciation: kɔ
    meanings: { en: [how], de: [wie], it: [come], fr: [comment] }
    hint:
      en: the question word
      de: das Fragewort
      it: la parola interrogativa
      fr: le mot interrogatif
    sentence: Bien di, dunna Spescha! Co va ei?
    sentenceMeanings:
      en: Hello, Mrs Spescha! How are you?
      de: Guten Tag, Frau Spescha! Wie geht es?
      it: Buongiorno, signora Spescha! Come va?
      fr: Bonjour, madame Spescha ! Comment ça va ?
    phrases:
      - rm: Co vai?
        meanings:
          en: How's it going?
          de: Wie geht's?
          it: Come va?
          fr: Ça va ?
      - rm: Co va ei cun tei?
        meanings:
          en: How are you? (to a friend)
          de: Wie geht es dir?
          it: Come stai?
          fr: Comment vas-tu ?
      - rm: Co va ei cun Vus?
        meanings:
          en: How are you? (polite)
          de: Wie geht es Ihnen?
          it: Come sta?
          fr: Comment allez-vous ?
  - id: ir
    headword: ir
    pos: verb
    pronunciation: ir
    auxiliary: esser
    forms:
      present: [mon, vas, va, mein, meis, van]
      imperfect: [mavel, mavas, mava, mavan, mavas, mavan]
      conditional: [mass, masses, mass, massen, masses, massen]
      subjunctive: [mondi, mondies, mondi, meien, meies, mondien]
      participle: [iu, ius, ida, i, idas]
      imperative: [va, mei]
      gerund: mond
      variant: [mondel]
      inverted: [vai]
    meanings: { en: [to go], de: [gehen, fahren], it: [andare], fr: [aller] }
    sentence: Ils affons ein staunchels e van a casa.
    sentenceForm: van
    sentenceMeanings:
      en: The children are tired and are going home.
      de: Die Kinder sind müde und gehen nach Hause.
      it: I bambini sono stanchi e vanno a casa.
      fr: Les enfants sont fatigués et vont à la maison.
    irregularNote:
      en: 'Irregular: *jeu mon*, *ti vas*, *el va*, *nus mein*. *Vai* is short for *va ei*.'
      de: 'Unregelmässig: *jeu mon*, *ti vas*, *el va*, *nus mein*. *Vai* ist kurz für *va ei*.'
      it: 'Irregolare: *jeu mon*, *ti vas*, *el va*, *nus mein*. *Vai* è la forma breve di *va ei*.'
      fr: 'Irrégulier : *jeu mon*, *ti vas*, *el va*, *nus mein*. *Vai* est la forme courte de *va ei*.'
    evidence:
      forms: The contraction vai (va ei) occurs in "Co vai?" in two corpus lines and one dictionary phrase.
  - id: ei
    headword: ei
    pos: pronoun
    pronunciation: ɛj
    forms:
      beforeVowel: [igl, gl']
    meanings: { en: [it], de: [es], it: [esso], fr: [il] }
    hint:
      en: the impersonal subject, as in “it is raining”
      de: unpersönlich, wie in «es regnet»
      it: soggetto impersonale, che in italiano non si esprime
      fr: sujet impersonnel, comme dans « il pleut »
    sentence: Engraziel, ei va fetg bein.
    sentenceMeanings:
      en: Thank you, it's going very well.
      de: Danke, es geht sehr gut.
      it: Grazie, va molto bene.
      fr: Merci, ça va très bien.
    irregularNote:
      en: 'The verb form “is” is also *ei*. Before it, the pronoun becomes *igl*: *igl ei*, “it is”.'
      de: 'Auch die Verbform «ist» lautet *ei*. Vor ihr wird das Pronomen zu *igl*: *igl ei*, «es ist».'
      it: 'Anche la forma verbale «è» si dice *ei*. Davanti a questa il pronome diventa *igl*: *igl ei*.'
      fr: "La forme verbale « est » se dit aussi *ei*. Devant elle, le pronom devient *igl* : *igl ei*, « il est, c'est »."
    phrases:
      - rm: igl ei
        meanings:
          en: it is
          de: es ist
          it: è
          fr: c'est, il est
  - id: bein
    headword: bein
    pos: adverb
    pronunciation: bɛjn
    meanings: { en: [well], de: [gut, wohl], it: [bene], fr: [bien] }
    sentence: Ti discuoras bein romontsch, Laura!
    sentenceMeanings:
      en: You speak Romansh well, Laura!
      de: Du sprichst gut Romanisch, Laura!
      it: Parli bene il romancio, Laura!
      fr: Tu parles bien le romanche, Laura !
  - id: tgi
    headword: tgi
    pos: pronoun
    pronunciation: tɕi
    meanings: { en: [who], de: [wer], it: [chi], fr: [qui] }
    hint:
      en: asks about a person
      de: fragt nach einer Person
      it: chiede di una persona
      fr: interroge sur une personne
    sentence: Tgi ei quei um? Il niev vischin?
    sentenceMeanings:
      en: Who is that man? The new neighbour?
      de: Wer ist dieser Mann? Der neue Nachbar?
      it: Chi è quell'uomo? Il nuovo vicino?
      fr: Qui est cet homme ? Le nouveau voisin ?
    phrases:
      - rm: tgi che
        meanings:
          en: "whoever, who"
          de: wer
          it: chi
          fr: "celui qui, qui"
  - id: tgei
    headword: tgei
    pos: pronoun
    pronunciation: tɕɛj
    meanings: { en: [what, which], de: [was, welcher], it: [che cosa, quale], fr: [quoi, que, quel] }
    sentence: Per mei? Tgei ei quei?
    sentenceMeanings:
      en: For me? What is it?
      de: Für mich? Was ist das?
      it: Per me? Che cos'è?
      fr: Pour moi ? Qu'est-ce que c'est ?
    phrases:
      - rm: Tgei vul quei dir?
        meanings:
          en: What does that mean?
          de: Was heisst das?
          it: Che cosa vuol dire?
          fr: Qu'est-ce que cela veut dire ?
  - id: nua
    headword: nua
    pos: adverb
    pronunciation: ˈnuə
    meanings: { en: [where, where to], de: [wo, wohin], it: [dove], fr: [où] }
    sentence: Nua stas ti? Cheu el vitg?
    sentenceMeanings:
      en: Where do you live? Here in the village?
      de: Wo wohnst du? Hier im Dorf?
      it: Dove abiti? Qui in paese?
      fr: Où habites-tu ? Ici, au village ?
  - id: danunder
    headword: danunder
    pos: adverb
    pronunciation: dəˈnundər
    meanings: { en: [where from], de: [woher], it: [da dove, di dove], fr: [d'où] }
    sentence: Danunder essas Vus? Da Turitg?
    sentenceMeanings:
      en: Where are you from? From Zurich?
      de: Woher sind Sie? Aus Zürich?
      it: Di dov'è Lei? Di Zurigo?
      fr: D'où êtes-vous ? De Zurich ?
  - id: vegnir
    headword: vegnir
    pos: verb
    pronunciation: vəˈɲir
    auxiliary: esser
    forms:
      present: [vegnel, vegns, vegn, vegnin, vegnis, vegnan]
      imperfect: [vegnevel, vegnevas, vegneva, vegnevan, vegnevas, vegnevan]
      conditional: [vegness, vegnesses, vegness, vegnessen, vegnesses, vegnessen]
      subjunctive: [vegni, vegnies, vegni, vegnîen, vegnîes, vegnien]
      participle: [vegniu, vegnius, vegnida, vegni, vegnidas]
      imperative: [neu, vegni]
      gerund: vegnend
    meanings: { en: [to come, to become], de: [kommen, werden], it: [venire, diventare], fr: [venir, devenir] }
    sentence: Nus mein a Laax. Vegns ti era?
    sentenceForm: vegns
    sentenceMeanings:
      en: We're going to Laax. Are you coming too?
      de: Wir gehen nach Laax. Kommst du auch?
      it: Andiamo a Laax. Vieni anche tu?
      fr: Nous allons à Laax. Tu viens aussi ?
    irregularNote:
      en: 'Two forms are short: *ti vegns*, *el vegn*. “Come!” is *neu*.'
      de: 'Zwei Formen sind kurz: *ti vegns*, *el vegn*. «Komm!» heisst *neu*.'
      it: 'Due forme sono brevi: *ti vegns*, *el vegn*. «Vieni!» si dice *neu*.'
      fr: 'Deux formes sont courtes : *ti vegns*, *el vegn*. « Viens ! » se dit *neu*.'
    phrases:
      - rm: jeu vegnel ad emprender
        meanings:
          en: I will learn
          de: ich werde lernen
          it: imparerò
          fr: j'apprendrai
  - id: buca
    headword: buca
    pos: adverb
    pronunciation: ˈbukə
    forms:
      variant: [buc]
    meanings: { en: [not], de: [nicht], it: [non], fr: [ne pas, pas] }
    sentence: Na, jeu sun buca da cheu.
    sentenceMeanings:
      en: No, I'm not from here.
      de: Nein, ich bin nicht von hier.
      it: No, non sono di qui.
      fr: Non, je ne suis pas d'ici.
  - id: emprender
    headword: emprender
    pos: verb
    pronunciation: əmˈprɛndər
    auxiliary: haver
    forms:
      present: [emprendel, emprendas, empren, emprendein, emprendeis, emprendan]
      imperfect: [emprendevel, emprendevas, emprendeva, emprendevan, emprendevas, emprendevan]
      conditional: [emprendess, emprendesses, emprendess, emprendessen, emprendesses, emprendessen]
      subjunctive: [emprendi, emprendies, emprendi, emprendeien, emprendeies, emprendien]
      participle: [empriu, emprius, emprida, empri, empridas]
      imperative: [empren, emprendei]
      gerund: emprendend
    meanings: { en: [to learn], de: [lernen], it: [imparare], fr: [apprendre] }
    sentence: Miu um ei da Trun, ed jeu emprendel romontsch.
    sentenceForm: emprendel
    sentenceMeanings:
      en: My husband is from Trun, and I'm learning Romansh.
      de: Mein Mann ist aus Trun, und ich lerne Romanisch.
      it: Mio marito è di Trun e io imparo il romancio.
      fr: Mon mari est de Trun, et j'apprends le romanche.
    irregularNote:
      en: Note the short form *el empren* and the participle *empriu*.
      de: Merke dir die Kurzform *el empren* und das Partizip *empriu*.
      it: Nota la forma breve *el empren* e il participio *empriu*.
      fr: Retenez la forme courte *el empren* et le participe *empriu*.
  - id: romontsch
    headword: romontsch
    pos: noun
    gender: m
    plural: romontschs
    pronunciation: rɔˈmɔntʃ
    forms:
      feminine: romontscha
      femininePlural: romontschas
    meanings: { en: [Romansh], de: [Romanisch, Rätoromanisch], it: [romancio], fr: [romanche] }
    sentence: A Vrin discuoran ils affons romontsch.
    sentenceMeanings:
      en: In Vrin the children speak Romansh.
      de: In Vrin sprechen die Kinder Romanisch.
      it: A Vrin i bambini parlano romancio.
      fr: À Vrin, les enfants parlent romanche.
    irregularNote:
      en: 'The language is *il romontsch*. The word is also an adjective: *in vitg romontsch*, *ina dunna romontscha*.'
      de: 'Die Sprache heisst *il romontsch*. Das Wort ist auch ein Adjektiv: *in vitg romontsch*, *ina dunna romontscha*.'
      it: 'La lingua è *il romontsch*. La parola è anche un aggettivo: *in vitg romontsch*, *ina dunna romontscha*.'
      fr: 'La langue se dit *il romontsch*. Le mot est aussi un adjectif : *in vitg romontsch*, *ina dunna romontscha*.'
    phrases:
      - rm: per romontsch
        meanings:
          en: in Romansh
          de: auf Romanisch
          it: in romancio
          fr: en romanche
  - id: tudestg
    headword: tudestg
    pos: noun
    gender: m
    plural: tudestgs
    pronunciation: tuˈdeʃtɕ
    forms:
      feminine: tudestga
      femininePlural: tudestgas
    meanings: { en: [German], de: [Deutsch], it: [tedesco], fr: [allemand] }
    sentence: Paul ei da Basilea e discuora tudestg.
    sentenceMeanings:
      en: Paul is from Basel and speaks German.
      de: Paul ist aus Basel und spricht Deutsch.
      it: Paul è di Basilea e parla tedesco.
      fr: Paul est de Bâle et parle allemand.
    irregularNote:
      en: 'The language is *il tudestg*. The word is also an adjective: *in num tudestg*, *ina dunna tudestga*.'
      de: 'Die Sprache heisst *il tudestg*. Das Wort ist auch ein Adjektiv: *in num tudestg*, *ina dunna tudestga*.'
      it: 'La lingua è *il tudestg*. La parola è anche un aggettivo: *in num tudestg*, *ina dunna tudestga*.'
      fr: 'La langue se dit *il tudestg*. Le mot est aussi un adjectif : *in num tudestg*, *ina dunna tudestga*.'
    phrases:
      - rm: per tudestg
        meanings:
          en: in German
          de: auf Deutsch
          it: in tedesco
          fr: en allemand
  - id: discuorer
    headword: discuorer
    pos: verb
    pronunciation: diʃˈkuərər
    auxiliary: haver
    forms:
      present: [discuorel, discuoras, discuora, discurrin, discurris, discuoran]
      imperfect: [discurrevel, discurrevas, discurreva, discurrevan, discurrevas, discurrevan]
      conditional: [discurress, discurresses, discurress, discurressen, discurresses, discurressen]
      subjunctive: [discuori, discuories, discuori, discurrîen, null, discuorien]
      participle: [discurriu, discurrius, discurrida, discurri, discurridas]
      imperative: [discuora, discurri]
      gerund: discurrend
    meanings: { en: [to speak, to talk], de: [sprechen, reden], it: [parlare], fr: [parler] }
    synonyms: [tschintschar]
    sentence: Discuora romontsch cun mei, per plascher!
    sentenceForm: discuora
    sentenceMeanings:
      en: Speak Romansh with me, please!
      de: Sprich bitte Romanisch mit mir!
      it: Parla romancio con me, per favore!
      fr: Parle romanche avec moi, s'il te plaît !
    irregularNote:
      en: 'The stem changes when the ending is stressed: *jeu discuorel*, but *nus discurrin*, *vus discurris*.'
      de: 'Ist die Endung betont, ändert sich der Stamm: *jeu discuorel*, aber *nus discurrin*, *vus discurris*.'
      it: "La radice cambia quando l'accento cade sulla desinenza: *jeu discuorel*, ma *nus discurrin*, *vus discurris*."
      fr: 'Le radical change quand la terminaison est accentuée : *jeu discuorel*, mais *nus discurrin*, *vus discurris*.'
  - id: capir
    headword: capir
    pos: verb
    pronunciation: kəˈpir
    auxiliary: haver
    forms:
      present: [capeschel, capeschas, capescha, capin, capis, capeschan]
      imperfect: [capevel, capevas, capeva, capevan, capevas, capevan]
      conditional: [capess, capesses, capess, capessen, capesses, capessen]
      subjunctive: [capeschi, capeschies, capeschi, capîen, capîes, capeschien]
      participle: [capiu, capius, capida, capi, capidas]
      imperative: [capescha, capi]
      gerund: capend
    meanings: { en: [to understand], de: [verstehen], it: [capire], fr: [comprendre] }
    sentence: Perstgisei, jeu capeschel buca quei.
    sentenceForm: capeschel
    sentenceMeanings:
      en: Sorry, I don't understand that.
      de: Entschuldigen Sie, ich verstehe das nicht.
      it: Scusi, questo non lo capisco.
      fr: Excusez-moi, je ne comprends pas cela.
    irregularNote:
      en: 'The stem adds *-esch-* except with *nus* and *vus*: *jeu capeschel*, but *nus capin*.'
      de: 'Ausser bei *nus* und *vus* wird *-esch-* eingeschoben: *jeu capeschel*, aber *nus capin*.'
      it: 'Come in «capisco», la radice si allunga con *-esch-*: *jeu capeschel*, ma *nus capin*.'
      fr: 'Le radical prend *-esch-*, sauf avec *nus* et *vus* : *jeu capeschel*, mais *nus capin*.'
    phrases:
      - rm: jeu capeschel buc
        meanings:
          en: I don't understand
          de: ich verstehe nicht
          it: non capisco
          fr: je ne comprends pas
  - id: empau
    headword: empau
    pos: adverb
    pronunciation: əmˈpaw
    meanings: { en: [a little, a bit], de: [ein wenig, ein bisschen], it: [un po'], fr: [un peu] }
    hint:
      en: a single word, used without an article
      de: ein einziges Wort, ohne Artikel
      it: una parola sola, senza articolo
      fr: un seul mot, sans article
    sentence: Gie, jeu capeschel empau romontsch.
    sentenceMeanings:
      en: Yes, I understand a little Romansh.
      de: Ja, ich verstehe ein wenig Romanisch.
      it: Sì, capisco un po' di romancio.
      fr: Oui, je comprends un peu le romanche.
  - id: mo
    headword: mo
    pos: conjunction
    pronunciation: mɔ
    meanings: { en: [but, only], de: [aber, nur], it: [ma, solo], fr: [mais, seulement] }
    sentence: El capescha romontsch, mo el discuora tudestg.
    sentenceMeanings:
      en: He understands Romansh, but he speaks German.
      de: Er versteht Romanisch, aber er spricht Deutsch.
      it: Capisce il romancio, ma parla tedesco.
      fr: Il comprend le romanche, mais il parle allemand.
    phrases:
      - rm: mo empau
        meanings:
          en: only a little
          de: nur ein wenig
          it: solo un po'
          fr: seulement un peu
  - id: plaunsiu
    headword: plaunsiu
    pos: adverb
    pronunciation: plawnˈsiw
    meanings: { en: [slowly, gradually], de: [langsam, allmählich], it: [lentamente, pian piano], fr: [lentement, peu à peu] }
    sentence: Discurri plaunsiu, per plascher! Jeu emprendel aunc.
    sentenceMeanings:
      en: Speak slowly, please! I'm still learning.
      de: Sprechen Sie bitte langsam! Ich lerne noch.
      it: Parli lentamente, per favore! Sto ancora imparando.
      fr: Parlez lentement, s'il vous plaît ! J'apprends encore.
note:
  kind: grammar
  titles:
    en: Asking and saying no
    de: Fragen und verneinen
    it: Domandare e negare
    fr: La question et la négation
  body:
    en: |-
      To ask a question, put the verb before the subject: *ti vegns* becomes *vegns ti?* A question word such as *nua* or *tgei* goes in front. Before *el* and *ella*, the verb *ei* becomes *eis*.

      For “not”, put *buca* after the verb; there is no helper like English “do”. Before a vowel and at the end of a sentence it is usually *buc*.
    de: |-
      In der Frage steht das Verb wie im Deutschen vor dem Subjekt: Aus *ti vegns* wird *vegns ti?* Ein Fragewort wie *nua* oder *tgei* kommt an den Anfang. Vor *el* und *ella* wird das Verb *ei* zu *eis*.

      Zum Verneinen setzt du *buca* hinter das Verb. Vor einem Vokal und am Satzende heisst es meist *buc*.
    it: |-
      Per fare una domanda metti il verbo prima del soggetto: *ti vegns* diventa *vegns ti?* Una parola interrogativa come *nua* o *tgei* va all'inizio. Davanti a *el* ed *ella* il verbo *ei* diventa *eis*.

      Per negare metti *buca* dopo il verbo, non prima come «non». Davanti a vocale e in fine di frase si usa di solito *buc*.
    fr: |-
      Pour poser une question, placez le verbe avant le sujet : *ti vegns* devient *vegns ti?* Un mot interrogatif comme *nua* ou *tgei* vient en tête. Devant *el* et *ella*, le verbe *ei* devient *eis*.

      La négation tient en un mot, *buca*, placé après le verbe comme « pas ». Devant une voyelle et en fin de phrase, on dit le plus souvent *buc*.
  examples:
    - rm: Nua eis ella?
      meanings:
        en: Where is she?
        de: Wo ist sie?
        it: Dov'è lei?
        fr: Où est-elle ?
    - rm: Ella ei buc a casa.
      meanings:
        en: She isn't at home.
        de: Sie ist nicht zu Hause.
        it: Non è a casa.
        fr: Elle n'est pas à la maison.
    - rm: Capeschas ti buca tudestg?
      meanings:
        en: Don't you understand German?
        de: Verstehst du kein Deutsch?
        it: Non capisci il tedesco?
        fr: Tu ne comprends pas l'allemand ?
