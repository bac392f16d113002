id: applying
subtitles:
  en: Applying for a job
  de: Auf Stellensuche
  it: In cerca di un posto
  fr: Chercher un emploi
words:
  - id: plazza
    headword: plazza
    pos: noun
    gender: f
    plural: plazzas
    pronunciation: ˈplatsə
    meanings: { en: [job, position], de: [Stelle, Arbeitsplatz], it: [posto di lavoro, impiego], fr: [emploi, poste] }
    hint:
      en: the post you hold, not the work you do
      de: die Anstellung, nicht die Tätigkeit
      it: l'incarico che si ha, non l'attività
      fr: la fonction qu'on occupe, pas l'activité
    sentence: Jeu tscherchel ina plazza sco cuschiniera a Laax.
    sentenceMeanings:
      en: I am looking for a job as a cook in Laax.
      de: Ich suche eine Stelle als Köchin in Laax.
      it: Cerco un impiego come cuoca a Laax.
      fr: Je cherche un emploi de cuisinière à Laax.
    phrases:
      - rm: midar plazza
        meanings:
          en: to change jobs
          de: die Stelle wechseln
          it: cambiare lavoro
          fr: changer d'emploi
  - id: emprendissadi
    headword: emprendissadi
    pos: noun
    gender: m
    plural: emprendissadis
    pronunciation: əmprəndiˈsadi
    meanings: { en: [apprenticeship], de: [Lehre, Berufslehre], it: [apprendistato, tirocinio], fr: [apprentissage] }
    sentence: Cun sedisch onns entscheiva Duri in emprendissadi da mecanist.
    sentenceMeanings:
      en: At sixteen, Duri is starting an apprenticeship as a mechanic.
      de: Mit sechzehn beginnt Duri eine Lehre als Mechaniker.
      it: A sedici anni Duri comincia un apprendistato di meccanico.
      fr: À seize ans, Duri commence un apprentissage de mécanicien.
  - id: emprendist
    headword: emprendist
    pos: noun
    gender: m
    plural: emprendists
    pronunciation: əmprənˈdiʃt
    forms:
      feminine: emprendista
      femininePlural: emprendistas
    meanings: { en: [apprentice], de: [Lehrling, Lernender], it: [apprendista], fr: [apprenti] }
    sentence: Il scrinari declara la maschina a siu emprendist.
    sentenceMeanings:
      en: The joiner explains the machine to his apprentice.
      de: Der Schreiner erklärt seinem Lehrling die Maschine.
      it: Il falegname spiega la macchina al suo apprendista.
      fr: Le menuisier explique la machine à son apprenti.
  - id: experientscha
    headword: experientscha
    pos: noun
    gender: f
    plural: experientschas
    pronunciation: əkspəˈriəntʃə
    meanings: { en: [experience], de: [Erfahrung], it: [esperienza], fr: [expérience] }
    sentence: Suenter trenta onns sco tgirunza ha Rita gronda experientscha.
    sentenceMeanings:
      en: After thirty years as a nurse, Rita has a lot of experience.
      de: Nach dreissig Jahren als Pflegerin hat Rita grosse Erfahrung.
      it: Dopo trent'anni come infermiera Rita ha una grande esperienza.
      fr: Après trente ans comme infirmière, Rita a une grande expérience.
  - id: paga
    headword: paga
    pos: noun
    gender: f
    plural: pagas
    pronunciation: ˈpaɡə
    meanings: { en: [pay, wages, salary], de: [Lohn, Gehalt], it: [stipendio, paga], fr: [salaire, paie] }
    sentence: Nus survegnin la paga alla fin dil meins.
    sentenceMeanings:
      en: We get our pay at the end of the month.
      de: Wir bekommen den Lohn am Ende des Monats.
      it: Riceviamo lo stipendio alla fine del mese.
      fr: Nous recevons notre salaire à la fin du mois.
  - id: contract
    headword: contract
    pos: noun
    gender: m
    plural: contracts
    pronunciation: kɔnˈtrakt
    meanings: { en: [contract], de: [Vertrag], it: [contratto], fr: [contrat] }
    sentence: Jeu less leger il contract avon che suttascriver.
    sentenceMeanings:
      en: I would like to read the contract before signing.
      de: Ich möchte den Vertrag lesen, bevor ich unterschreibe.
      it: Vorrei leggere il contratto prima di firmare.
      fr: Je voudrais lire le contrat avant de signer.
    phrases:
      - rm: contract da lavur
        meanings:
          en: employment contract
          de: Arbeitsvertrag
          it: contratto di lavoro
          fr: contrat de travail
  - id: emploiau
    headword: emploiau
    pos: noun
    gender: m
    plural: emploiai
    pronunciation: əmplɔˈjaw
    forms:
      feminine: emploiada
      femininePlural: emploiadas
    meanings: { en: [employee], de: [Angestellter], it: [impiegato, dipendente], fr: [employé] }
    sentence: Igl unviern ha il hotel curonta emploiai.
    sentenceForm: emploiai
    sentenceMeanings:
      en: In winter the hotel has forty employees.
      de: Im Winter hat das Hotel vierzig Angestellte.
      it: D'inverno l'albergo ha quaranta dipendenti.
      fr: En hiver, l'hôtel compte quarante employés.
    irregularNote:
      en: "The plural ends in *-ai*, like that of a participle: *ils emploiai*."
      de: "Der Plural endet wie bei einem Partizip auf *-ai*: *ils emploiai*."
      it: "Il plurale finisce in *-ai*, come quello di un participio: *ils emploiai*."
      fr: "Le pluriel finit en *-ai*, comme celui d'un participe : *ils emploiai*."
  - id: patrun
    headword: patrun
    pos: noun
    gender: m
    plural: patruns
    pronunciation: pəˈtrun
    forms:
      feminine: patruna
      femininePlural: patrunas
    meanings: { en: [employer, owner], de: [Arbeitgeber, Besitzer], it: [datore di lavoro, padrone], fr: [employeur, patron] }
    sentence: Miu patrun dat tschun jamnas vacanzas a ses emploiai.
    sentenceMeanings:
      en: My employer gives his employees five weeks' holiday.
      de: Mein Arbeitgeber gibt seinen Angestellten fünf Wochen Ferien.
      it: Il mio datore di lavoro dà cinque settimane di ferie ai suoi dipendenti.
      fr: Mon employeur donne cinq semaines de vacances à ses employés.
  - id: engaschar
    headword: engaschar
    pos: verb
    pronunciation: əŋɡəˈʒar
    auxiliary: haver
    forms:
      present: [engaschel, engaschas, engascha, engaschein, engascheis, engaschan]
      imperfect: [engaschavel, engaschavas, engaschava, engaschavan, engaschavas, engaschavan]
      conditional: [engaschass, engaschasses, engaschass, engaschassen, engaschasses, engaschassen]
      subjunctive: [engaschi, engaschies, engaschi, engascheien, engascheies, engaschien]
      participle: [engaschau, engaschaus, engaschada, engaschai, engaschadas]
      imperative: [engascha, engaschei]
      gerund: engaschond
    meanings: { en: [to take on, to employ], de: [anstellen, engagieren], it: [assumere, ingaggiare], fr: [engager, embaucher] }
    sentence: L'ustria vegn ad engaschar dus cameriers per la stad.
    sentenceMeanings:
      en: The inn will take on two waiters for the summer.
      de: Das Gasthaus wird für den Sommer zwei Kellner anstellen.
      it: L'osteria assumerà due camerieri per l'estate.
      fr: L'auberge engagera deux serveurs pour l'été.
  - id: gudignar
    headword: gudignar
    pos: verb
    pronunciation: ɡudiˈɲar
    auxiliary: haver
    forms:
      present: [gudognel, gudognas, gudogna, gudignein, gudigneis, gudognan]
      imperfect: [gudignavel, gudignavas, gudignava, gudignavan, gudignavas, gudignavan]
      conditional: [gudignass, gudignasses, gudignass, gudignassen, gudignasses, gudignassen]
      subjunctive: [gudogni, gudognies, gudogni, gudigneien, gudigneies, gudognien]
      participle: [gudignau, gudignaus, gudignada, gudignai, gudignadas]
      imperative: [gudogna, gudignei]
      gerund: gudignond
    meanings: { en: [to earn, to win], de: [verdienen, gewinnen], it: [guadagnare, vincere], fr: [gagner] }
    sentence: Con gudogna in emprendist igl emprem onn?
    sentenceForm: gudogna
    sentenceMeanings:
      en: How much does an apprentice earn in the first year?
      de: Wie viel verdient ein Lehrling im ersten Jahr?
      it: Quanto guadagna un apprendista il primo anno?
      fr: Combien un apprenti gagne-t-il la première année ?
    irregularNote:
      en: "The stressed stem is *gudogn-*: *jeu gudognel*, but *nus gudignein*."
      de: "Der betonte Stamm lautet *gudogn-*: *jeu gudognel*, aber *nus gudignein*."
      it: "La radice accentata è *gudogn-*: *jeu gudognel*, ma *nus gudignein*."
      fr: "Le radical accentué est *gudogn-* : *jeu gudognel*, mais *nus gudignein*."
  - id: schanza
    headword: schanza
    pos: noun
    gender: f
    plural: schanzas
    pronunciation: ˈʃantsə
    meanings: { en: [chance], de: [Chance], it: [opportunità, chance], fr: [chance] }
    hint:
      en: a prospect of success, not luck
      de: Aussicht auf Erfolg, nicht Glück
      it: una prospettiva di successo, non la fortuna
      fr: une perspective de réussite, pas un heureux hasard
    sentence: Dei a mi ina secunda schanza, per plascher!
    sentenceMeanings:
      en: Please give me a second chance!
      de: Geben Sie mir bitte eine zweite Chance!
      it: Mi dia una seconda opportunità, per favore!
      fr: Donnez-moi une seconde chance, s'il vous plaît !
  - id: pusseivladad
    headword: pusseivladad
    pos: noun
    gender: f
    plural: pusseivladads
    pronunciation: pusɛjvləˈdat
    meanings: { en: [possibility], de: [Möglichkeit], it: [possibilità], fr: [possibilité] }
    sentence: Dat ei la pusseivladad da luvrar a casa?
    sentenceMeanings:
      en: Is there a possibility of working at home?
      de: Gibt es die Möglichkeit, zu Hause zu arbeiten?
      it: C'è la possibilità di lavorare da casa?
      fr: Y a-t-il la possibilité de travailler à la maison ?
  - id: caschun
    headword: caschun
    pos: noun
    gender: f
    plural: caschuns
    pronunciation: kəˈʒun
    meanings: { en: [opportunity, occasion], de: [Gelegenheit], it: [occasione], fr: [occasion] }
    sentence: La pausa ei ina buna caschun da discuorer romontsch.
    sentenceMeanings:
      en: The break is a good opportunity to speak Romansh.
      de: Die Pause ist eine gute Gelegenheit, Romanisch zu sprechen.
      it: La pausa è una buona occasione per parlare romancio.
      fr: La pause est une bonne occasion de parler romanche.
    phrases:
      - rm: cun caschun
        meanings:
          en: when there is a chance
          de: bei Gelegenheit
          it: quando capita
          fr: à l'occasion
  - id: acceptar
    headword: acceptar
    pos: verb
    pronunciation: əktsəpˈtar
    auxiliary: haver
    forms:
      present: [acceptel, acceptas, accepta, acceptein, accepteis, acceptan]
      imperfect: [acceptavel, acceptavas, acceptava, acceptavan, acceptavas, acceptavan]
      conditional: [acceptass, acceptasses, acceptass, acceptassen, acceptasses, acceptassen]
      subjunctive: [accepti, accepties, accepti, accepteien, accepteies, acceptien]
      participle: [acceptau, acceptaus, acceptada, acceptai, acceptadas]
      imperative: [accepta, acceptei]
      gerund: acceptond
    meanings: { en: [to accept], de: [annehmen, akzeptieren], it: [accettare], fr: [accepter] }
    sentence: Engraziel, jeu acceptel bugen Vossa purschida.
    sentenceForm: acceptel
    sentenceMeanings:
      en: Thank you, I gladly accept your offer.
      de: Danke, ich nehme Ihr Angebot gern an.
      it: Grazie, accetto volentieri la Sua offerta.
      fr: Merci, j'accepte volontiers votre offre.
  - id: supplicar
    headword: supplicar
    pos: verb
    pronunciation: supliˈkar
    auxiliary: haver
    forms:
      present: [supplicheschel, supplicheschas, supplichescha, supplichein, supplicheis, supplicheschan]
      imperfect: [supplicavel, supplicavas, supplicava, supplicavan, supplicavas, supplicavan]
      conditional: [supplicass, supplicasses, supplicass, supplicassen, supplicasses, supplicassen]
      subjunctive: [supplicheschi, supplicheschies, supplicheschi, supplicheien, supplicheies, supplicheschien]
      participle: [supplicau, supplicaus, supplicada, supplicai, supplicadas]
      imperative: [supplichescha, supplichei]
      gerund: supplicond
    meanings: { en: [to request, to ask], de: [bitten, ersuchen], it: [pregare], fr: [prier] }
    hint:
      en: formally, that someone do something
      de: förmlich, dass jemand etwas tut
      it: qualcuno di fare qualcosa
      fr: quelqu'un de faire quelque chose
    sentence: Nus supplichein Vus da spitgar in mument.
    sentenceForm: supplichein
    sentenceMeanings:
      en: We kindly ask you to wait a moment.
      de: Wir bitten Sie, einen Moment zu warten.
      it: La preghiamo di attendere un momento.
      fr: Nous vous prions de patienter un instant.
  - id: sepresentar
    headword: sepresentar
    pos: verb
    pronunciation: səprəzənˈtar
    auxiliary: esser
    forms:
      present: [sepresentel, sepresentas, sepresenta, sepresentein, sepresenteis, sepresentan]
      imperfect: [sepresentavel, sepresentavas, sepresentava, sepresentavan, sepresentavas, sepresentavan]
      conditional: [sepresentass, sepresentasses, sepresentass, sepresentassen, sepresentasses, sepresentassen]
      subjunctive: [sepresenti, sepresenties, sepresenti, sepresenteien, sepresenteies, sepresentien]
      participle: [sepresentau, sepresentaus, sepresentada, sepresentai, sepresentadas]
      imperative: [sepresenta, sepresentei]
      gerund: sepresentond
    meanings: { en: [to introduce oneself], de: [sich vorstellen], it: [presentarsi], fr: [se présenter] }
    sentence: Astgel jeu sepresentar? Miu num ei Paula Spescha.
    sentenceMeanings:
      en: May I introduce myself? My name is Paula Spescha.
      de: Darf ich mich vorstellen? Mein Name ist Paula Spescha.
      it: Posso presentarmi? Mi chiamo Paula Spescha.
      fr: Puis-je me présenter ? Je m'appelle Paula Spescha.
  - id: suttascriver
    headword: suttascriver
    pos: verb
    pronunciation: zutəʃˈkrivər
    auxiliary: haver
    forms:
      present: [suttascrivel, suttascrivas, suttascriva, suttascrivin, suttascrivis, suttascrivan]
      imperfect: [suttascrivevel, suttascrivevas, suttascriveva, suttascrivevan, suttascrivevas, suttascrivevan]
      conditional: [suttascrivess, suttascrivesses, suttascrivess, suttascrivessen, suttascrivesses, suttascrivessen]
      subjunctive: [suttascrivi, suttascrivies, suttascrivi, suttascrivîen, suttascrivîes, suttascrivien]
      participle: [suttascret, suttascrets, suttascretta, suttascrets, suttascrettas]
      imperative: [suttascriva, suttascrivi]
      gerund: suttascrivend
    meanings: { en: [to sign], de: [unterschreiben], it: [firmare], fr: [signer] }
    sentence: Savesses Vus suttascriver cheu sin questa lingia?
    sentenceMeanings:
      en: Could you sign here on this line?
      de: Könnten Sie hier auf dieser Linie unterschreiben?
      it: Potrebbe firmare qui, su questa riga?
      fr: Pourriez-vous signer ici, sur cette ligne ?
    irregularNote:
      en: "It follows *scriver*: the participle is *suttascret*."
      de: "Es geht wie *scriver*: Das Partizip lautet *suttascret*."
      it: "Si coniuga come *scriver*: il participio è *suttascret*."
      fr: "Il se conjugue comme *scriver* : le participe est *suttascret*."
  - id: pensiun
    headword: pensiun
    pos: noun
    gender: f
    plural: pensiuns
    pronunciation: pənˈzjun
    meanings: { en: [retirement, guest house], de: [Ruhestand, Pension], it: [pensione], fr: [retraite, pension] }
    sentence: Suenter curonta onns tier la viafier va Clau en pensiun.
    sentenceMeanings:
      en: After forty years with the railway, Clau is going into retirement.
      de: Nach vierzig Jahren bei der Bahn geht Clau in Pension.
      it: Dopo quarant'anni in ferrovia Clau va in pensione.
      fr: Après quarante ans aux chemins de fer, Clau prend sa retraite.
    phrases:
      - rm: ir en pensiun
        meanings:
          en: to retire
          de: in Pension gehen
          it: andare in pensione
          fr: prendre sa retraite
    evidence:
      meaning: The gloss gives only the guest house. The corpus shows retirement in "che va en pensiun" and "la vegliadetgna da pensiun".
