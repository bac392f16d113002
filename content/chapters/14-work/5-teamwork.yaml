id: teamwork
subtitles:
  en: Getting things done
  de: Gemeinsam anpacken
  it: Lavorare insieme
  fr: Travailler ensemble
words:
  - id: realisar
    headword: realisar
    pos: verb
    pronunciation: reəliˈzar
    auxiliary: haver
    forms:
      present: [realiseschel, realiseschas, realisescha, realisein, realiseis, realiseschan]
      imperfect: [realisavel, realisavas, realisava, realisavan, realisavas, realisavan]
      conditional: [realisass, realisasses, realisass, realisassen, realisasses, realisassen]
      subjunctive: [realiseschi, realiseschies, realiseschi, realiseien, realiseies, realiseschien]
      participle: [realisau, realisaus, realisada, realisai, realisadas]
      imperative: [realisescha, realisei]
      gerund: realisond
    meanings: { en: [to carry out, to realise], de: [verwirklichen, realisieren], it: [realizzare, rendersi conto], fr: [réaliser, se rendre compte] }
    sentence: Ensemen vegnin nus a realisar quei plan.
    sentenceMeanings:
      en: Together we will carry out this plan.
      de: Gemeinsam werden wir diesen Plan verwirklichen.
      it: Insieme realizzeremo questo piano.
      fr: Ensemble, nous réaliserons ce plan.
  - id: pretender
    headword: pretender
    pos: verb
    pronunciation: prəˈtɛndər
    auxiliary: haver
    forms:
      present: [pretendel, pretendas, pretenda, pretendin, pretendis, pretendan]
      imperfect: [pretendevel, pretendevas, pretendeva, pretendevan, pretendevas, pretendevan]
      conditional: [pretendess, pretendesses, pretendess, pretendessen, pretendesses, pretendessen]
      subjunctive: [pretendi, pretendies, pretendi, pretendîen, pretendîes, pretendien]
      participle: [pretendiu, pretendius, pretendida, pretendi, pretendidas]
      imperative: [pretenda, pretendi]
      gerund: pretendend
    meanings: { en: [to demand, to claim], de: [verlangen, behaupten], it: [pretendere, affermare], fr: [exiger, prétendre] }
    sentence: Ils luvrers pretendan dapli paga.
    sentenceForm: pretendan
    sentenceMeanings:
      en: The workers are demanding more pay.
      de: Die Arbeiter verlangen mehr Lohn.
      it: Gli operai pretendono una paga più alta.
      fr: Les ouvriers exigent un meilleur salaire.
  - id: surprender
    headword: surprender
    pos: verb
    pronunciation: zurˈprɛndər
    auxiliary: haver
    forms:
      present: [surprendel, surprendas, surpren, surprendein, surprendeis, surprendan]
      imperfect: [surprendevel, surprendevas, surprendeva, surprendevan, surprendevas, surprendevan]
      conditional: [surprendess, surprendesses, surprendess, surprendessen, surprendesses, surprendessen]
      subjunctive: [surprendi, surprendies, surprendi, surprendeien, surprendeies, surprendien]
      participle: [surpriu, surprius, surprida, surpri, surpridas]
      imperative: [surpren, surprendei]
      gerund: surprendend
    meanings: { en: [to take over, to surprise], de: [übernehmen, überraschen], it: [rilevare, assumersi, sorprendere], fr: [reprendre, prendre en charge, surprendre] }
    sentence: La feglia vegn a surprender il menaschi dil bab.
    sentenceMeanings:
      en: The daughter will take over her father's business.
      de: Die Tochter wird den Betrieb des Vaters übernehmen.
      it: La figlia rileverà l'azienda del padre.
      fr: La fille reprendra l'exploitation de son père.
    irregularNote:
      en: "It follows *prender*: *el surpren*, participle *surpriu*."
      de: "Es geht wie *prender*: *el surpren*, Partizip *surpriu*."
      it: "Si coniuga come *prender*: *el surpren*, participio *surpriu*."
      fr: "Il se conjugue comme *prender* : *el surpren*, participe *surpriu*."
  - id: surdar
    headword: surdar
    pos: verb
    pronunciation: zurˈdar
    auxiliary: haver
    forms:
      present: [surdun, surdas, surdat, surdein, surdeis, surdattan]
      imperfect: [surdevel, surdevas, surdeva, surdevan, surdevas, surdevan]
      conditional: [surdess, surdesses, surdess, surdessen, surdesses, surdessen]
      subjunctive: [surdetti, surdetties, surdetti, surdeien, surdeies, surdettien]
      participle: [surdau, surdaus, surdada, surdai, surdadas]
      imperative: [surdai, surdei]
      gerund: surdend
    meanings: { en: [to hand over], de: [übergeben], it: [consegnare, affidare], fr: [remettre, confier] }
    sentence: Oz surdat igl architect las clavs alla famiglia.
    sentenceForm: surdat
    sentenceMeanings:
      en: Today the architect hands over the keys to the family.
      de: Heute übergibt der Architekt der Familie die Schlüssel.
      it: Oggi l'architetto consegna le chiavi alla famiglia.
      fr: Aujourd'hui, l'architecte remet les clés à la famille.
    irregularNote:
      en: "It follows *dar*: *jeu surdun*, *el surdat*, *els surdattan*."
      de: "Es geht wie *dar*: *jeu surdun*, *el surdat*, *els surdattan*."
      it: "Si coniuga come *dar*: *jeu surdun*, *el surdat*, *els surdattan*."
      fr: "Il se conjugue comme *dar* : *jeu surdun*, *el surdat*, *els surdattan*."
  - id: remplazzar
    headword: remplazzar
    pos: verb
    pronunciation: rəmpləˈtsar
    auxiliary: haver
    forms:
      present: [remplazzel, remplazzas, remplazza, remplazzein, remplazzeis, remplazzan]
      imperfect: [remplazzavel, remplazzavas, remplazzava, remplazzavan, remplazzavas, remplazzavan]
      conditional: [remplazzass, remplazzasses, remplazzass, remplazzassen, remplazzasses, remplazzassen]
      subjunctive: [remplazzi, remplazzies, remplazzi, remplazzeien, remplazzeies, remplazzien]
      participle: [remplazzau, remplazzaus, remplazzada, remplazzai, remplazzadas]
      imperative: [remplazza, remplazzei]
      gerund: remplazzond
    meanings: { en: [to replace, to stand in for], de: [ersetzen, vertreten], it: [sostituire], fr: [remplacer] }
    sentence: Tgi remplazza la secretaria duront sias vacanzas?
    sentenceForm: remplazza
    sentenceMeanings:
      en: Who is standing in for the secretary during her holiday?
      de: Wer vertritt die Sekretärin während ihrer Ferien?
      it: Chi sostituisce la segretaria durante le sue ferie?
      fr: Qui remplace la secrétaire pendant ses vacances ?
  - id: sustener
    headword: sustener
    pos: verb
    pronunciation: suʃtəˈner
    auxiliary: haver
    forms:
      present: [sustegnel, sustegns, sustegn, sustenin, sustenis, sustegnan]
      imperfect: [sustenevel, sustenevas, susteneva, sustenevan, sustenevas, sustenevan]
      conditional: [susteness, sustenesses, susteness, sustenessen, sustenesses, sustenessen]
      subjunctive: [sustegni, sustegnies, sustegni, sustenîen, sustenîes, sustegnien]
      participle: [susteniu, sustenius, sustenida, susteni, sustenidas]
      imperative: [sustegn, susteni]
      gerund: sustenend
    meanings: { en: [to support], de: [unterstützen], it: [sostenere], fr: [soutenir] }
    sentence: Mes geniturs han susteniu mei duront igl emprendissadi.
    sentenceForm: susteniu
    sentenceMeanings:
      en: My parents supported me during my apprenticeship.
      de: Meine Eltern haben mich während der Lehre unterstützt.
      it: I miei genitori mi hanno sostenuto durante l'apprendistato.
      fr: Mes parents m'ont soutenu pendant mon apprentissage.
    irregularNote:
      en: "It follows *tener*: *jeu sustegnel*, *el sustegn*, but *nus sustenin*."
      de: "Es geht wie *tener*: *jeu sustegnel*, *el sustegn*, aber *nus sustenin*."
      it: "Si coniuga come *tener*: *jeu sustegnel*, *el sustegn*, ma *nus sustenin*."
      fr: "Il se conjugue comme *tener* : *jeu sustegnel*, *el sustegn*, mais *nus sustenin*."
  - id: promover
    headword: promover
    pos: verb
    pronunciation: prɔˈmɔvər
    auxiliary: haver
    forms:
      present: [promovel, promovas, promova, promovin, promovis, promovan]
      imperfect: [promovevel, promovevas, promoveva, promovevan, promovevas, promovevan]
      conditional: [promovess, promovesses, promovess, promovessen, promovesses, promovessen]
      subjunctive: [promovi, promovies, promovi, promovîen, promovîes, promovien]
      participle: [promoviu, promovius, promovida, promovi, promovidas]
      imperative: [promova, promovi]
      gerund: promovend
    meanings: { en: [to promote], de: [fördern], it: [promuovere], fr: [promouvoir, encourager] }
    sentence: Cun cuors gratuits promova nossa firma il romontsch.
    sentenceForm: promova
    sentenceMeanings:
      en: Our firm promotes Romansh with free courses.
      de: Mit Gratiskursen fördert unsere Firma das Romanische.
      it: La nostra ditta promuove il romancio con corsi gratuiti.
      fr: Notre entreprise promeut le romanche par des cours gratuits.
  - id: mantener
    headword: mantener
    pos: verb
    pronunciation: məntəˈner
    auxiliary: haver
    forms:
      present: [mantegnel, mantegns, mantegn, mantenin, mantenis, mantegnan]
      imperfect: [mantenevel, mantenevas, manteneva, mantenevan, mantenevas, mantenevan]
      conditional: [manteness, mantenesses, manteness, mantenessen, mantenesses, mantenessen]
      subjunctive: [mantegni, mantegnies, mantegni, mantenîen, mantenîes, mantegnien]
      participle: [manteniu, mantenius, mantenida, manteni, mantenidas]
      imperative: [mantegn, manteni]
      gerund: mantenend
    meanings: { en: [to maintain, to preserve], de: [erhalten, bewahren], it: [mantenere, conservare], fr: [maintenir, conserver] }
    hint:
      en: so that it is not lost
      de: damit es nicht verloren geht
      it: perché non vada perduto
      fr: pour que cela ne disparaisse pas
    sentence: Nus lein mantener la davosa stizun dil vitg.
    sentenceMeanings:
      en: We want to preserve the last shop in the village.
      de: Wir wollen den letzten Laden des Dorfes erhalten.
      it: Vogliamo mantenere l'ultimo negozio del villaggio.
      fr: Nous voulons conserver le dernier magasin du village.
    irregularNote:
      en: "It follows *tener*: *jeu mantegnel*, *el mantegn*, but *nus mantenin*."
      de: "Es geht wie *tener*: *jeu mantegnel*, *el mantegn*, aber *nus mantenin*."
      it: "Si coniuga come *tener*: *jeu mantegnel*, *el mantegn*, ma *nus mantenin*."
      fr: "Il se conjugue comme *tener* : *jeu mantegnel*, *el mantegn*, mais *nus mantenin*."
  - id: occupar
    headword: occupar
    pos: verb
    pronunciation: ɔkuˈpar
    auxiliary: haver
    forms:
      present: [occupeschel, occupeschas, occupescha, occupein, occupeis, occupeschan]
      imperfect: [occupavel, occupavas, occupava, occupavan, occupavas, occupavan]
      conditional: [occupass, occupasses, occupass, occupassen, occupasses, occupassen]
      subjunctive: [occupeschi, occupeschies, occupeschi, occupeien, occupeies, occupeschien]
      participle: [occupau, occupaus, occupada, occupai, occupadas]
      imperative: [occupescha, occupei]
      gerund: occupond
    meanings: { en: [to keep busy, to occupy, to employ], de: [beschäftigen, besetzen], it: [occupare, impiegare], fr: [occuper, employer] }
    sentence: Quei project occupescha mei di e notg.
    sentenceForm: occupescha
    sentenceMeanings:
      en: This project keeps me busy day and night.
      de: Dieses Projekt beschäftigt mich Tag und Nacht.
      it: Questo progetto mi occupa giorno e notte.
      fr: Ce projet m'occupe jour et nuit.
  - id: scaffir
    headword: scaffir
    pos: verb
    pronunciation: ʃkəˈfir
    auxiliary: haver
    forms:
      present: [scaffeschel, scaffeschas, scaffescha, scaffin, scaffis, scaffeschan]
      imperfect: [scaffevel, scaffevas, scaffeva, scaffevan, scaffevas, scaffevan]
      conditional: [scaffess, scaffesses, scaffess, scaffessen, scaffesses, scaffessen]
      subjunctive: [scaffeschi, scaffeschies, scaffeschi, scaffîen, scaffîes, scaffeschien]
      participle: [scaffiu, scaffius, scaffida, scaffi, scaffidas]
      imperative: [scaffescha, scaffi]
      gerund: scaffend
    meanings: { en: [to create], de: [schaffen, erschaffen], it: [creare], fr: [créer] }
    sentence: La nova fabrica vegn a scaffir trenta plazzas.
    sentenceMeanings:
      en: The new factory will create thirty jobs.
      de: Die neue Fabrik wird dreissig Stellen schaffen.
      it: La nuova fabbrica creerà trenta posti di lavoro.
      fr: La nouvelle usine créera trente emplois.
  - id: adattar
    headword: adattar
    pos: verb
    pronunciation: ədəˈtar
    auxiliary: haver
    forms:
      present: [adatteschel, adatteschas, adattescha, adattein, adatteis, adatteschan]
      imperfect: [adattavel, adattavas, adattava, adattavan, adattavas, adattavan]
      conditional: [adattass, adattasses, adattass, adattassen, adattasses, adattassen]
      subjunctive: [adatteschi, adatteschies, adatteschi, adatteien, adatteies, adatteschien]
      participle: [adattau, adattaus, adattada, adattai, adattadas]
      imperative: [adattescha, adattei]
      gerund: adattond
    meanings: { en: [to adapt, to adjust], de: [anpassen], it: [adattare], fr: [adapter] }
    sentence: Ei plova, nus stuein adattar il program all'aura.
    sentenceMeanings:
      en: It's raining, we have to adapt the programme to the weather.
      de: Es regnet, wir müssen das Programm dem Wetter anpassen.
      it: Piove, dobbiamo adattare il programma al tempo.
      fr: Il pleut, nous devons adapter le programme à la météo.
    evidence:
      forms: Transitive, so the auxiliary is haver. With esser, the participle is a passive or the adjective "suitable".
  - id: avantatg
    headword: avantatg
    pos: noun
    gender: m
    plural: avantatgs
    pronunciation: əvənˈtatɕ
    meanings: { en: [advantage], de: [Vorteil], it: [vantaggio], fr: [avantage] }
    sentence: Tgi che sa romontsch ha cheu in grond avantatg.
    sentenceMeanings:
      en: Anyone who knows Romansh has a big advantage here.
      de: Wer Romanisch kann, hat hier einen grossen Vorteil.
      it: Chi sa il romancio qui ha un grande vantaggio.
      fr: Qui sait le romanche a ici un grand avantage.
  - id: basegns
    headword: basegns
    pos: noun
    gender: m
    plural: basegns
    pronunciation: bəˈzeɲs
    meanings: { en: [need], de: [Bedürfnis, Bedarf], it: [bisogno], fr: [besoin] }
    sentence: In bien vendider enconuscha ils basegns da ses clients.
    sentenceMeanings:
      en: A good shop assistant knows his customers' needs.
      de: Ein guter Verkäufer kennt die Bedürfnisse seiner Kunden.
      it: Un buon venditore conosce i bisogni dei suoi clienti.
      fr: Un bon vendeur connaît les besoins de ses clients.
    phrases:
      - rm: far basegns
        meanings:
          en: to be necessary
          de: nötig sein
          it: essere necessario
          fr: être nécessaire
      - rm: tenor basegns
        meanings:
          en: as needed
          de: nach Bedarf
          it: secondo il bisogno
          fr: selon les besoins
  - id: cundiziun
    headword: cundiziun
    pos: noun
    gender: f
    plural: cundiziuns
    pronunciation: kundiˈtsjun
    meanings: { en: [condition], de: [Bedingung, Voraussetzung], it: [condizione], fr: [condition] }
    sentence: "Jeu gidel sut ina cundiziun: ti pagas il gentar!"
    sentenceMeanings:
      en: "I'll help on one condition: you pay for lunch!"
      de: "Ich helfe unter einer Bedingung: Du bezahlst das Mittagessen!"
      it: "Ti aiuto a una condizione: paghi tu il pranzo!"
      fr: "Je t'aide à une condition : tu paies le repas de midi !"
  - id: collaboraziun
    headword: collaboraziun
    pos: noun
    gender: f
    plural: collaboraziuns
    pronunciation: kɔləbɔrəˈtsjun
    meanings: { en: [cooperation, collaboration], de: [Zusammenarbeit, Mitarbeit], it: [collaborazione], fr: [collaboration] }
    sentence: Cars collegas, engraziel per la buna collaboraziun!
    sentenceMeanings:
      en: Dear colleagues, thank you for the good cooperation!
      de: Liebe Kollegen, danke für die gute Zusammenarbeit!
      it: Cari colleghi, grazie per la buona collaborazione!
      fr: Chers collègues, merci pour cette bonne collaboration !
  - id: mied
    headword: mied
    pos: noun
    gender: m
    plural: mieds
    pronunciation: miət
    meanings: { en: [means], de: [Mittel], it: [mezzo], fr: [moyen] }
    hint:
      en: what you use to reach a goal
      de: womit man ein Ziel erreicht
      it: ciò che serve a raggiungere uno scopo
      fr: ce qui sert à atteindre un but
    sentence: Per ina nova pendiculara mauncan ils mieds finanzials.
    sentenceForm: mieds
    sentenceMeanings:
      en: The financial means for a new cable car are lacking.
      de: Für eine neue Seilbahn fehlen die finanziellen Mittel.
      it: Per una nuova funivia mancano i mezzi finanziari.
      fr: Les moyens financiers manquent pour un nouveau téléphérique.
  - id: positiv
    headword: positiv
    pos: adjective
    pronunciation: pɔziˈtif
    forms:
      feminine: positiva
      masculinePlural: positivs
      femininePlural: positivas
      predicative: positivs
      adverb: positivamein
    meanings: { en: [positive], de: [positiv], it: [positivo], fr: [positif] }
    sentence: "La risposta ei positiva: nus survegnin ils daners!"
    sentenceForm: positiva
    sentenceMeanings:
      en: "The answer is positive: we are getting the money!"
      de: "Die Antwort ist positiv: Wir bekommen das Geld!"
      it: "La risposta è positiva: riceviamo i soldi!"
      fr: "La réponse est positive : nous recevons l'argent !"
  - id: persunal
    headword: persunal
    pos: adjective
    pronunciation: pərsuˈnal
    forms:
      feminine: persunala
      masculinePlural: persunals
      femininePlural: persunalas
      predicative: persunals
      adverb: persunalmein
    meanings: { en: [personal, staff], de: [persönlich, Personal], it: [personale], fr: [personnel] }
    sentence: Quei ei mo miu meini persunal.
    sentenceMeanings:
      en: That is just my personal opinion.
      de: Das ist nur meine persönliche Meinung.
      it: È solo la mia opinione personale.
      fr: Ce n'est que mon avis personnel.
  - id: mesirar
    headword: mesirar
    pos: verb
    pronunciation: məziˈrar
    auxiliary: haver
    forms:
      present: [mesirel, mesiras, mesira, mesirein, mesireis, mesiran]
      imperfect: [mesiravel, mesiravas, mesirava, mesiravan, mesiravas, mesiravan]
      conditional: [mesirass, mesirasses, mesirass, mesirassen, mesirasses, mesirassen]
      subjunctive: [mesiri, mesiries, mesiri, mesireien, mesireies, mesirien]
      participle: [mesirau, mesiraus, mesirada, mesirai, mesiradas]
      imperative: [mesira, mesirei]
      gerund: mesirond
    meanings: { en: [to measure], de: [messen], it: [misurare], fr: [mesurer] }
    sentence: In bien scrinari mesira duas gadas avon che tagliar.
    sentenceForm: mesira
    sentenceMeanings:
      en: A good joiner measures twice before cutting.
      de: Ein guter Schreiner misst zweimal, bevor er schneidet.
      it: Un buon falegname misura due volte prima di tagliare.
      fr: Un bon menuisier mesure deux fois avant de couper.
