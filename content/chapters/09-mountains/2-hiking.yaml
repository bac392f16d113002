id: hiking
subtitles:
  en: Up to the hut
  de: Hinauf zur Hütte
  it: Su fino alla capanna
  fr: La montée à la cabane
words:
  - id: camona
    headword: camona
    pos: noun
    gender: f
    plural: camonas
    pronunciation: kəˈmɔnə
    meanings: { en: [hut, mountain hut], de: [Hütte, Berghütte], it: [capanna, rifugio], fr: [cabane, refuge] }
    hint:
      en: where hikers and climbers spend the night
      de: wo man auf einer Bergtour übernachtet
      it: dove pernottano escursionisti e alpinisti
      fr: où dorment randonneurs et alpinistes
    sentence: Questa notg durmin nus en ina camona sper il glatscher.
    sentenceMeanings:
      en: Tonight we are sleeping in a hut by the glacier.
      de: Heute Nacht schlafen wir in einer Hütte beim Gletscher.
      it: Stanotte dormiamo in una capanna vicino al ghiacciaio.
      fr: Cette nuit, nous dormons dans une cabane près du glacier.
  - id: senda
    headword: senda
    pos: noun
    gender: f
    plural: sendas
    pronunciation: ˈsɛndə
    meanings: { en: [path, footpath], de: [Pfad, Fussweg, Wanderweg], it: [sentiero], fr: [sentier] }
    sentence: Ina senda stretga meina dil vitg alla camona.
    sentenceMeanings:
      en: A narrow path leads from the village to the hut.
      de: Ein schmaler Pfad führt vom Dorf zur Hütte.
      it: Un sentiero stretto porta dal villaggio alla capanna.
      fr: Un sentier étroit mène du village à la cabane.
    phrases:
      - rm: senda da viandar
        meanings:
          en: hiking trail
          de: Wanderweg
          it: sentiero escursionistico
          fr: sentier de randonnée
  - id: tura
    headword: tura
    pos: noun
    gender: f
    plural: turas
    pronunciation: ˈturə
    meanings: { en: [tour, excursion], de: [Tour, Ausflug], it: [gita, escursione], fr: [excursion, randonnée] }
    sentence: Ier havein nus fatg ina liunga tura ellas muntognas.
    sentenceMeanings:
      en: Yesterday we went on a long excursion in the mountains.
      de: Gestern haben wir eine lange Tour in den Bergen gemacht.
      it: Ieri abbiamo fatto una lunga gita in montagna.
      fr: Hier, nous avons fait une longue excursion en montagne.
  - id: viandar
    headword: viandar
    pos: verb
    pronunciation: vjənˈdar
    auxiliary: esser
    forms:
      present: [viandeschel, viandeschas, viandescha, viandein, viandeis, viandeschan]
      imperfect: [viandavel, viandavas, viandava, viandavan, viandavas, viandavan]
      conditional: [viandass, viandasses, viandass, viandassen, viandasses, viandassen]
      subjunctive: [viandeschi, viandeschies, viandeschi, viandeien, viandeies, viandeschien]
      participle: [viandau, viandaus, viandada, viandai, viandadas]
      imperative: [viandescha, viandei]
      gerund: viandond
    meanings: { en: [to hike], de: [wandern], it: [fare escursioni], fr: [faire de la randonnée] }
    sentence: La dumengia viandein nus bugen tras la Ruinaulta.
    sentenceForm: viandein
    sentenceMeanings:
      en: On Sundays we like to hike through the Ruinaulta.
      de: Sonntags wandern wir gern durch die Ruinaulta.
      it: La domenica ci piace fare escursioni nella Ruinaulta.
      fr: Le dimanche, nous aimons faire de la randonnée dans la Ruinaulta.
    evidence:
      forms: The frequency list has only agreeing participles (viandai 14, viandaus 8, viandada 5, no viandau), so the auxiliary is esser.
  - id: reiver
    headword: reiver
    pos: verb
    pronunciation: ˈrɛjvər
    auxiliary: esser
    forms:
      present: [reivel, reivas, reiva, revein, reveis, reivan]
      imperfect: [revevel, revevas, reveva, revevan, revevas, revevan]
      conditional: [revess, revesses, revess, revessen, revesses, revessen]
      subjunctive: [reivi, reivies, reivi, reveien, reveies, reivien]
      participle: [reviu, revius, revida, revi, revidas]
      imperative: [reiva, revei]
      gerund: revend
    meanings: { en: [to climb], de: [klettern], it: [arrampicarsi], fr: [grimper] }
    sentence: Ursina reiva sil grep sco ina caura.
    sentenceForm: reiva
    sentenceMeanings:
      en: Ursina climbs up the rock like a goat.
      de: Ursina klettert auf den Felsen wie eine Ziege.
      it: Ursina si arrampica sulla roccia come una capra.
      fr: Ursina grimpe sur le rocher comme une chèvre.
    irregularNote:
      en: "The stem *reiv-* becomes *rev-* when the ending is stressed: *el reiva*, but *nus revein*."
      de: "Der Stamm *reiv-* wird zu *rev-*, wenn die Endung betont ist: *el reiva*, aber *nus revein*."
      it: "La radice *reiv-* diventa *rev-* quando l'accento cade sulla desinenza: *el reiva*, ma *nus revein*."
      fr: "Le radical *reiv-* devient *rev-* quand la terminaison est accentuée : *el reiva*, mais *nus revein*."
  - id: sacados
    headword: sacados
    pos: noun
    gender: m
    plural: sacados
    pronunciation: səkəˈdɔs
    meanings: { en: [rucksack, backpack], de: [Rucksack], it: [zaino], fr: [sac à dos] }
    sentence: Il bab ha purtau miu sacados tochen sil péz.
    sentenceMeanings:
      en: Dad carried my rucksack all the way to the peak.
      de: Der Vater hat meinen Rucksack bis auf den Gipfel getragen.
      it: Il papà ha portato il mio zaino fino in cima.
      fr: Papa a porté mon sac à dos jusqu'au sommet.
  - id: suga
    headword: suga
    pos: noun
    gender: f
    plural: sugas
    pronunciation: ˈsuɡə
    meanings: { en: [rope], de: [Seil], it: [corda, fune], fr: [corde] }
    sentence: Va mai senza suga sur in glatscher!
    sentenceMeanings:
      en: Never cross a glacier without a rope!
      de: Geh nie ohne Seil über einen Gletscher!
      it: Non attraversare mai un ghiacciaio senza corda!
      fr: Ne traverse jamais un glacier sans corde !
  - id: fest
    headword: fest
    pos: noun
    gender: m
    plural: fests
    pronunciation: feʃt
    meanings: { en: [stick], de: [Stock, Stab], it: [bastone], fr: [bâton] }
    sentence: Per viandar pren il tat adina siu fest.
    sentenceMeanings:
      en: Grandad always takes his stick to go hiking.
      de: Zum Wandern nimmt der Grossvater immer seinen Stock.
      it: Per le escursioni il nonno prende sempre il suo bastone.
      fr: Pour la randonnée, grand-père prend toujours son bâton.
    evidence:
      meaning: The corpus uses it for a stick that a traveller takes along, a floorball stick and a magic wand (fest magic).
  - id: tenda
    headword: tenda
    pos: noun
    gender: f
    plural: tendas
    pronunciation: ˈtɛndə
    meanings: { en: [tent], de: [Zelt], it: [tenda], fr: [tente] }
    sentence: Nus duvrein negin hotel, nus havein cumprau ina tenda!
    sentenceMeanings:
      en: We don't need a hotel, we've bought a tent!
      de: Wir brauchen kein Hotel, wir haben ein Zelt gekauft!
      it: Non ci serve un albergo, abbiamo comprato una tenda!
      fr: Nous n'avons pas besoin d'hôtel, nous avons acheté une tente !
  - id: pausa
    headword: pausa
    pos: noun
    gender: f
    plural: pausas
    pronunciation: ˈpawzə
    meanings: { en: [break, pause], de: [Pause, Rast], it: [pausa, sosta], fr: [pause, halte] }
    sentence: Suenter duas uras havein nus fatg ina cuorta pausa.
    sentenceMeanings:
      en: After two hours we took a short break.
      de: Nach zwei Stunden haben wir eine kurze Pause gemacht.
      it: Dopo due ore abbiamo fatto una breve pausa.
      fr: Au bout de deux heures, nous avons fait une courte pause.
  - id: ruassar
    headword: ruassar
    pos: verb
    pronunciation: rwəˈsar
    auxiliary: haver
    forms:
      present: [ruaussel, ruaussas, ruaussa, ruassein, ruasseis, ruaussan]
      imperfect: [ruassavel, ruassavas, ruassava, ruassavan, ruassavas, ruassavan]
      conditional: [ruassass, ruassasses, ruassass, ruassassen, ruassasses, ruassassen]
      subjunctive: [ruaussi, ruaussies, ruaussi, ruasseien, ruasseies, ruaussien]
      participle: [ruassau, ruassaus, ruassada, ruassai, ruassadas]
      imperative: [ruaussa, ruassei]
      gerund: ruassond
    meanings: { en: [to rest], de: [ausruhen, ruhen], it: [riposare], fr: [se reposer] }
    sentence: Eis ti staunchels? Lu ruaussa in mument sil baun.
    sentenceForm: ruaussa
    sentenceMeanings:
      en: Are you tired? Then rest on the bench for a moment.
      de: Bist du müde? Dann ruh dich einen Moment auf der Bank aus.
      it: Sei stanco? Allora riposa un momento sulla panchina.
      fr: Tu es fatigué ? Alors repose-toi un moment sur le banc.
    irregularNote:
      en: "The stem becomes *ruauss-* when stressed: *el ruaussa*, but *nus ruassein*."
      de: "Betont lautet der Stamm *ruauss-*: *el ruaussa*, aber *nus ruassein*."
      it: "Quando è accentata, la radice diventa *ruauss-*: *el ruaussa*, ma *nus ruassein*."
      fr: "Accentué, le radical devient *ruauss-* : *el ruaussa*, mais *nus ruassein*."
  - id: contonscher
    headword: contonscher
    pos: verb
    pronunciation: kɔnˈtɔnʒər
    auxiliary: haver
    forms:
      present: [contonschel, contonschas, contonscha, contonschin, contonschis, contonschan]
      imperfect: [contonschevel, contonschevas, contonscheva, contonschevan, contonschevas, contonschevan]
      conditional: [contonschess, contonschesses, contonschess, contonschessen, contonschesses, contonschessen]
      subjunctive: [contonschi, contonschies, contonschi, contonschîen, contonschîes, contonschien]
      participle: [contonschiu, contonschius, contonschida, contonschi, contonschidas]
      imperative: [contonscha, contonschi]
      gerund: contonschend
    meanings: { en: [to reach, to achieve], de: [erreichen, erzielen], it: [raggiungere, conseguire], fr: [atteindre] }
    sentence: Nus havein contonschiu il péz avon miezdi.
    sentenceForm: contonschiu
    sentenceMeanings:
      en: We reached the peak before midday.
      de: Wir haben den Gipfel vor dem Mittag erreicht.
      it: Abbiamo raggiunto la cima prima di mezzogiorno.
      fr: Nous avons atteint le sommet avant midi.
    irregularNote:
      en: "With *nus* and *vus* it takes the endings of verbs in *-ir*: *nus contonschin*, *vus contonschis*."
      de: "Bei *nus* und *vus* stehen die Endungen der Verben auf *-ir*: *nus contonschin*, *vus contonschis*."
      it: "Con *nus* e *vus* prende le desinenze dei verbi in *-ir*: *nus contonschin*, *vus contonschis*."
      fr: "Avec *nus* et *vus*, il prend les terminaisons des verbes en *-ir* : *nus contonschin*, *vus contonschis*."
  - id: meter
    headword: meter
    pos: noun
    gender: m
    plural: meters
    pronunciation: ˈmetər
    meanings: { en: [metre], de: [Meter], it: [metro], fr: [mètre] }
    sentence: Nossa suga ei tschunconta meters liunga.
    sentenceForm: meters
    sentenceMeanings:
      en: Our rope is fifty metres long.
      de: Unser Seil ist fünfzig Meter lang.
      it: La nostra corda è lunga cinquanta metri.
      fr: Notre corde fait cinquante mètres de long.
  - id: altezia
    headword: altezia
    pos: noun
    gender: f
    plural: altezias
    pronunciation: əlˈtetsjə
    meanings: { en: [height, altitude], de: [Höhe], it: [altezza, altitudine], fr: [hauteur, altitude] }
    sentence: Il vitg sesanfla sin in'altezia da melli meters.
    sentenceMeanings:
      en: The village lies at an altitude of a thousand metres.
      de: Das Dorf liegt auf einer Höhe von tausend Metern.
      it: Il villaggio si trova a un'altitudine di mille metri.
      fr: Le village se trouve à une altitude de mille mètres.
  - id: ensi
    headword: ensi
    pos: adverb
    pronunciation: ənˈsi
    meanings: { en: [upwards, uphill], de: [aufwärts, bergauf], it: [in su, in salita], fr: [vers le haut, en montée] }
    sentence: Tochen sil péz va la senda adina ensi.
    sentenceMeanings:
      en: The path goes uphill all the way to the peak.
      de: Bis zum Gipfel geht der Pfad immer aufwärts.
      it: Fino in cima il sentiero è sempre in salita.
      fr: Jusqu'au sommet, le sentier est toujours en montée.
    phrases:
      - rm: ensi ed engiu
        meanings:
          en: up and down
          de: auf und ab
          it: su e giù
          fr: vers le haut et vers le bas
      - rm: da pign ensi
        meanings:
          en: from an early age
          de: von klein auf
          it: fin da piccolo
          fr: depuis tout petit
  - id: engiu
    headword: engiu
    pos: adverb
    pronunciation: ənˈdʑu
    meanings: { en: [downwards, downhill], de: [abwärts, bergab], it: [in giù, in discesa], fr: [vers le bas, en descente] }
    sentence: Engiu va ei bia pli spert cul velo.
    sentenceMeanings:
      en: It's much faster downhill on a bike.
      de: Abwärts geht es mit dem Velo viel schneller.
      it: In discesa si va molto più veloci in bici.
      fr: En descente, on va beaucoup plus vite à vélo.
    phrases:
      - rm: pli engiu
        meanings:
          en: further down
          de: weiter unten
          it: più in basso
          fr: plus bas
  - id: finamira
    headword: finamira
    pos: noun
    gender: f
    plural: finamiras
    pronunciation: finəˈmirə
    meanings: { en: [goal, aim], de: [Ziel], it: [obiettivo, meta], fr: [objectif, but] }
    hint:
      en: what you want to achieve
      de: was man erreichen will
      it: ciò che si vuole raggiungere
      fr: ce que l'on veut atteindre
    sentence: Mia finamira per uonn ei dad ir sil Badus.
    sentenceMeanings:
      en: My goal for this year is to go up the Badus.
      de: Mein Ziel für dieses Jahr ist es, auf den Badus zu steigen.
      it: Il mio obiettivo per quest'anno è salire sul Badus.
      fr: Mon objectif pour cette année est de monter au Badus.
  - id: pernottar
    headword: pernottar
    pos: verb
    pronunciation: pərnɔˈtar
    auxiliary: haver
    forms:
      present: [pernotteschel, pernotteschas, pernottescha, pernottein, pernotteis, pernotteschan]
      imperfect: [pernottavel, pernottavas, pernottava, pernottavan, pernottavas, pernottavan]
      conditional: [pernottass, pernottasses, pernottass, pernottassen, pernottasses, pernottassen]
      subjunctive: [pernotteschi, pernotteschies, pernotteschi, pernotteien, pernotteies, pernotteschien]
      participle: [pernottau, null, null, null, null]
      imperative: [pernottescha, pernottei]
      gerund: pernottond
    meanings: { en: [to stay overnight], de: [übernachten], it: [pernottare], fr: [passer la nuit] }
    sentence: Haveis vus pernottau ella camona ni ella tenda?
    sentenceForm: pernottau
    sentenceMeanings:
      en: Did you stay overnight in the hut or in the tent?
      de: Habt ihr in der Hütte oder im Zelt übernachtet?
      it: Avete pernottato in capanna o in tenda?
      fr: Avez-vous passé la nuit à la cabane ou sous la tente ?
