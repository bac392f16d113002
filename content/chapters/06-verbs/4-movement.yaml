id: movement
subtitles:
  en: On the move
  de: In Bewegung
  it: In movimento
  fr: En mouvement
words:
  - id: cuorer
    headword: cuorer
    pos: verb
    pronunciation: ˈkuərər
    auxiliary: esser
    forms:
      present: [cuorel, cuoras, cuora, currin, curris, cuoran]
      imperfect: [currevel, currevas, curreva, currevan, currevas, currevan]
      conditional: [curress, curresses, curress, curressen, curresses, curressen]
      subjunctive: [cuori, cuories, cuori, currîen, currîes, cuorien]
      participle: [curriu, currius, currida, curri, curridas]
      imperative: [cuora, curri]
      gerund: currend
    meanings: { en: [to run], de: [rennen, laufen], it: [correre], fr: [courir] }
    sentence: Reto ha prescha e cuora a casa.
    sentenceForm: cuora
    sentenceMeanings:
      en: Reto is in a hurry and runs home.
      de: Reto hat es eilig und rennt nach Hause.
      it: Reto ha fretta e corre a casa.
      fr: Reto est pressé et court à la maison.
    irregularNote:
      en: "The stem changes when the ending is stressed: *jeu cuorel*, but *nus currin*."
      de: "Der Stamm ändert sich, wenn die Endung betont ist: *jeu cuorel*, aber *nus currin*."
      it: "La radice cambia quando l'accento cade sulla desinenza: *jeu cuorel*, ma *nus currin*."
      fr: "Le radical change quand la terminaison est accentuée : *jeu cuorel*, mais *nus currin*."
  - id: curdar
    headword: curdar
    pos: verb
    pronunciation: kurˈdar
    auxiliary: esser
    forms:
      present: [crodel, crodas, croda, curdein, curdeis, crodan]
      imperfect: [curdavel, curdavas, curdava, curdavan, curdavas, curdavan]
      conditional: [curdass, curdasses, curdass, curdassen, curdasses, curdassen]
      subjunctive: [crodi, crodies, crodi, curdeien, curdeies, crodien]
      participle: [curdau, curdaus, curdada, curdai, curdadas]
      imperative: [croda, curdei]
      gerund: curdond
    meanings: { en: [to fall], de: [fallen], it: [cadere], fr: [tomber] }
    sentence: Lai buca curdar ils ovs!
    sentenceMeanings:
      en: Don't drop the eggs!
      de: Lass die Eier nicht fallen!
      it: Non far cadere le uova!
      fr: Ne laisse pas tomber les œufs !
    irregularNote:
      en: 'The stem changes when it is stressed: *el croda*, but *nus curdein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *el croda*, aber *nus curdein*.'
      it: 'La radice cambia quando è accentata: *el croda*, ma *nus curdein*.'
      fr: 'Le radical change quand il est accentué : *el croda*, mais *nus curdein*.'
  - id: passar
    headword: passar
    pos: verb
    pronunciation: pəˈsar
    auxiliary: esser
    forms:
      present: [passel, passas, passa, passein, passeis, passan]
      imperfect: [passavel, passavas, passava, passavan, passavas, passavan]
      conditional: [passass, passasses, passass, passassen, passasses, passassen]
      subjunctive: [passi, passies, passi, passeien, passeies, passien]
      participle: [passau, passaus, passada, passai, passadas]
      imperative: [passa, passei]
      gerund: passond
    meanings: { en: [to pass, to go by], de: [vorbeigehen, vorbeifahren], it: [passare], fr: [passer] }
    synonyms: [vargar]
    sentence: Il camerier sa buca passar denter las meisas.
    sentenceMeanings:
      en: The waiter can't pass between the tables.
      de: Der Kellner kommt zwischen den Tischen nicht durch.
      it: Il cameriere non riesce a passare tra i tavoli.
      fr: Le serveur ne peut pas passer entre les tables.
  - id: vargar
    headword: vargar
    pos: verb
    pronunciation: vərˈɡar
    auxiliary: esser
    forms:
      present: [varghel, vargas, varga, varghein, vargheis, vargan]
      imperfect: [vargavel, vargavas, vargava, vargavan, vargavas, vargavan]
      conditional: [vargass, vargasses, vargass, vargassen, vargasses, vargassen]
      subjunctive: [varghi, varghies, varghi, vargheien, vargheies, varghien]
      participle: [vargau, vargaus, vargada, vargai, vargadas]
      imperative: [varga, varghei]
      gerund: vargond
    meanings: { en: [to elapse, to overtake], de: [vergehen, überholen], it: [trascorrere, sorpassare], fr: [s'écouler, dépasser] }
    sentence: Cun buns amitgs vargan las uras spert.
    sentenceForm: vargan
    sentenceMeanings:
      en: With good friends the hours go by quickly.
      de: Mit guten Freunden vergehen die Stunden schnell.
      it: Con i buoni amici le ore trascorrono in fretta.
      fr: Avec de bons amis, les heures s'écoulent vite.
  - id: menar
    headword: menar
    pos: verb
    pronunciation: məˈnar
    auxiliary: haver
    forms:
      present: [meinel, meinas, meina, menein, meneis, meinan]
      imperfect: [menavel, menavas, menava, menavan, menavas, menavan]
      conditional: [menass, menasses, menass, menassen, menasses, menassen]
      subjunctive: [meini, meinies, meini, meneien, meneies, meinien]
      participle: [menau, menaus, menada, menai, menadas]
      imperative: [meina, menei]
      gerund: menond
    meanings: { en: [to lead, to guide, to transport], de: [führen, leiten], it: [condurre, guidare, dirigere], fr: [mener, conduire, diriger] }
    sentence: Quella scala meina giu en tschaler.
    sentenceForm: meina
    sentenceMeanings:
      en: These stairs lead down to the cellar.
      de: Diese Treppe führt hinunter in den Keller.
      it: Questa scala conduce giù in cantina.
      fr: Cet escalier mène à la cave.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu meinel*, but *nus menein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu meinel*, aber *nus menein*.'
      it: 'La radice cambia quando è accentata: *jeu meinel*, ma *nus menein*.'
      fr: 'Le radical change quand il est accentué : *jeu meinel*, mais *nus menein*.'
  - id: trer
    headword: trer
    pos: verb
    pronunciation: trer
    auxiliary: haver
    forms:
      present: [tilel, tilas, tila, targein, targeis, tilan]
      imperfect: [targevel, targevas, targeva, targevan, targevas, targevan]
      conditional: [targess, targesses, targess, targessen, targesses, targessen]
      subjunctive: [tili, tilies, tili, targeien, targeies, tilien]
      participle: [tratg, tratgs, tratga, tratgs, tratgas]
      imperative: [tila, targei]
      gerund: targend
      variant: [trai, train]
    meanings: { en: [to pull], de: [ziehen], it: [tirare], fr: [tirer] }
    hint:
      en: towards yourself
      de: zu sich her
      it: verso di sé
      fr: vers soi
    sentence: Per arver igl esch stos ti trer, buca stuschar.
    sentenceMeanings:
      en: To open the door you have to pull, not push.
      de: Um die Tür zu öffnen, musst du ziehen, nicht stossen.
      it: Per aprire la porta devi tirare, non spingere.
      fr: Pour ouvrir la porte, tu dois tirer, pas pousser.
    irregularNote:
      en: 'Irregular: *jeu tilel*, *el tila* or *el trai*, *nus targein*. The participle is *tratg*.'
      de: 'Unregelmässig: *jeu tilel*, *el tila* oder *el trai*, *nus targein*. Das Partizip lautet *tratg*.'
      it: 'Irregolare: *jeu tilel*, *el tila* o *el trai*, *nus targein*. Il participio è *tratg*.'
      fr: 'Irrégulier : *jeu tilel*, *el tila* ou *el trai*, *nus targein*. Le participe est *tratg*.'
    phrases:
      - rm: trer en
        meanings: { en: to put on clothes, de: anziehen, it: indossare, fr: mettre un vêtement }
      - rm: trer ora
        meanings: { en: to take off clothes, de: ausziehen, it: togliere un vestito, fr: enlever un vêtement }
  - id: stuschar
    headword: stuschar
    pos: verb
    pronunciation: ʃtuˈʃar
    auxiliary: haver
    forms:
      present: [stauschel, stauschas, stauscha, stuschein, stuscheis, stauschan]
      imperfect: [stuschavel, stuschavas, stuschava, stuschavan, stuschavas, stuschavan]
      conditional: [stuschass, stuschasses, stuschass, stuschassen, stuschasses, stuschassen]
      subjunctive: [stauschi, stauschies, stauschi, stuscheien, stuscheies, stauschien]
      participle: [stuschau, stuschaus, stuschada, stuschai, stuschadas]
      imperative: [stauscha, stuschei]
      gerund: stuschond
    meanings: { en: [to push], de: [stossen, schieben], it: [spingere], fr: [pousser] }
    sentence: Curdin stauscha siu letg sut la finiastra.
    sentenceForm: stauscha
    sentenceMeanings:
      en: Curdin pushes his bed under the window.
      de: Curdin schiebt sein Bett unter das Fenster.
      it: Curdin spinge il suo letto sotto la finestra.
      fr: Curdin pousse son lit sous la fenêtre.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu stauschel*, but *nus stuschein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu stauschel*, aber *nus stuschein*.'
      it: 'La radice cambia quando è accentata: *jeu stauschel*, ma *nus stuschein*.'
      fr: 'Le radical change quand il est accentué : *jeu stauschel*, mais *nus stuschein*.'
  - id: tener
    headword: tener
    pos: verb
    pronunciation: təˈner
    auxiliary: haver
    forms:
      present: [tegnel, tegns, tegn, tenin, tenis, tegnan]
      imperfect: [tenevel, tenevas, teneva, tenevan, tenevas, tenevan]
      conditional: [teness, tenesses, teness, tenessen, tenesses, tenessen]
      subjunctive: [tegni, tegnies, tegni, tenîen, tenîes, tegnien]
      participle: [teniu, tenius, tenida, teni, tenidas]
      imperative: [tegn, teni]
      gerund: tenend
    meanings: { en: [to hold, to keep], de: [halten, behalten], it: [tenere], fr: [tenir, garder] }
    sentence: Sas ti tener il pop in mument?
    sentenceMeanings:
      en: Can you hold the baby for a moment?
      de: Kannst du das Baby einen Moment halten?
      it: Puoi tenere il bebè un momento?
      fr: Tu peux tenir le bébé un moment ?
    irregularNote:
      en: 'Irregular: *jeu tegnel*, *ti tegns*, *el tegn*, but *nus tenin*.'
      de: 'Unregelmässig: *jeu tegnel*, *ti tegns*, *el tegn*, aber *nus tenin*.'
      it: 'Irregolare: *jeu tegnel*, *ti tegns*, *el tegn*, ma *nus tenin*.'
      fr: 'Irrégulier : *jeu tegnel*, *ti tegns*, *el tegn*, mais *nus tenin*.'
    phrases:
      - rm: tener ora
        meanings: { en: to endure, de: aushalten, it: sopportare, fr: supporter }
  - id: suandar
    headword: suandar
    pos: verb
    pronunciation: swənˈdar
    auxiliary: esser
    forms:
      present: [suondel, suondas, suonda, suandein, suandeis, suondan]
      imperfect: [suandavel, suandavas, suandava, suandavan, suandavas, suandavan]
      conditional: [suandass, suandasses, suandass, suandassen, suandasses, suandassen]
      subjunctive: [suondi, suondies, suondi, suandeien, suandeies, suondien]
      participle: [suandau, suandaus, suandada, suandai, suandadas]
      imperative: [suonda, suandei]
      gerund: suandond
    meanings: { en: [to follow], de: [folgen], it: [seguire], fr: [suivre] }
    sentence: Ils hosps suondan igl ustier en stiva.
    sentenceForm: suondan
    sentenceMeanings:
      en: The guests follow the innkeeper into the parlour.
      de: Die Gäste folgen dem Wirt in die Stube.
      it: Gli ospiti seguono l'oste in sala.
      fr: Les clients suivent l'aubergiste dans la salle.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu suondel*, but *nus suandein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu suondel*, aber *nus suandein*.'
      it: 'La radice cambia quando è accentata: *jeu suondel*, ma *nus suandein*.'
      fr: 'Le radical change quand il est accentué : *jeu suondel*, mais *nus suandein*.'
    evidence:
      forms: The corpus has the auxiliary esser in 3 lines, all for going or coming after, and haver in 1, for following advice.
  - id: bandunar
    headword: bandunar
    pos: verb
    pronunciation: bənduˈnar
    auxiliary: haver
    forms:
      present: [bandunel, bandunas, banduna, bandunein, banduneis, bandunan]
      imperfect: [bandunavel, bandunavas, bandunava, bandunavan, bandunavas, bandunavan]
      conditional: [bandunass, bandunasses, bandunass, bandunassen, bandunasses, bandunassen]
      subjunctive: [banduni, bandunies, banduni, banduneien, banduneies, bandunien]
      participle: [bandunau, bandunaus, bandunada, bandunai, bandunadas]
      imperative: [banduna, bandunei]
      gerund: bandunond
    meanings: { en: [to leave, to abandon], de: [verlassen, zurücklassen], it: [lasciare, abbandonare], fr: [quitter, abandonner] }
    hint:
      en: to go away from a place or person
      de: von einem Ort oder Menschen weggehen
      it: andarsene da un luogo o da una persona
      fr: s'éloigner d'un lieu ou d'une personne
    sentence: Ils hosps ston bandunar la combra avon las diesch.
    sentenceMeanings:
      en: Guests must leave the room before ten.
      de: Die Gäste müssen das Zimmer vor zehn Uhr verlassen.
      it: Gli ospiti devono lasciare la camera prima delle dieci.
      fr: Les clients doivent quitter la chambre avant dix heures.
  - id: siglir
    headword: siglir
    pos: verb
    pronunciation: siˈʎir
    auxiliary: esser
    forms:
      present: [segliel, seglias, seglia, siglin, siglis, seglian]
      imperfect: [siglievel, siglievas, siglieva, siglievan, siglievas, siglievan]
      conditional: [sigliess, sigliesses, sigliess, sigliessen, sigliesses, sigliessen]
      subjunctive: [segli, seglies, segli, siglîen, siglîes, seglien]
      participle: [sigliu, siglius, siglida, sigli, siglidas]
      imperative: [seglia, sigli]
      gerund: sigliend
    meanings: { en: [to jump, to hop], de: [springen, hüpfen], it: [saltare], fr: [sauter] }
    sentence: Ils affons seglian sil letg dils geniturs.
    sentenceForm: seglian
    sentenceMeanings:
      en: The children are jumping on their parents' bed.
      de: Die Kinder hüpfen auf dem Bett der Eltern.
      it: I bambini saltano sul letto dei genitori.
      fr: Les enfants sautent sur le lit des parents.
    irregularNote:
      en: 'The stem changes when it is stressed: *el seglia*, but *nus siglin*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *el seglia*, aber *nus siglin*.'
      it: 'La radice cambia quando è accentata: *el seglia*, ma *nus siglin*.'
      fr: 'Le radical change quand il est accentué : *el seglia*, mais *nus siglin*.'
  - id: alzar
    headword: alzar
    pos: verb
    pronunciation: əlˈtsar
    auxiliary: haver
    forms:
      present: [aulzel, aulzas, aulza, alzein, alzeis, aulzan]
      imperfect: [alzavel, alzavas, alzava, alzavan, alzavas, alzavan]
      conditional: [alzass, alzasses, alzass, alzassen, alzasses, alzassen]
      subjunctive: [aulzi, aulzies, aulzi, alzeien, alzeies, aulzien]
      participle: [alzau, alzaus, alzada, alzai, alzadas]
      imperative: [aulza, alzei]
      gerund: alzond
    meanings: { en: [to lift, to raise], de: [heben, erhöhen], it: [alzare, sollevare], fr: [lever, soulever] }
    sentence: Igl aug aulza siu migiel e tuts queschan.
    sentenceForm: aulza
    sentenceMeanings:
      en: Our uncle raises his glass and everyone is silent.
      de: Der Onkel hebt sein Glas, und alle schweigen.
      it: Lo zio alza il bicchiere e tutti tacciono.
      fr: L'oncle lève son verre et tout le monde se tait.
    irregularNote:
      en: 'The stem changes when it is stressed: *el aulza*, but *nus alzein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *el aulza*, aber *nus alzein*.'
      it: 'La radice cambia quando è accentata: *el aulza*, ma *nus alzein*.'
      fr: 'Le radical change quand il est accentué : *el aulza*, mais *nus alzein*.'
  - id: fierer
    headword: fierer
    pos: verb
    pronunciation: ˈfiərər
    auxiliary: haver
    forms:
      present: [fierel, fieras, fiera, frin, fris, fieran]
      imperfect: [frevel, frevas, freva, frevan, frevas, frevan]
      conditional: [fress, fresses, fress, fressen, fresses, fressen]
      subjunctive: [fieri, fieries, fieri, frîen, frîes, fierien]
      participle: [fiers, fiers, fiersa, fiers, fiersas]
      imperative: [fiera, fri]
      gerund: frend
    meanings: { en: [to throw], de: [werfen], it: [gettare, lanciare], fr: [jeter, lancer] }
    sentence: Tgi fiera adina rumien en nies iert?
    sentenceForm: fiera
    sentenceMeanings:
      en: Who keeps throwing rubbish into our garden?
      de: Wer wirft immer Abfall in unseren Garten?
      it: Chi getta sempre rifiuti nel nostro giardino?
      fr: Qui jette toujours des déchets dans notre jardin ?
    irregularNote:
      en: "The stem changes: *el fiera*, but *nus frin*. The participle is *fiers*."
      de: "Der Stamm ändert sich: *el fiera*, aber *nus frin*. Das Partizip lautet *fiers*."
      it: "La radice cambia: *el fiera*, ma *nus frin*. Il participio è *fiers*."
      fr: "Le radical change : *el fiera*, mais *nus frin*. Le participe est *fiers*."
  - id: pender
    headword: pender
    pos: verb
    pronunciation: ˈpɛndər
    auxiliary: haver
    forms:
      present: [pendel, pendas, penda, pendein, pendeis, pendan]
      imperfect: [pendevel, pendevas, pendeva, pendevan, pendevas, pendevan]
      conditional: [pendess, pendesses, pendess, pendessen, pendesses, pendessen]
      subjunctive: [pendi, pendies, pendi, pendeien, pendeies, pendien]
      participle: [pendiu, pendius, pendida, pendi, pendidas]
      imperative: [penda, pendei]
      gerund: pendend
    meanings: { en: [to hang], de: [hängen, aufhängen], it: [pendere, appendere], fr: [pendre, suspendre] }
    sentence: Sur la meisa penda ina cazzola veglia.
    sentenceForm: penda
    sentenceMeanings:
      en: An old lamp hangs above the table.
      de: Über dem Tisch hängt eine alte Lampe.
      it: Sopra il tavolo pende una vecchia lampada.
      fr: Une vieille lampe pend au-dessus de la table.
  - id: sortir
    headword: sortir
    pos: verb
    pronunciation: sɔrˈtir
    auxiliary: esser
    forms:
      present: [sorteschel, sorteschas, sortescha, sortin, sortis, sorteschan]
      imperfect: [sortevel, sortevas, sorteva, sortevan, sortevas, sortevan]
      conditional: [sortess, sortesses, sortess, sortessen, sortesses, sortessen]
      subjunctive: [sorteschi, sorteschies, sorteschi, sortîen, sortîes, sorteschien]
      participle: [sortiu, sortius, sortida, sorti, sortidas]
      imperative: [sortescha, sorti]
      gerund: sortend
      variant: [sorta, sortan]
    meanings: { en: [to go out, to come out], de: [hinausgehen, ausgehen], it: [uscire], fr: [sortir] }
    sentence: Da mesanotg sorteschan ils davos hosps dall'ustria.
    sentenceForm: sorteschan
    sentenceMeanings:
      en: At midnight the last guests come out of the inn.
      de: Um Mitternacht gehen die letzten Gäste aus dem Wirtshaus.
      it: A mezzanotte gli ultimi ospiti escono dall'osteria.
      fr: À minuit, les derniers clients sortent de l'auberge.
  - id: naven
    headword: naven
    pos: adverb
    pronunciation: nəˈven
    meanings: { en: [away, gone], de: [weg, fort], it: [via, lontano], fr: [au loin, parti] }
    sentence: Va buca naven, resta aunc in mument!
    sentenceMeanings:
      en: Don't go away, stay a moment longer!
      de: Geh nicht weg, bleib noch einen Moment!
      it: Non andare via, resta ancora un momento!
      fr: Ne t'en va pas, reste encore un moment !
    phrases:
      - rm: naven dad ussa
        meanings: { en: from now on, de: von jetzt an, it: d'ora in poi, fr: désormais }
  - id: anavos
    headword: anavos
    pos: adverb
    pronunciation: ənəˈvɔs
    meanings: { en: [back, backwards], de: [zurück, rückwärts], it: [indietro], fr: [en arrière, de retour] }
    sentence: Jeu mon a Cuera e vegnel anavos allas sis.
    sentenceMeanings:
      en: I'm going to Chur and coming back at six.
      de: Ich fahre nach Chur und komme um sechs zurück.
      it: Vado a Coira e torno indietro alle sei.
      fr: Je vais à Coire et je serai de retour à six heures.
    phrases:
      - rm: dar anavos
        meanings: { en: to give back, de: zurückgeben, it: restituire, fr: rendre }
  - id: vinavon
    headword: vinavon
    pos: adverb
    pronunciation: vinəˈvɔn
    meanings: { en: [onwards, further], de: [weiter, vorwärts], it: [avanti, oltre], fr: [plus loin, en avant] }
    sentence: Nus magliein cheu e lu mein nus vinavon.
    sentenceMeanings:
      en: We'll eat here and then we'll go further.
      de: Wir essen hier, und dann gehen wir weiter.
      it: Mangiamo qui e poi andiamo avanti.
      fr: Nous mangeons ici, puis nous allons plus loin.
    phrases:
      - rm: ed aschia vinavon
        meanings: { en: and so on, de: und so weiter, it: e così via, fr: et ainsi de suite }
      - rm: far vinavon
        meanings: { en: to carry on, de: weitermachen, it: continuare, fr: continuer }
note:
  kind: grammar
  titles:
    en: Verbs with two stems
    de: Verben mit zwei Stämmen
    it: Verbi con due radici
    fr: Les verbes à deux radicaux
  body:
    en: 'Many verbs change their vowel when the stress moves. With *nus* and *vus* the ending is stressed, and the stem usually looks like the infinitive. In the other four persons the stem is stressed and has a different vowel. The endings stay regular. Learn each verb with its *el* form: *curdar, el croda*; *alzar, el aulza*.'
    de: 'Viele Verben ändern ihren Vokal, wenn die Betonung wandert. Bei *nus* und *vus* ist die Endung betont, und der Stamm sieht meist aus wie im Infinitiv. In den anderen vier Personen ist der Stamm betont und hat einen anderen Vokal. Die Endungen bleiben regelmässig. Lerne jedes Verb mit der Form für *el*: *curdar, el croda*; *alzar, el aulza*.'
    it: "Molti verbi cambiano vocale quando l'accento si sposta, come «esco» e «usciamo». Con *nus* e *vus* l'accento cade sulla desinenza e la radice è di solito quella dell'infinito. Nelle altre quattro persone cade sulla radice, che ha un'altra vocale. Le desinenze restano regolari. Impara ogni verbo con la forma di *el*: *curdar, el croda*; *alzar, el aulza*."
    fr: "Beaucoup de verbes changent de voyelle quand l'accent se déplace, comme « je meurs » et « nous mourons ». Avec *nus* et *vus*, la terminaison est accentuée et le radical est en général celui de l'infinitif. Aux quatre autres personnes, le radical est accentué et change de voyelle. Les terminaisons restent régulières. Apprenez chaque verbe avec la forme de *el* : *curdar, el croda* ; *alzar, el aulza*."
  table:
    header: ['', menar, clamar]
    rows:
      - [jeu, meinel, clomel]
      - [ti, meinas, clomas]
      - ['el, ella', meina, cloma]
      - [nus, menein, clamein]
      - [vus, meneis, clameis]
      - ['els, ellas', meinan, cloman]
