id: clock
subtitles:
  en: Telling the time
  de: Die Uhrzeit
  it: Dire l'ora
  fr: Dire l'heure
words:
  - id: ura
    headword: ura
    pos: noun
    gender: f
    plural: uras
    pronunciation: ˈurə
    meanings: { en: [hour, clock], de: [Stunde, Uhr], it: [ora, orologio], fr: [heure, horloge] }
    sentence: En in'ura essan nus a Cuera.
    sentenceMeanings:
      en: In an hour we'll be in Chur.
      de: In einer Stunde sind wir in Chur.
      it: Tra un'ora siamo a Coira.
      fr: Dans une heure, nous serons à Coire.
    phrases:
      - rm: Tgei uras eis ei?
        meanings:
          en: What time is it?
          de: Wie spät ist es?
          it: Che ore sono?
          fr: Quelle heure est-il ?
      - rm: Da tgei uras?
        meanings:
          en: At what time?
          de: Um wie viel Uhr?
          it: A che ora?
          fr: À quelle heure ?
      - rm: ad uras
        meanings:
          en: on time
          de: rechtzeitig
          it: in tempo
          fr: à l'heure
  - id: minuta
    headword: minuta
    pos: noun
    gender: f
    plural: minutas
    pronunciation: miˈnutə
    meanings: { en: [minute], de: [Minute], it: [minuto], fr: [minute] }
    sentence: Mo aunc ina minuta, jeu vegnel!
    sentenceMeanings:
      en: Just one more minute, I'm coming!
      de: Nur noch eine Minute, ich komme!
      it: Ancora un minuto, arrivo!
      fr: Plus qu'une minute, j'arrive !
  - id: quart
    headword: quart
    pos: noun
    gender: m
    plural: quarts
    pronunciation: kwart
    forms:
      feminine: quarta
      femininePlural: quartas
    meanings: { en: [quarter, fourth], de: [Viertel, vierter], it: [quarto], fr: [quart, quatrième] }
    sentence: Quendisch minutas ein in quart d'ura.
    sentenceMeanings:
      en: Fifteen minutes is a quarter of an hour.
      de: Fünfzehn Minuten sind eine Viertelstunde.
      it: Quindici minuti sono un quarto d'ora.
      fr: Quinze minutes font un quart d'heure.
    irregularNote:
      en: 'Before a noun it means “fourth”: *il quart di*, *la quarta notg*.'
      de: 'Vor einem Nomen heisst es «vierter»: *il quart di*, *la quarta notg*.'
      it: 'Come in italiano, è anche un ordinale: *il quart di*, *la quarta notg*.'
      fr: 'Devant un nom, il signifie « quatrième » : *il quart di*, *la quarta notg*.'
    phrases:
      - rm: in quart d'ura
        meanings:
          en: a quarter of an hour
          de: eine Viertelstunde
          it: un quarto d'ora
          fr: un quart d'heure
  - id: miez
    headword: miez
    pos: adjective
    pronunciation: miəts
    forms:
      feminine: mesa
      masculinePlural: mezs
      femininePlural: mesas
      beforeVowel: [mes']
    meanings: { en: [half], de: [halb], it: [mezzo], fr: [demi] }
    hint:
      en: before a noun, or in telling the time
      de: vor einem Nomen oder bei der Uhrzeit
      it: davanti a un nome o per dire l'ora
      fr: devant un nom ou pour dire l'heure
    sentence: Jeu less in miez liter latg.
    sentenceMeanings:
      en: I'd like half a litre of milk.
      de: Ich möchte einen halben Liter Milch.
      it: Vorrei mezzo litro di latte.
      fr: Je voudrais un demi-litre de lait.
    irregularNote:
      en: 'The feminine is *mesa*: *las duas e mesa*, “half past two”.'
      de: 'Die weibliche Form lautet *mesa*: *las duas e mesa*, «halb drei».'
      it: 'Il femminile è *mesa*: *las duas e mesa*, «le due e mezza».'
      fr: 'Le féminin est *mesa* : *las duas e mesa*, « deux heures et demie ».'
    phrases:
      - rm: ina mes'ura
        meanings:
          en: half an hour
          de: eine halbe Stunde
          it: mezz'ora
          fr: une demi-heure
  - id: avon
    headword: avon
    pos: preposition
    pronunciation: əˈvɔn
    meanings: { en: [before, ago, in front of], de: [vor, vorher], it: [prima di, fa, davanti a], fr: [avant, il y a, devant] }
    sentence: Avon il caffè discuora miu um buc.
    sentenceMeanings:
      en: My husband doesn't talk before his coffee.
      de: Vor dem Kaffee spricht mein Mann nicht.
      it: Prima del caffè mio marito non parla.
      fr: Avant le café, mon mari ne parle pas.
    phrases:
      - rm: avon dus onns
        meanings:
          en: two years ago
          de: vor zwei Jahren
          it: due anni fa
          fr: il y a deux ans
      - rm: avon che
        meanings:
          en: before (doing something)
          de: bevor
          it: "prima di, prima che"
          fr: "avant de, avant que"
  - id: suenter
    headword: suenter
    pos: preposition
    pronunciation: ˈswɛntər
    meanings: { en: [after, afterwards], de: [nach, nachher], it: [dopo], fr: [après] }
    hint:
      en: the opposite of “before”
      de: das Gegenteil von «vor»
      it: il contrario di «prima»
      fr: le contraire d'« avant »
    sentence: Suenter las sis sun jeu a casa.
    sentenceMeanings:
      en: I'm at home after six.
      de: Nach sechs Uhr bin ich zu Hause.
      it: Dopo le sei sono a casa.
      fr: Après six heures, je suis à la maison.
  - id: temps
    headword: temps
    pos: noun
    gender: m
    plural: temps
    pronunciation: tɛmps
    meanings: { en: [time], de: [Zeit], it: [tempo], fr: [temps] }
    hint:
      en: what a clock measures
      de: was die Uhr misst
      it: ciò che l'orologio misura
      fr: ce que mesure une horloge
    sentence: Mo plaunsiu, nus havein aunc bia temps!
    sentenceMeanings:
      en: Take it easy, we still have plenty of time!
      de: Nur langsam, wir haben noch viel Zeit!
      it: Con calma, abbiamo ancora molto tempo!
      fr: Doucement, nous avons encore beaucoup de temps !
  - id: cura
    headword: cura
    pos: adverb
    pronunciation: ˈkurə
    meanings: { en: [when], de: [wann], it: [quando], fr: [quand] }
    synonyms: [cu]
    sentence: Cura vegns ti? Dallas duas ni dallas treis?
    sentenceMeanings:
      en: When are you coming? At two or at three?
      de: Wann kommst du? Um zwei oder um drei?
      it: Quando vieni? Alle due o alle tre?
      fr: Quand viens-tu ? À deux heures ou à trois heures ?
    phrases:
      - rm: cura che
        meanings:
          en: when, whenever
          de: wenn, als
          it: quando
          fr: quand, lorsque
  - id: ussa
    headword: ussa
    pos: adverb
    pronunciation: ˈusə
    forms:
      variant: [uss]
    meanings: { en: [now], de: [jetzt, nun], it: [adesso, ora], fr: [maintenant] }
    sentence: Vul ti il caffè ussa ni pli tard?
    sentenceMeanings:
      en: Do you want your coffee now or later?
      de: Willst du den Kaffee jetzt oder später?
      it: Vuoi il caffè adesso o più tardi?
      fr: Tu veux ton café maintenant ou plus tard ?
  - id: baul
    headword: baul
    pos: adverb
    pronunciation: bawl
    meanings: { en: [early], de: [früh], it: [presto], fr: [tôt] }
    hint:
      en: the opposite of “late”
      de: das Gegenteil von «spät»
      it: il contrario di «tardi»
      fr: le contraire de « tard »
    sentence: Dallas tschun la damaun? Quei ei fetg baul!
    sentenceMeanings:
      en: At five in the morning? That's very early!
      de: Um fünf Uhr morgens? Das ist sehr früh!
      it: Alle cinque del mattino? È molto presto!
      fr: À cinq heures du matin ? C'est très tôt !
    phrases:
      - rm: pli baul
        meanings:
          en: earlier, in the past
          de: früher
          it: prima, un tempo
          fr: plus tôt, autrefois
  - id: tard
    headword: tard
    pos: adverb
    pronunciation: tart
    meanings: { en: [late], de: [spät], it: [tardi], fr: [tard] }
    sentence: Igl ei tard, jeu mon a casa. Buna notg!
    sentenceMeanings:
      en: It's late, I'm going home. Good night!
      de: Es ist spät, ich gehe nach Hause. Gute Nacht!
      it: È tardi, vado a casa. Buonanotte!
      fr: Il est tard, je rentre. Bonne nuit !
    phrases:
      - rm: pli tard
        meanings:
          en: later
          de: später
          it: più tardi
          fr: plus tard
  - id: miezdi
    headword: miezdi
    pos: noun
    gender: m
    pronunciation: miətsˈdi
    meanings: { en: [midday, noon], de: [Mittag], it: [mezzogiorno], fr: [midi] }
    sentence: Da miezdi vegnan ils affons a casa.
    sentenceMeanings:
      en: At midday the children come home.
      de: Am Mittag kommen die Kinder nach Hause.
      it: A mezzogiorno i bambini tornano a casa.
      fr: À midi, les enfants rentrent à la maison.
    phrases:
      - rm: da miezdi
        meanings:
          en: at midday
          de: am Mittag
          it: a mezzogiorno
          fr: à midi
  - id: mesanotg
    headword: mesanotg
    pos: noun
    gender: f
    pronunciation: məzəˈnotɕ
    meanings: { en: [midnight], de: [Mitternacht], it: [mezzanotte], fr: [minuit] }
    sentence: Igl ei mesanotg. Bien onn a tuts!
    sentenceMeanings:
      en: It's midnight. Happy New Year, everyone!
      de: Es ist Mitternacht. Allen ein gutes neues Jahr!
      it: È mezzanotte. Buon anno a tutti!
      fr: Il est minuit. Bonne année à tous !
    evidence:
      gender: 'Model judgement: a compound of the feminine adjective mesa and the feminine noun notg. None of the eight corpus lines has an article; the learner''s dictionary gives masculine only for the sense "north".'
  - id: mument
    headword: mument
    pos: noun
    gender: m
    plural: muments
    pronunciation: muˈmɛnt
    meanings: { en: [moment], de: [Moment, Augenblick], it: [momento, attimo], fr: [moment, instant] }
    sentence: In mument, per plascher! Dunna Derungs vegn ussa.
    sentenceMeanings:
      en: One moment, please! Mrs Derungs is coming now.
      de: Einen Moment, bitte! Frau Derungs kommt jetzt.
      it: Un momento, per favore! La signora Derungs arriva adesso.
      fr: Un moment, s'il vous plaît ! Madame Derungs arrive.
  - id: entscheiver
    headword: entscheiver
    pos: verb
    pronunciation: ənˈtʃɛjvər
    auxiliary: haver
    forms:
      present: [entscheivel, entscheivas, entscheiva, entschevin, entschevis, entscheivan]
      imperfect: [entschevevel, entschevevas, entscheveva, entschevevan, entschevevas, entschevevan]
      conditional: [entschevess, entschevesses, entschevess, entschevessen, entschevesses, entschevessen]
      subjunctive: [entscheivi, entscheivies, entscheivi, entschevîen, entschevîes, entscheivien]
      participle: [entschiet, entschats, entschatta, entschats, entschattas]
      imperative: [entscheiva, entschevi]
      gerund: entschevend
    meanings: { en: [to begin, to start], de: [beginnen, anfangen], it: [cominciare, iniziare], fr: [commencer] }
    sentence: Miu di entscheiva dallas sis cun in caffè.
    sentenceForm: entscheiva
    sentenceMeanings:
      en: My day begins at six with a coffee.
      de: Mein Tag beginnt um sechs mit einem Kaffee.
      it: La mia giornata comincia alle sei con un caffè.
      fr: Ma journée commence à six heures par un café.
    irregularNote:
      en: 'The stem changes: *jeu entscheivel*, but *nus entschevin*. The participle is *entschiet*.'
      de: 'Der Stamm wechselt: *jeu entscheivel*, aber *nus entschevin*. Das Partizip lautet *entschiet*.'
      it: 'La radice cambia: *jeu entscheivel*, ma *nus entschevin*. Il participio è *entschiet*.'
      fr: 'Le radical change : *jeu entscheivel*, mais *nus entschevin*. Le participe est *entschiet*.'
  - id: gia
    headword: gia
    pos: adverb
    pronunciation: dʑa
    meanings: { en: [already], de: [schon, bereits], it: [già], fr: [déjà] }
    synonyms: [schon]
    sentence: Tgei, igl ei gia las endisch?
    sentenceMeanings:
      en: What, it's eleven o'clock already?
      de: Was, es ist schon elf Uhr?
      it: Come, sono già le undici?
      fr: Quoi, il est déjà onze heures ?
  - id: tochen
    headword: tochen
    pos: preposition
    pronunciation: ˈtɔkən
    forms:
      variant: [entochen]
    meanings: { en: [until, as far as], de: [bis], it: [fino a], fr: [jusqu'à] }
    sentence: Jeu sun cheu dallas otg tochen miezdi.
    sentenceMeanings:
      en: I'm here from eight until midday.
      de: Ich bin von acht Uhr bis Mittag hier.
      it: Sono qui dalle otto fino a mezzogiorno.
      fr: Je suis là de huit heures jusqu'à midi.
  - id: saver
    headword: saver
    pos: verb
    pronunciation: səˈver
    auxiliary: haver
    forms:
      present: [sai, sas, sa, savein, saveis, san]
      imperfect: [savevel, savevas, saveva, savevan, savevas, savevan]
      conditional: [savess, savesses, savess, savessen, savesses, savessen]
      subjunctive: [sappi, sappies, sappi, saveien, saveies, sappien]
      participle: [saviu, null, null, null, null]
      imperative: [null, null]
      gerund: savend
      variant: [saiel]
    meanings: { en: [to know, to be able to], de: [wissen, können], it: [sapere, potere], fr: [savoir, pouvoir] }
    hint:
      en: of facts and skills; also the everyday “can”
      de: bei Tatsachen und Fähigkeiten; auch das alltägliche «können»
      it: per fatti e capacità; è anche il «potere» di tutti i giorni
      fr: pour un fait ou une capacité ; aussi le « pouvoir » courant
    sentence: Cura vegn Gion? Jeu sai buc.
    sentenceForm: sai
    sentenceMeanings:
      en: When is Gion coming? I don't know.
      de: Wann kommt Gion? Ich weiss es nicht.
      it: Quando viene Gion? Non lo so.
      fr: Quand vient Gion ? Je ne sais pas.
    irregularNote:
      en: 'The present follows the pattern of *haver*: *jeu sai*, *ti sas*, *el sa*, *els san*.'
      de: 'Das Präsens folgt dem Muster von *haver*: *jeu sai*, *ti sas*, *el sa*, *els san*.'
      it: 'Il presente segue il modello di *haver*: *jeu sai*, *ti sas*, *el sa*, *els san*.'
      fr: 'Le présent suit le modèle du verbe *haver* : *jeu sai*, *ti sas*, *el sa*, *els san*.'
note:
  kind: grammar
  titles:
    en: What time is it?
    de: Wie spät ist es?
    it: Che ore sono?
    fr: Quelle heure est-il ?
  body:
    en: |-
      Start with *igl ei*, then *las* and the hour: *igl ei las treis*. Hours are feminine, so two o'clock is *las duas*, and one o'clock is *l'ina*. For half past, add *e mesa*. With minutes, “past” is *suenter* and “to” is *avon*; for a quarter to, you can also add *meins in quart*.

      To say when something happens, use *dallas*: *dallas otg*, “at eight”. You will also meet *allas otg*.
    de: |-
      Beginne mit *igl ei*, dann folgen *las* und die Stunde: *igl ei las treis*. Zwei Uhr heisst *las duas*, ein Uhr *l'ina*. «Nach» ist *suenter*, «vor» ist *avon*; für «Viertel vor» kannst du auch *meins in quart* anhängen. Achtung: *e mesa* zählt eine halbe Stunde dazu, *las otg e mesa* ist also halb neun.

      Wann etwas geschieht, sagst du mit *dallas*: *dallas otg*, «um acht». Auch *allas otg* kommt vor.
    it: |-
      Comincia con *igl ei*, sempre al singolare, poi *las* e l'ora: *igl ei las treis*. Le due sono *las duas*, l'una è *l'ina*. Per la mezza aggiungi *e mesa*. I minuti dopo l'ora si dicono con *suenter*, quelli che mancano con *avon*; «meno un quarto» si dice anche *meins in quart*.

      Attenzione a *dallas*: *dallas otg* di solito significa «alle otto». Incontrerai anche *allas otg*.
    fr: |-
      Commencez par *igl ei*, puis *las* et le nombre, sans le mot « heures » : *igl ei las treis*. Deux heures se dit *las duas*, une heure *l'ina*. Pour la demie, ajoutez *e mesa*. Pour les minutes, employez *suenter* après l'heure et *avon* avant ; « moins le quart » se dit aussi *meins in quart*.

      Pour situer un événement, employez *dallas* : *dallas otg*, « à huit heures ». Vous rencontrerez aussi *allas otg*.
  table:
    header:
      - en: Time
        de: Zeit
        it: Ora
        fr: Heure
      - igl ei
    rows:
      - - en: '8.00'
          de: '8.00'
          it: '8.00'
          fr: 8 h
        - las otg
      - - en: '8.10'
          de: '8.10'
          it: '8.10'
          fr: 8 h 10
        - diesch minutas suenter las otg
      - - en: '8.30'
          de: '8.30'
          it: '8.30'
          fr: 8 h 30
        - las otg e mesa
      - - en: '8.45'
          de: '8.45'
          it: '8.45'
          fr: 8 h 45
        - in quart avon las nov
      - - en: '8.55'
          de: '8.55'
          it: '8.55'
          fr: 8 h 55
        - tschun minutas avon las nov
  examples:
    - rm: Jeu vegnel dallas duas e mesa.
      meanings:
        en: I'm coming at half past two.
        de: Ich komme um halb drei.
        it: Vengo alle due e mezza.
        fr: Je viens à deux heures et demie.
