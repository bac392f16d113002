id: seasons
subtitles:
  en: The seasons
  de: Die Jahreszeiten
  it: Le stagioni
  fr: Les saisons
words:
  - id: primavera
    headword: primavera
    pos: noun
    gender: f
    plural: primaveras
    pronunciation: priməˈverə
    meanings: { en: [spring], de: [Frühling], it: [primavera], fr: [printemps] }
    hint:
      en: the season
      de: die Jahreszeit
      it: la stagione
      fr: la saison
    sentence: La primavera vegnan ils dis puspei pli liungs.
    sentenceMeanings:
      en: In spring the days get longer again.
      de: Im Frühling werden die Tage wieder länger.
      it: In primavera le giornate tornano ad allungarsi.
      fr: Au printemps, les jours rallongent de nouveau.
  - id: stad
    headword: stad
    pos: noun
    gender: f
    plural: stads
    pronunciation: ʃtat
    meanings: { en: [summer], de: [Sommer], it: [estate], fr: [été] }
    sentence: Questa stad havein nus passentau duas jamnas alla mar.
    sentenceMeanings:
      en: This summer we spent two weeks by the sea.
      de: Diesen Sommer haben wir zwei Wochen am Meer verbracht.
      it: Quest'estate abbiamo passato due settimane al mare.
      fr: Cet été, nous avons passé deux semaines à la mer.
    phrases:
      - rm: da mesa stad
        meanings:
          en: in midsummer
          de: mitten im Sommer
          it: in piena estate
          fr: en plein été
  - id: atun
    headword: atun
    pos: noun
    gender: m
    plural: atuns
    pronunciation: əˈtun
    meanings: { en: [autumn], de: [Herbst], it: [autunno], fr: [automne] }
    sentence: Igl ei atun e las nuschs ein madiras.
    sentenceMeanings:
      en: It's autumn and the walnuts are ripe.
      de: Es ist Herbst, und die Nüsse sind reif.
      it: È autunno e le noci sono mature.
      fr: C'est l'automne et les noix sont mûres.
    evidence:
      plural: The regular plural atuns is in Hunspell; the frequency list lacks it.
  - id: unviern
    headword: unviern
    pos: noun
    gender: m
    plural: unviarns
    pronunciation: unˈviərn
    meanings: { en: [winter], de: [Winter], it: [inverno], fr: [hiver] }
    sentence: Igl unviern ei la via sur il pass serrada.
    sentenceMeanings:
      en: In winter the road over the pass is closed.
      de: Im Winter ist die Strasse über den Pass geschlossen.
      it: D'inverno la strada del passo è chiusa.
      fr: En hiver, la route du col est fermée.
    irregularNote:
      en: "The vowel changes in the plural: *igl unviern*, *ils unviarns*."
      de: "Im Plural wechselt der Vokal: *igl unviern*, *ils unviarns*."
      it: "Al plurale la vocale cambia: *igl unviern*, *ils unviarns*."
      fr: "La voyelle change au pluriel : *igl unviern*, *ils unviarns*."
  - id: stagiun
    headword: stagiun
    pos: noun
    gender: f
    plural: stagiuns
    pronunciation: ʃtəˈdʑun
    meanings: { en: [season], de: [Jahreszeit, Saison], it: [stagione], fr: [saison] }
    sentence: Per mei ei igl atun la pli biala stagiun.
    sentenceMeanings:
      en: For me autumn is the most beautiful season.
      de: Für mich ist der Herbst die schönste Jahreszeit.
      it: Per me l'autunno è la stagione più bella.
      fr: Pour moi, l'automne est la plus belle saison.
  - id: neiv
    headword: neiv
    pos: noun
    gender: f
    pronunciation: nɛjf
    meanings: { en: [snow], de: [Schnee], it: [neve], fr: [neige] }
    sentence: Quest unviern havein nus giu dus meters neiv.
    sentenceMeanings:
      en: This winter we have had two metres of snow.
      de: Diesen Winter haben wir zwei Meter Schnee gehabt.
      it: Quest'inverno abbiamo avuto due metri di neve.
      fr: Cet hiver, nous avons eu deux mètres de neige.
    phrases:
      - rm: um da neiv
        meanings:
          en: snowman
          de: Schneemann
          it: pupazzo di neve
          fr: bonhomme de neige
  - id: neiver
    headword: neiver
    pos: verb
    pronunciation: ˈnɛjvər
    auxiliary: haver
    forms:
      present: [null, null, neiva, null, null, null]
      imperfect: [null, null, neveva, null, null, null]
      conditional: [null, null, nevess, null, null, null]
      subjunctive: [null, null, neivi, null, null, null]
      participle: [neviu, null, null, null, null]
      imperative: [null, null]
      gerund: nevend
    meanings: { en: [to snow], de: [schneien], it: [nevicare], fr: [neiger] }
    sentence: Mira, tut ei alv! Questa notg ha ei neviu.
    sentenceForm: neviu
    sentenceMeanings:
      en: Look, everything is white! It snowed last night.
      de: Schau, alles ist weiss! Heute Nacht hat es geschneit.
      it: Guarda, è tutto bianco! Stanotte ha nevicato.
      fr: Regarde, tout est blanc ! Il a neigé cette nuit.
    irregularNote:
      en: "The stem becomes *nev-* when the ending is stressed: *ei neiva*, but *ei ha neviu*."
      de: "Ist die Endung betont, lautet der Stamm *nev-*: *ei neiva*, aber *ei ha neviu*."
      it: "Se l'accento cade sulla desinenza, la radice diventa *nev-*: *ei neiva*, ma *ei ha neviu*."
      fr: "Si la terminaison est accentuée, le radical devient *nev-* : *ei neiva*, mais *ei ha neviu*."
  - id: glatsch
    headword: glatsch
    pos: noun
    gender: m
    plural: glatschs
    pronunciation: ɡlatʃ
    meanings: { en: [ice, ice cream], de: [Eis, Glace], it: [ghiaccio, gelato], fr: [glace] }
    sentence: Va plaunsiu, ei ha glatsch silla via!
    sentenceMeanings:
      en: Go slowly, there's ice on the road!
      de: Geh langsam, auf der Strasse liegt Eis!
      it: Va' piano, c'è ghiaccio sulla strada!
      fr: Va doucement, il y a de la glace sur la route !
    phrases:
      - rm: freid sco glatsch
        meanings:
          en: ice-cold
          de: eiskalt
          it: freddo come il ghiaccio
          fr: froid comme la glace
  - id: schelar
    headword: schelar
    pos: verb
    pronunciation: ʒəˈlar
    auxiliary: haver
    forms:
      present: [schelel, schelas, schela, schelein, scheleis, schelan]
      imperfect: [schelavel, schelavas, schelava, schelavan, schelavas, schelavan]
      conditional: [schelass, schelasses, schelass, schelassen, schelasses, schelassen]
      subjunctive: [scheli, schelies, scheli, scheleien, scheleies, schelien]
      participle: [schelau, schelaus, schelada, schelai, scheladas]
      imperative: [schela, schelei]
      gerund: schelond
    meanings: { en: [to freeze, to feel cold], de: [frieren, gefrieren], it: [gelare, avere freddo], fr: [geler, avoir froid] }
    sentence: Jeu hai emblidau la giacca ed ussa schelel jeu.
    sentenceForm: schelel
    sentenceMeanings:
      en: I forgot my jacket and now I'm freezing.
      de: Ich habe die Jacke vergessen, und jetzt friere ich.
      it: Ho dimenticato la giacca e adesso sto gelando.
      fr: J'ai oublié ma veste et maintenant je gèle.
  - id: luar
    headword: luar
    pos: verb
    pronunciation: luˈar
    auxiliary: esser
    forms:
      present: [liuel, liuas, liua, luein, lueis, liuan]
      imperfect: [luavel, luavas, luava, luavan, luavas, luavan]
      conditional: [luass, luasses, luass, luassen, luasses, luassen]
      subjunctive: [liui, liuies, liui, lueien, lueies, liuien]
      participle: [luau, luaus, luada, luai, luadas]
      imperative: [liua, luei]
      gerund: luond
    meanings: { en: [to melt], de: [schmelzen], it: [sciogliersi, fondere], fr: [fondre] }
    sentence: La primavera liua la neiv spert el sulegl.
    sentenceForm: liua
    sentenceMeanings:
      en: In spring the snow melts quickly in the sun.
      de: Im Frühling schmilzt der Schnee schnell in der Sonne.
      it: In primavera la neve si scioglie in fretta al sole.
      fr: Au printemps, la neige fond vite au soleil.
    irregularNote:
      en: "The stem becomes *liu-* when stressed: *il glatsch liua*."
      de: "Betont lautet der Stamm *liu-*: *il glatsch liua*."
      it: "Quando è accentata, la radice diventa *liu-*: *il glatsch liua*."
      fr: "Accentué, le radical devient *liu-* : *il glatsch liua*."
    evidence:
      forms: The corpus has no perfect of this verb. The news counts (luada 48, luaus 4, luau 6) point to esser for the intransitive sense.
  - id: calira
    headword: calira
    pos: noun
    gender: f
    plural: caliras
    pronunciation: kəˈlirə
    meanings: { en: [heat], de: [Hitze], it: [calura, gran caldo], fr: [chaleur] }
    sentence: Trenta grads! Da quella calira sai jeu buca durmir.
    sentenceMeanings:
      en: Thirty degrees! I can't sleep in this heat.
      de: Dreissig Grad! Bei dieser Hitze kann ich nicht schlafen.
      it: Trenta gradi! Con questa calura non riesco a dormire.
      fr: Trente degrés ! Avec cette chaleur, je n'arrive pas à dormir.
  - id: ferdaglia
    headword: ferdaglia
    pos: noun
    gender: f
    plural: ferdaglias
    pronunciation: fərˈdaʎə
    meanings: { en: [freezing cold], de: [Kälte], it: [gran freddo, gelo], fr: [grand froid, froid glacial] }
    sentence: Tgei ferdaglia! Nua hai jeu mess mes vons?
    sentenceMeanings:
      en: It's freezing cold! Where did I put my gloves?
      de: Was für eine Kälte! Wo habe ich meine Handschuhe hingelegt?
      it: Che gelo! Dove ho messo i miei guanti?
      fr: Quel froid glacial ! Où ai-je mis mes gants ?
  - id: aria
    headword: aria
    pos: noun
    gender: f
    plural: arias
    pronunciation: ˈarjə
    meanings: { en: [air], de: [Luft], it: [aria], fr: [air] }
    sentence: Arva la finiastra, nus duvrein aria frestga!
    sentenceMeanings:
      en: Open the window, we need fresh air!
      de: Öffne das Fenster, wir brauchen frische Luft!
      it: Apri la finestra, ci serve aria fresca!
      fr: Ouvre la fenêtre, nous avons besoin d'air frais !
  - id: umbriva
    headword: umbriva
    pos: noun
    gender: f
    plural: umbrivas
    pronunciation: umˈbrivə
    meanings: { en: [shade, shadow], de: [Schatten], it: [ombra], fr: [ombre] }
    sentence: El sulegl eis ei memia cauld, nus mein ell'umbriva.
    sentenceMeanings:
      en: It's too hot in the sun; we're going into the shade.
      de: In der Sonne ist es zu heiss, wir gehen in den Schatten.
      it: Al sole fa troppo caldo, andiamo all'ombra.
      fr: Il fait trop chaud au soleil, nous allons à l'ombre.
  - id: glina
    headword: glina
    pos: noun
    gender: f
    plural: glinas
    pronunciation: ˈʎinə
    meanings: { en: [moon], de: [Mond], it: [luna], fr: [lune] }
    sentence: Questa notg ei la glina gronda e rodunda.
    sentenceMeanings:
      en: Tonight the moon is big and round.
      de: Heute Nacht ist der Mond gross und rund.
      it: Stanotte la luna è grande e rotonda.
      fr: Cette nuit, la lune est grande et ronde.
    phrases:
      - rm: glina pleina
        meanings:
          en: full moon
          de: Vollmond
          it: luna piena
          fr: pleine lune
  - id: steila
    headword: steila
    pos: noun
    gender: f
    plural: steilas
    pronunciation: ˈʃtɛjlə
    meanings: { en: [star], de: [Stern], it: [stella], fr: [étoile] }
    sentence: Ier sera ha Nina dumbrau las steilas vid il tschiel.
    sentenceForm: steilas
    sentenceMeanings:
      en: Last night Nina counted the stars in the sky.
      de: Gestern Abend hat Nina die Sterne am Himmel gezählt.
      it: Ieri sera Nina ha contato le stelle in cielo.
      fr: Hier soir, Nina a compté les étoiles dans le ciel.
  - id: bialaura
    headword: bialaura
    pos: noun
    gender: f
    pronunciation: bjəˈlawrə
    meanings: { en: [fine weather], de: [schönes Wetter], it: [bel tempo], fr: [beau temps] }
    sentence: Damaun eis ei bialaura, lu mein nus sil péz.
    sentenceMeanings:
      en: Tomorrow the weather will be fine, so we'll go up to the peak.
      de: Morgen ist schönes Wetter, dann gehen wir auf den Gipfel.
      it: Domani fa bel tempo, allora saliamo in cima.
      fr: Demain, il fera beau temps, alors nous monterons au sommet.
    evidence:
      gender: A compound of the feminine biala and aura; the corpus has stupenta bial'aura.
      meaning: The corpus has in di da bialaura, a fine day, twice.
  - id: duront
    headword: duront
    pos: preposition
    pronunciation: duˈrɔnt
    meanings: { en: [during], de: [während], it: [durante], fr: [pendant] }
    sentence: Duront las vacanzas ha ei pluiu mintga di.
    sentenceMeanings:
      en: It rained every day during the holidays.
      de: Während der Ferien hat es jeden Tag geregnet.
      it: Durante le vacanze ha piovuto ogni giorno.
      fr: Pendant les vacances, il a plu tous les jours.
    phrases:
      - rm: duront che
        meanings:
          en: while
          de: während
          it: mentre
          fr: pendant que
