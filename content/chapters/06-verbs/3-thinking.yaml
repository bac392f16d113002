id: thinking
subtitles:
  en: Thinking and believing
  de: Denken und glauben
  it: Pensare e credere
  fr: Penser et croire
words:
  - id: crer
    headword: crer
    pos: verb
    pronunciation: krer
    auxiliary: haver
    forms:
      present: [creiel, creis, crei, cartein, carteis, crein]
      imperfect: [cartevel, cartevas, carteva, cartevan, cartevas, cartevan]
      conditional: [cartess, cartesses, cartess, cartessen, cartesses, cartessen]
      subjunctive: [creigi, creigies, creigi, carteien, carteies, creigien]
      participle: [cartiu, cartius, cartida, carti, cartidas]
      imperative: [crei, cartei]
      gerund: cartend
      variant: [creian]
    meanings: { en: [to believe], de: [glauben], it: [credere], fr: [croire] }
    sentence: Vus haveis navonta onns? Quei creiel jeu buc!
    sentenceForm: creiel
    sentenceMeanings:
      en: You're ninety? I don't believe it!
      de: Sie sind neunzig? Das glaube ich nicht!
      it: Lei ha novant'anni? Non ci credo!
      fr: Vous avez quatre-vingt-dix ans ? Je ne le crois pas !
    irregularNote:
      en: 'Irregular: *jeu creiel*, *el crei*, but *nus cartein*. The participle is *cartiu*.'
      de: 'Unregelmässig: *jeu creiel*, *el crei*, aber *nus cartein*. Das Partizip lautet *cartiu*.'
      it: 'Irregolare: *jeu creiel*, *el crei*, ma *nus cartein*. Il participio è *cartiu*.'
      fr: 'Irrégulier : *jeu creiel*, *el crei*, mais *nus cartein*. Le participe est *cartiu*.'
  - id: patertgar
    headword: patertgar
    pos: verb
    pronunciation: pətərˈtɕar
    auxiliary: haver
    forms:
      present: [patratgel, patratgas, patratga, patertgein, patertgeis, patratgan]
      imperfect: [patertgavel, patertgavas, patertgava, patertgavan, patertgavas, patertgavan]
      conditional: [patertgass, patertgasses, patertgass, patertgassen, patertgasses, patertgassen]
      subjunctive: [patratgi, patratgies, patratgi, patertgeien, patertgeies, patratgien]
      participle: [patertgau, patertgaus, patertgada, patertgai, patertgadas]
      imperative: [patratga, patertgei]
      gerund: patertgond
    meanings: { en: [to think, to reflect], de: [denken, nachdenken], it: [pensare, riflettere], fr: [penser, réfléchir] }
    hint:
      en: to have something on your mind
      de: sich Gedanken machen
      it: avere qualcosa in mente
      fr: avoir quelque chose à l'esprit
    sentence: Cura che jeu fetsch petta, patratgel jeu vid mia tatta.
    sentenceForm: patratgel
    sentenceMeanings:
      en: When I make cake, I think of my grandmother.
      de: Wenn ich Kuchen backe, denke ich an meine Grossmutter.
      it: Quando faccio una torta, penso a mia nonna.
      fr: Quand je fais un gâteau, je pense à ma grand-mère.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu patratgel*, but *nus patertgein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu patratgel*, aber *nus patertgein*.'
      it: 'La radice cambia quando è accentata: *jeu patratgel*, ma *nus patertgein*.'
      fr: 'Le radical change quand il est accentué : *jeu patratgel*, mais *nus patertgein*.'
    phrases:
      - rm: patertgar vid
        meanings:
          en: to think of
          de: denken an
          it: pensare a
          fr: penser à
  - id: tertgar
    headword: tertgar
    pos: verb
    pronunciation: tərˈtɕar
    auxiliary: haver
    forms:
      present: [tratgel, tratgas, tratga, tertgein, tertgeis, tratgan]
      imperfect: [tertgavel, tertgavas, tertgava, tertgavan, tertgavas, tertgavan]
      conditional: [tertgass, tertgasses, tertgass, tertgassen, tertgasses, tertgassen]
      subjunctive: [tratgi, tratgies, tratgi, tertgeien, tertgeies, tratgien]
      participle: [tertgau, tertgaus, tertgada, tertgai, tertgadas]
      imperative: [tratga, tertgei]
      gerund: tertgond
    meanings: { en: [to think, to suppose], de: [denken, meinen], it: [pensare, ritenere], fr: [penser, supposer] }
    hint:
      en: to assume that something is so
      de: etwas annehmen
      it: supporre che sia così
      fr: présumer qu'il en est ainsi
    synonyms: [patertgar]
    sentence: Tgei tratgas ti, vegn Reto aunc oz?
    sentenceForm: tratgas
    sentenceMeanings:
      en: What do you think, is Reto still coming today?
      de: Was denkst du, kommt Reto heute noch?
      it: Che ne pensi, Reto arriva entro oggi?
      fr: Qu'en penses-tu, Reto va-t-il encore venir aujourd'hui ?
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu tratgel*, but *nus tertgein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu tratgel*, aber *nus tertgein*.'
      it: 'La radice cambia quando è accentata: *jeu tratgel*, ma *nus tertgein*.'
      fr: 'Le radical change quand il est accentué : *jeu tratgel*, mais *nus tertgein*.'
  - id: manegiar
    headword: manegiar
    pos: verb
    pronunciation: mənəˈdʑar
    auxiliary: haver
    forms:
      present: [manegel, manegias, manegia, manegein, manegeis, manegian]
      imperfect: [manegiavel, manegiavas, manegiava, manegiavan, manegiavas, manegiavan]
      conditional: [manegiass, manegiasses, manegiass, manegiassen, manegiasses, manegiassen]
      subjunctive: [manegi, manegies, manegi, manegeien, manegeies, manegien]
      participle: [manegiau, manegiaus, manegiada, manegiai, manegiadas]
      imperative: [manegia, manegei]
      gerund: manegiond
    meanings: { en: [to mean, to think], de: [meinen], it: [intendere, ritenere], fr: [vouloir dire, estimer] }
    hint:
      en: what a speaker has in mind
      de: was jemand sagen will
      it: ciò che vuole dire chi parla
      fr: ce qu'a en tête la personne qui parle
    sentence: Manegias ti Gion ni siu frar?
    sentenceForm: manegias
    sentenceMeanings:
      en: Do you mean Gion or his brother?
      de: Meinst du Gion oder seinen Bruder?
      it: Intendi Gion o suo fratello?
      fr: Tu veux dire Gion ou son frère ?
  - id: parer
    headword: parer
    pos: verb
    pronunciation: pəˈrer
    auxiliary: haver
    forms:
      present: [parel, paras, para, parin, paris, paran]
      imperfect: [parevel, parevas, pareva, parevan, parevas, parevan]
      conditional: [paress, paresses, paress, paressen, paresses, paressen]
      subjunctive: [pari, paries, pari, parîen, parîes, parien]
      participle: [pariu, null, null, null, null]
      imperative: [null, null]
      gerund: parend
    meanings: { en: [to seem, to appear], de: [scheinen], it: [sembrare, parere], fr: [sembler, paraître] }
    sentence: Il pop grescha, el para dad haver fom.
    sentenceForm: para
    sentenceMeanings:
      en: The baby is screaming, he seems to be hungry.
      de: Das Baby schreit, es scheint Hunger zu haben.
      it: Il bebè grida, sembra avere fame.
      fr: Le bébé crie, il semble avoir faim.
    phrases:
      - rm: sco ei para
        meanings: { en: apparently, de: wie es scheint, it: a quanto pare, fr: à ce qu'il paraît }
  - id: emblidar
    headword: emblidar
    pos: verb
    pronunciation: əmbliˈdar
    auxiliary: haver
    forms:
      present: [emblidel, emblidas, emblida, emblidein, emblideis, emblidan]
      imperfect: [emblidavel, emblidavas, emblidava, emblidavan, emblidavas, emblidavan]
      conditional: [emblidass, emblidasses, emblidass, emblidassen, emblidasses, emblidassen]
      subjunctive: [emblidi, emblidies, emblidi, emblideien, emblideies, emblidien]
      participle: [emblidau, emblidaus, emblidada, emblidai, emblidadas]
      imperative: [emblida, emblidei]
      gerund: emblidond
    meanings: { en: [to forget], de: [vergessen], it: [dimenticare], fr: [oublier] }
    sentence: Miu frar emblida mintga onn miu natalezi.
    sentenceForm: emblida
    sentenceMeanings:
      en: My brother forgets my birthday every year.
      de: Mein Bruder vergisst jedes Jahr meinen Geburtstag.
      it: Mio fratello dimentica ogni anno il mio compleanno.
      fr: Mon frère oublie mon anniversaire chaque année.
  - id: seregurdar
    headword: seregurdar
    pos: verb
    pronunciation: sərəɡurˈdar
    auxiliary: esser
    forms:
      present: [seregordel, seregordas, seregorda, seregurdein, seregurdeis, seregordan]
      imperfect: [seregurdavel, seregurdavas, seregurdava, seregurdavan, seregurdavas, seregurdavan]
      conditional: [seregurdass, seregurdasses, seregurdass, seregurdassen, seregurdasses, seregurdassen]
      subjunctive: [seregordi, seregordies, seregordi, seregurdeien, seregurdeies, seregordien]
      participle: [seregurdau, seregurdaus, seregurdada, seregurdai, seregurdadas]
      imperative: [seregorda, seregurdei]
      gerund: seregurdond
    meanings: { en: [to remember], de: [sich erinnern], it: [ricordarsi], fr: [se souvenir] }
    sentence: La tatta seregorda aunc bein da sias nozzas.
    sentenceForm: seregorda
    sentenceMeanings:
      en: Grandmother still remembers her wedding well.
      de: Die Grossmutter erinnert sich noch gut an ihre Hochzeit.
      it: La nonna si ricorda ancora bene del suo matrimonio.
      fr: Grand-mère se souvient encore bien de son mariage.
    irregularNote:
      en: 'The stem changes when it is stressed: *jeu seregordel*, but *nus seregurdein*.'
      de: 'Der Stamm ändert sich, wenn er betont ist: *jeu seregordel*, aber *nus seregurdein*.'
      it: 'La radice cambia quando è accentata: *jeu seregordel*, ma *nus seregurdein*.'
      fr: 'Le radical change quand il est accentué : *jeu seregordel*, mais *nus seregurdein*.'
  - id: sperar
    headword: sperar
    pos: verb
    pronunciation: ʃpəˈrar
    auxiliary: haver
    forms:
      present: [sperel, speras, spera, sperein, spereis, speran]
      imperfect: [speravel, speravas, sperava, speravan, speravas, speravan]
      conditional: [sperass, sperasses, sperass, sperassen, sperasses, sperassen]
      subjunctive: [speri, speries, speri, spereien, spereies, sperien]
      participle: [sperau, speraus, sperada, sperai, speradas]
      imperative: [spera, sperei]
      gerund: sperond
    meanings: { en: [to hope], de: [hoffen], it: [sperare], fr: [espérer] }
    sentence: Nus sperein dad anflar ina habitaziun a Glion.
    sentenceForm: sperein
    sentenceMeanings:
      en: We hope to find a flat in Ilanz.
      de: Wir hoffen, in Ilanz eine Wohnung zu finden.
      it: Speriamo di trovare un appartamento a Ilanz.
      fr: Nous espérons trouver un appartement à Ilanz.
  - id: fallir
    headword: fallir
    pos: verb
    pronunciation: fəˈlir
    auxiliary: haver
    forms:
      present: [falleschel, falleschas, fallescha, fallin, fallis, falleschan]
      imperfect: [fallevel, fallevas, falleva, fallevan, fallevas, fallevan]
      conditional: [falless, fallesses, falless, fallessen, fallesses, fallessen]
      subjunctive: [falleschi, falleschies, falleschi, fallîen, fallîes, falleschien]
      participle: [falliu, fallius, fallida, falli, fallidas]
      imperative: [fallescha, falli]
      gerund: fallend
    meanings: { en: [to make a mistake], de: [irren, einen Fehler machen], it: [sbagliare], fr: [se tromper, faire une erreur] }
    sentence: Tgi che vul emprender, astga era fallir.
    sentenceMeanings:
      en: Anyone who wants to learn is allowed to make mistakes.
      de: Wer lernen will, darf auch Fehler machen.
      it: Chi vuole imparare può anche sbagliare.
      fr: Qui veut apprendre a aussi le droit de se tromper.
    phrases:
      - rm: quei ei falliu
        meanings: { en: that's wrong, de: das ist falsch, it: è sbagliato, fr: c'est faux }
  - id: patratg
    headword: patratg
    pos: noun
    gender: m
    plural: patratgs
    pronunciation: pəˈtratɕ
    meanings: { en: [thought], de: [Gedanke], it: [pensiero], fr: [pensée] }
    sentence: Miu emprem patratg la damaun ei adina il caffè.
    sentenceMeanings:
      en: My first thought in the morning is always coffee.
      de: Mein erster Gedanke am Morgen ist immer der Kaffee.
      it: Il mio primo pensiero al mattino è sempre il caffè.
      fr: Le matin, ma première pensée va toujours au café.
  - id: meini
    headword: meini
    pos: noun
    gender: m
    plural: meinis
    pronunciation: ˈmɛjni
    meanings: { en: [opinion, view], de: [Meinung, Ansicht], it: [opinione, parere], fr: [avis, opinion] }
    sentence: Mia sora ed jeu essan mai dil medem meini.
    sentenceMeanings:
      en: My sister and I are never of the same opinion.
      de: Meine Schwester und ich sind nie derselben Meinung.
      it: Io e mia sorella non siamo mai della stessa opinione.
      fr: Ma sœur et moi ne sommes jamais du même avis.
    phrases:
      - rm: tenor miu meini
        meanings: { en: in my opinion, de: meiner Meinung nach, it: secondo me, fr: à mon avis }
  - id: raschun
    headword: raschun
    pos: noun
    gender: f
    plural: raschuns
    pronunciation: rəˈʒun
    meanings: { en: [reason], de: [Grund, Vernunft], it: [ragione], fr: [raison] }
    sentence: In pop grescha mai senza raschun.
    sentenceMeanings:
      en: A baby never screams without a reason.
      de: Ein Baby schreit nie ohne Grund.
      it: Un bebè non grida mai senza ragione.
      fr: Un bébé ne crie jamais sans raison.
    phrases:
      - rm: haver raschun
        meanings: { en: to be right, de: recht haben, it: avere ragione, fr: avoir raison }
  - id: dubi
    headword: dubi
    pos: noun
    gender: m
    plural: dubis
    pronunciation: ˈdubi
    meanings: { en: [doubt], de: [Zweifel], it: [dubbio], fr: [doute] }
    sentence: Ti eis segirs, mo jeu hai aunc dubis.
    sentenceForm: dubis
    sentenceMeanings:
      en: You are sure, but I still have doubts.
      de: Du bist sicher, aber ich habe noch Zweifel.
      it: Tu sei sicuro, ma io ho ancora dei dubbi.
      fr: Tu es sûr, mais moi, j'ai encore des doutes.
    phrases:
      - rm: senza dubi
        meanings: { en: without doubt, de: ohne Zweifel, it: senza dubbio, fr: sans aucun doute }
  - id: verdad
    headword: verdad
    pos: noun
    gender: f
    plural: verdads
    pronunciation: vərˈdat
    meanings: { en: [truth], de: [Wahrheit], it: [verità], fr: [vérité] }
    sentence: 'Di la verdad: nua ei mia tschugalata?'
    sentenceMeanings:
      en: 'Tell the truth: where is my chocolate?'
      de: 'Sag die Wahrheit: Wo ist meine Schokolade?'
      it: "Di' la verità: dov'è il mio cioccolato?"
      fr: 'Dis la vérité : où est mon chocolat ?'
  - id: problem
    headword: problem
    pos: noun
    gender: m
    plural: problems
    pronunciation: prɔˈblem
    meanings: { en: [problem], de: [Problem], it: [problema], fr: [problème] }
    sentence: 'Nus havein in problem: diesch hosps e sis sutgas.'
    sentenceMeanings:
      en: 'We have a problem: ten guests and six chairs.'
      de: 'Wir haben ein Problem: zehn Gäste und sechs Stühle.'
      it: 'Abbiamo un problema: dieci ospiti e sei sedie.'
      fr: 'Nous avons un problème : dix invités et six chaises.'
    phrases:
      - rm: negin problem
        meanings: { en: no problem, de: kein Problem, it: nessun problema, fr: pas de problème }
  - id: sempel
    headword: sempel
    pos: adjective
    pronunciation: ˈsɛmpəl
    forms:
      feminine: sempla
      masculinePlural: sempels
      femininePlural: semplas
      predicative: sempels
      adverb: semplamein
    meanings: { en: [simple, easy], de: [einfach], it: [semplice, facile], fr: [simple, facile] }
    sentence: 'Il recept ei sempels: mo ovs, latg e frina.'
    sentenceForm: sempels
    sentenceMeanings:
      en: 'The recipe is simple: just eggs, milk and flour.'
      de: 'Das Rezept ist einfach: nur Eier, Milch und Mehl.'
      it: 'La ricetta è semplice: solo uova, latte e farina.'
      fr: 'La recette est simple : juste des œufs, du lait et de la farine.'
  - id: impurtont
    headword: impurtont
    pos: adjective
    pronunciation: impurˈtɔnt
    forms:
      feminine: impurtonta
      masculinePlural: impurtonts
      femininePlural: impurtontas
      predicative: impurtonts
    meanings: { en: [important], de: [wichtig], it: [importante], fr: [important] }
    sentence: Teidla bein, jeu hai ina damonda impurtonta.
    sentenceForm: impurtonta
    sentenceMeanings:
      en: Listen carefully, I have an important question.
      de: Hör gut zu, ich habe eine wichtige Frage.
      it: Ascolta bene, ho una domanda importante.
      fr: Écoute bien, j'ai une question importante.
  - id: endretg
    headword: endretg
    pos: adverb
    pronunciation: ənˈdretɕ
    meanings: { en: [right, correctly], de: [richtig, recht], it: [giusto, correttamente], fr: [correctement, juste] }
    sentence: Capeschel jeu endretg, ti vegns pér damaun?
    sentenceMeanings:
      en: Do I understand correctly, you aren't coming until tomorrow?
      de: Verstehe ich richtig, du kommst erst morgen?
      it: Ho capito bene, vieni solo domani?
      fr: Si je comprends bien, tu ne viens que demain ?
note:
  kind: grammar
  titles:
    en: Irregular verbs
    de: Unregelmässige Verben
    it: I verbi irregolari
    fr: Les verbes irréguliers
  body:
    en: 'The commonest verbs are the least regular. Even so, most share one habit: the forms for *nus* and *vus* go together and often have a stem of their own. Learn three forms, those for *jeu*, *el* and *nus*, and the rest is easier to remember: *fetsch, fa, fagein* from *far*; *mon, va, mein* from *ir*; *dun, dat, dein* from *dar*.'
    de: 'Die häufigsten Verben sind die unregelmässigsten. Eines haben die meisten aber gemeinsam: Die Formen für *nus* und *vus* gehören zusammen und haben oft einen eigenen Stamm. Lerne drei Formen, die für *jeu*, *el* und *nus*, dann merkst du dir den Rest leichter: *fetsch, fa, fagein* von *far*; *mon, va, mein* von *ir*; *dun, dat, dein* von *dar*.'
    it: 'I verbi più comuni sono i meno regolari. Quasi tutti hanno però un tratto in comune: le forme di *nus* e *vus* vanno insieme e spesso hanno una radice propria. Impara tre forme, quelle di *jeu*, *el* e *nus*, e ricorderai meglio il resto: *fetsch, fa, fagein* da *far*; *mon, va, mein* da *ir*; *dun, dat, dein* da *dar*.'
    fr: 'Les verbes les plus courants sont les moins réguliers. La plupart ont pourtant un point commun : les formes de *nus* et de *vus* vont ensemble et ont souvent leur propre radical. Apprenez trois formes, celles de *jeu*, *el* et *nus*, et vous retiendrez mieux le reste : *fetsch, fa, fagein* pour *far* ; *mon, va, mein* pour *ir* ; *dun, dat, dein* pour *dar*.'
  table:
    header: ['', crer, dir]
    rows:
      - [jeu, creiel, ditgel]
      - [ti, creis, dias]
      - ['el, ella', crei, di]
      - [nus, cartein, schein]
      - [vus, carteis, scheis]
      - ['els, ellas', crein, dian]