note:
  kind: grammar
  titles:
    en: The perfect with *haver*
    de: Das Perfekt mit *haver*
    it: Il passato prossimo con *haver*
    fr: Le passé composé avec *haver*
  body:
    en: To say what you did or have done, use the present of *haver* and the past participle. Verbs in *-ar* form it with *-au*; most verbs in *-er* and *-ir* with *-iu*. After *haver* the participle is the same for every person. In a question the subject follows *haver*, and *buca* stands before the participle.
    de: Um zu sagen, was du getan hast, nimmst du das Präsens von *haver* und das Partizip. Verben auf *-ar* bilden es mit *-au*, die meisten Verben auf *-er* und *-ir* mit *-iu*. Nach *haver* bleibt das Partizip in allen Personen gleich. Anders als im Deutschen steht es vor dem Objekt. In der Frage folgt das Subjekt auf *haver*, und *buca* steht vor dem Partizip.
    it: Per dire che cosa hai fatto, usa il presente di *haver* e il participio passato. I verbi in *-ar* lo formano con *-au*, quelli in *-er* e *-ir* per lo più con *-iu*. Dopo *haver* il participio è uguale per tutte le persone. Nelle domande il soggetto segue *haver*, e *buca* sta prima del participio.
    fr: Pour dire ce que vous avez fait, employez le présent de *haver* et le participe passé. Les verbes en *-ar* le forment en *-au*, ceux en *-er* et en *-ir* le plus souvent en *-iu*. Après *haver*, le participe est le même à toutes les personnes. Dans une question, le sujet suit *haver*, et *buca* se place avant le participe.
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
      - [purtar, jeu hai purtau]
      - [vender, ti has vendiu]
      - [durmir, nus havein durmiu]
  examples:
    - rm: Has ti durmiu bein?
      meanings:
        en: Did you sleep well?
        de: Hast du gut geschlafen?
        it: Hai dormito bene?
        fr: As-tu bien dormi ?
    - rm: Els han buca cumprau la tenda.
      meanings:
        en: They didn't buy the tent.
        de: Sie haben das Zelt nicht gekauft.
        it: Non hanno comprato la tenda.
        fr: Ils n'ont pas acheté la tente.
