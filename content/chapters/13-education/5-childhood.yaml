id: childhood
subtitles:
  en: When we were children
  de: Als wir Kinder waren
  it: Quando eravamo bambini
  fr: Quand nous étions enfants
words:
  - id: affonza
    headword: affonza
    pos: noun
    gender: f
    pronunciation: əˈfɔntsə
    meanings: { en: [childhood], de: [Kindheit], it: [infanzia], fr: [enfance] }
    sentence: En mia affonza deva ei dapli neiv.
    sentenceMeanings:
      en: In my childhood there was more snow.
      de: In meiner Kindheit gab es mehr Schnee.
      it: Nella mia infanzia c'era più neve.
      fr: Dans mon enfance, il y avait plus de neige.
  - id: giuventetgna
    headword: giuventetgna
    pos: noun
    gender: f
    pronunciation: dʑuvənˈtetɕnə
    meanings: { en: [youth, young people], de: [Jugend], it: [gioventù, giovinezza], fr: [jeunesse] }
    sentence: En sia giuventetgna haveva il tat cavels liungs.
    sentenceMeanings:
      en: In his youth Grandfather had long hair.
      de: In seiner Jugend hatte der Grossvater lange Haare.
      it: In gioventù il nonno aveva i capelli lunghi.
      fr: Dans sa jeunesse, grand-père avait les cheveux longs.
  - id: giuvenil
    headword: giuvenil
    pos: noun
    gender: m
    plural: giuvenils
    pronunciation: dʑuvəˈnil
    forms:
      feminine: giuvenila
      femininePlural: giuvenilas
    meanings: { en: [teenager, adolescent], de: [Jugendlicher], it: [adolescente], fr: [adolescent] }
    sentence: Ils affons levan baul, ils giuvenils dorman tochen miezdi.
    sentenceForm: giuvenils
    sentenceMeanings:
      en: Children get up early, teenagers sleep until noon.
      de: Die Kinder stehen früh auf, die Jugendlichen schlafen bis Mittag.
      it: I bambini si alzano presto, gli adolescenti dormono fino a mezzogiorno.
      fr: Les enfants se lèvent tôt, les adolescents dorment jusqu'à midi.
  - id: camerat
    headword: camerat
    pos: noun
    gender: m
    plural: camerats
    pronunciation: kəməˈrat
    forms:
      feminine: camerata
      femininePlural: cameratas
    meanings: { en: [companion, mate], de: [Kamerad], it: [compagno], fr: [camarade] }
    sentence: En scola era Placi miu meglier camerat.
    sentenceMeanings:
      en: At school, Placi was my best mate.
      de: In der Schule war Placi mein bester Kamerad.
      it: A scuola Placi era il mio compagno più caro.
      fr: À l'école, Placi était mon meilleur camarade.
    phrases:
      - rm: camerat da scola
        meanings:
          en: schoolmate
          de: Schulkamerad
          it: compagno di scuola
          fr: camarade d'école
  - id: gruppa
    headword: gruppa
    pos: noun
    gender: f
    plural: gruppas
    pronunciation: ˈɡrupə
    meanings: { en: [group], de: [Gruppe], it: [gruppo], fr: [groupe] }
    sentence: Ils scolars luvravan en gruppas da quater.
    sentenceForm: gruppas
    sentenceMeanings:
      en: The pupils were working in groups of four.
      de: Die Schüler arbeiteten in Vierergruppen.
      it: Gli alunni lavoravano in gruppi di quattro.
      fr: Les élèves travaillaient par groupes de quatre.
  - id: giug
    headword: giug
    pos: noun
    gender: m
    plural: giugs
    pronunciation: dʑuk
    meanings: { en: [game, match], de: [Spiel, Partie], it: [gioco, partita], fr: [jeu, match] }
    sentence: Tgi enconuscha las reglas da quei giug?
    sentenceMeanings:
      en: Who knows the rules of this game?
      de: Wer kennt die Regeln dieses Spiels?
      it: Chi conosce le regole di questo gioco?
      fr: Qui connaît les règles de ce jeu ?
    phrases:
      - rm: dar in giug
        meanings:
          en: to play a game
          de: ein Spiel spielen
          it: fare una partita
          fr: faire une partie
      - rm: plaz da giug
        meanings:
          en: playground
          de: Spielplatz
          it: parco giochi
          fr: aire de jeux
  - id: giugar
    headword: giugar
    pos: verb
    pronunciation: dʑuˈɡar
    auxiliary: haver
    forms:
      present: [gioghel, giogas, gioga, giughein, giugheis, giogan]
      imperfect: [giugavel, giugavas, giugava, giugavan, giugavas, giugavan]
      conditional: [giugass, giugasses, giugass, giugassen, giugasses, giugassen]
      subjunctive: [gioghi, gioghies, gioghi, giugheien, giugheies, gioghien]
      participle: [giugau, giugaus, giugada, giugai, giugadas]
      imperative: [gioga, giughei]
      gerund: giugond
    meanings: { en: [to play], de: [spielen], it: [giocare], fr: [jouer] }
    hint:
      en: a game, not an instrument
      de: ein Spiel, kein Instrument
      it: a un gioco o a uno sport
      fr: à un jeu, pas d'un instrument
    sentence: Suenter la scola giugavan nus adina culla balla.
    sentenceForm: giugavan
    sentenceMeanings:
      en: After school we always used to play with the ball.
      de: Nach der Schule spielten wir immer mit dem Ball.
      it: Dopo la scuola giocavamo sempre a palla.
      fr: Après l'école, nous jouions toujours au ballon.
    irregularNote:
      en: "The stressed stem is *giog-*: *el gioga*, but *nus giughein*."
      de: "Der betonte Stamm lautet *giog-*: *el gioga*, aber *nus giughein*."
      it: "La radice accentata è *giog-*: *el gioga*, ma *nus giughein*."
      fr: "Le radical accentué est *giog-* : *el gioga*, mais *nus giughein*."
  - id: termagl
    headword: termagl
    pos: noun
    gender: m
    plural: termagls
    pronunciation: tərˈmaʎ
    meanings: { en: [toy], de: [Spielzeug], it: [giocattolo], fr: [jouet] }
    sentence: Pli baul havevan ils affons termagls da lenn.
    sentenceForm: termagls
    sentenceMeanings:
      en: Children used to have wooden toys.
      de: Früher hatten die Kinder Spielzeug aus Holz.
      it: Una volta i bambini avevano giocattoli di legno.
      fr: Autrefois, les enfants avaient des jouets en bois.
    phrases:
      - rm: far termagls
        meanings:
          en: to play, as children do
          de: spielen, wie Kinder es tun
          it: giocare, come fanno i bambini
          fr: jouer, comme le font les enfants
  - id: balla
    headword: balla
    pos: noun
    gender: f
    plural: ballas
    pronunciation: ˈbalə
    meanings: { en: [ball], de: [Ball], it: [palla, pallone], fr: [balle, ballon] }
    sentence: Fiera la balla, il tgaun spetga!
    sentenceMeanings:
      en: Throw the ball, the dog is waiting!
      de: Wirf den Ball, der Hund wartet!
      it: Lancia la palla, il cane aspetta!
      fr: Lance la balle, le chien attend !
  - id: dessignar
    headword: dessignar
    pos: verb
    pronunciation: dəsiˈɲar
    auxiliary: haver
    forms:
      present: [dessegnel, dessegnas, dessegna, dessignein, dessigneis, dessegnan]
      imperfect: [dessignavel, dessignavas, dessignava, dessignavan, dessignavas, dessignavan]
      conditional: [dessignass, dessignasses, dessignass, dessignassen, dessignasses, dessignassen]
      subjunctive: [dessegni, dessegnies, dessegni, dessigneien, dessigneies, dessegnien]
      participle: [dessignau, dessignaus, dessignada, dessignai, dessignadas]
      imperative: [dessegna, dessignei]
      gerund: dessignond
    meanings: { en: [to draw], de: [zeichnen], it: [disegnare], fr: [dessiner] }
    sentence: Linus dessegna in cavagl cul rispli.
    sentenceForm: dessegna
    sentenceMeanings:
      en: Linus is drawing a horse in pencil.
      de: Linus zeichnet mit dem Bleistift ein Pferd.
      it: Linus disegna un cavallo a matita.
      fr: Linus dessine un cheval au crayon.
    irregularNote:
      en: "The stressed stem is *dessegn-*: *el dessegna*, but *nus dessignein*."
      de: "Der betonte Stamm lautet *dessegn-*: *el dessegna*, aber *nus dessignein*."
      it: "La radice accentata è *dessegn-*: *el dessegna*, ma *nus dessignein*."
      fr: "Le radical accentué est *dessegn-* : *el dessegna*, mais *nus dessignein*."
  - id: malegiar
    headword: malegiar
    pos: verb
    pronunciation: mələˈdʑar
    auxiliary: haver
    forms:
      present: [malegel, malegias, malegia, malegein, malegeis, malegian]
      imperfect: [malegiavel, malegiavas, malegiava, malegiavan, malegiavas, malegiavan]
      conditional: [malegiass, malegiasses, malegiass, malegiassen, malegiasses, malegiassen]
      subjunctive: [malegi, malegies, malegi, malegeien, malegeies, malegien]
      participle: [malegiau, malegiaus, malegiada, malegiai, malegiadas]
      imperative: [malegia, malegei]
      gerund: malegiond
    meanings: { en: [to paint], de: [malen], it: [dipingere], fr: [peindre] }
    sentence: Cun sias novas colurs ha Sara malegiau ina vacca blaua.
    sentenceForm: malegiau
    sentenceMeanings:
      en: Sara painted a blue cow with her new paints.
      de: Mit ihren neuen Farben hat Sara eine blaue Kuh gemalt.
      it: Con i suoi colori nuovi Sara ha dipinto una mucca blu.
      fr: Avec ses nouvelles couleurs, Sara a peint une vache bleue.
  - id: zambergiar
    headword: zambergiar
    pos: verb
    pronunciation: tsəmbərˈdʑar
    auxiliary: haver
    forms:
      present: [zambregel, zambregias, zambregia, zambergein, zambergeis, zambregian]
      imperfect: [zambergiavel, zambergiavas, zambergiava, zambergiavan, zambergiavas, zambergiavan]
      conditional: [zambergiass, zambergiasses, zambergiass, zambergiassen, zambergiasses, zambergiassen]
      subjunctive: [zambregi, zambregies, zambregi, zambergeien, zambergeies, zambregien]
      participle: [zambergiau, zambergiaus, zambergiada, zambergiai, zambergiadas]
      imperative: [zambregia, zambergei]
      gerund: zambergiond
    meanings: { en: [to do handicrafts, to do DIY], de: [basteln], it: [fare lavoretti, fare bricolage], fr: [bricoler] }
    sentence: En scoletta zambergiavan nus cun forsch e pupi.
    sentenceForm: zambergiavan
    sentenceMeanings:
      en: At kindergarten we did handicrafts with scissors and paper.
      de: Im Kindergarten bastelten wir mit Schere und Papier.
      it: All'asilo facevamo lavoretti con forbici e carta.
      fr: À l'école enfantine, nous bricolions avec des ciseaux et du papier.
    irregularNote:
      en: "The stressed stem is *zambreg-*: *el zambregia*, but *nus zambergein*."
      de: "Der betonte Stamm lautet *zambreg-*: *el zambregia*, aber *nus zambergein*."
      it: "La radice accentata è *zambreg-*: *el zambregia*, ma *nus zambergein*."
      fr: "Le radical accentué est *zambreg-* : *el zambregia*, mais *nus zambergein*."
  - id: memoria
    headword: memoria
    pos: noun
    gender: f
    plural: memorias
    pronunciation: məˈmɔrjə
    meanings: { en: [memory], de: [Gedächtnis], it: [memoria], fr: [mémoire] }
    sentence: La tatta emblida nuot, ella ha ina buna memoria.
    sentenceMeanings:
      en: Grandmother forgets nothing, she has a good memory.
      de: Die Grossmutter vergisst nichts, sie hat ein gutes Gedächtnis.
      it: La nonna non dimentica niente, ha una buona memoria.
      fr: Grand-mère n'oublie rien, elle a une bonne mémoire.
  - id: disa
    headword: disa
    pos: noun
    gender: f
    plural: disas
    pronunciation: ˈdizə
    meanings: { en: [habit], de: [Gewohnheit], it: [abitudine], fr: [habitude] }
    sentence: Fimar ei ina schliata disa.
    sentenceMeanings:
      en: Smoking is a bad habit.
      de: Rauchen ist eine schlechte Gewohnheit.
      it: Fumare è una cattiva abitudine.
      fr: Fumer est une mauvaise habitude.
    phrases:
      - rm: per disa
        meanings:
          en: out of habit
          de: aus Gewohnheit
          it: per abitudine
          fr: par habitude
  - id: sever
    headword: sever
    pos: adjective
    pronunciation: səˈver
    forms:
      feminine: severa
      masculinePlural: severs
      femininePlural: severas
      predicative: severs
      adverb: severamein
    meanings: { en: [strict, severe], de: [streng], it: [severo], fr: [sévère, strict] }
    sentence: Mia mumma era severa e scumandava bunamein tut.
    sentenceForm: severa
    sentenceMeanings:
      en: My mother was strict and forbade almost everything.
      de: Meine Mutter war streng und verbot fast alles.
      it: Mia madre era severa e proibiva quasi tutto.
      fr: Ma mère était sévère et interdisait presque tout.
  - id: canera
    headword: canera
    pos: noun
    gender: f
    pronunciation: kəˈnerə
    meanings: { en: [noise, din], de: [Lärm], it: [rumore, chiasso], fr: [bruit, vacarme] }
    sentence: Fagei buca tonta canera, il pop dorma!
    sentenceMeanings:
      en: Don't make so much noise, the baby is asleep!
      de: Macht nicht so viel Lärm, das Baby schläft!
      it: Non fate tanto rumore, il bebè dorme!
      fr: Ne faites pas tant de bruit, le bébé dort !
  - id: dispeta
    headword: dispeta
    pos: noun
    gender: f
    plural: dispetas
    pronunciation: diʃˈpɛtə
    meanings: { en: [quarrel, argument], de: [Streit], it: [litigio, lite], fr: [dispute] }
    sentence: Denter nus fargliuns deva ei savens dispeta.
    sentenceMeanings:
      en: There were often quarrels between us siblings.
      de: Unter uns Geschwistern gab es oft Streit.
      it: Tra noi fratelli c'erano spesso litigi.
      fr: Entre nous, frères et sœurs, il y avait souvent des disputes.
  - id: educaziun
    headword: educaziun
    pos: noun
    gender: f
    pronunciation: ədukəˈtsjun
    meanings: { en: [upbringing], de: [Erziehung], it: [educazione], fr: [éducation] }
    sentence: L'educaziun dils affons entscheiva a casa.
    sentenceMeanings:
      en: Children's upbringing begins at home.
      de: Die Erziehung der Kinder beginnt zu Hause.
      it: L'educazione dei bambini comincia a casa.
      fr: L'éducation des enfants commence à la maison.
  - id: parter
    headword: parter
    pos: verb
    pronunciation: ˈpartər
    auxiliary: haver
    forms:
      present: [partel, partas, parta, partin, partis, partan]
      imperfect: [partevel, partevas, parteva, partevan, partevas, partevan]
      conditional: [partess, partesses, partess, partessen, partesses, partessen]
      subjunctive: [parti, parties, parti, partîen, partîes, partien]
      participle: [partiu, partius, partida, parti, partidas]
      imperative: [parta, parti]
      gerund: partend
    meanings: { en: [to share, to divide], de: [teilen], it: [condividere, dividere], fr: [partager, diviser] }
    sentence: Jeu stuevel parter la combra cun mia sora.
    sentenceMeanings:
      en: I had to share a bedroom with my sister.
      de: Ich musste das Zimmer mit meiner Schwester teilen.
      it: Dovevo condividere la camera con mia sorella.
      fr: Je devais partager ma chambre avec ma sœur.
    evidence:
      forms: The corpus has "jeu hai partiu igl auto cun". The participle is shared with partir (to leave), which takes esser.
