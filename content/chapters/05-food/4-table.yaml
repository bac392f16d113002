id: table
subtitles:
  en: At the table
  de: Bei Tisch
  it: A tavola
  fr: À table
words:
  - id: taglier
    headword: taglier
    pos: noun
    gender: m
    plural: tagliors
    pronunciation: təˈʎer
    meanings: { en: [plate], de: [Teller], it: [piatto], fr: [assiette] }
    sentence: Metta sis tagliors sin meisa, nus havein viseta.
    sentenceForm: tagliors
    sentenceMeanings:
      en: Put six plates on the table, we have visitors.
      de: Stell sechs Teller auf den Tisch, wir haben Besuch.
      it: Metti sei piatti in tavola, abbiamo visite.
      fr: Mets six assiettes sur la table, nous avons de la visite.
    irregularNote:
      en: 'The vowel changes in the plural: *in taglier*, *dus tagliors*.'
      de: 'Im Plural ändert sich der Vokal: *in taglier*, *dus tagliors*.'
      it: 'Al plurale cambia la vocale: *in taglier*, *dus tagliors*.'
      fr: 'La voyelle change au pluriel : *in taglier*, *dus tagliors*.'
  - id: cunti
    headword: cunti
    pos: noun
    gender: m
    plural: cuntials
    pronunciation: kunˈti
    meanings: { en: [knife], de: [Messer], it: [coltello], fr: [couteau] }
    sentence: Cun quei cunti sai jeu buca tagliar il paun.
    sentenceMeanings:
      en: I can't cut the bread with this knife.
      de: Mit diesem Messer kann ich das Brot nicht schneiden.
      it: Con questo coltello non riesco a tagliare il pane.
      fr: Avec ce couteau, je ne peux pas couper le pain.
    irregularNote:
      en: 'The plural ends in *-als*: *in cunti*, *dus cuntials*.'
      de: 'Der Plural endet auf *-als*: *in cunti*, *dus cuntials*.'
      it: 'Il plurale finisce in *-als*: *in cunti*, *dus cuntials*.'
      fr: 'Le pluriel se termine par *-als* : *in cunti*, *dus cuntials*.'
    phrases:
      - rm: cunti da sac
        meanings: { en: penknife, de: Sackmesser, it: coltellino tascabile, fr: couteau de poche }
  - id: savetscha
    headword: savetscha
    pos: noun
    gender: f
    plural: savetschas
    pronunciation: səˈvetʃə
    meanings: { en: [fork], de: [Gabel], it: [forchetta], fr: [fourchette] }
    sentence: La pintga Nina maglia gia cun cunti e savetscha.
    sentenceMeanings:
      en: Little Nina already eats with a knife and fork.
      de: Die kleine Nina isst schon mit Messer und Gabel.
      it: La piccola Nina mangia già con coltello e forchetta.
      fr: La petite Nina mange déjà avec un couteau et une fourchette.
    evidence:
      gender: Model judgement from the ending -a. The corpus has the word only without an article.
  - id: tschadun
    headword: tschadun
    pos: noun
    gender: m
    plural: tschaduns
    pronunciation: tʃəˈdun
    meanings: { en: [spoon], de: [Löffel], it: [cucchiaio], fr: [cuillère] }
    sentence: Per la suppa drovas ti in tschadun.
    sentenceMeanings:
      en: You need a spoon for the soup.
      de: Für die Suppe brauchst du einen Löffel.
      it: Per la minestra ti serve un cucchiaio.
      fr: Pour la soupe, il te faut une cuillère.
  - id: scadiola
    headword: scadiola
    pos: noun
    gender: f
    plural: scadiolas
    pronunciation: ʃkəˈdjɔlə
    meanings: { en: [cup], de: [Tasse], it: [tazza], fr: [tasse] }
    sentence: Beibas ti aunc ina scadiola te cun mei?
    sentenceMeanings:
      en: Will you have another cup of tea with me?
      de: Trinkst du noch eine Tasse Tee mit mir?
      it: Bevi ancora una tazza di tè con me?
      fr: Tu bois encore une tasse de thé avec moi ?
    evidence:
      gender: The corpus has ina scadiola and ella scadiola, both feminine.
  - id: migiel
    headword: migiel
    pos: noun
    gender: m
    plural: migeuls
    pronunciation: miˈdʑiəl
    meanings: { en: [glass], de: [Glas, Trinkglas], it: [bicchiere], fr: [verre] }
    sentence: Ina butteglia aua e dus migeuls, per plascher.
    sentenceForm: migeuls
    sentenceMeanings:
      en: A bottle of water and two glasses, please.
      de: Eine Flasche Wasser und zwei Gläser, bitte.
      it: Una bottiglia d'acqua e due bicchieri, per favore.
      fr: Une bouteille d'eau et deux verres, s'il vous plaît.
    irregularNote:
      en: 'The vowel changes in the plural: *in migiel*, *dus migeuls*.'
      de: 'Im Plural ändert sich der Vokal: *in migiel*, *dus migeuls*.'
      it: 'Al plurale cambia la vocale: *in migiel*, *dus migeuls*.'
      fr: 'La voyelle change au pluriel : *in migiel*, *dus migeuls*.'
  - id: butteglia
    headword: butteglia
    pos: noun
    gender: f
    plural: butteglias
    pronunciation: buˈteʎə
    meanings: { en: [bottle], de: [Flasche], it: [bottiglia], fr: [bouteille] }
    sentence: Per siu natalezi arva igl aug ina butteglia vin.
    sentenceMeanings:
      en: For his birthday our uncle opens a bottle of wine.
      de: Zu seinem Geburtstag öffnet der Onkel eine Flasche Wein.
      it: Per il suo compleanno lo zio apre una bottiglia di vino.
      fr: Pour son anniversaire, notre oncle ouvre une bouteille de vin.
  - id: gentar
    headword: gentar
    pos: noun
    gender: m
    plural: gentars
    pronunciation: dʑənˈtar
    meanings: { en: [lunch, to have lunch], de: [Mittagessen, zu Mittag essen], it: [pranzo, pranzare], fr: [repas de midi, déjeuner] }
    sentence: Tier nus dat ei gentar allas dudisch.
    sentenceMeanings:
      en: At our house lunch is at twelve.
      de: Bei uns gibt es um zwölf Mittagessen.
      it: Da noi il pranzo è alle dodici.
      fr: Chez nous, le déjeuner est servi à midi.
  - id: tscheina
    headword: tscheina
    pos: noun
    gender: f
    plural: tscheinas
    pronunciation: ˈtʃɛjnə
    meanings: { en: [dinner, supper], de: [Abendessen, Nachtessen], it: [cena], fr: [repas du soir, dîner] }
    sentence: Suenter tscheina van ils affons a letg.
    sentenceMeanings:
      en: After dinner the children go to bed.
      de: Nach dem Abendessen gehen die Kinder ins Bett.
      it: Dopo cena i bambini vanno a letto.
      fr: Après le repas du soir, les enfants vont au lit.
  - id: marenda
    headword: marenda
    pos: noun
    gender: f
    plural: marendas
    pronunciation: məˈrɛndə
    meanings: { en: [snack, afternoon snack], de: [Imbiss, Zvieri], it: [merenda, spuntino], fr: [goûter, casse-croûte] }
    sentence: 'Allas quater dat ei marenda: paun e tschugalata.'
    sentenceMeanings:
      en: 'At four there is a snack: bread and chocolate.'
      de: 'Um vier gibt es Zvieri: Brot und Schokolade.'
      it: "Alle quattro c'è la merenda: pane e cioccolato."
      fr: "À quatre heures, c'est le goûter : du pain et du chocolat."
  - id: fom
    headword: fom
    pos: noun
    gender: f
    pronunciation: fɔm
    meanings: { en: [hunger], de: [Hunger], it: [fame], fr: [faim] }
    sentence: Cura magliein nus? Jeu hai fom!
    sentenceMeanings:
      en: When are we eating? I'm hungry!
      de: Wann essen wir? Ich habe Hunger!
      it: Quando mangiamo? Ho fame!
      fr: Quand est-ce que nous mangeons ? J'ai faim !
    phrases:
      - rm: haver fom
        meanings: { en: to be hungry, de: Hunger haben, it: avere fame, fr: avoir faim }
  - id: seit
    headword: seit
    pos: noun
    gender: f
    pronunciation: sɛjt
    meanings: { en: [thirst], de: [Durst], it: [sete], fr: [soif] }
    sentence: Has ti seit? Cheu ei aua frestga.
    sentenceMeanings:
      en: Are you thirsty? Here is some cool water.
      de: Hast du Durst? Hier ist kühles Wasser.
      it: Hai sete? Ecco dell'acqua fresca.
      fr: Tu as soif ? Voici de l'eau fraîche.
    phrases:
      - rm: haver seit
        meanings: { en: to be thirsty, de: Durst haben, it: avere sete, fr: avoir soif }
    evidence:
      gender: The glossed phrases dustar la seit and nera seit show a feminine article and adjective.
  - id: appetit
    headword: appetit
    pos: noun
    gender: m
    pronunciation: əpəˈtit
    meanings: { en: [appetite], de: [Appetit], it: [appetito], fr: [appétit] }
    sentence: Il tat maglia pauc, el ha negin appetit.
    sentenceMeanings:
      en: Grandfather isn't eating much, he has no appetite.
      de: Der Grossvater isst wenig, er hat keinen Appetit.
      it: Il nonno mangia poco, non ha appetito.
      fr: Grand-père mange peu, il n'a pas d'appétit.
    phrases:
      - rm: bien appetit
        meanings: { en: enjoy your meal, de: guten Appetit, it: buon appetito, fr: bon appétit }
  - id: plein
    headword: plein
    pos: adjective
    pronunciation: plɛjn
    forms:
      feminine: pleina
      masculinePlural: pleins
      femininePlural: pleinas
      predicative: pleins
    meanings: { en: [full], de: [voll], it: [pieno], fr: [plein] }
    sentence: La frestgera ei pleina, nus havein avunda da magliar.
    sentenceForm: pleina
    sentenceMeanings:
      en: The fridge is full, we have enough to eat.
      de: Der Kühlschrank ist voll, wir haben genug zu essen.
      it: Il frigorifero è pieno, abbiamo abbastanza da mangiare.
      fr: Le frigo est plein, nous avons assez à manger.
  - id: vit
    headword: vit
    pos: adjective
    pronunciation: vit
    forms:
      feminine: vita
      masculinePlural: vits
      femininePlural: vitas
      predicative: vits
    meanings: { en: [empty], de: [leer], it: [vuoto], fr: [vide] }
    sentence: Tiu migiel ei vits. Vul ti aunc aua?
    sentenceForm: vits
    sentenceMeanings:
      en: Your glass is empty. Do you want more water?
      de: Dein Glas ist leer. Willst du noch Wasser?
      it: Il tuo bicchiere è vuoto. Vuoi ancora acqua?
      fr: Ton verre est vide. Tu veux encore de l'eau ?
  - id: gustar
    headword: gustar
    pos: verb
    pronunciation: ɡuʃˈtar
    auxiliary: haver
    forms:
      present: [gustel, gustas, gusta, gustein, gusteis, gustan]
      imperfect: [gustavel, gustavas, gustava, gustavan, gustavas, gustavan]
      conditional: [gustass, gustasses, gustass, gustassen, gustasses, gustassen]
      subjunctive: [gusti, gusties, gusti, gusteien, gusteies, gustien]
      participle: [gustau, gustaus, gustada, gustai, gustadas]
      imperative: [gusta, gustei]
      gerund: gustond
    meanings: { en: [to taste good, to taste], de: [schmecken, verkosten], it: [avere un buon sapore, gustare], fr: [avoir bon goût, goûter] }
    sentence: Tia suppa da legums gusta fetg bein.
    sentenceForm: gusta
    sentenceMeanings:
      en: Your vegetable soup tastes very good.
      de: Deine Gemüsesuppe schmeckt sehr gut.
      it: La tua minestra di verdure ha un ottimo sapore.
      fr: Ta soupe aux légumes a très bon goût.
  - id: gust
    headword: gust
    pos: noun
    gender: m
    plural: gusts
    pronunciation: ɡuʃt
    meanings: { en: [taste, desire], de: [Geschmack, Lust], it: [gusto, voglia], fr: [goût, envie] }
    sentence: Senza sal ha il paun negin gust.
    sentenceMeanings:
      en: Without salt, bread has no taste.
      de: Ohne Salz hat das Brot keinen Geschmack.
      it: Senza sale il pane non ha gusto.
      fr: Sans sel, le pain n'a pas de goût.
    phrases:
      - rm: haver gust
        meanings: { en: to feel like it, de: Lust haben, it: avere voglia, fr: avoir envie }
  - id: dapli
    headword: dapli
    pos: adverb
    pronunciation: dəˈpli
    meanings: { en: [more], de: [mehr], it: [di più], fr: [davantage, plus] }
    hint:
      en: a greater amount; not before an adjective
      de: eine grössere Menge; nicht vor einem Adjektiv
      it: una quantità maggiore; non davanti a un aggettivo
      fr: une plus grande quantité ; pas devant un adjectif
    sentence: Miu frar pign maglia dapli ch'il bab.
    sentenceMeanings:
      en: My little brother eats more than Dad.
      de: Mein kleiner Bruder isst mehr als der Vater.
      it: Il mio fratellino mangia più del papà.
      fr: Mon petit frère mange plus que papa.
    phrases:
      - rm: adina dapli
        meanings: { en: more and more, de: immer mehr, it: sempre di più, fr: de plus en plus }
