id: reasons
subtitles:
  en: Giving reasons
  de: Gründe nennen
  it: Spiegare il perché
  fr: Donner ses raisons
words:
  - id: pertgei
    headword: pertgei
    pos: adverb
    pronunciation: pərˈtɕɛj
    meanings: { en: [why, because], de: [warum, denn], it: [perché], fr: [pourquoi, car] }
    sentence: Pertgei maglias ti nuot? Has ti buca fom?
    sentenceMeanings:
      en: Why aren't you eating anything? Aren't you hungry?
      de: Warum isst du nichts? Hast du keinen Hunger?
      it: Perché non mangi niente? Non hai fame?
      fr: Pourquoi ne manges-tu rien ? Tu n'as pas faim ?
    phrases:
      - rm: pertgei buc?
        meanings:
          en: why not?
          de: warum nicht?
          it: perché no?
          fr: pourquoi pas ?
  - id: daco
    headword: daco
    pos: adverb
    pronunciation: dəˈkɔ
    meanings: { en: [why, how come], de: [wieso], it: [come mai, perché], fr: [pourquoi] }
    synonyms: [pertgei]
    sentence: Daco eis ti aunc en letg? Igl ei miezdi!
    sentenceMeanings:
      en: Why are you still in bed? It's midday!
      de: Wieso bist du noch im Bett? Es ist Mittag!
      it: Come mai sei ancora a letto? È mezzogiorno!
      fr: Pourquoi es-tu encore au lit ? Il est midi !
  - id: cu
    headword: cu
    pos: conjunction
    pronunciation: ku
    meanings: { en: [when], de: [wenn, als, wann], it: [quando], fr: [quand, lorsque] }
    synonyms: [cura]
    sentence: Cu la neiv ei naven, plantein nus truffels.
    sentenceMeanings:
      en: When the snow has gone, we plant potatoes.
      de: Wenn der Schnee weg ist, pflanzen wir Kartoffeln.
      it: Quando la neve se n'è andata, piantiamo le patate.
      fr: Quand la neige a disparu, nous plantons des pommes de terre.
    phrases:
      - rm: dapi cu?
        meanings:
          en: since when?
          de: seit wann?
          it: da quando?
          fr: depuis quand ?
  - id: schebein
    headword: schebein
    pos: conjunction
    pronunciation: ʃəˈbɛjn
    meanings: { en: [whether], de: [ob], it: [se], fr: [si] }
    sentence: Sas ti schebein il pass ei aviarts ni buc?
    sentenceMeanings:
      en: Do you know whether the pass is open or not?
      de: Weisst du, ob der Pass offen ist oder nicht?
      it: Sai se il passo è aperto o no?
      fr: Sais-tu si le col est ouvert ou non ?
  - id: schegie
    headword: schegie
    pos: conjunction
    pronunciation: ʃəˈdʑe
    meanings: { en: [although], de: [obwohl, obschon], it: [sebbene, benché], fr: [bien que, quoique] }
    sentence: Il tat lavura egl iert, schegie ch'ei plova.
    sentenceMeanings:
      en: Grandfather is working in the garden, although it's raining.
      de: Der Grossvater arbeitet im Garten, obwohl es regnet.
      it: Il nonno lavora in giardino, sebbene piova.
      fr: Grand-père travaille au jardin, bien qu'il pleuve.
  - id: mobein
    headword: mobein
    pos: conjunction
    pronunciation: mɔˈbɛjn
    meanings: { en: [but rather], de: [sondern], it: [bensì], fr: [mais plutôt] }
    sentence: Nus vegnin buca sonda, mobein dumengia.
    sentenceMeanings:
      en: We're not coming on Saturday, but on Sunday.
      de: Wir kommen nicht am Samstag, sondern am Sonntag.
      it: Non veniamo sabato, bensì domenica.
      fr: Nous ne venons pas samedi, mais dimanche.
    phrases:
      - rm: mobein era
        meanings:
          en: but also
          de: sondern auch
          it: ma anche
          fr: mais aussi
  - id: tuttina
    headword: tuttina
    pos: adverb
    pronunciation: tuˈtinə
    meanings: { en: [all the same, equally], de: [trotzdem, gleich], it: [lo stesso, ugualmente], fr: [quand même, pareil] }
    sentence: Jeu sun staunchels, mo jeu vegnel tuttina.
    sentenceMeanings:
      en: I'm tired, but I'm coming all the same.
      de: Ich bin müde, aber ich komme trotzdem.
      it: Sono stanco, ma vengo lo stesso.
      fr: Je suis fatigué, mais je viens quand même.
    phrases:
      - rm: quei ei tuttina a mi
        meanings:
          en: it's all the same to me
          de: das ist mir egal
          it: per me è lo stesso
          fr: ça m'est égal
  - id: pia
    headword: pia
    pos: adverb
    pronunciation: ˈpiə
    meanings: { en: [so, therefore], de: [also, folglich], it: [quindi, dunque], fr: [donc] }
    hint:
      en: "draws a conclusion, and never means “since”"
      de: zieht eine Folgerung und heisst nie «da»
      it: trae una conclusione e non significa mai «siccome»
      fr: tire une conclusion et ne signifie jamais « puisque »
    sentence: Il davos bus ei naven, pia mein nus a pei.
    sentenceMeanings:
      en: The last bus has gone, so we're going on foot.
      de: Der letzte Bus ist weg, also gehen wir zu Fuss.
      it: L'ultimo bus è partito, quindi andiamo a piedi.
      fr: Le dernier bus est parti, nous allons donc à pied.
  - id: damai
    headword: damai
    pos: conjunction
    pronunciation: dəˈmaj
    meanings: { en: [since, so], de: [da, also], it: [siccome, dunque], fr: [puisque, donc] }
    hint:
      en: gives a reason that is already known
      de: nennt einen schon bekannten Grund
      it: introduce una causa già nota
      fr: introduit une cause déjà connue
    sentence: Damai che ti eis cheu, sas ti gidar mei.
    sentenceMeanings:
      en: Since you're here, you can help me.
      de: Da du hier bist, kannst du mir helfen.
      it: Siccome sei qui, puoi aiutarmi.
      fr: Puisque tu es là, tu peux m'aider.
    phrases:
      - rm: damai che
        meanings:
          en: since, seeing that
          de: da, weil
          it: dato che
          fr: puisque
    evidence:
      meaning: The glosses give only so and therefore. The corpus uses damai che to introduce a reason.
  - id: schiglioc
    headword: schiglioc
    pos: adverb
    pronunciation: ʃiˈʎɔk
    meanings: { en: [otherwise], de: [sonst], it: [altrimenti], fr: [sinon, autrement] }
    sentence: Fai prescha, schiglioc munchentein nus il tren!
    sentenceMeanings:
      en: Hurry up, otherwise we'll miss the train!
      de: Beeil dich, sonst verpassen wir den Zug!
      it: Sbrigati, altrimenti perdiamo il treno!
      fr: Dépêche-toi, sinon nous allons rater le train !
  - id: malgrad
    headword: malgrad
    pos: preposition
    pronunciation: məlˈɡrat
    meanings: { en: [despite, in spite of], de: [trotz], it: [nonostante, malgrado], fr: [malgré] }
    sentence: Malgrad la brentina havein nus anflau la camona.
    sentenceMeanings:
      en: Despite the fog we found the hut.
      de: Trotz des Nebels haben wir die Hütte gefunden.
      it: Nonostante la nebbia abbiamo trovato la capanna.
      fr: Malgré le brouillard, nous avons trouvé la cabane.
    phrases:
      - rm: malgrad tut
        meanings:
          en: in spite of everything
          de: trotz allem
          it: nonostante tutto
          fr: malgré tout
  - id: pervia
    headword: pervia
    pos: preposition
    pronunciation: pərˈviə
    meanings: { en: [because of], de: [wegen], it: [a causa di], fr: [à cause de] }
    sentence: Il pass ei serraus pervia dalla neiv.
    sentenceMeanings:
      en: The pass is closed because of the snow.
      de: Der Pass ist wegen des Schnees geschlossen.
      it: Il passo è chiuso a causa della neve.
      fr: Le col est fermé à cause de la neige.
    phrases:
      - rm: pervia da quei
        meanings:
          en: because of that
          de: deswegen
          it: per questo
          fr: à cause de cela
  - id: ferton
    headword: ferton
    pos: conjunction
    pronunciation: fərˈtɔn
    meanings: { en: [while, whereas], de: [während, wohingegen], it: [mentre], fr: [tandis que, pendant que] }
    sentence: Jeu lavurel, ferton che ti schais sil canapé!
    sentenceMeanings:
      en: I'm working while you lie on the sofa!
      de: Ich arbeite, während du auf dem Sofa liegst!
      it: Io lavoro, mentre tu stai sdraiato sul divano!
      fr: Je travaille pendant que tu es couché sur le canapé !
    evidence:
      meaning: The phrase ferton che is glossed as whereas and während, and the corpus uses it so. Alone it is glossed as inzwischen.
  - id: enstagl
    headword: enstagl
    pos: preposition
    pronunciation: ənʃˈtaʎ
    meanings: { en: [instead, instead of], de: [statt, stattdessen], it: [invece, invece di], fr: [au lieu de, à la place] }
    sentence: Oz prendel jeu te enstagl da caffè.
    sentenceMeanings:
      en: Today I'll have tea instead of coffee.
      de: Heute nehme ich Tee statt Kaffee.
      it: Oggi prendo il tè invece del caffè.
      fr: Aujourd'hui, je prends du thé au lieu du café.
  - id: motiv
    headword: motiv
    pos: noun
    gender: m
    plural: motivs
    pronunciation: mɔˈtif
    meanings: { en: [reason, motive], de: [Grund, Motiv], it: [motivo], fr: [motif, raison] }
    synonyms: [raschun]
    sentence: Negin enconuscha il motiv dil retard.
    sentenceMeanings:
      en: Nobody knows the reason for the delay.
      de: Niemand kennt den Grund für die Verspätung.
      it: Nessuno conosce il motivo del ritardo.
      fr: Personne ne connaît le motif du retard.
    phrases:
      - rm: per quei motiv
        meanings:
          en: for that reason
          de: aus diesem Grund
          it: per questo motivo
          fr: pour cette raison
  - id: cass
    headword: cass
    pos: noun
    gender: m
    plural: cass
    pronunciation: kas
    meanings: { en: [case], de: [Fall], it: [caso], fr: [cas] }
    sentence: Ti has febra? En quei cass stas ti a casa.
    sentenceMeanings:
      en: You have a fever? In that case you're staying at home.
      de: Du hast Fieber? In diesem Fall bleibst du zu Hause.
      it: Hai la febbre? In questo caso resti a casa.
      fr: Tu as de la fièvre ? Dans ce cas, tu restes à la maison.
    phrases:
      - rm: en mintga cass
        meanings:
          en: in any case
          de: auf jeden Fall
          it: in ogni caso
          fr: en tout cas
      - rm: per cass
        meanings:
          en: by chance
          de: zufällig
          it: per caso
          fr: par hasard
  - id: consequenza
    headword: consequenza
    pos: noun
    gender: f
    plural: consequenzas
    pronunciation: kɔnsəˈkwɛntsə
    meanings: { en: [consequence], de: [Folge, Konsequenz], it: [conseguenza], fr: [conséquence] }
    sentence: La malaura ha giu grevas consequenzas pils purs.
    sentenceForm: consequenzas
    sentenceMeanings:
      en: The bad weather had serious consequences for the farmers.
      de: Das Unwetter hatte schwere Folgen für die Bauern.
      it: Il maltempo ha avuto gravi conseguenze per i contadini.
      fr: Le mauvais temps a eu de lourdes conséquences pour les paysans.
  - id: numnadamein
    headword: numnadamein
    pos: adverb
    pronunciation: numˈnadəmɛjn
    meanings: { en: [namely, that is to say], de: [nämlich], it: [cioè, vale a dire], fr: [à savoir, c'est-à-dire] }
    sentence: Ina caussa maunca aunc, numnadamein il sal.
    sentenceMeanings:
      en: One thing is still missing, namely the salt.
      de: Eine Sache fehlt noch, nämlich das Salz.
      it: Manca ancora una cosa, cioè il sale.
      fr: Il manque encore une chose, à savoir le sel.
note:
  kind: grammar
  titles:
    en: Joining clauses
    de: Sätze verbinden
    it: Unire le frasi
    fr: Relier les propositions
  body:
    en: |-
      Many conjunctions end in *che*, which shortens to *ch'* before a vowel. *Sche* (if), *cu* (when) and *schebein* (whether) need no *che*. Inside the clause, the subject comes before the verb as usual.

      When such a clause opens the sentence, it fills the first position. The main verb comes straight after it, ahead of its subject.
    de: |-
      Viele Konjunktionen enden auf *che*, vor einem Vokal *ch'*. *Sche* (falls), *cu* (wenn, als) und *schebein* (ob) brauchen kein *che*. Anders als im Deutschen rückt das Verb im Nebensatz nicht ans Ende.

      Steht der Nebensatz am Anfang, folgt wie im Deutschen sofort das Verb des Hauptsatzes und erst dann sein Subjekt.
    it: |-
      Molte congiunzioni finiscono con *che*, che davanti a vocale diventa *ch'*. *Sche* (se), *cu* (quando) e *schebein* (se, nelle domande indirette) non hanno bisogno di *che*. Nella subordinata il soggetto precede il verbo, come al solito.

      Se la subordinata apre la frase, occupa il primo posto: subito dopo viene il verbo principale, e solo poi il suo soggetto.
    fr: |-
      Beaucoup de conjonctions se terminent par *che*, qui devient *ch'* devant une voyelle. *Sche* (si), *cu* (quand) et *schebein* (si, dans une question indirecte) se passent de *che*. Dans la subordonnée, le sujet précède le verbe, comme d'habitude.

      Si la subordonnée ouvre la phrase, elle occupe la première place : le verbe principal vient aussitôt après, devant son sujet.
  table:
    header: [{ en: Conjunction, de: Konjunktion, it: Congiunzione, fr: Conjonction }, { en: Meaning, de: Bedeutung, it: Significato, fr: Sens }]
    rows:
      - [perquei che, { en: because, de: weil, it: perché, fr: parce que }]
      - [damai che, { en: since, de: da, it: siccome, fr: puisque }]
      - [schegie che, { en: although, de: obwohl, it: sebbene, fr: bien que }]
      - [ferton che, { en: while, de: während, it: mentre, fr: tandis que }]
  examples:
    - rm: Jeu mon a letg, perquei che jeu hai sien.
      meanings:
        en: I'm going to bed because I'm sleepy.
        de: Ich gehe ins Bett, weil ich schläfrig bin.
        it: Vado a letto perché ho sonno.
        fr: Je vais au lit parce que j'ai sommeil.
    - rm: Damai ch'ei plova, stein nus a casa.
      meanings:
        en: Since it's raining, we're staying at home.
        de: Da es regnet, bleiben wir zu Hause.
        it: Siccome piove, restiamo a casa.
        fr: Puisqu'il pleut, nous restons à la maison.
