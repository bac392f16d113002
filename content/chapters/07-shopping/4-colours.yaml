id: colours
subtitles:
  en: Colours and shapes
  de: Farben und Formen
  it: Colori e forme
  fr: Couleurs et formes
words:
  - id: colur
    headword: colur
    pos: noun
    gender: f
    plural: colurs
    pronunciation: kɔˈlur
    meanings: { en: [colour], de: [Farbe], it: [colore], fr: [couleur] }
    sentence: Tgei colur ha tia giacca nova?
    sentenceMeanings:
      en: What colour is your new jacket?
      de: Welche Farbe hat deine neue Jacke?
      it: Di che colore è la tua giacca nuova?
      fr: De quelle couleur est ta nouvelle veste ?
  - id: alv
    headword: alv
    pos: adjective
    pronunciation: alf
    forms:
      feminine: alva
      masculinePlural: alvs
      femininePlural: alvas
      predicative: alvs
    meanings: { en: [white], de: [weiss], it: [bianco], fr: [blanc] }
    sentence: Cul pèsch beiba ella in migiel vin alv.
    sentenceMeanings:
      en: With the fish she drinks a glass of white wine.
      de: Zum Fisch trinkt sie ein Glas weissen Wein.
      it: Con il pesce beve un bicchiere di vino bianco.
      fr: Avec le poisson, elle boit un verre de vin blanc.
    phrases:
      - rm: alv sco la neiv
        meanings:
          en: as white as snow
          de: schneeweiss
          it: bianco come la neve
          fr: blanc comme neige
  - id: ner
    headword: ner
    pos: adjective
    pronunciation: ner
    forms:
      feminine: nera
      masculinePlural: ners
      femininePlural: neras
      predicative: ners
    meanings: { en: [black], de: [schwarz], it: [nero], fr: [noir] }
    sentence: Per mei in caffè ner, senza latg.
    sentenceMeanings:
      en: A black coffee for me, without milk.
      de: Für mich einen schwarzen Kaffee, ohne Milch.
      it: Per me un caffè nero, senza latte.
      fr: Pour moi, un café noir, sans lait.
  - id: tgietschen
    headword: tgietschen
    pos: adjective
    pronunciation: ˈtɕiətʃən
    forms:
      feminine: cotschna
      masculinePlural: cotschens
      femininePlural: cotschnas
      predicative: cotschens
    meanings: { en: [red], de: [rot], it: [rosso], fr: [rouge] }
    sentence: Jeu prendel il farbun tgietschen, quel ei madirs.
    sentenceMeanings:
      en: I'll take the red strawberry, that one is ripe.
      de: Ich nehme die rote Erdbeere, die ist reif.
      it: Prendo la fragola rossa, quella è matura.
      fr: Je prends la fraise rouge, celle-là est mûre.
    irregularNote:
      en: "All other forms have a different stem: *cotschna*, *cotschens*, *cotschnas*, and *el ei cotschens*."
      de: "Alle anderen Formen haben einen anderen Stamm: *cotschna*, *cotschens*, *cotschnas* und *el ei cotschens*."
      it: "Tutte le altre forme hanno un'altra radice: *cotschna*, *cotschens*, *cotschnas* ed *el ei cotschens*."
      fr: "Toutes les autres formes ont un autre radical : *cotschna*, *cotschens*, *cotschnas* et *el ei cotschens*."
  - id: blau
    headword: blau
    pos: adjective
    pronunciation: blaw
    forms:
      feminine: blaua
      masculinePlural: blaus
      femininePlural: blauas
      predicative: blaus
    meanings: { en: [blue], de: [blau], it: [blu, azzurro], fr: [bleu] }
    sentence: Selina porta in pullover blau sco il tschiel.
    sentenceMeanings:
      en: Selina is wearing a jumper as blue as the sky.
      de: Selina trägt einen Pullover, blau wie der Himmel.
      it: Selina porta un maglione blu come il cielo.
      fr: Selina porte un pull bleu comme le ciel.
  - id: verd
    headword: verd
    pos: adjective
    pronunciation: vɛrt
    forms:
      feminine: verda
      masculinePlural: verds
      femininePlural: verdas
      predicative: verds
    meanings: { en: [green], de: [grün], it: [verde], fr: [vert] }
    sentence: Quella tomata ei buca madira, ella ei aunc verda.
    sentenceForm: verda
    sentenceMeanings:
      en: That tomato isn't ripe, it's still green.
      de: Diese Tomate ist nicht reif, sie ist noch grün.
      it: Quel pomodoro non è maturo, è ancora verde.
      fr: Cette tomate n'est pas mûre, elle est encore verte.
  - id: mellen
    headword: mellen
    pos: adjective
    pronunciation: ˈmɛlən
    forms:
      feminine: melna
      masculinePlural: mellens
      femininePlural: melnas
      predicative: mellens
    meanings: { en: [yellow], de: [gelb], it: [giallo], fr: [jaune] }
    sentence: Siu manti ei mellens sco ina citrona.
    sentenceForm: mellens
    sentenceMeanings:
      en: Her coat is as yellow as a lemon.
      de: Ihr Mantel ist gelb wie eine Zitrone.
      it: Il suo cappotto è giallo come un limone.
      fr: Son manteau est jaune comme un citron.
    irregularNote:
      en: "The feminine is shorter and has one l: *melna*, *melnas*."
      de: "Die weibliche Form ist kürzer und hat nur ein l: *melna*, *melnas*."
      it: "Il femminile è più corto e ha una sola l: *melna*, *melnas*."
      fr: "Le féminin est plus court et n'a qu'un l : *melna*, *melnas*."
    phrases:
      - rm: mellen d'iev
        meanings:
          en: egg yolk
          de: Eigelb
          it: tuorlo
          fr: jaune d'œuf
  - id: brin
    headword: brin
    pos: adjective
    pronunciation: brin
    forms:
      feminine: brina
      masculinePlural: brins
      femininePlural: brinas
      predicative: brins
    meanings: { en: [brown], de: [braun], it: [marrone, bruno], fr: [brun, marron] }
    sentence: Mes calzers novs ein brins sco tschugalata.
    sentenceForm: brins
    sentenceMeanings:
      en: My new shoes are as brown as chocolate.
      de: Meine neuen Schuhe sind braun wie Schokolade.
      it: Le mie scarpe nuove sono marroni come il cioccolato.
      fr: Mes nouvelles chaussures sont brunes comme du chocolat.
  - id: grisch
    headword: grisch
    pos: adjective
    pronunciation: ɡriʃ
    forms:
      feminine: grischa
      masculinePlural: grischs
      femininePlural: grischas
      predicative: grischs
    meanings: { en: [grey], de: [grau], it: [grigio], fr: [gris] }
    sentence: Sche ti mischeidas alv e ner, survegns ti grisch.
    sentenceMeanings:
      en: If you mix white and black, you get grey.
      de: Wenn du Weiss und Schwarz mischst, bekommst du Grau.
      it: Se mescoli bianco e nero, ottieni il grigio.
      fr: Si tu mélanges du blanc et du noir, tu obtiens du gris.
  - id: rosa
    headword: rosa
    pos: noun
    gender: f
    plural: rosas
    pronunciation: ˈrɔzə
    meanings: { en: [rose, pink], de: [Rose, rosa], it: [rosa], fr: [rose] }
    sentence: Gion porta ina rosa cotschna a sia dunna.
    sentenceMeanings:
      en: Gion brings his wife a red rose.
      de: Gion bringt seiner Frau eine rote Rose.
      it: Gion porta una rosa rossa a sua moglie.
      fr: Gion apporte une rose rouge à sa femme.
  - id: violet
    headword: violet
    pos: adjective
    pronunciation: vjɔˈlɛt
    forms:
      feminine: violeta
      masculinePlural: violets
      femininePlural: violetas
      predicative: violets
    meanings: { en: [purple, violet], de: [violett], it: [viola], fr: [violet] }
    sentence: Cun tgietschen e blau san ins far violet.
    sentenceMeanings:
      en: With red and blue you can make purple.
      de: Mit Rot und Blau kann man Violett machen.
      it: Con il rosso e il blu si può fare il viola.
      fr: Avec du rouge et du bleu, on peut faire du violet.
    evidence:
      forms: Pledari Grond and Hunspell have violeta. The learner's dictionary and news text (12) have violetta, which Hunspell rejects.
  - id: aur
    headword: aur
    pos: noun
    gender: m
    pronunciation: awr
    meanings: { en: [gold], de: [Gold], it: [oro], fr: [or] }
    sentence: Quei ani ei dad aur e cuosta melli francs.
    sentenceMeanings:
      en: This ring is made of gold and costs a thousand francs.
      de: Dieser Ring ist aus Gold und kostet tausend Franken.
      it: Questo anello è d'oro e costa mille franchi.
      fr: Cette bague est en or et coûte mille francs.
    phrases:
      - rm: nozzas d'aur
        meanings:
          en: golden wedding
          de: goldene Hochzeit
          it: nozze d'oro
          fr: noces d'or
  - id: argien
    headword: argien
    pos: noun
    gender: m
    pronunciation: ərˈdʑɛn
    meanings: { en: [silver], de: [Silber], it: [argento], fr: [argent] }
    hint:
      en: the metal
      de: das Metall
      it: il metallo
      fr: le métal
    sentence: Ils tschaduns d'argien ein mo pils hosps.
    sentenceMeanings:
      en: The silver spoons are only for guests.
      de: Die Löffel aus Silber sind nur für die Gäste.
      it: I cucchiai d'argento sono solo per gli ospiti.
      fr: Les cuillères en argent sont réservées aux invités.
  - id: teila
    headword: teila
    pos: noun
    gender: f
    plural: teilas
    pronunciation: ˈtɛjlə
    meanings: { en: [cloth, fabric], de: [Stoff, Tuch], it: [stoffa, tela], fr: [tissu, toile] }
    sentence: Ord quella teila vi jeu far ina rassa.
    sentenceMeanings:
      en: I want to make a skirt out of this cloth.
      de: Aus diesem Stoff will ich einen Rock machen.
      it: Con questa stoffa voglio fare una gonna.
      fr: Avec ce tissu, je veux faire une jupe.
  - id: moda
    headword: moda
    pos: noun
    gender: f
    plural: modas
    pronunciation: ˈmɔdə
    meanings: { en: [fashion, manner], de: [Mode, Weise], it: [moda, modo], fr: [mode, manière] }
    sentence: Las rassas liungas vegnan puspei en moda.
    sentenceMeanings:
      en: Long skirts are coming back into fashion.
      de: Lange Röcke kommen wieder in Mode.
      it: Le gonne lunghe tornano di moda.
      fr: Les jupes longues reviennent à la mode.
    phrases:
      - rm: ord moda
        meanings:
          en: out of fashion
          de: aus der Mode
          it: fuori moda
          fr: démodé
      - rm: en quella moda
        meanings:
          en: in this way
          de: auf diese Weise
          it: in questo modo
          fr: de cette manière
  - id: fuorma
    headword: fuorma
    pos: noun
    gender: f
    plural: fuormas
    pronunciation: ˈfuərmə
    meanings: { en: [shape, form], de: [Form], it: [forma], fr: [forme] }
    sentence: La tuorta da nozzas ha la fuorma d'in cor.
    sentenceMeanings:
      en: The wedding cake is in the shape of a heart.
      de: Die Hochzeitstorte hat die Form eines Herzens.
      it: La torta nuziale ha la forma di un cuore.
      fr: Le gâteau de mariage a la forme d'un cœur.
    phrases:
      - rm: star en fuorma
        meanings:
          en: to keep fit
          de: in Form bleiben
          it: tenersi in forma
          fr: rester en forme
  - id: rodund
    headword: rodund
    pos: adjective
    pronunciation: rɔˈdunt
    forms:
      feminine: rodunda
      masculinePlural: rodunds
      femininePlural: rodundas
      predicative: rodunds
    meanings: { en: [round, roughly], de: [rund, ungefähr], it: [rotondo, circa], fr: [rond, environ] }
    sentence: En cuschina havein nus ina meisa rodunda.
    sentenceForm: rodunda
    sentenceMeanings:
      en: We have a round table in the kitchen.
      de: In der Küche haben wir einen runden Tisch.
      it: In cucina abbiamo un tavolo rotondo.
      fr: Dans la cuisine, nous avons une table ronde.
  - id: mitgiert
    headword: mitgiert
    pos: adjective
    pronunciation: miˈtɕiərt
    forms:
      feminine: macorta
      masculinePlural: macorts
      femininePlural: macortas
      predicative: macorts
    meanings: { en: [ugly], de: [hässlich], it: [brutto], fr: [laid] }
    sentence: Quei pullover mitgiert vi jeu buca purtar!
    sentenceMeanings:
      en: I don't want to wear that ugly jumper!
      de: Diesen hässlichen Pullover will ich nicht tragen!
      it: Quel brutto maglione non lo voglio portare!
      fr: Je ne veux pas porter ce pull si laid !
    irregularNote:
      en: "All other forms have a different stem: *macorta*, *macorts*, *macortas*, and *el ei macorts*."
      de: "Alle anderen Formen haben einen anderen Stamm: *macorta*, *macorts*, *macortas* und *el ei macorts*."
      it: "Tutte le altre forme hanno un'altra radice: *macorta*, *macorts*, *macortas* ed *el ei macorts*."
      fr: "Toutes les autres formes ont un autre radical : *macorta*, *macorts*, *macortas* et *el ei macorts*."