note:
  kind: grammar
  titles:
    en: Imperfect or perfect?
    de: Imperfekt oder Perfekt?
    it: Imperfetto o passato prossimo?
    fr: Imparfait ou passé composé ?
  body:
    en: |-
      Use the imperfect for habits and background: how things were, what you used to do, what was going on. It often follows *pli baul*, “in the past”. Use the perfect for an event that happened and was over.

      English “we played” can be either. If “used to play” or “were playing” fits, choose *nus giugavan*; otherwise say *nus havein giugau*.
    de: |-
      Das Imperfekt steht für Gewohnheiten und den Hintergrund: wie es war, was man jeweils tat, was gerade im Gang war. Oft folgt es auf *pli baul*, «früher». Das Perfekt steht für ein abgeschlossenes Ereignis.

      Anders als im Deutschen sind die beiden nicht austauschbar: *nus giugavan* heisst «wir spielten jeweils» oder «wir waren am Spielen», *nus havein giugau* berichtet von einem bestimmten Mal.
    it: |-
      Usa l'imperfetto per le abitudini e lo sfondo: com'erano le cose, che cosa si faceva di solito, che cosa stava accadendo. Spesso segue *pli baul*, «una volta». Usa il passato prossimo per un fatto concluso.

      Puoi fidarti dell'italiano: *nus giugavan* è «giocavamo», *nus havein giugau* è «abbiamo giocato» o anche «giocammo».
    fr: |-
      Employez l'imparfait pour les habitudes et le décor : comment étaient les choses, ce qu'on faisait d'ordinaire, ce qui était en cours. Il suit souvent *pli baul*, « autrefois ». Employez le passé composé pour un événement achevé.

      Vous pouvez vous fier au français : *nus giugavan* correspond à « nous jouions », *nus havein giugau* à « nous avons joué ».
  examples:
    - rm: Pli baul malegiavel jeu mintga di.
      meanings:
        en: I used to paint every day.
        de: Früher malte ich jeden Tag.
        it: Una volta dipingevo ogni giorno.
        fr: Autrefois, je peignais tous les jours.
    - rm: Ier hai jeu malegiau in maletg.
      meanings:
        en: Yesterday I painted a picture.
        de: Gestern habe ich ein Bild gemalt.
        it: Ieri ho dipinto un quadro.
        fr: Hier, j'ai peint un tableau.
    - rm: Nus fagevan canera, cu il scolast ei vegnius.
      meanings:
        en: We were making a noise when the teacher came.
        de: Wir machten gerade Lärm, als der Lehrer kam.
        it: Facevamo chiasso quando è arrivato il maestro.
        fr: Nous faisions du bruit quand le maître est arrivé.
