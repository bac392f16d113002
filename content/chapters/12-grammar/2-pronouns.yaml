id: pronouns
subtitles:
  en: Someone and everyone
  de: Jemand und jeder
  it: Qualcuno e ognuno
  fr: Quelqu'un et chacun
words:
  - id: enzatgi
    headword: enzatgi
    pos: pronoun
    pronunciation: əntsəˈtɕi
    forms:
      variant: [zatgi]
    meanings: { en: [someone, anyone], de: [jemand], it: [qualcuno], fr: [quelqu'un] }
    sentence: Enzatgi ha emblidau siu parisol el tren.
    sentenceMeanings:
      en: Someone has left their umbrella on the train.
      de: Jemand hat seinen Schirm im Zug vergessen.
      it: Qualcuno ha dimenticato l'ombrello sul treno.
      fr: Quelqu'un a oublié son parapluie dans le train.
  - id: mintgin
    headword: mintgin
    pos: pronoun
    pronunciation: minˈtɕin
    forms:
      feminine: mintgina
    meanings: { en: [everyone, each one], de: [jeder, jedermann], it: [ognuno, ciascuno], fr: [chacun] }
    hint:
      en: stands alone, without a noun
      de: steht allein, ohne Nomen
      it: si usa da solo, senza nome
      fr: s'emploie seul, sans nom
    sentence: La petta tonscha per tuts, mintgin survegn in toc.
    sentenceMeanings:
      en: There's enough cake for all, everyone gets a piece.
      de: Der Kuchen reicht für alle, jeder bekommt ein Stück.
      it: La torta basta per tutti, ognuno ne riceve una fetta.
      fr: Il y a assez de gâteau pour tous, chacun en reçoit une part.
  - id: entgins
    headword: entgins
    pos: determiner
    pronunciation: ənˈtɕins
    forms:
      femininePlural: entginas
    meanings: { en: [some, a few], de: [einige], it: [alcuni], fr: [quelques, quelques-uns] }
    sentence: Nus restein mo entgins dis, forsa treis ni quater.
    sentenceMeanings:
      en: We're only staying a few days, perhaps three or four.
      de: Wir bleiben nur einige Tage, vielleicht drei oder vier.
      it: Restiamo solo alcuni giorni, forse tre o quattro.
      fr: Nous ne restons que quelques jours, peut-être trois ou quatre.
  - id: plirs
    headword: plirs
    pos: determiner
    pronunciation: plirs
    forms:
      femininePlural: pliras
    meanings: { en: [several], de: [mehrere], it: [parecchi, diversi], fr: [plusieurs] }
    sentence: Jeu hai clamau tei pliras gadas, audas ti nuot?
    sentenceForm: pliras
    sentenceMeanings:
      en: I've called you several times, can't you hear anything?
      de: Ich habe dich mehrere Male gerufen, hörst du nichts?
      it: Ti ho chiamato diverse volte, non senti niente?
      fr: Je t'ai appelé plusieurs fois, tu n'entends rien ?
  - id: sez
    headword: sez
    pos: pronoun
    pronunciation: sets
    forms:
      feminine: sezza
      masculinePlural: sezs
      femininePlural: sezzas
      variant: [mez, mezza, tez, tezza]
    meanings: { en: [himself, self], de: [selbst, selber], it: [stesso], fr: [lui-même, même] }
    hint:
      en: stresses who does it
      de: betont, wer es tut
      it: sottolinea chi compie l'azione
      fr: souligne qui fait l'action
    sentence: Gieri cumpra mai paun, el fa tut sez.
    sentenceMeanings:
      en: Gieri never buys bread, he makes everything himself.
      de: Gieri kauft nie Brot, er macht alles selbst.
      it: Gieri non compra mai il pane, fa tutto lui stesso.
      fr: Gieri n'achète jamais de pain, il fait tout lui-même.
    irregularNote:
      en: "It changes with the person: *jeu mez*, *ti tez*, *el sez*. The feminine forms are *mezza*, *tezza*, *sezza*."
      de: "Die Form richtet sich nach der Person: *jeu mez*, *ti tez*, *el sez*. Weiblich: *mezza*, *tezza*, *sezza*."
      it: "Cambia con la persona: *jeu mez*, *ti tez*, *el sez*. Al femminile: *mezza*, *tezza*, *sezza*."
      fr: "La forme suit la personne : *jeu mez*, *ti tez*, *el sez*. Au féminin : *mezza*, *tezza*, *sezza*."
    evidence:
      forms: The glosses list jeu mez, jeu mezza, ti tez and ti tezza beside el sez, and the corpus has all four forms.
  - id: sesez
    headword: sesez
    pos: pronoun
    pronunciation: səˈsets
    forms:
      feminine: sesezza
      masculinePlural: sesezs
      femininePlural: sesezzas
    meanings: { en: [oneself], de: [sich selbst], it: [sé stesso], fr: [soi-même] }
    sentence: Il pastur ei persuls e tschontscha cun sesez.
    sentenceMeanings:
      en: The herdsman is alone and talks to himself.
      de: Der Hirt ist allein und spricht mit sich selbst.
      it: Il pastore è solo e parla con sé stesso.
      fr: Le berger est seul et se parle à lui-même.
    phrases:
      - rm: da sesez
        meanings:
          en: by itself
          de: von selbst
          it: da sé
          fr: tout seul
  - id: gliez
    headword: gliez
    pos: pronoun
    pronunciation: ʎiəts
    meanings: { en: [that], de: [das], it: [quello, ciò], fr: [cela, ça] }
    hint:
      en: points back to what was just said
      de: greift eben Gesagtes auf
      it: riprende ciò che è stato appena detto
      fr: reprend ce qui vient d'être dit
    synonyms: [quei]
    sentence: Tgi ha magliau la petta? Gliez sai jeu buc!
    sentenceMeanings:
      en: Who ate the cake? That I don't know!
      de: Wer hat den Kuchen gegessen? Das weiss ich nicht!
      it: Chi ha mangiato la torta? Quello non lo so!
      fr: Qui a mangé le gâteau ? Ça, je ne le sais pas !
    phrases:
      - rm: da gliez temps
        meanings:
          en: in those days
          de: damals
          it: a quei tempi
          fr: en ce temps-là
  - id: lez
    headword: lez
    pos: pronoun
    pronunciation: lets
    forms:
      feminine: lezza
      masculinePlural: lezs
      femininePlural: lezzas
    meanings: { en: [that one, he], de: [der, jener], it: [quello, lui], fr: [celui-là, lui] }
    hint:
      en: picks up someone just mentioned
      de: greift eine eben genannte Person auf
      it: riprende una persona appena nominata
      fr: reprend une personne qui vient d'être nommée
    synonyms: [quel]
    sentence: Nua ei Gion? Lez dorma aunc!
    sentenceMeanings:
      en: Where's Gion? Oh, he's still asleep!
      de: Wo ist Gion? Der schläft noch!
      it: Dov'è Gion? Quello dorme ancora!
      fr: Où est Gion ? Celui-là dort encore !
  - id: qual
    headword: qual
    pos: pronoun
    pronunciation: kwal
    forms:
      feminine: quala
      masculinePlural: quals
      femininePlural: qualas
    meanings: { en: [which, which one], de: [welcher], it: [quale], fr: [lequel, quel] }
    hint:
      en: picks one out of several
      de: wählt eines von mehreren aus
      it: sceglie uno tra tanti
      fr: désigne un élément parmi plusieurs
    sentence: Qual da quels dus pullovers vul ti?
    sentenceMeanings:
      en: Which of these two jumpers do you want?
      de: Welchen dieser beiden Pullover willst du?
      it: Quale di questi due maglioni vuoi?
      fr: Lequel de ces deux pulls veux-tu ?
  - id: sulet
    headword: sulet
    pos: adjective
    pronunciation: suˈlɛt
    forms:
      feminine: suletta
      masculinePlural: sulets
      femininePlural: sulettas
      predicative: sulets
      adverb: sulettamein
    meanings: { en: [only, sole], de: [einzig], it: [unico, solo], fr: [seul, unique] }
    hint:
      en: there is no other
      de: es gibt keinen anderen
      it: non ce n'è un altro
      fr: il n'y en a pas d'autre
    sentence: La suletta stizun dil vitg ei oz serrada.
    sentenceForm: suletta
    sentenceMeanings:
      en: The only shop in the village is closed today.
      de: Der einzige Laden im Dorf ist heute geschlossen.
      it: L'unico negozio del paese oggi è chiuso.
      fr: Le seul magasin du village est fermé aujourd'hui.
  - id: entir
    headword: entir
    pos: adjective
    pronunciation: ənˈtir
    forms:
      feminine: entira
      masculinePlural: entirs
      femininePlural: entiras
      predicative: entirs
      adverb: entiramein
    meanings: { en: [whole, entire], de: [ganz], it: [intero], fr: [entier] }
    sentence: Il tgaun ha magliau l'entira ligiongia!
    sentenceForm: entira
    sentenceMeanings:
      en: The dog has eaten the whole sausage!
      de: Der Hund hat die ganze Wurst gefressen!
      it: Il cane ha mangiato la salsiccia intera!
      fr: Le chien a mangé la saucisse entière !
    phrases:
      - rm: igl entir di
        meanings:
          en: all day long
          de: den ganzen Tag
          it: tutto il giorno
          fr: toute la journée
  - id: agen
    headword: agen
    pos: adjective
    pronunciation: ˈadʑən
    forms:
      feminine: atgna
      masculinePlural: agens
      femininePlural: atgnas
      predicative: agens
    meanings: { en: [own], de: [eigen], it: [proprio], fr: [propre] }
    hint:
      en: belonging to oneself
      de: einem selbst gehörend
      it: che appartiene a sé
      fr: qui est à soi
    sentence: Mintga affon ha siu agen letg.
    sentenceMeanings:
      en: Each child has their own bed.
      de: Jedes Kind hat sein eigenes Bett.
      it: Ogni bambino ha il proprio letto.
      fr: Chaque enfant a son propre lit.
    irregularNote:
      en: "The feminine is *atgna*: *mia atgna combra*."
      de: "Die weibliche Form lautet *atgna*: *mia atgna combra*."
      it: "Il femminile è *atgna*: *mia atgna combra*."
      fr: "Le féminin est *atgna* : *mia atgna combra*."
  - id: cert
    headword: cert
    pos: adjective
    pronunciation: tsɛrt
    forms:
      feminine: certa
      masculinePlural: certs
      femininePlural: certas
      predicative: certs
    meanings: { en: [certain], de: [gewiss, bestimmt], it: [certo], fr: [certain] }
    hint:
      en: some, without saying which
      de: nicht näher genannt
      it: non meglio precisato
      fr: sans préciser lequel
    sentence: Certs bulius ein buns, auters ein prigulus.
    sentenceForm: certs
    sentenceMeanings:
      en: Certain mushrooms are good, others are dangerous.
      de: Gewisse Pilze sind gut, andere sind gefährlich.
      it: Certi funghi sono buoni, altri sono pericolosi.
      fr: Certains champignons sont bons, d'autres sont dangereux.
  - id: singul
    headword: singul
    pos: adjective
    pronunciation: ˈsiŋɡul
    forms:
      feminine: singula
      masculinePlural: singuls
      femininePlural: singulas
      predicative: singuls
    meanings: { en: [single, individual], de: [einzeln], it: [singolo], fr: [individuel, pris un à un] }
    sentence: Il pur enconuscha mintga singula nuorsa.
    sentenceForm: singula
    sentenceMeanings:
      en: The farmer knows every single sheep.
      de: Der Bauer kennt jedes einzelne Schaf.
      it: Il contadino conosce ogni singola pecora.
      fr: Le paysan connaît ses moutons un à un.
  - id: part
    headword: part
    pos: noun
    gender: f
    plural: parts
    pronunciation: part
    meanings: { en: [part, share], de: [Teil, Anteil], it: [parte], fr: [partie, part] }
    sentence: L'emprema part dalla senda meina tras igl uaul.
    sentenceMeanings:
      en: The first part of the path leads through the forest.
      de: Der erste Teil des Weges führt durch den Wald.
      it: La prima parte del sentiero attraversa il bosco.
      fr: La première partie du sentier traverse la forêt.
    phrases:
      - rm: prender part
        meanings:
          en: to take part
          de: teilnehmen
          it: partecipare
          fr: participer
      - rm: per part
        meanings:
          en: partly
          de: teilweise
          it: in parte
          fr: en partie
  - id: rest
    headword: rest
    pos: noun
    gender: m
    plural: rests
    pronunciation: reʃt
    meanings: { en: [rest, remainder], de: [Rest], it: [resto], fr: [reste] }
    hint:
      en: what is left over
      de: was übrig bleibt
      it: ciò che avanza
      fr: ce qui n'a pas été utilisé
    sentence: Il rest dalla suppa magliein nus damaun.
    sentenceMeanings:
      en: We'll eat the rest of the soup tomorrow.
      de: Den Rest der Suppe essen wir morgen.
      it: Il resto della minestra lo mangiamo domani.
      fr: Nous mangerons le reste de la soupe demain.
    phrases:
      - rm: dil rest
        meanings:
          en: by the way
          de: übrigens
          it: del resto
          fr: d'ailleurs
  - id: massa
    headword: massa
    pos: noun
    gender: f
    plural: massas
    pronunciation: ˈmasə
    meanings: { en: [lot, mass], de: [Menge, Masse], it: [mucchio, massa], fr: [tas, masse] }
    sentence: Miu canaster ei pleins, jeu hai ina massa bulius!
    sentenceMeanings:
      en: My basket is full, I've got a lot of mushrooms!
      de: Mein Korb ist voll, ich habe eine Menge Pilze!
      it: Il mio cesto è pieno, ho un mucchio di funghi!
      fr: Mon panier est plein, j'ai un tas de champignons !
    phrases:
      - rm: ina massa glieud
        meanings:
          en: a lot of people
          de: eine Menge Leute
          it: un mucchio di gente
          fr: une foule de gens
  - id: dabia
    headword: dabia
    pos: adverb
    pronunciation: dəˈbja
    meanings: { en: [plenty, a lot], de: [reichlich, viel], it: [parecchio, molto], fr: [en quantité, beaucoup] }
    synonyms: [bia]
    sentence: Pren aunc in toc, nus havein dabia paun.
    sentenceMeanings:
      en: Have another piece, we've got plenty of bread.
      de: Nimm noch ein Stück, wir haben reichlich Brot.
      it: Prendine ancora un pezzo, abbiamo parecchio pane.
      fr: Prends encore un morceau, nous avons du pain en quantité.
note:
  kind: grammar
  titles:
    en: Who, which, that
    de: Relativsätze
    it: Le frasi relative
    fr: Les propositions relatives
  body:
    en: |-
      One word, *che*, does the work of “who”, “which” and “that”, for people and things alike. Unlike “that”, it can never be left out. For a place, say *nua che*.

      After a preposition, use *il qual*, which agrees with its noun: *la quala*, *ils quals*, *las qualas*. You will meet it mostly in writing.
    de: |-
      Ein einziges Wort, *che*, steht für «der», «die», «das» und «den», bei Personen wie bei Sachen. Das Verb rückt dabei nicht ans Ende. Für einen Ort sagst du *nua che*.

      Nach einer Präposition steht *il qual*, das sich nach dem Nomen richtet: *la quala*, *ils quals*, *las qualas*. Du triffst es vor allem in Texten an.
    it: |-
      Come in italiano, *che* vale per persone e cose, come soggetto e come oggetto, e non si può omettere. Per un luogo si dice *nua che*, «dove».

      Dopo una preposizione si usa *il qual*, che concorda con il nome come «il quale»: *la quala*, *ils quals*, *las qualas*. Lo incontrerai soprattutto nei testi scritti.
    fr: |-
      Un seul mot, *che*, traduit à la fois « qui » et « que », pour les personnes comme pour les choses. Pour un lieu, dites *nua che*.

      Après une préposition, employez *il qual*, qui s'accorde avec le nom comme « lequel » : *la quala*, *ils quals*, *las qualas*. Vous le rencontrerez surtout à l'écrit.
  examples:
    - rm: La dunna che stat cheu ei miedia.
      meanings:
        en: The woman who lives here is a doctor.
        de: Die Frau, die hier wohnt, ist Ärztin.
        it: La donna che abita qui è medico.
        fr: La femme qui habite ici est médecin.
    - rm: Quei ei il vitg nua che nus habitein.
      meanings:
        en: That is the village where we live.
        de: Das ist das Dorf, wo wir wohnen.
        it: Questo è il paese dove abitiamo.
        fr: C'est le village où nous habitons.
    - rm: Anna ei l'amitga cun la quala jeu lavurel.
      meanings:
        en: Anna is the friend I work with.
        de: Anna ist die Freundin, mit der ich arbeite.
        it: Anna è l'amica con la quale lavoro.
        fr: Anna est l'amie avec laquelle je travaille.
