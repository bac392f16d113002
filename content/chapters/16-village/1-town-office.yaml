id: town-office
subtitles:
  en: At the town office
  de: Auf der Gemeindekanzlei
  it: In cancelleria comunale
  fr: Au secrétariat communal
words:
  - id: vischnaunca
    headword: vischnaunca
    pos: noun
    gender: f
    plural: vischnauncas
    pronunciation: viʃˈnawŋkə
    meanings: { en: [municipality, village], de: [Gemeinde, Dorf], it: [comune, paese], fr: [commune, village] }
    sentence: Nossa vischnaunca ha tschun vitgs, mo ina suletta scola.
    sentenceMeanings:
      en: Our municipality has five villages but a single school.
      de: Unsere Gemeinde hat fünf Dörfer, aber eine einzige Schule.
      it: Il nostro comune ha cinque paesi, ma una sola scuola.
      fr: Notre commune compte cinq villages, mais une seule école.
  - id: communal
    headword: communal
    pos: adjective
    pronunciation: kɔmuˈnal
    forms:
      feminine: communala
      masculinePlural: communals
      femininePlural: communalas
      predicative: communals
    meanings: { en: [municipal, communal], de: [kommunal, Gemeinde-], it: [comunale], fr: [communal] }
    sentence: La casa communala sesanfla amiez il vitg.
    sentenceForm: communala
    sentenceMeanings:
      en: The town hall is in the middle of the village.
      de: Das Gemeindehaus befindet sich mitten im Dorf.
      it: La casa comunale si trova in mezzo al paese.
      fr: La maison communale se trouve au milieu du village.
    phrases:
      - rm: president communal
        meanings:
          en: mayor
          de: Gemeindepräsident
          it: sindaco
          fr: président de commune
  - id: canzlia
    headword: canzlia
    pos: noun
    gender: f
    plural: canzlias
    pronunciation: kəntsˈliə
    meanings: { en: [town office, chancellery], de: [Gemeindekanzlei, Kanzlei], it: [cancelleria comunale, cancelleria], fr: [secrétariat communal, chancellerie] }
    sentence: Quei document survegnis Vus ella canzlia communala.
    sentenceMeanings:
      en: You can get that document at the town office.
      de: Dieses Dokument erhalten Sie auf der Gemeindekanzlei.
      it: Questo documento lo riceve alla cancelleria comunale.
      fr: Vous obtiendrez ce document au secrétariat communal.
  - id: uffeci
    headword: uffeci
    pos: noun
    gender: m
    plural: uffecis
    pronunciation: uˈfetsi
    meanings: { en: [public office, department], de: [Amt, Dienststelle], it: [carica, ufficio pubblico], fr: [fonction, office] }
    sentence: La presidenta ei dapi otg onns en uffeci.
    sentenceMeanings:
      en: The president has been in office for eight years.
      de: Die Präsidentin ist seit acht Jahren im Amt.
      it: La presidente è in carica da otto anni.
      fr: La présidente est en fonction depuis huit ans.
    hint:
      en: a post or a public body, not the room
      de: ein Posten oder eine Amtsstelle, nicht der Raum
      it: un incarico o un ente, non la stanza
      fr: une charge ou un service, pas la pièce
  - id: president
    headword: president
    pos: noun
    gender: m
    plural: presidents
    pronunciation: prəziˈdɛnt
    forms:
      feminine: presidenta
      femininePlural: presidentas
    meanings: { en: [president], de: [Präsident], it: [presidente], fr: [président] }
    sentence: Nies president communal ei era pur e scolast.
    sentenceMeanings:
      en: Our mayor is also a farmer and a teacher.
      de: Unser Gemeindepräsident ist auch Bauer und Lehrer.
      it: Il nostro sindaco è anche contadino e maestro.
      fr: Notre président de commune est aussi paysan et enseignant.
  - id: suprastonza
    headword: suprastonza
    pos: noun
    gender: f
    plural: suprastonzas
    pronunciation: suprəʃˈtɔntsə
    meanings: { en: [executive board], de: [Vorstand], it: [comitato direttivo], fr: [comité directeur] }
    sentence: Ils tschun commembers dalla suprastonza han oz ina sesida.
    sentenceMeanings:
      en: The five members of the executive board have a meeting today.
      de: Die fünf Mitglieder des Vorstands haben heute eine Sitzung.
      it: I cinque membri del comitato direttivo oggi hanno una seduta.
      fr: Les cinq membres du comité directeur ont une séance aujourd'hui.
    phrases:
      - rm: suprastonza communala
        meanings:
          en: municipal executive
          de: Gemeindevorstand
          it: municipio
          fr: exécutif communal
  - id: habitont
    headword: habitont
    pos: noun
    gender: m
    plural: habitonts
    pronunciation: əbiˈtɔnt
    forms:
      feminine: habitonta
      femininePlural: habitontas
    meanings: { en: [inhabitant, resident], de: [Einwohner, Bewohner], it: [abitante, residente], fr: [habitant, résident] }
    sentence: Quei vitg ha dapli cauras che habitonts.
    sentenceForm: habitonts
    sentenceMeanings:
      en: This village has more goats than inhabitants.
      de: Dieses Dorf hat mehr Ziegen als Einwohner.
      it: Questo paese ha più capre che abitanti.
      fr: Ce village compte plus de chèvres que d'habitants.
  - id: burgheis
    headword: burgheis
    pos: noun
    gender: m
    plural: burgheis
    pronunciation: burˈɡɛjs
    forms:
      feminine: burgheisa
      femininePlural: burgheisas
    meanings: { en: [citizen], de: [Bürger], it: [cittadino], fr: [citoyen] }
    sentence: Jeu stun a Turitg, mo jeu sun burgheis da Vrin.
    sentenceMeanings:
      en: I live in Zurich, but I am a citizen of Vrin.
      de: Ich wohne in Zürich, aber ich bin Bürger von Vrin.
      it: Abito a Zurigo, ma sono cittadino di Vrin.
      fr: J'habite à Zurich, mais je suis citoyen de Vrin.
  - id: indigen
    headword: indigen
    pos: adjective
    pronunciation: indiˈdʑen
    forms:
      feminine: indigena
      masculinePlural: indigens
      femininePlural: indigenas
      predicative: indigens
    meanings: { en: [native, local], de: [einheimisch], it: [indigeno, del posto], fr: [indigène, du pays] }
    sentence: Cheu baghegian ins cun lenn indigen.
    sentenceMeanings:
      en: Here people build with local wood.
      de: Hier baut man mit einheimischem Holz.
      it: Qui si costruisce con legno del posto.
      fr: Ici, on construit avec du bois du pays.
    hint:
      en: born or grown in the place
      de: am Ort geboren oder gewachsen
      it: nato o cresciuto sul posto
      fr: qui est né ou a poussé sur place
  - id: populaziun
    headword: populaziun
    pos: noun
    gender: f
    plural: populaziuns
    pronunciation: pɔpuləˈtsjun
    meanings: { en: [population], de: [Bevölkerung], it: [popolazione], fr: [population] }
    sentence: Ina gronda part dalla populaziun viva dil turissem.
    sentenceMeanings:
      en: A large part of the population lives off tourism.
      de: Ein grosser Teil der Bevölkerung lebt vom Tourismus.
      it: Gran parte della popolazione vive di turismo.
      fr: Une grande partie de la population vit du tourisme.
  - id: formular
    headword: formular
    pos: noun
    gender: m
    plural: formulars
    pronunciation: fɔrmuˈlar
    meanings: { en: [form], de: [Formular], it: [modulo], fr: [formulaire] }
    sentence: Nua ston ins suttascriver quei formular?
    sentenceMeanings:
      en: Where does one have to sign this form?
      de: Wo muss man dieses Formular unterschreiben?
      it: Dove si deve firmare questo modulo?
      fr: Où doit-on signer ce formulaire ?
    hint:
      en: a sheet to fill in
      de: ein Blatt zum Ausfüllen
      it: un foglio da compilare
      fr: une feuille à remplir
  - id: schlatteina
    headword: schlatteina
    pos: noun
    gender: f
    plural: schlatteinas
    pronunciation: ʃləˈtɛjnə
    meanings: { en: [surname, family line, gender], de: [Familienname, Stamm, Geschlecht], it: [cognome, stirpe, sesso], fr: [nom de famille, lignée, sexe] }
    sentence: Miu num ei Anna, mia schlatteina ei Derungs.
    sentenceMeanings:
      en: My name is Anna, my surname is Derungs.
      de: Mein Name ist Anna, mein Familienname ist Derungs.
      it: Il mio nome è Anna, il mio cognome è Derungs.
      fr: Mon prénom est Anna, mon nom de famille est Derungs.
  - id: suttascripziun
    headword: suttascripziun
    pos: noun
    gender: f
    plural: suttascripziuns
    pronunciation: zutəʃkripˈtsjun
    meanings: { en: [signature], de: [Unterschrift], it: [firma], fr: [signature] }
    sentence: Sil contract maunca aunc Vossa suttascripziun, signur Caduff.
    sentenceMeanings:
      en: Your signature is still missing from the contract, Mr Caduff.
      de: Auf dem Vertrag fehlt noch Ihre Unterschrift, Herr Caduff.
      it: Sul contratto manca ancora la Sua firma, signor Caduff.
      fr: Il manque encore votre signature sur le contrat, monsieur Caduff.
    phrases:
      - rm: rimnar suttascripziuns
        meanings:
          en: to collect signatures
          de: Unterschriften sammeln
          it: raccogliere firme
          fr: récolter des signatures
    evidence:
      meaning: The corpus has "rimnar suttascripziuns" 3 times, once against a project after a municipal assembly.
      gender: No article in the corpus. All 124 nouns in -ziun whose gender the corpus articles settle are feminine.
  - id: taglia
    headword: taglia
    pos: noun
    gender: f
    plural: taglias
    pronunciation: ˈtaʎə
    meanings: { en: [tax], de: [Steuer], it: [imposta, tassa], fr: [impôt, taxe] }
    sentence: Era pil tgaun ston ins pagar ina taglia.
    sentenceMeanings:
      en: You have to pay a tax for the dog too.
      de: Auch für den Hund muss man eine Steuer zahlen.
      it: Anche per il cane si deve pagare una tassa.
      fr: On doit aussi payer un impôt pour le chien.
  - id: lubientscha
    headword: lubientscha
    pos: noun
    gender: f
    plural: lubientschas
    pronunciation: luˈbiəntʃə
    meanings: { en: [permission, permit], de: [Erlaubnis, Bewilligung], it: [permesso, autorizzazione], fr: [permission, autorisation] }
    sentence: Senza lubientscha astgan ins buca pescar cheu.
    sentenceMeanings:
      en: You may not fish here without a permit.
      de: Ohne Bewilligung darf man hier nicht fischen.
      it: Senza permesso qui non si può pescare.
      fr: On n'a pas le droit de pêcher ici sans autorisation.
  - id: domicil
    headword: domicil
    pos: noun
    gender: m
    plural: domicils
    pronunciation: dɔmiˈtsil
    meanings: { en: [place of residence], de: [Wohnort, Wohnsitz], it: [domicilio], fr: [domicile] }
    sentence: Ins paga taglia leu nua ch'ins ha siu domicil.
    sentenceMeanings:
      en: You pay tax where you have your place of residence.
      de: Man zahlt dort Steuern, wo man seinen Wohnsitz hat.
      it: Si pagano le imposte dove si ha il domicilio.
      fr: On paie ses impôts là où l'on a son domicile.
  - id: public
    headword: public
    pos: adjective
    pronunciation: ˈpublik
    forms:
      feminine: publica
      masculinePlural: publics
      femininePlural: publicas
      predicative: publics
      adverb: publicamein
    meanings: { en: [public], de: [öffentlich], it: [pubblico], fr: [public] }
    sentence: La sesida ei publica, mintgin astga vegnir.
    sentenceForm: publica
    sentenceMeanings:
      en: The meeting is public; anyone may come.
      de: Die Sitzung ist öffentlich, alle dürfen kommen.
      it: La seduta è pubblica, chiunque può venire.
      fr: La séance est publique, tout le monde peut venir.
    phrases:
      - rm: traffic public
        meanings:
          en: public transport
          de: öffentlicher Verkehr
          it: trasporti pubblici
          fr: transports publics
  - id: privat
    headword: privat
    pos: adjective
    pronunciation: priˈvat
    forms:
      feminine: privata
      masculinePlural: privats
      femininePlural: privatas
      predicative: privats
    meanings: { en: [private], de: [privat], it: [privato], fr: [privé] }
    sentence: Quei ei miu numer privat, buca quel dil biro.
    sentenceMeanings:
      en: That is my private number, not the office one.
      de: Das ist meine private Nummer, nicht die vom Büro.
      it: Questo è il mio numero privato, non quello dell'ufficio.
      fr: C'est mon numéro privé, pas celui du bureau.