note:
  kind: grammar
  titles:
    en: Verb families
    de: Verbfamilien
    it: Famiglie di verbi
    fr: Familles de verbes
  body:
    en: |-
      A verb with a prefix is usually conjugated like the simple verb inside it, irregular forms included. If you know *dar*, *prender* and *tener*, you also know *surdar*, *surprender*, *sustener* and *mantener*.

      The prefix often hints at the meaning. *Sur* is “over”, so *surdar* is “to hand over” and *surprender* “to take over”.
    de: |-
      Ein Verb mit Vorsilbe wird meist wie das einfache Verb konjugiert, das darin steckt, samt den unregelmässigen Formen. Kennst du *dar*, *prender* und *tener*, so kennst du auch *surdar*, *surprender*, *sustener* und *mantener*.

      Oft ist das Wort gebaut wie im Deutschen: *sur* heisst «über», also ist *surdar* «übergeben» und *surprender* «übernehmen».
    it: |-
      Un verbo con prefisso di solito si coniuga come il verbo semplice che contiene, forme irregolari comprese. Se conosci *dar*, *prender* e *tener*, conosci anche *surdar*, *surprender*, *sustener* e *mantener*.

      Attenzione a *surprender*: può voler dire «sorprendere», ma molto spesso significa «rilevare» un'azienda o «assumersi» un compito.
    fr: |-
      Un verbe à préfixe se conjugue en général comme le verbe simple qu'il contient, formes irrégulières comprises. Si vous connaissez *dar*, *prender* et *tener*, vous connaissez aussi *surdar*, *surprender*, *sustener* et *mantener*.

      Attention à *surprender* : il peut vouloir dire « surprendre », mais signifie très souvent « reprendre » une entreprise ou « prendre en charge » une tâche.
  table:
    header: ["", "el, ella", nus]
    rows:
      - [dar, dat, dein]
      - [surdar, surdat, surdein]
      - [tener, tegn, tenin]
      - [sustener, sustegn, sustenin]
      - [mantener, mantegn, mantenin]
  examples:
    - rm: Tgi surpren quella lavur?
      meanings:
        en: Who will take on this job?
        de: Wer übernimmt diese Arbeit?
        it: Chi si assume questo lavoro?
        fr: Qui prend ce travail en charge ?
    - rm: Mengia ha surpriu la fatschenta.
      meanings:
        en: Mengia has taken over the business.
        de: Mengia hat das Geschäft übernommen.
        it: Mengia ha rilevato l'impresa.
        fr: Mengia a repris le commerce.
