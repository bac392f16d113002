id: business
subtitles:
  en: Running a business
  de: Ein Geschäft führen
  it: Gestire un'impresa
  fr: Gérer une entreprise
words:
  - id: fatschenta
    headword: fatschenta
    pos: noun
    gender: f
    plural: fatschentas
    pronunciation: fəˈtʃɛntə
    meanings: { en: [business, shop, affair], de: [Geschäft, Angelegenheit], it: [impresa, negozio, faccenda], fr: [commerce, affaire] }
    hint:
      en: one that trades, or a matter to deal with
      de: im Handel, oder etwas zu Erledigendes
      it: che commercia, o una cosa da sbrigare
      fr: où l'on vend, ou une question à régler
    sentence: Mia onda meina ina pintga fatschenta e venda velos.
    sentenceMeanings:
      en: My aunt runs a small business and sells bicycles.
      de: Meine Tante führt ein kleines Geschäft und verkauft Velos.
      it: Mia zia gestisce un piccolo negozio e vende biciclette.
      fr: Ma tante tient un petit commerce et vend des vélos.
  - id: firma
    headword: firma
    pos: noun
    gender: f
    plural: firmas
    pronunciation: ˈfirmə
    meanings: { en: [firm, company], de: [Firma], it: [ditta], fr: [entreprise, firme] }
    sentence: Pieder lavura tier ina gronda firma a Cuera.
    sentenceMeanings:
      en: Pieder works for a big firm in Chur.
      de: Pieder arbeitet bei einer grossen Firma in Chur.
      it: Pieder lavora in una grande ditta a Coira.
      fr: Pieder travaille dans une grande entreprise à Coire.
  - id: menaschi
    headword: menaschi
    pos: noun
    gender: m
    plural: menaschis
    pronunciation: məˈnaʒi
    meanings: { en: [business, operation], de: [Betrieb], it: [azienda, gestione], fr: [exploitation, établissement] }
    hint:
      en: a farm, hotel or workshop, and the running of it
      de: ein Hof, ein Hotel oder eine Werkstatt
      it: una fattoria, un albergo o un'officina
      fr: une ferme, un hôtel ou un atelier
    sentence: Nies menaschi ha tschun emploiai e dus emprendists.
    sentenceMeanings:
      en: Our business has five employees and two apprentices.
      de: Unser Betrieb hat fünf Angestellte und zwei Lehrlinge.
      it: La nostra azienda ha cinque dipendenti e due apprendisti.
      fr: Notre établissement compte cinq employés et deux apprentis.
  - id: fabrica
    headword: fabrica
    pos: noun
    gender: f
    plural: fabricas
    pronunciation: ˈfabrikə
    meanings: { en: [factory], de: [Fabrik], it: [fabbrica], fr: [usine, fabrique] }
    sentence: La tatta luvrava vid ina maschina ella fabrica da Trun.
    sentenceMeanings:
      en: Grandmother worked at a machine in the factory in Trun.
      de: Die Grossmutter arbeitete in der Fabrik von Trun an einer Maschine.
      it: La nonna lavorava a una macchina nella fabbrica di Trun.
      fr: Grand-mère travaillait sur une machine à l'usine de Trun.
  - id: economia
    headword: economia
    pos: noun
    gender: f
    pronunciation: əkɔnɔˈmiə
    meanings: { en: [economy, economics], de: [Wirtschaft], it: [economia], fr: [économie] }
    sentence: L'economia da nossa val viva dil turissem.
    sentenceMeanings:
      en: Our valley's economy lives on tourism.
      de: Die Wirtschaft unseres Tals lebt vom Tourismus.
      it: L'economia della nostra valle vive di turismo.
      fr: L'économie de notre vallée vit du tourisme.
  - id: producziun
    headword: producziun
    pos: noun
    gender: f
    plural: producziuns
    pronunciation: prɔdukˈtsjun
    meanings: { en: [production], de: [Produktion, Herstellung], it: [produzione], fr: [production] }
    sentence: Per la producziun da caschiel drova ei bia latg.
    sentenceMeanings:
      en: The production of cheese takes a lot of milk.
      de: Für die Herstellung von Käse braucht es viel Milch.
      it: Per la produzione di formaggio ci vuole molto latte.
      fr: La production de fromage demande beaucoup de lait.
    phrases:
      - rm: ord atgna producziun
        meanings:
          en: home-produced
          de: aus eigener Produktion
          it: di produzione propria
          fr: de production maison
  - id: producir
    headword: producir
    pos: verb
    pronunciation: prɔduˈtsir
    auxiliary: haver
    forms:
      present: [produceschel, produceschas, producescha, producin, producis, produceschan]
      imperfect: [producevel, producevas, produceva, producevan, producevas, producevan]
      conditional: [producess, producesses, producess, producessen, producesses, producessen]
      subjunctive: [produceschi, produceschies, produceschi, producîen, producîes, produceschien]
      participle: [produciu, producius, producida, produci, producidas]
      imperative: [producescha, produci]
      gerund: producend
    meanings: { en: [to produce, to manufacture], de: [herstellen, produzieren], it: [produrre, fabbricare], fr: [produire, fabriquer] }
    sentence: Uonn vegnan nos aviuls a producir dapli mèl.
    sentenceMeanings:
      en: This year our bees will produce more honey.
      de: Dieses Jahr werden unsere Bienen mehr Honig produzieren.
      it: Quest'anno le nostre api produrranno più miele.
      fr: Cette année, nos abeilles produiront plus de miel.
  - id: finanzial
    headword: finanzial
    pos: adjective
    pronunciation: finənˈtsjal
    forms:
      feminine: finanziala
      masculinePlural: finanzials
      femininePlural: finanzialas
      predicative: finanzials
      adverb: finanzialmein
    meanings: { en: [financial], de: [finanziell], it: [finanziario], fr: [financier] }
    sentence: Il hotel ha problems finanzials e sto spargnar.
    sentenceForm: finanzials
    sentenceMeanings:
      en: The hotel has financial problems and has to save money.
      de: Das Hotel hat finanzielle Probleme und muss sparen.
      it: L'albergo ha problemi finanziari e deve risparmiare.
      fr: L'hôtel a des problèmes financiers et doit économiser.
  - id: porscher
    headword: porscher
    pos: verb
    pronunciation: ˈpɔrʒər
    auxiliary: haver
    forms:
      present: [porschel, porschas, porscha, purschin, purschis, porschan]
      imperfect: [purschevel, purschevas, purscheva, purschevan, purschevas, purschevan]
      conditional: [purschess, purschesses, purschess, purschessen, purschesses, purschessen]
      subjunctive: [porschi, porschies, porschi, purschîen, purschîes, porschien]
      participle: [purschiu, purschius, purschida, purschi, purschidas]
      imperative: [porscha, purschi]
      gerund: purschend
    meanings: { en: [to offer], de: [anbieten, bieten], it: [offrire], fr: [offrir, proposer] }
    sentence: Astgel jeu porscher a Vus in caffè?
    sentenceMeanings:
      en: May I offer you a coffee?
      de: Darf ich Ihnen einen Kaffee anbieten?
      it: Posso offrirLe un caffè?
      fr: Puis-je vous offrir un café ?
    irregularNote:
      en: "Before a stressed ending the stem is *pursch-*: *jeu porschel*, but *nus purschin* and *purschiu*."
      de: "Vor betonter Endung lautet der Stamm *pursch-*: *jeu porschel*, aber *nus purschin* und *purschiu*."
      it: "Davanti a desinenza accentata la radice è *pursch-*: *jeu porschel*, ma *nus purschin* e *purschiu*."
      fr: "Devant une terminaison accentuée, le radical est *pursch-* : *jeu porschel*, mais *nus purschin* et *purschiu*."
  - id: survetsch
    headword: survetsch
    pos: noun
    gender: m
    plural: survetschs
    pronunciation: surˈvetʃ
    meanings: { en: [service, favour], de: [Dienst, Dienstleistung, Gefallen], it: [servizio, favore], fr: [service] }
    sentence: Quei survetsch ei gratuits per nos clients.
    sentenceMeanings:
      en: This service is free for our customers.
      de: Diese Dienstleistung ist für unsere Kunden gratis.
      it: Questo servizio è gratuito per i nostri clienti.
      fr: Ce service est gratuit pour nos clients.
  - id: cuost
    headword: cuost
    pos: noun
    gender: m
    plural: cuosts
    pronunciation: kuəʃt
    meanings: { en: [cost, expense], de: [Kosten], it: [costo, spesa], fr: [coût, frais] }
    sentence: Vegn la firma a pagar ils cuosts dil viadi?
    sentenceForm: cuosts
    sentenceMeanings:
      en: Will the firm pay the costs of the journey?
      de: Wird die Firma die Kosten der Reise bezahlen?
      it: La ditta pagherà le spese del viaggio?
      fr: L'entreprise paiera-t-elle les frais du voyage ?
    phrases:
      - rm: sin miu cuost
        meanings:
          en: at my expense
          de: auf meine Kosten
          it: a mie spese
          fr: à mes frais
  - id: concurrenza
    headword: concurrenza
    pos: noun
    gender: f
    plural: concurrenzas
    pronunciation: kɔŋkuˈrɛntsə
    meanings: { en: [competition, contest], de: [Konkurrenz, Wettbewerb], it: [concorrenza, concorso], fr: [concurrence, concours] }
    sentence: Cun treis pasternarias el vitg ei la concurrenza gronda.
    sentenceMeanings:
      en: With three bakeries in the village, competition is stiff.
      de: Mit drei Bäckereien im Dorf ist die Konkurrenz gross.
      it: Con tre panetterie nel villaggio la concorrenza è forte.
      fr: Avec trois boulangeries au village, la concurrence est rude.
  - id: success
    headword: success
    pos: noun
    gender: m
    plural: success
    pronunciation: sukˈtsɛs
    meanings: { en: [success], de: [Erfolg], it: [successo], fr: [succès] }
    sentence: Cun quella idea vegns ti ad haver grond success.
    sentenceMeanings:
      en: You will have great success with that idea.
      de: Mit dieser Idee wirst du grossen Erfolg haben.
      it: Con questa idea avrai un grande successo.
      fr: Avec cette idée, tu auras beaucoup de succès.
    phrases:
      - rm: bien success
        meanings:
          en: good luck
          de: viel Erfolg
          it: buona fortuna
          fr: bonne chance
  - id: svilup
    headword: svilup
    pos: noun
    gender: m
    plural: svilups
    pronunciation: ʒviˈlup
    meanings: { en: [development], de: [Entwicklung], it: [sviluppo], fr: [développement] }
    sentence: La viafier ei stada impurtonta pil svilup dalla Surselva.
    sentenceMeanings:
      en: The railway was important for the development of the Surselva.
      de: Die Bahn war wichtig für die Entwicklung der Surselva.
      it: La ferrovia è stata importante per lo sviluppo della Surselva.
      fr: Le chemin de fer a été important pour le développement de la Surselva.
  - id: fundar
    headword: fundar
    pos: verb
    pronunciation: funˈdar
    auxiliary: haver
    forms:
      present: [fundeschel, fundeschas, fundescha, fundein, fundeis, fundeschan]
      imperfect: [fundavel, fundavas, fundava, fundavan, fundavas, fundavan]
      conditional: [fundass, fundasses, fundass, fundassen, fundasses, fundassen]
      subjunctive: [fundeschi, fundeschies, fundeschi, fundeien, fundeies, fundeschien]
      participle: [fundau, fundaus, fundada, fundai, fundadas]
      imperative: [fundescha, fundei]
      gerund: fundond
    meanings: { en: [to found, to set up], de: [gründen], it: [fondare], fr: [fonder] }
    sentence: Miu tat ha fundau la firma avon sissonta onns.
    sentenceForm: fundau
    sentenceMeanings:
      en: My grandfather founded the firm sixty years ago.
      de: Mein Grossvater hat die Firma vor sechzig Jahren gegründet.
      it: Mio nonno ha fondato la ditta sessant'anni fa.
      fr: Mon grand-père a fondé l'entreprise il y a soixante ans.
  - id: reclama
    headword: reclama
    pos: noun
    gender: f
    plural: reclamas
    pronunciation: rəˈklamə
    meanings: { en: [advertising, advertisement], de: [Werbung, Reklame], it: [pubblicità], fr: [publicité] }
    sentence: Senza reclama vegnin nus buc a vender bia.
    sentenceMeanings:
      en: Without advertising we won't sell much.
      de: Ohne Werbung werden wir nicht viel verkaufen.
      it: Senza pubblicità non venderemo molto.
      fr: Sans publicité, nous ne vendrons pas grand-chose.
  - id: energia
    headword: energia
    pos: noun
    gender: f
    plural: energias
    pronunciation: ənərˈdʑiə
    meanings: { en: [energy], de: [Energie], it: [energia], fr: [énergie] }
    sentence: Il sulegl dat avunda energia per l'entira casa.
    sentenceMeanings:
      en: The sun provides enough energy for the whole house.
      de: Die Sonne liefert genug Energie für das ganze Haus.
      it: Il sole dà abbastanza energia per tutta la casa.
      fr: Le soleil fournit assez d'énergie pour toute la maison.
  - id: material
    headword: material
    pos: noun
    gender: m
    plural: materials
    pronunciation: mətəˈrjal
    meanings: { en: [material], de: [Material], it: [materiale], fr: [matériau, matériel] }
    sentence: Cun tgei material leis vus baghegiar, lenn ni crap?
    sentenceMeanings:
      en: What material do you want to build with, wood or stone?
      de: Mit welchem Material wollt ihr bauen, Holz oder Stein?
      it: Con che materiale volete costruire, legno o pietra?
      fr: Avec quel matériau voulez-vous construire, du bois ou de la pierre ?
