id: week
subtitles:
  en: The week
  de: Die Woche
  it: La settimana
  fr: La semaine
words:
  - id: jamna
    headword: jamna
    pos: noun
    gender: f
    plural: jamnas
    pronunciation: ˈjamnə
    meanings: { en: [week], de: [Woche], it: [settimana], fr: [semaine] }
    sentence: 'Siat dis senza affons: tgei biala jamna!'
    sentenceMeanings:
      en: 'Seven days without children: what a lovely week!'
      de: 'Sieben Tage ohne Kinder: was für eine schöne Woche!'
      it: 'Sette giorni senza bambini: che bella settimana!'
      fr: 'Sept jours sans enfants : quelle belle semaine !'
    phrases:
      - rm: la fin d'jamna
        meanings:
          en: the weekend
          de: das Wochenende
          it: il fine settimana
          fr: le week-end
  - id: gliendisdis
    headword: gliendisdis
    pos: noun
    gender: m
    plural: gliendisdis
    pronunciation: ʎəndiʒˈdis
    meanings: { en: [Monday], de: [Montag], it: [lunedì], fr: [lundi] }
    sentence: Igl ei gliendisdis, ed jeu sun gia staunchels.
    sentenceMeanings:
      en: It's Monday, and I'm already tired.
      de: Es ist Montag, und ich bin schon müde.
      it: È lunedì e sono già stanco.
      fr: C'est lundi, et je suis déjà fatigué.
    evidence:
      plural: "The dictionary's gliendisgis is the variant spelling with gi for di. Model judgement: a noun in -s is unchanged in the plural."
  - id: mardis
    headword: mardis
    pos: noun
    gender: m
    plural: mardis
    pronunciation: mərˈdis
    meanings: { en: [Tuesday], de: [Dienstag], it: [martedì], fr: [mardi] }
    sentence: Gliendisdis va ei buc. Sas ti vegnir mardis?
    sentenceMeanings:
      en: Monday doesn't work. Can you come on Tuesday?
      de: Am Montag geht es nicht. Kannst du am Dienstag kommen?
      it: Lunedì non va bene. Puoi venire martedì?
      fr: Lundi, ça ne va pas. Peux-tu venir mardi ?
    evidence:
      plural: "The dictionary's margis is the variant spelling with gi for di. Model judgement: a noun in -s is unchanged in the plural."
  - id: mesjamna
    headword: mesjamna
    pos: noun
    gender: f
    plural: mesjamnas
    pronunciation: məsˈjamnə
    meanings: { en: [Wednesday], de: [Mittwoch], it: [mercoledì], fr: [mercredi] }
    sentence: La mesjamna suentermiezdi ein ils affons a casa.
    sentenceMeanings:
      en: On Wednesday afternoons the children are at home.
      de: Am Mittwochnachmittag sind die Kinder zu Hause.
      it: Il mercoledì pomeriggio i bambini sono a casa.
      fr: Le mercredi après-midi, les enfants sont à la maison.
  - id: gievgia
    headword: gievgia
    pos: noun
    gender: f
    plural: gievgias
    pronunciation: ˈdʑiəvdʑə
    meanings: { en: [Thursday], de: [Donnerstag], it: [giovedì], fr: [jeudi] }
    sentence: Jeu stun dus dis a Berna, mesjamna e gievgia.
    sentenceMeanings:
      en: I'm staying in Bern for two days, Wednesday and Thursday.
      de: Ich bleibe zwei Tage in Bern, Mittwoch und Donnerstag.
      it: Resto due giorni a Berna, mercoledì e giovedì.
      fr: Je reste deux jours à Berne, mercredi et jeudi.
  - id: venderdis
    headword: venderdis
    pos: noun
    gender: m
    plural: venderdis
    pronunciation: vəndərˈdis
    meanings: { en: [Friday], de: [Freitag], it: [venerdì], fr: [vendredi] }
    sentence: Venderdis sera entscheiva la fin d'jamna.
    sentenceMeanings:
      en: The weekend begins on Friday evening.
      de: Am Freitagabend beginnt das Wochenende.
      it: Venerdì sera comincia il fine settimana.
      fr: Le week-end commence vendredi soir.
    evidence:
      plural: "The dictionary's vendergis is the variant spelling with gi for di. Model judgement: a noun in -s is unchanged in the plural."
  - id: sonda
    headword: sonda
    pos: noun
    gender: f
    plural: sondas
    pronunciation: ˈsɔndə
    meanings: { en: [Saturday], de: [Samstag], it: [sabato], fr: [samedi] }
    sentence: Sonda e dumengia essan nus a Falera.
    sentenceMeanings:
      en: On Saturday and Sunday we're in Falera.
      de: Am Samstag und Sonntag sind wir in Falera.
      it: Sabato e domenica siamo a Falera.
      fr: Samedi et dimanche, nous sommes à Falera.
  - id: dumengia
    headword: dumengia
    pos: noun
    gender: f
    plural: dumengias
    pronunciation: duˈmɛndʑə
    meanings: { en: [Sunday], de: [Sonntag], it: [domenica], fr: [dimanche] }
    sentence: Ina biala dumengia, e tochen gliendisdis!
    sentenceMeanings:
      en: Have a nice Sunday, and see you on Monday!
      de: Einen schönen Sonntag und bis Montag!
      it: Buona domenica e a lunedì!
      fr: Bon dimanche, et à lundi !
  - id: oz
    headword: oz
    pos: adverb
    pronunciation: ɔts
    meanings: { en: [today], de: [heute], it: [oggi], fr: [aujourd'hui] }
    sentence: Oz paghel jeu, e damaun pagas ti.
    sentenceMeanings:
      en: Today I pay, and tomorrow you pay.
      de: Heute zahle ich, und morgen zahlst du.
      it: Oggi pago io e domani paghi tu.
      fr: Aujourd'hui c'est moi qui paie, et demain c'est toi.
  - id: damaun
    headword: damaun
    pos: adverb
    pronunciation: dəˈmawn
    meanings: { en: [tomorrow, morning], de: [morgen, Morgen], it: [domani, mattina], fr: [demain, matin] }
    sentence: Oz ei sonda, e damaun ei dumengia.
    sentenceMeanings:
      en: Today is Saturday, and tomorrow is Sunday.
      de: Heute ist Samstag, und morgen ist Sonntag.
      it: Oggi è sabato e domani è domenica.
      fr: Aujourd'hui c'est samedi, et demain c'est dimanche.
    irregularNote:
      en: 'On its own, *damaun* is “tomorrow”. With an article it is a feminine noun: *la damaun*, “the morning”.'
      de: 'Allein heisst *damaun* «morgen». Mit Artikel ist es ein weibliches Nomen: *la damaun*, «der Morgen».'
      it: "Da solo, *damaun* è «domani». Con l'articolo è un nome femminile: *la damaun*, «la mattina»."
      fr: "Seul, *damaun* signifie « demain ». Avec un article, c'est un nom féminin : *la damaun*, « le matin »."
    phrases:
      - rm: la damaun
        meanings:
          en: in the morning
          de: am Morgen
          it: la mattina
          fr: le matin
      - rm: tochen damaun
        meanings:
          en: see you tomorrow
          de: bis morgen
          it: a domani
          fr: à demain
  - id: ier
    headword: ier
    pos: adverb
    pronunciation: iər
    meanings: { en: [yesterday], de: [gestern], it: [ieri], fr: [hier] }
    sentence: Quei caffè ei buca buns. Eis el dad ier?
    sentenceMeanings:
      en: This coffee isn't good. Is it from yesterday?
      de: Dieser Kaffee ist nicht gut. Ist er von gestern?
      it: Questo caffè non è buono. È di ieri?
      fr: Ce café n'est pas bon. Il est d'hier ?
    phrases:
      - rm: ier sera
        meanings:
          en: yesterday evening
          de: gestern Abend
          it: ieri sera
          fr: hier soir
  - id: suentermiezdi
    headword: suentermiezdi
    pos: noun
    gender: m
    plural: suentermiezdis
    pronunciation: swɛntərmiətsˈdi
    meanings: { en: [afternoon], de: [Nachmittag], it: [pomeriggio], fr: [après-midi] }
    sentence: Neu il suentermiezdi, dallas treis ni dallas quater!
    sentenceMeanings:
      en: Come in the afternoon, at three or four!
      de: Komm am Nachmittag, um drei oder um vier!
      it: Vieni nel pomeriggio, alle tre o alle quattro!
      fr: Viens l'après-midi, à trois ou quatre heures !
  - id: mintga
    headword: mintga
    pos: determiner
    pronunciation: ˈmintɕə
    forms:
      beforeVowel: [mintg']
    meanings: { en: [every, each], de: [jeder], it: [ogni], fr: [chaque] }
    hint:
      en: always before a noun
      de: immer vor einem Nomen
      it: sempre davanti a un nome
      fr: toujours devant un nom
    sentence: Jeu emprendel mintga di diesch minutas romontsch.
    sentenceMeanings:
      en: I learn Romansh for ten minutes every day.
      de: Ich lerne jeden Tag zehn Minuten Romanisch.
      it: Studio romancio dieci minuti ogni giorno.
      fr: J'apprends le romanche dix minutes chaque jour.
    phrases:
      - rm: mintg'onn
        meanings:
          en: every year
          de: jedes Jahr
          it: ogni anno
          fr: chaque année
  - id: proxim
    headword: proxim
    pos: adjective
    pronunciation: ˈprɔksim
    forms:
      feminine: proxima
      masculinePlural: proxims
      femininePlural: proximas
      predicative: proxims
      adverb: proximamein
    meanings: { en: [next, nearest], de: [nächster], it: [prossimo, più vicino], fr: [prochain, le plus proche] }
    sentence: Igl onn proxim mein nus a star a Mustér.
    sentenceMeanings:
      en: Next year we're going to live in Disentis.
      de: Nächstes Jahr ziehen wir nach Disentis.
      it: L'anno prossimo andiamo ad abitare a Disentis.
      fr: L'an prochain, nous allons habiter à Disentis.
    phrases:
      - rm: l'jamna proxima
        meanings:
          en: next week
          de: nächste Woche
          it: la settimana prossima
          fr: la semaine prochaine
  - id: adina
    headword: adina
    pos: adverb
    pronunciation: əˈdinə
    meanings: { en: [always], de: [immer], it: [sempre], fr: [toujours] }
    sentence: Culs affons discurrin nus adina romontsch.
    sentenceMeanings:
      en: We always speak Romansh with the children.
      de: Mit den Kindern sprechen wir immer Romanisch.
      it: Con i bambini parliamo sempre romancio.
      fr: Avec les enfants, nous parlons toujours romanche.
    phrases:
      - rm: aunc adina
        meanings:
          en: still, even now
          de: immer noch
          it: ancora, tuttora
          fr: toujours, encore maintenant
  - id: mai
    headword: mai
    pos: adverb
    pronunciation: maj
    meanings: { en: [never], de: [nie, niemals], it: [mai], fr: [jamais] }
    sentence: Nua ei Reto? El vegn mai ad uras!
    sentenceMeanings:
      en: Where's Reto? He never comes on time!
      de: Wo ist Reto? Er kommt nie rechtzeitig!
      it: Dov'è Reto? Non arriva mai in tempo!
      fr: Où est Reto ? Il n'arrive jamais à l'heure !
    phrases:
      - rm: mai pli
        meanings:
          en: never again
          de: nie mehr
          it: mai più
          fr: plus jamais
  - id: lu
    headword: lu
    pos: adverb
    pronunciation: lu
    meanings: { en: [then], de: [dann, damals], it: [allora, poi], fr: [alors, puis] }
    hint:
      en: at that time, or in that case
      de: zu jener Zeit oder in jenem Fall
      it: in quel momento o in quel caso
      fr: à ce moment-là ou dans ce cas
    sentence: Ti eis stauncla? Lu stein nus a casa.
    sentenceMeanings:
      en: You're tired? Then we'll stay at home.
      de: Du bist müde? Dann bleiben wir zu Hause.
      it: Sei stanca? Allora restiamo a casa.
      fr: Tu es fatiguée ? Alors nous restons à la maison.
  - id: che
    headword: che
    pos: conjunction
    pronunciation: ke
    forms:
      beforeVowel: [ch']
    meanings: { en: [that, who, than], de: [dass, welcher, als], it: [che, di], fr: [que, qui] }
    sentence: Jeu sun cuntents che ti vegns damaun.
    sentenceMeanings:
      en: I'm happy that you're coming tomorrow.
      de: Ich bin froh, dass du morgen kommst.
      it: Sono contento che tu venga domani.
      fr: Je suis content que tu viennes demain.
note:
  kind: culture
  titles:
    en: The middle of the week
    de: Die Mitte der Woche
    it: La metà della settimana
    fr: Le milieu de la semaine
  body:
    en: |-
      Four days keep their Roman patrons: the Moon in *gliendisdis*, Mars in *mardis*, Jupiter in *gievgia* and Venus in *venderdis*. *Sonda* is the Sabbath and *dumengia* the Lord's day.

      Wednesday is the odd one out. Where French and Italian honour Mercury, *mesjamna* simply means “midweek”, just like “Mittwoch” in German, the language that has been the valley's neighbour for centuries.
    de: |-
      Vier Tage tragen noch ihre römischen Namen: Der Mond steckt in *gliendisdis*, Mars in *mardis*, Jupiter in *gievgia* und Venus in *venderdis*. *Sonda* ist der Sabbat, *dumengia* der Tag des Herrn.

      Ein Tag fällt aus der Reihe. Wo Französisch und Italienisch Merkur ehren, bedeutet *mesjamna* einfach «Wochenmitte», genau wie «Mittwoch» im Deutschen, das seit Jahrhunderten die Nachbarsprache des Tals ist.
    it: |-
      Quattro giorni conservano, come in italiano, i nomi romani: la Luna in *gliendisdis*, Marte in *mardis*, Giove in *gievgia* e Venere in *venderdis*. *Sonda* viene dal sabato ebraico, *dumengia* è il giorno del Signore.

      Fa eccezione il mercoledì. Mercurio non c'entra: *mesjamna* significa semplicemente «metà settimana», proprio come «Mittwoch» in tedesco, da secoli la lingua dei vicini della valle.
    fr: |-
      Quatre jours gardent, comme en français, leur nom romain : la Lune dans *gliendisdis*, Mars dans *mardis*, Jupiter dans *gievgia* et Vénus dans *venderdis*. *Sonda* vient du sabbat et *dumengia* est le jour du Seigneur.

      Le mercredi fait exception. Pas de Mercure ici : *mesjamna* signifie simplement « milieu de la semaine », tout comme « Mittwoch » en allemand, langue voisine de la vallée depuis des siècles.
  examples:
    - rm: Tgei di ei oz? Mesjamna.
      meanings:
        en: What day is it today? Wednesday.
        de: Welcher Tag ist heute? Mittwoch.
        it: Che giorno è oggi? Mercoledì.
        fr: Quel jour sommes-nous ? Mercredi.
    - rm: La dumengia stun jeu bugen a casa.
      meanings:
        en: On Sundays I like to stay at home.
        de: Sonntags bleibe ich gern zu Hause.
        it: La domenica resto volentieri a casa.
        fr: Le dimanche, j'aime rester à la maison.