note:
  kind: grammar
  titles:
    en: Irregular plurals
    de: Unregelmässige Plurale
    it: I plurali irregolari
    fr: Les pluriels irréguliers
  body:
    en: 'Most nouns simply add *-s* in the plural: *tschadun*, *tschaduns*. A small group of masculine nouns changes its stressed vowel as well, and several of them are on every dinner table. You cannot tell from the singular: *migiel* changes, but *caschiel* just becomes *caschiels*. So learn both forms together.'
    de: 'Die meisten Nomen hängen im Plural einfach *-s* an: *tschadun*, *tschaduns*. Eine kleine Gruppe männlicher Nomen ändert zudem den betonten Vokal, und einige davon findest du auf jedem Esstisch. Dem Singular siehst du das nicht an: *migiel* ändert sich, aus *caschiel* wird aber bloss *caschiels*. Lerne darum beide Formen zusammen.'
    it: 'Quasi tutti i nomi aggiungono semplicemente *-s* al plurale: *tschadun*, *tschaduns*. Un piccolo gruppo di nomi maschili cambia anche la vocale accentata, e alcuni li trovi su ogni tavola. Dal singolare non si capisce: *migiel* cambia, mentre *caschiel* diventa solo *caschiels*. Impara quindi le due forme insieme.'
    fr: 'La plupart des noms prennent simplement *-s* au pluriel : *tschadun*, *tschaduns*. Un petit groupe de noms masculins change aussi de voyelle accentuée, et plusieurs se trouvent sur toutes les tables. Le singulier ne le laisse pas deviner : *migiel* change, mais *caschiel* devient simplement *caschiels*. Apprenez donc les deux formes ensemble.'
  table:
    header:
      - ''
      - { en: Singular, de: Singular, it: Singolare, fr: Singulier }
      - { en: Plural, de: Plural, it: Plurale, fr: Pluriel }
    rows:
      - - { en: egg, de: Ei, it: uovo, fr: œuf }
        - iev
        - ovs
      - - { en: plate, de: Teller, it: piatto, fr: assiette }
        - taglier
        - tagliors
      - - { en: glass, de: Glas, it: bicchiere, fr: verre }
        - migiel
        - migeuls
      - - { en: knife, de: Messer, it: coltello, fr: couteau }
        - cunti
        - cuntials