note:
  kind: grammar
  titles:
    en: Will you? We won't
    de: "Futur: Frage und Verneinung"
    it: "Futuro: domande e negazione"
    fr: "Futur : question et négation"
  body:
    en: |-
      In the future, only *vegnir* is conjugated, so the usual rules of word order apply to it. In a question, or after an opening word such as *damaun*, the subject comes straight after *vegnir*. *Buca* comes next, and *a* always stays with the infinitive.

      Because *a* is a vowel, *buca* is usually shortened to *buc* here.
    de: |-
      Im Futur wird nur *vegnir* konjugiert, also gelten für dieses Verb die gewohnten Regeln der Wortstellung. In einer Frage oder nach einem einleitenden Wort wie *damaun* steht das Subjekt gleich hinter *vegnir*. Dann folgt *buca*, und *a* bleibt immer beim Infinitiv. Anders als im Deutschen kommt das Objekt erst danach.

      Vor dem Vokal *a* wird *buca* meist zu *buc* gekürzt.
    it: |-
      Al futuro si coniuga solo *vegnir*, quindi è a questo verbo che si applicano le solite regole sull'ordine delle parole. In una domanda, o dopo una parola iniziale come *damaun*, il soggetto viene subito dopo *vegnir*. Poi segue *buca*, mentre *a* resta sempre con l'infinito.

      Davanti alla vocale *a*, di solito *buca* si accorcia in *buc*.
    fr: |-
      Au futur, seul *vegnir* se conjugue : c'est donc à lui que s'appliquent les règles habituelles de l'ordre des mots. Dans une question, ou après un premier mot comme *damaun*, le sujet suit directement *vegnir*. Vient ensuite *buca*, et *a* reste toujours avec l'infinitif.

      Devant la voyelle *a*, *buca* se réduit le plus souvent à *buc*.
  examples:
    - rm: Vegns ti a fundar ina firma?
      meanings:
        en: Will you set up a firm?
        de: Wirst du eine Firma gründen?
        it: Fonderai una ditta?
        fr: Fonderas-tu une entreprise ?
    - rm: Ils prezis vegnan buc a crescher.
      meanings:
        en: Prices won't rise.
        de: Die Preise werden nicht steigen.
        it: I prezzi non aumenteranno.
        fr: Les prix n'augmenteront pas.
    - rm: Damaun vegnin nus buc ad arver la stizun.
      meanings:
        en: Tomorrow we won't open the shop.
        de: Morgen werden wir den Laden nicht öffnen.
        it: Domani non apriremo il negozio.
        fr: Demain, nous n'ouvrirons pas le magasin.
