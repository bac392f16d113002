id: fruit
subtitles:
  en: Fruit and vegetables
  de: Obst und Gemüse
  it: Frutta e verdura
  fr: Fruits et légumes
words:
  - id: fretg
    headword: fretg
    pos: noun
    gender: m
    plural: fretgs
    pronunciation: fretɕ
    meanings: { en: [fruit], de: [Frucht], it: [frutto], fr: [fruit] }
    sentence: Vul ti in fretg? Nus havein meila e péra.
    sentenceMeanings:
      en: Do you want a piece of fruit? We have apples and pears.
      de: Willst du eine Frucht? Wir haben Äpfel und Birnen.
      it: Vuoi un frutto? Abbiamo mele e pere.
      fr: Tu veux un fruit ? Nous avons des pommes et des poires.
  - id: meil
    headword: meil
    pos: noun
    gender: m
    plural: meils
    pronunciation: mɛjl
    forms:
      collective: meila
    meanings: { en: [apple], de: [Apfel], it: [mela], fr: [pomme] }
    sentence: Gion maglia mintga di in meil ord nies iert.
    sentenceMeanings:
      en: Every day Gion eats an apple from our garden.
      de: Gion isst jeden Tag einen Apfel aus unserem Garten.
      it: Ogni giorno Gion mangia una mela del nostro giardino.
      fr: Chaque jour, Gion mange une pomme de notre jardin.
    irregularNote:
      en: Apples that you count are *meils*; apples in general are *la meila*, a feminine singular.
      de: Gezählte Äpfel sind *meils*; Äpfel als Menge heissen *la meila*, ein weiblicher Singular.
      it: Le mele che si contano sono *meils*; le mele in generale sono *la meila*, un femminile singolare.
      fr: Les pommes que l'on compte sont des *meils* ; les pommes en général se disent *la meila*, un féminin singulier.
  - id: per-pear
    headword: pér
    pos: noun
    gender: m
    plural: pérs
    pronunciation: per
    forms:
      collective: péra
    meanings: { en: [pear, not until], de: [Birne, erst], it: [pera, non prima di], fr: [poire, pas avant] }
    sentence: Quei pér ei dultschs sco mèl.
    sentenceMeanings:
      en: This pear is as sweet as honey.
      de: Diese Birne ist süss wie Honig.
      it: Questa pera è dolce come il miele.
      fr: Cette poire est douce comme le miel.
    irregularNote:
      en: Pears that you count are *pérs*; pears in general are *la péra*, a feminine singular.
      de: Gezählte Birnen sind *pérs*; Birnen als Menge heissen *la péra*, ein weiblicher Singular.
      it: Le pere che si contano sono *pérs*; le pere in generale sono *la péra*, un femminile singolare.
      fr: Les poires que l'on compte sont des *pérs* ; les poires en général se disent *la péra*, un féminin singulier.
  - id: tscherescha
    headword: tscherescha
    pos: noun
    gender: f
    plural: tschereschas
    pronunciation: tʃəˈreʒə
    meanings: { en: [cherry], de: [Kirsche], it: [ciliegia], fr: [cerise] }
    sentence: Il fenadur ein nossas tschereschas madiras.
    sentenceForm: tschereschas
    sentenceMeanings:
      en: In July our cherries are ripe.
      de: Im Juli sind unsere Kirschen reif.
      it: A luglio le nostre ciliegie sono mature.
      fr: En juillet, nos cerises sont mûres.
  - id: iua
    headword: iua
    pos: noun
    gender: f
    plural: iuas
    pronunciation: ˈiwə
    meanings: { en: [grape], de: [Traube], it: [uva], fr: [raisin] }
    sentence: Cun quellas iuas fa miu padrin in bien vin.
    sentenceForm: iuas
    sentenceMeanings:
      en: My godfather makes a good wine with these grapes.
      de: Aus diesen Trauben macht mein Pate einen guten Wein.
      it: Con quest'uva il mio padrino fa un buon vino.
      fr: Avec ces raisins, mon parrain fait un bon vin.
  - id: farbun
    headword: farbun
    pos: noun
    gender: m
    plural: farbuns
    pronunciation: fərˈbun
    meanings: { en: [strawberry], de: [Erdbeere], it: [fragola], fr: [fraise] }
    sentence: Tier la tatta dat ei farbuns cun groma.
    sentenceForm: farbuns
    sentenceMeanings:
      en: At Grandmother's there are strawberries and cream.
      de: Bei der Grossmutter gibt es Erdbeeren mit Rahm.
      it: Dalla nonna ci sono le fragole con la panna.
      fr: Chez grand-mère, il y a des fraises à la crème.
  - id: oranscha
    headword: oranscha
    pos: noun
    gender: f
    plural: oranschas
    pronunciation: ɔˈranʒə
    meanings: { en: [orange], de: [Orange], it: [arancia], fr: [orange] }
    sentence: Per in migiel suc drovel jeu treis oranschas.
    sentenceForm: oranschas
    sentenceMeanings:
      en: For a glass of juice I need three oranges.
      de: Für ein Glas Saft brauche ich drei Orangen.
      it: Per un bicchiere di succo mi servono tre arance.
      fr: Pour un verre de jus, il me faut trois oranges.
  - id: citrona
    headword: citrona
    pos: noun
    gender: f
    plural: citronas
    pronunciation: tsiˈtrɔnə
    meanings: { en: [lemon], de: [Zitrone], it: [limone], fr: [citron] }
    sentence: Leis Vus il te cun latg ni cun citrona?
    sentenceMeanings:
      en: Would you like your tea with milk or with lemon?
      de: Möchten Sie den Tee mit Milch oder mit Zitrone?
      it: Vuole il tè con il latte o con il limone?
      fr: Voulez-vous le thé au lait ou au citron ?
  - id: nusch
    headword: nusch
    pos: noun
    gender: f
    plural: nuschs
    pronunciation: nuʃ
    meanings: { en: [nut, walnut], de: [Nuss, Baumnuss], it: [noce], fr: [noix] }
    sentence: Bab, jeu sai buc arver quella nusch!
    sentenceMeanings:
      en: Dad, I can't open this nut!
      de: Papa, ich kann diese Nuss nicht öffnen!
      it: Papà, non riesco ad aprire questa noce!
      fr: Papa, je n'arrive pas à ouvrir cette noix !
  - id: legum
    headword: legum
    pos: noun
    gender: m
    plural: legums
    pronunciation: ləˈɡum
    meanings: { en: [vegetable], de: [Gemüse], it: [verdura, ortaggio], fr: [légume] }
    sentence: Tut nos legums creschan davos la casa.
    sentenceForm: legums
    sentenceMeanings:
      en: All our vegetables grow behind the house.
      de: Unser ganzes Gemüse wächst hinter dem Haus.
      it: Tutte le nostre verdure crescono dietro la casa.
      fr: Tous nos légumes poussent derrière la maison.
  - id: truffel
    headword: truffel
    pos: noun
    gender: m
    plural: truffels
    pronunciation: ˈtrufəl
    meanings: { en: [potato], de: [Kartoffel], it: [patata], fr: [pomme de terre] }
    sentence: Nus havein aunc trenta kilos truffels en tschaler.
    sentenceForm: truffels
    sentenceMeanings:
      en: We still have thirty kilos of potatoes in the cellar.
      de: Wir haben noch dreissig Kilo Kartoffeln im Keller.
      it: Abbiamo ancora trenta chili di patate in cantina.
      fr: Nous avons encore trente kilos de pommes de terre à la cave.
  - id: tomata
    headword: tomata
    pos: noun
    gender: f
    plural: tomatas
    pronunciation: tɔˈmatə
    meanings: { en: [tomato], de: [Tomate], it: [pomodoro], fr: [tomate] }
    sentence: A Sedrun creschan las tomatas mo plaunsiu.
    sentenceForm: tomatas
    sentenceMeanings:
      en: In Sedrun tomatoes grow only slowly.
      de: In Sedrun wachsen die Tomaten nur langsam.
      it: A Sedrun i pomodori crescono solo lentamente.
      fr: À Sedrun, les tomates ne poussent que lentement.
  - id: tschaguola
    headword: tschaguola
    pos: noun
    gender: f
    plural: tschaguolas
    pronunciation: tʃəˈɡuələ
    meanings: { en: [onion], de: [Zwiebel], it: [cipolla], fr: [oignon] }
    sentence: Tgi taglia las tschaguolas? Jeu buc!
    sentenceForm: tschaguolas
    sentenceMeanings:
      en: Who's cutting the onions? Not me!
      de: Wer schneidet die Zwiebeln? Ich nicht!
      it: Chi taglia le cipolle? Io no!
      fr: Qui coupe les oignons ? Pas moi !
  - id: salata
    headword: salata
    pos: noun
    gender: f
    plural: salatas
    pronunciation: səˈlatə
    meanings: { en: [salad, lettuce], de: [Salat], it: [insalata], fr: [salade] }
    sentence: Ti stos aunc lavar la salata e las tomatas.
    sentenceMeanings:
      en: You still have to wash the lettuce and the tomatoes.
      de: Du musst noch den Salat und die Tomaten waschen.
      it: Devi ancora lavare l'insalata e i pomodori.
      fr: Tu dois encore laver la salade et les tomates.
  - id: buliu
    headword: buliu
    pos: noun
    gender: m
    plural: bulius
    pronunciation: buˈliw
    meanings: { en: [mushroom], de: [Pilz], it: [fungo], fr: [champignon] }
    sentence: Jeu magliel mo bulius che jeu enconuschel.
    sentenceForm: bulius
    sentenceMeanings:
      en: I only eat mushrooms that I know.
      de: Ich esse nur Pilze, die ich kenne.
      it: Mangio solo i funghi che conosco.
      fr: Je ne mange que les champignons que je connais.
  - id: madir
    headword: madir
    pos: adjective
    pronunciation: məˈdir
    forms:
      feminine: madira
      masculinePlural: madirs
      femininePlural: madiras
      predicative: madirs
    meanings: { en: [ripe, mature], de: [reif], it: [maturo], fr: [mûr] }
    sentence: Maglia buca quels farbuns, els ein aunc buca madirs!
    sentenceForm: madirs
    sentenceMeanings:
      en: Don't eat those strawberries, they aren't ripe yet!
      de: Iss diese Erdbeeren nicht, sie sind noch nicht reif!
      it: Non mangiare quelle fragole, non sono ancora mature!
      fr: Ne mange pas ces fraises, elles ne sont pas encore mûres !
  - id: kilo
    headword: kilo
    pos: noun
    gender: m
    plural: kilos
    pronunciation: ˈkilɔ
    meanings: { en: [kilo], de: [Kilo], it: [chilo], fr: [kilo] }
    sentence: Con cuosta in kilo tschereschas?
    sentenceMeanings:
      en: How much is a kilo of cherries?
      de: Wie viel kostet ein Kilo Kirschen?
      it: Quanto costa un chilo di ciliegie?
      fr: Combien coûte un kilo de cerises ?
  - id: preferir
    headword: preferir
    pos: verb
    pronunciation: prəfəˈrir
    auxiliary: haver
    forms:
      present: [prefereschel, prefereschas, preferescha, preferin, preferis, prefereschan]
      imperfect: [preferevel, preferevas, prefereva, preferevan, preferevas, preferevan]
      conditional: [preferess, preferesses, preferess, preferessen, preferesses, preferessen]
      subjunctive: [prefereschi, prefereschies, prefereschi, preferîen, preferîes, prefereschien]
      participle: [preferiu, preferius, preferida, preferi, preferidas]
      imperative: [preferescha, preferi]
      gerund: preferend
    meanings: { en: [to prefer], de: [vorziehen, bevorzugen], it: [preferire], fr: [préférer] }
    sentence: Anna beiba bugen caffè, mo jeu prefereschel te.
    sentenceForm: prefereschel
    sentenceMeanings:
      en: Anna likes drinking coffee, but I prefer tea.
      de: Anna trinkt gern Kaffee, aber ich ziehe Tee vor.
      it: Anna beve volentieri il caffè, ma io preferisco il tè.
      fr: Anna aime boire du café, mais moi, je préfère le thé.
