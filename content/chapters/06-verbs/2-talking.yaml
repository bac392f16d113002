id: talking
subtitles:
  en: Asking and answering
  de: Fragen und antworten
  it: Domandare e rispondere
  fr: Demander et répondre
words:
  - id: dumandar
    headword: dumandar
    pos: verb
    pronunciation: dumənˈdar
    auxiliary: haver
    forms:
      present: [damondel, damondas, damonda, dumandein, dumandeis, damondan]
      imperfect: [dumandavel, dumandavas, dumandava, dumandavan, dumandavas, dumandavan]
      conditional: [dumandass, dumandasses, dumandass, dumandassen, dumandasses, dumandassen]
      subjunctive: [damondi, damondies, damondi, dumandeien, dumandeies, damondien]
      participle: [dumandau, dumandaus, dumandada, dumandai, dumandadas]
      imperative: [damonda, dumandei]
      gerund: dumandond
    meanings: { en: [to ask], de: [fragen], it: [domandare, chiedere], fr: [demander] }
    sentence: Jeu sai buc, ti stos dumandar la mumma.
    sentenceMeanings:
      en: I don't know, you'll have to ask Mum.
      de: Ich weiss es nicht, du musst die Mutter fragen.
      it: Non lo so, devi chiedere alla mamma.
      fr: Je ne sais pas, tu dois demander à maman.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu damondel*, but *nus dumandein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu damondel*, aber *nus dumandein*.'
      it: 'La radice cambia quando è accentata: *jeu damondel*, ma *nus dumandein*.'
      fr: 'Le radical change quand il est accentué : *jeu damondel*, mais *nus dumandein*.'
  - id: rispunder
    headword: rispunder
    pos: verb
    pronunciation: riʃˈpundər
    auxiliary: haver
    forms:
      present: [rispundel, rispundas, rispunda, rispundin, rispundis, rispundan]
      imperfect: [rispundevel, rispundevas, rispundeva, rispundevan, rispundevas, rispundevan]
      conditional: [rispundess, rispundesses, rispundess, rispundessen, rispundesses, rispundessen]
      subjunctive: [rispundi, rispundies, rispundi, rispundîen, rispundîes, rispundien]
      participle: [rispundiu, rispundius, rispundida, rispundi, rispundidas]
      imperative: [rispunda, rispundi]
      gerund: rispundend
    meanings: { en: [to answer, to reply], de: [antworten, beantworten], it: [rispondere], fr: [répondre] }
    sentence: Jeu damondel per romontsch ed el rispunda per tudestg.
    sentenceForm: rispunda
    sentenceMeanings:
      en: I ask in Romansh and he answers in German.
      de: Ich frage auf Romanisch, und er antwortet auf Deutsch.
      it: Io domando in romancio e lui risponde in tedesco.
      fr: Je pose la question en romanche et il répond en allemand.
  - id: damonda
    headword: damonda
    pos: noun
    gender: f
    plural: damondas
    pronunciation: dəˈmɔndə
    meanings: { en: [question], de: [Frage], it: [domanda], fr: [question] }
    sentence: Perstgisei, saveis Vus rispunder ad ina damonda?
    sentenceMeanings:
      en: Excuse me, can you answer a question?
      de: Entschuldigen Sie, können Sie eine Frage beantworten?
      it: Mi scusi, può rispondere a una domanda?
      fr: Excusez-moi, pouvez-vous répondre à une question ?
  - id: risposta
    headword: risposta
    pos: noun
    gender: f
    plural: rispostas
    pronunciation: riʃˈpɔʃtə
    meanings: { en: [answer, reply], de: [Antwort], it: [risposta], fr: [réponse] }
    sentence: Gie ni na? Jeu drovel tia risposta tochen damaun.
    sentenceMeanings:
      en: Yes or no? I need your answer by tomorrow.
      de: Ja oder nein? Ich brauche deine Antwort bis morgen.
      it: Sì o no? Mi serve la tua risposta entro domani.
      fr: Oui ou non ? Il me faut ta réponse d'ici demain.
    phrases:
      - rm: dar risposta
        meanings: { en: to give an answer, de: Antwort geben, it: dare una risposta, fr: donner une réponse }
  - id: udir
    headword: udir
    pos: verb
    pronunciation: uˈdir
    auxiliary: haver
    forms:
      present: [audel, audas, auda, udin, udis, audan]
      imperfect: [udevel, udevas, udeva, udevan, udevas, udevan]
      conditional: [udess, udesses, udess, udessen, udesses, udessen]
      subjunctive: [audi, audies, audi, udîen, udîes, audien]
      participle: [udiu, udius, udida, udi, udidas]
      imperative: [auda, udi]
      gerund: udend
    meanings: { en: [to hear], de: [hören], it: [sentire, udire], fr: [entendre] }
    hint:
      en: with your ears
      de: mit den Ohren
      it: con le orecchie
      fr: avec les oreilles
    sentence: Il tat auda mo quei ch'el vul.
    sentenceForm: auda
    sentenceMeanings:
      en: Grandfather hears only what he wants to.
      de: Der Grossvater hört nur, was er will.
      it: Il nonno sente solo quello che vuole.
      fr: Grand-père n'entend que ce qu'il veut.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu audel*, but *nus udin*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu audel*, aber *nus udin*.'
      it: 'La radice cambia quando è accentata: *jeu audel*, ma *nus udin*.'
      fr: 'Le radical change quand il est accentué : *jeu audel*, mais *nus udin*.'
  - id: tedlar
    headword: tedlar
    pos: verb
    pronunciation: təˈdlar
    auxiliary: haver
    forms:
      present: [teidlel, teidlas, teidla, tedlein, tedleis, teidlan]
      imperfect: [tedlavel, tedlavas, tedlava, tedlavan, tedlavas, tedlavan]
      conditional: [tedlass, tedlasses, tedlass, tedlassen, tedlasses, tedlassen]
      subjunctive: [teidli, teidlies, teidli, tedleien, tedleies, teidlien]
      participle: [tedlau, tedlaus, tedlada, tedlai, tedladas]
      imperative: [teidla, tedlei]
      gerund: tedlond
    meanings: { en: [to listen, to listen to], de: [zuhören, anhören], it: [ascoltare], fr: [écouter] }
    sentence: Ils affons teidlan bugen cura che la tatta raquenta.
    sentenceForm: teidlan
    sentenceMeanings:
      en: The children like to listen when Grandmother tells stories.
      de: Die Kinder hören gern zu, wenn die Grossmutter erzählt.
      it: I bambini ascoltano volentieri quando la nonna racconta.
      fr: Les enfants aiment écouter quand grand-mère raconte.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu teidlel*, but *nus tedlein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu teidlel*, aber *nus tedlein*.'
      it: 'La radice cambia quando è accentata: *jeu teidlel*, ma *nus tedlein*.'
      fr: 'Le radical change quand il est accentué : *jeu teidlel*, mais *nus tedlein*.'
  - id: clamar
    headword: clamar
    pos: verb
    pronunciation: kləˈmar
    auxiliary: haver
    forms:
      present: [clomel, clomas, cloma, clamein, clameis, cloman]
      imperfect: [clamavel, clamavas, clamava, clamavan, clamavas, clamavan]
      conditional: [clamass, clamasses, clamass, clamassen, clamasses, clamassen]
      subjunctive: [clomi, clomies, clomi, clameien, clameies, clomien]
      participle: [clamau, clamaus, clamada, clamai, clamadas]
      imperative: [cloma, clamei]
      gerund: clamond
    meanings: { en: [to call], de: [rufen], it: [chiamare], fr: [appeler] }
    sentence: Sas ti clamar il bab? El ei en tschaler.
    sentenceMeanings:
      en: Can you call Dad? He's in the cellar.
      de: Kannst du den Vater rufen? Er ist im Keller.
      it: Puoi chiamare il papà? È in cantina.
      fr: Tu peux appeler papa ? Il est à la cave.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu clomel*, but *nus clamein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu clomel*, aber *nus clamein*.'
      it: 'La radice cambia quando è accentata: *jeu clomel*, ma *nus clamein*.'
      fr: 'Le radical change quand il est accentué : *jeu clomel*, mais *nus clamein*.'
  - id: raquintar
    headword: raquintar
    pos: verb
    pronunciation: rəkwinˈtar
    auxiliary: haver
    forms:
      present: [raquentel, raquentas, raquenta, raquintein, raquinteis, raquentan]
      imperfect: [raquintavel, raquintavas, raquintava, raquintavan, raquintavas, raquintavan]
      conditional: [raquintass, raquintasses, raquintass, raquintassen, raquintasses, raquintassen]
      subjunctive: [raquenti, raquenties, raquenti, raquinteien, raquinteies, raquentien]
      participle: [raquintau, raquintaus, raquintada, raquintai, raquintadas]
      imperative: [raquenta, raquintei]
      gerund: raquintond
    meanings: { en: [to tell, to recount], de: [erzählen], it: [raccontare], fr: [raconter] }
    sentence: Raquenta a nus enzatgei da tia famiglia!
    sentenceForm: raquenta
    sentenceMeanings:
      en: Tell us something about your family!
      de: Erzähl uns etwas von deiner Familie!
      it: Raccontaci qualcosa della tua famiglia!
      fr: Raconte-nous quelque chose sur ta famille !
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu raquentel*, but *nus raquintein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu raquentel*, aber *nus raquintein*.'
      it: 'La radice cambia quando è accentata: *jeu raquentel*, ma *nus raquintein*.'
      fr: 'Le radical change quand il est accentué : *jeu raquentel*, mais *nus raquintein*.'
  - id: tschintschar
    headword: tschintschar
    pos: verb
    pronunciation: tʃinˈtʃar
    auxiliary: haver
    forms:
      present: [tschontschel, tschontschas, tschontscha, tschintschein, tschintscheis, tschontschan]
      imperfect: [tschintschavel, tschintschavas, tschintschava, tschintschavan, tschintschavas, tschintschavan]
      conditional: [tschintschass, tschintschasses, tschintschass, tschintschassen, tschintschasses, tschintschassen]
      subjunctive: [tschontschi, tschontschies, tschontschi, tschintscheien, tschintscheies, tschontschien]
      participle: [tschintschau, tschintschaus, tschintschada, tschintschai, tschintschadas]
      imperative: [tschontscha, tschintschei]
      gerund: tschintschond
    meanings: { en: [to talk, to speak], de: [reden, sprechen], it: [parlare, chiacchierare], fr: [parler, bavarder] }
    synonyms: [discuorer]
    sentence: Ils vischins tschontschan gia duas uras avon casa.
    sentenceForm: tschontschan
    sentenceMeanings:
      en: The neighbours have been talking outside the house for two hours.
      de: Die Nachbarn reden schon zwei Stunden vor dem Haus.
      it: I vicini parlano davanti a casa già da due ore.
      fr: Les voisins parlent devant la maison depuis déjà deux heures.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu tschontschel*, but *nus tschintschein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu tschontschel*, aber *nus tschintschein*.'
      it: 'La radice cambia quando è accentata: *jeu tschontschel*, ma *nus tschintschein*.'
      fr: 'Le radical change quand il est accentué : *jeu tschontschel*, mais *nus tschintschein*.'
  - id: declarar
    headword: declarar
    pos: verb
    pronunciation: dəkləˈrar
    auxiliary: haver
    forms:
      present: [declarel, declaras, declara, declarein, declareis, declaran]
      imperfect: [declaravel, declaravas, declarava, declaravan, declaravas, declaravan]
      conditional: [declarass, declarasses, declarass, declarassen, declarasses, declarassen]
      subjunctive: [declari, declaries, declari, declareien, declareies, declarien]
      participle: [declarau, declaraus, declarada, declarai, declaradas]
      imperative: [declara, declarei]
      gerund: declarond
    meanings: { en: [to explain, to declare], de: [erklären], it: [spiegare, dichiarare], fr: [expliquer, déclarer] }
    sentence: Jeu capeschel buca quei plaid, saveis Vus declarar el?
    sentenceMeanings:
      en: I don't understand this word, can you explain it?
      de: Ich verstehe dieses Wort nicht, können Sie es erklären?
      it: Non capisco questa parola, può spiegarla?
      fr: Je ne comprends pas ce mot, pouvez-vous l'expliquer ?
  - id: engraziar
    headword: engraziar
    pos: verb
    pronunciation: əŋɡrəˈtsjar
    auxiliary: haver
    forms:
      present: [engraziel, engrazias, engrazia, engraziein, engrazieis, engrazian]
      imperfect: [engraziavel, engraziavas, engraziava, engraziavan, engraziavas, engraziavan]
      conditional: [engraziass, engraziasses, engraziass, engraziassen, engraziasses, engraziassen]
      subjunctive: [engrazi, engrazies, engrazi, engrazieien, engrazieies, engrazien]
      participle: [engraziau, engraziaus, engraziada, engraziai, engraziadas]
      imperative: [engrazia, engraziei]
      gerund: engraziond
    meanings: { en: [to thank], de: [danken], it: [ringraziare], fr: [remercier] }
    sentence: Nus lein engraziar a Vus per il bi regal.
    sentenceMeanings:
      en: We want to thank you for the lovely present.
      de: Wir wollen Ihnen für das schöne Geschenk danken.
      it: Vogliamo ringraziarLa per il bel regalo.
      fr: Nous voulons vous remercier pour le beau cadeau.
  - id: salidar
    headword: salidar
    pos: verb
    pronunciation: səliˈdar
    auxiliary: haver
    forms:
      present: [salidel, salidas, salida, salidein, salideis, salidan]
      imperfect: [salidavel, salidavas, salidava, salidavan, salidavas, salidavan]
      conditional: [salidass, salidasses, salidass, salidassen, salidasses, salidassen]
      subjunctive: [salidi, salidies, salidi, salideien, salideies, salidien]
      participle: [salidau, salidaus, salidada, salidai, salidadas]
      imperative: [salida, salidei]
      gerund: salidond
    meanings: { en: [to greet, to say hello], de: [grüssen, begrüssen], it: [salutare], fr: [saluer] }
    sentence: Igl ustier salida mintga hosp cun num.
    sentenceForm: salida
    sentenceMeanings:
      en: The innkeeper greets every guest by name.
      de: Der Wirt begrüsst jeden Gast mit Namen.
      it: L'oste saluta ogni ospite per nome.
      fr: L'aubergiste salue chaque client par son nom.
    phrases:
      - rm: schar salidar
        meanings: { en: to send one's regards, de: grüssen lassen, it: mandare i saluti, fr: transmettre ses salutations }
  - id: empermetter
    headword: empermetter
    pos: verb
    pronunciation: əmpərˈmɛtər
    auxiliary: haver
    forms:
      present: [empermettel, empermettas, empermetta, empermettein, empermetteis, empermettan]
      imperfect: [empermettevel, empermettevas, empermetteva, empermettevan, empermettevas, empermettevan]
      conditional: [empermettess, empermettesses, empermettess, empermettessen, empermettesses, empermettessen]
      subjunctive: [empermetti, empermetties, empermetti, empermetteien, empermetteies, empermettien]
      participle: [empermess, empermess, empermessa, empermess, empermessas]
      imperative: [empermetta, empermettei]
      gerund: empermettend
    meanings: { en: [to promise], de: [versprechen], it: [promettere], fr: [promettre] }
    sentence: Jeu empermettel da turnar avon mesanotg.
    sentenceForm: empermettel
    sentenceMeanings:
      en: I promise to come back before midnight.
      de: Ich verspreche, vor Mitternacht zurückzukommen.
      it: Prometto di tornare prima di mezzanotte.
      fr: Je promets de rentrer avant minuit.
    irregularNote:
      en: The participle is *empermess*, like *mess* from *metter*.
      de: Das Partizip lautet *empermess*, wie *mess* von *metter*.
      it: Il participio è *empermess*, come *mess* da *metter*.
      fr: Le participe est *empermess*, comme *mess* pour *metter*.
  - id: envidar
    headword: envidar
    pos: verb
    pronunciation: ənviˈdar
    auxiliary: haver
    forms:
      present: [envidel, envidas, envida, envidein, envideis, envidan]
      imperfect: [envidavel, envidavas, envidava, envidavan, envidavas, envidavan]
      conditional: [envidass, envidasses, envidass, envidassen, envidasses, envidassen]
      subjunctive: [envidi, envidies, envidi, envideien, envideies, envidien]
      participle: [envidau, envidaus, envidada, envidai, envidadas]
      imperative: [envida, envidei]
      gerund: envidond
    meanings: { en: [to invite, to light, to turn on], de: [einladen, anzünden], it: [invitare, accendere], fr: [inviter, allumer] }
    sentence: Sonda envidein nus ils vischins a tscheina.
    sentenceForm: envidein
    sentenceMeanings:
      en: On Saturday we're inviting the neighbours to dinner.
      de: Am Samstag laden wir die Nachbarn zum Abendessen ein.
      it: Sabato invitiamo i vicini a cena.
      fr: Samedi, nous invitons les voisins à dîner.
  - id: grir
    headword: grir
    pos: verb
    pronunciation: ɡrir
    auxiliary: haver
    forms:
      present: [greschel, greschas, grescha, grin, gris, greschan]
      imperfect: [grevel, grevas, greva, grevan, grevas, grevan]
      conditional: [gress, gresses, gress, gressen, gresses, gressen]
      subjunctive: [greschi, greschies, greschi, grîen, grîes, greschien]
      participle: [griu, grius, grida, gri, gridas]
      imperative: [grescha, gri]
      gerund: grend
    meanings: { en: [to shout, to scream], de: [schreien], it: [gridare], fr: [crier] }
    sentence: Ti stos buca grir, jeu audel tei bein!
    sentenceMeanings:
      en: You don't have to shout, I can hear you well!
      de: Du musst nicht schreien, ich höre dich gut!
      it: Non c'è bisogno di gridare, ti sento bene!
      fr: Tu n'as pas besoin de crier, je t'entends bien !
  - id: quescher
    headword: quescher
    pos: verb
    pronunciation: ˈkweʃər
    auxiliary: haver
    forms:
      present: [queschel, queschas, quescha, cuschein, cuscheis, queschan]
      imperfect: [cuschevel, cuschevas, cuscheva, cuschevan, cuschevas, cuschevan]
      conditional: [cuschess, cuschesses, cuschess, cuschessen, cuschesses, cuschessen]
      subjunctive: [queschi, queschies, queschi, cuscheien, cuscheies, queschien]
      participle: [cuschiu, cuschius, cuschida, cuschi, cuschidas]
      imperative: [quescha, cuschei]
      gerund: cuschend
    meanings: { en: [to be silent, to keep quiet], de: [schweigen], it: [tacere], fr: [se taire] }
    sentence: Tuts tschontschan, mo Gion quescha e maglia.
    sentenceForm: quescha
    sentenceMeanings:
      en: Everyone is talking, but Gion keeps quiet and eats.
      de: Alle reden, aber Gion schweigt und isst.
      it: Tutti parlano, ma Gion tace e mangia.
      fr: Tout le monde parle, mais Gion se tait et mange.
    irregularNote:
      en: 'The stem changes: *el quescha*, but *nus cuschein*. The participle is *cuschiu*.'
      de: 'Der Stamm ändert sich: *el quescha*, aber *nus cuschein*. Das Partizip lautet *cuschiu*.'
      it: 'La radice cambia: *el quescha*, ma *nus cuschein*. Il participio è *cuschiu*.'
      fr: 'Le radical change : *el quescha*, mais *nus cuschein*. Le participe est *cuschiu*.'
  - id: plaid
    headword: plaid
    pos: noun
    gender: m
    plural: plaids
    pronunciation: plajt
    meanings: { en: [word], de: [Wort], it: [parola], fr: [mot, parole] }
    sentence: Jeu emprendel mintga di diesch plaids novs.
    sentenceForm: plaids
    sentenceMeanings:
      en: I learn ten new words every day.
      de: Ich lerne jeden Tag zehn neue Wörter.
      it: Imparo dieci parole nuove ogni giorno.
      fr: J'apprends dix mots nouveaux chaque jour.
    phrases:
      - rm: tener plaid
        meanings: { en: to keep one's word, de: Wort halten, it: mantenere la parola, fr: tenir parole }
  - id: vusch
    headword: vusch
    pos: noun
    gender: f
    plural: vuschs
    pronunciation: vuʃ
    meanings: { en: [voice, vote], de: [Stimme], it: [voce, voto], fr: [voix] }
    sentence: Tgi cloma? Quei ei la vusch da Barla!
    sentenceMeanings:
      en: Who's calling? That's Barla's voice!
      de: Wer ruft? Das ist Barlas Stimme!
      it: Chi chiama? È la voce di Barla!
      fr: Qui appelle ? C'est la voix de Barla !
    phrases:
      - rm: ad aulta vusch
        meanings: { en: aloud, de: laut, it: ad alta voce, fr: à haute voix }
note:
  kind: culture
  titles:
    en: Keeping it in Romansh
    de: Beim Romanischen bleiben
    it: Continuare in romancio
    fr: Continuer en romanche
  body:
    en: 'Practically every adult who speaks Sursilvan also speaks German: Swiss German in conversation and standard German in writing. So when people hear you hesitate, they often switch to German. They mean to be helpful; it is no judgement on your Romansh. Say that you are learning and ask them to carry on. In the villages it is usual to greet strangers too, which gives you an easy start.'
    de: 'Praktisch alle Erwachsenen, die Sursilvan sprechen, können auch Deutsch: Mundart im Gespräch und Hochdeutsch beim Schreiben. Wenn sie dich zögern hören, wechseln sie deshalb oft ins Deutsche. Das ist als Hilfe gemeint und kein Urteil über dein Romanisch. Sag, dass du am Lernen bist, und bitte sie, weiter Romanisch zu reden. In den Dörfern grüsst man auch Fremde, und das macht dir den Anfang leicht.'
    it: "Praticamente tutti gli adulti che parlano sursilvano sanno anche il tedesco: lo svizzero tedesco a voce, quello standard per iscritto. Perciò, se ti sentono esitare, spesso passano al tedesco. Vogliono aiutarti, non giudicare il tuo romancio. Di' che lo stai imparando e chiedi loro di continuare. Nei villaggi si salutano anche gli sconosciuti, e questo ti rende facile cominciare."
    fr: "Pratiquement tous les adultes qui parlent sursilvan parlent aussi allemand : le suisse allemand à l'oral, l'allemand standard à l'écrit. S'ils vous entendent hésiter, ils passent donc souvent à l'allemand. Ils veulent vous aider, non juger votre romanche. Dites que vous l'apprenez et priez-les de continuer. Dans les villages, on salue aussi les inconnus, ce qui facilite le premier pas."
  examples:
    - rm: Jeu emprendel romontsch. Astgel jeu empruar?
      meanings:
        en: I'm learning Romansh. May I try?
        de: Ich lerne Romanisch. Darf ich es versuchen?
        it: Sto imparando il romancio. Posso provare?
        fr: J'apprends le romanche. Puis-je essayer ?
    - rm: Tschontscha romontsch cun mei, per plascher!
      meanings:
        en: Speak Romansh with me, please!
        de: Sprich bitte Romanisch mit mir!
        it: Parla romancio con me, per favore!
        fr: Parle romanche avec moi, s'il te plaît !