note:
  kind: grammar
  titles:
    en: Asking politely
    de: Höflich bitten
    it: Chiedere con cortesia
    fr: Demander poliment
  body:
    en: |-
      With someone you call *Vus*, use the plural imperative and add *per plascher*: *spitgei, per plascher*. A question is softer: *savesses Vus*, “could you”, plus an infinitive. To a friend, say *savesses ti*. For your own wishes use *jeu less*, “I would like”, and for permission *astgel jeu*, “may I”.

      Letters and notices are more formal: *nus supplichein Vus da* and an infinitive.
    de: |-
      Wen du mit *Vus* ansprichst, bittest du mit dem Imperativ Plural und *per plascher*: *spitgei, per plascher*. Sanfter klingt eine Frage: *savesses Vus*, «könnten Sie», mit Infinitiv. Unter Freunden heisst es *savesses ti*. Eigene Wünsche beginnst du mit *jeu less*, «ich möchte»; um Erlaubnis fragst du mit *astgel jeu*, «darf ich».

      Briefe und Aushänge sind förmlicher: *nus supplichein Vus da* mit Infinitiv.
    it: |-
      Con chi chiami *Vus* usa l'imperativo plurale e aggiungi *per plascher*: *spitgei, per plascher*. Una domanda è più gentile: *savesses Vus*, «potrebbe», con l'infinito. A un amico dici *savesses ti*. Per i tuoi desideri usa *jeu less*, «vorrei», e per chiedere il permesso *astgel jeu*, «posso».

      Lettere e avvisi sono più formali: *nus supplichein Vus da* con l'infinito.
    fr: |-
      Avec une personne à qui vous dites *Vus*, employez l'impératif pluriel et ajoutez *per plascher* : *spitgei, per plascher*. Une question est plus douce : *savesses Vus*, « pourriez-vous », suivi de l'infinitif. À un ami, dites *savesses ti*. Pour un souhait, employez *jeu less*, « je voudrais », et pour une permission *astgel jeu*, « puis-je ».

      Les lettres et les avis sont plus formels : *nus supplichein Vus da* et l'infinitif.
  examples:
    - rm: Savesses Vus telefonar damaun?
      meanings:
        en: Could you phone tomorrow?
        de: Könnten Sie morgen anrufen?
        it: Potrebbe telefonare domani?
        fr: Pourriez-vous téléphoner demain ?
    - rm: Jeu less discuorer culla directura.
      meanings:
        en: I would like to speak to the director.
        de: Ich möchte mit der Direktorin sprechen.
        it: Vorrei parlare con la direttrice.
        fr: Je voudrais parler à la directrice.
    - rm: Astgel jeu dumandar enzatgei?
      meanings:
        en: May I ask something?
        de: Darf ich etwas fragen?
        it: Posso chiedere una cosa?
        fr: Puis-je demander quelque chose ?