note:
  kind: grammar
  titles:
    en: Liking and wanting
    de: Mögen und wollen
    it: Gusti e desideri
    fr: Aimer et vouloir
  body:
    en: |-
      To say that you like something, use *haver bugen*, literally ‘to have gladly’. For something you like doing, put *bugen* after that verb: *jeu magliel bugen*. *Pli bugen* says what you prefer.

      *Jeu vi* is a plain ‘I want’. In a shop or at table, *jeu less* and *jeu vess bugen* are more polite: both mean ‘I would like’.
    de: |-
      Was du magst, sagst du mit *haver bugen*, genau wie «gern haben». Tust du etwas gern, steht *bugen* nach diesem Verb: *jeu magliel bugen*. *Pli bugen* heisst «lieber».

      *Jeu vi* ist ein direktes «ich will». Im Laden oder bei Tisch sind *jeu less* («ich möchte») und *jeu vess bugen* («ich hätte gern») höflicher.
    it: |-
      Per dire che una cosa ti piace usa *haver bugen*, alla lettera «avere volentieri». Se ti piace fare qualcosa, metti *bugen* dopo quel verbo: *jeu magliel bugen*. *Pli bugen* indica ciò che preferisci.

      *Jeu vi* è un semplice «voglio». In negozio o a tavola *jeu less* e *jeu vess bugen* sono più cortesi: entrambi significano «vorrei».
    fr: |-
      Pour dire que vous aimez une chose, employez *haver bugen*, littéralement « avoir volontiers ». Pour une activité, placez *bugen* après le verbe : *jeu magliel bugen*. *Pli bugen* exprime la préférence.

      *Jeu vi* est un simple « je veux ». Au magasin ou à table, *jeu less* et *jeu vess bugen* sont plus polis : tous deux signifient « je voudrais ».
  examples:
    - rm: Jeu hai bugen tschereschas.
      meanings:
        en: I like cherries.
        de: Ich habe Kirschen gern.
        it: Mi piacciono le ciliegie.
        fr: J'aime les cerises.
    - rm: Anna ha pli bugen farbuns.
      meanings:
        en: Anna prefers strawberries.
        de: Anna hat lieber Erdbeeren.
        it: Anna preferisce le fragole.
        fr: Anna préfère les fraises.
    - rm: Jeu vess bugen duas citronas.
      meanings:
        en: I would like two lemons.
        de: Ich hätte gern zwei Zitronen.
        it: Vorrei due limoni.
        fr: Je voudrais deux citrons.
