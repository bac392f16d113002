id: dates
subtitles:
  en: Months and dates
  de: Monate und Datum
  it: Mesi e date
  fr: Les mois et la date
words:
  - id: meins
    headword: meins
    pos: noun
    gender: m
    plural: meins
    pronunciation: mɛjns
    meanings: { en: [month, less], de: [Monat, weniger], it: [mese, meno], fr: [mois, moins] }
    sentence: Quater jamnas, quei ei bunamein in meins.
    sentenceMeanings:
      en: Four weeks, that's almost a month.
      de: Vier Wochen, das ist fast ein Monat.
      it: Quattro settimane sono quasi un mese.
      fr: Quatre semaines, c'est presque un mois.
    irregularNote:
      en: 'The noun is the same in the plural: *in meins*, *dus meins*. As an adverb, *meins* is “less”, the opposite of *pli*.'
      de: 'Das Nomen bleibt im Plural gleich: *in meins*, *dus meins*. Als Adverb heisst *meins* «weniger», das Gegenteil von *pli*.'
      it: 'Il nome resta uguale al plurale: *in meins*, *dus meins*. Come avverbio, *meins* è «meno», il contrario di *pli*.'
      fr: 'Le nom ne change pas au pluriel : *in meins*, *dus meins*. Comme adverbe, *meins* signifie « moins », le contraire de *pli*.'
    phrases:
      - rm: pli ni meins
        meanings:
          en: more or less
          de: mehr oder weniger
          it: più o meno
          fr: plus ou moins
  - id: schaner
    headword: schaner
    pos: noun
    gender: m
    pronunciation: ʒəˈner
    meanings: { en: [January], de: [Januar], it: [gennaio], fr: [janvier] }
    sentence: Cul schaner entscheiva in onn niev.
    sentenceMeanings:
      en: With January a new year begins.
      de: Mit dem Januar beginnt ein neues Jahr.
      it: Con gennaio comincia un nuovo anno.
      fr: Avec janvier commence une nouvelle année.
  - id: fevrer
    headword: fevrer
    pos: noun
    gender: m
    pronunciation: fəˈvrer
    meanings: { en: [February], de: [Februar], it: [febbraio], fr: [février] }
    sentence: Il fevrer ha mo quater jamnas.
    sentenceMeanings:
      en: February has only four weeks.
      de: Der Februar hat nur vier Wochen.
      it: Febbraio ha solo quattro settimane.
      fr: Février n'a que quatre semaines.
  - id: mars
    headword: mars
    pos: noun
    gender: m
    pronunciation: mars
    meanings: { en: [March], de: [März], it: [marzo], fr: [mars] }
    sentence: Ils scheniv da mars ei il di da sogn Giusep.
    sentenceMeanings:
      en: The nineteenth of March is St Joseph's Day.
      de: Am neunzehnten März ist Josefstag.
      it: Il diciannove marzo è il giorno di San Giuseppe.
      fr: Le dix-neuf mars, c'est la Saint-Joseph.
  - id: avrel
    headword: avrel
    pos: noun
    gender: m
    pronunciation: əˈvrel
    meanings: { en: [April], de: [April], it: [aprile], fr: [avril] }
    sentence: Ti pagas tut? Ei oz igl emprem d'avrel?
    sentenceMeanings:
      en: You're paying for everything? Is it the first of April today?
      de: Du zahlst alles? Ist heute der erste April?
      it: Paghi tutto tu? Oggi è il primo aprile?
      fr: Tu paies tout ? On est le premier avril aujourd'hui ?
  - id: matg
    headword: matg
    pos: noun
    gender: m
    pronunciation: matɕ
    meanings: { en: [May], de: [Mai], it: [maggio], fr: [mai] }
    sentence: Vegn igl affon igl avrel ni il matg?
    sentenceMeanings:
      en: Is the baby due in April or in May?
      de: Kommt das Kind im April oder im Mai?
      it: Il bambino arriva in aprile o in maggio?
      fr: L'enfant arrive en avril ou en mai ?
  - id: zercladur
    headword: zercladur
    pos: noun
    gender: m
    pronunciation: tsərkləˈdur
    meanings: { en: [June], de: [Juni], it: [giugno], fr: [juin] }
    sentence: Il zercladur entscheiva il di fetg baul.
    sentenceMeanings:
      en: In June the day begins very early.
      de: Im Juni beginnt der Tag sehr früh.
      it: In giugno il giorno comincia molto presto.
      fr: En juin, le jour commence très tôt.
  - id: fenadur
    headword: fenadur
    pos: noun
    gender: m
    pronunciation: fənəˈdur
    meanings: { en: [July], de: [Juli], it: [luglio], fr: [juillet] }
    sentence: Il fenadur ed igl uost essan nus en Surselva.
    sentenceMeanings:
      en: In July and August we're in the Surselva.
      de: Im Juli und im August sind wir in der Surselva.
      it: In luglio e in agosto siamo in Surselva.
      fr: En juillet et en août, nous sommes en Surselva.
  - id: uost
    headword: uost
    pos: noun
    gender: m
    pronunciation: uəʃt
    meanings: { en: [August], de: [August], it: [agosto], fr: [août] }
    sentence: Igl emprem d'uost ha la Svizra natalezi.
    sentenceMeanings:
      en: The first of August is Switzerland's birthday.
      de: Am ersten August hat die Schweiz Geburtstag.
      it: Il primo agosto è il compleanno della Svizzera.
      fr: Le premier août, c'est l'anniversaire de la Suisse.
  - id: settember
    headword: settember
    pos: noun
    gender: m
    pronunciation: səˈtɛmbər
    meanings: { en: [September], de: [September], it: [settembre], fr: [septembre] }
    sentence: Il settember vegnan las vaccas a casa.
    sentenceMeanings:
      en: In September the cows come home.
      de: Im September kommen die Kühe nach Hause.
      it: In settembre le mucche tornano a casa.
      fr: En septembre, les vaches rentrent à la maison.
  - id: october
    headword: october
    pos: noun
    gender: m
    pronunciation: ɔkˈtɔbər
    meanings: { en: [October], de: [Oktober], it: [ottobre], fr: [octobre] }
    sentence: Igl october havein nus aunc biars bials dis.
    sentenceMeanings:
      en: In October we still have many fine days.
      de: Im Oktober haben wir noch viele schöne Tage.
      it: In ottobre abbiamo ancora molte belle giornate.
      fr: En octobre, nous avons encore beaucoup de belles journées.
  - id: november
    headword: november
    pos: noun
    gender: m
    pronunciation: nɔˈvɛmbər
    meanings: { en: [November], de: [November], it: [novembre], fr: [novembre] }
    sentence: Ei vegn baul stgir il november.
    sentenceMeanings:
      en: In November it gets dark early.
      de: Im November wird es früh dunkel.
      it: In novembre fa buio presto.
      fr: En novembre, la nuit tombe tôt.
  - id: december
    headword: december
    pos: noun
    gender: m
    pronunciation: dəˈtsɛmbər
    meanings: { en: [December], de: [Dezember], it: [dicembre], fr: [décembre] }
    sentence: Ils trentin da december fagein nus fiasta tochen mesanotg.
    sentenceMeanings:
      en: On the thirty-first of December we celebrate until midnight.
      de: Am einunddreissigsten Dezember feiern wir bis Mitternacht.
      it: Il trentuno dicembre facciamo festa fino a mezzanotte.
      fr: Le trente et un décembre, nous faisons la fête jusqu'à minuit.
  - id: datum
    headword: datum
    pos: noun
    gender: m
    plural: datums
    pronunciation: ˈdatum
    meanings: { en: [date], de: [Datum], it: [data], fr: [date] }
    sentence: Tgei datum havein nus oz? Ils diesch?
    sentenceMeanings:
      en: What's the date today? The tenth?
      de: Welches Datum haben wir heute? Den Zehnten?
      it: Qual è la data di oggi? Il dieci?
      fr: Quelle est la date aujourd'hui ? Le dix ?
  - id: emprem
    headword: emprem
    pos: adjective
    pronunciation: əmˈprem
    forms:
      feminine: emprema
      masculinePlural: emprems
      femininePlural: empremas
      predicative: emprems
    meanings: { en: [first], de: [erster], it: [primo], fr: [premier] }
    sentence: Gliendisdis ei igl emprem di dall'jamna.
    sentenceMeanings:
      en: Monday is the first day of the week.
      de: Der Montag ist der erste Tag der Woche.
      it: Il lunedì è il primo giorno della settimana.
      fr: Le lundi est le premier jour de la semaine.
  - id: secund
    headword: secund
    pos: adjective
    pronunciation: səˈkunt
    forms:
      feminine: secunda
      masculinePlural: secunds
      femininePlural: secundas
      predicative: secunds
    meanings: { en: [second], de: [zweiter], it: [secondo], fr: [deuxième, second] }
    sentence: Lucia ha gia in affon, ed ussa vegn il secund.
    sentenceMeanings:
      en: Lucia already has one child, and now the second is on the way.
      de: Lucia hat schon ein Kind, und jetzt kommt das zweite.
      it: Lucia ha già un figlio e adesso arriva il secondo.
      fr: Lucia a déjà un enfant, et maintenant le deuxième arrive.
  - id: tierz
    headword: tierz
    pos: adjective
    pronunciation: tiərts
    forms:
      feminine: tiarza
      masculinePlural: tiarzs
      femininePlural: tiarzas
      predicative: tiarzs
    meanings: { en: [third], de: [dritter], it: [terzo], fr: [troisième] }
    sentence: Dus caffès, gie, mo in tierz beibel jeu buc.
    sentenceMeanings:
      en: Two coffees, yes, but I won't drink a third.
      de: Zwei Kaffee, ja, aber einen dritten trinke ich nicht.
      it: Due caffè sì, ma un terzo non lo bevo.
      fr: Deux cafés, oui, mais je n'en bois pas un troisième.
    irregularNote:
      en: 'The vowel changes in the other forms: *il tierz di*, but *la tiarza jamna*.'
      de: 'In den übrigen Formen wechselt der Vokal: *il tierz di*, aber *la tiarza jamna*.'
      it: 'Nelle altre forme la vocale cambia: *il tierz di*, ma *la tiarza jamna*.'
      fr: 'La voyelle change aux autres formes : *il tierz di*, mais *la tiarza jamna*.'
  - id: uonn
    headword: uonn
    pos: adverb
    pronunciation: wɔn
    meanings: { en: [this year], de: [dieses Jahr], it: [quest'anno], fr: [cette année] }
    sentence: Uonn emprendel jeu romontsch, igl onn proxim tudestg.
    sentenceMeanings:
      en: This year I'm learning Romansh, next year German.
      de: Dieses Jahr lerne ich Romanisch, nächstes Jahr Deutsch.
      it: Quest'anno imparo il romancio, l'anno prossimo il tedesco.
      fr: Cette année, j'apprends le romanche, l'an prochain l'allemand.
note:
  kind: grammar
  titles:
    en: Giving the date
    de: Das Datum angeben
    it: Dire la data
    fr: Dire la date
  body:
    en: |-
      A date is the plural article *ils*, the plain number, *da* and the month: *ils quater da matg*. Only the first of the month is different: *igl emprem*. Before *avrel*, *uost* and *october*, *da* loses its vowel.

      You need no word for “on” or “in”. The article does the work, so *il matg* means both “May” and “in May”. Months and weekdays have no capital.
    de: |-
      Ein Datum besteht aus dem Pluralartikel *ils*, der Grundzahl, *da* und dem Monat: *ils quater da matg*. Nur der Monatserste hat eine Ordnungszahl: *igl emprem*. Vor *avrel*, *uost* und *october* verliert *da* seinen Vokal.

      Für «am» und «im» genügt der Artikel: *il matg* heisst «der Mai» und «im Mai». Monate und Wochentage schreibst du klein.
    it: |-
      La data si forma con l'articolo plurale *ils*, il numero cardinale, *da* e il mese: *ils quater da matg*. Come in italiano, fa eccezione solo il primo del mese: *igl emprem*. Davanti ad *avrel*, *uost* e *october*, *da* perde la vocale.

      Per dire «in maggio» non serve la preposizione, basta l'articolo: *il matg*. Mesi e giorni si scrivono con la minuscola.
    fr: |-
      Une date se compose de l'article pluriel *ils*, du nombre cardinal, de *da* et du mois : *ils quater da matg*. Comme en français, seul le premier du mois fait exception : *igl emprem*. Devant *avrel*, *uost* et *october*, *da* s'élide.

      Pour dire « en mai », l'article suffit : *il matg*. Les mois et les jours s'écrivent sans majuscule.
  examples:
    - rm: igl emprem da mars
      meanings:
        en: the first of March
        de: der erste März
        it: il primo marzo
        fr: le premier mars
    - rm: ils vegn d'october
      meanings:
        en: the twentieth of October
        de: der zwanzigste Oktober
        it: il venti ottobre
        fr: le vingt octobre
    - rm: Nus vegnin ils otg da fenadur.
      meanings:
        en: We're coming on the eighth of July.
        de: Wir kommen am achten Juli.
        it: Veniamo l'otto luglio.
        fr: Nous venons le huit juillet.
