id: age
subtitles:
  en: How old are you?
  de: Wie alt bist du?
  it: Quanti anni hai?
  fr: Quel âge as-tu ?
words:
  - id: onn
    headword: onn
    pos: noun
    gender: m
    plural: onns
    pronunciation: ɔn
    meanings: { en: [year], de: [Jahr], it: [anno], fr: [an, année] }
    sentence: Linus ei aunc pigns, el ha mo in onn.
    sentenceMeanings:
      en: Linus is still small, he's only one year old.
      de: Linus ist noch klein, er ist erst ein Jahr alt.
      it: Linus è ancora piccolo, ha solo un anno.
      fr: Linus est encore petit, il n'a qu'un an.
    phrases:
      - rm: Cons onns has ti?
        meanings:
          en: How old are you?
          de: Wie alt bist du?
          it: Quanti anni hai?
          fr: Quel âge as-tu ?
      - rm: Bien onn!
        meanings:
          en: Happy New Year!
          de: Gutes neues Jahr!
          it: Buon anno!
          fr: Bonne année !
      - rm: ad onn
        meanings:
          en: per year
          de: pro Jahr
          it: all'anno
          fr: par an
  - id: tredisch
    headword: tredisch
    pos: numeral
    pronunciation: ˈtrediʃ
    meanings: { en: [thirteen], de: [dreizehn], it: [tredici], fr: [treize] }
    sentence: Jeu hai tredisch onns, jeu sun buc in affon!
    sentenceMeanings:
      en: I'm thirteen, I'm not a child!
      de: Ich bin dreizehn, ich bin kein Kind!
      it: Ho tredici anni, non sono un bambino!
      fr: J'ai treize ans, je ne suis pas un enfant !
  - id: quitordisch
    headword: quitordisch
    pos: numeral
    pronunciation: kwiˈtɔrdiʃ
    meanings: { en: [fourteen], de: [vierzehn], it: [quattordici], fr: [quatorze] }
    sentence: Duas jamnas, quei ein quitordisch dis.
    sentenceMeanings:
      en: Two weeks, that's fourteen days.
      de: Zwei Wochen, das sind vierzehn Tage.
      it: Due settimane sono quattordici giorni.
      fr: Deux semaines, cela fait quatorze jours.
  - id: quendisch
    headword: quendisch
    pos: numeral
    pronunciation: ˈkwɛndiʃ
    meanings: { en: [fifteen], de: [fünfzehn], it: [quindici], fr: [quinze] }
    sentence: Treis caffès? Quei fa quendisch francs, per plascher.
    sentenceMeanings:
      en: Three coffees? That's fifteen francs, please.
      de: Drei Kaffee? Das macht fünfzehn Franken, bitte.
      it: Tre caffè? Fanno quindici franchi, per favore.
      fr: Trois cafés ? Ça fait quinze francs, s'il vous plaît.
  - id: sedisch
    headword: sedisch
    pos: numeral
    pronunciation: ˈsediʃ
    meanings: { en: [sixteen], de: [sechzehn], it: [sedici], fr: [seize] }
    sentence: 'Nus essan sedisch: otg da Breil ed otg da Trun.'
    sentenceMeanings:
      en: 'There are sixteen of us: eight from Brigels and eight from Trun.'
      de: 'Wir sind sechzehn: acht aus Brigels und acht aus Trun.'
      it: 'Siamo in sedici: otto di Brigels e otto di Trun.'
      fr: 'Nous sommes seize : huit de Brigels et huit de Trun.'
  - id: gissiat
    headword: gissiat
    pos: numeral
    pronunciation: dʑiˈsjat
    meanings: { en: [seventeen], de: [siebzehn], it: [diciassette], fr: [dix-sept] }
    sentence: Cheu ein mo gissiat affons. Nua ei Andri?
    sentenceMeanings:
      en: There are only seventeen children here. Where's Andri?
      de: Hier sind nur siebzehn Kinder. Wo ist Andri?
      it: Qui ci sono solo diciassette bambini. Dov'è Andri?
      fr: Il n'y a que dix-sept enfants ici. Où est Andri ?
  - id: schotg
    headword: schotg
    pos: numeral
    pronunciation: ʒɔtɕ
    meanings: { en: [eighteen], de: [achtzehn], it: [diciotto], fr: [dix-huit] }
    sentence: Cun schotg onns eis ti buca pli in affon.
    sentenceMeanings:
      en: At eighteen you're no longer a child.
      de: Mit achtzehn Jahren bist du kein Kind mehr.
      it: A diciotto anni non sei più un bambino.
      fr: À dix-huit ans, tu n'es plus un enfant.
  - id: scheniv
    headword: scheniv
    pos: numeral
    pronunciation: ˈʒenif
    meanings: { en: [nineteen], de: [neunzehn], it: [diciannove], fr: [dix-neuf] }
    sentence: Selina ha scheniv onns, aunc buca vegn.
    sentenceMeanings:
      en: Selina is nineteen, not twenty yet.
      de: Selina ist neunzehn, noch nicht zwanzig.
      it: Selina ha diciannove anni, non ancora venti.
      fr: Selina a dix-neuf ans, pas encore vingt.
  - id: vegn
    headword: vegn
    pos: numeral
    pronunciation: veɲ
    meanings: { en: [twenty], de: [zwanzig], it: [venti], fr: [vingt] }
    sentence: Vegn francs? Ti pagas diesch ed jeu era.
    sentenceMeanings:
      en: Twenty francs? You pay ten and so do I.
      de: Zwanzig Franken? Du zahlst zehn und ich auch.
      it: Venti franchi? Tu ne paghi dieci e io pure.
      fr: Vingt francs ? Tu en paies dix et moi aussi.
    phrases:
      - rm: ventgin
        meanings:
          en: twenty-one
          de: einundzwanzig
          it: ventuno
          fr: vingt et un
      - rm: ventgadus
        meanings:
          en: twenty-two
          de: zweiundzwanzig
          it: ventidue
          fr: vingt-deux
  - id: trenta
    headword: trenta
    pos: numeral
    pronunciation: ˈtrɛntə
    meanings: { en: [thirty], de: [dreissig], it: [trenta], fr: [trente] }
    sentence: Il november ha mo trenta dis.
    sentenceMeanings:
      en: November has only thirty days.
      de: Der November hat nur dreissig Tage.
      it: Novembre ha solo trenta giorni.
      fr: Novembre n'a que trente jours.
    phrases:
      - rm: trentin
        meanings:
          en: thirty-one
          de: einunddreissig
          it: trentuno
          fr: trente et un
      - rm: trentanov
        meanings:
          en: thirty-nine
          de: neununddreissig
          it: trentanove
          fr: trente-neuf
  - id: curonta
    headword: curonta
    pos: numeral
    pronunciation: kuˈrɔntə
    meanings: { en: [forty], de: [vierzig], it: [quaranta], fr: [quarante] }
    sentence: Miu um ha curonta onns ed empren ussa romontsch.
    sentenceMeanings:
      en: My husband is forty and is now learning Romansh.
      de: Mein Mann ist vierzig und lernt jetzt Romanisch.
      it: Mio marito ha quarant'anni e adesso impara il romancio.
      fr: Mon mari a quarante ans et apprend maintenant le romanche.
    phrases:
      - rm: curontin
        meanings:
          en: forty-one
          de: einundvierzig
          it: quarantuno
          fr: quarante et un
  - id: tschunconta
    headword: tschunconta
    pos: numeral
    pronunciation: tʃuŋˈkɔntə
    meanings: { en: [fifty], de: [fünfzig], it: [cinquanta], fr: [cinquante] }
    sentence: Perstgisei, jeu hai mo tschunconta francs cun mei.
    sentenceMeanings:
      en: Sorry, I only have fifty francs with me.
      de: Entschuldigen Sie, ich habe nur fünfzig Franken dabei.
      it: Scusi, ho con me solo cinquanta franchi.
      fr: Excusez-moi, je n'ai que cinquante francs sur moi.
  - id: sissonta
    headword: sissonta
    pos: numeral
    pronunciation: siˈsɔntə
    meanings: { en: [sixty], de: [sechzig], it: [sessanta], fr: [soixante] }
    sentence: Era en Surselva ha in'ura sissonta minutas.
    sentenceMeanings:
      en: Even in the Surselva an hour has sixty minutes.
      de: Auch in der Surselva hat eine Stunde sechzig Minuten.
      it: Anche in Surselva un'ora ha sessanta minuti.
      fr: En Surselva aussi, une heure compte soixante minutes.
  - id: siatonta
    headword: siatonta
    pos: numeral
    pronunciation: sjəˈtɔntə
    meanings: { en: [seventy], de: [siebzig], it: [settanta], fr: [soixante-dix, septante] }
    sentence: Tgei, Vus haveis gia siatonta onns, signur Caduff?
    sentenceMeanings:
      en: What, you're already seventy, Mr Caduff?
      de: Was, Sie sind schon siebzig, Herr Caduff?
      it: Come, Lei ha già settant'anni, signor Caduff?
      fr: Quoi, vous avez déjà soixante-dix ans, monsieur Caduff ?
  - id: otgonta
    headword: otgonta
    pos: numeral
    pronunciation: ɔˈtɕɔntə
    meanings: { en: [eighty], de: [achtzig], it: [ottanta], fr: [quatre-vingts, huitante] }
    sentence: Ina notg a Vella cuosta otgonta francs.
    sentenceMeanings:
      en: A night in Vella costs eighty francs.
      de: Eine Nacht in Vella kostet achtzig Franken.
      it: Una notte a Vella costa ottanta franchi.
      fr: Une nuit à Vella coûte quatre-vingts francs.
  - id: navonta
    headword: navonta
    pos: numeral
    pronunciation: nəˈvɔntə
    meanings: { en: [ninety], de: [neunzig], it: [novanta], fr: [quatre-vingt-dix, nonante] }
    sentence: Cun navonta onns stat Barla aunc a casa.
    sentenceMeanings:
      en: At ninety, Barla still lives at home.
      de: Mit neunzig Jahren wohnt Barla noch zu Hause.
      it: A novant'anni Barla abita ancora a casa sua.
      fr: À quatre-vingt-dix ans, Barla habite encore chez elle.
  - id: tschien
    headword: tschien
    pos: numeral
    pronunciation: tʃiən
    meanings: { en: [hundred], de: [hundert], it: [cento], fr: [cent] }
    sentence: La casa ei buca nova, ella ha tschien onns.
    sentenceMeanings:
      en: The house isn't new, it's a hundred years old.
      de: Das Haus ist nicht neu, es ist hundert Jahre alt.
      it: La casa non è nuova, ha cento anni.
      fr: La maison n'est pas neuve, elle a cent ans.
    phrases:
      - rm: duatschien
        meanings:
          en: two hundred
          de: zweihundert
          it: duecento
          fr: deux cents
      - rm: treitschien
        meanings:
          en: three hundred
          de: dreihundert
          it: trecento
          fr: trois cents
      - rm: tschuntschien
        meanings:
          en: five hundred
          de: fünfhundert
          it: cinquecento
          fr: cinq cents
  - id: melli
    headword: melli
    pos: numeral
    pronunciation: ˈmeli
    meanings: { en: [thousand], de: [tausend], it: [mille], fr: [mille] }
    sentence: Nus paghein melli francs per ina jamna a Laax.
    sentenceMeanings:
      en: We're paying a thousand francs for a week in Laax.
      de: Wir zahlen tausend Franken für eine Woche in Laax.
      it: Paghiamo mille franchi per una settimana a Laax.
      fr: Nous payons mille francs pour une semaine à Laax.
    phrases:
      - rm: duamelli
        meanings:
          en: two thousand
          de: zweitausend
          it: duemila
          fr: deux mille
      - rm: treimelli
        meanings:
          en: three thousand
          de: dreitausend
          it: tremila
          fr: trois mille
