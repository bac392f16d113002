id: safety
subtitles:
  en: Safe in the mountains
  de: Sicher in den Bergen
  it: Sicuri in montagna
  fr: En sécurité en montagne
words:
  - id: prighel
    headword: prighel
    pos: noun
    gender: m
    plural: prighels
    pronunciation: ˈpriɡəl
    meanings: { en: [danger], de: [Gefahr], it: [pericolo], fr: [danger] }
    sentence: Oz ei il prighel da lavinas fetg gronds.
    sentenceMeanings:
      en: The danger of avalanches is very high today.
      de: Heute ist die Gefahr von Lawinen sehr gross.
      it: Oggi il pericolo di valanghe è molto forte.
      fr: Aujourd'hui, le danger d'avalanches est très fort.
    phrases:
      - rm: ord prighel
        meanings:
          en: out of danger
          de: ausser Gefahr
          it: fuori pericolo
          fr: hors de danger
    evidence:
      meaning: The learner's dictionary has danger, but its German Geduld is a slip; the dictionary glosses ord prighel as ausser Gefahr.
  - id: prigulus
    headword: prigulus
    pos: adjective
    pronunciation: priɡuˈlus
    forms:
      feminine: prigulusa
      masculinePlural: prigulus
      femininePlural: prigulusas
      predicative: prigulus
    meanings: { en: [dangerous], de: [gefährlich], it: [pericoloso], fr: [dangereux] }
    sentence: Igl ei prigulus da reiver senza suga.
    sentenceMeanings:
      en: It is dangerous to climb without a rope.
      de: Es ist gefährlich, ohne Seil zu klettern.
      it: È pericoloso arrampicarsi senza corda.
      fr: Il est dangereux de grimper sans corde.
  - id: lavina
    headword: lavina
    pos: noun
    gender: f
    plural: lavinas
    pronunciation: ləˈvinə
    meanings: { en: [avalanche], de: [Lawine], it: [valanga], fr: [avalanche] }
    sentence: Suenter tonta neiv dat ei savens lavinas.
    sentenceForm: lavinas
    sentenceMeanings:
      en: After so much snow there are often avalanches.
      de: Nach so viel Schnee gibt es oft Lawinen.
      it: Dopo tanta neve ci sono spesso valanghe.
      fr: Après tant de neige, il y a souvent des avalanches.
  - id: bova
    headword: bova
    pos: noun
    gender: f
    plural: bovas
    pronunciation: ˈbɔvə
    meanings: { en: [landslide], de: [Erdrutsch, Rüfe], it: [frana], fr: [glissement de terrain] }
    sentence: Suenter igl urezi ha ina bova purtau naven la punt.
    sentenceMeanings:
      en: After the thunderstorm a landslide swept the bridge away.
      de: Nach dem Gewitter hat ein Erdrutsch die Brücke weggerissen.
      it: Dopo il temporale una frana ha portato via il ponte.
      fr: Après l'orage, un glissement de terrain a emporté le pont.
  - id: malaura
    headword: malaura
    pos: noun
    gender: f
    plural: malauras
    pronunciation: məˈlawrə
    meanings: { en: [bad weather, storm], de: [Unwetter, schlechtes Wetter], it: [maltempo, bufera], fr: [mauvais temps, tempête] }
    sentence: Duront la malaura havein nus spitgau ella camona.
    sentenceMeanings:
      en: During the storm we waited in the hut.
      de: Während des Unwetters haben wir in der Hütte gewartet.
      it: Durante la bufera abbiamo aspettato nella capanna.
      fr: Pendant la tempête, nous avons attendu dans la cabane.
  - id: agid
    headword: agid
    pos: noun
    gender: m
    plural: agids
    pronunciation: əˈdʑit
    meanings: { en: [help], de: [Hilfe], it: [aiuto], fr: [aide, secours] }
    sentence: Vegni spert, nus duvrein agid!
    sentenceMeanings:
      en: Come quickly, we need help!
      de: Kommt schnell, wir brauchen Hilfe!
      it: Venite presto, abbiamo bisogno di aiuto!
      fr: Venez vite, nous avons besoin d'aide !
    phrases:
      - rm: cun agid da
        meanings:
          en: with the help of
          de: mit Hilfe von
          it: con l'aiuto di
          fr: à l'aide de
  - id: salvar
    headword: salvar
    pos: verb
    pronunciation: səlˈvar
    auxiliary: haver
    forms:
      present: [salvel, salvas, salva, salvein, salveis, salvan]
      imperfect: [salvavel, salvavas, salvava, salvavan, salvavas, salvavan]
      conditional: [salvass, salvasses, salvass, salvassen, salvasses, salvassen]
      subjunctive: [salvi, salvies, salvi, salveien, salveies, salvien]
      participle: [salvau, salvaus, salvada, salvai, salvadas]
      imperative: [salva, salvei]
      gerund: salvond
    meanings: { en: [to rescue, to keep], de: [retten, behalten], it: [salvare, conservare], fr: [sauver, garder] }
    sentence: Il tgaun ha salvau in um ord la lavina.
    sentenceForm: salvau
    sentenceMeanings:
      en: The dog rescued a man from the avalanche.
      de: Der Hund hat einen Mann aus der Lawine gerettet.
      it: Il cane ha salvato un uomo dalla valanga.
      fr: Le chien a sauvé un homme de l'avalanche.
  - id: adatg
    headword: adatg
    pos: interjection
    pronunciation: əˈdatɕ
    meanings: { en: [watch out], de: [Achtung, aufgepasst], it: [attenzione], fr: [attention] }
    sentence: Adatg, cheu crodan savens craps!
    sentenceMeanings:
      en: Watch out, stones often fall here!
      de: Achtung, hier fallen oft Steine herunter!
      it: Attenzione, qui cadono spesso sassi!
      fr: Attention, des pierres tombent souvent ici !
    phrases:
      - rm: far adatg
        meanings:
          en: to be careful
          de: aufpassen
          it: fare attenzione
          fr: faire attention
    evidence:
      meaning: The dictionary glosses the exclamation adatg! as aufgepasst! and Achtung!
  - id: precaut
    headword: precaut
    pos: adjective
    pronunciation: prəˈkawt
    forms:
      feminine: precauta
      masculinePlural: precauts
      femininePlural: precautas
      predicative: precauts
      adverb: precautamein
    meanings: { en: [careful, cautious], de: [vorsichtig], it: [prudente, cauto], fr: [prudent] }
    sentence: Sil glatscher stos ti esser fetg precauts, Gion.
    sentenceForm: precauts
    sentenceMeanings:
      en: You have to be very careful on the glacier, Gion.
      de: Auf dem Gletscher musst du sehr vorsichtig sein, Gion.
      it: Sul ghiacciaio devi essere molto prudente, Gion.
      fr: Sur le glacier, tu dois être très prudent, Gion.
  - id: segirtad
    headword: segirtad
    pos: noun
    gender: f
    plural: segirtads
    pronunciation: sədʑirˈtat
    meanings: { en: [safety, security], de: [Sicherheit], it: [sicurezza], fr: [sécurité] }
    sentence: Duront in urezi essan nus en segirtad ella camona.
    sentenceMeanings:
      en: During a thunderstorm we are safe in the hut.
      de: Während eines Gewitters sind wir in der Hütte in Sicherheit.
      it: Durante un temporale nella capanna siamo al sicuro.
      fr: Pendant un orage, nous sommes en sécurité dans la cabane.
  - id: pendiculara
    headword: pendiculara
    pos: noun
    gender: f
    plural: pendicularas
    pronunciation: pəndikuˈlarə
    meanings: { en: [cable car], de: [Luftseilbahn, Seilbahn], it: [funivia], fr: [téléphérique] }
    sentence: Culla pendiculara eis ti en otg minutas sil cuolm.
    sentenceMeanings:
      en: By cable car you're up the mountain in eight minutes.
      de: Mit der Luftseilbahn bist du in acht Minuten auf dem Berg.
      it: Con la funivia sei sul monte in otto minuti.
      fr: En téléphérique, tu es en haut de la montagne en huit minutes.
  - id: sutgera
    headword: sutgera
    pos: noun
    gender: f
    plural: sutgeras
    pronunciation: suˈtɕerə
    meanings: { en: [chairlift], de: [Sesselbahn, Sessellift], it: [seggiovia], fr: [télésiège] }
    sentence: A Laax hai jeu piars in von silla sutgera.
    sentenceMeanings:
      en: In Laax I lost a glove on the chairlift.
      de: In Laax habe ich auf der Sesselbahn einen Handschuh verloren.
      it: A Laax ho perso un guanto in seggiovia.
      fr: À Laax, j'ai perdu un gant sur le télésiège.
  - id: fiug
    headword: fiug
    pos: noun
    gender: m
    plural: fiugs
    pronunciation: fjuk
    meanings: { en: [fire], de: [Feuer], it: [fuoco], fr: [feu] }
    sentence: Nus havein fatg fiug per barsar las ligiongias.
    sentenceMeanings:
      en: We made a fire to grill the sausages.
      de: Wir haben Feuer gemacht, um die Würste zu braten.
      it: Abbiamo acceso un fuoco per arrostire le salsicce.
      fr: Nous avons fait du feu pour griller les saucisses.
  - id: fastitg
    headword: fastitg
    pos: noun
    gender: m
    plural: fastitgs
    pronunciation: fəʃˈtitɕ
    meanings: { en: [track, trace], de: [Spur], it: [traccia, orma], fr: [trace] }
    sentence: Tgi ha schau quels fastitgs ella neiv?
    sentenceForm: fastitgs
    sentenceMeanings:
      en: Who left these tracks in the snow?
      de: Wer hat diese Spuren im Schnee hinterlassen?
      it: Chi ha lasciato queste tracce nella neve?
      fr: Qui a laissé ces traces dans la neige ?
  - id: segn
    headword: segn
    pos: noun
    gender: m
    plural: segns
    pronunciation: seɲ
    meanings: { en: [sign, mark], de: [Zeichen], it: [segno], fr: [signe, marque] }
    sentence: Ils segns alvs e cotschens muossan la senda.
    sentenceForm: segns
    sentenceMeanings:
      en: The white and red marks show the path.
      de: Die weiss-roten Zeichen zeigen den Wanderweg an.
      it: I segni bianchi e rossi indicano il sentiero.
      fr: Les marques blanches et rouges indiquent le sentier.
  - id: svanir
    headword: svanir
    pos: verb
    pronunciation: ʒvəˈnir
    auxiliary: esser
    forms:
      present: [svaneschel, svaneschas, svanescha, svanin, svanis, svaneschan]
      imperfect: [svanevel, svanevas, svaneva, svanevan, svanevas, svanevan]
      conditional: [svaness, svanesses, svaness, svanessen, svanesses, svanessen]
      subjunctive: [svaneschi, svaneschies, svaneschi, svanîen, svanîes, svaneschien]
      participle: [svaniu, svanius, svanida, svani, svanidas]
      imperative: [svanescha, svani]
      gerund: svanend
    meanings: { en: [to disappear], de: [verschwinden], it: [sparire, scomparire], fr: [disparaître] }
    sentence: Il péz svanescha plaunsiu ella brentina.
    sentenceForm: svanescha
    sentenceMeanings:
      en: The peak is slowly disappearing in the fog.
      de: Der Gipfel verschwindet langsam im Nebel.
      it: La cima sparisce lentamente nella nebbia.
      fr: Le sommet disparaît lentement dans le brouillard.
  - id: tuttenina
    headword: tuttenina
    pos: adverb
    pronunciation: tutəˈninə
    meanings: { en: [suddenly], de: [plötzlich, auf einmal], it: [all'improvviso], fr: [soudain, tout à coup] }
    sentence: Tuttenina ha ei entschiet a plover.
    sentenceMeanings:
      en: Suddenly it began to rain.
      de: Plötzlich hat es angefangen zu regnen.
      it: All'improvviso ha cominciato a piovere.
      fr: Soudain, il a commencé à pleuvoir.
  - id: curascha
    headword: curascha
    pos: noun
    gender: f
    pronunciation: kuˈraʒə
    meanings: { en: [courage], de: [Mut], it: [coraggio], fr: [courage] }
    sentence: Has ti la curascha da siglir el lag freid?
    sentenceMeanings:
      en: Do you have the courage to jump into the cold lake?
      de: Hast du den Mut, in den kalten See zu springen?
      it: Hai il coraggio di saltare nel lago freddo?
      fr: As-tu le courage de sauter dans le lac froid ?
note:
  kind: culture
  titles:
    en: Living with avalanches
    de: Leben mit Lawinen
    it: Vivere con le valanghe
    fr: Vivre avec les avalanches
  body:
    en: "The villages of the Surselva have always had to reckon with the *lavina*: in 1749 one buried much of Rueras in *Tujetsch*. Forests above the houses have long been protected as a shield, and today steel barriers hold the snow on the steepest slopes. In winter a daily bulletin grades the *prighel da lavinas* from 1 to 5. Since 2018 UNESCO has listed Swiss and Austrian avalanche know-how as intangible heritage."
    de: "Die Dörfer der Surselva mussten immer mit der *lavina* rechnen: 1749 verschüttete eine Lawine grosse Teile von Rueras im *Tujetsch*. Die Wälder über den Häusern sind seit Langem als Bannwald geschützt, und heute halten Stahlverbauungen den Schnee an den steilsten Hängen. Im Winter stuft ein tägliches Bulletin den *prighel da lavinas* von 1 bis 5 ein. Seit 2018 zählt die UNESCO das Lawinenwissen der Schweiz und Österreichs zum immateriellen Kulturerbe."
    it: "I villaggi della Surselva fanno da sempre i conti con la *lavina*: nel 1749 una valanga seppellì buona parte di Rueras, in *Tujetsch*. I boschi sopra le case sono protetti da secoli perché fanno da scudo, e oggi ripari d'acciaio trattengono la neve sui pendii più ripidi. D'inverno un bollettino quotidiano valuta il *prighel da lavinas* da 1 a 5. Dal 2018 il sapere svizzero e austriaco sulle valanghe è patrimonio immateriale dell'UNESCO."
    fr: "Les villages de la Surselva ont toujours dû compter avec la *lavina* : en 1749, une avalanche a enseveli une bonne partie de Rueras, dans le *Tujetsch*. Les forêts dominant les maisons servent depuis longtemps de bouclier, et des ouvrages d'acier retiennent aujourd'hui la neige. En hiver, un bulletin quotidien évalue le *prighel da lavinas* de 1 à 5. Depuis 2018, ce savoir-faire suisse et autrichien figure au patrimoine immatériel de l'UNESCO."
  examples:
    - rm: Adatg, prighel da lavinas!
      meanings:
        en: Caution, danger of avalanches!
        de: Achtung, Lawinengefahr!
        it: Attenzione, pericolo di valanghe!
        fr: Attention, danger d'avalanches !
    - rm: La senda ei serrada.
      meanings:
        en: The path is closed.
        de: Der Wanderweg ist gesperrt.
        it: Il sentiero è chiuso.
        fr: Le sentier est fermé.