note:
  kind: grammar
  titles:
    en: 'People in general: *ins*'
    de: 'Man: *ins*'
    it: 'Il «si» impersonale: *ins*'
    fr: 'On : *ins*'
  body:
    en: |-
      *Ins* means “one”, “people” or a general “you”, and it is far more everyday than English “one”. It takes the same verb form as *el*: *ins sa*, *ins paga*.

      In a question, or when something else opens the sentence, *ins* follows the verb. A present form ending in a vowel then gains a linking *-n*: *san ins*, *pagan ins*. It looks like a plural, but the meaning stays the same.
    de: |-
      *Ins* heisst «man» und wird genauso oft gebraucht. Das Verb hat dieselbe Form wie bei *el*: *ins sa*, *ins paga*.

      In der Frage oder wenn etwas anderes den Satz eröffnet, steht *ins* wie im Deutschen nach dem Verb. Endet die Präsensform auf einen Vokal, erhält sie dann ein verbindendes *-n*: *san ins*, *pagan ins*. Das sieht aus wie ein Plural, die Bedeutung bleibt aber gleich.
    it: |-
      *Ins* corrisponde al «si» impersonale, ma è un vero soggetto. Il verbo ha la stessa forma che con *el*: *ins sa*, *ins paga*.

      Nelle domande, o quando la frase comincia con un altro elemento, *ins* segue il verbo. Se al presente finisce in vocale, il verbo prende allora una *-n* di collegamento: *san ins*, *pagan ins*. Sembra un plurale, ma il significato non cambia.
    fr: |-
      *Ins* correspond à « on » au sens général. Le verbe a la même forme qu'avec *el* : *ins sa*, *ins paga*.

      Dans une question, ou quand un autre élément ouvre la phrase, *ins* suit le verbe. S'il finit par une voyelle au présent, celui-ci prend alors un *-n* de liaison, un peu comme le t de « va-t-on » : *san ins*, *pagan ins*. On dirait un pluriel, mais le sens ne change pas.
  table:
    header:
      - en: Before the verb
        de: Vor dem Verb
        it: Prima del verbo
        fr: Avant le verbe
      - en: After the verb
        de: Nach dem Verb
        it: Dopo il verbo
        fr: Après le verbe
    rows:
      - [ins ha, han ins]
      - [ins sa, san ins]
      - [ins sto, ston ins]
      - [ins scriva, scrivan ins]
      - [ins vul, vul ins]
  examples:
    - rm: Ins sa pagar cheu.
      meanings:
        en: You can pay here.
        de: Man kann hier bezahlen.
        it: Si può pagare qui.
        fr: On peut payer ici.
    - rm: Co scrivan ins quei?
      meanings:
        en: How do you spell that?
        de: Wie schreibt man das?
        it: Come si scrive?
        fr: Comment écrit-on cela ?
