id: forest
subtitles:
  en: Trees and plants
  de: Bäume und Pflanzen
  it: Alberi e piante
  fr: Arbres et plantes
words:
  - id: uaul
    headword: uaul
    pos: noun
    gender: m
    plural: uauls
    pronunciation: wawl
    meanings: { en: [forest, woods], de: [Wald], it: [bosco, foresta], fr: [forêt] }
    sentence: Egl uaul sur il vitg creschan pégns e larischs.
    sentenceMeanings:
      en: Spruces and larches grow in the forest above the village.
      de: Im Wald über dem Dorf wachsen Fichten und Lärchen.
      it: Nel bosco sopra il villaggio crescono abeti e larici.
      fr: Des épicéas et des mélèzes poussent dans la forêt au-dessus du village.
  - id: plonta
    headword: plonta
    pos: noun
    gender: f
    plural: plontas
    pronunciation: ˈplɔntə
    meanings: { en: [tree, plant], de: [Baum, Pflanze], it: [albero, pianta], fr: [arbre, plante] }
    sentence: Il gat ei revius silla pli aulta plonta digl iert.
    sentenceMeanings:
      en: The cat has climbed the tallest tree in the garden.
      de: Die Katze ist auf den höchsten Baum des Gartens geklettert.
      it: Il gatto si è arrampicato sull'albero più alto del giardino.
      fr: Le chat a grimpé sur le plus grand arbre du jardin.
  - id: pegn
    headword: pégn
    pos: noun
    gender: m
    plural: pégns
    pronunciation: peɲ
    meanings: { en: [spruce, fir], de: [Fichte, Tanne], it: [abete, abete rosso], fr: [épicéa, sapin] }
    sentence: Il pégn resta verds era duront igl unviern.
    sentenceMeanings:
      en: The spruce stays green even during the winter.
      de: Die Fichte bleibt auch während des Winters grün.
      it: L'abete resta verde anche durante l'inverno.
      fr: L'épicéa reste vert même pendant l'hiver.
  - id: larisch
    headword: larisch
    pos: noun
    gender: m
    plural: larischs
    pronunciation: ˈlariʃ
    meanings: { en: [larch], de: [Lärche], it: [larice], fr: [mélèze] }
    sentence: Igl atun tarlischan ils larischs sco aur.
    sentenceForm: larischs
    sentenceMeanings:
      en: In autumn the larches shine like gold.
      de: Im Herbst leuchten die Lärchen wie Gold.
      it: In autunno i larici brillano come oro.
      fr: En automne, les mélèzes brillent comme de l'or.
  - id: lenn
    headword: lenn
    pos: noun
    gender: m
    plural: lenns
    pronunciation: lɛn
    forms:
      collective: lenna
    meanings: { en: [wood, timber], de: [Holz], it: [legno], fr: [bois] }
    sentence: Las casas veglias da Vrin ein da lenn.
    sentenceMeanings:
      en: The old houses of Vrin are made of wood.
      de: Die alten Häuser von Vrin sind aus Holz.
      it: Le vecchie case di Vrin sono di legno.
      fr: Les vieilles maisons de Vrin sont en bois.
    phrases:
      - rm: da lenn
        meanings:
          en: wooden
          de: aus Holz
          it: di legno
          fr: en bois
  - id: ragisch
    headword: ragisch
    pos: noun
    gender: f
    plural: ragischs
    pronunciation: rəˈdʑiʃ
    meanings: { en: [root], de: [Wurzel], it: [radice], fr: [racine] }
    sentence: Quella plonta veglia ha ragischs fermas e profundas.
    sentenceForm: ragischs
    sentenceMeanings:
      en: That old tree has strong, deep roots.
      de: Dieser alte Baum hat starke, tiefe Wurzeln.
      it: Quel vecchio albero ha radici forti e profonde.
      fr: Ce vieil arbre a des racines solides et profondes.
  - id: flur
    headword: flur
    pos: noun
    gender: f
    plural: flurs
    pronunciation: flur
    forms:
      variant: [flura, fluras]
    meanings: { en: [flower], de: [Blume], it: [fiore], fr: [fleur] }
    sentence: Jeu hai purtau flurs alla tatta per siu natalezi.
    sentenceForm: flurs
    sentenceMeanings:
      en: I took Grandma flowers for her birthday.
      de: Ich habe der Grossmutter Blumen zum Geburtstag gebracht.
      it: Ho portato dei fiori alla nonna per il suo compleanno.
      fr: J'ai apporté des fleurs à grand-mère pour son anniversaire.
    evidence:
      forms: The learner's dictionary has flur(a). The news counts are flur 213, flurs 671, flura 80 and fluras 891.
  - id: caglia
    headword: caglia
    pos: noun
    gender: f
    plural: caglias
    pronunciation: ˈkaʎə
    meanings: { en: [bush, shrub], de: [Strauch, Busch], it: [cespuglio, arbusto], fr: [buisson, arbuste] }
    sentence: Nus stuein tagliar las caglias sper la seiv.
    sentenceForm: caglias
    sentenceMeanings:
      en: We have to cut the bushes by the fence.
      de: Wir müssen die Sträucher beim Zaun schneiden.
      it: Dobbiamo tagliare i cespugli vicino al recinto.
      fr: Nous devons tailler les buissons près de la clôture.
  - id: sem
    headword: sem
    pos: noun
    gender: m
    plural: sems
    pronunciation: sem
    meanings: { en: [seed], de: [Samen], it: [seme], fr: [graine] }
    sentence: Ord in pign sem ei carschida ina gronda plonta.
    sentenceMeanings:
      en: A big tree has grown from a little seed.
      de: Aus einem kleinen Samen ist ein grosser Baum gewachsen.
      it: Da un piccolo seme è cresciuto un grande albero.
      fr: D'une petite graine est sorti un grand arbre.
  - id: natira
    headword: natira
    pos: noun
    gender: f
    pronunciation: nəˈtirə
    meanings: { en: [nature], de: [Natur], it: [natura], fr: [nature] }
    sentence: Suenter la lavur sun jeu bugen ora ella natira.
    sentenceMeanings:
      en: After work I like being out in nature.
      de: Nach der Arbeit bin ich gern draussen in der Natur.
      it: Dopo il lavoro mi piace stare fuori nella natura.
      fr: Après le travail, j'aime être dehors dans la nature.
    phrases:
      - rm: da natira
        meanings:
          en: by nature
          de: von Natur aus
          it: per natura
          fr: de nature
  - id: natural
    headword: natural
    pos: adjective
    pronunciation: nətuˈral
    forms:
      feminine: naturala
      masculinePlural: naturals
      femininePlural: naturalas
      predicative: naturals
      adverb: naturalmein
    meanings: { en: [natural], de: [natürlich], it: [naturale], fr: [naturel] }
    sentence: La launa da nossas nuorsas ei in product natural.
    sentenceMeanings:
      en: The wool from our sheep is a natural product.
      de: Die Wolle unserer Schafe ist ein natürliches Produkt.
      it: La lana delle nostre pecore è un prodotto naturale.
      fr: La laine de nos moutons est un produit naturel.
  - id: ambient
    headword: ambient
    pos: noun
    gender: m
    plural: ambients
    pronunciation: əmˈbjɛnt
    meanings: { en: [environment], de: [Umwelt], it: [ambiente], fr: [environnement] }
    sentence: Jeu prendel il tren, quei ei meglier pigl ambient.
    sentenceMeanings:
      en: I take the train; that's better for the environment.
      de: Ich nehme den Zug, das ist besser für die Umwelt.
      it: Prendo il treno, è meglio per l'ambiente.
      fr: Je prends le train, c'est mieux pour l'environnement.
  - id: plantar
    headword: plantar
    pos: verb
    pronunciation: plənˈtar
    auxiliary: haver
    forms:
      present: [plontel, plontas, plonta, plantein, planteis, plontan]
      imperfect: [plantavel, plantavas, plantava, plantavan, plantavas, plantavan]
      conditional: [plantass, plantasses, plantass, plantassen, plantasses, plantassen]
      subjunctive: [plonti, plonties, plonti, planteien, planteies, plontien]
      participle: [plantau, plantaus, plantada, plantai, plantadas]
      imperative: [plonta, plantei]
      gerund: plantond
    meanings: { en: [to plant], de: [pflanzen], it: [piantare], fr: [planter] }
    sentence: Miu bab ha plantau in larisch avon casa.
    sentenceForm: plantau
    sentenceMeanings:
      en: My father planted a larch in front of the house.
      de: Mein Vater hat vor dem Haus eine Lärche gepflanzt.
      it: Mio padre ha piantato un larice davanti a casa.
      fr: Mon père a planté un mélèze devant la maison.
    irregularNote:
      en: "The stem becomes *plont-* when stressed: *el plonta*, but *nus plantein*."
      de: "Betont lautet der Stamm *plont-*: *el plonta*, aber *nus plantein*."
      it: "Quando è accentata, la radice diventa *plont-*: *el plonta*, ma *nus plantein*."
      fr: "Accentué, le radical devient *plont-* : *el plonta*, mais *nus plantein*."
  - id: semnar
    headword: semnar
    pos: verb
    pronunciation: səmˈnar
    auxiliary: haver
    forms:
      present: [semnel, semnas, semna, semnein, semneis, semnan]
      imperfect: [semnavel, semnavas, semnava, semnavan, semnavas, semnavan]
      conditional: [semnass, semnasses, semnass, semnassen, semnasses, semnassen]
      subjunctive: [semni, semnies, semni, semneien, semneies, semnien]
      participle: [semnau, semnaus, semnada, semnai, semnadas]
      imperative: [semna, semnei]
      gerund: semnond
    meanings: { en: [to sow], de: [säen], it: [seminare], fr: [semer] }
    sentence: La primavera semnein nus salata egl iert.
    sentenceForm: semnein
    sentenceMeanings:
      en: In spring we sow lettuce in the garden.
      de: Im Frühling säen wir im Garten Salat.
      it: In primavera seminiamo l'insalata nell'orto.
      fr: Au printemps, nous semons de la salade au jardin.
  - id: flurir
    headword: flurir
    pos: verb
    pronunciation: fluˈrir
    auxiliary: haver
    forms:
      present: [flureschel, flureschas, flurescha, flurin, fluris, flureschan]
      imperfect: [flurevel, flurevas, flureva, flurevan, flurevas, flurevan]
      conditional: [fluress, fluresses, fluress, fluressen, fluresses, fluressen]
      subjunctive: [flureschi, flureschies, flureschi, flurîen, flurîes, flureschien]
      participle: [fluriu, flurius, flurida, fluri, fluridas]
      imperative: [flurescha, fluri]
      gerund: flurend
    meanings: { en: [to blossom, to bloom], de: [blühen], it: [fiorire], fr: [fleurir] }
    sentence: Il matg flureschan las plontas ed ils praus.
    sentenceForm: flureschan
    sentenceMeanings:
      en: In May the trees and the meadows bloom.
      de: Im Mai blühen die Bäume und die Wiesen.
      it: In maggio fioriscono gli alberi e i prati.
      fr: En mai, les arbres et les prés fleurissent.
  - id: raccoltar
    headword: raccoltar
    pos: verb
    pronunciation: rəkɔlˈtar
    auxiliary: haver
    forms:
      present: [raccoltel, raccoltas, raccolta, raccoltein, raccolteis, raccoltan]
      imperfect: [raccoltavel, raccoltavas, raccoltava, raccoltavan, raccoltavas, raccoltavan]
      conditional: [raccoltass, raccoltasses, raccoltass, raccoltassen, raccoltasses, raccoltassen]
      subjunctive: [raccolti, raccolties, raccolti, raccolteien, raccolteies, raccoltien]
      participle: [raccoltau, raccoltaus, raccoltada, raccoltai, raccoltadas]
      imperative: [raccolta, raccoltei]
      gerund: raccoltond
    meanings: { en: [to harvest], de: [ernten], it: [fare il raccolto, raccogliere], fr: [récolter] }
    sentence: Igl october havein nus raccoltau la meila.
    sentenceForm: raccoltau
    sentenceMeanings:
      en: In October we harvested the apples.
      de: Im Oktober haben wir die Äpfel geerntet.
      it: In ottobre abbiamo raccolto le mele.
      fr: En octobre, nous avons récolté les pommes.
  - id: cavar
    headword: cavar
    pos: verb
    pronunciation: kəˈvar
    auxiliary: haver
    forms:
      present: [cavel, cavas, cava, cavein, caveis, cavan]
      imperfect: [cavavel, cavavas, cavava, cavavan, cavavas, cavavan]
      conditional: [cavass, cavasses, cavass, cavassen, cavasses, cavassen]
      subjunctive: [cavi, cavies, cavi, caveien, caveies, cavien]
      participle: [cavau, cavaus, cavada, cavai, cavadas]
      imperative: [cava, cavei]
      gerund: cavond
    meanings: { en: [to dig], de: [graben], it: [scavare], fr: [creuser] }
    sentence: Il tgaun ha cavau ina ruosna sut la seiv.
    sentenceForm: cavau
    sentenceMeanings:
      en: The dog has dug a hole under the fence.
      de: Der Hund hat ein Loch unter dem Zaun gegraben.
      it: Il cane ha scavato un buco sotto il recinto.
      fr: Le chien a creusé un trou sous la clôture.
    phrases:
      - rm: cavar truffels
        meanings:
          en: to dig up potatoes
          de: Kartoffeln ausgraben
          it: raccogliere le patate
          fr: arracher les pommes de terre
  - id: encurir
    headword: encurir
    pos: verb
    pronunciation: əŋkuˈrir
    auxiliary: haver
    forms:
      present: [enquerel, enqueras, enquera, encurin, encuris, enqueran]
      imperfect: [encurevel, encurevas, encureva, encurevan, encurevas, encurevan]
      conditional: [encuress, encuresses, encuress, encuressen, encuresses, encuressen]
      subjunctive: [enqueri, enqueries, enqueri, encurîen, encurîes, enquerien]
      participle: [encuretg, encuretgs, encuretga, encuretgs, encuretgas]
      imperative: [enquera, encuri]
      gerund: encurend
    meanings: { en: [to look for, to search], de: [suchen], it: [cercare], fr: [chercher] }
    synonyms: [tschercar]
    sentence: Nus havein encuretg lenna egl uaul per far fiug.
    sentenceForm: encuretg
    sentenceMeanings:
      en: We looked for wood in the forest to make a fire.
      de: Wir haben im Wald Holz gesucht, um Feuer zu machen.
      it: Abbiamo cercato legna nel bosco per accendere il fuoco.
      fr: Nous avons cherché du bois dans la forêt pour faire du feu.
    irregularNote:
      en: "The stressed stem is *enquer-*: *jeu enquerel*, but *nus encurin*. The participle is *encuretg*."
      de: "Der betonte Stamm ist *enquer-*: *jeu enquerel*, aber *nus encurin*. Das Partizip lautet *encuretg*."
      it: "La radice accentata è *enquer-*: *jeu enquerel*, ma *nus encurin*. Il participio è *encuretg*."
      fr: "Le radical accentué est *enquer-* : *jeu enquerel*, mais *nus encurin*. Le participe est *encuretg*."