note:
  kind: grammar
  titles:
    en: Your age and bigger numbers
    de: Alter und grössere Zahlen
    it: L'età e i numeri più grandi
    fr: L'âge et les grands nombres
  body:
    en: |-
      In Sursilvan you “have” your years: give your age with *haver*, the number and *onns*.

      Compound numbers are written as one word, tens first. Before *in* and *otg*, the ten drops its final *-a*. In the twenties, *vegn* turns into *ventg-* or *ventga-*. Before *tschien* and *melli*, two and three have the special forms *dua-* and *trei-*.
    de: |-
      Auf Surselvisch «hast» du deine Jahre: Das Alter gibst du mit *haver*, der Zahl und *onns* an.

      Zusammengesetzte Zahlen sind ein Wort, und anders als im Deutschen kommt der Zehner zuerst. Vor *in* und *otg* verliert er sein *-a*. Aus *vegn* wird *ventg-* oder *ventga-*. Vor *tschien* und *melli* haben zwei und drei die Sonderformen *dua-* und *trei-*.
    it: |-
      Come in italiano, gli anni si «hanno»: dici l'età con *haver*, il numero e *onns*.

      I numeri composti si scrivono in una parola, con la decina all'inizio. Davanti a *in* e *otg* la decina perde la *-a*, come in «trentuno» e «trentotto». *Vegn* diventa *ventg-* o *ventga-*. Davanti a *tschien* e *melli*, due e tre hanno le forme speciali *dua-* e *trei-*.
    fr: |-
      Comme en français, on « a » son âge : employez *haver*, le nombre et *onns*.

      Les nombres composés s'écrivent en un mot, la dizaine en premier. Devant *in* et *otg*, la dizaine perd son *-a*. *Vegn* devient *ventg-* ou *ventga-*. Devant *tschien* et *melli*, deux et trois prennent les formes particulières *dua-* et *trei-*.
  table:
    header:
      - en: Number
        de: Zahl
        it: Numero
        fr: Nombre
      - en: In words
        de: In Worten
        it: In lettere
        fr: En lettres
    rows:
      - - en: '21'
          de: '21'
          it: '21'
          fr: '21'
        - ventgin
      - - en: '22'
          de: '22'
          it: '22'
          fr: '22'
        - ventgadus
      - - en: '31'
          de: '31'
          it: '31'
          fr: '31'
        - trentin
      - - en: '39'
          de: '39'
          it: '39'
          fr: '39'
        - trentanov
      - - en: '200'
          de: '200'
          it: '200'
          fr: '200'
        - duatschien
      - - en: 3,000
          de: '3000'
          it: '3000'
          fr: '3000'
        - treimelli
  examples:
    - rm: Cons onns ha Ursina?
      meanings:
        en: How old is Ursina?
        de: Wie alt ist Ursina?
        it: Quanti anni ha Ursina?
        fr: Quel âge a Ursina ?
    - rm: Ella ha ventgadus onns.
      meanings:
        en: She is twenty-two.
        de: Sie ist zweiundzwanzig.
        it: Ha ventidue anni.
        fr: Elle a vingt-deux ans.