note:
  kind: grammar
  titles:
    en: Colours agree
    de: Farben passen sich an
    it: I colori si accordano
    fr: Les couleurs s'accordent
  body:
    en: |-
      A colour follows its noun and agrees with it: *in manti ner*, *ina giacca nera*, *caultschas neras*. After *esser*, the masculine takes the usual extra *-s*: *il manti ei ners*.

      Watch *tgietschen*, which changes its stem in every other form. For pink, put *rosa* after the noun: *in pullover rosa*.
    de: |-
      Die Farbe steht nach dem Nomen und richtet sich nach ihm: *in manti ner*, *ina giacca nera*, *caultschas neras*. Nach *esser* bekommt die männliche Form wie gewohnt ein *-s*: *il manti ei ners*.

      Achte auf *tgietschen*: Es wechselt in allen anderen Formen den Stamm. Für Rosa stellst du *rosa* hinter das Nomen: *in pullover rosa*.
    it: |-
      Il colore segue il nome e si accorda con esso: *in manti ner*, *ina giacca nera*, *caultschas neras*. Dopo *esser* il maschile prende la solita *-s*: *il manti ei ners*.

      Attenzione a *tgietschen*, che cambia radice in tutte le altre forme. *Rosa* si usa come in italiano: *in pullover rosa*.
    fr: |-
      La couleur suit le nom et s'accorde avec lui : *in manti ner*, *ina giacca nera*, *caultschas neras*. Après *esser*, le masculin prend le *-s* habituel : *il manti ei ners*.

      Attention à *tgietschen*, qui change de radical à toutes les autres formes. Pour « rose », placez *rosa* après le nom : *in pullover rosa*.
  table:
    header: [in manti, el ei, ella ei]
    rows:
      - [alv, alvs, alva]
      - [blau, blaus, blaua]
      - [verd, verds, verda]
      - [mellen, mellens, melna]
      - [tgietschen, cotschens, cotschna]
  examples:
    - rm: Mia capetscha ei cotschna, mes vons ein ners.
      meanings:
        en: My cap is red, my gloves are black.
        de: Meine Mütze ist rot, meine Handschuhe sind schwarz.
        it: Il mio berretto è rosso, i miei guanti sono neri.
        fr: Mon bonnet est rouge, mes gants sont noirs.