note:
  kind: grammar
  titles:
    en: The collective plural
    de: Der Kollektivplural
    it: Il plurale collettivo
    fr: Le pluriel collectif
  body:
    en: "Some masculine nouns have a second plural in *-a* for things seen as a mass. You count with the ordinary plural: *treis craps*, three stones. The stones of a riverbed, taken together, are *la crappa*, and firewood is *la lenna*. Although it means many things, the collective behaves as a feminine singular: it takes *la*, a singular verb and a feminine adjective."
    de: "Einige männliche Nomen haben einen zweiten Plural auf *-a* für Dinge, die du als Menge siehst, ähnlich wie «Gestein» neben «Steine». Gezählt wird mit dem gewöhnlichen Plural: *treis craps*. Die Steine eines Flussbetts sind zusammen *la crappa*, Brennholz ist *la lenna*. Das Kollektiv verhält sich wie ein weiblicher Singular: Es steht mit *la*, einem Verb im Singular und einem weiblichen Adjektiv."
    it: "Alcuni nomi maschili hanno un secondo plurale in *-a* per le cose viste come un insieme, proprio come «la legna» accanto a «i legni». Per contare usi il plurale normale: *treis craps*, tre sassi. I sassi di un greto, tutti insieme, sono *la crappa*. Il collettivo si comporta da femminile singolare: vuole *la*, il verbo al singolare e l'aggettivo al femminile."
    fr: "Certains noms masculins ont un second pluriel en *-a* pour les choses vues en masse, un peu comme « la pierraille ». On compte avec le pluriel ordinaire : *treis craps*, trois pierres. Les pierres d'une rivière, prises ensemble, sont *la crappa*, et le bois de chauffage *la lenna*. Le collectif se comporte comme un féminin singulier : il prend *la*, un verbe au singulier et un adjectif au féminin."
  table:
    header:
      - en: Singular
        de: Singular
        it: Singolare
        fr: Singulier
      - en: Plural
        de: Plural
        it: Plurale
        fr: Pluriel
      - en: Collective
        de: Kollektiv
        it: Collettivo
        fr: Collectif
    rows:
      - [il crap, ils craps, la crappa]
      - [il grep, ils greps, la greppa]
      - [il lenn, ils lenns, la lenna]
      - [il meil, ils meils, la meila]
  examples:
    - rm: La meila ei madira.
      meanings:
        en: The apples are ripe.
        de: Die Äpfel sind reif.
        it: Le mele sono mature.
        fr: Les pommes sont mûres.
    - rm: La lenna ei aunc bletscha.
      meanings:
        en: The firewood is still wet.
        de: Das Brennholz ist noch nass.
        it: La legna è ancora bagnata.
        fr: Le bois est encore mouillé.