note:
  kind: grammar
  titles:
    en: Irregular participles
    de: Unregelmässige Partizipien
    it: I participi irregolari
    fr: Les participes irréguliers
  body:
    en: "Some of the commonest verbs have a short participle that you cannot work out from the infinitive, so learn these six by heart. They follow *haver* like any other participle. Weather verbs take *haver* too: *ei ha neviu*. If the sentence opens with a time word, the subject moves between *haver* and the participle."
    de: "Einige der häufigsten Verben haben ein kurzes Partizip, das du nicht vom Infinitiv ableiten kannst. Lerne diese sechs auswendig. Sie folgen auf *haver* wie jedes andere Partizip. Auch Wetterverben stehen mit *haver*: *ei ha neviu*. Beginnt der Satz mit einer Zeitangabe, rückt das Subjekt zwischen *haver* und das Partizip."
    it: "Alcuni dei verbi più comuni hanno un participio breve che non puoi ricavare dall'infinito: impara a memoria questi sei. Seguono *haver* come ogni altro participio. Anche i verbi meteorologici vogliono *haver*: *ei ha neviu*. Se la frase comincia con un'indicazione di tempo, il soggetto passa tra *haver* e il participio."
    fr: "Certains verbes très courants ont un participe court que l'infinitif ne laisse pas deviner : apprenez ces six par cœur. Ils suivent *haver* comme tout autre participe. Les verbes de la météo prennent aussi *haver* : *ei ha neviu*. Si la phrase commence par une indication de temps, le sujet passe entre *haver* et le participe."
  table:
    header:
      - en: Verb
        de: Verb
        it: Verbo
        fr: Verbe
      - en: Perfect
        de: Perfekt
        it: Passato prossimo
        fr: Passé composé
    rows:
      - [haver, jeu hai giu]
      - [far, jeu hai fatg]
      - [dir, jeu hai detg]
      - [veser, jeu hai viu]
      - [prender, jeu hai priu]
      - [metter, jeu hai mess]
  examples:
    - rm: Ier havein nus fatg in um da neiv.
      meanings:
        en: Yesterday we made a snowman.
        de: Gestern haben wir einen Schneemann gemacht.
        it: Ieri abbiamo fatto un pupazzo di neve.
        fr: Hier, nous avons fait un bonhomme de neige.
